# The knowledge point “Offer and acceptance”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "要约与承诺", en: "Offer and acceptance" }
rule:
  - zh: "除法律另有规定或者另有约定外，承诺生效时合同成立。"
    en: "A contract is formed when acceptance takes effect, unless the law or the parties provide otherwise."
    cites: [cc-2020:483]
elements:
  - zh: "要约须内容具体确定，并表明一经承诺即受约束。"
    en: "An offer must be specific and definite, and show that the offeror will be bound on acceptance."
    cites: [cc-2020:472]
  - zh: "招标公告、商业广告、寄送的价目表等是要约邀请；广告符合要约条件的构成要约。"
    en: "Bidding announcements, commercial advertisements and mailed price lists are invitations to offer, but an advertisement meeting the conditions is an offer."
    cites: [cc-2020:473]
  - zh: "承诺应当在要约确定的期限内到达；未定期限的，对话要约应当即时承诺，其他的在合理期限内到达。"
    en: "Acceptance must arrive within the time fixed or, if none, at once in real-time communication and otherwise within a reasonable time."
    cites: [cc-2020:481]
effect:
  - zh: "采用合同书的，自各方均签名、盖章或者按指印时成立；此前一方履行主要义务且对方接受的，也成立。"
    en: "A written instrument forms a contract when all sign, seal or fingerprint it, or earlier when one performs the principal obligation and the other accepts."
    cites: [cc-2020:490(1)]
  - zh: "网上商品或者服务信息符合要约条件的，除另有约定外，提交订单成功时合同成立。"
    en: "Where an online listing amounts to an offer, the contract is formed on successful submission of the order, unless otherwise agreed."
    cites: [cc-2020:491(2)]
exceptions:
  - zh: "对标的、数量、质量、价款等作实质性变更的，为新要约。"
    en: "A material change, as to subject matter, quantity, quality, price or the like, is a new offer."
    cites: [cc-2020:488]
  - zh: "要约以确定承诺期限等形式明示不可撤销，或者受要约人有理由信其不可撤销并已合理准备的，不得撤销。"
    en: "An offer cannot be revoked if made expressly irrevocable, as by fixing a time for acceptance, or if the offeree reasonably believed it so and has reasonably prepared to perform."
    cites: [cc-2020:476]
