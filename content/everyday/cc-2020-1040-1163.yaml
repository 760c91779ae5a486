# Everyday questions and words for articles 1040 to 1163 of the Civil Code: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1040:
  ask: ["婚姻家庭编管哪些事", "民法典里婚姻家庭编的适用范围是什么", "家事纠纷适用民法典哪一部分"]
  words: "婚姻法 家事 家庭纠纷 适用范围 调整对象 亲属法 夫妻关系 家庭关系"
  en: ["What does the Book on Marriage and Family cover?", "Which part of the Code holds family law?", "family law scope matrimonial"]
1041:
  ask: ["我国的婚姻制度是什么", "婚姻法的基本原则有哪些", "一夫一妻制有法律依据吗", "婚姻自由包括什么"]
  words: "基本原则 结婚自由 离婚自由 一夫多妻 妇女权益 弱势群体 性别平等 同性婚姻"
  en: ["What are the basic principles of marriage law?", "Is monogamy required in China?", "freedom of marriage monogamy gender equality"]
1042:
  ask: ["女方家索要高额彩礼合法吗", "父母包办婚姻违法吗", "已婚的人和别人同居违法吗", "家暴是违法行为吗", "有配偶又和别人结婚算什么", "虐待遗弃家里老人法律禁止吗", "彩礼能要求退还吗"]
  words: "彩礼 天价彩礼 家暴 打老婆 包二奶 小三 婚外同居 逼婚 买媳妇 骗婚 重婚罪"
  en: ["Is demanding a bride price legal?", "Are bigamy and domestic violence prohibited?", "arranged marriage dowry betrothal gifts abuse mistress desertion"]
1043:
  ask: ["夫妻之间有忠实义务吗", "婚内出轨违反法律吗", "夫妻忠诚协议有依据吗", "法律对家风有什么要求"]
  words: "出轨 忠诚协议 婚外情 不忠 外遇 家风 孝顺 家庭和睦 精神出轨"
  en: ["Do spouses have a legal duty to be faithful?", "What does the law say about family values?", "fidelity loyalty adultery cheating respect"]
1044:
  ask: ["收养孩子要遵循什么原则", "送养孩子收钱算买卖吗", "花钱抱养一个孩子合法吗", "以领养名义卖孩子会怎样"]
  words: "领养 抱养 卖孩子 买孩子 拐卖 营养费 有偿送养 儿童利益最大化"
  en: ["Is it legal to pay for an adoption?", "What principle governs adoption?", "child trafficking baby selling best interests"]
1045:
  ask: ["近亲属包括哪些人", "家庭成员的范围是什么", "叔叔舅舅表兄妹算近亲属吗", "公婆、儿媳、女婿算不算近亲属", "法律上亲属分哪几类"]
  words: "直系亲属 家属 亲戚 家人 爷爷奶奶 外公外婆 岳父母 旁系 侄子 姻亲"
  en: ["Who counts as a close relative?", "Are in-laws family members?", "next of kin relatives by blood or marriage immediate family"]
1046:
  ask: ["父母不同意，我们能结婚吗", "被家里逼着结婚怎么办", "结婚必须双方自愿吗", "单位或家人能干涉我和谁结婚吗"]
  words: "逼婚 催婚 父母反对 强迫结婚 婚姻自主 扣户口本 阻挠 结婚条件"
  en: ["Can my parents stop me from marrying?", "Must both people consent to a marriage?", "forced marriage free will parental consent"]
1047:
  ask: ["法定结婚年龄是多少", "男女多大可以领结婚证", "18岁可以结婚吗", "结婚年龄按周岁还是虚岁算"]
  words: "法定婚龄 几岁结婚 22岁 20岁 早婚 领证年龄 虚岁 晚婚 结婚条件"
  en: ["What is the legal age to marry?", "Can I marry at eighteen?", "minimum marriageable age underage marriage"]
1048:
  ask: ["表兄妹可以结婚吗", "哪些亲属之间禁止结婚", "三代以内旁系血亲怎么算", "近亲不生孩子能领证吗"]
  words: "近亲结婚 表哥表妹 堂兄妹 血缘关系 叔侄 禁婚亲 三代 远房亲戚 结婚条件"
  en: ["Can cousins marry?", "Which relatives are forbidden to marry?", "consanguinity prohibited degrees incest"]
1049:
  ask: ["只办酒席没领证算夫妻吗", "结婚登记可以让别人代办吗", "怎么办理结婚证", "同居多年算事实婚姻吗", "没登记的可以补办结婚证吗", "婚姻关系从什么时候确立"]
  words: "领证 民政局 摆酒 婚礼 事实婚姻 同居 补办 代领 结婚手续 合法夫妻"
  en: ["Are we married if we had a wedding but never registered?", "Must both of us attend to register a marriage?", "marriage certificate licence common-law marriage cohabitation"]
1050:
  ask: ["上门女婿算女方家庭成员吗", "入赘有法律依据吗", "结婚后女方必须到男方家生活吗", "婚后可以约定落户到哪一家吗"]
  words: "入赘 上门女婿 倒插门 招婿 嫁入 婆家 娘家 落户"
  en: ["Can a husband join his wife’s family?", "Must a wife become a member of her husband’s household?", "live-in son-in-law household membership"]
1051:
  ask: ["哪些情况下婚姻无效", "没到年龄领的结婚证有效吗", "对方已婚又和我登记，婚姻有效吗", "近亲已经领了证怎么办", "假结婚或婚前有病算无效婚姻吗", "怎样确认婚姻无效"]
  words: "无效婚姻 重婚 近亲结婚 未达婚龄 改年龄 表兄妹 假结婚 宣告无效 结婚证作废"
  en: ["When is a marriage void?", "Is a bigamous or underage marriage valid?", "nullity invalid marriage bigamy"]
1052:
  ask: ["被威胁领了结婚证能撤销吗", "受胁迫结婚多久内可以申请撤销", "被拐卖关起来被迫结婚怎么办", "撤销婚姻去法院还是民政局", "什么是可撤销婚姻"]
  words: "逼婚 被迫结婚 威胁 恐吓 拐卖 可撤销婚姻 非法拘禁 一年 强迫领证"
  en: ["Can I annul a marriage I was forced into?", "How long do I have to annul for coercion?", "duress annulment voidable forced marriage"]
1053:
  ask: ["婚前隐瞒精神病，婚后能撤销婚姻吗", "结婚前有重病必须告诉对方吗", "婚后发现对方有艾滋病怎么办", "隐瞒病史撤销婚姻的期限多久", "有重大疾病可以结婚吗", "哪些婚姻可以撤销"]
  words: "隐瞒病情 精神病 艾滋病 遗传病 传染病 婚检 骗婚 可撤销婚姻 不孕不育 病史"
  en: ["Can I annul if my spouse hid a serious illness?", "Must I disclose a disease before marrying?", "annulment concealed illness HIV mental disorder"]
1054:
  ask: ["婚姻被认定无效后财产怎么分", "婚姻撤销后孩子归谁抚养", "被骗重婚可以要求赔偿吗", "婚姻撤销后算未婚还是离异", "无效婚姻有什么法律后果", "重婚期间买的房原配有份吗"]
  words: "无效婚姻 同居财产 自始无效 被重婚 原配 无过错方赔偿 未婚 孩子抚养 撤销后果"
  en: ["How is property divided after an annulment?", "Can the innocent party to a void marriage claim damages?", "effects of nullity cohabitation property children"]
