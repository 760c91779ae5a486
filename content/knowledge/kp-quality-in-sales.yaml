# The knowledge point “Quality and inspection in sales”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "买卖标的物的质量与检验", en: "Quality and inspection in sales" }
rule:
  - zh: "出卖人应当按约定的质量交付标的物，不符合的应当承担违约责任。"
    en: "The seller must deliver the agreed quality, and is otherwise liable for breach."
    cites: [cc-2020:615, cc-2020:617]
elements:
  - zh: "买受人应当在约定的检验期限内通知数量或者质量不符，否则视为符合约定。"
    en: "The buyer must notify a discrepancy in quantity or quality within the agreed inspection period, or the goods are deemed to conform."
    cites: [cc-2020:621(1)]
  - zh: "未约定检验期限的，应当在发现或者应当发现不符后的合理期限内且自收货起二年内通知；有质量保证期的，以其代替二年。"
    en: "If none is agreed, notice must be given within a reasonable time of when the discrepancy was or should have been found, and within two years of receipt; a warranty period, if there is one, replaces the two years."
    cites: [cc-2020:621(2)]
  - zh: "约定期限过短而难以全面检验的，仅视为对外观瑕疵的异议期限。"
    en: "An agreed period too short for full inspection applies only to apparent defects."
    cites: [cc-2020:622(1)]
effect:
  - zh: "买受人请求减价的，可以按合格品与实际交付物在交付时的市场价值计算差价。"
    en: "A price reduction may be the difference in market value, at delivery, between conforming goods and those delivered."
    cites: [sales-2020:17(1)]
  - zh: "及时提出异议后出卖人不修理或者情况紧急的，买受人自行或者请人修理的合理费用由出卖人负担。"
    en: "After a timely objection, the seller bears the reasonable cost of repairs that the buyer arranges because the seller did not repair or the matter was urgent."
    cites: [sales-2020:16]
exceptions:
  - zh: "出卖人知道或者应当知道标的物不符合约定的，买受人不受通知时间限制。"
    en: "The time limits do not apply if the seller knew or should have known of the non-conformity."
    cites: [cc-2020:621(3)]
  - zh: "出卖人故意或者因重大过失不告知瑕疵的，不得援用减免责任的约定。"
    en: "A seller that intentionally or with gross negligence fails to disclose a defect cannot rely on a term limiting liability."
    cites: [cc-2020:618]
