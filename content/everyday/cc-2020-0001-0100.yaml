# Everyday questions and words for articles 1 to 100, used only to rank searches.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["为什么要制定民法典", "民法典的立法目的是什么", "民法典是根据什么制定的"]
  words: "立法宗旨 立法依据 立法目的 出台 意义 作用 初衷 宪法依据"
  en: ["Why was the Civil Code enacted?", "What is the Code’s purpose?", "legislative purpose aims constitutional basis"]
2:
  ask: ["民法管哪些事", "民法的调整对象是什么", "什么是民事法律关系，和行政关系有什么区别"]
  words: "调整范围 适用范围 私法 民事纠纷 民事案件 民事主体 个人之间 公民"
  en: ["What does civil law cover?", "Who are the persons of the civil law?", "scope private law subject matter"]
3:
  ask: ["个人的合法权益受不受法律保护", "单位可以随便侵犯我的人身和财产权利吗", "民事权益不受侵犯是怎么规定的"]
  words: "私权神圣 权益保护原则 维权 公民权利 不可侵犯 人身权 财产权 基本原则"
  en: ["Are my private rights protected by law?", "May an organisation interfere with my rights?", "inviolability private rights protection"]
4:
  ask: ["什么是民法的平等原则", "个人和大公司做交易地位一样吗", "政府跟个人签民事合同时双方平等吗"]
  words: "平等原则 人人平等 地位平等 对等 特权 歧视 高人一等 基本原则"
  en: ["Are individuals and companies equal in civil dealings?", "What is the principle of equality?", "equality before the law equal footing"]
5:
  ask: ["什么是自愿原则", "别人能强迫我做交易吗", "签不签合同可以自己决定吗"]
  words: "意思自治 契约自由 合同自由 强买强卖 强制消费 捆绑销售 自主决定 基本原则"
  en: ["Can I be made to enter a deal?", "What is the principle of voluntariness?", "freedom of contract party autonomy free will"]
6:
  ask: ["什么是公平原则", "双方权利义务不对等符合民法原则吗", "做交易要怎样分配权利义务才算公平"]
  words: "公平合理 不对等 公道 等价有偿 利益平衡 一边倒 公正 基本原则"
  en: ["Must a deal be fair to both sides?", "What is the principle of fairness?", "equity fair dealing balance"]
7:
  ask: ["什么是诚实信用原则", "答应的事说话不算数违反什么原则", "做生意不讲信用民法怎么规定"]
  words: "诚实信用 帝王条款 契约精神 守信 失信 出尔反尔 言而无信 基本原则"
  en: ["Must people keep their word in civil dealings?", "What is the principle of good faith?", "honesty bona fides keep promises"]
8:
  ask: ["公序良俗是什么意思", "不违法但违背社会道德的事可以做吗", "民事活动要遵守法律和社会公德吗"]
  words: "公共秩序 善良风俗 社会公德 伦理道德 伤风败俗 合法原则 守法 基本原则"
  en: ["What are public order and good morals?", "Must civil activities be lawful and moral?", "public policy morality legality"]
9:
  ask: ["什么是绿色原则", "民事活动要考虑环保吗", "民法典对节约资源有什么原则要求"]
  words: "绿色原则 环保 生态文明 低碳 节能 浪费 可持续 基本原则"
  en: ["What is the green principle?", "Must private dealings respect the environment?", "sustainability conservation ecology"]
10:
  ask: ["法律没有规定的纠纷怎么处理", "法院能按当地风俗判案吗", "民间习俗有没有法律效力", "处理民事纠纷的依据是什么"]
  words: "法源 习惯法 风俗 习俗 民俗 惯例 老规矩 法律空白 行规"
  en: ["Can a court decide by local custom?", "What applies when the law is silent?", "sources of law customary law usage gap"]
11:
  ask: ["民法典和其他法律规定不一样以哪个为准", "公司法与民法典冲突时适用哪个", "特别法优先于一般法吗"]
  words: "特别法 一般法 单行法 法律冲突 优先适用 商法 普通法 不一致"
  en: ["Does a special statute override the Code?", "Which law prevails in a conflict?", "lex specialis special law precedence"]
12:
  ask: ["外国人在中国的民事活动适用中国法律吗", "民法典在哪些地方有效", "在境内和外企发生纠纷用哪国法律"]
  words: "地域效力 空间效力 属地原则 境内 涉外 外国人 外籍 国内"
  en: ["Does Chinese law apply to foreigners in China?", "Where does the Code apply?", "territorial scope governing law foreigner"]
13:
  ask: ["民事权利能力从什么时候开始到什么时候结束", "刚出生的婴儿有民事权利吗", "人死了还有民事权利能力吗", "什么是自然人的民事权利能力"]
  words: "始于出生 终于死亡 主体资格 婴儿 新生儿 死者 去世 公民"
  en: ["When does a person begin to have legal rights?", "Does a dead person have civil rights?", "legal personality birth death capacity for rights"]
14:
  ask: ["每个人的民事权利能力都一样吗", "精神病人和残疾人有同等的权利能力吗", "权利能力会因年龄性别而不同吗"]
  words: "人人平等 男女平等 残疾人 服刑人员 资格相同 不分年龄 公民 无差别"
  en: ["Does everyone have equal capacity for rights?", "Do disabled people have the same legal standing?", "equal legal personality"]