1055:
  ask: ["夫妻在家里地位平等吗", "不挣钱的一方在家就没有发言权吗", "家里的事只能丈夫说了算吗"]
  words: "男女平等 家庭地位 大男子主义 一家之主 话语权 全职太太 男尊女卑 平等权利"
  en: ["Are husband and wife equal in law?", "Does the earning spouse have more say?", "equality of spouses status"]
1056:
  ask: ["结婚后女方要改随夫姓吗", "入赘必须改姓吗", "婚后能保留自己的名字吗"]
  words: "冠夫姓 改姓 改名 上门女婿 入赘 夫妻姓名权 随妻姓 婚后姓氏"
  en: ["Must I take my spouse’s surname?", "Can I keep my own name after marriage?", "maiden name married name"]
1057:
  ask: ["老公不让我出去工作合法吗", "配偶能限制我社交吗", "妻子不许我考研读书怎么办", "婚后有工作和学习的自由吗"]
  words: "不让上班 限制社交 控制 全职太太 逼辞职 不让出门 夫妻人身自由 进修"
  en: ["Can my husband forbid me to work?", "May a spouse restrict my studies or social life?", "controlling spouse freedom career"]
1058:
  ask: ["带孩子只是妈妈的责任吗", "没离婚，一方不管孩子怎么办", "分居时对方把孩子藏起来不让见合法吗", "父母双方对孩子的抚养权平等吗"]
  words: "丧偶式育儿 共同亲权 不管孩子 抢孩子 藏孩子 分居 婚内抚养 监护权 共同抚养"
  en: ["Do both parents have equal rights over a child?", "Must both spouses share in raising the children?", "joint parental responsibility upbringing"]
1059:
  ask: ["我生病了老公不管不给钱怎么办", "没离婚可以向配偶要生活费吗", "夫妻之间有扶养义务吗", "妻子瘫痪丈夫能不照顾吗", "没有收入能起诉配偶要扶养费吗"]
  words: "生活费 医药费 配偶生病 不给钱 遗弃 老伴 婚内扶养 照顾 没有收入"
  en: ["Must my spouse support me when I am ill?", "Can I claim maintenance without divorcing?", "spousal support maintenance during marriage"]
1060:
  ask: ["妻子一个人买家电，丈夫可以不认吗", "什么是日常家事代理权", "一方为家用签的合同对另一方有效吗", "夫妻约定花钱要双方同意，能对抗商家吗"]
  words: "家事代理 日常开支 买菜 家用 单方购物 配偶不知情 赊账 家庭消费"
  en: ["Is one spouse bound by the other’s household purchases?", "Can a private spending limit be raised against a shop?", "agency of necessity daily needs family expenses"]
1061:
  ask: ["丈夫去世妻子有继承权吗", "夫妻可以互相继承遗产吗", "再婚老伴能继承我的财产吗", "离婚诉讼期间一方死亡，另一方还能继承吗"]
  words: "配偶继承权 老伴 丧偶 遗孀 再婚配偶 亡夫 亡妻 同居继承"
  en: ["Can a wife inherit from her husband?", "Do spouses have a right to each other’s estate?", "widow widower surviving spouse inheritance"]
1062:
  ask: ["哪些财产属于夫妻共同财产", "婚后工资存款是共同的吗", "婚后继承的遗产配偶有份吗", "婚后买房只写一个人名字算共同财产吗", "老公私自把钱给小三能要回吗", "婚后炒股做生意赚的钱归谁", "婚后父母赠与的钱算两个人的吗", "一方能擅自处理共同财产吗"]
  words: "婚后财产 婚内财产 存款 房产 股票 股权 公积金 稿费 私房钱 婚后买房 平等处分 收入"
  en: ["What counts as community property?", "Is my salary or inheritance shared with my spouse?", "marital matrimonial assets joint property earnings"]
1063:
  ask: ["哪些财产属于夫妻一方个人财产", "婚前买的房子离婚要分吗", "婚前存款结婚多年会变成共同财产吗", "车祸赔偿金配偶能分吗", "父母指明只给我的房子算个人的吗", "首饰衣服和嫁妆归谁", "工伤赔偿是个人财产吗"]
  words: "婚前财产 婚前房产 全款买房 嫁妆 陪嫁 首饰 伤残赔偿金 单独赠与 特有财产 婚前存款"
  en: ["What is a spouse’s separate property?", "Is a house I bought before marriage shared on divorce?", "premarital assets personal injury award non-marital"]
1064:
  ask: ["老公在外借的钱我要还吗", "哪些属于夫妻共同债务", "配偶赌博欠的债算共同债务吗", "我没签字不知情的贷款要承担吗", "债主怎么证明是夫妻共债", "一方做生意欠的钱另一方有责任吗", "妻子的网贷信用卡丈夫要还吗"]
  words: "共债共签 个人债务 被负债 赌债 网贷 信用卡 不知情 经营负债 婚内借款 夫债妻还"
  en: ["Am I liable for my spouse’s debts?", "What makes a debt a joint marital debt?", "community debt co-signed gambling loan household"]
1065:
  ask: ["婚前财产协议有效吗", "婚内财产协议需要公证吗", "夫妻可以约定AA制各管各的钱吗", "口头约定财产归谁算数吗", "约定财产各自所有后，一方的债另一方要还吗", "协议写房子归妻子有法律效力吗"]
  words: "婚前协议 婚内协议 财产约定 AA制 分别财产制 约定财产制 财产公证 各归各 书面协议"
  en: ["Is a prenuptial agreement valid?", "Can spouses agree to keep their property separate?", "prenup postnuptial marital property agreement"]
1066:
  ask: ["不离婚可以分割夫妻财产吗", "老公转移挥霍财产，我不想离婚怎么办", "我父母重病配偶不肯出钱怎么办", "婚内析产需要什么条件", "对方大额打赏主播能婚内分财产吗"]
  words: "婚内析产 婚内分割 不离婚 转移财产 败家 打赏 父母治病 假债务 分家产"
  en: ["Can I divide our property without divorcing?", "What if my spouse refuses to pay for my parent’s treatment?", "partition during marriage squandering hiding assets"]
1067:
  ask: ["子女不赡养老人怎么办", "父母可以起诉子女要赡养费吗", "爸爸不给抚养费孩子能起诉吗", "成年上大学了还能向父母要生活费吗", "父母没养过我，我还要赡养吗", "出嫁的女儿有赡养义务吗", "没离婚能要孩子的抚养费吗", "断绝父子关系后还要养老吗"]
  words: "养老 不孝 养老钱 生活费 啃老 不养孩子 断绝关系 老人 儿女 医药费 赡养纠纷"
  en: ["Must adult children support their parents?", "Can a child sue a parent for maintenance?", "child support elderly care filial duty"]
1068:
  ask: ["父母有管教孩子的义务吗", "孩子闯祸家长要负责吗", "家长对未成年子女放任不管违法吗", "小孩弄坏别人东西父母赔不赔"]
  words: "管教 熊孩子 家长责任 家庭教育 闯祸 放任不管 亲权 监护"
  en: ["Must parents educate and protect their children?", "Are parents answerable when their child causes harm?", "parental responsibility discipline minor"]
1069:
  ask: ["子女能阻止父母再婚吗", "母亲改嫁后我还要赡养她吗", "父母离婚后子女可以不养其中一方吗", "儿女以不养老威胁老人不许找老伴怎么办"]
  words: "老人再婚 黄昏恋 找老伴 改嫁 子女反对 不养老 干涉婚姻 父母离异"
  en: ["Can children stop a parent from remarrying?", "Must I still support a parent who has remarried?", "elderly remarriage interference filial support"]
