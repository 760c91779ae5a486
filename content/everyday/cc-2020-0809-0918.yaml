# Everyday questions and words for articles 809 to 918 of the Civil Code: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
809:
  ask: ["什么是运输合同", "坐车和寄快递属于什么合同", "找物流拉货是什么法律关系", "运输合同有哪些当事人"]
  words: "物流 快递 货运 客运 拉货 打车 搬家 车票 运费"
  en: ["What is a transport contract?", "Is sending a parcel or taking a bus a contract of carriage?", "carriage carrier passenger consignor shipping"]
810:
  ask: ["出租车可以拒载吗", "公交车能拒绝老人上车吗", "航空公司拒绝残疾人登机合法吗", "公共运输有强制缔约义务吗"]
  words: "拒载 出租车 公交 的士 挑客 拒绝登机 强制缔约 嫌路近"
  en: ["May a taxi refuse to take me?", "Can public transport turn away a reasonable request?", "common carrier refusal of service"]
811:
  ask: ["快递迟迟不到算违约吗", "物流没按约定时间送到怎么办", "司机半路把乘客扔下可以吗", "没约定到货时间应多久送达"]
  words: "快递延误 超时 迟到货 甩客 时效 没送到 物流慢 半路下车"
  en: ["Must a carrier deliver on time?", "What if the driver drops me short of my destination?", "late delivery delay safe arrival"]
812:
  ask: ["司机可以随意改路线吗", "出租车故意绕路违约吗", "货车不按约定线路走怎么办"]
  words: "绕路 绕道 偏航 改路线 网约车 导航 不走高速 线路"
  en: ["Must a carrier follow the agreed or usual route?", "May a driver take a detour?", "deviation route"]
813:
  ask: ["司机绕路多出的车费可以不付吗", "货送到了不给运费怎么办", "运费由发货人还是收货人付", "坐车不给钱可以吗"]
  words: "车费 运费 绕路费 多收费 拖欠运费 到付 打车费 加价"
  en: ["Must I pay extra if the driver took a longer route?", "Who has to pay the fare or freight?", "overcharge detour unpaid freight"]
814:
  ask: ["客运合同什么时候成立", "买了票就算订立合同了吗", "先上车后买票合同何时成立", "网上订票出票后合同生效吗"]
  words: "出票 买票 车票 机票 火车票 订票 电子客票 先上车后补票"
  en: ["When is a passenger transport contract formed?", "Does issuing the ticket make the contract?", "booking ticket formation"]
815:
  ask: ["高铁上霸座违法吗", "逃票或坐过站要补票吗", "实名制车票丢了要重新买吗", "买二等座坐一等座可以吗", "冒用学生票会被加收票款吗"]
  words: "霸座 占座 逃票 补票 买短乘长 丢票 学生票 对号入座 坐过站"
  en: ["Must I sit in the seat on my ticket?", "Do I pay again if I lose a real-name ticket?", "fare dodging seat hogging excess fare"]
816:
  ask: ["没赶上火车能退票吗", "自己有事不能出行怎么改签", "过了退票时间还能退钱吗", "误机后航空公司可以不退票款吗"]
  words: "退票 改签 误机 误车 没赶上 退票费 过期车票 行程取消"
  en: ["Can I get a refund if I miss my train?", "By when must I cancel or change my ticket?", "no-show rebooking missed flight"]
817:
  ask: ["随身行李超重怎么办", "坐车带行李有限制吗", "超大行李必须托运吗", "航空公司不让带箱子登机合理吗"]
  words: "行李超重 超大件 登机箱 手提行李 行李额 托运费 超限 随身携带"
  en: ["What if my hand luggage is over the limit?", "Must oversized bags be checked in?", "carry-on baggage allowance"]
818:
  ask: ["坐火车不能带哪些东西", "安检查到违禁品可以销毁吗", "带汽油鞭炮上车会被拒载吗", "行李里夹带危险品有什么后果"]
  words: "安检 违禁品 管制刀具 汽油 鞭炮 打火机 酒精 没收"
  en: ["What am I forbidden to carry on board?", "Can the carrier destroy dangerous items or refuse me?", "prohibited items security check flammable"]
819:
  ask: ["司机有义务提醒系安全带吗", "乘客必须配合安全安排吗", "承运人没告知安全事项有责任吗", "乘客不听乘务员指挥可以吗"]
  words: "安全带 安全提示 乘务员 不听劝阻 抢方向盘 配合安检 安全须知 乘客义务"
  en: ["Must a carrier give safety instructions?", "Do passengers have to cooperate with safety arrangements?", "seat belt briefing crew"]
820:
  ask: ["航班延误可以要求赔偿吗", "火车晚点能退票或改签吗", "机票超售上不了飞机怎么办", "因天气取消航班，航空公司要安排食宿吗", "班车停运没通知造成损失谁赔"]
  words: "航班延误 晚点 航班取消 超售 停运 食宿 改签 延误赔偿 滞留"
  en: ["Can I claim for a delayed flight or train?", "Must the carrier rebook or refund me?", "cancellation overbooking delay compensation"]
821:
  ask: ["买的头等舱被换成经济舱能退差价吗", "客运公司擅自换成差的车怎么办", "被免费升舱还要补钱吗", "空调车不开空调能减票价吗"]
  words: "降舱 升舱 换车 退差价 卧铺改硬座 服务缩水 补差价 豪华大巴"
  en: ["Do I get money back if I am downgraded?", "Can the carrier charge for an upgrade it chose?", "class of service downgrade refund"]
