# Everyday questions and search words for the provisions of temporal-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["2021年以前发生的纠纷适用民法典吗", "事情持续到民法典生效后用哪部法"]
  words: "法不溯及既往 新法旧法 溯及力 跨法 持续性事实"
  en: ["non-retroactivity old or new law"]
2:
  ask: ["民法典对我更有利能用在以前的事上吗", "什么是有利溯及"]
  words: "有利溯及 三个更有利于 从旧兼有利 溯及力 新旧法"
  en: ["favourable retroactive application"]
3:
  ask: ["以前法律没规定的事能按民法典判吗", "民法典新增规定有溯及力吗"]
  words: "空白溯及 新增规定 法律空白 合理预期 溯及力"
  en: ["retroactive gap filling new rules"]
4:
  ask: ["旧法规定太笼统能引用民法典吗", "旧案判决能用民法典说理吗"]
  words: "细化规定 裁判依据 裁判理由 援引 原则性条款"
  en: ["cite Code in reasoning old facts"]
5:
  ask: ["以前判完的案子再审能用民法典吗", "能凭民法典新规定翻案吗"]
  words: "既判力 翻案 申诉 生效判决 旧案再审"
  en: ["retrial final judgment old law"]
6:
  ask: ["民法总则之前侮辱烈士能追责吗", "英烈保护条款能溯及适用吗"]
  words: "英烈条款 诋毁烈士 英烈名誉 溯及力 抹黑英雄"
  en: ["heroes martyrs defamation retroactive"]
7:
  ask: ["民法典前约定还不上钱房子归债主怎么处理", "以前的流押条款还按无效算吗"]
  words: "流押 流质 绝押 旧合同 溯及力"
  en: ["forfeiture clause mortgage pledge retroactive"]
8:
  ask: ["按合同法无效按民法典有效的合同怎么认定", "旧合同的效力能按新法判吗"]
  words: "合同效力 从宽 有利溯及 鼓励交易 旧合同"
  en: ["old contract validity retroactive"]
9:
  ask: ["2021年前签的格式合同没提示适用哪条", "旧合同的霸王条款能按民法典处理吗"]
  words: "霸王条款 未提示 旧合同 不成为合同内容 溯及力"
  en: ["standard terms old contract retroactive"]
10:
  ask: ["民法典前直接起诉解约合同哪天解除", "起诉状送达解除的规则能溯及吗"]
  words: "诉讼解除 起诉状副本 解除时间 旧合同 溯及力"
  en: ["termination by lawsuit retroactive"]
11:
  ask: ["民法典之前的合同陷入僵局能请求终止吗", "违约方终止合同适用于旧合同吗"]
  words: "合同僵局 违约方解除 司法终止 履行不能 溯及力"
  en: ["contract deadlock judicial termination retroactive"]
12:
  ask: ["2021年以前的保理合同适用什么法", "保理合同章有溯及力吗"]
  words: "商业保理 应收账款融资 旧合同 保理纠纷 溯及力"
  en: ["factoring retroactive"]
13:
  ask: ["民法典前藏匿遗嘱会丧失继承权吗", "宽恕制度能用于以前的行为吗"]
  words: "继承权丧失 宽宥 藏遗嘱 逼立遗嘱 溯及力"
  en: ["disinheritance forgiveness retroactive"]
14:
  ask: ["叔叔2021年前去世侄子能代位继承吗", "外甥继承的新规定能用于以前吗"]
  words: "侄子 侄女 外甥 无人继承 溯及力"
  en: ["nephew niece inheritance retroactive"]
15:
  ask: ["民法典之前立的打印遗嘱有效吗", "以前电脑打的遗嘱按什么标准认定"]
  words: "电脑打印 打字遗嘱 旧遗嘱 见证人 溯及力"
  en: ["typed printed will retroactive"]
16:
  ask: ["2021年前打球受伤适用自甘风险吗", "自甘风险规则有溯及力吗"]
  words: "自甘风险 打球受伤 体育比赛 运动伤害 溯及力"
  en: ["assumption of risk sports retroactive"]
17:
  ask: ["民法典前扣下对方东西算自助行为吗", "自助行为规定能溯及适用吗"]
  words: "自助行为 私力救济 扣车 扣东西 溯及力"
  en: ["self-help retroactive"]
18:
  ask: ["2021年前免费搭车出事能减轻责任吗", "好意同乘适用于以前的事故吗"]
  words: "好意同乘 搭便车 顺路捎人 免费搭车 溯及力"
  en: ["free ride passenger retroactive"]
19:
  ask: ["民法典前被高空抛物砸伤按哪条处理", "高空坠物新规能管以前的事吗"]
  words: "高空抛物 高空坠物 楼上扔东西 物业责任 溯及力"
  en: ["falling objects high-rise retroactive"]
20:
  ask: ["合同签在民法典前履行到之后适用哪个法", "跨2021年的长期合同怎么适用法律"]
  words: "跨法合同 分段适用 长期合同 持续履行 新旧衔接"
  en: ["contract straddling commencement transitional"]
21:
  ask: ["2020年租约到期有优先承租权吗", "旧租赁合同能主张优先续租吗"]
  words: "优先承租权 优先续租 租约到期 老租客 新旧衔接"
  en: ["tenant priority renewal transitional"]
22:
  ask: ["民法典前判不离又分居一年再起诉能离吗", "分居一年应准离婚的规定能溯及吗"]
  words: "二次起诉离婚 判不离 分居一年 再诉 新旧衔接"
  en: ["second divorce suit separation transitional"]
23:
  ask: ["以前的公证遗嘱能被新写的遗嘱推翻吗", "旧公证遗嘱还优先吗"]
  words: "公证遗嘱优先 最后遗嘱 多份遗嘱 改遗嘱 新旧衔接"
  en: ["notarised will later will prevails"]
24:
  ask: ["侵权在2020年损害2021年才出现用哪部法", "后遗症在民法典后出现适用民法典吗"]
  words: "跨法侵权 后遗症 潜伏损害 侵权责任法 新旧衔接"
  en: ["latent damage tort transitional"]
25:
  ask: ["民法典前的合同解除权什么时候过期", "旧合同适用一年解除期限吗"]
  words: "除斥期间 一年 解除权消灭 旧合同 新旧衔接"
  en: ["time limit termination old contract"]
26:
  ask: ["民法典前被逼结婚现在还能撤销吗", "以前的胁迫婚姻撤销期限怎么算"]
  words: "逼婚 可撤销婚姻 一年 除斥期间 新旧衔接"
  en: ["forced marriage annulment transitional"]
27:
  ask: ["2021年前的担保约定不明保证期间是两年还是半年", "旧保证合同的保证期间怎么算"]
  words: "担保期限 2年 6个月 担保法 新旧衔接"
  en: ["guarantee period old contract two years six months"]
