# The knowledge point “Rectification, demurrers and priority notices in the register”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "更正登记、异议登记与预告登记", en: "Rectification, demurrers and priority notices in the register" }
rule:
  - zh: "不动产登记簿是物权归属和内容的根据；权属证书与之不一致的，除登记簿确有错误外以登记簿为准。"
    en: "The register is the basis for the attribution and content of real rights in immovables, and prevails over a certificate unless proved wrong."
    cites: [cc-2020:216(1), cc-2020:217]
elements:
  - zh: "登记的权利人书面同意或者有证据证明确有错误的，登记机构应当更正。"
    en: "An entry must be rectified if the registered holder agrees in writing or it is proved wrong."
    cites: [cc-2020:220(1)]
  - zh: "登记的权利人不同意更正的，利害关系人可以申请异议登记。"
    en: "If the holder does not agree, an interested person may register a demurrer."
    cites: [cc-2020:220(2)]
  - zh: "签订房屋买卖等不动产物权协议的，可以按约定申请预告登记。"
    en: "Parties to a house sale or other agreement on real rights in immovables may, as agreed, register a priority notice."
    cites: [cc-2020:221(1)]
effect:
  - zh: "预告登记后，未经预告登记权利人同意的处分不发生物权效力。"
    en: "A later disposition without the notice holder’s consent has no effect on real rights."
    cites: [cc-2020:221(1), property-1-2020:4]
  - zh: "登记错误造成损害的，登记机构应当赔偿，并可以向造成错误的人追偿。"
    en: "The registration authority is liable for damage from an error, with recourse against whoever caused it."
    cites: [cc-2020:222(2)]
exceptions:
  - zh: "异议登记后十五日内不起诉的，异议登记失效，但不影响起诉确认物权。"
    en: "A demurrer lapses unless suit is brought within 15 days, but an action to confirm the right remains open."
    cites: [cc-2020:220(2), property-1-2020:3]
  - zh: "债权消灭或者自能够登记之日起九十日内未申请登记的，预告登记失效。"
    en: "A priority notice lapses if the claim is extinguished or registration is not sought within 90 days of becoming possible."
    cites: [cc-2020:221(2)]