822:
  ask: ["乘客在车上突发疾病，司机必须救吗", "孕妇在火车上要生了，列车有义务帮忙吗", "飞机上发病机组不管有责任吗", "乘客遇险司机不救助怎么办"]
  words: "突发疾病 晕倒 心脏病 生孩子 送医 急救 见死不救 乘务员"
  en: ["Must a carrier help a passenger who falls ill?", "What if a passenger goes into labour on board?", "duty to rescue medical emergency"]
823:
  ask: ["坐公交急刹车摔伤谁赔", "乘出租车出车祸可以找出租车公司赔吗", "乘客自己发病死亡，承运人要赔吗", "免票儿童在车上受伤有赔偿吗", "承运人没有过错也要赔乘客吗"]
  words: "乘客受伤 急刹车 公交车 网约车 大巴 车祸 免票 老年卡 客运事故"
  en: ["Is the bus company liable if I am injured on board?", "Are passengers who travel free covered?", "passenger injury death strict liability"]
824:
  ask: ["托运的行李丢了怎么赔", "在大巴上随身物品被偷，客运公司赔吗", "行李箱被航空公司摔坏怎么办", "随身行李和托运行李赔偿有何不同"]
  words: "行李丢失 行李箱 摔坏 被偷 手机 拿错行李 机场 行李舱"
  en: ["Who pays for lost luggage?", "Is the carrier liable for my carry-on belongings?", "checked baggage damage personal effects"]
825:
  ask: ["寄货时必须如实申报品名吗", "瞒报货物重量造成损失谁赔", "收货地址填错导致损失谁负责", "发货人要告诉物流哪些信息"]
  words: "瞒报 谎报 品名 运单 填错地址 虚报重量 发货人 寄件人"
  en: ["What must a sender declare to the carrier?", "Am I liable for misdescribing the goods?", "misdeclaration consignor waybill"]
826:
  ask: ["运输需要审批的货物，手续谁办", "托运要把检疫证明交给物流吗", "没给准运证导致货被扣是谁的义务"]
  words: "检疫证明 准运证 许可证 报关 通关文件 发货人 活体 随车手续"
  en: ["Who supplies permits for goods that need approval?", "Must the sender give inspection papers to the carrier?", "customs quarantine documents consignor"]
827:
  ask: ["寄东西的包装由谁负责", "包装不合格物流可以拒收吗", "托运货物没约定包装怎么办", "快递要求打木架合理吗"]
  words: "打包 木架 易碎品 包装不当 拒收 寄件人 发货人 纸箱"
  en: ["Must the sender pack the goods?", "Can a carrier refuse badly packed goods?", "packaging consignor"]
828:
  ask: ["托运危险品有什么要求", "寄化学品没贴标志，物流能拒运吗", "隐瞒危险品产生的处理费谁出", "发易燃货物要给书面说明吗"]
  words: "危化品 危险品运输 锂电池 油漆 烟花 警示标签 拒运 安全说明书"
  en: ["What are the rules for shipping dangerous goods?", "Who pays if hazardous cargo was not labelled?", "hazmat marking consignor"]
829:
  ask: ["货发出去了还能改地址吗", "快递没签收前可以要求退回吗", "买家不付款，能让物流停止送货吗", "中途更换收货人要赔运费吗"]
  words: "改地址 拦截 召回快递 退回 截货 换收件人 中途停运权 控货"
  en: ["Can I redirect or recall goods in transit?", "Must I pay for changing the consignee?", "stoppage in transit change of destination"]
830:
  ask: ["货到了物流要通知收货人吗", "晚去提货要交保管费吗", "快递到了不通知怎么办", "超时取件被收费合理吗"]
  words: "到货通知 取件 提货 滞留费 超时费 快递柜 驿站 仓储费"
  en: ["Must the carrier tell me the goods have arrived?", "Do I pay storage for collecting late?", "arrival notice demurrage consignee"]
831:
  ask: ["快递签收后才发现破损还能索赔吗", "提货时要当场验货吗", "收货人多久内要向物流提出异议", "没提异议就视为货物完好吗"]
  words: "签收 验货 开箱 少件 破损 先验后签 物流异议 收件人"
  en: ["When must a consignee inspect the goods?", "Can I claim for damage noticed after signing?", "notice of loss prima facie delivery"]
832:
  ask: ["快递丢了或坏了谁赔", "货物运输途中损坏，物流公司要负责吗", "承运人什么情况下不用赔货损", "搬家公司摔坏家具怎么办", "货车翻车货物损失由司机承担吗"]
  words: "丢件 快递丢失 货损 破损 物流赔偿 搬家公司 翻车 淋湿 宠物托运"
  en: ["Is the carrier liable for lost or damaged goods?", "What defences does a courier have?", "cargo damage lost parcel inherent vice force majeure"]
833:
  ask: ["快递没保价丢了赔多少", "货物损失按什么价格赔", "物流只赔三倍运费合理吗", "保价的货损坏了怎么算赔偿"]
  words: "保价 未保价 几倍运费 原价赔偿 赔偿标准 货值 限额 丢件"
  en: ["How much is paid for lost cargo?", "Is compensation based on market price at destination?", "declared value limit measure of damages"]
834:
  ask: ["货物被转给另一家物流后丢了找谁", "几家公司接力运输谁对全程负责", "中转路段出的货损可以一起告吗", "什么是单式联运"]
  words: "转运 中转 相继运输 单式联运 转包物流 专线 接力 第一承运人"
  en: ["Who is liable when successive carriers handle my goods?", "Can I sue both the contracting carrier and the one on that leg?", "through carriage same mode interline"]
