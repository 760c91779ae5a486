# Everyday questions and words for the Civil Procedure Law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
22:
  ask: ["起诉应该去哪个法院", "被告在外地去哪里告"]
  words: "原告就被告 户籍地 打官司"
  en: ["Which court do I sue in?", "jurisdiction venue defendant’s domicile"]
23:
  ask: ["对方下落不明在哪起诉离婚", "配偶在国外能在我这边起诉吗"]
  words: "被告就原告 失踪"
24:
  ask: ["合同纠纷在哪里起诉", "要货款去哪个法院告"]
  words: "管辖法院 违约"
  en: ["Which court hears a contract dispute?", "venue place of performance"]
25:
  ask: ["告保险公司去哪个法院", "保险拒赔在哪里起诉"]
  words: "理赔纠纷 管辖法院"
29:
  ask: ["侵权案件在哪里起诉", "被打伤去哪个法院告"]
  words: "事发地 管辖法院"
34:
  ask: ["房产纠纷去哪个法院", "遗产官司在哪里打"]
  words: "房屋所在地 管辖法院"
35:
  ask: ["合同能约定在哪个法院起诉吗", "约定的管辖法院有效吗"]
  words: "协议管辖 管辖条款"
  en: ["Can a contract choose the court?", "jurisdiction clause forum selection"]
61:
  ask: ["打官司必须请律师吗", "家人能替我出庭吗"]
  words: "公民代理 代理开庭"
62:
  ask: ["诉讼授权委托书怎么写", "律师能替我和解吗"]
  words: "全权代理 一般授权"
66:
  ask: ["打官司哪些东西能当证据", "聊天记录和录音算证据吗"]
  words: "微信 截图 证据种类"
  en: ["What counts as evidence in a civil case?", "electronic messages recordings"]
67:
  ask: ["打官司谁负责举证", "自己拿不到证据怎么办"]
  words: "谁主张谁举证 调取证据"
  en: ["Who has the burden of proof?", "civil evidence court investigation"]
76:
  ask: ["证人必须出庭吗", "证人在外地能视频作证吗"]
  words: "人证 线上作证"
95:
  ask: ["被告找不到人还能打官司吗", "公告送达要多久"]
  words: "失联 传票 登报"
103:
  ask: ["怕对方转移财产怎么办", "起诉后能冻结对方账户吗"]
  words: "财产保全 行为保全 查封"
  en: ["Can I freeze the defendant’s assets?", "freezing order interim injunction preservation"]
104:
  ask: ["起诉前能先查封财产吗", "诉前保全要担保吗"]
  words: "冻结 诉前禁令"
121:
  ask: ["起诉要交诉讼费吗", "交不起诉讼费怎么办"]
  words: "打官司 司法救助"
122:
  ask: ["起诉需要什么条件", "不知道对方是谁能起诉吗"]
  words: "立案 打官司 告状"
  en: ["What is needed to file a lawsuit?", "standing sue claim"]
123:
  ask: ["去法院起诉要交几份起诉状", "不会写诉状能起诉吗"]
  words: "起诉书 立案材料"
126:
  ask: ["法院几天内立案", "法院不给立案怎么办"]
  words: "立案登记 7天"
130:
  ask: ["管辖权异议什么时候提", "觉得不该这个法院管怎么办"]
  words: "答辩期 告错法院"
147:
  ask: ["被告不出庭怎么办", "收到传票不去会怎样"]
  words: "缺席审理 开庭"
  en: ["What if the defendant does not appear?", "default judgment"]
152:
  ask: ["打官司一审要多久", "立案后多久出判决"]
  words: "审限 审理期限"
  en: ["How long does a civil case take?", "first instance trial time limit"]
164:
  ask: ["简易程序多久结案", "简单的案子几个月能判"]
  words: "审限 审理期限"
165:
  ask: ["多少钱以下算小额诉讼", "小额诉讼能上诉吗"]
  words: "小额官司 速裁"
  en: ["Is there a small claims procedure?", "low value claim"]
171:
  ask: ["对判决不服怎么办", "上诉期是多少天"]
  words: "二审 15天 败诉"
  en: ["How long do I have to appeal?", "appeal deadline judgment"]
211:
  ask: ["什么情况可以申请再审", "判决生效后有新证据怎么办"]
  words: "申诉 翻案"
216:
  ask: ["申请再审的期限多久", "判决生效半年后还能再审吗"]
  words: "申诉 翻案"
225:
  ask: ["怎么申请支付令", "不打官司能让法院催债吗"]
  words: "督促程序 欠钱不还"
235:
  ask: ["强制执行向哪个法院申请", "能在财产所在地申请执行吗"]
  words: "执行管辖 异地执行"
238:
  ask: ["法院错封了我的财产怎么办", "案外人怎么提执行异议"]
  words: "查封 异议之诉"
247:
  ask: ["官司赢了对方不给钱怎么办", "对方不履行调解书怎么办"]
  words: "强制执行 胜诉 老赖"
  en: ["How do I enforce a judgment?", "debtor refuses to pay execution"]
250:
  ask: ["申请强制执行的期限多久", "判决过了两年还能执行吗"]
  words: "执行时效 过期"
  en: ["What is the time limit for enforcing a judgment?", "two years execution"]
253:
  ask: ["法院能冻结划走银行存款吗", "法院能查老赖的财产吗"]
  words: "强制执行 查控 银行卡"
254:
  ask: ["法院能扣工资还债吗", "被强制执行会留生活费吗"]
  words: "工资卡 退休金"
261:
  ask: ["判决后对方不搬走怎么办", "法院怎么强制腾房"]
  words: "腾退 清场"
264:
  ask: ["判决后拖着不还钱有利息吗", "迟延履行利息是什么"]
  words: "双倍利息 罚息"
266:
  ask: ["不履行判决会上黑名单吗", "老赖会被限制出境吗"]
  words: "失信被执行人 限高 边控"
  en: ["Can a judgment debtor be barred from leaving China?", "exit ban blacklist"]
276:
  ask: ["能在中国起诉外国公司吗", "被告在境外中国法院能管吗"]
  words: "涉外管辖 跨国官司"
  en: ["Can a foreign defendant be sued in China?", "long-arm jurisdiction"]
277:
  ask: ["涉外合同能约定中国法院管辖吗", "外国当事人能选中国法院吗"]
  words: "协议管辖 跨境"
  en: ["Can foreign parties choose a Chinese court?", "choice of court agreement"]
298:
  ask: ["外国判决能在中国执行吗", "承认外国判决向哪个法院申请"]
  words: "境外判决 跨境执行"
  en: ["Can a foreign judgment be enforced in China?", "recognition application intermediate court"]
299:
  ask: ["法院按什么标准承认外国判决", "没有条约能承认外国判决吗"]
  words: "互惠 司法协助"
  en: ["On what basis is a foreign judgment recognised?", "reciprocity treaty public policy"]
300:
  ask: ["哪些外国判决不被承认", "没被传唤的外国判决能执行吗"]
  words: "拒绝承认 缺席判决"
  en: ["When is recognition of a foreign judgment refused?", "grounds for refusal fraud notice"]
304:
  ask: ["外国仲裁裁决怎么在中国执行", "境外裁决向哪个法院申请承认"]
  words: "纽约公约 国际仲裁"
  en: ["How is a foreign arbitral award enforced?", "New York Convention arbitration"]
