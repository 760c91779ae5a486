# A heading for each provision of pay-when-paid-reply-2024, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
s1: { zh: "大型企业“背靠背”付款条款无效", en: "Large enterprises’ pay-when-paid clauses with smaller firms are void", code: [153] }
s2: { zh: "条款无效后的付款期限与违约责任", en: "Time for payment and liability once the clause is void", code: [510, 511, 577, 584] }
