# Everyday questions and words for articles 919 to 1039 of the Civil Code: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
919:
  ask: ["什么是委托合同", "托别人帮忙办事算什么法律关系", "请律师或找人代办是委托合同吗", "委托和代理有什么区别"]
  words: "代办 托人办事 委托协议 请律师 代理合同 委托理财 代购 跑腿"
  en: ["What is an entrustment contract?", "Is asking someone to handle my affairs a contract?", "mandate agency principal agent"]
920:
  ask: ["可以全权委托别人处理所有事吗", "特别委托和概括委托有什么区别", "能只委托一件事吗", "委托的权限范围怎么定"]
  words: "全权委托 全权代理 特别授权 一般授权 委托权限 委托书 单项委托 授权范围"
  en: ["Can I entrust someone with all my affairs?", "What is the difference between specific and general entrustment?", "general special power of attorney"]
921:
  ask: ["帮人办事垫的钱能要回来吗", "办事的费用要委托人先付吗", "垫付款可以要利息吗", "代办的差旅费谁承担"]
  words: "垫付 垫资 报销 差旅费 办事经费 预支 代垫 代办费用"
  en: ["Must the principal reimburse my expenses?", "Can an agent claim interest on money advanced?", "out-of-pocket advance costs"]
922:
  ask: ["受托人可以不按我的要求办事吗", "联系不上委托人能自己做主吗", "代办人擅自改变指示怎么办", "紧急变更后要报告吗"]
  words: "自作主张 擅自做主 不听指示 联系不上 紧急处理 代办人 改方案 按要求办"
  en: ["Must an agent follow my instructions?", "May an agent depart from them in an emergency?", "deviation directions mandate"]
923:
  ask: ["受托人可以把事情转给别人办吗", "转委托需要委托人同意吗", "转托的人办砸了谁负责", "紧急情况下能转委托吗"]
  words: "转委托 转托 复代理 找人代办 亲自办理 换律师 转手 次受托人"
  en: ["May an agent delegate the task?", "Who is liable for a sub-agent?", "sub-delegation sub-entrustment consent"]
924:
  ask: ["代办人不告诉我进展怎么办", "受托人要汇报办理情况吗", "委托结束后要报告结果吗", "我能要求律师说明案件进度吗"]
  words: "汇报 进度 反馈 办理结果 知情 对账 代办人 不回消息"
  en: ["Must my agent keep me informed?", "Is a final report due when the entrustment ends?", "duty to account progress update"]
925:
  ask: ["代理人用自己名字签的合同约束委托人吗", "对方知道他是替我买的，合同算谁的", "什么是隐名代理", "明知是代购，卖家能直接找委托人吗"]
  words: "隐名代理 代签 代购 外贸代理 知道替人办事 幕后老板 实际买家 直接约束"
  en: ["Am I bound by a contract my agent signed in his own name?", "What if the other party knew he acted for me?", "disclosed unnamed principal"]
926:
  ask: ["对方不知道有委托人，违约了我能直接找他吗", "什么是委托人的介入权", "第三人可以选择告受托人还是委托人吗", "受托人什么时候要披露委托人", "选定相对人后还能改吗"]
  words: "间接代理 介入权 选择权 披露义务 幕后委托人 外贸代理 不知情 背后老板"
  en: ["Can an undisclosed principal sue the third party?", "May the third party choose between agent and principal?", "undisclosed agency intervention election"]
927:
  ask: ["代收的钱不交给我怎么办", "受托人卖房后扣着房款合法吗", "帮人办事得到的财物归谁", "律师代领的赔偿款要转交吗"]
  words: "代收款 截留 私吞 代领 不转交 房款 货款 占为己有"
  en: ["Must an agent hand over money collected for me?", "What if my agent keeps the proceeds?", "account for proceeds remit"]
928:
  ask: ["事情办完了委托人不给报酬怎么办", "事没办成还要付代理费吗", "中途解除委托，律师费要付多少", "不是受托人的原因没办成能要报酬吗"]
  words: "代理费 律师费 服务费 酬金 辛苦费 没办成 退费 代办费"
  en: ["Must I pay an agent if the task was not completed?", "When is an agent’s fee due?", "remuneration commission partial fee"]
929:
  ask: ["受托人把事办砸了要赔吗", "免费帮忙出了差错要赔偿吗", "代理人越权造成损失谁承担", "委托理财亏了能找受托人赔吗"]
  words: "办砸 失误 无偿帮忙 越权 代炒股 委托理财 律师失职 代办出错"
  en: ["Is an agent liable for mistakes?", "Does an unpaid helper have to compensate me?", "agent negligence gratuitous exceeding authority"]
930:
  ask: ["替人办事时自己受了损失能找他赔吗", "帮朋友办事路上受伤谁负责", "受托人没过错遭受损失怎么办", "代办中财物意外损坏能向委托人索赔吗"]
  words: "帮忙受伤 跑腿 意外损失 代办人受损 委托人赔偿 办事途中 无过错 补偿"
  en: ["Can an agent claim for loss suffered while acting for me?", "Who pays if I am hurt running someone’s errand?", "indemnity of agent"]
931:
  ask: ["已经委托了一个人，还能再委托别人吗", "另找他人办理要原受托人同意吗", "重复委托造成原代理人损失要赔吗", "签了独家代理又找别家怎么办"]
  words: "重复委托 另请他人 独家代理 换人 多头委托 再请律师 原代理人 佣金损失"
  en: ["Can I appoint a second agent for the same matter?", "Must I compensate the first agent?", "additional agent exclusive mandate"]
932:
  ask: ["委托两个人一起办事，出错找谁", "共同受托人承担连带责任吗", "其中一个代办人造成损失，另一个要赔吗"]
  words: "共同代理 多个受托人 一起代办 连带赔偿 两个代理人 共同委托 合办 全赔"
  en: ["Are joint agents each liable in full?", "Can I sue either of two agents?", "co-agents joint and several"]
933:
  ask: ["委托合同可以随时解除吗", "不想让律师代理了能解约吗", "单方解除委托要赔偿多少", "有偿委托解约要赔预期利益吗", "受托人能中途不干吗"]
  words: "任意解除权 撤销委托 取消委托 解聘律师 中途不干 可得利益 解约赔偿 终止代理"
  en: ["Can I end an entrustment at any time?", "What damages are due for dismissing an agent?", "revocation of mandate termination at will lost profit"]
