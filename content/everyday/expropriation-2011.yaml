# Everyday questions and words for the regulation on expropriating houses on State-owned land: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
8:
  ask: ["什么情况下政府可以征收房屋", "商业开发能征收我的房子吗"]
  words: "拆迁 棚改 旧改"
14:
  ask: ["对房屋征收决定不服怎么办", "不同意拆迁能告政府吗"]
  words: "动迁 民告官"
17:
  ask: ["房屋拆迁补偿包括哪些", "城市房子被拆能拿什么钱"]
  words: "拆迁款 动迁 补偿标准"
  en: ["What compensation is paid when a home is expropriated?", "demolition compulsory purchase eminent domain"]
19:
  ask: ["拆迁补偿能低于市场价吗", "拆迁评估价太低怎么办"]
  words: "评估报告 补偿标准"
  en: ["How is an expropriated home valued?", "market value appraisal"]
20:
  ask: ["拆迁评估公司由谁选", "拆迁方能指定评估机构吗"]
  words: "摇号 估价"
21:
  ask: ["拆迁能选要钱还是要房吗", "拆迁能要求原地回迁吗"]
  words: "安置房 回迁房"
22:
  ask: ["拆迁有过渡费吗", "拆迁搬家费谁出"]
  words: "租房补贴 周转房"
23:
  ask: ["商铺拆迁的停业损失怎么补", "厂房被征收停产有补偿吗"]
  words: "门面 经营损失"
24:
  ask: ["没有房产证的房子拆迁有补偿吗", "违建拆迁赔不赔"]
  words: "无证房 违章建筑"
25:
  ask: ["拆迁协议要写什么", "签了拆迁协议不给安置房怎么办"]
  words: "安置协议 违约"
26:
  ask: ["拆迁补偿谈不拢怎么办", "不签拆迁协议会怎样"]
  words: "钉子户 拒签"
27:
  ask: ["没给补偿就让搬合法吗", "拆迁断水断电怎么办"]
  words: "逼迁 暴力拆迁"
28:
  ask: ["政府能直接强拆吗", "强制拆迁要经过法院吗"]
  words: "司法强拆 钉子户"
  en: ["Can a home be demolished by force?", "forced eviction court order"]
