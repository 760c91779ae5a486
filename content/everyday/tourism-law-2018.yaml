# Everyday questions and words for the tourism law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
35:
  ask: ["导游强制购物怎么办", "跟团买的东西能退吗"]
  words: "低价团 零团费 自费项目"
  en: ["Can I get a refund for forced shopping on a tour?", "package holiday guide"]
63:
  ask: ["人数不够旅行社取消行程怎么办", "旅行社能私自转团吗"]
  words: "不成团 拼团 退团费"
64:
  ask: ["报了团去不了能换人吗", "旅游名额能转让吗"]
  words: "转名额 跟团"
65:
  ask: ["临时退团能退多少钱", "自己取消旅游团费退吗"]
  words: "退订 扣费"
  en: ["Can I cancel a package tour?", "holiday cancellation refund"]
66:
  ask: ["旅行社什么情况下能让游客退团", "游客得传染病被退团退钱吗"]
  words: "劝退 离团"
67:
  ask: ["台风导致旅游取消能退款吗", "因天气改行程多出的费用谁出"]
  words: "疫情 地震 团费"
  en: ["What if force majeure disrupts a tour?", "holiday cancelled weather refund"]
68:
  ask: ["中途退团回程路费谁出", "旅游中途解约旅行社要送我回去吗"]
  words: "返程机票 离团"
69:
  ask: ["导游擅自改行程怎么办", "旅行社能减少景点吗"]
  words: "行程缩水 改线路"
70:
  ask: ["旅行社违约怎么赔", "被旅行社甩团能要几倍赔偿", "自由活动时受伤旅行社负责吗"]
  words: "酒店降级 跟团 游客"
  en: ["What can I claim from a tour operator?", "package holiday breach stranded injury"]
71:
  ask: ["跟团旅游受伤找谁赔", "地接社出问题组团社负责吗"]
  words: "旅游大巴 景区 酒店"
82:
  ask: ["在国外旅游遇险找谁求助", "游客被救援要自己付钱吗"]
  words: "领事保护 驴友 救援费"
