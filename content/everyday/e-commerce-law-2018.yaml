# Everyday questions and words for the e-commerce law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
10:
  ask: ["开网店要办营业执照吗", "微商需要登记吗"]
  words: "代购 淘宝店 工商注册"
  en: ["Does an online seller need a business licence?", "web shop registration"]
17:
  ask: ["网店刷单违法吗", "卖家编造好评合法吗"]
  words: "刷销量 炒信 水军"
18:
  ask: ["购物平台只给个性化搜索结果合法吗", "电商能按我的喜好区别推荐吗"]
  words: "大数据杀熟 算法"
19:
  ask: ["订机票被默认勾选保险合法吗", "网购被捆绑搭售怎么办"]
  words: "加速包 默认购买"
20:
  ask: ["网购的快递丢了谁负责", "卖家不按时发货怎么办"]
  words: "包裹破损 物流 丢件"
  en: ["Who bears the loss of an online order in transit?", "lost parcel late delivery"]
21:
  ask: ["共享单车押金不退怎么办", "网上交的押金怎么退"]
  words: "充电宝 租车"
38:
  ask: ["电商平台对假货要负责吗", "平台没审核商家资质要赔吗"]
  words: "网购 网约车 外卖"
  en: ["When is an e-commerce platform liable to consumers?", "marketplace unsafe goods vetting"]
42:
  ask: ["网店卖仿品怎么让平台下架", "被恶意投诉侵权能索赔吗"]
  words: "通知删除 避风港 商标 盗图"
  en: ["How do I get counterfeits removed from a marketplace?", "notice and takedown intellectual property"]
49:
  ask: ["网购下单后商家能取消订单吗", "标错价商家不发货怎么办"]
  words: "砍单 拍下 付款"
  en: ["When is an online order binding?", "seller cancels order pricing error"]
51:
  ask: ["网购什么时候算收货", "快递没签收算交付吗"]
  words: "驿站 快递柜"
57:
  ask: ["支付账户被盗刷谁赔", "未经我同意的扣款谁负责"]
  words: "支付宝 微信支付"
  en: ["Who bears an unauthorised online payment?", "account fraud e-wallet"]
58:
  ask: ["能要求电商平台先行赔付吗", "网店的消费者保证金怎么用"]
  words: "消保金 垫付"
