# The knowledge point “Protection of real rights and of possession”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "物权请求权与占有保护", en: "Protection of real rights and of possession" }
rule:
  - zh: "权利人可以请求无权占有人返还原物；物权受到或者可能受到妨害的，可以请求排除妨害或者消除危险。"
    en: "A right holder may claim restitution from an unauthorised possessor, and removal of an actual nuisance or elimination of a threatened one."
    cites: [cc-2020:235, cc-2020:236]
  - zh: "占有被侵占或者妨害的，占有人可以请求返还原物、排除妨害或者消除危险，并依法索赔。"
    en: "A possessor who is dispossessed or disturbed may claim restitution, removal of the nuisance or elimination of the danger, and damages under the law."
    cites: [cc-2020:462(1)]
elements:
  - zh: "物权的归属、内容有争议的，利害关系人可以请求确认权利。"
    en: "An interested person may seek confirmation of a right whose attribution or content is disputed."
    cites: [cc-2020:234]
  - zh: "因法律文书、继承、合法建造等取得物权的，即使尚未登记或者交付也可以请求保护。"
    en: "A right acquired by legal document, succession, lawful construction or the like is protected even before registration or delivery."
    cites: [property-1-2020:8]
effect:
  - zh: "权利人可以请求返还原物及孳息，但应当支付善意占有人的必要维护费用。"
    en: "The holder may recover the thing and its proceeds, but must pay a bona fide possessor’s necessary maintenance costs."
    cites: [cc-2020:460]
  - zh: "恶意占有人应当赔偿因使用造成的损害。"
    en: "A mala fide possessor is liable for damage caused by use."
    cites: [cc-2020:459]
  - zh: "排除妨碍、消除危险，以及不动产和登记动产的物权人请求返还财产，不适用诉讼时效。"
    en: "Limitation does not bar claims to remove a nuisance or danger, or a holder’s claim to recover immovables or registered movables."
    cites: [cc-2020:196(1)(1), cc-2020:196(1)(2)]
exceptions:
  - zh: "占有人的返还请求权，自侵占发生之日起一年内未行使的消灭。"
    en: "A possessor’s claim to restitution is extinguished one year after the dispossession if not exercised."
    cites: [cc-2020:462(2)]
