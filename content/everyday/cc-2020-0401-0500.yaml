# Everyday questions and words for articles 401 to 500, used only to rank searches.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
401:
  ask: ["约定还不上钱房子就归债主有效吗", "什么是流押条款", "借条写到期不还抵押的车归我，能直接过户吗", "债主能直接把抵押物收走抵债吗"]
  words: "流押 绝押 以房抵债 以物抵债 直接过户 收房 抵押物归属 到期不还"
  en: ["Can we agree that the lender keeps the house on default?", "Is a forfeiture clause effective?", "strict foreclosure pactum commissorium"]
402:
  ask: ["房子抵押没办登记有效吗", "只把房产证押给债主算抵押吗", "房产抵押权什么时候设立", "土地和在建工程抵押必须登记吗"]
  words: "押房产证 房本 他项权证 未登记 不动产抵押 私下抵押 登记生效 房屋抵押"
  en: ["Must a house mortgage be registered?", "Is holding the title deed enough?", "unregistered mortgage real estate"]
403:
  ask: ["车辆抵押没登记有效吗", "动产抵押权什么时候设立", "没登记的抵押设备被卖给别人怎么办"]
  words: "汽车抵押 押绿本 设备抵押 登记对抗 车管所 未登记 抵押车 不知情买家"
  en: ["Is an unregistered car mortgage valid?", "When does a mortgage over goods arise?", "chattel mortgage perfection"]
404:
  ask: ["在店里买的商品被商家抵押过，银行能追走吗", "什么是正常经营买受人规则", "从4S店付款提的车有抵押怎么办"]
  words: "正常经营买受人 4S店 经销商 库存抵押 消费者 已付款提货 商场 追及效力"
  en: ["Can a bank seize goods I bought from a dealer?", "Does a mortgage bind an ordinary customer?", "buyer in ordinary course of business"]
405:
  ask: ["租的房子被房东抵押了还能住吗", "先租后抵的房子被拍卖租约还有效吗", "先抵押后出租的租客受保护吗", "已出租的房子可以抵押吗"]
  words: "抵押不破租赁 先租后抵 先抵后租 租客 房东 法拍 带租拍卖 银行收房"
  en: ["Does my lease survive the landlord’s mortgage?", "What if the flat is foreclosed?", "tenant prior lease mortgagee"]
406:
  ask: ["有抵押的房子可以卖吗", "房贷没还清能过户吗", "卖抵押的房子要银行同意吗", "买了抵押车会被拖走吗", "抵押物卖掉后抵押权还在吗", "卖抵押房的钱要先还贷吗"]
  words: "带押过户 按揭房 房贷未还清 抵押车 抵押房 追及效力 银行同意 二手房 赎楼"
  en: ["Can I sell a mortgaged house?", "Does the mortgage follow it to the buyer?", "sale subject to mortgage notify lender"]
407:
  ask: ["抵押权可以单独转让吗", "债权转让后抵押权跟着转吗", "能把抵押权拿去给别的债务担保吗"]
  words: "从属性 随债权转移 转抵押 不良资产 单卖抵押权 新债权人 债权收购 跟着走"
  en: ["Can a mortgage be assigned without the debt?", "Does it pass with the claim?", "mortgage follows the debt"]
408:
  ask: ["抵押人破坏抵押物怎么办", "抵押的房子贬值了银行能要求追加担保吗", "抵押物价值减少可以要求提前还款吗"]
  words: "贬值 追加担保 补充抵押物 提前还贷 拆毁 抽贷 抵押权保全 缩水"
  en: ["What if the mortgagor damages the collateral?", "Can the lender demand more security or early payment?", "waste depreciation acceleration"]
409:
  ask: ["抵押权的顺位可以变更吗", "银行放弃借款人的抵押，担保人还担责吗", "增加抵押金额要后面的抵押权人同意吗", "抵押权可以放弃吗"]
  words: "顺位互换 一押 二押 放弃抵押 解押 担保人免责 增加额度 让位"
  en: ["Can mortgage ranking be changed or waived?", "Are guarantors released if the lender gives up the mortgage?", "subordination waiver priority"]
410:
  ask: ["借款人不还钱怎么处置抵押的房子", "房贷断供银行会拍卖房子吗", "抵押权怎么实现", "可以协商把抵押物折价抵债吗", "抵押物被低价抵给别人，其他债主能撤销吗", "谈不拢能直接申请法院拍卖抵押物吗"]
  words: "断供 法拍 处置抵押物 以房抵债 收房 逾期 还不上贷款 实现担保物权 司法拍卖"
  en: ["How is a mortgage enforced?", "Can the bank auction my home if I default?", "foreclosure repossession power of sale"]
411:
  ask: ["浮动抵押的财产什么时候确定", "什么是浮动抵押的结晶", "企业破产时浮动抵押的存货怎么固定"]
  words: "浮动抵押 结晶 封押 固定 库存 存货 特定化 到期未还"
  en: ["When does a floating charge crystallise?", "What fixes the mortgaged stock?", "crystallisation floating mortgage"]
