# The knowledge point “Accessory nature of security and multiple securities”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "担保的从属性与共同担保", en: "Accessory nature of security and multiple securities" }
rule:
  - zh: "担保合同是从合同；除法律另有规定外，主合同无效的，担保合同无效。"
    en: "A security contract is accessory, and is void if the principal contract is, unless the law provides otherwise."
    cites: [cc-2020:388(1), cc-2020:682(1)]
elements:
  - zh: "除另有约定外，担保物权担保主债权、利息、违约金、损害赔偿金及保管和实现费用。"
    en: "Unless otherwise agreed, a security interest covers principal, interest, liquidated damages, damages and the costs of custody and enforcement."
    cites: [cc-2020:389]
effect:
  - zh: "物保与人保并存而无明确约定的，债务人自己的物保应当先实现；第三人提供物保的，债权人可以选择。"
    en: "Where property security and a surety coexist without clear agreement, the debtor’s own property goes first; if the property is a third person’s, the creditor may choose."
    cites: [cc-2020:392]
  - zh: "担保人担责后可以向债务人追偿；担保人之间仅在约定追偿、约定连带共同担保或者在同一合同书上签章时可以请求分担。"
    en: "A provider who pays has recourse against the debtor, but against other providers only if they agreed on recourse or joint and several security, or signed the same instrument."
    cites: [security-2020:18(1), security-2020:13]
  - zh: "主合同有效而第三人的担保合同无效，债权人与担保人均有过错的，担保人赔偿不超过债务人不能清偿部分的二分之一。"
    en: "If only a third person’s security contract is void and both it and the creditor are at fault, it bears at most half of what the debtor cannot pay."
    cites: [security-2020:17(1)(1)]
  - zh: "因主合同无效而无效的，无过错的担保人不赔偿，有过错的不超过不能清偿部分的三分之一。"
    en: "If it is void because the principal contract is, the provider bears nothing without fault and at most a third of that sum with fault."
    cites: [security-2020:17(2)]
exceptions:
  - zh: "未经提供担保的第三人书面同意，债权人允许转移债务的，担保人不再承担相应责任。"
    en: "A third-person provider is released so far as the creditor allows the debt to be transferred without its written consent."
    cites: [cc-2020:391]
  - zh: "以新贷偿还旧贷的，旧贷的担保人不再就旧贷担责。"
    en: "Where a new loan repays an old one by agreement, those who secured the old loan are no longer liable for it."
    cites: [security-2020:16(1)]