934:
  ask: ["委托人去世后委托还有效吗", "受托人死亡委托合同终止吗", "公司注销后原来的委托怎么办", "受托人丧失行为能力委托还继续吗"]
  words: "去世 委托失效 委托书 公司注销 自动终止 代理人死亡 痴呆 身后事务"
  en: ["Does an entrustment end on death?", "What if the agent loses capacity?", "lapse of mandate death incapacity"]
935:
  ask: ["委托人死了，手头的事还要继续办吗", "委托公司破产，受托人能马上停手吗", "继承人接手前受托人有什么义务"]
  words: "继续办理 过渡期 委托人去世 破产 接手 善后 交接 不能撒手"
  en: ["Must an agent carry on after the principal dies?", "What if the principal goes bankrupt mid-task?", "continuing duty until heirs take over"]
936:
  ask: ["受托人去世，家属要通知委托人吗", "代理公司解散后委托的事谁善后", "受托人的继承人有什么义务"]
  words: "代办人去世 家属通知 善后 清算组 保管资料 代理公司倒闭 临时措施 交接"
  en: ["Must a dead agent’s heirs tell the principal?", "Who protects my affairs if my agent is wound up?", "agent’s successors notice interim measures"]
937:
  ask: ["什么是物业服务合同", "业主和物业公司是什么关系", "物业服务人包括哪些", "物业服务一般指什么"]
  words: "物业公司 物管 小区 物业管理 物业合同 管家 保洁 保安"
  en: ["What is a property management service contract?", "Who counts as a property management service provider?", "estate management managing agent condominium"]
938:
  ask: ["物业合同应包括哪些内容", "物业公开的服务承诺算合同吗", "物业合同必须是书面的吗", "物业宣传的24小时巡逻做不到算违约吗"]
  words: "物业合同 服务承诺 收费标准 宣传 公告 范本 服务等级 必备条款"
  en: ["What should a property management contract contain?", "Are the manager’s public promises binding?", "service standards fees commitments"]
939:
  ask: ["我没和物业签合同，要受约束吗", "开发商签的前期物业合同对业主有效吗", "业委会签的物业合同我不同意可以不认吗", "没签字能拒交物业费吗"]
  words: "前期物业 开发商 业委会 没签合同 没签字 不认可 小区业主 合同相对性"
  en: ["Am I bound by a management contract I never signed?", "Does the developer’s contract bind the owners?", "preliminary contract owners’ committee"]
940:
  ask: ["前期物业合同没到期能换物业吗", "开发商选的物业什么时候终止", "业委会签了新物业，旧合同还有效吗", "前期物业以未到期为由不认新物业怎么办"]
  words: "前期物业 开发商物业 换物业 新物业 业委会 自动终止 未到期 老物业"
  en: ["Does the developer’s management contract end when owners hire a new firm?", "Can we replace the initial manager before its term ends?", "preliminary property management termination"]
941:
  ask: ["物业可以把保洁保安外包吗", "外包公司出了问题物业负责吗", "物业能把整个小区转包给别家吗", "电梯维保外包后出故障找谁"]
  words: "外包 转包 保洁公司 保安公司 电梯维保 绿化 整体转让 物业推责"
  en: ["May the property manager outsource cleaning or security?", "Can it subcontract all its services?", "outsourcing specialised services"]
942:
  ask: ["物业公司有哪些义务", "小区里电动车被偷，物业要赔吗", "电梯坏了、楼顶漏水物业不修怎么办", "邻居违建、堵消防通道物业该管吗", "小区卫生差物业不作为怎么办", "在小区公共区域摔伤物业有责任吗"]
  words: "物业职责 物业不作为 电梯 被盗 违建 消防通道 垃圾 公共设施 门禁 车被划 下水道"
  en: ["What must a property manager do?", "Is the management liable for theft or broken lifts on the estate?", "common areas maintenance security illegal structures"]
943:
  ask: ["业主能要求物业公开账目吗", "电梯广告收入物业要公示吗", "维修基金怎么用的物业必须说吗", "物业收费标准不公开怎么办"]
  words: "公示 查账 公共收益 广告费 停车费 维修基金 业主知情权 收支明细"
  en: ["Must the property manager publish its accounts?", "Can owners see how the maintenance fund was spent?", "disclosure transparency common income"]
944:
  ask: ["房子空着没住要交物业费吗", "不交物业费，物业能断水断电吗", "拖欠物业费会被起诉吗", "对物业服务不满意可以拒交物业费吗", "一楼不用电梯可以不交电梯费吗", "物业催费可以用什么方式"]
  words: "物业费 空置房 拒交 欠费 断水断电 停水 催缴 电梯费 限购水电 管理费"
  en: ["Must I pay management fees on an empty flat?", "Can the manager cut off water or power for unpaid fees?", "service charge arrears disconnection"]
945:
  ask: ["装修要提前告诉物业吗", "物业有权进屋检查装修吗", "卖房或出租要通知物业吗", "装修必须遵守物业的规定吗"]
  words: "装修报备 装修申请 装修押金 出租报备 卖房 物业检查 装修许可 装修管理"
  en: ["Must I tell the management before renovating?", "Do I have to report selling or letting my flat?", "fit-out notice decoration inspection"]
946:
  ask: ["业主怎么更换物业公司", "合同没到期可以解聘物业吗", "解聘物业要提前多久通知", "炒掉物业需要赔偿吗"]
  words: "换物业 炒物业 赶走物业 业主大会 60天 辞退物业 投票 提前解约"
  en: ["How can owners dismiss the property manager?", "How much notice must we give?", "remove managing agent sixty days"]
947:
  ask: ["物业合同到期怎么续签", "物业不想干了要提前多久通知", "续聘物业由谁决定", "物业不续约突然撤场可以吗"]
  words: "续签 续约 物业撤场 90天 不续约 合同到期 业主大会 弃管"
  en: ["How is a property manager reappointed?", "What notice must a manager give if it will not renew?", "renewal ninety days"]
948:
  ask: ["物业合同到期没续签，还有效吗", "合同过期物业还在服务要交费吗", "不定期物业合同怎么解除", "到期后没选新物业怎么办"]
  words: "合同过期 没续签 自动延续 事实服务 不定期 60天 随时解约 超期服务"
  en: ["Does an expired management contract continue?", "How is an indefinite management contract ended?", "holding over sixty days’ notice"]
