# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "诉讼离婚", en: "Divorce by litigation" }
rule:
  - zh: "夫妻一方可以直接向法院起诉离婚；法院应当进行调解，感情确已破裂且调解无效的，应当准予离婚。"
    en: "Either spouse may file for divorce directly with a court, which must conduct mediation and must grant the divorce if mutual affection has indeed broken down and mediation fails."
    cites: [cc-2020:1079(2), cc-2020:1079(1)]
elements:
  - zh: "有重婚或者与他人同居，实施家庭暴力或者虐待、遗弃家庭成员，赌博、吸毒等恶习屡教不改，因感情不和分居满二年，或者其他导致感情破裂的情形之一，调解无效的，应当准予离婚。"
    en: "If mediation fails, divorce must be granted on any one of these grounds: bigamy or cohabitation with another person; domestic violence or maltreatment or desertion of a family member; gambling, drug abuse or a like habit persisting despite repeated warnings; two full years' separation due to marital discord; or another circumstance causing the breakdown of mutual affection."
    cites: [cc-2020:1079(3)]
  - zh: "一方被宣告失踪而另一方起诉离婚，或者判决不准离婚后双方又分居满一年而一方再次起诉离婚的，应当准予离婚。"
    en: "Divorce must also be granted where one spouse has been declared missing and the other files, or where a spouse files again after a judgment against divorce and a further full year's separation."
    cites: [cc-2020:1079(4), cc-2020:1079(5)]
  - zh: "符合调解无效即应准予离婚的法定情形的，法院不应因当事人有过错而判决不准离婚。"
    en: "Where one of the listed grounds for granting divorce after failed mediation is met, the court should not refuse it because a party is at fault."
    cites: [family-1-2020:63, cc-2020:1079(3)]
effect:
  - zh: "离婚判决书或者调解书生效，婚姻关系即解除。"
    en: "The marriage is dissolved when the judgment of divorce or the mediation paper takes effect."
    cites: [cc-2020:1080]
  - zh: "因重婚、与他人同居、实施家庭暴力、虐待或者遗弃家庭成员或者其他重大过错导致离婚的，无过错方有权请求损害赔偿。"
    en: "The no-fault spouse may claim compensation where the divorce is caused by bigamy, cohabitation with another person, domestic violence, maltreatment or desertion of a family member, or another serious fault."
    cites: [cc-2020:1091]
exceptions:
  - zh: "现役军人的配偶要求离婚，应当征得军人同意，但军人一方有重大过错的除外。"
    en: "The spouse of a member of the armed forces on active service needs that member's consent to divorce, unless the member is at serious fault."
    cites: [cc-2020:1081]
  - zh: "女方怀孕期间、分娩后一年内或者终止妊娠后六个月内，男方不得提出离婚，但女方提出离婚或者法院认为确有必要受理男方请求的除外。"
    en: "A husband may not seek divorce during his wife's pregnancy, within one year after childbirth or within six months after termination of pregnancy, unless the wife seeks it or the court finds it truly necessary to hear his request."
    cites: [cc-2020:1082]
