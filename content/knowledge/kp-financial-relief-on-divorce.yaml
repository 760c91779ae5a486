# The knowledge point “Compensation, assistance and damages on divorce”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "离婚经济补偿、经济帮助与损害赔偿", en: "Compensation, assistance and damages on divorce" }
rule:
  - zh: "因抚育子女、照料老人、协助对方工作等负担较多义务的一方，离婚时有权请求补偿。"
    en: "A spouse who bore more of the duties of raising children, caring for the elderly or assisting the other’s work may claim compensation on divorce."
    cites: [cc-2020:1088]
  - zh: "离婚时一方生活困难的，有负担能力的另一方应当适当帮助。"
    en: "A spouse able to do so must give appropriate assistance to one in hardship on divorce."
    cites: [cc-2020:1090]
elements:
  - zh: "损害赔偿须一方因重婚、与他人同居、家庭暴力、虐待遗弃家庭成员或者其他重大过错导致离婚，由无过错方请求。"
    en: "Damages lie for the spouse without fault where the divorce results from bigamy, cohabitation with another, domestic violence, maltreatment or desertion of family members, or other serious fault."
    cites: [cc-2020:1091]
  - zh: "无过错方作为原告的，必须在离婚诉讼的同时提出赔偿请求。"
    en: "That spouse, if plaintiff, must claim damages together with the divorce."
    cites: [family-1-2020:88(1)(1)]
effect:
  - zh: "补偿数额综合投入的时间精力、对双方的影响、给付方负担能力和当地收入水平等确定。"
    en: "Compensation reflects the time and effort given, the effect on both, the payer’s means and local income levels."
    cites: [family-2-2025:21]
  - zh: "损害赔偿包括物质损害和精神损害赔偿。"
    en: "Damages cover both material loss and mental distress."
    cites: [family-1-2020:86]
  - zh: "登记离婚后仍可以请求损害赔偿，但协议离婚时已明确放弃的除外。"
    en: "They may still be claimed after a registered divorce, unless expressly waived at the time."
    cites: [family-1-2020:89]
exceptions:
  - zh: "判决不准离婚、不起诉离婚而单独索赔，或者双方均有法定过错的，不能获得离婚损害赔偿。"
    en: "No such damages are available if divorce is refused or not sought, or both spouses committed such faults."
    cites: [family-1-2020:87(2), family-1-2020:87(3), family-1-2020:90]