949:
  ask: ["老物业被解聘后赖着不走怎么办", "旧物业不移交资料和用房怎么办", "拒不退出的物业还能收物业费吗", "新旧物业怎么交接"]
  words: "老物业 拒不撤场 赖着不走 移交 交接 物业用房 档案 新旧物业"
  en: ["What if the old property manager refuses to leave?", "Can it charge fees after the contract has ended?", "handover records vacate"]
950:
  ask: ["新物业还没进场，旧物业能停止服务吗", "过渡期的物业费要交吗", "合同终止后接管前小区谁管", "交接空档期老物业可以收费吗"]
  words: "过渡期 空档期 新物业进场 老物业 临时服务 无人管理 后合同义务 过渡期物业费"
  en: ["Must the old manager keep working until the new one takes over?", "Are fees payable in the interim?", "transition caretaker period"]
951:
  ask: ["什么是行纪合同", "把东西放寄卖店代卖是什么合同", "行纪和委托、中介有什么区别", "代销属于行纪吗"]
  words: "寄卖 代销 寄售 代买代卖 经纪 信托商店 佣金 二手寄卖"
  en: ["What is a brokerage contract?", "Is selling on consignment brokerage?", "commission agent consignment broker"]
952:
  ask: ["代卖产生的费用谁承担", "寄卖店能另收保管运输费吗", "行纪人的开支可以找委托人报销吗"]
  words: "寄卖 代销 运费 推广费 开支 报销 自担成本 手续费"
  en: ["Who pays a broker’s expenses?", "Can a consignment shop charge me its costs?", "commission agent outlay"]
953:
  ask: ["寄卖的东西被店家弄坏了怎么办", "代销商要保管好货物吗", "寄售的包在店里丢了谁负责"]
  words: "寄卖 代销 寄售 丢失 损坏 看管 店家 二手奢侈品"
  en: ["Must a broker look after my goods?", "What if the consignment shop damages my item?", "safekeeping consigned goods"]
954:
  ask: ["代卖的水果快烂了，行纪人能降价处理吗", "联系不上货主可以处理变质货物吗", "寄卖品有瑕疵怎么处置"]
  words: "生鲜 水果 快烂了 临期 降价处理 代销 联系不上 货主"
  en: ["May a broker sell off perishable goods?", "What if the client cannot be reached about defective goods?", "perishables disposal consignment"]
955:
  ask: ["寄卖店低于我定的价卖了怎么办", "代卖卖出高价，多的钱归谁", "代买超过指定价格要我同意吗", "行纪人补了差价买卖就有效吗"]
  words: "底价 低价卖出 差价 吃差价 溢价 限价 寄卖 代销"
  en: ["What if my broker sells below my price?", "Who keeps the extra if he sells for more?", "reserve price limit difference"]
956:
  ask: ["行纪人可以自己买下委托卖的货吗", "什么是行纪人的介入权", "代卖人自己买了还能收佣金吗"]
  words: "介入权 自买自卖 自己交易 市场价 佣金 代销商 寄卖 自营"
  en: ["May a broker buy the goods himself?", "Does he still earn commission?", "self-dealing market price"]
957:
  ask: ["代买的货委托人不来取怎么办", "寄卖的东西卖不掉，货主不取回怎么办", "行纪人什么时候可以提存"]
  words: "不取货 卖不掉 滞销 撤回寄卖 拒收 提存 代购 货主"
  en: ["What if the client will not collect goods the broker bought?", "What happens to unsold consigned goods?", "escrow deposit uncollected"]
958:
  ask: ["行纪人和买家签的合同谁担责", "买家不付款，寄卖店要赔我吗", "在代销店买的东西有问题找谁", "行纪人是合同当事人吗"]
  words: "寄卖店 代销商 买家违约 不付款 合同主体 直接责任 货主 自己名义"
  en: ["Is a broker personally bound by his deals?", "Must he compensate me if the buyer defaults?", "del credere third party default"]
959:
  ask: ["代卖完成后委托人不给佣金怎么办", "行纪人可以扣下货物吗", "只卖了一部分能要报酬吗"]
  words: "佣金 代销费 提成 扣货 留置 寄卖 手续费 部分完成"
  en: ["Can a broker keep the goods until paid?", "Is commission due for part performance?", "broker’s lien remuneration"]
960:
  ask: ["行纪合同没规定的适用什么", "行纪能参照委托合同吗", "寄卖纠纷可以用委托的规则吗"]
  words: "寄卖 代销 法律适用 准用 补充适用 委托规则 行纪纠纷 类推"
  en: ["Which rules fill gaps for brokerage?", "Do entrustment rules apply to brokers?", "mutatis mutandis commission agency"]
961:
  ask: ["什么是中介合同", "居间合同是什么意思", "找房产中介买房是什么法律关系", "介绍生意收介绍费算中介吗"]
  words: "居间合同 居间人 房产中介 介绍人 婚介 经纪人 牵线 信息费"
  en: ["What is an intermediary contract?", "What is an estate agent’s legal role?", "middleman finder introducer"]
962:
  ask: ["中介隐瞒房子的问题要赔吗", "被中介骗了能退中介费吗", "中介没说是凶宅或有抵押怎么办", "中介提供虚假信息有什么责任"]
  words: "黑中介 隐瞒 凶宅 假房源 虚假信息 退中介费 吃差价 学区 居间人"
  en: ["Is an estate agent liable for hiding facts?", "Must I pay commission if the intermediary lied?", "misrepresentation disclosure middleman"]
963:
  ask: ["中介费应该由谁出", "签了合同后又不买了，中介费还要付吗", "没约定中介费怎么算", "中介成交后还能另收跑腿费吗", "介绍成功对方不给居间费怎么办"]
  words: "中介费 佣金 居间费 介绍费 好处费 成交 买卖双方平摊 服务费"
  en: ["Who pays the intermediary’s commission?", "Is commission due once the contract is signed?", "estate agent’s fee finder’s fee split"]
964:
  ask: ["没成交要付中介费吗", "中介没办成能收看房费吗", "房子没租成，中介费可以退吗", "没促成合同，中介能要必要开支吗"]
  words: "没成交 看房费 退中介费 跑腿费 没办成 车马费 居间费 带看"
  en: ["Must I pay an agent if no deal was made?", "Can the intermediary claim expenses anyway?", "no sale no fee viewing costs"]
965:
  ask: ["跳过中介直接和房东签约要付中介费吗", "什么是跳单", "看房后换一家中介成交算跳单吗", "客户私下成交，中介怎么维权"]
  words: "跳单 私下成交 甩开中介 飞单 看房确认书 中介费 直接找房东 带看"
  en: ["Do I owe commission if I bypass the agent?", "Can I deal directly with a seller the agent introduced?", "circumvention cutting out the middleman"]
