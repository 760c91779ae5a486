# The knowledge point “Easements”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "地役权", en: "Easements" }
rule:
  - zh: "地役权人有权按照合同利用他人不动产，以提高自己不动产的效益。"
    en: "An easement entitles its holder, under a contract, to use another’s immovable to increase the utility of their own."
    cites: [cc-2020:372(1)]
elements:
  - zh: "应当订立书面合同；地役权自合同生效时设立，未经登记不得对抗善意第三人。"
    en: "The contract must be in writing; the easement arises when it takes effect, but unless registered cannot be asserted against a bona fide third person."
    cites: [cc-2020:373(1), cc-2020:374]
  - zh: "期限不得超过土地承包经营权、建设用地使用权等用益物权的剩余期限。"
    en: "Its term may not exceed the remaining term of the usufruct concerned, such as a contractual management or construction land right."
    cites: [cc-2020:377]
  - zh: "土地上已有用益物权的，所有权人设立地役权须经用益物权人同意。"
    en: "An owner needs an existing usufructuary’s consent to create one."
    cites: [cc-2020:379]
effect:
  - zh: "供役地权利人应当允许依约利用；地役权人应当尽量减少对其物权的限制。"
    en: "The servient holder must allow the agreed use, and the easement holder must minimise the restriction on that holder’s rights."
    cites: [cc-2020:375, cc-2020:376]
  - zh: "地役权不得单独转让或者抵押；除另有约定外，随土地承包经营权、建设用地使用权等一并转让。"
    en: "It cannot be transferred or mortgaged separately and, unless otherwise agreed, passes with the land right."
    cites: [cc-2020:380, cc-2020:381]
exceptions:
  - zh: "地役权人违法或者违约滥用地役权的，供役地权利人可以解除合同，地役权消灭。"
    en: "The servient holder may rescind, ending the easement, if it is abused contrary to law or contract."
    cites: [cc-2020:384(1)(1)]
  - zh: "有偿利用而付款期满后在合理期限内经两次催告仍未付费的，也可以解除。"
    en: "So too if a fee due remains unpaid after two demands within a reasonable time."
    cites: [cc-2020:384(1)(2)]
