# Everyday questions and search words for the provisions of security-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["约定主合同无效担保仍有效算数吗", "独立担保条款有效吗"]
  words: "独立担保 从属性 见索即付 独立保函 从合同"
  en: ["independent guarantee clause accessory"]
3:
  ask: ["担保人要承担比借款人更多的责任吗", "担保人多还的钱能要回吗"]
  words: "担保范围 从属性 超额代偿 专门违约金 多还"
  en: ["guarantor liability exceeds principal debt"]
4:
  ask: ["抵押登记在受托银行名下实际出借人能优先受偿吗", "担保物权可以代持吗"]
  words: "抵押权代持 委托贷款 债券受托人 名实不符 登记名义人"
  en: ["security trustee nominee mortgagee"]
5:
  ask: ["政府部门出具的担保有效吗", "村委会能给别人担保吗"]
  words: "政府担保 财政局 村委会担保 居委会 担保资格"
  en: ["government guarantee village committee"]
6:
  ask: ["学校医院能做担保人吗", "民办幼儿园的担保有效吗"]
  words: "民办学校 公立医院 养老院 公益法人 担保资格"
  en: ["school hospital guarantee non-profit"]
7:
  ask: ["法人代表没经股东会同意对外担保有效吗", "接受公司担保要审查决议吗"]
  words: "越权担保 公司担保 股东会决议 合理审查 老板私自担保"
  en: ["unauthorised corporate guarantee board resolution"]
8:
  ask: ["哪些公司担保不需要决议", "给全资子公司担保没开会有效吗"]
  words: "决议豁免 公司担保 母子公司 三分之二 大股东签字"
  en: ["corporate guarantee without resolution subsidiary"]
9:
  ask: ["上市公司没公告的担保有效吗", "接受上市公司担保要看公告吗"]
  words: "违规担保 暗保 担保公告 新三板 信息披露"
  en: ["listed company guarantee announcement"]
10:
  ask: ["一人公司给老板担保有效吗", "一人公司担保后还不起债股东要连带吗"]
  words: "一人公司 独资 财产混同 关联担保 人格否认"
  en: ["single shareholder company guarantee"]
11:
  ask: ["分公司盖章的担保有效吗", "银行支行没授权能担保吗"]
  words: "分公司担保 支行 总公司授权 保函 分行"
  en: ["branch office guarantee authority"]
12:
  ask: ["公司承诺一起还债需要股东会决议吗", "法人代表擅自让公司加入债务有效吗"]
  words: "债务加入 并存的债务承担 公司决议 越权 共同还款"
  en: ["company debt accession resolution"]
13:
  ask: ["我替人还了钱能找其他担保人分摊吗", "几个担保人之间可以互相追偿吗"]
  words: "共同担保 混合担保 内部追偿 分摊 联保"
  en: ["co-guarantors contribution"]
14:
  ask: ["担保人买下债权后能找其他担保人要全款吗", "担保人受让债权算代偿吗"]
  words: "收购债权 债权转让 代偿 共同担保 分摊"
  en: ["guarantor purchases debt assignment"]
15:
  ask: ["最高额抵押的限额包括利息吗", "登记的最高额和合同不一致按哪个"]
  words: "最高限额 本金最高额 债权最高额 最高额保证 授信"
  en: ["maximum amount mortgage cap includes interest"]
16:
  ask: ["借新还旧担保人还要负责吗", "不知道贷款是还旧账能免除担保吗"]
  words: "借新还旧 以贷还贷 倒贷 转贷 续贷"
  en: ["refinancing rollover guarantor release"]
17:
  ask: ["担保合同无效担保人还要赔吗", "主合同无效担保人最多赔多少"]
  words: "担保无效 二分之一 三分之一 过错赔偿 缔约过失"
  en: ["void guarantee half one third liability"]
18:
  ask: ["替人还债后怎么向借款人要回来", "担保人代偿后能行使债权人的抵押权吗"]
  words: "追偿权 代偿 法定代位 替人还钱 债务人抵押物"
  en: ["guarantor indemnity subrogation"]
19:
  ask: ["担保合同无效反担保还有效吗", "赔了钱能找反担保人吗"]
  words: "反担保 担保公司 代偿追偿 从属性 担保无效"
  en: ["counter-guarantee counter-indemnity"]
