# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "居住权", en: "Right of habitation" }
rule:
  - zh: "居住权是按照合同约定占有、使用他人住宅，以满足生活居住需要的用益物权。"
    en: "A right of habitation is a right to usufruct to possess and use another person's dwelling, as agreed in a contract, to meet the holder's needs of habitation."
    cites: [cc-2020:366]
  - zh: "以遗嘱方式设立居住权的，参照适用居住权的有关规定。"
    en: "The relevant rules apply mutatis mutandis to a right of habitation created by will."
    cites: [cc-2020:371]
elements:
  - zh: "当事人设立居住权，应当订立书面的居住权合同。"
    en: "Parties creating a right of habitation must conclude a contract for it in writing."
    cites: [cc-2020:367(1)]
  - zh: "设立居住权应当向登记机构申请登记，居住权自登记时设立。"
    en: "An application must be made to the registration authority, and the right is created upon registration."
    cites: [cc-2020:368]
effect:
  - zh: "居住权不得转让、继承。"
    en: "The right may not be transferred or inherited."
    cites: [cc-2020:369]
  - zh: "居住权因期限届满或者居住权人死亡而消灭，消灭后应当及时办理注销登记。"
    en: "The right is extinguished when its term expires or its holder dies, and must then be deregistered promptly."
    cites: [cc-2020:370]
exceptions:
  - zh: "当事人可以约定有偿设立居住权；没有另行约定的，居住权无偿设立。"
    en: "The parties may agree that the right is created for payment; otherwise it is created free of charge."
    cites: [cc-2020:368]
  - zh: "当事人可以约定设立居住权的住宅可以出租；没有另行约定的，不得出租。"
    en: "The parties may agree that the dwelling can be let; otherwise it may not be let."
    cites: [cc-2020:369]
