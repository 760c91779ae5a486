# Everyday questions and words for the consumer protection regulation: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
7:
  ask: ["赠品有质量问题商家负责吗", "在店里遇险商家要救助吗"]
  words: "奖品 试用装 免费"
9:
  ask: ["大数据杀熟违法吗", "商家刷单删差评合法吗"]
  words: "价格歧视 假好评 同物不同价"
10:
  ask: ["会员自动续费没提醒怎么办", "商家标价不清楚合法吗"]
  words: "连续包月 自动扣费 价格刺客"
  en: ["Must a business warn me before auto-renewal?", "subscription recurring charge"]
11:
  ask: ["商家强制搭售合法吗", "不消费不让走怎么办"]
  words: "捆绑销售 套餐 强买强卖"
12:
  ask: ["商家承诺假一赔十要兑现吗", "宣传时答应的不兑现怎么办"]
  words: "保价 口头承诺 促销"
13:
  ask: ["网店必须公开真实名称吗", "不知道实际商家是谁怎么办"]
  words: "店名 会销 商家信息"
14:
  ask: ["直播间买到假货怎么维权", "平台要提供主播信息吗"]
  words: "直播带货 抖音 网红"
  en: ["Who answers for livestream sales?", "influencer shopping platform"]
16:
  ask: ["游戏公司要限制孩子充值吗", "未成年人玩网游有什么限制"]
  words: "防沉迷 氪金 实名认证"
17:
  ask: ["商家规定不能退订有效吗", "商家能限制我起诉吗"]
  words: "霸王条款 用户协议"
18:
  ask: ["三包期从哪天开始算", "换货后保修期重新算吗", "退货按什么价格退钱"]
  words: "质保期 维修时间 折旧费"
19:
  ask: ["拆封了还能七天无理由退货吗", "商家自己标不支持退货有效吗"]
  words: "开箱 试用 网购 二次销售"
  en: ["Can I return an online purchase after opening it?", "unboxed packaging return"]
20:
  ask: ["商家不退押金怎么办", "退押金能设门槛吗"]
  words: "共享单车 租车 保证金"
21:
  ask: ["商家关店要提前通知吗", "门店搬走要提前多久公告"]
  words: "闭店 跑路 歇业"
22:
  ask: ["预付卡没用完商家关门怎么办", "办卡后商家涨价能退吗"]
  words: "健身房 美容院 培训机构 充值 跑路"
  en: ["What if a shop closes with my prepaid balance?", "stored value membership refund"]
23:
  ask: ["扫码点餐强制要手机号合法吗", "商家能强制收集人脸吗"]
  words: "小程序 强制关注 过度索权"
24:
  ask: ["总接到推销电话怎么办", "营销短信退订不了怎么办"]
  words: "骚扰电话 垃圾短信 广告"
27:
  ask: ["职业打假人靠投诉牟利合法吗", "恶意举报商家可以吗"]
  words: "职业索赔 滥用投诉"
46:
  ask: ["投诉商家多久有答复", "向市场监管局投诉要提供什么"]
  words: "12315 处理期限"
49:
  ask: ["标签有小瑕疵能退一赔三吗", "调包造假索赔有什么后果"]
  words: "职业打假 碰瓷 三倍赔偿"
