# Everyday questions and words for articles 595 to 702 of the Civil Code: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
595:
  ask: ["什么是买卖合同", "一手交钱一手交货算不算买卖合同关系", "微信上下单买东西构成买卖合同吗", "买卖合同有哪些法律特征"]
  words: "买东西 卖东西 买家 卖家 购销合同 购物 网购 供货 双务有偿"
  en: ["What is a sales contract?", "Does ordering goods and paying for them count as a contract of sale?", "sale of goods purchase agreement buyer seller definition"]
596:
  ask: ["买卖合同应该写哪些内容", "签购销合同要注意哪些条款", "采购合同的主要条款有哪些", "二手车买卖协议怎么写才完整"]
  words: "购销合同 采购合同 供货协议 订货单 范本 模板 必备条款 怎么写"
  en: ["What should a sales contract contain?", "Which terms go in a purchase order?", "purchase agreement clauses template price quantity checklist"]
597:
  ask: ["卖家把别人的东西卖给我，合同有效吗", "卖房的人不是房主，过不了户怎么办", "无权处分的买卖，买方能解除合同要违约金吗", "国家禁止转让的东西可以买卖吗", "没经共有人同意卖房无法过户，要赔买家吗"]
  words: "无权处分 出卖他人之物 不是房主 无法过户 擅自卖房 退款 禁止流通物 限制流通物"
  en: ["What if the seller did not own what he sold me?", "Can I cancel when the seller cannot pass title?", "no title unauthorised sale nemo dat someone else’s property restricted goods"]
598:
  ask: ["付了钱卖家不发货怎么办", "房子交了但卖家不配合过户怎么办", "卖方的主要义务是什么", "买车付清款后能要求对方交车过户吗"]
  words: "不发货 不交货 不过户 交房 交车 提单 提货单 卖家义务 主给付义务"
  en: ["What must a seller do once I have paid?", "Can I make the seller hand over the goods and transfer title?", "non-delivery transfer of ownership bill of lading seller’s duty"]
599:
  ask: ["买车后4S店不给合格证怎么办", "卖家不开发票可以要求他给吗", "买设备没给说明书和保修卡能要吗", "卖方交货时要附哪些单证资料"]
  words: "发票 合格证 说明书 保修卡 质检报告 原产地证明 随车资料 从给付义务"
  en: ["Must the seller give me an invoice and manual?", "The dealer will not hand over the car’s certificate, what can I do?", "receipt paperwork warranty card certificate of origin documents"]
600:
  ask: ["买了一幅画，版权也归我吗", "买了正版软件能复制给别人卖吗", "买下产品是不是就取得了专利", "卖出作品原件后著作权归谁"]
  words: "版权 著作权 专利 商标 软件 字画 原件 复制"
  en: ["Do I get the copyright when I buy a painting?", "Does buying software give me its intellectual property?", "copyright patent artwork IP rights purchase"]
601:
  ask: ["卖家没按约定时间发货算违约吗", "合同写一个月内交货，哪天送都可以吗", "开发商应当什么时候交房", "卖方在交货期内提早送货行不行"]
  words: "交货期 发货时间 逾期交货 延期交房 迟迟不发货 按时交货 工期货期 提车时间"
  en: ["When must the seller deliver?", "Can the seller deliver on any day of the agreed period?", "delivery date late shipment deadline delivery window"]
602:
  ask: ["合同没写交货时间怎么办", "没约定发货日期，我能随时催卖家发货吗", "订车合同没写提车日期如何确定", "交货期约定不清按什么处理"]
  words: "没写交货期 发货日期 催发货 随时要求 准备时间 尽快交货 提车日期 约定不明"
  en: ["What if no delivery date was agreed?", "Can I demand delivery at any time if the contract is silent?", "no deadline unspecified delivery time reasonable time"]
603:
  ask: ["没约定交货地点应该在哪里交货", "是卖家送货上门还是买家自提", "卖方把货交给物流公司算交货了吗", "不需要运输的货物去哪里提"]
  words: "交货地 送货上门 自提 代办托运 物流 快递 提货地点 仓库"
  en: ["Where must goods be delivered if no place was agreed?", "Must the seller bring the goods or do I collect them?", "place of delivery pick-up first carrier place of business"]
604:
  ask: ["货物交付前损坏了损失谁承担", "买的房子交房后失火，损失算谁的", "网购的东西没收到就丢了谁负责", "买卖合同的风险什么时候转移", "付了钱还没提车，车被水淹了算谁的"]
  words: "风险转移 风险负担 交付主义 货物损坏 丢失 火灾 意外 签收前 签收后"
  en: ["Who bears the loss if goods are destroyed before delivery?", "When does risk pass to the buyer?", "passing of risk accidental loss damage fire handover"]
605:
  ask: ["买家要求推迟发货，期间货坏了谁承担", "因买方原因没能按时交货，风险归谁", "买方没准备好场地导致交不了货，货被烧了算谁的", "买家拖延造成延期交付要担风险吗"]
  words: "买家拖延 推迟交货 延期发货 买方违约 风险提前转移 货损 受领迟延 通知暂缓"
  en: ["Who bears the loss when the buyer delays delivery?", "I asked the seller to postpone and the goods were damaged, who pays?", "buyer’s delay postponed delivery risk of loss"]
606:
  ask: ["买了正在运输途中的货，路上损坏谁负责", "路货买卖的风险何时转移", "海上运输中的货物转卖后沉船算谁的", "在途货物签合同后灭失还要付款吗"]
  words: "路货买卖 在途货物 运输途中 转卖 海运 沉船 签约即转移 风险负担"
  en: ["Who bears the risk for goods sold while in transit?", "I bought cargo already at sea and it sank, must I pay?", "goods afloat en route resale cargo risk"]
607:
  ask: ["卖家把货交给物流后丢了谁承担", "代办托运的货路上损坏算买家还是卖家的", "货交第一承运人后风险归谁", "按买方要求送到指定货运站后货没了还要付钱吗"]
  words: "货交承运人 代办托运 物流丢货 货运站 发货后 运输风险 托运部 途中损坏"
  en: ["Who bears the loss after the seller hands goods to the carrier?", "The freight company lost my order, do I still owe the seller?", "shipment contract lost in shipping first carrier risk"]