412:
  ask: ["抵押的房子被查封后租金归谁", "抵押权人能收抵押物的租金吗", "收租金前要通知租客吗"]
  words: "租金 查封 租客 收益 果实 银行收租 抵押物 通知承租人"
  en: ["Who gets the rent once mortgaged property is seized?", "Must the tenant be told?", "rents and profits mortgagee"]
413:
  ask: ["房子拍卖后不够还贷款还要继续还吗", "抵押物卖的钱多出来归谁", "抵押车被处置后剩下的欠款谁还"]
  words: "差额 余款 多退少补 法拍 资不抵债 剩余欠款 断供 抵押物"
  en: ["Do I still owe if the auction falls short?", "Who gets the surplus from a mortgage sale?", "deficiency shortfall negative equity"]
414:
  ask: ["一套房抵押给多个人谁先受偿", "房子可以二次抵押吗", "登记的抵押和没登记的哪个优先", "都没登记的抵押怎么分钱"]
  words: "二次抵押 二押 一押 重复抵押 顺位 第一顺位 多个债主 先后 一房多抵"
  en: ["Which of several mortgages is paid first?", "Does a registered mortgage beat an unregistered one?", "second mortgage priority ranking"]
415:
  ask: ["同一辆车既抵押又质押谁优先", "抵押权和质权冲突怎么办", "先押给个人又抵押给银行的设备卖了钱先给谁"]
  words: "竞存 抵押车 质押车 押车 顺位 冲突 公示先后 又抵又质"
  en: ["Does a mortgage or a pledge rank first?", "What if a car is both mortgaged and pledged?", "competing security priority"]
416:
  ask: ["什么是价款超级优先权", "赊销设备的卖家怎样优先于银行受偿", "为买设备借款设的抵押十天内登记有什么好处"]
  words: "超级优先权 价款抵押权 购置款 赊销 分期购买 10天 浮动抵押 货款担保"
  en: ["Does a seller’s mortgage for the price rank first?", "How soon must it be registered?", "purchase-money security interest PMSI super priority"]
417:
  ask: ["土地抵押后新盖的房子算抵押物吗", "拍卖抵押土地时新建的楼一起卖吗", "新增建筑的拍卖款银行能优先拿吗"]
  words: "新建房屋 后建 续建 土地抵押 一起拍卖 加盖 净地抵押 分别受偿"
  en: ["Are buildings added later covered by a land mortgage?", "Are they sold with the land?", "new construction after mortgage"]
418:
  ask: ["抵押的集体土地拍卖后能变成国有吗", "拍到抵押的农地可以改用途吗", "集体土地抵押实现后有什么限制"]
  words: "农地抵押 集体建设用地 土地性质 拍卖 转国有 搞开发 农地农用 竞得人"
  en: ["Can foreclosed collective land change use?", "Does it stop being collective?", "rural land mortgage enforcement"]
419:
  ask: ["抵押权有期限吗", "借款过了诉讼时效抵押权还有效吗", "债主多年不行使抵押权能要求解押吗", "抵押登记的期限到了抵押就失效吗"]
  words: "抵押期限 抵押过期 存续期间 三年 注销抵押 时效已过 有效期 多年未主张"
  en: ["How long has a mortgagee to enforce?", "Does a mortgage survive a time-barred debt?", "limitation stale mortgage"]
420:
  ask: ["什么是最高额抵押", "一次抵押可以循环借款吗", "以前的欠款能纳入最高额抵押吗", "最高额抵押超过限额的部分能优先受偿吗"]
  words: "循环贷 授信 额度 随借随还 多笔贷款 最高限额 旧债转入 经营贷"
  en: ["What is a maximum mortgage?", "Can one mortgage secure a series of loans?", "revolving credit line ceiling floating claims"]
421:
  ask: ["最高额抵押中转让一笔债权，抵押权跟着转吗", "债权确定前最高额抵押权能转让吗", "买了授信下的一笔贷款有抵押保障吗"]
  words: "授信 单笔贷款 决算前 不随同转让 受让人 不良贷款 循环贷 从属性例外"
  en: ["Does a maximum mortgage pass with one assigned loan?", "Can it be transferred before claims are fixed?", "partial assignment credit line"]
422:
  ask: ["最高额抵押的额度可以调高吗", "能协议延长最高额抵押的期间吗", "变更最高额会影响二押的债权人吗"]
  words: "提额 调整额度 延长授信 决算期 后顺位 二押 补充协议 展期"
  en: ["Can the ceiling of a maximum mortgage be changed?", "May that prejudice other mortgagees?", "vary credit limit period"]
423:
  ask: ["最高额抵押的债权什么时候确定", "抵押物被查封后新放的贷款还有担保吗", "没约定决算期的最高额抵押怎么办", "借款人破产最高额抵押会封顶吗"]
  words: "决算 结算期 封顶 授信到期 查封后放款 两年 特定化 循环贷终止"
  en: ["When are claims under a maximum mortgage fixed?", "Are loans made after seizure covered?", "ascertainment crystallisation credit line"]