966:
  ask: ["中介合同没规定的适用什么", "中介合同可以参照委托合同解除吗", "居间纠纷能用委托的规则吗"]
  words: "居间 法律适用 准用 补充适用 委托规则 中介纠纷 类推 房产中介"
  en: ["Which rules fill gaps for intermediary contracts?", "Do entrustment rules apply to middlemen?", "mutatis mutandis estate agency"]
967:
  ask: ["什么是合伙合同", "和朋友一起出钱开店算合伙吗", "只拿固定回报不担风险是合伙还是借贷", "口头合伙没签协议算合伙关系吗"]
  words: "合伙协议 个人合伙 合伙做生意 入股 合作经营 搭伙 合开 合伙开店"
  en: ["What is a partnership contract?", "Is opening a shop with a friend a partnership?", "joint venture shared profit and risk"]
968:
  ask: ["合伙人不按约定出钱怎么办", "可以用劳务或技术入伙吗", "合伙出资什么时候要到位", "能要求合伙人补足出资吗"]
  words: "出资不到位 投资款 本钱 技术入股 劳务出资 入伙 认缴 不出钱"
  en: ["What if a partner does not pay in his share?", "How must partners make their contributions?", "capital contribution"]
969:
  ask: ["合伙期间能要回自己的投资吗", "哪些属于合伙财产", "合伙没结束可以分财产吗", "合伙赚的钱和买的设备归谁"]
  words: "撤资 退股 要回本钱 投资款 共有财产 店铺资产 中途分家 合伙资金"
  en: ["Can I take my investment out before the partnership ends?", "What counts as partnership property?", "partnership assets partition withdrawal"]
970:
  ask: ["合伙的事由谁说了算", "合伙人擅自做决定有效吗", "不参与经营的合伙人能查账监督吗", "可以委托一个合伙人管店吗", "对其他合伙人的做法有异议怎么办"]
  words: "合伙决策 表决 一致同意 查账 经营权 负责人 擅自决定 意见不合"
  en: ["How are partnership decisions made?", "Can a non-managing partner supervise the business?", "unanimity managing partner objection"]
971:
  ask: ["管店的合伙人可以领工资吗", "合伙人干活多能要报酬吗", "没约定工资，执行合伙人能要管理费吗"]
  words: "工资 薪水 管理费 辛苦费 管店 劳务费 出力 合伙人待遇"
  en: ["Can a partner draw a salary?", "Is a managing partner paid for his work?", "partner’s remuneration wages"]
972:
  ask: ["合伙赚的钱怎么分", "合伙亏了怎么分担", "没约定分红比例按什么算", "合伙人不给分红怎么办", "说不清各出了多少钱怎么分"]
  words: "分红 亏本 分成 盈亏 赔钱 出资比例 平分 合伙做生意"
  en: ["How are partnership profits and losses shared?", "What if we never agreed the split?", "profit share paid-in capital ratio"]
973:
  ask: ["合伙欠的债由谁还", "债主可以只找一个合伙人要全部欠款吗", "我替合伙多还了债能向其他人要吗", "合伙人跑了，债务都要我承担吗"]
  words: "合伙欠债 无限连带 外债 货款 合伙人跑路 多还 追偿 店铺倒闭"
  en: ["Is each partner liable for all partnership debts?", "Can I recover from my partners if I paid more than my share?", "unlimited joint and several liability contribution"]
974:
  ask: ["合伙份额可以转让给外人吗", "转让合伙股份要其他人同意吗", "合伙人私自把股份卖了有效吗", "想把店里的份额转出去怎么办"]
  words: "转股 转让股份 卖份额 外人入伙 全体同意 退出 私自转让 新合伙人"
  en: ["Can I sell my partnership share to an outsider?", "Do all partners have to consent?", "transfer of interest assignment"]
975:
  ask: ["合伙人个人欠债，债主能插手合伙事务吗", "债权人可以代位要合伙人的分红吗", "合伙人的债主能代他行使权利吗"]
  words: "个人债务 债主 分红 代位权 插手经营 合伙权益 利润 私人欠款"
  en: ["Can a partner’s personal creditor exercise his rights?", "May the creditor claim his profit share?", "subrogation charging order"]
976:
  ask: ["没约定合伙期限可以随时退出吗", "合伙到期后继续经营算什么", "想退伙要提前通知吗", "什么是不定期合伙"]
  words: "退伙 散伙 拆伙 随时退出 没写期限 到期继续 提前通知 不想干了"
  en: ["Can I leave a partnership with no fixed term?", "What if we carry on after the term expires?", "partnership at will dissolution notice"]
977:
  ask: ["合伙人去世，合伙还继续吗", "合伙人死亡后合同就终止吗", "合伙人丧失行为能力怎么办", "作为合伙人的公司注销了合伙会结束吗"]
  words: "合伙人去世 散伙 家属接手 植物人 注销 自动终止 继承份额 解散"
  en: ["Does a partnership end when a partner dies?", "What if a partner loses capacity?", "dissolution death incapacity"]
978:
  ask: ["散伙后剩下的财产怎么分", "合伙结束要先还债再分钱吗", "合伙终止怎么清算", "店关了能拿回多少投资"]
  words: "散伙 清算 拆伙 分家 关店 剩余资产 结算 退还投资"
  en: ["How are assets divided when a partnership ends?", "Are debts paid before the partners?", "winding up surplus distribution"]
979:
  ask: ["什么是无因管理", "主动帮邻居修屋顶花的钱能要回吗", "替人照看走失的牛，能要饲料费吗", "好心帮忙自己受了损失能要补偿吗", "违背本人意愿的帮忙能要费用吗", "送昏倒的路人就医垫的钱找谁要"]
  words: "好心帮忙 做好事 垫付 代为照看 走失宠物 救火 饲料费 无因管理之债 热心人"
  en: ["Can I recover costs of helping someone without being asked?", "What is negotiorum gestio?", "voluntary management good Samaritan necessary expenses"]
980:
  ask: ["帮忙不合本人意思，但他得了好处要付钱吗", "不构成无因管理还能要求补偿吗", "什么是不适当无因管理", "擅自替人修房，对方享受了成果怎么算"]
  words: "不适当管理 不真正无因管理 擅自帮忙 得了好处 获益范围 多管闲事 补偿限度 受益"
  en: ["Must someone who benefits from unwanted help pay?", "How much can be recovered for improper management?", "officious intermeddler benefit received"]
