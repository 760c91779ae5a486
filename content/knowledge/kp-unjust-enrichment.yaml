# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "不当得利", en: "Unjust enrichment" }
rule:
  - zh: "得利人没有法律根据取得不当利益的，受损失的人可以请求其返还。"
    en: "Where a person is unjustly enriched without a legal basis, the person who thereby suffers loss may request return of the benefit."
    cites: [cc-2020:985, cc-2020:122]
elements:
  - zh: "须一方取得不当利益，他人因此受到损失，且该利益的取得没有法律根据。"
    en: "One person must have obtained an unjust benefit, another must thereby have suffered loss, and there must be no legal basis for the benefit."
    cites: [cc-2020:122]
effect:
  - zh: "得利人知道或者应当知道得利没有法律根据的，受损失的人可以请求其返还利益并依法赔偿损失。"
    en: "Where the enriched person knows or should have known that the benefit has no legal basis, the person who suffers loss may claim both its return and compensation in accordance with law."
    cites: [cc-2020:987]
  - zh: "得利人已将利益无偿转让给第三人的，受损失的人可以请求第三人在相应范围内返还。"
    en: "Where the enriched person has transferred the benefit gratuitously to a third person, the person who suffers loss may require the third person to return it to the corresponding extent."
    cites: [cc-2020:988]
  - zh: "返还请求权的诉讼时效期间，自当事人知道或者应当知道不当得利事实及对方当事人之日起计算。"
    en: "The limitation period for the claim runs from the day the party knows or should have known of the unjust enrichment and of who the other party is."
    cites: [limitation-2020:6]
exceptions:
  - zh: "为履行道德义务进行的给付、债务到期之前的清偿，以及明知无给付义务而进行的债务清偿，不得请求返还。"
    en: "There is no claim to the return of what is paid or otherwise rendered to perform a moral obligation, to satisfy an obligation not yet due, or to discharge a debt while knowing that there is no obligation to do so."
    cites: [cc-2020:985]
  - zh: "得利人不知道且不应当知道得利没有法律根据，而所得利益已经不存在的，不承担返还义务。"
    en: "An enriched person who neither knew nor should have known that the benefit had no legal basis need not return it if it no longer exists."
    cites: [cc-2020:986]