1070:
  ask: ["子女有权继承父母的遗产吗", "孩子去世父母能继承吗", "父母离婚后我还能继承父亲的财产吗", "断绝关系后还有继承权吗"]
  words: "子承父业 儿女继承 白发人送黑发人 亲生子女 父母遗产 相互继承 断绝关系 继承资格"
  en: ["Do children inherit from their parents?", "Can parents inherit from a child?", "mutual inheritance parent child heir"]
1071:
  ask: ["私生子有和婚生子一样的权利吗", "没结婚生的孩子，男方要给抚养费吗", "未婚生子对方不认不管怎么办", "非婚生子女能继承财产吗", "同居分手后孩子的抚养费谁出"]
  words: "私生子 私生女 未婚生子 未婚妈妈 婚外生子 没领证 同居生子 亲生父亲 上户口"
  en: ["Do children born outside marriage have equal rights?", "Must an unmarried father pay child support?", "illegitimate out of wedlock single mother maintenance"]
1072:
  ask: ["继子女要赡养继父母吗", "继父对继子有抚养义务吗", "后妈虐待孩子怎么办", "继父母和继子女什么时候形成抚养关系", "再婚带来的孩子和亲生的权利一样吗"]
  words: "后妈 后爸 继子 继女 再婚家庭 重组家庭 拟制血亲 抚养关系 带孩子再婚"
  en: ["Must a stepchild support a step-parent?", "What rights arise between step-parents and stepchildren?", "stepfather stepmother blended family"]
1073:
  ask: ["发现孩子不是亲生的怎么办", "怎么起诉确认亲子关系", "成年子女能起诉认亲生父亲吗", "男方不认孩子，能要求亲子鉴定吗", "谁有权提起否认亲子关系之诉"]
  words: "亲子鉴定 DNA 非亲生 认亲 生父 抱错 欺诈性抚养 血缘 不认孩子"
  en: ["How do I challenge paternity?", "Can an adult child sue to establish parentage?", "DNA test paternity suit biological father"]
1074:
  ask: ["爷爷奶奶有义务抚养孙子吗", "孙子要赡养爷爷奶奶吗", "父母去世了孩子由外公外婆养吗", "老人帮忙带孙子是法定义务吗", "什么情况下外孙要给外婆养老"]
  words: "爷爷奶奶 外公外婆 姥姥 隔代抚养 隔代赡养 带孙费 孙子 孙女 祖孙"
  en: ["Must grandparents raise a grandchild?", "When must grandchildren support grandparents?", "grandparent orphan maintenance"]
1075:
  ask: ["哥哥姐姐有义务养弟弟妹妹吗", "父母生二胎养不起，要我养吗", "被姐姐带大的弟弟要给她养老吗", "兄弟姐妹之间有扶养义务吗"]
  words: "哥哥 姐姐 弟弟 妹妹 二胎 扶弟魔 手足 父母双亡 养弟弟"
  en: ["Must I support my younger brother or sister?", "Do I owe support to the sibling who raised me?", "siblings maintenance elder brother"]
1076:
  ask: ["协议离婚怎么办理", "离婚协议书要写哪些内容", "双方都同意离婚需要什么手续", "离婚可以委托别人代办吗", "离婚必须两个人都到场吗", "口头的离婚协议行吗"]
  words: "协议离婚 离婚协议书 民政局 和平离婚 离婚手续 离婚流程 登记离婚 假离婚 本人到场"
  en: ["How do we divorce by agreement?", "What must a divorce agreement contain?", "uncontested mutual consent divorce settlement registry"]
1077:
  ask: ["离婚冷静期是多少天", "冷静期内一方反悔怎么办", "冷静期过后不去领证会自动离婚吗", "申请离婚后多久能拿离婚证", "起诉离婚也有冷静期吗", "怎么撤回离婚申请"]
  words: "冷静期 30天 一个月 反悔 民政局 自动离婚 过期未领 协议离婚 领离婚证"
  en: ["What is the divorce cooling-off period?", "Can one of us withdraw a divorce application?", "thirty days waiting period change of mind"]
1078:
  ask: ["民政局在什么条件下发离婚证", "财产孩子没谈好能登记离婚吗", "办离婚时登记机关审查什么", "民政局可以不给办离婚吗"]
  words: "民政局 离婚证 审查 不予登记 协议离婚条件 发证 没谈妥 领证"
  en: ["When will the registry issue a divorce certificate?", "Can we register a divorce without agreeing on children and property?", "divorce registration review conditions"]
1079:
  ask: ["对方不同意离婚怎么办", "起诉离婚法院什么情况下会判离", "分居两年能自动离婚吗", "第一次没判离，第二次起诉会离吗", "老公家暴、赌博可以起诉离婚吗", "配偶失踪找不到人怎么离婚", "怎样认定夫妻感情破裂", "离婚诉讼必须先调解吗"]
  words: "起诉离婚 诉讼离婚 单方离婚 判离 分居 家暴 出轨 二次起诉 不肯离 法定离婚理由 感情不和"
  en: ["How do I divorce if my spouse refuses?", "On what grounds will a court grant divorce?", "contested divorce irretrievable breakdown separation two years"]
1080:
  ask: ["婚姻关系什么时候正式解除", "法院判离后还要领离婚证吗", "签了离婚协议没登记算离婚吗", "离婚判决书下来多久可以再婚", "离婚调解书和离婚证效力一样吗"]
  words: "离婚生效 正式离婚 离婚证 判决生效 调解书 再婚时间 恢复单身 上诉期"
  en: ["When is a divorce final?", "Do I need a certificate after a court divorce?", "decree absolute dissolution effective date"]
1081:
  ask: ["军人不同意，军嫂能离婚吗", "军婚怎么离", "现役军人出轨家暴，配偶可以离婚吗", "和当兵的离婚有什么特殊规定"]
  words: "军婚 军嫂 当兵 部队 军官 军婚保护 军属 士兵"
  en: ["Can I divorce a serving soldier without consent?", "What if the service member is seriously at fault?", "military marriage armed forces spouse"]
1082:
  ask: ["怀孕期间男方可以提离婚吗", "哺乳期能离婚吗", "流产后多久丈夫才能起诉离婚", "孕期女方自己可以提出离婚吗", "孩子不是自己的，男方在孕期能起诉吗"]
  words: "孕期 哺乳期 产后 流产 堕胎 坐月子 孩子未满一岁 孕妇 引产"
  en: ["Can a husband file for divorce while his wife is pregnant?", "How long after birth or miscarriage must he wait?", "pregnancy childbirth abortion restriction"]
1083:
  ask: ["离婚后想复婚怎么办手续", "离婚后又住在一起算复婚吗", "复婚需要重新领证吗", "复婚有时间限制吗"]
  words: "复婚 和好 复合 前夫 前妻 重新领证 离婚不离家 破镜重圆"
  en: ["How do we remarry each other after divorce?", "Does living together again restore our marriage?", "remarriage reconciliation ex-spouse"]
1084:
  ask: ["离婚后孩子判给谁", "两岁以下的孩子一定归妈妈吗", "怎么争取孩子的抚养权", "孩子满八岁可以自己选跟谁吗", "离婚后没带孩子的一方还是监护人吗", "两个孩子离婚时怎么分", "抚养权可以变更吗"]
  words: "抚养权 孩子归谁 争孩子 监护权 哺乳期 8岁 2岁 跟谁生活 变更抚养权 判给女方"
  en: ["Who gets custody after divorce?", "Can a child of eight choose which parent to live with?", "child custody residence best interests under two"]
