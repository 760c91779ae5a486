# The knowledge point “Earnest money”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "定金", en: "Earnest money" }
rule:
  - zh: "一方违约致使不能实现合同目的的，给付定金方无权请求返还，收受定金方应当双倍返还。"
    en: "Where its breach defeats the contract’s purpose, the party that paid earnest money cannot recover it, and the party that received it must refund double."
    cites: [cc-2020:587]
elements:
  - zh: "定金合同自实际交付定金时成立。"
    en: "An earnest money contract is formed on actual delivery of the money."
    cites: [cc-2020:586(1)]
  - zh: "定金不得超过主合同标的额的百分之二十，超过部分不产生定金效力。"
    en: "Any part above 20% of the value of the principal contract has no effect as earnest money."
    cites: [cc-2020:586(2)]
  - zh: "交付保证金、押金、订金等而未约定定金性质的，不适用定金罚则。"
    en: "The penalty does not apply to a security deposit, booking payment or the like that was not agreed to be earnest money."
    cites: [contract-2023:67(1)]
effect:
  - zh: "债务人履行债务的，定金抵作价款或者收回。"
    en: "On performance, earnest money is counted towards the price or refunded."
    cites: [cc-2020:587]
  - zh: "既约定违约金又约定定金的，守约方可以择一适用；定金不足以弥补损失的，可以请求赔偿超出部分。"
    en: "Where liquidated damages are also agreed, the innocent party may choose either; loss beyond the earnest money remains recoverable."
    cites: [cc-2020:588]
  - zh: "一方部分履行且对方接受的，对方可以按未履行部分的比例主张定金罚则。"
    en: "A party that accepts part performance may claim the penalty in proportion to the unperformed part."
    cites: [contract-2023:68(2)]
exceptions:
  - zh: "双方均有致使合同目的不能实现的违约行为，或者因不可抗力不能履行的，不适用定金罚则。"
    en: "The penalty does not apply where both parties’ breaches defeat the contract’s purpose, or force majeure prevents performance."
    cites: [contract-2023:68(1), contract-2023:68(3)]
