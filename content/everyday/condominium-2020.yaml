# Everyday questions and search words for the provisions of condominium-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["收房了没办房产证算业主吗", "哪些人有业主资格"]
  words: "业主资格 未办证 已收房 购房人 投票权"
  en: ["who is a flat owner"]
2:
  ask: ["露台算我家的吗", "车位摊位算专有部分吗"]
  words: "露台 产权车位 私有部分 套内 商铺摊位"
  en: ["private unit terrace parking space"]
3:
  ask: ["楼顶和外墙归谁所有", "小区哪些地方是业主共有"]
  words: "公摊 楼道 天台 架空层 公共区域"
  en: ["common parts roof exterior wall"]
4:
  ask: ["在外墙装空调算侵权吗", "能在楼顶装太阳能吗"]
  words: "空调外机 太阳能 招牌 楼顶 合理使用"
  en: ["air conditioner exterior wall roof use"]
5:
  ask: ["开发商能把车位卖给外人吗", "怎样算车位优先满足业主"]
  words: "车位配比 地下车库 只售不租 外来车辆 一户一位"
  en: ["parking allocation ratio residents"]
6:
  ask: ["小区路边划的车位归谁", "地面加划的车位属于业主吗"]
  words: "地面车位 路面停车 停车费 绿地改车位 公共车位"
  en: ["surface parking common ownership"]
7:
  ask: ["处分小区公共部分要业主表决吗", "哪些算业主共同决定的重大事项"]
  words: "业主大会 表决事项 出售公共用房 业主投票 管理规约"
  en: ["owners’ vote major matters"]
8:
  ask: ["业主投票的面积怎么算", "没办证的房按什么面积计票"]
  words: "投票权数 建筑面积 双过半 计票 实测面积"
  en: ["voting floor area calculation"]
9:
  ask: ["一人有几套房算几票", "开发商没卖掉的房算几个人"]
  words: "一户一票 多套房 空置房 计票 双三分之二"
  en: ["owner headcount voting"]
10:
  ask: ["邻居把住宅改成民宿能起诉吗", "住改商多数人同意就行吗"]
  words: "住改商 民宿 开公司 麻将馆 一票否决"
  en: ["residential to commercial use consent"]
11:
  ask: ["住改商要哪些邻居同意", "别的楼的业主能反对住改商吗"]
  words: "住改商 同一栋楼 整栋同意 邻居 民宿"
  en: ["affected neighbours change of use"]
12:
  ask: ["业委会的决定多久内能起诉撤销", "业主大会程序违法怎么办"]
  words: "业主撤销权 1年 业委会 除斥期间 投票造假"
  en: ["challenge owners’ committee decision"]
13:
  ask: ["业主能查物业的账吗", "维修基金和公共收益不公开怎么办"]
  words: "业主知情权 查账 维修基金 公共收益 业委会"
  en: ["owners’ right to inspect records"]
14:
  ask: ["电梯广告费被物业拿走能要回吗", "开发商占用公共区域怎么办"]
  words: "公共收益 电梯广告 侵占 私自出租 架空层"
  en: ["common area advertising income"]
15:
  ask: ["邻居砸承重墙怎么办", "私搭乱建占楼道算侵权吗"]
  words: "承重墙 违建 封阳台 占楼道 阳光房"
  en: ["load-bearing wall illegal structure neighbour"]
16:
  ask: ["租客要遵守小区管理规约吗", "租户有业主的权利吗"]
  words: "租客 租户 小区规定 借住 使用人"
  en: ["tenants bound by estate rules"]
18:
  ask: ["小区会所归属争议按什么判", "地方规定能决定小区物权归属吗"]
  words: "权属争议 地方性法规 物权法定 会所 配套设施"
  en: ["title to estate facilities legal basis"]
