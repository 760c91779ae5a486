# A heading for each provision of online-personality-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围", en: "Disputes covered", none: scope }
2: { zh: "网络用户与服务提供者的诉讼地位", en: "Suing the network user, the service provider or both", code: [1195, 1197] }
3: { zh: "责令服务提供者提供用户信息", en: "Ordering a service provider to identify a user", code: [1194] }
4: { zh: "必要措施是否及时的判断", en: "Whether a provider took necessary measures in time", code: [1195] }
5: { zh: "服务提供者依通知采取措施的抗辩", en: "Provider’s defence that it acted on a valid notice", code: [1195] }
6: { zh: "“知道或者应当知道”的认定", en: "Whether a provider knew or should have known", code: [1197] }
7: { zh: "转载网络信息的过错认定", en: "Fault in reposting online information", code: [1194, 1165] }
8: { zh: "网络诽谤、诋毁经营主体", en: "Online defamation of a business", code: [1024, 1194] }
9: { zh: "依据国家机关信息来源发布信息的责任", en: "Liability for publishing information drawn from official sources", code: [1025, 1194] }
10: { zh: "有偿删帖协议与擅自删除信息", en: "Paid deletion agreements and unauthorised removal of posts", code: [153, 1194, 1168] }
11: { zh: "财产损失与精神损害的赔偿", en: "Compensation for pecuniary loss and mental distress", code: [1182, 1183] }
12: { zh: "维权合理开支与酌定赔偿的上限", en: "Reasonable enforcement costs, and the ceiling on assessed damages", code: [1182] }
13: { zh: "适用案件", en: "Pending and concluded cases", none: commencement }
