# Everyday questions and search words for the provisions of travel-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["单位组织旅游个人能起诉旅行社吗", "合同是家人签的我能告吗"]
  words: "团建 家庭出游 团体合同 原告资格 跟团"
  en: ["group tour individual claim"]
3:
  ask: ["跟团受伤告违约还是侵权", "旅游纠纷案由能自己选吗"]
  words: "责任竞合 旅行社 案由 跟团受伤 游客索赔"
  en: ["tour injury contract or tort"]
4:
  ask: ["酒店大巴出问题只告旅行社可以吗", "法院会追加景区酒店吗"]
  words: "履行辅助人 大巴公司 酒店 景区 旅行社"
  en: ["tour supplier third party"]
5:
  ask: ["告旅行社能把保险公司拉进来吗", "旅责险公司是什么诉讼地位"]
  words: "旅行社责任险 旅责险 保险理赔 追加 游客索赔"
  en: ["tour operator liability insurer"]
6:
  ask: ["旅行社写概不负责有效吗", "旅游合同的霸王条款能无效吗"]
  words: "霸王条款 免责声明 概不退款 旅行社 景区告示"
  en: ["unfair travel terms disclaimer"]
7:
  ask: ["跟团旅游摔伤旅行社赔吗", "旅游中被别人伤害旅行社有责任吗"]
  words: "游客受伤 景区摔伤 旅行社责任 溺水 补充责任"
  en: ["holiday accident tour operator"]
8:
  ask: ["旅行社没提醒风险出事要赔吗", "隐瞒病情参团出事谁负责"]
  words: "高原反应 潜水 漂流 隐瞒病史 安全提示"
  en: ["tour risk warning health disclosure"]
9:
  ask: ["旅行社泄露我的信息怎么办", "游客资料被卖能索赔吗"]
  words: "信息泄露 身份证 护照信息 隐私 旅行社"
  en: ["travel agency data leak"]
10:
  ask: ["旅行社没经同意转团怎么办", "被转团后出事找哪家"]
  words: "转团 卖团 拼团 并团 旅行社"
  en: ["tour transferred to another agency"]
11:
  ask: ["去不了能把旅游名额转给别人吗", "换人参团多出的费用谁出"]
  words: "换人 转名额 改名 替换游客 团费"
  en: ["transfer tour booking"]
12:
  ask: ["临时不去旅游能退团费吗", "中途退团能退多少"]
  words: "退团 取消行程 退团费 机票损失 扣费"
  en: ["cancel tour refund"]
13:
  ask: ["地接社出问题组团社负责吗", "当地旅行社服务差找谁赔"]
  words: "地接社 组团社 地陪 委托接待 旅行社"
  en: ["local ground operator liability"]
14:
  ask: ["挂靠旅行社的人组团出事谁赔", "被挂靠的旅行社要连带吗"]
  words: "挂靠 承包门店 黑导游 借资质 旅行社"
  en: ["travel agency affiliation liability"]
15:
  ask: ["旅行社减少景点降低住宿标准怎么赔", "旅游被欺诈能三倍赔偿吗"]
  words: "缩水 改行程 退一赔三 低价团 货不对板"
  en: ["itinerary changed downgrade triple damages"]
16:
  ask: ["航班延误少玩一天旅行社退钱吗", "火车晚点耽误行程怎么办"]
  words: "航班延误 晚点 行程缩短 退团费 旅行社"
  en: ["flight delay tour refund"]
17:
  ask: ["自由活动时受伤旅行社赔吗", "请假离队出事谁负责"]
  words: "自由活动 离队 海边溺水 提示救助 旅行社"
  en: ["free time injury tour"]
18:
  ask: ["私自离团出事旅行社赔吗", "没告诉导游自己走了受伤怎么办"]
  words: "脱团 私自离队 自担责任 导游 旅行社"
  en: ["leaving tour group injury"]
19:
  ask: ["交给导游的行李丢了谁赔", "放旅游大巴上的贵重物品丢了赔吗"]
  words: "行李丢失 大巴 寄存 贵重物品 导游保管"
  en: ["lost luggage tour"]
20:
  ask: ["不进购物店被加钱能要回吗", "旅行社对老人小孩多收费合法吗"]
  words: "强制购物 自费项目 年龄附加费 购物团 差别收费"
  en: ["forced shopping age surcharge"]
21:
  ask: ["旅行社把护照弄丢了怎么办", "签证办错去不了能索赔吗"]
  words: "签证 护照丢失 代办 拒签 无法出境"
  en: ["visa error lost passport agency"]
22:
  ask: ["机加酒套餐和约定不符找谁", "自由行出问题旅行社负责吗"]
  words: "自由行 机加酒 酒店不符 套餐 旅游平台"
  en: ["flight and hotel package"]
