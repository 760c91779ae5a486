# Headings and the Code articles applied, for each provision of 最高人民法院关于审理矿产资源纠纷案件适用法律若干问题的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "矿业权出让合同的生效", en: "When a grant of mining rights takes effect", code: [502] }
2: { zh: "矿业权出让合同的解除", en: "Rescission of a grant of mining rights", code: [563] }
3: { zh: "未取得矿业权订立合同的效力", en: "Validity of contracts made without mining rights", code: [153] }
4: { zh: "自然保护地内勘查开采合同的效力", en: "Contracts to prospect or mine in protected areas", code: [153] }
5: { zh: "矿业权转让、抵押等合同的生效", en: "When transfer, mortgage and cooperation contracts take effect", code: [502, 215] }
6: { zh: "不履行转移矿业权义务的责任", en: "Failure to transfer the mining right", code: [577, 563, 580] }
7: { zh: "矿业权一权二卖", en: "Selling the same mining right twice", code: [563, 566, 154] }
8: { zh: "矿业权的取得时间与登记簿效力", en: "Acquisition on registration, and primacy of the register", code: [214, 217, 329] }
9: { zh: "矿业权抵押权的设立", en: "Creation of a mortgage over a mining right", code: [402, 395] }
10: { zh: "矿业权抵押权的实现", en: "Enforcing a mortgage over a mining right", code: [410] }
11: { zh: "矿业权消灭后就补偿金等优先受偿", en: "Mortgagee’s priority in compensation for an extinguished right", code: [390] }
12: { zh: "矿区重叠或界限不清争议的处理", en: "Disputes over overlapping or unclear mining areas", none: procedure }
13: { zh: "越界勘查开采的侵权责任", en: "Liability for prospecting or mining across a boundary", code: [1165, 1167, 329] }
14: { zh: "越界勘查开采的赔偿范围", en: "Losses recoverable for mining across a boundary", code: [1184, 238] }
15: { zh: "压覆矿产资源的认定", en: "When a construction project overlies mineral resources", none: other-law }
16: { zh: "不履行压覆补偿协议的责任", en: "Breach of an agreement to compensate for overlaid minerals", code: [577] }
17: { zh: "未签协议压覆矿产的赔偿与补偿", en: "Building over minerals without a compensation agreement", code: [1165, 329] }
18: { zh: "被压覆储量的认定", en: "Determining the reserves overlaid", none: procedure }
19: { zh: "矿业权到期后的压覆索赔", en: "Claims for overlaid minerals after the right has expired", none: other-law }
20: { zh: "矿业权提前收回或退出的补偿", en: "Compensation for early withdrawal of a mining right", code: [327, 329] }
21: { zh: "修复验收合格后的公益诉讼", en: "Public interest actions after restoration has passed inspection", code: [1234] }
22: { zh: "违法犯罪线索的移送", en: "Referring evidence of offences", none: procedure }
23: { zh: "时间效力与施行日期", en: "Earlier facts, commencement and repeal", none: commencement }
