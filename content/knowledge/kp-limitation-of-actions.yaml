# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "诉讼时效", en: "Limitation of actions" }
rule:
  - zh: "向法院请求保护民事权利的诉讼时效期间为三年，但法律另有规定的除外。"
    en: "The limitation period for requesting a court to protect a civil-law right is three years, unless otherwise provided by law."
    cites: [cc-2020:188(1)]
  - zh: "时效的期间、计算方法以及中止、中断的事由均由法律规定，当事人的约定以及对时效利益的预先放弃无效。"
    en: "The period, its calculation and the grounds for suspension and interruption are fixed by law; an agreement on them, or a waiver of the benefit of limitation in advance, is void."
    cites: [cc-2020:197]
elements:
  - zh: "除法律另有规定外，期间自权利人知道或者应当知道权利受到损害以及义务人之日起算；自权利受损之日起超过二十年的，法院不予保护，有特殊情况的可以依权利人申请延长。"
    en: "Unless otherwise provided by law, the period runs from the day the right holder knows or should have known both of the harm and of who the obligor is; a court gives no protection once more than 20 years have passed since the harm, though in special circumstances it may extend that time on the right holder's application."
    cites: [cc-2020:188(2)]
  - zh: "在期间的最后六个月内，因不可抗力等障碍不能行使请求权的，时效中止，自中止原因消除之日起满六个月届满。"
    en: "Where force majeure or another obstacle prevents the claim from being exercised in the last six months of the period, the period is suspended and expires six months after the cause is removed."
    cites: [cc-2020:194]
  - zh: "权利人请求履行、义务人同意履行、权利人起诉或者申请仲裁，或者有与起诉、申请仲裁具有同等效力的情形的，时效中断，自中断、有关程序终结时起重新计算。"
    en: "The period is interrupted by the right holder's request for performance, the obligor's agreement to perform, or the right holder's suing or applying for arbitration or anything with the same effect as those proceedings, and runs anew from the interruption or the end of the relevant proceedings."
    cites: [cc-2020:195]
  - zh: "三年期间可以中止、中断，但不能延长；二十年期间不适用中止、中断。"
    en: "The three-year period may be suspended or interrupted but not extended; the 20-year period cannot be suspended or interrupted."
    cites: [general-2022:35]
effect:
  - zh: "期间届满的，义务人可以提出不履行义务的抗辩，但法院不得主动适用诉讼时效的规定。"
    en: "Once the period expires the obligor may raise it as a defence to performance, but a court may not apply limitation on its own initiative."
    cites: [cc-2020:192(1), cc-2020:193]
  - zh: "期间届满后，义务人同意履行的，不得再以时效届满抗辩；已经自愿履行的，不得请求返还。"
    en: "An obligor who agrees to perform after expiry may no longer plead limitation, and one who has performed voluntarily may not claim restitution."
    cites: [cc-2020:192(2)]
exceptions:
  - zh: "请求停止侵害、排除妨碍、消除危险，不动产物权和登记的动产物权的权利人请求返还财产，请求支付抚养费、赡养费或者扶养费，以及依法不适用时效的其他请求权，不适用诉讼时效。"
    en: "Limitation does not apply to claims for cessation of infringement, removal of nuisance or elimination of danger, claims for return of property by the holder of a real right in immovable property or a registered real right in movable property, claims for child support or support for other family members, or other claims exempted by law."
    cites: [cc-2020:196]
  - zh: "对支付存款本息，兑付国债、金融债券及向不特定对象发行的企业债券本息，以及基于投资关系缴付出资的请求权，法院不支持时效抗辩。"
    en: "A court will not uphold a limitation defence against a claim for the principal and interest of a deposit, of treasury or financial bonds or of enterprise bonds issued to the public, or a claim for a capital contribution arising from an investment relationship."
    cites: [limitation-2020:1]