15:
  ask: ["出生日期以出生证明还是户口本为准", "身份证年龄和实际年龄不一致按哪个算", "死亡时间怎么认定", "没有出生证明怎么确定出生时间"]
  words: "生日 出生医学证明 户口本 身份证 年龄登记错误 真实年龄 去世时间 档案年龄"
  en: ["Which record proves my date of birth?", "How is the time of death established?", "birth certificate death certificate wrong age"]
16:
  ask: ["没出生的孩子有继承权吗", "可以把财产赠与肚子里的胎儿吗", "胎儿有没有民事权利能力", "孩子生下来是死胎还有权利吗", "怀孕时父亲车祸去世，遗腹子能要赔偿吗"]
  words: "遗腹子 未出生 腹中 怀孕 孕妇 死胎 流产 宝宝 胎儿权益"
  en: ["Can an unborn child inherit?", "Can I make a gift to an unborn baby?", "foetus unborn stillborn posthumous child"]
17:
  ask: ["多少岁算成年", "十七岁还是未成年人吗", "法律上成年人和未成年人怎么划分"]
  words: "18岁 18周岁 满十八 法定成年年龄 成人 几岁 虚岁 年龄界限"
  en: ["At what age is someone an adult?", "Is a seventeen-year-old a minor?", "age of majority 18 underage"]
18:
  ask: ["什么是完全民事行为能力人", "十六岁打工养活自己算不算完全行为能力人", "满十八岁签合同还要父母同意吗", "17岁已经工作了能自己签合同借钱吗", "成年的大学生欠的钱要自己负责吗"]
  words: "16岁 18岁 自食其力 打工 经济独立 劳动成年 工资 自己做主 独立承担"
  en: ["Who has full legal capacity?", "Can a working sixteen-year-old sign contracts?", "full capacity emancipated minor self-supporting 16"]
19:
  ask: ["十岁孩子给主播打赏的钱能要回来吗", "孩子偷偷给游戏充值家长能要求退款吗", "初中生没经家长同意买手机可以退吗", "多大的孩子是限制民事行为能力人", "未成年人能自己签合同或接受赠与吗", "八岁以上的小孩可以自己做哪些事"]
  words: "8岁 小学生 中学生 熊孩子 直播打赏 游戏充值 氪金 家长同意 压岁钱 纹身 未成年消费"
  en: ["Can I get back what my twelve-year-old spent on games?", "What can a child over eight do alone?", "limited capacity teenager in-app purchases parental consent"]
20:
  ask: ["几岁以下是无民事行为能力人", "六岁小孩能自己买东西吗", "不满八岁的孩子办事由谁代理", "七岁孩子拿手机充值算数吗"]
  words: "8岁以下 幼儿 儿童 学龄前 小孩 家长代办 五岁 幼童"
  en: ["Can a child under eight buy things?", "Who acts for a young child?", "infant no capacity toddler under 8"]
21:
  ask: ["精神病人是无民事行为能力人吗", "植物人的事情由谁代办", "老人重度痴呆不认人还能自己签字吗", "八岁以上但完全不懂事的智障孩子有行为能力吗"]
  words: "植物人 重度精神病 老年痴呆 阿尔茨海默 昏迷 神志不清 失智 重度智障"
  en: ["Who acts for an adult in a coma?", "Does someone with severe dementia have capacity?", "mental incapacity vegetative state insanity"]
22:
  ask: ["成年人什么情况下算限制民事行为能力人", "轻度智障的人能自己签合同吗", "间歇性精神病人借钱要家属同意吗", "脑子时好时坏的老人可以自己处理哪些事"]
  words: "智力残疾 弱智 精神障碍 精神分裂 抑郁症 轻度痴呆 糊涂 家属同意"
  en: ["Can an adult with a learning disability sign a contract?", "What may a partly incapacitated adult do alone?", "diminished capacity mental illness impairment"]
23:
  ask: ["法定代理人是谁", "监护人和法定代理人是一回事吗", "谁能代表孩子或精神病人签字打官司"]
  words: "家长 父母 代签 代为起诉 法定监护人 代理资格 小孩 区别"
  en: ["Who is a child’s legal representative?", "Is a guardian a statutory agent?", "legal representative next friend parent"]
24:
  ask: ["怎么申请认定一个人无民事行为能力", "父亲老年痴呆，谁可以向法院申请认定行为能力", "精神病治好了怎样恢复完全民事行为能力", "居委会或医院能申请认定限制行为能力吗"]
  words: "宣告无行为能力 行为能力鉴定 特别程序 精神鉴定 痴呆 植物人 康复 申请人"
  en: ["How do I have a relative declared incapable?", "How is capacity restored after recovery?", "declaration of incapacity competency hearing"]
25:
  ask: ["住所地怎么确定", "户口在老家长期住外地，哪里算住所", "经常居住地和户籍地不一致以哪个为准", "住所和居所有什么区别"]
  words: "户籍所在地 经常居住地 常住地 户口 居住证 暂住 人户分离 住址"
  en: ["Where is my legal domicile?", "Does where I live override my registered address?", "habitual residence hukou home address"]
