# The knowledge point “Contracts for financing lease”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "融资租赁合同", en: "Contracts for financing lease" }
rule:
  - zh: "出租人根据承租人对出卖人、租赁物的选择购买租赁物供其使用，承租人支付租金。"
    en: "The lessor buys the object that the lessee selects from the seller that the lessee selects, and provides it for use in return for rent."
    cites: [cc-2020:735]
elements:
  - zh: "合同应当采用书面形式；虚构租赁物的，合同无效。"
    en: "The contract must be in writing, and is void if the leased object is fictitious."
    cites: [cc-2020:736(2), cc-2020:737]
  - zh: "售后回租不因承租人与出卖人为同一人而不构成融资租赁。"
    en: "A sale and leaseback is not excluded merely because lessee and seller are the same."
    cites: [finance-lease-2020:2]
effect:
  - zh: "出租人的所有权未经登记，不得对抗善意第三人。"
    en: "Unless registered, the lessor’s ownership cannot be asserted against a bona fide third person."
    cites: [cc-2020:745]
  - zh: "承租人占有期间负责维修；租赁物毁损、灭失的，除另有规定或者约定外仍应支付租金。"
    en: "While in possession the lessee maintains the object and, unless the law or the parties provide otherwise, owes rent despite its destruction or loss."
    cites: [cc-2020:750(2), cc-2020:751]
  - zh: "承租人经催告在合理期限内仍不付租的，出租人可以选择请求全部租金，或者解除合同、收回租赁物。"
    en: "If rent is unpaid a reasonable time after demand, the lessor may either claim all the rent or rescind and take back the object."
    cites: [cc-2020:752, finance-lease-2020:10(1)]
  - zh: "期满后的归属无法依约定确定的，租赁物归出租人；约定仅付象征性价款的，视为租金付清后归承租人。"
    en: "If ownership at expiry cannot be determined from the agreement, it is the lessor’s; a nominal final price means that it passes to the lessee once the rent is paid."
    cites: [cc-2020:757, cc-2020:759]
exceptions:
  - zh: "出租人对租赁物不符合约定不承担责任，但承租人依赖其技能确定租赁物或者其干预选择的除外。"
    en: "The lessor is not liable for non-conformity unless the lessee relied on its skill or it interfered in the choice."
    cites: [cc-2020:747]
