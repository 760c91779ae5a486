# Everyday questions and words for the personal information protection law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
3:
  ask: ["境外公司要遵守中国个人信息保护法吗", "个保法适用于哪些情形"]
  words: "域外效力 外国网站"
  en: ["Does PIPL apply to companies outside China?", "extraterritorial scope data protection"]
4:
  ask: ["什么算个人信息", "匿名化的数据还是个人信息吗"]
  words: "手机号 身份证号 个人数据"
  en: ["What counts as personal data?", "PIPL definition anonymised processing"]
6:
  ask: ["App过度收集信息违法吗", "软件要读通讯录合理吗"]
  words: "最小必要 权限 索权"
  en: ["How much data may a company collect?", "data minimisation purpose limitation"]
13:
  ask: ["哪些情况不经同意也能用个人信息", "公司收集员工信息要同意吗"]
  words: "合法性基础 授权 人事"
  en: ["What are the lawful bases for processing data?", "PIPL consent HR employee data"]
14:
  ask: ["默认勾选算同意吗", "个人信息换了用途要重新同意吗"]
  words: "知情同意 授权"
  en: ["What is valid consent to data processing?", "informed explicit opt-in"]
15:
  ask: ["个人信息授权能撤回吗", "同意了隐私政策还能反悔吗"]
  words: "取消授权 关闭权限"
  en: ["Can I withdraw consent to use of my data?", "opt out revoke"]
16:
  ask: ["不同意隐私政策就不让用合法吗", "不给权限App拒绝服务怎么办"]
  words: "强制授权 捆绑同意"
17:
  ask: ["隐私政策要写哪些内容", "收集个人信息前要告知什么"]
  words: "隐私协议 告知义务"
  en: ["What must a privacy notice say?", "privacy policy transparency"]
21:
  ask: ["把用户数据交给外包商处理要签什么", "受托方能留存个人信息吗"]
  words: "云服务 供应商"
  en: ["What must a data processing agreement cover?", "processor vendor subprocessor"]
23:
  ask: ["平台把我的信息给第三方合法吗", "共享用户信息要单独同意吗"]
  words: "转卖 数据共享 合作方"
  en: ["Can my data be shared with third parties?", "data sharing separate consent"]
24:
  ask: ["大数据杀熟怎么办", "能关闭个性化推荐吗"]
  words: "算法 用户画像 价格歧视"
  en: ["Can I object to automated decisions?", "profiling algorithm personalised pricing"]
25:
  ask: ["未经同意公开我的个人信息违法吗", "身份证号被发到网上怎么办"]
  words: "曝光 人肉 开盒"
26:
  ask: ["商场装人脸识别摄像头合法吗", "公共场所监控录像能另作他用吗"]
  words: "刷脸 探头 抓拍"
  en: ["Is facial recognition allowed in public places?", "CCTV surveillance cameras"]
28:
  ask: ["敏感个人信息有哪些", "人脸指纹病历算敏感信息吗"]
  words: "定位 银行卡 健康数据"
  en: ["What is sensitive personal data?", "biometric health location special category"]
29:
  ask: ["采集人脸指纹要单独同意吗", "用敏感信息要书面同意吗"]
  words: "刷脸 单独授权"
31:
  ask: ["收集孩子的信息要家长同意吗", "儿童个人信息怎么保护"]
  words: "14岁 小学生"
  en: ["Is parental consent needed for children’s data?", "minors under fourteen"]
38:
  ask: ["个人信息跨境需要什么条件", "数据出境怎么才合规", "员工信息能传给国外总部吗"]
  words: "跨境传输 跨境提供 海外服务器"
  en: ["How can personal data be transferred out of China?", "cross-border transfer export standard contractual clauses SCC"]
39:
  ask: ["个人信息出境要本人同意吗", "信息传到国外要告知什么"]
  words: "跨境传输 数据出境"
  en: ["Is consent needed to send personal data abroad?", "cross-border transfer overseas recipient"]
40:
  ask: ["哪些数据必须存在国内", "数据出境什么时候要安全评估"]
  words: "本地化 跨境 网信办 服务器"
  en: ["Must personal data be stored in China?", "data localisation CAC security assessment"]
41:
  ask: ["能向外国法院提供境内个人信息吗", "外国警方调取数据要批准吗"]
  words: "跨境取证 司法协助"
  en: ["Can data in China be given to a foreign court?", "discovery subpoena blocking statute"]
44:
  ask: ["我能拒绝别人使用我的信息吗", "对自己的个人信息有什么权利"]
  words: "信息自决 反对处理"
45:
  ask: ["能要求平台给我一份我的数据吗", "个人信息能转到别的平台吗"]
  words: "可携带权 导出 查询"
  en: ["Can I get a copy of my data?", "subject access request portability"]
46:
  ask: ["平台上我的信息错了怎么改", "个人信息有误能要求更正吗"]
  words: "更正权 修改资料"
47:
  ask: ["怎么要求平台删除我的信息", "注销账号后数据要删除吗"]
  words: "删除权 被遗忘权"
  en: ["Can I have my data deleted?", "erasure right to be forgotten"]
49:
  ask: ["家人去世后能查他的账号信息吗", "死者的个人信息谁能删"]
  words: "逝者 数字遗产"
50:
  ask: ["平台拒绝删除信息能起诉吗", "查询个人信息被拒怎么办"]
  words: "申诉 维权"
52:
  ask: ["哪些公司要设个人信息保护负责人", "数据保护负责人要公开联系方式吗"]
  words: "数据保护官 合规"
  en: ["Who must appoint a data protection officer?", "DPO"]
53:
  ask: ["境外公司处理个人信息要设境内代表吗", "外国平台要在中国设数据保护机构吗"]
  words: "海外企业 报备"
  en: ["Does a foreign controller need a representative in China?", "PIPL local representative"]
55:
  ask: ["什么时候要做个人信息保护影响评估", "数据出境前要自己评估吗"]
  words: "隐私评估 合规"
  en: ["When is a data protection impact assessment required?", "DPIA PIA"]
57:
  ask: ["用户数据泄露公司要通知吗", "发生信息泄露该怎么处理"]
  words: "黑客 数据安全事件"
  en: ["Must a data breach be reported?", "breach notification leak"]
69:
  ask: ["个人信息被泄露能要赔偿吗", "个人信息侵权谁举证"]
  words: "过错推定 倒卖 索赔"
  en: ["Can I claim damages for misuse of my data?", "data breach compensation"]
