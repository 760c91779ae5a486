# The knowledge point “Compensation for personal injury”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "人身损害赔偿", en: "Compensation for personal injury" }
rule:
  - zh: "造成人身损害的，应当赔偿医疗费、护理费、交通费、营养费等合理费用和误工收入；致残的另赔辅助器具费和残疾赔偿金，致死的另赔丧葬费和死亡赔偿金。"
    en: "Compensation covers reasonable medical, nursing, transport, nutrition and like costs and lost earnings, with assistive devices and disability compensation for disability, and funeral costs and death compensation for death."
    cites: [cc-2020:1179]
elements:
  - zh: "被侵权人死亡的，其近亲属有权请求赔偿。"
    en: "If the victim dies, close relatives may claim."
    cites: [cc-2020:1181(1)]
  - zh: "误工费按误工时间和收入确定；有固定收入的，按实际减少的收入计算。"
    en: "Lost earnings depend on time off work and income, and for a fixed income are the actual reduction."
    cites: [personal-injury-2022:7(1), personal-injury-2022:7(3)]
effect:
  - zh: "残疾赔偿金根据伤残程度，按受诉法院所在地上一年度城镇居民人均可支配收入计算二十年；死亡赔偿金按同一标准和年限计算。"
    en: "Death compensation is 20 years of the previous year’s urban per capita disposable income where the court sits; disability compensation is the same, scaled to the disability."
    cites: [personal-injury-2022:12(1), personal-injury-2022:15]
  - zh: "丧葬费为受诉法院所在地上一年度职工月平均工资的六个月总额。"
    en: "Funeral costs are six months of the previous year’s average wage where the court sits."
    cites: [personal-injury-2022:14]
  - zh: "被扶养人生活费计入残疾赔偿金或者死亡赔偿金。"
    en: "Dependants’ living expenses are added into disability or death compensation."
    cites: [personal-injury-2022:16]
exceptions:
  - zh: "六十周岁以上的，年龄每增加一岁减少一年；七十五周岁以上的按五年计算。"
    en: "The 20 years fall by one for each year of age over 60, and are five from age 75."
    cites: [personal-injury-2022:12(1), personal-injury-2022:15]
  - zh: "应参加工伤保险的单位的劳动者因工伤向单位索赔的，按工伤保险处理；第三人侵权的，仍可向第三人索赔。"
    en: "A work injury claim against an employer required to carry work injury insurance goes through that scheme; a third-party tortfeasor may still be sued."
    cites: [personal-injury-2022:3]