835:
  ask: ["货被洪水冲走了还要付运费吗", "因天灾货物灭失，已付的运费能退吗", "不可抗力丢货司机还能要运费吗"]
  words: "天灾 洪水 地震 泥石流 退运费 运费风险 货没了 台风"
  en: ["Is freight payable if goods are lost by force majeure?", "Can I get prepaid freight back?", "act of God freight refund"]
836:
  ask: ["不给运费，司机可以扣货吗", "物流公司扣货合法吗", "承运人有留置权吗", "欠一点运费能扣下全部货物吗"]
  words: "扣货 压货 不卸货 拖欠运费 货车司机 留置 物流 不放货"
  en: ["Can a carrier hold goods for unpaid freight?", "May a driver refuse to unload until paid?", "carrier’s lien"]
837:
  ask: ["收货人拒收，物流怎么处理货物", "联系不上收件人货怎么办", "承运人可以提存货物吗"]
  words: "拒收 无人收货 联系不上 无主件 提存 公证处 滞留 收件人不明"
  en: ["What can a carrier do if nobody takes delivery?", "May unclaimed cargo be placed in escrow?", "refused goods unknown consignee deposit"]
838:
  ask: ["什么是多式联运经营人", "海运加陆运由谁对全程负责", "多式联运经营人有哪些权利义务"]
  words: "海铁联运 公铁联运 门到门 货代 集装箱 全程负责 一单到底 联运公司"
  en: ["What is a multimodal transport operator responsible for?", "Who answers for a combined sea and road shipment?", "freight forwarder door to door intermodal"]
839:
  ask: ["联运各段承运人之间的约定能对抗货主吗", "多式联运经营人能把责任推给实际承运人吗", "各区段责任可以内部约定吗"]
  words: "内部约定 分段责任 实际承运人 推卸责任 货主 货代 分包运输 联运"
  en: ["Can a multimodal operator shift liability to the carrier of one leg?", "Do agreements between carriers affect the shipper?", "section carriers internal allocation"]
840:
  ask: ["多式联运要签发什么单据", "联运提单可以转让吗", "货代收货后不给单据怎么办"]
  words: "联运提单 提单 运单 签单 可转让 记名 货代 收货凭证"
  en: ["What document must a multimodal operator issue?", "Can it be negotiable?", "combined transport bill of lading"]
841:
  ask: ["提单转让后，托运人还要为自己的过错负责吗", "发货人过错造成联运经营人损失谁赔", "转让了多式联运单据能免责吗"]
  words: "提单转让 发货人过错 瞒报 包装不当 货代损失 原托运人 联运 不免责"
  en: ["Is the shipper still liable after transferring the multimodal document?", "Who pays for loss caused by the consignor’s fault?", "bill of lading transfer shipper’s fault"]
842:
  ask: ["多式联运货损按哪种运输的法律赔", "查不清货在哪一段损坏怎么办", "海运段出的货损适用海商法限额吗", "联运的赔偿限额怎么确定"]
  words: "网状责任制 隐藏损失 海商法 海运段 铁路段 责任限制 货损区段 联运赔偿"
  en: ["Which law governs loss in multimodal transport?", "What if the leg where damage occurred is unknown?", "network liability unlocalised damage limits"]
843:
  ask: ["什么是技术合同", "技术合同有哪几种", "技术合作协议属于什么合同"]
  words: "技术协议 技术合作 科技合同 研发 技术交易 种类 技术入股 科研项目"
  en: ["What is a technology contract?", "What kinds of technology contract are there?", "R&D licensing consulting services definition"]
844:
  ask: ["订立技术合同要遵循什么原则", "技术合同应当有利于什么", "签技术合同要考虑知识产权保护吗"]
  words: "科技进步 成果转化 创新 基本原则 技术推广 产学研 立法目的 技术协议"
  en: ["What principles guide technology contracts?", "Must they promote innovation and protect IP?", "scientific progress commercialisation"]
845:
  ask: ["技术合同应包括哪些条款", "可行性报告和技术文档算合同的一部分吗", "涉及专利的合同要写明什么", "技术协议怎么写"]
  words: "技术协议 范本 技术附件 需求文档 保密条款 专利号 验收标准 必备条款"
  en: ["What should a technology contract contain?", "Which patent details must be stated?", "technical annex terms template"]
846:
  ask: ["技术使用费可以怎么支付", "技术提成按什么计算", "什么是入门费加提成", "按销售额提成能查对方的账吗"]
  words: "提成 入门费 许可费 销售分成 一次性买断 分期 查账 技术转让费"
  en: ["How can technology fees be paid?", "How are royalties calculated and audited?", "lump sum royalty upfront fee"]
847:
  ask: ["上班期间搞的发明归公司还是个人", "什么是职务技术成果", "单位转让我研发的技术，我能优先买吗", "用公司设备做出的成果归谁"]
  words: "职务发明 员工发明 单位所有 研发人员 本职工作 公司资源 优先受让 高校教师"
  en: ["Does my employer own what I invent at work?", "Do I have first refusal if it is sold?", "employee invention work for hire"]
848:
  ask: ["业余时间自己研发的技术归谁", "非职务发明可以自己转让吗", "公司能要走我个人的技术成果吗"]
  words: "个人发明 业余发明 非职务发明 下班时间 自主研发 自己所有 自费 个人专利"
  en: ["Who owns technology I develop in my own time?", "Can I license my private invention?", "non-employment invention"]
