# The knowledge point “Change of owner, lessees’ priority rights and subleases”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "买卖不破租赁、承租人优先权与转租", en: "Change of owner, lessees’ priority rights and subleases" }
rule:
  - zh: "承租人依约占有期间租赁物所有权变动的，不影响租赁合同的效力。"
    en: "A change of ownership while the lessee is in possession under the lease does not affect its validity."
    cites: [cc-2020:725]
elements:
  - zh: "出租人出卖房屋应当提前合理期限通知承租人，承租人有同等条件下的优先购买权；通知后十五日内未明确表示购买的，视为放弃。"
    en: "A lessor selling the house must give reasonable notice, and the lessee has priority to buy on equal terms, which is waived unless clearly asserted within 15 days of notice."
    cites: [cc-2020:726]
  - zh: "转租须经出租人同意；出租人知道或者应当知道转租而六个月内未提出异议的，视为同意。"
    en: "Subletting needs the lessor’s consent, which is deemed given if it knows or should know and does not object within six months."
    cites: [cc-2020:716(1), cc-2020:718]
effect:
  - zh: "妨害优先购买权的，出租人应当赔偿，但其与第三人的买卖合同效力不受影响。"
    en: "A lessor that obstructs the priority to buy is liable in damages, but its sale to a third person remains valid."
    cites: [cc-2020:728]
  - zh: "未经同意转租的，出租人可以解除合同。"
    en: "The lessor may rescind for subletting without consent."
    cites: [cc-2020:716(2)]
  - zh: "租期届满，房屋承租人有同等条件下的优先承租权。"
    en: "When the term expires, the lessee of a house has priority to lease it on equal terms."
    cites: [cc-2020:734(2)]
exceptions:
  - zh: "按份共有人行使优先购买权或者房屋卖给出租人近亲属的，承租人不能优先购买。"
    en: "The lessee has no priority to buy against a co-owner by shares exercising their own, or on a sale to the lessor’s close relative."
    cites: [cc-2020:726(1)]
  - zh: "房屋出租前已被法院查封，或者已设立抵押权并因其实现而易主的，承租人不能请求受让人继续履行租约。"
    en: "The lease does not bind a transferee if the house was seized by a court before letting, or passes on enforcement of a mortgage that predates the letting."
    cites: [housing-lease-2020:14]
