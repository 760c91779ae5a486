# Our own cautions. The app shows them apart from the official text.

documents:
  construction-1-2020:
    zh: 据报道，关于建设工程施工合同纠纷的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on construction contract disputes is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  road-traffic-2020:
    zh: 据报道，关于道路交通事故损害赔偿的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on compensation for road traffic accidents is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  environment-tort-2023: &environment
    zh: 据报道，生态环境法典自2026年8月15日起施行，本应用未收录。本解释早于该法典，引用前请核对有无修改。
    en: An Ecological and Environmental Code is reported to be in force from 15 August 2026. It is not included here, and this text is older; check for amendments before citing it.
  environment-punitive-2022: *environment
  forest-2022: *environment
  procedure-2022:
    zh: 本解释所引民事诉讼法条文序号为2024年以前的序号，与本应用收录的2023年修正文本不尽相同。
    en: This text cites the Civil Procedure Law by its numbering before 2024, which differs in part from the 2023 edition held here.
  minutes-2019:
    zh: 纪要不是司法解释，不能作为裁判依据援引；发布于民法典之前，部分内容可能已被取代。
    en: These minutes are not a judicial interpretation and may not be cited as a ground of judgment. They are older than the Code, and parts may be superseded.
  general-principles-2009: &repealed
    zh: 已废止（2021年1月1日，民法典第1260条）。此前的法律事实仍可能适用本法，见时间效力规定。
    en: Repealed (已废止) on 1 January 2021 by Article 1260 of the Code. It may still govern earlier facts; see the Temporal Effect Provisions.
    see: temporal-2020
  general-provisions-2017: *repealed
  property-law-2007: *repealed
  guarantee-law-1995: *repealed
  contract-law-1999: *repealed
  marriage-law-2001: *repealed
  adoption-law-1998: *repealed
  succession-law-1985: *repealed
  tort-law-2009: *repealed

# A notice on single articles, or on one `paragraph` of each. `repealed` goes into every copy of it.
provisions:
  - on: [labour-1-2020:32]
    paragraph: 1
    repealed: true
    zh: 第一款已废止：劳动争议解释（二）第二十一条，自2025年9月1日起。
    en: Paragraph 1 is repealed (已废止) from 1 September 2025, by Article 21 of the Labour Disputes Interpretation (II).
  - on: [lending-2020:5, lending-2020:6, lending-2020:7, lending-2020:8, lending-2020:12, procedure-2022:93]
    zh: 据报道，关于民事案件涉及刑事犯罪的法释〔2026〕19号自2026年9月22日起施行，本应用未收录。本条应结合该解释适用。
    en: 法释〔2026〕19号, on civil cases that involve crime, is reported to be in force from 22 September 2026. It is not included here; read this article with it.

# What the translation leaves out. `lines` is how many whole lines it lacks at the article's end.
omissions:
  cc-2020:1084:
    lines: 0
    zh: 英文译本缺少本条第三款的最后一句，请以中文为准。
    en: The translation omits the last sentence of paragraph 3. See the Chinese text, which prevails.
  cc-2020:1105:
    lines: 1
    zh: 英文译本缺少本条第五款，请以中文为准。
    en: The translation omits paragraph 5. See the Chinese text, which prevails.