26:
  ask: ["父母对孩子有哪些法定义务", "成年子女必须赡养父母吗", "父母生了孩子不管不教违法吗", "父母没养过我，我还有赡养义务吗"]
  words: "养育 养老 孝顺 尽孝 管教 生而不养 照顾老人 儿女 家庭责任"
  en: ["What duties do parents owe their children?", "Must grown children look after their parents?", "parental responsibility filial duty elder care"]
27:
  ask: ["未成年人的法定监护人是谁", "父母都去世了孩子由谁监护", "爷爷奶奶和外公外婆能当孩子的监护人吗", "未成年人监护人的顺序是怎样的", "哥哥姐姐或者叔叔姑姑可以做监护人吗", "离婚后不带孩子的一方还是监护人吗"]
  words: "监护权 孤儿 第一监护人 监护顺位 爷爷奶奶 姥姥姥爷 父母双亡 舅舅 小孩 法定监护"
  en: ["Who becomes a child’s guardian if both parents die?", "Can grandparents be guardians?", "orphan custody order of guardianship"]
28:
  ask: ["精神病人的监护人是谁", "老人痴呆了由配偶还是子女监护", "成年人监护人的顺序怎么排", "丈夫成了植物人谁是第一监护人", "兄弟姐妹或侄子能当失智老人的监护人吗"]
  words: "成年监护 监护顺位 精神病 植物人 失能老人 智障 老伴 兄弟姐妹 监护权 法定监护"
  en: ["Who is guardian of a parent with dementia?", "Does a spouse come first as guardian?", "adult guardianship conservator next of kin"]
29:
  ask: ["可以立遗嘱给孩子指定监护人吗", "我得了绝症想安排谁来照看孩子", "爷爷奶奶能用遗嘱指定监护人吗", "什么是遗嘱监护"]
  words: "遗嘱监护 托孤 临终 身后安排 绝症 单亲 自闭症孩子 遗言"
  en: ["Can I name a guardian in my will?", "Who may appoint a guardian by will?", "testamentary guardian"]
30:
  ask: ["几个子女能商量由谁当老人的监护人吗", "监护协议有效吗", "亲属协商定监护人要听本人的意见吗", "监护人可以通过协议变更吗"]
  words: "协议监护 监护协议书 协商 家庭会议 推选 兄弟姐妹 约定监护权 商定"
  en: ["Can relatives agree who will be guardian?", "Must the ward be consulted on a guardianship agreement?", "guardianship by agreement family arrangement"]
31:
  ask: ["亲属争着当监护人怎么办", "对居委会指定的监护人不服怎么办", "可以直接向法院申请指定监护人吗", "监护人没定下来之前谁当临时监护人", "被指定的监护人能私下换人吗", "都不愿意当监护人由谁来指定"]
  words: "指定监护 争夺监护权 监护权纠纷 推诿 居委会 村委会 民政局 变更监护人 临时监护"
  en: ["Who decides when relatives dispute guardianship?", "Can I challenge the appointment of a guardian?", "court-appointed guardian interim guardian contested"]
32:
  ask: ["没有亲人的孤儿由谁监护", "孤寡老人失智了没人管谁当监护人", "民政局可以当监护人吗", "村委会什么时候担任监护人"]
  words: "国家监护 公职监护 兜底 孤寡老人 弃婴 福利院 五保户 无亲无故 民政局 居委会"
  en: ["Who is guardian when there is no family?", "Can the state act as guardian?", "public guardian ward of the state"]
33:
  ask: ["什么是意定监护", "没有子女能提前找个人给自己当监护人吗", "可以指定朋友或伴侣做我将来的监护人吗", "意定监护协议要书面签订吗"]
  words: "意定监护 独居老人 丁克 失独 同性伴侣 养老安排 提前指定 监护公证 手术签字"
  en: ["Can I choose my own future guardian?", "Can a friend act for me if I lose capacity?", "voluntary guardianship lasting power of attorney advance planning"]
34:
  ask: ["监护人的职责有哪些", "监护人不尽责要承担什么责任", "父母被隔离孩子在家没人照顾谁来管", "监护人有什么权利", "监护权受法律保护吗"]
  words: "监护义务 监护责任 监护权 失职 看护 照看 疫情隔离 没人管 临时照料"
  en: ["What are a guardian’s duties?", "Who cares for a child whose parents are quarantined?", "guardian responsibilities neglect emergency care"]
35:
  ask: ["父母能卖孩子名下的房子吗", "家长可以花孩子的压岁钱吗", "监护人能随便动用老人的存款吗", "监护人做决定要尊重孩子的意愿吗", "用未成年子女的房产抵押贷款可以吗", "老人自己能处理的事监护人能干涉吗"]
  words: "压岁钱 孩子名下房产 卖房 挪用存款 最佳利益 退休金 赔偿款 代管财产 未成年人财产"
  en: ["Can parents sell a flat in their child’s name?", "May a guardian spend the ward’s money?", "best interests fiduciary child’s property"]
