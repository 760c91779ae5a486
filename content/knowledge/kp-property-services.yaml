# The knowledge point “Property management service contracts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "物业服务合同", en: "Property management service contracts" }
rule:
  - zh: "物业服务人提供维修养护、环境卫生和秩序维护等服务，业主支付物业费。"
    en: "The provider supplies repair, maintenance, sanitation, order and similar services, and the unit owners pay fees."
    cites: [cc-2020:937(1)]
elements:
  - zh: "合同应当采用书面形式；物业服务人公开作出的有利于业主的承诺是合同组成部分。"
    en: "The contract must be in writing, and includes the provider’s public commitments in the owners’ favour."
    cites: [cc-2020:938(2), cc-2020:938(3)]
  - zh: "建设单位依法订立的前期合同，以及业委会与业主大会依法选聘的服务人订立的合同，约束业主。"
    en: "Owners are bound by the developer’s lawful preliminary contract and by their committee’s contract with the provider lawfully chosen by their assembly."
    cites: [cc-2020:939]
effect:
  - zh: "物业服务人应当妥善维护共有部分，采取合理措施保护业主人身、财产安全。"
    en: "The provider must properly maintain the common space and take reasonable measures for owners’ personal and property safety."
    cites: [cc-2020:942(1)]
  - zh: "已按约定和规定提供服务的，业主不得以未接受或者无需接受为由拒付物业费。"
    en: "An owner cannot withhold fees for duly provided services on the ground of not having used or needed them."
    cites: [cc-2020:944(1)]
  - zh: "业主可以依法定程序共同决定解聘，除另有约定外应当提前六十日书面通知，并赔偿可归责于业主的损失。"
    en: "Owners may jointly dismiss the provider by the statutory procedure, on 60 days’ written notice unless otherwise agreed, compensating loss attributable to them."
    cites: [cc-2020:946]
exceptions:
  - zh: "不得以停止供电、供水、供热、供燃气等方式催交物业费。"
    en: "Fees may not be collected by cutting off power, water, heat or gas."
    cites: [cc-2020:944(3)]
  - zh: "擅自扩大收费范围、提高标准或者重复收费的，业主可以抗辩并请求退还。"
    en: "Owners may resist and recover unauthorised extra, increased or duplicate charges."
    cites: [property-services-2020:2]
