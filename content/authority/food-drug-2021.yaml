# Headings and the Code articles applied, for each provision of 最高人民法院关于审理食品药品纠纷案件适用法律若干问题的规定.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "食品药品纠纷的受理", en: "Acceptance of food and drug cases", none: procedure }
2: { zh: "起诉生产者、销售者的选择", en: "Suing the manufacturer, the seller or both", code: [1203] }
3: { zh: "知假买假不构成抗辩", en: "Buyer’s knowledge of the defect is no defence", none: other-law }
4: { zh: "赠品造成损害的责任", en: "Liability for unsafe free gifts", code: [1202, 1203, 662] }
5: { zh: "消费者的举证责任", en: "What the consumer must prove in contract and tort", code: [1202, 1203, 617] }
6: { zh: "食品合格的举证与认定标准", en: "Proving that food meets safety standards", none: other-law }
7: { zh: "检验合格证明不构成抗辩", en: "An inspection certificate is no defence", code: [1202, 1203] }
8: { zh: "市场开办者等的连带责任", en: "Liability of market operators, counter lessors and fair organisers", none: other-law }
9: { zh: "网络交易平台的责任", en: "Liability of online trading platforms", code: [1197] }
10: { zh: "挂靠生产销售食品的责任", en: "Making or selling food under another’s licence", none: other-law }
11: { zh: "虚假广告经营者与推荐者的责任", en: "Liability of those who publish or endorse false advertisements", none: other-law }
12: { zh: "食品检验机构的责任", en: "Liability of food inspection bodies", none: other-law }
13: { zh: "食品认证机构的责任", en: "Liability of food certification bodies", none: other-law }
14: { zh: "民事责任优先承担", en: "Civil liability is paid first", code: [187] }
15: { zh: "食品药品的惩罚性赔偿", en: "Punitive damages for unsafe food and fake or substandard drugs", none: other-law }
16: { zh: "不公平格式条款无效", en: "Unfair standard clauses and notices are void", code: [497] }
17: { zh: "化妆品、保健食品等的参照适用", en: "Application to cosmetics, health foods and public interest actions", none: scope }
18: { zh: "药品生产者、销售者的含义", en: "Who counts as a drug manufacturer or seller", none: scope }
19: { zh: "对未决与再审案件的适用", en: "Application to pending cases and retrials", none: commencement }
