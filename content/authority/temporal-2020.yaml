# A heading for each provision of temporal-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "按法律事实发生时间确定适用法律", en: "Which law governs earlier, later and continuing facts", code: [1260], transitional: true }
2: { zh: "更为有利时的溯及适用", en: "Retroactive application where the Code is more favourable", code: [1260], transitional: true }
3: { zh: "旧法没有规定时的溯及适用", en: "Retroactive application where the former law was silent", code: [1260], transitional: true }
4: { zh: "旧法仅有原则规定时援引民法典说理", en: "Reasoning from the Code where former law gave only principles", code: [1260], transitional: true }
5: { zh: "施行前已终审案件的再审", en: "Retrial of cases finally decided before the Code", code: [1260], transitional: true }
6: { zh: "英雄烈士等人格利益保护的溯及适用", en: "Earlier infringements against heroes and martyrs", code: [185], transitional: true }
7: { zh: "流押、流质约定的溯及适用", en: "Earlier agreements to forfeit mortgaged or pledged property", code: [401, 428], transitional: true }
8: { zh: "依旧法无效而依民法典有效的合同", en: "Earlier contracts void under former law but valid now", code: [1260], transitional: true }
9: { zh: "格式条款提示说明义务的溯及适用", en: "Earlier standard clauses not pointed out or explained", code: [496], transitional: true }
10: { zh: "以起诉方式解除合同的溯及适用", en: "Earlier rescission of a contract by lawsuit", code: [565], transitional: true }
11: { zh: "请求终止非金钱债务合同的溯及适用", en: "Terminating earlier contracts whose performance cannot be compelled", code: [580], transitional: true }
12: { zh: "保理合同规定的溯及适用", en: "Earlier factoring contracts", code: [761, 762, 763, 764, 765, 766, 767, 768, 769], transitional: true }
13: { zh: "丧失继承权、受遗赠权的溯及适用", en: "Earlier conduct that disinherits a successor or donee", code: [1125], transitional: true }
14: { zh: "侄甥代位继承的溯及适用", en: "Nephews’ and nieces’ succession by subrogation on earlier deaths", code: [1128], transitional: true }
15: { zh: "打印遗嘱的溯及适用", en: "Printed wills made before the Code", code: [1136], transitional: true }
16: { zh: "自甘风险的溯及适用", en: "Earlier injuries in risky recreational or sports activities", code: [1176], transitional: true }
17: { zh: "自助行为的溯及适用", en: "Earlier acts of self-help", code: [1177], transitional: true }
18: { zh: "无偿搭乘的溯及适用", en: "Earlier accidents that harmed a gratuitous passenger", code: [1217], transitional: true }
19: { zh: "高空抛物坠物的溯及适用", en: "Earlier harm from objects thrown or falling from buildings", code: [1254], transitional: true }
20: { zh: "跨越施行日履行的合同", en: "Contracts performed both before and after the Code commenced", code: [509, 533, 535, 538, 539], transitional: true }
21: { zh: "优先承租权的衔接适用", en: "Lessee’s priority to renew: when the lease expired", code: [734], transitional: true }
22: { zh: "判决不准离婚后又分居一年的衔接适用", en: "A further year’s separation after divorce was refused", code: [1079], transitional: true }
23: { zh: "公证遗嘱与新遗嘱抵触的衔接适用", en: "An earlier notarised will against a later will", code: [1142], transitional: true }
24: { zh: "侵权在施行前而损害在施行后", en: "Earlier torts whose harm appears after the Code commenced", code: [1164, 1260], transitional: true }
25: { zh: "解除权行使期限的衔接适用", en: "Time limit for rescinding an earlier contract", code: [564], transitional: true }
26: { zh: "撤销受胁迫婚姻期限的衔接适用", en: "Time limit for annulling an earlier coerced marriage", code: [1052], transitional: true }
27: { zh: "保证期间的衔接适用", en: "Term of suretyship under an earlier contract", code: [692], transitional: true }
28: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
