# Everyday questions and words for articles 501 to 594, used only to rank searches.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
501:
  ask: ["谈合作时知道的商业秘密能用吗", "合同没谈成对方泄露我的方案怎么办", "没签保密协议也要保密吗"]
  words: "泄密 保密协议 洽谈 盗用方案 客户名单 技术资料 底价 尽职调查"
  en: ["Must information from negotiations stay confidential?", "What if they use my secrets after talks fail?", "trade secret NDA confidentiality"]
502:
  ask: ["合同什么时候生效", "合同签了字就生效吗", "需要审批的合同没批下来有效吗", "对方拖着不去报批怎么办", "合同成立和生效有什么区别", "合同不公证不备案能生效吗"]
  words: "生效时间 未生效 审批 报批义务 备案 公证 签字生效 行政许可 法律效力"
  en: ["When does a contract take effect?", "What if required approval is not obtained?", "effective date government approval"]
503:
  ask: ["别人代签的合同我已经付款了还能不认吗", "收了对方的货算追认吗", "没授权签的合同公司履行了一部分有效吗"]
  words: "默示追认 代签 实际履行 收款 收货 事后认可 没授权 不认账"
  en: ["Does performing ratify an unauthorised contract?", "Can I deny it after accepting the goods?", "implied ratification conduct"]
504:
  ask: ["法定代表人越权签的合同有效吗", "老板没经股东会同意以公司名义担保有效吗", "明知对方负责人超越权限还签约会怎样"]
  words: "越权代表 表见代表 法人代表 越权担保 未经股东会 私自签约 公司担保 董事长"
  en: ["Is a company bound when its representative exceeds authority?", "What if the other side knew?", "unauthorised corporate guarantee director"]
505:
  ask: ["超出经营范围签的合同有效吗", "营业执照上没有这项业务合同就无效吗", "对方超范围经营我能主张合同无效吗"]
  words: "超范围经营 营业执照 经营项目 特许经营 无此业务 跨行业 资质 合同有效"
  en: ["Is a contract outside the business scope valid?", "Does the licence limit what a firm can agree?", "ultra vires objects"]
506:
  ask: ["合同写出了事故概不负责有效吗", "签了免责协议受伤还能索赔吗", "哪些免责条款无效", "工伤自负的生死状有效吗", "故意损坏财物能靠免责条款不赔吗"]
  words: "免责协议 免责声明 生死状 后果自负 概不负责 安全承诺书 伤亡自理 工伤自负"
  en: ["Can liability for injury be excluded?", "Is a waiver I signed valid?", "exclusion clause disclaimer gross negligence"]
507:
  ask: ["合同无效仲裁条款还有效吗", "合同解除后约定的管辖法院还算吗", "争议解决条款有独立性吗"]
  words: "仲裁条款 管辖条款 约定管辖 独立性 仲裁协议 起诉法院 法律选择 合同作废"
  en: ["Does an arbitration clause survive a void contract?", "Does a jurisdiction clause survive termination?", "separability dispute resolution"]
508:
  ask: ["合同有没有效要看哪些规定", "合同编没规定的效力问题怎么办", "合同无效和可撤销适用总则吗"]
  words: "总则编 效力认定 法律适用 转致 可撤销 效力待定 指引 效力规则"
  en: ["Where are the rules on contract validity?", "Does the General Part apply to contracts?", "validity cross-reference"]
509:
  ask: ["对方不按合同约定办事怎么办", "合同履行要遵守什么原则", "合同没写的通知协助义务也要履行吗", "什么是附随义务", "签了协议只履行一部分可以吗", "卖家不配合开发票办手续违反合同吗"]
  words: "全面履行 附随义务 按约履行 诚实信用 配合 开发票 履约 契约精神 绿色履行 兑现"
  en: ["Must a contract be performed in full?", "Are there duties beyond the written terms?", "performance good faith ancillary duties cooperate"]
510:
  ask: ["合同没约定价格或质量怎么办", "合同漏写的内容可以签补充协议吗", "约定不明又谈不拢按什么确定"]
  words: "补充协议 合同漏洞 没写清楚 漏写 行业惯例 没谈价钱 漏洞填补 以往做法"
  en: ["What if the contract leaves out a term?", "Can we supplement it later?", "gap filling course of dealing"]
511:
  ask: ["没约定还款或交货时间，可以随时要求履行吗", "没约定质量标准按什么标准", "没谈好价钱按什么价格结算", "合同履行地不明确怎么确定", "运费等履行费用没约定由谁承担", "没约定履行方式怎么办"]
  words: "国标 市场价 没写期限 合同履行地 付款时间 交货地点 运费 随时催要 默认规则 接收货币一方"
  en: ["What applies if no time, place or price was agreed?", "Which quality standard applies by default?", "default rules implied terms market price"]
