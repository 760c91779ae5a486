# Everyday questions and search words for the provisions of prepaid-2025: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["不记名的卡能起诉商家吗", "卡不是我的名字能维权吗"]
  words: "购物卡 会员卡 储值卡 没签合同 原告资格"
  en: ["gift card holder standing"]
3:
  ask: ["给孩子报班退费以谁名义起诉", "孩子在培训班受伤谁当原告"]
  words: "培训班 早教 家长起诉 课时费 原告资格"
  en: ["parent sues for child’s course fees"]
4:
  ask: ["商家说执照是借给别人用的还要负责吗", "实际老板另有其人找谁退卡"]
  words: "借执照 挂靠 挂名 实际经营者 办卡"
  en: ["borrowed business licence prepaid"]
5:
  ask: ["加盟店倒闭能找总部退卡吗", "连锁店办的卡别的门店不认怎么办"]
  words: "加盟店 连锁 品牌方 总部 通用卡"
  en: ["franchise closed prepaid card"]
6:
  ask: ["商场里的店跑路商场要赔吗", "商场没查租户执照有责任吗"]
  words: "商场责任 店铺跑路 无照经营 出租柜台 办卡"
  en: ["shopping mall tenant absconds"]
7:
  ask: ["健身房倒闭不清算能找股东吗", "店关了没清算预付款找谁"]
  words: "倒闭 闭店 股东责任 职业闭店人 清算义务"
  en: ["gym closure liquidation duty"]
8:
  ask: ["办卡没签合同说法不一听谁的", "会员卡约定不清怎么解释"]
  words: "口头承诺 没合同 办卡 有利解释 充值"
  en: ["prepaid terms unclear consumer"]
9:
  ask: ["办卡写着概不退款有效吗", "不许转卡丢卡不补合法吗"]
  words: "霸王条款 概不退费 不得转让 丢卡不补 高额仲裁费"
  en: ["no refund clause membership card"]
10:
  ask: ["孩子偷偷充值游戏能退吗", "未成年人自己办的卡有效吗"]
  words: "游戏充值 未成年退款 氪金 熊孩子 办卡"
  en: ["child in-game top-up refund"]
11:
  ask: ["健身卡转给别人要商家同意吗", "不限次的卡能几个人轮流用吗"]
  words: "转卡 转让费 过户 年卡 共用卡"
  en: ["transfer gym membership"]
12:
  ask: ["办卡后商家涨价怎么办", "充值后服务缩水能要求按原来的吗"]
  words: "涨价 缩水 加价 降级 会员卡"
  en: ["price rise after prepayment"]
13:
  ask: ["健身房搬走了能退卡吗", "店换老板能退费吗", "生病不能去了能退卡吗"]
  words: "退卡 迁店 转店 换老板 怀孕 退费"
  en: ["cancel membership relocation illness"]
14:
  ask: ["刚办的卡后悔了七天内能退吗", "体验过再办卡还能无理由退吗"]
  words: "七天冷静期 7天 冲动消费 退卡 后悔权"
  en: ["prepaid seven-day cooling-off"]
15:
  ask: ["退卡能退多少钱", "退费时商家能扣销售提成吗"]
  words: "退余额 退卡 提成 手续费 培训退费"
  en: ["refund unused balance"]
16:
  ask: ["退预付款利息按什么算", "商家原因退卡有利息吗"]
  words: "LPR 存款利率 退卡利息 资金监管 退费"
  en: ["prepaid refund interest rate"]
17:
  ask: ["退卡的利息从哪天起算", "预付款利息从付款还是解约时算"]
  words: "起息日 退卡利息 解约日 退费 利息起算"
  en: ["prepaid refund interest start"]
18:
  ask: ["商家原因退卡已消费的按原价扣吗", "充一千送五百退款怎么算"]
  words: "充值赠送 折扣价 赠送金 退卡计算 原价扣费"
  en: ["refund discounted price bonus credit"]
19:
  ask: ["自己要退课已上的按原价扣合理吗", "商家的原价虚高怎么办"]
  words: "原价扣费 单次价 退课 虚标原价 个人原因"
  en: ["consumer cancels full price deduction"]
20:
  ask: ["按原价算退卡还要倒贴钱吗", "商家让补差价合法吗"]
  words: "倒贴 补差价 倒欠 原价扣费 退卡"
  en: ["no top-up on cancellation"]
21:
  ask: ["退卡时赠品要还吗", "送的课时退费时要扣钱吗"]
  words: "赠课 赠品 赠送项目 折价 退费"
  en: ["free gifts on refund"]
22:
  ask: ["年卡没到期退费怎么算", "自己没去过期了能退吗"]
  words: "年卡 季卡 按剩余天数 过期 停业"
  en: ["annual pass pro rata refund"]
23:
  ask: ["商家卷款跑路能要惩罚性赔偿吗", "闭店失联不退钱算诈骗吗"]
  words: "跑路 卷款 退一赔三 职业闭店 失联"
  en: ["trader absconds punitive damages"]
24:
  ask: ["卡过期了余额还能用吗", "会员卡丢了能补办吗"]
  words: "过期卡 余额作废 补卡 激活 储值卡"
  en: ["expired lost prepaid card balance"]
25:
  ask: ["消费记录在商家手里不给怎么办", "证明不了卡里余额怎么起诉"]
  words: "余额证明 会员系统 证据妨碍 上课记录 举证难"
  en: ["trader withholds account records"]
