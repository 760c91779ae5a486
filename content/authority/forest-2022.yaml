# Headings and the Code articles applied, for each provision of 最高人民法院关于审理森林资源民事纠纷案件适用法律若干问题的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "审理森林资源纠纷的原则", en: "Principles for hearing forest disputes", code: [9] }
2: { zh: "林地林木确权纠纷的受理", en: "Actions to confirm rights in forest land and trees", code: [234] }
3: { zh: "未办批准登记等手续的合同效力", en: "Validity of contracts lacking approval or registration", code: [502, 215] }
4: { zh: "擅自处分共有的林地林木", en: "Disposal without the co-owners’ consent", code: [301, 311] }
5: { zh: "违反民主议定程序的承包合同", en: "Forest land contracts made without the required collective decision", code: [261, 153] }
6: { zh: "转让林地承包经营权的限制", en: "Limits on transferring contractual management of forest land", code: [334] }
7: { zh: "同一林地多次流转的权利归属", en: "Priority among several transferees of the same forest land", code: [341, 339] }
8: { zh: "擅自再流转林地经营权", en: "Onward transfer of management rights without consent", none: other-law }
9: { zh: "集体成员优先权受侵害的后果", en: "Infringement of collective members’ priority", none: other-law }
10: { zh: "承包方变动不影响流转合同", en: "Transfer contract continues when the contract holder changes", code: [340, 339] }
11: { zh: "超过剩余期限的流转约定的效力", en: "Validity of a transfer that outlasts the remaining term", code: [339] }
12: { zh: "超期流转对发包方、承包方的约束", en: "Whether an overlong transfer binds the original grantor", code: [339] }
13: { zh: "合同终止时地上林木的处理", en: "Standing trees when the contract ends", code: [153] }
14: { zh: "公益林经营合同的效力", en: "Validity of contracts for business in public welfare forests", code: [153] }
15: { zh: "森林资源资产抵押权的实现", en: "Enforcing a mortgage over forest assets", code: [410, 395] }
16: { zh: "以林业碳汇等提供担保", en: "Security over forest carbon sinks and ecological compensation", code: [386, 388] }
17: { zh: "森林生态环境修复责任", en: "Liability to restore the forest environment", code: [1234] }
18: { zh: "修复方案的确定", en: "Settling the restoration plan", code: [1234] }
19: { zh: "森林生态损害赔偿金额的确定", en: "Assessing compensation for damage to the forest environment", code: [1235] }
20: { zh: "认购林业碳汇替代赔偿", en: "Buying forest carbon sinks in place of compensation", code: [1235] }
21: { zh: "以劳务替代赔偿", en: "Labour in place of compensation", code: [1235] }
22: { zh: "修复保证金", en: "Deposit securing restoration", code: [1234] }
23: { zh: "施行日期与效力", en: "Commencement and earlier interpretations", none: commencement }
