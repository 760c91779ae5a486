# The knowledge point “Passing of risk in sales”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "买卖标的物的风险负担", en: "Passing of risk in sales" }
rule:
  - zh: "除法律另有规定或者另有约定外，毁损、灭失的风险交付前由出卖人承担，交付后由买受人承担。"
    en: "Unless the law or the parties provide otherwise, the risk of destruction, damage or loss passes from seller to buyer on delivery."
    cites: [cc-2020:604]
elements:
  - zh: "交付地点不明且需要运输的，风险自交付第一承运人时转移。"
    en: "Where no place of delivery is clear and carriage is needed, risk passes on delivery to the first carrier."
    cites: [cc-2020:607(2)]
  - zh: "未约定风险负担的种类物，须清楚地特定于合同，买受人才负担风险。"
    en: "Absent agreement on risk, generic goods must be clearly identified to the contract before the buyer bears it."
    cites: [sales-2020:11]
effect:
  - zh: "因买受人原因未按期交付或者买受人违约不收取的，自违约时起由买受人承担风险。"
    en: "A buyer that causes late delivery or wrongly fails to collect bears the risk from its breach."
    cites: [cc-2020:605, cc-2020:608]
  - zh: "在途标的物的风险，除另有约定外自合同成立时起由买受人承担。"
    en: "Unless otherwise agreed, risk in goods sold in transit passes when the contract is formed."
    cites: [cc-2020:606]
  - zh: "风险由买受人承担的，不影响其追究出卖人的违约责任。"
    en: "Bearing the risk does not affect the buyer’s claims for the seller’s breach."
    cites: [cc-2020:611]
exceptions:
  - zh: "质量不符致合同目的不能实现，买受人拒收或者解除合同的，风险由出卖人承担。"
    en: "Risk is on the seller if the buyer rejects or rescinds for a quality defect that defeats the contract’s purpose."
    cites: [cc-2020:610]
  - zh: "出卖人订约时知道或者应当知道在途标的物已毁损、灭失而未告知的，由出卖人承担风险。"
    en: "It is also on a seller that knew or should have known at formation that goods in transit were damaged or lost, and did not say so."
    cites: [sales-2020:10]
