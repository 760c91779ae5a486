# A heading for each provision of personal-injury-2022, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "人身损害赔偿的请求、权利人与义务人", en: "Personal injury claims: who may claim and who must pay", code: [1179, 1181, 1183] }
2: { zh: "起诉部分共同侵权人与放弃请求", en: "Suing, or releasing, only some joint tortfeasors", code: [1168, 178] }
3: { zh: "工伤保险与民事赔偿的关系", en: "Work-related injury insurance and civil compensation", none: other-law }
4: { zh: "无偿帮工人致人损害", en: "Harm caused by an unpaid helper", code: [1192] }
5: { zh: "无偿帮工人遭受人身损害", en: "Injury suffered by an unpaid helper", code: [1192] }
6: { zh: "医疗费与后续治疗费", en: "Medical expenses and future treatment", code: [1179] }
7: { zh: "误工费的计算", en: "Calculating lost earnings", code: [1179] }
8: { zh: "护理费的计算", en: "Calculating nursing expenses", code: [1179] }
9: { zh: "交通费的计算", en: "Calculating transportation expenses", code: [1179] }
10: { zh: "住院伙食补助费与外地就医食宿费", en: "Hospital food allowance, and lodging for treatment elsewhere", code: [1179] }
11: { zh: "营养费的确定", en: "Determining nutrition expenses", code: [1179] }
12: { zh: "残疾赔偿金的计算", en: "Calculating disability compensation", code: [1179] }
13: { zh: "残疾辅助器具费的计算", en: "Calculating the cost of auxiliary equipment", code: [1179] }
14: { zh: "丧葬费的计算", en: "Calculating funeral expenses", code: [1179] }
15: { zh: "死亡赔偿金的计算", en: "Calculating death compensation", code: [1179] }
16: { zh: "被扶养人生活费计入残疾或死亡赔偿金", en: "Dependants’ living expenses count within disability or death compensation", code: [1179] }
17: { zh: "被扶养人生活费的计算", en: "Calculating dependants’ living expenses", code: [1179] }
18: { zh: "按住所地或经常居住地的较高标准计算", en: "Using the higher figures of the claimant’s home locality", code: [1179] }
19: { zh: "给付年限届满后的继续给付", en: "Further payments after the fixed period ends", code: [1179] }
20: { zh: "定期金给付及其担保", en: "Periodic payments and security for them", code: [1187] }
21: { zh: "定期金的确定、调整与给付年限", en: "Fixing, adjusting and continuing periodic payments", code: [1187] }
22: { zh: "计算赔偿所用统计数据与年度", en: "Which statistics and year are used", code: [1179] }
23: { zh: "精神损害抚慰金的确定依据", en: "Rules that govern compensation for mental distress", code: [1183] }
24: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
