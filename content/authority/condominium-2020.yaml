# A heading for each provision of condominium-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "业主身份的认定", en: "Who counts as a unit owner", code: [271, 229, 230, 231] }
2: { zh: "专有部分的认定", en: "What counts as an exclusive unit", code: [271, 272] }
3: { zh: "共有部分的范围", en: "What counts as common space", code: [271, 273, 274] }
4: { zh: "业主合理无偿利用屋顶、外墙", en: "An owner’s reasonable free use of roofs and exterior walls", code: [273, 272] }
5: { zh: "车位“首先满足业主需要”的认定", en: "When parking is first offered to meet owners’ needs", code: [276] }
6: { zh: "占用共有场地增设的车位", en: "Parking spaces added on common roads or ground", code: [275] }
7: { zh: "应由业主共同决定的其他重大事项", en: "Other major matters for the owners’ joint decision", code: [278] }
8: { zh: "专有部分面积的计算", en: "Calculating the area of exclusive units", code: [278, 283] }
9: { zh: "业主人数的计算", en: "Counting the number of unit owners", code: [278] }
10: { zh: "未经一致同意将住宅改为经营性用房", en: "Business use of a residence without unanimous consent", code: [279] }
11: { zh: "“有利害关系的业主”的范围", en: "Which owners have an interest in a change of use", code: [279] }
12: { zh: "业主撤销权的行使期限", en: "Time limit for revoking an owners’ assembly or committee decision", code: [280] }
13: { zh: "业主可请求公布、查阅的资料", en: "Information that unit owners may demand to see", code: [281, 943, 285] }
14: { zh: "擅自占用、经营共有部分的责任", en: "Unauthorised occupation or commercial use of common space", code: [282, 287] }
15: { zh: "业主损害他人合法权益的其他行为", en: "Other conduct by owners that harms others’ rights", code: [286] }
16: { zh: "承租人等物业使用人的权利义务", en: "Rights and duties of lessees and other users", code: [286] }
17: { zh: "建设单位包括包销人", en: "Developer includes an underwriter selling in its own name", none: scope }
18: { zh: "物权归属争议的裁判依据", en: "Legal basis for deciding disputes over title", code: [116] }
19: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
