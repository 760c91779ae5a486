# Headings and the Code articles applied, for each provision of 最高人民法院关于审理执行异议之诉案件适用法律问题的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "执行异议之诉的管辖与起诉期限", en: "Court and time limit for an enforcement objection action", none: procedure }
2: { zh: "轮候查封时的当事人", en: "Parties where there are successive seizures", none: procedure }
3: { zh: "判决不得执行时解除执行措施", en: "Lifting enforcement measures when the objection succeeds", none: procedure }
4: { zh: "一并提出确权请求", en: "Joining a claim to confirm ownership", code: [234] }
5: { zh: "一并提出给付请求", en: "Joining claims for return, delivery or registration", none: procedure }
6: { zh: "审理期间继续执行的处理", en: "Where enforcement continues during the action", none: procedure }
7: { zh: "执行案件已结案时的处理", en: "Where the enforcement case has closed", none: procedure }
8: { zh: "执行依据被再审时的处理", en: "Where the judgment being enforced is retried", none: procedure }
9: { zh: "被执行人破产时的处理", en: "Where the judgment debtor enters bankruptcy", none: procedure }
10: { zh: "排除执行的判决错误时的处理", en: "Where enforcement was wrongly excluded", none: procedure }
11: { zh: "商品房消费者排除执行", en: "Consumer homebuyers’ right to exclude enforcement", code: [807, 394] }
12: { zh: "解除合同的购房人对购房款排除执行", en: "Homebuyers’ refunds protected from enforcement after rescission", code: [566] }
13: { zh: "买受人以价款代为清偿而排除执行", en: "Buyer excluding enforcement by paying off the secured debt", code: [524, 406, 807] }
14: { zh: "一般不动产买受人排除执行", en: "Ordinary buyers of immovable property against unsecured creditors", none: procedure }
15: { zh: "以不动产抵债的受让人排除执行", en: "Creditors who took immovable property in payment", none: procedure }
16: { zh: "非因自身原因未过户的认定", en: "When non-registration is not the buyer’s fault", none: procedure }
17: { zh: "以不动产折抵工程款排除执行", en: "Contractors who took property in payment for works", code: [807] }
18: { zh: "被征收人对产权调换房屋排除执行", en: "Replacement property promised as compensation for expropriation", code: [243] }
19: { zh: "预告登记权利人停止处分或排除执行", en: "Buyers who have registered a priority notice", code: [221] }
20: { zh: "承租人排除不带租执行", en: "Lessees resisting a sale free of the lease", code: [725, 405] }
21: { zh: "虚假执行异议之诉的责任", en: "Liability for sham objection actions", none: procedure }
22: { zh: "申请执行人起诉的参照适用", en: "Application to actions by the enforcing creditor", none: scope }
23: { zh: "施行日期", en: "Commencement", none: commencement }
