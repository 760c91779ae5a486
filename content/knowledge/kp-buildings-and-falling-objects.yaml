# The knowledge point “Damage from buildings, objects and things thrown from height”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "建筑物、物件损害与高空抛物", en: "Damage from buildings, objects and things thrown from height" }
rule:
  - zh: "建筑物及其搁置物、悬挂物脱落、坠落致害，所有人、管理人或者使用人不能证明自己没有过错的，应当担责。"
    en: "The owner, manager or user is liable when part of a building, or a thing laid or hung on it, comes loose or falls, unless they disprove fault."
    cites: [cc-2020:1253]
  - zh: "禁止从建筑物中抛掷物品；抛掷物、坠落物致害的，由侵权人担责。"
    en: "Throwing things from a building is prohibited, and the tortfeasor is liable for damage from things thrown or falling."
    cites: [cc-2020:1254(1)]
elements:
  - zh: "建筑物倒塌、塌陷致害的，建设单位与施工单位承担连带责任，能证明不存在质量缺陷的除外；因所有人、管理人、使用人或者第三人原因造成的，由其担责。"
    en: "Project owner and constructor are jointly and severally liable for collapse or subsidence unless they prove no quality defect; an owner, manager, user or third person who causes it is liable."
    cites: [cc-2020:1252]
  - zh: "堆放物倒塌滚落、林木折断倾倒或者果实坠落致害的，堆放人或者林木所有人、管理人不能证明没有过错即应担责。"
    en: "Fault is presumed against the person who piled things that collapse or roll, and the owner or manager of trees that break, fall or drop fruit."
    cites: [cc-2020:1255, cc-2020:1257]
effect:
  - zh: "经调查难以确定抛掷、坠落的具体侵权人的，由可能加害的建筑物使用人补偿，补偿后可以向侵权人追偿。"
    en: "If investigation cannot identify who is responsible for a thrown or fallen thing, the building’s users who might be must compensate, with recourse against the tortfeasor."
    cites: [cc-2020:1254(1)]
  - zh: "具体侵权人难以确定的，未采取必要安全保障措施的物业等管理人先按过错担责，其余损害由可能加害的使用人适当补偿。"
    en: "In that case a building manager that omitted necessary safety measures is liable according to its fault, and those users appropriately compensate the rest."
    cites: [cc-2020:1254(2), tort-1-2024:25(1)]
  - zh: "公共场所或者道路施工致害，不能证明已设明显标志和采取安全措施的，施工人担责；窨井致害，不能证明尽到管理职责的，管理人担责。"
    en: "A constructor is liable for works in a public place or road unless it proves clear signs and safety measures, and a manhole’s manager unless it proves proper management."
    cites: [cc-2020:1258]
exceptions:
  - zh: "能够证明自己不是侵权人的建筑物使用人，不承担补偿。"
    en: "A user of the building who proves that they are not the tortfeasor need not compensate."
    cites: [cc-2020:1254(1)]
