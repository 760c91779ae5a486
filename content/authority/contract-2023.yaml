# A heading for each provision of contract-2023, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "合同条款的解释规则", en: "Rules for interpreting contract clauses", code: [466, 142] }
2: { zh: "交易习惯的认定与举证", en: "Identifying and proving a course of dealing", code: [510, 509, 10] }
3: { zh: "合同成立的必备内容与欠缺内容的补充", en: "Essential terms for formation, and filling gaps", code: [470, 510, 511] }
4: { zh: "招标、拍卖等方式订立合同的成立时间", en: "When contracts by bidding or auction are formed", code: [483, 471, 644, 645] }
5: { zh: "第三人欺诈、胁迫的赔偿责任", en: "Liability of a third person for fraud or duress", code: [149, 150, 500] }
6: { zh: "预约合同的认定及其与本约的区分", en: "Telling preliminary contracts from letters of intent and main contracts", code: [495] }
7: { zh: "违反预约合同的认定", en: "What counts as breach of a preliminary contract", code: [495] }
8: { zh: "违反预约合同的损失赔偿", en: "Damages for breach of a preliminary contract", code: [495] }
9: { zh: "格式条款的认定", en: "What counts as a standard clause", code: [496] }
10: { zh: "格式条款提示、说明义务的履行", en: "Pointing out and explaining standard clauses", code: [496] }
11: { zh: "“缺乏判断能力”的认定", en: "What counts as lacking the ability to judge", code: [151] }
12: { zh: "不履行报批义务的后果", en: "Failure to apply for a contract’s approval", code: [502, 157] }
13: { zh: "备案、批准或登记不补正合同效力", en: "Filing, approval or registration does not validate a contract", code: [502, 155] }
14: { zh: "阴阳合同与同一交易的多份合同", en: "Sham contracts and several contracts for one transaction", code: [146, 153, 502, 157, 543] }
15: { zh: "合同名称与实际法律关系不符", en: "Where a contract’s label differs from its substance", code: [146, 466] }
16: { zh: "违反强制性规定而不致无效的情形", en: "When violating a mandatory provision leaves a contract valid", code: [153] }
17: { zh: "违背公序良俗的合同", en: "Contracts that offend public order or good morals", code: [153] }
18: { zh: "限制或赋予民事权利的规定与合同效力", en: "Provisions that limit or confer rights, and contract validity", code: [153] }
19: { zh: "无权处分所订合同的效力", en: "Contracts made without the right of disposal", code: [597, 311] }
20: { zh: "越权代表所订合同的效力", en: "Contracts made by a legal representative beyond authority", code: [504, 61, 62, 157] }
21: { zh: "职务代理的职权范围与越权后果", en: "Employees’ authority to contract, and exceeding it", code: [170, 172, 157] }
22: { zh: "印章、签名与合同对单位的效力", en: "Seals, signatures and whether an organisation is bound", code: [490, 504, 172, 170] }
23: { zh: "代表人、代理人与相对人恶意串通", en: "Malicious collusion by a representative or agent", code: [164, 154] }
24: { zh: "合同无效等的返还、折价补偿与赔偿", en: "Restitution and compensation where a contract fails", code: [157] }
25: { zh: "价款返还时的资金占用费", en: "Interest on money returned under a failed contract", code: [157] }
26: { zh: "不履行开具发票等非主要债务", en: "Failure to issue invoices or perform other ancillary obligations", code: [509, 563, 577] }
27: { zh: "履行期届满后的以物抵债协议", en: "Agreements to settle a due debt with property", code: [557, 229] }
28: { zh: "履行期届满前的以物抵债协议", en: "Agreements to settle with property made before maturity", code: [401, 428] }
29: { zh: "向第三人履行合同中各方的权利", en: "Rights under a contract for performance to a third person", code: [522] }
30: { zh: "有合法利益的第三人代为履行", en: "Third persons with a lawful interest in performing", code: [524] }
31: { zh: "同时履行与先履行抗辩的适用和裁判", en: "Defences of simultaneous and prior performance in court", code: [525, 526] }
32: { zh: "情势变更的认定与裁判", en: "Finding and remedying a change of circumstances", code: [533] }
33: { zh: "债务人怠于行使权利的认定", en: "When a debtor is indolent in exercising a claim", code: [535] }
34: { zh: "专属于债务人自身的权利", en: "Rights that belong exclusively to the debtor", code: [535] }
35: { zh: "代位权诉讼的管辖", en: "Jurisdiction over a creditor’s subrogation action", code: [535] }
36: { zh: "代位权诉讼与仲裁协议", en: "Subrogation actions and arbitration agreements", code: [535] }
37: { zh: "代位权诉讼的第三人与多个债权人", en: "Joining the debtor, and several creditors, in subrogation actions", code: [535, 537] }
38: { zh: "起诉债务人后又提起代位权诉讼", en: "A subrogation action brought after suing the debtor", code: [535] }
39: { zh: "债务人就超出代位数额部分起诉", en: "Debtor’s suit for the excess over the subrogated amount", code: [535] }
40: { zh: "不符合代位权行使条件的处理", en: "Where the conditions for subrogation are not met", code: [535] }
41: { zh: "代位权诉讼后债务人减免债务或延期", en: "Debtor’s release or extension after a subrogation action begins", code: [535] }
42: { zh: "明显不合理的低价或高价", en: "Obviously unreasonable low or high prices", code: [539] }
43: { zh: "可撤销的其他不合理交易", en: "Other unreasonable dealings that a creditor may revoke", code: [539] }
44: { zh: "撤销权诉讼的当事人与管辖", en: "Parties and jurisdiction in a creditor’s revocation action", code: [538, 539] }
45: { zh: "债权人撤销的范围与必要费用", en: "Extent of a creditor’s revocation, and necessary expenses", code: [540] }
46: { zh: "债权人撤销权的效果与执行", en: "Effects and enforcement of a creditor’s revocation", code: [542, 538, 539] }
47: { zh: "债权债务转让纠纷中追加第三人", en: "Joining the assignor or original debtor in a suit", code: [548, 553, 556] }
48: { zh: "债权转让通知的效力与以起诉通知", en: "Effect of notice of assignment, and notice by lawsuit", code: [546, 550] }
49: { zh: "债权转让通知与债务人确认的信赖保护", en: "Reliance on notice of assignment or the debtor’s confirmation", code: [546, 548] }
50: { zh: "债权的多重转让", en: "Multiple assignments of one claim", code: [546, 545] }
51: { zh: "债务加入人的追偿权", en: "Recourse of a person who joins in a debt", code: [552, 985] }
52: { zh: "协商解除的认定与后果", en: "Rescission by agreement and its consequences", code: [562, 566, 567] }
53: { zh: "通知解除合同须有解除权", en: "Notice of rescission requires a right to rescind", code: [565] }
54: { zh: "撤诉后再次起诉时合同解除的时间", en: "Date of rescission where a suit is withdrawn and refiled", code: [565] }
55: { zh: "抵销的生效时间与范围", en: "When set-off takes effect and what it extinguishes", code: [568] }
56: { zh: "抵销不足时的抵充顺序", en: "Order of application where set-off is insufficient", code: [568, 560, 561] }
57: { zh: "侵权人不得主张抵销的债务", en: "Tort debts that the tortfeasor may not set off", code: [568] }
58: { zh: "已过诉讼时效债权的抵销", en: "Set-off involving a time-barred claim", code: [568, 192] }
59: { zh: "司法终止合同的时间", en: "Date on which a court terminates a contract", code: [580] }
60: { zh: "可得利益的计算与替代交易", en: "Calculating expected benefits, and substitute transactions", code: [584] }
61: { zh: "持续性定期合同的可得利益", en: "Expected benefits under continuing fixed-term contracts", code: [584] }
62: { zh: "可得利益难以确定时的酌定", en: "Assessing expected benefits that are hard to calculate", code: [584] }
63: { zh: "违约损失的可预见性与扣减", en: "Foreseeability of loss, and deductions from damages", code: [584, 591, 592] }
64: { zh: "请求调整违约金的方式与举证", en: "Requesting and proving an adjustment of liquidated damages", code: [585] }
65: { zh: "违约金过高的认定与酌减", en: "When liquidated damages are excessive, and their reduction", code: [585, 584] }
66: { zh: "违约金调整的释明", en: "Court’s duty to raise the adjustment of liquidated damages", code: [585] }
67: { zh: "定金的识别与类型", en: "Identifying earnest money and its kinds", code: [586, 587] }
68: { zh: "双方违约、部分履行等情形的定金罚则", en: "Earnest money on mutual breach, part performance or force majeure", code: [587, 590] }
69: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
