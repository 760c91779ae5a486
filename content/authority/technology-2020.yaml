# A heading for each provision of technology-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "技术成果与技术秘密的含义", en: "Meaning of technological achievement and technological know-how", code: [843, 847, 862] }
2: { zh: "“执行工作任务”的范围", en: "What counts as performing an employer’s tasks", code: [847] }
3: { zh: "“物质技术条件”的范围", en: "What counts as material and technological resources", code: [847] }
4: { zh: "主要利用单位物质技术条件的认定", en: "When an employer’s resources are mainly used", code: [847] }
5: { zh: "涉及原单位与现单位的技术成果", en: "Achievements involving both a former and a present employer", code: [847] }
6: { zh: "技术成果完成人的认定", en: "Who counts as having accomplished a technological achievement", code: [847, 848, 849] }
7: { zh: "课题组等科研组织所订合同的责任", en: "Contracts made by research groups without legal status", code: [170, 171] }
8: { zh: "未经审批或许可不影响技术合同效力", en: "A missing production licence does not affect a technology contract", code: [502] }
9: { zh: "欺诈订立委托开发合同的撤销", en: "Revoking a commissioned development contract for fraud", code: [148] }
10: { zh: "“非法垄断技术”的情形", en: "What counts as illegally monopolising technology", code: [850, 864] }
11: { zh: "技术合同无效或被撤销的后果", en: "Consequences of a void or revoked technology contract", code: [157, 850] }
12: { zh: "侵害技术秘密的合同无效后的继续使用", en: "Continued use of know-how obtained under an infringing contract", code: [850, 1168] }
13: { zh: "善意取得技术秘密者的使用费", en: "Fees payable by a good-faith user of know-how", code: [850] }
14: { zh: "价款、报酬和使用费不明时的确定", en: "Fixing a price, remuneration or royalty left unclear", code: [846] }
15: { zh: "迟延履行经催告解除的合理期限", en: "Reasonable period after a demand before rescission", code: [563] }
16: { zh: "以技术成果出资的权属", en: "Title to technology contributed as capital", none: other-law }
17: { zh: "“新技术、新产品”等的含义", en: "Meaning of new technologies, products, processes and materials", code: [851] }
18: { zh: "技术转化合同的含义", en: "Meaning of a contract for applying a technological achievement", code: [851] }
19: { zh: "合作开发与委托开发的区分", en: "Telling cooperative from commissioned development", code: [855, 851] }
20: { zh: "技术秘密成果使用、转让权的内容", en: "Each party’s right to use and transfer developed know-how", code: [861] }
21: { zh: "以一个普通许可代替自行实施", en: "One ordinary licence in place of a party’s own exploitation", code: [859, 860, 861] }
22: { zh: "技术转让、许可合同的范围", en: "What counts as a technology transfer or licensing contract", code: [862] }
23: { zh: "专利申请被驳回时转让合同的解除", en: "Rescinding a transfer when the patent application fails", code: [563, 863] }
24: { zh: "专利转让前的实施与在先许可", en: "Transferor’s earlier exploitation and earlier licences", code: [863] }
25: { zh: "独占、排他与普通实施许可", en: "Exclusive, sole and ordinary licences", code: [863, 864, 867] }
26: { zh: "许可人维持专利权有效的义务", en: "Licensor’s duty to keep the patent in force", code: [866, 865] }
27: { zh: "排他许可人以一个普通许可实施专利", en: "A sole licensor’s exploitation through one ordinary licence", code: [866, 864] }
28: { zh: "实施专利、使用技术秘密的范围与期限", en: "Scope and duration of use of patents and know-how", code: [864] }
29: { zh: "就申请中的专利订立的许可合同", en: "Licences of technology awaiting a patent", code: [863, 862] }
30: { zh: "技术咨询中的“特定技术项目”", en: "Specific technological projects in consultation contracts", code: [878] }
31: { zh: "技术咨询未约定保密义务", en: "Consultation materials where no confidentiality is agreed", code: [879, 880] }
32: { zh: "咨询资料有明显错误的通知与补正", en: "Notifying and correcting obvious errors in consultation materials", code: [881, 879] }
33: { zh: "技术服务中的“特定技术问题”", en: "Specific technological problems in service contracts", code: [878] }
34: { zh: "提供公有领域技术按技术服务处理", en: "Supplying public-domain technology treated as a technology service", code: [878, 862] }
35: { zh: "服务工作条件不符的通知与补正", en: "Notifying and correcting unsuitable working conditions for services", code: [882, 884] }
36: { zh: "技术培训合同的含义", en: "Meaning of a technology training contract", code: [887] }
37: { zh: "技术培训合同当事人的义务与责任", en: "Duties and liability under a technology training contract", code: [887] }
38: { zh: "技术中介合同的含义", en: "Meaning of a technology intermediary contract", code: [887] }
39: { zh: "技术中介的费用与报酬", en: "Technology intermediary’s expenses and remuneration", code: [887, 963] }
40: { zh: "中介未促成合同或隐瞒事实", en: "An intermediary who fails to secure a contract or misleads", code: [887, 964, 962] }
41: { zh: "技术合同无效时的中介费用与报酬", en: "Intermediary’s pay where the technology contract is void or revoked", code: [887, 963] }
42: { zh: "技术合同案件性质与案由的确定", en: "Classifying a technology contract case", none: procedure }
43: { zh: "技术合同纠纷的管辖", en: "Jurisdiction over technology contract disputes", none: procedure }
44: { zh: "涉嫌侵害他人技术成果时通知利害关系人", en: "Notifying those whose technology a contract may infringe", code: [850] }
45: { zh: "权属、侵权或专利无效争议与合同诉讼", en: "Title, infringement and patent validity issues in contract suits", none: procedure }
46: { zh: "软件开发等合同的法律适用", en: "Law applicable to software development and similar contracts", code: [851, 467, 876] }
47: { zh: "施行日期", en: "Commencement", none: commencement }