1085:
  ask: ["离婚后抚养费给多少", "前夫不给孩子抚养费怎么办", "抚养费不够用可以要求增加吗", "抚养费要付到孩子几岁", "离婚协议说不要抚养费，以后还能要吗", "孩子生病上学的费用对方要分担吗"]
  words: "抚养费标准 生活费 学费 医疗费 增加抚养费 拖欠抚养费 前夫 前妻 每月 一次性支付"
  en: ["How much child support is due after divorce?", "Can child support be increased later?", "child maintenance payments variation"]
1086:
  ask: ["离婚后对方不让我看孩子怎么办", "探视权多久一次", "什么情况下可以中止探望", "不给抚养费就能不让见孩子吗", "探望孩子的时间和方式怎么定", "爷爷奶奶有探望权吗"]
  words: "探视权 探望权 看孩子 不让见 接孩子 过夜 寒暑假 拒绝探视 前妻"
  en: ["What if my ex will not let me see our child?", "When can visitation be suspended?", "access contact visiting rights"]
1087:
  ask: ["离婚时财产怎么分", "离婚房子归谁", "出轨的一方会少分财产或净身出户吗", "离婚分财产一定是一人一半吗", "农村妇女离婚后承包地还有份吗", "财产分割谈不拢法院怎么判", "离婚时车子存款如何分割"]
  words: "财产分割 分家产 净身出户 平分 房产分割 存款 车辆 过错方少分 照顾女方 承包地"
  en: ["How is property divided on divorce?", "Does the spouse at fault get less?", "division of marital assets house financial settlement"]
1088:
  ask: ["全职太太离婚能要家务补偿吗", "多年带孩子照顾公婆，离婚有补偿吗", "家务劳动补偿怎么算", "离婚经济补偿的条件是什么", "为支持对方事业辞职，离婚能补偿吗"]
  words: "家务补偿 全职妈妈 家庭主妇 全职太太 经济补偿 带孩子 伺候老人 家务劳动 青春损失费"
  en: ["Can a homemaker get compensation on divorce?", "Is housework and childcare paid for when we divorce?", "stay-at-home housewife domestic labour"]
1089:
  ask: ["离婚时共同债务怎么分", "离婚后房贷和欠款谁来还", "财产不够还债，离婚时怎么处理", "离婚了还要还婚内一起借的钱吗", "离婚协议约定债务归一方可以吗"]
  words: "债务分割 离婚欠债 房贷 外债 共同还债 离婚逃债 债务承担 贷款"
  en: ["Who pays joint debts on divorce?", "What if our assets do not cover our debts when we divorce?", "marital debt division mortgage repayment"]
1090:
  ask: ["离婚后没房住没收入能让对方帮助吗", "什么是离婚经济帮助", "有病没工作，离婚时可以要生活费吗", "离婚后还要给前妻钱养她吗"]
  words: "经济帮助 离婚生活费 无房可住 没有收入 残疾 重病 困难补助 前妻赡养费"
  en: ["Can I get financial help if divorce leaves me in hardship?", "Is there alimony in China?", "alimony spousal maintenance financial assistance"]
1091:
  ask: ["老公出轨，离婚时能要赔偿吗", "被家暴离婚可以要求对方赔钱吗", "哪些情况可以请求离婚损害赔偿", "对方和小三同居生子能要精神损失费吗", "离婚时过错方要承担什么责任", "双方都有过错还能索赔吗", "因对方重婚离婚怎么索赔"]
  words: "出轨 小三 婚外情 家暴 过错方 离婚赔偿 精神损失费 净身出户 外遇 私生子"
  en: ["Can I get compensation if my spouse cheated?", "Can I claim damages for domestic violence when divorcing?", "adultery affair domestic abuse fault divorce damages"]
1092:
  ask: ["离婚前对方转移财产怎么办", "离婚后发现前夫隐瞒了存款还能分吗", "伪造债务想多分财产有什么后果", "偷偷卖掉共同房产离婚时会少分吗", "离婚后可以重新分割财产吗", "对方把钱挥霍光了离婚怎么算"]
  words: "转移财产 隐匿财产 藏钱 假债务 假借条 少分不分 重新分割 离婚后财产纠纷 私自卖房 打赏"
  en: ["What if my spouse hides assets in a divorce?", "Can I reopen the division after finding concealed property?", "dissipation concealment fake debts smaller share"]
1093:
  ask: ["什么样的孩子可以被收养", "捡到的弃婴能收养吗", "超过14岁还能被收养吗", "父母健在的孩子可以被领养吗", "成年人能被收养吗"]
  words: "领养 弃婴 孤儿 被收养人条件 捡来的孩子 抱养 养不起 流浪儿童"
  en: ["Which children can be adopted?", "Can an abandoned baby be adopted?", "adoptee eligibility orphan foundling"]
1094:
  ask: ["谁有资格送养孩子", "养不起孩子可以送人吗", "福利院可以把孩子送养吗", "送养人需要什么条件"]
  words: "送孩子 福利院 孤儿院 养不起 送人 送养资格 亲生父母 领养渠道"
  en: ["Who may place a child for adoption?", "Can parents who cannot cope give up a child?", "orphanage welfare institution relinquish birth parents"]
1095:
  ask: ["父母都是精神病人，孩子能送养吗", "父母没有行为能力时谁能送养孩子", "爷爷作为监护人能把智障父母的孩子送人吗", "父母可能伤害孩子时可以送养吗"]
  words: "精神病父母 智力障碍 痴呆 监护人送养 危害孩子 无行为能力 领养 双方患病"
  en: ["Can a child of mentally incapable parents be adopted?", "When may a guardian place a child whose parents are alive?", "parents lack capacity serious harm guardian"]
1096:
  ask: ["送养孤儿需要谁同意", "爷爷奶奶不同意送养孤儿怎么办", "监护人不想养孤儿又送不了怎么办", "叔叔能自己决定把孤儿送人吗"]
  words: "孤儿 父母双亡 祖父母同意 更换监护人 送人 领养 兄姐 亲属反对"
  en: ["Whose consent is needed to place an orphan for adoption?", "What if the grandparents object to an orphan’s adoption?", "guardian orphan consent replacement"]
1097:
  ask: ["送养孩子需要父母双方同意吗", "离婚后一方能私自把孩子送人吗", "找不到孩子父亲，母亲能单独送养吗", "未婚妈妈可以自己送养孩子吗"]
  words: "单方送养 私自送人 未婚妈妈 生父不明 下落不明 双方同意 亲生父母 领养"
  en: ["Must both birth parents agree to adoption?", "Can a mother alone place a child if the father is unknown?", "birth parent consent single mother missing"]
1098:
  ask: ["收养孩子需要什么条件", "已经有一个孩子还能领养吗", "多大年龄才可以收养", "单身可以领养孩子吗", "有犯罪记录或疾病能收养吗", "收养人要有经济能力吗"]
  words: "领养条件 收养资格 30岁 单身领养 无犯罪记录 抱养 不孕 失独 经济能力"
  en: ["What are the requirements to adopt?", "How old must I be to adopt a child?", "adoptive parent eligibility thirty criminal record"]
1099:
  ask: ["可以过继兄弟姐妹的孩子吗", "收养侄子外甥有什么放宽条件", "华侨回国收养亲戚的孩子有限制吗", "收养亲戚孩子需要他父母困难吗"]
  words: "过继 侄子 侄女 外甥 亲戚孩子 近亲收养 华侨 堂表亲 领养"
  en: ["Can I adopt my niece or nephew?", "Are the rules relaxed for overseas Chinese adopting a relative?", "kinship adoption relative’s child"]
