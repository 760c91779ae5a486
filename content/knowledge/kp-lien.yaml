# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "留置权", en: "Lien" }
rule:
  - zh: "债务人不履行到期债务的，债权人可以留置已经合法占有的债务人的动产，并就该动产优先受偿。"
    en: "Where a debtor fails to perform an obligation that is due, the creditor may retain the debtor's movable property already in its lawful possession and has priority to be paid from it."
    cites: [cc-2020:447(1)]
elements:
  - zh: "留置的动产应当与债权属于同一法律关系，但企业之间留置的除外。"
    en: "The property retained must be in the same legal relationship as the claim, except for a lien between enterprises."
    cites: [cc-2020:448]
  - zh: "债务人不履行到期债务的，债权人也可以因同一法律关系留置其合法占有的第三人的动产并优先受偿。"
    en: "On the debtor's failure to perform when due, the creditor may also retain, and be paid in priority from, a third person's movable property that it lawfully possesses, where the lien arises from the same legal relationship."
    cites: [security-2020:62(1)]
effect:
  - zh: "留置后的债务履行期限没有约定或者约定不明确的，应当给债务人六十日以上的期限，鲜活易腐等不易保管的动产除外；逾期未履行的，留置权人可以与债务人协议折价，或者就拍卖、变卖所得价款优先受偿。"
    en: "Absent clear agreement on the time for performance after retention, the debtor must be given at least 60 days, except for property that is hard to keep, such as fresh, live or perishable goods; if the debtor does not perform in time, the lienholder may agree with the debtor to take the property at an appraised value, or be paid in priority from its auction or sale."
    cites: [cc-2020:453(1)]
  - zh: "同一动产上已经设立抵押权或者质权，又被留置的，留置权人优先受偿。"
    en: "A lienholder is paid ahead of a mortgage or pledge already created over the same movable property."
    cites: [cc-2020:456]
  - zh: "留置权人应当妥善保管留置财产，因保管不善致其毁损、灭失的，应当赔偿。"
    en: "The lienholder must keep the property properly and is liable for its destruction, damage or loss through improper custody."
    cites: [cc-2020:451]
exceptions:
  - zh: "法律规定或者当事人约定不得留置的动产，不得留置。"
    en: "Movable property may not be retained where the law or the parties' agreement forbids it."
    cites: [cc-2020:449]
  - zh: "企业之间留置的动产与债权并非同一法律关系的：该债权不属于企业持续经营中发生的债权的，债务人可以请求返还；所留置的是第三人财产的，该第三人可以请求返还。"
    en: "Where a lien between enterprises does not arise from the same legal relationship as the claim, the debtor may recover the property if the claim did not arise in the enterprise's continuing business, and a third person may recover property that is theirs."
    cites: [security-2020:62(2), security-2020:62(3)]
  - zh: "留置权人丧失对留置财产的占有或者接受债务人另行提供的担保的，留置权消灭。"
    en: "The lien is extinguished if the lienholder loses possession or accepts other security from the debtor."
    cites: [cc-2020:457]
