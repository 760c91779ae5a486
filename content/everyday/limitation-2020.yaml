# Everyday questions and search words for the provisions of limitation-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["银行存款多年没取会过时效吗", "股东出资有诉讼时效吗"]
  words: "存单 国债 股东出资 不受时效限制 债券兑付"
  en: ["no limitation bank deposits capital contribution"]
2:
  ask: ["法官会提醒被告过了诉讼时效吗", "被告不提时效法院管吗"]
  words: "主动审查 释明 时效抗辩 法官提醒 过期欠条"
  en: ["court may not raise limitation"]
3:
  ask: ["一审没提时效二审还能提吗", "能以过了时效申请再审吗"]
  words: "时效抗辩 上诉 失权 再审 新证据"
  en: ["limitation defence on appeal"]
4:
  ask: ["借条没写还款日期时效怎么算", "没约定付款时间多久不能起诉"]
  words: "无还款期限 宽限期 起算点 随时要求 借条有效期"
  en: ["limitation loan repayable on demand"]
5:
  ask: ["撤销合同适用诉讼时效吗", "合同撤销后要求退钱的时效从何时算"]
  words: "除斥期间 撤销权 形成权 退款 起算点"
  en: ["rescission time limit restitution"]
6:
  ask: ["转错账多久之内能起诉要回", "不当得利的时效从哪天算"]
  words: "转错钱 多付 误转 起算点 3年"
  en: ["mistaken payment limitation"]
7:
  ask: ["替人垫付的费用多久内能要", "无因管理的时效怎么起算"]
  words: "垫付 代管 帮忙花费 起算点 必要费用"
  en: ["necessitous intervention limitation"]
8:
  ask: ["微信催款能中断诉讼时效吗", "催款函对方不签收算中断吗"]
  words: "催款函 律师函 微信催款 短信 EMS 登报催收"
  en: ["demand letter restarts limitation"]
9:
  ask: ["只催了部分欠款其余时效中断吗", "先起诉一部分剩下的会过期吗"]
  words: "部分起诉 部分催收 余款 时效中断 只要利息"
  en: ["partial claim limitation"]
10:
  ask: ["交了起诉状没立案时效中断吗", "时效从起诉还是立案那天中断"]
  words: "递交诉状 网上立案 立案日 时效中断 撤诉"
  en: ["filing claim stops limitation"]
11:
  ask: ["申请支付令能中断时效吗", "哪些行为和起诉一样中断时效"]
  words: "支付令 诉前保全 申报债权 申请执行 时效中断"
  en: ["payment order interrupts limitation"]
12:
  ask: ["找调解委员会调解能中断时效吗", "向有关部门投诉算主张权利吗"]
  words: "人民调解 投诉 居委会调解 消协 时效中断"
  en: ["mediation complaint interrupts limitation"]
13:
  ask: ["报警能中断诉讼时效吗", "公安不立案后时效从何时重算"]
  words: "报警 刑事立案 刑民交叉 撤案 时效中断"
  en: ["police report limitation"]
14:
  ask: ["对方还了一部分钱时效重新算吗", "写了还款计划能中断时效吗"]
  words: "还款计划 承认债务 部分还款 还款承诺 时效中断"
  en: ["acknowledgement part payment limitation"]
15:
  ask: ["向一个连带债务人催款对其他人有效吗", "共同借款人的时效一起中断吗"]
  words: "共同借款人 涉他效力 绝对效力 连带责任 时效中断"
  en: ["joint debtors limitation"]
16:
  ask: ["提起代位权诉讼能中断时效吗", "告次债务人两笔债的时效都中断吗"]
  words: "次债务人 三角债 双重中断 代位诉讼 时效中断"
  en: ["subrogation suit limitation"]
17:
  ask: ["债权转让通知能中断时效吗", "债务转给别人时效重新算吗"]
  words: "转让通知 债务转移 不良资产 重新起算 时效中断"
  en: ["assignment notice limitation"]
18:
  ask: ["主债务过了时效担保人能拒绝还吗", "担保人没提时效还了钱能追偿吗"]
  words: "担保人 时效抗辩 追偿权 主债过期 代偿"
  en: ["guarantor limitation defence"]
19:
  ask: ["过了时效又答应还钱能反悔吗", "过期债务在催款单上签字有什么后果"]
  words: "重新确认 自然债务 债务复活 催收单 重打欠条"
  en: ["revival of time-barred debt waiver"]