512:
  ask: ["网购商品什么时候算交付", "快递没签收就丢了谁负责", "快递放驿站算签收吗", "网上买的服务或虚拟商品何时算交付"]
  words: "网购 快递丢失 驿站 快递柜 代签收 电子券 下载 卡密 包裹 收货"
  en: ["When is an online purchase delivered?", "Who bears a parcel lost before signing?", "courier e-commerce download delivery time"]
513:
  ask: ["政府定价调整了合同按哪个价", "逾期交货遇到政府涨价怎么结算", "逾期付款期间指导价变了怎么算"]
  words: "调价 涨价 降价 油价 气价 国家定价 价格制裁 新旧价格"
  en: ["Which price applies when a government price changes?", "What if delivery or payment is late?", "regulated price adjustment"]
514:
  ask: ["欠款应该用什么货币还", "可以要求用人民币付款吗", "没约定币种对方要用外币还行吗"]
  words: "人民币 外币 美元 币种 金钱之债 虚拟币还款 结算货币 支付"
  en: ["In what currency must a debt be paid?", "Can I insist on renminbi?", "legal tender foreign currency"]
515:
  ask: ["合同约定还钱或交货二选一由谁选", "什么是选择之债", "有选择权的一方一直不选怎么办"]
  words: "选择之债 二选一 任选 多种履行方式 给钱或给房 拖着不选 谁来选 择一"
  en: ["Who chooses between alternative performances?", "What if they fail to choose?", "alternative obligation option"]
516:
  ask: ["选定履行方式后还能改吗", "行使选择权要通知对方吗", "可选的一项已经无法履行还能选它吗"]
  words: "选择之债 选定 改选 二选一 反悔 履行不能 告知 特定化"
  en: ["Can I change my choice of performance?", "Can I pick an option that has become impossible?", "election alternative obligation notice"]
517:
  ask: ["什么是按份债务", "几个人一起欠钱各还各的吗", "多个债权人份额不清怎么算"]
  words: "按份之债 各还各的 可分之债 多人欠款 平摊 几个债主 均分 各自份额"
  en: ["What is a debt owed by shares?", "What if shares are unclear?", "several obligations divisible claims"]
518:
  ask: ["什么是连带债务", "两个人共同借款可以只找一个人还全部吗", "连带债务必须有约定吗", "什么是连带债权"]
  words: "连带之债 共同借款人 共同债务人 共同还款 任一人 全额 多人欠款 一起签字"
  en: ["Can I claim the whole debt from one co-debtor?", "When is a debt joint and several?", "co-borrower solidary obligation"]
519:
  ask: ["我替共同借款人还了全部能追偿吗", "连带债务人内部怎么分担", "其中一个人没钱还他的份额谁承担"]
  words: "内部追偿 共同借款 多还 代偿 垫付 平摊 无力偿还 法定代位"
  en: ["Can I recover from co-debtors after paying?", "What if one of them cannot pay?", "contribution reimbursement subrogation"]
520:
  ask: ["一个连带债务人还了钱其他人还用还吗", "债主免了其中一人的债，其他人怎么办", "连带债务人之一继承了债权会怎样", "债权人拒收一人的还款对其他人有影响吗"]
  words: "涉他效力 绝对效力 免除一人 混同 共同借款 单独和解 部分清偿 拒收"
  en: ["Does releasing one co-debtor free the others?", "Does one debtor’s payment count for all?", "joint debtors release set-off merger"]
521:
  ask: ["连带债权人之一收了全款要分给别人吗", "几个共同债权人内部怎么分", "连带债权份额不清怎么办"]
  words: "共同债权人 共同出借 独吞 分钱 回款分配 平分 内部关系 代收"
  en: ["Must a joint creditor share what they collect?", "How are their shares fixed?", "co-creditors account"]
522:
  ask: ["合同约定把货交给第三人，没交谁能追责", "第三人可以直接要求债务人履行吗", "什么是利益第三人合同", "离婚协议约定房子给孩子，孩子能起诉吗"]
  words: "利他合同 涉他合同 受益人 指定收货人 指定收款人 第三方 代订 直接请求权"
  en: ["Can a third party enforce a contract for their benefit?", "Who can sue if it is not performed?", "third-party beneficiary"]
523:
  ask: ["约定由别人代付，他不付我找谁", "约定厂家直接发货却没发谁违约", "什么是由第三人履行的合同"]
  words: "代付 代发货 第三方付款 委托付款 厂家直发 涉他合同 指定他人 推给别人"
  en: ["Who is liable if the named third party does not perform?", "Can I still sue my debtor?", "performance by third party drop shipping"]
524:
  ask: ["我可以替别人还债吗，还了能向他要吗", "二房东欠租，次承租人能代交吗", "买房人能替卖家还贷解押吗", "什么是第三人代为清偿"]
  words: "代为清偿 代偿 替人还债 垫付 代缴 法定债权转移 代还房贷 利害关系"
  en: ["Can I pay someone else’s debt?", "Do I then take over the claim?", "third-party payment subrogation legitimate interest"]
