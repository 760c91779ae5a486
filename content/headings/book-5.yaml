# Headings and aliases for Book Five (articles 1040 to 1118).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
1040: { zh: "婚姻家庭编的调整范围", en: "Scope of the Book on marriage and family" }
1041: { zh: "婚姻家庭的基本原则", en: "Basic principles of marriage and family", aliases: ["婚姻自由", "一夫一妻", "男女平等", "freedom of marriage", "monogamy"] }
1042: { zh: "婚姻家庭中禁止的行为", en: "Acts prohibited in marriage and family", aliases: ["包办婚姻", "借婚姻索取财物", "重婚", "家庭暴力", "bigamy", "domestic violence"] }
1043: { zh: "家风与夫妻、家庭成员的相处", en: "Family values and conduct between spouses and family members", aliases: ["家风条款", "夫妻忠实义务", "duty of fidelity"] }
1044: { zh: "收养原则与禁止借收养买卖未成年人", en: "Adoption principles and ban on trafficking disguised as adoption", aliases: ["最有利于被收养人原则", "best interests of the adoptee"] }
1045: { zh: "亲属、近亲属和家庭成员的范围", en: "Relatives, close relatives and family members", aliases: ["近亲属", "家庭成员", "close relatives"] }
1046: { zh: "结婚须双方完全自愿", en: "Marriage must be entered into freely and voluntarily", aliases: ["结婚自由"] }
1047: { zh: "结婚的最低年龄", en: "Minimum age for marriage", aliases: ["法定婚龄", "结婚年龄", "marriageable age"] }
1048: { zh: "禁止结婚的血亲", en: "Blood relatives prohibited from marrying", aliases: ["近亲结婚", "禁婚亲", "consanguinity", "prohibited degrees"] }
1049: { zh: "结婚登记", en: "Marriage registration" }
1050: { zh: "婚后约定成为对方家庭的成员", en: "Joining the other spouse's family by mutual consent" }
1051: { zh: "婚姻无效的情形", en: "Grounds on which a marriage is void", aliases: ["无效婚姻", "婚姻无效", "void marriage", "nullity of marriage"] }
1052: { zh: "因胁迫结婚的撤销", en: "Annulment of a marriage for coercion", aliases: ["可撤销婚姻", "胁迫婚姻", "voidable marriage", "forced marriage"] }
1053: { zh: "未如实告知重大疾病的婚姻撤销", en: "Annulment for failure to disclose a serious disease", aliases: ["可撤销婚姻", "隐瞒重大疾病", "婚前告知义务", "voidable marriage"] }
1054: { zh: "婚姻无效或被撤销的后果", en: "Consequences of a void or annulled marriage" }
1055: { zh: "夫妻地位平等", en: "Equal status of husband and wife" }
1056: { zh: "夫妻各自使用姓名的权利", en: "Each spouse's right to use their own name", aliases: ["夫妻姓名权"] }
1057: { zh: "夫妻参加工作学习等活动的自由", en: "Spouses' freedom to work, study and join social activities" }
1058: { zh: "夫妻平等抚养教育保护未成年子女", en: "Spouses' equal rights and joint duties towards minor children", aliases: ["共同亲权", "joint parental responsibility"] }
1059: { zh: "夫妻相互扶养的义务", en: "Spouses' duty to support each other", aliases: ["夫妻扶养义务", "扶养费", "spousal support"] }
1060: { zh: "夫妻一方为日常生活所为行为的效力", en: "Effect of one spouse's acts for daily family needs", aliases: ["家事代理权", "日常家事代理权", "日常家事代理", "agency for household necessaries"] }
1061: { zh: "夫妻相互继承遗产的权利", en: "Spouses' right to inherit from each other", aliases: ["配偶继承权"] }
1062: { zh: "夫妻共同财产", en: "Community property of spouses", aliases: ["婚后所得共同制", "法定财产制", "community property", "marital property", "matrimonial property"] }
1063: { zh: "夫妻一方的个人财产", en: "Separate property of one spouse", aliases: ["夫妻个人财产", "婚前财产", "夫妻特有财产", "separate property", "premarital property"] }
1064: { zh: "夫妻共同债务", en: "Community debts of spouses", aliases: ["共债共签", "共签共债", "community debts", "joint marital debts"] }
1065: { zh: "夫妻关于财产归属的约定", en: "Spouses' agreement on ownership of property", aliases: ["约定财产制", "夫妻财产约定", "婚前财产协议", "婚内财产协议", "prenuptial agreement", "postnuptial agreement"] }
1066: { zh: "婚姻存续期间分割共同财产", en: "Partition of community property during marriage", aliases: ["婚内析产", "婚内财产分割"] }
1067: { zh: "抚养费与赡养费的给付请求权", en: "Claims for child support and support of parents", aliases: ["抚养费", "赡养费", "抚养义务", "赡养义务", "filial support"] }
1068: { zh: "父母教育保护子女及对其致害担责", en: "Parents' education and protection of, and liability for, minors" }
1069: { zh: "子女应尊重父母的婚姻权利", en: "Children's duty to respect their parents' right to marriage" }
1070: { zh: "父母子女相互继承遗产的权利", en: "Parents' and children's right to inherit from each other" }
1071: { zh: "非婚生子女的权利", en: "Rights of children born out of wedlock", aliases: ["非婚生子女", "non-marital children"] }
1072: { zh: "继父母与继子女的关系", en: "Relationship between step-parents and stepchildren" }
1073: { zh: "确认或否认亲子关系的诉讼", en: "Lawsuits to affirm or deny maternity or paternity", aliases: ["亲子关系异议之诉", "亲子关系确认之诉", "亲子关系否认之诉", "paternity suit"] }
1074: { zh: "祖孙之间的抚养、赡养义务", en: "Support duties between grandparents and grandchildren" }
1075: { zh: "兄弟姐妹之间的扶养义务", en: "Support duties between siblings" }
1076: { zh: "自愿离婚的协议与登记申请", en: "Divorce agreement and application for divorce registration", aliases: ["协议离婚", "登记离婚", "离婚协议", "divorce by mutual consent", "uncontested divorce"] }
1077: { zh: "离婚冷静期", en: "Cooling-off period for divorce by registration", aliases: ["divorce cooling-off period", "cooling-off period"] }
1078: { zh: "离婚登记的审查与发证", en: "Registering a divorce and issuing the divorce certificate", aliases: ["离婚登记", "离婚证"] }
1079: { zh: "一方要求离婚的调解与诉讼", en: "Mediation and litigation where one spouse seeks divorce", aliases: ["诉讼离婚", "感情确已破裂", "法定离婚事由", "contested divorce", "grounds for divorce", "irretrievable breakdown"] }
1080: { zh: "婚姻关系解除的时间", en: "When a marital relationship is dissolved" }
1081: { zh: "现役军人的配偶要求离婚", en: "Divorce sought by the spouse of serving military personnel", aliases: ["军婚", "军婚保护", "military marriage"] }
1082: { zh: "男方提出离婚的限制", en: "Limits on a husband's filing for divorce" }
1083: { zh: "离婚后恢复婚姻关系的登记", en: "Re-registration to resume a marriage after divorce", aliases: ["复婚", "remarriage to a former spouse"] }
1084: { zh: "离婚后的父母子女关系与直接抚养", en: "Parent-child relationship and physical custody after divorce", aliases: ["抚养权", "子女抚养权", "最有利于未成年子女原则", "child custody", "best interests of the child"] }
1085: { zh: "离婚后子女抚养费的负担", en: "Child support after divorce", aliases: ["抚养费", "子女抚养费", "child support", "child maintenance"] }
1086: { zh: "离婚后探望子女的权利", en: "Right to visit a child after divorce", aliases: ["探望权", "探视权", "visitation", "child contact"] }
1087: { zh: "离婚时共同财产的处理", en: "Partition of community property on divorce", aliases: ["离婚财产分割", "division of matrimonial property"] }
1088: { zh: "离婚时对负担较多义务一方的补偿", en: "Compensation on divorce for bearing additional family duties", aliases: ["家务劳动补偿", "家务补偿", "离婚经济补偿", "housework compensation"] }
1089: { zh: "离婚时共同债务的清偿", en: "Paying off community debts on divorce" }
1090: { zh: "离婚时对生活困难一方的帮助", en: "Assistance on divorce for a spouse in financial hardship", aliases: ["离婚经济帮助"] }
1091: { zh: "离婚损害赔偿", en: "No-fault spouse's claim for compensation on divorce", aliases: ["离婚过错赔偿", "divorce damages"] }
1092: { zh: "侵害共同财产或伪造共同债务的后果", en: "Consequences of dissipating community property or fabricating debts", aliases: ["dissipation of assets"] }
1093: { zh: "可以被收养的未成年人", en: "Minors who may be adopted" }
1094: { zh: "可以作送养人的个人和组织", en: "Who may place a minor for adoption" }
1095: { zh: "父母欠缺行为能力时的送养条件", en: "Conditions for placement where both parents lack full capacity" }
1096: { zh: "监护人送养孤儿", en: "Guardian's placement of an orphan for adoption" }
1097: { zh: "生父母送养子女", en: "Placement for adoption by natural parents" }
1098: { zh: "收养人的条件", en: "Conditions a prospective adopter must meet", aliases: ["收养条件"] }
1099: { zh: "收养三代以内旁系同辈血亲的子女", en: "Adoption from same-generation collateral blood relatives within three generations", aliases: ["亲属收养", "kinship adoption"] }
1100: { zh: "收养子女的人数", en: "Number of children who may be adopted" }
1101: { zh: "有配偶者应夫妻共同收养", en: "Joint adoption by spouses" }
1102: { zh: "无配偶者收养异性子女的年龄差", en: "Age gap for single adopters of opposite-sex children" }
1103: { zh: "继父母收养继子女", en: "Adoption of a stepchild", aliases: ["step-parent adoption"] }
1104: { zh: "收养自愿与被收养人的同意", en: "Mutual consent to adoption and the adoptee's consent" }
1105: { zh: "收养登记、公告、协议、公证与评估", en: "Adoption registration, public notice, agreement, notarisation and assessment", aliases: ["收养登记", "收养评估"] }
1106: { zh: "被收养人的户口登记", en: "Household registration of the adoptee" }
1107: { zh: "由生父母的亲属、朋友抚养", en: "Raising of a child by parents' relatives or friends" }
1108: { zh: "死亡一方父母的优先抚养权", en: "Deceased spouse's parents' priority in raising the child" }
1109: { zh: "外国人在中国收养子女", en: "Adoption in China by foreign nationals", aliases: ["涉外收养", "intercountry adoption"] }
1110: { zh: "保守收养秘密", en: "Confidentiality of an adoption" }
1111: { zh: "收养的效力", en: "Effect of adoption", aliases: ["收养的拟制效力", "收养的解消效力", "拟制血亲"] }
1112: { zh: "养子女的姓氏", en: "Surname of an adopted child" }
1113: { zh: "收养行为的无效", en: "Void adoptions", aliases: ["无效收养"] }
1114: { zh: "被收养人成年前收养关系的解除", en: "Dissolving an adoption while the adoptee is a minor" }
1115: { zh: "与成年养子女解除收养", en: "Dissolving an adoption with an adult adopted child" }
1116: { zh: "协议解除收养的登记", en: "Registering dissolution of an adoption by agreement" }
1117: { zh: "收养解除后的亲属关系", en: "Family relationships after dissolution of an adoption" }
1118: { zh: "收养解除后的生活费与抚养费补偿", en: "Living expenses and reimbursement after dissolution of an adoption" }
