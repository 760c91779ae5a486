# What became of each article of the Tort Liability Law (2009) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { dropped: true }
2: { changed: [1164, 120], zh: "不再逐项列举受保护的民事权益，只概括规定因侵害民事权益产生的民事关系和侵权责任。", en: "The list of protected rights and interests is gone, leaving general rules on infringement of civil-law rights and interests." }
3: { same: [120] }
4: { same: [187] }
5: { same: [11, 1178] }
6: { changed: [1165], zh: "过错责任明确以“造成损害”为要件。", en: "Fault liability now expressly requires that damage be caused." }
7: { same: [1166] }
8: { same: [1168] }
9: { same: [1169] }
10: { same: [1170] }
11: { same: [1171] }
12: { same: [1172] }
13: { same: [178] }
14: { same: [178] }
15: { same: [179], zh: "并入适用于各类民事责任的统一列举。", en: "The forms are merged into one list for all civil liability." }
16: { changed: [1179], zh: "赔偿项目增列营养费、住院伙食补助费。", en: "Nutrition expenses and hospital food allowances are added to the heads of compensation." }
17: { same: [1180] }
18: { same: [1181] }
19: { same: [1184], zh: "“其他方式”写作“其他合理方式”。", en: "The Code spells out that any other method of calculation must be reasonable." }
20: { changed: [1182], zh: "侵权人的获利由损失难以确定时才适用，改为与被侵权人的损失并列的赔偿标准。", en: "The tortfeasor’s gain is now an alternative measure to the victim’s loss, not only a fallback when the loss is hard to determine." }
21: { same: [1167] }
22: { changed: [1183], zh: "明确限于自然人，并新增故意或者重大过失侵害具有人身意义的特定物的精神损害赔偿。", en: "The claim is expressly confined to natural persons, and extends to intentional or grossly negligent harm to an object of personal significance." }
23: { changed: [183], zh: "新增有侵权人担责时受益人也可以适当补偿，没有侵权人时受益人应当适当补偿。", en: "The beneficiary now may compensate even where the tortfeasor is liable, and must also do so where there is no tortfeasor." }
24: { changed: [1186], zh: "双方均无过错时，由“可以根据实际情况”分担损失改为“依照法律的规定”分担。", en: "Where neither side is at fault, loss is shared only as provided by law, no longer at discretion according to the circumstances." }
25: { changed: [1187], zh: "分期支付由应当提供担保改为被侵权人有权请求提供担保。", en: "Security for instalments is no longer automatic, but due at the victim’s request." }
26: { changed: [1173], zh: "减责事由扩及被侵权人对损害扩大的过错，并限于同一损害。", en: "The victim’s fault in aggravating the damage now also counts, and it must concern the same damage." }
27: { same: [1174] }
28: { same: [1175] }
29: { same: [180] }
30: { same: [181] }
31: { changed: [182], zh: "危险由自然原因引起的，由“不承担责任或者给予适当补偿”改为不承担责任、“可以”给予适当补偿。", en: "Where the danger is natural, the actor is not liable and may compensate, instead of either being free of liability or compensating." }
32: { same: [1188] }
33: { same: [1190] }
34: { changed: [1191], zh: "新增用人单位对有故意或者重大过失的工作人员的追偿权，有过错的劳务派遣单位由补充责任改为相应的责任。", en: "The employer may now recover from an employee who acted intentionally or with gross negligence, and a dispatching employer at fault bears corresponding rather than supplementary liability." }
35: { changed: [1192], zh: "新增接受劳务一方对有故意或者重大过失的提供劳务一方的追偿权，以及第三人致害时提供劳务一方的索赔和补偿请求权。", en: "The recipient may now recover from a provider who acted intentionally or with gross negligence, and a provider injured by a third person may claim against that person or seek compensation from the recipient." }
36: { same: [1194], changed: [1195, 1197], zh: "通知须含初步证据和真实身份信息并转送用户，错误通知须担责，服务提供者的连带责任由“知道”扩及“应当知道”。", en: "A notice must now give preliminary evidence and true identity and be forwarded to the user, a wrongful notice brings liability, and the provider is also liable where it should have known." }
37: { changed: [1198], zh: "增列机场、体育场馆和经营场所的经营者，并新增承担补充责任后向第三人追偿的权利。", en: "Airports, stadiums and operators of business premises are added, as is recourse against the third person after bearing supplementary liability." }
38: { same: [1199] }
39: { same: [1200] }
40: { changed: [1201], zh: "新增教育机构承担补充责任后向第三人追偿的权利。", en: "The institution may now recover from the third person after bearing supplementary liability." }
41: { same: [1202] }
42: { replaced: [1203], zh: "民法典未单列本条，被侵权人可以直接向销售者索赔，销售者的过错决定生产者能否向其追偿；相同内容仍见于《产品质量法》第42条。", en: "The Code has no separate article: the victim may claim against the seller directly and the seller’s fault governs the manufacturer’s recourse, while the old rule remains in Article 42 of the Product Quality Law." }
43: { same: [1203] }
44: { same: [1204] }
45: { changed: [1205], zh: "责任方式增列停止侵害。", en: "Cessation of the infringement is added to the remedies listed." }
46: { changed: [1206], zh: "补救措施增列停止销售，补救不及时或者不力的对扩大的损害也担责，召回时须负担被侵权人的必要费用。", en: "Stopping sales is added as a remedial measure, late or ineffective measures bring liability for the aggravated damage too, and the victim’s necessary recall expenses must be borne." }
47: { changed: [1207], zh: "惩罚性赔偿扩及未依法采取有效补救措施的情形。", en: "Punitive damages now extend to a failure to take effective remedial measures." }
48: { same: [1208] }
49: { changed: [1209, 1213], zh: "有过错的机动车管理人也承担相应责任，保险赔付另行规定为先强制保险、再商业保险、最后由侵权人赔偿。", en: "A vehicle’s manager at fault is now liable too, and payment follows a separate order: compulsory insurance, commercial insurance, then the tortfeasor." }
50: { same: [1210], changed: [1213], zh: "在强制保险赔付之后、侵权人赔偿之前，增加商业保险按合同赔付。", en: "Commercial insurance now pays after compulsory insurance and before the tortfeasor." }
51: { same: [1214] }
52: { changed: [1215], zh: "新增：盗抢人与使用人不是同一人的，二者承担连带责任。", en: "Where the thief or robber is not the user of the vehicle, the two are now jointly and severally liable." }
53: { changed: [1216], zh: "救助基金垫付的情形增加抢救费用超过强制保险责任限额。", en: "The relief fund now also advances payment where rescue costs exceed the compulsory insurance limit." }
54: { same: [1218], zh: "“医疗机构及其医务人员有过错”写作“医疗机构或者其医务人员有过错”。", en: "The Code spells out that the fault of either the institution or its staff suffices." }
55: { changed: [1219], zh: "说明须“具体”，“书面同意”改为“明确同意”，不能向患者说明时也应向近亲属说明。", en: "The explanation must be specific, express consent replaces written consent, and close relatives are also informed where the patient cannot be." }
56: { same: [1220] }
57: { same: [1221] }
58: { changed: [1222], zh: "推定过错的情形增加遗失病历资料，销毁限于“违法”销毁，损害限于诊疗活动中。", en: "Losing medical records now also raises the presumption, destruction does so only if unlawful, and the damage must arise in diagnosis or treatment." }
59: { changed: [1223], zh: "责任主体增加药品上市许可持有人，“消毒药剂”改为“消毒产品”。", en: "The drug marketing licence holder is added as a liable party, and disinfection products replace disinfectants." }
60: { same: [1224] }
61: { changed: [1225], zh: "病历资料的列举中删去医疗费用，并要求“及时”提供查阅、复制。", en: "Medical expenses are no longer listed among the records, and access must be given promptly." }
62: { changed: [1226], zh: "保密范围扩及个人信息，承担责任不再以造成患者损害为条件。", en: "Confidentiality extends to personal information, and liability no longer depends on damage to the patient." }
63: { same: [1227] }
64: { changed: [1228], zh: "应承担法律责任的行为增列侵害医务人员合法权益。", en: "Infringing the lawful rights and interests of medical staff is added to the conduct that brings liability." }
65: { changed: [1229], zh: "责任范围由污染环境扩及破坏生态。", en: "Liability extends from environmental pollution to ecological damage." }
66: { changed: [1230], zh: "举证责任倒置扩及破坏生态的纠纷。", en: "The reversed burden of proof extends to disputes over ecological damage." }
67: { changed: [1231], zh: "扩及破坏生态，考量因素增加污染物浓度、破坏生态的方式、范围、程度以及行为对损害后果的作用。", en: "The rule extends to ecological damage, and adds as factors the concentration of pollutants, the manner, scope and degree of damage, and each act’s causal role." }
68: { changed: [1233], zh: "扩及因第三人的过错破坏生态的情形。", en: "The rule extends to ecological damage caused through a third person’s fault." }
69: { same: [1236] }
70: { changed: [1237], zh: "扩及运入运出核设施的核材料，责任人由经营者改为营运单位，免责事由增列武装冲突、暴乱。", en: "The rule extends to nuclear material moving into or out of a facility, names the operating entity as liable, and adds armed conflict and riot as defences." }
71: { same: [1238] }
72: { changed: [1239], zh: "“放射性”改为“高放射性”，并增列强腐蚀性、高致病性危险物。", en: "Radioactive becomes highly radioactive, and strongly corrosive and highly pathogenic things are added." }
73: { changed: [1240], zh: "减轻经营者责任的条件由被侵权人有过失提高为有重大过失。", en: "The operator’s liability may be reduced only for the victim’s gross negligence, no longer for ordinary negligence." }
74: { same: [1241] }
75: { same: [1242] }
76: { changed: [1243], zh: "管理人须证明已采取“足够”安全措施并尽到“充分”警示义务，才可减免责任。", en: "The manager must now prove sufficient safety measures and full warnings to have liability reduced or excluded." }
77: { changed: [1244], zh: "行为人有故意或者重大过失的，不再适用赔偿限额。", en: "The limit on compensation no longer applies where the actor acted intentionally or with gross negligence." }
78: { same: [1245] }
79: { changed: [1246], zh: "新增：能够证明损害是被侵权人故意造成的，可以减轻责任。", en: "Liability may now be reduced on proof that the victim caused the damage intentionally." }
80: { same: [1247] }
81: { same: [1248] }
82: { same: [1249] }
83: { same: [1250] }
84: { changed: [1251], zh: "饲养动物应当遵守的规范由“法律”扩为“法律法规”。", en: "Keepers must observe regulations as well as laws." }
85: { same: [1253] }
86: { changed: [1252], zh: "扩及塌陷，建设单位与施工单位能证明不存在质量缺陷的可免责，“其他责任人”的原因具体为所有人、管理人、使用人或者第三人的原因。", en: "The rule extends to subsidence, the owner of the project and the builder escape liability by proving there was no quality defect, and the others liable are named as the owner, manager, user or a third person." }
87: { changed: [1254], zh: "新增禁止抛物、侵权人担责、经调查难以确定侵权人才补偿及补偿后的追偿权，以及建筑物管理人的安全保障义务和公安等机关的调查职责。", en: "The Code bans throwing, makes the tortfeasor liable first, has possible culprits compensate only after an investigation fails and with recourse, and adds duties for building managers and the police." }
88: { changed: [1255], zh: "由堆放物倒塌扩及滚落、滑落。", en: "The rule extends from a stack collapsing to its rolling or sliding down." }
89: { changed: [1256], zh: "责任人由“有关单位或者个人”区分为行为人和公共道路管理人，后者不能证明已尽清理、防护、警示等义务的承担相应责任。", en: "Liability now falls on the actor, with corresponding liability for a road manager who cannot prove that it cleared, guarded and warned." }
90: { changed: [1257], zh: "由林木折断扩及倾倒、果实坠落等。", en: "The rule extends from trees breaking to their toppling, falling fruit and the like." }
91: { changed: [1258], zh: "明确由施工人证明已经设置明显标志和采取安全措施。", en: "The constructor now expressly bears the burden of proving that clear signs were posted and safety measures taken." }
92: { dropped: true }
