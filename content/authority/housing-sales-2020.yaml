# A heading for each provision of housing-sales-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "商品房买卖合同的定义", en: "Definition of a contract for the sale of commodity housing", none: scope }
2: { zh: "未取得预售许可的预售合同", en: "Pre-sale contracts made without a pre-sale permit", code: [153] }
3: { zh: "销售广告和宣传资料构成要约的情形", en: "When sales advertisements become terms of the contract", code: [473] }
4: { zh: "认购定金的处理", en: "Earnest money paid to reserve a home", code: [587, 586, 495] }
5: { zh: "认购协议认定为商品房买卖合同", en: "When a reservation agreement is the contract of sale", code: [495] }
6: { zh: "预售合同登记备案与合同效力", en: "Filing of a pre-sale contract and its validity", code: [502] }
7: { zh: "恶意串通另行出卖房屋", en: "Malicious collusion to sell the home to someone else", code: [154] }
8: { zh: "房屋的交付使用与风险负担", en: "Handover of the home and passing of risk", code: [604, 605, 598] }
9: { zh: "主体结构质量不合格的解除与赔偿", en: "Rescission and damages for a substandard main structure", code: [610, 563, 617] }
10: { zh: "房屋质量问题的解除与保修", en: "Rescission or repair for defects in the home", code: [610, 617, 582, 563] }
11: { zh: "迟延交房或付款的解除及其期限", en: "Rescission for late handover or payment, and its time limit", code: [563, 564] }
12: { zh: "违约金的减少与增加", en: "Reducing or increasing liquidated damages", code: [585] }
13: { zh: "逾期付款、逾期交房损失的计算", en: "Measuring loss from late payment or late handover", code: [584] }
14: { zh: "逾期办理权属证书的违约责任", en: "Liability for delay in obtaining the title certificate", code: [598, 577, 584] }
15: { zh: "逾期一年无法办理登记的解除", en: "Rescission where registration is over a year late", code: [563, 598] }
16: { zh: "包销期满未售房屋的处理", en: "Homes left unsold when an underwriting period ends", none: other-law }
17: { zh: "出卖人自行销售包销房屋的赔偿", en: "Developer’s own sale of homes reserved to an underwriter", code: [577] }
18: { zh: "包销人的诉讼地位", en: "The underwriter’s position in litigation", none: procedure }
19: { zh: "未能订立担保贷款合同的处理", en: "Where the buyer’s secured loan is not obtained", code: [563, 566] }
20: { zh: "买卖合同失效后贷款合同的解除", en: "Rescinding the loan when the sale falls away", code: [563] }
21: { zh: "买卖与贷款纠纷的合并审理及款项返还", en: "Hearing sale and loan together, and who repays the lender", code: [566, 157] }
22: { zh: "未办抵押登记时贷款纠纷的当事人", en: "Parties to a loan dispute before the mortgage is registered", none: procedure }
23: { zh: "已办抵押登记时贷款纠纷的当事人", en: "Parties to a loan dispute after the mortgage is registered", none: procedure }
24: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
