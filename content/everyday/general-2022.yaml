# Everyday questions and search words for the provisions of general-2022: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["民法典总则和分编规定不一样用哪个", "法律没有具体规定能按基本原则判吗"]
  words: "特别法优先 法律适用顺序 分则 单行法 兜底"
  en: ["special law prevails general part order of application"]
2:
  ask: ["当地风俗能作为法院判案的依据吗", "主张按行业惯例处理要举证吗"]
  words: "风俗 民俗 行规 习惯法 法源"
  en: ["local custom customary law proof"]
3:
  ask: ["行使权利就是为了整别人算违法吗", "权利滥用怎么认定"]
  words: "禁止权利滥用 损人不利己 恶意维权 故意刁难 权利边界"
  en: ["abuse of rights spite"]
4:
  ask: ["孩子还没出生能替他起诉争遗产吗", "怀孕期间能代胎儿接受赠与吗"]
  words: "遗腹子 未出生 孕妇 胎儿继承 胎儿起诉"
  en: ["unborn child inheritance claim"]
5:
  ask: ["十岁孩子自己买手机有效吗", "怎么判断孩子消费与年龄智力相适应"]
  words: "未成年人消费 游戏充值 打赏 熊孩子 大额消费"
  en: ["minor’s purchase child contract capacity"]
6:
  ask: ["年纪大身体差还能当监护人吗", "有没有监护能力怎么判断"]
  words: "监护资格 年迈 患病 没收入 监护条件"
  en: ["fitness to be guardian"]
7:
  ask: ["遗嘱指定的监护人不愿意当怎么办", "爸爸遗嘱指定别人监护而妈妈还在听谁的"]
  words: "遗嘱监护 托孤 拒绝担任 生存父母 监护权争议"
  en: ["testamentary guardian refuses surviving parent"]
8:
  ask: ["父母能签协议把监护权转给亲戚吗", "几个亲属可以约定一起当监护人吗"]
  words: "协议监护 放弃监护权 转让监护权 共同监护 监护顺位"
  en: ["guardianship agreement give up parental responsibility"]
9:
  ask: ["兄弟姐妹争当老人监护人法院怎么定", "法院能指定两个监护人吗"]
  words: "指定监护 争监护权 失智老人 多人监护 最有利原则"
  en: ["court-appointed guardian best interests"]
10:
  ask: ["对居委会指定的监护人不服怎么办", "不服指定监护要多少天内找法院"]
  words: "30天 村委会指定 监护异议 撤销指定 换监护人"
  en: ["challenge guardian appointment thirty days"]
11:
  ask: ["意定监护协议签了能反悔吗", "老人失能后意定监护人能不干吗"]
  words: "意定监护 任意解除 养老监护 失能 监护公证"
  en: ["voluntary guardianship lasting power of attorney cancel"]
12:
  ask: ["监护人自己病倒了怎么换人", "被指定的监护人能协商换成别人吗"]
  words: "变更监护权 换监护人 丧失监护能力 监护终止 协议变更"
  en: ["replace guardian end guardianship"]
13:
  ask: ["外出打工把孩子托给爷爷奶奶谁是监护人", "受托照看孩子就成了监护人吗"]
  words: "委托监护 留守儿童 代管孩子 寄养 托管"
  en: ["delegated care left-behind children"]
14:
  ask: ["谁可以申请宣告失踪", "欠钱的人失联债主能申请宣告失踪吗"]
  words: "失联 走失 下落不明 申请人资格 失踪申请"
  en: ["missing person applicant creditor"]
15:
  ask: ["欠债人被宣告失踪该告谁", "失踪人的钱谁能出面要回来"]
  words: "代管人 诉讼主体 失踪人债务 讨债 失联"
  en: ["absentee property custodian sue"]
16:
  ask: ["哪些人能申请宣告死亡", "兄弟姐妹或债主可以申请宣告死亡吗"]
  words: "失踪多年 推定死亡 申请顺序 申请人资格 失联"
  en: ["presumption of death who may apply"]
17:
  ask: ["打仗时失踪多久能宣告死亡", "战时下落不明从哪天起算"]
  words: "战争失踪 四年 战乱 参战 推定死亡"
  en: ["missing in war presumed dead four years"]
18:
  ask: ["没说话也没签字只凭行动能成立合同吗", "什么是其他形式的民事法律行为"]
  words: "默示 推定行为 事实合同 投币 自动售货"
  en: ["implied contract by conduct"]