849:
  ask: ["研发人员有权在成果上署名吗", "领导抢了我的成果署名怎么办", "技术成果的奖励和证书该给谁"]
  words: "署名权 发明人 挂名 抢功 科技奖 获奖 精神权利 研发人员"
  en: ["Can I be named as the creator of a technology?", "Who gets the certificates and awards?", "inventor attribution credit"]
850:
  ask: ["哪些技术合同无效", "转让偷来的技术，合同有效吗", "垄断技术的条款有效吗", "侵犯别人专利的技术协议算数吗"]
  words: "技术垄断 窃取技术 剽窃 搭售 禁止改进 侵犯商业秘密 无效条款 盗用专利"
  en: ["When is a technology contract void?", "Is a deal in stolen technology valid?", "illegal monopoly infringement"]
851:
  ask: ["什么是技术开发合同", "找人开发软件属于什么合同", "技术开发合同必须书面吗", "技术开发分哪两种", "科技成果转化合同适用什么规定"]
  words: "研发合同 软件开发 APP开发 小程序 新品研发 联合研发 外包开发 成果转化"
  en: ["What is a technology development contract?", "Must an R&D agreement be in writing?", "software development commissioned cooperative"]
852:
  ask: ["委托别人研发，甲方有哪些义务", "委托方不付研发经费可以吗", "软件开发的甲方要提供需求和资料吗", "甲方能拒不接收开发成果吗"]
  words: "甲方义务 开发费 研发经费 需求 软件外包 配合 接收成果 付款"
  en: ["What must the client do in commissioned development?", "Who funds the research and supplies data?", "R&D client obligations"]
853:
  ask: ["受托研发的一方有哪些义务", "软件公司要按期交付并提供技术资料吗", "研发经费能挪作他用吗", "开发方要教会甲方使用吗"]
  words: "乙方义务 开发方 源代码 按期交付 挪用经费 培训 软件外包 研发计划"
  en: ["What must a commissioned developer do?", "Must the developer hand over documents and give guidance?", "researcher obligations deliverables"]
854:
  ask: ["委托开发的软件一直做不出来能索赔吗", "甲方不配合导致研发停滞谁负责", "开发方违约致项目失败承担什么责任"]
  words: "项目烂尾 开发延期 软件外包 退开发费 研发停滞 做不出来 违约赔偿 拖延"
  en: ["Who is liable if a breach stalls commissioned development?", "Can I claim when the developer is late?", "failed software project default"]
855:
  ask: ["合作研发各方有什么义务", "可以用技术作为合作开发的投资吗", "联合开发必须参与研究工作吗"]
  words: "联合研发 共同开发 技术入股 出资 分工 产学研 合作方 配合"
  en: ["What must each party do in cooperative development?", "Can technology count as the investment?", "joint R&D contribution"]
856:
  ask: ["合作研发一方不投钱导致项目失败怎么办", "联合开发中一方拖延要担责吗", "合作方中途退出致研发停滞能索赔吗"]
  words: "联合研发 合作方违约 撤资 中途退出 项目失败 拖延 共同开发 赔偿"
  en: ["Is a partner liable for derailing joint development?", "What if a collaborator’s breach delays the research?", "joint R&D default"]
857:
  ask: ["正在研发的技术被别人公开了能解约吗", "别人抢先申请了专利，开发合同还要继续吗", "研发已经没有意义可以终止吗"]
  words: "技术公开 抢先 别人先做出来 开源 失去意义 终止研发 现有技术 解约"
  en: ["Can we end development if the technology becomes public?", "What if someone else publishes it first?", "prior disclosure rescission pointless"]
858:
  ask: ["技术难题导致研发失败，损失谁承担", "开发失败没约定风险怎么分", "发现做不成不及时通知有什么责任", "研发失败算违约吗"]
  words: "研发风险 技术瓶颈 攻关失败 风险分担 做不成 止损 技术难题 退经费"
  en: ["Who bears the risk if research fails for technical reasons?", "Must I warn the other party of likely failure?", "insurmountable difficulty risk sharing"]
859:
  ask: ["花钱委托别人研发，专利归谁", "委托方可以使用研发方的专利吗", "研发方转让专利申请权，委托人能优先买吗", "没约定时委托发明谁去申请专利"]
  words: "委托发明 专利归属 甲方 乙方 外包研发 申请权 优先受让 知识产权归属"
  en: ["Who owns the patent in commissioned development?", "May the client use the invention?", "right to apply for patent first refusal"]
860:
  ask: ["合作研发的专利归谁", "一方不同意申请专利，另一方能申请吗", "放弃专利申请权后还能免费用吗", "合作方转让申请权，我能优先买吗"]
  words: "共有专利 联合研发 共同申请 合作发明 单独申请 免费使用 专利归属 优先受让"
  en: ["Who owns a jointly developed invention?", "Can one party apply for a patent if the other objects?", "co-ownership joint patent application"]
861:
  ask: ["开发出的技术秘密归谁使用", "没约定时双方都能转让技术秘密吗", "研发方交付前能把成果卖给别人吗", "非专利成果的收益怎么分"]
  words: "专有技术 非专利技术 商业秘密 配方 工艺 成果归属 一稿多卖 收益分配"
  en: ["Who may use know-how from a development project?", "Can the developer sell the result before delivering it?", "trade secret ownership proceeds"]
862:
  ask: ["什么是技术转让合同", "技术许可和技术转让有什么区别", "配套设备和原料的约定算技术合同的一部分吗", "授权别人用专利是什么合同"]
  words: "技术授权 专利授权 卖专利 卖配方 技术买断 专有技术 让与 配套设备"
  en: ["What is the difference between technology transfer and licensing?", "Are terms on equipment part of the contract?", "assignment licence patent know-how"]