608:
  ask: ["货送到了买家不收，坏了谁负责", "买方到期不来提货，货被偷了算谁的", "买家无故拒收后的风险谁承担", "通知提货不来取，水果烂了还要付款吗"]
  words: "不提货 无故拒收 不收货 逾期提货 受领迟延 腐烂 被盗 风险转移"
  en: ["Who bears the loss if the buyer fails to collect?", "Goods spoiled after the buyer refused to take them, who pays?", "uncollected goods failure to take delivery risk"]
609:
  ask: ["货交了但没给合格证，损坏风险归谁", "卖家没给发票，东西丢了能让卖家承担吗", "单证资料没移交影响风险转移吗", "提了车没拿到手续，车毁了算谁的"]
  words: "发票 合格证 说明书 手续未交 资料不全 风险转移 货已交付 随货文件"
  en: ["Does risk pass if the seller has not given me the documents?", "Goods were destroyed before I got the paperwork, whose loss is it?", "missing papers certificate invoice passing of risk"]
610:
  ask: ["买的东西质量太差根本不能用，可以退货吗", "货物严重不合格能拒收吗", "因质量问题拒收后货坏了谁承担", "新车有严重质量问题能解除合同退车吗", "房屋质量不合格没法住能退房吗"]
  words: "退货 退款 拒收 退车 退房 严重质量问题 无法使用 根本违约 残次品"
  en: ["Can I reject goods that are too defective to use?", "Who bears the risk after I refuse faulty goods?", "return refund rejection faulty fundamental breach lemon"]
611:
  ask: ["货物风险已归我，还能追究卖家违约吗", "货在路上毁了，卖家迟发货的责任还要负吗", "风险负担和违约责任是什么关系", "收到的货本就不合格后来又被烧了还能索赔吗"]
  words: "风险转移 违约索赔 迟发货 货不对板 货物烧毁 互不影响 买家担风险 追责"
  en: ["Can I still sue for breach after risk has passed to me?", "Does loss of the goods excuse the seller’s earlier default?", "risk of loss breach claim preserved damages"]
612:
  ask: ["买的二手车被别人抵押过，卖家要负责吗", "什么是权利瑕疵担保", "买到的东西被第三人追讨怎么办", "卖家要保证货物没有产权纠纷吗"]
  words: "权利瑕疵 抵押车 产权纠纷 被查封 赃物 被拖走 产权清晰 第三人追索"
  en: ["Must the seller guarantee that nobody else has rights in the goods?", "The car I bought turns out to be mortgaged, is the seller liable?", "warranty of title encumbrance lien clear title"]
613:
  ask: ["明知是抵押车还买，被拖走能找卖家吗", "买房时知道有抵押，卖家还担责吗", "什么情况下卖方不负权利瑕疵担保责任", "事先知道货物有别人的份还能索赔吗"]
  words: "明知 抵押车 知情购买 权利瑕疵 卖家免责 自担风险 产权有争议 已告知"
  en: ["Is the seller liable if I knew the car was mortgaged?", "Can I complain about a third party’s rights I knew of when buying?", "buyer’s knowledge known encumbrance warranty of title excluded"]
614:
  ask: ["发现买的房子有抵押，可以暂停付尾款吗", "有人说货是他的，我能先不付款吗", "买方什么时候可以中止付款", "卖家提供担保后我还能扣着货款吗"]
  words: "暂停付款 扣尾款 拒付货款 产权纠纷 抵押 查封 权利瑕疵 止付"
  en: ["Can I withhold payment if someone else claims the goods?", "May I hold back the balance on finding a mortgage on the house?", "suspend payment title dispute adverse claim security"]
615:
  ask: ["收到的货和商家描述不一样怎么办", "卖家交的货要达到什么质量", "产品达不到说明书写的性能算违约吗", "什么是物的瑕疵担保责任"]
  words: "货不对板 描述不符 以次充好 参数不符 质量标准 产品说明 瑕疵担保 假货"
  en: ["Must goods match the seller’s description?", "What quality must the seller deliver?", "not as described specification conformity express warranty"]
616:
  ask: ["合同没写质量标准按什么算", "买货没约定质量，怎么判断合不合格", "质量约定不清适用国标还是行业标准", "口头订货没说品质要求怎么办"]
  words: "国标 行业标准 通常标准 没约定质量 合格标准 品质 强制性标准 口头订货"
  en: ["What quality applies if the contract says nothing?", "Do national standards apply when quality was not agreed?", "implied quality merchantable industry standard unspecified"]
617:
  ask: ["买到有质量问题的东西怎么维权", "商品有毛病能要求修理换货或退货吗", "供应商的货不合格可以索赔吗", "卖家交付瑕疵产品承担什么责任", "买的家具开裂能要求降价赔偿吗"]
  words: "质量问题 退换货 维修 降价 三包 次品 假货 索赔 瑕疵履行 售后"
  en: ["What can I claim if goods are faulty?", "Can I ask for repair, replacement or a price cut?", "defective goods remedies refund exchange damages"]
618:
  ask: ["合同写了售出概不负责，卖家隐瞒毛病还能免责吗", "二手车按现状出售但隐瞒是事故车怎么办", "卖房故意不说漏水，免责条款有用吗", "瑕疵免责约定什么时候不能用"]
  words: "概不退换 现状交付 隐瞒瑕疵 事故车 泡水车 漏水 免责条款 二手交易"
  en: ["Does a sold-as-seen clause protect a seller who hid defects?", "The seller concealed accident damage, can he rely on a disclaimer?", "as is exclusion clause concealed defect used car"]
619:
  ask: ["卖家发货包装太简陋算违约吗", "没约定包装方式应该怎么包装", "商品包装有环保要求吗", "易碎品没做防护包装是卖家责任吗"]
  words: "打包 外包装 包装破损 过度包装 绿色包装 易碎品 纸箱 防护"
  en: ["How must a seller pack the goods?", "What packaging is required if none was agreed?", "packing wrapping fragile eco-friendly packaging"]
620:
  ask: ["收货后多久要验货", "买家有验货的义务吗", "没约定验收期应该什么时候检查", "货到了一直没拆箱检查可以吗"]
  words: "验货 验收期 开箱 收货检查 及时验收 到货 清点 质检"
  en: ["When must I inspect goods after receiving them?", "Does a buyer have a duty to check a delivery?", "inspection period examine goods on arrival"]