1100:
  ask: ["最多可以收养几个孩子", "有亲生孩子还能收养几个", "收养孤儿或残疾儿童有人数限制吗", "没有孩子能领养两个吗"]
  words: "领养几个 收养数量 名额 两个孩子 福利院 残疾儿童 弃婴 二孩"
  en: ["How many children may I adopt?", "Does the limit apply to orphans or disabled children?", "number of adoptions limit"]
1101:
  ask: ["结了婚的人可以单方收养孩子吗", "配偶不同意能领养吗", "收养必须夫妻一起办吗"]
  words: "夫妻共同领养 单方收养 配偶反对 已婚 老公不同意 一起办理 抱养 双方同意"
  en: ["Can a married person adopt alone?", "Does my spouse have to join in an adoption?", "joint adoption couple"]
1102:
  ask: ["单身男性能收养女孩吗", "单身收养异性孩子要差多少岁", "未婚女性领养男孩有年龄要求吗", "离异的人收养异性子女有什么限制"]
  words: "单身领养 年龄差 40岁 单身男子 养女 未婚 离异 丧偶"
  en: ["Can a single man adopt a girl?", "What age gap is needed for a single adopter?", "forty years opposite sex unmarried adopter"]
1103:
  ask: ["继父可以收养继子吗", "收养再婚配偶的孩子需要亲生父亲同意吗", "后妈收养继女要满足一般条件吗", "怎么把继子女变成养子女"]
  words: "后爸 后妈 再婚 继子 继女 重组家庭 领养 亲生父母同意"
  en: ["Can I adopt my stepchild?", "Is the birth parent’s consent needed for a step-parent adoption?", "stepfather stepmother second marriage adoption"]
1104:
  ask: ["收养孩子需要孩子本人同意吗", "几岁的孩子被收养要问他意见", "可以强迫别人送养吗", "十岁孩子不愿意被领养怎么办"]
  words: "孩子意愿 8岁 本人同意 自愿收养 强迫送养 领养 不愿意 收养合意"
  en: ["Must a child consent to being adopted?", "Does adoption have to be voluntary on both sides?", "child’s consent age eight"]
1105:
  ask: ["收养孩子要办什么手续", "没办收养登记，收养关系成立吗", "领养去哪个部门登记", "收养必须公证或签协议吗", "收养弃婴要先公告吗", "什么是收养评估"]
  words: "收养证 领养手续 民政局 事实收养 私下抱养 收养流程 收养公证 家庭评估 未登记"
  en: ["How do I register an adoption?", "Is an unregistered adoption valid?", "adoption procedure civil affairs notarisation home study"]
1106:
  ask: ["收养的孩子怎么上户口", "领养后去哪里办落户", "派出所可以不给养子女登记户口吗", "有收养证就能迁户口吗"]
  words: "上户口 落户 派出所 户籍 黑户 迁户口 领养 收养证"
  en: ["How does an adopted child get household registration?", "Must the police register an adoptee’s hukou?", "hukou residence registration"]
1107:
  ask: ["帮亲戚养孩子算收养吗", "寄养和收养有什么区别", "朋友的孤儿我可以代为抚养吗", "孩子寄养在姑姑家，和亲生父母关系变吗"]
  words: "寄养 代养 亲戚抚养 托养 姑姑 舅舅 朋友的孩子 不算收养"
  en: ["Is raising a relative’s child an adoption?", "Can friends bring up an orphan without adopting?", "fostering kinship care"]
1108:
  ask: ["儿子去世，儿媳要把孙子送人怎么办", "爷爷奶奶有优先抚养权吗", "丧偶后送养孩子要问公婆吗", "女儿死后女婿送养外孙，外公外婆能要来养吗"]
  words: "爷爷奶奶 外公外婆 丧偶 儿媳 女婿 孙子送人 优先抚养权 公婆"
  en: ["Can grandparents stop a widow giving up their grandchild?", "Who has priority to raise a child after one parent dies?", "grandparents’ priority widowed parent adoption"]
1109:
  ask: ["外国人可以收养中国孩子吗", "涉外收养要什么材料", "外籍人士收养去哪里登记", "外国收养人的证明需要使领馆认证吗"]
  words: "涉外收养 跨国领养 外籍 领事认证 省民政厅 美国人 国际收养 证明材料"
  en: ["Can a foreigner adopt a child in China?", "What papers does a foreign adopter need?", "intercountry international adoption legalisation"]
1110:
  ask: ["邻居把孩子是抱养的说出去违法吗", "可以要求对收养的事保密吗", "别人能告诉孩子他的身世吗"]
  words: "身世 抱养 保密 说漏 不是亲生 领养隐私 泄密 寻亲"
  en: ["Can I keep an adoption secret?", "May others tell a child that she was adopted?", "adoption confidentiality disclosure"]
1111:
  ask: ["养子女和亲生子女权利一样吗", "被收养后还要赡养亲生父母吗", "送出去的孩子能继承生父母遗产吗", "养子有义务给养父母养老吗", "收养成立后有什么法律效力"]
  words: "养子 养女 亲生父母 拟制血亲 过继 抱养 认亲 赡养 继承 断绝关系"
  en: ["Does an adopted child have the same rights as a birth child?", "Must I support my birth parents after being adopted?", "legal effect of adoption severed ties"]
1112:
  ask: ["收养的孩子必须改姓吗", "养子女可以保留原来的姓吗", "养女能跟养母姓吗"]
  words: "改姓 跟谁姓 养子 养女 原姓 领养改名 随养父姓 过继"
  en: ["Must an adopted child change surname?", "Can an adoptee keep the birth name?", "adoptive family name"]
1113:
  ask: ["哪些情况下收养无效", "不符合条件办的收养有效吗", "收养无效有什么后果", "用假材料办的收养登记算数吗"]
  words: "无效收养 违法收养 假材料 买孩子 不符合条件 自始无效 非法领养 骗取登记"
  en: ["When is an adoption void?", "What follows from an unlawful adoption?", "invalid adoption nullity"]
1114:
  ask: ["领养的孩子还小，可以不要了吗", "养父母虐待孩子，亲生父母能要回吗", "未成年养子女怎么解除收养", "解除收养要孩子同意吗", "送养后反悔能要回孩子吗"]
  words: "退养 弃养 要回孩子 送养反悔 虐待养子 退回福利院 解除领养 未成年"
  en: ["Can adoptive parents give back a minor child?", "Can birth parents end an adoption for abuse?", "dissolution of adoption minor maltreatment"]
1115:
  ask: ["养子成年后不孝，能解除收养关系吗", "和养父母关系闹僵了怎么断绝关系", "成年养女不同意解除怎么办", "解除与成年养子女的关系可以起诉吗"]
  words: "断绝关系 养子不孝 关系恶化 成年养女 脱离关系 反目 起诉解除 解除领养"
  en: ["Can I end the adoption of an adult child?", "What if my adoptive parents and I can no longer live together?", "dissolve adoption estranged adult adoptee"]
1116:
  ask: ["解除收养关系去哪里办手续", "签了解除收养协议还要登记吗", "私下说好不再收养有效吗"]
  words: "民政局 解除登记 解除手续 退养 解除协议 注销收养证 办理流程 私下解除"
  en: ["Where do we register the end of an adoption?", "Is an agreement enough to dissolve an adoption?", "dissolution registration civil affairs"]
