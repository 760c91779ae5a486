# The knowledge point “Retention of title and security by transfer of title”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "所有权保留与让与担保", en: "Retention of title and security by transfer of title" }
rule:
  - zh: "买卖双方可以约定买受人未付款或者未履行其他义务的，所有权属于出卖人。"
    en: "Parties to a sale may agree that the seller keeps ownership if the buyer does not pay or perform other obligations."
    cites: [cc-2020:641(1)]
  - zh: "约定将财产形式上转至债权人名下、不履行时以其变价偿债的，约定有效。"
    en: "An agreement to put property formally in the creditor’s name, to be realised for the debt on default, is valid."
    cites: [security-2020:68(1)]
elements:
  - zh: "所有权保留不适用于不动产；未经登记不得对抗善意第三人。"
    en: "Retention of title does not apply to immovables, and unless registered cannot be asserted against a bona fide third person."
    cites: [sales-2020:25, cc-2020:641(2)]
  - zh: "让与担保须完成权利变动的公示，债权人才能优先受偿。"
    en: "A transferee by way of security has priority only once the transfer has been publicised."
    cites: [security-2020:68(1)]
effect:
  - zh: "买受人经催告在合理期限内仍不付款、未完成特定条件或者不当处分，造成出卖人损害的，除另有约定外出卖人可以取回。"
    en: "Unless otherwise agreed, a seller harmed by non-payment within a reasonable time after demand, an unmet condition or improper disposal may take the thing back."
    cites: [cc-2020:642(1)]
  - zh: "买受人未在回赎期内回赎的，出卖人可以合理价格转卖，扣除欠款和必要费用后多退少补。"
    en: "If it is not redeemed in time, the seller may resell at a reasonable price, returning any surplus over the debt and necessary costs and recovering any shortfall."
    cites: [cc-2020:643(2)]
exceptions:
  - zh: "买受人已支付总价款百分之七十五以上的，出卖人不得取回。"
    en: "The seller cannot take it back once 75% of the price is paid."
    cites: [sales-2020:26(1)]
  - zh: "让与担保中不履行即归债权人所有的约定无效，但不影响提供担保的意思表示的效力。"
    en: "A term that the transferred property belongs to the creditor on default is void, but the intent to give security stands."
    cites: [security-2020:68(2)]