424:
  ask: ["最高额抵押没规定的事项适用什么", "最高额抵押也要按一般抵押登记吗", "最高额抵押和普通抵押的规则通用吗"]
  words: "普通抵押 一般抵押 准用 法律适用 补充规定 授信抵押 通用 参照"
  en: ["Do ordinary mortgage rules apply to a maximum mortgage?", "What fills the gaps?", "general mortgage provisions"]
425:
  ask: ["什么是质押", "质押和抵押有什么区别", "把车押给别人借钱，不还会怎样", "出质人和质权人是谁"]
  words: "押车 典当 当铺 押东西 质物 金首饰 押手机 动产质押"
  en: ["What is a pledge?", "What happens if I hand over goods for a loan?", "pawn pledgor pledgee possessory security"]
426:
  ask: ["哪些东西不能质押", "违禁品可以拿去押钱吗", "禁止买卖的物品能出质吗"]
  words: "违禁品 禁止流通物 枪支 毒品 象牙 管制物品 质物 不能典当"
  en: ["What cannot be pledged?", "Can banned goods be pawned?", "prohibited items non-transferable"]
427:
  ask: ["质押合同怎么写", "口头质押有效吗", "押车借款协议要写哪些条款"]
  words: "质押协议 押车协议 范本 口头约定 质物 必备内容 当票 签订"
  en: ["What must a pledge contract contain?", "Must it be written?", "pawn agreement terms"]
428:
  ask: ["约定到期不还押的东西就归对方有效吗", "什么是流质条款", "押的车过期不赎债主能直接占为己有吗"]
  words: "流质 绝当 死当 不赎 押车 以物抵债 直接归属 质物"
  en: ["Can the pledgee keep the item on default?", "Is a forfeiture clause in a pledge effective?", "unredeemed pawn forfeit"]
429:
  ask: ["签了质押合同没交东西有质权吗", "质权什么时候设立", "质押的车还在借款人手里有效吗"]
  words: "交车 转移占有 未交付 质物 质押生效 押车 只签合同 实际控制"
  en: ["When is a pledge created?", "Is there a pledge without handing over the goods?", "delivery possession"]
430:
  ask: ["质押期间产生的收益归谁收", "押的母牛生了小牛债主能收吗", "质物的孳息先抵什么"]
  words: "质物 收益 幼崽 利息 分红 租金 抵充 收取权"
  en: ["Can a pledgee collect the proceeds?", "How are they applied?", "fruits of pledged property"]
431:
  ask: ["押给别人的车被他开去用了怎么办", "债主私自卖掉我质押的东西要赔吗", "质权人可以使用质押物吗"]
  words: "私自开车 押车 偷卖 违章 出租质物 私用 质押车 挪用"
  en: ["May a pledgee use my car?", "What if they sell it without consent?", "unauthorised use pawned goods"]
432:
  ask: ["质押的东西被弄丢弄坏了谁赔", "押的车被债主随便乱放怎么办", "担心质物受损能提前还钱取回吗"]
  words: "质物 丢失 损坏 被盗 当铺 押车 泡水 提前赎回"
  en: ["Who pays if pledged goods are damaged?", "Can I redeem early if they are at risk?", "pledgee’s duty of care safekeeping"]
433:
  ask: ["质押物大幅贬值债权人怎么办", "质押的货快变质了能提前卖吗", "质权人可以要求追加担保吗"]
  words: "跌价 追加担保 补仓 平仓 变质 缩水 质物 提前处置"
  en: ["What if pledged goods lose value?", "Can the pledgee sell early?", "margin call top-up perishable"]
434:
  ask: ["债主把我押的车又押给别人怎么办", "什么是转质", "转押后东西丢了谁赔"]
  words: "转押 再质押 责任转质 押车 转手 质物 车找不到 二次质押"
  en: ["Can a pledgee repledge my goods?", "Who pays if they are then lost?", "sub-pledge rehypothecation"]
435:
  ask: ["质权可以放弃吗", "债主把借款人押的东西退了，担保人还担责吗", "放弃质押对保证人有什么影响"]
  words: "退还质物 放弃质押 保证人免责 脱保 解除质押 弃权 混合担保 放车"
  en: ["Can a pledge be waived?", "Are guarantors released as a result?", "release of pledge surety discharge"]
436:
  ask: ["钱还清了对方不退质押的东西怎么办", "借款人不还钱我能卖掉他押的车吗", "质权怎么实现", "质押物抵债按什么价格"]
  words: "赎回 赎车 取回 退还 处置质物 卖车抵债 押车 到期不还"
  en: ["Do I get pledged goods back after paying?", "How does a pledgee enforce?", "redeem pawn sell collateral"]
