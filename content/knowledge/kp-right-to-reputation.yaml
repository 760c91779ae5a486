# The knowledge point “Right to reputation”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "名誉权", en: "Right to reputation" }
rule:
  - zh: "任何组织或者个人不得以侮辱、诽谤等方式侵害他人的名誉权。"
    en: "No one may infringe another’s right to reputation by insult, defamation or the like."
    cites: [cc-2020:1024(1)]
elements:
  - zh: "名誉是对民事主体的品德、声望、才能、信用等的社会评价。"
    en: "Reputation is the social evaluation of a person’s character, prestige, talent, credit and the like."
    cites: [cc-2020:1024(2)]
  - zh: "认定责任应当考虑双方的职业、影响范围、过错程度及行为的目的、方式、后果等。"
    en: "Liability depends on factors including the parties’ occupations, the reach of the act, the degree of fault, and its purpose, method and consequences."
    cites: [cc-2020:998]
effect:
  - zh: "有证据证明媒体报道失实侵害名誉的，可以请求及时更正或者删除。"
    en: "A person with evidence that a false media report infringes their reputation may require prompt correction or deletion."
    cites: [cc-2020:1028]
  - zh: "消除影响、恢复名誉、赔礼道歉应当与行为方式和影响范围相当；拒不承担的，法院可以公告或者公布裁判文书，费用由行为人负担。"
    en: "Elimination of effects, rehabilitation and apology must match the manner and reach of the act; on refusal the court may publish a notice or the judgment at the actor’s cost."
    cites: [cc-2020:1000]
  - zh: "发现信用评价不当的，有权提出异议并请求更正、删除。"
    en: "An incorrect credit report may be challenged and its correction or deletion requested."
    cites: [cc-2020:1029]
exceptions:
  - zh: "为公共利益进行新闻报道、舆论监督的不承担责任，但捏造歪曲事实、对他人提供的严重失实内容未合理核实或者使用侮辱性言辞的除外。"
    en: "News reporting and public scrutiny in the public interest bring no liability, unless facts are fabricated or distorted, seriously false material from others is not reasonably verified, or insulting words are used."
    cites: [cc-2020:1025]
  - zh: "文艺作品不以特定人为描述对象，仅情节与其相似的，不承担责任。"
    en: "A literary or artistic work not depicting a specific person brings no liability merely because its plot resembles their situation."
    cites: [cc-2020:1027(2)]
