# Everyday questions and search words for the provisions of online-personality-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["网上被骂告发帖人还是平台", "能只起诉网站吗"]
  words: "网暴 发帖人 平台 追加被告 网络侵权"
  en: ["sue poster or platform"]
3:
  ask: ["不知道网上骂我的人是谁怎么起诉", "能让平台提供对方实名信息吗"]
  words: "匿名 实名信息 披露 IP地址 网暴"
  en: ["unmask anonymous user disclosure"]
4:
  ask: ["平台多久删帖才算及时", "投诉后平台拖着不删有责任吗"]
  words: "通知删除 避风港 删帖 下架 投诉"
  en: ["notice and takedown timely"]
5:
  ask: ["帖子被投诉删除能告平台吗", "平台按通知删我内容算违约吗"]
  words: "被删帖 被下架 避风港 误删 恶意投诉"
  en: ["wrongful takedown platform defence"]
6:
  ask: ["怎么认定平台明知侵权", "侵权内容上了热搜平台有责任吗"]
  words: "红旗规则 算法推荐 热搜 置顶 应知"
  en: ["platform knowledge red flag"]
7:
  ask: ["转发别人的谣言要担责吗", "转载时改标题算有过错吗"]
  words: "转发 转帖 标题党 传谣 大V"
  en: ["repost retweet defamation"]
8:
  ask: ["网上造谣抹黑公司怎么办", "恶意差评诋毁产品算侵权吗"]
  words: "商誉 黑稿 恶意差评 企业名誉权 造谣"
  en: ["online business defamation trade libel"]
9:
  ask: ["转发判决书警方通报会侵权吗", "官方通报已更正还不改要担责吗"]
  words: "警情通报 裁判文书 断章取义 官方消息 歪曲"
  en: ["reporting official documents privilege"]
10:
  ask: ["花钱删帖的协议有效吗", "雇人删别人的帖子要担责吗"]
  words: "有偿删帖 网络公关 水军 删帖费 黑客删帖"
  en: ["paid post deletion"]
11:
  ask: ["被网暴能要精神损失费吗", "网络侵权能赔哪些损失"]
  words: "网暴 人肉 开盒 造黄谣 精神损失费"
  en: ["cyberbullying damages"]
12:
  ask: ["网络侵权的律师费公证费能让对方出吗", "损失算不清最多赔多少"]
  words: "50万 律师费 公证费 维权成本 法定赔偿"
  en: ["online defamation legal costs cap"]
