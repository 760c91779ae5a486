# The knowledge point “Declaration of a missing person and of death”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "宣告失踪与宣告死亡", en: "Declaration of a missing person and of death" }
rule:
  - zh: "自然人下落不明满二年的，利害关系人可以申请宣告失踪。"
    en: "An interested person may apply to have someone declared missing after their whereabouts have been unknown for two years."
    cites: [cc-2020:40]
  - zh: "下落不明满四年，或者因意外事件下落不明满二年的，可以申请宣告死亡。"
    en: "A declaration of death may be sought after four years, or two years after a disappearance in an accident."
    cites: [cc-2020:46(1)]
elements:
  - zh: "配偶、父母、子女可以申请宣告死亡；债权人等只有在不申请就不能保护其权益时才可以申请。"
    en: "A spouse, parent or child may seek a declaration of death; creditors and the like only if their interests cannot otherwise be protected."
    cites: [general-2022:16(1), general-2022:16(3)]
effect:
  - zh: "失踪人的财产由代管人管理，所欠税款、债务从中支付。"
    en: "A custodian manages the missing person’s property and pays their taxes and debts from it."
    cites: [cc-2020:43(1), cc-2020:43(2)]
  - zh: "判决作出之日视为死亡日期；因意外事件宣告的，为事件发生之日。"
    en: "Death is deemed to occur on the date of the judgment or, in an accident case, of the accident."
    cites: [cc-2020:48]
  - zh: "婚姻关系自死亡宣告之日消除，撤销宣告后自行恢复，但配偶再婚或者向登记机关书面声明不愿恢复的除外。"
    en: "The declaration of death ends a marriage, which revives on revocation unless the spouse has remarried or declines in writing to the registration authority."
    cites: [cc-2020:51]
  - zh: "死亡宣告被撤销的，可以请求依继承取得财产者返还；无法返还的，适当补偿。"
    en: "On revocation, property taken by succession must be returned or, if it cannot be, appropriately compensated."
    cites: [cc-2020:53(1)]
exceptions:
  - zh: "经有关机关证明在意外事件中不可能生存的，不受二年限制。"
    en: "The two years do not apply if the relevant authority certifies that survival of the accident was impossible."
    cites: [cc-2020:46(2)]
