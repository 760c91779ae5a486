# What became of each article of the Contract Law (1999) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { dropped: true }
2: { changed: [464], zh: "身份关系协议在有关法律没有规定时，可以根据其性质参照适用合同编。", en: "Agreements on personal status may now be governed by the Book on Contracts by analogy, where their own law is silent." }
3: { same: [4, 5] }
4: { same: [5] }
5: { same: [6] }
6: { same: [7, 509] }
7: { same: [8] }
8: { same: [465, 119, 136, 509] }
9: { same: [143, 161] }
10: { same: [469, 135] }
11: { changed: [469], zh: "电子数据交换、电子邮件等数据电文须可以随时调取查用，才视为书面形式。", en: "Data messages such as electronic data interchange and email count as writing only if they can be retrieved at any time." }
12: { same: [470] }
13: { changed: [471], zh: "订立合同除要约、承诺外，还可以采取其他方式。", en: "A contract may now also be concluded by means other than offer and acceptance." }
14: { same: [472] }
15: { changed: [473], zh: "要约邀请的列举增加债券募集办法、基金招募说明书和商业宣传，商业宣传符合要约条件的也构成要约。", en: "Bond and fund prospectuses and commercial promotions join the invitations to offer, and a promotion too may amount to an offer." }
16: { changed: [474, 137], zh: "对话方式的要约自相对人知道内容时生效，未指定系统的数据电文由首次进入任何系统改为相对人知道或者应当知道其进入系统时生效。", en: "An offer made in real-time communication takes effect when its content is known, and a data message to no designated system when the recipient knows or should know of its arrival, not on first entry." }
17: { same: [475, 141] }
18: { changed: [477], same: [476], zh: "撤销须在受要约人“作出承诺”而非“发出承诺通知”之前，并区分对话方式（为其所知）与非对话方式（到达）。", en: "Revocation must precede the making of the acceptance rather than the dispatch of its notice, and must be known to the offeree if made in real time or reach him otherwise." }
19: { changed: [476], zh: "受要约人为履行所做的准备工作须是“合理”的，要约才不可撤销。", en: "The offeree’s preparations make an offer irrevocable only if they are reasonable." }
20: { same: [478] }
21: { same: [479] }
22: { same: [480] }
23: { changed: [481], zh: "对话要约应即时承诺的规则删去“当事人另有约定的除外”。", en: "The rule that an offer made in real time must be accepted at once loses its exception for contrary agreement." }
24: { same: [482], zh: "快速通讯方式的举例增加电子邮件。", en: "Email is added to the examples of instant communication." }
25: { changed: [483], zh: "增加法律另有规定或者当事人另有约定的例外。", en: "Formation on acceptance now gives way to contrary law or agreement." }
26: { changed: [484, 137], zh: "对话方式的承诺自要约人知道内容时生效，未指定系统的数据电文改为要约人知道或者应当知道其进入系统时生效。", en: "An acceptance made in real time takes effect when its content is known, and a data message to no designated system when the offeror knows or should know of its arrival." }
27: { same: [485, 141] }
28: { changed: [486], zh: "期限内发出但按通常情形不能及时到达的承诺，也作为新要约。", en: "An acceptance sent in time that could not ordinarily arrive in time is now also a new offer." }
29: { same: [487] }
30: { same: [488] }
31: { same: [489] }
32: { changed: [490], zh: "签名、盖章之外增加按指印。", en: "A fingerprint now serves as well as a signature or seal." }
33: { same: [491], zh: "同条新增通过网络提交订单成功时合同成立的规则。", en: "The same article adds that an online contract is formed when the order is successfully submitted." }
34: { changed: [492], zh: "收件人没有主营业地的，合同成立地由经常居住地改为住所地。", en: "Where the recipient has no principal place of business, the contract is formed at his domicile instead of his habitual residence." }
35: { changed: [493], zh: "明确以最后签名、盖章或者按指印的地点为成立地，并允许另行约定。", en: "The place is now that of the last signature, seal or fingerprint, unless otherwise agreed." }
36: { same: [490] }
37: { same: [490] }
38: { changed: [494], zh: "列明抢险救灾、疫情防控的需要，主体扩为民事主体，并新增依法发出要约和作出承诺的强制缔约义务。", en: "Disaster relief and epidemic control are named, all persons of the civil law are covered, and statutory duties to offer and to accept are added." }
39: { changed: [496], zh: "提示说明义务扩及与对方有重大利害关系的条款，未履行致对方没有注意或者理解的，对方可以主张该条款不成为合同内容。", en: "The duty to point out and explain extends to all clauses of major concern to the other party, who may have a clause excluded from the contract if a breach left it unnoticed or not understood." }
40: { changed: [497], zh: "免除责任、加重对方责任的条款须“不合理”才无效，并增加不合理地减轻己方责任、限制对方主要权利的情形。", en: "Clauses excluding the provider’s liability or increasing the other party’s are void only if unreasonable, and unreasonably reducing liability or restricting main rights is added." }
41: { same: [498] }
42: { same: [500] }
43: { changed: [501], zh: "保密范围由商业秘密扩及其他应当保密的信息。", en: "The duty extends from trade secrets to other confidential information." }
44: { changed: [502], zh: "增加另有规定或者约定的例外，不再列举登记，并明确未获批准不影响报批条款的效力、不报批须担责。", en: "Contrary law or agreement is excepted, registration is no longer named, and the duty to seek approval now binds, with liability for breach, before approval is given." }
45: { same: [158, 159] }
46: { same: [160] }
47: { changed: [145], zh: "催告追认的期限由一个月改为自收到通知之日起三十日，并明确事先同意也使行为有效。", en: "The period for ratification is 30 days from receipt of the notice instead of one month, and prior consent expressly validates the act too." }
48: { changed: [171, 503], zh: "催告期限改为三十日，善意相对人可请求行为人履行或者有限度地赔偿，非善意的按各自过错担责，被代理人开始履行或者接受履行视为追认。", en: "The period is 30 days, a bona fide counterparty may claim performance or capped damages from the actor while others share liability by fault, and the principal’s starting or accepting performance counts as ratification." }
49: { same: [172] }
50: { same: [504] }
51: { replaced: [597], zh: "不再以权利人追认或者事后取得处分权作为合同有效的条件，因无处分权致所有权不能转移的，买受人可以解除合同并请求承担违约责任。", en: "Validity no longer turns on ratification or later acquiring the right of disposal: if ownership cannot pass for want of that right, the buyer may rescind and claim for breach." }
52: { changed: [153, 146, 148, 150], same: [154], zh: "第一项的欺诈、胁迫不再单列为无效事由而为可撤销（第148、150条），第二项见第154条，第三项改由虚假意思表示规则处理（第146条），第四项改为违背公序良俗，第五项增加该强制性规定不导致无效的例外（均见第153条）。", en: "Fraud and duress (item 1) now make an act revocable, not void (Articles 148, 150); item 2 is Article 154; item 3 gives way to the rule on false expression of intent (146); item 4 becomes public order and good morals, and item 5 gains an exception for mandatory provisions that do not lead to invalidity (both 153)." }
53: { same: [506] }
54: { changed: [147, 148, 150, 151, 149], zh: "只能请求撤销而不能请求变更，乘人之危与显失公平合并为一项事由，并增加第三人欺诈、胁迫的规则。", en: "Only revocation, not modification, may be sought; exploiting distress and obvious unfairness merge into one ground; and fraud or duress by a third person is provided for." }
55: { changed: [152], zh: "重大误解的撤销期间缩短为九十日，受胁迫的自胁迫终止之日起算一年，并新增自行为发生之日起五年的最长期间。", en: "The period is cut to 90 days for serious misunderstanding, the year runs from the end of any duress, and a five-year long stop is added." }
56: { same: [155, 156] }
57: { changed: [507], zh: "争议解决条款的独立性扩及合同不生效的情形。", en: "A dispute resolution clause now also survives where the contract does not take effect." }
58: { changed: [157], zh: "返还、折价补偿和赔偿的规则扩及确定不发生效力的行为，并增加法律另有规定的例外。", en: "The consequences now also apply to an act determined to be ineffective, and give way where the law provides otherwise." }
59: { replaced: [157], zh: "不再规定恶意串通取得的财产收归国家或者返还集体、第三人，适用行为无效后返还、折价补偿和赔偿的一般规则。", en: "Property gained by malicious collusion is no longer stated to go to the State, the collective or the third person; the general rule on restitution and compensation applies." }
60: { changed: [509], zh: "新增履行中避免浪费资源、污染环境和破坏生态的义务。", en: "A duty is added to avoid wasting resources, polluting the environment and damaging the ecology in performance." }
61: { same: [510] }
62: { changed: [511], zh: "质量不明的依次按强制性国家标准、推荐性国家标准、行业标准履行，因债权人原因增加的履行费用由债权人负担。", en: "Unclear quality follows mandatory national, recommended national and industry standards in that order, and the creditor bears extra costs that he causes." }
63: { same: [513] }
64: { changed: [522], zh: "新增：依法律规定或者约定可以直接请求履行的第三人，可以请求债务人承担违约责任。", en: "A third person entitled by law or agreement to demand performance may now hold the debtor liable for breach." }
65: { same: [523] }
66: { same: [525] }
67: { same: [526] }
68: { same: [527] }
69: { changed: [528], zh: "对方未恢复履行能力且未提供担保的，视为以行为表明不履行主要债务，中止方除解除外还可请求承担违约责任。", en: "Failure to recover or give security now counts as repudiation, so the suspending party may claim for breach as well as rescind." }
70: { same: [529] }
71: { same: [530] }
72: { same: [531] }
73: { changed: [535], zh: "代位的对象由到期债权扩为债权及其从权利，条件改为影响债权人到期债权的实现，并明确相对人可以主张对债务人的抗辩。", en: "Subrogation extends from the debtor’s due claims to his claims and accessory rights, turns on harm to enforcing the creditor’s due claim, and is open to the counterparty’s defences against the debtor." }
74: { changed: [538, 539], same: [540], zh: "可撤销的行为扩及放弃未到期债权或者债权担保、恶意延长履行期限、高价受让和为他人担保，有偿行为中相对人“应当知道”也可撤销。", en: "Revocation extends to waiving claims not yet due or security, malicious extensions of time, overpriced purchases and securing another’s debt, and it suffices that the counterparty should have known." }
75: { same: [541] }
76: { same: [532] }
77: { same: [543, 502] }
78: { same: [544] }
79: { changed: [545], zh: "新增：禁止转让的约定，对非金钱债权不得对抗善意第三人，对金钱债权不得对抗第三人。", en: "An agreement against assignment now cannot be asserted against a bona fide third person or, for a pecuniary claim, against any third person." }
80: { same: [546] }
81: { changed: [547], zh: "新增：受让人取得从权利不因未办理转移登记或者未转移占有而受影响。", en: "The assignee now expressly acquires accessory rights even without a change of registration or possession." }
82: { same: [548] }
83: { changed: [549], zh: "新增：债务人的债权与转让的债权基于同一合同产生的，也可以向受让人主张抵销。", en: "The debtor may now also set off against the assignee a claim arising from the same contract." }
84: { changed: [551], zh: "新增：可以催告债权人在合理期限内同意，未作表示的视为不同意。", en: "The creditor may now be urged to consent within a reasonable time, and silence counts as refusal." }
85: { changed: [553], zh: "新增：新债务人不得以原债务人对债权人的债权主张抵销。", en: "The new debtor is now barred from setting off the original debtor’s claim against the creditor." }
86: { same: [554] }
87: { changed: [502], zh: "不再列举登记，并明确未获批准不影响报批条款的效力、不报批须担责。", en: "Registration is no longer named, and the duty to seek approval now binds, with liability for breach, before approval is given." }
88: { same: [555] }
89: { same: [556] }
90: { same: [67] }
91: { same: [557], zh: "终止事由改就债权债务作出规定，合同解除单列一款。", en: "The grounds are now stated for claims and obligations generally, with rescission in its own paragraph." }
92: { changed: [558], zh: "终止后的义务增列旧物回收，并适用于各类债权债务。", en: "Taking back used articles is added to the duties after termination, which now apply to all claims and obligations." }
93: { same: [562] }
94: { changed: [563], zh: "新增：持续履行的不定期合同，当事人可以在合理期限前通知对方后随时解除。", en: "A continuing contract of indefinite term may now be rescinded at any time on reasonable notice." }
95: { changed: [564], zh: "新增：没有法定或者约定期限的，解除权自知道或者应当知道解除事由之日起一年内不行使即消灭。", en: "Where no period is set, the right to rescind now also lapses one year after its holder knows or should know of the ground." }
96: { changed: [565, 502], zh: "新增附期限自动解除的通知和直接以起诉、仲裁方式解除的规则，任何一方均可请求确认解除的效力。", en: "Rescission may now be by a notice that sets a final date, or directly by suit or arbitration, and either party may seek a ruling on its validity." }
97: { changed: [566], zh: "新增：因违约解除的可以请求承担违约责任，主合同解除后担保人仍承担担保责任，另有约定的除外。", en: "The Code adds that, unless otherwise agreed, liability for breach and the liability of security providers survive rescission." }
98: { same: [567] }
99: { changed: [568], zh: "不再要求双方债务均已到期，只须对方的债务到期，并增加按约定不得抵销的例外。", en: "Only the other party’s obligation need now be due, and set-off may be excluded by agreement." }
100: { same: [569] }
101: { changed: [570], zh: "债权人死亡的提存事由由“未确定继承人”改为“未确定继承人、遗产管理人”。", en: "The ground based on the creditor’s death now refers to an undetermined estate administrator as well as undetermined heirs." }
102: { changed: [572], zh: "删去债权人下落不明时免于通知的例外，通知对象增加遗产管理人、财产代管人。", en: "Notice is no longer excused where the creditor cannot be found, and estate administrators and custodians of property are added as recipients." }
103: { same: [573] }
104: { changed: [574], zh: "新增：债权人未履行对债务人的到期债务或者书面放弃领取的，债务人负担提存费用后可以取回提存物。", en: "The debtor may now take the thing back, on paying the escrow costs, if the creditor has not performed a due obligation to him or waives collection in writing." }
105: { changed: [575], zh: "新增：债务人可以在合理期限内拒绝免除。", en: "The debtor may now refuse the release within a reasonable time." }
106: { changed: [576], zh: "混同不终止的例外由“涉及”第三人利益改为“损害”第三人利益。", en: "The exception now applies where merger harms a third person’s interests, not merely involves them." }
107: { same: [577] }
108: { same: [578] }
109: { changed: [579], zh: "由价款、报酬扩及租金、利息和其他金钱债务。", en: "The rule extends from price and remuneration to rent, interest and other pecuniary obligations." }
110: { changed: [580], zh: "新增：有不能请求履行的情形致合同目的不能实现的，法院或者仲裁机构可以依当事人请求终止合同，不影响违约责任。", en: "Where an exception defeats the contract’s purpose, a court or arbitral institution may now terminate it at a party’s request, without affecting liability for breach." }
111: { changed: [582], zh: "适用范围由“质量不符合约定”扩为“履行不符合约定”。", en: "The rule extends from non-conforming quality to any non-conforming performance." }
112: { same: [583] }
113: { same: [584], zh: "第二款指向《消费者权益保护法》的规定未保留在该条中，经营者欺诈的赔偿见该法第55条。", en: "The second paragraph, on fraud against consumers, is not repeated; see Article 55 of the Consumer Protection Law." }
114: { same: [585] }
115: { changed: [587], same: [586], zh: "定金罚则适用于不履行或者履行不符合约定，且须致使不能实现合同目的。", en: "Earnest money is forfeited or repaid double for non-performance or non-conforming performance only where that defeats the contract’s purpose." }
116: { changed: [588], zh: "新增：定金不足以弥补损失的，可以请求赔偿超过定金数额的损失。", en: "Loss exceeding the earnest money may now be claimed as well." }
117: { same: [590, 180] }
118: { same: [590] }
119: { same: [591] }
120: { changed: [592], zh: "新增：受损方对损失的发生有过错的，可以减少相应的赔偿额。", en: "Damages may now be reduced where the injured party was at fault for the loss." }
121: { changed: [593], zh: "因第三人原因违约的责任增加“依法”的限定。", en: "Liability for a breach caused by a third person is now qualified by “in accordance with law”." }
122: { same: [186] }
123: { same: [11] }
124: { same: [467] }
125: { changed: [466, 142], zh: "条款解释改为适用意思表示解释的规则，不同文本不一致时除合同目的外还须考虑相关条款、性质和诚信原则。", en: "Clauses are now construed under the rule for expressions of intent, and conflicting language versions by related clauses, nature and good faith as well as purpose." }
126: { same: [467], zh: "民法典只保留第二款，涉外合同的法律选择见《涉外民事关系法律适用法》第41条。", en: "The Code keeps only the second paragraph; choice of law is in Article 41 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
127: { same: [534], zh: "监管部门改称市场监督管理部门，追究刑事责任的一句未保留。", en: "The authority is now the market regulation department, and the clause on criminal liability is omitted." }
128: { dropped: true }
129: { same: [594, 188] }
130: { same: [595] }
131: { same: [596] }
132: { changed: [597], zh: "删去标的物须属出卖人所有或者有权处分的要求，改为因无处分权致所有权不能转移的，买受人可以解除合同并请求承担违约责任。", en: "The seller need no longer own or be entitled to dispose of the thing; if ownership cannot pass for that reason, the buyer may rescind and claim for breach." }
133: { changed: [224], zh: "交付时转移的规则改就动产物权作出规定，且不再列出当事人另有约定的例外。", en: "The rule that title passes on delivery is now stated for real rights in movable property, and no longer lists an exception for the parties’ agreement." }
134: { changed: [641], zh: "新增：保留的所有权未经登记，不得对抗善意第三人。", en: "Retained ownership now cannot be asserted against a bona fide third person unless registered." }
135: { same: [598] }
136: { same: [599] }
137: { same: [600] }
138: { same: [601] }
139: { same: [602] }
140: { same: [226] }
141: { same: [603] }
142: { same: [604] }
143: { same: [605] }
144: { same: [606] }
145: { changed: [607], zh: "新增：出卖人按约定将标的物运至买受人指定地点并交付承运人后，风险由买受人承担。", en: "Risk now also passes when the seller, as agreed, takes the goods to a place the buyer names and hands them to the carrier." }
146: { same: [608] }
147: { same: [609] }
148: { same: [610] }
149: { same: [611] }
150: { changed: [612], zh: "担保内容由第三人不得向买受人主张权利，改为第三人对标的物不享有任何权利。", en: "The seller now warrants that no third person has any right in the thing, rather than that none will assert one against the buyer." }
151: { same: [613] }
152: { changed: [614], zh: "中止付款的条件由第三人“可能主张权利”改为第三人“享有权利”。", en: "To suspend payment the buyer needs evidence that a third person has a right, not merely may assert one." }
153: { same: [615] }
154: { same: [616] }
155: { same: [617] }
156: { changed: [619], zh: "没有通用方式时，包装还须有利于节约资源、保护生态环境。", en: "Where there is no usual method, packaging must now also help to conserve resources and protect the environment." }
157: { same: [620] }
158: { same: [621] }
159: { changed: [626], zh: "增加按约定的支付方式付款及其约定不明时的补充规则。", en: "The rule now covers the method of payment as well as the amount." }
160: { same: [627] }
161: { same: [628] }
162: { same: [629] }
163: { changed: [630], zh: "孳息归属增加当事人另有约定的例外。", en: "The parties may now expressly agree otherwise on who takes the proceeds." }
164: { same: [631] }
165: { changed: [632], zh: "就数物解除合同的主体由“当事人”改为“买受人”。", en: "The right to rescind as to all the things now belongs to the buyer, rather than to “the parties”." }
166: { same: [633] }
167: { changed: [634], zh: "出卖人须先催告，买受人在合理期限内仍未支付的，才可请求支付全部价款或者解除合同。", en: "The seller must now first demand payment and allow a reasonable time before claiming the whole price or rescinding." }
168: { same: [635] }
169: { same: [636] }
170: { same: [637] }
171: { changed: [638], zh: "新增：试用期内支付部分价款或者出卖、出租、设立担保物权等，视为同意购买。", en: "Paying part of the price, or selling, leasing or encumbering the thing during the trial, now counts as agreeing to buy." }
172: { same: [644] }
173: { same: [645] }
174: { same: [646] }
175: { same: [647] }
176: { changed: [648], zh: "新增：向社会公众供电的供电人不得拒绝合理的订立合同要求。", en: "A supplier to the public now may not refuse a reasonable request to contract." }
177: { same: [649] }
178: { same: [650] }
179: { same: [651] }
180: { same: [652] }
181: { same: [653] }
182: { changed: [654], zh: "新增：因欠费中止供电的，应当事先通知用电人。", en: "The consumer must now be notified before supply is suspended for non-payment." }
183: { changed: [655], zh: "用电人的义务由安全用电扩为安全、节约和计划用电。", en: "The consumer must now use electricity economically and as planned, as well as safely." }
184: { same: [656] }
185: { same: [657] }
186: { changed: [658], zh: "不得任意撤销的公益、道德义务性质的赠与增加“依法不得撤销”的限定，并增列助残。", en: "The exception for public-welfare and moral-obligation gifts is now limited to those irrevocable by law, and names aid to the disabled." }
187: { same: [659] }
188: { changed: [660], zh: "可请求交付的公益、道德义务性质的赠与增加“依法不得撤销”的限定，并增列助残。", en: "Delivery of a public-welfare or moral-obligation gift may be demanded where it is irrevocable by law, and aid to the disabled is named." }
189: { changed: [660], zh: "赔偿责任限于经过公证或者依法不得撤销而应当交付的赠与财产。", en: "The donor is liable only for property that must be delivered under a notarised or legally irrevocable gift." }
190: { same: [661] }
191: { same: [662] }
192: { same: [663] }
193: { same: [664] }
194: { same: [665] }
195: { same: [666] }
196: { same: [667] }
197: { same: [668] }
198: { dropped: true, zh: "借款合同一章不再单设此条，担保适用民法典关于担保物权和保证合同的规定。", en: "The chapter on loans has no such article; security follows the Code’s rules on security interests and suretyship." }
199: { same: [669] }
200: { same: [670] }
201: { same: [671] }
202: { same: [672] }
203: { same: [673] }
204: { replaced: [680], zh: "不再规定按中国人民银行的利率上下限确定利率，改为禁止高利放贷、利率不得违反国家有关规定。", en: "The People’s Bank’s upper and lower limits give way to a ban on usury and on rates that violate State provisions." }
205: { same: [674] }
206: { same: [675] }
207: { same: [676] }
208: { same: [677] }
209: { same: [678] }
210: { changed: [679], zh: "贷款人提供借款由合同的生效时点改为成立时点。", en: "Providing the loan now forms the contract, rather than bringing it into effect." }
211: { changed: [680], zh: "未约定利息视为没有利息和利率限制扩及一切借款合同，并明文禁止高利放贷。", en: "The rules that silence means no interest and that rates must observe State limits now cover all loans, and usury is expressly prohibited." }
212: { same: [703] }
213: { same: [704] }
214: { same: [705] }
215: { changed: [707], zh: "未采用书面形式的，只有在无法确定租赁期限时才视为不定期租赁。", en: "An unwritten lease is treated as indefinite only if its term cannot be determined." }
216: { same: [708] }
217: { same: [709] }
218: { same: [710] }
219: { same: [711] }
220: { same: [712] }
221: { changed: [713], zh: "新增：因承租人过错致使需要维修的，出租人不承担维修义务。", en: "The lessor now need not make repairs that the lessee’s fault made necessary." }
222: { same: [714] }
223: { same: [715] }
224: { same: [716] }
225: { same: [720] }
226: { same: [721] }
227: { same: [722] }
228: { same: [723] }
229: { changed: [725], zh: "所有权变动不影响租赁，限于发生在承租人按照租赁合同占有期限内。", en: "The lease survives a change of ownership only where that occurs while the lessee is in possession under it." }
230: { changed: [726], zh: "新增按份共有人行使优先购买权和出卖给近亲属两项例外，承租人接到通知后十五日内未明确表示购买的视为放弃。", en: "The right now yields to a co-owner’s pre-emption and to a sale to a close relative, and is waived unless the lessee opts to buy within 15 days of notice." }
231: { same: [729] }
232: { changed: [730], zh: "解除不定期租赁须提前通知的义务由出租人扩及双方。", en: "Either party, not only the lessor, must now give reasonable notice to end an indefinite lease." }
233: { same: [731] }
234: { changed: [732], zh: "可以继续租赁的人增加共同经营人。", en: "A person who ran a business with the lessee may now also continue the lease." }
235: { same: [733] }
236: { changed: [734], zh: "新增房屋承租人在期满时以同等条件优先承租的权利。", en: "A lessee of a house gains priority to lease it again on equal terms." }
237: { same: [735] }
238: { same: [736] }
239: { same: [739] }
240: { same: [741] }
241: { same: [744] }
242: { replaced: [745], zh: "删去租赁物不属于承租人破产财产的规定，改为出租人的所有权未经登记不得对抗善意第三人。", en: "The exclusion of the leased object from the lessee’s bankruptcy estate is removed, and the lessor’s ownership cannot be asserted against a bona fide third person unless registered." }
243: { same: [746] }
244: { same: [747] }
245: { changed: [748], zh: "新增出租人无正当理由收回租赁物、妨碍占有使用等情形下承租人的赔偿请求权。", en: "The lessee may now claim compensation in listed cases, such as unjustified repossession or interference." }
246: { same: [749] }
247: { same: [750] }
248: { same: [752] }
249: { changed: [758], zh: "“部分返还”改为“相应返还”，并新增约定归出租人的租赁物不能返还时承租人的合理补偿。", en: "A corresponding refund replaces a partial one, and a lessor due to get the object back may claim reasonable compensation if it cannot be returned." }
250: { same: [757] }
251: { same: [770] }
252: { same: [771] }
253: { same: [772] }
254: { same: [773] }
255: { same: [774] }
256: { same: [775] }
257: { same: [776] }
258: { same: [777] }
259: { same: [778] }
260: { same: [779] }
261: { same: [780] }
262: { same: [781], zh: "明确定作人可以“合理选择”责任方式。", en: "The Code spells out that the client makes a reasonable choice among the remedies." }
263: { same: [782] }
264: { changed: [783], zh: "承揽人在留置权之外还有权拒绝交付。", en: "The contractor may now refuse delivery, as an alternative to a lien." }
265: { same: [784] }
266: { same: [785] }
267: { same: [786] }
268: { changed: [787], zh: "定作人的随时解除权限于承揽人完成工作之前。", en: "The client may rescind at will only before the work is completed." }
269: { same: [788] }
270: { same: [789] }
271: { same: [790] }
272: { same: [791] }
273: { same: [792] }
274: { same: [794] }
275: { same: [795] }
276: { same: [796] }
277: { same: [797] }
278: { same: [798] }
279: { same: [799] }
280: { same: [800] }
281: { same: [801] }
282: { same: [802] }
283: { same: [803] }
284: { same: [804] }
285: { same: [805] }
286: { same: [807] }
287: { same: [808] }
288: { same: [809] }
289: { same: [810] }
290: { same: [811] }
291: { same: [812] }
292: { same: [813] }
293: { changed: [814], zh: "合同成立的时点由“交付”客票改为“出具”客票。", en: "The contract is formed when the ticket is issued, rather than delivered." }
294: { changed: [815], zh: "旅客须按客票记载的时间、班次和座位号乘坐，补票情形中的失效客票改为不符合减价条件的优惠客票，并新增实名制客票的挂失补办。", en: "Passengers must keep to the ticket’s time, service and seat, an unqualified discount ticket replaces an invalid one as a ground for paying the fare, and a lost real-name ticket must be reissued without a second fare." }
295: { same: [816] }
296: { changed: [817], zh: "随身携带行李除限量外还须符合品类要求。", en: "Carry-on baggage must now meet the agreed categories as well as the quantity limit." }
297: { same: [818] }
298: { changed: [819, 820], zh: "新增承运人严格履行安全运输义务和旅客的协助配合义务，不能正常运输时还须提醒旅客并采取安置措施。", en: "The carrier must now strictly ensure safety and passengers must cooperate, and when service is disrupted it must also remind them and make arrangements for them." }
299: { changed: [820], zh: "增加按座位号运输，迟延或者不能正常运输时须告知、安置，并赔偿旅客损失，但不可归责于承运人的除外。", en: "The carrier must now honour the seat number and, on delay or other disruption, inform and provide for passengers and compensate their loss unless it is not to blame." }
300: { changed: [821], zh: "擅自降低服务标准即应退票或者减收票款，不再限于变更运输工具的情形。", en: "Any unilateral lowering of service now gives a refund or reduction, not only one caused by changing the vehicle." }
301: { same: [822] }
302: { same: [823] }
303: { same: [824] }
304: { same: [825] }
305: { same: [826] }
306: { same: [827] }
307: { same: [828] }
308: { same: [829] }
309: { same: [830] }
310: { same: [831] }
311: { same: [832] }
312: { same: [833] }
313: { same: [834] }
314: { changed: [835], zh: "增加法律另有规定的例外。", en: "The rule now gives way where the law provides otherwise." }
315: { changed: [836], zh: "留置权担保的“其他运输费用”改为“其他费用”。", en: "The lien now covers other expenses generally, not only other transport expenses." }
316: { same: [837] }
317: { same: [838] }
318: { same: [839] }
319: { same: [840] }
320: { same: [841] }
321: { same: [842] }
322: { same: [843], zh: "技术许可从技术转让中分出单列。", en: "Licensing is now named separately from transfer." }
323: { changed: [844], zh: "增加有利于知识产权保护和促进科技成果研发的要求。", en: "Protecting intellectual property and promoting research and development are added to the aims." }
324: { changed: [845], zh: "一般条款中不再列举进度、期限、地域、风险责任、价款报酬、违约金和争议解决方法。", en: "The usual terms no longer list schedule, period, territory, risk, payment, liquidated damages or dispute resolution." }
325: { changed: [846], zh: "提成支付时查阅会计账目的办法由“应当”约定改为“可以”约定。", en: "Parties to a royalty may, rather than must, agree how the accounts are to be inspected." }
326: { changed: [847], zh: "删去单位应从收益中提取一定比例奖励或者酬劳完成人的规定。", en: "The duty to reward the individual with a share of the proceeds is removed from the article." }
327: { same: [848] }
328: { same: [849] }
329: { changed: [850], zh: "无效事由中删去“妨碍技术进步”。", en: "Impeding technological progress is removed as a ground of invalidity." }
330: { changed: [851], zh: "开发对象增加新品种，参照适用的成果转化合同由“具有产业应用价值”改为“具有实用价值”。", en: "New varieties are added as a subject, and contracts to apply research results need practical rather than industrial value." }
331: { changed: [852], zh: "委托人的义务增加提出研究开发要求，不再列举提供原始数据。", en: "The client must now state its research and development requirements, and original data are no longer listed." }
332: { same: [853] }
333: { same: [854] }
334: { same: [854] }
335: { same: [855] }
336: { same: [856] }
337: { same: [857] }
338: { same: [858] }
339: { changed: [859], zh: "委托人由可以“免费”实施专利改为可以“依法”实施，申请权的归属增加法律另有规定的例外。", en: "The client may exploit the patent “in accordance with law” rather than free of charge, and the right to apply gives way to contrary law." }
340: { changed: [860], zh: "当事人另有约定的例外扩及优先受让权和一方放弃申请权后的申请。", en: "Contrary agreement may now also displace the priority to acquire a share and the rule on applying after one party’s waiver." }
341: { changed: [861], zh: "各方均可使用和转让，限于没有相同技术方案被授予专利权之前。", en: "Each party may use and transfer the know-how only until the same technical solution is patented." }
342: { changed: [863], zh: "专利实施许可从技术转让合同中分出，与技术秘密使用许可同属单列的技术许可合同。", en: "Patent licences leave the class of transfer contracts and, with know-how licences, form a separate class of licensing contracts." }
343: { same: [864] }
344: { same: [865] }
345: { same: [866] }
346: { same: [867] }
347: { changed: [868], zh: "新增：除另有约定外，保密义务不限制许可人申请专利。", en: "Unless otherwise agreed, the duty of confidentiality now does not stop a licensor applying for a patent." }
348: { same: [869] }
349: { same: [870] }
350: { same: [871] }
351: { same: [872] }
352: { same: [873] }
353: { same: [874] }
354: { same: [875] }
355: { same: [877] }
356: { same: [878] }
357: { same: [879] }
358: { same: [880] }
359: { same: [881] }
360: { same: [882] }
361: { same: [883] }
362: { same: [884] }
363: { same: [885] }
364: { same: [887] }
365: { changed: [888], zh: "新增：购物、就餐、住宿等活动中将物品存放在指定场所的，视为保管，另有约定或者交易习惯的除外。", en: "Leaving an article in a designated place while shopping, dining or lodging now counts as custody, unless agreement or course of dealing says otherwise." }
366: { same: [889] }
367: { same: [890] }
368: { same: [891] }
369: { same: [892] }
370: { same: [893] }
371: { same: [894] }
372: { same: [895] }
373: { same: [896] }
374: { same: [897], zh: "无偿保管人免责须证明的事项写明为没有“故意或者重大过失”。", en: "The Code spells out that a gratuitous custodian must disprove intent as well as gross negligence." }
375: { same: [898] }
376: { same: [899] }
377: { same: [900] }
378: { same: [901] }
379: { same: [902] }
380: { same: [903] }
381: { same: [904] }
382: { changed: [905], zh: "由“自成立时生效”改为自双方意思表示一致时成立。", en: "The article now says when the contract is formed, on the parties’ agreement, instead of when it takes effect." }
383: { same: [906] }
384: { same: [907] }
385: { changed: [908], zh: "保管人出具的凭证由仓单扩为仓单、入库单等。", en: "The warehouser may now issue an entry receipt or other document instead of a warehouse receipt." }
386: { same: [909] }
387: { same: [910] }
388: { same: [911] }
389: { same: [912] }
390: { same: [913] }
391: { same: [914] }
392: { changed: [915], zh: "提取凭证由仓单扩为仓单、入库单等。", en: "Goods may now be collected against an entry receipt or similar document as well as a warehouse receipt." }
393: { same: [916] }
394: { same: [917] }
395: { same: [918] }
396: { same: [919] }
397: { same: [920] }
398: { same: [921] }
399: { same: [922] }
400: { changed: [923], zh: "转委托经事后追认的，与经同意的效果相同。", en: "A sub-entrustment that is ratified now has the same effect as one consented to." }
401: { same: [924] }
402: { same: [925] }
403: { same: [926] }
404: { same: [927] }
405: { same: [928] }
406: { same: [929] }
407: { same: [930] }
408: { same: [931] }
409: { same: [932] }
410: { changed: [933], zh: "赔偿范围区分为：无偿委托赔偿解除时间不当造成的直接损失，有偿委托赔偿直接损失和可得利益。", en: "Compensation now differs: direct loss from ill-timed rescission if the entrustment is gratuitous, and direct loss plus expected profit if it is paid." }
411: { changed: [934], zh: "委托人丧失民事行为能力不再是终止事由，“破产”改为“终止”。", en: "The principal’s loss of capacity no longer ends the contract, and a party’s termination replaces its bankruptcy." }
412: { changed: [935], zh: "删去委托人丧失民事行为能力的情形，增加解散，承受事务的人删去法定代理人、增加遗产管理人。", en: "The principal’s loss of capacity and legal representative are removed, and dissolution and the estate administrator are added." }
413: { changed: [936], zh: "增加受托人解散的情形，遗产管理人也负有通知和采取必要措施的义务。", en: "The agent’s dissolution is added, and an estate administrator too must give notice and take necessary measures." }
414: { same: [951] }
415: { same: [952] }
416: { same: [953] }
417: { same: [954] }
418: { same: [955] }
419: { same: [956] }
420: { same: [957] }
421: { same: [958] }
422: { same: [959] }
423: { changed: [960], zh: "由“适用”委托合同的规定改为“参照适用”。", en: "The rules on entrustment now apply by analogy (mutatis mutandis) rather than directly." }
424: { same: [961] }
425: { same: [962] }
426: { same: [963] }
427: { changed: [964], zh: "未促成合同的，必要费用须“按照约定”才可请求。", en: "A middleman who brings about no contract may claim necessary expenses only as agreed." }
428: { dropped: true }
