# A heading for each provision of bank-card-2021, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围", en: "Disputes covered", none: scope }
2: { zh: "息费违约金条款的效力与调整", en: "Effect and reduction of interest, fee and penalty clauses", code: [496, 585, 680] }
3: { zh: "发卡行债权的诉讼时效中断", en: "Interruption of limitation for the issuer’s claims", code: [195] }
4: { zh: "盗刷交易的举证责任", en: "Burden of proving unauthorised card transactions", none: procedure }
5: { zh: "发卡行未及时核实、保存证据的后果", en: "Issuer’s failure to verify or preserve evidence", none: procedure }
6: { zh: "盗刷事实的综合认定", en: "Weighing the evidence of card fraud", none: procedure }
7: { zh: "发卡行与持卡人对盗刷的责任", en: "Issuer’s and cardholder’s liability for card fraud", code: [577, 592, 591] }
8: { zh: "未告知网络支付功能时的盗刷责任", en: "Online fraud where a payment function was not disclosed", code: [496] }
9: { zh: "未完全告知网络支付规则时的盗刷责任", en: "Online fraud where payment rules were not fully explained", code: [496] }
10: { zh: "网络盗刷的先行赔付", en: "Advance compensation for online card fraud", code: [473] }
11: { zh: "收单行、特约商户对伪卡盗刷的责任", en: "Acquirer’s and merchant’s liability for counterfeit cards", code: [1165, 1173] }
12: { zh: "向盗刷者追究侵权责任", en: "Recourse against the fraudster", code: [1165, 593] }
13: { zh: "持卡人所获赔偿以损失为限", en: "Cardholder’s total recovery is limited to the loss", code: [584] }
14: { zh: "撤销因盗刷产生的不良征信记录", en: "Removing adverse credit records caused by card fraud", code: [1029] }
15: { zh: "伪卡盗刷与网络盗刷的定义", en: "Meaning of counterfeit-card fraud and online card fraud", none: scope }
16: { zh: "适用案件", en: "Pending and concluded cases", none: commencement }
