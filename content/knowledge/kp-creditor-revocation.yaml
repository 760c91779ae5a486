# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "债权人撤销权", en: "Creditor's right of revocation" }
rule:
  - zh: "债务人以放弃债权、放弃债权担保、无偿转让财产等方式无偿处分财产权益，或者恶意延长其到期债权的履行期限，影响债权实现的，债权人可以请求法院撤销该行为。"
    en: "A creditor may request a court to revoke the debtor's act where enforcement of its claim is adversely affected by the debtor's gratuitous disposal of proprietary rights and interests, as by waiving a claim or its security or giving property away, or by the debtor's maliciously extending the time for performance of a due claim that the debtor holds."
    cites: [cc-2020:538]
  - zh: "债务人以明显不合理的低价转让财产、以明显不合理的高价受让财产或者为他人债务提供担保，影响债权实现，且相对人知道或者应当知道该情形的，债权人也可以请求法院撤销。"
    en: "It may also do so where enforcement of its claim is adversely affected by the debtor's securing another's obligation, transferring property at an obviously unreasonably low price or acquiring property at an obviously unreasonably high price, and the counterparty knows or should have known of this."
    cites: [cc-2020:539]
elements:
  - zh: "转让价格未达到交易时交易地市场交易价或者指导价的百分之七十，或者受让价格高出该价格百分之三十的，一般可以认定为明显不合理；债务人与相对人有亲属关系、关联关系的，不受该比例限制。"
    en: "A sale price below 70 per cent of the local market or guidance price at the time, or a purchase price more than 30 per cent above it, may generally be held obviously unreasonable; these thresholds do not restrict the finding where debtor and counterparty are relatives or affiliated."
    cites: [contract-2023:42(2), contract-2023:42(3)]
  - zh: "行使范围以债权人的债权为限，必要费用由债务人负担。"
    en: "Revocation is limited to the creditor's claim, and the debtor bears the necessary expenses."
    cites: [cc-2020:540]
  - zh: "撤销权诉讼应当以债务人和债务人的相对人为共同被告。"
    en: "The debtor and its counterparty must be sued as joint defendants."
    cites: [contract-2023:44(1)]
effect:
  - zh: "被撤销的行为自始没有法律约束力。"
    en: "The revoked act has no binding force from the outset."
    cites: [cc-2020:542]
  - zh: "债权人可以在撤销权诉讼中同时请求相对人向债务人返还财产、折价补偿、履行到期债务等。"
    en: "In the same action the creditor may claim that the counterparty, among other things, return the property or pay its value to the debtor, or perform a due obligation to the debtor."
    cites: [contract-2023:46(1)]
exceptions:
  - zh: "撤销权应当自债权人知道或者应当知道撤销事由之日起一年内行使；自债务人的行为发生之日起五年内未行使的，撤销权消灭。"
    en: "The right must be exercised within one year of the day the creditor knows or should have known of the ground, and is extinguished if not exercised within five years of the debtor's act."
    cites: [cc-2020:541]
