# The knowledge point “Leases”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "租赁合同", en: "Leases" }
rule:
  - zh: "出租人应当交付租赁物并在租期内保持其符合约定用途，承租人支付租金。"
    en: "The lessor must deliver the leased object and keep it fit for the agreed use throughout the term, and the lessee pays rent."
    cites: [cc-2020:703, cc-2020:708]
elements:
  - zh: "租期不得超过二十年，超过部分无效。"
    en: "A term is void so far as it exceeds 20 years."
    cites: [cc-2020:705(1)]
  - zh: "租期六个月以上的应当采用书面形式；未采用且无法确定期限的，视为不定期租赁。"
    en: "A lease for six months or more must be in writing; if it is not and the term cannot be determined, it is deemed indefinite."
    cites: [cc-2020:707]
effect:
  - zh: "除另有约定或者因承租人过错外，由出租人维修；出租人不修的，承租人可以自行维修，费用由出租人负担。"
    en: "The lessor must repair unless otherwise agreed or the lessee is at fault; if it does not, the lessee may repair at the lessor’s expense."
    cites: [cc-2020:712, cc-2020:713]
  - zh: "承租人无正当理由欠租，经请求在合理期限内仍不支付的，出租人可以解除合同。"
    en: "The lessor may rescind if rent withheld without just cause is not paid within a reasonable time after demand."
    cites: [cc-2020:722]
  - zh: "住房出租人收取押金的，除合同约定的情形外，无正当理由不得扣减。"
    en: "Outside the cases agreed in the lease, a residential lessor may not make deductions from a deposit without just cause."
    cites: [housing-rental-2025:10]
exceptions:
  - zh: "租赁物危及承租人安全或者健康的，即使订约时明知质量不合格，承租人仍可随时解除。"
    en: "A lessee may rescind at any time if the object endangers their safety or health, even if they knew it was substandard."
    cites: [cc-2020:731]
  - zh: "未取得或者违反建设工程规划许可证建设的城镇房屋，其租赁合同无效，但一审辩论终结前取得许可或批准的除外。"
    en: "A lease of an urban building put up without or contrary to a planning permit is void, unless a permit or approval is obtained before first-instance argument closes."
    cites: [housing-lease-2020:2]
