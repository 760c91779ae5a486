# The knowledge point “Entrustment contracts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "委托合同", en: "Entrustment contracts" }
rule:
  - zh: "委托合同是约定由受托人处理委托人事务的合同。"
    en: "Under an entrustment contract an agent handles the principal’s affairs."
    cites: [cc-2020:919]
elements:
  - zh: "受托人应当按指示亲自处理事务；变更指示或者转委托须经同意，紧急情况下难以联系委托人而妥善处理，或者为维护其利益需要转委托的除外。"
    en: "The agent must act personally and as instructed, and needs consent to depart from instructions or sub-entrust, except in an emergency where the principal is hard to reach and the matter is properly handled, or sub-entrusting is needed to protect the principal."
    cites: [cc-2020:922, cc-2020:923]
effect:
  - zh: "委托人应当预付费用并偿还垫付的必要费用及利息；受托人应当转交取得的财产。"
    en: "The principal must advance expenses and repay necessary outlays with interest, and the agent must hand over property obtained."
    cites: [cc-2020:921, cc-2020:927]
  - zh: "有偿受托人对过错造成的损失负责，无偿受托人仅对故意或者重大过失负责；越权造成损失的均应赔偿。"
    en: "A paid agent is liable for loss caused by fault, an unpaid one only for intent or gross negligence, and either for exceeding authority."
    cites: [cc-2020:929]
  - zh: "受托人以自己名义在授权内订约，第三人当时知道代理关系的，合同直接约束委托人和第三人，有确切证据证明只约束受托人和第三人的除外。"
    en: "An authorised contract in the agent’s own name directly binds the principal and a third person who then knew of the agency, unless definite evidence shows that it was to bind only agent and third person."
    cites: [cc-2020:925]
  - zh: "第三人不知代理关系而受托人因委托人原因不履行的，受托人应当披露委托人，第三人可以择一主张权利，选定后不得变更。"
    en: "If the third person did not know and the agent defaults because of the principal, the agent must disclose the principal, and the third person may make a final choice of which to pursue."
    cites: [cc-2020:926(2)]
exceptions:
  - zh: "双方均可随时解除；除不可归责的事由外，无偿委托赔偿解除时间不当造成的直接损失，有偿委托赔偿直接损失和可得利益。"
    en: "Either party may rescind at any time but, unless the cause is not attributable to it, pays direct loss from ill-timed rescission if the contract is gratuitous, or direct loss and expected benefits if not."
    cites: [cc-2020:933]
  - zh: "一方死亡、终止或者受托人丧失行为能力的，合同终止，另有约定或者依性质不宜终止的除外。"
    en: "The contract ends on either party’s death or termination or the agent’s loss of capacity, unless agreement or the nature of the matter indicates otherwise."
    cites: [cc-2020:934]