863:
  ask: ["技术转让合同有哪几种", "专利转让必须签书面合同吗", "技术许可包括哪些类型", "口头授权使用技术可以吗"]
  words: "专利转让 专利许可 申请权 书面合同 口头授权 类型 专有技术 技术授权"
  en: ["What types of technology transfer and licence exist?", "Must a patent licence be in writing?", "written form assignment"]
864:
  ask: ["技术许可可以限定使用地区和期限吗", "合同能禁止对方改进技术吗", "专利授权范围的约定有什么限制"]
  words: "独占许可 排他许可 普通许可 地域限制 限制竞争 禁止研发 授权范围 限制性条款"
  en: ["Can a licence limit where and how technology is used?", "May it restrict competition or further research?", "field of use exclusive restraint"]
865:
  ask: ["专利过期了还要付许可费吗", "专利被宣告无效，许可合同还有效吗", "过期专利能授权给别人吗", "许可期限能超过专利有效期吗"]
  words: "专利到期 专利失效 过期专利 无效宣告 许可期限 授权费 保护期 专利终止"
  en: ["Does a licence survive the patent’s expiry?", "Can an invalidated patent be licensed?", "patent term lapse"]
866:
  ask: ["专利许可方有哪些义务", "授权专利后要提供技术资料吗", "专利权人不给技术指导怎么办"]
  words: "专利权人 授权方 图纸 技术支持 培训 交资料 专利授权 许可方"
  en: ["What must a patent licensor do?", "Is technical guidance part of a licence?", "licensor’s obligations documentation"]
867:
  ask: ["拿到专利许可后能再授权给别人吗", "被许可人有哪些义务", "使用别人专利要按约付费吗"]
  words: "分许可 转授权 再许可 专利费 许可费 被授权方 超范围 专利授权"
  en: ["Can a patent licensee sublicense?", "What must a licensee pay and do?", "royalties sub-licence"]
868:
  ask: ["转让配方的一方要保证技术能用吗", "技术秘密许可人有哪些义务", "许可别人用技术秘密后还能申请专利吗", "卖了秘方还要保密吗"]
  words: "配方 秘方 专有技术 传授 工艺 技术可靠 转让方 教技术"
  en: ["What must a transferor of know-how provide?", "May the licensor still apply for a patent?", "trade secret practical reliable guidance"]
869:
  ask: ["买了技术秘密要承担什么义务", "学了配方不付转让费可以吗", "技术秘密的被许可人要按约定使用吗"]
  words: "配方 秘方 学技术 转让费 加盟技术 专有技术 买方义务 不外传"
  en: ["What must a recipient of know-how do?", "Must I pay and keep a licensed formula secret?", "trade secret licensee transferee fees"]
870:
  ask: ["买来的技术达不到承诺效果怎么办", "转让方不是技术的真正所有人怎么办", "技术转让方要保证技术完整有效吗", "给的配方不全算违约吗"]
  words: "假技术 技术不成熟 配方不全 留一手 权利担保 达不到指标 来源合法 瑕疵担保"
  en: ["Must a licensor guarantee that the technology works?", "What if he does not own it?", "warranty of title completeness effectiveness"]
871:
  ask: ["受让的技术可以告诉别人吗", "被许可人对未公开的技术要保密多久", "技术接收方的保密范围怎么定"]
  words: "保密协议 保密期限 泄密 外传 未公开技术 接收方 商业秘密 核心技术"
  en: ["Must a licensee keep undisclosed technology secret?", "How long does the confidentiality last?", "non-disclosure NDA transferee"]
872:
  ask: ["许可方收了钱不给技术能退费吗", "独家授权后又许可给别人怎么办", "技术转让方泄密要承担什么责任", "让与人违约有什么后果"]
  words: "退许可费 一技多卖 独家授权 授权方违约 不交技术 泄密 转让方 重复许可"
  en: ["What if the licensor fails to supply the technology?", "What if he licenses others in breach of exclusivity?", "licensor default refund of royalties"]
873:
  ask: ["被许可人拖欠专利使用费怎么办", "超出约定范围使用技术有什么责任", "擅自把技术给第三人用会怎样", "不付费要停止使用并交回资料吗"]
  words: "拖欠许可费 超范围使用 私自转授权 停止使用 退还资料 受让方违约 泄密 补交"
  en: ["What if a licensee does not pay royalties?", "What if he uses the technology beyond the agreed scope?", "licensee default cease use return materials"]
874:
  ask: ["用买来的技术被告侵权，谁负责", "按许可合同生产侵犯了别人专利怎么办", "技术侵权责任能约定由受让人承担吗"]
  words: "被诉侵权 第三方专利 转让方担责 授权方 侵权赔偿 买来的技术 权利瑕疵 追偿"
  en: ["Who is liable if licensed technology infringes others’ rights?", "Must the licensor cover an infringement claim?", "IP indemnity third party"]
875:
  ask: ["在许可技术上做的改进归谁", "后续改进成果要分享给对方吗", "没约定时原权利人能用我的改进吗"]
  words: "二次开发 技术升级 改良 回授 衍生成果 改进归属 迭代 共享"
  en: ["Who owns improvements to licensed technology?", "Must I share my improvements?", "grant-back derivative"]
876:
  ask: ["软件著作权转让适用什么规定", "植物新品种许可能参照技术合同吗", "芯片布图设计授权按什么处理"]
  words: "软著 软件授权 种子 品种权 芯片设计 源代码转让 准用 版权许可"
  en: ["Which rules govern licensing software copyright?", "Do they cover plant varieties and chip layouts?", "integrated circuit other intellectual property"]