981:
  ask: ["主动帮人管事可以中途撒手吗", "无因管理人应该怎么管理", "好心帮忙方法不当有责任吗", "捡到宠物照顾一半能不管吗"]
  words: "半途而废 撒手不管 帮倒忙 善良管理 继续管理 好心办坏事 无因管理 妥善照看"
  en: ["Can a volunteer stop halfway?", "How must someone manage another’s affairs unasked?", "negotiorum gestio duty of care discontinue"]
982:
  ask: ["替别人处理事情要通知本人吗", "不紧急的事能自作主张代办吗", "无因管理人要等对方指示吗"]
  words: "告知本人 联系主人 等指示 自作主张 不紧急 无因管理 及时联系 代为处理"
  en: ["Must I tell the person whose affairs I am managing?", "Should I wait for instructions if it is not urgent?", "negotiorum gestio notice beneficiary"]
983:
  ask: ["替邻居卖了快坏的水果，钱要交给他吗", "无因管理结束后要报告吗", "主动代管得到的收益归谁"]
  words: "交还 代收款 收益 汇报 交账 无因管理 代卖 物归原主"
  en: ["Must a volunteer hand over what he received?", "Is a report due when the management ends?", "negotiorum gestio account proceeds"]
984:
  ask: ["本人事后认可了我的帮忙，算委托吗", "无因管理被追认后适用什么规定", "追认的效力从什么时候开始"]
  words: "事后同意 事后认可 转为委托 溯及 无因管理 补授权 承认 代办"
  en: ["What if the beneficiary later approves my help?", "Does ratification turn it into an entrustment?", "ratification retroactive mandate"]
985:
  ask: ["转错账了对方不还怎么办", "什么是不当得利", "多付的钱能要回来吗", "银行多给了钱要还吗", "哪些情况下不当得利不用返还", "提前还的债能要回吗", "明知不欠钱还给了能反悔吗"]
  words: "转错账 打错款 多付 重复付款 误转 多找钱 多发工资 充错话费 发错红包 白拿"
  en: ["Can I get back money sent to the wrong person?", "When need unjust enrichment not be returned?", "mistaken payment overpayment restitution"]
986:
  ask: ["不知道是别人误转的钱，花完了还要还吗", "善意得利人要返还吗", "得到的利益已经没了怎么办", "误收的东西不知情吃掉了要赔吗"]
  words: "不知情 善意 花完了 现存利益 误收 用掉了 不当得利 免还"
  en: ["Must I repay money I innocently received and no longer have?", "What if the benefit is gone?", "change of position good faith recipient"]
987:
  ask: ["明知是转错的钱还花掉要赔吗", "恶意不当得利要付利息吗", "知道多收了钱拒不退还有什么后果", "返还之外还能要求赔偿损失吗"]
  words: "明知 恶意 拒不退还 利息 占便宜 转错账 不当得利 资金占用"
  en: ["What if someone knowingly keeps money paid by mistake?", "Can I claim damages as well as restitution?", "bad faith recipient interest"]
988:
  ask: ["对方把我误转的钱送给别人了，能找那人要吗", "不当得利被无偿转给第三人怎么办", "白得别人不当得利的人要还吗"]
  words: "转送 转赠 白得 第三方 追回 不当得利 送给家人 受赠人"
  en: ["Can I recover from someone who was given my money for free?", "Must a donee return another’s unjust enrichment?", "gratuitous transferee tracing volunteer"]
989:
  ask: ["人格权编管哪些事", "人格权纠纷适用民法典哪部分", "人格权编的调整范围是什么"]
  words: "人格权法 适用范围 调整对象 独立成编 人身权 人格利益 人格权纠纷 第四编"
  en: ["What does the Book on Personality Rights cover?", "Which part of the Code protects personality?", "personal rights scope"]
990:
  ask: ["人格权包括哪些权利", "什么是一般人格权", "人格尊严被侵犯可以起诉吗", "公司有人格权吗", "被歧视羞辱侵犯了什么权利"]
  words: "一般人格权 具体人格权 尊严 羞辱 歧视 人身权 种类 祭奠权"
  en: ["What are personality rights?", "Is human dignity protected beyond the listed rights?", "dignity liberty list of rights"]
991:
  ask: ["人格权受法律保护吗", "单位可以侵犯员工的人格权吗", "任何人都不得侵害人格权的依据是什么"]
  words: "不可侵犯 人格保护 侵犯人格 人身权利 法律保障 尊重人格 绝对权 人格受损"
  en: ["Are personality rights protected by law?", "May any organisation infringe them?", "inviolable personal rights"]
992:
  ask: ["人格权可以转让吗", "签协议放弃人格权有效吗", "名誉权肖像权能继承吗", "公司能买断我的肖像权吗"]
  words: "专属性 买断 卖身契 放弃权利 生死状 人身专属 不可转让 出卖"
  en: ["Can I waive or sell my personality rights?", "Can they be inherited?", "inalienable non-transferable"]
993:
  ask: ["可以授权别人使用我的名字和照片吗", "明星代言是许可使用肖像吗", "哪些人格利益不能许可他人使用", "企业名称可以授权给别人用吗"]
  words: "授权 代言 商业化利用 冠名 形象授权 公开权 肖像授权 名人"
  en: ["Can I license my name or likeness?", "Which personality interests cannot be licensed?", "endorsement publicity right merchandising"]
994:
  ask: ["去世的亲人被人侮辱，家属能起诉吗", "死者有名誉权和隐私吗", "遗体骨灰被损坏谁可以索赔", "擅用逝者照片侵权吗", "孙子能为已故的爷爷维权吗"]
  words: "逝者 已故 死人名誉 遗体 骨灰 遗照 祖坟 家属维权 诋毁先人"
  en: ["Can I sue for insults to a dead relative?", "Who may protect a deceased person’s name or remains?", "posthumous reputation privacy corpse"]
995:
  ask: ["人格权被侵害可以提哪些要求", "要求赔礼道歉有诉讼时效吗", "多年前被诽谤，现在还能要求恢复名誉吗", "请求停止侵害人格权受三年限制吗"]
  words: "道歉 澄清 过了时效 三年 人格权请求权 维权 不受时效限制 多年以后"
  en: ["What remedies exist for infringed personality rights?", "Is there a time limit on demanding an apology?", "statute of limitations cessation restore reputation"]
