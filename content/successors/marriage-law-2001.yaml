# What became of each article of the Marriage Law (2001) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { replaced: [1040], zh: "不再称婚姻家庭关系的基本准则，改为规定婚姻家庭编调整因婚姻家庭产生的民事关系。", en: "The statement of a basic code of conduct gives way to one that the Book governs civil-law relations arising from marriage and family." }
2: { changed: [1041], zh: "删去实行计划生育，增加婚姻家庭受国家保护和对残疾人的保护。", en: "Family planning is removed, and State protection of marriage and family and protection of persons with disabilities are added." }
3: { same: [1042] }
4: { changed: [1043], zh: "增加树立优良家风、弘扬家庭美德和夫妻互相关爱的要求。", en: "Good family values and virtues, and mutual care between spouses, are added." }
5: { same: [1046] }
6: { same: [1047], zh: "婚龄不变，删去鼓励晚婚晚育的一句。", en: "The ages are unchanged; the encouragement of late marriage and childbirth is omitted." }
7: { changed: [1048], replaced: [1053], zh: "患病不再禁止结婚，改为患重大疾病的一方须在登记前如实告知，否则另一方可以请求撤销婚姻。", en: "Disease no longer bars marriage: a serious disease must be disclosed before registration, or the other party may seek annulment." }
8: { changed: [1049], zh: "婚姻关系的确立时点由取得结婚证改为完成结婚登记。", en: "The marriage is established on completing registration, rather than on obtaining the certificate." }
9: { same: [1050] }
10: { changed: [1051], replaced: [1053], zh: "疾病不再是婚姻无效的事由，婚前未如实告知重大疾病的改为可撤销。", en: "Disease no longer makes a marriage void; failure to disclose a serious disease makes it voidable." }
11: { changed: [1052], zh: "撤销只能向人民法院请求，一年期限由结婚登记之日改为自胁迫行为终止之日起算。", en: "Only a court may now annul, and the year runs from the end of the coercion instead of from registration." }
12: { changed: [1054], zh: "新增无过错方请求损害赔偿的权利。", en: "The party not at fault may now claim damages." }
13: { same: [1055] }
14: { same: [1056] }
15: { same: [1057] }
16: { dropped: true }
17: { changed: [1062], zh: "共同财产增列劳务报酬和投资的收益。", en: "Remuneration for services and investment proceeds are added to community property." }
18: { changed: [1063], zh: "因身体伤害获得的医疗费、生活补助费等，扩为因人身损害获得的赔偿或者补偿。", en: "Medical expenses and disability allowances for bodily injury are widened to any compensation or indemnity for personal injury." }
19: { same: [1065] }
20: { same: [1059] }
21: { changed: [1067], same: [26], zh: "赡养义务人明确为成年子女，可请求赡养费的父母由“无劳动能力”改为“缺乏劳动能力”，禁止溺婴、弃婴的一款未保留。", en: "The duty of support is expressly on adult children, a parent need only lack rather than be wholly without the ability to work, and the paragraph on infanticide and abandoning infants is not repeated." }
22: { changed: [1015], zh: "改为应当随父姓或者母姓，并列明可以选取其他姓氏的情形。", en: "A person must now take the father’s or mother’s surname, save in listed cases where another may be chosen." }
23: { same: [1068] }
24: { same: [1061, 1070] }
25: { same: [1071] }
26: { same: [1111] }
27: { same: [1072] }
28: { same: [1074] }
29: { same: [1075] }
30: { changed: [1069], zh: "子女不得干涉的事项增加父母离婚。", en: "Children now may not interfere with their parents’ divorce either." }
31: { changed: [1076, 1078, 1077], zh: "须签订书面离婚协议并就子女抚养、财产和债务协商一致，新增三十日内可撤回申请、期满后三十日内须亲自申领离婚证的程序。", en: "A written agreement on children, property and debts is now required, either party may withdraw within 30 days, and both must seek the certificate in person in the next 30." }
32: { changed: [1079], zh: "新增：判决不准离婚后又分居满一年，一方再次起诉的，应当准予离婚。", en: "Divorce must now be granted on a second suit where the spouses have lived apart for a year since it was refused." }
33: { same: [1081] }
34: { same: [1082] }
35: { same: [1083] }
36: { changed: [1084], zh: "“哺乳期内”改为不满两周岁，按最有利于未成年子女的原则判决，并须尊重已满八周岁子女的真实意愿。", en: "The nursing period becomes the age of two, the court decides in the child’s best interests, and the true wishes of a child of eight or over must be respected." }
37: { same: [1085] }
38: { same: [1086] }
39: { changed: [1087], zh: "判决分割时增加照顾无过错方权益的原则。", en: "The court must now also favour the party not at fault." }
40: { changed: [1088], zh: "家务补偿不再以书面约定财产归各自所有为前提，办法由双方协议或者法院判决。", en: "Compensation for family duties no longer depends on a written separate-property agreement, and is fixed by agreement or by the court." }
41: { changed: [1089, 1064], zh: "“为夫妻共同生活所负的债务”改为“夫妻共同债务”，其范围按共同意思表示、家庭日常生活需要或者债权人证明的共同用途认定。", en: "Debts incurred for the common life become joint debts, defined by common intent, daily family needs, or a common use that the creditor proves." }
42: { changed: [1090], zh: "帮助义务以另一方有负担能力为条件，不再规定从住房等个人财产中给予。", en: "The duty to help now depends on ability to pay, and is no longer tied to housing or other separate property." }
43: { dropped: true, zh: "家庭暴力的求助、制止和处罚见《反家庭暴力法》第13条、第15条、第33条。", en: "Help, police intervention and penalties for domestic violence are in Articles 13, 15 and 33 of the Anti-Domestic Violence Law." }
44: { dropped: true, zh: "民法典未规定对遗弃的劝阻、调解，给付扶养费、抚养费、赡养费的请求权见第1059条、第1067条。", en: "The Code has no rule on dissuasion or mediation in cases of desertion; the claims to support are in Articles 1059 and 1067." }
45: { dropped: true }
46: { changed: [1091], zh: "新增“有其他重大过错”的兜底情形。", en: "Any other serious fault is added as a ground." }
47: { changed: [1092], zh: "增加挥霍共同财产的情形，行为不再限于“离婚时”，并删去依民事诉讼法制裁的一款。", en: "Squandering is added, the conduct need no longer occur at the time of divorce, and the paragraph on procedural sanctions is removed." }
48: { dropped: true }
49: { same: [11] }
50: { dropped: true }
51: { dropped: true }
