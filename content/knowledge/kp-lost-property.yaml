# The knowledge point “Finding lost property”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "拾得遗失物", en: "Finding lost property" }
rule:
  - zh: "拾得遗失物应当返还权利人。"
    en: "A lost thing that is found must be returned to the right holder."
    cites: [cc-2020:314]
elements:
  - zh: "拾得人应当及时通知权利人领取，或者送交公安等有关部门。"
    en: "The finder must promptly notify the holder or hand it to the police or another relevant department."
    cites: [cc-2020:314]
  - zh: "漂流物、埋藏物、隐藏物参照适用，法律另有规定的除外。"
    en: "The rules extend to drifting, buried and hidden things unless the law provides otherwise."
    cites: [cc-2020:319]
effect:
  - zh: "拾得人和有关部门应当妥善保管，因故意或者重大过失致其毁损、灭失的应当担责。"
    en: "Finder and department must keep it properly, and are liable for destruction or loss caused intentionally or by gross negligence."
    cites: [cc-2020:316]
  - zh: "权利人领取时应当支付保管等必要费用；悬赏的，应当履行承诺。"
    en: "On collection the holder must pay necessary costs such as safekeeping, and honour any reward offered."
    cites: [cc-2020:317(1), cc-2020:317(2)]
  - zh: "遗失物被转让的，权利人可以向无处分权人索赔，或者自知道或应当知道受让人之日起二年内请求返还；经拍卖或者向有资格的经营者购得的，应当支付受让人所付费用。"
    en: "If it was transferred, the holder may sue the transferor, or reclaim it within two years of when they knew or should have known the transferee, repaying the price if it was bought at auction or from a qualified dealer."
    cites: [cc-2020:312]
  - zh: "招领公告发布一年内无人认领的，归国家所有。"
    en: "It passes to the State if unclaimed a year after the public notice."
    cites: [cc-2020:318]
exceptions:
  - zh: "拾得人侵占遗失物的，无权请求费用和悬赏报酬。"
    en: "A finder who misappropriates it can claim neither costs nor reward."
    cites: [cc-2020:317(3)]
