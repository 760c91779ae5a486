# Everyday questions and search words for the provisions of property-1-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["房屋产权争议该打民事还是行政官司", "房子已登记给别人还能民事起诉吗"]
  words: "民行交叉 产权纠纷 房屋确权 基础关系 房产登记"
  en: ["title dispute civil or administrative suit"]
2:
  ask: ["房产证是别人的名字但房子是我的能确权吗", "登记错了怎么确认真正的房主"]
  words: "借名买房 房屋确权 实际产权人 代持 登记推定力"
  en: ["true owner nominee rectify land register"]
3:
  ask: ["异议登记过了十五天还能起诉确权吗", "异议登记失效影响打官司吗"]
  words: "15天 异议过期 房屋确权 产权争议 确权之诉"
  en: ["caution lapsed title claim"]
4:
  ask: ["预告登记后开发商又卖给别人有效吗", "预告登记的房子还能抵押吗"]
  words: "一房二卖 期房 预告登记效力 再抵押 擅自处分"
  en: ["priority notice double sale"]
5:
  ask: ["购房合同无效预告登记还有效吗", "预告登记什么情况下因债权消灭失效"]
  words: "预告登记失效 合同撤销 注销预告 放弃债权 期房"
  en: ["priority notice lapse"]
6:
  ask: ["买了车没过户卖家的债主能执行吗", "付款提车但未登记能对抗债权人吗"]
  words: "二手车 未过户 车辆被查封 登记对抗 特殊动产"
  en: ["unregistered car buyer seller’s creditors"]
7:
  ask: ["法院判房子归我没过户算我的吗", "法拍房什么时候取得所有权"]
  words: "法拍房 司法拍卖 形成判决 抵债裁定 物权变动"
  en: ["judgment transfers title judicial auction"]
8:
  ask: ["继承的房子没过户被占了能起诉吗", "自建房没办证能要求排除妨害吗"]
  words: "未过户 未办证 继承房产 腾房 事实物权"
  en: ["unregistered owner protection inherited house"]
9:
  ask: ["共有份额被继承其他共有人能优先买吗", "遗赠份额有优先购买权吗"]
  words: "先买权 份额继承 共有房 遗赠 无偿变动"
  en: ["co-owner pre-emption inheritance"]
10:
  ask: ["优先购买权的同等条件指什么", "出价一样但要分期付算同等条件吗"]
  words: "先买权 同价 付款方式 分期 共有份额"
  en: ["right of first refusal same terms"]
11:
  ask: ["共有人要在几天内行使优先购买权", "卖份额没通知我多久内能主张"]
  words: "15天 6个月 先买权 未通知 行使期限"
  en: ["first refusal deadline co-owner"]
12:
  ask: ["共有人把份额卖给外人我能要求买下吗", "侵害优先购买权能只请求合同无效吗"]
  words: "先买权 对外转让 压价 合同无效 共有房"
  en: ["co-owner first refusal outsider sale"]
13:
  ask: ["共有人之间买卖份额别人能优先买吗", "内部转让份额有优先购买权吗"]
  words: "内部转让 先买权 共有房 份额买卖 合买房"
  en: ["transfer between co-owners pre-emption"]
14:
  ask: ["怎样才算善意买受人", "买家是否知情由谁证明"]
  words: "善意取得 善意第三人 不知情 无权处分 举证"
  en: ["bona fide purchaser burden of proof"]
15:
  ask: ["买了有查封或异议登记的房子算善意吗", "哪些情况认定买房人知情"]
  words: "善意取得 恶意买受人 查封房 明知 房产被偷卖"
  en: ["purchaser with notice of defective title"]
16:
  ask: ["在路边买来路不明的手机算善意吗", "买动产怎样算有重大过失"]
  words: "善意取得 来路不明 黑市 私下交易 二手货"
  en: ["suspicious purchase gross negligence goods"]
17:
  ask: ["签约时不知情过户前知道了还算善意吗", "善意取得以哪个时间为准"]
  words: "善意时点 过户时 简易交付 指示交付 善意取得"
  en: ["time of good faith purchase"]
18:
  ask: ["低价买的房能善意取得吗", "合理价格怎么判断"]
  words: "合理对价 明显低价 市价 贱卖 善意取得"
  en: ["reasonable price bona fide purchaser value"]
19:
  ask: ["车已交付没过户能善意取得吗", "机动车善意取得看交付还是登记"]
  words: "二手车 未过户 提车 特殊动产 善意取得"
  en: ["good faith purchase car delivery"]
20:
  ask: ["买卖合同无效还能善意取得吗", "合同被撤销后东西还归买家吗"]
  words: "善意取得 合同效力 排除适用 追回 返还原物"
  en: ["void contract bona fide acquisition"]
