# Everyday questions and search words for the provisions of online-consumer-1-2022: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["签收即视为质量合格有效吗", "最终解释权归商家合法吗"]
  words: "霸王条款 最终解释权 网购 签收不退 禁止投诉"
  en: ["unfair online shopping terms"]
2:
  ask: ["定制商品承诺七天无理由能反悔吗", "生鲜标了无理由退货却不给退怎么办"]
  words: "七天无理由 定制 生鲜 数字商品 商家承诺"
  en: ["seven-day return promise custom goods"]
3:
  ask: ["拆了包装还能七天无理由退货吗", "商家说拆封不退合法吗"]
  words: "拆封不退 七天无理由 开箱 二次销售 网购退货"
  en: ["opened package return cooling-off"]
4:
  ask: ["平台自营商品有问题找谁", "标着自营其实是第三方平台负责吗"]
  words: "自营 京东 假自营 电商平台 误导标识"
  en: ["marketplace own-brand seller liability"]
5:
  ask: ["客服让我微信付款出问题店铺认吗", "没走平台付款还能找商家吗"]
  words: "私下转账 加微信 线下交易 绕开平台 客服"
  en: ["off-platform payment seller liability"]
6:
  ask: ["网店转让了出问题找原店主吗", "实际卖家和注册人不一样告谁"]
  words: "网店转让 淘宝店 店铺过户 原店主 账号买卖"
  en: ["online shop sold without notice"]
7:
  ask: ["闲鱼买到假货能退一赔三吗", "二手平台的职业卖家算经营者吗"]
  words: "闲鱼 转转 职业卖家 闲置 二手交易"
  en: ["second-hand platform trader"]
8:
  ask: ["赠品有质量问题伤了人商家赔吗", "免费送的就不负责吗"]
  words: "赠品 抽奖 加价购 买一送一 免费免责"
  en: ["free gift prize defective"]
9:
  ask: ["刷单合同有效吗", "花钱买好评对方没做能起诉吗"]
  words: "刷单 刷好评 刷流量 水军 炒信"
  en: ["fake reviews brushing contract"]
10:
  ask: ["商家承诺假一赔十算数吗", "承诺的赔偿比法律高能照赔吗"]
  words: "假一赔十 假一罚万 假货 商家承诺 网购"
  en: ["tenfold refund promise counterfeit"]
11:
  ask: ["店铺主播虚假宣传商家赔吗", "商家自播夸大功效找谁"]
  words: "直播带货 店播 主播 夸大宣传 商家自播"
  en: ["livestream false advertising shop"]
12:
  ask: ["直播间买到假货能告主播吗", "直播间没标明卖家谁负责"]
  words: "直播带货 带货主播 网红 小黄车 MCN"
  en: ["influencer liable as seller"]
13:
  ask: ["直播平台自己卖的货有问题谁负责", "平台官方直播间算销售者吗"]
  words: "平台自营 官方直播间 直播带货 抖音 快手"
  en: ["livestream platform own sales"]
14:
  ask: ["平台给不出主播信息能让平台赔吗", "直播间跑路找谁"]
  words: "主播跑路 先行赔付 实名信息 直播带货 卖家失联"
  en: ["platform cannot identify streamer"]
15:
  ask: ["直播间无证卖食品平台担责吗", "平台没审核食品许可证怎么办"]
  words: "三无食品 无证经营 直播带货 资质审核 自制食品"
  en: ["unlicensed food livestream platform"]
16:
  ask: ["平台明知直播间卖假货不管要赔吗", "多次举报平台不处理有责任吗"]
  words: "平台责任 放任 举报不处理 直播售假 连带"
  en: ["platform knew of harmful livestream"]
17:
  ask: ["主播明知是假货还带货要赔吗", "网红推广问题产品有连带责任吗"]
  words: "带货翻车 明星带货 知假卖假 网红 代言"
  en: ["influencer promotes unsafe goods"]
18:
  ask: ["外卖店没证吃坏肚子平台赔吗", "外卖平台没审核商家要连带吗"]
  words: "幽灵外卖 美团 饿了么 无证餐饮 食物中毒"
  en: ["takeaway platform unlicensed restaurant"]
19:
  ask: ["外卖是别家代做的出问题找谁", "商家转单能免责吗"]
  words: "转单 代加工 幽灵厨房 外卖 蛋糕转单"
  en: ["ghost kitchen outsourced order"]
