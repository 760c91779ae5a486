# Everyday questions and words for articles 101 to 200, used only to rank searches.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
101:
  ask: ["村委会是法人吗", "居委会能对外签合同当被告吗", "村里没有集体经济组织由谁代行职能", "村委会可以从事哪些民事活动"]
  words: "村委会 居委会 社区 村两委 村民自治 主体资格 起诉村委会 大队"
  en: ["Is a villagers’ committee a legal person?", "Can a residents’ committee sign contracts?", "village council neighbourhood committee"]
102:
  ask: ["什么是非法人组织", "合伙企业有法人资格吗", "个人独资企业是法人吗", "律师事务所属于什么组织"]
  words: "其他组织 独资企业 律所 会计师事务所 有限合伙 普通合伙 主体类型 区别"
  en: ["What is an unincorporated organisation?", "Is a partnership a legal person?", "sole proprietorship partnership law firm"]
103:
  ask: ["设立合伙企业要登记吗", "非法人组织需要审批吗", "个人独资企业不注册可以吗"]
  words: "工商注册 合伙企业 独资企业 律所设立 审批 营业执照 开办手续 许可"
  en: ["Must a partnership register?", "Does an unincorporated organisation need approval?", "registration sole proprietorship licence"]
104:
  ask: ["个人独资企业欠债老板要用个人财产还吗", "合伙企业还不起债合伙人要承担吗", "非法人组织的债务由谁承担", "什么是无限责任"]
  words: "投资人 合伙人 独资企业 合伙企业 资不抵债 个人财产 无限连带 补充责任"
  en: ["Are owners personally liable for a partnership’s debts?", "What is unlimited liability?", "partner sole proprietor personal assets"]
105:
  ask: ["合伙企业由谁对外代表", "非法人组织可以有几个代表人", "独资企业有法定代表人吗"]
  words: "执行事务合伙人 负责人 代表人 对外签约 推选 合伙企业 律所主任 独资企业"
  en: ["Who represents a partnership?", "Can it have several representatives?", "managing partner person in charge"]
106:
  ask: ["非法人组织什么情况下解散", "合伙人决定不干了能解散企业吗", "个人独资企业经营期满要解散吗"]
  words: "散伙 合伙企业 独资企业 关闭 停业 到期 不干了 解散原因"
  en: ["When is an unincorporated organisation dissolved?", "Can the partners decide to close it?", "dissolve partnership sole proprietorship"]
107:
  ask: ["合伙企业解散必须清算吗", "个人独资企业关门要不要清算", "非法人组织解散后怎么处理债权债务"]
  words: "散伙算账 清理债务 合伙企业 独资企业 注销 清算人 关门 结算"
  en: ["Must a dissolved partnership be liquidated?", "What follows dissolution of an unincorporated organisation?", "winding up settle accounts"]
108:
  ask: ["非法人组织能适用法人的规定吗", "合伙企业的住所和分支机构按什么规定", "非法人组织没有专门规定的事项怎么办"]
  words: "参照法人 准用 合伙企业 独资企业 法律适用 一般规定 补充适用 其他组织"
  en: ["Do the rules on legal persons apply to partnerships?", "What fills gaps for unincorporated organisations?", "mutatis mutandis by analogy"]
109:
  ask: ["人身自由受民法保护吗", "被人当众羞辱侵犯人格尊严吗", "什么是一般人格权"]
  words: "一般人格权 尊严 羞辱 侮辱人格 限制自由 歧视 人权 不让走"
  en: ["Is personal dignity protected?", "Does civil law protect my liberty?", "human dignity personal freedom"]
110:
  ask: ["自然人有哪些人格权", "公司有名誉权吗", "公民的人身权利包括哪些", "法人有没有隐私权和肖像权"]
  words: "具体人格权 人身权 种类 公民权利 企业名誉 商誉 婚姻自由 生命健康"
  en: ["What personality rights do people have?", "Does a company have a right to reputation?", "list of personal rights life health name privacy"]
111:
  ask: ["个人信息被泄露了违法吗", "商家把我的手机号卖给别人怎么办", "别人可以随便收集我的身份信息吗", "把他人身份证号发到网上合法吗"]
  words: "信息泄露 倒卖信息 手机号 身份证号 人肉搜索 开盒 住址 客户资料 数据安全"
  en: ["Is it unlawful to sell my personal data?", "Can anyone collect my details?", "data protection leak doxxing"]
112:
  ask: ["什么是身份权", "夫妻和父母子女间的人身权利受保护吗", "配偶权有法律依据吗"]
  words: "身份权 配偶权 亲权 亲属权 亲子关系 夫妻关系 家庭成员 身份利益"
  en: ["Are rights arising from marriage protected?", "What are status rights in a family?", "spousal rights parental rights kinship"]
113:
  ask: ["私人财产和国家财产受同等保护吗", "民营企业的财产权受平等保护吗", "民法典怎样保护财产权"]
  words: "产权保护 私有财产 民企 国企 一视同仁 财产权 同等 公私财产"
  en: ["Are property rights protected equally?", "Is a private firm’s property as protected as the State’s?", "equal protection proprietary rights"]
114:
  ask: ["什么是物权", "物权包括哪几种", "物权和债权有什么区别"]
  words: "支配权 绝对权 对世权 排他性 产权 自物权 他物权 概念"
  en: ["What is a real right?", "What kinds of real rights are there?", "property rights right in rem"]
