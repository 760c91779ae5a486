# The knowledge point “Private loans”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "民间借贷", en: "Private loans" }
rule:
  - zh: "民间借贷是自然人、法人和非法人组织之间的资金融通，不包括经批准的金融机构发放贷款。"
    en: "A private loan is financing between natural persons, legal persons and unincorporated organisations, other than lending by approved financial institutions."
    cites: [lending-2020:1]
elements:
  - zh: "借款合同应当采用书面形式，自然人之间另有约定的除外；自然人之间的借款合同自提供借款时成立。"
    en: "A loan contract must be in writing unless natural persons agree otherwise; between natural persons it is formed when the loan is provided."
    cites: [cc-2020:668(1), cc-2020:679]
  - zh: "出借人起诉应当提供借据、收据、欠条等债权凭证及其他证明借贷关系的证据。"
    en: "A lender who sues must produce an IOU, receipt or similar instrument and other evidence of the loan."
    cites: [lending-2020:2(1)]
  - zh: "原告仅凭转账凭证起诉，被告抗辩系偿还此前债务的，应当举证；被告举证后，原告仍须证明借贷关系成立。"
    en: "If sued on a bank transfer record alone, a defendant who says it repaid an earlier debt must give evidence; the plaintiff must then still prove the loan."
    cites: [lending-2020:16]
effect:
  - zh: "借款人应当按期还款；期限无法确定的，可以随时返还，贷款人可以催告其在合理期限内返还。"
    en: "The borrower must repay on time; if no term can be determined, the borrower may repay at any time and the lender may demand repayment within a reasonable time."
    cites: [cc-2020:675]
  - zh: "以买卖合同担保借款，借款人到期不能还款而出借人请求履行买卖合同的，按民间借贷审理。"
    en: "Where a sale secures a loan and the unpaid lender seeks to enforce the sale, the case is tried as a private loan."
    cites: [lending-2020:23(1)]
exceptions:
  - zh: "套取金融机构贷款转贷、无放贷资格而以营利为目的向不特定对象放贷，或者事先知道或应当知道借款用于违法犯罪的，合同无效。"
    en: "The contract is void if the lender re-lends a loan extracted from a financial institution, lends to the public for profit without a licence, or knew or should have known beforehand of an illegal purpose."
    cites: [lending-2020:13(1)(1), lending-2020:13(1)(3), lending-2020:13(1)(4)]
  - zh: "他人在借据上签名，但未表明保证人身份或者承担保证责任，也不能推定为保证人的，不承担保证责任。"
    en: "One who signs an IOU is not liable as surety unless that role or liability is stated or can be inferred from other facts."
    cites: [lending-2020:20]
