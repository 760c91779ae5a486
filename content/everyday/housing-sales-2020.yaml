# Everyday questions and search words for the provisions of housing-sales-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["开发商没预售证签的合同有效吗", "起诉前补了预售证还能主张无效吗"]
  words: "预售证 五证不全 无证售房 内部认购 期房"
  en: ["off-plan sale without presale permit"]
3:
  ask: ["楼盘宣传的配套没兑现能告吗", "售楼广告算合同内容吗"]
  words: "虚假宣传 楼书 沙盘 样板间 学区承诺"
  en: ["developer brochure promises"]
4:
  ask: ["交了购房定金不买能退吗", "合同条款谈不拢认购定金退不退"]
  words: "退定金 认购书 认筹 双倍返还 售楼处"
  en: ["home reservation deposit refund"]
5:
  ask: ["只签认购书付了房款算正式合同吗", "认购协议什么时候算买卖合同"]
  words: "预约转本约 认购书 订房协议 未网签 已付房款"
  en: ["reservation agreement as sale contract"]
6:
  ask: ["购房合同没网签备案有效吗", "约定备案才生效但已付款怎么算"]
  words: "网签 未备案 期房合同 房管局 生效条件"
  en: ["presale contract not filed"]
7:
  ask: ["开发商串通别人把我的房又卖了怎么办", "能确认第二份购房合同无效吗"]
  words: "一房二卖 串通 一房多卖 虚假买卖 拿不到房"
  en: ["double sale of flat collusion"]
8:
  ask: ["拿到钥匙算交房吗", "拒绝收房期间房屋损坏谁承担"]
  words: "交钥匙 收房 拒收 交房通知 风险转移"
  en: ["handover of keys risk"]
9:
  ask: ["房子主体结构不合格能退房吗", "地基承重有问题能索赔吗"]
  words: "退房 危房 地基下沉 豆腐渣 结构鉴定"
  en: ["structural defects return flat"]
10:
  ask: ["新房漏水开发商不修怎么办", "质量问题严重能退房吗"]
  words: "漏水 裂缝 渗水 退房 保修期"
  en: ["new home defects leak repair"]
11:
  ask: ["延期交房多久可以退房", "退房的解除权多久过期"]
  words: "逾期交房 烂尾楼 3个月 催告 退房"
  en: ["late handover cancel purchase"]
12:
  ask: ["购房合同违约金太高能降吗", "延期交房违约金太低能加吗"]
  words: "30% 违约金过高 违约金过低 万分之一 调整"
  en: ["home purchase penalty adjustment"]
13:
  ask: ["没约定违约金延期交房怎么赔", "逾期付房款损失怎么算"]
  words: "延期交房 租金损失 罚息 逾期交房违约金 赔偿标准"
  en: ["late delivery damages market rent"]
14:
  ask: ["开发商迟迟不办房产证怎么赔", "交房后多久应办下房产证"]
  words: "逾期办证 房产证 90天 房本 办证违约金"
  en: ["delayed title deed developer"]
15:
  ask: ["房产证一直办不下来能退房吗", "逾期办证超过一年怎么办"]
  words: "办不了证 退房 房本 1年 大产证"
  en: ["no title deed cancel purchase"]
16:
  ask: ["包销期满没卖完的房怎么办", "包销商必须买下剩余房源吗"]
  words: "包销 尾盘 兜底 代理销售 余房"
  en: ["property underwriting unsold units"]
17:
  ask: ["开发商私自卖包销的房要赔吗", "包销房源被开发商卖了怎么办"]
  words: "包销 独家代理 私售 差价损失 房源"
  en: ["developer sells underwritten units"]
18:
  ask: ["通过包销商买房出纠纷告谁", "包销人要参加诉讼吗"]
  words: "包销商 代理商 第三人 销售公司 诉讼主体"
  en: ["underwriter party to suit"]
19:
  ask: ["房贷批不下来能退首付吗", "因政策贷不了款定金退吗"]
  words: "按揭 拒贷 限贷 退首付 征信不良"
  en: ["mortgage refused deposit refund"]
20:
  ask: ["退房后房贷合同能解除吗", "购房合同无效按揭怎么办"]
  words: "按揭 解除房贷 退房 停贷 烂尾楼"
  en: ["cancel mortgage loan after sale ends"]
21:
  ask: ["退房后剩下的房贷谁还", "烂尾楼解除合同还要还月供吗"]
  words: "烂尾楼 月供 开发商还贷 退首付 按揭银行"
  en: ["unfinished building who repays mortgage"]
22:
  ask: ["断供且没办抵押银行会告开发商吗", "期房断供开发商要参加诉讼吗"]
  words: "断供 阶段性担保 期房 按揭 共同被告"
  en: ["mortgage default developer guarantee"]
23:
  ask: ["办完抵押后断供开发商还有责任吗", "银行起诉业主要追加开发商吗"]
  words: "断供 弃房 按揭 已办证 拍卖房屋"
  en: ["mortgage default after registration"]