525:
  ask: ["对方不交货我可以不付款吗", "什么是同时履行抗辩权", "没约定谁先履行怎么办", "货不对可以拒付相应的钱吗"]
  words: "同时履行抗辩 一手交钱一手交货 双务合同 拒付 钱货两清 谁先给 对待给付 暂不付款"
  en: ["Can I withhold payment until they deliver?", "Who performs first if nothing is agreed?", "concurrent conditions simultaneous performance"]
526:
  ask: ["对方该先交货没交，我能拒付尾款吗", "什么是先履行抗辩权", "装修不合格可以不付后面的钱吗", "对方没付预付款我不发货算违约吗"]
  words: "先履行抗辩 后履行抗辩 顺序履行 拒付尾款 进度款 先款后货 对方先违约 停工"
  en: ["Can I refuse if the party due first has not performed?", "Can I hold back the balance for bad work?", "withhold performance prior obligation"]
527:
  ask: ["对方快倒闭了我可以先不发货吗", "什么是不安抗辩权", "楼盘停工能暂停付款吗", "没有证据就停止履行要担责吗", "发现对方在转移资产能暂停合同吗"]
  words: "不安抗辩 资金链断裂 失信被执行人 老赖 暂停发货 跑路 烂尾 濒临破产 担心收不到钱"
  en: ["Can I suspend if the other side looks insolvent?", "What evidence do I need?", "insecurity defence adequate assurance"]
528:
  ask: ["行使不安抗辩权要通知对方吗", "暂停履行后对方提供了担保怎么办", "中止后对方一直没恢复能力能解约吗"]
  words: "不安抗辩 暂停后 恢复供货 通知义务 解约 拒不担保 默示违约 中止函"
  en: ["What must I do after suspending performance?", "Can I terminate if no security is given?", "assurance notice resume"]
529:
  ask: ["债主搬家联系不上没法还钱怎么办", "对方公司合并没通知我，不知向谁付款算违约吗", "债权人改地址导致无法交货怎么办"]
  words: "搬家 换地址 联系不上 公司拆分 不知付给谁 暂停付款 未告知 迁址"
  en: ["What if my creditor moved without telling me?", "Can I suspend after their unannounced merger?", "creditor change of address"]
530:
  ask: ["卖家提前送货我可以拒收吗", "提前履行多出的仓储费谁出", "债务可以提前履行吗"]
  words: "提前交货 提前还款 提早 拒收 仓储费 未到期 期限利益 提前送达"
  en: ["Can I refuse early performance?", "Who pays the extra cost?", "early delivery prepayment"]
531:
  ask: ["对方只还一部分我可以不收吗", "卖家擅自分批交货能拒绝吗", "分批履行多出的运费谁承担"]
  words: "分批交货 只还一部分 少交 分期还 一次性付清 拒收 零星还款 额外运费"
  en: ["Can I refuse part performance?", "Who pays for split deliveries?", "partial payment short delivery"]
532:
  ask: ["公司换了法人代表以前的合同还算吗", "公司改名后欠款可以不认吗", "经办人离职了对方不认账怎么办", "换了村主任原来签的合同还有效吗"]
  words: "新官不理旧账 换老板 更名 改名字 换法人 经办人离职 换届 不认旧账"
  en: ["Does a contract survive a change of company name?", "Can new management disown it?", "change of representative personnel"]
533:
  ask: ["什么是情势变更", "原材料暴涨可以要求调价或解约吗", "疫情导致生意做不了能要求减租吗", "政策变了合同继续履行很吃亏怎么办", "情势变更和商业风险怎么区分"]
  words: "情势变更 情事变更 政策变化 价格暴涨 疫情 减租 调价 限购 双减 重新谈判"
  en: ["Can a contract be changed after unforeseen events?", "Can I renegotiate if costs soar?", "hardship change of circumstances frustration"]
534:
  ask: ["利用合同损害公共利益由谁查处", "合同违法行为可以向哪个部门举报", "市场监管局管合同问题吗"]
  words: "合同监管 工商局 市监局 举报 行政处罚 合同违法 查处 12315"
  en: ["Who polices contracts that harm the public?", "Can the market regulator act?", "administrative supervision"]
535:
  ask: ["欠我钱的人不去要别人欠他的钱怎么办", "什么是债权人代位权", "可以直接起诉债务人的债务人吗", "行使代位权的费用谁承担", "代位权能主张多少金额"]
  words: "代位权 三角债 次债务人 代位诉讼 不追讨 外面有欠款 连环债 债的保全"
  en: ["Can I sue my debtor’s debtor?", "What if my debtor will not collect what they are owed?", "creditor’s subrogation oblique action"]
536:
  ask: ["我的债权没到期能行使代位权吗", "债务人的债权快过时效了我能替他催吗", "债务人不申报破产债权我可以代报吗"]
  words: "保存行为 提前代位 未到期 代为申报 中断时效 次债务人 紧急代位 三角债"
  en: ["Can I act before my claim is due?", "Can I file my debtor’s claim in a bankruptcy?", "preservation early subrogation"]