996:
  ask: ["违约可以要求精神损害赔偿吗", "婚庆公司搞砸婚礼能要精神损失费吗", "整容失败按合同起诉还能要精神赔偿吗", "旅游中受伤告违约能主张抚慰金吗"]
  words: "违约精神损害 精神损失费 婚庆 医美 旅游合同 骨灰丢失 责任竞合 抚慰金"
  en: ["Can I get damages for distress in a contract claim?", "Does suing for breach bar a claim for mental harm?", "non-pecuniary loss concurrent liability"]
997:
  ask: ["别人要曝光我的隐私，能申请法院禁止吗", "什么是人格权侵害禁令", "正在被网暴，起诉前怎么紧急制止", "申请禁令需要什么条件"]
  words: "禁令 人格权禁令 行为保全 紧急制止 威胁曝光 诉前 网暴 裸照"
  en: ["Can I get a court order to stop an imminent violation?", "How do I stop someone publishing my private photos?", "injunction restraining order irreparable harm"]
998:
  ask: ["法院认定侵犯名誉隐私要考虑哪些因素", "公众人物的人格权保护有不同吗", "影响范围和过错程度影响责任吗", "侵害肖像权的责任轻重怎么判断"]
  words: "公众人物 动态系统论 利益衡量 传播范围 情节 转发量 认定标准 容忍义务"
  en: ["What factors decide liability for harming reputation or privacy?", "Does the victim’s occupation matter?", "public figure balancing test"]
999:
  ask: ["新闻报道可以用我的姓名和照片吗", "媒体曝光需要本人同意吗", "舆论监督使用个人信息算侵权吗", "报道中过度暴露个人信息要担责吗"]
  words: "媒体 记者 曝光 采访 打码 实名报道 合理使用 公益"
  en: ["May the press use my name and picture?", "When is use in news reporting unreasonable?", "public interest journalism fair use"]
1000:
  ask: ["法院判了道歉，对方拒不道歉怎么办", "在网上骂人要在多大范围道歉", "可以要求登报道歉吗", "公布判决书的费用谁出"]
  words: "公开道歉 登报 朋友圈道歉 拒不道歉 置顶 澄清 强制执行 刊登判决"
  en: ["What if the defendant refuses to apologise?", "How public must an apology be?", "retraction publication of judgment"]
1001:
  ask: ["配偶权、亲权受侵害适用什么规定", "身份权可以参照人格权保护吗", "孩子被人抢走藏匿侵害了什么权利", "亲属身份利益怎么保护"]
  words: "身份权 配偶权 亲权 监护权 亲属权 藏匿孩子 第三者 参照适用"
  en: ["How are rights of family status protected?", "Do personality rules apply to spousal or parental rights?", "identity rights consortium"]
1002:
  ask: ["什么是生命权", "致人死亡侵犯了什么权利", "生命尊严是什么意思", "安乐死涉及生命权吗"]
  words: "生命权纠纷 致死 杀害 安乐死 尊严死 人命 死亡 生前预嘱"
  en: ["What is the right to life?", "Does the law protect dignity of life?", "killing euthanasia safety of life"]
1003:
  ask: ["什么是身体权", "被强行剪头发侵犯什么权利", "身体权和健康权有什么区别", "没受伤但被打耳光算侵权吗"]
  words: "剪头发 剃光头 打耳光 强行抽血 肢体 身体权纠纷 殴打 人身完整"
  en: ["What is the right to bodily integrity?", "Is cutting my hair without consent unlawful?", "corporeal integrity battery"]
1004:
  ask: ["什么是健康权", "被人打伤侵犯了什么权利", "心理健康受法律保护吗", "被折磨出抑郁症算侵害健康权吗"]
  words: "健康权纠纷 受伤 致病 心理健康 抑郁 伤害身体 致残 精神疾病"
  en: ["What is the right to health?", "Is mental health protected too?", "physical psychological injury"]
1005:
  ask: ["见死不救违法吗", "哪些人有法定救助义务", "警察或医院不及时施救要负责吗", "遇到危难时谁必须救人"]
  words: "见死不救 救人 急救 120 警察 消防 不作为 袖手旁观"
  en: ["Who has a legal duty to rescue?", "Must police or doctors help someone in peril?", "duty to aid emergency failure to act"]
1006:
  ask: ["怎么办理遗体或器官捐献", "家属可以决定捐献死者器官吗", "捐器官必须书面同意吗", "未成年人能捐献器官吗", "可以强迫别人捐骨髓吗"]
  words: "器官捐献 遗体捐赠 眼角膜 骨髓 捐肾 家属同意 自愿无偿 捐献登记"
  en: ["How do I donate my organs or body?", "Can family consent to donation after death?", "organ donor transplant written consent"]
1007:
  ask: ["卖肾合法吗", "买卖器官的协议有效吗", "卖卵子违法吗", "买卖尸体配阴婚可以吗"]
  words: "卖肾 卖卵 卖精 卖血 器官交易 尸体 阴婚 黑市"
  en: ["Is it legal to sell a kidney?", "Is a contract to buy human eggs or remains valid?", "organ trade trafficking void"]
1008:
  ask: ["参加新药试验要签同意书吗", "临床试验可以向受试者收费吗", "医院没告知就拿我试药合法吗", "人体试验需要哪些审批"]
  words: "试药 试药员 人体试验 新药 知情同意书 伦理审查 免费 疫苗试验"
  en: ["What consent is needed for a clinical trial?", "Can trial subjects be charged?", "drug testing ethics committee human research"]
1009:
  ask: ["基因编辑婴儿合法吗", "人体胚胎研究有什么限制", "克隆人法律允许吗", "冷冻胚胎相关的医学活动要守什么规矩"]
  words: "基因编辑 克隆 冷冻胚胎 试管婴儿 代孕 干细胞 生命伦理 辅助生殖"
  en: ["Is human gene editing allowed?", "What limits apply to embryo research?", "cloning IVF bioethics"]
1010:
  ask: ["被性骚扰可以起诉吗", "发黄色信息、讲黄段子算性骚扰吗", "被领导骚扰，公司有责任吗", "什么行为构成性骚扰", "学校有义务防止老师骚扰学生吗", "男性被性骚扰受保护吗"]
  words: "职场性骚扰 咸猪手 黄段子 动手动脚 猥亵 潜规则 露骨短信 上司 不雅图片"
  en: ["What counts as sexual harassment?", "Must my employer prevent harassment?", "workplace groping lewd messages"]