1117:
  ask: ["解除收养后和亲生父母的关系自动恢复吗", "解除收养后还能继承养父母遗产吗", "成年养子解除收养后必须认生父母吗", "收养解除有什么后果"]
  words: "恢复关系 认祖归宗 亲生父母 回归原生家庭 养父母 权利义务消除 退养 继承权"
  en: ["Are ties with birth parents restored when an adoption ends?", "What happens to my rights against adoptive parents after dissolution?", "restoration birth family effect"]
1118:
  ask: ["解除收养后养子还要给养父母生活费吗", "亲生父母要回孩子，要补偿抚养费吗", "养子虐待养父母，能要回养育费吗", "养了多年的孩子被要走能索赔吗"]
  words: "养育费 抚养费补偿 养老费 要回孩子 白养 养子不孝 退养 养育之恩"
  en: ["Can adoptive parents recover the cost of raising a child?", "Must an adoptee support former adoptive parents?", "reimbursement living expenses after dissolution"]
1119:
  ask: ["继承编管哪些事", "继承纠纷适用民法典哪一部分", "继承编的调整范围是什么"]
  words: "继承法 遗产纠纷 适用范围 调整对象 身后财产 继承关系 遗产继承 家产"
  en: ["What does the Book on Succession cover?", "Which part of the Code deals with inheritance?", "succession law scope probate"]
1120:
  ask: ["继承权受法律保护吗", "国家保护私人继承财产吗", "别人能随意剥夺我的继承权吗"]
  words: "继承权保护 私有财产 合法继承 侵犯继承权 继承人权利 基本原则 家产 国家保障"
  en: ["Is the right to inherit protected?", "Does the State recognise private inheritance?", "inheritance rights protection"]
1121:
  ask: ["继承从什么时候开始", "父母还在世可以要求继承吗", "一家人车祸同时去世怎么继承", "无法确定谁先死亡怎么推定", "夫妻同时遇难遗产归谁"]
  words: "继承开始时间 去世 同时死亡 死亡顺序 车祸 空难 遇难 生前分家产 推定死亡先后"
  en: ["When does succession open?", "Who is presumed to die first in a common accident?", "commorientes simultaneous death order of deaths"]
1122:
  ask: ["哪些财产属于遗产", "游戏账号和虚拟财产能继承吗", "死亡赔偿金抚恤金算遗产吗", "宅基地和承包地可以继承吗", "什么东西不能继承", "存款股票保险金是不是遗产"]
  words: "遗产范围 存款 房产 股权 虚拟财产 抚恤金 死亡赔偿金 宅基地 公积金 保险金"
  en: ["What counts as a deceased person’s estate?", "Can digital assets be inherited?", "estate assets inheritable property"]
1123:
  ask: ["遗嘱和法定继承哪个优先", "遗赠扶养协议和遗嘱冲突听谁的", "没有遗嘱遗产按什么办", "继承方式有哪几种", "有遗嘱其他子女还能分吗"]
  words: "优先顺序 效力高低 遗嘱优先 没留遗嘱 继承方式 协议优先 无遗嘱 冲突"
  en: ["Does a will override intestate succession?", "Which prevails, a will or a support agreement?", "testate intestacy priority legacy"]
1124:
  ask: ["怎么放弃继承权", "口头说不要遗产算数吗", "没表态算接受继承吗", "接受遗赠有时间限制吗", "爷爷遗嘱把房给孙子，过了60天没表示怎么办", "父母在世时写的放弃继承声明有效吗"]
  words: "放弃继承声明 不要遗产 60天 两个月 接受遗赠 默认继承 书面放弃 放弃公证 孙子受遗赠"
  en: ["How do I renounce an inheritance?", "How long do I have to accept a testamentary gift?", "disclaimer waiver legacy sixty days acceptance"]
1125:
  ask: ["什么情况下会丧失继承权", "虐待遗弃父母的子女还能继承吗", "伪造或藏匿遗嘱有什么后果", "杀害父母的人能继承遗产吗", "被老人原谅后能恢复继承权吗", "逼老人立遗嘱会失去继承权吗"]
  words: "剥夺继承权 不孝子 取消继承资格 假遗嘱 撕毁遗嘱 杀亲 宽恕制度 原谅 争遗产"
  en: ["When does an heir lose the right to inherit?", "Can an abusive child inherit after being forgiven?", "disinheritance forfeiture unworthy heir slayer rule"]
1126:
  ask: ["女儿有继承权吗", "出嫁的女儿能分父母遗产吗", "农村遗产只给儿子合法吗", "儿子和女儿继承权一样吗"]
  words: "外嫁女 出嫁女 女儿继承 重男轻女 传男不传女 儿子 娘家财产 姐妹"
  en: ["Can a married daughter inherit?", "Do sons and daughters have equal inheritance rights?", "gender equality heirs women"]
1127:
  ask: ["没有遗嘱遗产由谁继承", "第一顺序继承人有哪些", "兄弟姐妹能继承遗产吗", "父亲去世后房子归谁", "私生子、养子、继子女有继承权吗", "法定继承的顺序是什么", "孙子儿媳是法定继承人吗", "独生子女能继承全部遗产吗"]
  words: "法定继承人 继承顺序 第一顺位 第二顺位 无遗嘱 房产继承 私生子 继子 独生子女 爷爷奶奶 去世"
  en: ["Who inherits if there is no will?", "Can siblings or stepchildren inherit?", "intestate succession order of heirs next of kin"]
1128:
  ask: ["父亲比爷爷先去世，孙子能继承爷爷遗产吗", "什么是代位继承", "侄子外甥可以继承叔叔舅舅的遗产吗", "代位继承人能分多少", "外孙能替去世的母亲继承吗"]
  words: "孙子继承 外孙 侄子 侄女 外甥 先去世 爷爷遗产 替父继承 隔代继承"
  en: ["Can a grandchild inherit in place of a dead parent?", "Can nephews and nieces inherit?", "per stirpes representation subrogation predeceased"]
1129:
  ask: ["儿媳能继承公婆的遗产吗", "丈夫死后我一直照顾公婆，有继承权吗", "女婿给岳父母养老能分遗产吗", "丧偶儿媳改嫁后还能继承吗"]
  words: "儿媳妇 女婿 公公婆婆 岳父 岳母 守寡 养老送终 改嫁 第一顺位"
  en: ["Can a widowed daughter-in-law inherit?", "Does a son-in-law who cared for his in-laws become an heir?", "in-laws widow main support first in order"]
1130:
  ask: ["遗产是不是子女平均分", "照顾老人多的子女可以多分遗产吗", "不赡养父母的能少分或不分吗", "残疾没收入的继承人能多分吗", "几个继承人之间份额怎么算", "兄弟姐妹可以商量不平分吗"]
  words: "平分 遗产分配 继承比例 多分 少分 尽孝 不赡养 同住 分多少 继承份额"
  en: ["Is an estate shared equally among heirs?", "Does the child who cared for a parent get more?", "shares distribution unequal carer"]
1131:
  ask: ["不是继承人但照顾了老人能分遗产吗", "同居多年没领证的老伴能分到遗产吗", "靠死者生活的人可以要遗产吗", "侄子或邻居给老人养老送终有份吗"]
  words: "酌情分得 酌给遗产 保姆 邻居 同居伴侣 非继承人 养老送终 事实收养 照顾孤寡老人"
  en: ["Can a carer who is not an heir get part of the estate?", "Can a dependant outside the family claim?", "discretionary share unmarried partner dependant provision"]
