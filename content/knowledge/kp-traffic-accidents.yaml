# The knowledge point “Liability for motor vehicle accidents”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "机动车交通事故责任", en: "Liability for motor vehicle accidents" }
rule:
  - zh: "属于机动车一方责任的，先由交强险在限额内赔偿，再由商业保险依约赔偿，仍不足的由侵权人赔偿。"
    en: "Where the vehicle’s side is liable, compulsory insurance pays first up to its limit, commercial insurance next under its contract, and the tortfeasor the rest."
    cites: [cc-2020:1213]
elements:
  - zh: "机动车之间的事故，超出交强险的部分按过错及其比例承担。"
    en: "Between motor vehicles, loss beyond compulsory insurance is borne according to fault and its proportions."
    cites: [road-safety-law-2021:76(1)(1)]
  - zh: "与非机动车驾驶人、行人的事故，超出交强险的部分由机动车一方承担，对方有过错的适当减轻；机动车一方无过错的，承担不超过百分之十。"
    en: "Against a pedestrian or non-motor rider, the vehicle’s side bears that excess, reduced for the other’s fault, and at most 10% if itself without fault."
    cites: [road-safety-law-2021:76(1)(2)]
effect:
  - zh: "租赁、借用的机动车一方有责任的，由使用人赔偿，所有人、管理人有过错的承担相应责任。"
    en: "Where the side of a hired or borrowed vehicle is liable, its user pays, and its owner or manager bears corresponding liability if at fault."
    cites: [cc-2020:1209]
  - zh: "属于机动车一方责任，车辆已转让交付但未登记的，由受让人赔偿；挂靠经营的，挂靠人与被挂靠人承担连带责任。"
    en: "Where the vehicle’s side is liable, the transferee pays for a vehicle delivered but not re-registered; for one operated under affiliation, both parties to it are jointly and severally liable."
    cites: [cc-2020:1210, cc-2020:1211]
  - zh: "无证或者醉酒驾驶致第三人人身损害的，交强险仍在限额内赔偿，保险公司可以向侵权人追偿。"
    en: "Compulsory insurance still covers a third person’s personal injury by an unlicensed or drunk driver, up to its limit, with recourse against the tortfeasor."
    cites: [road-traffic-2020:15]
exceptions:
  - zh: "非营运机动车造成无偿搭乘人损害的，应当减轻责任，使用人有故意或者重大过失的除外。"
    en: "Liability to a gratuitous passenger in a non-commercial vehicle is mitigated, unless the user acted intentionally or with gross negligence."
    cites: [cc-2020:1217]
  - zh: "非机动车驾驶人、行人故意碰撞造成损失的，机动车一方不赔偿。"
    en: "The vehicle’s side is not liable for loss from a deliberate collision by a pedestrian or non-motor rider."
    cites: [road-safety-law-2021:76(2)]
