# The knowledge point “Validity and settlement of construction contracts”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "建设工程施工合同的效力与结算", en: "Validity and settlement of construction contracts" }
rule:
  - zh: "建设工程合同由承包人进行建设、发包人支付价款，应当采用书面形式。"
    en: "Under a construction contract, which must be in writing, the contractor builds and the contract-offering party pays."
    cites: [cc-2020:788(1), cc-2020:789]
elements:
  - zh: "承包人无资质或者超越资质、借用资质、应招标而未招标或者中标无效的，施工合同无效。"
    en: "The contract is void if the contractor lacks, exceeds or borrows its qualification, required bidding was omitted, or the award is void."
    cites: [construction-1-2020:1(1)]
  - zh: "因转包、违法分包签订的施工合同无效。"
    en: "A contract delegating the whole project or unlawfully subcontracting it is void."
    cites: [cc-2020:791(2), cc-2020:791(3), construction-1-2020:1(2)]
effect:
  - zh: "合同无效但工程验收合格的，可以参照约定价款折价补偿；修复后仍不合格的，承包人无权请求。"
    en: "If the contract is void but the work passes inspection, the contractor may be compensated by reference to the agreed price, but not if it fails even after repair."
    cites: [cc-2020:793(1), cc-2020:793(2)(2)]
  - zh: "另签合同的实质性内容与中标合同不一致的，一方可以请求以中标合同为准。"
    en: "A party may rely on the awarded contract where a separate one departs from its substance."
    cites: [construction-1-2020:2(1)]
  - zh: "实际施工人向发包人主张权利的，发包人在欠付工程价款范围内承担责任。"
    en: "The contract-offering party is liable to the actual builder up to the project price that it still owes."
    cites: [construction-1-2020:43(2)]
exceptions:
  - zh: "超越资质的承包人在竣工前取得相应资质的，不按无效处理。"
    en: "The contract is not treated as void if a contractor that exceeded its grade obtains the right one before completion."
    cites: [construction-1-2020:4]
  - zh: "发包人未经验收擅自使用的，不得就使用部分的质量主张权利；承包人仍在合理使用寿命内对地基基础和主体结构负责。"
    en: "A contract-offering party that uses the work before inspection cannot complain of the part used, but the contractor answers for foundations and main structure throughout their reasonable life."
    cites: [construction-1-2020:14]
