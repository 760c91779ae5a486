# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "违约损害赔偿", en: "Damages for breach of contract" }
rule:
  - zh: "违约损失赔偿额应当相当于违约造成的损失，包括合同履行后可以获得的利益，但不得超过违约方订立合同时预见到或者应当预见到的因违约可能造成的损失。"
    en: "Compensation for breach equals the loss that the breach causes, including the benefits expected from performance, but may not exceed the possible loss from breach that the breaching party foresaw or should have foreseen when concluding the contract."
    cites: [cc-2020:584]
elements:
  - zh: "须一方不履行合同义务或者履行不符合约定，并造成对方损失。"
    en: "A party must have failed to perform, or performed otherwise than as agreed, and so caused the other party loss."
    cites: [cc-2020:584]
  - zh: "可预见的损失，根据合同目的，综合合同主体、内容、交易类型、交易习惯、磋商过程等因素，按照与违约方处于相同或者类似情况的民事主体在订约时预见到或者应当预见到的损失确定。"
    en: "Foreseeable loss is what a person in the same or a similar position as the breaching party foresaw or should have foreseen at conclusion, given the contract's purpose and factors such as its parties, terms, type of transaction, the course of dealing and the negotiations."
    cites: [contract-2023:63(1)]
effect:
  - zh: "可得利益可以在扣除非违约方订立、履行合同的费用等合理成本后，按其能够获得的生产、经营或者转售利润等计算。"
    en: "Expected benefits may be calculated as the production, operating, resale or similar profit that the innocent party could have made, less reasonable costs such as those of concluding and performing the contract."
    cites: [contract-2023:60(1)]
  - zh: "非违约方依法解除合同并实施替代交易的，可以按替代交易价格与合同价格的差额主张可得利益；替代交易价格明显偏离当时当地市场价格的，违约方可以主张按市场价格与合同价格的差额确定。"
    en: "An innocent party that lawfully rescinds and makes a substitute transaction may claim the difference between its price and the contract price as expected benefits; if that price clearly departs from the local market price at the time, the breaching party may have the market price used instead."
    cites: [contract-2023:60(2)]
  - zh: "违约方履行义务或者采取补救措施后，对方还有其他损失的，仍应赔偿。"
    en: "Any other loss that remains after the breaching party performs or takes remedial measures must still be compensated."
    cites: [cc-2020:583]
exceptions:
  - zh: "对方未采取适当措施致使损失扩大的，不得就扩大的损失请求赔偿；为防止损失扩大支出的合理费用由违约方负担。"
    en: "The other party cannot recover further loss caused by its failure to take appropriate measures to prevent it; the breaching party bears the reasonable expenses of prevention."
    cites: [cc-2020:591]
  - zh: "对方对损失的发生有过错的，可以减少相应的赔偿额。"
    en: "Compensation may be reduced accordingly where the other party is at fault for the occurrence of the loss."
    cites: [cc-2020:592(2)]
  - zh: "违约方可以主张扣除非违约方因违约获得的额外利益或者减少的必要支出。"
    en: "The breaching party may claim a deduction for additional benefits gained, or necessary expenses saved, by the innocent party because of the breach."
    cites: [contract-2023:63(3)]
