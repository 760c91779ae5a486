# The knowledge point “Continued performance and contractual deadlock”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "继续履行与合同僵局", en: "Continued performance and contractual deadlock" }
rule:
  - zh: "一方不履行或者履行不符合约定的，应当承担继续履行、补救或者赔偿损失等违约责任。"
    en: "A party that does not perform as agreed is liable to continue performance, take remedial measures or pay damages."
    cites: [cc-2020:577]
elements:
  - zh: "一方明确表示或者以行为表明不履行的，对方可以在期限届满前请求其承担违约责任。"
    en: "A party that states or shows by conduct that it will not perform may be held liable before performance is due."
    cites: [cc-2020:578]
effect:
  - zh: "金钱债务未履行的，对方可以请求支付。"
    en: "Payment of an unperformed money obligation may be claimed."
    cites: [cc-2020:579]
  - zh: "非金钱债务未依约履行的，对方可以请求履行；依性质不得强制履行的，可以请求负担第三人替代履行的费用。"
    en: "Performance of a non-monetary obligation may be claimed or, if by nature it cannot be compelled, the cost of substitute performance by a third person."
    cites: [cc-2020:580(1), cc-2020:581]
  - zh: "履行不符合约定而责任无法确定的，受损害方可以合理选择修理、重作、更换、退货、减价等。"
    en: "For non-conforming performance with no ascertainable agreed remedy, the aggrieved party may reasonably choose repair, redoing, replacement, return or a price reduction."
    cites: [cc-2020:582]
exceptions:
  - zh: "非金钱债务法律上或者事实上不能履行、不适于强制履行、费用过高，或者债权人未在合理期限内请求的，不得请求履行。"
    en: "Non-monetary performance cannot be claimed if it is impossible in law or fact, unsuited to compulsion, too costly, or not requested within a reasonable time."
    cites: [cc-2020:580(1)]
  - zh: "因此不能实现合同目的的，法院或者仲裁机构可以依当事人请求终止合同关系，但不影响违约责任。"
    en: "If that defeats the contract’s purpose, a court or arbitral institution may terminate it on a party’s request, without affecting liability for breach."
    cites: [cc-2020:580(2)]
  - zh: "终止时间一般为起诉状副本送达对方之时。"
    en: "Such termination generally dates from service of the complaint."
    cites: [contract-2023:59]