877:
  ask: ["技术进出口合同适用什么法律", "从国外引进技术有特别规定吗", "专利合同优先适用专利法吗"]
  words: "技术引进 技术出口 出口管制 专利法 跨境许可 特别法 涉外技术 管理条例"
  en: ["Which law governs technology import and export?", "Do special patent laws take precedence?", "cross-border export control"]
878:
  ask: ["什么是技术咨询合同", "技术服务合同是什么", "技术服务和承揽有什么区别", "请专家做可行性论证属于什么合同"]
  words: "技术顾问 可研报告 评估报告 技术支持 运维 调试 专家咨询 区别"
  en: ["What is a technology consultation contract?", "How does a technology service contract differ?", "technical consultancy feasibility support"]
879:
  ask: ["技术咨询的委托方要做什么", "请人做咨询报告需要提供资料吗", "委托人必须付咨询费吗"]
  words: "咨询费 甲方义务 背景资料 说明问题 顾问费 接收报告 技术顾问 提供数据"
  en: ["What must the client do in a technology consultation?", "Must I give the consultant background material?", "consultancy client duties fee"]
880:
  ask: ["咨询公司要按期出报告吗", "技术顾问有哪些义务", "咨询报告要达到什么要求"]
  words: "咨询公司 顾问 出报告 答疑 乙方义务 报告质量 按时完成 专家"
  en: ["What must a technology consultant deliver?", "Does the report have to be on time and up to standard?", "consultant’s duties advice"]
881:
  ask: ["按咨询报告决策亏了，咨询公司赔吗", "咨询报告迟交或不合格能少付钱吗", "委托方不给资料，咨询费还能退吗", "不接收咨询报告还要付费吗"]
  words: "决策失误 咨询费 退费 报告不合格 投资亏损 顾问责任 迟交 不给资料"
  en: ["Is a consultant liable if I lose money following the advice?", "Can the fee be cut for a late or poor report?", "consultancy breach decision risk"]
882:
  ask: ["技术服务的甲方有哪些义务", "请人调试设备要提供工作条件吗", "技术服务做完必须付款吗"]
  words: "技术服务费 甲方义务 场地 配合 运维 调试 验收 付款"
  en: ["What must the client do under a technology service contract?", "Must I provide working conditions?", "technical services client duties"]
883:
  ask: ["技术服务方要做到什么", "服务方必须解决技术问题吗", "技术服务包括传授知识吗"]
  words: "服务商 乙方义务 排除故障 技术支持 培训 运维 服务质量 教会"
  en: ["What must a technology service provider do?", "Must he pass on the know-how to solve the problem?", "technical support provider duties"]
884:
  ask: ["技术服务没做完还要付钱吗", "甲方不配合，服务费能要回吗", "服务方没解决问题承担什么责任", "甲方拒收服务成果还得付费吗"]
  words: "技术服务费 退费 没解决 不配合 免收 运维纠纷 服务商违约 拒不验收"
  en: ["Must I pay if the technical service was not completed?", "Is the fee still due if the client failed to cooperate?", "service breach forfeiture of fee"]
885:
  ask: ["技术服务中产生的新成果归谁", "顾问用我的资料做出新技术是谁的", "我在咨询报告基础上研发的成果归我吗"]
  words: "新发明 衍生成果 成果归属 谁完成归谁 顾问 服务商 知识产权 二次创新"
  en: ["Who owns new technology arising from consultancy or services?", "Do I own what I build on the consultant’s work?", "foreground IP ownership"]
886:
  ask: ["技术顾问的差旅费谁出", "技术服务的工作开支没约定由谁承担", "咨询方能在报酬外另要调研费吗"]
  words: "差旅费 调研费 检测费 材料费 报销 额外收费 工作经费 顾问"
  en: ["Who pays a technology consultant’s expenses?", "Are working costs extra if nothing was agreed?", "travel disbursements"]
887:
  ask: ["技术培训合同适用什么规定", "技术中介合同有特别规定吗", "介绍技术交易的合同按什么法律处理"]
  words: "技术经纪 技术培训 技术居间 培训协议 特别法 技术交易 法律适用 牵线"
  en: ["Which law governs technology training contracts?", "Are there special rules for technology intermediaries?", "technical training broker"]
888:
  ask: ["什么是保管合同", "超市存包算保管吗", "在饭店酒店指定地方放的东西算店家保管吗", "车停在收费停车场是保管关系吗", "把东西寄放在朋友家是什么关系"]
  words: "寄存 存包 储物柜 寄放 停车场 代为保管 行李寄存 宠物寄养 衣帽间"
  en: ["What is a contract for custody of property?", "Is a shop responsible for a bag left in its locker?", "bailment deposit cloakroom safekeeping"]
889:
  ask: ["帮人保管东西可以收费吗", "没说好保管费要不要给", "什么情况算无偿保管", "朋友事后要寄存费合理吗"]
  words: "寄存费 免费保管 看管费 存车费 没约定收费 有偿 寄放 事后要钱"
  en: ["Must I pay for safekeeping if no fee was agreed?", "When is custody deemed free?", "gratuitous bailment storage fee"]
890:
  ask: ["保管合同什么时候成立", "答应帮忙保管但东西还没给，算成立吗", "保管必须实际交付物品吗"]
  words: "实践合同 要物合同 交付 寄存 口头答应 成立时间 交钥匙 寄放"
  en: ["When is a custody contract formed?", "Is a promise to keep something binding before delivery?", "bailment real contract handover"]