437:
  ask: ["债主一直不处理质押物导致贬值谁负责", "我能要求质权人赶紧卖掉质物吗", "出质人可以申请法院拍卖吗"]
  words: "拖着不卖 贬值 催促处置 质物 错过行情 跌价损失 不作为 押车"
  en: ["Can I make the pledgee sell promptly?", "Who bears loss from their delay?", "pledgor’s request late sale"]
438:
  ask: ["质押物卖的钱超过欠款归谁", "押的东西卖了不够还债怎么办", "质押车处理后多余的钱要退吗"]
  words: "多退少补 差额 余款 质物 剩余欠款 押车 卖价 补足"
  en: ["Who gets the surplus from pledged goods?", "Who pays the shortfall?", "deficiency pawn sale"]
439:
  ask: ["什么是最高额质押", "一次质押能担保多笔借款吗", "最高额质权适用什么规定"]
  words: "最高额质押 循环借款 授信 额度 连续交易 多笔债务 限额 质押融资"
  en: ["What is a maximum pledge?", "Can one pledge secure a series of debts?", "revolving credit ceiling"]
440:
  ask: ["哪些权利可以质押", "存单和股权能质押贷款吗", "专利商标可以质押吗", "应收账款能用来担保吗"]
  words: "权利质押 存单 股票 承兑汇票 保单 收费权 理财产品 版权 质押贷款"
  en: ["Which rights can be pledged?", "Can shares or receivables be pledged?", "pledge of rights deposit certificate intangible collateral"]
441:
  ask: ["存单质押什么时候生效", "汇票质押要交付还是登记", "没有纸质凭证的债券怎么质押"]
  words: "票据质押 存单质押 承兑汇票 电子票据 仓单质押 背书 国债 交单"
  en: ["When is a pledge of a bill or deposit certificate created?", "What if there is no paper certificate?", "cheque bond warehouse receipt bill of lading"]
442:
  ask: ["质押的存单比借款先到期怎么办", "质押的汇票到期了债权人能兑现吗", "仓单提货日早于还款日怎么处理"]
  words: "存单到期 票据到期 兑付 提前取款 承兑 托收 先到期 提前还贷"
  en: ["What if a pledged bill matures before the debt?", "Can the pledgee cash it?", "early maturity collect goods"]
443:
  ask: ["股权质押要登记才生效吗", "质押的股权还能转让吗", "基金份额怎么质押", "卖掉质押股份的钱要先还债吗"]
  words: "股权质押 股票质押 股份 工商登记 中登 基金质押 股东借款 解押"
  en: ["How is a pledge of shares created?", "Can pledged shares be sold?", "equity pledge stock fund units"]
444:
  ask: ["专利质押怎么生效", "商标质押后还能授权别人用吗", "质押的著作权可以转让吗"]
  words: "专利质押 商标质押 版权质押 知识产权融资 授权 许可费 知识产权局 贷款"
  en: ["How is intellectual property pledged?", "Can a pledged patent be licensed?", "IP financing trademark copyright"]
445:
  ask: ["应收账款质押要登记吗", "质押了的应收款还能转让吗", "拿别人欠的货款做质押何时生效"]
  words: "应收款 货款 工程款 收费权 中登网 供应链融资 账款质押 回款"
  en: ["How are receivables pledged?", "Can they be assigned afterwards?", "accounts receivable book debts financing"]
446:
  ask: ["权利质押没有规定的适用什么", "股权质押能适用动产质押的规则吗", "权利质权和动产质权规则通用吗"]
  words: "权利质押 动产质押 准用 法律适用 补充规定 参照 通用 一般规则"
  en: ["Do the rules on pledging goods apply to rights?", "What fills gaps for a pledge of rights?", "general pledge provisions"]
447:
  ask: ["不付修理费修理厂可以扣车吗", "什么是留置权", "货主不给运费能扣货吗", "别人欠我钱我能扣他的东西吗", "加工费没结可以不交货吗"]
  words: "扣车 扣货 扣留 修理费 运费 加工费 保管费 修理厂 不给钱不放"
  en: ["Can a garage keep my car until I pay?", "What is a lien?", "right of retention unpaid repairer carrier"]
448:
  ask: ["能因为别的欠款扣下对方的东西吗", "公司之间留置必须是同一笔业务吗", "老板欠工资我能扣公司的电脑吗", "什么是商事留置"]
  words: "商事留置 牵连关系 旧账 扣货 扣车 不同合同 欠薪扣物 无关债务"
  en: ["Can I hold goods for an unrelated debt?", "Is the rule different between businesses?", "commercial lien general lien connection"]
449:
  ask: ["哪些东西不能留置", "合同约定不得扣货还能扣吗", "可以事先排除留置权吗"]
  words: "禁止扣货 排除留置 放弃留置权 扣证件 不能扣 约定排除 扣留 救灾物资"
  en: ["What cannot be held under a lien?", "Can a contract exclude a lien?", "no-lien clause waiver"]