115:
  ask: ["物权的客体是什么", "法律上的物分哪几类", "权利可以成为物权的对象吗", "动产和不动产都算物吗"]
  words: "客体 标的物 有体物 房屋土地 财物 物的分类 对象 东西"
  en: ["What can be the object of a real right?", "What kinds of property are there?", "things real estate chattels"]
116:
  ask: ["什么是物权法定原则", "可以自己约定创设一种物权吗", "合同能改变物权的内容吗"]
  words: "物权法定 自创物权 类型强制 内容固定 约定物权 典权 新型物权 基本原则"
  en: ["Can parties invent a new real right?", "Who defines the kinds of real rights?", "numerus clausus closed list"]
117:
  ask: ["国家征收征用财产要给补偿吗", "征收征用需要满足什么前提", "征收补偿应当遵循什么原则"]
  words: "拆迁 征地 补偿太低 补偿原则 政府占用 公益目的 合法程序 无偿征收"
  en: ["Must the State compensate for taking property?", "When may property be expropriated?", "eminent domain compulsory purchase just compensation"]
118:
  ask: ["什么是债权", "债权产生的原因有哪些", "债权债务关系是什么意思"]
  words: "债的发生 请求权 相对权 债权人 债务人 债主 法定之债 意定之债"
  en: ["What is a claim in personam?", "How do obligations arise?", "creditor’s right sources of obligations"]
119:
  ask: ["签了合同就必须遵守吗", "合同对双方有约束力吗", "签完协议可以不认账吗"]
  words: "契约必守 协议 法律效力 不认账 反悔 白纸黑字 合同之债 拘束力"
  en: ["Is a signed contract binding?", "Can I ignore an agreement I made?", "pacta sunt servanda binding agreement"]
120:
  ask: ["权益被侵害了可以要求对方负责吗", "被侵权人有什么权利", "受害人向谁主张侵权责任"]
  words: "受害人 加害人 侵权之债 索赔 维权 请求权 追究责任 被侵犯"
  en: ["Can I claim against someone who wronged me?", "What right has a tort victim?", "tort claim wrongdoer victim"]
121:
  ask: ["什么是无因管理", "主动帮邻居修房子花的钱能要回吗", "替别人照看走失的牲畜能要费用吗", "没人委托我帮忙垫了钱可以找受益人要吗"]
  words: "无因管理 好心帮忙 垫付 代为照看 做好事 自愿管理 垫钱 报销"
  en: ["Can I recover what I spent helping without being asked?", "What is negotiorum gestio?", "voluntary intervention reimbursement"]
122:
  ask: ["什么是不当得利", "转错账了对方不还怎么办", "多付的钱能要回来吗", "别人误打到我卡上的钱必须退吗"]
  words: "不当得利 转错账 汇错款 多付 多找钱 微信转错 白占便宜 退钱"
  en: ["Can I recover money sent by mistake?", "What is unjust enrichment?", "restitution mistaken payment overpayment"]
123:
  ask: ["知识产权包括哪些", "什么是知识产权", "商业秘密属于知识产权吗", "植物新品种和地理标志受保护吗"]
  words: "著作权 版权 专利权 商标权 智力成果 原创 无形财产 芯片设计 品牌"
  en: ["What does intellectual property cover?", "Are trade secrets intellectual property?", "copyright patent trademark IP"]
124:
  ask: ["公民有继承权吗", "个人的私有财产都可以继承吗", "继承权受法律保护吗"]
  words: "遗产 继承人 家产 传给子女 身后财产 财产传承 私产 继承资格"
  en: ["Do individuals have a right to inherit?", "Can private property be inherited?", "inheritance succession right"]
125:
  ask: ["股权是民事权利吗", "买的股票基金受民法保护吗", "什么是投资性权利"]
  words: "股份 股票 基金 股东权利 理财 入股 投资权益 债券"
  en: ["Are shares a civil right?", "Are investments protected by the Code?", "equity stock shareholder rights"]
126:
  ask: ["民法典没列举的权利受保护吗", "民事利益也受法律保护吗", "还有哪些其他民事权益"]
  words: "兜底条款 法益 新型权利 未列举 合法利益 权益范围 开放性 其他权益"
  en: ["Are unlisted rights protected?", "Does the Code protect interests as well as rights?", "catch-all residual rights"]
127:
  ask: ["游戏账号和装备受法律保护吗", "虚拟财产被盗怎么办", "比特币算不算财产", "网店和自媒体账号属于虚拟财产吗", "数据权益有法律保护吗"]
  words: "游戏装备 游戏币 账号 盗号 封号 虚拟货币 数字藏品 Q币 大数据 数字资产"
  en: ["Are game accounts protected as property?", "Does the law protect data and virtual assets?", "digital assets cryptocurrency in-game items"]
128:
  ask: ["弱势群体的民事权利有特别保护吗", "消费者权益保护法和民法典是什么关系", "老人妇女残疾人维权适用什么法律"]
  words: "弱势群体 消法 未成年人保护法 妇女权益 老年人权益 残障 儿童 倾斜保护"
  en: ["Do vulnerable groups have special protection?", "Does consumer law still apply alongside the Code?", "consumers elderly disabled women children"]
