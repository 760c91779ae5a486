# The knowledge point “Multiple tortfeasors”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "数人侵权", en: "Multiple tortfeasors" }
rule:
  - zh: "二人以上共同侵权造成损害的，承担连带责任。"
    en: "Those who jointly commit a tort causing damage are jointly and severally liable."
    cites: [cc-2020:1168]
elements:
  - zh: "教唆、帮助他人侵权的，与行为人承担连带责任。"
    en: "One who abets or aids a tort is jointly and severally liable with the actor."
    cites: [cc-2020:1169(1)]
  - zh: "数人实施危险行为而不能确定具体侵权人的，承担连带责任；能够确定的，由侵权人担责。"
    en: "Where several act dangerously, all are jointly and severally liable unless the one who caused the damage can be identified."
    cites: [cc-2020:1170]
  - zh: "分别侵权造成同一损害，每人的行为都足以造成全部损害的，承担连带责任。"
    en: "Separate tortfeasors causing the same damage are jointly and severally liable if each act would have caused it all."
    cites: [cc-2020:1171]
effect:
  - zh: "权利人可以请求部分或者全部连带责任人担责；实际承担超过份额的，可以向其他责任人追偿。"
    en: "The victim may claim against any or all of them, and one who pays beyond its share has recourse against the rest."
    cites: [cc-2020:178(1), cc-2020:178(2)]
  - zh: "人身损害诉讼中放弃对部分共同侵权人请求的，其他人对其份额不承担连带责任。"
    en: "If a personal injury claimant waives the claim against one joint tortfeasor, the others are not liable for that share."
    cites: [personal-injury-2022:2(1)]
exceptions:
  - zh: "其他分别侵权造成同一损害的，按责任大小分担；难以确定的，平均承担。"
    en: "Other separate tortfeasors causing the same damage are liable in shares, equally if the shares are hard to determine."
    cites: [cc-2020:1172]
  - zh: "教唆、帮助无行为能力或者限制行为能力人的，承担全部责任；监护人在未尽职责的范围内共同承担。"
    en: "One who abets or aids a person with no or limited capacity is liable in full, and the guardian shares liability so far as the guardian failed in their duties."
    cites: [cc-2020:1169(2), tort-1-2024:12(1)]
