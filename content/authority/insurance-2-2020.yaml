# Headings and the Code articles applied, for each provision of 最高人民法院关于适用《中华人民共和国保险法》若干问题的解释（二）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "不同投保人就同一标的分别投保", en: "Separate policies on the same property", none: other-law }
2: { zh: "因无保险利益而无效时退还保费", en: "Refund of premium where there was no insurable interest", code: [157] }
3: { zh: "代签名与代填保险单证", en: "Forms signed or filled in by the insurer’s agent", code: [503, 171] }
4: { zh: "收取保费后承保前发生事故", en: "Loss after the premium is paid but before acceptance", none: other-law }
5: { zh: "如实告知限于明知的情况", en: "Disclosure covers what the applicant knows", none: other-law }
6: { zh: "告知义务限于询问的范围", en: "Disclosure is limited to the insurer’s questions", none: other-law }
7: { zh: "明知未如实告知仍收取保费", en: "Taking premiums with knowledge of non-disclosure", none: other-law }
8: { zh: "未解除合同不得直接拒赔", en: "No refusal for non-disclosure without rescinding", none: other-law }
9: { zh: "免除保险人责任条款的范围", en: "Which clauses count as exempting the insurer", code: [496] }
10: { zh: "以禁止性规定为免责事由的条款", en: "Exclusions based on statutory prohibitions", code: [496] }
11: { zh: "提示和明确说明义务的履行", en: "How the insurer must highlight and explain exclusions", code: [496] }
12: { zh: "网络、电话投保的提示与说明", en: "Highlighting and explaining exclusions online or by telephone", code: [496] }
13: { zh: "明确说明义务的举证责任", en: "Proving that exclusions were explained", code: [496] }
14: { zh: "保险合同记载不一致的认定", en: "Conflicts between insurance documents", code: [498, 466] }
15: { zh: "三十日理赔核定期间的计算", en: "Counting the thirty days for assessing a claim", none: other-law }
16: { zh: "代位求偿的名义与时效起算", en: "Subrogation: whose name, and when limitation starts", code: [188] }
17: { zh: "格式条款中非保险术语的解释", en: "Non-insurance terms defined in standard clauses", code: [498] }
18: { zh: "事故认定书的证明力", en: "Weight of official accident and fire reports", none: procedure }
19: { zh: "向保险人索赔与向第三者索赔", en: "Claiming from the insurer and from the third party", none: other-law }
20: { zh: "保险公司分支机构的诉讼地位", en: "An insurer’s branch as a party", none: procedure }
21: { zh: "对未决与再审案件的适用", en: "Application to pending cases and retrials", none: commencement }