1132:
  ask: ["兄弟姐妹争遗产怎么解决", "遗产分割协商不成怎么办", "继承纠纷可以调解或起诉吗", "继承人能自己商量何时分遗产吗"]
  words: "争遗产 继承纠纷 打官司 遗产分割协议 调解 家庭会议 不配合过户 分家产"
  en: ["How are inheritance disputes resolved?", "What if heirs cannot agree on dividing the estate?", "mediation lawsuit family settlement"]
1133:
  ask: ["可以立遗嘱把房子只给一个子女吗", "能把遗产留给外人或保姆吗", "立遗嘱需要子女同意吗", "什么是遗赠，和遗嘱继承有何区别", "可以指定遗嘱执行人吗", "什么是遗嘱信托", "遗产能捐给国家吗"]
  words: "立遗嘱 遗赠 遗嘱自由 留给孙子 保姆 捐遗产 家族信托 指定继承人 身后安排"
  en: ["Can I leave my property to anyone I choose?", "Can I appoint an executor or create a trust by will?", "testamentary freedom bequest legacy beneficiary"]
1134:
  ask: ["自己手写的遗嘱有效吗", "自书遗嘱怎么写才有效", "手写遗嘱需要见证人或公证吗", "遗嘱没写日期有效吗", "遗嘱只按手印没签名行吗"]
  words: "手写遗嘱 亲笔遗嘱 遗书 自己写 格式 日期 按手印 遗嘱形式 范本"
  en: ["Is a handwritten will valid?", "Does a will I write myself need witnesses?", "holographic will signature date"]
1135:
  ask: ["老人不会写字，可以让别人代写遗嘱吗", "代书遗嘱需要几个见证人", "律师代写的遗嘱要谁签字", "只有一个见证人的代写遗嘱有效吗"]
  words: "代写遗嘱 代笔 不识字 律师见证 口述 两个证人 按手印 遗嘱形式"
  en: ["Can someone else write my will for me?", "How many witnesses does a dictated will need?", "will written on behalf scribe attested"]
1136:
  ask: ["电脑打印的遗嘱有效吗", "打印遗嘱需要每页签字吗", "打印的遗嘱只有本人签名行吗", "打印遗嘱要几个见证人"]
  words: "电脑打字 打印件 每页签名 电子文档 两个证人 机打 遗嘱形式 漏签"
  en: ["Is a typed will valid?", "Must every page of a printed will be signed?", "printed computer will witnesses"]
1137:
  ask: ["用手机录视频立遗嘱有效吗", "录音遗嘱需要什么条件", "录像遗嘱见证人要出镜吗", "视频遗嘱没说日期算数吗"]
  words: "视频遗嘱 手机录像 语音 录音遗嘱 出镜 微信语音 两个证人 遗嘱形式"
  en: ["Is a video will valid?", "What must an audio-recorded will include?", "recording phone will witnesses"]
1138:
  ask: ["临终前口头交代的遗言有效吗", "口头遗嘱需要什么条件", "病好了之前的口头遗嘱还算吗", "老人生前说过房子给我算遗嘱吗"]
  words: "遗言 临终 病危 口头交代 抢救 弥留 两个证人 遗嘱形式"
  en: ["Is a deathbed oral will valid?", "Does an oral will survive once the emergency ends?", "nuncupative will last words"]
1139:
  ask: ["公证遗嘱怎么办理", "遗嘱公证要去哪里", "办遗嘱公证必须本人去吗", "遗嘱一定要公证吗"]
  words: "公证处 遗嘱公证 公证员 办理流程 本人办理 上门公证 遗嘱形式 公证书"
  en: ["How do I make a notarised will?", "Where is a will notarised?", "notary public office notarial will"]
1140:
  ask: ["哪些人不能做遗嘱见证人", "子女可以当遗嘱的见证人吗", "儿媳女婿见证的遗嘱有效吗", "未成年人能见证遗嘱吗"]
  words: "证人资格 见证人条件 利害关系 儿媳 女婿 亲属见证 回避 受益人"
  en: ["Who cannot witness a will?", "Can a beneficiary or his spouse be a witness?", "disqualified interested witness"]
1141:
  ask: ["遗嘱可以一分钱不给残疾的孩子吗", "什么是必留份", "遗嘱没给未成年子女留份额有效吗", "没有生活来源的老母亲被遗嘱排除怎么办"]
  words: "必留份 特留份 残疾子女 未成年子女 双缺人 无收入 遗嘱限制 部分无效"
  en: ["Can a will leave out a disabled or dependent heir?", "What share must be reserved in a will?", "forced heirship compulsory reserved portion"]
1142:
  ask: ["有几份遗嘱以哪份为准", "遗嘱立了还能改吗", "公证遗嘱能被后来的手写遗嘱推翻吗", "立遗嘱后又把房子卖了怎么办", "怎么撤销遗嘱"]
  words: "多份遗嘱 改遗嘱 撤销遗嘱 最后一份 公证遗嘱优先 重新立 作废 前后矛盾"
  en: ["Which of several wills prevails?", "Can I change or revoke my will?", "latest will revocation ademption codicil"]
1143:
  ask: ["哪些遗嘱是无效的", "老年痴呆时立的遗嘱有效吗", "被逼或被骗写的遗嘱算数吗", "遗嘱被人改过还有效吗", "怀疑遗嘱是假的怎么办", "未成年人可以立遗嘱吗"]
  words: "无效遗嘱 老年痴呆 神志不清 假遗嘱 被逼 涂改 遗嘱能力 遗嘱效力 精神病"
  en: ["When is a will void?", "Is a will made with dementia or under pressure valid?", "testamentary capacity undue influence forgery contest"]
1144:
  ask: ["遗嘱可以附条件吗", "拿了遗产却不按遗嘱照顾母亲怎么办", "不履行遗嘱附带的义务会被取消继承吗", "什么是附义务遗赠"]
  words: "附条件遗嘱 附负担 照顾老伴 取消继承 不履行 遗嘱要求 遗愿 带条件"
  en: ["Can a will impose obligations on a beneficiary?", "What if an heir ignores the conditions in a will?", "conditional bequest burden forfeiture"]
1145:
  ask: ["遗产管理人由谁担任", "没有继承人时谁来管遗产", "继承人都放弃继承，债主找谁", "什么是遗产管理人", "遗嘱执行人就是遗产管理人吗"]
  words: "遗产管理人 民政局 村委会 推选 孤寡老人 无人继承 遗嘱执行人 打理遗产"
  en: ["Who administers an estate?", "Who manages the estate if there are no heirs?", "executor administrator personal representative"]
1146:
  ask: ["对谁当遗产管理人有争议怎么办", "债权人能申请法院指定遗产管理人吗", "怎么申请指定民政局管理遗产", "继承人争着管遗产由谁决定"]
  words: "申请指定 法院指定 债权人 特别程序 争议 民政局 管理人人选 互相推诿"
  en: ["Can a court appoint an estate administrator?", "What if we dispute who should manage the estate?", "letters of administration appointment creditor application"]
1147:
  ask: ["遗产管理人要做哪些事", "遗产清单由谁制作", "遗产管理人能处理死者的债务吗", "遗产管理人有权分割遗产吗"]
  words: "清点遗产 遗产清单 管理人职权 追债 还债 分配遗产 保全 遗嘱执行人职责"
  en: ["What are an estate administrator’s duties?", "Who draws up the inventory of an estate?", "executor’s duties inventory distribute"]
