# Headings and the Code articles applied, for each provision of 最高人民法院关于审理劳动争议案件适用法律问题的解释（二）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "转包、分包中的用工主体责任", en: "Contractor’s liability to an unqualified subcontractor’s workers", none: other-law }
2: { zh: "被挂靠单位的用工主体责任", en: "When lending a business name brings an employer’s liability", none: other-law }
3: { zh: "关联单位混同用工", en: "Work for several affiliated employers", none: other-law }
4: { zh: "外国人劳动关系的确认", en: "When a foreign national has an employment relationship", none: other-law }
5: { zh: "外国企业常驻代表机构的诉讼地位", en: "Foreign enterprises’ representative offices as parties", none: procedure }
6: { zh: "二倍工资的计算", en: "Calculating double wages", none: other-law }
7: { zh: "不支付二倍工资的情形", en: "When double wages are not payable", none: other-law }
8: { zh: "劳动合同期限自动续延", en: "Automatic extension of a labour contract", none: other-law }
9: { zh: "视为无固定期限合同后的二倍工资", en: "Double wages once an open-ended contract is deemed made", none: other-law }
10: { zh: "连续订立二次固定期限合同的认定", en: "What counts as two consecutive fixed-term contracts", none: other-law }
11: { zh: "期满后继续用工的续订与解除", en: "Renewal and dismissal where work continues after expiry", none: other-law }
12: { zh: "享受特殊待遇后违反服务期约定", en: "Leaving early after receiving special benefits", none: other-law }
13: { zh: "竞业限制条款不生效或部分无效", en: "Non-compete clauses that are ineffective or too wide", none: other-law }
14: { zh: "在职期间竞业限制条款的效力", en: "Non-compete clauses during employment", none: other-law }
15: { zh: "违反竞业限制的责任", en: "Liability for breaching a non-compete", none: other-law }
16: { zh: "劳动合同不能继续履行的情形", en: "When reinstatement is no longer possible", none: other-law }
17: { zh: "未做离岗职业健康检查的解除", en: "Rescission without an occupational health check", none: other-law }
18: { zh: "违法解除至恢复履行期间的工资", en: "Back pay between unlawful dismissal and reinstatement", none: other-law }
19: { zh: "不缴社会保险费约定的效力", en: "Agreements not to pay social insurance", code: [153] }
20: { zh: "仲裁时效抗辩的提出时间", en: "When an arbitration limitation defence must be raised", code: [198] }
21: { zh: "施行日期与旧规定废止", en: "Commencement and repeal", none: commencement }
