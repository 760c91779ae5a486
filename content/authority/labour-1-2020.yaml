# Headings and the Code articles applied, for each provision of 最高人民法院关于审理劳动争议案件适用法律问题的解释（一）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "法院受理的劳动争议范围", en: "Labour disputes that courts accept", none: other-law }
2: { zh: "不属于劳动争议的纠纷", en: "Disputes that are not labour disputes", none: other-law }
3: { zh: "劳动争议案件的管辖", en: "Jurisdiction over labour disputes", none: procedure }
4: { zh: "双方均不服同一裁决而起诉", en: "Both sides suing over the same award", none: procedure }
5: { zh: "仲裁机构以无管辖权不予受理", en: "Arbitration refused for want of jurisdiction", none: procedure }
6: { zh: "仲裁机构以非劳动争议不予受理", en: "Arbitration refused as not a labour dispute", none: procedure }
7: { zh: "仲裁机构以主体不适格不予受理", en: "Arbitration refused for want of a proper party", none: procedure }
8: { zh: "对重新作出的裁决起诉", en: "Suing over a corrected award", none: procedure }
9: { zh: "仲裁事项不属法院受案范围", en: "Awards on matters outside the courts’ remit", none: procedure }
10: { zh: "预先支付裁决的起诉与执行", en: "Awards of advance payment: challenge and enforcement", none: procedure }
11: { zh: "对生效仲裁调解书反悔", en: "Going back on an effective mediation statement", none: procedure }
12: { zh: "仲裁逾期未受理或未裁决", en: "Suing when the arbitration body is out of time", none: procedure }
13: { zh: "劳动者申请支付令", en: "Workers’ applications for a payment order", none: procedure }
14: { zh: "诉讼中增加诉讼请求", en: "Adding claims in court", none: procedure }
15: { zh: "凭工资欠条直接起诉", en: "Suing directly on an IOU for wages", none: procedure }
16: { zh: "对部分裁决事项起诉的效果", en: "Effect of challenging part of an award", none: procedure }
17: { zh: "部分劳动者起诉时裁决的效力", en: "Effect of an award when only some workers sue", none: procedure }
18: { zh: "裁决是否终局的确定", en: "Deciding whether an award is final", none: procedure }
19: { zh: "数项金额的终局裁决认定", en: "Finality of an award of several small sums", none: procedure }
20: { zh: "同时含终局与非终局事项的裁决", en: "Awards with both final and non-final items", none: procedure }
21: { zh: "劳动者起诉与单位申请撤销并存", en: "Worker sues while the employer seeks to set aside", none: procedure }
22: { zh: "撤销裁决案件的裁定为终审裁定", en: "Rulings on setting aside are final", none: procedure }
23: { zh: "撤销终局裁决案件的审理与调解", en: "Hearing and mediating applications to set aside", none: procedure }
24: { zh: "仲裁裁决、调解书的不予执行", en: "Refusal to enforce awards and mediation statements", none: procedure }
25: { zh: "申请执行与申请撤销并存", en: "Enforcement while an application to set aside is pending", none: procedure }
26: { zh: "用人单位合并、分立后的当事人", en: "Parties after the employer merges or divides", code: [67] }
27: { zh: "招用未解除合同劳动者的当事人", en: "Parties where a worker is hired while still under contract", none: procedure }
28: { zh: "承包经营期间争议的当事人", en: "Parties where the business is contracted out", none: procedure }
29: { zh: "无照经营单位争议的当事人", en: "Parties where the employer has no valid licence", none: procedure }
30: { zh: "借用营业执照经营时的当事人", en: "Parties where the employer borrows a licence", none: procedure }
31: { zh: "追加仲裁遗漏的当事人", en: "Joining parties left out of the arbitration", none: procedure }
# labour-2-2025 article 21 repealed the first paragraph, on pensioners, from 1 September 2025.
32: { zh: "退休、内退等人员的用工关系", en: "Status of working pensioners and laid-off staff", none: other-law }
33: { zh: "外国人劳动关系的认定", en: "Employment relationships of foreign nationals", none: other-law }
34: { zh: "合同期满后继续工作", en: "Working on after the contract expires", none: other-law }
35: { zh: "离职协议的效力与撤销", en: "Validity and revocation of severance agreements", code: [143, 147, 151] }
36: { zh: "未约定竞业限制补偿的标准", en: "Non-compete pay where none was agreed", none: other-law }
37: { zh: "解除劳动合同后竞业限制的履行", en: "Non-compete covenants after the contract is rescinded", none: other-law }
38: { zh: "三个月未付补偿时解除竞业限制", en: "Ending a non-compete after three months without pay", none: other-law }
39: { zh: "用人单位解除竞业限制协议", en: "The employer’s right to end a non-compete", none: other-law }
40: { zh: "支付违约金后继续履行竞业限制", en: "Non-compete continues after liquidated damages are paid", none: other-law }
41: { zh: "劳动合同无效的报酬与赔偿", en: "Pay and compensation under a void labour contract", none: other-law }
42: { zh: "加班事实的举证责任", en: "Burden of proving overtime", none: procedure }
43: { zh: "口头变更劳动合同的效力", en: "Validity of an oral variation of a labour contract", none: other-law }
44: { zh: "辞退、减薪等争议的举证责任", en: "Employer’s burden of proof on dismissal and pay cuts", none: procedure }
45: { zh: "劳动者被迫解除合同的补偿", en: "Payments to a worker forced to resign", none: other-law }
46: { zh: "工作年限的合并计算", en: "Combining years of service with successive employers", none: other-law }
47: { zh: "解除合同未事先通知工会", en: "Dismissal without notice to the trade union", none: other-law }
48: { zh: "经营期限届满时的经济补偿", en: "Severance pay when the employer’s business term expires", none: other-law }
49: { zh: "劳动者申请财产保全", en: "Workers’ applications for property preservation", none: procedure }
50: { zh: "规章制度的效力", en: "Force of the employer’s internal rules", none: other-law }
51: { zh: "劳动争议调解协议的效力", en: "Force of mediated agreements in labour disputes", none: other-law }
52: { zh: "调解协议的司法确认", en: "Judicial confirmation of mediated agreements", none: procedure }
53: { zh: "对错误处理和不当数额的判决", en: "Quashing wrongful dismissals and correcting sums", none: other-law }
54: { zh: "施行日期", en: "Commencement", none: commencement }
