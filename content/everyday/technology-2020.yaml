# Everyday questions and search words for the provisions of technology-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["技术成果包括哪些", "什么是技术秘密"]
  words: "商业秘密 专有技术 配方 专利 软件"
  en: ["know-how trade secret definition"]
2:
  ask: ["离职一年内的发明归原单位吗", "什么算执行单位工作任务"]
  words: "职务发明 离职 本职工作 跳槽 1年"
  en: ["employee invention after leaving"]
3:
  ask: ["单位的物质技术条件指什么", "用了公司内部资料算利用单位条件吗"]
  words: "职务发明 实验室 经费 公司设备 内部资料"
  en: ["employer resources invention"]
4:
  ask: ["用公司设备搞的发明归谁", "付了使用费还算职务成果吗"]
  words: "职务发明 非职务发明 业余研发 验证测试 公司资源"
  en: ["invention using company equipment"]
5:
  ask: ["跳槽后完成的技术归新单位还是老单位", "两家单位都有贡献怎么分"]
  words: "跳槽 前东家 职务发明 权属纠纷 贡献大小"
  en: ["invention old and new employer"]
6:
  ask: ["出钱和管理的人算发明人吗", "技术成果完成人怎么认定"]
  words: "发明人 署名 挂名 实质性贡献 辅助人员"
  en: ["inventorship creative contribution"]
7:
  ask: ["课题组签的合同谁负责", "高校工作室没授权签约学校担责吗"]
  words: "课题组 实验室 高校 横向项目 教授签约"
  en: ["university research group contract"]
8:
  ask: ["产品没获审批技术合同有效吗", "生产许可由哪方去办"]
  words: "生产许可证 批文 药品注册 行政审批 合同效力"
  en: ["technology contract regulatory approval"]
9:
  ask: ["拿现成技术骗研发费怎么办", "一个课题收两家钱能撤销吗"]
  words: "骗研发费 一题多卖 重复收费 现有技术 欺诈"
  en: ["R&D contract fraud"]
10:
  ask: ["技术合同禁止改进有效吗", "许可技术时搭售原料合法吗"]
  words: "搭售 回授 不质疑条款 限制性条款 技术垄断"
  en: ["grant-back tying restrictive licence terms"]
11:
  ask: ["技术合同无效研发费还能要吗", "合同无效后新成果归谁"]
  words: "研发费 改进成果 无效后果 已履行部分 许可费"
  en: ["void technology contract consequences"]
12:
  ask: ["不知情买了别人的技术秘密还能用吗", "明知是偷来的技术还买要担责吗"]
  words: "善意受让 商业秘密 窃取技术 共同侵权 继续使用"
  en: ["innocent acquirer of trade secret"]
13:
  ask: ["善意使用他人技术秘密要付多少钱", "不付使用费能禁止他用吗"]
  words: "许可费 合理使用费 商业秘密 停止使用 退费"
  en: ["reasonable royalty trade secret"]
14:
  ask: ["技术合同没写价钱怎么定", "技术服务费约定不清怎么算"]
  words: "技术转让费 咨询费 许可费 定价 研发成本"
  en: ["technology contract price unspecified"]
15:
  ask: ["开发方拖延催告多久能解约", "技术合同催告期是多少天"]
  words: "30天 延期交付 催告函 开发延期 解约"
  en: ["technology contract delay thirty days"]
16:
  ask: ["技术入股后技术归公司吗", "技术出资约定了比例怎么理解"]
  words: "技术入股 专利出资 干股 作价入股 权属"
  en: ["technology as capital contribution"]
17:
  ask: ["产品改型算技术开发吗", "技术开发合同的新技术指什么"]
  words: "研发合同 创新 改型 配方调整 合同定性"
  en: ["what is technology development"]
18:
  ask: ["什么是技术转化合同", "实验室成果产业化签什么合同"]
  words: "成果转化 产业化 中试 产学研 量产"
  en: ["technology commercialisation contract"]
19:
  ask: ["只出钱不参与研发算合作开发吗", "委托开发和合作开发怎么区分"]
  words: "联合研发 外包研发 共同开发 出资方 分工"
  en: ["joint or commissioned R&D"]
20:
  ask: ["共同开发的技术秘密能自己许可别人吗", "一方擅自独占许可有效吗"]
  words: "共有技术 普通许可 独家授权 擅自转让 收益归属"
  en: ["jointly developed know-how licensing"]
21:
  ask: ["自己没条件实施专利能让别人做吗", "开发方没有工厂能许可一家生产吗"]
  words: "代工 自行实施 普通许可 委托生产 无生产能力"
  en: ["own exploitation by single licence"]
22:
  ask: ["还没研发出来的技术能签转让合同吗", "技术入股只拿保底算什么合同"]
  words: "合同定性 保底条款 技术入股 配套设备 现有技术"
  en: ["technology transfer contract scope"]
23:
  ask: ["买的专利申请被驳回能退钱吗", "申请权转让登记后被驳回谁担风险"]
  words: "专利驳回 申请权转让 抵触申请 视为撤回 解约"
  en: ["patent application assignment rejected"]
