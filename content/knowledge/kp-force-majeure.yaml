# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "不可抗力", en: "Force majeure" }
rule:
  - zh: "因不可抗力不能履行民事义务的，不承担民事责任，但法律另有规定的除外。"
    en: "A person unable to perform a civil-law obligation because of force majeure bears no civil liability, unless otherwise provided by law."
    cites: [cc-2020:180(1)]
elements:
  - zh: "不可抗力须为不能预见、不能避免且不能克服的客观情况。"
    en: "Force majeure is an objective condition that is unforeseeable, unavoidable and insurmountable."
    cites: [cc-2020:180(2)]
effect:
  - zh: "因不可抗力不能履行合同的，根据不可抗力的影响部分或者全部免除责任，但法律另有规定的除外。"
    en: "A party unable to perform a contract because of force majeure is exempted from liability in part or in whole according to its impact, unless otherwise provided by law."
    cites: [cc-2020:590(1)]
  - zh: "因不可抗力不能履行合同的一方，应当及时通知对方以减轻可能给对方造成的损失，并在合理期限内提供证明。"
    en: "A party unable to perform a contract because of force majeure must promptly notify the other party, so as to mitigate the loss that the other party may suffer, and provide proof within a reasonable time."
    cites: [cc-2020:590(1)]
  - zh: "因不可抗力致使不能实现合同目的的，当事人可以解除合同。"
    en: "A party may rescind the contract where force majeure makes its purpose unachievable."
    cites: [cc-2020:563(1)(1)]
  - zh: "因不可抗力致使合同不能履行的，法院不支持适用定金罚则的主张。"
    en: "Where force majeure makes a contract impossible to perform, a court will not apply the earnest money penalty."
    cites: [contract-2023:68(3)]
  - zh: "在诉讼时效期间的最后六个月内因不可抗力不能行使请求权的，时效中止，自中止原因消除之日起满六个月届满。"
    en: "Where force majeure prevents a claim from being exercised in the last six months of the limitation period, the period is suspended and expires six months after the cause is removed."
    cites: [cc-2020:194(1)(1), cc-2020:194(2)]
exceptions:
  - zh: "迟延履行后发生不可抗力的，不免除违约责任。"
    en: "Force majeure that occurs after a party has delayed performance does not exempt that party from liability for breach."
    cites: [cc-2020:590(2)]
