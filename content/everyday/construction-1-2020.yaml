# Everyday questions and search words for the provisions of construction-1-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["没资质签的施工合同有效吗", "挂靠转包的工程合同有效吗"]
  words: "挂靠 借资质 包工头 应招未招 层层转包"
  en: ["void construction contract unlicensed contractor"]
2:
  ask: ["中标后另签的合同和中标合同不一样按哪个", "中标后签让利协议有效吗"]
  words: "黑白合同 阴阳合同 让利承诺 下浮 补充协议"
  en: ["side contract departs from tender"]
3:
  ask: ["没有规划许可证施工合同有效吗", "甲方故意不办证能主张无效吗"]
  words: "未批先建 工规证 四证 甲方 违建工程"
  en: ["construction without planning permit"]
4:
  ask: ["施工中才升级资质合同有效吗", "超资质承包竣工前补上可以吗"]
  words: "资质升级 越级承包 效力补正 超资质 施工资质"
  en: ["contractor licence obtained before completion"]
5:
  ask: ["劳务分包合同有效吗", "劳务分包算违法转包吗"]
  words: "劳务公司 清包工 包清工 劳务资质 扩大劳务"
  en: ["labour-only subcontract"]
6:
  ask: ["施工合同无效还能索赔工期损失吗", "无效合同的损失怎么证明"]
  words: "停工损失 窝工 工期索赔 过错赔偿 参照合同"
  en: ["void construction contract damages"]
7:
  ask: ["被挂靠公司对质量问题负责吗", "出借资质有什么赔偿责任"]
  words: "挂靠 被挂靠 借牌 管理费 连带"
  en: ["licence lending liability construction"]
8:
  ask: ["开工日期有争议怎么认定", "开工令和实际进场时间不同按哪个"]
  words: "开工令 进场 工期起算 施工许可证 延期开工"
  en: ["commencement date of works"]
9:
  ask: ["竣工日期怎么认定", "甲方拖着不验收算哪天竣工"]
  words: "完工时间 拖延验收 擅自使用 视为竣工 交工"
  en: ["practical completion date"]
10:
  ask: ["没拿到签证工期能顺延吗", "过期没申请顺延还能主张吗"]
  words: "工期签证 工期索赔 逾期失权 延期 工期延误"
  en: ["extension of time claim"]
11:
  ask: ["质量鉴定耽误的时间算工期吗", "停工检测合格工期能顺延吗"]
  words: "停工检测 质量检测 工期延误 鉴定合格 延期"
  en: ["testing delay extension of time"]
12:
  ask: ["施工方不肯返工能扣工程款吗", "质量不合格能少付钱吗"]
  words: "扣款 拒绝整改 减价 偷工减料 返修"
  en: ["defective work price abatement"]
13:
  ask: ["甲供材料不合格谁负责", "设计缺陷导致质量问题甲方担责吗"]
  words: "甲供材 甲指分包 图纸错误 建设单位 混合过错"
  en: ["employer’s design materials defects"]
14:
  ask: ["没验收就入住还能主张质量问题吗", "提前使用后主体结构出问题谁负责"]
  words: "未验先用 提前入住 视为合格 主体结构 投入使用"
  en: ["occupation before acceptance defects"]
15:
  ask: ["工程质量问题能一起告总包和分包吗", "甲方能告实际施工人吗"]
  words: "总包 分包 包工头 质量纠纷 连带"
  en: ["sue contractor and subcontractors"]
16:
  ask: ["被告工程款时能反诉质量问题吗", "甲方索赔返修费能一并审吗"]
  words: "质量反诉 修复费 工程款纠纷 质量索赔 合并审理"
  en: ["defects counterclaim"]
17:
  ask: ["工程质保金什么时候退", "没约定期限质保金多久返还"]
  words: "质保金 缺陷责任期 2年 保修金 尾款"
  en: ["retention release defects liability period"]
18:
  ask: ["保修期内不来修造成损失谁赔", "漏水不及时维修泡坏东西怎么办"]
  words: "保修责任 漏水 拖延维修 施工单位 扩大损失"
  en: ["construction warranty repair delay"]
19:
  ask: ["工程款按什么标准结算", "设计变更增加的工程怎么计价"]
  words: "定额 清单计价 工程变更 增项 结算依据"
  en: ["valuation of variations"]
20:
  ask: ["没有签证的工程量能要钱吗", "工程量有争议怎么确认"]
  words: "签证单 增量 联系单 合同外工程 口头指令"
  en: ["extra work without variation order"]
21:
  ask: ["甲方收到结算书不答复算认可吗", "能按送审价要工程款吗"]
  words: "以送审价为准 拖延结算 结算书 默示认可 28天"
  en: ["final account deemed accepted"]
22:
  ask: ["施工合同和招标文件不一致按哪个结算", "能按投标文件要工程款吗"]
  words: "招投标文件 结算依据 中标价 实质性变更 黑白合同"
  en: ["tender documents prevail settlement"]
