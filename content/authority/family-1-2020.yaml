# A heading for each provision of family-1-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "持续、经常的家庭暴力构成虐待", en: "Persistent domestic violence as maltreatment", code: [1042, 1079, 1091] }
2: { zh: "“与他人同居”的含义", en: "Meaning of cohabiting with another person", code: [1042, 1079, 1091] }
3: { zh: "同居关系纠纷的受理", en: "Which disputes between cohabitants courts accept", none: procedure }
4: { zh: "仅依家风与忠实条款起诉不予受理", en: "No suit on the family-values article alone", code: [1043] }
5: { zh: "返还彩礼的情形", en: "When betrothal gifts must be returned", code: [1042] }
6: { zh: "补办结婚登记的效力起算", en: "When a belatedly registered marriage takes effect", code: [1049] }
7: { zh: "未登记而以夫妻名义生活者诉请离婚", en: "Divorce suits by unregistered couples; de facto marriage", code: [1049] }
8: { zh: "未登记者以配偶身份主张继承", en: "An unregistered partner’s claim to inherit as spouse", code: [1049, 1061, 1127] }
9: { zh: "有权请求确认婚姻无效的主体", en: "Who may ask to have a marriage declared void", code: [1051] }
10: { zh: "婚姻无效情形已经消失", en: "Where the ground that voided a marriage has ceased", code: [1051] }
11: { zh: "婚姻无效案件的撤诉与调解", en: "Withdrawal and mediation in void-marriage cases", code: [1051, 1054] }
12: { zh: "离婚案件中发现婚姻无效", en: "A marriage found void during a divorce suit", code: [1051] }
13: { zh: "婚姻无效案件先于离婚案件审理", en: "A void-marriage case is decided before the divorce case", code: [1051] }
14: { zh: "夫妻死亡后请求确认婚姻无效", en: "Declaring a marriage void after a spouse’s death", code: [1051] }
15: { zh: "利害关系人起诉婚姻无效的当事人", en: "Parties when an interested person challenges a marriage", code: [1051] }
16: { zh: "重婚案件中合法配偶参加诉讼", en: "Lawful spouse’s participation in a bigamy property dispute", code: [1054] }
17: { zh: "法定情形以外的无效主张与登记瑕疵", en: "Other alleged grounds of voidness, and registration defects", code: [1051, 1049] }
18: { zh: "胁迫结婚的认定与撤销权人", en: "Coerced marriage, and who may seek annulment", code: [1052] }
19: { zh: "撤销受胁迫婚姻的期间", en: "Time limit for annulling a coerced marriage", code: [1052, 152] }
20: { zh: "“自始没有法律约束力”的含义", en: "When a marriage is treated as void from the outset", code: [1054] }
21: { zh: "婚姻无效或撤销后收缴结婚证", en: "Collecting the certificates of a void or annulled marriage", code: [1054] }
22: { zh: "无效或被撤销婚姻同居期间的财产", en: "Property acquired during a void or annulled marriage", code: [1054] }
23: { zh: "中止妊娠与生育纠纷", en: "Terminated pregnancies and disputes over having children", code: [1079] }
24: { zh: "“知识产权的收益”的含义", en: "Meaning of proceeds from intellectual property rights", code: [1062] }
25: { zh: "其他应当归共同所有的财产", en: "Other property that spouses own jointly", code: [1062] }
26: { zh: "个人财产在婚后产生的收益", en: "Proceeds of separate property during marriage", code: [1062, 1063] }
27: { zh: "婚前承租、婚后购买的房屋", en: "A home rented before marriage and bought after it", code: [1062] }
28: { zh: "一方擅自出售夫妻共有房屋", en: "One spouse’s sale of the jointly owned home", code: [311, 1062, 301] }
29: { zh: "父母在婚前或婚后出资购房", en: "Parents’ contributions to a home before or after marriage", code: [1062, 1063] }
30: { zh: "军人伤亡保险金等属于个人财产", en: "Service members’ injury benefits as separate property", code: [1063] }
31: { zh: "个人财产不因婚姻延续而转化", en: "Separate property does not become community property over time", code: [1063] }
32: { zh: "夫妻间房产赠与在登记前的撤销", en: "Revoking a gift of housing between spouses before registration", code: [658, 1065] }
33: { zh: "一方婚前所负的债务", en: "Debts that one spouse incurred before the marriage", code: [1064] }
34: { zh: "虚构债务与违法犯罪所负债务", en: "Invented debts and debts from unlawful activities", code: [1064] }
35: { zh: "离婚财产分割后共同债务的清偿与追偿", en: "Joint debts and recourse after division on divorce", code: [1089, 1064] }
36: { zh: "一方死亡后共同债务的清偿", en: "Surviving spouse’s liability for joint debts", code: [1064] }
37: { zh: "相对人知道财产约定的举证责任", en: "Proving that a creditor knew of a property agreement", code: [1065] }
38: { zh: "婚内分割共同财产限于法定情形", en: "Partition during marriage only on the statutory grounds", code: [1066] }
39: { zh: "拒绝亲子鉴定时的推定", en: "Inference from refusing a parentage test", code: [1073] }
40: { zh: "人工授精所生子女的地位", en: "Status of a child born by artificial insemination", code: [1073] }
41: { zh: "“不能独立生活的成年子女”的范围", en: "Adult children who cannot support themselves", code: [1067] }
42: { zh: "抚养费包含的费用", en: "What child support includes", code: [1067, 1085] }
43: { zh: "婚姻存续期间请求支付抚养费", en: "Claiming child support while the parents are married", code: [1067] }
44: { zh: "不满两周岁子女由父亲抚养的情形", en: "When the father gets custody of a child under two", code: [1084] }
45: { zh: "协议由父亲抚养不满两周岁子女", en: "Agreement that the father raise a child under two", code: [1084] }
46: { zh: "已满两周岁子女抚养的优先情形", en: "Preferences in custody of a child aged two or over", code: [1084] }
47: { zh: "随祖父母生活作为抚养的优先条件", en: "Living with grandparents as a factor in custody", code: [1084] }
48: { zh: "协议轮流抚养子女", en: "Agreements on alternating custody", code: [1084] }
49: { zh: "抚养费的数额与比例", en: "Amount of child support and share of income", code: [1085, 1067] }
50: { zh: "抚养费的定期或一次性给付", en: "Periodic or lump-sum child support", code: [1085] }
51: { zh: "以财物折抵抚养费", en: "Property in place of child support", code: [1085] }
52: { zh: "协议由一方负担全部抚养费", en: "Agreement that one parent bear all child support", code: [1085] }
53: { zh: "抚养费的给付期限", en: "How long child support is paid", code: [1085, 1067] }
54: { zh: "离婚后继子女的抚养", en: "Who raises a stepchild after divorce", code: [1072] }
55: { zh: "变更抚养或增加抚养费应另行起诉", en: "A new suit to change custody or increase support", code: [1084, 1085] }
56: { zh: "变更抚养关系的情形", en: "Grounds for changing custody", code: [1084] }
57: { zh: "协议变更抚养关系", en: "Changing custody by agreement", code: [1084] }
58: { zh: "增加抚养费的情形", en: "Grounds for increasing child support", code: [1085] }
59: { zh: "子女变更姓氏与抚养费", en: "A child’s change of surname, and child support", code: [1085, 1015] }
60: { zh: "离婚诉讼中双方均拒绝抚养子女", en: "Interim custody where both parents refuse the child", code: [1084] }
61: { zh: "拒不履行抚养裁判的强制措施", en: "Compulsory measures for defying a ruling on raising children", none: procedure }
62: { zh: "代理无行为能力人起诉离婚", en: "Suing for divorce for a spouse without capacity", code: [36, 1079] }
63: { zh: "有过错不妨碍判决准予离婚", en: "A party’s fault is no reason to refuse divorce", code: [1079] }
64: { zh: "“军人一方有重大过错”的判断", en: "Serious fault of a spouse in military service", code: [1081, 1079] }
65: { zh: "单独起诉探望权", en: "A separate suit for visitation", code: [1086] }
66: { zh: "探望的中止与恢复", en: "Suspending and resuming visitation", code: [1086] }
67: { zh: "有权请求中止探望的人", en: "Who may ask to suspend visitation", code: [1086] }
68: { zh: "探望权的强制执行", en: "Enforcing visitation", code: [1086] }
69: { zh: "离婚财产及债务处理协议的效力", en: "Effect of divorce agreements on property and debts", code: [1076, 1087, 1089] }
70: { zh: "协议离婚后对财产分割反悔", en: "Seeking to revoke a property settlement after divorce", code: [1076, 1087, 148, 150] }
71: { zh: "军人复员费、自主择业费的分割", en: "Dividing a service member’s demobilisation payments", code: [1087, 1062] }
72: { zh: "股票、债券等有价证券的分割", en: "Dividing shares, bonds and other securities", code: [1087] }
73: { zh: "有限责任公司出资额的分割", en: "Dividing a stake in a limited liability company", code: [1087] }
74: { zh: "合伙企业财产份额的分割", en: "Dividing a share in a partnership enterprise", code: [1087] }
75: { zh: "个人独资企业财产的分割", en: "Dividing a sole proprietorship", code: [1087] }
76: { zh: "共有房屋价值及归属的确定", en: "Valuing and allocating the jointly owned home", code: [1087] }
77: { zh: "尚未取得完全所有权的房屋", en: "Housing not yet fully owned at divorce", code: [1087] }
78: { zh: "一方婚前按揭、婚后共同还贷的房屋", en: "A home mortgaged before marriage and repaid jointly", code: [1087, 1063] }
79: { zh: "以一方父母名义购买的房改房", en: "Housing-reform homes bought in a parent’s name", code: [1087, 1062] }
80: { zh: "离婚时基本养老金的处理", en: "Basic pensions on divorce", code: [1087, 1062] }
81: { zh: "离婚时尚未分割的遗产", en: "An inheritance still undivided at divorce", code: [1087, 1062] }
82: { zh: "夫妻之间借款的处理", en: "Loans between spouses", code: [1065, 1087] }
83: { zh: "离婚后分割未处理的共同财产", en: "Dividing community property left out of the divorce", code: [1087] }
84: { zh: "请求再次分割共同财产的诉讼时效", en: "Limitation period for a further partition of community property", code: [1092, 188] }
85: { zh: "夫妻一方申请财产保全的担保", en: "Security for a spouse’s application to preserve property", none: procedure }
86: { zh: "离婚损害赔偿的范围", en: "What compensation on divorce covers", code: [1091, 1183] }
87: { zh: "离婚损害赔偿的责任主体与前提", en: "Who pays compensation on divorce, and its preconditions", code: [1091] }
88: { zh: "离婚损害赔偿的告知与提出时间", en: "When to claim compensation in a divorce suit", code: [1091] }
89: { zh: "登记离婚后请求损害赔偿", en: "Claiming compensation after a registered divorce", code: [1091] }
90: { zh: "双方均有过错时的离婚损害赔偿", en: "Compensation where both spouses are at fault", code: [1091] }
91: { zh: "施行日期", en: "Commencement", none: commencement }
