# A heading for each provision of face-recognition-2021, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围与人脸信息的性质", en: "Cases covered; facial information as biometric information", code: [1034, 1035] }
2: { zh: "处理人脸信息侵害人格权益的情形", en: "When processing facial information infringes personality rights", code: [1035, 1038, 1034] }
3: { zh: "认定民事责任的考量因素", en: "Factors in determining the processor’s liability", code: [998] }
4: { zh: "捆绑、强迫取得的同意不构成抗辩", en: "Bundled or forced consent is no defence", code: [1035, 1036] }
5: { zh: "处理人脸信息的免责情形", en: "When processing facial information carries no liability", code: [1036, 999] }
6: { zh: "信息处理者的举证责任", en: "Information processor’s burden of proof", code: [1035, 1036] }
7: { zh: "多个处理者及利用网络侵权的责任", en: "Liability of several processors, and for online processing", code: [1168, 1169, 1170, 1171, 1172, 1195, 1196, 1197] }
8: { zh: "财产损失与维权合理开支", en: "Pecuniary loss and reasonable enforcement costs", code: [1182] }
9: { zh: "针对人脸识别的人格权侵害禁令", en: "Injunctions against the use of facial recognition", code: [997] }
10: { zh: "物业以人脸识别作为唯一出入验证方式", en: "Facial recognition as the only way into a residential estate", code: [1035] }
11: { zh: "索取无限制人脸信息授权的格式条款", en: "Standard clauses taking unlimited rights over facial information", code: [497] }
12: { zh: "违约处理人脸信息与请求删除", en: "Breach of agreement, and deletion of facial information", code: [1037, 577] }
13: { zh: "多个受害人起诉的合并审理", en: "Hearing several victims’ suits together", none: procedure }
14: { zh: "人脸信息民事公益诉讼", en: "Public interest suits over facial information", none: procedure }
15: { zh: "死者人脸信息的保护", en: "Facial information of the deceased", code: [994] }
16: { zh: "施行日期与不溯及既往", en: "Commencement; no application to earlier conduct", none: commencement }
