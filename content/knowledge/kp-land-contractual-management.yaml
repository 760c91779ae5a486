# The knowledge point “Contractual management of land and the right to manage land”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "土地承包经营权与土地经营权", en: "Contractual management of land and the right to manage land" }
rule:
  - zh: "承包经营权人有权占有、使用承包的耕地、林地、草地并取得收益，从事农业生产。"
    en: "The holder may possess, use and benefit from contracted farmland, forest land and grassland for agricultural production."
    cites: [cc-2020:331]
elements:
  - zh: "家庭承包的承包方是本集体经济组织的农户，户内成员平等享有权益。"
    en: "Under household contracting the contractor is a household of the collective, whose members share the rights equally."
    cites: [rural-land-law-2018:16]
  - zh: "土地承包经营权自合同生效时设立。"
    en: "The right is created when the contract takes effect."
    cites: [cc-2020:333(1)]
  - zh: "承包期耕地为三十年，草地为三十至五十年，林地为三十至七十年。"
    en: "The term is 30 years for farmland, 30 to 50 for grassland and 30 to 70 for forest land."
    cites: [cc-2020:332(1)]
effect:
  - zh: "承包经营权可以在本集体内互换，或者经发包方同意转让给本集体其他农户；未经登记不得对抗善意第三人。"
    en: "It may be exchanged within the collective or, with the contract-offering party’s consent, transferred to another of its households, but unless registered not so as to affect a bona fide third person."
    cites: [rural-land-law-2018:33, rural-land-law-2018:34, cc-2020:335]
  - zh: "承包方可以出租、入股等方式流转土地经营权，期限不得超过剩余承包期。"
    en: "The holder may lease, contribute as shares or otherwise transfer the right to manage the land, for no longer than the remaining term."
    cites: [cc-2020:339, rural-land-law-2018:38(1)(3)]
  - zh: "承包期内发包方不得调整或者收回承包地，法定特殊情形除外。"
    en: "The land may not be adjusted or taken back during the term, save in the special cases provided by law."
    cites: [cc-2020:336, cc-2020:337]
exceptions:
  - zh: "未经依法批准，不得将承包地用于非农建设。"
    en: "It may not be used for non-agricultural construction without lawful approval."
    cites: [cc-2020:334]
