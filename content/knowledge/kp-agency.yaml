# The knowledge point “Agency and unauthorised agency”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "代理与无权代理", en: "Agency and unauthorised agency" }
rule:
  - zh: "代理人在权限内以被代理人名义实施的民事法律行为，对被代理人发生效力。"
    en: "An agent’s act within authority and in the principal’s name binds the principal."
    cites: [cc-2020:162]
elements:
  - zh: "依法、依约或者依性质应当由本人亲自实施的行为，不得代理。"
    en: "An act that must by law, agreement or its nature be done in person cannot be done by an agent."
    cites: [cc-2020:161(2)]
  - zh: "转委托应当取得被代理人同意或者追认；否则代理人对第三人的行为负责，紧急情况下为被代理人利益转委托的除外。"
    en: "Sub-delegation needs consent or ratification; otherwise the agent answers for the sub-agent, except in an emergency to protect the principal."
    cites: [cc-2020:169(1), cc-2020:169(3)]
effect:
  - zh: "无权代理未经追认的，对被代理人不发生效力。"
    en: "An unauthorised act does not bind the principal unless ratified."
    cites: [cc-2020:171(1)]
  - zh: "相对人可以催告被代理人自收到通知之日起三十日内追认，未作表示视为拒绝；追认前善意相对人可以撤销。"
    en: "The counterparty may demand ratification within 30 days of the principal’s receipt of the notice, silence being refusal, and if in good faith may revoke before ratification."
    cites: [cc-2020:171(2)]
  - zh: "被代理人开始履行或者接受履行的，视为追认合同。"
    en: "A principal that begins to perform or accepts performance is deemed to ratify the contract."
    cites: [cc-2020:503]
  - zh: "未被追认的，善意相对人可以请求行为人履行或者赔偿，赔偿以追认时可获得的利益为限。"
    en: "Without ratification, a bona fide counterparty may claim performance or damages from the actor, damages being capped at what ratification would have brought."
    cites: [cc-2020:171(3)]
exceptions:
  - zh: "未经被代理人同意或者追认，不得自己代理；未经被代理的双方同意或者追认，不得双方代理。"
    en: "An agent may not deal with itself without the principal’s consent or ratification, or act for both sides without that of both."
    cites: [cc-2020:168]