129:
  ask: ["民事权利是怎么取得的", "取得权利有哪些方式", "事实行为和事件能产生权利吗"]
  words: "法律事实 权利来源 原始取得 继受取得 取得途径 权利发生 获得权利 根据"
  en: ["How are civil rights acquired?", "Can rights arise from events?", "legal facts acquisition"]
130:
  ask: ["别人能干涉我行使自己的权利吗", "权利要不要行使可以自己决定吗", "家人能阻止我依法处理自己的事吗"]
  words: "自主行使 意思自治 自己做主 自由处分 阻挠 插手 自我决定 放弃权利"
  en: ["Can others interfere with how I use my rights?", "May I choose whether to exercise a right?", "autonomy free exercise"]
131:
  ask: ["可以只享受权利不履行义务吗", "行使权利时要承担什么义务", "权利义务相一致是什么意思"]
  words: "权利义务一致 对等 权责统一 法定义务 约定义务 只要好处 尽义务 相统一"
  en: ["Do rights come with duties?", "Must I perform my obligations when using my rights?", "rights and duties correlative"]
132:
  ask: ["什么是滥用民事权利", "行使自己的权利故意损害别人可以吗", "过度维权要承担责任吗", "行使权利有没有界限"]
  words: "权利滥用 禁止滥用 损人不利己 恶意维权 过度维权 权利边界 故意刁难 恶意投诉"
  en: ["What is abuse of rights?", "Can I use my rights just to harm someone?", "abuse of right spite limits"]
133:
  ask: ["什么是民事法律行为", "哪些行为属于民事法律行为", "法律行为和事实行为有什么不同"]
  words: "法律行为 民事行为 表意行为 概念 情谊行为 签合同 立遗嘱 含义"
  en: ["What is a civil juristic act?", "What counts as a legal transaction?", "legal act juridical act definition"]
134:
  ask: ["民事法律行为怎样才算成立", "一个人单方表态能成立法律行为吗", "公司决议什么时候成立", "单方承诺需要对方同意才成立吗"]
  words: "单方行为 双方行为 多方行为 合意 决议不成立 股东会决议 成立要件 承诺书"
  en: ["How is a juristic act formed?", "When is a resolution validly adopted?", "unilateral bilateral act meeting of minds"]
135:
  ask: ["口头答应的事有法律效力吗", "民事法律行为有哪些形式", "哪些事必须写成书面的", "约定要公证却没公证行不行"]
  words: "口头承诺 口头约定 要式 不要式 公证 录音 立字据 形式要求"
  en: ["Does an oral promise count?", "When is a special form required?", "verbal writing formalities notarisation"]
136:
  ask: ["民事法律行为什么时候生效", "作出的承诺可以单方面反悔吗", "成立和生效是一回事吗", "签了字的协议能擅自改或取消吗"]
  words: "生效时间 单方反悔 拘束力 承诺书 保证书 变卦 即时生效 私自更改"
  en: ["When does a juristic act take effect?", "Can I change or cancel it on my own?", "effective date binding back out"]
137:
  ask: ["通知是发出时生效还是收到时生效", "微信或邮件发的通知什么时候生效", "当面或电话说的话何时生效", "对方没看邮件算不算送达"]
  words: "到达主义 了解主义 送达 微信 短信 电子邮件 快递 当面 电话 已读"
  en: ["When does a notice take effect?", "When is an email treated as received?", "receipt rule electronic message service"]
138:
  ask: ["没有相对人的意思表示什么时候生效", "抛弃东西的表示何时生效", "不用通知任何人的单方表示何时有效"]
  words: "单方行为 抛弃所有权 表示主义 无需受领 丢弃 单方声明 作出即生效 遗嘱"
  en: ["When does a declaration addressed to no one take effect?", "When is abandonment effective?", "unilateral declaration no recipient"]
139:
  ask: ["登报声明什么时候生效", "用公告发的通知何时生效", "找不到人发公告作表示从哪天算"]
  words: "登报 报纸声明 张贴 告示 公告通知 网站公告 刊登 生效时间"
  en: ["When does a public notice take effect?", "Is a newspaper announcement effective on publication?", "public announcement advertisement"]
140:
  ask: ["不回复算不算默认同意", "沉默可以视为同意吗", "用行动表示同意有效吗", "商家说不反对就视为同意合法吗"]
  words: "默认 默许 不吭声 不表态 未回复 视为同意 推定 行为表示 自动续费"
  en: ["Does silence mean consent?", "Can I agree by conduct?", "implied consent tacit acquiescence"]
141:
  ask: ["发出去的通知还能撤回吗", "意思表示怎么撤回", "对方已经收到了再撤回有用吗"]
  words: "收回 反悔 撤回消息 追回信件 送达前 撤回时间 改主意 辞职信"
  en: ["Can I withdraw a notice I have sent?", "When is it too late to withdraw?", "retract take back before receipt"]
142:
  ask: ["话说得有歧义法律上怎么解释", "意思表示的解释规则是什么", "遗嘱用词不清按字面还是按本意", "承诺书的意思双方理解不同怎么办"]
  words: "歧义 字面意思 文义解释 目的解释 体系解释 本意 真意 模棱两可"
  en: ["How is an ambiguous statement interpreted?", "Do the words or the true intention prevail?", "construction literal meaning intent"]
