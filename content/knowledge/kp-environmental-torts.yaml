# The knowledge point “Liability for environmental pollution and ecological damage”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "环境污染和生态破坏责任", en: "Liability for environmental pollution and ecological damage" }
rule:
  - zh: "污染环境、破坏生态造成他人损害的，不论有无过错都应当担责。"
    en: "One who harms another by polluting the environment or damaging the ecosystem is liable regardless of fault."
    cites: [cc-2020:1229, environment-tort-2023:4(1)]
elements:
  - zh: "行为人应当就免责、减责情形及行为与损害之间不存在因果关系举证。"
    en: "The actor must prove any ground of exemption or mitigation, and the absence of causation."
    cites: [cc-2020:1230]
  - zh: "数人侵权的，责任大小按污染物的种类、浓度、排放量，破坏的方式、范围、程度及所起作用等确定。"
    en: "Shares among tortfeasors depend on the type, concentration and quantity of pollutants, the manner, scope and degree of damage, and each act’s contribution."
    cites: [cc-2020:1231]
effect:
  - zh: "违法故意污染环境、破坏生态造成严重后果的，可以请求惩罚性赔偿。"
    en: "Punitive damages lie for unlawful, intentional pollution or damage with serious consequences."
    cites: [cc-2020:1232]
  - zh: "违反国家规定损害生态环境的，法定机关或者组织可以请求修复能够修复的生态环境，并索赔服务功能损失、永久性损害及调查、清污等费用。"
    en: "For damage to the environment contrary to State regulations, authorised organs or organisations may require restoration where it is possible, and claim for lost service functions, permanent damage and costs such as investigation and clean-up."
    cites: [cc-2020:1234, cc-2020:1235]
  - zh: "因第三人过错造成的，可以向侵权人或者第三人索赔；侵权人赔偿后可以追偿。"
    en: "Where a third person’s fault is the cause, the victim may claim against either, and the tortfeasor has recourse after paying."
    cites: [cc-2020:1233]
exceptions:
  - zh: "被侵权人对损害的发生或者扩大有重大过失的，可以减轻责任。"
    en: "Liability may be mitigated for the victim’s gross negligence in causing or aggravating the damage."
    cites: [environment-tort-2023:26]
  - zh: "未经环境介质直接致害、封闭空间内致害、日常生活中的相邻损害和劳动者的职业损害，不按生态环境侵权处理。"
    en: "These rules do not cover harm done directly without an environmental medium, in an enclosed space, between neighbours in daily life, or to workers in their occupation."
    cites: [environment-tort-2023:2(1)]
