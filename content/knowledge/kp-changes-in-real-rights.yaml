# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "物权变动：登记与交付", en: "Changes in real rights: registration and delivery" }
rule:
  - zh: "除法律另有规定外，不动产物权的设立、变更、转让和消灭，经依法登记发生效力，未经登记不发生效力。"
    en: "Unless otherwise provided by law, the creation, alteration, alienation or extinguishment of a real right in immovable property takes effect upon registration in accordance with law, and not without it."
    cites: [cc-2020:209(1)]
  - zh: "除法律另有规定外，动产物权的设立和转让自交付时发生效力。"
    en: "Unless otherwise provided by law, the creation or alienation of a real right in movable property takes effect upon delivery."
    cites: [cc-2020:224]
elements:
  - zh: "依法应当登记的不动产物权变动，自记载于不动产登记簿时发生效力。"
    en: "A change in a real right in immovable property that the law requires to be registered takes effect when it is recorded in the register of immovable property."
    cites: [cc-2020:214]
  - zh: "权利人事先已经占有动产的，物权自民事法律行为生效时发生效力；转让时约定由出让人继续占有的，物权自该约定生效时发生效力。"
    en: "Where the right holder already possesses the movable property, the real right takes effect when the civil juristic act does; where the parties agree on alienation that the transferor will remain in possession, it takes effect when that agreement does."
    cites: [cc-2020:226, cc-2020:228]
  - zh: "动产事先由第三人占有的，负有交付义务的人可以转让对第三人的返还原物请求权以代替交付。"
    en: "Where a third person already possesses the movable property, the person bound to deliver may instead transfer the right to claim its return from that third person."
    cites: [cc-2020:227]
effect:
  - zh: "有关不动产物权变动的合同，除法律另有规定或者当事人另有约定外，自成立时生效；未办理物权登记不影响合同效力。"
    en: "A contract to change a real right in immovable property takes effect on formation, unless otherwise provided by law or agreed; failure to register the real right does not affect the contract's validity."
    cites: [cc-2020:215]
  - zh: "船舶、航空器和机动车等的物权变动，未经登记不得对抗善意第三人。"
    en: "A change in a real right in a vessel, aircraft, motor vehicle or the like cannot be asserted against a bona fide third person unless registered."
    cites: [cc-2020:225]
exceptions:
  - zh: "因法院、仲裁机构的法律文书或者政府征收决定等导致物权变动的，自文书或者决定等生效时发生效力；因继承取得物权的，自继承开始时发生效力；因合法建造、拆除房屋等事实行为设立或者消灭物权的，自事实行为成就时发生效力。"
    en: "A change in a real right brought about by a legal document of a court or arbitration institution or a government expropriation decision or the like takes effect when the document or decision does; an acquisition by succession, when succession opens; and a creation or extinguishment by a de facto act such as lawfully building or demolishing a house, when the act is accomplished."
    cites: [cc-2020:229, cc-2020:230, cc-2020:231]
  - zh: "处分因法律文书、征收决定、继承或者事实行为而享有的不动产物权，依法需要登记的，未经登记不发生物权效力。"
    en: "A disposal of a real right in immovable property acquired through a legal document, an expropriation decision, succession or a de facto act has no effect as to the real right without registration, where the law requires registration."
    cites: [cc-2020:232, cc-2020:229, cc-2020:230, cc-2020:231]
