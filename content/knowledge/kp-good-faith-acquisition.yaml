# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "善意取得", en: "Good-faith acquisition" }
rule:
  - zh: "无处分权人转让不动产或者动产的，所有权人有权追回；但除法律另有规定外，受让人善意、价格合理且已完成所需的登记或者交付的，受让人取得所有权。"
    en: "An owner may recover immovable or movable property transferred by a person with no right to dispose of it; but, unless otherwise provided by law, the transferee acquires ownership if the transferee is in good faith, the price is reasonable and the required registration or delivery is complete."
    cites: [cc-2020:311(1)]
  - zh: "善意取得其他物权的，参照适用善意取得所有权的规定。"
    en: "The same rules apply mutatis mutandis to the acquisition in good faith of other real rights."
    cites: [cc-2020:311(3)]
elements:
  - zh: "受让人在完成不动产转移登记或者动产交付时须为善意，即不知道转让人无处分权且无重大过失；真实权利人主张其非善意的，承担举证责任。"
    en: "When the transfer is registered or the movable property delivered, the transferee must be in good faith, that is, unaware that the transferor has no right of disposal and not grossly negligent; a true right holder who denies good faith bears the burden of proof."
    cites: [cc-2020:311(1)(1), property-1-2020:14, property-1-2020:17(1)]
  - zh: "须以合理的价格转让，是否合理根据标的物的性质、数量、付款方式等，参考转让时交易地市场价格和交易习惯等综合认定。"
    en: "The price must be reasonable, judged on the nature and quantity of the property, the manner of payment and the like, with reference to factors such as the local market price at the time and the course of dealing."
    cites: [cc-2020:311(1)(2), property-1-2020:18]
  - zh: "依法应当登记的已经登记，不需要登记的已经交付；船舶、航空器和机动车等交付给受让人即符合这一条件。"
    en: "The property must have been registered where the law requires registration, or delivered where it does not; for vessels, aircraft, motor vehicles and the like, delivery to the transferee meets this condition."
    cites: [cc-2020:311(1)(3), property-1-2020:19]
effect:
  - zh: "受让人取得所有权的，原所有权人有权向无处分权人请求损害赔偿。"
    en: "Where the transferee acquires ownership, the original owner may claim damages from the person who disposed of the property without a right."
    cites: [cc-2020:311(2)]
  - zh: "善意受让人取得动产后，该动产上的原有权利消灭，但其受让时知道或者应当知道该权利的除外。"
    en: "Existing rights in movable property are extinguished when a bona fide transferee acquires it, unless the transferee knew or should have known of them at the time of the transfer."
    cites: [cc-2020:313]
exceptions:
  - zh: "遗失物被转让的，权利人可以向无处分权人请求赔偿，或者自知道或者应当知道受让人之日起二年内向受让人请求返还原物；受让人通过拍卖或者向具有经营资格的经营者购得的，权利人请求返还时应当支付其所付费用。"
    en: "Where a lost thing has been transferred, the right holder may claim damages from the person who disposed of it without a right, or claim it back from the transferee within two years of the day they know or should have known of the transferee; to claim it back from one who bought at auction or from a qualified business operator, they must reimburse what was paid."
    cites: [cc-2020:312]
  - zh: "转让合同被认定无效或者被撤销的，受让人不能依善意取得的规定取得所有权。"
    en: "A transferee cannot acquire ownership in good faith where the transfer contract is held void or is revoked."
    cites: [property-1-2020:20]
