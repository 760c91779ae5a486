# The knowledge point “Divorce by agreement and the cooling-off period”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "协议离婚与冷静期", en: "Divorce by agreement and the cooling-off period" }
rule:
  - zh: "双方自愿离婚的，应当签订书面离婚协议，并亲自申请离婚登记。"
    en: "Spouses who both wish to divorce must sign a written agreement and apply for registration in person."
    cites: [cc-2020:1076(1)]
elements:
  - zh: "协议应当载明自愿离婚的意思，以及对子女抚养、财产和债务处理的一致意见。"
    en: "The agreement must state that wish and their consensus on children, property and debts."
    cites: [cc-2020:1076(2)]
  - zh: "登记机关收到申请之日起三十日内，任何一方可以撤回申请。"
    en: "Either may withdraw within 30 days of the authority’s receipt of the application."
    cites: [cc-2020:1077(1)]
  - zh: "此后三十日内双方应当亲自申请发给离婚证，否则视为撤回。"
    en: "Both must apply in person for the certificate within the next 30 days, or the application is deemed withdrawn."
    cites: [cc-2020:1077(2)]
effect:
  - zh: "完成离婚登记即解除婚姻关系，协议中的财产和债务条款对双方有约束力。"
    en: "Registration dissolves the marriage, and the terms on property and debts bind both."
    cites: [cc-2020:1080, family-1-2020:69(2)]
  - zh: "协议将共同财产给予子女的，离婚后一方不得单方撤销，但能证明欺诈、胁迫等的除外。"
    en: "After divorce neither party alone may revoke a term giving community property to a child, save on proof of fraud, duress or the like."
    cites: [family-2-2025:20(1), family-2-2025:20(4)]
exceptions:
  - zh: "协议离婚未成，一方在离婚诉讼中反悔的，以协议离婚为条件的财产及债务协议不生效。"
    en: "A property and debt agreement conditional on divorce by agreement is ineffective if that divorce fails and a party retracts in divorce proceedings."
    cites: [family-1-2020:69(1)]
  - zh: "登记离婚后，不得以双方意思表示虚假为由请求确认离婚无效。"
    en: "A registered divorce cannot be declared void on the ground that both parties feigned it."
    cites: [family-2-2025:2]
