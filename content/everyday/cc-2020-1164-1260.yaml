# Everyday questions and words for articles 1164 to 1260 of the Civil Code: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1164:
  ask: ["侵权责任编管哪些事", "哪些权益受侵权责任编保护", "侵权纠纷适用民法典哪一部分"]
  words: "侵权法 侵权责任法 适用范围 保护范围 调整对象 侵权纠纷 民事侵权 合法权益"
  en: ["What does the Book on Tort Liability cover?", "Which interests does tort law protect?", "tort law scope civil wrong"]
1165:
  ask: ["被人打伤可以要求对方赔偿吗", "不小心撞伤别人或弄坏东西要赔吗", "侵权责任的构成要件有哪些", "什么是过错责任原则", "过错推定是什么意思", "楼上漏水把我家泡了谁负责", "一起喝酒出事，劝酒的人有责任吗"]
  words: "过错责任 过错推定 一般侵权 构成要件 因果关系 过失 打人 损坏财物 劝酒 漏水 举证责任倒置"
  en: ["When is someone liable for harming me?", "What is presumed fault?", "negligence fault-based liability elements of tort causation"]
1166:
  ask: ["没有过错也要赔偿吗", "什么是无过错责任", "哪些侵权不看有没有过错", "无过错责任原则什么时候适用"]
  words: "无过错责任 严格责任 无过失责任 危险责任 归责原则 特殊侵权 没错也赔 法定责任"
  en: ["Can I be liable without fault?", "What is no-fault liability?", "strict liability absolute"]
1167:
  ask: ["邻居的危墙快倒了，能要求他拆除吗", "损害还没发生可以起诉吗", "怎么要求对方停止侵权", "有人堵住消防通道威胁安全怎么办"]
  words: "安全隐患 危墙 预防性请求 制止侵权 堵通道 尚未造成损失 排除妨害 威胁安全"
  en: ["Can I stop a danger before harm occurs?", "How do I make someone remove a hazard?", "injunction abatement nuisance cessation"]
1168:
  ask: ["被几个人一起打伤，找谁赔", "什么是共同侵权", "群殴伤人可以只让一个人全赔吗", "合伙损坏别人财物怎么承担责任"]
  words: "群殴 围殴 多人打人 共同加害 结伙 连带赔偿 聚众斗殴 同伙"
  en: ["Who pays if several people attack me together?", "What is a joint tort?", "joint tortfeasors concerted action jointly and severally"]
1169:
  ask: ["指使别人打人要赔偿吗", "怂恿小孩砸车谁负责", "帮忙望风递工具要担责吗", "孩子被人唆使闯祸，家长还要赔吗"]
  words: "指使 怂恿 唆使 起哄 帮凶 望风 雇人打人 教唆未成年人"
  en: ["Is someone who incites a tort liable?", "Who pays if an adult eggs a child on to cause damage?", "aiding abetting instigation accomplice"]
1170:
  ask: ["几个人一起扔石头，不知道谁砸中的怎么赔", "什么是共同危险行为", "多人放鞭炮引起火灾查不出是谁怎么办", "找不到具体加害人时都要赔吗"]
  words: "共同危险 准共同侵权 放鞭炮 扔石头 查不清 加害人不明 烟花 一起玩火"
  en: ["Who pays if we cannot tell which of several people caused the harm?", "What is joint dangerous conduct?", "alternative liability unidentified tortfeasor"]
1171:
  ask: ["两辆车先后碾压，每次都足以致死怎么赔", "没有串通的两人各自都能造成全部损害，是连带吗", "分别侵权什么时候承担连带责任", "两处火源都足以烧毁房屋谁赔"]
  words: "无意思联络 二次碾压 聚合因果关系 叠加侵权 多车事故 各自足以 全额赔偿 数人侵权"
  en: ["Who pays when two separate acts would each have caused all the harm?", "When are independent wrongdoers jointly liable?", "concurrent sufficient causes overdetermination"]
1172:
  ask: ["几个人各自的过失共同造成损失怎么分担", "多方责任分不清大小怎么赔", "什么是按份责任的分别侵权", "两车各有责任撞伤行人按比例赔吗"]
  words: "按份责任 责任比例 多因一果 原因力 平摊 无意思联络 多方过错 各赔各的"
  en: ["How is liability split when separate acts combine to cause harm?", "What if the shares of blame cannot be determined?", "several liability apportionment equal shares"]
1173:
  ask: ["受害人自己也有错，能少赔吗", "对方先动手，我打伤他要全赔吗", "什么是过失相抵", "伤者拖着不治导致加重谁承担", "双方都有过错责任怎么划分"]
  words: "过失相抵 与有过失 混合过错 互殴 先动手 自己也有责任 减责 扩大损失 责任划分"
  en: ["Is compensation reduced if the victim was partly to blame?", "What if I made my own injury worse?", "contributory comparative negligence"]
1174:
  ask: ["有人故意碰瓷受伤，我要赔吗", "对方自己撞上来自杀，司机有责任吗", "受害人故意造成的损害谁承担", "自残后讹人能得到赔偿吗"]
  words: "碰瓷 自杀 自残 讹人 故意撞车 免责事由 自找的 讹诈"
  en: ["Am I liable if the victim hurt himself on purpose?", "Must I pay for a staged accident?", "victim’s intent self-inflicted crash for cash"]
1175:
  ask: ["被别人推了一把撞伤人，谁来赔", "损害是第三人造成的我还要负责吗", "第三人过错能免责吗", "后车追尾把我顶到前车上由谁承担"]
  words: "第三人过错 第三方责任 被人推倒 真正责任人 免责事由 连环碰撞 他人造成 替人背锅"
  en: ["Who is liable when a third person caused the harm?", "Someone pushed me into another person, must I pay?", "third-party fault intervening act"]
