# The knowledge point “Liability of guardians and educational institutions”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "监护人责任与教育机构责任", en: "Liability of guardians and educational institutions" }
rule:
  - zh: "无行为能力或者限制行为能力人致人损害的，由监护人担责；尽到监护职责的，可以减轻。"
    en: "A guardian is liable for damage caused by a ward with no or limited capacity, with possible mitigation if the guardian’s duties were performed."
    cites: [cc-2020:1188(1)]
elements:
  - zh: "无行为能力人在教育机构学习、生活期间受到人身损害的，机构应当担责，能证明尽到教育、管理职责的除外。"
    en: "An educational institution is liable for injury to a person with no capacity while studying or living there, unless it proves that it performed its duties of education and management."
    cites: [cc-2020:1199]
  - zh: "限制行为能力人受到人身损害的，教育机构未尽到教育、管理职责才担责。"
    en: "For a person with limited capacity, it is liable if it failed in those duties."
    cites: [cc-2020:1200]
effect:
  - zh: "赔偿可以先从被监护人财产中支付，不足部分由监护人支付，但应当保留其必需的生活费和义务教育费用。"
    en: "Damages may come first from the ward’s property and then from the guardian, reserving the ward’s necessary living and compulsory education costs."
    cites: [cc-2020:1188(2), tort-1-2024:5(1), tort-1-2024:5(3)]
  - zh: "离异父母共同担责，不得以未与子女共同生活为由减免。"
    en: "Divorced parents are both liable, and living apart from the child is no defence."
    cites: [tort-1-2024:8(1)]
  - zh: "监护职责委托他人的，监护人仍应担责；受托人有过错的，承担相应责任。"
    en: "A guardian who delegates remains liable, and the delegate bears corresponding liability if at fault."
    cites: [cc-2020:1189]
exceptions:
  - zh: "机构外第三人致害的，由第三人担责；机构未尽管理职责的，承担相应补充责任并可以追偿。"
    en: "An outsider who causes the injury is liable; an institution that failed in management bears corresponding supplementary liability, with recourse."
    cites: [cc-2020:1201]
  - zh: "未与子女形成抚养教育关系的继父母，不承担监护人责任。"
    en: "A step-parent who has not raised and educated the child is not liable as guardian."
    cites: [tort-1-2024:9]
