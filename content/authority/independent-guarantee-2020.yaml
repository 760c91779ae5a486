# Headings and the Code articles applied, for each provision of 最高人民法院关于审理独立保函纠纷案件若干问题的规定.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "独立保函的定义", en: "What an independent guarantee is", none: other-law }
2: { zh: "独立保函纠纷的范围", en: "Disputes covered", none: scope }
3: { zh: "独立保函的认定及与保证的区别", en: "Telling an independent guarantee from a suretyship", code: [682, 686, 681] }
4: { zh: "独立保函的开立、生效与撤销", en: "Issue, effectiveness and irrevocability", none: other-law }
5: { zh: "交易示范规则的适用", en: "When model rules form part of the guarantee", none: other-law }
6: { zh: "相符交单时的付款责任", en: "Duty to pay against complying documents", none: other-law }
7: { zh: "表面相符的认定标准", en: "Standard for compliance on the face of documents", none: other-law }
8: { zh: "开立人审单与不符点的接受", en: "Issuer’s examination of documents and waiver of discrepancies", none: other-law }
9: { zh: "开立人的追偿权", en: "Issuer’s right to reimbursement", none: other-law }
10: { zh: "付款请求权的转让", en: "Assignment of the right to demand payment", code: [545] }
11: { zh: "独立保函权利义务的终止", en: "Termination of an independent guarantee", code: [557] }
12: { zh: "独立保函欺诈的情形", en: "What counts as fraud under an independent guarantee", none: other-law }
13: { zh: "申请中止支付", en: "Applying to suspend payment", none: procedure }
14: { zh: "裁定止付的条件", en: "Conditions for an order suspending payment", none: procedure }
15: { zh: "止付申请错误的赔偿", en: "Compensation for a wrongful application to suspend payment", code: [1165] }
16: { zh: "止付裁定的作出、执行与解除", en: "Making, enforcing and lifting the suspension order", none: procedure }
17: { zh: "止付裁定的复议", en: "Reconsideration of the ruling on suspension", none: procedure }
18: { zh: "对基础交易的审查", en: "Examining the underlying transaction", none: procedure }
19: { zh: "欺诈诉讼中的第三人", en: "Third parties in a fraud action", none: procedure }
20: { zh: "判决终止支付的证明标准", en: "Standard of proof for terminating payment", none: procedure }
21: { zh: "独立保函纠纷的管辖", en: "Jurisdiction over independent guarantee disputes", none: procedure }
22: { zh: "涉外独立保函的法律适用", en: "Law governing foreign-related independent guarantees", none: other-law }
23: { zh: "国内交易中独立保函的效力", en: "Independent guarantees in domestic transactions", code: [682] }
24: { zh: "开立保证金的冻结与扣划", en: "Freezing and taking the margin deposit", none: procedure }
25: { zh: "对未决与再审案件的适用", en: "Application to pending cases and retrials", none: commencement }
26: { zh: "施行日期", en: "Commencement", none: commencement }
