# The knowledge point “Expropriation and requisition”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "征收与征用", en: "Expropriation and requisition" }
rule:
  - zh: "为公共利益依法定权限和程序征收、征用的，应当给予公平、合理的补偿。"
    en: "Property expropriated or requisitioned in the public interest, under statutory authority and procedure, must be fairly and reasonably compensated."
    cites: [cc-2020:117]
elements:
  - zh: "征收的对象是集体所有的土地和组织、个人的房屋及其他不动产。"
    en: "Expropriation reaches collectively owned land and the houses and other immovables of organisations and individuals."
    cites: [cc-2020:243(1)]
  - zh: "征用须因抢险救灾、疫情防控等紧急需要，可以及于动产和不动产。"
    en: "Requisition, of movables or immovables, requires an emergency such as disaster relief or epidemic control."
    cites: [cc-2020:245]
effect:
  - zh: "征收集体土地应当及时足额支付土地补偿费、安置补助费及住宅、附着物、青苗补偿，并安排社会保障费用。"
    en: "For collective land, land compensation, resettlement subsidies and compensation for dwellings, fixtures and crops must be paid promptly and in full, and social security costs arranged."
    cites: [cc-2020:243(2)]
  - zh: "国有土地上房屋的价值补偿，不得低于征收决定公告之日类似房地产的市场价格。"
    en: "Compensation for a house on State land must be at least the market price of similar property on the day the decision is announced."
    cites: [expropriation-2011:19(1)]
  - zh: "用益物权因征收、征用消灭或者受影响的，权利人有权获得相应补偿。"
    en: "A usufructuary whose right is extinguished or affected is entitled to corresponding compensation."
    cites: [cc-2020:327]
  - zh: "被征用的财产使用后应当返还；被征用或者征用后毁损、灭失的，应当补偿。"
    en: "Requisitioned property must be returned after use, with compensation for the requisition or any destruction or loss."
    cites: [cc-2020:245]
exceptions:
  - zh: "国有土地上房屋征收应当先补偿、后搬迁，不得以暴力、威胁或者违规断水断电等迫使搬迁。"
    en: "For houses on State land, compensation precedes removal, which may not be forced by violence, threats or wrongly cutting off utilities."
    cites: [expropriation-2011:27(1), expropriation-2011:27(3)]