621:
  ask: ["收货后发现质量问题多久内要提出", "过了验收期才说货有问题还能索赔吗", "质量异议期最长是两年吗", "质保期内发现毛病还能找卖家吗", "卖家明知货不合格，还受异议期限制吗", "货少了没及时告诉卖家会怎样"]
  words: "质量异议期 保修期 质保期 两年 缺斤少两 少发货 视为合格 瑕疵通知 过期提出"
  en: ["How long do I have to complain about defective goods?", "What happens if I do not report a shortage in time?", "notice of defects warranty period two years deemed acceptance"]
622:
  ask: ["合同只给三天验货期，内在问题后来才发现怎么办", "验收期太短来不及检测还算数吗", "商家定的保修期比国家规定短有效吗", "签收当天不提异议就视为合格合理吗"]
  words: "验货期太短 隐蔽瑕疵 内在质量 表面问题 保修期缩水 三包期 法定保修期 当场验收"
  en: ["What if the inspection period is too short to find hidden defects?", "Can a warranty be shorter than the statutory one?", "latent defect patent defect minimum guarantee period"]
623:
  ask: ["在送货单上签了字还能说数量不对吗", "签收后发现外观有划痕还能找卖家吗", "签收单能证明已经验货吗", "快递签收是否等于认可型号规格"]
  words: "签收单 收货单 签字 划痕 破损 少货 型号不对 推定验收"
  en: ["Does signing a delivery note mean I accepted the quantity?", "Can I complain of scratches after signing for goods?", "proof of delivery signed receipt visible damage presumption"]
624:
  ask: ["让厂家直接发货给我的客户，按谁的标准验收", "转卖时两份合同验收标准不一样怎么办", "下家说货不合格但符合我和供应商的约定算谁的", "向第三人交货以哪个检验标准为准"]
  words: "代发货 直发 下家 中间商 转售 验收标准冲突 终端客户 供应商"
  en: ["Which standard applies when goods go straight to my customer?", "My supplier’s and my customer’s inspection terms differ, which governs?", "drop shipping sub-buyer resale acceptance criteria"]
625:
  ask: ["旧电池报废后卖家要回收吗", "产品到了使用年限由谁回收", "商家不履行约定的回收义务怎么办", "卖方可以委托别人回收废旧产品吗"]
  words: "废旧电池 旧家电 报废 回收处理 电子垃圾 生产者责任延伸 使用寿命 环保"
  en: ["Must a seller take back a product at the end of its life?", "Who has to recycle used batteries?", "take-back recycling disposal service life"]
626:
  ask: ["对方收了货不给货款怎么办", "拖欠货款可以起诉要求支付吗", "没谈好价格就发了货按什么价结算", "买家能不按约定的方式付款吗", "客户只付了一部分货款，尾款怎么要"]
  words: "货款 拖欠货款 欠款 尾款 赊账 材料款 对账单 转账 承兑汇票 市场价"
  en: ["What if the buyer does not pay for the goods?", "How is the price fixed if we never agreed one?", "unpaid invoice purchase price payment method trade debt"]
627:
  ask: ["货款应该在哪里支付", "没约定付款地点怎么确定", "是买家上门付款还是卖家上门收款", "货到付款的付款地在哪"]
  words: "付款地 收款地 上门收款 货到付款 卖方所在地 交单付款 结账地点 货款"
  en: ["Where must the buyer pay?", "What is the place of payment if none was agreed?", "cash on delivery seller’s place of business payment location"]
628:
  ask: ["没约定付款时间，货款什么时候该付", "收到货就必须马上付钱吗", "送货单没写账期能随时要货款吗", "买家过了约定日期不付款怎么办"]
  words: "付款期限 账期 一手交钱一手交货 货到付款 逾期付款 月结 催货款 同时履行"
  en: ["When is the price due if no date was agreed?", "Must I pay as soon as I receive the goods?", "payment due date credit terms late payment"]
629:
  ask: ["商家多发了货要退回去吗", "多送的货留下要不要付钱", "供应商超量发货可以拒收吗", "多出来的部分按什么价格算"]
  words: "多发货 超量 多送 发多了 溢装 超出订单 补差价 退回"
  en: ["What if the seller sends more than I ordered?", "Must I pay for extra goods that I keep?", "excess quantity over-delivery surplus"]
630:
  ask: ["买的母牛交付前生了小牛归谁", "卖房交房前的租金归谁", "买卖标的物产生的收益归买家还是卖家", "果树交付后结的果子是谁的"]
  words: "幼崽 小牛 果实 租金 利息 收益归属 天然孳息 法定孳息"
  en: ["Who owns a calf born before the cow is delivered?", "Who gets the rent from property being sold?", "fruits proceeds offspring income before delivery"]
631:
  ask: ["主机退货，配件也一起退吗", "配件有问题能把整机退掉吗", "遥控器坏了可以退电视吗", "主物从物解除合同的效力是怎样的"]
  words: "配件 附件 主机 整机 遥控器 充电器 备胎 一并退货"
  en: ["If I return the main item, do accessories go back too?", "Can I cancel the whole purchase over a faulty accessory?", "principal thing accessory rescission parts"]
632:
  ask: ["一次买了几件东西，一件有问题能全退吗", "成套家具坏了一件可以整套退吗", "一双鞋有一只不合格怎么退", "能只退有毛病的那一件吗"]
  words: "成套 套装 一对 组合 部分退货 整套退 多件商品 配套"
  en: ["Can I return a whole set if one piece is faulty?", "One of several items is defective, what can I cancel?", "set pair partial rescission multiple items"]
633:
  ask: ["分批供货有一批不合格能解除整个合同吗", "供应商某一批没发货，后面的可以不要吗", "各批设备互相配套，一批有问题能全退吗", "分批交货怎么部分解除"]
  words: "分批供货 批次 长期供货 断供 分期交货 后续批次 退一批 配套设备"
  en: ["Can I cancel everything if one batch is defective?", "What if the supplier misses one instalment of deliveries?", "instalment deliveries batch lot supply contract"]