36:
  ask: ["什么情况下可以撤销监护人资格", "父母虐待孩子能剥夺监护权吗", "谁可以向法院申请撤销监护权", "监护人吸毒不管孩子怎么办", "监护人侵吞老人财产能换掉吗", "没人申请撤销监护资格时民政部门要管吗"]
  words: "剥夺监护权 取消监护权 虐待 遗弃 家暴孩子 性侵 吸毒 变更监护人 妇联 不管不问"
  en: ["Can an abusive parent lose guardianship?", "Who may apply to remove a guardian?", "termination of parental rights child abuse removal"]
37:
  ask: ["被撤销监护权后还要给抚养费吗", "不当监护人了是不是就不用赡养了", "配偶被取消监护资格还付扶养费吗"]
  words: "剥夺监护权 生活费 继续给钱 抚养义务 赡养义务 不免除 取消资格 养孩子"
  en: ["Must a removed guardian still pay support?", "Does losing guardianship end maintenance?", "child support maintenance after removal"]
38:
  ask: ["监护权被撤销后还能恢复吗", "父母改过自新怎么要回监护权", "对孩子故意犯罪的还能恢复监护资格吗", "恢复监护资格要孩子同意吗"]
  words: "恢复监护权 改过自新 悔过 重新监护 要回孩子 戒毒 申请恢复 被剥夺"
  en: ["Can a parent regain guardianship?", "What bars restoring a guardian?", "reinstatement of parental rights repentance"]
39:
  ask: ["监护关系什么时候终止", "孩子满十八岁后父母还是监护人吗", "监护人去世了怎么办", "监护人自己病重没能力监护了怎么办"]
  words: "解除监护 监护结束 成年 康复 监护期限 重新确定 更换监护人 去世"
  en: ["When does guardianship end?", "What happens if the guardian dies?", "end of guardianship coming of age replacement"]
40:
  ask: ["人失踪多久可以申请宣告失踪", "家人离家出走两年没消息怎么办", "谁能申请宣告失踪，去哪里申请", "欠债人失联多年能宣告他失踪吗"]
  words: "失联 走失 离家出走 杳无音信 两年 2年 失踪人口 找不到人"
  en: ["How long before someone can be declared missing?", "Who can apply for a missing person declaration?", "absentee disappeared two years"]
41:
  ask: ["失踪时间从哪天开始算", "下落不明是从报警那天还是失联那天起算", "战争中失踪的时间怎么计算"]
  words: "失联之日 起算点 最后联系 没消息 报案时间 战时 失踪期限 走失日期"
  en: ["When does time start to run for a missing person?", "How is disappearance in wartime counted?", "last heard from start date absence"]
42:
  ask: ["失踪人的财产由谁管理", "丈夫被宣告失踪后房子存款谁来管", "家属争着代管失踪人财产怎么办", "宣告失踪有什么法律后果"]
  words: "代管人 托管 保管财产 失联 存款 房产 家属 法院指定"
  en: ["Who manages a missing person’s property?", "What if relatives dispute who should be custodian?", "absentee estate administrator trustee"]
43:
  ask: ["失踪人欠的债由谁来还", "财产代管人有哪些职责", "代管人把失踪人的财产弄没了要赔吗", "债务人被宣告失踪能找他的代管人要钱吗"]
  words: "代管义务 还债 欠税 欠款 管理不善 失联 讨债 挥霍"
  en: ["Who pays a missing person’s debts?", "Is the custodian liable for losses?", "custodian duties absentee debts mismanagement"]
44:
  ask: ["财产代管人不负责任可以换吗", "不想再替失踪的亲人管财产怎么办", "代管人侵吞失踪人财产怎么办", "换了代管人后财产怎么交接"]
  words: "更换代管人 撤换 辞任 交接 失职 私吞 交账 不称职"
  en: ["Can a missing person’s custodian be replaced?", "Can a custodian step down?", "remove administrator resign handover"]
45:
  ask: ["被宣告失踪的人回来了怎么办", "怎么撤销宣告失踪", "失踪的人回来能要回被代管的财产吗"]
  words: "回家 找到了 归来 现身 取消失踪 拿回财产 交账 有下落"
  en: ["What happens when a missing person returns?", "How is a missing declaration revoked?", "reappearance return of property"]
46:
  ask: ["失踪几年可以宣告死亡", "申请宣告死亡需要什么条件", "飞机失事找不到人能马上宣告死亡吗", "出海遇难下落不明多久算死亡", "家人失联十多年怎么办死亡认定"]
  words: "推定死亡 四年 4年 空难 海难 地震 生死不明 失联 销户 找不到遗体"
  en: ["How long before a missing person is declared dead?", "Can someone lost in an accident be declared dead at once?", "presumption of death four years"]
47:
  ask: ["有人申请宣告失踪有人申请宣告死亡听谁的", "妻子要宣告死亡而父母只同意宣告失踪怎么办", "宣告死亡前必须先宣告失踪吗"]
  words: "同时申请 意见不一致 申请冲突 家属分歧 优先 先后顺序 前置程序 区别"
  en: ["What if relatives seek both missing and death declarations?", "Which declaration takes priority?", "competing applications presumed dead"]
