# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "精神损害赔偿", en: "Compensation for mental distress (pain and suffering)" }
rule:
  - zh: "侵害自然人人身权益造成严重精神损害的，被侵权人有权请求精神损害赔偿。"
    en: "A natural person who suffers serious mental distress from an infringement of their personal rights and interests may claim compensation for pain and suffering."
    cites: [cc-2020:1183(1)]
elements:
  - zh: "侵害自然人具有人身意义的特定物的，也可以请求精神损害赔偿，但须行为人有故意或者重大过失，并造成严重精神损害。"
    en: "A claim also lies for infringement of a natural person's object of personal significance, but the actor must have acted intentionally or with gross negligence and caused serious mental distress."
    cites: [cc-2020:1183(2)]
  - zh: "严重精神损害的情形之一，是非法使被监护人脱离监护，导致父母子女关系或者其他近亲属关系受到严重损害。"
    en: "One instance of serious mental distress is where a ward is unlawfully removed from guardianship, so that the relationship between parent and child or other close relatives is seriously harmed."
    cites: [tort-1-2024:2]
  - zh: "死者的姓名、肖像、名誉、荣誉、隐私、遗体、遗骨等受到侵害的，其配偶、子女、父母可以依法请求精神损害赔偿；死者没有配偶、子女且父母已经死亡的，其他近亲属可以请求。"
    en: "Where a deceased person's name, likeness, reputation, honour, privacy, remains, bones or the like are infringed, the spouse, children and parents may claim in accordance with law; other close relatives may do so if there is no spouse or child and the parents have died."
    cites: [mental-harm-2020:3, cc-2020:994]
effect:
  - zh: "赔偿数额根据侵权人的过错程度（法律另有规定的除外）、侵权的具体情节和后果、侵权人的获利情况和经济能力，以及受诉法院所在地的平均生活水平确定。"
    en: "The amount depends on the tortfeasor's degree of fault (unless otherwise provided by law), the circumstances and consequences of the act, the tortfeasor's gain and ability to pay, and the average standard of living where the court sits."
    cites: [mental-harm-2020:5]
  - zh: "违约行为损害对方人格权并造成严重精神损害的，受损害方选择请求承担违约责任，不影响其请求精神损害赔偿。"
    en: "Where a breach of contract harms the other party's personality rights and causes serious mental distress, choosing to claim for the breach does not affect a claim for pain and suffering."
    cites: [cc-2020:996]
exceptions:
  - zh: "法人或者非法人组织以名誉权、荣誉权、名称权受侵害为由请求精神损害赔偿的，法院不予支持。"
    en: "A court will not award compensation for pain and suffering to a legal person or unincorporated organisation for infringement of its rights to reputation, honour or name."
    cites: [mental-harm-2020:4]