537:
  ask: ["代位权官司赢了钱直接给我吗", "次债务人付款后三方的债怎么算", "代位的债权被别人冻结了怎么办"]
  words: "代位诉讼 胜诉 直接受偿 次债务人 入库规则 三角债 冻结 清偿效果"
  en: ["Who is paid when subrogation succeeds?", "What happens to the two debts?", "direct payment sub-debtor"]
538:
  ask: ["欠债人把房子送给子女逃债怎么办", "债务人离婚把财产都给配偶能撤销吗", "什么是债权人撤销权", "欠钱的人放弃别人欠他的钱怎么办", "债务人故意给别人延长还款期能撤销吗"]
  words: "转移财产 逃债 赠与 过户给子女 假离婚 净身出户 老赖 白送 撤销之诉"
  en: ["Can I undo a gift my debtor made to avoid paying?", "What if they waive their own claims?", "fraudulent transfer gratuitous actio pauliana"]
539:
  ask: ["欠债人低价把房子卖给亲戚能撤销吗", "债务人高价买东西转移资金怎么办", "欠着我的钱还给别人担保可以撤销吗", "撤销低价转让要买家知情吗"]
  words: "低价卖房 贱卖 一元转让 转移财产 逃债 七成 亲戚 老赖 诈害行为"
  en: ["Can I undo my debtor’s sale at an undervalue?", "Must the buyer have known?", "transaction at undervalue fraudulent conveyance"]
540:
  ask: ["债权人撤销权能撤销多大范围", "打撤销权官司的律师费谁出", "欠十万能撤销整套房的转让吗"]
  words: "律师费 差旅费 撤销之诉 撤销金额 限额 评估费 维权成本 转移财产"
  en: ["How much of a debtor’s transfer can be revoked?", "Who pays the costs?", "extent of avoidance legal fees"]
541:
  ask: ["发现债务人转移财产多久内要起诉撤销", "债权人撤销权的期限是几年", "五年前转走的房子还能撤销吗"]
  words: "除斥期间 1年 5年 转移财产 撤销之诉 起诉期限 过期 逃债"
  en: ["How long has a creditor to challenge a transfer?", "Is there a five-year cut-off?", "time limit avoidance action"]
542:
  ask: ["债务人转移财产被撤销后有什么效果", "赠与被债权人撤销后房子回到谁名下", "被撤销的逃债行为从何时起无效"]
  words: "自始无效 恢复登记 财产回转 追回 逃债 撤销之诉 胜诉后 责任财产"
  en: ["What follows when a debtor’s transfer is revoked?", "Is it void from the start?", "effect of avoidance clawback"]
543:
  ask: ["合同签了还能修改吗", "一方可以单方面变更合同吗", "对方擅自涨价改条款我可以不同意吗", "变更合同需要什么条件"]
  words: "改合同 补充协议 单方变更 涨价 延期 修改条款 变更协议 重新约定"
  en: ["Can a contract be changed after signing?", "Can one side change it alone?", "variation amendment modify"]
544:
  ask: ["合同改得不清楚按哪个执行", "口头说改合同但没说定算变更吗", "补充协议含糊还按原合同吗"]
  words: "按原合同 含糊 口头变更 没说清 变更不明 视为没改 补充协议 各执一词"
  en: ["What if a variation is unclear?", "Does the original contract still apply?", "vague amendment presumption"]
545:
  ask: ["债权可以转让给别人吗", "哪些债权不能转让", "合同约定不得转让的欠款转了有效吗", "借条能转给别人去要钱吗", "可以只转让一部分债权吗"]
  words: "债权让与 卖债权 转让欠条 催收公司 不良资产 禁止转让 应收款 债转"
  en: ["Can I assign a debt owed to me?", "Does a ban on assignment bind the buyer?", "assignment of claims sell debt"]
546:
  ask: ["债权转让需要债务人同意吗", "没通知我就转让债权，我该还给谁", "债权转让通知发出后能撤销吗", "网贷债权转给第三方没告诉我有效吗"]
  words: "转让通知书 告知 新债主 还给谁 网贷 催收公司 短信通知 登报 债转"
  en: ["Must the debtor be told of an assignment?", "Whom do I pay if I was not notified?", "notice of assignment"]
547:
  ask: ["买了债权，抵押和保证一起转过来吗", "债权转让后抵押没变更登记还有效吗", "利息违约金随债权转让吗"]
  words: "抵押权 担保权 利息 随同转让 未变更登记 新债权人 附属权利 不良资产"
  en: ["Does security pass with an assigned claim?", "Must it be re-registered?", "accessory rights assignee"]
548:
  ask: ["债权转让后我还能以质量问题拒付吗", "对原债主的抗辩能对新债主提吗", "转让的债权过了时效我能不还吗"]
  words: "抗辩延续 新债主 原债权人 质量问题 已还款 时效抗辩 拒付理由 债转"
  en: ["Can I raise my defences against the assignee?", "Does assignment worsen my position?", "subject to equities"]