# Where the translation departs from the Chinese enough to change the rule. Model-written from both
# texts: not reviewed by a lawyer, and not known to be complete. The build checks each “quotation”.
departures:
  cc-2020:110:
    zh: 中文文本第一款的列举以“等权利”结尾，英译本止于“and the right to freedom of marriage”，无对应文字。
    en: The list in the first paragraph ends at “and the right to freedom of marriage” in the translation, while the Chinese continues “等权利” (and other rights).
  cc-2020:174:
    zh: 第一款第一项英译本作“does not know or should not have known”（或），中文文本为“不知道且不应当知道”。
    en: In item (1) the translation has “does not know or should not have known” where the Chinese, “不知道且不应当知道”, has 且 (and).
  cc-2020:215:
    zh: 英译本作“a real right”（物权），中文文本为“不动产物权”。
    en: The translation has “a real right” where the Chinese has “不动产物权” (a real right in immovable property).
  cc-2020:221:
    zh: 第二款英译本作“within 90 days from the date on which the creditor’s claim extinguishes”（自债权消灭之日起九十日内），中文文本中“债权消灭”是单独的失效事由，不附九十日期间。
    en: In the second paragraph the translation has “within 90 days from the date on which the creditor’s claim extinguishes”, while in the Chinese “债权消灭” (the claim is extinguished) is a separate ground with no 90-day period.
  cc-2020:381:
    zh: 英译本作“a right to contractual management of land”（土地承包经营权），中文文本为“土地经营权”。
    en: The translation has “a right to contractual management of land” where the Chinese has “土地经营权” (the right to management of land).
  cc-2020:502:
    zh: 第三款英译本作“such provisions shall be followed”，中文文本为“适用前款规定”。
    en: In the third paragraph, the translation has “such provisions shall be followed” where the Chinese has “适用前款规定” (the preceding paragraph applies).
  cc-2020:513:
    zh: 英译本作“delayed delivery of the subject matter”，中文文本为“逾期提取标的物”。
    en: The translation has “delayed delivery of the subject matter” where the Chinese has “逾期提取标的物” (delay in taking delivery).
  cc-2020:519:
    zh: 英译本作“the other creditors’ interests”，中文文本为“债权人的利益”。
    en: The translation has “the other creditors’ interests” where the Chinese has “债权人的利益” (the creditor’s interests).
  cc-2020:521:
    zh: 英译本有“in excess of his own share”（超过自己份额），中文文本“实际受领债权的连带债权人”无此条件。
    en: The translation adds “in excess of his own share”, a condition absent from the Chinese “实际受领债权的连带债权人”.
  cc-2020:525:
    zh: 英译本作“there is an order of performance”，中文文本为“没有先后履行顺序”。
    en: The translation has “there is an order of performance” where the Chinese has “没有先后履行顺序” (no order of performance).
  cc-2020:539:
    zh: 英译本使“at an obviously unreasonable high price”也修饰提供担保，中文文本“为他人的债务提供担保”无价格条件。
    en: The translation attaches “at an obviously unreasonable high price” to providing security, while the Chinese “为他人的债务提供担保” carries no price condition.
  cc-2020:563:
    zh: 英译本作“notified within a reasonable period of time”，中文文本为“在合理期限之前通知”。
    en: The translation has “notified within a reasonable period of time” where the Chinese has “在合理期限之前通知” (reasonable notice in advance).
  cc-2020:574:
    zh: 英译本“the escrow agency shall reject”处未译出中文文本的“根据债务人的要求”。
    en: At “the escrow agency shall reject”, the translation omits “根据债务人的要求” (at the debtor’s request).
  cc-2020:627:
    zh: 英译本“conditioned upon the delivery of the subject matter”处未译出中文文本的“或者交付提取标的物单证”。
    en: At “conditioned upon the delivery of the subject matter”, the translation omits “或者交付提取标的物单证” (or of the document for taking delivery).
  cc-2020:631:
    zh: 英译本作“shall be effective against the principal subject matter”，中文文本为“不及于主物”。
    en: The translation has “shall be effective against the principal subject matter” where the Chinese has “不及于主物” (does not extend to the principal thing).
  cc-2020:696:
    zh: 英译本“the surety shall no longer bear the suretyship liability”处未译出中文文本的“对受让人”。
    en: At “the surety shall no longer bear the suretyship liability”, the translation omits “对受让人” (towards the transferee).
  cc-2020:707:
    zh: 英译本作“exceeding six months”，中文文本为“六个月以上”。
    en: The translation has “exceeding six months” where the Chinese has “六个月以上” (six months or more).
  cc-2020:724:
    zh: 英译本作“A lessor may rescind”，中文文本为“承租人可以解除”。
    en: The translation has “A lessor may rescind” where the Chinese has “承租人可以解除” (the lessee may rescind).
  cc-2020:766:
    zh: 英译本作“returned to the debtor”，中文文本为“返还给应收账款债权人”。
    en: The translation has “returned to the debtor” where the Chinese has “返还给应收账款债权人” (returned to the creditor).
  cc-2020:833:
    zh: 英译本“Where the agreement on the amount of compensation is unclear”处未译出中文文本的“没有约定”。
    en: At “Where the agreement on the amount of compensation is unclear”, the translation omits “没有约定” (where there is no agreement).
  cc-2020:870:
    zh: 英译本作“technological know-how licensing contract”，中文文本为“技术许可合同”。
    en: The translation has “technological know-how licensing contract” where the Chinese has “技术许可合同” (any technology licensing contract).
  cc-2020:871:
    zh: 英译本作“technological know-how licensing contract”，中文文本为“技术许可合同”。
    en: The translation has “technological know-how licensing contract” where the Chinese has “技术许可合同” (any technology licensing contract).
  cc-2020:914:
    zh: 英译本“request the depositor to collect”处未译出中文文本的“或者仓单持有人”。
    en: At “request the depositor to collect”, the translation omits “或者仓单持有人” (or the holder of the warehouse receipt).
  cc-2020:922:
    zh: 英译本作“difficult to obtain the principal’s consent”，中文文本为“难以和委托人取得联系”。
    en: The translation has “difficult to obtain the principal’s consent” where the Chinese has “难以和委托人取得联系” (difficult to contact the principal).
  cc-2020:986:
    zh: 英译本作“does not know or should not have known”，中文文本为“不知道且不应当知道”。
    en: The translation has “does not know or should not have known” where the Chinese has “不知道且不应当知道” (both conditions together).
  cc-2020:1008:
    zh: 第一款英译本作“methods”（方法），中文文本的告知事项为“用途”。
    en: Among the details to be disclosed, the translation has “methods” where the Chinese has “用途” (uses).
  cc-2020:1020:
    zh: 第五项英译本作“the public interests and the lawful rights and interests”（和），中文文本为“公共利益或者肖像权人合法权益”。
    en: In item (5) the translation has “the public interests and the lawful rights and interests” where the Chinese, “公共利益或者肖像权人合法权益”, has 或者 (or).
  cc-2020:1022:
    zh: 两款英译本均作“within a reasonable period of time”（在合理期限内），中文文本为“在合理期限之前”。
    en: In both paragraphs the translation has notice “within a reasonable period of time” where the Chinese has “在合理期限之前” (a reasonable period in advance).
  cc-2020:1026:
    zh: 第二项英译本作“fully investigated”（充分调查），中文文本为“必要的调查”。
    en: In item (2) the translation has “fully investigated” where the Chinese has “必要的调查” (necessary investigation).
  cc-2020:1098:
    zh: 第四项英译本作“criminal record”（犯罪记录），中文文本为“违法犯罪记录”。
    en: In item (4) the translation has “criminal record” where the Chinese has “违法犯罪记录” (record of unlawful or criminal acts).
  cc-2020:1103:
    zh: 英译本作“Subparagraph (1) of Article 1100”（第一项），中文文本为“第一千一百条第一款”。
    en: The translation has “Subparagraph (1) of Article 1100” where the Chinese has “第一千一百条第一款” (the first paragraph of Article 1100).
  cc-2020:1165:
    zh: 英译本“infringes upon another person’s civil-law rights and interests”处未译出中文文本的“造成损害”。
    en: At “infringes upon another person’s civil-law rights and interests”, the translation omits “造成损害” (causing damage).
  cc-2020:1207:
    zh: 英译本“failing to take remedial measures”处未译出中文文本的“有效”。
    en: At “failing to take remedial measures”, the translation omits “有效” (effective).
  cc-2020:1212:
    zh: 英译本“the owner or manager of the motor vehicle shall bear the liability”处未译出中文文本的“相应的”。
    en: At “the owner or manager of the motor vehicle shall bear the liability”, the translation omits “相应的” (corresponding).
  cc-2020:1222:
    zh: 英译本“the medical records are concealed”处未译出中文文本的“与纠纷有关的”。
    en: At “the medical records are concealed”, the translation omits “与纠纷有关的” (related to the dispute).
  cc-2020:1223:
    zh: 英译本作“manufacturer of the drug”，中文文本为“生产者”。
    en: The translation has “manufacturer of the drug” where the Chinese has “生产者” (manufacturer, not only of drugs).
  cc-2020:1252:
    zh: 英译本作“due to the fault of the owner, manager, user, or a third person”，中文文本为“因所有人、管理人、使用人或者第三人的原因”。
    en: The translation has “due to the fault of the owner, manager, user, or a third person” where the Chinese has “因所有人、管理人、使用人或者第三人的原因” (for a cause attributable to them).
