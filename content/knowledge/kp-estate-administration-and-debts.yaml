# The knowledge point “Administration of an estate and payment of its debts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "遗产管理与债务清偿", en: "Administration of an estate and payment of its debts" }
rule:
  - zh: "继承人以所得遗产的实际价值为限清偿被继承人的税款和债务，自愿多还的不在此限。"
    en: "A successor pays the decedent’s taxes and debts up to the actual value of the estate received, unless volunteering more."
    cites: [cc-2020:1161(1)]
elements:
  - zh: "遗产管理人依次为遗嘱执行人、继承人推选的人、全体继承人；没有继承人或者均放弃继承的，由民政部门或者村委会担任。"
    en: "The administrator is the executor, failing that a person the successors elect, then the successors jointly; if there are none or all disclaim, the civil affairs department or villagers’ committee."
    cites: [cc-2020:1145]
  - zh: "除另有约定外，分割遗产应当先将夫妻共同财产的一半分出归配偶。"
    en: "Unless otherwise agreed, half of the community property is first set apart for the spouse."
    cites: [cc-2020:1153(1)]
effect:
  - zh: "管理人应当清理遗产、制作清单、报告情况、防止毁损、处理债权债务并分割遗产。"
    en: "The administrator must inventory, report on and preserve the estate, deal with its claims and debts, and partition it."
    cites: [cc-2020:1147]
  - zh: "管理人因故意或者重大过失损害继承人、受遗赠人、债权人的，应当担责。"
    en: "The administrator is liable to successors, donees-by-will and creditors for damage caused intentionally or by gross negligence."
    cites: [cc-2020:1148]
  - zh: "税款和债务先由法定继承人以遗产清偿，不足部分由遗嘱继承人和受遗赠人按比例以所得遗产清偿。"
    en: "Taxes and debts fall first on what intestate successors take, then proportionately on what testamentary successors and donees-by-will take."
    cites: [cc-2020:1163]
exceptions:
  - zh: "清偿时应当为缺乏劳动能力又没有生活来源的继承人保留必要遗产。"
    en: "A necessary portion must be kept for a successor who has neither ability to work nor source of income."
    cites: [cc-2020:1159]
  - zh: "放弃继承的，可以不负清偿责任。"
    en: "A successor who disclaims need not pay."
    cites: [cc-2020:1161(2)]
