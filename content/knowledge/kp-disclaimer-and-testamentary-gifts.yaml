# The knowledge point “Disclaimer, testamentary gifts and agreements for support”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "放弃继承、遗赠与遗赠扶养协议", en: "Disclaimer, testamentary gifts and agreements for support" }
rule:
  - zh: "继承人未在遗产处理前书面表示放弃的，视为接受继承。"
    en: "A successor is deemed to accept unless they disclaim in writing before the estate is disposed of."
    cites: [cc-2020:1124(1)]
  - zh: "受遗赠人知道受遗赠后六十日内未作表示的，视为放弃。"
    en: "A donee-by-will who stays silent for 60 days after learning of the gift is deemed to disclaim it."
    cites: [cc-2020:1124(2)]
elements:
  - zh: "放弃继承应当在继承开始后、遗产分割前，向遗产管理人或者其他继承人表示。"
    en: "A disclaimer is made to the administrator or other successors after succession opens and before partition."
    cites: [succession-1-2020:33, succession-1-2020:35]
  - zh: "自然人可以与继承人以外的组织或者个人约定，由其承担生养死葬义务并享有受遗赠的权利。"
    en: "A person may agree with an organisation or individual other than a successor that it will support them in life and see to their burial in return for a testamentary gift."
    cites: [cc-2020:1158]
effect:
  - zh: "放弃继承的效力溯及继承开始时；遗产处理后反悔的，不予承认。"
    en: "A disclaimer relates back to the opening of succession, and cannot be retracted once the estate is disposed of."
    cites: [succession-1-2020:37, succession-1-2020:36]
  - zh: "遗赠扶养协议与遗嘱抵触的，按协议处理。"
    en: "An agreement on testamentary gift for support prevails over a conflicting will."
    cites: [cc-2020:1123, succession-1-2020:3]
  - zh: "继承人未放弃继承而在遗产分割前死亡的，其应继承的遗产转给其继承人，遗嘱另有安排的除外。"
    en: "The share of a successor who dies before partition without disclaiming passes to their own successors, unless the will provides otherwise."
    cites: [cc-2020:1152]
exceptions:
  - zh: "放弃继承致使不能履行法定义务的，放弃无效。"
    en: "A disclaimer is void if it leaves the successor unable to perform a legal duty."
    cites: [succession-1-2020:32]
