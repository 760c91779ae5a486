# Everyday questions and words for the law protecting older people’s rights: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
14:
  ask: ["赡养老人包括哪些义务", "儿媳女婿要赡养老人吗"]
  words: "养老 公婆 岳父母"
  en: ["What must children do for elderly parents?", "support care filial duty"]
15:
  ask: ["父母生病医药费子女要出吗", "老人瘫痪谁来照顾"]
  words: "住院费 养老院 失能"
16:
  ask: ["子女霸占老人的房子怎么办", "子女能把老人赶去住破房吗"]
  words: "啃老 私自过户"
17:
  ask: ["老人的地子女要帮着种吗", "子女种父母的地收成归谁"]
  words: "农村养老 责任田"
18:
  ask: ["子女不回家看老人违法吗", "能要求子女定期探望吗"]
  words: "常回家看看 精神赡养 探亲假"
  en: ["Must children visit their elderly parents?", "emotional support visits"]
19:
  ask: ["放弃继承就可以不养老人吗", "子女不给赡养费怎么办"]
  words: "不孝 分家不公 养老钱"
20:
  ask: ["兄弟姐妹签的赡养协议有效吗", "轮流养老要老人同意吗"]
  words: "分家协议 养老协议"
21:
  ask: ["子女能阻止老人再婚吗", "父母再婚后还要赡养吗"]
  words: "黄昏恋 老伴"
22:
  ask: ["子女拿走老人的存款怎么办", "老人处置财产要子女同意吗"]
  words: "啃老 退休金 养老钱"
26:
  ask: ["老人能提前指定监护人吗", "担心失智怎么安排监护"]
  words: "意定监护 老年痴呆 孤寡老人"
