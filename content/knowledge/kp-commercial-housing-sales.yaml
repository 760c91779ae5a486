# The knowledge point “Sales of commercial housing”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "商品房买卖", en: "Sales of commercial housing" }
rule:
  - zh: "开发商向社会销售未建成或者已竣工房屋的，应当交付房屋并转移所有权，买受人支付价款。"
    en: "A developer selling unbuilt or completed housing to the public must deliver it and transfer ownership, and the buyer pays the price."
    cites: [cc-2020:598, housing-sales-2020:1]
elements:
  - zh: "未取得预售许可证明订立的预售合同无效，但起诉前取得的可以认定有效。"
    en: "A presale without a presale permit is void, but may be held valid if the permit is obtained before suit."
    cites: [housing-sales-2020:2]
  - zh: "广告对规划范围内房屋及设施的说明和允诺具体确定，且对订约和价格有重大影响的，即使未写入合同也是合同内容。"
    en: "Specific advertised statements on the housing and facilities within the development plan are terms, even if not written in, where they materially affect the making of the contract and the price."
    cites: [housing-sales-2020:3]
effect:
  - zh: "主体结构质量不合格，或者质量问题严重影响正常居住使用的，买受人可以解除合同并索赔。"
    en: "The buyer may rescind and claim damages if the main structure is substandard or defects seriously affect normal living."
    cites: [housing-sales-2020:9, housing-sales-2020:10(1)]
  - zh: "除另有约定外，迟延交房或者付款，经催告三个月仍未履行的，对方可以解除合同。"
    en: "Unless otherwise agreed, the other party may rescind if late delivery or payment continues for three months after demand."
    cites: [housing-sales-2020:11(1)]
  - zh: "因出卖人原因，登记期限届满超过一年仍无法办理不动产登记的，买受人可以解除合同并索赔。"
    en: "The buyer may rescind and claim damages if, because of the seller, registration is still impossible over a year after its deadline."
    cites: [housing-sales-2020:15]
  - zh: "买卖合同和担保贷款合同均被解除的，出卖人应当将购房贷款和购房款的本息分别返还担保权人和买受人。"
    en: "If both the sale and the secured loan are rescinded, the seller returns the loan to the secured lender and the purchase money to the buyer, with interest."
    cites: [housing-sales-2020:21(2)]
exceptions:
  - zh: "因不可归责于双方的事由未能订立买卖合同的，出卖人应当返还认购定金。"
    en: "The seller must refund earnest money paid on subscription if the sale is not concluded for reasons attributable to neither party."
    cites: [housing-sales-2020:4]