1176:
  ask: ["打篮球被撞伤可以要求对方赔偿吗", "什么是自甘风险", "踢球时把人踢伤要负责吗", "参加户外探险受伤，同伴有责任吗", "比赛中恶意犯规伤人要赔吗", "体育活动受伤组织者担责吗"]
  words: "自甘风险 自担风险 打球 踢足球 羽毛球 比赛受伤 驴友 滑雪 犯规 运动伤害"
  en: ["Can I sue another player for a sports injury?", "What is voluntary assumption of risk?", "volenti football basketball recreational activity"]
1177:
  ask: ["顾客吃霸王餐，可以扣他东西吗", "什么是自助行为", "肇事者要跑，我能扣下他的车吗", "可以私自扣押欠债人的财物吗", "扣了东西后必须报警吗"]
  words: "自助行为 私力救济 霸王餐 扣车 扣东西 逃单 拦住 报警 抓小偷"
  en: ["Can I hold someone’s property if he tries to leave without paying?", "What are the limits of self-help?", "self-help detain goods dine and dash"]
1178:
  ask: ["侵权还有哪些其他免责事由", "别的法律规定的减责情形还适用吗", "不可抗力、正当防卫能免除侵权责任吗"]
  words: "免责事由 减责事由 抗辩事由 特别法 不可抗力 正当防卫 紧急避险 不用赔"
  en: ["Do defences in other laws apply to torts?", "Are there other grounds for reducing tort liability?", "defences exemption mitigation special statutes"]
1179:
  ask: ["被打伤可以要求赔偿哪些费用", "人身损害赔偿项目有哪些", "车祸受伤能赔误工费护理费吗", "致人死亡要赔哪些钱", "构成伤残有什么赔偿", "受伤住院的营养费交通费谁出", "把人打成轻伤要赔多少钱"]
  words: "医药费 误工费 伤残赔偿 赔偿项目 赔偿标准 住院费 后续治疗费 假肢 受伤 车祸 打伤 陪护费"
  en: ["What can I claim for a personal injury?", "What is payable when someone is killed or disabled?", "medical expenses lost earnings wrongful death funeral damages"]
1180:
  ask: ["同一事故死了几个人，赔偿金一样吗", "农村和城市户口同命同价吗", "多人遇难的死亡赔偿金怎么定", "矿难中每个死者可以按同一标准赔吗"]
  words: "同命同价 同命不同价 城乡差别 农村户口 矿难 重大事故 群死群伤 统一标准"
  en: ["Is death compensation the same for all victims of one accident?", "Do rural and urban victims get equal sums?", "mass casualty equal death damages"]
1181:
  ask: ["人被撞死了谁有权索赔", "帮死者垫付的医药费丧葬费能向肇事者要吗", "被侵权的公司合并后谁来起诉", "死者的兄弟姐妹能要求赔偿吗"]
  words: "死者家属 索赔主体 赔偿权利人 垫付 原告资格 遗属 公司合并 安葬费"
  en: ["Who can sue when the victim has died?", "Can I recover funeral costs that I paid for the victim?", "wrongful death claimant next of kin successor company"]
1182:
  ask: ["照片被商家盗用赚了钱，赔偿怎么算", "侵犯名誉造成经济损失赔多少", "能按侵权人的获利要求赔偿吗", "侵害人身权益的损失算不清怎么办"]
  words: "侵权获利 获利返还 经济损失 酌定赔偿 代言费 肖像侵权赔偿 名誉损失 赔偿数额"
  en: ["How is financial loss from misuse of my image calculated?", "Can I claim the wrongdoer’s profits?", "disgorgement account of profits personality rights"]
1183:
  ask: ["什么情况下可以要精神损失费", "被打或车祸受伤能要精神损害赔偿吗", "亲人唯一的遗照被弄丢能要精神赔偿吗", "宠物被害死可以主张精神抚慰金吗", "被人辱骂造谣导致抑郁能索赔吗", "婚礼录像被毁能赔精神损失吗"]
  words: "精神损失费 精神抚慰金 心理创伤 抑郁 遗照 骨灰 纪念品 婚礼录像 毁容 精神赔偿"
  en: ["When can I claim for emotional distress?", "Can I get damages for loss of a sentimental item?", "pain and suffering mental anguish non-pecuniary keepsake"]
1184:
  ask: ["东西被人弄坏了按什么价格赔", "损坏财物按原价还是折旧价赔", "车被撞坏的损失怎么计算", "财产损失的赔偿标准是什么"]
  words: "原价赔偿 折旧 市价 定损 评估 修理费 损坏财物 车损 照价赔偿"
  en: ["How is damage to property valued?", "Do I get the new price or the market value?", "property damage measure depreciation"]
1185:
  ask: ["故意侵犯商标专利可以要求惩罚性赔偿吗", "恶意盗版要加倍赔吗", "知识产权惩罚性赔偿的条件是什么", "反复抄袭情节严重怎么索赔"]
  words: "盗版 抄袭 假冒商标 专利侵权 著作权 加倍赔偿 恶意侵权 山寨"
  en: ["Are punitive damages available for IP infringement?", "What if someone wilfully counterfeits my trade mark?", "exemplary damages piracy patent copyright"]
1186:
  ask: ["双方都没有错，损失谁承担", "什么是公平责任", "纯属意外造成受伤要分担损失吗", "没过错也要出于公平补偿吗"]
  words: "公平责任 公平原则 意外事件 都没责任 人道补偿 分摊损失 和稀泥 无过错"
  en: ["Who bears the loss if nobody was at fault?", "Must a pure accident’s cost be shared?", "equitable liability loss sharing"]
1187:
  ask: ["赔偿款可以分期付吗", "侵权赔偿必须一次付清吗", "对方没钱一次性赔怎么办", "分期赔偿能要求提供担保吗"]
  words: "分期赔偿 一次付清 赔不起 赔偿款 赔偿协议 定期金 付款方式 没钱赔"
  en: ["Can damages be paid in instalments?", "May I ask for security if compensation is paid over time?", "lump sum periodic payments"]
