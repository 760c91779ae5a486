# Everyday questions and search words for the provisions of betrothal-gifts-2024: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["借结婚索要钱财能要回吗", "收了彩礼就跑怎么办"]
  words: "骗婚 天价彩礼 闪婚闪离 婚托 索要彩礼"
  en: ["bride price marriage scam"]
3:
  ask: ["恋爱期间的转账红包算彩礼吗", "三金和改口费算彩礼吗"]
  words: "三金 改口费 见面礼 520红包 恋爱花费 聘礼"
  en: ["what counts as bride price gifts"]
4:
  ask: ["要彩礼能告女方父母吗", "男方父母能当原告吗"]
  words: "婚约财产 退婚 女方父母 诉讼主体 退彩礼"
  en: ["bride price suit parents parties"]
5:
  ask: ["结婚不久离婚彩礼能退吗", "领证一起生活后彩礼还退不退", "多少算高额彩礼"]
  words: "彩礼返还 退彩礼 闪离 天价彩礼 陪嫁 返还比例"
  en: ["bride price refund after divorce"]
6:
  ask: ["没领证但同居了彩礼退多少", "办了酒生了孩子分手要退彩礼吗"]
  words: "彩礼返还 退彩礼 没领证 同居 流产 订婚"
  en: ["bride price refund cohabitation unmarried"]
