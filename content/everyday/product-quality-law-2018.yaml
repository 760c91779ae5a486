# Everyday questions and words for the product quality law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
40:
  ask: ["产品质量不合格商家要退换吗", "买的东西不能用找谁修"]
  words: "三包 保修 售后"
41:
  ask: ["产品爆炸伤人厂家要赔吗", "厂家什么情况下可以免责"]
  words: "自燃 无过错责任 发展风险"
  en: ["What defences does a manufacturer have?", "strict product liability development risks"]
42:
  ask: ["卖三无产品伤了人商家要赔吗", "商家说不出厂家谁负责"]
  words: "经销商 进货来源"
43:
  ask: ["被缺陷产品弄伤找厂家还是商家", "商家赔了能找厂家追偿吗"]
  words: "产品责任 索赔"
44:
  ask: ["产品伤人能赔哪些项目", "电器起火烧了家怎么赔"]
  words: "误工费 医药费"
45:
  ask: ["产品缺陷索赔的时效多久", "用了十年的产品出事还能索赔吗"]
  words: "起诉期限 两年"
  en: ["What is the time limit for a product liability claim?", "limitation ten-year longstop"]
46:
  ask: ["什么是产品缺陷", "怎么认定产品有缺陷"]
  words: "国标 安全隐患"
  en: ["When is a product defective?", "unreasonable danger safety standard"]