1188:
  ask: ["小孩把别人打伤了谁赔", "熊孩子划车家长要赔吗", "精神病人伤人由谁负责", "孩子自己有压岁钱，赔偿从哪出", "家长尽到监护责任能少赔吗", "未成年人骑车撞人谁承担责任"]
  words: "熊孩子 家长赔偿 未成年人侵权 精神病人 小孩闯祸 父母责任 划车 孩子打架 替代责任"
  en: ["Are parents liable for damage done by their child?", "Who pays when a mentally ill person injures someone?", "guardian’s liability minor vicarious"]
1189:
  ask: ["孩子交给爷爷奶奶带时闯祸谁赔", "保姆看孩子期间孩子伤人，保姆有责任吗", "委托别人照看，父母还要担责吗", "托管的精神病人伤人谁负责"]
  words: "委托监护 代看孩子 保姆 托管 老人带娃 留守儿童 亲戚照看 临时看护"
  en: ["Who pays if a child causes harm while with a babysitter?", "Do parents stay liable after delegating care?", "entrusted guardianship childminder"]
1190:
  ask: ["喝醉酒打人砸东西要赔吗", "梦游伤人要负责吗", "开车突发疾病昏迷撞人怎么赔", "吸毒后神志不清伤人能免责吗"]
  words: "醉酒 耍酒疯 断片 梦游 癫痫 突发疾病 吸毒 昏迷 晕倒"
  en: ["Am I liable for what I did while drunk?", "Who pays if a sudden blackout causes an accident?", "intoxication sleepwalking seizure automatism"]
1191:
  ask: ["员工工作中造成别人损失，公司赔还是员工赔", "外卖员快递员撞人谁负责", "公司赔偿后能向员工追偿吗", "劳务派遣工伤了人由哪个单位赔", "司机开公司的车办事出事故谁承担", "什么是职务侵权"]
  words: "职务行为 雇主责任 替代责任 员工 公司赔偿 外卖骑手 快递员 派遣工 保安打人 上班期间"
  en: ["Is an employer liable for harm caused by an employee?", "Who pays for a dispatched worker’s tort?", "vicarious liability course of employment agency worker"]
1192:
  ask: ["保姆干活时受伤，雇主要赔吗", "雇的工人把别人砸伤了谁负责", "农村建房小工摔伤谁赔", "给私人老板打零工受伤怎么办", "雇工被第三人撞伤可以找雇主吗", "个人雇佣关系中责任怎么划分", "雇主赔了能向雇工追偿吗"]
  words: "雇佣关系 雇主 雇工 保姆 钟点工 临时工 小工 包工头 干活受伤 提供劳务者受害 帮工"
  en: ["Must I pay if my domestic helper is hurt at work?", "Who is liable for harm caused by a worker I hired privately?", "household employer casual labourer nanny personal services"]
1193:
  ask: ["请人装空调，师傅摔伤了我要赔吗", "装修包给别人，工人出事房主有责任吗", "找了没资质的施工队出事故谁负责", "承揽人干活伤到路人，定作人赔吗", "承揽和雇佣的赔偿责任有何不同"]
  words: "装修工人 安装师傅 房主责任 包工 选任过失 没有资质 高空作业 农村建房 外包 业主"
  en: ["Am I liable if a contractor I hired is injured?", "Does a client answer for an independent contractor’s accident?", "negligent selection hirer installer work contract"]
1194:
  ask: ["在网上被人骂、造谣可以追究责任吗", "网络暴力要承担什么民事责任", "网站侵犯我的权益要负责吗", "什么是网络侵权"]
  words: "网暴 网络暴力 人肉搜索 发帖 微博 抖音 朋友圈 键盘侠 网上造谣 平台"
  en: ["Can I sue someone for abusing me online?", "Are websites liable for their own infringements?", "cyberbullying internet tort social media"]
1195:
  ask: ["怎么要求平台删除侵权内容", "投诉后平台不删帖要承担责任吗", "侵权通知需要提供什么材料", "恶意投诉导致商品下架能索赔吗", "什么是避风港的通知删除规则", "别人发视频诋毁我能让平台屏蔽吗"]
  words: "删帖 下架 举报 投诉 避风港 通知删除 平台责任 恶意投诉 封号 侵权视频"
  en: ["How do I get a platform to remove infringing content?", "Is a platform liable if it ignores my notice?", "notice and takedown safe harbour wrongful complaint"]
1196:
  ask: ["作品被投诉下架，我怎么申诉", "什么是反通知", "提交不侵权声明后平台要恢复链接吗", "投诉人不起诉，平台还能一直屏蔽吗"]
  words: "申诉 反通知 恢复上架 被投诉 误删 恢复链接 解封 网店"
  en: ["How do I contest a takedown?", "Must the platform restore my content after my statement?", "counter-notice reinstatement non-infringement"]
1197:
  ask: ["平台明知有侵权内容不处理要负责吗", "没人投诉，网站对明显的盗版有责任吗", "什么是红旗原则", "平台放任网暴能一起告吗"]
  words: "红旗原则 明知 应知 平台放任 不作为 盗版 算法推荐 平台连带"
  en: ["Is a platform liable if it knew of the infringement?", "Can I sue a site that turned a blind eye?", "red flag knowledge host contributory liability"]
1198:
  ask: ["在商场滑倒摔伤，商场要赔吗", "在饭店被别人打了，店家有责任吗", "什么是安全保障义务", "游泳馆溺水谁负责", "住酒店受伤可以索赔吗", "景区或活动现场出事，组织者要担责吗", "孩子在游乐场摔伤找谁赔"]
  words: "地滑 摔倒 超市 饭店 酒店 景区 游泳池 健身房 KTV 游乐场 踩踏 商家责任"
  en: ["Is a shop liable if I slip and fall?", "Must a venue pay when another customer attacks me?", "occupiers’ premises liability duty of safety organiser"]
