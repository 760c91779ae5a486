# The knowledge point “Contractor’s priority for the project price”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "建设工程价款优先受偿权", en: "Contractor’s priority for the project price" }
rule:
  - zh: "发包人经催告逾期仍不付款的，除工程依其性质不宜折价、拍卖外，承包人可以协议折价或者请求法院拍卖工程，并就所得优先受偿。"
    en: "If the price is still unpaid a reasonable time after demand, the contractor may agree to an appraisal of the project or have it auctioned by a court, and be paid first from the proceeds, unless the project is by nature unsuited to appraisal or auction."
    cites: [cc-2020:807]
elements:
  - zh: "权利人是与发包人订立施工合同的承包人。"
    en: "The right belongs to the contractor that contracted with the contract-offering party."
    cites: [construction-1-2020:35]
  - zh: "工程质量须合格；未竣工的，就其承建部分优先受偿。"
    en: "The work must be up to standard; if unfinished, priority attaches to the part that the contractor built."
    cites: [construction-1-2020:38, construction-1-2020:39]
  - zh: "应当在合理期限内行使，最长为应付工程价款之日起十八个月。"
    en: "It must be exercised within a reasonable time, at most 18 months from when the price was due."
    cites: [construction-1-2020:41]
effect:
  - zh: "该权利优于抵押权和其他债权。"
    en: "It ranks ahead of mortgages and other claims."
    cites: [construction-1-2020:36]
  - zh: "装饰装修工程具备折价或者拍卖条件的，其承包人也可以优先受偿。"
    en: "A fitting-out contractor also has priority if its work can be appraised or auctioned."
    cites: [construction-1-2020:37]
exceptions:
  - zh: "逾期付款的利息、违约金、损害赔偿金不能优先受偿。"
    en: "Interest, liquidated damages and damages for late payment have no priority."
    cites: [construction-1-2020:40(2)]
  - zh: "放弃或者限制该权利的约定损害建筑工人利益的，发包人不得据以否认该权利。"
    en: "The contract-offering party cannot rely on a waiver or restriction that harms construction workers’ interests."
    cites: [construction-1-2020:42]
