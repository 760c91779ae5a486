# The knowledge point “Work contracts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "承揽合同", en: "Work contracts" }
rule:
  - zh: "承揽人按定作人的要求完成工作、交付成果，定作人支付报酬，包括加工、定作、修理等。"
    en: "The contractor completes work such as processing, making to order or repair and delivers the product as the client requires, and the client pays."
    cites: [cc-2020:770]
elements:
  - zh: "除另有约定外，承揽人应当以自己的设备、技术和劳力完成主要工作。"
    en: "Unless otherwise agreed, the contractor must do the principal work with its own equipment, technology and labour."
    cites: [cc-2020:772(1)]
  - zh: "承揽人应当交付成果及必要的技术资料和质量证明，定作人应当验收。"
    en: "It must deliver the product with necessary technical materials and quality certificates, and the client must inspect it."
    cites: [cc-2020:780]
effect:
  - zh: "成果不符合质量要求的，定作人可以合理选择修理、重作、减少报酬、赔偿损失等。"
    en: "For substandard work the client may reasonably choose repair, redoing, reduced remuneration or damages."
    cites: [cc-2020:781]
  - zh: "定作人未付报酬或者材料费的，除另有约定外，承揽人可以留置或者拒绝交付成果。"
    en: "Unless otherwise agreed, a contractor unpaid for work or materials has a lien on the product or may refuse delivery."
    cites: [cc-2020:783]
  - zh: "主要工作交由第三人完成的，承揽人仍应负责；未经同意的，定作人可以解除合同。"
    en: "The contractor answers for principal work passed to a third person, and the client may rescind if it did not consent."
    cites: [cc-2020:772(2)]
  - zh: "定作人不协助致工作不能完成，经催告逾期仍不履行的，承揽人可以解除合同。"
    en: "The contractor may rescind if the client’s failure to assist prevents completion and continues beyond a reasonable time set by demand."
    cites: [cc-2020:778]
exceptions:
  - zh: "工作完成前定作人可以随时解除合同，但应当赔偿承揽人的损失。"
    en: "The client may rescind at any time before completion, but must compensate the contractor’s loss."
    cites: [cc-2020:787]
