# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "债权人代位权", en: "Creditor's right of subrogation" }
rule:
  - zh: "债务人怠于行使其债权或者有关从权利，影响债权人到期债权实现的，债权人可以向法院请求以自己的名义代位行使债务人对相对人的权利。"
    en: "Where a debtor's indolence in exercising a claim or a related accessory right adversely affects enforcement of the creditor's due claim, the creditor may request a court to let it exercise, in its own name, the debtor's right against the counterparty."
    cites: [cc-2020:535(1)]
elements:
  - zh: "债务人不履行到期债务，又不以诉讼或者仲裁方式向相对人主张债权或者有关从权利，致使债权人的到期债权未能实现的，可以认定为怠于行使权利并影响债权实现。"
    en: "Indolence that adversely affects the claim may be found where the debtor neither performs its due obligation nor pursues its claim or accessory right against the counterparty by litigation or arbitration, so that the creditor's due claim goes unsatisfied."
    cites: [contract-2023:33]
  - zh: "行使范围以债权人的到期债权为限，必要费用由债务人负担。"
    en: "Subrogation is limited to the creditor's due claim, and the debtor bears the necessary expenses."
    cites: [cc-2020:535(2)]
  - zh: "相对人不能仅以起诉时债权人与债务人之间的债权债务关系未经生效法律文书确认为由，主张不符合代位权行使条件。"
    en: "The counterparty cannot defeat the action merely because the debt between creditor and debtor had not been confirmed by an effective legal document when the action was brought."
    cites: [contract-2023:40(2)]
effect:
  - zh: "法院认定代位权成立的，由相对人向债权人履行，债权人接受履行后，债权人与债务人、债务人与相对人之间相应的权利义务终止；债务人对相对人的权利被保全、执行或者债务人破产的，依照相关法律处理。"
    en: "If the court upholds subrogation, the counterparty performs to the creditor, and on acceptance the corresponding rights and obligations between creditor and debtor and between debtor and counterparty end; where the debtor's right is under preservation or enforcement measures, or the debtor is bankrupt, the relevant laws govern."
    cites: [cc-2020:537]
  - zh: "相对人对债务人的抗辩，可以向债权人主张。"
    en: "The counterparty may assert against the creditor its defences against the debtor."
    cites: [cc-2020:535(3)]
exceptions:
  - zh: "专属于债务人自身的权利不得代位行使，抚养费、赡养费、扶养费请求权和人身损害赔偿请求权等可以认定为此类权利。"
    en: "Rights belonging exclusively to the debtor cannot be exercised by subrogation; claims for child or family support and for personal injury compensation are among those that a court may treat as such."
    cites: [cc-2020:535(1), contract-2023:34]
  - zh: "债权到期前，债务人的权利存在诉讼时效即将届满或者未及时申报破产债权等情形，影响债权实现的，债权人可以代位请求相对人向债务人履行、向破产管理人申报或者作出其他必要行为。"
    en: "Before its claim is due, a creditor whose claim is adversely affected because the debtor's right is about to be time-barred, has not been declared in time in a bankruptcy or the like may, by subrogation, request the counterparty to perform to the debtor, declare the claim to the bankruptcy administrator or take other necessary steps."
    cites: [cc-2020:536]
