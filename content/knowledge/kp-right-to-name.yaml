# The knowledge point “Rights to name and entity name”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "姓名权与名称权", en: "Rights to name and entity name" }
rule:
  - zh: "自然人有权依法决定、使用、变更或者许可他人使用自己的姓名，但不得违背公序良俗。"
    en: "A natural person may lawfully determine, use, change or license their name, without offending public order or good morals."
    cites: [cc-2020:1012]
  - zh: "法人、非法人组织有权依法决定、使用、变更、转让或者许可他人使用自己的名称。"
    en: "A legal person or unincorporated organisation may lawfully determine, use, change, transfer or license its name."
    cites: [cc-2020:1013]
elements:
  - zh: "自然人应当随父姓或者母姓，但可以选取其他直系长辈血亲、法定扶养人以外的扶养人的姓氏，或者因不违背公序良俗的正当理由另选；少数民族自然人可以遵从本民族的传统和习惯。"
    en: "A person takes a parent’s surname, but may take that of another lineal ancestor or of a supporter not legally bound to support them, or another for a legitimate reason consistent with public order and good morals; a member of an ethnic minority may follow its traditions and customs."
    cites: [cc-2020:1015]
  - zh: "有一定知名度、被他人使用足以造成混淆的笔名、艺名、网名、字号、简称等，参照保护。"
    en: "A pen name, stage name, screen name, trade name or abbreviation is likewise protected if it has some renown and another’s use would confuse the public."
    cites: [cc-2020:1017]
effect:
  - zh: "不得以干涉、盗用、假冒等方式侵害姓名权或者名称权。"
    en: "These rights may not be infringed by interference, misappropriation, impersonation or the like."
    cites: [cc-2020:1014]
  - zh: "决定、变更姓名或者名称，除法律另有规定外应当登记。"
    en: "Determining or changing a name must be registered, unless the law provides otherwise."
    cites: [cc-2020:1016(1)]
  - zh: "变更前实施的民事法律行为仍有约束力。"
    en: "Acts done before a change of name remain binding."
    cites: [cc-2020:1016(2)]
exceptions:
  - zh: "为公共利益进行新闻报道、舆论监督的，可以合理使用他人姓名、名称。"
    en: "Names may be reasonably used in news reporting and public scrutiny in the public interest."
    cites: [cc-2020:999]
