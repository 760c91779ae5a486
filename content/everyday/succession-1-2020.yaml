# Everyday questions and search words for the provisions of succession-1-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["继承从什么时候开始", "被宣告死亡的人遗产从哪天起继承"]
  words: "去世 死亡时间 继承起点 宣告死亡 过世"
  en: ["opening of succession date of death"]
2:
  ask: ["承包人去世还没收成的收益能继承吗", "死者对果园的投入算遗产吗"]
  words: "承包地 果园 鱼塘 收成 承包投入"
  en: ["contract farming proceeds estate"]
3:
  ask: ["遗嘱和遗赠扶养协议冲突听谁的", "签了养老协议又立遗嘱有效吗"]
  words: "效力优先 养老送终 协议优先 遗嘱冲突 生养死葬"
  en: ["will conflicts with support agreement"]
4:
  ask: ["按遗嘱分了房还能分其他遗产吗", "遗嘱没提到的存款我还有份吗"]
  words: "遗嘱外财产 剩余遗产 法定继承 遗漏 再分"
  en: ["partial intestacy"]
5:
  ask: ["怎么取消某个继承人的继承权", "丧失继承权由谁认定"]
  words: "剥夺继承权 继承资格 确认之诉 不孝子 取消继承"
  en: ["forfeiture of inheritance court"]
6:
  ask: ["虐待老人没判刑还能继承吗", "虐待到什么程度丧失继承权"]
  words: "虐待父母 打骂老人 不孝 剥夺继承权 情节严重"
  en: ["elder abuse disinheritance"]
7:
  ask: ["杀父母未遂还有继承权吗", "杀害被继承人还能分遗产吗"]
  words: "杀人未遂 弑亲 杀妻 剥夺继承权 谋害"
  en: ["slayer rule attempted murder"]
8:
  ask: ["杀害其他继承人后还能按遗嘱继承吗", "遗嘱指定的人是凶手怎么办"]
  words: "绝对丧失 争产杀人 遗嘱无效 不可宽恕 剥夺继承权"
  en: ["killer named in will"]
9:
  ask: ["伪造遗嘱什么情况算情节严重", "把遗嘱撕了会丧失继承权吗"]
  words: "假遗嘱 撕毁遗嘱 藏遗嘱 改遗嘱 剥夺继承权"
  en: ["forged destroyed will disinheritance"]
10:
  ask: ["被送养的孩子能分亲生父母遗产吗", "养子照顾了生父母能分遗产吗"]
  words: "过继 送养 亲生父母 酌分 养子"
  en: ["adopted child birth parents estate"]
11:
  ask: ["继承了继父遗产还能继承生父的吗", "继子女可以两头继承吗"]
  words: "双重继承 后爸 后妈 再婚家庭 亲生父母"
  en: ["stepchild inherits from both"]
12:
  ask: ["养子和亲生子之间能互相继承吗", "被收养后能继承亲哥哥的遗产吗"]
  words: "养兄妹 抱养 亲兄弟 第二顺位 过继"
  en: ["adoptive siblings inheritance"]
13:
  ask: ["继兄弟姐妹之间有继承权吗", "后妈带来的孩子能继承我的遗产吗"]
  words: "异父异母 重组家庭 继兄妹 第二顺位 扶养关系"
  en: ["step-siblings inheritance"]
14:
  ask: ["曾孙能代位继承吗", "外孙可以代替去世的妈妈继承吗"]
  words: "孙子继承 重孙 隔代继承 外孙 白发人送黑发人"
  en: ["great-grandchildren per stirpes representation"]
15:
  ask: ["养子的孩子能代位继承吗", "儿子收养的孩子能继承爷爷遗产吗"]
  words: "养孙 继孙 拟制血亲 隔代继承 抱养"
  en: ["adopted grandchildren representation"]
16:
  ask: ["孙子给爷爷养老能多分遗产吗", "代位继承人没有生活来源能多分吗"]
  words: "孙子赡养 多分 隔代继承 代位份额 照顾"
  en: ["grandchild larger share"]
17:
  ask: ["父亲丧失继承权孩子还能代位吗", "不能代位的孙子能分点遗产吗"]
  words: "代表权说 剥夺继承权 孙子 酌分 隔代继承"
  en: ["descendants of disinherited heir"]
18:
  ask: ["丧偶儿媳改嫁还能继承公婆遗产吗", "儿媳继承了孙子还能代位吗"]
  words: "改嫁 儿媳继承 女婿继承 第一顺位 孙子"
  en: ["widowed daughter-in-law remarriage inheritance"]
19:
  ask: ["怎样算尽了主要赡养义务", "只出钱没照顾算主要赡养吗"]
  words: "养老 出钱出力 伺候 多分遗产 照顾老人"
  en: ["main carer support inheritance"]
20:
  ask: ["照顾老人的外人能分多少遗产", "酌分遗产能比继承人多吗"]
  words: "酌给遗产 酌分 保姆 侄子养老 非继承人"
  en: ["carer’s share of estate"]
21:
  ask: ["不是继承人能起诉分遗产吗", "照顾死者多年被继承人排除怎么办"]
  words: "酌给请求权 原告资格 同居伴侣 非继承人 酌分"
  en: ["non-heir dependant claim standing"]
