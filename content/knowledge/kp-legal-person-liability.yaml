# The knowledge point “Independent liability of legal persons and piercing the veil”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "法人独立责任与人格否认", en: "Independent liability of legal persons and piercing the veil" }
rule:
  - zh: "法人以其全部财产独立承担民事责任。"
    en: "A legal person bears civil liability independently, with all its property."
    cites: [cc-2020:60]
elements:
  - zh: "法人应当依法成立，有自己的名称、组织机构、住所、财产或者经费。"
    en: "It must be lawfully established, with its own name, governing structure, domicile and assets or funds."
    cites: [cc-2020:58(1), cc-2020:58(2)]
effect:
  - zh: "分支机构的民事责任由法人承担，也可以先以分支机构管理的财产承担。"
    en: "It is liable for its branches, though a branch’s property may be applied first."
    cites: [cc-2020:74(2)]
  - zh: "设立人为设立法人从事活动的后果由法人承受；法人未成立的，由设立人承受。"
    en: "It takes the consequences of its incorporators’ acts to establish it; if it is never established, they do."
    cites: [cc-2020:75(1)]
  - zh: "合并后的法人承受原有权利义务；分立后的法人承担连带债务，与债权人另有约定的除外。"
    en: "Rights and obligations pass on merger; after division the resulting persons are jointly and severally liable unless the creditor agrees otherwise."
    cites: [cc-2020:67]
exceptions:
  - zh: "营利法人的出资人滥用法人独立地位和有限责任逃避债务，严重损害债权人利益的，对法人债务承担连带责任。"
    en: "A contributor to a for-profit legal person who abuses its independent status and limited liability to evade debts, seriously harming creditors, is jointly and severally liable for its debts."
    cites: [cc-2020:83(2)]
  - zh: "一人公司的股东不能证明公司财产独立于自己财产的，对公司债务承担连带责任。"
    en: "A sole shareholder who cannot prove the company’s property separate from their own is jointly and severally liable for its debts."
    cites: [company-law-2023:23(3)]
  - zh: "清算义务人未及时履行清算义务造成损害的，应当承担民事责任。"
    en: "Those obliged to liquidate are liable for damage caused by not doing so in time."
    cites: [cc-2020:70(3)]
