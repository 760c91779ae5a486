# Headings and the Code articles applied, for each provision of 最高人民法院关于审理生态环境侵权责任纠纷案件适用法律若干问题的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "生态环境侵权案件的范围", en: "Acts that give rise to environmental tort liability", code: [1229] }
2: { zh: "不作为生态环境侵权处理的纠纷", en: "Disputes not treated as environmental torts", code: [1229, 294] }
3: { zh: "经营活动污染相邻不动产", en: "Business pollution that harms neighbours", code: [1229, 294] }
4: { zh: "生态环境侵权的归责原则", en: "Liability regardless of fault, and fault liability of others", code: [1229, 1166, 1165] }
5: { zh: "分别侵权均足以造成全部损害", en: "Separate acts each sufficient to cause all the damage", code: [1171] }
6: { zh: "分别侵权均不足以造成全部损害", en: "Separate acts each insufficient to cause all the damage", code: [1172, 1231] }
7: { zh: "部分侵权人足以造成全部损害", en: "Only some acts sufficient to cause all the damage", code: [1171, 1172] }
8: { zh: "其他侵权人已先行造成损害", en: "Damage already caused by another tortfeasor", code: [1231, 1230] }
9: { zh: "排放物质相互作用致害", en: "Discharges that interact to form a pollutant", code: [1229] }
10: { zh: "帮助污染环境、破坏生态", en: "Aiding pollution or ecological damage", code: [1169] }
11: { zh: "过失提供场地等便利条件", en: "Negligently providing a site, storage or transport", code: [1165, 1169] }
12: { zh: "委托第三方运营环保设施致害", en: "Pollution by a contractor running the discharger’s facilities", code: [1229, 1233] }
13: { zh: "交由第三方集中处置污染物致害", en: "Pollution by a contractor disposing of waste centrally", code: [1229, 1193] }
14: { zh: "排污单位与治理机构的连带责任", en: "Joint and several liability of discharger and treatment contractor", code: [1168] }
15: { zh: "股东对公司环境侵权的责任", en: "Shareholders’ liability for a company’s environmental tort", code: [83] }
16: { zh: "安全保障义务人的补充责任", en: "Supplementary liability for failing to maintain safety", code: [1198] }
17: { zh: "未履行风险管控和修复义务", en: "Failure to control environmental risk or to restore", code: [1165] }
18: { zh: "第三人过错不免除侵权人责任", en: "A third person’s fault is no defence", code: [1233] }
19: { zh: "同时起诉侵权人和第三人", en: "Suing both the tortfeasor and the third person", code: [1233] }
20: { zh: "仅起诉有过错的第三人", en: "Suing only the third person at fault", code: [1233] }
21: { zh: "环评、监测等机构的连带责任", en: "Joint and several liability of assessment and monitoring bodies", none: other-law }
22: { zh: "被侵权人可请求赔偿的范围", en: "Losses that the injured person may recover", code: [1229, 1235] }
23: { zh: "影响取水、捕捞等的经济损失", en: "Economic loss from disrupted water drawing, fishing or gathering", code: [1229] }
24: { zh: "连带责任人之间的追偿", en: "Contribution among those jointly and severally liable", code: [178, 1232] }
25: { zh: "数个侵权人责任份额的确定", en: "Determining each tortfeasor’s share", code: [1231, 178] }
26: { zh: "被侵权人有重大过失", en: "Gross negligence of the injured person", code: [1173] }
27: { zh: "诉讼时效的起算", en: "When the limitation period starts", code: [188] }
28: { zh: "请求行政机关处理中断时效", en: "Complaint to a regulator interrupts the limitation period", code: [195] }
29: { zh: "施行日期与旧解释废止", en: "Commencement and repeal", none: commencement }
