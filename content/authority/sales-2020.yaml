# A heading for each provision of sales-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "无书面合同时买卖关系的认定", en: "Proving a sale without a written contract", code: [595, 469] }
2: { zh: "电子信息产品的交付", en: "Delivery of electronic information products", code: [512, 598, 510] }
3: { zh: "代为保管多交标的物的费用与损失", en: "Costs and losses of keeping goods delivered in excess", code: [629] }
4: { zh: "应交付的有关单证和资料", en: "Documents and information that a seller must deliver", code: [599] }
5: { zh: "发票对交货、付款的证明力", en: "Invoices as proof of delivery or payment", code: [598, 626] }
6: { zh: "普通动产多重买卖的履行顺序", en: "Priority among several buyers of ordinary movable property", code: [598, 224] }
7: { zh: "特殊动产多重买卖的履行顺序", en: "Priority among several buyers of a vessel, aircraft or vehicle", code: [598, 225, 224] }
8: { zh: "“标的物需要运输”的含义与风险", en: "Meaning of goods that need transport, and who bears risk", code: [603, 607] }
9: { zh: "在指定地点交付承运人后的风险", en: "Risk after delivery to a carrier at the designated place", code: [607] }
10: { zh: "出卖人隐瞒在途标的物毁损灭失", en: "Seller’s failure to disclose loss of goods in transit", code: [606] }
11: { zh: "种类物未特定化时的风险", en: "Risk in generic goods not identified to the contract", code: [604] }
12: { zh: "提出异议的合理期限与二年期限", en: "Reasonable period and two-year limit for notice of non-conformity", code: [621] }
13: { zh: "付款或使用不等于放弃异议", en: "Payment or use does not waive a timely objection", code: [621] }
14: { zh: "异议期限经过的后果", en: "Effect of the expiry of the period for objection", code: [621] }
15: { zh: "质量保证金的扣留", en: "Keeping retention money for unresolved quality problems", code: [617, 582] }
16: { zh: "买受人自行修理的费用", en: "Cost of repairs arranged by the buyer", code: [617, 582, 581] }
17: { zh: "质量不符时减价的计算", en: "Calculating a price reduction for non-conforming goods", code: [582, 617] }
18: { zh: "逾期付款的违约金与损失", en: "Liquidated damages and losses for late payment", code: [585, 584, 628] }
19: { zh: "违反从给付义务的解除", en: "Rescission for breach of an ancillary obligation", code: [563, 599] }
20: { zh: "合同解除后违约金条款的适用", en: "Liquidated damages after rescission", code: [566, 585, 567] }
21: { zh: "违约金调整的释明", en: "Court’s duty to raise the adjustment of liquidated damages", code: [585] }
22: { zh: "可得利益损失的认定", en: "Determining the loss of expected benefits", code: [584, 591, 592] }
23: { zh: "因违约所获利益的扣除", en: "Deducting gains that result from the breach", code: [584] }
24: { zh: "买受人缔约时知道质量瑕疵", en: "Defects known to the buyer when contracting", code: [617, 615] }
25: { zh: "所有权保留不适用于不动产", en: "No retention of ownership in immovable property", code: [641] }
26: { zh: "出卖人取回权的限制", en: "Limits on the seller’s right to take back goods", code: [642, 311] }
27: { zh: "分期付款的含义与不利约定的效力", en: "Meaning of instalment payment, and clauses harming the buyer", code: [634] }
28: { zh: "分期付款买卖解除后的价款扣留", en: "Keeping instalments paid when a sale is rescinded", code: [634] }
29: { zh: "样品与文字说明不一致", en: "Where the sample and the written description differ", code: [635] }
30: { zh: "不属于试用买卖的情形", en: "Arrangements that are not sales on trial use", code: [637, 638] }
31: { zh: "买受人异议属于抗辩还是反诉", en: "Whether a buyer’s objection is a defence or counterclaim", none: procedure }
32: { zh: "权利转让等有偿合同参照买卖合同", en: "Sales rules applied to transfers of rights and similar contracts", code: [646, 467] }
33: { zh: "与此前规定的关系及适用案件", en: "Earlier provisions and the cases covered", none: commencement }
