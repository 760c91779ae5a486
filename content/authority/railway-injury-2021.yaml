# Headings and the Code articles applied, for each provision of 最高人民法院关于审理铁路运输人身损害赔偿纠纷案件适用法律若干问题的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围", en: "Cases covered and excluded", none: scope }
2: { zh: "赔偿权利人", en: "Who may claim compensation", code: [1181] }
3: { zh: "铁路人身损害案件的管辖", en: "Jurisdiction over railway injury claims", none: procedure }
4: { zh: "铁路运输企业的赔偿责任", en: "Liability of the railway operator", code: [1240, 1236] }
5: { zh: "铁路运输企业的免责事由", en: "When the railway operator is not liable", code: [1240, 1174, 180] }
6: { zh: "受害人有过错时的责任比例", en: "Shares of liability where the victim is at fault", code: [1240, 1243, 1173] }
7: { zh: "欠缺行为能力人受害的责任", en: "Injury to persons with no or limited capacity", code: [1240, 1173] }
8: { zh: "火车与机动车碰撞的责任", en: "Collisions between trains and motor vehicles", code: [1240, 178] }
9: { zh: "无人看守道口事故的责任", en: "Accidents at unattended crossings supervised by others", code: [1240] }
10: { zh: "向桥梁、涵洞管理单位追偿", en: "Indemnity from those who maintain bridges and culverts", code: [1240] }
11: { zh: "事故认定书的证明力", en: "Weight of the official accident report", none: procedure }
12: { zh: "专用铁路与铁路专用线的适用", en: "Application to industrial railways and private sidings", none: scope }
13: { zh: "与此前解释的关系", en: "Precedence over earlier interpretations", none: commencement }