22:
  ask: ["父母不用我养会少分遗产吗", "老人有退休金没让赡养影响继承吗"]
  words: "没赡养 退休金 不少分 继承份额 老人自理"
  en: ["support declined inheritance share"]
23:
  ask: ["和老人同住却不照顾能多分遗产吗", "啃老的子女会少分吗"]
  words: "啃老 同住 不赡养 少分 不孝"
  en: ["live-in heir neglect reduced share"]
24:
  ask: ["继承人的债主能当遗嘱见证人吗", "生意合伙人见证的遗嘱有效吗"]
  words: "见证人资格 证明人 利害关系 回避 代书遗嘱"
  en: ["interested witness to will"]
25:
  ask: ["遗嘱没给残疾子女留份额怎么办", "必留份按什么时候的情况判断"]
  words: "必留份 特留份 双无人员 未成年子女 残疾子女"
  en: ["forced heirship reserved share dependant"]
26:
  ask: ["遗嘱把老伴那一半房子也分了有效吗", "遗嘱处分别人的财产怎么办"]
  words: "部分无效 夫妻共同财产 无权处分 公房 遗嘱效力"
  en: ["will disposing of another’s property"]
27:
  ask: ["遗书能当遗嘱用吗", "绝笔信里写的财产安排有效吗"]
  words: "遗书 绝笔 遗言 手写遗嘱 自杀留言"
  en: ["suicide note handwritten will"]
28:
  ask: ["老年痴呆时立的遗嘱有效吗", "立遗嘱后糊涂了遗嘱还算吗"]
  words: "遗嘱能力 阿尔茨海默 神志不清 精神病 失智"
  en: ["testamentary capacity dementia"]
29:
  ask: ["拿了遗产不履行遗嘱要求怎么办", "附条件的遗嘱没做到能取消继承吗"]
  words: "附义务遗嘱 附负担 附条件 取消继承 不照顾"
  en: ["conditional bequest unperformed"]
30:
  ask: ["有继承人联系不上遗产怎么分", "失联兄弟的那份遗产谁保管"]
  words: "失联 找不到人 预留份额 在国外 代管"
  en: ["missing heir reserved share"]
31:
  ask: ["分遗产没给胎儿留份怎么办", "孩子出生后夭折预留的遗产归谁"]
  words: "遗腹子 预留份 死胎 夭折 扣回"
  en: ["unborn child share stillborn"]
32:
  ask: ["为躲债放弃继承有效吗", "放弃继承后付不起抚养费可以吗"]
  words: "恶意放弃 逃债 法定义务 抚养费 放弃无效"
  en: ["renounce inheritance to avoid duty"]
33:
  ask: ["口头说不要遗产算放弃吗", "放弃继承声明交给谁"]
  words: "放弃继承声明书 书面 弃权 公证 不要遗产"
  en: ["written renunciation of inheritance"]
34:
  ask: ["开庭时口头放弃继承有效吗", "当庭说不要遗产要签字吗"]
  words: "当庭放弃 庭审笔录 签字 弃权 不要遗产"
  en: ["renounce inheritance in court"]
35:
  ask: ["父母在世时签的放弃继承有效吗", "遗产分完还能放弃继承吗"]
  words: "生前放弃 提前放弃 放弃期限 继承期待权 弃权"
  en: ["timing of renunciation"]
36:
  ask: ["放弃继承后能反悔吗", "房子过户后还能撤回放弃声明吗"]
  words: "后悔 撤销放弃 翻悔 恢复继承权 放弃声明"
  en: ["revoke renunciation of inheritance"]
37:
  ask: ["放弃继承从什么时候起算", "放弃继承前遗产的收益还有份吗"]
  words: "溯及力 自始放弃 弃权效力 遗产收益 死亡时"
  en: ["renunciation retroactive effect"]
38:
  ask: ["接受遗赠后没分到就去世了怎么办", "受遗赠人的子女能接着拿遗产吗"]
  words: "转遗赠 转继承 受赠人死亡 遗赠 未过户"
  en: ["legatee dies before distribution"]
39:
  ask: ["低保户的遗产家人能继承吗", "政府供养的老人遗产归国家吗"]
  words: "低保 五保户 特困供养 烈士家属 救济"
  en: ["welfare recipient estate"]
40:
  ask: ["扶养人不管老人了能要回花的钱吗", "老人反悔遗赠扶养协议要退钱吗"]
  words: "养老协议 解除协议 供养费 生养死葬 以房养老"
  en: ["breach of care for legacy agreement"]
41:
  ask: ["孤寡老人没继承人照顾他的人能分遗产吗", "无主遗产归国家前邻居能分吗"]
  words: "孤寡老人 无主遗产 收归国有 酌分 邻居照顾"
  en: ["bona vacantia carer’s claim"]
42:
  ask: ["只有一套房几个继承人怎么分", "遗产里的农机店铺分给谁"]
  words: "房产继承 折价补偿 物尽其用 实际居住 生产工具"
  en: ["dividing inherited house"]
43:
  ask: ["有继承人偷偷取走存款怎么办", "隐瞒遗产会少分吗"]
  words: "私吞遗产 转移遗产 霸占 偷取存款 少分"
  en: ["heir conceals estate assets"]
44:
  ask: ["有继承人不愿出庭怎么办", "继承官司要所有继承人参加吗"]
  words: "必要共同诉讼 追加当事人 不出庭 遗产官司 遗漏继承人"
  en: ["joinder of heirs"]