23:
  ask: ["自愿招标后另签合同按哪份结算", "非必招项目中标后能改价吗"]
  words: "自愿招标 非必招 黑白合同 标后协议 客观变化"
  en: ["voluntary tender later contract"]
24:
  ask: ["几份施工合同都无效按哪份结算", "分不清履行的是哪份怎么办"]
  words: "黑白合同 实际履行 最后签订 多份合同 工程款"
  en: ["multiple void contracts quantum meruit"]
25:
  ask: ["垫资施工能要利息吗", "垫资款没约定怎么处理"]
  words: "垫资 带资承包 垫钱 LPR 垫付款"
  en: ["contractor financing interest"]
26:
  ask: ["拖欠工程款利息按什么利率算", "没约定利息能要工程款利息吗"]
  words: "LPR 工程欠款 逾期利息 拖欠工程款 资金占用"
  en: ["interest rate unpaid construction price"]
27:
  ask: ["工程款利息从哪天开始算", "没约定付款时间何时算应付"]
  words: "起息日 应付款日 交付之日 提交结算 工程欠款"
  en: ["construction interest start date"]
28:
  ask: ["固定总价合同还能申请造价鉴定吗", "包干价能重新审价吗"]
  words: "包死价 闭口价 总价包干 一口价 司法鉴定"
  en: ["lump sum contract no cost appraisal"]
29:
  ask: ["签了结算协议还能鉴定吗", "结算后反悔能重新算造价吗"]
  words: "结算单 定案表 反悔 重新审计 司法鉴定"
  en: ["agreed final account appraisal"]
30:
  ask: ["不认可诉前审价报告能申请鉴定吗", "共同委托的造价咨询有约束力吗"]
  words: "审价报告 造价咨询 第三方审计 重新鉴定 诉前委托"
  en: ["pre-action cost report"]
31:
  ask: ["只对部分工程有争议要全部鉴定吗", "鉴定范围怎么定"]
  words: "部分鉴定 全面鉴定 争议项 鉴定范围 造价鉴定"
  en: ["scope of expert appraisal"]
32:
  ask: ["不申请造价鉴定会败诉吗", "一审没鉴定二审还能申请吗"]
  words: "鉴定费 举证不能 二审鉴定 发回重审 释明"
  en: ["failure to request appraisal"]
33:
  ask: ["工程鉴定的事项期限谁来定", "送鉴材料要先质证吗"]
  words: "检材 送鉴资料 司法鉴定 鉴定程序 委托书"
  en: ["appraisal terms and materials"]
34:
  ask: ["用没质证的材料做的鉴定有效吗", "对工程鉴定报告有异议怎么办"]
  words: "鉴定报告 未经质证 检材 鉴定异议 不予采信"
  en: ["challenge expert report"]
35:
  ask: ["谁享有工程款优先受偿权", "实际施工人有优先受偿权吗"]
  words: "建工优先权 总包 实际施工人 法定优先权 拍卖工程"
  en: ["construction lien who may claim"]
36:
  ask: ["工程款和银行抵押谁优先", "开发商欠债工程款能先拿吗"]
  words: "建工优先权 银行抵押 清偿顺序 烂尾楼 普通债权"
  en: ["construction lien ranks above mortgage"]
37:
  ask: ["装修款有优先受偿权吗", "装修公司能就房子拍卖款优先拿钱吗"]
  words: "装修款 精装修 幕墙 建工优先权 装饰公司"
  en: ["fit-out contractor lien"]
38:
  ask: ["合同无效但质量合格有优先受偿权吗", "优先受偿要以质量合格为条件吗"]
  words: "建工优先权 验收合格 合同无效 工程款 质量要件"
  en: ["construction lien quality condition"]
39:
  ask: ["烂尾工程有优先受偿权吗", "中途退场的工程款能优先吗"]
  words: "烂尾楼 半拉子工程 停工 中途退场 建工优先权"
  en: ["unfinished works lien"]
40:
  ask: ["工程款利息能优先受偿吗", "优先受偿包括利润和违约金吗"]
  words: "建工优先权 利润 停工损失 优先范围 逾期利息"
  en: ["construction lien scope interest"]
41:
  ask: ["工程款优先受偿权多久过期", "十八个月从哪天算"]
  words: "18个月 除斥期间 建工优先权 应付款日 起算点"
  en: ["construction lien eighteen months"]
42:
  ask: ["向银行承诺放弃优先受偿权有效吗", "放弃优先权影响工人工资怎么办"]
  words: "放弃承诺函 农民工工资 建工优先权 银行贷款 弃权"
  en: ["waiver of construction lien"]
43:
  ask: ["包工头能直接告甲方要工程款吗", "发包人对实际施工人承担多少责任"]
  words: "实际施工人 包工头 突破合同相对性 欠付范围 农民工"
  en: ["subcontractor direct claim against owner"]
44:
  ask: ["转包人不向甲方要钱包工头怎么办", "实际施工人能行使代位权吗"]
  words: "包工头 代位诉讼 总包不起诉 工程欠款 次债务人"
  en: ["actual builder subrogation"]
