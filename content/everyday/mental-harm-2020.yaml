# Everyday questions and search words for the provisions of mental-harm-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["什么情况能要精神损失费", "珍贵纪念品被毁能要精神赔偿吗"]
  words: "精神损失费 遗物 婚礼录像 老照片 骨灰盒"
  en: ["emotional distress sentimental items"]
2:
  ask: ["孩子被人抱走能要精神赔偿吗", "医院抱错孩子能索赔吗"]
  words: "抱错 拐走 骨肉分离 监护权 精神损失费"
  en: ["child taken emotional distress"]
3:
  ask: ["去世的亲人被侮辱能索赔吗", "遗体骨灰被损毁能要精神赔偿吗"]
  words: "骨灰 挖坟 侮辱死者 逝者名誉 精神损失费"
  en: ["desecration remains defaming the dead"]
4:
  ask: ["公司能要精神损失费吗", "企业名誉受损有精神赔偿吗"]
  words: "公司 企业名誉 商誉 精神损失费 单位"
  en: ["company cannot claim distress"]
5:
  ask: ["精神损失费一般赔多少", "精神赔偿数额怎么定"]
  words: "精神损失费 抚慰金标准 酌定 赔偿金额 考量因素"
  en: ["amount of non-pecuniary damages"]