634:
  ask: ["分期买的东西没按时还款，卖家能要求一次付清吗", "分期付款欠多少卖方可以解除合同", "分期购车断供被解约要付使用费吗", "欠款达到总价百分之二十会怎样"]
  words: "分期购物 断供 逾期 一次性付清 加速到期 20% 月供 折旧费"
  en: ["What happens if I miss instalments on a purchase?", "Can the seller demand the whole price once a fifth is overdue?", "hire purchase arrears acceleration default usage fee"]
635:
  ask: ["大货和样品不一样怎么办", "看样订货要封样吗", "什么是凭样品买卖", "送来的家具和展厅样品质量不同算违约吗"]
  words: "封样 看样订货 大货 打样 样板 货不对板 色差 样板间"
  en: ["Must the goods match the sample?", "Should a sample be sealed when ordering by sample?", "sale by sample bulk showroom model"]
636:
  ask: ["货和样品一样但样品本身有暗病怎么办", "样品有看不出的缺陷卖家还负责吗", "卖家说与样品一致就不退对吗", "凭样品买卖有隐蔽瑕疵按什么标准"]
  words: "暗病 内在缺陷 样品有问题 封样 看不出来 通用标准 看样订货 质量不合格"
  en: ["What if the sample itself had a hidden defect?", "Goods match the sample but are unfit, is the seller liable?", "latent defect sale by sample ordinary standard"]
637:
  ask: ["商品试用期多长由谁定", "先试后买没说试用几天怎么办", "什么是试用买卖", "商家能自己规定产品试用时间吗"]
  words: "先试后买 免费试用 体验期 试用天数 试穿 试机 先用后付 产品试用"
  en: ["How long is the trial period when buying on approval?", "Who sets the length of a product trial?", "try before you buy sale on approval trial use"]
638:
  ask: ["产品试用到期没退回就算买了吗", "试用后不满意可以不买吗", "试用期间付了部分钱算同意购买吗", "把试用的机器转卖或出租会怎样"]
  words: "免费试用 到期未退 默认购买 先试后买 不满意退回 转卖 自动成交 沉默"
  en: ["Am I bound to buy if I say nothing when the trial ends?", "Does paying part or reselling trial goods count as buying?", "sale on approval deemed purchase silence free trial"]
639:
  ask: ["试用后不买，商家能收使用费吗", "免费试用完被要折旧费合理吗", "没说试用要收钱还得付吗", "试用买卖的费用谁承担"]
  words: "免费试用 折旧费 体验费 磨损费 试用收费 不买了 先试后买 没约定"
  en: ["Must I pay for using goods on trial if I do not buy?", "Can the seller charge for a trial when no fee was agreed?", "free trial usage charge sale on approval"]
640:
  ask: ["试用的产品意外坏了要赔吗", "试用期间东西被偷谁承担损失", "试用买卖的风险归谁", "试用的机器遇火灾烧了算谁的"]
  words: "试用品 意外损坏 丢失 被盗 先试后买 样机 风险负担 商家承担"
  en: ["Who bears the loss if trial goods are destroyed?", "Must I pay if an item on approval is stolen?", "trial period accidental damage risk seller"]
641:
  ask: ["能约定货款付清前货物仍归卖方吗", "什么是所有权保留", "所有权保留需要登记吗", "没付清款的设备被买家转卖，卖方能对抗第三人吗"]
  words: "保留所有权 款清过户 分期付款 赊销 动产担保登记 未付清 设备 非典型担保"
  en: ["Can a seller keep ownership until paid in full?", "Must retention of title be registered?", "retention of title Romalpa clause conditional sale registration"]
642:
  ask: ["买家不付尾款，卖家能把设备拉回来吗", "保留所有权的卖方什么情况下可以取回货物", "买方没付清就把货转卖或质押怎么办", "买家不让取回货物该走什么程序"]
  words: "取回权 拉回设备 收车 拖车 所有权保留 欠尾款 擅自转卖 拍卖变卖"
  en: ["When can an unpaid seller repossess the goods?", "What if the buyer resells goods under retention of title?", "repossession take back default conditional sale"]
643:
  ask: ["货被卖家取回后补上欠款还能要回吗", "回赎期是多久", "卖家把收回的车再卖掉，多出的钱退我吗", "取回的设备转卖后不够抵欠款怎么办"]
  words: "赎回 回赎权 补缴欠款 再次出售 多退少补 收车 所有权保留 差额"
  en: ["Can I get repossessed goods back by paying the arrears?", "Who gets the surplus when repossessed goods are resold?", "redemption resale shortfall retention of title"]
644:
  ask: ["通过招投标采购适用什么法律", "招标买卖的程序按什么规定", "中标后买卖双方权利义务怎么定"]
  words: "招投标 中标 竞标 标书 政府采购 招标投标法 采购 投标人"
  en: ["Which law governs a sale by tender?", "What rules apply to bidding for a supply contract?", "tender bid procurement"]
645:
  ask: ["拍卖买东西适用什么法律", "竞拍人的权利义务看哪里的规定", "拍卖的流程依据是什么"]
  words: "竞拍 竞买人 拍卖行 拍卖法 落槌 成交 网拍 流拍"
  en: ["Which law governs auctions?", "Where are a bidder’s rights at auction set out?", "auction bidder auctioneer hammer"]
646:
  ask: ["服务合同没有专门规定能参照买卖合同吗", "股权转让可以适用买卖合同规则吗", "其他有偿合同法律没规定怎么办"]
  words: "股权转让 权利转让 服务合同 无名合同 准用 类推 有偿交易 店铺转让"
  en: ["Do sales rules apply to other paid contracts?", "Can a share transfer follow the rules on sales?", "onerous contract for value by analogy mutatis mutandis"]
647:
  ask: ["以物换物适用什么规定", "和别人换车出了问题怎么处理", "互易合同是什么", "用货换货有质量问题能按买卖索赔吗"]
  words: "以物易物 互易 交换 置换 换房 换车 以货换货 对换"
  en: ["What rules apply to swapping goods?", "Is barter treated like a sale?", "barter exchange swap trade-in"]
