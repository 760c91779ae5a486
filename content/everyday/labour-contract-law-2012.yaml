# Everyday questions and words for the Labour Contract Law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
4:
  ask: ["员工手册没公示过对我有效吗", "公司制定规章制度要经过员工同意吗"]
  words: "厂规 考勤制度 民主程序 奖惩办法"
7:
  ask: ["没签合同上班算劳动关系吗", "劳动关系从哪天开始算"]
  words: "事实劳动关系 入职 上班第一天"
8:
  ask: ["招聘时说的工资和实际不一样怎么办", "入职必须告诉公司哪些个人情况"]
  words: "面试 求职 简历 隐瞒"
9:
  ask: ["入职要交押金合法吗", "老板扣着身份证不给怎么办"]
  words: "保证金 服装费 毕业证 资格证 扣证"
10:
  ask: ["入职多久必须签劳动合同", "公司一直不签合同合法吗"]
  words: "口头约定 没签合同 员工"
  en: ["Must an employment contract be in writing?", "written employment contract deadline new hire"]
14:
  ask: ["工作满十年能签无固定期限合同吗", "签了两次合同第三次公司能不续吗"]
  words: "长期合同 永久合同 续签 老员工"
  en: ["When is an employee entitled to a permanent contract?", "open-ended indefinite term renewal ten years"]
17:
  ask: ["劳动合同必须写哪些内容", "合同里没写工资和工作地点行吗"]
  words: "必备条款 空白合同 社保 岗位"
  en: ["What must an employment contract contain?", "mandatory employment terms"]
18:
  ask: ["合同没写清工资按什么标准发", "工资约定不明怎么算"]
  words: "薪资 待遇 口头工资"
19:
  ask: ["试用期最长多久", "签一年合同试用期三个月合法吗", "公司能延长试用期吗"]
  words: "转正 二次试用 试用期合同"
  en: ["How long can probation last?", "probationary trial period maximum employee"]
20:
  ask: ["试用期工资最低多少", "试用期只发一半工资合法吗"]
  words: "八折 80% 转正工资 底薪"
21:
  ask: ["试用期公司能随便辞退我吗", "试用期被开除不给理由怎么办"]
  words: "不予转正 劝退 解雇"
  en: ["Can I be fired during probation?", "probationary dismissal"]
22:
  ask: ["公司出钱培训后辞职要赔多少", "服务期没满离职要交违约金吗"]
  words: "培训协议 进修 跳槽 退培训费"
  en: ["Must I repay training costs if I resign?", "training bond clawback service period"]
23:
  ask: ["签了竞业协议公司要给补偿吗", "违反竞业限制要赔钱吗"]
  words: "竞业禁止 跳槽 同行 补偿金"
  en: ["Is a non-compete clause enforceable?", "restrictive covenant employee confidentiality compensation"]
24:
  ask: ["竞业限制最长几年", "普通员工也要遵守竞业协议吗"]
  words: "竞业禁止 高管 两年 竞争对手"
  en: ["How long can a non-compete last?", "two years senior staff competitor"]
25:
  ask: ["提前辞职公司要我交违约金合法吗", "合同没到期离职要付违约金吗"]
  words: "离职赔钱 干不满 跳槽"
26:
  ask: ["什么样的劳动合同无效", "合同写工伤概不负责有效吗", "学历造假签的劳动合同有效吗"]
  words: "霸王条款 被逼签字 放弃社保"
28:
  ask: ["劳动合同无效还能要工资吗", "合同无效已经干的活怎么算钱"]
  words: "工钱 白干"
30:
  ask: ["拖欠工资怎么办", "老板不发工资怎么要回来", "公司克扣工资合法吗"]
  words: "欠薪 讨薪 工钱 压工资 扣工资 农民工"
  en: ["What can I do if my employer does not pay me?", "unpaid wages salary arrears payment order"]
