# The knowledge point “Guardianship”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "监护", en: "Guardianship" }
rule:
  - zh: "监护人代理被监护人实施民事法律行为，保护其人身、财产等合法权益。"
    en: "A guardian represents the ward in civil juristic acts and protects their personal, proprietary and other lawful interests."
    cites: [cc-2020:34(1)]
elements:
  - zh: "父母是未成年子女的监护人；父母死亡或者无监护能力的，依次由祖父母和外祖父母、兄姐、经同意的其他人担任。"
    en: "Parents are a minor’s guardians; if they are dead or incompetent, then in order grandparents, elder siblings and other approved persons."
    cites: [cc-2020:27]
  - zh: "欠缺行为能力的成年人，依次由配偶、父母和子女、其他近亲属、经同意的其他人监护。"
    en: "An adult lacking full capacity is under the guardianship, in order, of the spouse, parents and children, other close relatives and other approved persons."
    cites: [cc-2020:28]
  - zh: "有完全行为能力的成年人可以事先协商，以书面形式确定自己的监护人。"
    en: "An adult with full capacity may arrange their own future guardian by written agreement."
    cites: [cc-2020:33]
effect:
  - zh: "有争议的，由居委会、村委会、民政部门或者法院尊重被监护人意愿，按最有利于被监护人的原则指定。"
    en: "In a dispute, the residents’ or villagers’ committee, civil affairs department or court appoints a guardian in the ward’s best interests, respecting the ward’s true will."
    cites: [cc-2020:31(1), cc-2020:31(2)]
  - zh: "除为维护被监护人利益外，监护人不得处分其财产。"
    en: "A guardian may dispose of the ward’s property only in the ward’s interests."
    cites: [cc-2020:35(1)]
exceptions:
  - zh: "监护人严重损害被监护人身心健康，或者怠于履职致其处于危困状态的，法院依申请撤销其资格。"
    en: "On application a court disqualifies a guardian who severely harms the ward’s health or leaves the ward in distress through neglect."
    cites: [cc-2020:36(1)]
  - zh: "被撤销资格的父母、子女、配偶，仍应负担依法应付的抚养费、赡养费、扶养费。"
    en: "A disqualified parent, child or spouse must still pay the support owed by law."
    cites: [cc-2020:37]