891:
  ask: ["寄存东西要给凭证吗", "存行李不给小票可以吗", "保管人必须开收据吗"]
  words: "小票 存包牌 取件码 收据 寄存单 号牌 停车卡 凭条"
  en: ["Must a custodian give a receipt?", "Should I get a ticket for left luggage?", "claim check custody certificate"]
892:
  ask: ["保管人应当怎样保管东西", "能私自更换存放地点吗", "约定了保管方法可以改吗", "紧急情况下能转移保管物吗"]
  words: "换地方 挪动 存放地点 看管 露天堆放 寄存 保管方式 尽心"
  en: ["How must a custodian look after my property?", "May he move it somewhere else?", "bailee’s duty of care place method"]
893:
  ask: ["寄存易碎品没说明，坏了谁负责", "需要冷藏的东西要告诉保管人吗", "寄存物泄漏弄坏保管人的东西要赔吗", "寄存时要告知哪些情况"]
  words: "易碎 冷藏 特殊要求 没说明 寄养宠物有病 泄漏 隐瞒 寄存"
  en: ["Must I tell the custodian that an item needs special care?", "Who pays if an undisclosed defect causes loss?", "depositor’s disclosure fragile"]
894:
  ask: ["保管人能把我的东西交给别人保管吗", "朋友把寄存物转给他人弄丢了谁赔", "转保管需要同意吗"]
  words: "转保管 转交 转手 亲自保管 托给别人 转寄养 寄存 弄丢"
  en: ["May a custodian pass my property to someone else?", "Who pays if the substitute loses it?", "sub-bailment"]
895:
  ask: ["保管人可以用我寄存的东西吗", "朋友私自开我托他保管的车可以吗", "保管的物品能借给别人用吗"]
  words: "私自使用 偷开 借给别人 擅用 寄存 出租 代管车辆 挪用"
  en: ["May a custodian use my property?", "Can he lend it to others?", "unauthorised use bailee"]
896:
  ask: ["别人说寄存的东西是他的，保管人该给谁", "保管物被法院查封怎么办", "有人起诉要保管物，要通知寄存人吗"]
  words: "第三人索要 冒领 查封 扣押 还给谁 权属争议 寄存 真正主人"
  en: ["What if a third party claims the deposited item?", "Must the custodian tell me of a seizure?", "adverse claim attachment bailor"]
897:
  ask: ["寄存的东西丢了，保管人要赔吗", "免费帮人看东西弄丢了要赔吗", "车在收费停车场被盗或被划谁负责", "寄养的宠物死了店家赔吗", "有偿和无偿保管责任有什么不同"]
  words: "丢失 被盗 停车场 存包 宠物寄养 免费保管 帮忙看管 损坏 寄存赔偿"
  en: ["Who pays if my deposited property is lost?", "Is an unpaid custodian liable?", "bailee liability car park gross negligence"]
898:
  ask: ["存的包里有现金没声明，丢了怎么赔", "寄存贵重物品要事先说明吗", "酒店寄存的首饰丢了能按原价赔吗", "没申报贵重物品只按普通物品赔吗"]
  words: "现金 首饰 珠宝 名表 申报 前台寄存 贵重物品 保险箱"
  en: ["Must I declare valuables when depositing them?", "What is paid for undeclared cash or jewellery?", "declaration money securities ordinary goods"]
899:
  ask: ["寄存的东西可以提前取回吗", "保管人能让我提前拿走吗", "没约定保管期限什么时候取", "朋友的东西一直放我家，能让他拿走吗"]
  words: "取回 提前取 拿走 长期不取 寄存期限 随时领取 催取 寄放"
  en: ["Can I collect my property at any time?", "May the custodian make me take it back early?", "retrieval term of custody"]
900:
  ask: ["保管到期对方不还东西怎么办", "保管期间产生的收益归谁", "寄养的母羊生了小羊要一起还吗", "托人保管的物品能要求原物返还吗"]
  words: "不归还 要回 幼崽 利息 物归原主 拒不返还 代管 寄存"
  en: ["Must a custodian return the item with its proceeds?", "Who gets offspring born during custody?", "return of deposit fruits"]
901:
  ask: ["替人保管的钱必须还原来那几张吗", "保管粮食可以还同样数量的吗", "什么是消费保管", "托人保管的现金怎么返还"]
  words: "消费保管 代管钱款 现金 粮食 种类物 等额返还 存粮 保管工资"
  en: ["Must a custodian return the same banknotes?", "Can fungible goods be returned in kind?", "irregular deposit money grain"]
902:
  ask: ["保管费什么时候付", "寄存费是先付还是取东西时付", "没约定付费时间怎么办"]
  words: "寄存费 取件付费 先付后付 存车费 缴费时间 结账 看管费 寄养费"
  en: ["When is the custody fee due?", "Do I pay on collection if no date was set?", "storage charge payment time"]
903:
  ask: ["不交保管费，保管人能扣东西吗", "欠寄存费可以不让取吗", "保管人有留置权吗", "不付停车保管费能扣车吗"]
  words: "扣东西 扣车 不让取 寄存费 欠费 留置 寄养费 扣行李"
  en: ["Can a custodian keep my property until I pay?", "Is there a lien for unpaid storage?", "bailee’s lien"]
904:
  ask: ["什么是仓储合同", "把货存在仓库是什么合同", "仓储和保管有什么区别", "冷库存货属于仓储吗"]
  words: "仓库 冷库 存货 库房 仓储费 云仓 堆场 货主"
  en: ["What is a warehousing contract?", "How does warehousing differ from custody?", "storage warehouse depositor"]