450:
  ask: ["欠一点运费能扣下全部货物吗", "留置的东西价值有限制吗", "对方扣的货远超欠款怎么办"]
  words: "超额留置 扣货 整车货 等值 超额扣押 相当价值 部分扣留 比例"
  en: ["Can all my goods be held for a small debt?", "How much may be retained?", "excessive lien divisible goods"]
451:
  ask: ["被扣的车在修理厂损坏了谁赔", "留置的货物丢了谁负责", "扣了别人的东西要好好保管吗"]
  words: "扣车 扣货 丢失 损坏 变质 修理厂 被盗 留置物"
  en: ["Who pays if goods under a lien are damaged?", "Must the lienholder look after them?", "safekeeping retained goods"]
452:
  ask: ["留置期间的收益谁来收", "扣下的牲畜产的仔留置权人能收吗", "留置物的孳息先抵什么"]
  words: "留置物 收益 幼崽 牛奶 抵充 果实 扣留期间 收取权"
  en: ["Can a lienholder collect proceeds?", "How are they applied?", "fruits of retained goods"]
453:
  ask: ["扣下的东西多久以后可以卖", "车主一直不来付钱取车修理厂能卖车吗", "留置的生鲜也要等六十天吗", "留置权怎么实现"]
  words: "60天 宽限期 两个月 处置留置物 卖货抵债 生鲜 不来取 扣车"
  en: ["When can goods under a lien be sold?", "How long must the debtor be given?", "sixty days grace period enforce lien"]
454:
  ask: ["对方扣着我的货不处理怎么办", "债务人能要求拍卖被留置的东西吗", "留置权人拖着不行使权利怎么办"]
  words: "拖着不卖 久扣不处理 贬值 催促 留置物 扣货 申请拍卖 扣车"
  en: ["Can I make a lienholder sell?", "Can the debtor ask the court to auction?", "delay in enforcing lien"]
455:
  ask: ["留置的东西卖了多出的钱归谁", "扣的货卖完不够抵欠款怎么办", "修理厂卖车后余款要退吗"]
  words: "多退少补 余款 差额 留置物 扣货 剩余欠款 补足 卖价"
  en: ["Who gets the surplus after a lien sale?", "Who pays any shortfall?", "balance retained goods"]
456:
  ask: ["留置权和抵押权哪个优先", "贷款车被修理厂扣了，银行和修理厂谁先受偿", "抵押质押留置同时存在怎么排序"]
  words: "竞存 优先顺序 修理厂 抵押车 法定担保 顺位 冲突 谁先拿钱"
  en: ["Does a lien rank ahead of a mortgage?", "Is the garage paid before the bank?", "lien priority over pledge"]
457:
  ask: ["扣的车还回去了还有留置权吗", "对方另外提供担保后要放货吗", "留置权什么时候消灭"]
  words: "放车 放货 交还 取走 替代担保 失去控制 保证金 留置终止"
  en: ["Is a lien lost by returning the goods?", "Does other security end it?", "loss of possession substitute security"]
458:
  ask: ["按合同占有别人的东西，使用收益怎么算", "什么是有权占有", "借用租用期间的权利没约定按什么处理"]
  words: "有权占有 合法占有 租用 借用 保管 占有权源 占有期间 本权"
  en: ["What governs possession under a contract?", "What if the contract is silent on use?", "lawful possession bailment"]
459:
  ask: ["明知不是自己的东西还用坏了要赔吗", "什么是恶意占有", "不知情的占有人把东西用旧了要赔吗"]
  words: "恶意占有 善意占有 无权占有 磨损 折旧 明知 用坏 强占使用"
  en: ["Must a bad-faith possessor pay for wear and damage?", "What about an innocent possessor?", "mala fide possession"]
460:
  ask: ["要回被占的东西时能连收益一起要吗", "不知情占用期间花的维修费能要回吗", "误养了别人的牛，还牛时能要饲料钱吗"]
  words: "善意占有 无权占有 维修费 饲养费 租金收益 幼崽 保养费 退还"
  en: ["Must a possessor hand back the proceeds too?", "Can an innocent possessor recover upkeep?", "mesne profits maintenance expenses"]
461:
  ask: ["别人占着我的东西毁了，他拿的保险金要给我吗", "占有的东西灭失了占有人要赔多少", "善意和恶意占有人赔偿有何不同"]
  words: "理赔款 代位物 无权占有 善意占有 烧毁 丢失 补足差额 拆迁款"
  en: ["What if property is destroyed in another’s possession?", "Must they hand over the insurance money?", "possessor’s liability for loss"]
462:
  ask: ["租的房子被人强占，租客能起诉要回吗", "不是所有权人东西被抢走能要求返还吗", "占有被侵夺多久内要起诉", "没有产权证的房子被人妨害使用怎么办"]
  words: "占有保护 占有返还 侵夺 抢走 强行换锁 租客 1年 无证房 强行拖车"
  en: ["Can a non-owner recover something taken from them?", "How long has a possessor to claim?", "possessory action dispossession one year"]
