# A heading for each provision of limitation-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "不适用诉讼时效的债权请求权", en: "Claims to which no limitation defence applies", code: [196] }
2: { zh: "法院不应释明诉讼时效", en: "Courts should not prompt a limitation defence", code: [193] }
3: { zh: "二审、再审中提出时效抗辩", en: "Raising limitation on appeal or retrial", code: [192, 193] }
4: { zh: "未约定履行期限合同的时效起算", en: "When limitation starts if no time for performance is agreed", code: [188, 511, 510] }
5: { zh: "合同撤销权的期间与撤销后的时效", en: "Time limits for revoking a contract and for restitution", code: [199, 152, 188] }
6: { zh: "不当得利返还的时效起算", en: "When limitation starts for unjust enrichment", code: [188, 985] }
7: { zh: "无因管理请求权的时效起算", en: "When limitation starts for negotiorum gestio", code: [188, 979] }
8: { zh: "提出履行请求导致时效中断的情形", en: "Demands for performance that interrupt limitation", code: [195] }
9: { zh: "主张部分债权的中断效力", en: "Claiming part of a debt interrupts limitation for the rest", code: [195] }
10: { zh: "起诉中断时效的时点", en: "When a lawsuit interrupts limitation", code: [195] }
11: { zh: "与起诉具有同等中断效力的事项", en: "Steps that interrupt limitation as a lawsuit does", code: [195] }
12: { zh: "向调解组织等请求保护中断时效", en: "Interruption by applying to a mediation committee or other body", code: [195] }
13: { zh: "报案或控告中断时效", en: "Interruption by reporting a crime", code: [195] }
14: { zh: "“义务人同意履行义务”的认定", en: "What counts as the obligor’s agreement to perform", code: [195] }
15: { zh: "连带债权债务的时效中断", en: "Interruption among joint and several creditors or debtors", code: [195, 520, 521] }
16: { zh: "代位权诉讼中断时效", en: "Interruption by a subrogation action", code: [195, 535] }
17: { zh: "债权转让、债务承担中断时效", en: "Interruption by assignment of a claim or assumption of debt", code: [195, 546, 551] }
18: { zh: "保证人援用主债务的时效抗辩", en: "Surety’s use of the debtor’s limitation defence", code: [701, 700] }
19: { zh: "时效届满后放弃时效抗辩", en: "Waiving the defence after the limitation period expires", code: [192] }
20: { zh: "适用案件", en: "Pending and concluded cases", none: commencement }
21: { zh: "与此前司法解释的关系", en: "Precedence over earlier interpretations", none: commencement }