20:
  ask: ["拿房子替人抵押能享有保证人的权利吗", "第三人抵押后主合同变更怎么办"]
  words: "物上保证人 第三人抵押 抗辩权 追偿权 参照保证"
  en: ["third party mortgagor surety defences"]
21:
  ask: ["告担保人去哪个法院", "主合同和担保合同约定的管辖不同听谁的"]
  words: "管辖冲突 仲裁条款 主从合同 起诉地 担保纠纷"
  en: ["guarantee jurisdiction arbitration clause"]
22:
  ask: ["借款人破产后担保人还要付利息吗", "破产停止计息及于保证人吗"]
  words: "停息 破产受理 保证人利息 从属性 企业倒闭"
  en: ["insolvency interest stops guarantor"]
23:
  ask: ["债务人破产了能同时告担保人吗", "重整结束后担保人还能追偿吗"]
  words: "申报债权 破产重整 双重受偿 代偿 企业倒闭"
  en: ["debtor insolvency guarantor proof of debt"]
24:
  ask: ["债权人没申报破产债权担保人能免责吗", "债务人破产没人通知担保人怎么办"]
  words: "预先追偿 漏报债权 未通知 担保免责 破产清算"
  en: ["failure to prove in bankruptcy guarantor discharge"]
25:
  ask: ["写着还不上由我还是什么保证", "怎么区分一般保证和连带保证"]
  words: "连带担保 一般担保 不能还 无条件 保证方式"
  en: ["ordinary or joint and several guarantee wording"]
26:
  ask: ["能只起诉一般保证人吗", "能先查封一般保证人的财产吗"]
  words: "先诉抗辩权 补充责任 一般担保 冻结担保人 一并起诉"
  en: ["sue guarantor first exhaust debtor"]
27:
  ask: ["凭公证书申请执行没起诉保证人会脱保吗", "申请执行公证债权算在保证期间主张吗"]
  words: "赋强公证 脱保 一般担保 执行证书 担保期限"
  en: ["notarised debt enforcement guarantee period"]
28:
  ask: ["一般保证的诉讼时效从哪天算", "终本后多久内要起诉保证人"]
  words: "终本 执行不能 保证时效 起算点 一般担保"
  en: ["limitation against guarantor start"]
29:
  ask: ["只催了一个担保人对其他担保人有效吗", "别的保证人脱保我能少担责吗"]
  words: "共同保证 脱保 相对效力 担保期限 多个担保人"
  en: ["demand on one co-guarantor"]
30:
  ask: ["最高额保证的保证期间从何时算", "多笔贷款的担保期限怎么起算"]
  words: "循环贷款 授信担保 决算期 最后一笔 担保期限"
  en: ["continuing guarantee period start"]
31:
  ask: ["起诉后撤诉担保人会脱保吗", "撤诉算不算在保证期间主张过权利"]
  words: "脱保 撤诉 副本送达 担保期限 撤回仲裁"
  en: ["withdrawn suit guarantee period"]
32:
  ask: ["约定担保到本息还清为止保证期间多久", "写了还清为止担保人要一直负责吗"]
  words: "还清为止 6个月 半年 担保期限 永久担保"
  en: ["guarantee until fully repaid six months"]
33:
  ask: ["保证合同无效还受保证期间限制吗", "无效担保过了期限还要赔吗"]
  words: "无效保证 脱保 担保期限 过期 赔偿责任"
  en: ["void guarantee period expired"]
34:
  ask: ["担保过期后在催款单上签字还要负责吗", "法院会主动查保证期间吗"]
  words: "脱保 催收通知 依职权审查 重新担保 担保过期"
  en: ["expired guarantee signing demand notice"]
35:
  ask: ["给过了时效的债担保能反悔吗", "替人还了过时效的债能追偿吗"]
  words: "自然债务 时效已过 陈年旧账 放弃抗辩 代偿"
  en: ["guarantee of statute-barred debt"]
36:
  ask: ["差额补足承诺算担保吗", "分不清是保证还是债务加入怎么认定"]
  words: "增信 差补 安慰函 维好协议 兜底承诺"
  en: ["comfort letter keepwell shortfall undertaking"]
