# Everyday questions and words for the consumer protection law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
7:
  ask: ["消费者的安全权是什么", "商品和服务必须保证安全吗"]
  words: "安全保障权 顾客"
8:
  ask: ["商家不告诉真实价格和成分合法吗", "消费者知情权包括什么"]
  words: "隐瞒 顾客 保质期"
9:
  ask: ["商家能强迫我买指定的东西吗", "消费者有自主选择权吗"]
  words: "捆绑销售 搭售"
10:
  ask: ["遇到强买强卖怎么办", "什么是公平交易权"]
  words: "强制消费 缺斤少两 宰客"
11:
  ask: ["消费受到损害能索赔吗", "消费者有求偿权吗"]
  words: "顾客 维权"
18:
  ask: ["在商场餐厅摔伤商家有责任吗", "有危险的商品没有警示怎么办"]
  words: "酒店 超市 地滑 顾客受伤"
19:
  ask: ["商品有安全隐患商家要召回吗", "召回的费用谁出"]
  words: "汽车召回 下架"
20:
  ask: ["商家夸大宣传违法吗", "商店不标价格合法吗"]
  words: "虚假宣传 误导 夸大功效"
22:
  ask: ["商家不给开发票怎么办", "买东西能要小票吗"]
  words: "收据 拒开发票"
  en: ["Must a shop give me a receipt?", "invoice fapiao"]
23:
  ask: ["新车家电半年内出问题谁举证", "买的东西和广告不一样怎么办"]
  words: "举证责任倒置 货不对板 处理品"
  en: ["Who must prove a fault in a new car or appliance?", "six months burden of proof"]
24:
  ask: ["买的东西有质量问题能退货吗", "质量问题退换货运费谁出", "实体店买的东西坏了能换吗"]
  words: "三包 保修 退款 售后"
  en: ["Can I return faulty goods?", "refund repair replacement warranty"]
25:
  ask: ["网购七天无理由退货怎么规定", "哪些商品不能无理由退货", "不喜欢退货运费谁出"]
  words: "7天 后悔权 淘宝 定制 生鲜"
  en: ["Can I return something bought online?", "seven-day cooling-off distance selling refund"]
26:
  ask: ["商家写概不退换有效吗", "最终解释权归本店合法吗"]
  words: "霸王条款 谢绝自带酒水 免责声明"
  en: ["Are unfair terms binding on consumers?", "small print no refunds notice"]
27:
  ask: ["超市怀疑我偷东西能搜身吗", "店员辱骂顾客违法吗"]
  words: "翻包 保安 扣留"
29:
  ask: ["商家泄露顾客信息怎么办", "商家总发广告短信合法吗"]
  words: "手机号 会员信息 垃圾短信"
39:
  ask: ["消费纠纷怎么维权", "被商家坑了去哪里投诉"]
  words: "12315 消协 市场监管局"
  en: ["How do I complain about a trader?", "consumer dispute complaint association"]
40:
  ask: ["商品出问题找商家还是厂家", "卖家让我找厂家赔合理吗"]
  words: "推诿 经销商 索赔对象"
41:
  ask: ["商家被合并了找谁赔", "原来的企业分立后向谁索赔"]
  words: "重组 消费维权"
42:
  ask: ["店家借用别人的营业执照找谁赔", "出借执照要赔顾客吗"]
  words: "借照 挂靠"
43:
  ask: ["展会上买到假货找谁", "商场专柜撤了找谁赔"]
  words: "撤柜 摊位 主办方"
44:
  ask: ["网购被骗平台要赔吗", "网店卖家找不到了怎么办"]
  words: "淘宝 拼多多 电商 先行赔付"
  en: ["Is an online marketplace liable for its sellers?", "platform shopping seller disappeared"]
45:
  ask: ["被虚假广告骗了找谁赔", "明星代言的产品害人要担责吗"]
  words: "网红 保健品 带货"
  en: ["Who is liable for false advertising?", "misleading advert endorser"]
48:
  ask: ["商家拖着不给退换怎么办", "商家缺斤少两要承担什么责任"]
  words: "过期 货不对板 拒绝售后"
49:
  ask: ["消费时受伤能赔哪些费用", "美容做伤了商家赔什么"]
  words: "误工费 医药费 顾客"
50:
  ask: ["被商家侮辱能要求道歉吗", "商家侵犯顾客个人信息要赔吗"]
  words: "辱骂 诬陷偷窃"
51:
  ask: ["被超市搜身能要精神损失费吗", "顾客被羞辱能要精神赔偿吗"]
  words: "抚慰金 当众辱骂"
52:
  ask: ["干洗店洗坏衣服怎么赔", "商家弄坏我的东西怎么办"]
  words: "退款 修坏 顾客财物"
53:
  ask: ["办了卡商家不提供服务能退钱吗", "健身房关门预付款怎么退"]
  words: "会员卡 充值 储值卡 跑路"
  en: ["Can I get a prepayment back?", "gym membership prepaid card refund"]
54:
  ask: ["被认定不合格的商品能退吗", "抽检不合格商家不退货怎么办"]
  words: "质检 劣质"
55:
  ask: ["买到假货怎么赔偿", "退一赔三的条件是什么", "商家欺诈最低赔多少"]
  words: "假一赔三 三倍赔偿 500元 以次充好 翻新机"
  en: ["What damages can I claim for consumer fraud?", "triple treble punitive damages fake counterfeit goods"]