48:
  ask: ["宣告死亡的死亡时间怎么确定", "宣告死亡是按判决日还是失踪日算", "事故中失踪被宣告死亡的，哪天算死亡日"]
  words: "死亡时间 判决日 事故当天 推定死亡 去世日期 空难 遇难日 认定"
  en: ["What is the date of death of someone declared dead?", "Is it the accident date or the judgment date?", "deemed date presumed death"]
49:
  ask: ["被宣告死亡但人还活着，签的合同有效吗", "宣告死亡期间在外地买房借钱算数吗", "法律上已死的人还能做民事行为吗"]
  words: "还活着 活死人 假死 尚在人世 被死亡 合同有效 异地生活 误判死亡"
  en: ["Are contracts valid if made while wrongly declared dead?", "Can a living person declared dead still transact?", "still alive presumed dead validity"]
50:
  ask: ["被宣告死亡的人回来了怎么办", "怎么申请撤销死亡宣告", "人还活着却被法院判了死亡怎么恢复身份"]
  words: "亡者归来 复活 生还 被死亡 恢复身份 恢复户口 取消 还活着"
  en: ["How is a declaration of death undone?", "What if someone declared dead comes back?", "set aside presumed death reappear"]
51:
  ask: ["丈夫被宣告死亡后我可以再婚吗", "被宣告死亡的人回来后婚姻还有效吗", "撤销死亡宣告后不想恢复夫妻关系怎么办", "配偶已经改嫁，原来的婚姻还能恢复吗"]
  words: "改嫁 再娶 夫妻关系 自动恢复 复婚 重婚 亡者归来 民政局声明"
  en: ["Can I remarry after my spouse is declared dead?", "Does the marriage revive if they return?", "remarriage presumed dead spouse"]
52:
  ask: ["被宣告死亡期间孩子被人收养了还能要回吗", "生父回来能以没同意为由否认收养吗", "撤销死亡宣告后收养关系还有效吗"]
  words: "送养 领养 抱养 养父母 亲生父母 要回孩子 亡者归来 收养效力"
  en: ["Is an adoption valid if the parent declared dead returns?", "Can I undo an adoption made while I was presumed dead?", "adopted child consent returning parent"]
53:
  ask: ["被宣告死亡后财产被继承了，人回来还能要回吗", "继承的财产已经花掉了怎么返还给生还的人", "故意隐瞒让人被宣告死亡来分财产要赔吗", "撤销死亡宣告后财产怎么处理"]
  words: "退还遗产 继承人 生还 恶意申请 骗取遗产 分家产 亡者归来 拿回房子"
  en: ["Can someone wrongly declared dead recover their estate?", "What if a relative lied to inherit?", "restitution inherited property false death"]
54:
  ask: ["什么是个体工商户", "个体户需要登记吗", "个体户可以起店名吗", "个体户是自然人还是法人"]
  words: "个体户 小店 开店 摆摊 店名 营业执照 做小生意 商铺"
  en: ["What is an individual business household?", "Can a sole trader use a trade name?", "sole trader self-employed shop"]
55:
  ask: ["什么是农村承包经营户", "种自家承包地的农户是什么法律主体", "谁可以成为承包经营户"]
  words: "农户 承包户 农民 种地 责任田 村民 以户为单位 包产到户"
  en: ["What is a rural land contractual household?", "Who counts as a contracting farm household?", "family farm peasant household"]
56:
  ask: ["个体户欠的债由谁来还", "个体工商户的债务要用家庭财产还吗", "夫妻一起开店欠货款家里人要承担吗", "个体户注销了欠款还要还吗", "农村承包户欠债用谁的财产还"]
  words: "个体户 店主 经营者 老板 无限责任 夫妻店 欠货款 倒闭 开店亏损 农户"
  en: ["Is family property liable for a sole trader’s debts?", "Who pays a farm household’s debts?", "personal liability family business shop debts"]
57:
  ask: ["什么是法人", "法人是人还是公司", "法人和自然人有什么区别"]
  words: "法人资格 独立法人 法人单位 法律人格 公司 企业 概念 主体资格"
  en: ["What is a legal person?", "Is a company a separate legal entity?", "corporation legal entity corporate personality"]
58:
  ask: ["成立法人需要具备什么条件", "设立法人必须有场所和资金吗", "哪些法人设立要经过审批", "怎样才能取得法人资格"]
  words: "设立条件 注册 开办 办公场所 注册资金 审批 成立要件 开公司"
  en: ["What is needed to form a legal person?", "Does setting one up need approval?", "incorporation requirements formation"]
59:
  ask: ["法人的权利能力从什么时候开始", "公司注销后还有民事主体资格吗", "公司还没成立有行为能力吗"]
  words: "主体资格 公司成立 注销 存续期间 起止时间 资格消灭 企业 法人能力"
  en: ["When does a company’s capacity begin and end?", "Has a deregistered company any capacity?", "corporate capacity existence"]
60:
  ask: ["公司欠的债由谁承担", "公司欠钱法定代表人个人要还吗", "公司没钱还债能找老板和股东要吗", "法人用什么财产承担责任"]
  words: "有限责任 公司债务 独立责任 老板 股东 公司资产 资不抵债 个人财产 公司欠款"
  en: ["Who pays a company’s debts?", "Is the boss personally liable for the company?", "limited liability separate entity corporate assets"]
