# The knowledge point “Negotiorum gestio”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "无因管理", en: "Negotiorum gestio" }
rule:
  - zh: "没有法定或者约定义务，为避免他人利益受损而管理其事务的，可以请求受益人偿还必要费用。"
    en: "One who, without legal or contractual duty, manages another’s affairs to prevent loss to them may recover necessary expenses from the beneficiary."
    cites: [cc-2020:121, cc-2020:979(1)]
elements:
  - zh: "管理须符合受益人的真实意思，但其意思违法或者违背公序良俗的除外。"
    en: "The management must accord with the beneficiary’s true will, unless that will is unlawful or offends public order or good morals."
    cites: [cc-2020:979(2)]
  - zh: "应当采取有利于受益人的方法；中断对其不利的，无正当理由不得中断。"
    en: "It must be done in a way that benefits the beneficiary, and not be broken off to their detriment without just cause."
    cites: [cc-2020:981]
  - zh: "能够通知的应当及时通知；事务不紧急的，应当等待指示。"
    en: "The beneficiary must be told promptly if possible, and instructions awaited if the matter is not urgent."
    cites: [cc-2020:982]
effect:
  - zh: "管理人因管理受到损失的，可以请求适当补偿。"
    en: "Loss suffered in the management may be appropriately compensated on request."
    cites: [cc-2020:979(1)]
  - zh: "管理结束后应当报告情况，取得的财产应当及时转交。"
    en: "Afterwards the custodian must report, and promptly hand over property obtained."
    cites: [cc-2020:983]
  - zh: "经受益人追认的，自管理开始时适用委托合同的规定，管理人另有意思表示的除外。"
    en: "On ratification the rules on entrustment apply from the outset, unless the custodian indicates otherwise."
    cites: [cc-2020:984]
exceptions:
  - zh: "不符合上述条件而受益人享有管理利益的，在所获利益范围内偿还和补偿。"
    en: "A beneficiary who enjoys the benefit of management not meeting these conditions must reimburse and compensate up to that benefit."
    cites: [cc-2020:980]