648:
  ask: ["供电公司可以拒绝给我通电吗", "什么是供用电合同", "申请装电表被拒怎么办", "电力公司有强制缔约义务吗"]
  words: "供电局 电网 电力公司 报装 装电表 开户 通电 强制缔约"
  en: ["Can the power company refuse to connect me?", "What is an electricity supply contract?", "utility connection grid duty to supply"]
649:
  ask: ["供电合同一般有哪些条款", "和电力公司签合同要写什么", "电价和计量方式要写进合同吗", "用电协议怎么约定线路维护责任"]
  words: "用电协议 电表 电价 容量 商业用电 居民用电 范本 线路维护"
  en: ["What does an electricity contract contain?", "Should the tariff and metering be in the supply agreement?", "power supply terms meter tariff capacity"]
650:
  ask: ["供电合同的履行地在哪", "供电线路的产权分界点有什么用", "电在哪个位置算交付给用户", "没约定供电地点怎么确定"]
  words: "产权分界点 电表 变压器 线路 表前表后 交付点 供电局 接入点"
  en: ["Where is electricity treated as delivered?", "What is the place of performance of a power contract?", "supply point boundary meter ownership of lines"]
651:
  ask: ["电压不稳烧坏家电，供电局赔吗", "供电质量不达标造成损失找谁", "电力公司有安全供电的义务吗", "线路电压过高把机器烧了怎么索赔"]
  words: "电压不稳 烧坏电器 电涌 高电压 低电压 供电局 家电损坏 供电事故"
  en: ["Who pays if a power surge ruins my appliances?", "Is the supplier liable for unstable voltage?", "surge voltage unsafe supply utility compensation"]
652:
  ask: ["没通知就停电造成损失能索赔吗", "检修停电要提前告知吗", "拉闸限电没提前说，鱼塘缺氧谁赔", "违规用电被断电需要先通知吗"]
  words: "突然停电 停电通知 拉闸限电 断电 检修 供电局 冷库 停产损失"
  en: ["Must the power company warn me before an outage?", "Can I claim for an unannounced power cut?", "blackout planned maintenance rationing notice"]
653:
  ask: ["台风停电好几天没人修，损失谁赔", "灾害断电后供电局必须抢修吗", "暴雪压断电线迟迟不恢复供电怎么办", "抢修不及时要承担什么责任"]
  words: "台风 暴雨 雷击 冰雪 停电 恢复供电 供电局 抢修慢"
  en: ["Must the supplier restore power promptly after a storm?", "Can I claim if repairs after a disaster outage were slow?", "emergency repair blackout typhoon restoration"]
654:
  ask: ["欠电费会被停电吗", "电费逾期要交滞纳金吗", "没催缴就因欠费断电合法吗", "供电局欠费停电要走什么程序"]
  words: "欠电费 滞纳金 欠费停电 催缴 断电 缴费 拉闸 供电局"
  en: ["Can my power be cut off for unpaid bills?", "Must I be warned before disconnection for arrears?", "electricity bill late fee disconnection"]
655:
  ask: ["私拉电线造成电网损失要赔吗", "用户违规用电有什么责任", "超负荷用电烧坏变压器谁承担", "偷电要赔供电公司吗"]
  words: "私拉乱接 窃电 偷电 超负荷 违章用电 改变用电性质 变压器 节约用电"
  en: ["Am I liable for overloading the power supply?", "What duties does an electricity user have?", "illegal wiring misuse overload power theft"]
656:
  ask: ["自来水公司能随便停水吗", "暖气不热、停暖适用什么规定", "欠燃气费会被停气吗", "供水供气供暖合同按什么处理"]
  words: "自来水 天然气 燃气 暖气 供暖 取暖费 水费 停水 停气 热力公司"
  en: ["What rules cover water, gas and heating supply?", "Can my water or gas be cut off like electricity?", "utilities water bill gas central heating"]
657:
  ask: ["什么是赠与合同", "恋爱期间送的礼物和红包算赠与吗", "送东西需要对方同意才成立吗", "转账是赠与还是借款怎么区分", "口头答应把东西送人算赠与吗"]
  words: "送礼 赠送 白送 红包 520转账 礼物 捐赠 恋爱转账 打赏"
  en: ["What is a gift contract?", "Is money given to a partner a gift?", "donation present donor donee gratuitous"]
658:
  ask: ["答应送的房子没过户能反悔吗", "已经送出去的东西还能要回来吗", "公证过的赠与可以撤销吗", "承诺的公益捐款能不捐了吗", "什么是赠与的任意撤销权", "分手后能要回送给对方的钱和礼物吗"]
  words: "反悔 任意撤销权 未过户 房产赠与 加名 诺而不捐 赠与公证 要回礼物 送房"
  en: ["Can I change my mind about a gift before handing it over?", "Can a notarised gift or charity pledge be revoked?", "revoke promise of gift take back donation before transfer"]
659:
  ask: ["父母把房子赠与子女要办过户吗", "送车需要办什么手续", "赠与房产没登记算完成了吗", "赠与股权要做变更登记吗"]
  words: "过户 房产赠与 更名 不动产登记 送车 股权变更 房产证 办手续"
  en: ["Must a gifted house be registered in my name?", "What formalities does giving a car need?", "gift of property title transfer registration deed of gift"]
660:
  ask: ["承诺捐款却不给，能起诉要吗", "赠与公证后对方不交房怎么办", "诈捐可以强制履行吗", "赠与人故意毁掉已公证要送的东西要赔吗"]
  words: "诺而不捐 诈捐 认捐 慈善 赠与公证 强制履行 助学捐款 不兑现"
  en: ["Can a charity enforce a promised donation?", "The donor will not hand over a notarised gift, what can I do?", "pledge enforce gift delivery donor destroys"]
661:
  ask: ["送房子可以附条件要求对方养老吗", "什么是附义务赠与", "收了赠与不做答应的事可以吗", "捐款能指定用途吗"]
  words: "附条件赠与 附负担赠与 养老送终 指定用途 送房 受赠人义务 带条件 承诺"
  en: ["Can a gift come with obligations?", "Must I do what I promised in return for a gift?", "conditional gift strings attached burden"]
