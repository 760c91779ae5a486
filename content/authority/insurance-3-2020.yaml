# Headings and the Code articles applied, for each provision of 最高人民法院关于适用《中华人民共和国保险法》若干问题的解释（三）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "死亡保险中被保险人同意的认定", en: "The insured’s consent to insurance payable on death", none: other-law }
2: { zh: "被保险人撤销同意", en: "Withdrawal of the insured’s consent", none: other-law }
3: { zh: "主动审查保险利益与被保险人同意", en: "Court’s own review of insurable interest and consent", none: other-law }
4: { zh: "订约后丧失保险利益", en: "Loss of insurable interest after contracting", none: other-law }
5: { zh: "体检与如实告知义务", en: "Medical examinations and the duty of disclosure", none: other-law }
6: { zh: "父母以外的人为未成年人投保死亡险", en: "Death cover for a minor taken out by non-parents", none: other-law }
7: { zh: "他人代交保险费", en: "Premiums paid by someone else", code: [524] }
8: { zh: "保险合同效力的恢复", en: "Reinstating a suspended policy", none: other-law }
9: { zh: "受益人的指定与认定", en: "Designating and identifying beneficiaries", code: [1127] }
10: { zh: "变更受益人的生效", en: "When a change of beneficiary takes effect", none: other-law }
11: { zh: "事故发生后变更受益人", en: "Changing the beneficiary after the insured event", none: other-law }
12: { zh: "部分受益人死亡或失权时的份额", en: "Share of a beneficiary who dies, renounces or forfeits", none: other-law }
13: { zh: "保险金请求权的转让", en: "Assignment of the claim to insurance money", code: [545] }
14: { zh: "作为遗产的保险金的给付", en: "Paying insurance money that falls into the estate", none: other-law }
15: { zh: "受益人与被保险人同时死亡的推定", en: "Beneficiary and insured dying in the same event", code: [1121] }
16: { zh: "保单现金价值的归属", en: "Who receives the policy’s cash value", none: other-law }
17: { zh: "投保人解除合同及其限制", en: "The policyholder’s right to surrender, and its limit", none: other-law }
18: { zh: "医疗费用保险对医保报销的扣减", en: "Deducting public medical benefits from medical expense cover", none: other-law }
19: { zh: "医保范围外医疗费用的给付", en: "Treatment outside the basic medical insurance scheme", none: other-law }
20: { zh: "未在约定医疗机构治疗", en: "Treatment outside the agreed hospitals", none: other-law }
21: { zh: "被保险人自杀的举证责任", en: "Burden of proof on suicide", none: other-law }
22: { zh: "被保险人故意犯罪的认定", en: "Establishing the insured’s intentional crime", none: other-law }
23: { zh: "故意犯罪免责的因果关系", en: "Causation needed for the crime exclusion", none: other-law }
24: { zh: "宣告死亡时保险金的给付", en: "Payment where the insured is declared dead", code: [48, 46] }
25: { zh: "损失原因难以确定时按比例给付", en: "Proportionate payment where the cause is uncertain", none: other-law }
26: { zh: "施行日期与适用的案件", en: "Commencement and pending cases", none: commencement }
