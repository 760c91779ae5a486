# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "情势变更", en: "Change of circumstances" }
rule:
  - zh: "合同的基础条件发生无法预见且不属于商业风险的重大变化，继续履行对一方明显不公平的，受不利影响的一方可以与对方重新协商；合理期限内协商不成的，当事人可以请求法院或者仲裁机构变更或者解除合同。"
    en: "Where a fundamental condition of a contract changes significantly in a way that was unforeseeable and is not a commercial risk, making continued performance obviously unfair to one party, that party may renegotiate; failing agreement within a reasonable time, the parties may request a court or an arbitration institution to rectify (modify) or rescind the contract."
    cites: [cc-2020:533(1)]
  - zh: "事先排除情势变更规则适用的约定无效。"
    en: "An agreement made in advance to exclude this rule is void."
    cites: [contract-2023:32(4)]
elements:
  - zh: "重大变化须发生在合同成立之后，且为当事人订立合同时所无法预见。"
    en: "The significant change must occur after the contract is formed and have been unforeseeable to the parties when they concluded it."
    cites: [cc-2020:533(1)]
  - zh: "例如，合同成立后，因政策调整或者市场供求关系异常变动等导致价格发生订约时无法预见、不属于商业风险的涨跌，继续履行对一方明显不公平的，除涉及特定大宗商品、风险投资型金融产品的合同外，应当认定为重大变化。"
    en: "For example, a price rise or fall after formation, caused by a policy adjustment, an abnormal shift in supply and demand or the like, is a significant change if it was unforeseeable at conclusion, is not a commercial risk and makes continued performance obviously unfair to one party, except in contracts involving certain bulk commodities or risk-investment financial products."
    cites: [contract-2023:32(1)]
effect:
  - zh: "法院或者仲裁机构应当结合案件实际情况，根据公平原则变更或者解除合同。"
    en: "The court or arbitration institution rectifies or rescinds the contract under the principle of fairness, in the light of the actual circumstances of the case."
    cites: [cc-2020:533(2)]
  - zh: "当事人请求变更合同的，法院不得解除合同；一方请求变更而对方请求解除的，由法院结合实际情况，根据公平原则判决变更或者解除。"
    en: "Where the request is for rectification, the court may not rescind; where one party seeks rectification and the other rescission, it chooses between them on the actual circumstances and the principle of fairness."
    cites: [contract-2023:32(2)]
  - zh: "法院应当综合考虑重大变化发生的时间、重新协商的情况以及变更或者解除造成的损失等因素，在判项中明确合同变更或者解除的时间。"
    en: "The judgment must fix the time of rectification or rescission, having regard to factors such as when the change occurred, the renegotiation and the loss that rectification or rescission causes the parties."
    cites: [contract-2023:32(3)]
exceptions:
  - zh: "将价格涨跌认定为重大变化的规则，不适用于涉及市场属性活跃、长期以来价格波动较大的大宗商品以及股票、期货等风险投资型金融产品的合同。"
    en: "The rule treating price movements as a significant change does not cover contracts involving actively traded bulk commodities whose prices have long fluctuated widely, or risk-investment financial products such as shares and futures."
    cites: [contract-2023:32(1)]