1199:
  ask: ["孩子在幼儿园摔伤，幼儿园要赔吗", "不满八岁的学生在学校受伤谁负责", "幼儿园受伤由谁举证", "一年级孩子课间被撞伤学校有责任吗", "孩子在早教班托管班受伤怎么办"]
  words: "幼儿园 幼儿 8岁以下 低年级 早教 托儿所 培训班 老师没看好 过错推定 校园事故"
  en: ["Is a kindergarten liable if my child is hurt?", "Who must prove fault when a child under eight is injured at school?", "nursery preschool presumed negligence"]
1200:
  ask: ["中学生在学校受伤，学校有责任吗", "体育课上骨折学校要赔吗", "孩子被同学欺凌，学校不管怎么办", "八岁以上学生在校打闹受伤谁负责", "住校生在宿舍摔伤能找学校吗"]
  words: "中学生 小学生 校园欺凌 校园霸凌 体育课 课间打闹 宿舍 体罚 学校责任 学生伤害事故"
  en: ["Is a school liable for a teenager’s injury?", "Can I sue a school that failed to stop bullying?", "pupil accident negligent supervision"]
1201:
  ask: ["校外人员进学校打伤学生谁赔", "孩子在校被外来车辆撞伤，学校有责任吗", "学校的补充责任是什么", "学校赔了能向行凶者追偿吗"]
  words: "校外人员 社会人员 闯入校园 门卫 保安 家长打学生 外来车辆 校园安全"
  en: ["Who pays if an outsider injures a pupil at school?", "Is the school liable for letting an intruder in?", "intruder supplementary liability campus security"]
1202:
  ask: ["产品有缺陷导致受伤，厂家要赔吗", "手机电池爆炸伤人谁负责", "什么是产品责任", "生产者没有过错也要赔吗", "吃了问题食品生病厂家担责吗"]
  words: "厂家 制造商 爆炸 自燃 漏电 质量缺陷 问题食品 缺陷产品 严格责任 假冒伪劣"
  en: ["Is a manufacturer liable for a defective product?", "Who pays if my phone explodes?", "product liability producer strict"]
1203:
  ask: ["商品伤人该找商家还是厂家", "商家让我去找厂家赔合理吗", "销售者赔偿后能向厂家追偿吗", "买的热水器漏电伤人，可以一起告卖家和厂家吗", "因商家保存不当造成缺陷谁最终承担"]
  words: "商家 厂家 经销商 超市 推诿 踢皮球 先行赔付 不真正连带 消费者索赔"
  en: ["Do I sue the shop or the manufacturer?", "Can a retailer recover from the maker after paying?", "seller producer recourse defective product"]
1204:
  ask: ["运输中损坏造成产品缺陷伤人，谁赔", "仓库保存不当导致产品变质，厂家赔后能追偿吗", "厂家能以物流的错为由不赔消费者吗", "产品缺陷是第三人造成的怎么办"]
  words: "物流公司 仓库 冷链 运输损坏 储存不当 变质 先赔后追 第三方"
  en: ["Who pays if a carrier made the product defective?", "Can a maker recover from the warehouse at fault?", "transport storage indemnity product defect"]
1205:
  ask: ["产品有安全隐患但还没出事，能要求处理吗", "汽车刹车有缺陷可以要求厂家消除危险吗", "缺陷产品威胁安全能起诉吗", "家电有起火风险可以要求商家拆除吗"]
  words: "安全隐患 刹车失灵 起火风险 尚未受伤 预防 危险产品 厂家处理 设计缺陷"
  en: ["Can I act on a dangerous product before it causes harm?", "Must a maker remove a safety hazard?", "unsafe product preventive relief injunction"]
1206:
  ask: ["产品卖出后发现缺陷，厂家必须召回吗", "汽车召回的费用谁承担", "厂家不及时召回导致损失扩大怎么办", "召回产生的运费路费能报销吗"]
  words: "召回 汽车召回 下架 停售 安全警告 跟踪观察义务 召回费用 批次问题"
  en: ["Must a manufacturer recall a defective product?", "Who pays the costs of a recall?", "product recall warning post-sale duty"]
1207:
  ask: ["明知产品有缺陷还卖，致人重伤能多赔吗", "产品责任的惩罚性赔偿条件是什么", "厂家拒不召回导致死亡怎么赔", "故意卖有毒食品害人能要求加倍赔偿吗"]
  words: "加倍赔偿 黑心商家 明知故犯 毒奶粉 假药 隐瞒缺陷 拒不召回 重伤"
  en: ["When are punitive damages awarded for a product?", "What if a maker knowingly sold a deadly product?", "exemplary damages knowing defect"]
1208:
  ask: ["交通事故赔偿依据什么法律", "出了车祸赔偿责任怎么确定", "机动车撞了行人按什么规定赔", "交通事故适用道交法还是民法典"]
  words: "车祸 撞车 撞人 道交法 交通肇事 事故责任 行人 电动车 交通事故赔偿"
  en: ["Which law governs road accident compensation?", "How is liability for a car crash decided?", "traffic accident motor vehicle road safety law"]
1209:
  ask: ["把车借给朋友出了事故，车主要赔吗", "租的车撞了人谁负责", "借车给没驾照或喝酒的人有什么责任", "开别人的车出事故由谁赔", "共享汽车出事故租车公司担责吗"]
  words: "借车 租车 车主责任 共享汽车 无证驾驶 酒驾 实际驾驶人 朋友开车 车祸"
  en: ["Am I liable if a friend crashes my car?", "Who pays for an accident in a hired car?", "borrowed rental vehicle owner driver"]
1210:
  ask: ["车卖了没过户，出事故原车主要赔吗", "买的二手车未过户撞人谁负责", "登记车主和实际车主不一样谁担责", "送人的车没办过户出了车祸怎么办"]
  words: "没过户 二手车 原车主 登记车主 实际车主 卖车 买家 行驶证 车祸"
  en: ["Am I liable for a car I sold but did not re-register?", "Who pays if a used car crashes before title is transferred?", "registered keeper buyer second-hand"]