24:
  ask: ["专利卖了自己还能继续用吗", "专利转让影响之前的许可吗"]
  words: "转让不破许可 在先许可 原专利权人 专利买卖 停止实施"
  en: ["patent assignment existing licences"]
25:
  ask: ["独占许可和排他许可有什么区别", "没写许可方式算哪种"]
  words: "独家授权 独占 排他 分许可 专利授权"
  en: ["exclusive sole non-exclusive patent licence"]
26:
  ask: ["专利许可期间年费谁交", "许可人让专利失效要负责吗"]
  words: "年费 专利失效 无效宣告 维持费 许可方"
  en: ["patent renewal fees licensor"]
27:
  ask: ["排他许可人能再授权一家吗", "专利权人没能力生产找人实施算违约吗"]
  words: "排他许可 代工 再授权 高校专利 自己实施"
  en: ["sole licence further licence"]
28:
  ask: ["技术许可没写期限能用多久", "许可范围包括哪些"]
  words: "授权期限 授权地域 永久使用 许可范围 涉密人员"
  en: ["licence term territory"]
29:
  ask: ["专利还没授权能许可别人吗", "申请中的专利许可适用什么规定"]
  words: "未授权专利 申请中 专利申请技术 公开前 许可效力"
  en: ["licence of pending patent"]
30:
  ask: ["哪些项目属于技术咨询", "软科学研究算技术咨询吗"]
  words: "可行性研究 软科学 评估报告 咨询项目 技术论证"
  en: ["technical consultancy scope"]
31:
  ask: ["没约定保密能把咨询报告给别人吗", "顾问发表客户数据算违约吗"]
  words: "保密条款 咨询报告 泄露资料 引用 顾问"
  en: ["consultancy report confidentiality"]
32:
  ask: ["咨询方发现数据有错不说怎么办", "委托人不补正资料损失谁担"]
  words: "数据错误 资料缺陷 视为认可 补资料 顾问"
  en: ["consultant client data errors"]
33:
  ask: ["什么算技术服务合同的特定技术问题", "改进工艺降成本属于技术服务吗"]
  words: "工艺改进 技改 节能 技术支持 合同定性"
  en: ["technical service scope"]
34:
  ask: ["买到的是公开技术还要付转让费吗", "转让公知技术但有指导怎么算"]
  words: "公知技术 过期专利 技术指导 学技术 转让费"
  en: ["public domain technology fee"]
35:
  ask: ["甲方提供的场地样品不合格服务方要通知吗", "不整改工作条件损失谁担"]
  words: "样品不合格 场地条件 视为认可 甲方配合 整改"
  en: ["technical service working conditions"]
36:
  ask: ["什么是技术培训合同", "职业培训算技术培训吗"]
  words: "专项培训 技能培训 学员 培训协议 合同定性"
  en: ["technical training contract"]
37:
  ask: ["技术培训老师不合格能少付钱吗", "培训场地由谁提供"]
  words: "培训费 师资 退费 学员不合格 培训效果"
  en: ["technical training unqualified instructor"]
38:
  ask: ["什么是技术中介合同", "撮合技术交易算什么合同"]
  words: "技术经纪 居间 牵线 技术交易 撮合"
  en: ["technology broker contract"]
39:
  ask: ["技术中介费没约定怎么算", "中介的差旅调研费谁出"]
  words: "佣金 居间费 中介费 技术经纪 活动经费"
  en: ["technology broker commission expenses"]
40:
  ask: ["技术中介没谈成能收费吗", "中介隐瞒情况要赔吗"]
  words: "居间失败 佣金 虚假信息 必要费用 技术经纪"
  en: ["broker no deal no commission"]
41:
  ask: ["技术合同无效中介费还要付吗", "中介费能算合同无效的损失吗"]
  words: "佣金 居间费 无过错 退中介费 技术经纪"
  en: ["broker fee void contract"]
42:
  ask: ["技术合同名称和内容不符怎么定案由", "包销回购纠纷算技术合同纠纷吗"]
  words: "案由 混合合同 名实不符 回购产品 合同定性"
  en: ["technology case cause of action"]
43:
  ask: ["技术合同纠纷由哪级法院管", "基层法院能审技术合同案吗"]
  words: "级别管辖 中院 知识产权法院 集中管辖 起诉地"
  en: ["technology contract jurisdiction"]
44:
  ask: ["合同涉及别人的技术法院会通知权利人吗", "真正权利人怎么参加技术合同诉讼"]
  words: "有独三 真正权利人 15天 技术侵权 合同无效"
  en: ["technology owner intervention"]
45:
  ask: ["第三人说技术是他的合同案要中止吗", "申请专利无效许可纠纷会停审吗"]
  words: "权属纠纷 中止审理 专利无效 合并审理 移送"
  en: ["stay patent invalidation licence suit"]
46:
  ask: ["软件开发合同纠纷适用什么法律", "做APP的合同算技术合同吗"]
  words: "软件外包 APP开发 小程序 系统开发 网站建设"
  en: ["software development contract law"]
