# Everyday questions and search words for the provisions of finance-lease-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["怎么判断是融资租赁还是借款", "名为融资租赁实为借贷怎么处理"]
  words: "名租实贷 以租代购 融物 低值高估 合同定性"
  en: ["finance lease or disguised loan"]
2:
  ask: ["售后回租算融资租赁吗", "把自己的车卖了再租回是什么关系"]
  words: "售后回租 回租 车抵贷 汽车金融 设备融资"
  en: ["sale and leaseback"]
3:
  ask: ["承租人无故拒收设备要赔吗", "拒收租赁物没通知出租人怎么办"]
  words: "拒收 不提货 设备交付 融资租赁公司 未通知"
  en: ["lessee rejects equipment"]
4:
  ask: ["租赁公司转让债权影响合同吗", "受让方能要求变更融资租赁合同吗"]
  words: "租金债权转让 资产转让 换出租人 合同继续 融资租赁公司"
  en: ["lessor assignment finance lease"]
5:
  ask: ["融资租赁欠几期租金会被解约", "欠租多少租赁公司能收车"]
  words: "两期 15% 断供 收车 以租代购"
  en: ["finance lease arrears termination"]
6:
  ask: ["租赁公司锁机不让用能解约吗", "出租人导致设备用不了怎么办"]
  words: "锁机 锁车 强行拖车 无法使用 平静占有"
  en: ["lessor interference quiet possession"]
7:
  ask: ["只起诉解除融资租赁没提返还怎么办", "法院会提醒主张租赁物和损失吗"]
  words: "释明 漏提请求 返还设备 诉讼请求 解约后果"
  en: ["finance lease termination pleading"]
8:
  ask: ["租赁公司指定的设备有问题谁负责", "出租人什么时候对质量担责"]
  words: "指定供应商 设备质量 干预选择 瑕疵担保 换设备"
  en: ["lessor selected defective equipment"]
9:
  ask: ["融资租赁逾期要付违约金吗", "晚交租金能同时收利息吗"]
  words: "罚息 滞纳金 迟延利息 欠租 月供逾期"
  en: ["finance lease late payment interest"]
10:
  ask: ["能既要全部租金又收回设备吗", "判了租金不给还能再诉收回吗"]
  words: "加速到期 二选一 取回 一事不再理 剩余租金"
  en: ["accelerate rent or repossess"]
11:
  ask: ["车被收回还要赔剩余租金吗", "融资租赁解约损失怎么算"]
  words: "收车 差额 残值 未付租金 折抵"
  en: ["repossession shortfall damages"]
12:
  ask: ["收回的设备值多少钱怎么定", "觉得收车估价太低怎么办"]
  words: "估值 评估 折旧 残值 低价处置"
  en: ["leased asset valuation"]
13:
  ask: ["融资租赁官司要追加供货商吗", "承租人告卖家要通知出租人吗"]
  words: "供货商 实际用车人 追加第三人 三方关系 索赔"
  en: ["finance lease supplier joinder"]
14:
  ask: ["融资租赁欠租的时效从何时算", "多年前的融资租金还能起诉吗"]
  words: "3年 租期届满 起算点 欠租 分期租金"
  en: ["finance lease rent limitation"]
