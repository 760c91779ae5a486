# A heading for each provision of online-consumer-1-2022, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "电子商务经营者的无效格式条款", en: "Void standard clauses in e-commerce", code: [497] }
2: { zh: "对除外商品的无理由退货承诺", en: "Promises of no-reason returns on excluded goods", none: other-law }
3: { zh: "拆封查验不影响无理由退货", en: "No-reason returns after opening goods to inspect them", none: other-law }
4: { zh: "电商平台自营业务的责任", en: "Platform’s liability for its own or seemingly own sales", none: other-law }
5: { zh: "引导消费者在平台外支付的责任", en: "Seller’s liability where staff divert payment off the platform", code: [170] }
6: { zh: "转让网店未公示的责任", en: "Liability where an online shop changes hands unannounced", none: other-law }
7: { zh: "二手平台销售者的经营者责任", en: "When a second-hand seller is liable as a business", none: other-law }
8: { zh: "奖品、赠品、换购商品致害的责任", en: "Harm caused by prizes, free gifts and promotional goods", code: [662, 1203] }
9: { zh: "刷单、刷量、编造评价的合同无效", en: "Contracts for fake orders, clicks or reviews are void", code: [153] }
10: { zh: "高于法定标准的赔偿承诺", en: "Promises of compensation above the statutory level", code: [585] }
11: { zh: "商家工作人员直播虚假宣传的责任", en: "Seller’s liability for its staff’s false live-stream claims", code: [1191] }
12: { zh: "直播间运营者的销售者责任", en: "When a live-stream operator is liable as the seller", none: other-law }
13: { zh: "直播营销平台自营的责任", en: "Live-stream platform’s liability for its own sales", none: other-law }
14: { zh: "直播平台不能提供运营者信息的责任", en: "Live-stream platform that cannot identify the operator", none: other-law }
15: { zh: "直播平台未审核食品经营资质的责任", en: "Live-stream platform’s failure to check food licences", none: other-law }
16: { zh: "直播平台知道或应知侵权的连带责任", en: "Live-stream platform that knew or should have known of harm", code: [1197] }
17: { zh: "直播间运营者推广问题商品的连带责任", en: "Live-stream operator’s liability for promoting harmful goods", code: [1168] }
18: { zh: "外卖平台未尽审查等义务的连带责任", en: "Food delivery platform’s failure to vet restaurants", none: other-law }
19: { zh: "外卖商家委托他人加工的责任", en: "Restaurant’s liability for orders prepared by others", code: [593] }
20: { zh: "施行日期", en: "Commencement", none: commencement }