143:
  ask: ["签的协议有没有法律效力", "合同有效需要具备哪些条件", "自己手写的协议没公证有效吗", "民事法律行为的有效要件是什么", "私下签的承诺书保证书算数吗", "双方自愿签的和解协议受法律保护吗", "喝醉酒签的字有效吗"]
  words: "有效要件 生效要件 合同效力 协议有效 私了协议 私下协议 合法有效 自愿签订 算不算数 手写"
  en: ["Is my agreement legally valid?", "What makes a contract valid?", "validity requirements enforceable capacity genuine consent"]
144:
  ask: ["无民事行为能力人签的合同有效吗", "六岁孩子买东西或打赏能退钱吗", "重度精神病人写的借条算数吗", "痴呆老人把房子卖了有效吗"]
  words: "幼儿 不满八岁 精神病人 老年痴呆 神志不清 合同无效 小孩充值 退款"
  en: ["Is a contract by someone without capacity valid?", "Can a six-year-old’s purchase be undone?", "void incapacity young child dementia"]
145:
  ask: ["未成年人签的合同有效吗", "孩子买了贵重东西家长不同意能退吗", "未成年人打赏充值家长不追认怎么办", "限制民事行为能力人借钱写的欠条有效吗", "家长多久不表态算拒绝追认", "卖家发现对方是未成年人能撤销交易吗", "智力残疾的人办的贷款有效吗"]
  words: "效力待定 未成年人 家长追认 打赏 游戏充值 买手机 退款 中学生 精神障碍 30天"
  en: ["Is a teenager’s contract valid without a parent’s consent?", "How long has a parent to ratify it?", "minor’s contract voidable ratification refund"]
146:
  ask: ["阴阳合同哪份有效", "双方串通签的假合同有效吗", "名为买卖实为借贷怎么认定", "为了避税做低房价的合同有效吗", "假装买卖实际是赠与房子算哪种", "什么是通谋虚伪表示"]
  words: "合同无效 无效情形 阴阳合同 假合同 通谋虚伪 名为实为 黑白合同 走账 虚假交易 避税 假离婚 走形式"
  en: ["Is a sham contract valid?", "Which of two dual contracts counts?", "sham simulated transaction yin-yang contract"]
147:
  ask: ["什么是重大误解", "搞错了情况签的合同能撤销吗", "商家标错价格可以取消交易吗", "签了赔偿协议才发现伤得很重能反悔吗", "看错型号买错了东西能撤销吗"]
  words: "标错价 弄错 看错 认识错误 误会 理解错 可撤销合同 私了反悔 写错金额"
  en: ["Can I cancel a contract made by mistake?", "Can a seller undo a pricing error?", "mistake serious misunderstanding voidable"]
148:
  ask: ["被骗签的合同能撤销吗", "卖家隐瞒是事故车可以退车吗", "买到凶宅房主没告知怎么办", "什么是民事欺诈", "被虚假宣传忽悠交了钱能要回吗", "欺诈签的合同是无效还是可撤销"]
  words: "被骗 上当 忽悠 诱骗 隐瞒真相 虚假宣传 合同欺诈 凶宅 调表车 以假充真 套路"
  en: ["Can I cancel a contract I was tricked into?", "What if the seller lied to me?", "fraud misrepresentation deceit scam"]
149:
  ask: ["被中介骗了和卖家签的合同能撤销吗", "第三人欺诈的合同有效吗", "被借款人骗去做担保可以撤销吗", "合同对方不知道我被别人骗了还能撤销吗"]
  words: "中介欺骗 第三方 托儿 骗保 被人忽悠 知情 串通骗人 虚假鉴定"
  en: ["Can I cancel if a third party deceived me?", "What if the other side knew of the fraud?", "third-party fraud broker lied"]
150:
  ask: ["被逼着签的合同有效吗", "被人威胁写下的欠条怎么办", "受胁迫签的协议怎么撤销", "对方找人恐吓我签字算数吗", "以曝光隐私要挟签的赔偿协议能推翻吗"]
  words: "威胁 逼迫 强迫 恐吓 要挟 被迫签字 逼写借条 非自愿 暴力 强按手印"
  en: ["Is a contract signed under threat valid?", "Can I cancel an IOU I was forced to write?", "duress coercion intimidation blackmail"]
151:
  ask: ["什么是显失公平", "趁我急用钱低价买走房子能撤销吗", "工伤私了赔得太少可以反悔吗", "老人不懂被哄着高价买东西怎么办", "乘人之危签的合同有效吗"]
  words: "乘人之危 趁火打劫 不公平合同 天价 急需用钱 没经验 私了 赔偿过低 暴利 坐地起价"
  en: ["Can a grossly unfair contract be cancelled?", "What if they took advantage of my desperation?", "unconscionable bargain exploitation undue influence"]
152:
  ask: ["撤销合同的期限是多久", "发现被骗一年多了还能撤销合同吗", "重大误解要在多少天内起诉", "受胁迫的撤销权从什么时候算", "知道被骗还继续履行算放弃撤销权吗", "签约超过五年还能撤销吗"]
  words: "除斥期间 撤销期限 1年 90天 5年 过期 反悔期限 欺诈 可撤销合同 时效"
  en: ["How long do I have to cancel for fraud or mistake?", "When is the right to revoke lost?", "time limit rescission affirmation ninety days"]
