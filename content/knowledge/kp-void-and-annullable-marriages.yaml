# The knowledge point “Void and annullable marriages”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "无效婚姻与可撤销婚姻", en: "Void and annullable marriages" }
rule:
  - zh: "重婚、有禁止结婚的亲属关系或者未到法定婚龄的，婚姻无效。"
    en: "A marriage is void for bigamy, a prohibited degree of kinship or being under the statutory age."
    cites: [cc-2020:1051]
  - zh: "因胁迫结婚，或者一方登记前未如实告知重大疾病的，受胁迫方或者另一方可以请求法院撤销。"
    en: "A court may annul a marriage at the request of a party who was coerced, or was not truthfully told before registration of the other’s serious disease."
    cites: [cc-2020:1052(1), cc-2020:1053(1)]
elements:
  - zh: "法定婚龄为男二十二周岁、女二十周岁；直系血亲和三代以内旁系血亲禁止结婚。"
    en: "The age is 22 for a man and 20 for a woman; lineal blood relatives, and collateral ones within three generations, may not marry."
    cites: [cc-2020:1047, cc-2020:1048]
  - zh: "撤销应当自胁迫终止、恢复人身自由，或者知道或应当知道隐瞒疾病之日起一年内提出。"
    en: "Annulment must be sought within a year of the end of the coercion, the regaining of freedom, or when the party knew or should have known of the undisclosed disease."
    cites: [cc-2020:1052(2), cc-2020:1052(3), cc-2020:1053(2)]
effect:
  - zh: "婚姻自始没有法律约束力，但所生子女适用父母子女的规定；无过错方可以请求损害赔偿。"
    en: "The marriage has no force from the outset, though its children fall under the rules on parents and children, and the party without fault may claim damages."
    cites: [cc-2020:1054]
  - zh: "同居期间所得财产，除证明为一方所有的外按共同共有处理；协议不成的，按照顾无过错方的原则判决；因重婚无效的，不得侵害合法婚姻当事人的财产权益。"
    en: "Property acquired in cohabitation is jointly owned unless proved to be one party’s; failing agreement, the court divides it favouring the party without fault, and in a case of bigamy without harming the lawful spouse’s property rights."
    cites: [family-1-2020:22, cc-2020:1054(1)]
exceptions:
  - zh: "起诉时无效情形已经消失的，不予确认无效；但重婚不因前婚离婚或者配偶死亡而转为有效。"
    en: "A marriage is not declared void if the ground has ceased by the time of suit, but a bigamous one is not cured by divorce from or the death of the lawful spouse."
    cites: [family-1-2020:10, family-2-2025:1]
  - zh: "结婚登记程序有瑕疵而主张撤销登记的，应当通过行政复议或者行政诉讼解决。"
    en: "A challenge to a flawed registration procedure goes to administrative reconsideration or litigation."
    cites: [family-1-2020:17(2)]
