# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "遗嘱的形式与效力", en: "Form and validity of wills" }
rule:
  - zh: "自然人可以依法立遗嘱处分个人财产，指定由法定继承人中的一人或者数人继承，或者赠与国家、集体或者法定继承人以外的组织、个人。"
    en: "A natural person may dispose of their own property by a will made in accordance with law, leaving it to one or more statutory successors or giving it to the State, a collective, or an organisation or individual other than a statutory successor."
    cites: [cc-2020:1133]
elements:
  - zh: "自书遗嘱由遗嘱人亲笔书写、签名并注明年、月、日；公证遗嘱由遗嘱人经公证机构办理。"
    en: "A holographic will is handwritten and signed by the testator and dated with the year, month and day; a notarised will is made by the testator through a notary agency."
    cites: [cc-2020:1134, cc-2020:1139]
  - zh: "代书、打印和录音录像遗嘱均须两个以上见证人在场见证：代书遗嘱由一名见证人代书，遗嘱人和各见证人签名，注明年、月、日；打印遗嘱由遗嘱人和见证人在每一页签名，注明年、月、日；录音录像遗嘱由遗嘱人和见证人在录音录像中记录其姓名或者肖像，以及年、月、日。"
    en: "A will written on the testator's behalf, a printed will and an audio or video will each need two or more witnesses present: the first is written by one witness, and the testator and every witness sign it and state the year, month and day; in the second, the testator and witnesses sign every page and state the year, month and day; in the third, they record their names or likenesses and the year, month and day in the recording."
    cites: [cc-2020:1135, cc-2020:1136, cc-2020:1137]
  - zh: "危急情况下可以立口头遗嘱，须两个以上见证人在场见证；危急情况消除后，遗嘱人能够以书面或者录音录像形式立遗嘱的，口头遗嘱无效。"
    en: "A nuncupative will may be made in imminent danger before two or more witnesses; it becomes invalid if, once the danger has passed, the testator is able to make a will in writing or by audio or video recording."
    cites: [cc-2020:1138]
  - zh: "无民事行为能力人、限制民事行为能力人及其他不具有见证能力的人，继承人、受遗赠人以及与继承人、受遗赠人有利害关系的人，不能作为见证人。"
    en: "A will cannot be witnessed by a person with no or limited capacity or otherwise incompetent to witness, by a successor or donee-by-will, or by a person with an interest in relation to a successor or donee-by-will."
    cites: [cc-2020:1140]
effect:
  - zh: "遗嘱人可以撤回、变更遗嘱；立遗嘱后实施与其内容相反的民事法律行为的，视为撤回相关内容。"
    en: "A testator may revoke or alter a will, and a later civil juristic act contrary to it is deemed to revoke the relevant part."
    cites: [cc-2020:1142(1), cc-2020:1142(2)]
  - zh: "数份遗嘱内容相抵触的，以最后的遗嘱为准。"
    en: "Where several wills conflict, the last prevails."
    cites: [cc-2020:1142(3)]
exceptions:
  - zh: "无民事行为能力人或者限制民事行为能力人所立的遗嘱、受欺诈或者胁迫所立的遗嘱以及伪造的遗嘱无效；遗嘱被篡改的，篡改的内容无效。"
    en: "A will is void if made by a person with no or limited capacity, made under fraud or duress, or forged; where a will is tampered with, the tampered content is void."
    cites: [cc-2020:1143]
  - zh: "遗嘱应当为缺乏劳动能力又没有生活来源的继承人保留必要份额；未保留的，应当先为其留下必要的遗产，剩余部分才可参照遗嘱处理。"
    en: "A will must reserve a necessary portion for a successor who has neither the ability to work nor a source of income; if it does not, that portion is set aside first and only the remainder may be distributed by reference to the will."
    cites: [cc-2020:1141, succession-1-2020:25(1)]
