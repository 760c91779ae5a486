# A heading for each provision of travel-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "旅游纠纷及相关主体的定义", en: "Meaning of travel disputes, operators and auxiliary providers", none: scope }
2: { zh: "集体订约时旅游者个人的诉权", en: "Individual tourist’s suit under a group contract", none: procedure }
3: { zh: "违约责任与侵权责任的选择", en: "Tourist’s choice between contract and tort", code: [186] }
4: { zh: "追加旅游辅助服务者为第三人", en: "Joining an auxiliary provider as a third party", code: [593] }
5: { zh: "将责任保险人列为第三人", en: "Joining the liability insurer as a third party", none: procedure }
6: { zh: "不公平格式条款、告示的效力", en: "Unfair standard clauses and notices", code: [497] }
7: { zh: "旅游经营者的安全保障义务", en: "Travel operator’s duty to keep tourists safe", code: [1198] }
8: { zh: "经营者的警示义务与旅游者的告知义务", en: "Operator’s duty to warn, and tourist’s duty to disclose", code: [1198, 1173] }
9: { zh: "非法处理旅游者个人信息", en: "Unlawful processing of tourists’ personal information", code: [1035, 1038, 111] }
10: { zh: "旅游经营者转让旅游业务", en: "Operator’s transfer of a tour to another operator", code: [555, 551] }
11: { zh: "旅游者转让旅游合同", en: "Tourist’s transfer of the travel contract", code: [555] }
12: { zh: "旅游者单方解除合同的费用", en: "Costs where the tourist rescinds", code: [566] }
13: { zh: "委托目的地经营者时的责任", en: "Liability where services are entrusted to a local operator", code: [593, 523] }
14: { zh: "挂靠经营的连带责任", en: "Joint and several liability for trading under an operator’s name", code: [1168] }
15: { zh: "擅改行程、降低标准与欺诈的责任", en: "Changed itineraries, lowered standards and fraud", code: [577, 582] }
16: { zh: "公共交通延误时的退费", en: "Refunds where public transport is delayed", none: other-law }
17: { zh: "自行安排活动期间的损害", en: "Harm suffered during free time", code: [1198] }
18: { zh: "擅自脱团遭受的损害", en: "Harm suffered after leaving the group without permission", code: [1173, 1198] }
19: { zh: "代管行李物品的损毁、灭失", en: "Loss of or damage to luggage in the operator’s care", code: [897, 898] }
20: { zh: "因拒绝购物或年龄、职业增收的费用", en: "Surcharges for refusing to shop, or for age or occupation", none: other-law }
21: { zh: "代办手续、证件有瑕疵或遗失", en: "Defective or lost travel documents handled by the operator", code: [929, 897] }
22: { zh: "自由行服务不符合约定", en: "Non-conforming services in a self-guided package", code: [577] }
23: { zh: "已终审案件的再审不适用", en: "No application to retrials of concluded cases", none: commencement }
