# The knowledge point “Fault liability and its defences”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "过错责任与免责、减责事由", en: "Fault liability and its defences" }
rule:
  - zh: "因过错侵害他人民事权益造成损害的，应当承担侵权责任。"
    en: "One who through fault infringes another’s civil rights and interests and causes damage is liable in tort."
    cites: [cc-2020:1165(1)]
elements:
  - zh: "法律规定推定过错的，行为人不能证明自己没有过错即应担责；法律规定不论有无过错均应担责的，依其规定。"
    en: "Where the law presumes fault, the actor is liable unless it disproves fault; where the law imposes liability regardless of fault, that provision applies."
    cites: [cc-2020:1165(2), cc-2020:1166]
effect:
  - zh: "侵权行为危及人身、财产安全的，可以请求停止侵害、排除妨碍、消除危险。"
    en: "Where a tort endangers person or property, cessation, removal of the nuisance or elimination of the danger may be claimed."
    cites: [cc-2020:1167]
  - zh: "双方均无过错的，依照法律的规定分担损失。"
    en: "If neither side is at fault, the loss is shared as the law provides."
    cites: [cc-2020:1186]
exceptions:
  - zh: "被侵权人对损害的发生或者扩大有过错的，可以减轻责任；损害因受害人故意造成的，行为人不担责。"
    en: "Liability may be mitigated for the victim’s fault in causing or aggravating the damage, and is excluded if the victim caused it intentionally."
    cites: [cc-2020:1173, cc-2020:1174]
  - zh: "损害因第三人造成的，由第三人担责。"
    en: "A third person who caused the damage is liable for it."
    cites: [cc-2020:1175]
  - zh: "自愿参加有一定风险的文体活动而受损害的，其他参加者仅对故意或者重大过失负责。"
    en: "To one who voluntarily joins a recreational or sporting activity with some risk, other participants are liable only for intent or gross negligence."
    cites: [cc-2020:1176(1)]
  - zh: "情况紧迫、不能及时获得国家机关保护且将受难以弥补损害的，可以在必要范围内扣留侵权人财物，但应当立即请求有关机关处理；措施不当的应当担责。"
    en: "A victim facing irreparable harm in an emergency, without timely State protection, may seize the tortfeasor’s property so far as necessary, but must at once turn to the authorities and is liable for improper measures."
    cites: [cc-2020:1177]