153:
  ask: ["哪些合同是无效的", "违法的合同有效吗", "违背公序良俗的协议有效吗", "老公送给小三的钱能要回来吗", "花钱托关系办事的协议受保护吗", "赌债和代孕协议有法律效力吗", "买卖小产权房的合同有效吗", "违反强制性规定一定无效吗"]
  words: "合同无效 无效情形 违法合同 效力性规定 包养 婚外情赠与 请托 赌债 代孕 小产权房 分手费 无资质"
  en: ["Is an illegal contract void?", "Is a gift to a lover void as immoral?", "illegality public policy mandatory rules null and void"]
154:
  ask: ["什么是恶意串通", "两个人合伙签合同坑我怎么办", "丈夫和亲戚串通把房子转走有效吗", "卖家串通别人一房二卖能确认无效吗", "欠债人勾结他人转移财产的合同有效吗"]
  words: "勾结 合谋 串通 串标 转移财产 损害第三人 一房二卖 合同无效 联手 逃债"
  en: ["Is a deal made to cheat a third party valid?", "What is malicious collusion?", "conspiracy collusive transfer void"]
155:
  ask: ["无效合同从什么时候开始无效", "合同被撤销后以前的约定还算数吗", "合同无效还需要履行吗"]
  words: "自始无效 溯及力 当然无效 作废 一开始 不算数 视为没签 无效合同"
  en: ["Is a void contract void from the start?", "Does a revoked act bind anyone?", "void ab initio retroactive"]
156:
  ask: ["合同里一条无效整个合同都无效吗", "部分条款违法其他条款还有效吗", "什么是部分无效"]
  words: "个别条款 条款无效 其余条款 全部无效 可分性 超出部分 整份协议 一部无效"
  en: ["Does one invalid clause void the whole contract?", "Does the rest still stand?", "severability partial invalidity"]
157:
  ask: ["合同无效后已经付的钱能退吗", "合同被撤销有什么法律后果", "合同无效造成的损失谁承担", "东西没法退还了怎么办", "买农村房的合同无效，房款和装修损失怎么算", "双方都有错导致合同无效怎么分担"]
  words: "无效后果 返还财产 退款 退房 恢复原状 各自返还 过错赔偿 信赖利益 资金占用费 退钱"
  en: ["Do I get my money back if the contract is void?", "Who bears the loss when it is revoked?", "restitution consequences of invalidity refund"]
158:
  ask: ["什么是附条件的合同", "约定贷款批下来合同才生效可以吗", "条件没达成协议还有效吗", "附解除条件的合同什么时候失效", "说好考上大学就送房算数吗"]
  words: "附条件合同 停止条件 延缓条件 前提 条件达成 条件未满足 附条件赠与 如果就"
  en: ["Can a contract depend on a condition?", "What happens when the condition is met?", "condition precedent condition subsequent contingent"]
159:
  ask: ["对方故意不让合同条件实现怎么办", "为了不付钱故意拖着不验收算条件成就吗", "用不正当手段促成条件有效吗"]
  words: "恶意阻挠 拟制成就 故意拖延 做手脚 付款条件 人为制造 附条件合同 使坏"
  en: ["What if the other party blocks a condition?", "What if they engineer its fulfilment?", "prevention principle deemed fulfilment"]
160:
  ask: ["什么是附期限的合同", "可以约定合同到某一天才生效吗", "协议写的有效期到了就自动失效吗", "附期限和附条件有什么区别"]
  words: "始期 终期 有效期 生效日期 到期失效 截止日 附期限合同 指定日期"
  en: ["Can a contract start on a future date?", "Does it lapse on its end date?", "commencement date expiry fixed term"]
161:
  ask: ["可以委托别人代办事情吗", "哪些事不能找人代理", "结婚登记和立遗嘱能让人代办吗", "本人不到场可以找人代签合同吗"]
  words: "代办 代签 委托他人 本人到场 亲自办理 身份行为 代理范围 替我办"
  en: ["Can someone act on my behalf?", "What must be done in person?", "agency proxy personal acts"]
162:
  ask: ["代理人签的合同由谁承担责任", "我委托别人签的字对我有效吗", "受托代签合同的人自己要负责吗", "代理的法律后果归谁"]
  words: "代签 委托人 受托人 有权代理 直接代理 后果归属 授权范围 替人签字"
  en: ["Am I bound by what my agent signs?", "Is the agent personally liable?", "principal bound actual authority"]
163:
  ask: ["代理有哪几种", "委托代理和法定代理有什么区别", "代理权从哪里来"]
  words: "代理种类 意定代理 授权 监护人代理 律师代理 分类 代理权来源 指定代理"
  en: ["What types of agency are there?", "How does statutory agency differ from agency by agreement?", "kinds of agent authority"]
164:
  ask: ["代理人不尽责造成损失要赔吗", "代理人和对方串通坑我怎么办", "代办人吃回扣损害我的利益谁负责", "委托的人没把事办好能追责吗"]
  words: "失职 吃回扣 勾结 滥用代理权 办砸 内外串通 受托人 不作为"
  en: ["Is my agent liable for doing the job badly?", "What if my agent colludes with the other side?", "agent negligence kickback breach of duty"]