549:
  ask: ["原债主也欠我钱，债权转让后还能抵吗", "可以向债权受让人主张抵销吗", "同一合同的赔偿款能抵被转让的货款吗"]
  words: "抵消 抵账 新债主 互欠 冲抵 扣款 债转 原债权人"
  en: ["Can I set off against an assignee?", "What if both claims arise from one contract?", "set-off after assignment"]
550:
  ask: ["债权转让后多出的费用谁承担", "换了债主还款成本增加找谁", "转让导致送货更远运费谁出"]
  words: "额外费用 运费 手续费 原债权人 成本增加 汇款费 债转 异地履行"
  en: ["Who pays extra costs caused by an assignment?", "Must the debtor bear them?", "assignor additional expense"]
551:
  ask: ["债务可以转给别人还吗", "转移债务需要债权人同意吗", "欠钱的人说让别人还，我不同意行吗", "债权人不回复算同意债务转移吗", "两人私下约定债务归一方对债主有效吗"]
  words: "债务转让 债务承担 免责的债务承担 转债 换人还钱 三方协议 债主同意 甩债"
  en: ["Can I transfer my debt to someone else?", "Must the creditor consent?", "delegation assumption of debt novation"]
552:
  ask: ["什么是债务加入", "第三人承诺一起还钱要承担责任吗", "父母在欠条上写愿意帮儿子还，能起诉他们吗", "债务加入和保证有什么区别", "有人加入还债后原债务人还要还吗"]
  words: "债务加入 并存的债务承担 共同还款 承诺代还 还款承诺书 帮还 补签欠条 替还"
  en: ["Is someone who promises to pay too liable?", "What is joining a debt?", "accession to debt co-obligor"]
553:
  ask: ["接手别人的债务后能用他的抗辩理由吗", "新债务人能拿原债务人的债权抵销吗", "承接的债已过时效可以拒付吗"]
  words: "债务承担 接手债务 承债人 抵消 拒付理由 抗辩延续 转债 时效抗辩"
  en: ["Can a new debtor use the old debtor’s defences?", "Can they use the old debtor’s set-off?", "delegatee defences"]
554:
  ask: ["接手债务后利息也要我还吗", "债务转移后违约金由谁承担", "从债务随主债务转移吗"]
  words: "利息 违约金 附属债务 债务承担 接手债务 承债人 转债 一起转"
  en: ["Does a new debtor owe the interest too?", "Do accessory debts transfer?", "ancillary obligations delegation"]
555:
  ask: ["可以把整个合同转给别人吗", "合同转让需要对方同意吗", "健身卡或租约想转给别人接手行吗", "什么是概括转让"]
  words: "概括转让 概括承受 合同转让 换主体 合同更名 转卡 接手 转店"
  en: ["Can I transfer my whole contract?", "Is the other party’s consent needed?", "novation assignment of contract"]
556:
  ask: ["合同整体转让适用哪些规定", "概括转让后抗辩和担保怎么处理", "权利义务一起转要按债权转让的规则吗"]
  words: "概括转让 概括承受 整体转让 法律适用 准用 合同主体变更 接手合同 规则"
  en: ["Which rules govern transfer of a whole contract?", "Do assignment and delegation rules both apply?", "novation applicable rules"]
557:
  ask: ["合同在什么情况下终止", "债务消灭的原因有哪些", "钱还清了债权债务就结束了吗", "合同终止和解除有什么区别"]
  words: "债的消灭 合同终止 清偿 还清 结清 两清 履行完毕 混同"
  en: ["When does an obligation end?", "How can a contract be discharged?", "termination extinguish debt"]
558:
  ask: ["合同结束后还有保密义务吗", "什么是后合同义务", "合作终止后对方不配合交接怎么办"]
  words: "后合同义务 交接 售后 善后 配合注销 迁出 合作结束 回收旧货"
  en: ["Do duties continue after a contract ends?", "Must confidentiality be kept afterwards?", "post-contractual obligations handover"]
559:
  ask: ["主债务还清后担保还在吗", "债权消灭后从权利也消灭吗", "借款结清了保证人和抵押自动解除吗"]
  words: "担保消灭 从属性 结清 保证解除 附属权利 利息债权 一并消灭 还清"
  en: ["Does security end with the debt?", "What happens to accessory rights?", "guarantee discharged on payment"]
560:
  ask: ["欠同一个人好几笔钱，还的算哪一笔", "还款时可以指定还哪笔吗", "没说明还哪笔债按什么顺序抵"]
  words: "清偿抵充 多笔借款 指定抵充 法定抵充 冲抵 转账备注 新债旧债 几张借条"
  en: ["Which of several debts does my payment clear?", "Can I choose?", "appropriation of payments multiple loans"]
