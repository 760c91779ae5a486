# Headings and the Code articles applied, for each provision of 最高人民法院关于适用《中华人民共和国企业破产法》若干问题的规定（二）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "债务人财产的范围", en: "What the debtor’s property includes", none: other-law }
2: { zh: "不属于债务人财产的财产", en: "What is not the debtor’s property", code: [641] }
3: { zh: "已设定担保物权的财产", en: "Property subject to a security interest", none: other-law }
4: { zh: "债务人共有财产的认定与分割", en: "The debtor’s co-owned property and its partition", code: [303] }
5: { zh: "执行未中止的纠正与执行回转", en: "Reversing enforcement that should have been stayed", none: procedure }
6: { zh: "破产受理后的财产保全", en: "Preservation by the bankruptcy court", none: procedure }
7: { zh: "原有保全措施的解除", en: "Lifting earlier preservation measures", none: procedure }
8: { zh: "原有保全措施的恢复", en: "Restoring earlier preservation measures", none: procedure }
9: { zh: "管理人行使撤销权及怠于行使的责任", en: "The administrator’s avoidance actions and liability for inaction", none: other-law }
10: { zh: "转入破产时可撤销行为的起算点", en: "Look-back date after administrative or compulsory liquidation", none: other-law }
11: { zh: "不合理价格交易撤销后的返还", en: "Restitution after avoiding a transaction at an unreasonable price", none: other-law }
12: { zh: "提前清偿债务的撤销", en: "Avoiding early repayment of debts", none: other-law }
13: { zh: "债权人在破产程序中行使撤销权", en: "Creditors’ right of revocation during bankruptcy", code: [538, 539, 540] }
14: { zh: "对有担保债权的个别清偿", en: "Payments to secured creditors", none: other-law }
15: { zh: "经诉讼、仲裁、执行的个别清偿", en: "Payments made through litigation, arbitration or enforcement", none: other-law }
16: { zh: "不予撤销的必要个别清偿", en: "Utility, wage and other payments that are not avoided", none: other-law }
17: { zh: "隐匿转移财产与虚构债务的追回", en: "Recovering concealed property and payments on fictitious debts", none: other-law }
18: { zh: "法定代表人等的赔偿责任", en: "Liability of the legal representative and others responsible", none: other-law }
19: { zh: "债务人对外债权的时效中断", en: "Interruption of limitation for the debtor’s claims", code: [195] }
20: { zh: "追缴未缴或抽逃的出资", en: "Recovering unpaid or withdrawn capital contributions", none: other-law }
21: { zh: "受理前个别清偿诉讼的中止", en: "Staying creditors’ pending actions for individual payment", code: [537] }
22: { zh: "个别清偿裁判的中止执行", en: "Staying enforcement of judgments for individual payment", code: [537] }
23: { zh: "受理后的个别清偿诉讼与财产追收", en: "New individual actions, and recovery on behalf of all creditors", code: [535, 537] }
24: { zh: "董监高非正常收入的追回", en: "Recovering abnormal income from directors, supervisors and managers", none: other-law }
25: { zh: "取回质物、留置物等的报告义务", en: "Reporting dealings with pledged property or property under lien", none: other-law }
26: { zh: "行使取回权的期限", en: "Time for reclaiming property", none: other-law }
27: { zh: "取回权争议的诉讼", en: "Suing to reclaim property", none: other-law }
28: { zh: "取回财产应支付相关费用", en: "Charges payable before property is reclaimed", none: other-law }
29: { zh: "对易腐财产变价款的取回", en: "Reclaiming the proceeds of perishable property", none: other-law }
30: { zh: "他人财产被善意取得时原权利人的债权", en: "Owner’s claim where a third person acquired in good faith", code: [311] }
31: { zh: "未构成善意取得时受让人的债权", en: "Transferee’s claim where there was no good faith acquisition", code: [311] }
32: { zh: "占有的他人财产毁损灭失的处理", en: "Others’ property destroyed or lost in the debtor’s possession", code: [461] }
33: { zh: "管理人不当处置他人财产的责任", en: "Administrator’s liability for transferring or damaging others’ property", none: other-law }
34: { zh: "所有权保留买卖一方破产", en: "Retention of ownership when either party is bankrupt", code: [641] }
35: { zh: "出卖人破产且继续履行保留买卖", en: "Retained ownership: seller bankrupt, contract continued", code: [642, 641] }
36: { zh: "出卖人破产且解除保留买卖", en: "Retained ownership: seller bankrupt, contract rescinded", code: [641] }
37: { zh: "买受人破产且继续履行保留买卖", en: "Retained ownership: buyer bankrupt, contract continued", code: [641, 642] }
38: { zh: "买受人破产且解除保留买卖", en: "Retained ownership: buyer bankrupt, contract rescinded", code: [641] }
39: { zh: "在途标的物的取回", en: "Reclaiming goods in transit", code: [829] }
40: { zh: "重整期间取回权的限制", en: "Limits on reclaiming property during reorganisation", none: other-law }
41: { zh: "破产抵销权的行使", en: "Who may claim an offset in bankruptcy", code: [568] }
42: { zh: "破产抵销的生效与异议", en: "When an offset takes effect, and objections", code: [568] }
43: { zh: "未到期或种类不同债务的抵销", en: "Offset of debts not yet due or different in kind", code: [568] }
44: { zh: "破产受理前抵销的无效", en: "Void offsets in the six months before bankruptcy", none: other-law }
45: { zh: "以有优先受偿权的债权抵销", en: "Offset using a claim that has priority", none: other-law }
46: { zh: "股东不得抵销的债务", en: "Debts that a shareholder may not offset", code: [568] }
47: { zh: "有关债务人诉讼的管辖", en: "Jurisdiction over actions concerning the debtor", none: procedure }
48: { zh: "与此前解释的关系", en: "Precedence over earlier interpretations", none: commencement }
