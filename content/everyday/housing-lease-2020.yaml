# Everyday questions and search words for the provisions of housing-lease-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["租的房子是违建合同有效吗", "没有规划许可证的厂房能出租吗"]
  words: "违建 违章建筑 无证房 厂房 租房合同无效"
  en: ["lease of illegal building"]
3:
  ask: ["租临时建筑的合同有效吗", "租期超过临建使用期限怎么办"]
  words: "临建 板房 简易房 临时商铺 超期"
  en: ["temporary structure lease"]
4:
  ask: ["租房合同无效还要交租金吗", "合同无效房东能收占用费吗"]
  words: "占用费 使用费 参照租金 违建出租 无效赔偿"
  en: ["void lease use and occupation mesne profits"]
5:
  ask: ["房东把房同时租给两个人谁能住", "一房两租先签的优先吗"]
  words: "一房二租 重复出租 先入住 租赁备案 房东违约"
  en: ["double letting tenant priority"]
6:
  ask: ["租客砸承重墙房东能解约吗", "租户私自加建不恢复怎么办"]
  words: "承重墙 拆改 私自加建 打隔层 收房"
  en: ["tenant structural alterations"]
7:
  ask: ["租赁合同无效装修损失谁承担", "租了违建装修费能要回吗"]
  words: "装修费 装修损失 现值 添附 店铺装修"
  en: ["void lease renovation costs"]
8:
  ask: ["退租时自己装的空调能拆走吗", "拆装修弄坏房子要恢复吗"]
  words: "可拆除 空调 灯具 退租 搬走"
  en: ["tenant’s fixtures removal"]
9:
  ask: ["房东提前解约要赔装修费吗", "自己违约退租装修能补偿吗"]
  words: "装修残值 装修损失 提前收房 店铺装修 折旧"
  en: ["early termination renovation compensation"]
10:
  ask: ["租期到了装修费能让房东补吗", "到期后固定装修归谁"]
  words: "到期不续租 装修补偿 硬装 地板吊顶 店铺装修"
  en: ["lease expiry improvements compensation"]
11:
  ask: ["没经房东同意装修要恢复原状吗", "私自装修的钱能要回吗"]
  words: "私自装修 擅自改造 复原 租客 打孔"
  en: ["unauthorised tenant improvements"]
12:
  ask: ["房东同意加建费用谁出", "扩建没办手续造价怎么分担"]
  words: "加建 加盖 搭建 扩建费 报建"
  en: ["approved extension cost lease"]
13:
  ask: ["二房东合同到期租客不搬怎么办", "房东能向次承租人要占用费吗"]
  words: "二房东 转租 赖着不走 腾退 占用费"
  en: ["subtenant holding over"]
14:
  ask: ["房子卖了新房东能赶我走吗", "租的房被法院拍卖租约还有效吗"]
  words: "买卖不破租赁 法拍房 先抵后租 换房东 先封后租"
  en: ["sale does not break lease foreclosure"]
15:
  ask: ["房东拿房抵债租客能优先买吗", "抵押房变卖要通知租客吗"]
  words: "优先购买权 以房抵债 租客 先买权 抵押房"
  en: ["tenant first refusal mortgaged property"]
