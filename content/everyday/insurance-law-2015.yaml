# Everyday questions and words for the Insurance Law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
13:
  ask: ["保险合同什么时候生效", "还没拿到保单合同成立了吗"]
  words: "买保险 核保"
15:
  ask: ["买了保险能随时退吗", "保险公司能单方解约吗"]
  words: "退保 取消保单"
16:
  ask: ["带病投保保险公司能拒赔吗", "投保满两年还能因未告知解约吗"]
  words: "健康告知 不可抗辩 隐瞒病史 重疾险"
  en: ["Can an insurer refuse a claim for non-disclosure?", "pre-existing condition misrepresentation incontestability"]
17:
  ask: ["保险免责条款没告诉我有效吗", "业务员没解释条款能拒赔吗"]
  words: "除外责任 提示说明义务"
  en: ["Is an unexplained policy exclusion binding?", "insurance exemption clause"]
21:
  ask: ["出险后没及时报案还能赔吗", "发生事故要马上通知保险公司吗"]
  words: "报险 延迟报案"
22:
  ask: ["保险理赔要提供什么材料", "理赔资料不全怎么办"]
  words: "索赔 补材料"
23:
  ask: ["保险理赔要多久", "保险公司拖着不赔怎么办"]
  words: "理赔时限 到账"
  en: ["How quickly must an insurer pay?", "insurance claim delay"]
26:
  ask: ["保险理赔的时效是多久", "出险两年后还能索赔吗"]
  words: "寿险 过期"
  en: ["What is the time limit for an insurance claim?", "limitation period life policy"]
30:
  ask: ["保险条款有歧义按谁的理解", "保单条款有争议怎么解释"]
  words: "不利解释 疑义利益"
  en: ["How is an ambiguous policy read?", "contra proferentem insurance"]
32:
  ask: ["投保时年龄填错了怎么办", "虚报年龄买保险有效吗"]
  words: "年龄误告 超龄"
34:
  ask: ["没经本人同意买的寿险有效吗", "父母给孩子买身故险要孩子同意吗"]
  words: "代签名 死亡保险"
36:
  ask: ["保费忘了交保险还有效吗", "宽限期内出险赔不赔"]
  words: "断缴 停效"
37:
  ask: ["保单失效后能恢复吗", "断缴的保险补交还有用吗"]
  words: "复效 续费"
39:
  ask: ["保险受益人由谁指定", "公司给员工买保险能当受益人吗"]
  words: "团体意外险 寿险"
41:
  ask: ["保险受益人怎么改", "离婚后能换受益人吗"]
  words: "保单变更 寿险"
42:
  ask: ["保险金算遗产吗", "没写受益人保险金给谁"]
  words: "身故赔偿 理赔款"
  en: ["Is a life insurance payout part of the estate?", "beneficiary death benefit"]
44:
  ask: ["自杀保险赔不赔", "投保两年后自杀能赔吗"]
  words: "寿险 轻生"
47:
  ask: ["退保能退多少钱", "退保多久到账"]
  words: "退保金 寿险 保费"
49:
  ask: ["车过户后保险没改还能赔吗", "卖车要通知保险公司吗"]
  words: "二手车 保单过户"
52:
  ask: ["私家车跑网约车要通知保险公司吗", "改变车辆用途保险会怎样"]
  words: "营运 改装 拒赔"
60:
  ask: ["保险公司赔了能向责任人追偿吗", "什么是代位求偿"]
  words: "代位追偿 车损险"
  en: ["Can an insurer recover from the wrongdoer?", "subrogation"]
65:
  ask: ["受害人能直接找对方保险公司赔吗", "责任险的钱能直接给伤者吗"]
  words: "三者险 雇主责任险"
