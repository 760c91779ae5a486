# A heading for each provision of rural-land-disputes-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "农村土地承包纠纷的受理范围", en: "Which rural land contract disputes courts accept", none: procedure }
2: { zh: "承包纠纷仲裁与诉讼的关系", en: "Arbitration and litigation of land contract disputes", none: procedure }
3: { zh: "承包合同纠纷的当事人", en: "Parties to a land contract dispute", none: procedure }
4: { zh: "农户的诉讼代表人", en: "Who represents a farming household in court", none: procedure }
5: { zh: "违法收回、调整承包地的约定无效", en: "Unlawful clauses on taking back or adjusting land are void", code: [336, 337] }
6: { zh: "违法收回、调整或收回撂荒地的处理", en: "Remedies where contracted land is taken back or adjusted", code: [337, 336] }
7: { zh: "承包期短于法定期限的延长", en: "Extending a term shorter than the statutory one", code: [332] }
8: { zh: "承包地用于非农建设或遭永久损害", en: "Non-agricultural construction on, or permanent damage to, contracted land", code: [334] }
9: { zh: "收回已流转承包地时的流转价款", en: "Transfer fees where land is taken back during a transfer", code: [337, 339] }
10: { zh: "自愿交回承包地的认定", en: "Whether contracted land was returned voluntarily", none: other-law }
11: { zh: "土地经营权流转中成员的优先权", en: "Members’ priority when the right to manage land is transferred", code: [339] }
12: { zh: "发包方胁迫或阻碍土地经营权流转", en: "Coercing or obstructing a transfer of the right to manage land", code: [339, 150] }
13: { zh: "未经发包方同意转让承包经营权", en: "Transferring contracted land without the contract-offering party’s consent", code: [334] }
14: { zh: "未备案不影响流转合同效力", en: "Failure to file does not void a transfer contract", code: [339] }
15: { zh: "零流转价款或倒贴约定的变更", en: "Adjusting transfers made for no fee or a reverse payment", code: [533] }
16: { zh: "流转期限不明与地力投入的补偿", en: "Leases of unclear duration, and compensation for improving land", code: [730, 339] }
17: { zh: "截留、扣缴承包或流转收益", en: "Withholding the proceeds of contracted or transferred land", code: [331, 339] }
18: { zh: "其他方式承包中成员的优先承包权", en: "Members’ priority in contracts other than household contracts", none: other-law }
19: { zh: "一地数包时土地经营权的归属", en: "Priority among several contracts for the same land", code: [342, 341] }
20: { zh: "地上附着物和青苗补偿费的归属", en: "Who receives compensation for fixtures and young crops", code: [338, 243] }
21: { zh: "安置补助费的给付", en: "Payment of resettlement subsidies", code: [338, 243] }
22: { zh: "土地补偿费在集体内部的分配", en: "Distributing land compensation within the collective", code: [261, 243] }
23: { zh: "继承人继续承包", en: "Successors’ continuation of a land contract", none: other-law }
24: { zh: "着重调解的案件", en: "Cases in which mediation is emphasised", none: procedure }
25: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