61:
  ask: ["什么是法定代表人", "法人代表签字没盖公章对公司有效吗", "法定代表人以公司名义借的钱谁来还", "章程对法人代表的权限限制对外有效吗", "法人和法定代表人有什么区别", "当挂名法人代表要承担公司行为的后果吗"]
  words: "法人代表 董事长 总经理 老板签字 挂名法人 代表行为 职务行为 公司名义 内部限制"
  en: ["Does the legal representative’s signature bind the company?", "Do internal limits on authority affect outsiders?", "chairman managing director corporate authority"]
62:
  ask: ["法定代表人办公事造成别人损失谁赔", "公司赔偿后能向法人代表追偿吗", "董事长执行职务伤了人是个人还是公司负责", "法人代表有过错要自己担责吗"]
  words: "法人代表 职务侵权 职务行为 董事长 公司赔偿 老板 内部追责 履职"
  en: ["Who pays for harm done by a legal representative at work?", "Can the company recover from them?", "director tort corporate liability indemnity"]
63:
  ask: ["公司的住所地怎么确定", "注册地和实际办公地不一样哪个是住所", "法人应当把哪里登记为住所"]
  words: "注册地址 办公地址 总部 经营地 公司所在地 住所地 营业地 异地经营"
  en: ["Where is a company domiciled?", "Which address must it register?", "registered office head office principal place of business"]
64:
  ask: ["公司换了法人代表要办变更登记吗", "公司改名或搬家需要去登记吗", "不想当挂名法人怎么让公司变更登记"]
  words: "工商变更 变更法人 改名 迁址 涤除登记 市场监管局 营业执照变更 注册资本变更"
  en: ["Must a company register changes to its details?", "Must a new legal representative be registered?", "update company register change of name"]
65:
  ask: ["工商登记和公司实际情况不一致以哪个为准", "法人代表换了没变更登记，原来的人签约有效吗", "相信登记信息做的交易受保护吗"]
  words: "工商登记 公信力 外观主义 名实不符 未变更 不知情 登记对抗 信赖保护"
  en: ["Can I rely on the company register if it is out of date?", "What if the facts differ from the registration?", "reliance public register innocent third party"]
66:
  ask: ["公司登记信息是公开的吗", "去哪里查企业的注册信息", "登记机关必须公示法人信息吗"]
  words: "企业信用信息 工商查询 查公司 信息公开 工商档案 市场监管局 公示系统 注册资料"
  en: ["Is company registration information public?", "Who publishes it?", "company search register disclosure"]
67:
  ask: ["公司合并后原来的债务谁承担", "公司分立了欠我的钱找谁要", "公司被兼并后以前的合同还有效吗", "分家的两个公司内部约定债务归属对债权人有效吗"]
  words: "兼并 并购 重组 吸收合并 拆分 分家 债务承继 原公司 新公司"
  en: ["Who owes the debts after a merger?", "Who pays after a company splits?", "merger demerger spin-off successor liability"]
68:
  ask: ["法人终止的原因有哪些", "公司怎样才算彻底不存在了", "公司解散了没注销算终止吗", "法人终止要办什么手续"]
  words: "公司注销 倒闭 关门 消灭 主体资格 停业 退出市场 终止程序"
  en: ["When does a legal person cease to exist?", "What steps are needed to close a company?", "winding up deregistration struck off"]
69:
  ask: ["公司在哪些情况下解散", "被吊销营业执照公司就要解散吗", "股东会可以决议解散公司吗", "经营期限到了公司怎么办"]
  words: "公司解散 散伙 关停 股东会决议 营业期限 吊销执照 强制解散 关公司"
  en: ["On what grounds is a company dissolved?", "Does losing its licence dissolve it?", "dissolution revoked business licence"]
70:
  ask: ["公司解散后由谁负责清算", "公司不清算就关门，债权人找谁赔", "清算义务人是股东还是董事", "可以申请法院强制清算吗"]
  words: "强制清算 怠于清算 清算责任 跑路 人去楼空 股东 吊销未注销 账册丢失"
  en: ["Who must liquidate a dissolved company?", "What if the directors fail to liquidate?", "liquidator compulsory winding up directors’ liability"]
71:
  ask: ["法人清算按什么程序进行", "清算组有哪些职权", "民办学校或协会清算能参照公司法吗"]
  words: "清算流程 清算步骤 公司法 清算小组 清算规则 权限 民办非企业 参照"
  en: ["What procedure governs a liquidation?", "Does company law apply to liquidating other entities?", "liquidation committee powers procedure"]
72:
  ask: ["公司清算期间还能继续经营吗", "清算完剩下的财产怎么分", "清算中的公司还能打官司吗", "清算结束后法人什么时候消灭"]
  words: "剩余资产 清算中公司 接新业务 主体资格 分配 注销 清算完毕 停止经营"
  en: ["Can a company trade during liquidation?", "Who gets what is left afterwards?", "surplus assets in liquidation distribution"]
