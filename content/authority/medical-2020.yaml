# A heading for each provision of medical-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围包括医疗美容侵权", en: "Cases covered, including cosmetic medicine", code: [1218] }
2: { zh: "在多个医疗机构就诊时的被告", en: "Defendants where several medical institutions gave treatment", none: procedure }
3: { zh: "缺陷医疗产品、不合格血液案件的被告", en: "Defendants in cases of defective medical products or blood", code: [1223] }
4: { zh: "诊疗损害的举证责任", en: "Burden of proof for harm in diagnosis and treatment", code: [1218, 1224] }
5: { zh: "违反说明义务的举证责任", en: "Burden of proof on explanation and consent", code: [1219, 1220] }
6: { zh: "病历资料的范围与拒不提交的后果", en: "What medical records include, and failure to produce them", code: [1222, 1225] }
7: { zh: "医疗产品、输血损害的举证责任", en: "Burden of proof for medical products and transfusions", code: [1223] }
8: { zh: "医疗损害鉴定的启动", en: "Starting a medical appraisal", none: procedure }
9: { zh: "鉴定人的确定", en: "Choosing the appraiser", none: procedure }
10: { zh: "鉴定材料的提交与质证", en: "Submitting and examining materials for appraisal", none: procedure }
11: { zh: "鉴定事项与鉴定要求", en: "Questions and requirements for an appraisal", none: procedure }
12: { zh: "鉴定意见对原因力大小的表述", en: "How an appraisal grades causal contribution", code: [1218] }
13: { zh: "鉴定意见的质证与鉴定人出庭", en: "Cross-examining the opinion, and the appraiser’s attendance", none: procedure }
14: { zh: "具有医学专门知识的人出庭", en: "Medical experts called by a party", none: procedure }
15: { zh: "自行或共同委托鉴定的采信", en: "Appraisals commissioned by one or both parties", none: procedure }
16: { zh: "医疗过错的认定", en: "Determining medical fault", code: [1221, 1218, 1222] }
17: { zh: "违反说明义务但未造成人身损害", en: "Failure to explain that causes no personal injury", code: [1219] }
18: { zh: "紧急救治中不能取得近亲属意见", en: "Emergency treatment where relatives’ views cannot be obtained", code: [1220] }
19: { zh: "多个医疗机构造成同一损害", en: "Several medical institutions that cause the same harm", code: [1168, 1171, 1172, 1218] }
20: { zh: "受邀外单位医务人员致害的责任", en: "Harm caused by invited outside medical staff", code: [1218, 1191] }
21: { zh: "医疗产品、血液致害的赔偿与追偿", en: "Compensation and recourse for defective products or blood", code: [1223] }
22: { zh: "缺陷产品与诊疗过错共同致害", en: "Harm caused jointly by a product and negligent treatment", code: [1223, 1218, 178] }
23: { zh: "缺陷医疗产品的惩罚性赔偿", en: "Punitive damages for defective medical products", code: [1207, 1223] }
24: { zh: "起诉多个医疗机构时的赔偿标准", en: "Which locality’s figures apply against several institutions", code: [1179] }
25: { zh: "患者死亡后的请求权人与医疗产品的含义", en: "Claimants after a patient’s death; meaning of medical products", code: [1181, 1223] }
26: { zh: "与此前司法解释的关系及适用案件", en: "Earlier interpretations and the cases covered", none: commencement }