561:
  ask: ["还的钱先算本金还是利息", "还款不够时按什么顺序抵扣", "没约定时能要求先还本金吗"]
  words: "先息后本 本金 抵充顺序 冲抵 还本付息 部分还款 抵扣 先本后息"
  en: ["Does a payment go to interest or principal first?", "In what order is it applied?", "allocation costs interest capital"]
562:
  ask: ["双方同意可以解除合同吗", "合同约定的解除条件出现了能解约吗", "想提前终止合同怎么和对方协商", "什么是约定解除权", "合同写逾期十五天可解除，有效吗"]
  words: "协商解除 协议解除 合意解除 约定解除 解约 解除协议 提前终止 退租 解约条款"
  en: ["Can we end a contract by agreement?", "Can I terminate under a termination clause?", "mutual rescission break clause cancel"]
563:
  ask: ["什么情况下可以单方面解除合同", "对方一直不发货催了也没用能解约退款吗", "对方明确说不履行了我能解除合同吗", "健身房或培训机构关门了能退费吗", "开发商迟迟不交房可以退房吗", "没有期限的合同能随时解除吗", "因不可抗力去不了能取消合同吗", "货物有严重质量问题能解除合同吗"]
  words: "法定解除 单方解除 根本违约 解约 退款 退费 退房 跑路 逾期交房 拖延 合同目的落空"
  en: ["When can I cancel a contract for breach?", "Can I get out if they still do not deliver after a demand?", "terminate rescind fundamental breach repudiation"]
564:
  ask: ["解除合同有时间限制吗", "对方违约一年多了还能解除吗", "解除权不行使会消灭吗", "对方催我表态是否解约，不回复会怎样"]
  words: "除斥期间 1年 解约期限 过期 退房期限 权利失效 拖太久 时效"
  en: ["How long do I have to terminate?", "Is the right lost after a year?", "time limit rescission lapse"]
565:
  ask: ["解除合同要怎么通知对方", "合同从哪天起算解除", "收到解除通知不同意怎么办", "没发通知可以直接起诉解除吗", "通知写限期不付款就自动解除有效吗"]
  words: "解除通知书 解约函 律师函 解除时间 微信通知 送达 解除异议 确认解除 解约程序"
  en: ["How do I give notice of termination?", "When does the contract end if I sue instead?", "rescission notice objection date"]
566:
  ask: ["合同解除后已付的钱能退吗", "解除合同后还能要违约金和赔偿吗", "合同解除有什么法律后果", "主合同解除后担保人还担责吗", "解约后没上完的课、没用完的预付款怎么退"]
  words: "退款 退费 返还 预付款 退首付 解约后果 溯及力 剩余费用 退货退钱 加盟费"
  en: ["Do I get a refund after termination?", "Can I still claim damages?", "effects of rescission restitution guarantor"]
567:
  ask: ["合同终止后结算条款还有效吗", "合同解除了还按原约定算账吗", "解约后违约金条款还能用吗"]
  words: "结算条款 清算 算账 对账 违约金条款 善后 独立性 撤场"
  en: ["Do settlement clauses survive termination?", "Do we still account as agreed?", "survival clause winding-up terms"]
568:
  ask: ["双方互相欠钱可以直接抵销吗", "抵销需要对方同意吗", "哪些债务不能抵销", "怎么通知对方抵账", "他欠我的钱能从我该付的货款里扣吗"]
  words: "抵消 抵账 互欠 冲抵 对冲 法定抵销 扣款 两清"
  en: ["Can I set off what they owe me?", "Do I need to give notice?", "set-off mutual debts offset"]
569:
  ask: ["可以用货物抵对方欠的钱吗", "不同种类的债能互相抵销吗", "双方协商用劳务抵房租有效吗"]
  words: "抵消 合意抵销 约定抵销 以货抵款 抵账协议 顶账 以工抵债 互抵"
  en: ["Can different kinds of debt be set off?", "Can we agree to offset goods against money?", "contractual set-off"]
570:
  ask: ["债主拒绝收钱怎么办", "什么是提存，什么情况下可以提存", "找不到债权人怎么还钱", "房东故意不收房租怎么办", "债主去世了钱还给谁", "容易坏的货没法提存怎么办"]
  words: "提存公证 公证处 拒收 失联 不收租金 还不了钱 债主去世 寄存"
  en: ["What if my creditor refuses payment or cannot be found?", "When can I place it in escrow?", "tender deposit with notary payment into court"]
571:
  ask: ["提存什么时候成立", "钱交到公证处算还清了吗", "提存一部分有什么效力"]
  words: "公证处 提存公证 视为还款 清偿效力 提存款 交存 生效 提存书"
  en: ["When is escrow complete?", "Does it count as payment?", "deposit discharges debt"]
572:
  ask: ["提存后要通知债权人吗", "债主已去世，提存了通知谁", "提存的通知由谁发"]
  words: "提存通知书 告知 公证处 债主 家属 通知义务 提存款 领取通知"
  en: ["Must I tell the creditor about the escrow?", "Whom do I notify if they have died?", "notice of deposit"]
