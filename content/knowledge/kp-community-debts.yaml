# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "夫妻共同债务", en: "Community debts of spouses" }
rule:
  - zh: "基于夫妻共同意思表示所负的债务，以及一方在婚姻关系存续期间以个人名义为家庭日常生活需要所负的债务，属于夫妻共同债务。"
    en: "Debts incurred on the spouses' common expression of intent, and debts that one spouse incurs in their own name during the marriage for the family's daily needs, are community debts."
    cites: [cc-2020:1064(1)]
elements:
  - zh: "共同意思表示包括双方共同签名、一方事后追认等形式。"
    en: "A common expression of intent may take forms such as signature by both spouses or later ratification by one."
    cites: [cc-2020:1064(1)]
  - zh: "一方在婚姻关系存续期间以个人名义超出家庭日常生活需要所负的债务，不属于共同债务，除非债权人能够证明其用于夫妻共同生活、共同生产经营或者基于双方共同意思表示。"
    en: "A debt that one spouse incurs in their own name during the marriage beyond the family's daily needs is not a community debt, unless the creditor proves that it was used for the spouses' life together or joint production and operation, or rests on their common expression of intent."
    cites: [cc-2020:1064(2)]
effect:
  - zh: "离婚时共同债务应当共同偿还；共同财产不足清偿或者财产归各自所有的，由双方协议清偿，协议不成的由法院判决。"
    en: "On divorce the spouses must repay community debts jointly; if the community property is insufficient or their property is separately owned, they agree on repayment, failing which the court decides."
    cites: [cc-2020:1089]
  - zh: "离婚协议或者法院生效文书已经分割财产的，债权人仍可就共同债务向双方主张权利；一方清偿后，可以请求另一方按照该协议或者文书承担相应债务。"
    en: "A creditor may still claim a community debt from both parties after a divorce agreement or an effective court document has divided their property; the one who pays may require the other to bear their share under that agreement or document."
    cites: [family-1-2020:35]
  - zh: "一方死亡的，生存一方应当对婚姻关系存续期间的共同债务承担清偿责任。"
    en: "If one spouse dies, the survivor is liable to repay the community debts of the marriage."
    cites: [family-1-2020:36]
exceptions:
  - zh: "债权人不得就一方婚前的个人债务向其配偶主张权利，但能够证明该债务用于婚后家庭共同生活的除外。"
    en: "A creditor cannot claim one spouse's premarital personal debt from the other, unless it proves that the debt was used for the family's life together after the marriage."
    cites: [family-1-2020:33]
  - zh: "一方与第三人串通虚构的债务，或者在赌博、吸毒等违法犯罪活动中所负的债务，第三人主张为共同债务的，法院不予支持。"
    en: "A court will not uphold a third person's claim that a debt is a community debt where one spouse fabricated it in collusion with that person, or incurred it in gambling, drug abuse or other illegal or criminal activity."
    cites: [family-1-2020:34]
  - zh: "夫妻约定婚姻关系存续期间所得财产归各自所有，且相对人知道该约定的，一方对外所负的债务以其个人财产清偿。"
    en: "Where the spouses have agreed to own separately what they acquire during the marriage and the counterparty knows of the agreement, a debt incurred by one spouse is paid from that spouse's separate property."
    cites: [cc-2020:1065(3)]