1211:
  ask: ["挂靠的货车出事故，挂靠公司要赔吗", "挂靠协议写公司不担责有用吗", "被挂靠出租车撞了可以告谁", "车辆挂靠经营的事故责任怎么分"]
  words: "挂靠公司 货车 运输公司 出租车 大货车 营运车 实际车主 管理费 车祸"
  en: ["Is the company liable for a lorry operated under its name?", "Who pays when an affiliated vehicle crashes?", "affiliation licence lending haulage taxi"]
1212:
  ask: ["别人偷偷开我的车出了事故，我要赔吗", "没经同意开走他人车撞人谁负责", "车钥匙没收好被人开走，车主有责任吗", "修理厂员工私自开客户车出事怎么办"]
  words: "私自开车 偷开 擅自驾驶 没拔钥匙 车主不知情 修理厂 洗车工 车祸"
  en: ["Am I liable if someone drives my car without permission?", "Who pays when a car is taken without consent and crashes?", "unauthorised driver joyriding keys"]
1213:
  ask: ["交通事故交强险和商业险谁先赔", "保险不够赔的部分谁出", "没买商业险撞了人怎么赔", "出了车祸是找保险公司还是找司机", "交强险赔完后三者险怎么赔"]
  words: "交强险 三者险 商业险 保险公司 理赔 赔偿顺序 超出保额 车险 肇事司机 车祸"
  en: ["Which insurance pays first after a crash?", "Who pays what the insurance does not cover?", "compulsory third-party motor insurance excess order"]
1214:
  ask: ["卖掉的报废车出事故，卖家要赔吗", "买拼装车撞了人谁负责", "报废车转了几手出车祸找谁", "转让报废车有什么责任"]
  words: "报废车 拼装车 组装车 黑车 卖家连带 非法改装 二手车 车祸"
  en: ["Is the seller liable when a scrapped car crashes?", "Who pays for an accident in an illegally assembled vehicle?", "end-of-life written-off vehicle"]
1215:
  ask: ["车被偷后撞了人，车主要赔吗", "被抢的车出事故谁负责", "小偷把车给别人开出了事怎么赔", "被盗车肇事，保险垫付抢救费后找谁要"]
  words: "被盗车 偷车 小偷 赃车 抢车 丢车 车主免责 交强险垫付 车祸"
  en: ["Am I liable if my stolen car causes an accident?", "Can the insurer recover rescue costs from a car thief?", "stolen vehicle theft robbery"]
1216:
  ask: ["肇事司机逃逸了，受害人找谁赔", "逃逸后交强险还赔吗", "找不到肇事车，抢救费谁垫付", "怎么申请道路救助基金", "肇事车没买交强险，丧葬费怎么办"]
  words: "肇事逃逸 撞人跑了 交强险 救助基金 垫付医药费 找不到肇事者 无保险 车祸"
  en: ["Who pays after a hit-and-run?", "Who advances rescue costs if the vehicle is unknown or uninsured?", "hit and run social assistance fund untraced driver"]
1217:
  ask: ["免费搭朋友的车出事故，司机要赔吗", "什么是好意同乘", "顺路捎同事出车祸能少赔吗", "司机酒驾致搭车人受伤还能减责吗"]
  words: "好意同乘 搭便车 顺风车 蹭车 免费搭车 捎人 私家车 乘客受伤"
  en: ["Am I liable to a friend I gave a free lift?", "Is compensation reduced for a non-paying passenger?", "gratuitous passenger guest carpool"]
1218:
  ask: ["医院把人治坏了要赔偿吗", "出了医疗事故找医生还是医院赔", "医疗损害责任怎么认定", "手术失败可以起诉医院吗", "整形失败医院承担什么责任", "医疗纠纷中医院没过错还赔吗"]
  words: "医疗事故 医疗纠纷 医疗过错 手术失败 医院赔偿 医生 诊所 医美 打错针 病人死亡"
  en: ["Can I sue a hospital for negligent treatment?", "Is the doctor or the hospital liable?", "medical malpractice clinical negligence"]
1219:
  ask: ["医生没告知手术风险要负责吗", "做手术必须本人或家属签字吗", "患者有知情同意权吗", "没经同意切除器官怎么办", "医生没说还有别的治疗方案算过错吗", "病人昏迷时病情向谁说明"]
  words: "知情同意 手术同意书 家属签字 告知义务 知情权 隐瞒病情 擅自手术 风险告知"
  en: ["Must a doctor explain the risks of surgery?", "Who consents if the patient cannot?", "informed consent disclosure alternatives"]
1220:
  ask: ["联系不上家属，医院能直接手术吗", "病人昏迷没人签字可以抢救吗", "紧急抢救需要谁批准", "家属不在医院就不救合法吗"]
  words: "没人签字 急救 急诊 昏迷 联系不上家属 院长批准 紧急救治 病危"
  en: ["Can a hospital operate without consent in an emergency?", "What if no relative can be reached to sign?", "emergency treatment unconscious life-saving"]
1221:
  ask: ["医生误诊漏诊要赔偿吗", "延误治疗医院有责任吗", "怎么判断医生是否尽到诊疗义务", "该查出的病没查出来怎么办"]
  words: "误诊 漏诊 延误治疗 用错药 医疗水平 注意义务 耽误病情 医术"
  en: ["Is a hospital liable for misdiagnosis?", "What standard of care must doctors meet?", "missed diagnosis delayed treatment standard of care"]
1222:
  ask: ["医院篡改病历怎么办", "哪些情况直接推定医院有过错", "医院说病历丢了要担责吗", "医生违反诊疗规范算过错吗", "打官司时医院拒不交出病历有什么后果"]
  words: "改病历 假病历 病历丢失 藏病历 违规操作 过错推定 举证责任 无证行医"
  en: ["When is a hospital presumed to be at fault?", "What if the hospital altered or lost my records?", "falsified medical records presumption breach of protocol"]
