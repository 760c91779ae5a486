# Headings and the Code articles applied, for each provision of 最高人民法院关于适用《中华人民共和国涉外民事关系法律适用法》若干问题的解释（二）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "查明外国法律的责任", en: "Who must ascertain foreign law", none: other-law }
2: { zh: "查明外国法律的途径", en: "Ways of ascertaining foreign law", none: other-law }
3: { zh: "当事人提供外国法律应提交的材料", en: "What a party providing foreign law must submit", none: other-law }
4: { zh: "查明机构和专家应提交的材料", en: "What ascertainment services and experts must submit", none: other-law }
5: { zh: "外国法律材料的出示与听取意见", en: "Presenting foreign law in court and hearing the parties", none: other-law }
6: { zh: "确定外国法律的查明范围", en: "Settling the scope of foreign law to be ascertained", none: other-law }
7: { zh: "查明机构和专家出庭", en: "Court appearance of ascertainment services and experts", none: other-law }
8: { zh: "外国法律内容的审查认定", en: "Determining the content of foreign law", none: other-law }
9: { zh: "提供外国法律的期限", en: "Time limit for providing foreign law", none: other-law }
10: { zh: "裁判文书对查明情况的记载", en: "Recording the ascertainment in the judgment", none: other-law }
11: { zh: "查明费用的负担", en: "Who bears the cost of ascertainment", none: other-law }
12: { zh: "查明港澳法律的参照适用", en: "Ascertaining the law of Hong Kong and Macao", none: scope }
13: { zh: "施行日期与效力", en: "Commencement and earlier interpretations", none: commencement }
