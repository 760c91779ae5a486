# Everyday questions and search words for the provisions of lending-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["什么是民间借贷", "银行贷款适用民间借贷规定吗"]
  words: "私人借款 个人借钱 金融借款 持牌机构 小贷公司"
  en: ["private lending definition"]
2:
  ask: ["起诉别人还钱要什么证据", "借条没写出借人名字能起诉吗"]
  words: "借条 欠条 借钱不还 起诉材料 持有人"
  en: ["IOU evidence to sue for loan"]
3:
  ask: ["借钱不还能在我这边法院起诉吗", "民间借贷的合同履行地在哪"]
  words: "管辖法院 出借人所在地 异地起诉 原告所在地 接收货币"
  en: ["loan place of performance venue"]
4:
  ask: ["借款纠纷能只告担保人吗", "起诉借款人必须带上保证人吗"]
  words: "担保人 连带担保 一般担保 追加被告 告谁"
  en: ["sue borrower or guarantor"]
5:
  ask: ["借款涉嫌非法集资法院还审吗", "公安不立案后能再起诉吗"]
  words: "非吸 集资诈骗 先刑后民 移送公安 爆雷"
  en: ["illegal fundraising civil suit dismissed"]
6:
  ask: ["借款人另涉非法集资我的案子还审吗", "有关联的犯罪线索影响借贷案吗"]
  words: "刑民并行 刑民交叉 同一事实 非吸 继续审理"
  en: ["related crime loan case continues"]
7:
  ask: ["借贷案要等刑事案件结果吗", "什么时候借款官司会中止"]
  words: "先刑后民 中止审理 刑民交叉 等判决 刑案未结"
  en: ["stay pending criminal trial"]
8:
  ask: ["借款人被抓了还能告担保人吗", "借款人判刑担保人要还吗"]
  words: "坐牢 诈骗 担保人 刑民交叉 非吸"
  en: ["borrower convicted sue guarantor"]
9:
  ask: ["写了借条没给钱借款成立吗", "转账借款什么时候算成立"]
  words: "实践合同 现金交付 微信转账 到账 实际出借"
  en: ["loan formed on payment"]
10:
  ask: ["公司之间借款合法吗", "企业拆借合同有效吗"]
  words: "企业拆借 企业间借贷 资金周转 公对公 过桥"
  en: ["intercompany loan validity"]
11:
  ask: ["公司向员工借钱合法吗", "单位内部集资有效吗"]
  words: "内部集资 员工集资 职工借款 集资款 单位借钱"
  en: ["company borrowing from employees"]
12:
  ask: ["借款人构成犯罪借款合同就无效吗", "借贷涉罪担保人能免责吗"]
  words: "刑民交叉 非吸 诈骗 合同效力 担保责任"
  en: ["criminal loan contract validity"]
13:
  ask: ["从银行贷款再借给别人有效吗", "职业放贷人的借条有效吗", "明知赌博还借钱能要回吗"]
  words: "职业放贷人 套贷转贷 信用卡套现 赌资 高利转贷 网贷转借"
  en: ["void loan professional lender relending"]
14:
  ask: ["货款打成借条按借贷审吗", "分手费写成的欠条算借款吗"]
  words: "名为借贷 分手费 基础关系 结算欠条 转化型借贷"
  en: ["IOU underlying transaction"]
15:
  ask: ["只有借条没有转账记录能赢吗", "对方说已经还了谁举证"]
  words: "现金借款 只有借条 大额现金 没收到钱 已还款"
  en: ["IOU only cash loan proof"]
16:
  ask: ["没有借条只有转账记录能要回钱吗", "对方说转账是还款怎么办"]
  words: "没借条 微信转账 银行流水 支付宝 恋爱转账"
  en: ["bank transfer only no IOU"]
17:
  ask: ["出借人本人不出庭有什么后果", "借贷案原告必须到庭吗"]
  words: "本人到庭 不出庭 当事人询问 举证不能 事实不清"
  en: ["lender fails to appear"]
18:
  ask: ["法院怎么识别虚假借贷", "怀疑配偶和人串通打假官司怎么办"]
  words: "虚假诉讼 假借条 套路贷 走流水 假官司"
  en: ["sham loan litigation red flags"]
19:
  ask: ["用假借条起诉有什么后果", "虚假诉讼被发现能撤诉吗"]
  words: "虚假诉讼罪 假官司 罚款 拘留 伪造借条"
  en: ["sham lawsuit sanctions"]
20:
  ask: ["在借条上签了名就是担保人吗", "见证人要替人还钱吗"]
  words: "见证人 中间人 介绍人 空白处签字 担保人"
  en: ["witness signature on IOU guarantor"]
21:
  ask: ["网贷平台要替借款人还钱吗", "平台宣传保本算担保吗"]
  words: "P2P 网贷 保本保息 居间 平台兜底"
  en: ["peer-to-peer platform guarantee"]
22:
  ask: ["老板个人借钱给公司用谁还", "以公司名义借款被法人代表私用告谁"]
  words: "法人借款 公借私用 私借公用 老板借钱 共同还款"
  en: ["director’s loan company liability"]
23:
  ask: ["借钱时签了卖房合同债主能要房吗", "名为买卖实为借贷怎么判"]
  words: "买卖型担保 后让与担保 网签担保 以房担保 名为买卖"
  en: ["sale contract as loan security"]
24:
  ask: ["借条没写利息能要利息吗", "口头说有利息但说不清怎么办"]
  words: "无息借款 没约定利息 口头利息 借期利息 朋友借钱"
  en: ["no agreed interest loan"]
25:
  ask: ["民间借贷利率上限是多少", "利息多高算高利贷", "月息两分合法吗"]
  words: "LPR 四倍 4倍 高利贷 利率上限 年利率 24% 36%"
  en: ["private loan interest cap usury four times LPR"]
26:
  ask: ["借钱时先扣了利息本金按多少算", "借条金额和到手的不一样怎么办"]
  words: "砍头息 预扣利息 到手金额 虚高借条 实际本金"
  en: ["interest deducted in advance principal"]
27:
  ask: ["利滚利合法吗", "把利息算进本金重打借条有效吗"]
  words: "复利 利滚利 换借条 息转本 LPR 四倍"
  en: ["compound interest capitalised"]
28:
  ask: ["借款逾期利息怎么算", "没约定利息到期不还能要利息吗"]
  words: "逾期利息 罚息 LPR 四倍 资金占用费"
  en: ["default interest overdue loan"]
29:
  ask: ["逾期利息和违约金能一起要吗", "服务费加利息超过上限怎么办"]
  words: "LPR 四倍 服务费 滞纳金 综合费率"
  en: ["interest plus penalty fees cap"]
30:
  ask: ["借款可以提前还吗", "提前还款利息算到哪天"]
  words: "提前还贷 提前结清 按天计息 少付利息 提前清偿"
  en: ["early repayment prepayment interest"]
31:
  ask: ["2020年8月20日前的借款利息怎么算", "老借条还能按年息24%吗"]
  words: "分段计息 两线三区 24% LPR 四倍 新旧衔接"
  en: ["old loans interest cap transitional"]