573:
  ask: ["提存的东西坏了损失谁承担", "提存费由谁出", "提存款的利息归谁"]
  words: "公证费 保管费 利息 提存物 风险转移 提存款 损坏 丢失"
  en: ["Who bears the risk of goods in escrow?", "Who pays the fees and gets the interest?", "deposit costs risk"]
574:
  ask: ["提存的钱怎么领取", "提存物多久不领归国家", "提存后债务人还能取回吗", "债权人自己没履行能领提存款吗"]
  words: "提存款 公证处 5年 无人领取 上缴国库 拿回 领款 对待给付"
  en: ["How long has the creditor to collect from escrow?", "Can the debtor take it back?", "unclaimed deposit five years"]
575:
  ask: ["债主说不用还了还能再要吗", "免除债务需要债务人同意吗", "可以只免掉一部分欠款吗"]
  words: "免债 不用还了 放弃债权 减免 一笔勾销 免息 撕借条 豁免"
  en: ["Can a creditor forgive a debt?", "Can the debtor refuse?", "release waiver write off"]
576:
  ask: ["债权人和债务人变成同一个人债还在吗", "什么是混同", "欠父亲的钱，我继承了他的遗产还要还吗", "互相欠款的公司合并后债务怎么办"]
  words: "混同 合并 继承债权 自己欠自己 吸收 债的消灭 主体合一 收购"
  en: ["What if creditor and debtor become the same person?", "Does the debt end?", "merger confusion of debts"]
577:
  ask: ["对方违约了怎么办", "违约要承担什么责任", "对方不履行合同可以起诉要求什么", "付了钱商家不发货或不提供服务怎么办", "合同没写违约责任还能索赔吗", "签了协议对方反悔不做了怎么维权", "违约责任有哪几种承担方式"]
  words: "违约 毁约 不守约 违反合同 不兑现 反悔 合同纠纷 索赔 不发货 货不对板 严格责任"
  en: ["What can I do if the other side breaks the contract?", "What is the liability for breach?", "breach of contract default remedies"]
578:
  ask: ["还没到期对方就说不履行了能起诉吗", "什么是预期违约", "借款没到期但对方明说不还怎么办", "交房前卖家把房卖给别人可以提前追责吗"]
  words: "预期违约 提前违约 明示毁约 默示毁约 未到期 提前起诉 拉黑 拒绝履行"
  en: ["Can I sue before the due date if they refuse to perform?", "What is anticipatory breach?", "repudiation early claim"]
579:
  ask: ["对方拖欠货款怎么办", "干完活不给钱可以起诉吗", "欠租金和利息不付能要求支付吗", "欠钱的人说没钱就可以不还吗", "尾款一直不结怎么追讨"]
  words: "欠款 拖欠 货款 尾款 劳务费 工钱 服务费 讨债 要账 赖账 欠钱不还"
  en: ["Can I sue for an unpaid price or fee?", "What if rent or interest is not paid?", "debt recovery arrears unpaid invoice"]
580:
  ask: ["可以要求法院强制对方继续履行合同吗", "哪些情况不能要求继续履行", "违约方可以起诉解除合同吗", "卖家不肯过户能强制他履行吗", "合同陷入僵局没法继续怎么终止", "店开不下去想提前退租，房东不同意怎么办"]
  words: "合同僵局 违约方解除 司法终止 实际履行 履行不能 强制过户 人身性质 继续履行 成本过高"
  en: ["Can I force the other side to perform?", "Can a party in breach ask to end the contract?", "specific performance impossibility deadlock"]
581:
  ask: ["对方不干了我另找人做，费用能让他出吗", "装修队不返工，请别人修的钱谁承担", "什么是替代履行"]
  words: "替代履行 另请他人 找人代做 代修 返工费 半途撂挑子 另找施工队 代履行"
  en: ["Can I hire someone else and charge the defaulter?", "Who pays for substitute performance?", "cover cost of cure"]
582:
  ask: ["买的东西质量不合格能退货或换货吗", "装修做得不好可以要求返工吗", "服务不达标能要求少付钱吗", "货不对板又没约定违约责任怎么办", "定做的家具尺寸不对怎么处理"]
  words: "质量问题 瑕疵履行 返工 退换货 减价 维修 货不对板 不合格 扣款 次品"
  en: ["Can I demand repair, replacement or a refund?", "Can I pay less for poor work?", "defective performance price reduction"]
583:
  ask: ["对方修好了之后我还能要求赔偿损失吗", "补发了货，耽误造成的损失还赔吗", "继续履行和赔偿损失能同时要吗"]
  words: "额外损失 修好后 换货后 补交 耽误 停工损失 并用 补救不足"
  en: ["Can I claim damages after they fix the problem?", "Can I have both performance and compensation?", "remaining loss after cure"]