1223:
  ask: ["输血感染了疾病找谁赔", "药品有问题吃出毛病，找医院还是药厂", "植入的钢板断裂谁负责", "医院赔偿后能向厂家追偿吗"]
  words: "输血感染 假药 问题疫苗 钢板断裂 假体 支架 药厂 血站 医疗产品"
  en: ["Who pays for harm from a defective drug or implant?", "Can I sue the hospital over infected blood?", "transfusion medical device pharmaceutical liability"]
1224:
  ask: ["医院在什么情况下不用赔", "病人不配合治疗出事，医院有责任吗", "抢救尽力了没救活要赔吗", "现有医学治不了的病医院担责吗", "家属拒绝手术，医院也有过错怎么分"]
  words: "医院免责 不遵医嘱 拒绝治疗 擅自出院 抢救无效 医学局限 疑难杂症 并发症"
  en: ["When is a hospital not liable?", "What if the patient refused to cooperate?", "malpractice defences non-compliance limits of medicine"]
1225:
  ask: ["患者有权复印病历吗", "医院不给看病历怎么办", "可以复制哪些病历资料", "医院必须保存病历吗"]
  words: "复印病历 调病历 封存病历 病案 化验单 检查报告 手术记录 病案室"
  en: ["Can I get a copy of my medical records?", "Must a hospital keep patient files?", "access to health records chart notes"]
1226:
  ask: ["医院泄露我的病情要负责吗", "医生把我的病历发到网上侵权吗", "产妇信息被医院卖了怎么办", "没经同意公开患者资料违法吗"]
  words: "病情泄露 病人隐私 病历外泄 产妇信息 艾滋病 体检结果 医生发朋友圈 保密义务"
  en: ["Can I sue a hospital for leaking my condition?", "May a doctor publish my records without consent?", "patient confidentiality medical privacy"]
1227:
  ask: ["医院乱开检查违法吗", "小病让做一堆检查怎么办", "什么是过度检查", "不必要的检查费能退吗"]
  words: "过度医疗 过度检查 乱开单 重复检查 乱收费 小病大治 CT 检查费"
  en: ["Can a hospital order needless tests?", "What can I do about over-testing?", "over-treatment unnecessary examinations"]
1228:
  ask: ["医闹要承担什么责任", "家属打骂医生违法吗", "在医院摆花圈堵门会怎样", "医护人员被患者骚扰怎么维权"]
  words: "医闹 伤医 打医生 辱骂护士 堵门 拉横幅 停尸 医护权益"
  en: ["What happens to people who disrupt a hospital?", "Are doctors protected from harassment by patients’ families?", "violence against medical staff disturbance"]
1229:
  ask: ["工厂排污导致鱼塘死鱼能索赔吗", "环境污染造成损害谁承担责任", "达标排放造成损失还要赔吗", "附近工地噪音废气影响健康怎么办", "采矿破坏生态让庄稼减产能要赔偿吗"]
  words: "排污 废水 废气 噪音污染 粉尘 死鱼 庄稼减产 化工厂 养殖场 环境侵权"
  en: ["Can I claim for harm caused by pollution?", "Is a polluter liable without fault?", "environmental tort contamination emissions noise"]
1230:
  ask: ["环境污染官司由谁举证", "受害人要证明污染和损害有因果关系吗", "污染企业想免责要证明什么", "环境侵权举证责任倒置是什么"]
  words: "举证责任倒置 因果关系 证据 排污企业 谁举证 污染官司 自证 环境诉讼"
  en: ["Who has the burden of proof in a pollution case?", "Must I prove that the pollution caused my loss?", "reverse burden causation"]
1231:
  ask: ["几家工厂一起排污，责任怎么分", "多个污染者各赔多少", "污染责任比例按什么确定", "排得少的企业可以少赔吗"]
  words: "多家企业 共同排污 责任比例 排污量 分摊 责任份额 混合污染 上游工厂"
  en: ["How is liability shared among several polluters?", "Does the volume discharged affect each share?", "apportionment multiple polluters"]
1232:
  ask: ["故意偷排污水可以要求惩罚性赔偿吗", "环境侵权什么时候加倍赔", "恶意倾倒危险废物后果严重怎么赔", "破坏生态的惩罚性赔偿条件是什么"]
  words: "偷排 非法倾倒 加倍赔偿 恶意排污 危险废物 暗管 严重污染 盗采"
  en: ["Are punitive damages available for pollution?", "What if a factory dumped waste deliberately?", "exemplary damages illegal dumping"]
1233:
  ask: ["别人撞坏管道导致污染，找谁赔", "污染是第三人造成的，企业能不赔吗", "企业赔了污染损失能向肇事者追偿吗", "偷油导致泄漏污染农田谁负责"]
  words: "管道泄漏 偷油 油罐车 第三方破坏 先赔后追 污染企业 选择索赔 泄漏事故"
  en: ["Who pays for pollution caused by a third person?", "Can the operator recover from whoever caused the spill?", "third-party fault leak recourse"]
1234:
  ask: ["破坏生态环境要负责修复吗", "污染者不修复怎么办", "谁有权要求修复生态环境", "代为修复的费用谁出"]
  words: "生态修复 补种树木 增殖放流 土壤修复 公益诉讼 检察院 环保组织 代履行 复绿"
  en: ["Must a polluter restore the environment?", "Who can do the restoration if the polluter does not?", "remediation clean-up public interest litigation"]
1235:
  ask: ["生态环境损害要赔哪些费用", "环境公益诉讼可以索赔什么", "鉴定评估费和清污费由污染者出吗", "修复期间的生态功能损失要赔吗"]
  words: "公益诉讼 生态赔偿 清污费 鉴定费 应急处置费 期间损失 检察院 环保组织"
  en: ["What losses are recoverable for ecological damage?", "Does a polluter pay assessment and clean-up costs?", "natural resource damages interim loss"]
1236:
  ask: ["什么是高度危险责任", "高危作业伤人没过错也要赔吗", "爆破作业震坏房屋谁负责", "从事危险作业造成损害怎么承担责任"]
  words: "高危作业 爆破 危险作业 无过错责任 严格责任 放炮 特殊侵权 一般条款"
  en: ["Who is liable for an ultra-hazardous activity?", "Must a blasting operator pay without fault?", "abnormally dangerous activity strict liability"]
