# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "合同的法定解除", en: "Statutory rescission of contracts" }
rule:
  - zh: "因不可抗力或者一方违约致使合同目的不能实现，或者有其他法定解除情形的，当事人可以解除合同。"
    en: "A party may rescind a contract where force majeure or a party's breach makes its purpose unachievable, or on another ground provided by law."
    cites: [cc-2020:563(1)]
  - zh: "一方在履行期限届满前明确表示或者以行为表明不履行主要债务，或者迟延履行主要债务且经催告后在合理期限内仍未履行的，也各自构成解除事由。"
    en: "Each of these is also a ground in itself: that a party, before the time for performance expires, states or shows by conduct that it will not perform the principal obligation; or that it delays the principal obligation and still fails to perform within a reasonable time after demand."
    cites: [cc-2020:563(1)(2), cc-2020:563(1)(3)]
  - zh: "以持续履行的债务为内容的不定期合同，当事人可以随时解除，但应当在合理期限之前通知对方。"
    en: "Either party may at any time rescind a contract for continuous performance over an indefinite period, on reasonable prior notice."
    cites: [cc-2020:563(2)]
elements:
  - zh: "主张解除应当通知对方，合同自通知到达时解除；通知载明一定期限内不履行则自动解除，而债务人未在期限内履行的，自该期限届满时解除。"
    en: "The rescinding party must notify the other, and the contract is rescinded when the notice arrives; if the notice states that rescission is automatic failing performance within a set period, and the debtor does not perform, it is rescinded when that period expires."
    cites: [cc-2020:565(1)]
  - zh: "也可以不经通知而直接起诉或者申请仲裁主张解除；该主张获法院或者仲裁机构确认的，合同自起诉状副本或者仲裁申请书副本送达对方时解除。"
    en: "A party may instead sue or apply for arbitration to rescind without giving notice; if the claim is upheld, the contract is rescinded when the copy of the complaint or application is served on the other party."
    cites: [cc-2020:565(2)]
effect:
  - zh: "解除后，尚未履行的终止履行；已经履行的，当事人可以根据履行情况和合同性质请求恢复原状或者采取其他补救措施，并有权请求赔偿损失。"
    en: "After rescission, outstanding performance ceases; for what has been performed, a party may, according to the performance and the nature of the contract, request restoration to the original state or other remedial measures, and may claim compensation for loss."
    cites: [cc-2020:566(1)]
  - zh: "因违约解除的，解除权人可以请求违约方承担违约责任，当事人另有约定的除外；主合同解除后，担保人仍对债务人应负的民事责任承担担保责任，担保合同另有约定的除外。"
    en: "On rescission for breach, the party entitled to rescind may hold the other liable for the breach, unless otherwise agreed; a security provider still answers for the debtor's civil liability after the principal contract is rescinded, unless the security contract provides otherwise."
    cites: [cc-2020:566(2), cc-2020:566(3)]
exceptions:
  - zh: "解除权在法定或者约定的期限内不行使即消灭；没有该期限的，自知道或者应当知道解除事由之日起一年内不行使，或者经对方催告后在合理期限内不行使的，解除权消灭。"
    en: "The right to rescind is extinguished if not exercised within the time set by law or agreement or, where none is set, within one year of the day its holder knows or should have known of the ground, or within a reasonable time after the other party's demand."
    cites: [cc-2020:564]
  - zh: "通知方不享有法定或者约定解除权的，即使对方未在异议期限内提出异议，通知也不发生解除合同的效力。"
    en: "A notice from a party with no statutory or contractual right to rescind does not rescind the contract, even if the other party fails to object in time."
    cites: [contract-2023:53]
