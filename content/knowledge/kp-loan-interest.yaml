# The knowledge point “Interest on loans”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "借款利息", en: "Interest on loans" }
rule:
  - zh: "禁止高利放贷，借款利率不得违反国家有关规定。"
    en: "Usury is prohibited, and a loan’s interest rate must not violate State regulations."
    cites: [cc-2020:680(1)]
elements:
  - zh: "没有约定利息的，视为没有利息。"
    en: "A loan is deemed interest-free if interest is not agreed."
    cites: [cc-2020:680(2)]
  - zh: "利息约定不明又不能补充协议的，按交易方式、习惯、市场利率等确定；自然人之间借款视为没有利息。"
    en: "An unclear agreement on interest, if not supplemented, is settled by trade practice, market rates and the like; between natural persons the loan is deemed interest-free."
    cites: [cc-2020:680(3)]
effect:
  - zh: "民间借贷的约定利率受保护，但以合同成立时一年期贷款市场报价利率（LPR）的四倍为限。"
    en: "The agreed rate on a private loan is upheld up to four times the one-year loan prime rate (LPR) when the contract was formed."
    cites: [lending-2020:25]
  - zh: "民间借贷未约定逾期利率的，可以按借期内利率主张；两者均未约定的，可以参照逾期时的一年期LPR主张。"
    en: "If a private loan fixes no overdue rate, the lender may claim the rate for the term or, if there is none, the one-year LPR at the time of default."
    cites: [lending-2020:28(2)]
  - zh: "除另有约定外，提前还款的按实际借款期间计息。"
    en: "Unless otherwise agreed, interest on a loan repaid early runs for the actual period."
    cites: [cc-2020:677]
exceptions:
  - zh: "利息不得预先从本金中扣除；预先扣除的，按实际借款数额还本计息。"
    en: "Interest may not be deducted in advance; if it is, repayment and interest follow the sum actually lent."
    cites: [cc-2020:670]
  - zh: "民间借贷的逾期利息、违约金和其他费用可以一并主张，但总计不得超过合同成立时一年期LPR的四倍。"
    en: "Overdue interest, liquidated damages and other charges on a private loan may be claimed together, but only up to four times the one-year LPR at formation in total."
    cites: [lending-2020:29]
