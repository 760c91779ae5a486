# The knowledge point “Pledge”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "质权", en: "Pledge" }
rule:
  - zh: "动产出质给债权人占有的，债务人不履行到期债务时，债权人有权就该动产优先受偿。"
    en: "A creditor given possession of movable property in pledge has priority to be paid from it on the debtor’s default."
    cites: [cc-2020:425(1)]
elements:
  - zh: "应当订立书面质押合同；动产质权自交付时设立。"
    en: "The contract must be in writing, and a pledge of movables arises on delivery."
    cites: [cc-2020:427(1), cc-2020:429]
  - zh: "票据、债券、存款单、仓单、提单的质权自交付权利凭证时设立，没有凭证的自登记时设立；法律另有规定的除外。"
    en: "Unless the law provides otherwise, a pledge of negotiable instruments, bonds, deposit certificates, warehouse receipts or bills of lading arises on delivery of the document or, if there is none, on registration."
    cites: [cc-2020:441]
  - zh: "基金份额、股权、知识产权中的财产权和应收账款的质权，自出质登记时设立。"
    en: "A pledge of fund shares, equity, proprietary intellectual property rights or accounts receivable arises on registration."
    cites: [cc-2020:443(1), cc-2020:444(1), cc-2020:445(1)]
effect:
  - zh: "债务人不履行的，质权人可以协议折价，或者就拍卖、变卖所得优先受偿。"
    en: "On default the pledgee may agree on an appraisal or be paid first from an auction or sale."
    cites: [cc-2020:436(2)]
  - zh: "质权人保管不善，或者擅自使用、处分质押财产造成损害的，应当赔偿。"
    en: "The pledgee is liable for damage from improper custody or unauthorised use or disposal."
    cites: [cc-2020:431, cc-2020:432(1)]
  - zh: "质权与抵押权并存的，按交付、登记的先后清偿。"
    en: "A pledge and a mortgage of the same property rank by time of delivery and registration."
    cites: [cc-2020:415]
exceptions:
  - zh: "到期前约定不履行时质押财产归债权人所有的，只能依法优先受偿。"
    en: "An agreement before maturity that the creditor will own the property on default gives only priority of payment."
    cites: [cc-2020:428]
