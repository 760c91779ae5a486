# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "法定继承", en: "Intestate succession" }
rule:
  - zh: "配偶、子女、父母为第一顺序继承人，兄弟姐妹、祖父母、外祖父母为第二顺序继承人；没有第一顺序继承人继承的，才由第二顺序继承人继承。"
    en: "The spouse, children and parents are successors first in order, and siblings and paternal and maternal grandparents second; those second in order inherit only if no successor first in order does."
    cites: [cc-2020:1127(1), cc-2020:1127(2)]
elements:
  - zh: "子女包括婚生子女、非婚生子女、养子女和有扶养关系的继子女；父母包括生父母、养父母和有扶养关系的继父母。"
    en: "Children include those born in or out of wedlock, adopted children and stepchildren in a relationship of support; parents include blood and adoptive parents and step-parents in a relationship of support."
    cites: [cc-2020:1127(3), cc-2020:1127(4)]
  - zh: "被继承人的子女先于被继承人死亡的，由该子女的直系晚辈血亲代位继承；被继承人的兄弟姐妹先于被继承人死亡的，由该兄弟姐妹的子女代位继承；代位继承人一般只能继承被代位继承人有权继承的份额。"
    en: "The lineal descendants of a child who predeceases the decedent, and the children of a sibling who does so, inherit in subrogation, generally taking only the share to which that child or sibling was entitled."
    cites: [cc-2020:1128]
  - zh: "丧偶儿媳对公婆、丧偶女婿对岳父母尽了主要赡养义务的，作为第一顺序继承人。"
    en: "A widowed daughter-in-law or son-in-law who has provided the main support for their parents-in-law is a successor first in order."
    cites: [cc-2020:1129]
effect:
  - zh: "同一顺序继承人的份额一般应当均等，经继承人协商同意也可以不均等。"
    en: "Successors in the same order generally take equal shares, but may agree on unequal ones."
    cites: [cc-2020:1130(1), cc-2020:1130(5)]
  - zh: "生活有特殊困难又缺乏劳动能力的继承人应予照顾；尽了主要扶养义务或者与被继承人共同生活的可以多分；有扶养能力和条件而不尽扶养义务的，应当不分或者少分。"
    en: "A successor in special hardship who is unable to work must be given due consideration; one who mainly supported or lived with the decedent may take more; and one who had the ability and means to give support but failed to do so must take less or nothing."
    cites: [cc-2020:1130(2), cc-2020:1130(3), cc-2020:1130(4)]
  - zh: "继承人以外依靠被继承人扶养的人，或者对被继承人扶养较多的人，可以分得适当的遗产。"
    en: "A person other than a successor who depended on the decedent's support, or who gave the decedent considerable support, may be given an appropriate share."
    cites: [cc-2020:1131]
exceptions:
  - zh: "有遗嘱的，按照遗嘱继承或者遗赠办理；有遗赠扶养协议的，按照协议办理。"
    en: "Where there is a will, the estate passes by testate succession or testamentary gift; where there is an agreement on testamentary gift for inter vivos support, it passes under that agreement."
    cites: [cc-2020:1123]
  - zh: "继承人故意杀害被继承人，或者为争夺遗产而杀害其他继承人的，丧失继承权。"
    en: "A successor who intentionally kills the decedent, or kills another successor in a fight over the estate, is disinherited."
    cites: [cc-2020:1125(1)(1), cc-2020:1125(1)(2)]
  - zh: "继承人有下列行为之一的，也丧失继承权：遗弃被继承人；虐待被继承人情节严重；伪造、篡改、隐匿或者销毁遗嘱，情节严重；以欺诈、胁迫手段迫使或者妨碍被继承人设立、变更或者撤回遗嘱，情节严重。但有这些行为的继承人确有悔改表现，被继承人表示宽恕或者事后在遗嘱中将其列为继承人的，不丧失继承权。"
    en: "A successor is also disinherited for abandoning the decedent or, where the circumstances are serious, for any of these: maltreating the decedent; forging, tampering with, concealing or destroying a will; or using fraud or duress to compel or hinder the decedent's making, altering or revoking a will. A successor who has done one of these acts is not disinherited if they truly repent and the decedent forgives them or later names them as a successor in a will."
    cites: [cc-2020:1125(1)(3), cc-2020:1125(1)(4), cc-2020:1125(1)(5), cc-2020:1125(2)]
