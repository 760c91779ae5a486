# A heading for each provision of finance-lease-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "融资租赁法律关系的认定", en: "Whether a transaction is a financing lease", code: [735] }
2: { zh: "售后回租的认定", en: "Sale and leaseback", code: [735] }
3: { zh: "承租人拒绝受领租赁物的赔偿责任", en: "Lessee’s liability for refusing the leased object", code: [740, 739] }
4: { zh: "出租人转让合同权利", en: "Lessor’s assignment of its rights", code: [545] }
5: { zh: "出租人可以解除合同的情形", en: "When the lessor may rescind", code: [752, 563, 562] }
6: { zh: "承租人可以解除合同的情形", en: "When the lessee may rescind", code: [748, 563] }
7: { zh: "仅请求解除合同时的释明", en: "Court’s prompting where only rescission is claimed", none: procedure }
8: { zh: "出租人对租赁物不符约定担责的情形", en: "When the lessor answers for a non-conforming leased object", code: [747, 744, 742] }
9: { zh: "逾期支付租金的利息与违约金", en: "Interest and liquidated damages on late rent", code: [752, 585] }
10: { zh: "请求全部租金与解除合同的选择", en: "Choosing between all the rent and rescission", code: [752] }
11: { zh: "解除合同并收回租赁物时的赔偿范围", en: "Damages where the lessor rescinds and repossesses", code: [752, 758, 566] }
12: { zh: "租赁物价值的确定", en: "Valuing the leased object", code: [758] }
13: { zh: "融资租赁诉讼中的第三人", en: "Third parties in financing lease litigation", none: procedure }
14: { zh: "欠付租金的诉讼时效", en: "Limitation period for unpaid rent", code: [188, 189] }
15: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
