# Everyday questions and words for the law on foreign-related civil relations: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
3:
  ask: ["涉外合同能自己选适用哪国法律吗"]
  words: "意思自治 法律选择条款"
  en: ["Can the parties choose which country’s law applies?", "choice of law clause party autonomy governing law"]
4:
  ask: ["选了外国法还要遵守中国的强制规定吗"]
  words: "直接适用的法 规避"
  en: ["Do Chinese mandatory rules override the chosen law?", "overriding mandatory provisions"]
5:
  ask: ["外国法损害中国公共利益还能适用吗"]
  words: "公共秩序保留"
  en: ["When will a court refuse to apply foreign law?", "public policy exception ordre public"]
7:
  ask: ["涉外案件的诉讼时效按哪国法律"]
  words: "跨国 时效 准据法"
  en: ["Which law sets the time limit in a cross-border claim?", "limitation period conflict of laws"]
8:
  ask: ["涉外纠纷的性质按哪国法律认定"]
  words: "识别 定性"
  en: ["Which law classifies a cross-border dispute?", "characterisation lex fori"]
9:
  ask: ["适用外国法时包括它的冲突规范吗"]
  words: "反致 转致"
  en: ["Does foreign law include its conflict rules?", "renvoi"]
10:
  ask: ["外国法律由谁来查明，查不到怎么办"]
  words: "外国法查明 域外法"
  en: ["Who has to prove foreign law?", "proof ascertainment of foreign law"]
12:
  ask: ["外国人有没有行为能力按哪国法律"]
  words: "外国人 成年 属人法"
  en: ["Which law decides a foreigner’s capacity?", "capacity habitual residence personal law"]
14:
  ask: ["外国公司的股东权利按哪国法律"]
  words: "境外公司 离岸公司 注册地"
  en: ["Which law applies to a foreign company’s internal affairs?", "place of incorporation offshore company shareholders"]
16:
  ask: ["跨国代理适用哪国法律"]
  words: "涉外代理 境外授权"
  en: ["Which law applies to a cross-border agency?", "agent principal conflict of laws"]
17:
  ask: ["境外信托适用哪国法律"]
  words: "离岸信托 涉外信托"
  en: ["Which law applies to an offshore trust?", "trust conflict of laws"]
18:
  ask: ["涉外仲裁条款的效力按哪国法律"]
  words: "仲裁协议准据法 境外仲裁"
  en: ["Which law applies to an arbitration agreement?", "arbitration clause seat governing law"]
21:
  ask: ["和外国人结婚的条件按哪国法律"]
  words: "涉外婚姻 跨国婚姻"
  en: ["Which law decides whether I may marry a foreigner?", "international marriage requirements"]
22:
  ask: ["在国外登记结婚中国承认吗"]
  words: "境外结婚 国外领证"
  en: ["Is a marriage made abroad valid in China?", "overseas wedding formalities recognition"]
24:
  ask: ["跨国夫妻的财产按哪国法律分"]
  words: "涉外夫妻财产 境外资产"
  en: ["Which law applies to an international couple’s property?", "matrimonial property regime prenuptial"]
26:
  ask: ["和外国人协议离婚适用哪国法律"]
  words: "涉外离婚 跨国离婚"
  en: ["Which law applies to an agreed divorce from a foreigner?", "international divorce by agreement"]
27:
  ask: ["在中国起诉和外国人离婚适用哪国法律"]
  words: "涉外离婚 跨国离婚"
  en: ["Which law applies when I sue a foreign spouse for divorce?", "international divorce lex fori"]
28:
  ask: ["跨国收养按哪国法律办"]
  words: "涉外收养 外国人收养"
  en: ["Which law applies to an intercountry adoption?", "international adoption"]
31:
  ask: ["外国人在中国的房产按哪国法律继承"]
  words: "涉外继承 跨国继承 境外遗产"
  en: ["Which law applies to a foreigner’s estate without a will?", "cross-border inheritance intestacy"]
32:
  ask: ["在国外立的遗嘱形式上有效吗"]
  words: "境外遗嘱 涉外遗嘱"
  en: ["Is a will made abroad formally valid?", "foreign will formalities"]
36:
  ask: ["境外房产的权属按哪国法律"]
  words: "海外房产 物之所在地法"
  en: ["Which law applies to land abroad?", "lex situs overseas real estate"]
37:
  ask: ["跨境货物的所有权按哪国法律"]
  words: "涉外动产 物之所在地法"
  en: ["Which law decides title to goods abroad?", "movables lex situs"]
41:
  ask: ["涉外合同适用哪国法律，没约定怎么办"]
  words: "合同准据法 国际合同 外贸合同 特征性履行 最密切联系"
  en: ["Which law governs an international contract?", "governing law of a contract choice of law closest connection characteristic performance"]
42:
  ask: ["海淘或境外消费纠纷适用哪国法律"]
  words: "跨境消费 海淘"
  en: ["Which law protects a consumer who buys from abroad?", "cross-border consumer purchase"]
43:
  ask: ["外派员工的劳动纠纷适用哪国法律"]
  words: "涉外劳动 外籍员工 外派"
  en: ["Which law applies to an expatriate’s employment?", "international employment place of work"]
44:
  ask: ["在国外被人撞伤适用哪国法律"]
  words: "涉外侵权 境外受伤"
  en: ["Which law applies to an injury abroad?", "cross-border tort lex loci delicti"]
45:
  ask: ["进口产品伤人适用哪国法律"]
  words: "涉外产品责任 进口商品"
  en: ["Which law applies when an imported product causes harm?", "cross-border product liability"]
46:
  ask: ["被境外网站诽谤适用哪国法律"]
  words: "跨境网络侵权"
  en: ["Which law applies to defamation on a foreign website?", "cross-border online privacy libel"]
48:
  ask: ["涉外知识产权归谁按哪国法律"]
  words: "涉外专利 商标 版权"
  en: ["Which law decides who owns intellectual property?", "patent trade mark copyright lex protectionis"]
49:
  ask: ["跨国技术许可适用哪国法律"]
  words: "涉外许可 跨境转让"
  en: ["Which law applies to an international licence?", "intellectual property licensing assignment"]
50:
  ask: ["跨国侵犯知识产权适用哪国法律"]
  words: "涉外知识产权侵权"
  en: ["Which law applies to cross-border infringement?", "intellectual property infringement"]