37:
  ask: ["被查封的房子做抵押有效吗", "拿产权有争议的财产抵押怎么处理"]
  words: "查封房 解封 无权抵押 善意取得抵押权 海关监管"
  en: ["mortgage of seized or disputed property"]
38:
  ask: ["还了一部分钱能解除部分抵押吗", "抵押物被分割后抵押权还在吗"]
  words: "不可分性 部分还款 部分解押 抵押物分割 全部担保物"
  en: ["indivisibility of security partial repayment"]
39:
  ask: ["债权转让一部分抵押权跟着走吗", "债务转给别人抵押人还担责吗"]
  words: "不可分性 债权分割 债务转移 从属性 第三人抵押"
  en: ["partial assignment secured debt"]
40:
  ask: ["抵押权包括附属物吗", "抵押后添置的配件会一起拍卖吗"]
  words: "附属物 配件 附属设施 主物从物 抵押范围"
  en: ["mortgage accessories appurtenances"]
41:
  ask: ["抵押的原料加工成产品抵押权还在吗", "抵押物装修增值部分能优先受偿吗"]
  words: "添附 装修增值 加工物 混同 抵押范围"
  en: ["mortgage accession commingling processing"]
42:
  ask: ["抵押的房子拆迁补偿款归谁", "抵押车报废保险金银行能先拿吗"]
  words: "物上代位 拆迁款 理赔款 代位物 抵押物灭失"
  en: ["mortgage insurance proceeds expropriation"]
43:
  ask: ["约定抵押房不许卖却卖了有效吗", "禁止转让的约定没登记能对抗买家吗"]
  words: "带押过户 禁转约定 抵押房买卖 私卖 追及效力"
  en: ["sale of mortgaged property restriction"]
44:
  ask: ["债务过了诉讼时效抵押权还能行使吗", "时效过了能要回质押物吗"]
  words: "抵押权期限 抵押过期 执行时效 留置物 时效届满"
  en: ["mortgage time-barred debt pledge lien"]
45:
  ask: ["能约定债权人自己卖掉抵押物吗", "有仲裁条款还能申请实现担保物权吗"]
  words: "自行处置 私力实现 特别程序 拍卖抵押物 共同被告"
  en: ["power of sale foreclosure procedure"]
46:
  ask: ["签了抵押合同没登记抵押人要负责吗", "只押了房产证能要求补办抵押吗"]
  words: "未办抵押 押房本 他项权证 补登记 区分原则"
  en: ["unregistered mortgage contract liability"]
47:
  ask: ["抵押登记金额和合同不一样以哪个为准", "登记只写本金利息能优先受偿吗"]
  words: "登记为准 担保范围 他项权证 登记金额 公示公信"
  en: ["register prevails mortgage contract"]
48:
  ask: ["登记中心的错导致抵押办不了能索赔吗", "不给办抵押登记造成损失谁赔"]
  words: "不动产登记中心 房管局 拒绝登记 登记赔偿 登记过错"
  en: ["land registry fault compensation"]
49:
  ask: ["违章建筑能抵押吗", "地上有违建影响土地抵押吗"]
  words: "违建 违章建筑 无证房 补办手续 土地抵押"
  en: ["illegal building mortgage"]
50:
  ask: ["划拨土地没批准能抵押吗", "划拨地上的房子拍卖要先补出让金吗"]
  words: "划拨地 补缴出让金 未经审批 土地抵押 房地一体"
  en: ["allocated land mortgage grant fee"]
51:
  ask: ["土地抵押后新盖的楼算抵押物吗", "房和地分别抵押给两家谁优先"]
  words: "在建工程抵押 房地一体 续建 房地分押 抵押顺位"
  en: ["construction in progress mortgage land and buildings"]
52:
  ask: ["只办了预抵押银行能优先受偿吗", "开发商破产抵押预告登记有用吗"]
  words: "预抵押 期房按揭 大产证 首次登记 预抵登记"
  en: ["pre-registration of mortgage off-plan"]
