# The knowledge point “Gifts and their revocation”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "赠与及其撤销", en: "Gifts and their revocation" }
rule:
  - zh: "赠与是赠与人将财产无偿给予受赠人，受赠人表示接受的合同。"
    en: "A gift is a contract by which the donor gives property gratuitously and the donee indicates acceptance."
    cites: [cc-2020:657]
elements:
  - zh: "赠与财产依法需要登记等手续的，应当办理。"
    en: "Any registration or other formality that the law requires for the property must be completed."
    cites: [cc-2020:659]
  - zh: "赠与可以附义务，受赠人应当依约履行。"
    en: "A gift may carry an obligation, which the donee must perform as agreed."
    cites: [cc-2020:661]
effect:
  - zh: "赠与财产的权利转移之前，赠与人可以撤销赠与。"
    en: "The donor may revoke before the rights in the property are transferred."
    cites: [cc-2020:658(1)]
  - zh: "受赠人严重侵害赠与人或其近亲属权益、不履行对赠与人的扶养义务或者约定义务的，赠与人可以自知道或者应当知道之日起一年内撤销。"
    en: "The donor may revoke, within a year of when they knew or should have known, if the donee seriously infringes the rights of the donor or a close relative, or fails in a duty to support the donor or an agreed obligation."
    cites: [cc-2020:663]
  - zh: "撤销赠与的，可以请求返还赠与的财产。"
    en: "On revocation, return of the property may be claimed."
    cites: [cc-2020:665]
exceptions:
  - zh: "经公证的赠与，或者依法不得撤销的公益、道德义务性质的赠与，不得任意撤销，受赠人可以请求交付。"
    en: "A notarised gift, or a legally irrevocable one for public welfare or a moral obligation, cannot be revoked at will, and the donee may claim delivery."
    cites: [cc-2020:658(2), cc-2020:660(1)]
  - zh: "赠与人经济状况显著恶化，严重影响生产经营或者家庭生活的，可以不再履行。"
    en: "A donor may cease to perform if their finances markedly deteriorate, seriously affecting their business or family life."
    cites: [cc-2020:666]