1237:
  ask: ["核电站泄漏造成损害谁赔", "核事故什么情况下可以免责", "运输核材料出事故谁负责", "地震引起的核事故要赔吗"]
  words: "核电站 核泄漏 核辐射 核污染 核燃料 核废料 运营方 核损害"
  en: ["Who is liable for a nuclear accident?", "What defences does a nuclear plant operator have?", "radiation leak power station"]
1238:
  ask: ["飞机坠落砸坏房屋谁赔", "飞机掉下的部件伤到地面的人怎么办", "无人机伤人由谁负责", "航空器致害什么时候免责"]
  words: "飞机 空难 坠机 航空公司 直升机 无人机 热气球 地面损害"
  en: ["Who pays for damage caused by a civil aircraft?", "Is an airline liable to people on the ground?", "plane crash drone aviation"]
1239:
  ask: ["存放的烟花爆竹爆炸伤人谁赔", "危险化学品泄漏造成损害谁负责", "煤气罐爆炸炸伤邻居要赔吗", "使用剧毒物品伤人能免责吗"]
  words: "危化品 烟花爆竹 煤气罐 液化气 汽油 硫酸 炸药 爆炸 农药 泄漏"
  en: ["Who is liable when stored explosives or chemicals cause harm?", "Is the victim’s carelessness a defence for hazardous materials?", "dangerous substances gas explosion toxic"]
1240:
  ask: ["钓鱼碰到高压线触电，电力公司要赔吗", "被火车撞了铁路要赔偿吗", "地铁施工挖掘导致房屋开裂谁负责", "高空作业造成他人损害谁承担", "受害人自己有重大过失能减轻高压电责任吗"]
  words: "高压线 触电 电击 火车撞人 高铁 地铁 高空作业 钓鱼 供电公司 变压器 采矿"
  en: ["Who pays for electrocution by a high-voltage line?", "Is a railway liable for hitting someone?", "power lines train excavation work at height"]
1241:
  ask: ["丢弃的化学品伤了人谁负责", "放射源丢失造成损害谁赔", "危险品交给别人保管出事，所有人有责任吗", "乱扔的雷管炸伤小孩怎么办"]
  words: "丢弃 废弃化学品 放射源丢失 雷管 乱扔 委托保管 危险废物 危化品"
  en: ["Who is liable for lost or abandoned hazardous material?", "Is the owner liable after entrusting it to another?", "discarded dangerous substance custodian"]
1242:
  ask: ["炸药被偷后伤人，谁赔", "偷来的危险品造成损害由谁负责", "危化品被盗，原单位要连带赔偿吗", "所有人怎么证明看管好了危险物"]
  words: "被盗 偷炸药 私藏 危化品 看管不严 小偷 剧毒品失窃 非法持有"
  en: ["Who pays when stolen explosives cause harm?", "Is the owner liable for failing to secure hazardous material?", "unlawful possession theft duty of care"]
1243:
  ask: ["擅自翻进变电站被电伤，单位要赔吗", "闯入铁路封闭区受伤谁负责", "设了警示牌和围栏能免责吗", "私自进入危险品仓库受伤能索赔吗"]
  words: "擅闯 翻墙 禁区 警示牌 围栏 变电站 铁路护网 危险区域 闲人免进"
  en: ["Can a trespasser in a danger zone claim for injury?", "Do fences and warning signs excuse the manager?", "trespass restricted area warnings"]
1244:
  ask: ["高度危险责任的赔偿有上限吗", "航空铁路事故赔偿限额适用吗", "有重大过失还能按限额赔吗", "什么情况下可以突破赔偿限额"]
  words: "赔偿上限 限额赔偿 封顶 最高赔偿额 航空 铁路 核事故 突破限额"
  en: ["Is there a cap on damages for ultra-hazardous activities?", "Does gross negligence remove the cap?", "limitation of liability statutory ceiling"]
1245:
  ask: ["被狗咬了，狗主人要赔吗", "自己逗狗被咬，主人有责任吗", "宠物伤人由谁承担责任", "被邻居的猫抓伤，疫苗费谁出", "别人家的牛羊吃了庄稼或顶伤人怎么办", "被狗吓得摔倒能索赔吗"]
  words: "狗咬人 宠物 猫抓伤 狗主人 狂犬疫苗 逗狗 牲畜 咬伤 养狗 惊吓"
  en: ["Who pays if a dog bites me?", "Is the owner liable if I provoked the animal?", "pet keeper dog bite livestock strict liability"]
1246:
  ask: ["遛狗不拴绳咬了人怎么赔", "没牵绳的狗撞倒老人，主人全责吗", "狗没戴嘴套伤人，受害人有过失能减责吗", "违规散养的狗伤人谁负责"]
  words: "不拴绳 没牵绳 遛狗 狗链 嘴套 散养 养犬规定 狗咬人 扑倒"
  en: ["Is the owner liable if an unleashed dog hurts someone?", "Can liability be reduced where the dog had no lead or muzzle?", "off-lead leash law muzzle"]
1247:
  ask: ["藏獒等禁养犬咬人怎么赔", "烈性犬伤人，受害人有错能减责吗", "养禁养的动物伤了人有什么责任", "拴好的禁养大型犬咬人也要赔吗"]
  words: "禁养犬 藏獒 比特犬 罗威纳 大型犬 恶犬 毒蛇 绝对责任 狗咬人"
  en: ["Who pays when a banned breed attacks?", "Is there any defence for keeping a prohibited dangerous animal?", "dangerous dog mastiff pit bull absolute liability"]
1248:
  ask: ["在动物园被动物咬伤谁赔", "游客翻越护栏被老虎咬，动物园有责任吗", "小孩喂猴子被抓伤能索赔吗", "动物园怎样才能免责"]
  words: "野生动物园 老虎 猴子 游客 护栏 投喂 咬伤 海洋馆"
  en: ["Is a zoo liable if an animal injures a visitor?", "Can a zoo escape liability by showing proper management?", "safari park enclosure tiger"]