31:
  ask: ["加班不给加班费怎么办", "公司强制加班可以拒绝吗"]
  words: "996 加班工资 周末 节假日 超时"
  en: ["Must my employer pay for overtime?", "forced overtime pay working hours"]
32:
  ask: ["拒绝危险作业算违纪吗", "领导让我违章操作能不干吗"]
  words: "安全隐患 不服从安排"
33:
  ask: ["公司换老板劳动合同还有效吗", "公司改名要重签合同吗"]
  words: "更名 换法人 股东变更"
34:
  ask: ["公司被合并员工怎么办", "公司分立后劳动合同由谁履行"]
  words: "并购 重组 新公司"
35:
  ask: ["公司能单方面调岗降薪吗", "不同意变更工作地点怎么办"]
  words: "降工资 转岗 调动 改合同"
  en: ["Can my employer cut my pay or change my job?", "variation demotion relocation consent"]
36:
  ask: ["和公司商量好能提前解除合同吗", "什么是协商解除劳动合同"]
  words: "离职协议 协商离职 劝退"
37:
  ask: ["辞职要提前多久说", "老板不批辞职能走吗", "试用期离职要提前几天"]
  words: "辞职信 辞工 一个月 30天"
  en: ["How much notice must I give to resign?", "resignation quit job notice period"]
38:
  ask: ["公司不交社保我能马上辞职吗", "拖欠工资可以直接离职吗"]
  words: "被迫离职 被迫解除 五险 欠薪"
  en: ["Can I quit at once if wages or social insurance go unpaid?", "constructive dismissal"]
39:
  ask: ["什么情况下公司可以无偿开除员工", "旷工被辞退合法吗", "做兼职会被开除吗"]
  words: "过失性辞退 严重违纪 解雇 判刑"
  en: ["When can an employee be dismissed without notice?", "summary dismissal gross misconduct fired for cause"]
40:
  ask: ["公司以不能胜任为由辞退我合法吗", "什么情况下有代通知金", "病假期满不能上班会被辞退吗"]
  words: "N+1 无过失性辞退 绩效 末位淘汰 岗位取消"
  en: ["Can I be dismissed for poor performance?", "pay in lieu of notice incapacity"]
41:
  ask: ["公司裁员要符合什么条件", "裁员时哪些人要优先留下"]
  words: "经济性裁员 优化 效益不好 下岗"
  en: ["What are the rules on mass layoffs?", "collective redundancy downsizing"]
42:
  ask: ["怀孕期间公司能辞退我吗", "工伤或病假期间能被裁员吗"]
  words: "三期 孕妇 产假 快退休 解雇保护"
  en: ["Who is protected from dismissal?", "pregnant maternity sick leave work injury"]
43:
  ask: ["辞退员工没通知工会合法吗", "开除员工要走工会程序吗"]
  words: "解雇程序 程序违法"
44:
  ask: ["劳动合同什么情况下终止", "公司倒闭劳动合同还在吗"]
  words: "合同到期 退休 养老金 关门"
45:
  ask: ["怀孕期间合同到期怎么办", "医疗期内合同到期能终止吗"]
  words: "顺延 产假 哺乳期 病假"
46:
  ask: ["被辞退有补偿吗", "合同到期公司不续签有补偿吗", "自己辞职有经济补偿金吗"]
  words: "离职补偿 遣散费 裁员 倒闭"
  en: ["When is severance pay due?", "redundancy payment non-renewal termination"]
47:
  ask: ["经济补偿金怎么算", "工作五年被裁能赔几个月工资"]
  words: "N 工龄 离职补偿 赔偿标准 封顶"
  en: ["How is severance pay calculated?", "one month per year of service cap"]
48:
  ask: ["被违法辞退能要求回去上班吗", "公司无故开除我怎么办"]
  words: "恢复劳动关系 复职 非法解雇"
  en: ["Can I get my job back after unlawful dismissal?", "reinstatement unfair dismissal"]