165:
  ask: ["授权委托书怎么写", "委托书要写明哪些内容", "委托书需要本人签字盖章吗", "委托书没写期限和权限行不行"]
  words: "委托书 授权书 格式 范本 全权委托 授权范围 委托期限 代办证明"
  en: ["What must a power of attorney contain?", "Who must sign it?", "letter of authorisation POA"]
166:
  ask: ["委托了两个代理人，一个人签字有效吗", "几个代理人要一起行使代理权吗", "什么是共同代理"]
  words: "共同代理 多个代理人 两名受托人 单独代理 一起签字 意见不一 分别授权 联名"
  en: ["Must several agents act together?", "Can one of two agents act alone?", "joint agents co-agents"]
167:
  ask: ["明知是违法的事还帮人代办要担责吗", "知道代理人违法操作却不制止有责任吗", "代理违法事项由谁承担责任"]
  words: "违法代理 代卖假货 明知 放任 默许 帮人办事 非法委托 共同担责"
  en: ["Is an agent liable for an unlawful task?", "Is a principal liable for not objecting?", "illegal agency joint and several"]
168:
  ask: ["受托卖房的人能把房子卖给自己吗", "一个人可以同时代理买卖双方吗", "什么是自己代理和双方代理", "代理人跟自己签的合同有效吗"]
  words: "自己代理 双方代理 自买自卖 利益冲突 两头代理 自我交易 效力待定 左手倒右手"
  en: ["Can my agent sell my property to themselves?", "Can one agent act for both sides?", "self-dealing dual agency conflict of interest"]
169:
  ask: ["代理人可以再委托别人去办吗", "转委托没经过我同意谁负责", "紧急情况下能转委托吗", "同意转委托后原代理人还担责吗"]
  words: "复代理 再代理 转托 次代理人 转手 另找人办 转授权 突发疾病"
  en: ["Can an agent delegate to someone else?", "Who is liable for a sub-agent?", "sub-agency delegation"]
170:
  ask: ["员工以公司名义签的合同公司要认吗", "业务员收了货款公司不认账怎么办", "项目经理签字的欠条由谁还", "公司说员工超出内部权限能不认吗", "什么是职务代理", "替公司签收货物个人要担责吗"]
  words: "职务代理 职务行为 员工签字 业务员 销售 项目经理 店长 经办人 采购员 内部规定"
  en: ["Is a company bound by its employee’s contract?", "Do internal limits on staff affect me?", "employee authority salesperson course of employment"]
171:
  ask: ["别人没经我同意以我名义签的合同有效吗", "什么是无权代理，后果谁承担", "代理人超出授权范围签约怎么办", "家人替我签字卖房我可以不认吗", "本人不追认时能找代签的人赔偿吗", "催告后多久不答复算拒绝追认", "明知他没有授权还签合同责任怎么分"]
  words: "无权代理 冒名 代签 擅自签字 没授权 越权代理 效力待定 冒用名义 不知情 被贷款"
  en: ["Am I bound by a contract signed without my authority?", "Can I sue the unauthorised agent?", "unauthorised agency ratification warranty of authority"]
172:
  ask: ["什么是表见代理", "离职员工拿着盖章合同来签约公司要负责吗", "我有理由相信他能代表公司，合同有效吗", "表见代理的构成要件有哪些", "挂靠人用项目部印章买材料公司要付款吗"]
  words: "表见代理 权利外观 公章 空白合同 介绍信 离职员工 项目部章 私刻印章 挂靠 善意无过失"
  en: ["Is a company bound by someone who seemed authorised?", "What is apparent agency?", "apparent authority ostensible authority estoppel"]
173:
  ask: ["委托代理什么时候终止", "授权委托可以取消吗", "委托人去世后委托书还有效吗", "代理人不想干了可以辞去吗"]
  words: "撤销委托 委托书失效 解除授权 委托到期 事情办完 收回授权 代理结束 公司注销"
  en: ["When does an agent’s authority end?", "Can I cancel a power of attorney?", "revoke authority agent resigns"]
174:
  ask: ["委托人死了代理人办的事还有效吗", "不知道委托人已去世签的合同算数吗", "房主去世后受托人还能继续过户吗", "公司注销后代理人的行为有效吗"]
  words: "委托人去世 死后代理 不知情 继承人认可 公证委托 办完为止 身故 继续办理"
  en: ["Are an agent’s acts valid after the principal dies?", "What if the agent did not know of the death?", "death of principal surviving authority"]
175:
  ask: ["法定代理什么时候终止", "孩子成年后父母还能代他签字吗", "法定代理人去世或失智后代理权还在吗"]
  words: "满十八岁 父母代理 监护人 代理权消灭 康复 长大 代理结束 成年子女"
  en: ["When does statutory agency end?", "Can parents still act for a child who turns eighteen?", "legal representative ceases majority"]
176:
  ask: ["什么是民事责任", "不履行民事义务有什么后果", "民事责任产生的依据是什么"]
  words: "法律责任 法定义务 约定义务 担责 责任依据 后果 概念 负责任"
  en: ["What is civil liability?", "Where do civil obligations come from?", "legal responsibility duties"]
