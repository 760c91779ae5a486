# The knowledge point “Rights to life, corporeal integrity and health”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "生命权、身体权与健康权", en: "Rights to life, corporeal integrity and health" }
rule:
  - zh: "自然人的生命安全和尊严、身体完整和行动自由、身心健康受法律保护。"
    en: "The law protects a natural person’s safety and dignity of life, corporeal integrity and freedom of movement, and physical and mental health."
    cites: [cc-2020:1002, cc-2020:1003, cc-2020:1004]
elements:
  - zh: "完全民事行为能力人可以书面或者以遗嘱自主决定无偿捐献细胞、组织、器官、遗体。"
    en: "A person with full capacity may decide, in writing or by will, to donate cells, tissues, organs or remains without payment."
    cites: [cc-2020:1006(1), cc-2020:1006(2)]
  - zh: "临床试验须经主管部门批准、伦理审查、详细告知并取得书面同意，不得向受试者收费。"
    en: "A clinical trial needs official approval, ethics review, detailed disclosure and written consent, and subjects may not be charged."
    cites: [cc-2020:1008]
effect:
  - zh: "上述权利受到侵害或者处于危难时，负有法定救助义务者应当及时施救。"
    en: "Those under a legal duty to rescue must act promptly when these rights are infringed or in peril."
    cites: [cc-2020:1005]
  - zh: "违背他人意愿以言语、文字、图像、肢体行为等实施性骚扰的，应当担责；单位应当采取合理的预防和处置措施。"
    en: "Sexual harassment against a person’s will by speech, writing, images or conduct brings liability, and institutions must take reasonable measures to prevent and deal with it."
    cites: [cc-2020:1010]
  - zh: "非法剥夺、限制行动自由或者非法搜查身体的，受害人可以请求承担民事责任。"
    en: "Unlawful deprivation or restriction of movement, or an unlawful body search, brings civil liability."
    cites: [cc-2020:1011]
exceptions:
  - zh: "买卖人体细胞、组织、器官、遗体被禁止且无效。"
    en: "Trading in human cells, tissues, organs or remains is prohibited and void."
    cites: [cc-2020:1007]
  - zh: "生前未表示不同意捐献的，死亡后其配偶、成年子女、父母可以书面共同决定捐献。"
    en: "If the deceased did not object in life, the spouse, adult children and parents may jointly decide in writing to donate."
    cites: [cc-2020:1006(3)]
