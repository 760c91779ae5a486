# A heading for each provision of land-use-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "土地使用权出让合同的定义", en: "Definition of a contract granting land-use rights", code: [348, 347] }
2: { zh: "开发区管委会所订出让合同的效力", en: "Grants made by a development zone’s management committee", code: [348] }
3: { zh: "协议出让金低于最低价", en: "An agreed grant fee below the minimum price", code: [351, 348] }
4: { zh: "未办出让批准手续不能交地的解除", en: "Rescission where an unapproved grant prevents delivery of land", code: [563, 348] }
5: { zh: "经同意改变土地用途后调整出让金", en: "Adjusting the grant fee after an approved change of use", code: [350, 351] }
6: { zh: "擅自改变土地用途的解除", en: "Rescission for an unauthorised change of land use", code: [350] }
7: { zh: "土地使用权转让合同的定义", en: "Definition of a contract transferring land-use rights", code: [353, 354] }
8: { zh: "未办变更登记不影响转让合同效力", en: "Failure to register does not void a transfer contract", code: [215, 355] }
9: { zh: "一地数转的履行顺序", en: "Priority among several transfers of the same land", code: [353, 355] }
10: { zh: "转让划拨土地后办理出让手续", en: "Transfer of allocated land followed by a grant", code: [353] }
11: { zh: "转让划拨土地后直接划拨给受让方", en: "Transfer of allocated land followed by reallocation to the transferee", code: [353] }
12: { zh: "合作开发房地产合同的定义", en: "Definition of a joint real estate development contract", code: [967] }
13: { zh: "开发资质与合作开发合同的效力", en: "Developer qualifications and validity of a joint development contract", code: [153] }
14: { zh: "合作开发中增加投资的分担", en: "Sharing investment beyond the agreed amount", none: other-law }
15: { zh: "实际建筑面积少于约定时的分配", en: "Allocating floor area that falls short of the contract", none: other-law }
16: { zh: "不予受理的项目利益分配请求", en: "No suit to share the benefits of unapproved projects", none: procedure }
17: { zh: "超出规划面积部分的分配与投资分担", en: "Sharing floor area and cost beyond the plan", none: other-law }
18: { zh: "违法建筑被责令拆除的损失分担", en: "Sharing the loss when unlawful buildings must be demolished", none: other-law }
19: { zh: "未足额出资时的利润分配", en: "Sharing profit where a contribution is not paid in full", code: [972] }
20: { zh: "房屋预售款不得充抵投资", en: "Pre-sale receipts do not count as investment", none: other-law }
21: { zh: "名为合作开发实为土地使用权转让", en: "Joint development that is really a transfer of land-use rights", code: [353] }
22: { zh: "名为合作开发实为房屋买卖", en: "Joint development that is really a sale of housing", code: [595] }
23: { zh: "名为合作开发实为借款", en: "Joint development that is really a loan", code: [667] }
24: { zh: "名为合作开发实为房屋租赁", en: "Joint development that is really a lease", code: [703] }
25: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
