# A heading for each provision of lending-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "民间借贷的定义与适用范围", en: "Meaning of private lending, and the disputes covered", none: scope }
2: { zh: "起诉的证据与未载明债权人的凭证", en: "Evidence needed to sue, and IOUs naming no creditor", none: procedure }
3: { zh: "合同履行地的确定", en: "Place of performance", code: [511] }
4: { zh: "借款人与保证人的诉讼地位", en: "Joining the borrower or the surety as a defendant", code: [687, 688] }
5: { zh: "借贷行为本身涉嫌非法集资等犯罪", en: "Where the lending itself is a suspected crime", none: procedure }
6: { zh: "有关联但非同一事实的犯罪线索", en: "Suspected crimes on related but different facts", none: procedure }
7: { zh: "须以刑事案件结果为依据时中止诉讼", en: "Stay pending the outcome of a criminal case", none: procedure }
8: { zh: "借款人涉罪时起诉担保人", en: "Suing the security provider where the borrower faces criminal charges", none: procedure }
9: { zh: "自然人之间借款合同的成立时间", en: "When a loan between natural persons is formed", code: [679] }
10: { zh: "企业等组织之间借贷的效力", en: "Validity of loans between enterprises or other organisations", code: [143, 146, 153, 154] }
11: { zh: "单位向职工集资借款的效力", en: "Validity of an employer’s borrowing from its staff", code: [143, 144, 146, 153, 154] }
12: { zh: "涉嫌犯罪的借贷合同效力与担保责任", en: "Validity and security where a loan involves a crime", code: [153, 144, 146, 154, 682, 388] }
13: { zh: "民间借贷合同无效的情形", en: "When a private lending contract is void", code: [153] }
14: { zh: "债权凭证源于其他法律关系", en: "IOUs that arise from something other than a loan", none: procedure }
15: { zh: "仅有债权凭证时的举证责任", en: "Burden of proof where the lender has only an IOU", code: [679, 667] }
16: { zh: "仅有转账凭证时的举证责任", en: "Burden of proof where there is only a transfer record", code: [667, 679] }
17: { zh: "原告拒不到庭的后果", en: "A plaintiff’s refusal to appear", none: procedure }
18: { zh: "虚假借贷诉讼的审查", en: "Signs of a sham lending suit", none: procedure }
19: { zh: "虚假借贷诉讼的处理与制裁", en: "Disposal of, and sanctions for, a sham lending suit", none: procedure }
20: { zh: "在借据上签章但未表明保证人身份", en: "Signing an IOU without saying that one is a surety", code: [685] }
21: { zh: "网络贷款平台的担保责任", en: "When an online lending platform is liable as security provider", code: [685] }
22: { zh: "法定代表人借款的责任主体", en: "Who answers for a loan taken by a legal representative", code: [61] }
23: { zh: "以买卖合同担保民间借贷", en: "A contract of sale used to secure a loan", code: [146, 388, 401] }
24: { zh: "利息没有约定或约定不明", en: "Interest that is not agreed, or not clearly agreed", code: [680] }
25: { zh: "借款利率的司法保护上限", en: "Cap on the interest that courts uphold", code: [680] }
26: { zh: "本金的认定与预扣利息", en: "Determining the principal where interest is deducted in advance", code: [670] }
27: { zh: "利息计入本金的限度", en: "Limits on rolling interest into principal", code: [680] }
28: { zh: "逾期利率的确定", en: "Rate of overdue interest", code: [676, 680] }
29: { zh: "逾期利息、违约金与其他费用的总限额", en: "Overall cap on overdue interest, liquidated damages and fees", code: [676, 680, 585] }
30: { zh: "提前还款及其利息", en: "Early repayment and the interest due", code: [677, 530] }
31: { zh: "适用案件与新旧利率标准的衔接", en: "Cases covered, and interest on loans before 20 August 2020", code: [680] }
