# Headings and the Code articles applied, for each provision of 最高人民法院关于适用《中华人民共和国民事诉讼法》的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "重大涉外案件的范围", en: "What a major foreign-related case is", none: procedure }
2: { zh: "专利与海事海商案件的管辖", en: "Jurisdiction over patent and maritime cases", none: procedure }
3: { zh: "公民和法人住所地的确定", en: "Domicile of citizens and legal persons", code: [25, 63] }
4: { zh: "经常居住地的认定", en: "What counts as habitual residence", code: [25] }
5: { zh: "起诉无办事机构的合伙的管辖", en: "Jurisdiction over partnerships with no office", none: procedure }
6: { zh: "被注销户籍时的管辖", en: "Jurisdiction where household registration is cancelled", none: procedure }
7: { zh: "户籍迁出尚未落户时的管辖", en: "Jurisdiction over a person between household registrations", none: procedure }
8: { zh: "当事人被监禁时的管辖", en: "Jurisdiction where parties are in custody", none: procedure }
9: { zh: "追索赡养费、扶养费、抚养费的管辖", en: "Jurisdiction over support claims against several defendants", none: procedure }
10: { zh: "指定或变更监护案件的管辖", en: "Jurisdiction over appointing or changing a guardian", none: procedure }
11: { zh: "军事法院的管辖", en: "Jurisdiction of military courts", none: procedure }
12: { zh: "夫妻离开住所地时的离婚管辖", en: "Divorce jurisdiction where spouses have left their domicile", none: procedure }
13: { zh: "国内结婚的华侨的离婚管辖", en: "Divorce of overseas Chinese who married in China", none: procedure }
14: { zh: "国外结婚的华侨的离婚管辖", en: "Divorce of overseas Chinese who married abroad", none: procedure }
15: { zh: "一方居住国外的离婚管辖", en: "Divorce where one spouse lives abroad", none: procedure }
16: { zh: "双方在国外未定居的离婚管辖", en: "Divorce where both are abroad but not settled", none: procedure }
17: { zh: "定居国外者离婚后分割国内财产", en: "Dividing property in China between divorced emigrants", none: procedure }
18: { zh: "合同履行地的确定", en: "Place of performance for jurisdiction", code: [511] }
19: { zh: "租赁合同的履行地", en: "Place of performance of leases", none: procedure }
20: { zh: "网络买卖合同的履行地", en: "Place of performance of online sales", none: procedure }
21: { zh: "保险合同纠纷的管辖", en: "Jurisdiction over insurance disputes", none: procedure }
22: { zh: "公司纠纷的管辖", en: "Jurisdiction over company disputes", none: procedure }
23: { zh: "申请支付令的管辖", en: "Jurisdiction over payment orders", none: procedure }
24: { zh: "侵权行为地的范围", en: "Place of a tort", none: procedure }
25: { zh: "信息网络侵权行为地", en: "Place of an online tort", none: procedure }
26: { zh: "产品、服务质量侵权的管辖", en: "Jurisdiction over harm from defective products or services", none: procedure }
27: { zh: "诉前保全损害赔偿的管辖", en: "Jurisdiction over losses from pre-action preservation", none: procedure }
28: { zh: "不动产纠纷专属管辖的范围", en: "Disputes reserved to the court where immovable property lies", none: procedure }
29: { zh: "书面管辖协议的形式", en: "Forms of written jurisdiction agreement", none: procedure }
30: { zh: "管辖协议约定不明或约定多个法院", en: "Jurisdiction agreements that are unclear or name several courts", none: procedure }
31: { zh: "格式条款中的管辖协议", en: "Jurisdiction clauses in consumer standard terms", code: [496] }
32: { zh: "订立管辖协议后住所地变更", en: "Change of domicile after a jurisdiction agreement", none: procedure }
33: { zh: "合同转让后管辖协议的效力", en: "Jurisdiction agreements after the contract is assigned", code: [555] }
34: { zh: "同居、离婚等财产争议的协议管辖", en: "Agreed jurisdiction over cohabitation and post-divorce property disputes", none: procedure }
35: { zh: "被告未应诉时的移送管辖", en: "Transfer where the defendant has not responded", none: procedure }
36: { zh: "共同管辖时先立案法院管辖", en: "The court that first registers the case keeps it", none: procedure }
37: { zh: "受理后住所地变更不影响管辖", en: "Change of domicile after the case is accepted", none: procedure }
38: { zh: "行政区域变更不影响管辖", en: "Change of administrative boundaries after acceptance", none: procedure }
39: { zh: "反诉、变更请求及重审时的管辖", en: "Jurisdiction after counterclaims, amendment or remand", none: procedure }
40: { zh: "管辖权争议的指定管辖", en: "Resolving jurisdiction disputes between courts", none: procedure }
41: { zh: "指定管辖的裁定及其效果", en: "Rulings designating a court, and their effect", none: procedure }
42: { zh: "可交下级法院审理的案件", en: "Cases that may be sent to a lower court", none: procedure }
43: { zh: "审判人员应当自行回避的情形", en: "When judges must recuse themselves", none: procedure }
44: { zh: "因不正当行为申请回避", en: "Recusal for a judge’s improper conduct", none: procedure }
45: { zh: "不得参与同一案件的其他程序", en: "No sitting at two stages of the same case", none: procedure }
46: { zh: "依职权决定回避", en: "Recusal ordered by the court itself", none: procedure }
47: { zh: "申请回避权的告知", en: "Telling parties of the right to seek recusal", none: procedure }
48: { zh: "适用回避的审判人员范围", en: "Which adjudicators are subject to recusal", none: procedure }
49: { zh: "书记员和执行员的回避", en: "Recusal of clerks and enforcement officers", none: procedure }
50: { zh: "法定代表人的确定", en: "Identifying the legal representative", code: [61] }
51: { zh: "诉讼中法定代表人变更", en: "Change of legal representative during the action", none: procedure }
52: { zh: "可作为当事人的其他组织", en: "Other organisations that may be parties", code: [102, 74] }
53: { zh: "无执照分支机构的当事人", en: "Who is the party for an unlicensed branch", code: [74] }
54: { zh: "挂靠关系中的当事人", en: "Parties where one trades under another’s name", none: procedure }
55: { zh: "诉讼中当事人死亡", en: "Death of a party during the action", none: procedure }
56: { zh: "工作人员职务侵权的当事人", en: "Party where an employee causes harm at work", code: [1191] }
57: { zh: "提供劳务致人损害的被告", en: "Defendant where a person providing services causes harm", code: [1192] }
58: { zh: "劳务派遣致人损害的当事人", en: "Parties where a dispatched worker causes harm", code: [1191] }
59: { zh: "个体工商户的诉讼主体", en: "Individual industrial and commercial households as parties", code: [54, 56] }
60: { zh: "个人合伙的诉讼主体", en: "Unregistered partnerships as parties", code: [973, 967] }
61: { zh: "不履行调解协议时的被告", en: "Defendant where a mediated agreement is not performed", none: procedure }
62: { zh: "以行为人为当事人的情形", en: "When the person who acted is the party", code: [171, 172, 75] }
63: { zh: "企业合并、分立后的当事人", en: "Parties after a merger or division", code: [67] }
64: { zh: "企业解散、注销后的当事人", en: "Parties after dissolution or deregistration", code: [72, 70] }
65: { zh: "借用介绍信、印章或账户的当事人", en: "Parties where seals, blank contracts or accounts are lent", none: procedure }
66: { zh: "保证合同纠纷的被告", en: "Defendants in suretyship disputes", code: [687, 688] }
67: { zh: "欠缺行为能力人侵权的被告", en: "Defendants where a person lacking full capacity causes harm", code: [1188] }
68: { zh: "居委会、村委会、村民小组的诉讼地位", en: "Residents’ committees, villagers’ committees and groups as parties", code: [101] }
69: { zh: "侵害死者人格利益的当事人", en: "Who sues for injury to a deceased person’s interests", code: [994] }
70: { zh: "继承诉讼的共同原告", en: "Joint plaintiffs in succession actions", code: [1132] }
71: { zh: "代理关系中连带责任的被告", en: "Defendants in joint and several claims involving an agent", code: [167, 164] }
72: { zh: "共有财产受侵害的共同诉讼人", en: "Co-owners as joint litigants", none: procedure }
73: { zh: "追加必要共同诉讼人", en: "Joining necessary parties", none: procedure }
74: { zh: "应追加的原告不愿参加诉讼", en: "A necessary plaintiff who declines to take part", none: procedure }
75: { zh: "人数众多的标准", en: "How many parties count as numerous", none: procedure }
76: { zh: "人数确定时代表人的推选", en: "Choosing representatives where the number of parties is known", none: procedure }
77: { zh: "人数不确定时代表人的产生", en: "Choosing representatives where the number is unknown", none: procedure }
78: { zh: "诉讼代表人的人数", en: "Number of representatives", none: procedure }
79: { zh: "代表人诉讼的公告", en: "Public notice of a representative action", none: procedure }
80: { zh: "权利人登记与裁判效力范围", en: "Registration of claimants and reach of the judgment", none: procedure }
81: { zh: "第三人参加诉讼", en: "Third parties joining the action", none: procedure }
82: { zh: "无独立请求权第三人的诉讼权利", en: "Rights of a third party with no independent claim", none: procedure }
83: { zh: "诉讼中法定代理人的确定", en: "Determining the legal representative of a person lacking capacity", code: [23, 27, 28, 32] }
84: { zh: "不得担任诉讼代理人的人", en: "Who may not be a litigation agent", none: procedure }
85: { zh: "可作为诉讼代理人的近亲属", en: "Relatives who may be litigation agents", none: procedure }
86: { zh: "可作为诉讼代理人的工作人员", en: "Staff who may be litigation agents", none: procedure }
87: { zh: "社会团体推荐诉讼代理人的条件", en: "Litigation agents recommended by social organisations", none: procedure }
88: { zh: "诉讼代理人应提交的材料", en: "Documents that a litigation agent must file", none: procedure }
89: { zh: "授权委托书与“全权代理”", en: "Powers of attorney and the words “full authority”", none: procedure }
90: { zh: "举证责任及举证不能的后果", en: "Duty to prove one’s case, and effect of failing", none: procedure }
91: { zh: "举证责任的分配原则", en: "Allocating the burden of proof", none: procedure }
92: { zh: "自认及其限制", en: "Admissions and their limits", none: procedure }
93: { zh: "无须举证的事实", en: "Facts that need no proof", none: procedure }
94: { zh: "可申请法院调查收集的证据", en: "Evidence that a party may ask the court to collect", none: procedure }
95: { zh: "不予准许的调查取证申请", en: "When a request to collect evidence is refused", none: procedure }
96: { zh: "法院依职权调查收集的证据", en: "Evidence that the court collects of its own motion", none: procedure }
97: { zh: "法院调查取证的程序", en: "How the court collects evidence", none: procedure }
98: { zh: "证据保全的申请与担保", en: "Applying and giving security to preserve evidence", none: procedure }
99: { zh: "举证期限的确定", en: "Setting the period for producing evidence", none: procedure }
100: { zh: "举证期限的延长", en: "Extending the period for producing evidence", none: procedure }
101: { zh: "逾期举证的理由说明", en: "Explaining late evidence", none: procedure }
102: { zh: "逾期举证的后果", en: "Consequences of late evidence", none: procedure }
103: { zh: "证据须经质证", en: "Evidence must be examined by the parties", none: procedure }
104: { zh: "质证的内容", en: "What the examination of evidence covers", none: procedure }
105: { zh: "审核证据的原则", en: "How the court assesses evidence", none: procedure }
106: { zh: "非法证据的排除", en: "Exclusion of unlawfully obtained evidence", none: procedure }
107: { zh: "调解、和解中认可的事实", en: "Concessions made in mediation or settlement talks", none: procedure }
108: { zh: "高度可能性的证明标准", en: "Standard of proof: high probability", none: procedure }
109: { zh: "须排除合理怀疑的事实", en: "Facts that must be proved beyond reasonable doubt", code: [148, 150, 154, 1138, 657] }
110: { zh: "询问当事人本人", en: "Questioning a party in person", none: procedure }
111: { zh: "提交书证原件确有困难的情形", en: "When an original document need not be produced", none: procedure }
112: { zh: "责令对方提交书证", en: "Ordering the other party to produce documents", none: procedure }
113: { zh: "毁灭书证的处罚", en: "Penalty for destroying documents", none: procedure }
114: { zh: "公文书的真实推定", en: "Official documents are presumed true", none: procedure }
115: { zh: "单位证明材料的要求", en: "Requirements for certificates issued by an entity", none: procedure }
116: { zh: "视听资料与电子数据的范围", en: "What audio-visual materials and electronic data are", none: procedure }
117: { zh: "证人出庭的申请与通知", en: "Calling and summoning witnesses", none: procedure }
118: { zh: "证人出庭费用的标准与预缴", en: "Rates and advance payment of witnesses’ expenses", none: procedure }
119: { zh: "证人的如实作证义务与保证书", en: "A witness’s warning and undertaking", none: procedure }
120: { zh: "证人拒签保证书的后果", en: "A witness who refuses the undertaking", none: procedure }
121: { zh: "鉴定的申请与鉴定人的确定", en: "Applying for an appraisal and choosing the appraiser", none: procedure }
122: { zh: "申请有专门知识的人出庭", en: "Calling an expert assistant", none: procedure }
123: { zh: "询问有专门知识的人", en: "Questioning expert assistants", none: procedure }
124: { zh: "勘验物证或现场", en: "Inspection of objects and sites", none: procedure }
125: { zh: "诉讼期间的起算", en: "When procedural periods start", none: procedure }
126: { zh: "立案期限的起算", en: "When the court’s time for registering a case starts", none: procedure }
127: { zh: "不变期间", en: "Periods that cannot be suspended or extended", none: procedure }
128: { zh: "再审案件的审限", en: "Time limit for hearing a retrial", none: procedure }
129: { zh: "再审申请的审查期限", en: "Time limit for reviewing a retrial application", none: procedure }
130: { zh: "向法人或其他组织送达", en: "Service on legal persons and other organisations", none: procedure }
131: { zh: "在法院或住所外直接送达", en: "Personal service at court or away from home", none: procedure }
132: { zh: "向诉讼代理人送达", en: "Service on a litigation agent", none: procedure }
133: { zh: "调解书的送达", en: "Service of a mediation statement", none: procedure }
134: { zh: "委托送达", en: "Service through another court", none: procedure }
135: { zh: "电子送达的媒介与日期", en: "Means and date of electronic service", none: procedure }
136: { zh: "同意电子送达的确认", en: "Confirming consent to electronic service", none: procedure }
137: { zh: "送达地址在后续程序中的沿用", en: "Address for service carries over to later stages", none: procedure }
138: { zh: "公告送达的方式", en: "Methods of service by public notice", none: procedure }
139: { zh: "公告送达的内容", en: "Contents of a public notice of service", none: procedure }
140: { zh: "简易程序不适用公告送达", en: "No service by public notice in summary procedure", none: procedure }
141: { zh: "宣判时拒签文书视为送达", en: "Refusing to sign for a judgment when pronounced", none: procedure }
142: { zh: "受理后径行调解", en: "Mediation straight after acceptance", none: procedure }
143: { zh: "不得调解的案件", en: "Cases that may not be mediated", none: procedure }
144: { zh: "恶意串通和解、调解的处理", en: "Collusive settlement or mediation", none: procedure }
145: { zh: "自愿合法调解与离婚案件的调解", en: "Voluntary mediation, and required mediation in divorce", code: [1079] }
146: { zh: "调解的保密", en: "Confidentiality of mediation", none: procedure }
147: { zh: "代理人参加调解与离婚书面意见", en: "Mediation through an agent, and absent spouses’ written views", none: procedure }
148: { zh: "依和解、调解协议制作判决书的限制", en: "When a judgment may embody a settlement", none: procedure }
149: { zh: "调解书的生效日期", en: "Date on which a mediation statement takes effect", none: procedure }
150: { zh: "调解中第三人承担责任须经同意", en: "A third party must consent to mediated liability", none: procedure }
151: { zh: "签名盖章即生效的调解协议", en: "Mediated agreements effective on signature", none: procedure }
152: { zh: "申请保全的担保", en: "Security for preservation", none: procedure }
153: { zh: "不宜长期保存物品的保全", en: "Preserving perishable and seasonal goods", none: procedure }
154: { zh: "被保全财产的保管", en: "Custody of preserved property", code: [457] }
155: { zh: "被保全财产的使用", en: "Use of preserved property", none: procedure }
156: { zh: "财产保全的方法和措施", en: "Methods of property preservation", none: procedure }
157: { zh: "对担保财产的保全", en: "Preservation of collateral leaves priority intact", code: [386] }
158: { zh: "对到期收益的保全", en: "Preserving income due to the debtor", none: procedure }
159: { zh: "对到期债权的保全", en: "Preserving debts owed to the debtor", none: procedure }
160: { zh: "诉前保全手续的移送", en: "Transferring pre-action preservation to the trial court", none: procedure }
161: { zh: "上诉案件移送前的保全", en: "Preservation before the appeal court receives the case", none: procedure }
162: { zh: "二审、再审中保全的实施", en: "Preservation on appeal or retrial", none: procedure }
163: { zh: "文书生效后执行前的保全", en: "Preservation between judgment and enforcement", none: procedure }
164: { zh: "对保全担保财产的查封等手续", en: "Seizing property given as security for preservation", none: procedure }
165: { zh: "有权解除保全的法院", en: "Who may lift preservation", none: procedure }
166: { zh: "应当解除保全的情形", en: "When preservation must be lifted", none: procedure }
167: { zh: "变更保全标的物", en: "Substituting the preserved property", none: procedure }
168: { zh: "保全措施转为执行措施", en: "Preservation carries over into enforcement", none: procedure }
169: { zh: "先予执行的时间与范围", en: "Time and scope of advance enforcement", none: procedure }
170: { zh: "先予执行中情况紧急的情形", en: "Emergencies that justify advance enforcement", none: procedure }
171: { zh: "当事人对保全、先予执行申请复议", en: "A party’s challenge to preservation or advance enforcement", none: procedure }
172: { zh: "利害关系人对保全、先予执行申请复议", en: "An interested person’s challenge to preservation or advance enforcement", none: procedure }
173: { zh: "先予执行所得利益的返还", en: "Returning what advance enforcement obtained", none: procedure }
174: { zh: "可以拘传的被告和原告", en: "Parties who may be compelled to attend", none: procedure }
175: { zh: "拘传的程序", en: "Procedure for compelling attendance", none: procedure }
176: { zh: "擅自录音录像等扰乱法庭的行为", en: "Unauthorised recording and other disruption in court", none: procedure }
177: { zh: "训诫与责令退出法庭", en: "Reprimand and removal from the courtroom", none: procedure }
178: { zh: "拘留的批准与执行", en: "Approving and carrying out detention", none: procedure }
179: { zh: "异地拘留", en: "Detention outside the court’s area", none: procedure }
180: { zh: "拘留后通知家属", en: "Notifying a detainee’s family", none: procedure }
181: { zh: "紧急情况下的拘留", en: "Detention in an emergency", none: procedure }
182: { zh: "提前解除拘留", en: "Early release from detention", none: procedure }
183: { zh: "罚款、拘留的单用与并用", en: "Fine and detention, separately or together", none: procedure }
184: { zh: "罚款、拘留不得连续适用", en: "No repeated penalty for the same obstruction", none: procedure }
185: { zh: "对罚款、拘留申请复议", en: "Seeking reconsideration of a fine or detention", none: procedure }
186: { zh: "复议后撤销或变更强制措施", en: "Revoking or varying a penalty on reconsideration", none: procedure }
187: { zh: "阻碍司法人员执行职务的行为", en: "What counts as obstructing judicial officers", none: procedure }
188: { zh: "拒不履行生效裁判的行为", en: "What counts as refusing to comply with a judgment", none: procedure }
189: { zh: "冒名诉讼、伪证等妨害行为", en: "Impersonation, perjury and other punishable obstruction", none: procedure }
190: { zh: "虚假诉讼侵害的权益范围及处理", en: "Interests harmed by sham litigation", none: procedure }
191: { zh: "单位虚假诉讼或逃避执行的处罚", en: "Penalties on entities for sham litigation or evading enforcement", none: procedure }
192: { zh: "单位不履行协助执行义务的行为", en: "Entities that fail to assist enforcement", none: procedure }
193: { zh: "罚款金额的确定", en: "Setting the amount of a fine", none: procedure }
194: { zh: "人数不确定的代表人诉讼的受理费", en: "Court fee in representative actions with unknown numbers", none: procedure }
195: { zh: "支付令失效或撤销后的诉讼费", en: "Court fees after a payment order lapses or is revoked", none: procedure }
196: { zh: "改判时原审诉讼费用的处理", en: "Earlier costs when a decision is changed", none: procedure }
197: { zh: "证券的诉讼标的金额", en: "Valuing a claim to securities", none: procedure }
198: { zh: "特定物、知识产权的诉讼标的金额", en: "Valuing a claim to specific things or intellectual property", none: procedure }
199: { zh: "转为普通程序时补交受理费", en: "Further fee on moving to ordinary procedure", none: procedure }
200: { zh: "破产衍生诉讼的诉讼费", en: "Court fees in actions arising from bankruptcy", none: procedure }
201: { zh: "多项诉讼请求的诉讼费", en: "Court fees for several claims", none: procedure }
202: { zh: "多人上诉的受理费", en: "Appeal fees where several parties appeal", none: procedure }
203: { zh: "连带责任人的诉讼费用负担", en: "Costs of parties jointly and severally liable", none: procedure }
204: { zh: "实现担保物权案件的申请费", en: "Fee for applying to enforce a security interest", none: procedure }
205: { zh: "拍卖、变卖担保财产的执行费", en: "Enforcement fee on the sale of collateral", none: procedure }
206: { zh: "受理费只能减半一次", en: "The court fee is halved only once", none: procedure }
207: { zh: "胜诉方预交费用的退还", en: "Refund of fees advanced by the winner", none: procedure }
208: { zh: "登记立案", en: "Registering and filing a case", none: procedure }
209: { zh: "有明确的被告的认定", en: "When the defendant is sufficiently identified", none: procedure }
210: { zh: "起诉状含谩骂和人身攻击", en: "Abusive language in a statement of claim", none: procedure }
211: { zh: "向无管辖权法院起诉的处理", en: "Suing in a court without jurisdiction", none: procedure }
212: { zh: "不予受理、驳回起诉后再次起诉", en: "Suing again after refusal or dismissal", none: procedure }
213: { zh: "未预交受理费按撤诉处理", en: "Unpaid court fee treated as withdrawal", none: procedure }
214: { zh: "撤诉后再次起诉", en: "Suing again after withdrawal", none: procedure }
215: { zh: "有仲裁协议而起诉", en: "Suing despite an arbitration agreement", none: procedure }
216: { zh: "被告以仲裁协议提出异议", en: "Defendant’s objection based on an arbitration agreement", none: procedure }
217: { zh: "配偶下落不明的离婚诉讼", en: "Divorce from a spouse whose whereabouts are unknown", code: [1079] }
218: { zh: "增减赡养费、扶养费、抚养费的起诉", en: "New action to raise or lower support payments", code: [1085, 1067, 1059] }
219: { zh: "超过诉讼时效起诉的处理", en: "Actions brought after the limitation period", code: [192, 193] }
220: { zh: "诉讼中商业秘密的含义", en: "Meaning of trade secrets in civil procedure", none: procedure }
221: { zh: "基于同一事实的案件合并审理", en: "Joint trial of cases arising from the same facts", none: procedure }
222: { zh: "起诉状直接列写第三人", en: "Naming a third party in the statement of claim", none: procedure }
223: { zh: "管辖异议与应诉答辩", en: "Objecting or submitting to jurisdiction", none: procedure }
224: { zh: "审理前准备的方式", en: "Ways of preparing for trial", none: procedure }
225: { zh: "庭前会议的内容", en: "What a pre-trial conference covers", none: procedure }
226: { zh: "归纳争议焦点", en: "Identifying the issues", none: procedure }
227: { zh: "开庭的传唤与通知", en: "Summons and notice of the hearing", none: procedure }
228: { zh: "庭审围绕争议焦点进行", en: "The trial follows the issues", none: procedure }
229: { zh: "庭审中推翻庭前认可的事实和证据", en: "Retracting at trial what was accepted before it", none: procedure }
230: { zh: "法庭调查与辩论合并进行", en: "Combining court investigation and argument", none: procedure }
231: { zh: "当庭提出新证据", en: "New evidence offered at trial", none: procedure }
232: { zh: "增加请求、反诉的时间与合并审理", en: "Time for added claims and counterclaims", none: procedure }
233: { zh: "反诉的条件", en: "Requirements for a counterclaim", none: procedure }
234: { zh: "无行为能力人离婚诉讼的到庭", en: "Attendance in the divorce of a person without capacity", none: procedure }
235: { zh: "法定代理人拒不到庭", en: "Non-attendance by the representative of a person without capacity", none: procedure }
236: { zh: "有独立请求权第三人拒不到庭", en: "Non-attendance by a third party with an independent claim", none: procedure }
237: { zh: "原告撤诉后第三人之诉继续进行", en: "A third party’s claim survives the plaintiff’s withdrawal", none: procedure }
238: { zh: "可以不准许撤诉的情形", en: "When withdrawal may be refused", none: procedure }
239: { zh: "本诉撤回后反诉的处理", en: "The counterclaim after the claim is withdrawn", none: procedure }
240: { zh: "无独立请求权第三人拒不到庭", en: "Non-attendance by a third party with no independent claim", none: procedure }
241: { zh: "被告拒不到庭的缺席判决", en: "Default judgment against an absent defendant", none: procedure }
242: { zh: "一审宣判后发现判决错误", en: "Errors found after first-instance judgment", none: procedure }
243: { zh: "审限的计算", en: "Counting the time limit for trial", none: procedure }
244: { zh: "上诉期分别计算", en: "Each party’s appeal period runs separately", none: procedure }
245: { zh: "裁判文书笔误的范围", en: "What counts as a clerical error", none: procedure }
246: { zh: "中止诉讼后的恢复", en: "Resuming a stayed action", none: procedure }
247: { zh: "重复起诉的认定", en: "What counts as a repeated action", none: procedure }
248: { zh: "因新的事实再次起诉", en: "Suing again on new facts", none: procedure }
249: { zh: "诉讼中权利义务转移", en: "Transfer of the disputed right during the action", none: procedure }
250: { zh: "受让人替代当事人承担诉讼", en: "Substituting the transferee as a party", none: procedure }
251: { zh: "二审发回重审后变更请求", en: "Amending claims after remand on appeal", none: procedure }
252: { zh: "再审发回重审后变更请求", en: "Amending claims after remand on retrial", none: procedure }
253: { zh: "当庭宣判后文书的领取", en: "Collecting a judgment pronounced in court", none: procedure }
254: { zh: "申请查阅生效裁判文书", en: "Applying to inspect final judgments", none: procedure }
255: { zh: "查阅裁判文书申请的处理", en: "Handling requests to inspect judgments", none: procedure }
256: { zh: "简单民事案件的认定", en: "What a simple civil case is", none: procedure }
257: { zh: "不适用简易程序的案件", en: "Cases excluded from summary procedure", none: procedure }
258: { zh: "简易程序审限的延长与程序转换", en: "Extending time and converting summary cases", none: procedure }
259: { zh: "简易程序的开庭方式", en: "Remote hearings in summary procedure", none: procedure }
260: { zh: "普通程序开庭后不得转简易程序", en: "No switch to summary procedure after the hearing opens", none: procedure }
261: { zh: "简便传唤、送达与独任审判", en: "Informal summons and service, and the single judge", none: procedure }
262: { zh: "人民法庭文书的用印", en: "Seal on the decisions of a detached tribunal", none: procedure }
263: { zh: "简易程序的卷宗材料", en: "The case file in summary procedure", none: procedure }
264: { zh: "约定适用简易程序", en: "Agreeing to summary procedure", none: procedure }
265: { zh: "口头起诉", en: "Bringing an action orally", none: procedure }
266: { zh: "简易程序的举证期限与答辩期间", en: "Periods for evidence and defence in summary procedure", none: procedure }
267: { zh: "简易程序的审前准备", en: "Simplified preparation for trial", none: procedure }
268: { zh: "对无律师当事人的释明", en: "Guidance for unrepresented parties", none: procedure }
269: { zh: "对适用简易程序的异议", en: "Objecting to summary procedure", none: procedure }
270: { zh: "简易程序裁判文书的简化", en: "Shortened decisions in summary procedure", none: procedure }
271: { zh: "小额诉讼一审终审", en: "No appeal in small claims", none: procedure }
272: { zh: "小额诉讼标的额的工资基准", en: "The average wage that sets the small claims limit", none: procedure }
273: { zh: "海事海商小额诉讼", en: "Maritime small claims", none: procedure }
274: { zh: "小额诉讼的告知事项", en: "What parties to a small claim must be told", none: procedure }
275: { zh: "小额诉讼的举证期限与答辩期间", en: "Periods for evidence and defence in small claims", none: procedure }
276: { zh: "小额诉讼的管辖异议", en: "Objections to jurisdiction in small claims", none: procedure }
277: { zh: "小额诉讼的驳回起诉", en: "Dismissal of a small claim", none: procedure }
278: { zh: "不再符合小额诉讼条件时的转换", en: "Cases that cease to be small claims", none: procedure }
279: { zh: "对适用小额诉讼的异议", en: "Objecting to the small claims procedure", none: procedure }
280: { zh: "小额诉讼裁判文书的简化", en: "Shortened decisions in small claims", none: procedure }
281: { zh: "小额诉讼补充适用简易程序规定", en: "Summary procedure fills gaps in small claims rules", none: procedure }
282: { zh: "公益诉讼的受理条件", en: "Conditions for accepting a public interest action", none: procedure }
283: { zh: "公益诉讼的管辖", en: "Jurisdiction over public interest actions", none: procedure }
284: { zh: "公益诉讼受理后告知主管部门", en: "Informing the regulator of a public interest action", none: procedure }
285: { zh: "其他机关和组织参加公益诉讼", en: "Other bodies joining a public interest action", none: procedure }
286: { zh: "公益诉讼不影响受害人起诉", en: "Victims may still bring their own actions", none: procedure }
287: { zh: "公益诉讼的和解与调解", en: "Settlement and mediation of public interest actions", none: procedure }
288: { zh: "公益诉讼撤诉的限制", en: "Limit on withdrawing a public interest action", none: procedure }
289: { zh: "不得重复提起公益诉讼", en: "No second public interest action for the same tort", none: procedure }
290: { zh: "第三人撤销之诉的条件与期限", en: "Conditions and time limit for a third-party revocation action", none: procedure }
291: { zh: "第三人撤销之诉的审查立案", en: "Screening and filing a third-party revocation action", none: procedure }
292: { zh: "第三人撤销之诉的审理方式", en: "Hearing a third-party revocation action", none: procedure }
293: { zh: "因不能归责于本人的事由未参加诉讼", en: "When absence from the action is not one’s fault", none: procedure }
294: { zh: "可请求撤销的裁判内容", en: "Parts of a decision open to revocation", none: procedure }
295: { zh: "不得提起第三人撤销之诉的情形", en: "Decisions not open to a third-party revocation action", none: procedure }
296: { zh: "第三人撤销之诉的当事人", en: "Parties to a third-party revocation action", none: procedure }
297: { zh: "第三人撤销之诉中的中止执行", en: "Staying enforcement during a third-party revocation action", none: procedure }
298: { zh: "第三人撤销之诉的裁判", en: "Outcomes of a third-party revocation action", none: procedure }
299: { zh: "第三人撤销之诉并入再审", en: "Merging a third-party revocation action into a retrial", none: procedure }
300: { zh: "第三人请求并入再审后的处理", en: "Handling the third party’s claim in the retrial", none: procedure }
301: { zh: "撤销之诉与执行异议、再审的关系", en: "Third-party revocation, enforcement objection and retrial: which applies", none: procedure }
302: { zh: "执行异议之诉的管辖", en: "Jurisdiction over enforcement objection actions", none: procedure }
303: { zh: "案外人提起执行异议之诉的条件", en: "Conditions for a non-party’s objection action", none: procedure }
304: { zh: "申请执行人提起异议之诉的条件", en: "Conditions for an enforcing creditor’s objection action", none: procedure }
305: { zh: "案外人执行异议之诉的当事人", en: "Parties to a non-party’s objection action", none: procedure }
306: { zh: "申请执行人异议之诉的当事人", en: "Parties to an enforcing creditor’s objection action", none: procedure }
307: { zh: "被执行人不得提起执行异议之诉", en: "The judgment debtor may not bring an objection action", none: procedure }
308: { zh: "执行异议之诉适用普通程序", en: "Objection actions follow ordinary procedure", none: procedure }
309: { zh: "执行异议之诉的举证责任", en: "Burden of proof in objection actions", none: procedure }
310: { zh: "案外人执行异议之诉的裁判", en: "Outcomes of a non-party’s objection action", none: procedure }
311: { zh: "申请执行人异议之诉的裁判", en: "Outcomes of an enforcing creditor’s objection action", none: procedure }
312: { zh: "判决后执行异议裁定失效", en: "The judgment displaces the ruling on the objection", none: procedure }
313: { zh: "异议之诉期间的处分限制与恶意串通", en: "No disposal during the action, and collusive objections", none: procedure }
314: { zh: "逾期未起诉时解除执行措施", en: "Lifting measures if the creditor does not sue", none: procedure }
315: { zh: "各方均上诉时的诉讼地位", en: "Status of parties when all appeal", none: procedure }
316: { zh: "上诉中对方当事人的范围", en: "Who the opposing parties are on appeal", none: procedure }
317: { zh: "部分必要共同诉讼人上诉", en: "Appeals by some necessary joint litigants", none: procedure }
318: { zh: "未递交上诉状或未交上诉费", en: "Failure to file the appeal or pay its fee", none: procedure }
319: { zh: "法定代理人代为上诉", en: "Appeals on behalf of persons lacking full capacity", none: procedure }
320: { zh: "二审中当事人死亡或终止", en: "Death or termination of a party on appeal", none: procedure }
321: { zh: "二审的审理范围", en: "Scope of review on appeal", none: procedure }
322: { zh: "二审的审前准备", en: "Preparing for an appeal hearing", none: procedure }
323: { zh: "严重违反法定程序的情形", en: "What counts as a serious procedural violation", none: procedure }
324: { zh: "一审遗漏诉讼请求的处理", en: "Claims overlooked at first instance", none: procedure }
325: { zh: "一审遗漏当事人的处理", en: "Parties omitted at first instance", none: procedure }
326: { zh: "二审中增加请求或提出反诉", en: "New claims and counterclaims on appeal", none: procedure }
327: { zh: "二审认为应当判决离婚的处理", en: "Where the appeal court would grant a refused divorce", none: procedure }
328: { zh: "二审认为不应受理的处理", en: "Appeals in cases that courts should not have accepted", none: procedure }
329: { zh: "一审违反专属管辖的处理", en: "First-instance breach of exclusive jurisdiction", none: procedure }
330: { zh: "不予受理、驳回起诉裁定错误的处理", en: "Reversing a wrongful refusal or dismissal", none: procedure }
331: { zh: "二审可以不开庭的案件", en: "Appeals that may be decided without a hearing", none: procedure }
332: { zh: "二审纠正瑕疵后维持原判", en: "Affirming a correct result despite flaws", none: procedure }
333: { zh: "基本事实的含义", en: "Meaning of basic facts", none: procedure }
334: { zh: "二审中当事人分立、合并", en: "Division or merger of a party on appeal", code: [67] }
335: { zh: "不准许撤回上诉的情形", en: "When an appeal may not be withdrawn", none: procedure }
336: { zh: "二审中撤回起诉", en: "Withdrawing the action on appeal", none: procedure }
337: { zh: "二审中的和解", en: "Settlement on appeal", none: procedure }
338: { zh: "二审的宣判", en: "Pronouncing the appeal judgment", none: procedure }
339: { zh: "对裁定上诉的审限", en: "Time limit for appeals against rulings", none: procedure }
340: { zh: "一审诉讼行为在二审中的拘束力", en: "First-instance steps bind the party on appeal", none: procedure }
341: { zh: "下落不明人财产的清理与代管", en: "Managing the property of a person who has disappeared", code: [42] }
342: { zh: "变更失踪人财产代管人的程序", en: "Procedure for replacing a missing person’s custodian", code: [44] }
343: { zh: "宣告失踪后申请宣告死亡", en: "Declaration of death after a person is declared missing", code: [46] }
344: { zh: "宣告失踪、死亡的共同申请人", en: "Joint applicants to have a person declared missing or dead", code: [40, 46] }
345: { zh: "寻找下落不明人公告的内容", en: "Contents of the notice seeking the missing person", code: [40, 46] }
346: { zh: "撤回宣告失踪、死亡的申请", en: "Withdrawing an application to declare a person missing or dead", code: [40, 46] }
347: { zh: "诉讼中申请认定当事人行为能力", en: "Determining a party’s capacity during an action", code: [24] }
348: { zh: "认定财产无主案件中有人主张权利", en: "Claims to property alleged to be ownerless", none: procedure }
349: { zh: "不服指定监护与申请法院指定", en: "Challenging or seeking the appointment of a guardian", code: [31] }
350: { zh: "认定行为能力案件的代理人", en: "Representing the person whose capacity is in question", code: [24] }
351: { zh: "申请司法确认调解协议的主体", en: "Who applies to confirm a mediated agreement", none: procedure }
352: { zh: "多个调解组织参与时司法确认的管辖", en: "Jurisdiction to confirm where several mediation bodies took part", none: procedure }
353: { zh: "申请司法确认的形式", en: "Form of an application for confirmation", none: procedure }
354: { zh: "申请司法确认的材料", en: "Documents needed for confirmation", none: procedure }
355: { zh: "不予受理司法确认的情形", en: "Applications for confirmation that are not accepted", none: procedure }
356: { zh: "司法确认的审查核实", en: "Examining an application for confirmation", none: procedure }
357: { zh: "司法确认申请的撤回", en: "Withdrawing an application for confirmation", none: procedure }
358: { zh: "驳回司法确认申请的情形", en: "Grounds for refusing confirmation", none: procedure }
359: { zh: "有权申请实现担保物权的人", en: "Who may apply to enforce a security interest", code: [410, 437, 454] }
360: { zh: "实现权利质权案件的管辖", en: "Jurisdiction to enforce a pledge of rights", none: procedure }
361: { zh: "实现担保物权案件的专门管辖", en: "Security enforcement in specialised courts", none: procedure }
362: { zh: "担保物在多地时的申请", en: "Applications where collateral lies in several places", none: procedure }
363: { zh: "物保与人保并存时的申请", en: "Applications where there is both collateral and a surety", code: [392] }
364: { zh: "后顺位担保物权人的申请", en: "Applications by a lower-ranking secured creditor", code: [414, 410] }
365: { zh: "申请实现担保物权的材料", en: "Documents needed to enforce a security interest", none: procedure }
366: { zh: "实现担保物权申请的送达与异议", en: "Service of the application and the respondent’s objection", none: procedure }
367: { zh: "实现担保物权案件的审判组织", en: "The bench in security enforcement cases", none: procedure }
368: { zh: "实现担保物权案件的询问与调查", en: "Inquiries in security enforcement cases", none: procedure }
369: { zh: "实现担保物权案件的审查内容", en: "What the court examines before enforcing security", code: [410, 386] }
370: { zh: "实现担保物权案件的裁定", en: "Ordering or refusing the sale of collateral", code: [410, 386] }
371: { zh: "实现担保物权案件中的保全", en: "Preservation in security enforcement cases", none: procedure }
372: { zh: "对特别程序裁判的异议", en: "Objecting to decisions under special procedure", none: procedure }
373: { zh: "承继者与债权受让人申请再审", en: "Retrial applications by successors and assignees", none: procedure }
374: { zh: "人数众多与双方为公民的含义", en: "Meaning of numerous parties and cases between citizens", none: procedure }
375: { zh: "申请再审的材料", en: "Documents needed to apply for retrial", none: procedure }
376: { zh: "再审申请书的内容", en: "Contents of a retrial application", none: procedure }
377: { zh: "分别向两级法院申请再审", en: "Retrial applications made to two levels of court", none: procedure }
378: { zh: "非讼程序案件不得申请再审", en: "No retrial of non-contentious cases", none: procedure }
379: { zh: "对不予受理、驳回起诉裁定申请再审", en: "Retrial of rulings refusing or dismissing an action", none: procedure }
380: { zh: "就离婚财产分割申请再审", en: "Retrial of the division of property on divorce", code: [1087] }
381: { zh: "不予受理再审申请的情形", en: "Retrial applications that are not accepted", none: procedure }
382: { zh: "对调解书申请再审的期限", en: "Time limit for seeking retrial of a mediation statement", none: procedure }
383: { zh: "再审申请的受理通知", en: "Notices on accepting a retrial application", none: procedure }
384: { zh: "再审事由的审查", en: "Reviewing the grounds for retrial", none: procedure }
385: { zh: "作为再审事由的新证据", en: "New evidence as a ground for retrial", none: procedure }
386: { zh: "再审新证据逾期理由成立的情形", en: "Acceptable reasons for late evidence on retrial", none: procedure }
387: { zh: "不属于未经质证的情形", en: "Declining to comment is not lack of examination", none: procedure }
388: { zh: "适用法律确有错误的情形", en: "What counts as an error of law", none: procedure }
389: { zh: "剥夺辩论权利的情形", en: "What counts as denial of the right to argue", none: procedure }
390: { zh: "遗漏或超出诉讼请求的范围", en: "Which claims count as omitted or exceeded", none: procedure }
391: { zh: "据以裁判而被撤销变更的法律文书", en: "Underlying instruments whose reversal justifies retrial", none: procedure }
392: { zh: "审判人员贪污受贿等行为的确认", en: "Establishing judicial corruption as a ground for retrial", none: procedure }
393: { zh: "裁定再审或驳回再审申请", en: "Granting or refusing a retrial", none: procedure }
394: { zh: "决定再审时中止执行", en: "Staying enforcement when a retrial is ordered", none: procedure }
395: { zh: "再审审查中询问当事人", en: "Questioning parties on a retrial application", none: procedure }
396: { zh: "多方当事人申请再审", en: "Retrial applications by several parties", none: procedure }
397: { zh: "再审审查期间不准许鉴定、勘验", en: "No appraisal or inspection while the application is reviewed", none: procedure }
398: { zh: "撤回再审申请", en: "Withdrawing a retrial application", none: procedure }
399: { zh: "撤回后再次申请再审", en: "Applying again for retrial after withdrawal", none: procedure }
400: { zh: "终结再审审查的情形", en: "When review of a retrial application ends", none: procedure }
401: { zh: "再审的审理方式", en: "How a retrial is heard", none: procedure }
402: { zh: "再审开庭的陈述顺序", en: "Order of speeches at a retrial", none: procedure }
403: { zh: "再审的审理范围", en: "Scope of a retrial", none: procedure }
404: { zh: "终结再审程序的情形", en: "When a retrial is terminated", none: procedure }
405: { zh: "再审的维持与改判", en: "Affirming or changing the decision on retrial", none: procedure }
406: { zh: "再审认为不应受理的处理", en: "Retrial of an action that should not have been accepted", none: procedure }
407: { zh: "调解书再审的处理", en: "Outcomes of retrying a mediation statement", none: procedure }
408: { zh: "再审中撤回起诉", en: "Withdrawing the action on retrial", none: procedure }
409: { zh: "因新证据改判时的费用补偿", en: "Expenses caused by evidence withheld until retrial", none: procedure }
410: { zh: "再审中部分当事人达成调解", en: "Mediated agreement among some parties on retrial", none: procedure }
411: { zh: "对损害公益裁判的抗诉与检察建议", en: "Procuratorial challenges to decisions harming State or public interests", none: procedure }
412: { zh: "可以抗诉的裁判范围", en: "Decisions open to procuratorial protest", none: procedure }
413: { zh: "对再审裁判的抗诉与检察建议", en: "Procuratorial challenges to retrial decisions", none: procedure }
414: { zh: "再审检察建议的受理条件", en: "Conditions for accepting a procuratorial recommendation for retrial", none: procedure }
415: { zh: "因抗诉裁定再审的条件", en: "Conditions for a retrial on procuratorial protest", none: procedure }
416: { zh: "抗诉案件交下一级法院再审", en: "Sending a protested case to the court below", none: procedure }
417: { zh: "再审检察建议的审查", en: "Reviewing a procuratorial recommendation for retrial", none: procedure }
418: { zh: "此前驳回再审申请不影响再审", en: "Earlier refusal does not affect a procuratorate-initiated retrial", none: procedure }
419: { zh: "抗诉案件的开庭", en: "Hearing a protested case", none: procedure }
420: { zh: "被遗漏的必要共同诉讼人申请再审", en: "Retrial applications by omitted necessary parties", none: procedure }
421: { zh: "案外人申请再审", en: "Retrial applications by non-parties", none: procedure }
422: { zh: "案外人申请再审案件的审理", en: "Hearing a retrial sought by a non-party", none: procedure }
423: { zh: "再审的宣判", en: "Pronouncing the retrial judgment", none: procedure }
424: { zh: "小额诉讼案件的再审", en: "Retrial of small claims", none: procedure }
425: { zh: "支付令的共同管辖", en: "Payment orders where several courts have jurisdiction", none: procedure }
426: { zh: "支付令申请书的补正", en: "Correcting an application for a payment order", none: procedure }
427: { zh: "支付令申请的受理条件", en: "Conditions for accepting an application for a payment order", none: procedure }
428: { zh: "驳回支付令申请的情形", en: "Grounds for refusing a payment order", none: procedure }
429: { zh: "支付令的留置送达", en: "Serving a payment order on a debtor who refuses it", none: procedure }
430: { zh: "终结督促程序的情形", en: "When the payment order procedure ends", none: procedure }
431: { zh: "未按期对支付令提出书面异议", en: "Failure to object in writing and in time", none: procedure }
432: { zh: "对部分支付请求的异议", en: "Objection to only some of the claims", none: procedure }
433: { zh: "部分债务人提出异议", en: "Objection by only some of the debtors", none: procedure }
434: { zh: "支付令与担保人", en: "Payment orders and providers of security", none: procedure }
435: { zh: "支付令异议成立的情形", en: "When an objection to a payment order succeeds", none: procedure }
436: { zh: "不影响支付令效力的异议", en: "Objections that leave a payment order in force", none: procedure }
437: { zh: "支付令异议的撤回", en: "Withdrawing an objection to a payment order", none: procedure }
438: { zh: "支付令失效后不同意起诉", en: "Declining to sue after a payment order lapses", none: procedure }
439: { zh: "支付令失效后转入诉讼", en: "Conversion to an action after a payment order lapses", none: procedure }
440: { zh: "申请执行支付令的期间", en: "Time limit for enforcing a payment order", none: procedure }
441: { zh: "错误支付令的撤销", en: "Revoking a mistaken payment order", none: procedure }
442: { zh: "可申请公示催告的票据持有人", en: "Which holder may apply for public notice", none: procedure }
443: { zh: "公示催告申请的审查与受理", en: "Examining and accepting an application for public notice", none: procedure }
444: { zh: "受理公示催告应审查的证据", en: "Evidence of the loss of a negotiable instrument", none: procedure }
445: { zh: "公示催告公告的内容", en: "Contents of the public notice", none: procedure }
446: { zh: "公示催告公告的刊登", en: "Publishing the public notice", none: procedure }
447: { zh: "公示催告的期间", en: "Length of the public notice period", none: procedure }
448: { zh: "申报期届满后申报权利", en: "Claims declared after the period ends", none: procedure }
449: { zh: "申报权利时出示票据", en: "Producing the instrument when declaring a claim", none: procedure }
450: { zh: "申请除权判决的期限", en: "Time limit for seeking a judgment of invalidation", none: procedure }
451: { zh: "依除权判决请求付款", en: "Demanding payment under a judgment of invalidation", none: procedure }
452: { zh: "公示催告案件的审判组织", en: "The bench in public notice cases", none: procedure }
453: { zh: "公示催告申请的撤回", en: "Withdrawing an application for public notice", none: procedure }
454: { zh: "停止支付通知及拒不止付的后果", en: "Stop-payment notices and the effect of ignoring them", none: procedure }
455: { zh: "公示催告终结后诉讼的管辖", en: "Jurisdiction over actions after the public notice procedure", none: procedure }
456: { zh: "终结公示催告裁定书的署名", en: "Signing the ruling that ends the procedure", none: procedure }
457: { zh: "除权判决后利害关系人起诉的程序", en: "Procedure for actions after a judgment of invalidation", none: procedure }
458: { zh: "未能申报权利的正当理由", en: "Good reasons for not declaring a claim", none: procedure }
459: { zh: "撤销除权判决之诉", en: "Actions to set aside a judgment of invalidation", none: procedure }
460: { zh: "特别程序裁判与支付令的执行法院", en: "Court that enforces special procedure decisions and payment orders", none: procedure }
461: { zh: "执行依据应具备的条件", en: "Requirements for an enforceable instrument", none: procedure }
462: { zh: "案外人提出执行异议的期限", en: "Time for a non-party’s objection to enforcement", none: procedure }
463: { zh: "案外人执行异议的处理", en: "Deciding a non-party’s objection to enforcement", none: procedure }
464: { zh: "执行和解后中止或终结执行", en: "Staying or ending enforcement after a settlement", none: procedure }
465: { zh: "不履行和解协议时恢复执行", en: "Resuming enforcement when a settlement is broken", none: procedure }
466: { zh: "申请恢复执行的期间", en: "Time limit for applying to resume enforcement", none: procedure }
467: { zh: "提供担保后暂缓执行的期限", en: "How long enforcement is deferred against security", none: procedure }
468: { zh: "执行担保的方式与手续", en: "Forms and formalities of security in enforcement", none: procedure }
469: { zh: "暂缓期满后执行担保财产", en: "Enforcing the security when the deferral ends", none: procedure }
470: { zh: "被执行人分立、合并或注销", en: "Division, merger or deregistration of the judgment debtor", code: [67] }
471: { zh: "其他组织不能履行时的执行", en: "Enforcing against those liable for an unincorporated organisation", code: [104, 74] }
472: { zh: "被执行人名称变更", en: "Change of the judgment debtor’s name", none: procedure }
473: { zh: "被执行人死亡后的执行", en: "Enforcement after the judgment debtor dies", code: [1161] }
474: { zh: "其他法律文书被撤销后的执行回转", en: "Restitution when another enforced instrument is revoked", none: procedure }
475: { zh: "仲裁裁决部分不予执行", en: "Partial refusal to enforce an arbitral award", none: procedure }
476: { zh: "仲裁裁决不予执行后的救济", en: "Remedies after enforcement of an award is refused", none: procedure }
477: { zh: "通过仲裁对被查封财产确权或分割", en: "Awards that give seized property to a non-party", none: procedure }
478: { zh: "公证债权文书的不予执行", en: "Refusal to enforce a notarised debt instrument", none: procedure }
479: { zh: "请求不予执行的期限", en: "Time for requesting non-enforcement", none: procedure }
480: { zh: "执行通知", en: "Notice of enforcement", none: procedure }
481: { zh: "超过申请执行时效的处理", en: "Applications made after the limitation period for enforcement", none: procedure }
482: { zh: "执行中的拘传", en: "Compelling attendance during enforcement", none: procedure }
483: { zh: "查询被执行人身份与财产信息", en: "Searching the judgment debtor’s identity and asset records", none: procedure }
484: { zh: "处分财产须先查封、扣押、冻结", en: "Property must be seized before disposal", none: procedure }
485: { zh: "查封、扣押、冻结的期限与续行", en: "Duration and renewal of seizure and freezing", none: procedure }
486: { zh: "执行中拍卖的组织", en: "Who conducts an enforcement auction", none: procedure }
487: { zh: "拍卖评估的现场检查", en: "Inspection for a pre-auction valuation", none: procedure }
488: { zh: "执行中的变卖", en: "Sale other than by auction", none: procedure }
489: { zh: "经双方同意以物抵债", en: "Taking property in payment by consent", none: procedure }
490: { zh: "无法拍卖、变卖财产的处理", en: "Property that cannot be sold", none: procedure }
491: { zh: "拍卖、抵债财产所有权转移的时间", en: "When ownership passes on auction or transfer in payment", code: [229] }
492: { zh: "特定物的执行", en: "Enforcing delivery of a specific thing", none: procedure }
493: { zh: "他人持有应交付的财物或票证", en: "Things to be delivered that another person holds", none: procedure }
494: { zh: "隐匿财产、账簿时的搜查", en: "Searching for concealed property and accounts", none: procedure }
495: { zh: "搜查人员着装与出示证件", en: "Uniform, warrant and identification at a search", none: procedure }
496: { zh: "搜查的在场人员与身体搜查", en: "Who attends a search, and body searches", none: procedure }
497: { zh: "搜查中发现财产的查封、扣押", en: "Seizing property found in a search", none: procedure }
498: { zh: "搜查笔录", en: "Record of a search", none: procedure }
499: { zh: "对到期债权的执行", en: "Enforcing against debts owed to the judgment debtor", none: procedure }
500: { zh: "财产权证照的转移手续", en: "Transferring title certificates in enforcement", none: procedure }
501: { zh: "可替代行为的代履行", en: "Having another person perform the required act", none: procedure }
502: { zh: "代履行的费用", en: "Cost of substitute performance", none: procedure }
503: { zh: "不可替代行为的执行", en: "Enforcing acts that only the debtor can perform", none: procedure }
504: { zh: "迟延履行利息、迟延履行金的起算", en: "When interest or a charge for delay starts", none: procedure }
505: { zh: "非金钱义务的迟延履行金", en: "Charge for delay in non-monetary obligations", none: procedure }
506: { zh: "申请参与分配的条件", en: "Who may share in the distribution of proceeds", none: procedure }
507: { zh: "参与分配的申请与期限", en: "How and when to apply to share in distribution", none: procedure }
508: { zh: "参与分配的清偿顺序", en: "Order of payment in a distribution", none: procedure }
509: { zh: "分配方案及异议期限", en: "The distribution plan and time for objecting", none: procedure }
510: { zh: "分配方案异议的处理与诉讼", en: "Objections and actions over the distribution plan", none: procedure }
511: { zh: "执行案件移送破产审查", en: "Referring an enforcement case for bankruptcy", none: procedure }
512: { zh: "移送后是否受理破产的告知", en: "Notice of whether the bankruptcy referral is accepted", none: procedure }
513: { zh: "受理或不受理破产对执行的影响", en: "Effect on enforcement of the bankruptcy decision", none: procedure }
514: { zh: "未进入破产时的清偿顺序", en: "Order of payment where no bankruptcy follows", none: procedure }
515: { zh: "请求继续执行不受时效限制", en: "No time limit on continuing enforcement", none: procedure }
516: { zh: "纳入失信被执行人名单", en: "Listing as a defaulting judgment debtor", none: procedure }
517: { zh: "终结本次执行程序", en: "Closing the current enforcement for lack of assets", none: procedure }
518: { zh: "撤销申请后再次申请执行", en: "Applying again after withdrawing an enforcement application", none: procedure }
519: { zh: "执行终结后的妨害行为", en: "Interference after enforcement has ended", none: procedure }
520: { zh: "涉外民事案件的认定", en: "What a foreign-related civil case is", none: procedure }
521: { zh: "外国当事人的身份证明", en: "Proof of a foreign party’s identity", none: procedure }
522: { zh: "无外交关系国家文件的认证", en: "Authentication where there are no diplomatic relations", none: procedure }
523: { zh: "在法官见证下签署授权委托书", en: "Powers of attorney signed before a judge", none: procedure }
524: { zh: "在境内公证的授权委托书", en: "Powers of attorney notarised in China", none: procedure }
525: { zh: "外文材料的中文翻译", en: "Chinese translation of foreign-language documents", none: procedure }
526: { zh: "外籍当事人的诉讼代理人", en: "Who may represent a foreign party", none: procedure }
527: { zh: "使领馆官员代为聘请代理人", en: "Consular officials engaging counsel for absent nationals", none: procedure }
528: { zh: "涉外调解的调解书与判决书", en: "Mediation statements and judgments in foreign-related cases", none: procedure }
529: { zh: "协议选择外国法院管辖", en: "Choosing a foreign court by agreement", none: procedure }
530: { zh: "由更方便的外国法院管辖", en: "Declining jurisdiction for a more convenient foreign court", none: procedure }
531: { zh: "中外法院的平行诉讼", en: "Parallel proceedings in China and abroad", none: procedure }
532: { zh: "涉外缺席判决的公告送达与生效", en: "Service and finality of default judgments against parties abroad", none: procedure }
533: { zh: "向在境内的外国人或代表人送达", en: "Service on foreigners and representatives present in China", none: procedure }
534: { zh: "涉外邮寄送达", en: "Service abroad by post", none: procedure }
535: { zh: "涉外二审的公告送达", en: "Service by public notice in foreign-related appeals", none: procedure }
536: { zh: "涉外案件的上诉期", en: "Appeal periods in foreign-related cases", none: procedure }
537: { zh: "涉外再审申请的审查期间", en: "Time for reviewing foreign-related retrial applications", none: procedure }
538: { zh: "申请执行涉外仲裁裁决", en: "Applying to enforce a foreign-related arbitral award", none: procedure }
539: { zh: "对执行涉外仲裁裁决的抗辩", en: "Defences to enforcing a foreign-related arbitral award", none: procedure }
540: { zh: "涉外仲裁中的保全", en: "Preservation in foreign-related arbitration", none: procedure }
541: { zh: "申请承认和执行外国裁判的材料", en: "Documents needed to recognise and enforce a foreign judgment", none: procedure }
542: { zh: "无条约或互惠关系时的承认与执行", en: "Foreign judgments where there is no treaty or reciprocity", none: procedure }
543: { zh: "境外临时仲裁裁决的承认与执行", en: "Recognising and enforcing foreign ad hoc awards", none: procedure }
544: { zh: "先承认后执行", en: "Recognition comes before enforcement", none: procedure }
545: { zh: "申请承认和执行的期间", en: "Time limit for seeking recognition and enforcement", none: procedure }
546: { zh: "承认和执行案件的审查程序", en: "Procedure for recognition and enforcement", none: procedure }
547: { zh: "未经外交途径的司法协助请求", en: "Requests for judicial assistance outside diplomatic channels", none: procedure }
548: { zh: "为域外使用出具裁判效力证明", en: "Certifying a Chinese judgment for use abroad", none: procedure }
549: { zh: "涉港澳台案件的参照适用", en: "Cases involving Hong Kong, Macao and Taiwan", none: procedure }
550: { zh: "旧意见废止与解释的效力", en: "Repeal of the 1992 Opinions and earlier interpretations", none: commencement }
