# A heading for each provision of tort-1-2024, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "非法使被监护人脱离监护的财产损失", en: "Pecuniary loss from unlawfully removing a ward", code: [1182, 34] }
2: { zh: "非法使被监护人脱离监护的精神损害", en: "Mental distress from unlawfully removing a ward", code: [1183] }
3: { zh: "被监护人在脱离监护期间死亡", en: "A ward’s death while removed from guardianship", code: [1181, 1183, 1179] }
4: { zh: "致害的被监护人列为共同被告", en: "The ward who caused harm as a co-defendant", code: [1188, 1189] }
5: { zh: "监护人的全部责任与被监护人财产", en: "Guardian’s full liability, and payment from the ward’s property", code: [1188] }
6: { zh: "侵权时未成年、被诉时已成年", en: "A minor tortfeasor who is an adult when sued", code: [1188] }
7: { zh: "父母对未成年子女侵权共同担责", en: "Parents’ shared liability for a minor child’s tort", code: [1188, 1068, 27] }
8: { zh: "离异父母对子女侵权的责任", en: "Divorced parents’ liability for a child’s tort", code: [1188, 1068, 1084] }
9: { zh: "未形成抚养教育关系的继父母不担责", en: "No liability for a step-parent who did not raise the child", code: [1188, 1072] }
10: { zh: "委托监护中的责任承担与追偿", en: "Liability and recourse where guardianship duties are delegated", code: [1189, 929] }
11: { zh: "教唆、帮助人不知行为人欠缺行为能力", en: "An abettor’s ignorance of the actor’s lack of capacity", code: [1169] }
12: { zh: "教唆、帮助人与监护人的责任", en: "Liability of the abettor and the guardian", code: [1169] }
13: { zh: "教唆、帮助人与监护人、受托人并存", en: "Abettor, guardian and delegate sued together", code: [1169, 1189] }
14: { zh: "校外第三人致害时教育机构的责任", en: "Educational institution’s liability for harm done by an outsider", code: [1201] }
15: { zh: "用人单位责任适用的人员范围", en: "Workers for whom an employer is liable", code: [1191] }
16: { zh: "劳务派遣中的责任承担与追偿", en: "Liability and recourse for a dispatched employee’s tort", code: [1191] }
17: { zh: "工作人员犯罪时用人单位的民事责任", en: "Employer’s civil liability for an employee’s crime", code: [1191, 187] }
18: { zh: "承揽人与定作人对第三人的责任", en: "Contractor’s and client’s liability to third persons", code: [1193, 1165] }
19: { zh: "缺陷产品本身损害的赔偿", en: "Compensation for damage to the defective product itself", code: [1202, 1203] }
20: { zh: "转让拼装、报废车不以知情为要件", en: "Transferring illegally assembled or scrap vehicles: ignorance is no defence", code: [1214] }
21: { zh: "未投保交强险时投保义务人的责任", en: "Liability of the person who failed to buy compulsory insurance", code: [1213, 1209] }
22: { zh: "驾驶人离车后被本车碰撞碾压", en: "A driver struck by their own vehicle after leaving it", code: [1213] }
23: { zh: "禁养危险动物致害不得减免责任", en: "No defence for harm by prohibited dangerous animals", code: [1247] }
24: { zh: "高空抛坠物中建筑物管理人的补充责任", en: "Building manager’s supplementary liability for thrown or falling objects", code: [1254, 1198] }
25: { zh: "高空抛坠物侵权人难以确定时的责任", en: "Thrown or falling objects where the tortfeasor is unknown", code: [1254, 1198] }
26: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
