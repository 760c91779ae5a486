# The knowledge point “Rights to use construction land and house sites”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "建设用地使用权与宅基地使用权", en: "Rights to use construction land and house sites" }
rule:
  - zh: "建设用地使用权人有权占有、使用国有土地并取得收益，在其上建造建筑物。"
    en: "The holder of a right to use construction land may possess, use, benefit from and build on State-owned land."
    cites: [cc-2020:344]
  - zh: "宅基地使用权人有权占有、使用集体土地建造住宅及附属设施。"
    en: "The holder of a right to use a house site may possess and use collective land to build a dwelling and its facilities."
    cites: [cc-2020:362]
elements:
  - zh: "建设用地使用权以出让或者划拨等方式设立，自登记时设立；经营性用地应当公开竞价出让。"
    en: "The construction land right arises on registration, by means such as grant or allocation; land for business use must be granted by public bidding."
    cites: [cc-2020:347(1), cc-2020:347(2), cc-2020:349]
  - zh: "农村村民一户只能拥有一处宅基地。"
    en: "A rural household may have only one house site."
    cites: [land-law-2019:62(1)]
effect:
  - zh: "建设用地使用权与地上建筑物在转让、互换、出资或者赠与时一并处分。"
    en: "The construction land right and the buildings on it pass together on transfer, exchange, capital contribution or gift."
    cites: [cc-2020:356, cc-2020:357]
  - zh: "住宅建设用地使用权期满自动续期，续期费用依法律、行政法规办理。"
    en: "A right to residential construction land renews automatically, with fees as laws and administrative regulations provide."
    cites: [cc-2020:359(1)]
exceptions:
  - zh: "因公共利益提前收回建设用地的，应当补偿地上不动产并退还相应出让金。"
    en: "If construction land is taken back early in the public interest, the immovables on it must be compensated and the corresponding grant fee refunded."
    cites: [cc-2020:358]
  - zh: "村民出卖、出租、赠与住宅后再申请宅基地的，不予批准。"
    en: "A villager who sells, lets or gives away the dwelling is not granted another house site."
    cites: [land-law-2019:62(5)]
