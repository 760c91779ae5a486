# A heading for each provision of road-traffic-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "机动车所有人、管理人过错的认定", en: "When a vehicle’s owner or manager is at fault", code: [1209] }
2: { zh: "多次转让未登记机动车的责任", en: "Vehicles transferred several times without registration", code: [1210] }
3: { zh: "套牌机动车的责任", en: "Vehicles with cloned number plates", code: [1208] }
4: { zh: "多次转让拼装、报废等机动车的责任", en: "Repeated transfers of illegally assembled, scrap or banned vehicles", code: [1214] }
5: { zh: "驾驶培训中发生事故的责任", en: "Accidents during driving lessons", code: [1208] }
6: { zh: "试乘中发生事故的责任", en: "Injury to a passenger on a test ride", code: [1208, 1173] }
7: { zh: "道路管理者的责任与擅入高速公路", en: "Road manager’s liability, and unlawful entry onto expressways", code: [1243, 1256] }
8: { zh: "道路设计、施工缺陷致事故的责任", en: "Accidents caused by defective road design or construction", code: [1165] }
9: { zh: "机动车产品缺陷致事故的责任", en: "Accidents caused by a defective vehicle", code: [1202, 1203] }
10: { zh: "多辆机动车致第三人损害的责任", en: "Several vehicles that harm a third person", code: [1170, 1171, 1172] }
11: { zh: "“人身伤亡”与“财产损失”的含义", en: "Meaning of personal injury or death, and property loss", code: [1208, 1179, 1183] }
12: { zh: "交通事故财产损失的范围", en: "Property losses recoverable after a traffic accident", code: [1184, 1208] }
13: { zh: "交强险、商业三者险与侵权人的赔偿顺序", en: "Order of payment: compulsory insurer, commercial insurer, tortfeasor", code: [1213] }
14: { zh: "投保人受本车损害时的交强险赔偿", en: "Compulsory insurance where the policyholder is the victim", code: [1213] }
15: { zh: "无证、醉驾等情形的交强险赔偿与追偿", en: "Compulsory insurance for unlicensed, intoxicated or deliberate driving", code: [1213] }
16: { zh: "未投保交强险的赔偿责任", en: "Liability where a vehicle has no compulsory insurance", code: [1213, 1209] }
17: { zh: "保险公司违法拒保等的责任", en: "Insurer’s unlawful refusal, delay or cancellation of compulsory cover", code: [494] }
18: { zh: "多车事故中交强险的分担", en: "Sharing among compulsory insurers in multi-vehicle accidents", code: [1213] }
19: { zh: "多个被侵权人的交强险分配", en: "Dividing compulsory insurance among several victims", code: [1213] }
20: { zh: "车辆过户、改装等不免除交强险赔偿", en: "Compulsory cover after a vehicle is transferred or modified", code: [1213] }
21: { zh: "交强险人身伤亡保险金请求权不得转让", en: "Injury claims under compulsory insurance cannot be assigned or pledged", code: [545] }
22: { zh: "保险公司列为共同被告", en: "Insurers as co-defendants", code: [1213] }
23: { zh: "死者无近亲属或近亲属不明时的请求权", en: "Claims where the deceased has no known close relatives", code: [1181] }
24: { zh: "交通事故认定书的证明力", en: "Evidential weight of the police accident report", none: procedure }
25: { zh: "道路以外的事故参照适用", en: "Application to accidents off the road", none: scope }
26: { zh: "适用案件", en: "Pending and concluded cases", none: commencement }
