# Headings and the Code articles applied, for each provision of 最高人民法院关于审理生态环境侵权纠纷案件适用惩罚性赔偿的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用惩罚性赔偿的原则", en: "Principles for awarding punitive damages", code: [1232] }
2: { zh: "可请求惩罚性赔偿的主体", en: "Who may claim punitive damages", code: [1232] }
3: { zh: "惩罚性赔偿请求的提出", en: "When and how the claim must be made", code: [1232] }
4: { zh: "被侵权人应证明的事实", en: "What the injured person must prove", code: [1232] }
5: { zh: "违反法律规定的认定", en: "Deciding whether the act violated the law", code: [1232] }
6: { zh: "认定故意的考量因素", en: "Factors in finding intent", code: [1232] }
7: { zh: "应当认定为故意的情形", en: "Cases in which intent must be found", code: [1232] }
8: { zh: "严重后果的认定", en: "What counts as serious consequences", code: [1232] }
9: { zh: "惩罚性赔偿金的计算基数", en: "Base for calculating punitive damages", code: [1232, 1179, 1184] }
10: { zh: "惩罚性赔偿金的数额与倍数", en: "Amount and usual ceiling of punitive damages", code: [1232] }
11: { zh: "财产不足时的责任承担顺序", en: "Order of payment when assets are insufficient", code: [187, 1232] }
12: { zh: "机关或组织请求惩罚性赔偿", en: "Claims by authorised State organs and organisations", code: [1232, 1235] }
13: { zh: "海洋生态环境案件另行规定", en: "Marine cases left to separate rules", none: scope }
14: { zh: "施行日期", en: "Commencement", none: commencement }
