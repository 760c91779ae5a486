# Headings and the Code articles applied, for each provision of 最高人民法院关于执行和解若干问题的规定.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "执行和解协议的内容与形式", en: "Content and form of a settlement in enforcement", none: procedure }
2: { zh: "达成和解后中止执行", en: "Staying enforcement after a settlement", none: procedure }
3: { zh: "中止执行后解除查封、扣押、冻结", en: "Lifting seizures after the stay", none: procedure }
4: { zh: "代为和解须特别授权", en: "An agent needs special authority to settle", none: procedure }
5: { zh: "执行和解协议的变更", en: "Modifying the settlement", code: [543] }
6: { zh: "不得依和解协议作出以物抵债裁定", en: "No ruling transferring property under a settlement", none: procedure }
7: { zh: "履行和解协议中的提存", en: "Performing the settlement by placing in escrow", code: [570] }
8: { zh: "履行完毕后结案", en: "Closing the case on full performance", none: procedure }
9: { zh: "不履行和解协议时的选择", en: "Resuming enforcement or suing on the settlement", none: procedure }
10: { zh: "申请恢复执行的期间", en: "Time limit for applying to resume enforcement", none: procedure }
11: { zh: "恢复执行与不予恢复的情形", en: "When enforcement is or is not resumed", code: [578] }
12: { zh: "对是否恢复执行的异议", en: "Objecting to the decision on resumption", none: procedure }
13: { zh: "恢复执行后不得就和解协议起诉", en: "No action on the settlement after enforcement resumes", none: procedure }
14: { zh: "就和解协议起诉对原执行的影响", en: "Effect on enforcement of suing on the settlement", none: procedure }
15: { zh: "迟延或瑕疵履行和解协议的赔偿", en: "Damages for late or defective performance of the settlement", code: [583, 577] }
16: { zh: "和解协议无效或撤销之诉", en: "Actions to void or revoke the settlement", none: procedure }
17: { zh: "恢复执行时扣除已履行部分", en: "Credit for performance already made", none: procedure }
18: { zh: "和解协议中担保条款的执行", en: "Enforcing security given in the settlement", none: procedure }
19: { zh: "依执行外和解协议提出的异议", en: "Objections based on a settlement made outside the court", code: [578] }
20: { zh: "施行日期与效力", en: "Commencement and earlier interpretations", none: commencement }
