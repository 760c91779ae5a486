# A heading for each provision of protection-order-2022, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "申请保护令不以起诉离婚为条件", en: "Applying for a protection order without suing for divorce", code: [1042] }
2: { zh: "代为申请人身安全保护令", en: "Applying for a protection order on another’s behalf", none: other-law }
3: { zh: "冻饿或经常性侮辱、跟踪等构成家庭暴力", en: "Deprivation, or frequent insults, threats or stalking, as domestic violence", code: [1042] }
4: { zh: "“家庭成员以外共同生活的人”的范围", en: "People living together who are not family members", none: other-law }
5: { zh: "法院调查收集证据", en: "Court’s own collection of evidence", none: procedure }
6: { zh: "作出保护令的证明标准与证据", en: "Standard of proof and evidence for a protection order", none: procedure }
7: { zh: "以简便方式询问被申请人", en: "Questioning the respondent by simple means", none: procedure }
8: { zh: "申请人有过错不影响作出保护令", en: "Applicant’s alleged fault does not bar an order", none: other-law }
9: { zh: "保护令在离婚等案件中的证明作用", en: "A protection order as evidence in divorce cases", code: [1079, 1091] }
10: { zh: "保护令可以包括的其他措施", en: "Other measures that a protection order may include", none: other-law }
11: { zh: "违反保护令构成再诉离婚的新情况", en: "Breach of an order as new grounds to seek divorce", none: procedure }
12: { zh: "违反保护令的刑事责任", en: "Criminal liability for breaching a protection order", none: other-law }
13: { zh: "施行日期", en: "Commencement", none: commencement }