1011:
  ask: ["超市怀疑我偷东西强行搜身合法吗", "被人关起来不让走可以索赔吗", "讨债的限制我人身自由怎么办", "公司下班搜员工身违法吗"]
  words: "搜身 扣人 关押 软禁 不让走 限制人身自由 保安 搜包 非法拘禁"
  en: ["May a shop search me?", "Can I sue for being locked up?", "false imprisonment unlawful body search detention"]
1012:
  ask: ["我可以自己改名字吗", "什么是姓名权", "起名字有什么限制", "成年后改名需要父母同意吗"]
  words: "改名 起名 取名 更名 名字 奇葩名字 改名权 自主决定"
  en: ["Can I change my name?", "Are there limits on choosing a name?", "right to name given name"]
1013:
  ask: ["公司对自己的名称有什么权利", "企业名称可以转让吗", "什么是名称权", "公司能改名或授权别人用名称吗"]
  words: "企业名称 公司名 商号 店名 更名 招牌 名称转让 单位名称"
  en: ["What rights has a company in its name?", "Can a business name be transferred?", "entity name trade name"]
1014:
  ask: ["别人冒用我的名字怎么办", "身份被盗用注册公司或贷款侵犯什么权利", "冒名顶替上学要承担什么责任", "有人假冒我们公司名义怎么维权", "别人伪造我的签名算侵权吗"]
  words: "冒名 冒名顶替 盗用身份 被法人 被贷款 冒签 山寨公司 不让改名"
  en: ["What if someone uses my name without permission?", "Can I sue for impersonation?", "identity theft passing off misappropriation"]
1015:
  ask: ["孩子可以随母姓吗", "孩子能不跟父母姓，取第三个姓吗", "可以跟外婆或奶奶姓吗", "离婚后能给孩子改成继父的姓吗", "少数民族取姓有特别规定吗"]
  words: "跟谁姓 随母姓 改姓 冠姓权 第三姓 自创姓 复姓 三代还宗"
  en: ["Can a child take the mother’s surname?", "May a child have a surname other than a parent’s?", "family name choice"]
1016:
  ask: ["改名字要去哪里办手续", "改名后以前签的合同还有效吗", "公司更名后原来的债务还要还吗", "企业变更名称需要登记吗"]
  words: "改名手续 派出所 曾用名 公司更名 工商变更 改名躲债 户口本 旧合同"
  en: ["Must a name change be registered?", "Do old contracts bind me after I change my name?", "former name registration debts"]
1017:
  ask: ["网名、笔名受法律保护吗", "别人冒用我的艺名怎么办", "公司简称被人使用算侵权吗", "网红昵称被仿冒能维权吗"]
  words: "昵称 网红 账号名 高仿号 主播 别名 外号 老字号 蹭名气"
  en: ["Are pen names and screen names protected?", "What if someone copies my stage name?", "pseudonym alias abbreviation confusion"]
1018:
  ask: ["什么是肖像权", "背影或侧脸算肖像吗", "漫画形象、雕像属于肖像吗", "我对自己的照片有哪些权利"]
  words: "照片 长相 人脸 画像 卡通形象 剪影 可识别性 个人形象"
  en: ["What is the right to likeness?", "Does a drawing of me count as my likeness?", "image rights portrait identifiable"]
1019:
  ask: ["没经同意把我的照片发到网上侵权吗", "商家用我的照片做广告怎么办", "AI换脸侵犯肖像权吗", "把别人照片做成表情包违法吗", "影楼能拿我的写真做宣传吗", "不以营利为目的也算侵犯肖像权吗", "被路人偷拍发抖音怎么维权"]
  words: "盗图 偷拍 街拍 AI换脸 P图 恶搞 表情包 影楼 发视频 盗用照片 直播"
  en: ["Can someone post my photo without consent?", "Is a deepfake of me unlawful?", "image misuse advertising face swap photographer"]
1020:
  ask: ["哪些情况用别人照片不需要同意", "拍风景拍到路人算侵权吗", "警方发通缉照片侵犯肖像权吗", "课堂教学用名人照片可以吗", "发寻人启事用照片要本人同意吗", "新闻画面拍到我算侵权吗"]
  words: "合理使用 路人入镜 通缉令 寻人启事 课件 新闻照片 不侵权 例外 执法拍摄"
  en: ["When can a likeness be used without consent?", "Is it unlawful to catch passers-by in a photo?", "fair use exceptions news teaching"]
1021:
  ask: ["肖像授权合同条款有歧义怎么解释", "模特合同没写清使用范围按谁的理解", "照片授权范围有争议对谁有利"]
  words: "模特合同 代言合同 授权范围 歧义 有利解释 拍摄协议 约定不清 照片用途"
  en: ["How is an ambiguous image licence read?", "Whose reading prevails in a model release dispute?", "interpretation in favour of the person portrayed"]
1022:
  ask: ["授权别人用我的照片后能反悔吗", "肖像授权没写期限可以随时终止吗", "代言期内能解除肖像许可吗", "提前收回肖像授权要赔钱吗"]
  words: "撤回授权 解约 代言 模特 授权期限 收回照片 反悔 经纪公司"
  en: ["Can I withdraw permission to use my image?", "Must I pay to end an endorsement early?", "terminate likeness licence notice"]
1023:
  ask: ["声音受法律保护吗", "AI克隆我的声音侵权吗", "配音被擅自商用怎么办", "授权使用姓名适用什么规则"]
  words: "声音权 AI配音 语音合成 声音克隆 模仿声音 配音演员 声纹 姓名授权"
  en: ["Is my voice protected?", "Which rules apply to licensing my name?", "voice cloning sound-alike"]
1024:
  ask: ["被人造谣诽谤怎么办", "在微信群里骂人侵犯名誉权吗", "什么是名誉权，怎样算侵权", "当众辱骂别人要承担什么责任", "公司被恶意抹黑能起诉吗", "在朋友圈说别人是小三违法吗", "给差评算侵犯名誉吗"]
  words: "造谣 骂人 辱骂 诋毁 抹黑 污蔑 说坏话 黄谣 名声 人身攻击 商誉 诬陷"
  en: ["Can I sue someone for spreading lies about me?", "Is insulting someone in a group chat unlawful?", "defamation libel slander reputation"]
1025:
  ask: ["媒体负面报道算侵犯名誉权吗", "曝光不良商家要承担责任吗", "新闻报道失实什么时候要担责", "舆论监督用了侮辱性词语怎么办"]
  words: "负面报道 曝光 记者 自媒体 假新闻 爆料 批评 断章取义"
  en: ["Is critical news reporting defamatory?", "When does the public interest defence fail?", "press freedom fabrication fair comment"]