463:
  ask: ["合同编管哪些事", "合同法现在还有效吗，合同纠纷看哪部分", "合同编的调整范围是什么"]
  words: "合同法 适用范围 调整对象 契约 合同关系 合同纠纷 债法 协议"
  en: ["What does the Book on contracts cover?", "Which part governs contracts?", "contract law scope"]
464:
  ask: ["什么是合同", "协议和合同有区别吗", "离婚协议能适用合同的规定吗", "收养监护协议算合同吗"]
  words: "契约 协议书 概念 身份协议 离婚协议 忠诚协议 婚内协议 合意"
  en: ["What is a contract?", "Do contract rules apply to marriage or adoption agreements?", "definition agreement family status"]
465:
  ask: ["什么是合同相对性", "合同能约束没签字的第三人吗", "我不是合同当事人要承担责任吗", "签好的合同受法律保护吗", "能越过签约方直接找他的上家要钱吗"]
  words: "合同相对性 第三方 合同外 突破相对性 签约方 法律效力 上家 合同主体"
  en: ["Does a contract bind third parties?", "Is my contract protected by law?", "privity of contract"]
466:
  ask: ["合同条款有歧义怎么解释", "双方对合同理解不一样以谁为准", "中英文合同不一致按哪个版本"]
  words: "歧义 合同解释 中英文 双语合同 翻译 版本 字面意思 表述不清"
  en: ["How is a disputed clause interpreted?", "Which language version prevails?", "construction ambiguity bilingual contract"]
467:
  ask: ["法律没规定的合同类型适用什么", "什么是无名合同", "中外合资合同可以选外国法吗", "培训或加盟这类合同参照什么规定"]
  words: "无名合同 非典型合同 混合合同 服务合同 类推 涉外合同 合资 准据法"
  en: ["What rules govern a contract type not in the Code?", "Which law governs Sino-foreign joint ventures?", "innominate contract analogy"]
468:
  ask: ["不是合同产生的债适用什么规定", "侵权赔偿之债能用合同编的规则吗", "法定之债可以转让抵销吗"]
  words: "法定之债 非合同之债 侵权之债 不当得利 无因管理 债法总则 准用 法律适用"
  en: ["Do contract rules apply to other obligations?", "What governs a debt arising in tort?", "non-contractual obligations"]
469:
  ask: ["口头协议有法律效力吗", "微信聊天记录能算合同吗", "合同必须是书面的吗", "电子合同算书面形式吗", "没签合同只是口头说好的算数吗", "传真或邮件订的合同有效吗"]
  words: "口头合同 口头约定 微信 聊天记录 电子合同 短信 没签合同 纸质 扫描件 君子协定"
  en: ["Is an oral contract valid?", "Do emails or chat messages count as writing?", "verbal agreement electronic contract WeChat"]
470:
  ask: ["合同应该包括哪些内容", "签合同要注意写哪些条款", "可以用网上的合同模板吗", "合同的主要条款有什么"]
  words: "合同范本 模板 必备条款 主要条款 怎么写 起草 注意事项 合同要素"
  en: ["What terms should a contract include?", "Can I use a model form?", "drafting template essential terms"]
471:
  ask: ["订立合同有哪些方式", "合同是怎么订立的", "除了要约承诺还能怎么订合同"]
  words: "缔约方式 签约流程 订约 招投标 竞价 步骤 达成协议 缔约程序"
  en: ["How is a contract made?", "Is offer and acceptance the only way?", "contract formation methods"]
472:
  ask: ["什么是要约", "构成要约需要什么条件", "给对方发的报价单算要约吗"]
  words: "报价 发盘 出价 订货单 offer 录用通知 要约人 构成要件"
  en: ["What is an offer?", "Is a quotation an offer?", "definite terms intention to be bound"]
473:
  ask: ["要约和要约邀请有什么区别", "商业广告算不算合同内容", "开发商宣传的学区和配套没兑现算违约吗", "招标公告和价目表是要约吗"]
  words: "要约引诱 广告 宣传单 楼书 沙盘 售楼宣传 询价 宣传不符 海报"
  en: ["Is an advertisement an offer?", "What is an invitation to offer?", "invitation to treat brochure price list"]
474:
  ask: ["要约什么时候生效", "报价发出就生效还是收到才生效", "邮件发的要约何时生效"]
  words: "到达主义 报价 发盘 送达 收到 生效时点 邮件 发出"
  en: ["When does an offer take effect?", "Is it on sending or receipt?", "offer effective arrival"]
475:
  ask: ["要约可以撤回吗", "报价发错了对方还没收到能收回吗", "撤回要约要在什么时候"]
  words: "收回报价 发错 未送达 追回 发盘 抢先通知 同时到达 反悔"
  en: ["Can an offer be withdrawn?", "Can I recall a quote before it arrives?", "withdrawal of offer"]
