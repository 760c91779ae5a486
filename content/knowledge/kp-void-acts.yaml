# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "民事法律行为的无效", en: "Void civil juristic acts" }
rule:
  - zh: "违反法律、行政法规强制性规定的民事法律行为无效，但该强制性规定不导致行为无效的除外；违背公序良俗的民事法律行为无效。"
    en: "A civil juristic act that violates a mandatory provision of a law or administrative regulation is void, unless that provision does not lead to its invalidity; an act that offends public order or good morals is void."
    cites: [cc-2020:153]
elements:
  - zh: "另一项独立的无效事由是行为人无民事行为能力：其实施的民事法律行为无效。"
    en: "A separate ground is incapacity: an act performed by a person with no capacity for performing civil juristic acts is void."
    cites: [cc-2020:144]
  - zh: "另一项独立的无效事由是虚假表示：行为人与相对人以虚假的意思表示实施的行为无效，被隐藏行为的效力依照有关法律规定处理。"
    en: "A separate ground is a sham: an act performed by a person and a counterparty on a false expression of intent is void; the validity of any act that it conceals is determined under the relevant laws."
    cites: [cc-2020:146]
  - zh: "另一项独立的无效事由是恶意串通：行为人与相对人恶意串通，损害他人合法权益的行为无效。"
    en: "A separate ground is malicious collusion: an act by which a person and a counterparty collude maliciously and harm another's lawful rights and interests is void."
    cites: [cc-2020:154]
effect:
  - zh: "无效的行为自始没有法律约束力；部分无效而不影响其他部分效力的，其他部分仍然有效。"
    en: "A void act has no binding force from the outset; where only part is void and this does not affect the validity of the rest, the rest remains valid."
    cites: [cc-2020:155, cc-2020:156]
  - zh: "除法律另有规定外，因无效行为取得的财产应当返还，不能或者没有必要返还的折价补偿；有过错的一方赔偿对方由此所受的损失，各方都有过错的各自承担相应责任。"
    en: "Unless otherwise provided by law, property obtained through a void act must be returned, or its value paid where return is impossible or unnecessary; a party at fault compensates the other's resulting loss, and where all are at fault each bears corresponding liability."
    cites: [cc-2020:157]
exceptions:
  - zh: "合同违反强制性规定，但属于列举的情形（如该规定虽旨在维护社会公共秩序，但合同实际履行对该秩序的影响显著轻微，认定无效将有失公平公正），且由行为人承担行政或者刑事责任能够实现该规定立法目的的，法院可以认定合同不因此无效。"
    en: "A court may hold that a contract is not void for violating a mandatory provision where a listed circumstance exists (for example, the provision protects public order but the contract's actual performance has a markedly slight effect on that order, and holding it void would be unfair) and the actor's administrative or criminal liability can achieve the provision's purpose."
    cites: [contract-2023:16(1)]
  - zh: "强制性规定旨在规制合同订立后的履行行为的，法院不支持以违反该规定为由认定合同无效的请求，但履行必然导致违反该规定或者法律、司法解释另有规定的除外。"
    en: "Where a mandatory provision is aimed at performance after the contract is concluded, a court will not hold the contract void for violating it, unless performance would inevitably violate it or a law or judicial interpretation provides otherwise."
    cites: [contract-2023:16(2)]
