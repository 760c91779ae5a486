# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "夫妻共同财产", en: "Community property of spouses" }
rule:
  - zh: "夫妻在婚姻关系存续期间所得的工资、奖金、劳务报酬，生产、经营、投资和知识产权的收益，继承或者受赠的财产（遗嘱或者赠与合同确定只归一方的除外），以及其他应当共有的财产，为夫妻共同财产。"
    en: "Community property comprises what the spouses acquire during the marriage as wages, bonuses and remuneration for services, as proceeds of production, business, investment and intellectual property, or by inheritance or gift (unless a will or gift contract gives it to one spouse only), and other property that should be jointly owned."
    cites: [cc-2020:1062(1), cc-2020:1063(1)(3)]
elements:
  - zh: "婚姻关系存续期间，一方以个人财产投资取得的收益，以及双方实际取得或者应当取得的住房补贴、住房公积金、基本养老金、破产安置补偿费，属于共同财产。"
    en: "It includes, during the marriage, proceeds from investing one spouse's separate property, and housing subsidies, housing provident funds, basic pensions and bankruptcy resettlement compensation that the spouses receive or should receive."
    cites: [family-1-2020:25]
  - zh: "一方个人财产在婚后产生的收益，除孳息和自然增值外，属于共同财产。"
    en: "Proceeds arising after the marriage from one spouse's separate property are community property, except for fruits and natural appreciation."
    cites: [family-1-2020:26]
effect:
  - zh: "夫妻对共同财产有平等的处理权。"
    en: "The spouses have equal rights in disposing of community property."
    cites: [cc-2020:1062(2)]
  - zh: "离婚时共同财产由双方协议处理；协议不成的，由法院根据财产具体情况，按照照顾子女、女方和无过错方权益的原则判决。"
    en: "On divorce, community property is dealt with by agreement; failing that, the court decides on the state of the property, favouring the rights and interests of the children, the wife and the no-fault party."
    cites: [cc-2020:1087(1)]
  - zh: "一方隐藏、转移、变卖、毁损、挥霍共同财产，或者伪造共同债务企图侵占另一方财产的，离婚分割时可以对其少分或者不分；离婚后发现的，另一方可以起诉请求再次分割。"
    en: "A spouse who conceals, transfers, sells off, destroys or squanders community property, or fabricates community debts in an attempt to seize the other's property, may be given a smaller share or none on divorce; if this is discovered after divorce, the other may sue for a fresh partition."
    cites: [cc-2020:1092]
exceptions:
  - zh: "一方的婚前财产、因人身损害获得的赔偿或者补偿、遗嘱或者赠与合同确定只归一方的财产、一方专用的生活用品以及其他应当归一方的财产，为个人财产。"
    en: "Separate property comprises a spouse's premarital property, compensation or indemnification for personal injury, property that a will or gift contract gives to that spouse only, articles for that spouse's exclusive daily use, and other property that should belong to one spouse."
    cites: [cc-2020:1063]
  - zh: "双方可以书面约定婚后所得财产及婚前财产归各自所有、共同所有或者部分各自所有、部分共同所有，约定对双方有法律约束力；没有约定或者约定不明确的，适用法定规则。"
    en: "The couple may agree in writing that property acquired during the marriage and premarital property be owned separately, jointly or partly each way, and the agreement binds them both; the statutory rules apply where there is no agreement or it is unclear."
    cites: [cc-2020:1065(1), cc-2020:1065(2)]
  - zh: "婚姻关系存续期间购房由一方父母全额出资，赠与合同明确只赠与自己子女的，从其约定；没有约定或者约定不明确的，离婚分割时法院可以判决房屋归该子女所有，并综合共同生活、孕育共同子女、离婚过错、家庭贡献、离婚时房屋市价等因素确定是否补偿另一方及其数额。"
    en: "Where one spouse's parents pay in full for a home bought during the marriage, a gift contract expressly benefiting their child alone governs; absent clear agreement, the court on divorce may award the home to that child and decide whether and how much to compensate the other spouse, weighing factors such as their life together, conceiving and raising children together, fault for the divorce, contributions to the family and the home's market price at the time of divorce."
    cites: [family-2-2025:8(1)]
