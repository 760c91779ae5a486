# Headings and aliases for Book One (articles 1 to 204).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
1: { zh: "立法目的和依据", en: "Purpose and basis of the Code" }
2: { zh: "民法的调整对象", en: "Relationships regulated by the civil law" }
3: { zh: "合法权益受法律保护", en: "Legal protection of lawful rights and interests" }
4: { zh: "平等原则", en: "Principle of equality" }
5: { zh: "自愿原则", en: "Principle of voluntariness", aliases: ["意思自治", "私法自治", "party autonomy"] }
6: { zh: "公平原则", en: "Principle of fairness" }
7: { zh: "诚信原则", en: "Principle of good faith", aliases: ["诚实信用原则", "帝王条款", "good faith"] }
8: { zh: "守法与公序良俗原则", en: "Respect for law, public order and good morals", aliases: ["公序良俗", "公序良俗原则", "public order and good morals", "public policy"] }
9: { zh: "节约资源与保护生态环境", en: "Conserving resources and protecting the ecological environment", aliases: ["绿色原则", "green principle"] }
10: { zh: "处理纠纷适用法律与习惯", en: "Law and custom in resolving civil disputes", aliases: ["民法法源", "法律渊源", "sources of law"] }
11: { zh: "其他法律的特别规定优先", en: "Precedence of special provisions in other laws", aliases: ["特别法优先", "lex specialis"] }
12: { zh: "民法的地域效力", en: "Territorial application of the law" }
13: { zh: "自然人民事权利能力的起止", en: "Duration of natural persons' capacity for civil-law rights", aliases: ["民事权利能力", "权利能力", "capacity for rights"] }
14: { zh: "自然人民事权利能力平等", en: "Equal capacity for enjoying civil-law rights" }
15: { zh: "出生和死亡时间的认定", en: "Determining the time of birth and death" }
16: { zh: "胎儿利益的保护", en: "Protection of the interests of a fetus", aliases: ["胎儿的权利能力", "unborn child", "nasciturus"] }
17: { zh: "成年人与未成年人的年龄界限", en: "Age dividing adults from minors", aliases: ["成年年龄", "age of majority"] }
18: { zh: "完全民事行为能力人", en: "Persons with full capacity for civil juristic acts", aliases: ["完全民事行为能力", "劳动成年", "full capacity"] }
19: { zh: "限制民事行为能力的未成年人", en: "Minors with limited capacity", aliases: ["限制民事行为能力人", "限制民事行为能力", "limited capacity"] }
20: { zh: "不满八周岁者无民事行为能力", en: "No capacity for minors under eight", aliases: ["无民事行为能力人", "无民事行为能力"] }
21: { zh: "不能辨认自己行为者无行为能力", en: "No capacity for persons unable to comprehend their conduct", aliases: ["无民事行为能力人", "无民事行为能力", "mental incapacity"] }
22: { zh: "限制民事行为能力的成年人", en: "Adults with limited capacity", aliases: ["限制民事行为能力人", "限制民事行为能力", "limited capacity"] }
23: { zh: "监护人为法定代理人", en: "Guardian as legal representative" }
24: { zh: "成年人行为能力的认定与恢复", en: "Declaring an adult's capacity lost, limited or restored" }
25: { zh: "自然人的住所", en: "Domicile of a natural person" }
26: { zh: "父母子女之间的义务", en: "Duties between parents and children" }
27: { zh: "未成年人的监护人", en: "Guardians of a minor", aliases: ["法定监护", "statutory guardianship"] }
28: { zh: "欠缺行为能力的成年人的监护人", en: "Guardians of an adult with no or limited capacity", aliases: ["成年监护", "法定监护", "adult guardianship"] }
29: { zh: "以遗嘱指定监护人", en: "Designating a guardian by will", aliases: ["遗嘱监护", "testamentary guardian"] }
30: { zh: "以协议确定监护人", en: "Determining a guardian by agreement", aliases: ["协议监护"] }
31: { zh: "监护争议时指定监护人", en: "Appointing a guardian in case of dispute", aliases: ["指定监护", "临时监护人", "temporary guardian"] }
32: { zh: "民政部门或居委会村委会任监护人", en: "Civil affairs department or local committee as guardian", aliases: ["公职监护", "国家监护", "public guardianship"] }
33: { zh: "成年人事先确定自己的监护人", en: "Adult's advance appointment of a guardian", aliases: ["意定监护", "voluntary guardianship"] }
34: { zh: "监护人的职责权利与临时照料", en: "Guardian's duties and rights, and temporary emergency care" }
35: { zh: "履行监护职责的原则", en: "Principles for performing a guardian's duties", aliases: ["最有利于被监护人原则", "best interests of the ward"] }
36: { zh: "撤销监护人资格", en: "Disqualification of a guardian" }
37: { zh: "监护资格撤销后继续负担费用", en: "Support obligations continue after disqualification as guardian" }
38: { zh: "恢复监护人资格", en: "Reinstatement of a guardian" }
39: { zh: "监护关系的终止", en: "Termination of guardianship" }
40: { zh: "宣告失踪的条件", en: "Conditions for declaring a person missing", aliases: ["宣告失踪", "declaration of absence"] }
41: { zh: "下落不明时间的起算", en: "When the period of unknown whereabouts begins" }
42: { zh: "失踪人财产代管人的确定", en: "Who takes custody of a missing person's property", aliases: ["财产代管人"] }
43: { zh: "财产代管人的职责与责任", en: "Duties and liability of a missing person's custodian" }
44: { zh: "财产代管人的变更", en: "Replacement of a missing person's custodian" }
45: { zh: "失踪宣告的撤销", en: "Revoking a declaration that a person is missing" }
46: { zh: "宣告死亡的条件", en: "Conditions for a declaration of death", aliases: ["宣告死亡", "presumption of death"] }
47: { zh: "宣告死亡与宣告失踪的申请并存", en: "Competing requests to declare a person dead or missing" }
48: { zh: "被宣告死亡者的死亡日期", en: "Date of death of a person declared dead" }
49: { zh: "被宣告死亡而未死亡者行为的效力", en: "Acts of a living person declared dead" }
50: { zh: "死亡宣告的撤销", en: "Revoking a declaration of death" }
51: { zh: "死亡宣告及其撤销对婚姻的影响", en: "Marriage after a death declaration or its revocation" }
52: { zh: "被宣告死亡期间子女被收养的效力", en: "Validity of a child's adoption while parent declared dead" }
53: { zh: "死亡宣告撤销后的财产返还与赔偿", en: "Restitution and compensation after a death declaration is revoked" }
54: { zh: "个体工商户", en: "Individual-run industrial and commercial households", aliases: ["个体户", "sole trader"] }
55: { zh: "农村承包经营户", en: "Rural-land contractual management households" }
56: { zh: "个体工商户与承包经营户的债务", en: "Debts of individual-run and rural-land contractual households" }
57: { zh: "法人的定义", en: "Definition of a legal person", aliases: ["法人", "legal person", "legal entity"] }
58: { zh: "法人成立的条件", en: "Requirements for establishing a legal person" }
59: { zh: "法人权利能力和行为能力的起止", en: "When a legal person's capacities begin and end" }
60: { zh: "法人独立承担民事责任", en: "Independent civil liability of a legal person" }
61: { zh: "法定代表人及其行为的后果", en: "Legal person's legal representative and effect of their acts", aliases: ["法定代表人", "代表权限制"] }
62: { zh: "法定代表人职务致害的责任", en: "Liability for damage by a legal representative on duty" }
63: { zh: "法人的住所", en: "Domicile of a legal person" }
64: { zh: "法人的变更登记", en: "Modifying a legal person's registration" }
65: { zh: "法人实际情况与登记不一致", en: "Discrepancy between a legal person's registration and actual situation" }
66: { zh: "法人登记信息的公示", en: "Public notice of a legal person's registered information" }
67: { zh: "法人合并分立后的权利义务", en: "Rights and obligations after merger or division" }
68: { zh: "法人的终止", en: "Termination of a legal person" }
69: { zh: "法人解散的事由", en: "Grounds for dissolution of a legal person" }
70: { zh: "法人解散后的清算义务", en: "Duty to liquidate a dissolved legal person", aliases: ["清算义务人", "liquidation obligor"] }
71: { zh: "清算程序和清算组职权的法律适用", en: "Law governing liquidation procedure and liquidation committees" }
72: { zh: "清算中的法人、剩余财产与终止", en: "Status in liquidation, residual assets and termination" }
73: { zh: "法人因破产而终止", en: "Termination of a legal person on bankruptcy" }
74: { zh: "法人的分支机构", en: "Branches of a legal person" }
75: { zh: "设立人行为的法律后果", en: "Legal consequences of an incorporator's activities", aliases: ["设立中法人", "发起人责任", "pre-incorporation contracts", "promoter liability"] }
76: { zh: "营利法人的定义和类型", en: "Definition and types of for-profit legal persons", aliases: ["营利法人"] }
77: { zh: "营利法人经登记成立", en: "Establishment of a for-profit legal person by registration" }
78: { zh: "营业执照与营利法人成立日期", en: "Business licence and date of establishment" }
79: { zh: "营利法人的章程", en: "Articles of association of a for-profit legal person" }
80: { zh: "营利法人的权力机构", en: "Governing body of a for-profit legal person" }
81: { zh: "营利法人的执行机构", en: "Executive body of a for-profit legal person" }
82: { zh: "营利法人的监督机构", en: "Supervisory body of a for-profit legal person" }
83: { zh: "出资人滥用权利或法人独立地位", en: "Capital contributors' abuse of rights or independent legal status", aliases: ["法人人格否认", "刺破公司面纱", "揭开公司面纱", "piercing the corporate veil"] }
84: { zh: "禁止利用关联关系损害法人利益", en: "No harming a legal person through affiliated relations", aliases: ["关联交易", "related-party transactions"] }
85: { zh: "营利法人决议的撤销", en: "Revocation of a for-profit legal person's resolution" }
86: { zh: "营利法人的商业道德与社会责任", en: "Commercial ethics and social responsibility of for-profit legal persons", aliases: ["企业社会责任", "corporate social responsibility"] }
87: { zh: "非营利法人的定义和类型", en: "Definition and types of non-profit legal persons", aliases: ["非营利法人"] }
88: { zh: "事业单位法人资格的取得", en: "Attaining public-institution legal person status", aliases: ["事业单位法人"] }
89: { zh: "事业单位法人的理事会与法定代表人", en: "Council and legal representative of a public institution" }
90: { zh: "社会团体法人资格的取得", en: "Attaining social-organisation legal person status", aliases: ["社会团体法人"] }
91: { zh: "社会团体法人的章程和机构", en: "Articles and bodies of a social-organisation legal person" }
92: { zh: "捐助法人资格的取得", en: "Attaining endowed legal person status", aliases: ["捐助法人", "财团法人"] }
93: { zh: "捐助法人的章程和机构", en: "Articles and bodies of an endowed legal person" }
94: { zh: "捐助人的查询权与瑕疵决定的撤销", en: "Donors' enquiries and revocation of defective decisions" }
95: { zh: "公益法人终止时的剩余财产", en: "Residual assets of a public-welfare non-profit legal person", aliases: ["近似原则", "cy-près"] }
96: { zh: "特别法人的类型", en: "Types of special legal persons", aliases: ["特别法人"] }
97: { zh: "机关法人的资格与活动范围", en: "Status and activities of State-organ legal persons", aliases: ["机关法人"] }
98: { zh: "机关法人撤销后权利义务的承受", en: "Rights and obligations of a closed State organ" }
99: { zh: "农村集体经济组织法人", en: "Rural economic collectives as legal persons" }
100: { zh: "城镇农村的合作经济组织法人", en: "Urban and rural economic cooperatives as legal persons" }
101: { zh: "基层群众性自治组织法人", en: "Residents' and villagers' committees as legal persons" }
102: { zh: "非法人组织的定义和类型", en: "Definition and types of unincorporated organisations", aliases: ["非法人组织"] }
103: { zh: "非法人组织的登记与批准", en: "Registration and approval of unincorporated organisations" }
104: { zh: "非法人组织债务的无限责任", en: "Unlimited liability for an unincorporated organisation's debts" }
105: { zh: "非法人组织的代表人", en: "Representatives of an unincorporated organisation" }
106: { zh: "非法人组织解散的事由", en: "Grounds for dissolution of an unincorporated organisation" }
107: { zh: "非法人组织的清算", en: "Liquidation of an unincorporated organisation" }
108: { zh: "非法人组织参照法人一般规定", en: "General legal-person rules applied to unincorporated organisations" }
109: { zh: "人身自由和人格尊严受保护", en: "Protection of personal liberty and dignity", aliases: ["一般人格权", "general personality right"] }
110: { zh: "各类民事主体的具体人格权", en: "Specific personality rights of natural persons and organisations", aliases: ["具体人格权"] }
111: { zh: "个人信息受法律保护", en: "Personal information protected by law" }
112: { zh: "婚姻家庭等关系中的人身权利", en: "Personal rights arising from marital or familial relationships" }
113: { zh: "财产权利受平等保护", en: "Equal protection of proprietary rights" }
114: { zh: "物权的定义和种类", en: "Definition and categories of real rights", aliases: ["物权", "real rights", "rights in rem"] }
115: { zh: "物权的客体", en: "Objects of real rights" }
116: { zh: "物权的种类和内容由法律规定", en: "Categories and content of real rights provided by law", aliases: ["物权法定", "物权法定原则", "numerus clausus"] }
117: { zh: "征收征用应予公平合理补偿", en: "Fair and reasonable compensation for expropriation or requisition" }
118: { zh: "债权的定义和发生原因", en: "Definition and sources of rights in personam", aliases: ["债权", "rights in personam"] }
119: { zh: "依法成立的合同具有约束力", en: "Lawfully formed contracts bind the parties" }
120: { zh: "被侵权人的请求权", en: "Infringed person's claim in tort" }
121: { zh: "无因管理的费用偿还请求权", en: "Claim for expenses of negotiorum gestio", aliases: ["无因管理之债"] }
122: { zh: "不当得利返还请求权", en: "Claim for restitution of unjust enrichment", aliases: ["不当得利之债"] }
123: { zh: "知识产权及其客体", en: "Intellectual property rights and their subject matter", aliases: ["知识产权", "intellectual property"] }
124: { zh: "自然人享有继承权", en: "Natural persons' right to succession" }
125: { zh: "股权和其他投资性权利", en: "Shareholder rights and other investor rights" }
126: { zh: "其他民事权利和利益", en: "Other civil-law rights and interests" }
127: { zh: "数据和网络虚拟财产的保护", en: "Protection of data and online virtual assets", aliases: ["虚拟财产", "virtual property", "digital assets"] }
128: { zh: "特定群体民事权利的特别保护", en: "Special protection of particular groups' civil-law rights" }
129: { zh: "民事权利的取得方式", en: "Ways of acquiring civil-law rights" }
130: { zh: "按自己意愿行使民事权利", en: "Exercising civil-law rights free from interference" }
131: { zh: "行使权利时应履行义务", en: "Performing obligations while exercising rights" }
132: { zh: "不得滥用民事权利", en: "No abuse of civil-law rights", aliases: ["禁止权利滥用", "权利滥用", "abuse of rights"] }
133: { zh: "民事法律行为的定义", en: "Definition of a civil juristic act", aliases: ["民事法律行为", "法律行为", "civil juristic act", "legal transaction"] }
134: { zh: "民事法律行为的成立", en: "How a civil juristic act is accomplished", aliases: ["决议行为"] }
135: { zh: "民事法律行为的形式", en: "Form of a civil juristic act" }
136: { zh: "民事法律行为的生效时间与拘束力", en: "When a civil juristic act takes effect and binds" }
137: { zh: "有相对人的意思表示何时生效", en: "When an expression of intent to another takes effect", aliases: ["到达主义", "了解主义", "receipt rule"] }
138: { zh: "无相对人的意思表示何时生效", en: "When an expression of intent without counterparty takes effect" }
139: { zh: "公告方式的意思表示何时生效", en: "When intent expressed by public notice takes effect" }
140: { zh: "明示、默示与沉默", en: "Express and implied expressions of intent, and silence" }
141: { zh: "意思表示的撤回", en: "Withdrawal of an expression of intent" }
142: { zh: "意思表示的解释", en: "Interpretation of an expression of intent" }
143: { zh: "民事法律行为的有效条件", en: "Conditions for a valid civil juristic act" }
144: { zh: "无民事行为能力人的行为无效", en: "Acts of persons with no capacity are void" }
145: { zh: "限制民事行为能力人行为的效力", en: "Validity of acts of persons with limited capacity", aliases: ["效力待定"] }
146: { zh: "虚假意思表示与隐藏行为", en: "False expressions of intent and concealed acts", aliases: ["通谋虚伪表示", "虚伪表示", "阴阳合同", "sham transaction", "simulation"] }
147: { zh: "基于重大误解的行为可撤销", en: "Revocation for serious misunderstanding", aliases: ["重大误解", "mistake"] }
148: { zh: "受对方欺诈的行为可撤销", en: "Revocation for fraud by the other party", aliases: ["欺诈", "fraud", "fraudulent misrepresentation"] }
149: { zh: "受第三人欺诈的行为的撤销", en: "Revocation for fraud by a third person", aliases: ["第三人欺诈", "third-party fraud"] }
150: { zh: "受胁迫的行为可撤销", en: "Revocation for duress", aliases: ["胁迫", "duress"] }
151: { zh: "利用危困等致显失公平的行为可撤销", en: "Revocation for obvious unfairness from taking advantage", aliases: ["显失公平", "乘人之危", "unconscionability", "gross disparity"] }
152: { zh: "撤销权的消灭", en: "Extinguishment of the right to revocation", aliases: ["撤销权的除斥期间"] }
153: { zh: "违反强制性规定或违背公序良俗", en: "Acts against mandatory provisions, public order or good morals", aliases: ["强制性规定", "效力性强制性规定", "违背公序良俗", "illegality"] }
154: { zh: "恶意串通损害他人的行为无效", en: "Malicious collusion harming another makes an act void", aliases: ["恶意串通", "malicious collusion"] }
155: { zh: "无效或被撤销的行为自始无约束力", en: "Void or revoked acts lack force from the outset", aliases: ["自始无效", "void ab initio"] }
156: { zh: "民事法律行为部分无效", en: "Partial invalidity of a civil juristic act", aliases: ["部分无效", "severability"] }
157: { zh: "行为无效、被撤销或不生效的后果", en: "Consequences of void, revoked or ineffective acts", aliases: ["合同无效的后果", "折价补偿"] }
158: { zh: "附条件的民事法律行为", en: "Civil juristic acts subject to a condition", aliases: ["停止条件", "生效条件", "解除条件", "condition precedent", "condition subsequent"] }
159: { zh: "不正当阻止或促成条件成就", en: "Improperly obstructing or facilitating fulfilment of a condition", aliases: ["条件成就的拟制", "prevention doctrine"] }
160: { zh: "附期限的民事法律行为", en: "Civil juristic acts subject to a term" }
161: { zh: "代理的适用范围", en: "Acts that may be performed through an agent" }
162: { zh: "代理行为的效力", en: "Effect of an agent's acts on the principal", aliases: ["直接代理", "direct agency"] }
163: { zh: "委托代理与法定代理", en: "Agency by agreement and by operation of law", aliases: ["委托代理", "法定代理", "意定代理"] }
164: { zh: "代理人失职或恶意串通的责任", en: "Agent's liability for breach of duty or malicious collusion" }
165: { zh: "授权委托书", en: "Letter of authorisation", aliases: ["power of attorney"] }
166: { zh: "数个代理人共同行使代理权", en: "Collective exercise of authority by several agents", aliases: ["共同代理", "joint agency"] }
167: { zh: "违法代理的连带责任", en: "Joint and several liability for unlawful agency" }
168: { zh: "自己代理与双方代理的限制", en: "Limits on agents dealing with themselves or both sides", aliases: ["自己代理", "双方代理", "self-dealing", "dual agency"] }
169: { zh: "转委托代理", en: "Re-delegation of an agent's authority", aliases: ["复代理", "再代理", "sub-agency"] }
170: { zh: "工作人员职权范围内行为的效力", en: "Effect of staff acts within their authority", aliases: ["职务代理", "employee's authority"] }
171: { zh: "无权代理", en: "Agency without authority", aliases: ["狭义无权代理", "效力待定", "unauthorised agency", "falsus procurator"] }
172: { zh: "表见代理", en: "Apparent agency", aliases: ["apparent authority", "ostensible authority"] }
173: { zh: "委托代理的终止", en: "Termination of agency by agreement" }
174: { zh: "被代理人死亡或终止后的代理行为", en: "Agent's acts after the principal's death or termination" }
175: { zh: "法定代理的终止", en: "Termination of agency by operation of law" }
176: { zh: "履行民事义务与承担民事责任", en: "Performing civil-law obligations and bearing civil liability" }
177: { zh: "按份责任", en: "Shared liability", aliases: ["several liability", "proportionate liability"] }
178: { zh: "连带责任", en: "Joint and several liability", aliases: ["solidary liability"] }
179: { zh: "承担民事责任的方式", en: "Forms of civil liability", aliases: ["民事责任方式", "civil remedies"] }
180: { zh: "不可抗力", en: "Force majeure" }
181: { zh: "正当防卫", en: "Justifiable defence", aliases: ["防卫过当", "self-defence"] }
182: { zh: "紧急避险", en: "Avoiding a peril in an emergency", aliases: ["避险过当", "necessity"] }
183: { zh: "为保护他人而受损的责任与补偿", en: "Liability and compensation for injury suffered protecting another", aliases: ["见义勇为"] }
184: { zh: "自愿紧急救助致受助人损害免责", en: "Voluntary emergency rescuer not liable to the person rescued", aliases: ["好人条款", "好人法", "紧急救助", "Good Samaritan"] }
185: { zh: "侵害英雄烈士等人格利益的责任", en: "Liability for infringing personality interests of heroes and martyrs", aliases: ["英烈条款"] }
186: { zh: "违约责任与侵权责任的竞合", en: "Election between liability for breach and in tort", aliases: ["责任竞合", "请求权竞合", "concurrent liability"] }
187: { zh: "民事责任的独立与优先承担", en: "Independence and priority of civil liability", aliases: ["民事责任优先", "责任聚合", "priority of civil liability"] }
188: { zh: "诉讼时效期间及其起算", en: "Length and start of the limitation period", aliases: ["诉讼时效", "普通诉讼时效", "最长诉讼时效", "statute of limitations", "limitation period"] }
189: { zh: "分期履行债务的时效起算", en: "Start of limitation for debts payable by instalment" }
190: { zh: "对法定代理人请求权的时效起算", en: "Start of limitation for claims against a legal representative" }
191: { zh: "未成年人受性侵害的时效起算", en: "Start of limitation for a minor's sexual molestation claim" }
192: { zh: "诉讼时效届满的效果", en: "Effect of expiry of the limitation period", aliases: ["时效抗辩", "诉讼时效抗辩", "limitation defence", "time bar"] }
193: { zh: "法院不得主动适用诉讼时效", en: "Court may not apply limitation on its own initiative" }
194: { zh: "诉讼时效中止", en: "Suspension of the limitation period", aliases: ["时效中止", "tolling"] }
195: { zh: "诉讼时效中断", en: "Interruption of the limitation period", aliases: ["时效中断"] }
196: { zh: "不适用诉讼时效的请求权", en: "Claims not subject to the limitation period" }
197: { zh: "诉讼时效法定且不得预先放弃", en: "No contracting out or anticipatory waiver of limitation", aliases: ["时效法定"] }
198: { zh: "仲裁时效", en: "Limitation period for arbitration" }
199: { zh: "撤销权、解除权等的存续期间", en: "Duration of rights such as revocation and rescission", aliases: ["除斥期间", "preclusive period", "peremptory period"] }
200: { zh: "期间的计算单位", en: "Units for counting time periods" }
201: { zh: "期间的起算", en: "When a time period begins to run" }
202: { zh: "按年月计算的期间的最后一日", en: "Last day of periods counted by year or month" }
203: { zh: "期间末日的顺延与截止时间", en: "Periods ending on a holiday, and cut-off times" }
204: { zh: "期间计算方法的法定与约定", en: "Statutory and agreed methods of counting time" }
