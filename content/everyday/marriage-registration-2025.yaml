# Everyday questions and words for the marriage registration regulation: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["结婚证去哪里办", "和外国人结婚在哪个部门登记"]
  words: "民政局 涉外婚姻 领证"
  en: ["Where do I register a marriage to a Chinese citizen?", "foreigner civil affairs bureau"]
7:
  ask: ["可以异地领结婚证吗", "结婚登记能找人代办吗"]
  words: "全国通办 户籍地 本人到场"
8:
  ask: ["领结婚证要带什么材料", "结婚还要户口本吗", "港澳台居民结婚要什么证件"]
  words: "户口簿 单身证明 涉外婚姻"
  en: ["What documents are needed to marry in China?", "passport single status certificate"]
9:
  ask: ["哪些情况不能领结婚证", "表兄妹能登记结婚吗"]
  words: "近亲 不够年龄 重婚"
10:
  ask: ["结婚证当天能拿到吗", "登记时会查是否已婚吗"]
  words: "领证流程 民政局"
11:
  ask: ["办了酒席没领证怎么补办", "结婚登记可以补办吗"]
  words: "事实婚姻 同居"
12:
  ask: ["被逼结婚去哪里撤销", "婚前隐瞒重病民政局能撤销婚姻吗"]
  words: "逼婚 骗婚"
13:
  ask: ["协议离婚怎么办理", "可以异地办离婚吗", "离婚协议要写什么"]
  words: "民政局 全国通办 离婚手续"
  en: ["How do we register a divorce by agreement?", "uncontested divorce foreigner"]
14:
  ask: ["国外结的婚能在民政局离吗", "哪些情况不能协议离婚"]
  words: "精神病 境外结婚"
  en: ["Can a marriage made abroad be ended at the registry?", "overseas marriage divorce registration"]
15:
  ask: ["办离婚要带什么证件", "离婚需要户口本吗"]
  words: "材料 民政局"
16:
  ask: ["冷静期过后怎么领离婚证", "到期没去领离婚证会怎样"]
  words: "一方不去 自动撤回"
18:
  ask: ["复婚要办什么手续", "离婚后和好要重新领证吗"]
  words: "复婚登记 前夫 前妻"
19:
  ask: ["怎么查婚姻登记记录", "结婚档案去哪里调"]
  words: "婚史 档案查询"
21:
  ask: ["结婚证丢了怎么补办", "离婚证丢了怎么办"]
  words: "遗失 损毁 补证"
  en: ["How do I replace a lost marriage certificate?", "duplicate divorce certificate"]
23:
  ask: ["用假证件登记结婚有什么后果", "结婚时提供假材料要担责吗"]
  words: "冒名 假身份 失信"
