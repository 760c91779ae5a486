# The knowledge point “Adjacent relationships”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "相邻关系", en: "Adjacent relationships" }
rule:
  - zh: "相邻权利人应当按照有利生产、方便生活、团结互助、公平合理的原则处理相邻关系。"
    en: "Holders of adjacent immovables must deal with each other so as to facilitate production and daily life, in mutual assistance, fairly and reasonably."
    cites: [cc-2020:288]
elements:
  - zh: "法律、法规有规定的依其规定；没有规定的，可以按照当地习惯。"
    en: "Laws and regulations govern; where they are silent, local custom may be followed."
    cites: [cc-2020:289]
effect:
  - zh: "应当为相邻权利人用水、排水提供必要便利，排放自然流水应当尊重自然流向。"
    en: "Neighbours must be given necessary facilities for water use and drainage, and natural water must be drained along its natural course."
    cites: [cc-2020:290]
  - zh: "相邻权利人因通行、建造修缮或者铺设管线必须利用其土地等的，应当提供必要便利。"
    en: "Necessary facilities must be given to a neighbour who has to use the property for passage, building, repairs or laying pipes and cables."
    cites: [cc-2020:291, cc-2020:292]
  - zh: "建造建筑物不得违反工程建设标准，不得妨碍相邻建筑物的通风、采光和日照。"
    en: "Building must not violate construction standards or obstruct a neighbouring building’s ventilation, light or sunlight."
    cites: [cc-2020:293]
  - zh: "不得违反国家规定弃置固体废物或者排放污染物、噪声、光辐射等。"
    en: "Solid waste, pollutants, noise, light and the like must not be discarded or emitted contrary to State regulations."
    cites: [cc-2020:294]
  - zh: "挖掘、建造、铺设管线和安装设备，不得危及相邻不动产的安全。"
    en: "Digging, building, laying pipes and installing equipment must not endanger adjacent property."
    cites: [cc-2020:295]
exceptions:
  - zh: "利用相邻不动产的，应当尽量避免造成损害。"
    en: "One who uses adjacent property must do their best to avoid damage."
    cites: [cc-2020:296]