476:
  ask: ["对方收到报价后我还能取消吗", "哪些要约不能撤销", "写了有效期的报价可以反悔吗", "发了录用通知又取消可以吗"]
  words: "不可撤销要约 取消报价 报价有效期 实盘 录用通知 已备货 信赖 反悔"
  en: ["Can an offer be revoked?", "When is it irrevocable?", "firm offer reliance"]
477:
  ask: ["撤销要约最晚在什么时候", "对方已经答应了还能撤销报价吗", "取消要约的通知要何时送到"]
  words: "取消报价 答复前 撤销通知 来不及 已接受 时间点 电话取消 送达"
  en: ["By when must a revocation arrive?", "Can I revoke after acceptance?", "timing revoke offer"]
478:
  ask: ["要约在什么情况下失效", "拒绝了报价后还能再接受吗", "报价过期没回复还有效吗"]
  words: "报价过期 作废 回绝 还价 逾期未回复 要约消灭 不再有效 发盘"
  en: ["When does an offer lapse?", "Can I accept after rejecting?", "expiry rejection of offer"]
479:
  ask: ["合同法上的承诺是什么意思", "回复同意报价算承诺吗", "谁可以作出承诺"]
  words: "接受 接盘 答应 同意报价 受盘 确认订单 概念 回复"
  en: ["What is an acceptance?", "Is agreeing to a quote an acceptance?", "assent offeree"]
480:
  ask: ["承诺必须通知对方吗", "没回复直接发货算接受吗", "可以用行为作出承诺吗"]
  words: "直接发货 直接付款 默示承诺 意思实现 答复方式 行动 惯例 不回复"
  en: ["How must an offer be accepted?", "Can I accept by shipping the goods?", "acceptance by conduct notice"]
481:
  ask: ["收到报价多久内要答复", "没写答复期限的要约什么时候前接受有效", "当面报的价过后再答应还算吗"]
  words: "答复期限 回复时间 当场 报价有效期 电话报价 考虑时间 截止 及时回复"
  en: ["How long do I have to accept an offer?", "What if no deadline is given?", "time for acceptance reasonable time"]
482:
  ask: ["承诺期限从哪天开始算", "信上没写日期答复期怎么起算", "邮件报价的有效期从何时算"]
  words: "起算点 落款日期 寄信 答复期 报价有效期 收到之日 寄出 计算"
  en: ["When does the acceptance period begin?", "What if the letter is undated?", "postmark start of offer period"]
483:
  ask: ["合同什么时候成立", "对方答应了合同就成立了吗", "双方谈妥还没签字算成立吗"]
  words: "成立时间 达成一致 谈妥 成交 合意 成立要件 说定 接受报价"
  en: ["When is a contract formed?", "Is there a contract once my offer is accepted?", "conclusion of contract moment"]
484:
  ask: ["承诺什么时候生效", "同意的回复发出就生效吗", "用发货表示接受的何时生效"]
  words: "到达主义 回复送达 接受生效 发货时 收到答复 生效时点 意思实现 回函"
  en: ["When does an acceptance take effect?", "When is acceptance by conduct effective?", "receipt rule postal rule"]
485:
  ask: ["承诺可以撤回吗", "答应了报价又后悔能收回吗", "撤回承诺的通知要何时到"]
  words: "收回答复 反悔 取消接受 未送达 追回 同时到达 改主意 回函"
  en: ["Can an acceptance be withdrawn?", "Can I take back my yes before it arrives?", "retract acceptance"]
486:
  ask: ["过了期限才答复接受还有效吗", "迟发的承诺算什么", "对方逾期回复我还想成交怎么办"]
  words: "逾期承诺 迟发 回复晚了 过期答复 超时 承诺迟延 认可 报价过期"
  en: ["Is a late acceptance effective?", "Can the offeror still treat it as valid?", "late reply new offer"]
487:
  ask: ["按时寄出的答复被快递耽误了还有效吗", "承诺因意外迟到合同成立吗", "不想接受迟到的承诺要通知吗"]
  words: "承诺迟到 快递延误 邮局耽误 系统故障 传递迟延 按时发出 晚到 途中"
  en: ["What if my timely acceptance is delayed in the post?", "Must the offeror object?", "delay in transmission"]
488:
  ask: ["答复时改了价格算接受吗", "什么是实质性变更", "还价之后原来的报价还算吗", "回签合同时改了交货期成立吗"]
  words: "反要约 还价 还盘 讨价还价 改价 改条款 修改合同稿 镜像规则"
  en: ["Is a reply with a different price an acceptance?", "What is a material alteration?", "counter-offer mirror image"]
489:
  ask: ["答复时只改了小细节合同成立吗", "非实质性变更以谁的内容为准", "对方小改动我没反对算同意吗"]
  words: "小改动 细节 微调 附加条件 次要条款 没提异议 包装要求 补充"
  en: ["Does a minor change spoil an acceptance?", "Whose terms apply then?", "immaterial variation"]
