# Everyday questions and search words for the provisions of land-use-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["什么是土地出让合同", "谁有权出让国有土地"]
  words: "拿地 国土局 一级市场 土地出让 出让主体"
  en: ["state land grant contract"]
2:
  ask: ["和管委会签的土地出让合同有效吗", "园区卖地事后追认可以吗"]
  words: "管委会 园区 招商引资 出让主体 追认"
  en: ["development zone land grant void"]
3:
  ask: ["协议出让价低于最低价有效吗", "被要求补地价能解除合同吗"]
  words: "低价拿地 补地价 底价 协议出让 评估价"
  en: ["land premium below minimum"]
4:
  ask: ["政府没批文交不了地能解约吗", "出让方不能交地怎么办"]
  words: "不交地 供地 未批先供 退地 出让审批"
  en: ["failure to deliver granted land"]
5:
  ask: ["工业用地改商住要补多少出让金", "变更用途按何时的地价算"]
  words: "工改商 补地价 变性 土地用途 补差价"
  en: ["change of land use premium"]
6:
  ask: ["擅自改变土地用途会被解除合同吗", "工业地私自建住宅有什么后果"]
  words: "私改用途 收回土地 违规用地 工业用地 解约"
  en: ["unauthorised change of land use"]
7:
  ask: ["什么是土地使用权转让合同", "土地转让和出让有什么区别"]
  words: "二级市场 卖地 买地 地皮 土地买卖"
  en: ["land-use right transfer contract"]
8:
  ask: ["土地没过户转让合同有效吗", "卖地方能以没登记为由反悔吗"]
  words: "未过户 区分原则 土地证 卖地反悔 合同效力"
  en: ["unregistered land transfer valid"]
9:
  ask: ["一块地卖给几家归谁", "一地二卖先付款的优先吗"]
  words: "一地二卖 多重转让 登记优先 先占有 先付款"
  en: ["double sale of land priority"]
10:
  ask: ["划拨土地转让后补办出让合同怎么算", "卖划拨地经政府同意有效吗"]
  words: "划拨转出让 划拨地 补偿合同 政府批准 补办手续"
  en: ["allocated land transfer grant"]
11:
  ask: ["政府把划拨地直接划给买方原合同怎么处理", "划拨地不办出让能转吗"]
  words: "划拨地 重新划拨 补偿合同 保留划拨 政府批准"
  en: ["allocated land reallocation"]
12:
  ask: ["什么是合作开发房地产合同", "一方出地一方出钱建房是什么关系"]
  words: "联建 合作建房 出地出钱 联合开发 共担风险"
  en: ["property joint venture development"]
13:
  ask: ["双方都没开发资质合作合同有效吗", "合作开发只要一方有资质吗"]
  words: "开发资质 联建 无资质 项目公司 合作建房"
  en: ["developer licence joint venture validity"]
14:
  ask: ["合作开发超预算的钱谁出", "追加投资谈不拢怎么分担"]
  words: "追加投资 超支 联建 成本增加 出资比例"
  en: ["joint development cost overrun"]
15:
  ask: ["合作建房面积少了怎么分", "建成面积不够约定的谁吃亏"]
  words: "面积缩水 分房 联建 面积不足 分成"
  en: ["joint development floor area shortfall"]
16:
  ask: ["项目没规划许可能起诉分利润吗", "擅改规划的楼盘能请求分房吗"]
  words: "无证项目 违建 分红 联建 手续不全"
  en: ["unapproved project profit claim"]
17:
  ask: ["合作开发多建的面积归谁", "超规划部分获批后成本怎么摊"]
  words: "超建 超容积率 增加面积 联建 分房"
  en: ["excess floor area sharing"]
18:
  ask: ["合作建的楼被拆损失谁担", "违建拆除合作双方怎么分责"]
  words: "违建 强拆 联建 损失分担 违反规划"
  en: ["demolition loss joint development"]
19:
  ask: ["合作方没出够钱还按约定分利润吗", "出资不到位怎么分红"]
  words: "出资不足 实缴比例 分红 联建 资金不到位"
  en: ["underpaid contribution profit share"]
20:
  ask: ["卖楼的预售款能算一方投资吗", "用售房回款顶出资可以吗"]
  words: "售房款 回款 抵出资 联建 分红"
  en: ["presale proceeds not investment"]
21:
  ask: ["出地方只拿固定收益算合作开发吗", "出地不担风险是什么合同"]
  words: "保底条款 固定回报 名为合作 卖地 旱涝保收"
  en: ["fixed return landowner recharacterised"]
22:
  ask: ["出钱只分固定套数房子算什么合同", "不担风险只拿房是合作吗"]
  words: "固定分房 名为合作 参建 买房 保底条款"
  en: ["fixed units investor sale"]
23:
  ask: ["投资楼盘只拿固定回报算借款吗", "保本保息的合作开发怎么定性"]
  words: "名为投资实为借贷 保本保息 固定收益 保底条款 明股实债"
  en: ["fixed return investment is loan"]
24:
  ask: ["出资建房只换使用权算租赁吗", "投钱换若干年用房是什么合同"]
  words: "以建代租 名为合作 使用权 出资用房 租赁关系"
  en: ["investment for use is lease"]