177:
  ask: ["什么是按份责任", "几个人各自担责时比例怎么分", "分不清责任大小怎么赔", "按份责任要替别人赔吗"]
  words: "责任比例 分摊 各赔各的 平摊 均摊 主次责任 责任划分 多人担责"
  en: ["How is liability shared among several people?", "What if shares cannot be determined?", "several liability proportionate apportionment"]
178:
  ask: ["连带责任是什么意思", "承担连带责任可以只找一个人要全部赔偿吗", "我多赔的部分能向其他连带责任人追偿吗", "连带责任内部怎么分担", "什么情况下才承担连带责任"]
  words: "连带赔偿 连带清偿 全额赔 内部追偿 共同被告 垫付 分摊 追偿权 一起担责"
  en: ["What is joint and several liability?", "Can I recover from the others if I paid it all?", "contribution solidary liability"]
179:
  ask: ["承担民事责任的方式有哪些", "可以同时要求赔钱和道歉吗", "民事纠纷能要求对方做什么", "什么情况有惩罚性赔偿", "能起诉要求对方停止侵害公开道歉吗"]
  words: "责任形式 诉讼请求 道歉 赔钱 救济方式 责任种类 惩罚性 民事赔偿 并用"
  en: ["What remedies does civil law offer?", "Can I ask for both damages and an apology?", "remedies injunction damages apology punitive"]
180:
  ask: ["什么是不可抗力", "地震台风造成的损失要赔吗", "疫情算不可抗力吗", "不可抗力包括哪些情况", "暴雨天灾可以免责吗"]
  words: "天灾 自然灾害 地震 台风 洪水 暴雨 疫情 战争 免责事由 极端天气"
  en: ["What is force majeure?", "Am I liable for loss caused by a natural disaster?", "act of God earthquake flood pandemic"]
181:
  ask: ["正当防卫把人打伤要赔钱吗", "防卫过当要承担什么民事责任", "别人先动手我还手需要赔医药费吗", "打伤入室的小偷要赔吗"]
  words: "自卫 还手 防卫过当 反击 先动手 互殴 不法侵害 歹徒 医药费"
  en: ["Must I pay if I hurt someone in self-defence?", "What if I used excessive force?", "self-defence justifiable defence attacker"]
182:
  ask: ["紧急避险造成的损失谁赔", "为躲行人撞坏别人的车谁负责", "为救火砸了邻居的门要赔吗", "避险过当要担责吗", "躲洪水损坏他人财物要补偿吗"]
  words: "避让 躲避 避险过当 急打方向 破窗 逃生 救火 迫不得已 躲狗"
  en: ["Who pays for damage done to avoid a danger?", "What if the measure was excessive?", "necessity emergency swerve"]
183:
  ask: ["见义勇为受伤了谁来赔", "救人受伤可以找被救的人补偿吗", "帮人抓小偷被捅伤，凶手跑了怎么办", "下水救人溺亡家属能要补偿吗"]
  words: "见义勇为 救人受伤 舍己救人 被救者 抓小偷 牺牲 好人 劝架受伤 医疗费"
  en: ["Who compensates me if I am hurt helping someone?", "Must the rescued person pay?", "injured rescuer beneficiary compensation"]
184:
  ask: ["救人时把人弄伤了要赔吗", "做心肺复苏压断肋骨要负责吗", "扶摔倒的老人造成二次伤害要担责吗", "什么是好人条款"]
  words: "好人法 好人条款 见义勇为 急救 心肺复苏 扶老人 施救 好心办坏事 被讹 免责"
  en: ["Am I liable if I injure someone while rescuing them?", "Is there a Good Samaritan law?", "Good Samaritan first aid CPR immunity"]
185:
  ask: ["在网上侮辱烈士要承担什么责任", "恶搞英雄形象违法吗", "英烈的名誉受法律保护吗", "用烈士的名字头像做广告可以吗"]
  words: "英烈 诋毁 抹黑 恶搞 亵渎 革命先烈 公益诉讼 歪曲历史"
  en: ["Is insulting a martyr unlawful?", "Are heroes’ names and images protected?", "defaming heroes martyrs"]
186:
  ask: ["既违约又侵权该按哪个起诉", "违约责任和侵权责任可以同时主张吗", "坐车受伤是告违约还是告侵权", "什么是责任竞合"]
  words: "责任竞合 请求权竞合 加害给付 二选一 案由 择一 美容毁容 产品伤人"
  en: ["Should I sue in contract or in tort?", "Can I choose between the two claims?", "concurrent liability election of remedies"]
187:
  ask: ["坐了牢还要赔钱吗", "被拘留罚款后还用承担民事赔偿吗", "财产不够时先交罚金还是先赔受害人", "判刑后受害人还能要求民事赔偿吗"]
  words: "判刑 坐牢 罚款 罚金 拘留 民事赔偿优先 打了不罚 刑民 没收财产 责任聚合"
  en: ["Must an offender still pay damages after being punished?", "Do victims come before fines?", "criminal penalty civil compensation priority"]
188:
  ask: ["民事诉讼时效是几年", "欠钱超过三年还能起诉吗", "借条欠条的有效期是多久", "诉讼时效从什么时候开始计算", "十几年前的事还能打官司吗", "最长诉讼时效是多少年", "被人打伤或被拖欠货款多久之内要起诉", "没写还款日期的借条会过期吗"]
  words: "3年 20年 起诉期限 追诉期 过期 有效期 陈年旧账 欠条 借条 追讨期限 时效起算"
  en: ["How long do I have to sue?", "Can I still claim a debt after three years?", "statute of limitations limitation period time-barred deadline"]