1026:
  ask: ["怎么判断媒体尽到了核实义务", "转发爆料前需要查证到什么程度", "消息来源可靠就能免责吗", "自媒体和大媒体核实标准一样吗"]
  words: "核实 查证 信源 求证 转载 审查义务 未经证实 爆料"
  en: ["How far must a reporter verify a story?", "What factors show reasonable verification?", "fact-checking source credibility responsible journalism"]
1027:
  ask: ["小说影射丑化我算侵权吗", "电影以真人为原型乱编能起诉吗", "小说情节和我的经历雷同可以告吗", "写纪实文章贬损真人有什么责任"]
  words: "小说 电影 电视剧 原型 影射 对号入座 传记 纯属虚构 雷同"
  en: ["Can a novel or film defame a real person?", "What if a story merely resembles my life?", "libel in fiction biography"]
1028:
  ask: ["媒体报道不实，可以要求删除吗", "怎么让网站更正失实新闻", "报纸登错了损害我名誉怎么办", "要求撤稿需要证据吗"]
  words: "撤稿 删稿 不实报道 假新闻 辟谣 更正声明 公众号 澄清"
  en: ["Can I make the media correct a false report?", "How do I get an untrue article taken down?", "retraction right of correction"]
1029:
  ask: ["征信记录有错误怎么更正", "可以查询自己的信用报告吗", "莫名有了逾期记录怎么消除", "对信用评分有异议找谁", "提了征信异议对方不处理怎么办"]
  words: "征信 信用报告 不良记录 黑名单 逾期记录 征信异议 征信修复 芝麻分"
  en: ["How do I correct my credit report?", "Can I see my own credit rating?", "credit score record dispute"]
1030:
  ask: ["征信机构处理我的信息适用什么规定", "信用信息受个人信息保护吗", "征信公司采集数据要遵守什么"]
  words: "征信中心 征信公司 信用数据 征信业管理条例 大数据风控 查征信 采集 法律适用"
  en: ["Which rules govern credit reference agencies?", "Is credit data protected as personal information?", "credit bureau data protection"]
1031:
  ask: ["荣誉称号被无故撤销怎么办", "什么是荣誉权", "获奖记录没写进档案能要求补上吗", "别人诋毁我得的奖算侵权吗", "荣誉证书名字写错能更正吗"]
  words: "奖项 奖状 劳模 先进 冠军 撤销称号 表彰 档案漏记"
  en: ["Can my award be taken away unlawfully?", "Can I have an honour recorded or corrected?", "right to honour honorary title"]
1032:
  ask: ["什么是隐私权", "哪些内容属于个人隐私", "别人泄露我的隐私怎么办", "把我的私事到处说算侵权吗", "公开聊天记录侵犯隐私吗", "夫妻之间有隐私权吗"]
  words: "私事 秘密 曝光隐私 聊天记录 私生活 日记 病史 情史 侵犯隐私"
  en: ["What is the right to privacy?", "Can I sue someone for revealing my secrets?", "private life disclosure intrusion"]
1033:
  ask: ["哪些行为属于侵犯隐私", "邻居的摄像头对着我家门口合法吗", "天天收到骚扰电话和垃圾短信怎么办", "酒店房间被装针孔摄像头怎么维权", "房东不打招呼进我房间侵权吗", "偷看别人手机、跟踪录音违法吗", "被偷拍裙底或私密照怎么办"]
  words: "偷拍 偷窥 针孔摄像头 可视门铃 监控 骚扰电话 垃圾短信 跟踪 定位器 裸照 催收骚扰 偷录"
  en: ["Can my neighbour point a camera at my door?", "Are spam calls and hidden cameras a breach of privacy?", "surveillance voyeurism eavesdropping nuisance calls"]
1034:
  ask: ["个人信息包括哪些", "手机号、身份证号算个人信息吗", "人脸和指纹受法律保护吗", "个人信息和隐私有什么区别", "行踪轨迹属于个人信息吗"]
  words: "手机号 身份证 家庭住址 人脸 指纹 个人数据 敏感信息 定位 个人资料"
  en: ["What counts as personal information?", "Are my phone number and face protected?", "personal data biometric identifiable"]
1035:
  ask: ["APP收集个人信息需要我同意吗", "小区强制刷脸合法吗", "商家过度收集信息怎么办", "收集孩子的信息要家长同意吗", "处理个人信息要遵守什么原则", "未经同意公开我的身份证号违法吗"]
  words: "APP权限 过度收集 强制授权 人脸识别 刷脸 隐私政策 知情同意 最小必要 扫码点餐"
  en: ["Does an app need my consent to collect data?", "What principles govern processing personal information?", "data minimisation privacy policy facial recognition"]
1036:
  ask: ["使用别人已经公开的信息侵权吗", "哪些情况处理个人信息不用担责", "为防疫等公共利益使用信息可以吗", "我同意过的信息使用还能追责吗"]
  words: "已公开信息 免责事由 转载 裁判文书 爬取 防疫 授权范围 合理使用"
  en: ["When is processing personal information not actionable?", "Can public information be reused?", "defences publicly available data consent"]
1037:
  ask: ["可以要求平台删除我的个人信息吗", "我能查看公司存了我哪些信息吗", "平台上我的资料错了怎么改", "注销账号后能要求清除数据吗"]
  words: "删除权 被遗忘权 注销账号 查询 导出数据 更正权 信息错误 清除记录"
  en: ["Can I make a company delete my data?", "May I see and correct the information held on me?", "subject access erasure rectification"]
1038:
  ask: ["商家把我的信息卖给别人怎么办", "平台数据泄露要承担什么责任", "快递公司泄露客户信息违法吗", "发生信息泄露企业要通知用户吗", "匿名化的数据可以提供给他人吗"]
  words: "信息泄露 倒卖信息 数据泄露 卖客户资料 黑客 脱敏 数据安全 中介泄露"
  en: ["Can a company sell my data?", "What must it do after a data breach?", "data security leak anonymised notification"]
1039:
  ask: ["政府工作人员泄露我的信息怎么办", "警察能把我的资料告诉别人吗", "政府公示时暴露身份证号合法吗", "公职人员对办事中知道的隐私要保密吗"]
  words: "公务员 民警 派出所 政府泄露 私查户籍 公示 举报人信息 流调"
  en: ["Must officials keep my information confidential?", "What if the police leak my details?", "government public authority secrecy"]