490:
  ask: ["合同只签字没盖章有效吗", "只按手印的合同算数吗", "没签合同但已经实际履行，合同成立吗", "只有一方签字的合同成立吗", "该签书面合同没签，货已经收了怎么算", "合同盖了章没签名可以吗"]
  words: "签字 盖章 按手印 公章 合同章 事实合同 实际履行 没签字 画押 单方签字"
  en: ["Is a contract formed without a signature or seal?", "Does performance cure the lack of writing?", "signing stamp fingerprint de facto contract"]
491:
  ask: ["网购下单后合同就成立了吗", "商家在我付款后取消订单算违约吗", "约定签确认书的合同何时成立", "网店标错价不发货怎么办"]
  words: "网购 下单 砍单 电商 淘宝 取消订单 拍下 秒杀 网店 直播间"
  en: ["When is an online order a contract?", "Can the seller cancel after I order?", "e-commerce checkout confirmation letter"]
492:
  ask: ["合同成立地怎么确定", "网上签的合同成立地点在哪", "通过邮件订的合同算在哪里订立"]
  words: "合同签订地 缔约地 电子合同 线上签约 异地 微信订货 营业地 管辖"
  en: ["Where is a contract formed?", "Where is an electronic contract made?", "place of formation"]
493:
  ask: ["双方异地签字，合同签订地是哪里", "邮寄盖章的合同在哪成立", "合同写的签订地和实际不一样按哪个"]
  words: "签订地 签约地 异地签署 邮寄合同 后签一方 盖章地 纸质合同 管辖"
  en: ["Where is a contract made if signed in two places?", "Can we agree the place of signing?", "place of last signature"]
494:
  ask: ["国家下达的订货任务企业能拒绝吗", "什么是强制缔约", "供水供电公司可以拒绝和我签合同吗", "疫情时被指令生产物资必须签合同吗"]
  words: "强制缔约 指令性计划 政府订货 防疫物资 拒绝服务 公用事业 交强险拒保 军品"
  en: ["Can a firm refuse a State order?", "Who is obliged to contract?", "compulsory contracting utilities"]
495:
  ask: ["签了认购书不买了要担责吗", "什么是预约合同", "开发商签了认购协议又不卖怎么办", "意向书有法律效力吗", "预约和正式合同有什么区别"]
  words: "认购协议 意向书 意向金 订房 订车 本约 预定 框架协议 诚意金 不签正式合同"
  en: ["Is a reservation agreement binding?", "What if they refuse to sign the main contract?", "preliminary contract letter of intent booking"]
496:
  ask: ["什么是格式条款", "合同里的小字没提醒我，有效吗", "保险公司没说明免责条款能拒赔吗", "商家对格式合同有提示说明义务吗", "默认勾选的用户协议对我有约束力吗"]
  words: "格式合同 霸王条款 小字 加粗 用户协议 默认勾选 未告知 免责条款 制式合同 保险拒赔"
  en: ["Am I bound by small print nobody pointed out?", "What is a standard clause?", "boilerplate terms and conditions duty to explain"]
497:
  ask: ["霸王条款有效吗", "商家写概不退换合法吗", "健身卡培训费约定一律不退有效吗", "哪些格式条款无效", "最终解释权归商家有效吗", "快递丢了只赔三倍运费的条款合法吗"]
  words: "霸王条款 概不退款 不退不换 最终解释权 预付卡 健身房 培训机构 过期作废 不公平条款 格式合同"
  en: ["Is a no-refund clause valid?", "When is a standard clause void?", "unfair terms consumer adhesion contract"]
498:
  ask: ["格式条款有两种理解按哪种", "手写条款和印刷条款冲突以哪个为准", "保险条款有歧义对谁有利"]
  words: "不利解释 疑义利益 手写 打印条款 歧义 格式合同 补充约定 保险条款"
  en: ["How is an ambiguous standard clause read?", "Does a negotiated term override the printed one?", "contra proferentem"]
499:
  ask: ["悬赏广告说了给钱不给怎么办", "提供线索后能要求支付赏金吗", "公开承诺的奖励有法律效力吗", "寻人启事写的酬金必须兑现吗"]
  words: "悬赏广告 赏金 酬金 寻人启事 寻物启事 征集线索 重金酬谢 有奖挑战"
  en: ["Must an advertised reward be paid?", "Can I claim after doing what was asked?", "bounty unilateral offer"]
500:
  ask: ["什么是缔约过失责任", "合同没签成造成的损失能索赔吗", "谈合同时对方隐瞒重要情况要赔吗", "对方假装谈判拖着我怎么办", "公司发了录用通知又反悔要赔偿吗"]
  words: "缔约过失 信赖利益 先合同义务 谈判破裂 临时变卦 取消录用 前期投入 虚假信息 没签成"
  en: ["Can I claim if negotiations were in bad faith?", "What if key facts were hidden before signing?", "pre-contractual liability culpa in contrahendo reliance loss"]