905:
  ask: ["仓储合同什么时候成立", "货还没入库，仓储合同生效了吗", "订了仓位又不存货算违约吗"]
  words: "诺成合同 订仓 未入库 签约即成立 仓位 预订 仓库 成立时间"
  en: ["When is a warehousing contract formed?", "Is it binding before the goods arrive?", "consensual contract storage"]
906:
  ask: ["存危险品要告诉仓库吗", "仓库可以拒收没说明的化学品吗", "储存危险品的仓库要具备什么条件", "存易腐货物没说明，处理费谁出"]
  words: "危化品仓库 化学品 生鲜 易腐 瞒报 拒收 仓库资质 烟花"
  en: ["Must I tell a warehouse that goods are dangerous or perishable?", "What conditions must it meet to store them?", "hazardous storage disclosure"]
907:
  ask: ["货物入库时仓库要验收吗", "入库验收后发现少货谁赔", "仓库发现货与约定不符怎么办", "出库时品种数量不对找谁"]
  words: "入库 点货 清点 短少 盘亏 货不符 仓库责任 验货"
  en: ["Must a warehouse inspect goods on entry?", "Who pays for a shortage found after acceptance?", "intake check discrepancy warehouser"]
908:
  ask: ["存货后仓库要给什么凭证", "仓库不开入库单怎么办", "交货后可以要求出具仓单吗"]
  words: "入库单 收货单 存货凭证 收据 开单 仓库 回单 存货证明"
  en: ["Must a warehouse issue a receipt?", "What proof do I get for stored goods?", "warehouse receipt entry slip"]
909:
  ask: ["仓单上要写哪些内容", "仓单必须盖章吗", "仓单要记载保险和损耗标准吗", "仓单的格式有什么要求"]
  words: "仓单格式 记载事项 盖章 签字 填写 样本 必填项 存货凭证"
  en: ["What must a warehouse receipt state?", "Does it need the warehouser’s signature or seal?", "particulars form of receipt"]
910:
  ask: ["仓单可以转让吗", "仓单转让需要什么手续", "仓单有什么作用", "背书没有仓库盖章能提货吗"]
  words: "背书 提货权 提货凭证 仓单交易 货权转移 有价证券 过户 卖仓单"
  en: ["Can a warehouse receipt be transferred?", "What endorsement is needed?", "document of title negotiable"]
911:
  ask: ["货主可以进仓库查看货物吗", "仓库能拒绝我取样吗", "仓单持有人有权验货吗"]
  words: "看货 查库 取样 抽样 盘点 验货 货主 进库"
  en: ["May I inspect my goods in the warehouse?", "Can I take samples?", "access sampling receipt holder"]
912:
  ask: ["货在仓库发霉了，仓库要通知我吗", "仓库发现货物损坏不说怎么办", "保管人发现变质应当做什么"]
  words: "发霉 受潮 腐烂 生虫 异常 告知货主 冷库 没通知"
  en: ["Must a warehouse tell me my goods are deteriorating?", "What if it noticed damage and kept quiet?", "spoilage notice"]
913:
  ask: ["变质的货影响其他货物，仓库能处理掉吗", "紧急情况下仓库可以先处置再通知吗", "仓库催我处理腐烂货物必须去吗"]
  words: "腐烂 泄漏 串味 销毁 紧急处理 殃及 清理 仓库处置"
  en: ["May a warehouse dispose of goods that endanger others?", "Can it act first in an emergency?", "contamination urgent disposal"]
914:
  ask: ["没约定存多久，可以随时提货吗", "仓库能随时让我把货拉走吗", "仓库要求清货要给准备时间吗"]
  words: "随时提货 清库 腾仓 没写期限 拉走 出库 准备时间 不定期"
  en: ["Can I collect at any time if no storage period was set?", "May the warehouse demand removal?", "indefinite storage notice"]
915:
  ask: ["超期提货要加仓储费吗", "提前提货能退仓储费吗", "到期提货需要什么凭证"]
  words: "超期费 滞库费 提前出库 退仓租 凭单提货 仓租 逾期 到期"
  en: ["Do I pay more for collecting late from a warehouse?", "Is the fee reduced for early collection?", "overstay storage charges"]
916:
  ask: ["存货到期货主不来提怎么办", "仓库可以提存没人要的货吗", "催了还不提货，仓库怎么处理"]
  words: "不提货 货主失联 积压 占库 提存 催提 弃货 无人认领"
  en: ["What can a warehouse do with uncollected goods?", "May it place them in escrow after a demand?", "abandoned goods deposit"]
917:
  ask: ["仓库失火货物被烧谁赔", "冷库温度不够导致货坏了要赔吗", "货物过期变质仓库有责任吗", "仓库里的货被偷了怎么办"]
  words: "仓库火灾 被盗 水淹 冷库故障 货损 霉变 过保质期 仓库赔偿"
  en: ["Is a warehouse liable for damaged or stolen goods?", "What if goods spoil by their own nature?", "warehouser liability fire inherent vice"]
918:
  ask: ["仓储合同没规定的适用什么", "仓储可以适用保管合同的规定吗", "仓库能按保管的规则留置货物吗"]
  words: "法律适用 补充适用 特殊保管 准用 仓库纠纷 保管规则 寄存 仓储纠纷"
  en: ["Which rules fill gaps for warehousing?", "Do custody rules apply to warehouses?", "fallback bailment"]
