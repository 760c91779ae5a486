# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "安全保障义务", en: "Duty of maintaining safety" }
rule:
  - zh: "经营场所、公共场所的经营者、管理者或者群众性活动的组织者，未尽到安全保障义务造成他人损害的，应当承担侵权责任。"
    en: "The operator or manager of business or public premises, or the organiser of a mass activity, bears tort liability for damage caused to another by its failure to fulfil the duty of maintaining safety."
    cites: [cc-2020:1198(1)]
elements:
  - zh: "义务所及的场所包括宾馆、商场、银行、车站、机场、体育场馆、娱乐场所等。"
    en: "The premises covered include hotels, shopping malls, banks, stations, airports, stadiums and places of entertainment."
    cites: [cc-2020:1198(1)]
  - zh: "物业服务企业等建筑物管理人应当采取必要的安全保障措施，防止从建筑物中抛掷或者坠落的物品致人损害，未采取的依法承担未履行安全保障义务的侵权责任。"
    en: "A building's manager, such as a property management service enterprise, must take the necessary safety measures against damage from objects thrown or falling from the building, and otherwise bears tort liability in accordance with law for failing in that duty."
    cites: [cc-2020:1254(2), cc-2020:1254(1)]
effect:
  - zh: "损害由第三人的行为造成的，由第三人承担侵权责任；未尽到安全保障义务的经营者、管理者或者组织者承担相应的补充责任。"
    en: "Where a third person's act causes the damage, that person bears tort liability, and an operator, manager or organiser that failed in its duty bears corresponding supplementary liability."
    cites: [cc-2020:1198(2)]
  - zh: "经营者、管理者或者组织者承担补充责任后，可以向第三人追偿。"
    en: "After bearing supplementary liability, the operator, manager or organiser may claim indemnification from the third person."
    cites: [cc-2020:1198(2)]
  - zh: "抛掷物、坠落物致害案件中，具体侵权人与未采取必要安全保障措施的建筑物管理人为共同被告的，管理人在对侵权人财产依法强制执行后仍不能履行的范围内，承担与其过错相应的补充责任。"
    en: "Where the actual tortfeasor and a building's manager that failed to take the necessary measures are sued together over a thrown or falling object, the manager bears supplementary liability matching its fault, within what remains unpaid after enforcement against the tortfeasor's property."
    cites: [tort-1-2024:24]
exceptions:
  - zh: "被侵权人对同一损害的发生或者扩大有过错的，可以减轻侵权人的责任。"
    en: "Liability may be mitigated where the infringed person is at fault for the occurrence or aggravation of the same damage."
    cites: [cc-2020:1173]
  - zh: "损害是因受害人故意造成的，行为人不承担责任。"
    en: "There is no liability for damage intentionally caused by the victim."
    cites: [cc-2020:1174]
