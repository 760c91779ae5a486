# Headings and aliases for Book Seven and the supplementary provisions (articles 1164 to 1260).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
1164: { zh: "侵权责任编的调整范围", en: "Scope of the Book on tort liability" }
1165: { zh: "过错责任与过错推定", en: "Liability for fault and presumed fault", aliases: ["过错责任", "过错责任原则", "过错推定", "fault liability", "negligence"] }
1166: { zh: "无过错责任", en: "Liability regardless of fault", aliases: ["无过错责任原则", "严格责任", "strict liability", "no-fault liability"] }
1167: { zh: "危及人身、财产安全时的请求权", en: "Remedies against acts endangering personal or property safety", aliases: ["预防性侵权责任"] }
1168: { zh: "共同侵权", en: "Joint tortious acts", aliases: ["共同加害行为", "joint tortfeasors"] }
1169: { zh: "教唆、帮助侵权", en: "Aiding or abetting a tortious act", aliases: ["accessory liability"] }
1170: { zh: "共同危险行为", en: "Dangerous acts by several persons", aliases: ["准共同侵权", "alternative liability"] }
1171: { zh: "分别侵权的连带责任", en: "Separate torts each sufficient to cause the whole damage", aliases: ["无意思联络的数人侵权", "concurrent sufficient causes"] }
1172: { zh: "分别侵权的按份责任", en: "Apportioning liability for separate torts causing the same damage", aliases: ["无意思联络的数人侵权", "proportionate liability"] }
1173: { zh: "被侵权人有过错时责任的减轻", en: "Reduced liability where the infringed person is at fault", aliases: ["过失相抵", "与有过失", "contributory negligence", "comparative fault"] }
1174: { zh: "受害人故意", en: "Damage intentionally caused by the victim" }
1175: { zh: "第三人造成的损害", en: "Damage caused by a third person", aliases: ["第三人过错"] }
1176: { zh: "自甘风险", en: "Voluntary participation in risky recreational or sports activities", aliases: ["自甘冒险", "assumption of risk", "volenti non fit injuria"] }
1177: { zh: "自助行为", en: "Self-help", aliases: ["私力救济"] }
1178: { zh: "其他免责或减责规定的适用", en: "Other provisions excluding or mitigating liability" }
1179: { zh: "人身损害赔偿的范围", en: "Heads of compensation for personal injury", aliases: ["人身损害赔偿", "误工费", "残疾赔偿金", "死亡赔偿金", "personal injury damages"] }
1180: { zh: "同一侵权致多人死亡的死亡赔偿金", en: "Death compensation where one tort causes multiple deaths" }
1181: { zh: "死亡或组织分立合并时的请求权人", en: "Who may claim after death, division or merger", aliases: ["wrongful death"] }
1182: { zh: "侵害人身权益的财产损失赔偿", en: "Property damage from infringing personal rights and interests", aliases: ["获利返还", "disgorgement"] }
1183: { zh: "精神损害赔偿", en: "Compensation for mental distress", aliases: ["精神损失费", "精神抚慰金", "emotional distress", "non-pecuniary damages"] }
1184: { zh: "财产损失的计算", en: "Calculating property damage" }
1185: { zh: "侵害知识产权的惩罚性赔偿", en: "Punitive damages for infringing intellectual property" }
1186: { zh: "双方均无过错时的损失分担", en: "Sharing losses where neither party is at fault", aliases: ["公平责任", "公平分担损失", "equitable liability"] }
1187: { zh: "赔偿费用的支付方式", en: "Method of paying compensation" }
1188: { zh: "监护人责任", en: "Guardian's liability for damage caused by a ward", aliases: ["parental liability"] }
1189: { zh: "委托监护时的责任", en: "Liability where guardianship duties are delegated", aliases: ["委托监护"] }
1190: { zh: "暂时无意识或失去控制时的责任", en: "Damage caused during temporary unconsciousness or loss of control", aliases: ["醉酒侵权"] }
1191: { zh: "用人单位与劳务派遣中的责任", en: "Liability of employers and in labour dispatch", aliases: ["用人单位责任", "职务侵权", "雇主责任", "替代责任", "vicarious liability", "respondeat superior"] }
1192: { zh: "个人劳务关系中的责任", en: "Liability in labour services between individuals", aliases: ["提供劳务者受害责任", "提供劳务者致害责任"] }
1193: { zh: "承揽中定作人的责任", en: "Ordering party's liability for a contractor's work", aliases: ["定作人责任", "independent contractor"] }
1194: { zh: "网络侵权责任", en: "Tort liability of network users and service providers", aliases: ["网络侵权", "online infringement"] }
1195: { zh: "网络侵权的通知与必要措施", en: "Notice of network infringement and necessary measures", aliases: ["避风港规则", "避风港原则", "通知删除规则", "safe harbour", "notice and takedown"] }
1196: { zh: "网络用户的不侵权声明", en: "Network user's declaration of non-infringement", aliases: ["反通知", "counter-notice"] }
1197: { zh: "网络服务提供者知道或应知时的责任", en: "Network provider's liability for actual or constructive knowledge", aliases: ["红旗规则", "红旗原则", "red flag rule"] }
1198: { zh: "安全保障义务人的责任", en: "Safety duty of premises operators and event organisers", aliases: ["安全保障义务", "安保义务", "occupiers' liability", "premises liability"] }
1199: { zh: "教育机构对无行为能力人的责任", en: "Educational institution's liability to persons with no capacity", aliases: ["校园伤害"] }
1200: { zh: "教育机构对限制行为能力人的责任", en: "Educational institution's liability to persons with limited capacity", aliases: ["校园伤害"] }
1201: { zh: "第三人致害时教育机构的补充责任", en: "Injury by an outsider: educational institution's supplementary liability" }
1202: { zh: "生产者的产品责任", en: "Manufacturer's liability for defective products", aliases: ["产品责任", "product liability"] }
1203: { zh: "向生产者、销售者索赔及相互追偿", en: "Claims against, and indemnity between, manufacturer and seller" }
1204: { zh: "对造成产品缺陷的第三人的追偿", en: "Indemnity from a third person who caused the defect" }
1205: { zh: "产品缺陷危及安全时的请求权", en: "Remedies where a product defect endangers safety" }
1206: { zh: "流通后发现缺陷的补救措施", en: "Remedial measures for defects found after circulation", aliases: ["产品召回", "product recall", "post-sale duty to warn"] }
1207: { zh: "产品责任的惩罚性赔偿", en: "Punitive damages for defective products" }
1208: { zh: "机动车交通事故责任的法律适用", en: "Law governing liability for motor vehicle accidents", aliases: ["交通事故责任", "traffic accident"] }
1209: { zh: "租赁、借用机动车的事故责任", en: "Accidents involving leased or borrowed vehicles" }
1210: { zh: "已交付未登记机动车的事故责任", en: "Accidents involving vehicles transferred but not yet registered", aliases: ["车辆未过户"] }
1211: { zh: "挂靠机动车的事故责任", en: "Accidents involving vehicles operated in association with an entity", aliases: ["车辆挂靠", "affiliated vehicle"] }
1212: { zh: "擅自驾驶他人机动车的事故责任", en: "Accidents while driving another's vehicle without authorisation" }
1213: { zh: "保险人与侵权人的赔偿顺序", en: "Order of payment by motor insurers and the tortfeasor", aliases: ["交强险", "compulsory motor insurance"] }
1214: { zh: "转让拼装或报废机动车的事故责任", en: "Accidents involving transferred illegally assembled or end-of-life vehicles" }
1215: { zh: "盗抢机动车的事故责任", en: "Accidents involving stolen, robbed or snatched vehicles" }
1216: { zh: "事故后逃逸的赔偿与垫付", en: "Compensation and advance payments after a hit-and-run", aliases: ["肇事逃逸", "道路交通事故社会救助基金", "hit and run"] }
1217: { zh: "无偿搭乘的事故责任", en: "Liability to a guest passenger riding for free", aliases: ["好意同乘", "gratuitous passenger"] }
1218: { zh: "医疗机构的过错责任", en: "Medical institution's liability for fault", aliases: ["医疗损害责任", "medical malpractice", "medical negligence"] }
1219: { zh: "医务人员的说明与取得同意义务", en: "Medical staff's duty to explain and obtain consent", aliases: ["知情同意", "知情同意权", "informed consent"] }
1220: { zh: "紧急情况下的医疗措施", en: "Medical measures in an emergency", aliases: ["紧急救治"] }
1221: { zh: "未尽诊疗义务的责任", en: "Liability for treatment below the current medical level", aliases: ["医疗水平标准", "medical standard of care"] }
1222: { zh: "推定医疗机构有过错的情形", en: "When a medical institution is presumed at fault" }
1223: { zh: "缺陷医疗产品与不合格血液的责任", en: "Liability for defective medical products and substandard blood", aliases: ["医疗产品责任"] }
1224: { zh: "医疗机构的免责情形", en: "When a medical institution is not liable" }
1225: { zh: "病历资料的填写、保管与查阅复制", en: "Keeping medical records and patients' access to them" }
1226: { zh: "患者隐私和个人信息的保密", en: "Confidentiality of patients' private and personal information" }
1227: { zh: "禁止不必要的检查", en: "No unnecessary medical examinations", aliases: ["过度检查"] }
1228: { zh: "医疗机构及医务人员权益的保护", en: "Protection of medical institutions and their staff", aliases: ["医闹"] }
1229: { zh: "污染环境、破坏生态的侵权责任", en: "Liability for environmental pollution and ecological damage", aliases: ["环境侵权", "environmental tort"] }
1230: { zh: "环境侵权的举证责任", en: "Burden of proof in pollution and ecological damage disputes", aliases: ["环境侵权举证责任倒置"] }
1231: { zh: "数人环境侵权的责任大小", en: "Apportioning liability among several environmental tortfeasors" }
1232: { zh: "环境侵权的惩罚性赔偿", en: "Punitive damages for pollution and ecological damage" }
1233: { zh: "第三人过错造成的环境侵权", en: "Pollution or ecological damage through a third person's fault" }
1234: { zh: "生态环境修复责任", en: "Liability to restore the ecological environment" }
1235: { zh: "生态环境损害的赔偿范围", en: "Recoverable losses and expenses for ecological damage", aliases: ["生态环境损害赔偿", "natural resource damages"] }
1236: { zh: "高度危险作业的责任", en: "Liability for ultra-hazardous operations", aliases: ["高度危险责任", "abnormally dangerous activities"] }
1237: { zh: "民用核事故的责任", en: "Liability for civil nuclear accidents", aliases: ["核损害责任"] }
1238: { zh: "民用航空器致害的责任", en: "Liability for damage caused by civil aircraft" }
1239: { zh: "占有或使用高度危险物的责任", en: "Liability for possessing or using ultra-hazardous things" }
1240: { zh: "高空、高压、挖掘与高速轨道致害", en: "Work at height, high voltage, excavation and high-speed rail" }
1241: { zh: "遗失、抛弃高度危险物等的责任", en: "Liability for lost, abandoned or entrusted ultra-hazardous things" }
1242: { zh: "非法占有高度危险物的责任", en: "Liability for illegally possessed ultra-hazardous things" }
1243: { zh: "擅入高度危险区域受损害的责任", en: "Harm suffered on unauthorised entry into ultra-hazardous areas" }
1244: { zh: "高度危险责任的赔偿限额", en: "Limits of compensation for ultra-hazardous activities" }
1245: { zh: "饲养动物致害的责任", en: "Liability for damage caused by domesticated animals", aliases: ["饲养动物损害责任", "动物侵权", "宠物伤人"] }
1246: { zh: "未对动物采取安全措施的责任", en: "Liability for failing to take safety measures on animals", aliases: ["遛狗不拴绳"] }
1247: { zh: "禁止饲养的危险动物致害的责任", en: "Liability for prohibited dangerous animals", aliases: ["烈性犬"] }
1248: { zh: "动物园动物致害的责任", en: "Liability for zoo animals" }
1249: { zh: "遗弃、逃逸动物致害的责任", en: "Liability for abandoned or escaped animals" }
1250: { zh: "因第三人过错动物致害的责任", en: "Damage by an animal through a third person's fault" }
1251: { zh: "饲养动物的行为规范", en: "Conduct required of animal keepers" }
1252: { zh: "建筑物等倒塌、塌陷的责任", en: "Liability for collapse or subsidence of buildings and structures" }
1253: { zh: "建筑物及搁置悬挂物脱落坠落的责任", en: "Liability for falling building parts, laid or hung objects" }
1254: { zh: "从建筑物抛掷、坠落物品的责任", en: "Liability for objects thrown or falling from buildings", aliases: ["高空抛物", "高空坠物", "high-rise littering"] }
1255: { zh: "堆放物致害的责任", en: "Liability for collapsing, rolling or slipping stacks" }
1256: { zh: "公共道路上妨碍通行物品致害的责任", en: "Liability for objects obstructing public roads" }
1257: { zh: "林木致害的责任", en: "Liability for breaking or falling trees and falling fruit" }
1258: { zh: "地面施工与地下设施致害的责任", en: "Liability for public-place excavation and underground facilities", aliases: ["窨井伤人", "manhole"] }
1259: { zh: "“以上”“以下”等用语的含义", en: "Whether terms of quantity include the given figure", aliases: ["本数"] }
1260: { zh: "施行日期与旧法废止", en: "Entry into force and repeal of earlier laws", aliases: ["民法典生效时间", "commencement", "effective date"] }
