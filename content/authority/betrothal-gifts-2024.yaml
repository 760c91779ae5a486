# A heading for each provision of betrothal-gifts-2024, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围", en: "Disputes covered", none: scope }
2: { zh: "以彩礼为名借婚姻索取财物", en: "Exacting property through marriage in the name of betrothal gifts", code: [1042] }
3: { zh: "彩礼范围的认定", en: "What counts as a betrothal gift", code: [1042] }
4: { zh: "彩礼返还纠纷的当事人", en: "Parties to a suit for the return of betrothal gifts", none: procedure }
5: { zh: "已登记结婚且共同生活的彩礼返还", en: "Return of betrothal gifts after registered marriage and cohabitation", code: [1042] }
6: { zh: "未登记结婚但已共同生活的彩礼返还", en: "Return of betrothal gifts after cohabitation without registration", code: [1042] }
7: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
