# The knowledge point “Product liability”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "产品责任", en: "Product liability" }
rule:
  - zh: "产品缺陷造成他人损害的，生产者应当承担侵权责任。"
    en: "A manufacturer is liable in tort for damage caused by a defect in its product."
    cites: [cc-2020:1202]
elements:
  - zh: "缺陷指危及人身、他人财产安全的不合理危险；有相关国家、行业安全标准的，指不符合该标准。"
    en: "A defect is an unreasonable danger to persons or other property or, where a national or industry safety standard exists, failure to meet it."
    cites: [product-quality-law-2018:46]
  - zh: "买受人可以请求赔偿的财产损害包括缺陷产品本身的损害。"
    en: "A buyer’s recoverable property damage includes damage to the defective product itself."
    cites: [tort-1-2024:19]
effect:
  - zh: "被侵权人可以向生产者或者销售者索赔；赔偿者可以向造成缺陷的生产者或者因过错造成缺陷的销售者追偿。"
    en: "The victim may claim against manufacturer or seller; whoever pays has recourse against the manufacturer that caused the defect or the seller whose fault did."
    cites: [cc-2020:1203]
  - zh: "因运输者、仓储者等第三人过错造成缺陷的，生产者、销售者赔偿后可以追偿。"
    en: "After paying, they have recourse against a carrier, warehouser or other third person whose fault caused the defect."
    cites: [cc-2020:1204]
  - zh: "流通后发现缺陷的，应当及时停售、警示、召回；补救不及时或者不力的，对扩大的损害也应负责。"
    en: "On finding a defect after circulation they must promptly stop sales, warn or recall, and are liable for further damage from late or ineffective measures."
    cites: [cc-2020:1206(1)]
  - zh: "明知缺陷仍生产、销售或者未有效补救，造成死亡或者健康严重损害的，可以请求惩罚性赔偿。"
    en: "Punitive damages lie where knowingly making or selling a defective product, or failing to take effective remedial measures, causes death or serious harm to health."
    cites: [cc-2020:1207]
exceptions:
  - zh: "生产者证明未投入流通、流通时缺陷尚不存在或者当时科技水平不能发现的，不承担赔偿责任。"
    en: "A manufacturer is not liable if it proves that it did not circulate the product, or that the defect did not then exist or was undiscoverable by the science of the time."
    cites: [product-quality-law-2018:41(2)]
