# The knowledge point “Carriers’ liability”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "运输合同中的承运人责任", en: "Carriers’ liability" }
rule:
  - zh: "承运人应当在约定或者合理期限内将旅客、货物安全运到约定地点。"
    en: "A carrier must bring passengers or goods safely to the agreed place within the agreed or a reasonable time."
    cites: [cc-2020:811]
elements:
  - zh: "除另有约定或者交易习惯外，客运合同自出具客票时成立。"
    en: "A passenger contract is formed on issue of the ticket, unless agreement or course of dealing provides otherwise."
    cites: [cc-2020:814]
effect:
  - zh: "承运人对运输中旅客的伤亡承担赔偿责任，包括按规定免票、持优待票或者经许可搭乘的无票旅客。"
    en: "The carrier is liable for a passenger’s injury or death in transit, including one duly exempt from the fare, on a concessionary ticket or carried ticketless by permission."
    cites: [cc-2020:823]
  - zh: "迟延运输的，应当及时告知、安置，并按旅客要求改乘或者退票；造成损失的应当赔偿，不可归责于承运人的除外。"
    en: "On delay it must promptly inform and provide for passengers and rebook or refund as asked, and compensate loss unless the delay is not attributable to it."
    cites: [cc-2020:820]
  - zh: "旅客随身物品毁损、灭失的，承运人有过错才赔偿；托运行李适用货运规定。"
    en: "It is liable for carry-on items only if at fault; checked luggage follows the rules for goods."
    cites: [cc-2020:824]
  - zh: "承运人对运输中的货损负责；赔偿额无法依约定确定的，除另有规定外按交付或者应交付时到达地的市场价格计算。"
    en: "It is liable for goods damaged or lost in transit, at the market price at destination when delivery was made or due, unless agreement or legislation fixes the amount."
    cites: [cc-2020:832, cc-2020:833]
exceptions:
  - zh: "伤亡因旅客自身健康原因造成，或者承运人证明系旅客故意、重大过失造成的，不赔偿。"
    en: "It is not liable for injury or death due to the passenger’s own health or, as it proves, their intent or gross negligence."
    cites: [cc-2020:823(1)]
  - zh: "承运人证明货损因不可抗力、货物自然性质、合理损耗或者托运人、收货人过错造成的，不赔偿。"
    en: "Nor is it liable for goods if it proves force majeure, their inherent nature, reasonable wear or the fault of consignor or consignee."
    cites: [cc-2020:832]
