# Headings and the Code articles applied, for each provision of 最高人民法院关于审理涉及公证活动相关民事案件的若干规定.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "公证损害赔偿的被告与案由", en: "Suing a notary office in tort", none: procedure }
2: { zh: "请求撤销公证书不予受理", en: "No action to alter or cancel a notarial certificate", none: procedure }
3: { zh: "对公证的权利义务争议的起诉", en: "Suing over the rights that were notarised", none: procedure }
4: { zh: "公证机构过错的认定", en: "When a notary office is at fault", code: [1165] }
5: { zh: "提供虚假材料申请公证的责任", en: "Liability where notarisation rests on false materials", code: [1165, 1168] }
6: { zh: "明知公证书不实仍使用", en: "Knowingly using a false notarial certificate", code: [1174] }
7: { zh: "对未决与再审案件的适用", en: "Application to pending cases and retrials", none: commencement }
