# The knowledge point “Liability for ultra-hazardous activities”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "高度危险责任", en: "Liability for ultra-hazardous activities" }
rule:
  - zh: "从事高度危险作业造成他人损害的，应当承担侵权责任。"
    en: "One who causes damage by an ultra-hazardous operation is liable in tort."
    cites: [cc-2020:1236]
elements:
  - zh: "易燃、易爆、剧毒等高度危险物致害的，由占有人或者使用人担责。"
    en: "The possessor or user is liable for flammable, explosive, highly toxic and other ultra-hazardous things."
    cites: [cc-2020:1239]
  - zh: "高空、高压、地下挖掘活动或者高速轨道运输工具致害的，由经营者担责。"
    en: "The operator is liable for work at height, high voltage or pressure, underground excavation and high-speed rail transport."
    cites: [cc-2020:1240]
effect:
  - zh: "遗失、抛弃高度危险物致害的，由所有人担责；交他人管理的，由管理人担责，所有人有过错的承担连带责任。"
    en: "The owner is liable for a lost or abandoned ultra-hazardous thing; if it was entrusted to a manager, the manager is, jointly and severally with an owner at fault."
    cites: [cc-2020:1241]
  - zh: "法律规定赔偿限额的依其规定，但行为人有故意或者重大过失的除外。"
    en: "A statutory cap on compensation applies unless the actor acted intentionally or with gross negligence."
    cites: [cc-2020:1244]
exceptions:
  - zh: "高度危险物和高空、高压等活动致害，证明系受害人故意或者不可抗力造成的免责；被侵权人有重大过失的可以减责。"
    en: "For such things and activities, proof of the victim’s intent or force majeure excludes liability, and the victim’s gross negligence may mitigate it."
    cites: [cc-2020:1239, cc-2020:1240]
  - zh: "民用核事故因战争、武装冲突、暴乱等或者受害人故意免责；民用航空器致害因受害人故意免责。"
    en: "A civil nuclear operator is excused by war, armed conflict, riot or the like or the victim’s intent, and a civil aircraft operator by the victim’s intent."
    cites: [cc-2020:1237, cc-2020:1238]
  - zh: "未经许可进入高度危险区域受损害，管理人证明已采取足够安全措施并充分警示的，可以减责或者免责。"
    en: "Liability to one entering an ultra-hazardous area without permission may be mitigated or excluded if the manager proves sufficient safety measures and warnings."
    cites: [cc-2020:1243]
