# Everyday questions and search words for the provisions of sales-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["没签合同只有送货单能要货款吗", "对账单没写债权人能起诉吗"]
  words: "口头买卖 对账单 送货单 拖欠货款 事实合同"
  en: ["oral sale delivery note proof"]
2:
  ask: ["买软件激活码怎样算交付", "电子产品没有实物何时算交货"]
  words: "数字商品 激活码 电子书 下载 虚拟商品"
  en: ["digital goods delivery"]
3:
  ask: ["卖家多发的货保管费谁出", "多发的货放坏了要赔吗"]
  words: "多发货 超量 仓储费 代管 拒收"
  en: ["excess delivery storage costs"]
4:
  ask: ["卖家必须给发票合格证吗", "随货要交哪些资料"]
  words: "合格证 说明书 保修卡 从给付义务 随货文件"
  en: ["seller’s documents invoice certificate"]
5:
  ask: ["增值税发票能证明已经交货吗", "有发票能证明付过款吗"]
  words: "专票 抵扣 先票后款 付款凭证 交货证据"
  en: ["VAT invoice proof of delivery payment"]
6:
  ask: ["一批货卖给两个人归谁", "一物二卖先付钱的优先吗"]
  words: "一物二卖 一货多卖 先交付 先付款 重复出售"
  en: ["double sale of goods"]
7:
  ask: ["一辆车卖给两人归谁", "一个提了车一个过了户谁优先"]
  words: "一车二卖 交付优先 过户 二手车 船舶买卖"
  en: ["double sale of car"]
8:
  ask: ["卖家代办托运货丢了谁承担", "卖家自己送货算需要运输吗"]
  words: "代办托运 货交承运人 物流丢货 第一承运人 风险转移"
  en: ["risk delivery to carrier"]
9:
  ask: ["货送到指定物流点后损坏谁负责", "交给买方指定地点的承运人风险转移吗"]
  words: "指定物流 货运站 风险转移 货损 货交承运人"
  en: ["risk named place carrier"]
10:
  ask: ["卖家明知在途货物已毁还卖谁担损失", "路货买卖隐瞒货损怎么办"]
  words: "路货 在途货物 隐瞒货损 海运 风险转移"
  en: ["goods sold in transit loss"]
11:
  ask: ["混装的货没标明是谁的损失谁担", "种类物没特定化风险转移吗"]
  words: "特定化 散装货 混装 唛头 风险转移"
  en: ["unascertained goods risk"]
12:
  ask: ["收货后多久内要提质量异议", "两年质量异议期能中断吗"]
  words: "质量异议期 检验期 2年 隐蔽瑕疵 验货"
  en: ["notice of defects reasonable time"]
13:
  ask: ["付了款用了货还能主张质量问题吗", "签了对账单算放弃质量异议吗"]
  words: "已付款 已使用 对账 质量异议 认可质量"
  en: ["payment not waiver of defects"]
14:
  ask: ["过了检验期还能说质量不合格吗", "卖家过期答应赔又反悔可以吗"]
  words: "逾期异议 视为合格 验收期 质量异议 反悔"
  en: ["late notice of defects"]
15:
  ask: ["卖家不解决质量问题能扣质保金吗", "质保金什么情况不用付"]
  words: "质保金 尾款 质保期 售后 扣款"
  en: ["retention money warranty"]
16:
  ask: ["卖家不来修我找人修能报销吗", "紧急自行维修费用谁出"]
  words: "维修费 第三方维修 拒绝维修 售后 保修"
  en: ["buyer’s repair costs"]
17:
  ask: ["货有瑕疵降价怎么算", "已付全款能要求退差价吗"]
  words: "减价权 退差价 折价 以次充好 质量瑕疵"
  en: ["price reduction defective goods"]
18:
  ask: ["拖欠货款没约定违约金利息怎么算", "对账单没写违约金还能要吗"]
  words: "货款利息 LPR 1.5倍 逾期付款利息 上浮50% 罚息"
  en: ["late payment interest sale of goods"]
19:
  ask: ["卖家不给合格证上不了牌能退车吗", "不交资料能解除买卖合同吗"]
  words: "合格证 无法上牌 从义务 根本违约 退货"
  en: ["ancillary duty breach termination"]
20:
  ask: ["合同解除了还能要违约金吗", "解约后违约金太高能调吗"]
  words: "解约赔偿 并用 清理条款 违约金过高 守约方"
  en: ["penalty clause survives termination"]
21:
  ask: ["只辩称没违约法院会问要不要调违约金吗", "买卖案二审能直接调违约金吗"]
  words: "法官释明 调减 违约金过高 免责抗辩 改判"
  en: ["court prompts penalty adjustment sale"]
22:
  ask: ["卖家不交货能赔转卖利润吗", "买卖合同可得利益怎么认定"]
  words: "预期利润 转售利润 可预见 减损 过失相抵"
  en: ["loss of profit sale of goods"]
23:
  ask: ["因对方违约省下的钱要扣除吗", "什么是损益相抵"]
  words: "损益相抵 损益同销 节省费用 获益扣除 赔偿计算"
  en: ["collateral benefits deduction"]
24:
  ask: ["明知有瑕疵还买能索赔吗", "处理品毛病比说的严重怎么办"]
  words: "明知瑕疵 处理品 二手货 残次品 按现状"
  en: ["known defects caveat emptor"]
25:
  ask: ["卖房能约定付清前保留所有权吗", "所有权保留适用于房产吗"]
  words: "房屋买卖 保留产权 不动产 分期购房 动产"
  en: ["retention of title land"]
26:
  ask: ["已付大部分货款卖家还能拉走货吗", "货已转卖给别人还能取回吗"]
  words: "75% 取回权 拖车 所有权保留 善意取得"
  en: ["repossession seventy-five per cent paid"]
27:
  ask: ["分两次付款算分期付款吗", "约定一期没付就全部到期有效吗"]
  words: "三期 五分之一 加速到期 分期买卖 期限利益"
  en: ["instalment sale three payments"]
28:
  ask: ["分期买卖解除已付的钱能退吗", "退货时使用费怎么算"]
  words: "已付款不退 使用费 折旧 没收 分期购车"
  en: ["instalments forfeiture usage fee"]
29:
  ask: ["样品和合同描述不一样以哪个为准", "封样变质了按什么验收"]
  words: "封样 货不对板 打样 样板 质量标准"
  en: ["sale by sample description"]
30:
  ask: ["约定不满意可退算试用买卖吗", "试用合格就必须买是试用买卖吗"]
  words: "包退包换 试机 先试后买 试用期 退换货"
  en: ["sale on approval or return"]
31:
  ask: ["被告货款时提质量问题要反诉吗", "要求减价是抗辩还是反诉"]
  words: "质量抗辩 反诉 货款纠纷 扣款 索赔"
  en: ["defence or counterclaim price action"]
32:
  ask: ["股权转让能适用买卖合同规定吗", "权利转让合同没有专门规定怎么办"]
  words: "股权买卖 准用 有偿合同 债权买卖 参照适用"
  en: ["share transfer sales rules by analogy"]