19:
  ask: ["商家标错价能撤销订单吗", "什么情况算重大误解"]
  words: "标错价 买错 搞错型号 认识错误 看走眼"
  en: ["mistake wrong price rescind"]
20:
  ask: ["中间人传错话签的合同能撤销吗", "转达错误算重大误解吗"]
  words: "误传 传话 传达错误 使者 带错话"
  en: ["messenger mistake miscommunication"]
21:
  ask: ["卖家故意隐瞒实情算欺诈吗", "民事欺诈怎么认定"]
  words: "被骗签合同 骗人 隐瞒真相 虚假陈述 忽悠"
  en: ["fraudulent misrepresentation concealment"]
22:
  ask: ["被威胁写下的欠条算胁迫吗", "拿家人安全要挟签字怎么认定"]
  words: "威胁 恐吓 逼签 被迫签字 逼写欠条"
  en: ["duress threat coercion"]
23:
  ask: ["合同没成立已经付的钱能要回吗", "合同不成立可以要求赔偿吗"]
  words: "合同未成立 退钱 返还原物 折价 缔约过失"
  en: ["contract not formed restitution"]
24:
  ask: ["合同附了不可能实现的条件还有效吗", "解除条件根本不会发生怎么办"]
  words: "不能条件 附条件合同 停止条件 无法实现 条件不成就"
  en: ["impossible condition precedent subsequent"]
25:
  ask: ["委托了两个人其中一个私自签约有效吗", "共同代理人能单独做主吗"]
  words: "共同代理 多个受托人 私自做主 擅自签字 无权代理"
  en: ["joint agents acting alone"]
26:
  ask: ["代理人突发疾病能转托别人办吗", "转委托的紧急情况指什么"]
  words: "复代理 转代理 联系不上 突发疾病 紧急转委托"
  en: ["sub-agent emergency delegation"]
27:
  ask: ["没授权却代人签合同要自己负责吗", "对方明知我没有代理权谁来证明"]
  words: "狭义无权代理 冒名代签 未授权 善意相对人 举证"
  en: ["unauthorised agent warranty of authority"]
28:
  ask: ["离职业务员拿公章签的合同公司要认吗", "表见代理由谁举证"]
  words: "表见代理 权利外观 善意无过失 空白合同 项目经理"
  en: ["apparent ostensible authority"]
29:
  ask: ["事后追认从什么时候生效", "家长同意孩子签的合同何时算数"]
  words: "效力待定 事后同意 追认通知 到达生效 认可"
  en: ["ratification effective time"]
30:
  ask: ["被打还手算正当防卫吗", "民法上正当防卫要什么条件"]
  words: "还手 自卫 反击 互殴 制止侵害"
  en: ["self-defence fight back"]
31:
  ask: ["还手把人打伤要赔多少", "怎样算防卫过当"]
  words: "防卫过当 自卫过度 还手太重 必要限度 反击致伤"
  en: ["excessive self-defence"]
32:
  ask: ["为躲行人撞坏别人东西算紧急避险吗", "什么是紧急避险"]
  words: "避让 砸窗救人 迫不得已 躲避危险 险情"
  en: ["necessity emergency avoidance"]
33:
  ask: ["避险造成的损失太大要赔吗", "避险过当怎么划分责任"]
  words: "避险过当 处置不当 躲车撞人 必要限度 责任比例"
  en: ["excessive necessity liability"]
34:
  ask: ["救人受伤被救的人该补偿多少", "见义勇为的补偿数额怎么定"]
  words: "见义勇为 救人受伤 好人条款 被救者 适当补偿"
  en: ["good Samaritan rescuer compensation"]
35:
  ask: ["三年诉讼时效可以延长吗", "二十年最长时效能中断吗"]
  words: "3年 20年 最长保护期 普通时效 起诉期限"
  en: ["statute of limitations long-stop extension"]
36:
  ask: ["孩子受伤的诉讼时效从什么时候算", "精神病人权利受损时效怎么起算"]
  words: "未成年人 监护人知道 起算点 儿童索赔 起诉期限"
  en: ["limitation for minors start date"]
37:
  ask: ["成年后才发现钱被监护人侵占还能告吗", "告原监护人的时效从何时算"]
  words: "监护人侵占 成年后起诉 更换监护人 起算点 事后发现"
  en: ["limitation claim against former guardian"]
38:
  ask: ["诉讼时效可以多次中断吗", "向对方代理人催款能中断时效吗"]
  words: "反复催款 重新计算 多次中断 催收 遗产管理人"
  en: ["restart limitation repeated demands"]
