# Headings and the Code articles applied, for each provision of 最高人民法院关于民事诉讼证据的若干规定.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "起诉和反诉应提供证据", en: "Evidence needed to sue or counterclaim", none: procedure }
2: { zh: "举证指导与申请调查取证", en: "Court’s guidance on evidence, and requests to collect it", none: procedure }
3: { zh: "自认及其效力", en: "Admissions and their effect", none: procedure }
4: { zh: "不置可否视为承认", en: "Failure to admit or deny counts as admission", none: procedure }
5: { zh: "诉讼代理人的自认", en: "Admissions by a litigation agent", none: procedure }
6: { zh: "共同诉讼人的自认", en: "Admissions by joint litigants", none: procedure }
7: { zh: "有限制或附条件的承认", en: "Qualified or conditional admissions", none: procedure }
8: { zh: "不适用自认的事实", en: "Facts that cannot be settled by admission", none: procedure }
9: { zh: "自认的撤销", en: "Withdrawing an admission", none: procedure }
10: { zh: "无须举证的事实", en: "Facts that need no proof", none: procedure }
11: { zh: "提供原件或原物", en: "Producing originals", none: procedure }
12: { zh: "以动产作为证据", en: "Movable property as evidence", none: procedure }
13: { zh: "以不动产作为证据", en: "Immovable property as evidence", none: procedure }
14: { zh: "电子数据的范围", en: "What electronic data includes", none: procedure }
15: { zh: "视听资料和电子数据的原件", en: "Originals of recordings and electronic data", none: procedure }
16: { zh: "域外及港澳台证据的证明手续", en: "Formalities for evidence from outside the mainland", none: procedure }
17: { zh: "外文证据的中文译本", en: "Chinese translations of foreign-language evidence", none: procedure }
18: { zh: "无争议事实仍须举证的情形", en: "When undisputed facts must still be proved", none: procedure }
19: { zh: "证据材料的提交与签收", en: "Filing evidence and obtaining a receipt", none: procedure }
20: { zh: "申请法院调查收集证据", en: "Applying for the court to collect evidence", none: procedure }
21: { zh: "法院调查收集书证", en: "Documents collected by the court", none: procedure }
22: { zh: "法院调查收集物证", en: "Physical evidence collected by the court", none: procedure }
23: { zh: "法院调查收集视听资料、电子数据", en: "Recordings and electronic data collected by the court", none: procedure }
24: { zh: "收集可能需要鉴定的证据", en: "Collecting evidence that may need appraisal", none: procedure }
25: { zh: "证据保全的申请", en: "Applying to preserve evidence", none: procedure }
26: { zh: "证据保全的担保", en: "Security for preserving evidence", none: procedure }
27: { zh: "证据保全的方法", en: "Methods of preserving evidence", none: procedure }
28: { zh: "申请证据保全错误的赔偿", en: "Compensation for wrongful preservation of evidence", code: [1165] }
29: { zh: "诉前保全证据的移交", en: "Transferring evidence preserved before the action", none: procedure }
30: { zh: "鉴定的释明与依职权委托", en: "Court’s prompting or ordering of an appraisal", none: procedure }
31: { zh: "申请鉴定的期间与预交费用", en: "Time limit and advance fee for an appraisal", none: procedure }
32: { zh: "鉴定人的确定与委托", en: "Choosing and instructing the appraiser", none: procedure }
33: { zh: "鉴定人承诺与虚假鉴定的责任", en: "Appraiser’s undertaking and liability for false appraisal", none: procedure }
34: { zh: "鉴定材料的质证与鉴定人调查", en: "Examining appraisal materials, and the appraiser’s inquiries", none: procedure }
35: { zh: "鉴定期限与逾期的后果", en: "Deadline for the appraisal and effect of delay", none: procedure }
36: { zh: "鉴定书的内容", en: "Contents of the appraisal report", none: procedure }
37: { zh: "对鉴定书的异议", en: "Objecting to the appraisal report", none: procedure }
38: { zh: "鉴定人出庭费用的预交", en: "Advancing the cost of the appraiser’s attendance", none: procedure }
39: { zh: "鉴定人出庭费用的负担", en: "Who bears the cost of the appraiser’s attendance", none: procedure }
40: { zh: "重新鉴定", en: "Fresh appraisal", none: procedure }
41: { zh: "对自行委托所得意见的反驳", en: "Challenging a privately commissioned expert opinion", none: procedure }
42: { zh: "鉴定人撤销鉴定意见", en: "Appraiser’s withdrawal of an opinion", none: procedure }
43: { zh: "勘验的程序与笔录", en: "Inspection of objects and sites", none: procedure }
44: { zh: "摘录文件材料的要求", en: "Requirements for extracts from documents", none: procedure }
45: { zh: "申请责令对方提交书证", en: "Applying for an order to produce documents", none: procedure }
46: { zh: "对提交书证申请的审查", en: "Deciding an application for production", none: procedure }
47: { zh: "应当提交的书证范围", en: "Documents that must be produced", none: procedure }
48: { zh: "拒不提交或毁灭书证的后果", en: "Effect of withholding or destroying documents", none: procedure }
49: { zh: "被告的书面答辩", en: "The defendant’s written defence", none: procedure }
50: { zh: "举证通知书", en: "Notice to produce evidence", none: procedure }
51: { zh: "举证期限的确定", en: "Setting the period for producing evidence", none: procedure }
52: { zh: "按期举证确有困难的认定", en: "Genuine difficulty in producing evidence in time", none: procedure }
53: { zh: "法律关系性质或行为效力认定不一致", en: "Court’s differing view of the legal relationship or validity", none: procedure }
54: { zh: "申请延长举证期限", en: "Extending the period for producing evidence", none: procedure }
55: { zh: "特殊情形下的举证期限", en: "Evidence periods after objections, joinder, remand or amendment", none: procedure }
56: { zh: "证据交换的时间", en: "Time for exchanging evidence", none: procedure }
57: { zh: "证据交换的程序", en: "Conduct of the exchange of evidence", none: procedure }
58: { zh: "再次交换证据", en: "Further exchange for rebuttal evidence", none: procedure }
59: { zh: "逾期举证的罚款数额", en: "Amount of the fine for late evidence", none: procedure }
60: { zh: "庭前质证与书面质证", en: "Examination of evidence before trial or in writing", none: procedure }
61: { zh: "质证时出示原件原物", en: "Showing originals at the examination of evidence", none: procedure }
62: { zh: "质证的顺序", en: "Order of examining evidence", none: procedure }
63: { zh: "当事人的真实陈述义务", en: "Parties’ duty to state facts truthfully", none: procedure }
64: { zh: "要求当事人本人到场接受询问", en: "Requiring a party to attend for questioning", none: procedure }
65: { zh: "当事人签署并宣读保证书", en: "A party’s undertaking to tell the truth", none: procedure }
66: { zh: "当事人拒绝接受询问的后果", en: "Effect of a party’s refusal to be questioned", none: procedure }
67: { zh: "证人资格", en: "Who may be a witness", none: procedure }
68: { zh: "证人出庭作证的要求", en: "Witnesses must testify in court", none: procedure }
69: { zh: "申请证人出庭", en: "Applying to call a witness", none: procedure }
70: { zh: "通知证人出庭", en: "Summoning a witness", none: procedure }
71: { zh: "证人签署并宣读保证书", en: "A witness’s undertaking to tell the truth", none: procedure }
72: { zh: "证人陈述证言的要求", en: "How a witness must testify", none: procedure }
73: { zh: "证人连续陈述不受干扰", en: "Testimony without interruption", none: procedure }
74: { zh: "询问证人与对质", en: "Questioning and confronting witnesses", none: procedure }
75: { zh: "证人出庭费用的支付", en: "Paying a witness’s expenses", none: procedure }
76: { zh: "申请以其他方式作证", en: "Applying to testify without attending", none: procedure }
77: { zh: "不出庭作证时的保证书", en: "Undertaking by a witness who does not attend", none: procedure }
78: { zh: "不当询问、伪证与妨碍作证", en: "Improper questioning, perjury and interference with witnesses", none: procedure }
79: { zh: "鉴定人出庭的通知", en: "Notice to the appraiser to attend", none: procedure }
80: { zh: "鉴定人答复异议和询问", en: "Appraiser’s answers to objections and questions", none: procedure }
81: { zh: "鉴定人拒不出庭的后果", en: "Effect of the appraiser’s refusal to attend", none: procedure }
82: { zh: "询问鉴定人、勘验人", en: "Questioning appraisers and inspectors", none: procedure }
83: { zh: "申请有专门知识的人出庭", en: "Applying to call an expert assistant", none: procedure }
84: { zh: "对有专门知识的人的询问", en: "Questioning expert assistants", none: procedure }
85: { zh: "依证据裁判与审核证据的原则", en: "Judging on the evidence, and how it is assessed", none: procedure }
86: { zh: "提高与降低证明标准的事实", en: "Facts with a higher or lower standard of proof", code: [148, 150, 154, 1138, 657] }
87: { zh: "单一证据的审核认定", en: "Assessing a single item of evidence", none: procedure }
88: { zh: "全部证据的综合判断", en: "Weighing the evidence as a whole", none: procedure }
89: { zh: "当事人认可的证据及反悔", en: "Evidence that a party has accepted", none: procedure }
90: { zh: "不能单独认定事实的证据", en: "Evidence that needs corroboration", none: procedure }
91: { zh: "公文书证副本的证明力", en: "Weight of copies of official documents", none: procedure }
92: { zh: "私文书证的真实性", en: "Authenticity of private documents", none: procedure }
93: { zh: "判断电子数据真实性的因素", en: "Factors in judging the authenticity of electronic data", none: procedure }
94: { zh: "可确认为真实的电子数据", en: "Electronic data that may be taken as authentic", none: procedure }
95: { zh: "控制证据拒不提交的后果", en: "Adverse inference from withholding evidence", none: procedure }
96: { zh: "证人证言的认定", en: "Assessing testimony", none: procedure }
97: { zh: "阐明证据采纳与否的理由", en: "Giving reasons for accepting or rejecting evidence", none: procedure }
98: { zh: "证人等的保护与妨害证据的处罚", en: "Protecting witnesses and punishing interference with evidence", none: procedure }
99: { zh: "有关规定的参照适用", en: "Rules applied by analogy", none: procedure }
100: { zh: "施行日期与效力", en: "Commencement and earlier interpretations", none: commencement }