584:
  ask: ["违约造成的损失怎么计算", "违约赔偿包括预期利润吗", "没约定违约金能赔多少", "卖家毁约，房价上涨的差价能索赔吗", "违约赔偿有没有上限", "间接损失可以要求赔偿吗"]
  words: "可得利益 预期利润 可预见规则 实际损失 间接损失 差价 营业损失 赔偿范围 赔偿标准 完全赔偿"
  en: ["How are damages for breach calculated?", "Can I recover lost profits?", "expectation loss foreseeability remoteness"]
585:
  ask: ["违约金太高可以要求降低吗", "违约金最多能约定多少", "违约金不够弥补损失能增加吗", "付了逾期违约金还要继续履行吗", "合同约定的违约金必须全付吗", "提前解约被要求赔天价违约金怎么办", "违约金怎么约定和计算"]
  words: "违约金过高 天价违约金 百分之三十 30% 调减 滞纳金 罚金 上限 主播解约 逾期违约金 酌减"
  en: ["Can an excessive penalty be reduced?", "Must I still perform after paying for delay?", "liquidated damages penalty clause late fee"]
586:
  ask: ["定金最多能收多少", "定金超过百分之二十怎么办", "约定了定金但没交，定金合同成立吗", "实际交的定金比约定少怎么算", "定金和订金有什么区别"]
  words: "定金上限 20% 两成 订金 定金比例 定钱 购房定金 实践合同 少交"
  en: ["How large can a deposit be?", "When is a deposit agreement formed?", "earnest money twenty per cent cap"]
587:
  ask: ["交了定金不想买了能退吗", "卖家违约要双倍返还定金吗", "什么是定金罚则", "定金可以抵货款吗", "买房贷款没批下来定金能退吗", "租房交了定金房东不租了怎么办", "订车订酒席的定金商家不退合法吗"]
  words: "定金罚则 退定金 定金不退 没收定金 订金 双倍赔偿 反悔 购房定金 订车 意向金"
  en: ["Can I get my deposit back if I pull out?", "Must the seller repay double?", "earnest money forfeit refund"]
588:
  ask: ["定金和违约金可以同时要吗", "定金不够赔损失还能再要吗", "违约金和双倍定金选哪个"]
  words: "二选一 并用 同时主张 竞合 双倍定金 补足损失 差额 择一"
  en: ["Can I claim both the deposit and liquidated damages?", "What if my loss exceeds the deposit?", "earnest money election"]
589:
  ask: ["买家无故拒收货物，多出的费用谁承担", "债主不肯收钱期间还算利息吗", "什么是受领迟延"]
  words: "拒收 不提货 仓储费 退回运费 债权人迟延 停止计息 拒绝收款 不收房"
  en: ["Who pays if the buyer refuses delivery without reason?", "Does interest run while the creditor refuses payment?", "creditor’s delay refusal to accept"]
590:
  ask: ["因为疫情没法履行合同算违约吗", "遇到不可抗力要通知对方和提供证明吗", "台风导致延期交货能免责吗", "已经逾期后才遇到天灾还能免责吗", "开发商以不可抗力为由延期交房合理吗"]
  words: "疫情 封控 台风 洪水 地震 停工 延期 免责 政府管制 不可抗力证明"
  en: ["Does force majeure excuse a breach?", "Must I give notice and proof?", "act of God pandemic lockdown excuse"]
591:
  ask: ["对方违约后我放任损失扩大还能索赔吗", "什么是减损义务", "为止损花的钱谁承担", "租客提前搬走，房东让房子一直空着能要全部租金吗"]
  words: "减损规则 止损 减损义务 放任 空置损失 及时转卖 坐视不管 扩大部分"
  en: ["Must I limit my loss after a breach?", "Who pays the cost of doing so?", "duty to mitigate avoidable loss"]
592:
  ask: ["双方都违约了责任怎么分", "我自己也有过错会少赔吗", "双方违约还要付违约金吗"]
  words: "双方违约 都有错 过失相抵 与有过失 混合过错 各担其责 互相违约 责任比例"
  en: ["What if both sides breached?", "Are damages cut if I was partly at fault?", "mutual breach contributory negligence"]
593:
  ask: ["因为供应商断货导致违约要赔吗", "卖家说是快递的问题不肯负责怎么办", "第三方原因造成违约由谁承担", "赔了客户之后能找第三方追偿吗"]
  words: "第三方原因 上游 供应商 厂家 物流 甩锅 推卸责任 先赔后追"
  en: ["Am I liable if a third party caused my breach?", "Can a seller blame the supplier?", "subcontractor carrier fault"]
594:
  ask: ["国际贸易纠纷的诉讼时效是几年", "外商拖欠货款多久内要起诉", "技术进出口合同申请仲裁的期限多长"]
  words: "外贸 4年 跨境 出口货款 进口 涉外买卖 技术引进 特殊时效"
  en: ["What is the time limit for international sales disputes?", "How long for technology import contracts?", "four years limitation export trade"]