1249:
  ask: ["被流浪狗咬了找谁赔", "走丢的狗咬人，原主人要负责吗", "丢弃的宠物伤人谁承担", "跑出去的牛撞了车谁赔"]
  words: "流浪狗 流浪猫 走失 弃养 跑丢 原主人 投喂 出逃"
  en: ["Who pays if a stray dog bites me?", "Am I liable for a pet that escaped or that I abandoned?", "stray runaway former owner"]
1250:
  ask: ["别人逗狗导致狗咬了我，找谁赔", "有人放开我家的狗咬了人，我要赔吗", "狗主人赔偿后能向挑逗的人追偿吗", "第三人惊了马伤到路人谁负责"]
  words: "挑逗 逗狗 放狗 激怒 第三方 先赔后追 放鞭炮惊吓 狗咬人"
  en: ["Who pays if a third person provoked the dog that bit me?", "Can the keeper recover from the person who let the animal loose?", "provocation third party recourse"]
1251:
  ask: ["邻居的狗整夜叫扰民怎么办", "养宠物要遵守什么规定", "小区里养鸡养鸽子影响生活能管吗", "宠物随地大小便违法吗"]
  words: "狗叫 扰民 粪便 异味 文明养犬 养鸡 养鸽子 小区养狗 宠物"
  en: ["What can I do about a neighbour’s barking dog?", "What rules must pet owners follow?", "animal nuisance noise fouling"]
1252:
  ask: ["房屋倒塌砸伤人谁负责", "围墙倒了压坏车找谁赔", "路面塌陷致人受伤谁承担", "豆腐渣工程垮塌，开发商和施工方都要赔吗", "老房年久失修倒塌伤人，房主要赔吗"]
  words: "楼塌 墙倒 围墙 桥梁垮塌 地陷 豆腐渣 危房 坍塌 开发商 年久失修"
  en: ["Who is liable when a building collapses?", "Who pays if a neglected wall falls down?", "structural collapse subsidence developer builder"]
1253:
  ask: ["外墙瓷砖脱落砸到车谁赔", "阳台花盆被风吹落砸伤人谁负责", "广告牌掉下来伤人找谁", "空调外机或窗户坠落，房东还是租客赔", "大风吹落的东西砸人，业主能免责吗"]
  words: "墙皮脱落 瓷砖 花盆 广告牌 空调外机 玻璃 高空坠物 砸车 招牌 冰溜子"
  en: ["Who pays if a tile or sign falls off a building?", "Am I liable if my flowerpot falls on someone?", "falling fixture facade billboard presumed fault"]
1254:
  ask: ["高空抛物砸伤人谁负责", "找不到抛物的人，整栋楼都要赔吗", "高空抛物物业有责任吗", "怎么证明不是我家扔的", "楼上扔东西砸坏车，警察要调查吗", "高空坠物补偿后找到真凶能追偿吗"]
  words: "高空抛物 高空坠物 楼上扔东西 全楼赔偿 连坐 烟头 酒瓶 砸车 物业 监控"
  en: ["Who pays for an object thrown from a high-rise?", "Must all residents pay if the thrower is not found?", "falling objects tower block property manager"]
1255:
  ask: ["堆放的货物倒下砸伤人谁赔", "路边堆的木头滚落伤人谁负责", "小孩爬砖堆被砸，堆放人有责任吗", "堆放物致害由谁举证"]
  words: "货堆 砖堆 木料 钢管 建材 堆货 砸伤 垮落 集装箱"
  en: ["Who pays if stacked goods topple onto someone?", "Is the person who piled the logs presumed at fault?", "pile stack collapse rolling"]
1256:
  ask: ["撞上路上堆的沙石摔伤找谁赔", "货车掉落的东西导致事故谁负责", "高速上有障碍物出事，高速公司要赔吗", "在马路上晒粮造成车祸有责任吗"]
  words: "路障 障碍物 晒粮 沙堆 掉落物 油污 渣土 高速公路 公路局 占道"
  en: ["Who pays for a crash caused by debris on the road?", "Is the road authority liable for not clearing an obstruction?", "highway obstruction spillage dumped"]
1257:
  ask: ["树倒了砸坏车谁赔", "树枝掉下来砸伤人谁负责", "被掉落的椰子砸伤能索赔吗", "大风刮倒小区的树，物业有责任吗"]
  words: "大树 树枝 行道树 枯树 椰子 砸车 园林局 绿化 刮倒"
  en: ["Who pays if a tree falls on my car?", "Is the owner liable for falling branches or fruit?", "fallen tree branch coconut"]
1258:
  ask: ["掉进没盖的井里受伤找谁赔", "道路施工没设警示标志导致摔伤谁负责", "井盖破损致车辆受损谁承担", "骑车掉进施工挖的坑怎么索赔"]
  words: "井盖 下水道 道路施工 挖坑 沟 警示牌 围挡 市政 化粪池 摔伤"
  en: ["Who pays if I fall into an open manhole?", "Is a contractor liable for unmarked roadworks?", "excavation trench warning signs drain cover"]
1259:
  ask: ["法律上的以上以下包括本数吗", "不满和超过含不含本数", "八周岁以上包括八周岁吗", "三十日以内算第三十天吗"]
  words: "含本数 包含 临界 大于等于 小于 数字用语 整数 当天 术语解释"
  en: ["Does “or more” include the number itself?", "Do “less than” and “over” exclude the given figure?", "inclusive exclusive threshold within"]
1260:
  ask: ["民法典什么时候开始实施", "婚姻法合同法还有效吗", "民法典施行后哪些法律废止了", "继承法物权法担保法还能用吗"]
  words: "生效时间 实施日期 2021年 旧法 失效 作废 九部法律 新法"
  en: ["When did the Civil Code take effect?", "Are the Marriage Law and Contract Law still in force?", "commencement repeal effective date"]
