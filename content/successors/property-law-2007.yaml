# What became of each article of the Property Law (2007) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { dropped: true }
2: { same: [205, 115, 114] }
3: { changed: [206], zh: "基本经济制度的表述增加按劳分配为主体、多种分配方式并存和社会主义市场经济体制，删去“在社会主义初级阶段”。", en: "The basic economic system now also covers the system of distribution and the socialist market economy, and the reference to the primary stage of socialism is gone." }
4: { same: [207], zh: "“受法律保护”写作“受法律平等保护”。", en: "The Code spells out that the protection is equal." }
5: { same: [116] }
6: { same: [208] }
7: { same: [8, 132] }
8: { same: [11] }
9: { same: [209] }
10: { same: [210] }
11: { same: [211] }
12: { same: [212] }
13: { same: [213] }
14: { same: [214] }
15: { same: [215] }
16: { same: [216] }
17: { same: [217] }
18: { same: [218] }
19: { same: [220] }
20: { changed: [221], zh: "能够登记后申请登记的期限由三个月改为九十日，逾期预告登记失效。", en: "A priority notice lapses if registration is not applied for within 90 days, instead of three months, of its becoming possible." }
21: { same: [222] }
22: { same: [223], zh: "删去具体收费标准由国务院有关部门规定的一句。", en: "The sentence leaving the fee scale to State Council departments is omitted." }
23: { same: [224] }
24: { same: [225] }
25: { changed: [226], zh: "不再要求权利人在先的占有是“依法”占有。", en: "The right holder’s prior possession need no longer be lawful." }
26: { changed: [227], zh: "不再要求第三人的占有是“依法”占有。", en: "The third person’s possession need no longer be lawful." }
27: { same: [228] }
28: { same: [229] }
29: { changed: [230], zh: "删去受遗赠，自开始时即取得物权的规则只就继承作出规定。", en: "Testamentary gifts are removed, so the rule that a real right passes at the outset now names succession only." }
30: { same: [231] }
31: { same: [232] }
32: { same: [233] }
33: { same: [234] }
34: { same: [235] }
35: { same: [236] }
36: { changed: [237], zh: "请求修理、重作、更换或者恢复原状增加“依法”的限定。", en: "Repair, redoing, replacement or restoration may now be requested only “in accordance with law”." }
37: { changed: [238], zh: "请求损害赔偿或者承担其他民事责任增加“依法”的限定。", en: "Damages and other civil liability may now be claimed only “in accordance with law”." }
38: { same: [239], zh: "第二款关于行政责任和刑事责任的规定未保留在该条中。", en: "The second paragraph, on administrative and criminal liability, is not repeated in that article." }
39: { same: [240] }
40: { same: [241] }
41: { same: [242] }
42: { changed: [243], zh: "征地补偿须“及时”足额支付，并单列农村村民住宅的补偿费用。", en: "Compensation for expropriated land must now be paid promptly as well as in full, and expressly covers villagers’ dwellings." }
43: { same: [244] }
44: { changed: [245], zh: "可以征用的紧急需要增列疫情防控。", en: "Epidemic prevention and control is added to the emergencies that justify requisition." }
45: { same: [246] }
46: { same: [247] }
47: { same: [249] }
48: { same: [250] }
49: { same: [251] }
50: { same: [252] }
51: { same: [253] }
52: { same: [254] }
53: { same: [255] }
54: { same: [256] }
55: { same: [257] }
56: { same: [258] }
57: { same: [259] }
58: { same: [260] }
59: { same: [261] }
60: { same: [262] }
61: { same: [263] }
62: { changed: [264], zh: "新增集体成员查阅、复制相关资料的权利，公布义务主体中的集体经济组织限定为农村集体经济组织。", en: "Members gain a right to consult and copy the records, and the collective economic organisations bound to publish are specified as rural ones." }
63: { changed: [265], zh: "可请求撤销其决定的“集体经济组织”限定为“农村集体经济组织”。", en: "The collective economic organisations whose decisions members may have revoked are now specified as rural ones." }
64: { same: [266] }
65: { same: [267, 124, 125] }
66: { same: [267] }
67: { same: [268] }
68: { same: [269] }
69: { changed: [270], zh: "保护对象由“社会团体”改为“社会团体法人、捐助法人”。", en: "The rule now protects social-organisation legal persons and endowed legal persons, instead of social organisations." }
70: { same: [271] }
71: { same: [272] }
72: { same: [273] }
73: { same: [274] }
74: { same: [275, 276] }
75: { changed: [277], zh: "居民委员会也负有指导和协助的职责，并明确成立的条件和程序依照法律、法规。", en: "The residents’ committee must now also guide and assist, and the conditions and procedure for formation are left to laws and regulations." }
76: { changed: [278], zh: "表决由按全体业主计算改为面积和人数均三分之二以上参与、再经参与者过半数或者四分之三以上同意，使用维修资金降为一般事项，改变共有部分用途或者用于经营增列为重大事项。", en: "Majorities of all owners give way to a two-thirds quorum by area and number, then a simple or three-quarters majority of those voting; using maintenance funds needs only the simple majority, and changing the use of common space or trading from it needs the higher one." }
77: { changed: [279], zh: "住宅改为经营性用房明确须经有利害关系的业主“一致”同意。", en: "The consent of the interested owners to turning a dwelling to business use must now expressly be unanimous." }
78: { same: [280] }
79: { changed: [281], zh: "维修资金的用途扩及更新和改造，筹集、使用情况须定期公布，紧急情况下业主大会或者业主委员会可以依法申请使用。", en: "The funds may now also pay for renewal and renovation, must be reported on regularly, and may be applied for by the owners’ assembly or committee in an emergency." }
80: { same: [283] }
81: { same: [284] }
82: { changed: [285], zh: "新增管理人及时答复业主询问、执行政府应急处置等管理措施的义务。", en: "The manager must now also answer owners’ enquiries promptly and carry out the government’s emergency and other administrative measures." }
83: { changed: [286], same: [287], zh: "新增业主节约资源、保护生态环境和配合应急处置措施的义务，增加恢复原状的请求以及向行政主管部门报告、投诉的途径。", en: "Owners must now also conserve resources, protect the environment and cooperate with emergency measures, and restoration and complaint to the authorities are added as remedies." }
84: { same: [288] }
85: { same: [289] }
86: { same: [290] }
87: { same: [291] }
88: { same: [292] }
89: { same: [293] }
90: { changed: [294], zh: "不得违规排放的有害物质增列土壤污染物。", en: "Soil pollutants are added to the harmful substances listed." }
91: { same: [295] }
92: { changed: [296], zh: "删去“造成损害的，应当给予赔偿”，只保留尽量避免损害的义务。", en: "The clause requiring compensation for damage is removed, leaving only the duty to avoid damage as far as possible." }
93: { same: [297] }
94: { same: [298] }
95: { same: [299] }
96: { same: [300] }
97: { changed: [301], zh: "变更共有物的性质或者用途也须经三分之二以上份额或者全体共同共有人同意。", en: "Changing the nature or use of the property now also needs the consent of two thirds of the shares, or of all joint co-owners." }
98: { same: [302] }
99: { same: [303] }
100: { same: [304] }
101: { same: [305], zh: "民法典第306条另行规定了优先购买权的行使方式。", en: "Article 306 of the Code adds how the right of pre-emption is exercised." }
102: { same: [307] }
103: { same: [308] }
104: { same: [309] }
105: { same: [310] }
106: { same: [311] }
107: { same: [312] }
108: { same: [313] }
109: { same: [314] }
110: { same: [315] }
111: { same: [316] }
112: { same: [317] }
113: { changed: [318], zh: "遗失物无人认领而归国家所有的期限由六个月延长为一年。", en: "An unclaimed lost thing passes to the State after one year instead of six months." }
114: { same: [319] }
115: { same: [320] }
116: { same: [321] }
117: { same: [323] }
118: { same: [324] }
119: { same: [325] }
120: { changed: [326], zh: "用益物权人还应当遵守保护生态环境的规定。", en: "A usufructuary must now also observe the law on protecting the ecological environment." }
121: { same: [327] }
122: { same: [328] }
123: { same: [329] }
124: { same: [330] }
125: { same: [331] }
126: { changed: [332], zh: "删去特殊林木的林地承包期经批准可以延长的规定，期满后改为依照农村土地承包的法律规定继续承包。", en: "The approved extension for special kinds of forest is removed, and renewal now follows the law on rural land contracting." }
127: { changed: [333], zh: "发证和登记造册的主体由县级以上地方人民政府改为登记机构。", en: "Certificates are issued and recorded by the registration authority instead of the local government at or above county level." }
128: { changed: [334, 339], zh: "土地承包经营权本身可以互换、转让，出租、入股等改为流转土地经营权，不再列举转包，也未保留流转期限的一句。", en: "The right to contractual management itself may be exchanged or transferred, while leasing or contributing as shares now passes a separate right to management of land; subcontracting and the limit on the term are no longer mentioned." }
129: { changed: [335], zh: "互换、转让的登记改向登记机构申请，不再向县级以上地方人民政府申请。", en: "Registration of an exchange or transfer is applied for to the registration authority instead of the local government." }
130: { same: [336] }
131: { same: [337] }
132: { same: [338] }
133: { changed: [342], zh: "流转的权利由土地承包经营权改为土地经营权，以依法登记取得权属证书为前提，列举的方式由转让改为出租。", en: "What passes is now the right to management of land, only once a title certificate has been registered, and leasing is listed in place of transfer." }
134: { same: [343] }
135: { same: [344] }
136: { same: [345, 346] }
137: { same: [347, 346] }
138: { changed: [348], zh: "出让合同的一般条款增加规划条件。", en: "Planning conditions are added to the usual terms of the contract." }
139: { same: [349] }
140: { same: [350] }
141: { same: [351] }
142: { same: [352] }
143: { same: [353] }
144: { same: [354] }
145: { same: [355] }
146: { same: [356] }
147: { same: [357] }
148: { same: [358] }
149: { changed: [359], zh: "新增：住宅建设用地续期费用的缴纳或者减免，依照法律、行政法规办理。", en: "The Code adds that payment, reduction or waiver of the fee for renewing residential land follows laws and administrative regulations." }
150: { same: [360] }
151: { same: [361] }
152: { same: [362] }
153: { same: [363] }
154: { same: [364] }
155: { same: [365] }
156: { same: [372] }
157: { same: [373] }
158: { same: [374] }
159: { same: [375] }
160: { same: [376] }
161: { same: [377] }
162: { changed: [378], zh: "适用范围由土地承包经营权、宅基地使用权扩及其他用益物权。", en: "The rule now extends to other rights to usufruct besides contractual management of land and house sites." }
163: { same: [379] }
164: { same: [380] }
165: { changed: [381], zh: "抵押的权利由“土地承包经营权”改为“土地经营权”。", en: "The mortgaged right named is now the right to management of land instead of the right to contractual management." }
166: { changed: [382], zh: "列举的权利之后增加“等”，不再限于土地承包经营权和建设用地使用权。", en: "The list of rights over the dominant land is now open, not confined to contractual management and construction use." }
167: { changed: [383], zh: "列举的权利之后增加“等”，不再限于土地承包经营权和建设用地使用权。", en: "The list of rights over the servient land is now open, not confined to contractual management and construction use." }
168: { same: [384] }
169: { same: [385] }
170: { same: [386] }
171: { same: [387] }
172: { changed: [388], zh: "明确担保合同包括抵押合同、质押合同和其他具有担保功能的合同。", en: "Security contracts now expressly include, besides mortgages and pledges, other contracts with a security function." }
173: { same: [389] }
174: { same: [390] }
175: { same: [391] }
176: { same: [392] }
177: { same: [393] }
178: { dropped: true }
179: { same: [394] }
180: { changed: [395, 342], zh: "可抵押财产增列海域使用权，删去以招标等方式取得的荒地等土地承包经营权，此类土地改以土地经营权抵押。", en: "The right to use sea areas joins the list, and contractual management of wasteland obtained by bidding and the like leaves it, such land now being mortgaged through the right to management of land." }
181: { changed: [396], zh: "删去“经当事人书面协议”，优先受偿的范围由实现抵押权时的动产改为抵押财产确定时的动产。", en: "The words requiring a written agreement are removed, and priority attaches to the movables held when the mortgaged property is ascertained, not when the mortgage is enforced." }
182: { same: [397] }
183: { same: [398] }
184: { changed: [399], zh: "禁止抵押的列举中删去耕地，公益设施的主体由事业单位、社会团体改为为公益目的成立的非营利法人。", en: "Farmland is no longer listed as unmortgageable, and the bar on public-welfare facilities now covers non-profit legal persons formed for public welfare." }
185: { changed: [400], zh: "合同条款中对抵押财产的描述简化为“名称、数量等情况”，不再列举质量、状况、所在地和权属。", en: "The contract’s description of the property is reduced to name, quantity and the like, without quality, condition, location or title." }
186: { changed: [401], zh: "不再禁止约定抵押财产归债权人所有，改为有此约定的只能依法就抵押财产优先受偿。", en: "A clause forfeiting the property to the creditor is no longer prohibited, but gives only priority of payment from the property." }
187: { changed: [402], zh: "随所引可抵押财产的调整，登记设立的范围增加海域使用权，不再包括荒地等土地承包经营权。", en: "As the list referred to has changed, creation by registration now covers the right to use sea areas and no longer contractual management of wasteland." }
188: { changed: [403], zh: "由列举的几类动产扩大为一切动产抵押。", en: "The rule now covers every mortgage of movable property, not only the kinds listed." }
189: { changed: [404, 403], zh: "正常经营买受人的保护由浮动抵押扩及一切动产抵押，并删去向工商行政管理部门登记的规定。", en: "Buyers in the ordinary course of business are now protected against every mortgage of movables, not only floating ones, and registration with the industry and commerce authority is no longer prescribed." }
190: { changed: [405], zh: "在先租赁不受影响须在抵押权设立前已经出租并转移占有，不再以订立抵押合同为时点，并删去关于在后租赁的一句。", en: "An earlier lease prevails only if the property was let and possession transferred before the mortgage was created, rather than let before the contract, and the sentence on later leases is removed." }
191: { replaced: [406], zh: "由未经抵押权人同意不得转让，改为除另有约定外可以转让且抵押权不受影响，抵押权人能证明可能损害抵押权的才可请求提前清偿或者提存。", en: "The bar on transfer without the mortgagee’s consent is reversed: unless otherwise agreed the property may be transferred subject to the mortgage, and early payment or escrow may be demanded only on proof of possible harm." }
192: { same: [407] }
193: { same: [408] }
194: { same: [409] }
195: { changed: [410], zh: "删去其他债权人请求撤销协议的一年期限。", en: "The one-year period for other creditors to seek revocation of the agreement is removed from the article." }
196: { changed: [411], zh: "抵押财产确定的事由由抵押人“被撤销”改为“解散”。", en: "The property is ascertained on the mortgagor’s dissolution, instead of on its being closed down by revocation." }
197: { same: [412] }
198: { same: [413] }
199: { changed: [414], zh: "删去登记顺序相同的按债权比例清偿，新增其他可以登记的担保物权参照适用。", en: "Pro rata payment of mortgages registered in the same rank is removed, and the order now extends to other registrable security interests." }
200: { same: [417] }
201: { changed: [418], zh: "由列举的两种情形扩大为一切以集体所有土地的使用权依法抵押的情形。", en: "The rule now covers any lawful mortgage of a right to use collectively owned land, not only the two cases listed." }
202: { same: [419] }
203: { same: [420] }
204: { same: [421] }
205: { same: [422] }
206: { changed: [423], zh: "查封、扣押须为抵押权人知道或者应当知道才使债权确定，“被撤销”改为“解散”。", en: "Seizure now fixes the claims only when the mortgagee knows or should know of it, and dissolution replaces being closed down by revocation." }
207: { same: [424] }
208: { same: [425] }
209: { same: [426] }
210: { changed: [427], zh: "合同条款中对质押财产的描述简化为“名称、数量等情况”，并增加交付方式。", en: "The contract’s description of the property is reduced to name, quantity and the like, and the mode of delivery is added." }
211: { changed: [428], zh: "不再禁止约定质押财产归债权人所有，改为有此约定的只能依法就质押财产优先受偿。", en: "A clause forfeiting the pledged property to the creditor is no longer prohibited, but gives only priority of payment from the property." }
212: { same: [429] }
213: { same: [430] }
214: { same: [431] }
215: { same: [432] }
216: { same: [433] }
217: { same: [434] }
218: { same: [435] }
219: { same: [436] }
220: { same: [437] }
221: { same: [438] }
222: { same: [439] }
223: { changed: [440], zh: "明确可以出质的应收账款包括现有的和将有的。", en: "Accounts receivable that may be pledged now expressly include future ones." }
224: { changed: [441], zh: "该条删去订立书面合同的要求，并增加法律另有规定的例外。", en: "The article no longer itself requires a written contract, and gives way where the law provides otherwise." }
225: { same: [442] }
226: { changed: [443], zh: "该条删去订立书面合同的要求，也不再指定登记机构。", en: "The article no longer itself requires a written contract or names the registration bodies." }
227: { changed: [444], zh: "该条删去订立书面合同的要求，也不再规定由有关主管部门登记。", en: "The article no longer itself requires a written contract or assigns registration to the competent department." }
228: { changed: [445], zh: "该条删去订立书面合同的要求，也不再指定信贷征信机构为登记机构。", en: "The article no longer itself requires a written contract or names the credit reporting agency as registrar." }
229: { same: [446] }
230: { same: [447] }
231: { same: [448] }
232: { same: [449] }
233: { same: [450] }
234: { same: [451] }
235: { same: [452] }
236: { changed: [453], zh: "未约定时应给债务人的履行期限由两个月以上改为六十日以上。", en: "Failing agreement, the debtor must be given at least 60 days instead of two months." }
237: { same: [454] }
238: { same: [455] }
239: { same: [456] }
240: { same: [457] }
241: { same: [458] }
242: { same: [459] }
243: { same: [460] }
244: { same: [461] }
245: { changed: [462], zh: "占有人请求损害赔偿增加“依法”的限定。", en: "The possessor may now claim damages only “in accordance with law”." }
246: { dropped: true }
247: { dropped: true }
