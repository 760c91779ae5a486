# Headings and aliases for Book Four (articles 989 to 1039).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
989: { zh: "人格权编的调整范围", en: "Scope of the Book on personality rights" }
990: { zh: "人格权与其他人格权益", en: "Personality rights and other personality interests", aliases: ["人格权", "一般人格权", "personality rights", "general personality right"] }
991: { zh: "人格权受法律保护", en: "Personality rights protected by law" }
992: { zh: "人格权不得放弃、转让或继承", en: "No waiver, transfer or inheritance of personality rights", aliases: ["人格权的专属性"] }
993: { zh: "姓名、名称、肖像等的许可使用", en: "Authorising use of a name, entity name or likeness", aliases: ["人格标识许可使用", "人格权商业化利用"] }
994: { zh: "死者人格利益的保护", en: "Protection of the personality interests of the deceased", aliases: ["死者人格利益", "post-mortem personality rights"] }
995: { zh: "人格权受侵害的请求权及时效例外", en: "Claims for infringed personality rights and exemptions from limitation", aliases: ["人格权请求权"] }
996: { zh: "违约损害人格权的精神损害赔偿", en: "Emotional distress damages where a breach harms personality rights", aliases: ["违约精神损害赔偿"] }
997: { zh: "申请法院责令停止侵害人格权", en: "Court order to stop infringement of personality rights", aliases: ["人格权侵害禁令", "人格权禁令", "personality rights injunction"] }
998: { zh: "非物质性人格权侵权责任的认定因素", en: "Factors in liability for infringing non-physical personality rights" }
999: { zh: "为公共利益合理使用姓名肖像等", en: "Reasonable public-interest use of names, likenesses and personal information", aliases: ["人格利益的合理使用"] }
1000: { zh: "消除影响、赔礼道歉等责任的承担", en: "Proportionality and enforcement of apologies and similar remedies" }
1001: { zh: "身份权利保护的法律适用", en: "Law governing protection of relation-based rights", aliases: ["身份权的保护"] }
1002: { zh: "生命权", en: "Right to life" }
1003: { zh: "身体权", en: "Right to corporeal integrity", aliases: ["bodily integrity"] }
1004: { zh: "健康权", en: "Right to health" }
1005: { zh: "负有法定救助义务者应及时施救", en: "Prompt rescue by those legally obliged to aid", aliases: ["法定救助义务", "statutory duty to rescue"] }
1006: { zh: "人体细胞、组织、器官和遗体的捐献", en: "Donation of human cells, tissues, organs and remains", aliases: ["器官捐献", "遗体捐献", "organ donation"] }
1007: { zh: "禁止买卖人体细胞组织器官和遗体", en: "No trade in human cells, tissues, organs or remains" }
1008: { zh: "人体临床试验", en: "Clinical trials" }
1009: { zh: "涉及人体基因、胚胎的医学和科研", en: "Medical and research activities involving human genes or embryos" }
1010: { zh: "性骚扰的责任与单位防治义务", en: "Liability for sexual harassment and organisations' preventive duties", aliases: ["性骚扰", "sexual harassment"] }
1011: { zh: "侵害行动自由与非法搜查身体", en: "Unlawful restriction of movement and illegal body searches", aliases: ["非法拘禁", "非法搜身", "false imprisonment"] }
1012: { zh: "姓名权", en: "Right to name" }
1013: { zh: "名称权", en: "Right to entity name" }
1014: { zh: "禁止侵害姓名权或名称权", en: "No infringement of rights to name or entity name" }
1015: { zh: "自然人姓氏的选取", en: "Choice of a natural person's surname" }
1016: { zh: "姓名、名称的登记与变更的效力", en: "Registering names and entity names, and effect of changes" }
1017: { zh: "笔名、艺名、网名、字号等的保护", en: "Protection of pseudonyms, stage names, trade names and similar" }
1018: { zh: "肖像权及肖像的定义", en: "Right to likeness and definition of likeness", aliases: ["肖像权", "right to likeness", "portrait right", "image rights"] }
1019: { zh: "禁止侵害肖像权", en: "No infringement of the right to likeness", aliases: ["深度伪造", "AI换脸", "deepfake"] }
1020: { zh: "肖像的合理使用", en: "Reasonable use of a likeness without consent", aliases: ["fair use of likeness"] }
1021: { zh: "肖像许可使用条款的解释", en: "Interpreting clauses authorising the use of an image" }
1022: { zh: "肖像许可使用合同的解除", en: "Rescinding a contract authorising the use of an image" }
1023: { zh: "姓名许可与声音保护的参照适用", en: "Likeness rules applied to name authorisation and voice protection", aliases: ["声音权益", "声音保护", "voice protection"] }
1024: { zh: "名誉权及名誉的定义", en: "Right to reputation and definition of reputation", aliases: ["名誉权", "诽谤", "right to reputation", "defamation", "libel", "slander"] }
1025: { zh: "新闻报道等影响名誉的免责及例外", en: "Public-interest reporting affecting reputation: exemption and exceptions", aliases: ["public interest defence"] }
1026: { zh: "认定合理核实义务的考量因素", en: "Factors in assessing the obligation to reasonably verify", aliases: ["合理核实义务"] }
1027: { zh: "文学艺术作品与名誉侵权", en: "Literary or artistic works and infringement of reputation" }
1028: { zh: "请求媒体更正或删除失实报道", en: "Requesting correction or deletion of inaccurate media reports" }
1029: { zh: "信用评价的查询与异议", en: "Checking and objecting to a credit report" }
1030: { zh: "与信用信息处理者关系的法律适用", en: "Law governing relations with credit information processors" }
1031: { zh: "荣誉权", en: "Right to honour" }
1032: { zh: "隐私权及隐私的定义", en: "Right to privacy and definition of privacy", aliases: ["隐私权", "隐私", "私人生活安宁", "right to privacy", "privacy"] }
1033: { zh: "禁止实施的侵害隐私权行为", en: "Prohibited acts infringing the right to privacy", aliases: ["invasion of privacy"] }
1034: { zh: "个人信息的定义与保护", en: "Definition and protection of personal information", aliases: ["个人信息", "个人信息保护", "personal information", "personal data"] }
1035: { zh: "处理个人信息的原则和条件", en: "Principles and conditions for processing personal information", aliases: ["告知同意", "合法正当必要原则"] }
1036: { zh: "处理个人信息的免责情形", en: "Exemptions from liability for processing personal information" }
1037: { zh: "个人信息的查阅、复制、更正与删除", en: "Retrieving, copying, correcting and deleting personal information", aliases: ["删除权", "查阅复制权", "right to erasure", "subject access"] }
1038: { zh: "信息处理者的保密与安全义务", en: "Information processors' duties of confidentiality and security", aliases: ["个人信息泄露", "data breach"] }
1039: { zh: "国家机关等对隐私和个人信息保密", en: "Official duty to keep privacy and personal information confidential" }
