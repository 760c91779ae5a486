# The knowledge point “Return of betrothal gifts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "彩礼返还", en: "Return of betrothal gifts" }
rule:
  - zh: "禁止借婚姻索取财物；以彩礼为名索取的，对方可以要求返还。"
    en: "Exacting money or property by way of marriage is prohibited, and what is so exacted as a betrothal gift is recoverable."
    cites: [cc-2020:1042(1), betrothal-gifts-2024:2]
elements:
  - zh: "彩礼的范围根据给付目的，结合当地习俗、给付时间和方式、价值、给付人及接收人等认定。"
    en: "What counts as a betrothal gift depends on its purpose, with local custom, time, manner, value, giver and recipient."
    cites: [betrothal-gifts-2024:3(1)]
  - zh: "婚约财产纠纷中，实际给付或者接收彩礼的父母可以作为共同当事人；离婚纠纷的当事人仍为夫妻双方。"
    en: "Parents who gave or received the gift may be joined in a betrothal property dispute; in a divorce the parties remain the spouses."
    cites: [betrothal-gifts-2024:4]
effect:
  - zh: "未办理结婚登记的，可以请求返还；但已共同生活的，根据彩礼使用、嫁妆、共同生活及孕育情况、过错和习俗确定是否返还及比例。"
    en: "The gift is recoverable if no marriage was registered; but if the couple lived together, whether and how much depends on its use, the dowry, their life together, pregnancy and children, fault and custom."
    cites: [family-1-2020:5(1)(1), betrothal-gifts-2024:6]
  - zh: "已登记但确未共同生活，或者婚前给付导致给付人生活困难的，以离婚为条件可以请求返还。"
    en: "It is recoverable, on divorce only, if the registered couple never lived together or the premarital gift left the giver in hardship."
    cites: [family-1-2020:5(1)(2), family-1-2020:5(1)(3), family-1-2020:5(2)]
  - zh: "已登记且共同生活的，离婚时一般不返还；共同生活较短且数额过高的，法院可以确定是否返还及比例。"
    en: "It is generally not returned on divorce if the couple registered and lived together, but the court may order some or all returned if that time was short and the amount excessive."
    cites: [betrothal-gifts-2024:5(1)]
  - zh: "数额是否过高，综合给付方所在地人均可支配收入、其家庭经济情况和当地习俗等认定。"
    en: "Excess is judged by per capita disposable income where the giver lives, the family’s means and local custom."
    cites: [betrothal-gifts-2024:5(2)]
exceptions:
  - zh: "节日、生日的小额礼物礼金，增进感情的日常消费及其他价值不大的财物，不属于彩礼。"
    en: "Modest festival or birthday presents, everyday spending on the relationship and other things of small value are not betrothal gifts."
    cites: [betrothal-gifts-2024:3(2)]
