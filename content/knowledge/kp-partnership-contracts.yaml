# The knowledge point “Partnership contracts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "合伙合同", en: "Partnership contracts" }
rule:
  - zh: "合伙合同是两个以上合伙人为共同事业订立的共享利益、共担风险的协议。"
    en: "A partnership contract is an agreement of two or more partners to share benefits and risks for a joint enterprise."
    cites: [cc-2020:967]
elements:
  - zh: "合伙人应当按约定的方式、数额和期限出资。"
    en: "Partners must contribute in the agreed form, amount and time."
    cites: [cc-2020:968]
  - zh: "除另有约定外，决定合伙事务和对外转让财产份额须经一致同意。"
    en: "Unless otherwise agreed, partnership decisions and transfers of a share to outsiders need unanimous consent."
    cites: [cc-2020:970(1), cc-2020:974]
effect:
  - zh: "利润和亏损依次按约定、协商、实缴出资比例分配分担；无法确定比例的，平均分配分担。"
    en: "Profits and losses are shared as the contract provides, failing that by consultation, then by paid-in contributions, and otherwise equally."
    cites: [cc-2020:972]
  - zh: "合伙人对合伙债务承担连带责任，清偿超过份额的可以向其他合伙人追偿。"
    en: "Partners are jointly and severally liable for partnership debts, with recourse for payment beyond their share."
    cites: [cc-2020:973]
  - zh: "不定期合伙可以随时解除，但应当提前合理期限通知其他合伙人。"
    en: "A partner may rescind an indefinite partnership at any time on reasonable notice."
    cites: [cc-2020:976(3)]
exceptions:
  - zh: "合伙合同终止前，不得请求分割合伙财产。"
    en: "Partnership property cannot be partitioned on a partner’s request before the contract ends."
    cites: [cc-2020:969(2)]
  - zh: "合伙人的债权人不得代位行使合伙人的权利，但利益分配请求权除外。"
    en: "A partner’s creditor cannot exercise the partner’s rights by subrogation, except the claim to distributions."
    cites: [cc-2020:975]