662:
  ask: ["别人送的东西有质量问题能索赔吗", "商家赠品坏了要负责吗", "明知有毛病还送人，出了事要赔吗", "附义务赠与的财产有瑕疵怎么办"]
  words: "赠品 免费送 质量问题 隐瞒缺陷 礼品 旧物 瑕疵担保 买一送一"
  en: ["Is a giver liable for a defective gift?", "What if the donor hid a fault that caused me loss?", "free gift faulty donor liability freebie"]
663:
  ask: ["房子过户给儿子后他不养老，能要回来吗", "哪些情况下可以撤销已完成的赠与", "受赠人打伤赠与人能收回财产吗", "对方不履行赠与协议的条件怎么办", "撤销赠与的期限是多久", "赠与的法定撤销权是什么"]
  words: "不孝 不赡养 要回房子 收回赠与 忘恩负义 法定撤销权 已过户 一年 除斥期间"
  en: ["Can I take back a house from a child who will not support me?", "On what grounds can a completed gift be revoked?", "ingratitude revocation of gift one year broken condition"]
664:
  ask: ["受赠人害死了赠与人，家属能撤销赠与吗", "赠与人被受赠人打成植物人谁来撤销", "继承人撤销赠与的期限多久", "老人去世后子女什么情况下能追回赠与"]
  words: "家属撤销 害死 植物人 监护人 追回财产 半年 子女 除斥期间"
  en: ["Can heirs revoke a gift if the recipient killed the donor?", "How long does a guardian have to revoke a gift?", "heirs revocation donor’s death incapacity six months"]
665:
  ask: ["赠与撤销后东西能要回来吗", "撤销赠与后对方不退房怎么办", "撤销赠与有什么法律后果", "已过户的财产撤销后怎么返还"]
  words: "要回 退还 追回 返还房产 过户回来 收回礼物 撤销后果 拒不归还"
  en: ["Do I get the property back after revoking a gift?", "What if the recipient keeps a revoked gift?", "restitution return of gift recover"]
666:
  ask: ["答应捐款后自己破产了还要捐吗", "家里变困难可以不再资助吗", "什么是赠与人的穷困抗辩权", "生病没钱了能不履行赠与承诺吗"]
  words: "穷困抗辩 经济困难 破产 失业 停止资助 无力捐款 生意失败 重病"
  en: ["Must I keep a promise to donate if I fall into poverty?", "Can financial hardship excuse a promised gift?", "hardship defence donor insolvent stop sponsorship"]
667:
  ask: ["什么是借款合同", "借钱给别人算什么法律关系", "民间借贷和银行贷款都是借款合同吗", "借了钱是不是要还本付息"]
  words: "借钱 贷款 民间借贷 欠钱 出借人 还本付息 网贷 借贷关系"
  en: ["What is a loan contract?", "Is lending money to someone a contract?", "borrow lend lender borrower private lending"]
668:
  ask: ["朋友借钱没写借条有效吗", "借条应该怎么写", "借款合同必须是书面的吗", "口头借款只有转账记录算数吗", "借款协议要包含哪些内容"]
  words: "借条 欠条 借据 口头约定 没打借条 转账记录 微信聊天 范本 格式"
  en: ["Does a loan have to be in writing?", "What should an IOU or loan agreement say?", "IOU promissory note oral loan terms"]
669:
  ask: ["申请贷款要如实提供收入情况吗", "贷款时能隐瞒负债吗", "银行要求提供财务资料必须给吗", "用假流水借款违反什么义务"]
  words: "假流水 收入证明 隐瞒负债 贷款资料 资信 骗贷 如实告知 贷前审查"
  en: ["Must I disclose my finances when applying for a loan?", "Can a borrower hide debts from the lender?", "loan application disclosure false statements income"]
670:
  ask: ["借十万先扣利息只到手九万，按多少还", "砍头息合法吗", "借条金额和实际到账不一样本金怎么算", "网贷放款时先扣一笔利息怎么办"]
  words: "砍头息 预扣利息 到手金额 实际到账 抽头 先扣息 本金认定 网贷 手续费"
  en: ["Can a lender deduct interest up front?", "I received less than the loan amount, what must I repay?", "prepaid interest discount loan principal actually received"]
671:
  ask: ["签了贷款合同银行不放款怎么办", "放款晚了或少了造成损失能索赔吗", "贷款批了我没去取还要付利息吗", "借款人不按时提款有什么责任"]
  words: "不放款 延迟放款 放款不足 抽贷 提款 未提用 银行违约 贷款批了"
  en: ["What if the bank fails to release the loan on time?", "Do I owe interest on a loan I did not draw?", "disbursement drawdown late funding"]
672:
  ask: ["银行有权检查贷款用到哪了吗", "借款后要定期给银行报表吗", "出借人能监督借款怎么花吗", "贷后检查必须配合吗"]
  words: "贷后管理 资金流向 财务报表 查账 用途凭证 银行检查 资金监管 贷后检查"
  en: ["Can the lender check how I use the loan?", "Must a borrower send the bank financial statements?", "loan monitoring reporting covenant audit"]
673:
  ask: ["贷款挪作他用有什么后果", "经营贷拿去买房被发现会提前收回吗", "借钱说做生意却去炒股，能提前要回吗", "改变借款用途银行能停贷吗"]
  words: "挪用贷款 改变用途 经营贷 消费贷 炒股 抽贷 停贷 提前收贷"
  en: ["What if I use a loan for another purpose?", "Can the bank call in a misused loan early?", "diversion of funds recall loan acceleration"]
674:
  ask: ["借款利息应该什么时候付", "没约定付息时间是按年付还是到期付", "借款不满一年利息怎么支付", "借了三年可以要求每年结一次息吗"]
  words: "付息时间 结息 按年付息 按月付息 利随本清 到期付息 拖欠利息 先息后本"
  en: ["When is interest payable on a loan?", "Is interest due yearly if we set no dates?", "interest payment date annual at maturity"]
675:
  ask: ["借钱到期不还怎么办", "借条没写还款日期，什么时候可以要", "朋友欠钱一直拖着不还能起诉吗", "没约定还款时间可以随时还吗", "催对方还钱要给多长时间", "借款没到期能要求还钱吗"]
  words: "欠钱不还 还款日期 催款 要账 讨债 借条 赖账 老赖 还钱 民间借贷"
  en: ["What can I do if a borrower does not repay on time?", "When can I demand repayment if no date was set?", "repayment due date payable on demand debt collection"]
