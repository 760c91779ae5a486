# Everyday questions and words for the food safety law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
62:
  ask: ["外卖平台要审查商家资质吗", "网上卖食品要许可证吗"]
  words: "幽灵外卖 无证餐饮"
97:
  ask: ["进口食品没有中文标签合法吗", "进口奶粉必须有中文说明吗"]
  words: "红酒 洋食品"
131:
  ask: ["吃外卖吃坏肚子平台要赔吗", "网购食品有问题找不到商家怎么办"]
  words: "美团 食物中毒"
147:
  ask: ["食品商家钱不够先赔偿还是先交罚款", "违反食品安全法造成损害要赔吗"]
  words: "民事赔偿优先"
148:
  ask: ["买到过期食品怎么赔", "饭菜里吃出异物能赔一千吗", "食品十倍赔偿的条件是什么"]
  words: "退一赔十 假一赔十 变质 发霉 虫子 1000元"
  en: ["What can I claim for unsafe food?", "ten times price expired food poisoning punitive damages"]
