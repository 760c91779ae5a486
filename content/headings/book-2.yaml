# Headings and aliases for Book Two (articles 205 to 462).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
205: { zh: "物权编的调整范围", en: "Scope of the Book on real rights" }
206: { zh: "社会主义基本经济制度", en: "Fundamental socialist economic systems" }
207: { zh: "物权受平等保护", en: "Equal protection of real rights", aliases: ["平等保护原则"] }
208: { zh: "不动产登记与动产交付的要求", en: "Registration for immovables and delivery for movables", aliases: ["物权公示原则", "公示原则", "principle of publicity"] }
209: { zh: "不动产物权登记的效力", en: "Effect of registering real rights in immovable property", aliases: ["登记生效主义", "登记要件主义"] }
210: { zh: "不动产登记机构与统一登记", en: "Registration authority and unified registration of immovable property", aliases: ["不动产统一登记"] }
211: { zh: "申请登记应提供的材料", en: "Materials required to apply for registration" }
212: { zh: "登记机构的职责", en: "Responsibilities of the registration authority" }
213: { zh: "登记机构不得实施的行为", en: "Acts forbidden to the registration authority" }
214: { zh: "不动产物权变动的生效时间", en: "When changes in immovable real rights take effect" }
215: { zh: "未办理物权登记不影响合同效力", en: "Contract's validity unaffected by failure to register", aliases: ["区分原则"] }
216: { zh: "不动产登记簿的效力与管理", en: "Effect and keeping of the register of immovable property", aliases: ["不动产登记簿", "登记推定力", "land register"] }
217: { zh: "权属证书与不动产登记簿的关系", en: "Real right certificates and the register", aliases: ["不动产权属证书", "房产证", "title certificate"] }
218: { zh: "不动产登记资料的查询与复制", en: "Retrieving and copying registered information" }
219: { zh: "不得公开或非法使用登记资料", en: "No disclosure or illegal use of registered information" }
220: { zh: "更正登记与异议登记", en: "Rectification of registration and registration of objections", aliases: ["更正登记", "异议登记"] }
221: { zh: "预告登记", en: "Registration of a priority notice", aliases: ["advance notice registration"] }
222: { zh: "虚假申请与登记错误的赔偿责任", en: "Liability for false materials and registration errors" }
223: { zh: "不动产登记按件收费", en: "Registration fees charged piece by piece" }
224: { zh: "动产物权设立和转让自交付生效", en: "Real rights in movables take effect on delivery", aliases: ["交付生效主义", "现实交付", "actual delivery"] }
225: { zh: "船舶航空器机动车等的登记对抗", en: "Vessels, aircraft and motor vehicles: third-party effect of registration", aliases: ["特殊动产", "登记对抗主义"] }
226: { zh: "权利人已占有动产时的物权变动", en: "Movables already in the right holder's possession", aliases: ["简易交付", "traditio brevi manu"] }
227: { zh: "转让返还请求权代替交付", en: "Transferring a right to restitution in lieu of delivery", aliases: ["指示交付", "返还请求权让与"] }
228: { zh: "约定由出让人继续占有动产", en: "Transferor remaining in possession by agreement", aliases: ["占有改定", "constitutum possessorium"] }
229: { zh: "因法律文书或征收决定的物权变动", en: "Real rights changed by legal documents or expropriation decisions" }
230: { zh: "因继承取得物权", en: "Real rights acquired through succession" }
231: { zh: "因事实行为设立或消灭物权", en: "Real rights created or extinguished by de facto acts" }
232: { zh: "处分非依法律行为取得的不动产物权", en: "Disposing of immovable rights acquired otherwise than by transaction", aliases: ["宣示登记"] }
233: { zh: "物权受侵害的解决途径", en: "Means of resolving infringement of real rights" }
234: { zh: "请求确认物权", en: "Request for confirmation of a real right", aliases: ["物权确认请求权", "确权"] }
235: { zh: "对无权占有请求返还原物", en: "Restitution from a person not entitled to possession", aliases: ["返还原物请求权", "原物返还请求权", "物权请求权", "物上请求权", "rei vindicatio"] }
236: { zh: "请求排除妨害或消除危险", en: "Removal of nuisance or elimination of danger", aliases: ["排除妨害请求权", "消除危险请求权", "物权请求权", "物上请求权", "actio negatoria"] }
237: { zh: "请求修理、重作、更换或恢复原状", en: "Repair, redoing, replacement or restoration of property", aliases: ["恢复原状请求权"] }
238: { zh: "侵害物权的损害赔偿等责任", en: "Damages and other liability for infringing real rights" }
239: { zh: "物权保护方式的单用与并用", en: "Separate or concurrent forms of real right protection" }
240: { zh: "所有权的内容", en: "Content of ownership", aliases: ["所有权", "所有权的权能", "ownership"] }
241: { zh: "所有权人设立用益物权和担保物权", en: "Owner's creation of usufructs and security interests" }
242: { zh: "专属于国家所有的财产", en: "Property exclusively owned by the State" }
243: { zh: "不动产的征收与补偿", en: "Expropriation of immovable property and compensation", aliases: ["征收", "征收补偿", "expropriation", "eminent domain", "compulsory purchase"] }
244: { zh: "耕地保护与禁止违法征地", en: "Protection of cultivated land and ban on unlawful expropriation" }
245: { zh: "财产的征用与补偿", en: "Emergency requisition of property and compensation", aliases: ["征用", "requisition"] }
246: { zh: "国家所有权及其行使", en: "State ownership and its exercise", aliases: ["国家所有权", "全民所有"] }
247: { zh: "矿藏、水流、海域属于国家所有", en: "State ownership of mineral deposits, waters and sea areas" }
248: { zh: "无居民海岛属于国家所有", en: "State ownership of uninhabited islands" }
249: { zh: "属于国家所有的土地", en: "Land owned by the State" }
250: { zh: "森林草原等自然资源的归属", en: "Ownership of forests, grasslands and other natural resources" }
251: { zh: "属于国家所有的野生动植物资源", en: "Wild animal and plant resources owned by the State" }
252: { zh: "无线电频谱资源属于国家所有", en: "State ownership of the radio-frequency spectrum" }
253: { zh: "属于国家所有的文物", en: "Cultural relics owned by the State" }
254: { zh: "国防资产与国有基础设施", en: "National defence assets and State-owned infrastructure" }
255: { zh: "国家机关对所支配财产的权利", en: "State organs' rights in property under their control" }
256: { zh: "国家举办的事业单位的财产权利", en: "Property rights of public institutions established by the State" }
257: { zh: "国家出资企业的出资人职责与权益", en: "Investor's duties and rights in State-invested enterprises" }
258: { zh: "国有财产的保护", en: "Protection of State-owned property" }
259: { zh: "国有财产的监管职责与损失责任", en: "Supervision of State-owned property and liability for losses" }
260: { zh: "集体财产的范围", en: "Scope of collectively owned property" }
261: { zh: "农民集体财产归属与成员决定事项", en: "Farmer collectives' property and matters decided by members" }
262: { zh: "集体土地等所有权的行使主体", en: "Who exercises ownership of collective land and resources" }
263: { zh: "城镇集体的财产权利", en: "Property rights of urban-town collectives" }
264: { zh: "集体财产状况的公布与查阅", en: "Disclosure of collective property and members' access", aliases: ["集体成员知情权"] }
265: { zh: "集体财产保护与成员的撤销权", en: "Protection of collective property and members' right to revocation", aliases: ["集体成员撤销权"] }
266: { zh: "私人所有权的范围", en: "Scope of private ownership" }
267: { zh: "私人合法财产的保护", en: "Protection of lawful private property" }
268: { zh: "出资设立企业与出资人的权利义务", en: "Establishing enterprises and capital contributors' rights and duties" }
269: { zh: "法人对其财产的权利", en: "Legal persons' rights in their property", aliases: ["法人财产权"] }
270: { zh: "社会团体法人和捐助法人财产的保护", en: "Protection of social-organisation and endowed legal persons' property" }
271: { zh: "建筑物区分所有权", en: "Ownership of a building's units", aliases: ["业主的建筑物区分所有权", "区分所有权", "condominium ownership", "strata title"] }
272: { zh: "业主对专有部分的权利及其限制", en: "Rights in an exclusive unit and their limits" }
273: { zh: "业主对共有部分的权利和义务", en: "Unit owners' rights and duties in common space" }
274: { zh: "区划内道路、绿地等的归属", en: "Ownership of roads, green spaces and shared facilities" }
275: { zh: "车位、车库的归属", en: "Ownership of parking spaces and garages" }
276: { zh: "车位、车库首先满足业主需要", en: "Parking spaces and garages first meet unit owners' needs" }
277: { zh: "业主大会和业主委员会的设立", en: "Establishing the owners' assembly and owners' committee", aliases: ["业主大会", "业主委员会", "业委会", "homeowners' association"] }
278: { zh: "业主共同决定的事项及表决规则", en: "Matters jointly decided by unit owners and voting rules" }
279: { zh: "住宅改为经营性用房的限制", en: "Limits on turning a dwelling into business space", aliases: ["住改商"] }
280: { zh: "业主大会、业委会决定的效力与撤销", en: "Effect and revocation of owners' assembly or committee decisions", aliases: ["业主撤销权"] }
281: { zh: "维修资金的归属和使用", en: "Ownership and use of maintenance funds", aliases: ["专项维修资金", "维修基金", "sinking fund"] }
282: { zh: "共有部分收入的归属", en: "Ownership of income from co-owned space", aliases: ["小区公共收益"] }
283: { zh: "建筑物的费用分摊与收益分配", en: "Allocating a building's expenses and income" }
284: { zh: "业主自行管理或委托管理", en: "Management by unit owners or an entrusted manager" }
285: { zh: "物业服务企业等管理人的职责", en: "Duties of property management enterprises and other managers" }
286: { zh: "业主的义务与对侵害行为的处理", en: "Unit owners' duties and action against harmful conduct" }
287: { zh: "业主权益受侵害时的请求权", en: "Unit owners' claims for infringement of their rights" }
288: { zh: "处理相邻关系的原则", en: "Principles for dealing with adjacent relationships", aliases: ["相邻关系", "相邻权", "neighbour relations"] }
289: { zh: "处理相邻关系的依据", en: "Laws, regulations and customs governing adjacent relationships" }
290: { zh: "相邻用水与排水", en: "Water use and drainage between adjacent properties" }
291: { zh: "相邻通行等的必要便利", en: "Necessary passage over adjacent land", aliases: ["相邻通行权", "袋地通行权", "way of necessity"] }
292: { zh: "因施工或铺设管线利用相邻不动产", en: "Using adjacent property for building work or utility lines" }
293: { zh: "相邻通风、采光和日照", en: "Ventilation, lighting and sunlight of adjacent buildings", aliases: ["采光权", "right to light"] }
294: { zh: "不得违规弃置废物或排放有害物质", en: "No unlawful discarding of waste or harmful emissions", aliases: ["不可量物侵害", "immissions"] }
295: { zh: "不得危及相邻不动产安全", en: "No endangering the safety of adjacent immovable property", aliases: ["相邻防险"] }
296: { zh: "利用相邻不动产应避免损害", en: "Avoiding damage when using adjacent immovable property" }
297: { zh: "共有及其类型", en: "Co-ownership and its forms", aliases: ["共有", "co-ownership"] }
298: { zh: "按份共有", en: "Co-ownership by shares", aliases: ["tenancy in common"] }
299: { zh: "共同共有", en: "Joint co-ownership" }
300: { zh: "共有物的管理", en: "Management of co-owned property" }
301: { zh: "共有物的处分、重大修缮与变更", en: "Disposition, major repair or change of co-owned property" }
302: { zh: "共有物管理费用等的负担", en: "Bearing expenses and other burdens of co-owned property" }
303: { zh: "请求分割共有物的条件", en: "When a co-owner may request partition", aliases: ["共有物分割请求权"] }
304: { zh: "共有物的分割方式与瑕疵分担", en: "Ways of partition and sharing losses from defects" }
305: { zh: "份额转让与其他共有人的优先购买权", en: "Transferring a co-owner's share and the right of pre-emption", aliases: ["按份共有人的优先购买权", "共有人优先购买权", "co-owner's right of first refusal"] }
306: { zh: "共有人优先购买权的行使", en: "Exercising co-owners' right of pre-emption" }
307: { zh: "因共有物产生的债权债务", en: "Claims and obligations arising from co-owned property" }
308: { zh: "共有类型不明时的认定", en: "Form of co-ownership where agreement is absent or unclear", aliases: ["按份共有的推定"] }
309: { zh: "按份共有份额不明时的确定", en: "Determining co-owners' shares where agreement is absent or unclear" }
310: { zh: "共同享有用益物权或担保物权", en: "Jointly held usufructs and security interests", aliases: ["准共有", "quasi co-ownership"] }
311: { zh: "善意取得", en: "Acquisition by a bona fide transferee", aliases: ["善意取得制度", "bona fide purchaser", "good faith acquisition", "bona fide acquisition"] }
312: { zh: "遗失物被转让后的追回", en: "Recovering a lost thing after its transfer" }
313: { zh: "善意受让动产后原有权利的消灭", en: "Extinguishment of original rights in movables acquired bona fide" }
314: { zh: "拾得遗失物的返还", en: "Finder's duty to return a lost thing", aliases: ["拾得遗失物", "lost property"] }
315: { zh: "收到遗失物后的通知与招领公告", en: "Notice by the department receiving a lost thing" }
316: { zh: "遗失物的保管义务", en: "Duty to keep a lost thing safe" }
317: { zh: "遗失物的保管费用与悬赏", en: "Expenses and rewards on collecting a lost thing" }
318: { zh: "无人认领的遗失物归国家所有", en: "Unclaimed lost things escheat to the State" }
319: { zh: "漂流物、埋藏物和隐藏物", en: "Drifting, buried and hidden things" }
320: { zh: "从物随主物转让", en: "Accessory transferred with the principal thing", aliases: ["从随主原则"] }
321: { zh: "天然孳息和法定孳息的归属", en: "Entitlement to natural fruits and legal proceeds", aliases: ["孳息", "天然孳息", "法定孳息", "civil fruits"] }
322: { zh: "加工、附合、混合所生之物的归属", en: "Ownership of things created by processing, combining or mixing", aliases: ["添附", "accession", "specification", "commingling"] }
323: { zh: "用益物权的内容", en: "Content of a right to usufruct", aliases: ["用益物权", "usufruct"] }
324: { zh: "国有和集体所有自然资源的利用", en: "Use of State-owned and collectively owned natural resources" }
325: { zh: "自然资源有偿使用", en: "Paid use of natural resources" }
326: { zh: "用益物权的行使", en: "Exercise of a right to usufruct" }
327: { zh: "征收征用时对用益物权人的补偿", en: "Usufructuary's compensation on expropriation or requisition" }
328: { zh: "海域使用权的保护", en: "Protection of the right to use sea areas", aliases: ["海域使用权"] }
329: { zh: "探矿、采矿、取水和养殖捕捞权", en: "Exploration, mining, water-drawing, aquaculture and fishing rights", aliases: ["准物权", "特许物权", "矿业权"] }
330: { zh: "双层经营体制与土地承包经营制度", en: "Two-tier management and contractual management of rural land", aliases: ["家庭联产承包责任制", "household responsibility system"] }
331: { zh: "土地承包经营权的内容", en: "Content of the right to contractual management of land", aliases: ["土地承包经营权"] }
332: { zh: "土地承包期及期满后的继续承包", en: "Term and continuation of land contracts" }
333: { zh: "土地承包经营权的设立与登记", en: "Creation and registration of contractual land management rights" }
334: { zh: "土地承包经营权的互换、转让", en: "Exchange and transfer of contractual land management rights" }
335: { zh: "土地承包经营权互换转让的登记", en: "Registering exchange or transfer of contractual land management rights" }
336: { zh: "调整承包地的限制", en: "Limits on adjusting contracted land" }
337: { zh: "收回承包地的限制", en: "Limits on taking back contracted land" }
338: { zh: "承包地被征收的补偿", en: "Compensation for expropriation of contracted land" }
339: { zh: "土地经营权的流转", en: "Transfer of the right to management of land", aliases: ["三权分置", "土地流转", "separation of three rights"] }
340: { zh: "土地经营权的内容", en: "Content of the right to management of land", aliases: ["土地经营权"] }
341: { zh: "五年以上土地经营权的设立与登记", en: "Land management rights of five years or longer" }
342: { zh: "招标等方式承包土地的经营权流转", en: "Transferring management of land contracted by bidding or similar" }
343: { zh: "国有农用地承包经营的参照适用", en: "Contractual management of State-owned agricultural land" }
344: { zh: "建设用地使用权的内容", en: "Content of the right to use land for construction", aliases: ["建设用地使用权", "国有土地使用权", "construction land use right"] }
345: { zh: "建设用地使用权的分层设立", en: "Construction land rights on, above or below the surface", aliases: ["空间建设用地使用权"] }
346: { zh: "设立建设用地使用权的要求", en: "Requirements for creating construction land rights" }
347: { zh: "建设用地使用权的出让与划拨", en: "Creating construction land rights by transfer or gratuitous grant", aliases: ["招拍挂", "土地出让", "土地划拨"] }
348: { zh: "建设用地使用权出让合同", en: "Contract of transfer creating a construction land right", aliases: ["土地出让合同", "land grant contract"] }
349: { zh: "建设用地使用权自登记时设立", en: "Construction land rights created on registration" }
350: { zh: "建设用地的合理利用与用途变更", en: "Reasonable use of construction land and change of use" }
351: { zh: "支付出让金等费用的义务", en: "Duty to pay the transfer fee and other fees", aliases: ["土地出让金", "land premium"] }
352: { zh: "建设用地上所建建筑物等的归属", en: "Ownership of buildings constructed by the land right holder" }
353: { zh: "建设用地使用权的流转方式", en: "Permitted dealings in construction land rights" }
354: { zh: "建设用地使用权流转的合同与期限", en: "Contract and term for dealings in construction land rights" }
355: { zh: "建设用地使用权的变更登记", en: "Registering changes in construction land rights" }
356: { zh: "建筑物随建设用地使用权一并处分", en: "Buildings pass with the construction land right", aliases: ["房随地走", "房地一体"] }
357: { zh: "建设用地使用权随建筑物一并处分", en: "Construction land right passes with the buildings", aliases: ["地随房走", "房地一体"] }
358: { zh: "因公共利益提前收回土地的补偿", en: "Compensation for land taken back early for public interest" }
359: { zh: "建设用地使用权的续期", en: "Renewal of construction land rights", aliases: ["住宅用地自动续期", "自动续期", "automatic renewal"] }
360: { zh: "建设用地使用权的注销登记", en: "Deregistration of construction land rights" }
361: { zh: "集体土地作建设用地的法律适用", en: "Law governing collectively owned land used for construction" }
362: { zh: "宅基地使用权的内容", en: "Content of the right to use a house site", aliases: ["宅基地使用权", "宅基地", "rural homestead"] }
363: { zh: "宅基地使用权的法律适用", en: "Law governing the right to use a house site" }
364: { zh: "宅基地的灭失与重新分配", en: "Destruction and reallocation of house sites" }
365: { zh: "宅基地使用权的变更和注销登记", en: "Registering transfer or extinguishment of house site rights" }
366: { zh: "居住权的内容", en: "Content of the right of habitation", aliases: ["居住权", "right of habitation", "right of residence", "habitatio"] }
367: { zh: "居住权合同", en: "Contract on a right of habitation" }
368: { zh: "居住权的无偿设立与登记", en: "Gratuitous creation and registration of a right of habitation" }
369: { zh: "居住权转让继承与住宅出租的限制", en: "Right of habitation: limits on transfer, inheritance and letting" }
370: { zh: "居住权的消灭", en: "Extinguishment of a right of habitation" }
371: { zh: "以遗嘱设立居住权", en: "Right of habitation created by will" }
372: { zh: "地役权的定义", en: "Definition of an easement", aliases: ["地役权", "easement", "servitude"] }
373: { zh: "地役权合同", en: "Easement contract" }
374: { zh: "地役权的设立与登记", en: "Creation and registration of an easement" }
375: { zh: "供役地权利人的义务", en: "Duties of the right holder of servient land" }
376: { zh: "地役权人利用供役地的义务", en: "Easement holder's duties in using servient land" }
377: { zh: "地役权的期限", en: "Duration of an easement" }
378: { zh: "用益物权人承受已设立的地役权", en: "Existing easements continue for a later usufructuary" }
379: { zh: "在先用益物权对设立地役权的限制", en: "Existing usufructuary's consent to creating an easement" }
380: { zh: "地役权不得单独转让", en: "No separate transfer of an easement", aliases: ["地役权的从属性"] }
381: { zh: "地役权不得单独抵押", en: "No separate mortgage of an easement" }
382: { zh: "需役地部分转让时的地役权", en: "Easement on partial transfer of dominant land", aliases: ["地役权的不可分性"] }
383: { zh: "供役地部分转让时的地役权", en: "Easement on partial transfer of servient land", aliases: ["地役权的不可分性"] }
384: { zh: "供役地权利人解除地役权合同", en: "Rescission of easement contract by the servient right holder" }
385: { zh: "地役权的变更和注销登记", en: "Registering alteration, transfer or extinguishment of an easement" }
386: { zh: "担保物权人的优先受偿权", en: "Security interest holder's priority to be paid", aliases: ["担保物权", "security interest"] }
387: { zh: "担保物权的适用范围与反担保", en: "Availability of security interests and counter-security", aliases: ["反担保", "counter-security"] }
388: { zh: "担保合同及其从属性", en: "Security contracts and their accessory nature", aliases: ["担保合同", "担保的从属性", "非典型担保"] }
389: { zh: "担保物权的担保范围", en: "Scope covered by a security interest" }
390: { zh: "就保险金、赔偿金等优先受偿", en: "Priority over insurance payments, compensation or indemnity for collateral", aliases: ["物上代位", "物上代位性", "real subrogation"] }
391: { zh: "未经担保人同意转移债务的后果", en: "Transfer of obligations without the security provider's consent" }
392: { zh: "物的担保与人的担保并存", en: "Claims secured by both collateral and a surety", aliases: ["混合担保", "混合共同担保", "mixed security"] }
393: { zh: "担保物权消灭的情形", en: "Extinguishment of a security interest" }
394: { zh: "抵押权的定义", en: "Definition of a mortgage", aliases: ["抵押权", "抵押", "mortgage", "hypothec"] }
395: { zh: "可以抵押的财产", en: "Property that may be mortgaged" }
396: { zh: "生产设备、产品等的浮动抵押", en: "Floating mortgage of production equipment, materials and products", aliases: ["浮动抵押", "动产浮动抵押", "floating charge"] }
397: { zh: "建筑物与建设用地使用权一并抵押", en: "Buildings and construction land rights mortgaged together", aliases: ["房地一体抵押"] }
398: { zh: "乡镇村企业建设用地使用权的抵押", en: "Mortgage of township or village enterprises' construction land rights" }
399: { zh: "不得抵押的财产", en: "Property that may not be mortgaged" }
400: { zh: "抵押合同", en: "Mortgage contract" }
401: { zh: "预先约定抵押财产归债权人的效力", en: "Effect of agreeing in advance to forfeit mortgaged property", aliases: ["流押条款", "流押", "流抵", "pactum commissorium"] }
402: { zh: "不动产抵押权自登记时设立", en: "Mortgage on immovable property created on registration", aliases: ["不动产抵押登记", "抵押登记"] }
403: { zh: "动产抵押权的设立与登记对抗", en: "Creation and third-party effect of a mortgage on movables", aliases: ["动产抵押", "chattel mortgage"] }
404: { zh: "动产抵押不得对抗正常经营买受人", en: "Mortgaged movables bought in the ordinary course of business", aliases: ["正常经营买受人规则", "正常经营买受人", "buyer in ordinary course of business"] }
405: { zh: "抵押权与在先租赁的关系", en: "Mortgage of property already leased", aliases: ["抵押不破租赁"] }
406: { zh: "抵押财产的转让", en: "Transfer of mortgaged property", aliases: ["抵押物转让", "抵押权的追及效力", "带押过户"] }
407: { zh: "抵押权不得与债权分离", en: "No separation of a mortgage from its claim", aliases: ["抵押权的从属性"] }
408: { zh: "抵押财产价值减少时的救济", en: "Mortgagee's remedies for reduction in the property's value", aliases: ["抵押权的保全"] }
409: { zh: "抵押权及其顺位的放弃与变更", en: "Waiver or change of a mortgage or its priority" }
410: { zh: "抵押权的实现", en: "Enforcement of a mortgage" }
411: { zh: "浮动抵押财产的确定", en: "When property under a floating mortgage is ascertained", aliases: ["浮动抵押的结晶", "crystallisation"] }
412: { zh: "抵押财产被扣押后孳息的收取", en: "Collecting fruits and proceeds of seized mortgaged property" }
413: { zh: "抵押财产变价后的余额与不足", en: "Surplus or deficiency after realising mortgaged property" }
414: { zh: "数个抵押权的清偿顺序", en: "Order of payment among several mortgages", aliases: ["抵押权顺位", "重复抵押", "priority of mortgages"] }
415: { zh: "抵押权与质权并存的清偿顺序", en: "Order of payment between a mortgage and a pledge", aliases: ["抵押权与质权竞合"] }
416: { zh: "担保动产价款的抵押权优先受偿", en: "Priority of a mortgage securing a movable's purchase price", aliases: ["超级优先权", "价款优先权", "价款抵押权", "purchase-money security interest", "PMSI", "super-priority"] }
417: { zh: "建设用地使用权抵押后的新增建筑物", en: "Buildings added after a construction land right is mortgaged" }
418: { zh: "集体土地使用权抵押实现后的限制", en: "Restrictions after enforcing mortgages on collective land use rights" }
419: { zh: "抵押权的行使期间", en: "Period for exercising a mortgage", aliases: ["抵押权存续期间"] }
420: { zh: "最高额抵押权的定义", en: "Definition of a maximum mortgage for floating claims", aliases: ["最高额抵押", "最高额抵押权", "maximum amount mortgage"] }
421: { zh: "部分债权转让时的最高额抵押权", en: "Maximum mortgage where part of the claims is transferred" }
422: { zh: "最高额抵押内容的协议变更", en: "Changing a maximum mortgage by agreement" }
423: { zh: "最高额抵押所担保债权的确定", en: "When claims under a maximum mortgage are ascertained", aliases: ["最高额抵押的决算"] }
424: { zh: "最高额抵押适用一般抵押权的规定", en: "General mortgage rules applied to maximum mortgages" }
425: { zh: "动产质权的定义", en: "Definition of a pledge in movable property", aliases: ["动产质权", "动产质押", "质权", "pledge"] }
426: { zh: "不得出质的动产", en: "Movable property that may not be pledged" }
427: { zh: "质押合同", en: "Pledge contract" }
428: { zh: "预先约定质押财产归债权人的效力", en: "Effect of agreeing in advance to forfeit pledged property", aliases: ["流质条款", "流质", "流质契约", "pactum commissorium"] }
429: { zh: "质权自交付时设立", en: "Pledge created on delivery" }
430: { zh: "质权人收取孳息的权利", en: "Pledgee's right to collect fruits and proceeds" }
431: { zh: "擅自使用、处分质押财产的责任", en: "Liability for unauthorised use or disposal of pledged property" }
432: { zh: "质权人的保管义务", en: "Pledgee's duty to keep pledged property safe" }
433: { zh: "质押财产可能毁损或贬值时的救济", en: "Pledgee's remedies for threatened damage or loss of value", aliases: ["质权的保全"] }
434: { zh: "未经同意转质的责任", en: "Liability for repledging without consent", aliases: ["责任转质", "转质", "sub-pledge"] }
435: { zh: "质权的放弃", en: "Waiver of a pledge" }
436: { zh: "质押财产的返还与质权的实现", en: "Return of pledged property and enforcement of the pledge" }
437: { zh: "出质人请求及时行使质权", en: "Pledgor's request for timely enforcement of the pledge" }
438: { zh: "质押财产变价后的余额与不足", en: "Surplus or deficiency after realising pledged property" }
439: { zh: "最高额质权", en: "Maximum pledge for floating claims", aliases: ["最高额质押"] }
440: { zh: "可以出质的权利", en: "Rights that may be pledged", aliases: ["权利质权", "权利质押", "pledge of rights"] }
441: { zh: "票据、债券、仓单等质权的设立", en: "Creating pledges on bills, bonds, warehouse receipts and similar", aliases: ["有价证券质押", "票据质押", "仓单质押"] }
442: { zh: "出质票据等先于主债权到期", en: "Pledged instruments maturing before the principal claim" }
443: { zh: "以基金份额、股权出质", en: "Pledge on fund shares or equity", aliases: ["股权质押", "share pledge"] }
444: { zh: "以知识产权中的财产权出质", en: "Pledge on proprietary rights in intellectual property", aliases: ["知识产权质押"] }
445: { zh: "以应收账款出质", en: "Pledge on accounts receivable", aliases: ["应收账款质押", "receivables pledge"] }
446: { zh: "权利质权适用动产质权的规定", en: "Movable-property pledge rules applied to pledges on rights" }
447: { zh: "留置权的定义", en: "Definition of a lien", aliases: ["留置权", "lien", "right of retention", "possessory lien"] }
448: { zh: "留置财产与债权的关系", en: "Relationship between retained property and the claim", aliases: ["商事留置权", "商事留置", "commercial lien"] }
449: { zh: "不得留置的动产", en: "Movable property that may not be retained under lien" }
450: { zh: "可分物的留置限度", en: "Extent of a lien on divisible things" }
451: { zh: "留置权人的保管义务", en: "Lienholder's duty to keep retained property safe" }
452: { zh: "留置权人收取孳息的权利", en: "Lienholder's right to collect fruits and proceeds" }
453: { zh: "留置后的履行期限与留置权的实现", en: "Period for performance and enforcement of a lien" }
454: { zh: "债务人请求行使留置权", en: "Debtor's request for enforcement of the lien" }
455: { zh: "留置财产变价后的余额与不足", en: "Surplus or deficiency after realising retained property" }
456: { zh: "留置权优先于抵押权和质权", en: "Priority of a lien over mortgages and pledges" }
457: { zh: "留置权因丧失占有或另获担保消灭", en: "Lien extinguished by losing possession or accepting other security" }
458: { zh: "基于合同等产生的占有", en: "Possession based on a contractual or similar relationship", aliases: ["有权占有"] }
459: { zh: "恶意占有人使用致损的赔偿责任", en: "Mala fide possessor's liability for damage through use" }
460: { zh: "返还原物孳息与善意占有人的费用", en: "Returning property and fruits, and bona fide possessors' expenses" }
461: { zh: "占有物毁损、灭失时占有人的责任", en: "Possessor's liability for destruction, damage or loss" }
462: { zh: "占有的保护", en: "Protection of possession", aliases: ["占有保护请求权", "占有返还请求权", "possessory action"] }