53:
  ask: ["抵押物只写全部存货可以吗", "担保财产写得笼统担保成立吗"]
  words: "概括性描述 存货 抵押清单 合理识别 特定化"
  en: ["collateral description sufficiency"]
54:
  ask: ["车辆抵押没登记被卖了怎么办", "没登记的设备抵押在破产时能优先吗"]
  words: "登记对抗 车辆抵押 设备抵押 善意第三人 未登记"
  en: ["unperfected chattel mortgage"]
55:
  ask: ["货物由第三方监管质权成立吗", "监管公司私自放货谁负责"]
  words: "流动质押 动态质押 存货质押 质押监管 供应链金融"
  en: ["inventory pledge collateral manager field warehousing"]
56:
  ask: ["在店里买到被抵押的商品会被追走吗", "哪些买家不算正常经营买受人"]
  words: "正常经营买受人 4S店 存货抵押 合理价款 追及效力"
  en: ["buyer in ordinary course of business"]
57:
  ask: ["赊销设备的卖家能优先于浮动抵押吗", "超级优先权要几天内登记"]
  words: "超级优先权 PMSI 购买价金担保 10天 赊销"
  en: ["purchase money security interest super priority"]
58:
  ask: ["汇票质押要背书吗", "承兑汇票质权何时设立"]
  words: "票据质押 承兑汇票 质押背书 商票 银票"
  en: ["bill of exchange pledge endorsement"]
59:
  ask: ["仓单质押怎么才生效", "同一批货重复质押谁先受偿"]
  words: "重复质押 一货多单 电子仓单 虚开仓单 仓库责任"
  en: ["warehouse receipt pledge duplicate"]
60:
  ask: ["开证行拿着提单对货物有什么权利", "不付款赎单银行能卖货吗"]
  words: "信用证 提单质押 进口押汇 赎单 货权"
  en: ["letter of credit bill of lading pledge"]
61:
  ask: ["质押的应收账款是假的怎么办", "收费权质押怎么实现"]
  words: "应收账款质押 收费权 虚构账款 确认函 回款账户"
  en: ["receivables pledge toll rights"]
62:
  ask: ["修理厂能扣不是送修人的车吗", "企业之间能因别的欠款扣货吗"]
  words: "商事留置 扣货 扣车 他人财产 牵连关系"
  en: ["commercial lien third party goods"]
63:
  ask: ["用商铺租赁权之类的新型权利担保有效吗", "没有法定登记机构能优先受偿吗"]
  words: "非典型担保 新型担保 物权法定 经营权质押 商铺租赁权"
  en: ["atypical security novel collateral"]
64:
  ask: ["买家不付款保留所有权的卖家怎么拿回货", "取回的货值超过欠款要退吗"]
  words: "所有权保留 取回权 赊销 清算 拖回设备"
  en: ["retention of title repossession"]
65:
  ask: ["融资租赁欠租能拍卖租赁物吗", "车被收回价值超过欠租能退差价吗"]
  words: "以租代购 收车 加速到期 残值 多退少补"
  en: ["finance lease default repossession surplus"]
66:
  ask: ["同一笔账款又保理又质押谁优先", "有追索权保理能一起告两方吗"]
  words: "重复融资 回购型保理 登记优先 中登网 追索权"
  en: ["recourse factoring priority receivables"]
67:
  ask: ["融资租赁没登记设备被卖了能追回吗", "所有权保留未登记能对抗谁"]
  words: "登记对抗 中登网 隐形担保 承租人转卖 未登记"
  en: ["unregistered retention of title finance lease"]
68:
  ask: ["借钱把房子过户给债主还不上就归他吗", "让与担保有效吗"]
  words: "让与担保 过户担保 溢价回购 流质 名为买卖"
  en: ["security transfer of title repurchase"]
69:
  ask: ["为担保受让股权要替股东补出资吗", "股权让与担保的债权人算股东吗"]
  words: "股权让与担保 名义股东 出资不实 抽逃出资 股权过户"
  en: ["share transfer as security nominee shareholder"]
70:
  ask: ["保证金账户里的钱能优先受偿吗", "保证金余额变动影响质押吗"]
  words: "金钱质押 账户质押 保证金专户 特定化 保证金质押"
  en: ["cash collateral margin account pledge"]