73:
  ask: ["公司被宣告破产后什么时候终止", "破产了还要办注销吗", "破产清算完公司还存在吗"]
  words: "企业破产 倒闭 资不抵债 破产程序 破产终结 注销公司 破产管理人 主体消灭"
  en: ["When does a bankrupt company cease to exist?", "Must it be deregistered?", "insolvency bankruptcy liquidation"]
74:
  ask: ["分公司欠的债总公司要承担吗", "分公司能以自己的名义签合同吗", "设立分公司需要登记吗", "和分公司有纠纷应该告谁", "分公司有没有独立法人资格"]
  words: "分公司 总公司 分店 支行 办事处 营业部 门店 总部 补充责任"
  en: ["Is head office liable for a branch’s debts?", "Can a branch contract in its own name?", "branch office parent company"]
75:
  ask: ["公司没办成，筹备期间的债务谁承担", "发起人为开公司签的合同由谁负责", "公司成立前以个人名义租的办公室找谁要租金", "几个人筹办公司失败费用怎么担"]
  words: "发起人 筹备 筹建 设立中公司 设立失败 创始人 开办费 注册前"
  en: ["Who is liable on contracts made before incorporation?", "Who pays if the company is never formed?", "promoter founder pre-incorporation contract"]
76:
  ask: ["什么是营利法人", "营利法人包括哪些", "有限公司属于哪类法人"]
  words: "盈利 企业 有限公司 股份公司 分红 赚钱 商事主体 法人分类"
  en: ["What is a for-profit legal person?", "Which companies count as for-profit?", "business corporation limited company"]
77:
  ask: ["公司不登记能成立吗", "营利法人怎样才算成立", "没注册的公司有法人资格吗"]
  words: "工商注册 注册公司 设立登记 未注册 开公司 盈利法人 企业登记 法人资格"
  en: ["Must a company be registered to exist?", "How is a for-profit legal person formed?", "incorporation by registration"]
78:
  ask: ["公司的成立日期是哪一天", "营业执照由谁发", "拿到营业执照才算公司成立吗"]
  words: "发照日期 成立时间 领执照 办照 工商执照 注册日期 市场监管局 开业"
  en: ["What is a company’s date of establishment?", "Who issues the business licence?", "incorporation date business license"]
79:
  ask: ["开公司必须有章程吗", "没有章程能设立企业吗", "营利法人的章程什么时候制定"]
  words: "公司章程 企业章程 注册材料 起草 开公司 必备文件 内部规则 股东约定"
  en: ["Must a company have articles of association?", "Is a charter needed to set one up?", "bylaws charter constitution"]
80:
  ask: ["公司的权力机构是什么", "谁有权修改公司章程", "董事和监事由谁选举更换"]
  words: "股东会 股东大会 最高权力 改章程 选董事 罢免 公司治理 股东会职权"
  en: ["Who can amend a company’s articles?", "Who elects the directors?", "shareholders’ meeting governing body"]
81:
  ask: ["公司的执行机构是什么", "董事会有哪些职权", "谁可以担任公司的法定代表人", "没有董事会的企业谁当法人代表"]
  words: "董事会职权 总经理 法人代表人选 管理层 经营决策 召集股东会 公司治理 厂长"
  en: ["What does the board of directors do?", "Who serves as a company’s legal representative?", "executive body board CEO"]
82:
  ask: ["监事是干什么的", "监事会有哪些职权", "监事可以查公司的账吗"]
  words: "监事职责 查账 财务检查 监督董事 高管 内部监督 公司治理 审计"
  en: ["What does a company supervisor do?", "Who checks the company’s finances?", "supervisory board oversight audit"]
83:
  ask: ["股东什么情况下对公司债务承担连带责任", "老板把公司的钱转走逃债怎么办", "大股东滥用权利损害小股东要赔吗", "什么是法人人格否认", "公司和股东财产混同能告股东吗"]
  words: "刺破公司面纱 人格否认 人格混同 公私不分 空壳公司 皮包公司 大股东 小股东 掏空 转移资产"
  en: ["When are shareholders liable for company debts?", "What if a majority shareholder abuses their rights?", "piercing the corporate veil shell company minority oppression"]
84:
  ask: ["高管通过关联交易损害公司要赔吗", "大股东把公司业务低价给自己亲戚的公司怎么办", "实际控制人输送利益承担什么责任", "关联交易违法吗"]
  words: "关联交易 利益输送 控股股东 高管 董监高 关联公司 掏空公司 中饱私囊"
  en: ["Are directors liable for harmful related-party deals?", "Can a controller divert value to an affiliate?", "self-dealing tunnelling conflict of interest"]
85:
  ask: ["股东会没通知我就作了决议能撤销吗", "董事会决议违反章程怎么办", "公司决议被撤销后对外签的合同还有效吗", "表决程序违法股东能起诉吗"]
  words: "股东会决议 董事会决议 决议瑕疵 未通知开会 程序违法 小股东 撤销之诉 投票"
  en: ["Can a shareholder challenge a resolution?", "Does revoking it affect outsiders?", "set aside board resolution defective meeting notice"]
86:
  ask: ["企业要承担社会责任吗", "公司经营必须遵守商业道德吗", "企业经营要接受谁的监督"]
  words: "企业社会责任 商业伦理 诚信经营 合规 黑心企业 公众监督 商德 企业义务"
  en: ["Do companies have social responsibilities?", "Must a business follow commercial ethics?", "corporate social responsibility CSR"]
