# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "格式条款", en: "Standard clauses" }
rule:
  - zh: "提供格式条款的一方应当公平确定双方的权利义务，以合理方式提示对方注意免除或者减轻其责任等与对方有重大利害关系的条款，并按对方要求予以说明。"
    en: "A party providing standard clauses must set the parties' rights and obligations fairly, reasonably call attention to clauses concerning the other party's major interests, such as those exempting or reducing its own liability, and explain them on request."
    cites: [cc-2020:496(2)]
elements:
  - zh: "格式条款是为了重复使用而预先拟定，且订立合同时未与对方协商的条款。"
    en: "A standard clause is one formulated in advance for repeated use and not negotiated with the other party when the contract is concluded."
    cites: [cc-2020:496(1)]
  - zh: "符合格式条款定义的条款，不能仅因合同依据示范文本制作或者双方约定其不属于格式条款而否定其性质。"
    en: "A clause that meets the definition does not cease to be a standard clause merely because the contract follows a model text or the parties have agreed that it is not one."
    cites: [contract-2023:9(1)]
  - zh: "提供方对已尽提示或者说明义务承担举证责任；在网络订立的电子合同中，仅设置勾选、弹窗等不足以证明，除非其举证符合提示、说明的认定标准。"
    en: "The provider must prove that it called attention to or explained the clause; in an electronic contract made online, tick boxes, pop-ups and the like are not enough by themselves, unless its evidence meets the standards for calling attention and explaining."
    cites: [contract-2023:10(3)]
effect:
  - zh: "提供方未履行提示或者说明义务，致使对方没有注意或者理解与其有重大利害关系的条款的，对方可以主张该条款不成为合同内容。"
    en: "Where the provider's failure to call attention or explain leaves the other party unaware of, or not understanding, a clause concerning its major interests, that party may claim that the clause is not part of the contract."
    cites: [cc-2020:496(2)]
  - zh: "对格式条款的理解有争议的，按通常理解解释；有两种以上解释的，采不利于提供方的解释；与非格式条款不一致的，采用非格式条款。"
    en: "A disputed standard clause is given its common meaning; if it bears two or more meanings, the one unfavourable to the provider is taken; and an inconsistent non-standard clause prevails over it."
    cites: [cc-2020:498]
exceptions:
  - zh: "提供方不合理地免除或者减轻其责任、加重对方责任、限制对方主要权利，或者排除对方主要权利的，该格式条款无效。"
    en: "A standard clause is void if the provider unreasonably exempts or reduces its own liability, increases the other party's liability or restricts that party's main rights, or if it deprives that party of its main rights."
    cites: [cc-2020:497(1)(2), cc-2020:497(1)(3)]
  - zh: "格式条款具有民事法律行为的无效情形，或者免除造成对方人身损害、因故意或者重大过失造成对方财产损失的责任的，亦无效。"
    en: "It is also void on the grounds that make a civil juristic act void, or if it excludes liability for personal injury to the other party or for property loss caused to that party intentionally or by gross negligence."
    cites: [cc-2020:497(1)(1), cc-2020:506]