189:
  ask: ["分期还款的诉讼时效从哪期开始算", "分期付款前几期超过三年还能要吗", "约定按月还钱的借款时效怎么算"]
  words: "分期付款 分期还款 按月还 末期 尾款 还款计划 每期 起算点"
  en: ["When does time run on an instalment debt?", "Is each instalment time-barred separately?", "instalments last payment limitation"]
190:
  ask: ["小时候被父母侵占的财产长大后还能起诉吗", "告监护人的诉讼时效从什么时候算", "被监护人向法定代理人索赔会过时效吗"]
  words: "起诉父母 监护人侵权 成年后 监护结束 侵占财产 时效起算 长大 更换监护人"
  en: ["When does time run on a claim against my guardian?", "Can I sue a parent once I grow up?", "ward’s claim limitation postponed"]
191:
  ask: ["小时候被性侵，成年后还能起诉索赔吗", "未成年人遭性侵的诉讼时效怎么算", "童年被猥亵多年后要赔偿过期了吗"]
  words: "猥亵 强奸 儿童性侵 幼女 童年 18岁 成年后起诉 时效起算"
  en: ["Can I sue as an adult for childhood sexual abuse?", "When does the limitation period start for abused children?", "child sexual abuse historic claim"]
192:
  ask: ["过了诉讼时效钱还能要回来吗", "超过时效的债务可以不还吗", "时效过了对方又答应还钱还能反悔吗", "还了过期的债能要求退回吗", "诉讼时效届满有什么后果"]
  words: "时效抗辩 自然债务 过期债务 胜诉权 重新确认 欠条过期 补签还款协议 超过三年"
  en: ["What happens when the limitation period has expired?", "Can I reclaim payment of a time-barred debt?", "limitation defence statute-barred waiver"]
193:
  ask: ["法院会主动审查诉讼时效吗", "被告没提时效过了法官会驳回吗", "时效抗辩必须自己提出吗"]
  words: "主动审查 释明 法官提醒 依职权 被告缺席 时效抗辩 过期起诉 未提出"
  en: ["Will the court raise limitation by itself?", "Must the defendant plead it?", "own motion plead time bar"]
194:
  ask: ["什么情况下诉讼时效中止", "时效快到时遇上疫情封控没法起诉怎么办", "被人控制无法起诉时效会暂停吗", "中止原因消除后还剩多长时间", "继承人还没确定时效怎么算"]
  words: "时效暂停 停止计算 6个月 封控 被拘禁 客观障碍 无法起诉 中止事由"
  en: ["When is the limitation period suspended?", "What if I could not sue in the last six months?", "tolling suspension pause"]
195:
  ask: ["什么情况下诉讼时效中断", "一直在催款时效会重新算吗", "微信催债能中断诉讼时效吗", "对方还了一部分钱时效怎么算", "欠条快过三年了怎么延长时效", "起诉后撤诉时效重新计算吗"]
  words: "催款 催收 催讨 律师函 重新起算 部分还款 承诺还款 对账 延续时效 聊天记录"
  en: ["Does demanding payment restart the limitation period?", "What interrupts limitation?", "acknowledgement of debt reset clock demand letter"]
196:
  ask: ["哪些请求不受诉讼时效限制", "追讨抚养费赡养费有时效吗", "房子被占了很多年还能要回吗", "要求排除妨碍会过诉讼时效吗"]
  words: "没有时效 不过期 随时起诉 物权请求权 拖欠抚养费 占房多年 时效例外 永久"
  en: ["Which claims are never time-barred?", "Is there a time limit on claiming child support?", "no limitation exempt claims maintenance"]
197:
  ask: ["可以约定延长或缩短诉讼时效吗", "借条写永久有效管用吗", "合同里写放弃时效抗辩有效吗"]
  words: "时效法定 约定时效 永久有效 长期有效 延长 缩短 事先放弃 强制性"
  en: ["Can we agree a different limitation period?", "Can limitation be waived in advance?", "contracting out extend shorten"]
198:
  ask: ["申请仲裁有时效限制吗", "仲裁时效是几年", "仲裁时效和诉讼时效一样吗"]
  words: "商事仲裁 仲裁期限 仲裁委 劳动仲裁 申请期限 过期 三年 参照"
  en: ["Is there a time limit for arbitration?", "Does the limitation period apply to arbitration?", "arbitral claim deadline"]
199:
  ask: ["什么是除斥期间", "除斥期间和诉讼时效有什么区别", "撤销权解除权的期限能中断延长吗", "除斥期间从什么时候起算"]
  words: "除斥期间 形成权 不变期间 权利失效 过期作废 行使期限 逾期 不能延长"
  en: ["Can the period for revoking or rescinding be extended?", "What is a preclusive period?", "cut-off peremptory period lapse"]
200:
  ask: ["法律上的期间按阳历还是农历算", "期间的计算单位有哪些", "合同里的年月日按什么历法"]
  words: "阳历 农历 阴历 日历 时间单位 期限计算 自然日 历法"
  en: ["Which calendar is used for legal periods?", "In what units is time counted?", "Gregorian lunar calendar"]
