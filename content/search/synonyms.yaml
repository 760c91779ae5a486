# Everyday words and the legal terms that they stand for, and the words of a question that say nothing of its subject.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.

ignored: >-
  请问 咨询一下 想问一下 我想知道 怎么办 怎么样 怎么 怎样 如何 为什么 什么是 是什么 什么 哪些 哪个 哪里 几年 多少 多久
  能不能 可不可以 是不是 有没有 要不要 算不算 是否 能否 可否 吗 呢 吧 啊 呀 谢谢 民法典
  a an the is are was were be been am do does did can could may might must shall should will would i me my we our
  you your he him his she her it its they them their this that these those what which who whom when where why how
  if of to in on at by for from with about as and or but so than then there have has had get got s t

# "Chinese term / the Code’s English: other ways to say it". Several terms are parted by 、.
terms:
  # People
  未成年人 / minor: 小孩, 孩子, 儿童, 未成年, 小学生, 中学生, 熊孩子, child, kid, underage, teenager
  子女 / child: 孩子, 小孩, 儿子, 女儿, 儿女, son, daughter
  父母 / parent: 爸妈, 爸爸, 妈妈, 父亲, 母亲, 家长, father, mother
  祖父母、外祖父母 / grandparent: 爷爷, 奶奶, 外公, 外婆, 姥姥, 姥爷
  夫妻、配偶 / spouse: 老公, 老婆, 丈夫, 妻子, 媳妇, 爱人, 两口子, husband, wife, married couple
  非婚生子女 / born out of wedlock: 私生子, 私生女, illegitimate
  继父母、继子女 / stepparent stepchild: 后妈, 后爸, 继母, 继父, stepmother, stepfather
  不能辨认自己行为、无民事行为能力 / no capacity: 精神病, 痴呆, 植物人, 智障, dementia, mentally ill, insane
  监护人 / guardian: 监护权, guardianship
  死亡 / death: 去世, 过世, 身亡, 死了, 死后, 离世, die, died, passed away
  下落不明、宣告失踪 / missing whereabouts: 失联, 失踪, 走失, 杳无音信, disappear
  法人 / legal person: 公司, company, corporation, legal entity
  法定代表人 / legal representative: 法人代表, 董事长
  个体工商户 / industrial and commercial household: 个体户, sole trader, sole proprietor
  用人单位 / employer: 老板, 雇主, boss
  工作人员 / employee: 员工, 职工, 雇员, staff, worker
  提供劳务 / labor service: 保姆, 钟点工, 雇工, 帮工, housekeeper, nanny
  # Acts and time
  诉讼时效 / limitation period: 追诉期, 起诉期限, 诉讼期限, 诉讼期, statute of limitations, time bar, time barred, prescription
  欺诈 / fraud: 被骗, 受骗, 欺骗, 诈骗, 骗取, 忽悠, misrepresentation, deceit, scam, tricked
  胁迫 / duress: 威胁, 逼迫, 被逼, 强迫, 被迫, coercion, threat, forced
  重大误解 / serious misunderstanding: 搞错, 弄错, 标错价, mistake
  显失公平 / obviously unfair: 不公平, 乘人之危, unconscionable
  虚假的意思表示 / false expression of intent: 阴阳合同, 假合同, sham
  民事法律行为无效 / civil juristic act void: 合同无效, 协议无效, 无效合同, void contract, contract void, invalid contract
  无效 / void: 不算数, 作废, invalid, null, unenforceable
  撤销 / revoke: 反悔, voidable, set aside, annul
  代理 / agency: 代签, 代办, power of attorney
  诚信 / good faith: 诚实信用, bona fide
  公序良俗 / public order good morals: 违背道德, public policy
  不可抗力 / force majeure: 地震, 台风, 洪水, 疫情, 天灾, act of god
  自愿实施紧急救助 / voluntarily rescuing: 见义勇为, 好人条款, good samaritan
  正当防卫 / justifiable defense: 自卫, 还手, self defence, self defense
  提起诉讼 / lawsuit: 起诉, 打官司, 告他, sue
  # Property
  不动产、房屋 / immovable property: 房子, 房产, 楼房, real estate, real property
  动产 / movable property: chattel, personal property
  不动产权属证书 / real right certificate: 房产证, 房本, 产权证, title deed
  转移登记 / registration: 过户
  所有权 / ownership: 产权, title
  业主 / unit owner: 住户, 小区居民, homeowner, apartment owner, condominium, condo
  物业服务人 / property management service provider: 物业公司, 物业, 物管, property manager
  车位、车库 / parking space: 停车位
  相邻 / adjacent: 邻居, 隔壁, 楼上, 楼下, neighbour, neighbor, nuisance
  遗失物、拾得 / lost thing finder: 捡到, 捡了, 失物, 丢失, lost property, lost and found
  土地承包经营权 / contractual management of land: 承包地, 责任田, 农田, farmland
  宅基地 / house site: homestead
  征收 / expropriation: 拆迁, 征地, eminent domain, compulsory purchase
  地役权 / easement: right of way, servitude
  居住权 / right of habitation: right to live, right of residence, life estate
  抵押 / mortgage: 按揭, 房贷, security interest
  质押、质权 / pledge: 典当, 押给, pawn
  留置 / lien: 扣留, 扣车, 扣货
  担保 / security: collateral
  # Contracts
  合同 / contract: 协议, 合约, 契约, agreement
  订立 / conclude: 签订, 签合同, 签约, formation
  格式条款 / standard clause: 霸王条款, 格式合同, boilerplate, small print, standard terms, standard form
  解除 / rescind: 解约, 退租, 退房, 终止合同, 取消合同, terminate, cancel
  违约 / default breach: 毁约, 不履行, 爽约
  违约金 / liquidated damages: 罚金, 滞纳金, penalty
  定金 / earnest money: 订金, 诚意金, deposit
  赔偿 / compensation: 赔钱, 索赔, 赔付, damages, indemnity
  迟延履行 / delay performance: 拖延, 延期, 拖欠, late
  债权人 / creditor: 债主
  债务人 / debtor: 欠债人, 欠款人, 老赖
  债务 / obligation: 欠债, 欠款, 欠钱, 外债, debt
  债权转让 / assignment of claim: assign
  抵销 / offset: 抵消, 抵账, set off
  重大变化 / significantly changed: 情势变更, 情事变更, hardship, frustration, change of circumstances
  出卖人 / seller: 卖家, 卖方, 商家, vendor
  买受人 / buyer: 买家, 买方, 购房者, purchaser
  标的物 / subject matter: 货物, goods
  价款 / price: 货款, 房款, 尾款
  购置房屋 / purchase house: 买房, 购房
  质量、瑕疵 / quality defect: 次品, 有毛病, faulty
  赠与 / gift: 赠送, 送给, 赠予, 捐款, donation
  借款 / loan: 借钱, 借贷, 贷款, 借条, 欠条, borrow, lend, iou
  返还借款 / repay loan: 还钱, 还款, 钱不还, 还贷, pay back
  利率 / interest rate: 利息, 高利贷, usury
  贷款市场报价利率 / loan prime rate: lpr
  保证人 / surety: 担保人, 保人, guarantor, cosigner
  保证合同 / suretyship contract: guarantor, contract of guarantee
  保证 / suretyship: 作保, 做担保, guarantee, guaranty
  连带责任保证 / suretyship joint and several liability: 连带担保, 连带保证
  保证期间 / term of suretyship: 担保期限, 担保期间, 保证期限
  出租人 / lessor: 房东, landlord
  承租人 / lessee: 租客, 房客, 租户, tenant, renter
  租赁 / lease: 租房, 出租, tenancy, rental
  租金 / rent: 房租
  转租 / sublease: 二房东, sublet
  维修 / repair: 修理, 修缮, fix
  承揽 / work contract: 定做, 订做, 加工, 装修
  建设工程 / construction project: 工程款, 包工头, 工地
  承运人、运输 / carrier transport: 快递, 物流, 货运, courier, shipping
  旅客 / passenger: 乘客
  保管 / custody: 寄存, 存放, bailment, safekeeping
  中介 / intermediary: 居间, 跳单, broker, estate agent
  不当得利 / unjust enrichment: 转错账, 打错款, 转错钱, 多付, restitution
  无因管理 / negotiorum gestio: 代为照看
  # Personality
  肖像 / likeness: 照片, 头像, 换脸, photo, portrait, image rights, deepfake
  名誉、诽谤、侮辱 / reputation defamation: 造谣, 辱骂, 骂人, 诋毁, 网暴, libel, slander
  隐私 / privacy: 偷拍, 偷窥, 窃听, 跟踪, 监控, surveillance, spy
  个人信息 / personal information: 手机号, 身份证号, 信息泄露, personal data, data protection
  姓名 / name: 名字, 改名, 冒名
  姓氏 / surname: 改姓, 随母姓, last name
  # Family
  结婚登记 / marriage registration: 领证, 结婚证, marriage licence, marriage license
  与他人同居、重婚、重大过错 / cohabitation bigamy fault: 出轨, 小三, 外遇, 婚外情, 第三者, adultery, affair, cheat
  家庭暴力 / domestic violence: 家暴, domestic abuse
  彩礼 / betrothal gift: 聘礼, 聘金, 礼金, bride price, dowry
  夫妻共同财产 / community property: 婚后财产, marital property, matrimonial property
  个人财产 / separate property: 婚前财产, premarital
  抚养 / raise: 抚养权, 监护权归, child custody
  抚养费 / child support: 生活费
  探望 / visit: 探视, 看孩子, visitation
  赡养 / support parents: 养老, elderly parents
  扶养 / spousal support: alimony, maintenance
  收养 / adoption: 领养, 抱养, 过继
  离婚 / divorce: 离异, 分手费
  继承 / succession: inherit, inheritance
  继承人 / successor: heir, beneficiary
  遗产 / estate: 遗留财产
  遗嘱 / testamentary: 遗书, last will, make a will, testament
  法定继承 / intestate succession: 没有遗嘱, 没立遗嘱, intestacy
  遗赠 / testamentary gift: bequest, legacy
  遗产管理人 / administrator of estate: executor
  # Torts
  侵权 / tort: 侵犯
  过错 / fault: 疏忽, 不小心, negligence
  人身损害 / personal injury: 受伤, 摔伤, 打伤, 撞伤, 工伤, bodily harm
  精神损害 / mental distress: 精神损失, 精神赔偿, emotional distress, pain and suffering
  交通事故 / traffic accident: 车祸, 撞车, 撞人, 被车撞, 追尾, 肇事, car accident, car crash, collision
  机动车 / motor vehicle: 汽车, 轿车, 车辆, 私家车, 摩托车, 货车, car
  强制保险 / compulsory insurance: 交强险
  逃逸 / hit and run: 跑了
  无偿搭乘 / gratuitous passenger: 搭便车, 顺风车, 好意同乘, free ride
  医疗机构、诊疗 / medical institution: 医院, 诊所, 医疗事故, 误诊, hospital, malpractice
  医务人员 / medical staff: 医生, 护士, 大夫, doctor, nurse
  教育机构、学校 / educational institution: 校园, 培训班, school
  安全保障义务 / duty of maintaining safety: 滑倒, 地滑, slip and fall, premises liability, occupiers liability
  饲养的动物 / domesticated animal: 狗咬, 宠物, 养狗, 猫抓, 流浪狗, dog, pet, cat
  抛掷物品、坠落 / throw object falling: 高空抛物, 高空坠物, 砸伤
  产品、缺陷 / product defect: 假货, 伪劣, 残次品
  网络服务提供者 / network service provider: 网站, 平台, website, platform, isp
  污染环境 / environmental pollution: 排污, 废水, 废气
  # Texts that have no English
  适用的法律、涉外 / applicable law: 准据法, governing law, choice of law, conflict of laws
  管辖 / jurisdiction: 哪个法院, venue, which court
  举证责任 / burden of proof: 谁举证, onus
  证据 / evidence: 证明材料, proof
  仲裁 / arbitration: arbitral
  上诉 / appeal: 二审
  保全 / preservation: 冻结, 查封, freezing order, injunction
  强制执行 / enforcement: enforce judgment
  消费者 / consumer: 顾客, customer
  退货 / return goods: 退款, refund
  劳动合同、劳动者 / labor contract: 打工, employment contract, labour contract
  解除劳动合同 / dismissal: 辞退, 开除, 裁员, fired, redundancy
  劳动报酬 / remuneration: 工资, 欠薪, wage, salary
  股东 / shareholder: stockholder
  股权 / equity: 股份, shares
  破产 / bankruptcy: 倒闭, insolvency
  保险 / insurance: 理赔, insurer
  合伙 / partnership: 合伙人, 合开
  信托 / trust: trustee
  电子签名 / electronic signature: 电子签, e signature
  电子商务 / electronic commerce: 网购, 电商, 网店, online shopping, e commerce
  预付款 / prepayment: 预付卡, 会员卡, 办卡, 充值, prepaid
  食品安全 / food safety: 过期食品, food poisoning
  旅游 / tourism: 旅行社, 跟团, travel agency, package tour
