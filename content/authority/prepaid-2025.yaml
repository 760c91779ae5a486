# A heading for each provision of prepaid-2025, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围", en: "Disputes covered", none: scope }
2: { zh: "持卡人等消费者起诉的受理", en: "Suits by cardholders and other prepaid consumers", none: procedure }
3: { zh: "监护人为被监护人订约时的原告", en: "Who sues where a guardian contracted for a ward", code: [522] }
4: { zh: "出借营业执照或名义的责任", en: "Liability for lending a business licence or name", none: other-law }
5: { zh: "特许人与被特许人的责任", en: "Liability of franchisors and franchisees", code: [552, 522, 172] }
6: { zh: "商场场地出租者的过错责任", en: "Fault liability of a shopping centre’s lessor", code: [1165] }
7: { zh: "经营者未及时清算的责任", en: "Liability for failing to liquidate promptly", code: [70] }
8: { zh: "合同内容不明时有利于消费者的解释", en: "Unclear terms read in the consumer’s favour", code: [510, 511, 466] }
9: { zh: "预付式消费中的无效格式条款", en: "Void standard clauses in prepaid contracts", code: [497] }
10: { zh: "欠缺行为能力人订立的预付式合同", en: "Prepaid contracts made by people lacking full capacity", code: [144, 145, 157] }
11: { zh: "预付式消费合同债权的转让", en: "Assigning a prepaid card or claim", code: [545, 546] }
12: { zh: "经营者单方提价或降低质量", en: "Business’s unilateral price rise or cut in quality", code: [543, 577] }
13: { zh: "消费者解除合同的情形", en: "When the consumer may rescind", code: [563, 533, 551] }
14: { zh: "付款七日内无理由退款", en: "Refund without reason within seven days of payment", none: other-law }
15: { zh: "剩余预付款的返还与损失赔偿", en: "Return of the remaining prepayment, and damages", code: [566, 157] }
16: { zh: "返还预付款的利率", en: "Rate of interest on a refunded prepayment", code: [566, 157] }
17: { zh: "返还预付款利息的起算", en: "When interest on a refunded prepayment starts", code: [566, 157] }
18: { zh: "非因消费者原因退款时已消费价款的计算", en: "Pricing what was used where the consumer did not cause the refund", code: [566, 157] }
19: { zh: "因消费者原因退款时已消费价款的计算", en: "Pricing what was used where the consumer caused the refund", code: [566, 157] }
20: { zh: "按原价计算超出预付款部分不予支持", en: "No extra charge where full prices exceed the prepayment", code: [566, 157] }
21: { zh: "退款时赠送商品或服务的处理", en: "Free goods or services when a prepayment is refunded", code: [566, 157] }
22: { zh: "不限次数服务的退款计算", en: "Refunds under contracts for unlimited use", code: [566] }
23: { zh: "经营者停业逃避退款的惩罚性赔偿", en: "Punitive damages for closing down and evading refunds", none: other-law }
24: { zh: "预付卡的激活、换卡与挂失补办", en: "Reactivating, exchanging and replacing prepaid cards", code: [509] }
25: { zh: "经营者拒不提交所控制证据的后果", en: "Business’s refusal to produce records that it controls", none: procedure }
26: { zh: "预付卡的含义与多用途卡的排除", en: "Meaning of prepaid card; multi-purpose cards excluded", none: scope }
27: { zh: "施行日期", en: "Commencement", none: commencement }
