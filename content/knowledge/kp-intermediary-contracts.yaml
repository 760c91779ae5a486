# The knowledge point “Intermediary contracts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "中介合同", en: "Intermediary contracts" }
rule:
  - zh: "中介人报告订约机会或者提供订约媒介服务，委托人支付报酬。"
    en: "An intermediary reports an opportunity to contract or provides services to bring a contract about, and the client pays."
    cites: [cc-2020:961]
elements:
  - zh: "中介人应当如实报告有关订约的事项。"
    en: "The intermediary must report truthfully on matters concerning the contract."
    cites: [cc-2020:962(1)]
  - zh: "促成合同成立的，委托人应当依约支付报酬；报酬无法确定的，按中介人的劳务合理确定。"
    en: "Remuneration is due as agreed when the intermediary brings about the contract or, if it cannot be determined, reasonably by the services given."
    cites: [cc-2020:963(1)]
effect:
  - zh: "因媒介服务促成合同的，由该合同的当事人平均负担报酬。"
    en: "Where it brought the contract about by acting between the parties, they share the remuneration equally."
    cites: [cc-2020:963(1)]
  - zh: "促成合同的，中介活动的费用由中介人负担。"
    en: "A successful intermediary bears its own expenses."
    cites: [cc-2020:963(2)]
  - zh: "委托人接受服务后，利用中介人提供的机会或者媒介服务绕开中介人订约的，仍应支付报酬。"
    en: "A client that accepts the services and uses the opportunity or services to contract directly, bypassing the intermediary, must still pay."
    cites: [cc-2020:965]
exceptions:
  - zh: "未促成合同的，不得请求报酬，但可以依约请求必要费用。"
    en: "An unsuccessful intermediary has no remuneration, but may claim necessary expenses as agreed."
    cites: [cc-2020:964]
  - zh: "故意隐瞒重要事实或者提供虚假情况损害委托人利益的，不得请求报酬并应当赔偿。"
    en: "One that harms the client by intentionally concealing material facts or giving false information loses its remuneration and is liable in damages."
    cites: [cc-2020:962(2)]