87:
  ask: ["什么是非营利法人", "非营利法人有哪些", "非营利机构可以分红吗", "民办非企业单位属于什么法人"]
  words: "非盈利 公益组织 民非 民办学校 慈善机构 社会组织 分红 养老院"
  en: ["What is a non-profit legal person?", "Can a non-profit distribute profits?", "charity NGO not-for-profit"]
88:
  ask: ["事业单位是法人吗", "公立学校和医院怎样取得法人资格", "事业单位都要登记才能成立吗"]
  words: "公立医院 公办学校 高校 科研院所 事业单位法人证书 事业编 公共服务 设立登记"
  en: ["Is a public school or hospital a legal person?", "Must a public institution register?", "public institution state university"]
89:
  ask: ["事业单位的决策机构是什么", "事业单位的法定代表人怎么产生", "事业单位理事会起什么作用"]
  words: "校长 院长 法人代表 任命 治理结构 公立医院 公办学校 领导班子"
  en: ["Who makes decisions in a public institution?", "How is its legal representative chosen?", "council governance public body"]
90:
  ask: ["协会怎样取得法人资格", "成立商会或学会要登记吗", "什么是社会团体法人", "工会不登记也是法人吗"]
  words: "社团 协会 商会 学会 行业协会 工会 校友会 民政登记"
  en: ["How does an association become a legal person?", "Must a society register?", "trade association club chamber of commerce"]
91:
  ask: ["协会必须制定章程吗", "社会团体要设哪些机构", "协会的法定代表人由谁担任"]
  words: "社团 协会章程 商会 学会 秘书长 法人代表 组织架构 最高权力机构"
  en: ["What bodies must an association have?", "Who represents a social organisation?", "members’ assembly association president"]
92:
  ask: ["什么是捐助法人", "基金会怎样取得法人资格", "寺庙教堂可以登记为法人吗"]
  words: "慈善基金会 寺庙 教堂 道观 清真寺 财团法人 民非 捐资设立"
  en: ["What is an endowed legal person?", "Can a temple or church be a legal person?", "foundation charity religious site"]
93:
  ask: ["基金会要设哪些机构", "基金会的法定代表人是谁", "捐助法人必须有章程和监事会吗"]
  words: "基金会章程 慈善组织 寺庙管理 法人代表 治理结构 监事 民非 内部管理"
  en: ["How must a foundation be governed?", "Does it need a supervisory board?", "charity trustees governance"]
94:
  ask: ["捐了款有权查钱用到哪里了吗", "基金会不告诉我善款去向怎么办", "基金会违反章程作的决定能撤销吗", "捐款人可以对善款使用提意见吗"]
  words: "捐款 善款去向 捐赠人 知情权 慈善 基金会 挪用善款 账目公开"
  en: ["Can a donor ask how a donation was used?", "Can a foundation’s improper decision be revoked?", "donor rights charity transparency"]
95:
  ask: ["公益组织注销后剩下的财产归谁", "非营利民办学校停办举办者能分财产吗", "基金会解散剩余的钱怎么处理"]
  words: "慈善组织 基金会 民非 停办 举办者 剩余资产 近似原则 收回投资"
  en: ["Where do a charity’s assets go when it closes?", "Can founders share what is left?", "cy-pres surplus charity dissolution"]
96:
  ask: ["什么是特别法人", "特别法人包括哪几种", "政府机关和村委会属于哪类法人"]
  words: "法人分类 特殊法人 政府 村委会 居委会 合作社 村集体 种类"
  en: ["What are special types of legal person?", "What kind of legal person is a government body?", "public bodies categories"]
97:
  ask: ["政府机关是法人吗", "行政机关能签民事合同吗", "机关法人从什么时候取得资格"]
  words: "政府部门 行政机关 镇政府 国家机关 政府采购 财政经费 民事主体 街道办"
  en: ["Is a government department a legal person?", "Can it enter civil contracts?", "State organ government agency"]
98:
  ask: ["政府部门撤销了欠的工程款找谁要", "机构改革合并后原单位的债务谁承担", "机关被撤销又没有接手单位怎么办"]
  words: "机构改革 撤乡并镇 撤并 政府欠款 接收单位 债务承继 旧账 部门取消"
  en: ["Who pays the debts of an abolished government body?", "What if it has no successor?", "abolished agency successor department"]
99:
  ask: ["村集体经济组织是法人吗", "股份经济合作社有法人资格吗", "农村集体经济组织适用什么法律"]
  words: "村集体 经济合作社 经联社 生产队 股份合作 集体经济 主体资格 村社"
  en: ["Is a village collective a legal person?", "What law governs rural collectives?", "rural economic collective status"]
100:
  ask: ["农民专业合作社是法人吗", "供销社有没有法人资格", "合作经济组织怎样取得法人资格"]
  words: "合作社 供销社 专业合作社 种植合作社 养殖合作社 社员 互助 主体资格"
  en: ["Is a farmers’ cooperative a legal person?", "What status has a supply cooperative?", "co-op cooperative society"]