676:
  ask: ["借款逾期不还可以要利息吗", "借条没写利息，过期后能算逾期利息吗", "贷款逾期的罚息怎么算", "网贷逾期要多付多少钱", "逾期利息从哪天开始算"]
  words: "罚息 逾期利率 滞纳金 资金占用费 超期不还 LPR 信用卡逾期 迟延利息"
  en: ["Can I charge interest on an overdue loan?", "What do I owe if I repay late?", "default interest penalty interest arrears"]
677:
  ask: ["提前还款利息怎么算", "提前还房贷还要付剩余利息吗", "借一年半年就还了，要付全年利息吗", "提前结清被收违约金合理吗"]
  words: "提前还贷 提前结清 房贷 车贷 剩余利息 按天计息 违约金 早还"
  en: ["How is interest worked out if I repay early?", "Must I pay full-term interest on early settlement?", "prepayment early repayment mortgage payoff"]
678:
  ask: ["贷款到期还不上能申请延期吗", "什么是借款展期", "延期还款需要出借人同意吗", "展期应该什么时候提出"]
  words: "延期还款 续贷 宽限 还不上 协商还款 延长期限 续借 缓一缓"
  en: ["Can I extend my loan?", "Does the lender have to agree to more time?", "rollover extension renewal reschedule"]
679:
  ask: ["写了借条但没给钱，借款成立吗", "个人之间借钱合同什么时候生效", "答应借钱给朋友后能反悔吗", "只有借条没有转账凭证要还吗"]
  words: "实践合同 要物合同 实际交付 没收到钱 借条 转账凭证 现金交付 民间借贷 到账"
  en: ["Is a loan between individuals binding before the money is paid?", "I signed an IOU but never got the money, must I repay?", "private loan formation real contract funds advanced"]
680:
  ask: ["高利贷合法吗，要不要还", "民间借贷利息最高多少", "借条没写利息还能要利息吗", "口头说给点利息但没说清怎么算", "月息三分受法律保护吗", "网贷利率太高怎么办", "利息约定不明按什么确定"]
  words: "高利贷 利率上限 年利率 月息 几分利 LPR四倍 利滚利 无息借款 套路贷 网贷"
  en: ["Is loan sharking illegal?", "Can I claim interest if the loan did not mention it?", "usury interest rate cap interest-free loan shark"]
681:
  ask: ["什么是保证合同", "给别人做担保人要承担什么责任", "帮朋友担保贷款，他不还我要还吗", "保证人是什么意思"]
  words: "担保人 保人 作保 人保 担保合同 替人还债 贷款担保 信用担保"
  en: ["What is a suretyship contract?", "What does being a guarantor mean?", "guarantor guarantee surety co-signer"]
682:
  ask: ["借款合同无效，担保人还要负责吗", "主合同无效保证合同还有效吗", "担保合同无效后担保人要赔吗", "保证的从属性是什么意思"]
  words: "担保无效 从属性 主合同 担保人 过错赔偿 独立保函 借款无效 缔约过失"
  en: ["Is a guarantee valid if the main contract is void?", "Does a guarantor pay anything under a void guarantee?", "accessory contract invalid suretyship fault"]
683:
  ask: ["哪些单位不能做担保人", "政府机关能给企业贷款担保吗", "公立学校医院可以当保证人吗", "保证人有什么资格限制"]
  words: "担保人资格 政府担保 财政局 学校 医院 幼儿园 公益机构 事业单位"
  en: ["Who cannot act as guarantor?", "Can a government body or public school guarantee a loan?", "surety eligibility state organ charity non-profit"]
684:
  ask: ["担保合同要写哪些内容", "保证书的主要条款有哪些", "给借款做担保协议怎么写", "保证合同要写明担保金额和期限吗"]
  words: "担保书 担保协议 范本 模板 担保金额 担保期限 必备条款 怎么写"
  en: ["What should a guarantee agreement contain?", "Which terms go in a suretyship contract?", "guarantee template clauses amount duration"]
685:
  ask: ["在借条上担保人处签字算担保吗", "口头担保有效吗", "单方出具的担保函有法律效力吗", "保证合同必须单独签吗"]
  words: "担保函 保证书 承诺书 签字担保 口头担保 借条签名 担保条款 书面形式"
  en: ["Is an oral guarantee binding?", "Does a one-sided letter of guarantee create a contract?", "guarantee in writing letter signature clause"]
686:
  ask: ["只写了担保人没写方式，是一般保证还是连带", "保证方式有哪几种", "担保方式约定不明怎么认定", "借条上只签保证人三个字承担什么责任"]
  words: "担保方式 连带担保 一般担保 推定 没写明 默认 担保人签字 区别"
  en: ["What kind of guarantee applies if the contract does not say?", "What types of suretyship are there?", "general guarantee joint and several default presumption"]
687:
  ask: ["什么是一般保证", "债主能不找借款人直接找担保人吗", "先诉抗辩权是什么", "借款人跑路又没财产，一般保证人要还吗", "债务人破产了一般保证人还能拒绝吗", "一般保证人什么时候才需要还钱"]
  words: "先诉抗辩权 一般担保 补充责任 先告借款人 跑路 执行不能 担保人 还不起"
  en: ["Must the creditor sue the borrower before the guarantor?", "When does a general guarantor lose the right to refuse?", "secondary liability benefit of discussion exhaust remedies"]
688:
  ask: ["什么是连带责任保证", "连带担保可以直接起诉担保人吗", "借款人有钱不还，银行能先找我这个连带担保人吗", "连带保证和一般保证有什么区别"]
  words: "连带担保 担保人 直接起诉 代还 共同被告 扣担保人钱 银行催收 无先诉抗辩权"
  en: ["Can the lender go straight to a joint and several guarantor?", "What is suretyship with joint and several liability?", "co-signer primary liability guarantor sued directly"]
689:
  ask: ["什么是反担保", "替人担保能让他给我提供抵押吗", "担保人怎么事先保护自己", "担保公司要求反担保合法吗"]
  words: "反担保 担保公司 抵押给担保人 求偿担保 降低风险 担保人保障 反担保人 追偿保障"
  en: ["Can a guarantor ask the debtor for security?", "What is a counter-guarantee?", "counter-security indemnity back-to-back"]