1148:
  ask: ["遗产管理人把遗产弄丢了要赔吗", "管理人失职损害债权人怎么办", "遗产管理人私吞遗产承担什么责任", "遗嘱执行人一般过失要负责吗"]
  words: "失职 私吞 管理不善 贱卖 管理人赔偿 遗嘱执行人 追责 遗产损失"
  en: ["Is an administrator liable for mismanaging an estate?", "Can heirs sue an executor for gross negligence?", "executor liability breach of duty"]
1149:
  ask: ["遗产管理人可以收费吗", "请律师管理遗产要付报酬吗", "遗嘱执行人有报酬吗"]
  words: "管理费 酬劳 律师费 辛苦费 收费 有偿管理 遗嘱执行人 佣金"
  en: ["Can an estate administrator be paid?", "Is an executor entitled to a fee?", "executor remuneration fees"]
1150:
  ask: ["老人去世后谁负责通知其他继承人", "哥哥隐瞒父亲去世的消息合法吗", "没有亲属知道死讯由谁通知", "继承开始要告诉遗嘱执行人吗"]
  words: "死讯 报丧 隐瞒去世 通知家属 居委会 村委会 单位 不告知"
  en: ["Who must notify the heirs of a death?", "What if no heir knows of the death?", "notice of death opening of succession"]
1151:
  ask: ["遗产分割前由谁保管", "哥哥霸占父母遗产怎么办", "有人私自取走死者存款怎么办", "手里有遗产的人能擅自处理吗"]
  words: "霸占遗产 独吞 私取存款 抢遗产 存折 遗物 侵占 代管"
  en: ["Who keeps estate property before it is divided?", "What if a relative grabs the deceased’s assets?", "safekeeping misappropriation intermeddling"]
1152:
  ask: ["什么是转继承", "遗产还没分继承人就去世了，他那份归谁", "爷爷去世后爸爸也去世了，房子没分怎么继承", "转继承和代位继承有什么区别"]
  words: "转继承 二次继承 再继承 相继去世 未分割 后去世 儿媳继承 份额转移"
  en: ["What if an heir dies before the estate is divided?", "Who takes a deceased heir’s share?", "transmission of inheritance successive deaths"]
1153:
  ask: ["父亲去世，夫妻共有的房子怎么继承", "分遗产前要先分出配偶的一半吗", "母亲还在世，子女能分全部存款吗", "遗产和家庭共有财产混在一起怎么办", "一方去世后共同财产都是遗产吗"]
  words: "先析产后继承 一半 老伴 夫妻共有房 析产 家庭财产 一方去世 分家析产"
  en: ["Is the whole of a couple’s property part of the estate?", "Does the surviving spouse take half first?", "community property half share separation of estate"]
1154:
  ask: ["遗嘱没提到的财产怎么分", "遗嘱指定的继承人先去世了怎么办", "遗嘱无效后遗产如何处理", "受遗赠人放弃后财产归谁", "有遗嘱还按法定继承的情形有哪些"]
  words: "遗嘱遗漏 遗嘱失效 未处分财产 先去世 剩余遗产 转为法定继承 放弃遗赠 部分无效"
  en: ["What happens to property that a will leaves out?", "What if a beneficiary dies before the testator?", "partial intestacy lapse residue"]
1155:
  ask: ["没出生的孩子有继承权吗", "遗腹子能分遗产吗", "给胎儿留的份额，胎儿没活下来怎么办", "丈夫去世时我怀孕，分遗产要留孩子的吗"]
  words: "遗腹子 未出生 怀孕 肚子里的孩子 死胎 流产 预留份 胎儿继承权"
  en: ["Can an unborn child inherit?", "What happens to the reserved share after a stillbirth?", "foetus posthumous child"]
1156:
  ask: ["只有一套房子几个继承人怎么分", "遗产不能分割怎么办", "继承房产可以一人拿房给其他人补钱吗", "遗产分割有哪些方法"]
  words: "一套房 折价补偿 作价 按份共有 变卖 实物分割 补差价 房产分割"
  en: ["How do several heirs divide one house?", "What if an estate asset cannot be split?", "partition buy-out co-ownership appraisal"]
1157:
  ask: ["丈夫去世后改嫁能带走继承的财产吗", "婆家不让再婚的儿媳卖继承的房子怎么办", "丧偶再婚会失去遗产吗", "子女能干涉再婚父亲处理继承的财产吗"]
  words: "改嫁 寡妇 带产改嫁 丧偶再婚 婆家阻挠 亡夫遗产 续弦 带走财产"
  en: ["Can a widow keep her inheritance if she remarries?", "May in-laws stop me selling inherited property after remarriage?", "remarriage surviving spouse disposal"]
1158:
  ask: ["什么是遗赠扶养协议", "孤寡老人可以约定谁养老房子给谁吗", "能和邻居或养老院签协议养老送终吗", "子女可以签遗赠扶养协议吗", "扶养人不尽义务还能得到遗产吗"]
  words: "养老送终 以房养老 孤寡老人 五保户 养老协议 保姆 养老院 村委会 无儿无女"
  en: ["Can I leave my home to someone in return for lifelong care?", "What is an agreement on testamentary gift for inter vivos support?", "care agreement legacy-support burial"]
1159:
  ask: ["分遗产前要先还死者的债吗", "死者欠的税从遗产里扣吗", "遗产不够还债，还要给未成年孩子留一份吗", "债务人去世了能用他的遗产还钱吗"]
  words: "先还债后继承 生前债务 欠税 遗产还债 必留份 人死债不消 债主 资不抵债"
  en: ["Must debts and taxes be paid before an estate is divided?", "Is anything kept for a dependent heir if the estate is insolvent?", "estate debts creditors reserved portion"]
1160:
  ask: ["没有继承人的遗产归谁", "孤寡老人去世后房子归国家吗", "农村五保户的遗产归村集体吗", "无主遗产用来做什么"]
  words: "无主遗产 孤寡老人 绝户 充公 收归国有 五保户 村集体 无儿无女"
  en: ["Who gets an estate with no heirs?", "Does unclaimed inheritance go to the State?", "escheat bona vacantia heirless"]
1161:
  ask: ["父债子还有法律依据吗", "欠钱的人死了，可以找他子女要吗", "放弃继承还要还父母的债吗", "债务比遗产多，超出部分要还吗", "人去世后贷款信用卡谁来还", "继承了遗产就要还全部欠款吗"]
  words: "父债子还 父债子偿 限定继承 人死债消 借款人死亡 生前欠款 遗产范围内 网贷 子女还债"
  en: ["Do I have to pay my dead parent’s debts?", "Am I liable for debts if I disclaim the inheritance?", "inherited debt limited to estate value"]
1162:
  ask: ["把财产遗赠给别人能逃避债务吗", "遗赠和还债哪个优先", "受遗赠人拿财产前要先还死者的债吗", "欠着税还能执行遗赠吗"]
  words: "遗赠逃债 先还债 债权优先 欠税 受遗赠人 债主 遗产送人 清偿顺序"
  en: ["Do debts come before a testamentary gift?", "Can a legacy defeat the deceased’s creditors?", "legacy bequest creditors priority"]
1163:
  ask: ["既有法定继承又有遗嘱继承，债务谁先还", "遗产已经分完了，债主该找哪个继承人", "受遗赠人要按比例还死者的债吗", "法定继承的遗产不够还债怎么办"]
  words: "还债顺序 按比例分担 遗产已分割 债主 继承人分担 并存 先后 生前债务"
  en: ["Which beneficiaries pay the deceased’s debts first?", "Do legatees contribute if the intestate share is not enough?", "abatement order of payment pro rata"]