50:
  ask: ["公司不给开离职证明怎么办", "离职后档案社保多久转出", "离职补偿什么时候给"]
  words: "退工 离职手续 扣档案"
  en: ["What must an employer do when I leave?", "leaving certificate handover"]
58:
  ask: ["派遣工和谁签劳动合同", "派遣工没活干有工资吗"]
  words: "派遣公司 劳务公司 待岗"
63:
  ask: ["派遣工工资比正式工低合法吗", "劳务派遣能同工同酬吗"]
  words: "临时工 待遇 编外"
65:
  ask: ["派遣工能被随便退回吗", "派遣工怎么辞职"]
  words: "退工 派遣公司 辞退"
66:
  ask: ["哪些岗位可以用劳务派遣", "长期岗位用派遣工合法吗"]
  words: "三性岗位 派遣比例"
  en: ["When may agency workers be used?", "labour dispatch temporary staff"]
68:
  ask: ["什么是非全日制用工", "每天干几小时算小时工"]
  words: "钟点工 兼职 零工"
  en: ["What counts as part-time work?", "hourly worker"]
69:
  ask: ["小时工要签书面合同吗", "钟点工能同时打几份工吗"]
  words: "兼职 口头约定"
70:
  ask: ["小时工有试用期吗", "非全日制兼职能约定试用期吗"]
  words: "钟点工 试工"
71:
  ask: ["小时工被辞退有补偿吗", "钟点工可以随时不干吗"]
  words: "兼职 辞工"
72:
  ask: ["小时工工资多久结一次", "钟点工最低时薪有规定吗"]
  words: "兼职 半月结 月结"
77:
  ask: ["和公司发生劳动纠纷找谁", "员工怎么维权"]
  words: "劳动仲裁 劳动局 劳动监察 投诉"
82:
  ask: ["没签劳动合同能要双倍工资吗", "公司不签合同怎么赔偿"]
  words: "二倍工资差额 11个月 未签合同"
  en: ["What if my employer never gave me a written contract?", "double wages salary"]
83:
  ask: ["试用期超过法定期限怎么赔", "被违法延长试用期能要赔偿吗"]
  words: "超期试用 迟迟不转正"
84:
  ask: ["入职交的押金公司不退怎么办", "离职后公司扣着证件档案怎么办"]
  words: "保证金 扣证 劳动局"
85:
  ask: ["拖欠工资可以要求加付赔偿金吗", "工资低于最低工资标准怎么办", "欠薪找劳动局有用吗"]
  words: "劳动监察 讨薪 投诉 加班工资"
  en: ["Is there a penalty for unpaid wages?", "minimum wage labour inspectorate arrears"]
87:
  ask: ["违法辞退怎么赔偿", "无故被开除能拿2N吗"]
  words: "双倍赔偿 非法解雇 炒鱿鱼"
  en: ["What is the compensation for wrongful dismissal?", "unlawful termination double severance"]
88:
  ask: ["被老板打骂体罚能索赔吗", "公司强迫劳动要负什么责任"]
  words: "黑工厂 搜身 职场欺凌"
89:
  ask: ["没有离职证明耽误找工作能索赔吗", "公司不开解除证明要赔吗"]
  words: "无法入职 失业金"
90:
  ask: ["员工不辞而别要赔公司损失吗", "员工泄密要赔偿吗"]
  words: "自离 急辞 擅自离职"
91:
  ask: ["招了还没离职的人公司要担责吗", "新单位挖人要赔原单位吗"]
  words: "跳槽 双重劳动关系"
92:
  ask: ["派遣工权益受损找派遣公司还是用工单位", "劳务派遣谁承担赔偿责任"]
  words: "劳务公司 连带"
93:
  ask: ["在没有营业执照的店打工找谁要工资", "黑作坊欠薪怎么办"]
  words: "无证经营 非法用工"
94:
  ask: ["包工头招的工人受损害找谁赔", "发包给个人的公司要负责吗"]
  words: "农民工 工地 转包"