690:
  ask: ["什么是最高额保证", "一份担保能覆盖一段时间内多笔贷款吗", "最高额担保超过限额的部分要还吗", "循环授信的保证人责任怎么定"]
  words: "最高额担保 授信额度 循环贷款 多笔借款 担保上限 限额 连续交易 决算期"
  en: ["What is a maximum-amount guarantee?", "Can one guarantee cover a series of loans?", "continuing guarantee revolving credit cap"]
691:
  ask: ["担保人除了本金还要还利息吗", "保证责任的范围包括哪些", "律师费诉讼费担保人也要承担吗", "可以约定只担保本金吗"]
  words: "担保范围 本金 利息 罚息 律师费 诉讼费 担保人赔多少 有限担保"
  en: ["Does a guarantor owe interest and costs too?", "What does a guarantee cover?", "scope of guarantee principal legal fees"]
692:
  ask: ["担保期限是多久", "没约定保证期间按多长时间算", "保证期间可以中断或延长吗", "借条没写还款日，担保期从何时起算", "担保到本息还清为止是多长期限", "保证期间和借款同一天到期有效吗"]
  words: "担保期限 担保期 半年 6个月 担保有效期 除斥期间 起算 担保几年"
  en: ["How long does a guarantee last?", "What is the guarantee period if none was agreed?", "term of suretyship six months duration expiry"]
693:
  ask: ["过了担保期限担保人还要还钱吗", "债主一直没找担保人，担保人能免责吗", "什么情况下会脱保", "一般保证期间内没起诉借款人会怎样"]
  words: "脱保 担保过期 担保人免责 没催担保人 超过担保期 未起诉 免除担保责任 失权"
  en: ["Is a guarantor released if the creditor does not claim in time?", "What must a creditor do within the guarantee period?", "discharge of surety lapse expired guarantee"]
694:
  ask: ["起诉担保人的诉讼时效从什么时候算", "保证期间和诉讼时效怎么衔接", "担保期内催过连带保证人，之后多久内要起诉", "一般保证的时效何时开始"]
  words: "担保时效 三年 起算点 催担保人 起诉期限 担保债务 时效衔接 过时效"
  en: ["When does the limitation period against a guarantor start?", "How long can I sue a guarantor after making a demand?", "statute of limitations surety time bar"]
695:
  ask: ["借款金额增加没告诉担保人，担保人要负责吗", "私下延长还款期限担保人还担责吗", "主合同变更需要保证人同意吗", "双方提高利息，多出部分担保人要还吗"]
  words: "改合同 追加借款 展期 提高利率 担保人不知情 加重责任 延期还款 未签字"
  en: ["Is a guarantor bound if the loan is increased without consent?", "Does extending the loan affect the guarantee?", "variation of principal contract extension surety consent"]
696:
  ask: ["债权转让后担保人还要承担责任吗", "转让债权没通知保证人有效吗", "约定不得转让债权却转了，担保人能免责吗", "银行把贷款卖给资产公司，担保还在吗"]
  words: "债权转让 换债主 通知担保人 不良资产 资产管理公司 禁止转让 担保人免责 新债权人"
  en: ["Does a guarantee continue when the debt is sold?", "Must the guarantor be told of an assignment?", "assignment of claim notice to surety new creditor"]
697:
  ask: ["债务转给别人了，担保人还负责吗", "换了借款人没经担保人同意怎么办", "有人加入债务，保证人能免责吗", "债务转移需要保证人书面同意吗"]
  words: "换借款人 债务承担 债务加入 转债 担保人免责 新债务人 未经同意 共同还款人"
  en: ["Is a guarantor liable after the debt moves to a new debtor?", "Does a new co-debtor release the guarantor?", "novation assumption of debt surety consent"]
698:
  ask: ["担保人提供了借款人财产线索，债主不去执行怎么办", "债权人放任债务人转移财产，保证人能免责吗", "一般保证人举报财产能减少责任吗", "债主怠于执行的后果是什么"]
  words: "财产线索 不申请执行 错过执行 担保人减责 转移财产 拖延 一般担保 部分免责"
  en: ["Am I released if the creditor ignores debtor assets that I pointed out?", "What if the creditor is slow to enforce against the debtor?", "asset information creditor’s inaction partial discharge guarantor"]
699:
  ask: ["几个担保人怎么分担责任", "有多个担保人，债主能只找我一个吗", "什么是共同保证", "没约定担保份额每人还多少"]
  words: "多个担保人 联保 共同担保 按份保证 连带共同保证 平摊 两个担保人 互保"
  en: ["How is liability shared among several guarantors?", "Can the creditor pursue just one co-guarantor?", "co-sureties shares multiple guarantors"]
700:
  ask: ["担保人替人还了钱怎么要回来", "保证人代偿后可以起诉借款人吗", "担保人的追偿权是什么", "代还贷款后能取得银行的抵押权吗", "被法院扣了担保款能向谁追"]
  words: "代偿 追偿权 替人还债 垫付 代位权 担保人起诉 要回 代还贷款"
  en: ["Can a guarantor recover what he paid from the borrower?", "Do I take over the creditor’s rights after paying as surety?", "indemnity subrogation reimbursement recourse"]
701:
  ask: ["主债务过了诉讼时效，担保人能拒绝还吗", "借款人放弃抗辩，保证人还能主张吗", "担保人可以用借款人的理由对抗债主吗", "保证人有哪些抗辩权"]
  words: "抗辩权 时效已过 担保人拒绝 已还款 借款人认账 援引 拒付理由 主债务人"
  en: ["Can a guarantor use the debtor’s defences?", "What if the debtor waives a defence?", "surety defences waiver time-barred debt"]
702:
  ask: ["债主也欠借款人钱，担保人能少还吗", "债务人有撤销权却不行使，保证人能拒绝担责吗", "担保人可以主张抵销吗", "借款人被骗签约，担保人能拒付吗"]
  words: "互相欠钱 抵账 抵消 担保人拒付 可撤销合同 受欺诈 冲抵 拒绝履行权"
  en: ["Can a guarantor refuse to pay where the debtor has a set-off?", "What if the debtor could avoid the contract?", "set-off voidable contract surety refusal"]
