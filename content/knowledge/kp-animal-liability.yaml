# The knowledge point “Liability for damage caused by kept animals”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "饲养动物损害责任", en: "Liability for damage caused by kept animals" }
rule:
  - zh: "饲养的动物造成他人损害的，饲养人或者管理人应当担责。"
    en: "The keeper or custodian of an animal is liable for damage that it causes."
    cites: [cc-2020:1245]
elements:
  - zh: "动物在被遗弃、逃逸期间致害的，由原饲养人或者管理人担责。"
    en: "The original keeper or custodian is liable while the animal is abandoned or at large."
    cites: [cc-2020:1249]
  - zh: "饲养动物应当遵守法律法规，尊重社会公德，不得妨碍他人生活。"
    en: "Animals must be kept in accordance with laws, regulations and social morality, without disturbing others’ lives."
    cites: [cc-2020:1251]
effect:
  - zh: "违反管理规定未采取安全措施的，应当担责；能证明损害系被侵权人故意造成的，可以减轻。"
    en: "One who breaks the rules by not taking safety measures is liable, with mitigation only on proof of the victim’s intent."
    cites: [cc-2020:1246]
  - zh: "禁止饲养的烈性犬等危险动物致害的，不得主张免责或者减责。"
    en: "No exemption or mitigation is available for fierce dogs or other dangerous animals whose keeping is prohibited."
    cites: [cc-2020:1247, tort-1-2024:23]
  - zh: "因第三人过错致害的，可以向饲养人、管理人或者第三人索赔；饲养人、管理人赔偿后可以追偿。"
    en: "Where a third person’s fault is the cause, the victim may claim against either, and the keeper or custodian has recourse after paying."
    cites: [cc-2020:1250]
exceptions:
  - zh: "一般情形下，能证明损害系被侵权人故意或者重大过失造成的，可以免责或者减责。"
    en: "In the ordinary case, proof of the victim’s intent or gross negligence may exclude or mitigate liability."
    cites: [cc-2020:1245]
  - zh: "动物园能证明尽到管理职责的，不承担责任。"
    en: "A zoo is not liable if it proves that it performed its management duties."
    cites: [cc-2020:1248]
