# The knowledge point “Set-off”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "抵销", en: "Set-off" }
rule:
  - zh: "互负债务且标的物种类、品质相同的，任何一方可以将自己的债务与对方的到期债务抵销。"
    en: "Where mutual obligations are of the same kind and quality, either party may set its own off against the other’s that is due."
    cites: [cc-2020:568(1)]
elements:
  - zh: "抵销应当通知对方，自到达时生效，不得附条件或者期限。"
    en: "Set-off is by notice, effective on arrival, and cannot be subject to a condition or time limit."
    cites: [cc-2020:568(2)]
  - zh: "种类、品质不同的，经协商一致也可以抵销。"
    en: "Obligations of different kind or quality may be set off by agreement."
    cites: [cc-2020:569]
effect:
  - zh: "通知到达时，双方的主债务、利息、违约金等在同等数额内消灭。"
    en: "When the notice arrives, principal, interest, liquidated damages and the like are extinguished in equal amounts."
    cites: [contract-2023:55]
  - zh: "不足以抵销全部债务的，可以参照费用、利息、主债务的顺序处理。"
    en: "An insufficient claim may be applied first to enforcement costs, then interest, then principal."
    cites: [contract-2023:56(2), cc-2020:561]
exceptions:
  - zh: "依性质、约定或者法律不得抵销的债务，不得抵销。"
    en: "There is no set-off where the obligation’s nature, an agreement or the law forbids it."
    cites: [cc-2020:568(1)]
  - zh: "侵害自然人人身权益，或者故意、重大过失侵害财产权益的侵权人，不得就赔偿债务主张抵销。"
    en: "A tortfeasor cannot set off its liability for infringing a natural person’s personal rights, or for infringing property intentionally or with gross negligence."
    cites: [contract-2023:57]
  - zh: "以已过诉讼时效的债权主张抵销的，对方可以提出时效抗辩。"
    en: "Limitation may be pleaded against a time-barred claim asserted by way of set-off."
    cites: [contract-2023:58]
