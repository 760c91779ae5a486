# Everyday questions and search words for the provisions of bank-card-2021: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["信用卡利息违约金太高能减吗", "办卡时没说全额计息有效吗"]
  words: "信用卡逾期 全额计息 滞纳金 分期手续费 息费减免"
  en: ["credit card interest fees excessive"]
3:
  ask: ["信用卡欠款多年还有诉讼时效吗", "银行发催收短信能中断时效吗"]
  words: "信用卡催收 呆账 扣款 恶意透支 时效中断"
  en: ["credit card debt limitation"]
4:
  ask: ["银行卡被盗刷要准备什么证据", "银行说是本人交易谁举证"]
  words: "盗刷 克隆卡 人卡未分离 报警回执 举证"
  en: ["card fraud evidence burden"]
5:
  ask: ["银行不提供监控录像怎么办", "报告盗刷后银行没保存证据谁担责"]
  words: "监控丢失 签购单 盗刷 举证不能 ATM录像"
  en: ["bank fails to keep CCTV"]
6:
  ask: ["法院怎么认定是盗刷", "卡在身上异地被刷算伪卡吗"]
  words: "异地盗刷 境外盗刷 克隆卡 复制卡 用卡习惯"
  en: ["cloned card finding of fraud"]
7:
  ask: ["银行卡被盗刷银行赔吗", "信用卡被盗刷的钱要还吗", "泄露验证码自己担责吗"]
  words: "盗刷赔偿 储蓄卡 密码泄露 存款被盗 挂失"
  en: ["unauthorised transaction bank refund"]
8:
  ask: ["银行默认开通网上支付被盗刷谁负责", "不知道卡有网付功能要担责吗"]
  words: "默认开通 快捷支付 免密支付 网银 盗刷"
  en: ["online payment enabled without notice"]
9:
  ask: ["银行没讲清验证规则被盗刷谁担", "支付平台告知不全要负责吗"]
  words: "小额免密 短信验证 支付宝 微信支付 告知不全"
  en: ["payment authentication not explained"]
10:
  ask: ["支付平台承诺被盗包赔算数吗", "支付系统漏洞导致盗刷能先赔吗"]
  words: "你敢付我敢赔 第三方支付 先赔 系统漏洞 账户安全"
  en: ["payment provider fraud guarantee"]
11:
  ask: ["商家没核对签名被盗刷要赔吗", "在别家银行ATM被复制卡找谁"]
  words: "POS机 商家 跨行 核对签名 克隆卡"
  en: ["merchant acquirer counterfeit card"]
12:
  ask: ["银行赔了盗刷款能向小偷追吗", "盗刷的人要承担民事责任吗"]
  words: "追偿 盗刷人 终局责任 犯罪分子 银行追索"
  en: ["recovery from card fraudster"]
13:
  ask: ["被盗刷能向几家重复索赔吗", "银行赔了还能找商户要吗"]
  words: "重复受偿 双重赔偿 填平原则 盗刷 多方索赔"
  en: ["no double recovery card fraud"]
14:
  ask: ["盗刷造成的征信逾期能消除吗", "怎么让银行删除不良记录"]
  words: "征信修复 黑名单 逾期记录 信用报告 盗刷"
  en: ["remove bad credit record fraud"]
15:
  ask: ["什么是伪卡盗刷", "网络盗刷指什么"]
  words: "克隆卡 复制卡 无卡交易 盗刷 账户被盗"
  en: ["counterfeit card online fraud definition"]
