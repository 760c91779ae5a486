# What became of each article of the General Principles of the Civil Law (2009) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { same: [1] }
2: { changed: [2], zh: "调整的主体增加非法人组织，人身关系列于财产关系之前。", en: "Unincorporated organisations are added as parties, and personal relations now come before proprietary ones." }
3: { same: [4] }
4: { same: [5, 6, 7], zh: "自愿、公平、诚信原则分条规定，不再规定等价有偿原则。", en: "Voluntariness, fairness and good faith each have an article; the principle of exchange for equal value is omitted." }
5: { same: [3] }
6: { changed: [10], same: [8], zh: "法律没有规定时，由遵守国家政策改为可以适用不违背公序良俗的习惯。", en: "Where the law is silent, custom consistent with public order and good morals may be applied, instead of State policy." }
7: { changed: [8], zh: "社会公德、社会公共利益和社会经济秩序的表述改为公序良俗。", en: "Social morality, the public interest and economic order are recast as public order and good morals." }
8: { same: [12], zh: "民法典统称自然人，不再保留关于外国人、无国籍人的第二款。", en: "The Code speaks of natural persons throughout and omits the paragraph on foreigners and stateless persons." }
9: { same: [13] }
10: { same: [14] }
11: { same: [18, 17] }
12: { changed: [19, 20], zh: "限制民事行为能力的年龄下限由十周岁降为八周岁，并明确可独立实施纯获利益的行为、其他行为可经追认。", en: "Limited capacity begins at eight instead of ten, purely beneficial acts may be done alone, and other acts may be ratified." }
13: { changed: [21, 22], zh: "由精神病人扩为不能辨认或者不能完全辨认自己行为的成年人，并明确限制行为能力人可独立实施纯获利益的行为、其他行为可经追认。", en: "The rules extend from the mentally ill to any adult unable, or not fully able, to comprehend his conduct, and one with limited capacity may do purely beneficial acts alone and have others ratified." }
14: { same: [23] }
15: { changed: [25], zh: "住所除户籍登记外，也可依其他有效身份登记记载的居所确定。", en: "Domicile may now rest on another valid identity registration as well as the household register." }
16: { changed: [27, 31, 32], zh: "监护人按顺序担任并扩及愿意担任的个人或者组织，父母所在单位不再同意、指定或者担任，有争议可直接申请法院指定，无人监护时以民政部门为主。", en: "Guardians serve in order and may be any willing individual or organisation, the parents’ employer loses its role, disputes may go straight to court, and the civil affairs department is the main fallback." }
17: { changed: [28, 31, 32], zh: "由精神病人扩为欠缺行为能力的成年人，监护人按顺序担任且父母与子女同一顺序，所在单位不再参与，有争议可直接申请法院指定。", en: "The rule covers all adults lacking full capacity, guardians serve in order with parents and children ranked together, the employer loses its role, and disputes may go straight to court." }
18: { changed: [34, 35, 36], zh: "新增最有利于被监护人和尊重其真实意愿的原则、紧急情况下的临时照料，并列明撤销监护资格的事由和申请人。", en: "The Code adds the ward’s best interests and true wishes as principles and temporary care in emergencies, and lists the grounds and applicants for disqualifying a guardian." }
19: { changed: [24], zh: "由精神病人扩为不能辨认或者不能完全辨认自己行为的成年人，有关组织也可以申请。", en: "The rule extends from the mentally ill to any adult unable, or not fully able, to comprehend his conduct, and relevant organisations may also apply." }
20: { same: [40], changed: [41], zh: "明确下落不明自失去音讯之日起算，战争期间的也可自有关机关确定之日起算。", en: "Absence now expressly runs from the loss of contact and, in wartime, may also run from a date fixed by the authorities." }
21: { changed: [42, 43], zh: "代管人由关系密切的亲属、朋友扩为其他愿意担任的人，并新增妥善管理义务和故意或者重大过失的赔偿责任。", en: "Any willing person may be custodian, and must manage the property properly and answer for loss caused intentionally or by gross negligence." }
22: { changed: [45], zh: "撤销事由删去“确知他的下落”，并新增请求代管人移交财产、报告情况的权利。", en: "Knowledge of the person’s whereabouts is no longer a stated ground, and he may require the custodian to hand over the property and report." }
23: { changed: [46, 41], zh: "因意外事件下落不明且经有关机关证明不可能生存的不受二年限制，战争期间的也可自有关机关确定之日起算。", en: "The two years do not apply where the authorities certify that survival of the accident was impossible, and wartime absence may also run from a date that they fix." }
24: { changed: [50], same: [49], zh: "撤销死亡宣告的事由删去“确知他没有死亡”，只规定重新出现。", en: "Reappearance is now the only stated ground for revocation, without knowledge that the person is alive." }
25: { changed: [53], zh: "新增：利害关系人隐瞒真实情况致他人被宣告死亡而取得财产的，除返还外还应赔偿损失。", en: "An interested person who gained property by concealing the truth must now compensate for loss as well as return it." }
26: { same: [54] }
27: { changed: [55], zh: "农村承包经营户改以依法取得土地承包经营权、从事家庭承包经营来界定。", en: "Such a household is now defined by holding a right to contractual management of rural land and working it as a family." }
28: { same: [3] }
29: { changed: [56], zh: "个体工商户无法区分个人或者家庭经营的以家庭财产承担，农村承包经营户以农户财产或者实际经营成员的财产承担。", en: "Family property answers where it is unclear who runs an individual business, and a rural household’s debts fall on its property or on that of the members who actually farm." }
30: { changed: [967], zh: "个人合伙改为合伙合同，不再限于公民，也不再要求共同劳动。", en: "Individual partnership becomes the partnership contract, no longer confined to citizens or requiring joint labour." }
31: { dropped: true, zh: "民法典合伙合同一章（第967条至第978条）不再要求订立书面协议。", en: "The Code’s chapter on partnership contracts (Articles 967 to 978) does not require a written agreement." }
32: { changed: [969], zh: "出资和收益统一为合伙财产，合伙合同终止前不得请求分割。", en: "Contributions and gains alike are now partnership property, which cannot be divided before the contract ends." }
33: { dropped: true }
34: { changed: [970], zh: "明确除另有约定外须全体一致同意，推举负责人改为委托一个或者数个合伙人执行，并新增分别执行时的异议权。", en: "Decisions are unanimous unless otherwise agreed, one or more partners may be entrusted with the business instead of a person in charge, and partners acting separately may object." }
35: { changed: [973, 972], zh: "连带责任删去法律另有规定的例外，内部分担依次按约定、协商、实缴出资比例和平均确定。", en: "Joint and several liability loses its statutory exception, and losses are shared by contract, then negotiation, then paid-in contribution, then equally." }
36: { same: [57, 59] }
37: { changed: [58], same: [60], zh: "独立承担民事责任不再列为成立条件，“场所”改为“住所”，具体条件和程序依照法律、行政法规。", en: "Ability to bear liability independently is no longer a condition of formation, domicile replaces premises, and the details are left to laws and administrative regulations." }
38: { same: [61] }
39: { same: [63] }
40: { changed: [72, 70], zh: "清算由终止时进行改为解散后进行（合并、分立除外），清算期间法人存续，清算结束并注销登记后才终止。", en: "Liquidation now follows dissolution, other than by merger or division, and the legal person survives until it is complete and any registration is cancelled." }
41: { replaced: [77, 58, 76], zh: "不再按所有制和外资类型规定企业法人的成立，统一为营利法人经依法登记成立。", en: "Separate rules by type of ownership and foreign investment give way to one: a for-profit legal person is formed by registration." }
42: { replaced: [505], zh: "不再规定须在核准的经营范围内经营，且不得仅以超越经营范围确认合同无效。", en: "The duty to keep within the registered scope of business is not repeated, and a contract is not void merely for exceeding it." }
43: { changed: [61, 62, 170, 1191], zh: "扩及各类法人，区分代表行为、职务代理和职务侵权，并规定越权限制不得对抗善意相对人及法人的追偿权。", en: "The rule covers all legal persons and separates representation, agency and torts at work, protecting bona fide counterparties against internal limits and giving the legal person recourse." }
44: { changed: [67, 64], zh: "分立后的法人享有连带债权、承担连带债务（另有约定的除外），变更登记的规定不再要求法人公告。", en: "After a division the new legal persons hold claims and debts jointly and severally unless otherwise agreed, and the rule on registering changes no longer requires an announcement." }
45: { changed: [68, 69], zh: "终止须依法完成清算和注销登记，被撤销改列为解散的事由。", en: "Termination now requires completed liquidation and deregistration, and being closed down by revocation becomes a ground of dissolution." }
46: { changed: [68, 72], zh: "注销登记由终止时应办的手续改为法人终止的条件，不再规定公告。", en: "Deregistration is now a condition of termination rather than a formality upon it, and an announcement is no longer prescribed." }
47: { changed: [70, 73], zh: "由董事、理事等清算义务人及时组成清算组并对迟延担责，主管机关或者利害关系人可以申请法院指定清算组。", en: "Directors and other liquidation obligors must now form the committee promptly and answer for delay, and the competent authority or an interested person may ask the court to appoint one." }
48: { same: [60] }
49: { dropped: true }
50: { changed: [97], same: [88, 90], zh: "机关法人扩及承担行政职能的法定机构，其民事活动以履行职能所需为限。", en: "Statutory bodies with administrative functions are also State-organ legal persons, which may engage in the civil activities that their functions need." }
51: { dropped: true }
52: { dropped: true }
53: { dropped: true }
54: { changed: [133], zh: "民事法律行为不再限于合法行为，改以意思表示界定。", en: "A civil juristic act is now defined by expression of intent, and need not be lawful." }
55: { changed: [143], zh: "“不违反法律或者社会公共利益”改为不违反法律、行政法规的强制性规定，不违背公序良俗。", en: "Not violating the law or the public interest becomes not violating mandatory provisions of laws or administrative regulations, or public order and good morals." }
56: { changed: [135], zh: "须采用特定形式的情形增加行政法规规定和当事人约定。", en: "A specific form may now also be required by administrative regulations or by agreement." }
57: { changed: [136], zh: "自成立时生效增加法律另有规定或者当事人另有约定的例外。", en: "Taking effect on formation now gives way to contrary law or agreement." }
58: { same: [144, 154, 155], changed: [153, 145, 146, 148, 150, 151], zh: "限制行为能力人的行为可经同意或者追认而有效，欺诈、胁迫和乘人之危致显失公平改为可撤销，违法无效限于强制性规定且有例外，社会公共利益改为公序良俗，以合法形式掩盖非法目的改由虚假意思表示规则处理。", en: "Acts of persons with limited capacity may be ratified; fraud, duress and unfair exploitation make an act revocable, not void; invalidity needs a mandatory provision, with an exception, or offence to public order and good morals; and concealed illegal purpose gives way to false expression of intent." }
59: { changed: [147, 151], same: [155], zh: "只能请求撤销而不能请求变更，显失公平须因一方利用对方危困状态、缺乏判断能力等所致。", en: "Only revocation, not modification, may be sought, and obvious unfairness must result from exploiting distress, lack of judgement or the like." }
60: { same: [156] }
61: { changed: [157], zh: "扩及确定不发生效力的行为，增加折价补偿，删去恶意串通所得财产的追缴。", en: "The rule extends to acts determined to be ineffective, adds payment of value where return is impossible or needless, and drops confiscation for malicious collusion." }
62: { changed: [158], zh: "区分生效条件与解除条件，并排除依性质不得附条件的行为。", en: "Conditions precedent and subsequent are now distinguished, and acts whose nature forbids a condition are excepted." }
63: { changed: [161], same: [162], zh: "不得代理的情形增加依行为性质应当由本人亲自实施的。", en: "Acts that by their nature must be done in person are added to those closed to agents." }
64: { changed: [163], zh: "不再将指定代理列为独立的代理类型。", en: "Appointed agency is no longer a separate kind." }
65: { changed: [165], same: [135], zh: "删去授权不明时被代理人担责、代理人负连带责任的规定。", en: "The rule making principal and agent jointly and severally liable for an unclear authorisation is removed." }
66: { changed: [171], same: [164], zh: "删去知道而不否认视为同意，新增催告、撤销和善意相对人请求履行或者赔偿的权利，相对人知情的由连带责任改为按各自过错担责。", en: "Knowing silence no longer counts as consent, the counterparty gains rights to urge, revoke and claim performance or damages, and one who knew shares liability by fault instead of jointly and severally." }
67: { changed: [167], zh: "连带责任由“知道”违法扩及“应当知道”。", en: "Joint and several liability now also arises where the agent or principal should have known of the illegality." }
68: { changed: [169], zh: "新增：转委托经同意或者追认的，被代理人可直接指示第三人，代理人仅就选任和指示担责。", en: "Once delegation is consented to or ratified, the principal may now instruct the third person directly and the agent answers only for selection and instructions." }
69: { changed: [173], zh: "终止事由增加被代理人死亡和非法人组织终止。", en: "The principal’s death and an unincorporated organisation’s termination are added as grounds." }
70: { changed: [175], zh: "删去指定代理及取消指定的事由，被代理人须取得或者恢复“完全”行为能力，兜底事由改为法律规定的其他情形。", en: "Appointed agency is removed, the principal must gain or regain full capacity, and the residual ground becomes other cases provided by law." }
71: { same: [240] }
72: { changed: [224], replaced: [209], zh: "交付时转移的规则限于动产且不再列出另有约定的例外，不动产物权变动经登记发生效力。", en: "Passing on delivery now applies to movables only, with no stated exception for agreement, and rights in immovables pass on registration." }
73: { same: [246, 258] }
74: { changed: [260, 261, 262, 265], zh: "农民集体财产明确属于成员集体所有，由集体经济组织、村民委员会或者村民小组代表行使所有权，成员可请求撤销侵害其权益的决定。", en: "Rural collective property now belongs to the members collectively, with the economic organisation, villagers’ committee or group exercising ownership for them, and members may have harmful decisions revoked." }
75: { same: [266, 267] }
76: { same: [124] }
77: { same: [270] }
78: { changed: [305, 303], same: [297, 298, 299], zh: "请求分出份额改为依分割规则处理，共有人约定不得分割的，须有重大理由才可请求分割。", en: "Taking out one’s share now follows the rules on partition, under which an agreement not to divide yields only to a compelling reason." }
79: { same: [314, 317], changed: [319], zh: "埋藏物、隐藏物改为参照遗失物处理，公告一年无人认领才归国家所有，不再规定表扬或者奖励。", en: "Buried and hidden things now follow the rules on lost things, passing to the State only if unclaimed a year after notice, and commendation or reward is no longer prescribed." }
80: { changed: [324, 330, 331], replaced: [353, 334, 339], zh: "土地的使用和承包经营改按用益物权规定，不再一概禁止流转：建设用地使用权可以转让、抵押，承包经营权可以互换、转让，土地经营权可以出租。", en: "Use and contracting of land are now rights to usufruct, and the blanket ban on dealings is gone: construction land rights may be transferred or mortgaged, contractual rights exchanged or transferred, and management rights leased." }
81: { changed: [324, 329, 331, 326], zh: "自然资源的使用、采矿和承包经营改按用益物权规定，不再按所有制区分使用人，也未保留禁止买卖、出租、抵押的一款。", en: "Use, mining and contracting of natural resources are now rights to usufruct, users are not distinguished by type of ownership, and the paragraph banning sale, lease and mortgage is not repeated." }
82: { dropped: true }
83: { same: [288], zh: "妨碍或者损害的救济不再在该条规定，见物权保护的第236条、第238条。", en: "Remedies for nuisance or loss are left to the general protection of real rights in Articles 236 and 238." }
84: { same: [118] }
85: { same: [464, 465] }
86: { same: [517] }
87: { same: [518], changed: [519], zh: "追偿限于超出自己份额的部分和其他债务人未履行的份额，追偿人相应享有债权人的权利，不能履行的份额由其他债务人按比例分担。", en: "Recourse is for the excess over one’s share and within the others’ unperformed shares, carries the creditor’s rights, and a share that cannot be paid is spread pro rata." }
88: { same: [509, 510], changed: [511, 859, 861], zh: "质量标准改为分级适用，价款不明改以订立时履行地市场价格为原则，增加不动产履行地、履行方式和费用的规则，专利申请权和成果使用权改按技术开发合同分别规定。", en: "Quality standards are now ranked, an unclear price is normally the local market price at contracting, rules are added on immovables, method and costs, and rights in inventions and know-how are stated for development contracts." }
89: { same: [681, 700, 394, 586], changed: [425, 587, 447], zh: "动产质押从抵押中分出，定金罚则须违约致使不能实现合同目的，留置不再限于按照合同占有的财产。", en: "Pledge is separated from mortgage, the earnest money penalty needs a breach that defeats the contract’s purpose, and a lien no longer requires possession under a contract." }
90: { dropped: true, zh: "民法典不再作此宣示，借款合同见第667条至第680条。", en: "The Code makes no such declaration; loan contracts are in Articles 667 to 680." }
91: { changed: [555, 551, 502], replaced: [545, 546], zh: "删去不得牟利的限制，转让债权不再须对方同意而只须通知债务人，转移债务和一并转让仍须同意。", en: "The ban on profit is removed and assigning a claim needs only notice to the debtor, while delegating an obligation or transferring the whole contract still needs consent." }
92: { same: [122], changed: [985], zh: "新增不得请求返还的三种例外：履行道德义务的给付、到期前的清偿和明知无义务的清偿。", en: "Three exceptions are added: performing a moral obligation, paying before the due date, and paying while knowing that nothing is owed." }
93: { same: [121], changed: [979], zh: "新增管理人受损时的适当补偿请求权，管理不符合受益人真实意思的原则上不享有请求权。", en: "The manager may now also claim appropriate compensation for loss, but as a rule has no claim if he acted against the beneficiary’s true will." }
94: { same: [123] }
95: { same: [123] }
96: { same: [123] }
97: { dropped: true, zh: "民法典未规定发现权，完成技术成果的个人取得荣誉证书、奖励的权利见第849条。", en: "The Code has no right of discovery; Article 849 gives those who complete technological achievements a right to certificates and awards." }
98: { same: [1002, 1004, 110] }
99: { changed: [1012, 1013], same: [1014], zh: "增加许可他人使用姓名、名称的权利，行使姓名权不得违背公序良俗，名称权主体改为法人、非法人组织。", en: "Names may now be licensed, a personal name must not offend public order and good morals, and entity names belong to legal persons and unincorporated organisations." }
100: { changed: [1019, 1018], zh: "侵害肖像权不再以营利为目的为要件，并禁止丑化、污损、伪造以及擅自制作、公开肖像。", en: "Infringement no longer requires a profit motive, and vilifying, defacing, faking, and making or publishing a likeness without consent are prohibited." }
101: { same: [1024, 109, 110] }
102: { same: [1031] }
103: { same: [110, 1042] }
104: { same: [1041, 128] }
105: { same: [14, 4] }
106: { same: [176, 1165, 1166, 577] }
107: { same: [180, 590] }
108: { dropped: true, zh: "民法典未规定由法院裁决分期偿还，金钱债务的履行请求见第579条。", en: "The Code has no rule on court-ordered instalments; the claim for payment is in Article 579." }
109: { changed: [183], zh: "新增：没有侵权人、侵权人逃逸或者无力担责的，受益人应当依请求给予适当补偿。", en: "The beneficiary now must compensate on request where there is no tortfeasor, or he has fled or cannot pay." }
110: { changed: [187], zh: "改为承担行政责任或者刑事责任不影响民事责任，财产不足时民事责任优先。", en: "The rule is now that administrative or criminal liability does not affect civil liability, which is paid first if assets fall short." }
111: { same: [577, 583] }
112: { changed: [584, 585], zh: "赔偿明确包括可得利益并以可预见的损失为限，违约金过低或者过高的可以请求调整。", en: "Damages now expressly include expected profit and are limited by foreseeability, and liquidated damages may be adjusted if too low or excessive." }
113: { same: [592] }
114: { same: [591] }
115: { same: [566], zh: "民法典只就合同解除规定不影响赔偿请求，未就合同变更作此规定。", en: "The Code preserves the claim for loss on rescission, and says nothing of it on modification." }
116: { replaced: [593], zh: "不再单独规定因上级机关原因违约，适用因第三人原因违约的一般规则。", en: "Breach caused by a superior authority has no rule of its own, and falls under that on breach caused by a third person." }
117: { changed: [235, 237, 238, 1184], zh: "改为返还原物、修理或者恢复原状、损害赔偿等请求权，损失按发生时的市场价格或者其他合理方式计算，不再另设“其他重大损失”。", en: "The rule is recast as claims for return, repair or restoration, and damages, measured by market price at the time of loss or another reasonable method, with no separate head of other great loss." }
118: { replaced: [1165, 179, 1185], zh: "不再单列侵害知识产权的一般责任，适用侵权责任的一般规定，故意且情节严重的可请求惩罚性赔偿。", en: "Infringement of intellectual property now falls under the general rules of tort, with punitive damages where it is intentional and serious." }
119: { changed: [1179], zh: "增列护理费、交通费、营养费、住院伙食补助费和辅助器具费，以残疾赔偿金、死亡赔偿金取代生活补助费和被扶养人生活费的列举。", en: "Nursing, transport, nutrition, hospital food and assistive devices are added, and disability and death compensation are listed in place of living allowances for the disabled and dependants." }
120: { changed: [995, 1182, 1183], zh: "保护扩及各项人格权，停止侵害、赔礼道歉等请求权不适用诉讼时效，赔偿区分财产损失和自然人的严重精神损害。", en: "Protection extends to all personality rights, claims such as cessation and apology are free of limitation, and damages are split into property loss and a natural person’s serious mental distress." }
121: { dropped: true, zh: "民法典未专门规定国家机关的职务侵权，用人单位责任的一般规定见第1191条。", en: "The Code has no special rule on torts by State organs in their duties; employers’ liability in general is in Article 1191." }
122: { changed: [1202, 1203, 1204], zh: "责任基础由产品质量不合格改为产品存在缺陷，并明确被侵权人可择一索赔及生产者、销售者之间的追偿。", en: "Liability rests on a defect rather than substandard quality, and the victim’s choice of defendant and recourse between manufacturer and seller are spelt out." }
123: { changed: [1236, 1239, 1240], zh: "按危险类型分别规定，高度危险物和高空、高压等活动增加不可抗力免责和被侵权人重大过失减责。", en: "The rule is split by kind of hazard, and for ultrahazardous things and activities such as work at height or high voltage adds force majeure as a defence and reduction for the victim’s gross negligence." }
124: { changed: [1229], zh: "不再以违反国家环境保护规定为条件，并扩及破坏生态。", en: "Liability no longer depends on violating State environmental rules, and extends to ecological damage." }
125: { changed: [1258], zh: "明确由施工人证明已设置明显标志和采取安全措施，并新增窨井等地下设施管理人的责任。", en: "The constructor must now prove that clear signs were posted and safety measures taken, and managers of manholes and other underground facilities are made liable too." }
126: { changed: [1253, 1252], zh: "脱落、坠落的责任人增加使用人，倒塌另行规定为建设单位与施工单位的连带责任或者造成倒塌者的责任。", en: "Users join those liable for things that come loose or fall, while collapse has its own rule, on the project owner and builder jointly and severally or on whoever caused it." }
127: { changed: [1245, 1250], zh: "减免责任须被侵权人有故意或者重大过失，第三人有过错的，被侵权人也可以向饲养人或者管理人索赔。", en: "Only the victim’s intent or gross negligence now reduces or excludes liability, and the keeper may be sued even where a third person was at fault." }
128: { same: [181] }
129: { changed: [182], zh: "危险由自然原因引起的，由不承担或者承担适当责任改为不承担责任、可以给予适当补偿。", en: "Where the danger is natural the actor is not liable and may compensate, instead of possibly bearing appropriate liability." }
130: { same: [1168] }
131: { changed: [1173], zh: "减责事由扩及被侵权人对损害扩大的过错，并限于同一损害。", en: "The victim’s fault in aggravating the damage now also counts, and it must concern the same damage." }
132: { changed: [1186], zh: "双方均无过错时，由“可以根据实际情况”分担责任改为“依照法律的规定”分担损失。", en: "Where neither side is at fault, loss is shared only as provided by law, no longer at discretion according to the circumstances." }
133: { changed: [1188], zh: "被监护人财产不足的部分由监护人“适当赔偿”改为赔偿，并删去单位担任监护人的例外。", en: "The guardian now makes up the whole shortfall rather than an appropriate part, and the exception for organisations as guardians is removed." }
134: { changed: [179], zh: "增加继续履行和惩罚性赔偿的指引，删去训诫、具结悔过、收缴、罚款和拘留等制裁。", en: "Continued performance and a reference to punitive damages are added, and admonition, pledges of repentance, confiscation, fines and detention are removed." }
135: { changed: [188], zh: "普通诉讼时效期间由二年延长为三年。", en: "The general limitation period is three years instead of two." }
136: { replaced: [188], zh: "取消一年的短期诉讼时效，适用三年的普通时效。", en: "The one-year period is abolished, and the general three years apply." }
137: { changed: [188], zh: "起算还须知道或者应当知道义务人，延长须依权利人的申请。", en: "Time now runs only once the obligor too is or should be known, and an extension requires the right holder’s application." }
138: { changed: [192], zh: "明确时效届满产生抗辩权，义务人同意履行的也不得再抗辩。", en: "Expiry now expressly gives a defence, which is lost by agreeing to perform as well as by performing." }
139: { changed: [194], zh: "列明中止的障碍，原因消除后由继续计算改为满六个月时效届满。", en: "The obstacles are listed, and the period now expires six months after the obstacle ends instead of simply resuming." }
140: { changed: [195], zh: "中断事由增加申请仲裁及具有同等效力的情形，有关程序终结时才重新计算。", en: "Arbitration and equivalent steps now also interrupt, and time restarts when the proceedings end." }
141: { same: [188] }
142: { dropped: true, zh: "涉外民事关系的法律适用见《涉外民事关系法律适用法》第2条，该法未规定本条的国际条约和国际惯例两款。", en: "See Article 2 of the Law on Choice of Law for Foreign-Related Civil Relationships, which does not repeat the paragraphs on treaties and international practice." }
143: { dropped: true, zh: "涉外民事行为能力的法律适用见《涉外民事关系法律适用法》第12条。", en: "The law governing capacity is in Article 12 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
144: { dropped: true, zh: "涉外不动产物权的法律适用见《涉外民事关系法律适用法》第36条。", en: "The law governing immovables is in Article 36 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
145: { dropped: true, zh: "涉外合同的法律适用见《涉外民事关系法律适用法》第41条。", en: "The law governing contracts is in Article 41 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
146: { dropped: true, zh: "涉外侵权责任的法律适用见《涉外民事关系法律适用法》第44条。", en: "The law governing torts is in Article 44 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
147: { dropped: true, zh: "涉外结婚、离婚的法律适用见《涉外民事关系法律适用法》第21条、第22条、第26条、第27条。", en: "The law governing marriage and divorce is in Articles 21, 22, 26 and 27 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
148: { dropped: true, zh: "涉外扶养的法律适用见《涉外民事关系法律适用法》第29条。", en: "The law governing support is in Article 29 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
149: { dropped: true, zh: "涉外法定继承的法律适用见《涉外民事关系法律适用法》第31条。", en: "The law governing intestate succession is in Article 31 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
150: { dropped: true, zh: "适用外国法律的社会公共利益保留见《涉外民事关系法律适用法》第5条。", en: "The public-interest limit on foreign law is in Article 5 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
151: { dropped: true }
152: { dropped: true }
153: { same: [180] }
154: { same: [200, 201, 203] }
155: { changed: [1259], zh: "新增“超过”不包括本数。", en: "The Code adds that “more than” (超过) excludes the given figure." }
156: { dropped: true }
