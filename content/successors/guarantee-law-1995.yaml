# What became of each article of the Guarantee Law (1995) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { dropped: true }
2: { changed: [387, 388], zh: "不再封闭列举五种担保方式，担保合同还包括其他具有担保功能的合同。", en: "The closed list of five forms of security is gone, and other contracts with a security function are recognised." }
3: { same: [4, 5, 6, 7] }
4: { same: [387, 689] }
5: { changed: [388, 682], zh: "从属性的例外由“担保合同另有约定”改为“法律另有规定”。", en: "Only the law, no longer the parties’ agreement, can keep a security contract alive when the principal contract is void." }
6: { changed: [681], zh: "保证人承担责任的情形增加“发生当事人约定的情形”。", en: "The surety may now also be called on when an agreed event occurs." }
7: { dropped: true, zh: "民法典不再要求保证人具有代为清偿能力，只在第683条规定不得为保证人的主体。", en: "The Code does not require a surety to be able to pay; Article 683 says only who may not be one." }
8: { same: [683] }
9: { changed: [683], zh: "不得为保证人的主体改为以公益为目的的非营利法人、非法人组织。", en: "The bar now covers non-profit legal persons and unincorporated organisations with a public-welfare purpose." }
10: { dropped: true, zh: "公司分支机构对外担保见担保制度解释第11条。", en: "Security given by a company’s branch is dealt with in Article 11 of the Security Interpretation." }
11: { dropped: true }
12: { changed: [699], same: [700], zh: "未约定份额的，债权人可请求任一保证人在其保证范围内担责，不再规定保证人之间的连带责任和相互追偿。", en: "Without agreed shares the creditor may call on any surety within the scope of his suretyship, and joint and several liability and contribution among sureties are no longer stated." }
13: { changed: [685], zh: "仍须书面形式，但第三人单方书面保证、债权人接收且未提出异议的，合同也成立。", en: "Writing is still needed, but a one-sided written promise that the creditor receives without objection now also forms the contract." }
14: { changed: [690], zh: "最高额保证不再限于借款合同或者某项商品交易合同，并参照适用最高额抵押权的规定。", en: "A maximum-amount suretyship is no longer confined to loans or dealings in a given commodity, and follows the rules on maximum mortgages by analogy." }
15: { changed: [684], zh: "合同内容由“应当包括”改为“一般包括”，并删去补正的规定。", en: "The listed terms are now usual rather than required, and the clause on supplying omissions is removed." }
16: { same: [686] }
17: { changed: [687], zh: "先诉抗辩权的例外中，住所变更改为下落不明且无财产可供执行，破产不再要求中止执行，并新增债权人证明债务人财产不足或者丧失履行能力。", en: "Among the exceptions, a change of domicile becomes disappearance without enforceable property, bankruptcy needs no stay of enforcement, and proof that the debtor cannot pay is added." }
18: { changed: [688], zh: "债权人请求保证人担责的情形增加“发生当事人约定的情形”。", en: "The creditor may now also call on the surety when an agreed event occurs." }
19: { replaced: [686], zh: "保证方式没有约定或者约定不明的，由按连带责任保证改为按一般保证承担责任。", en: "The presumption is reversed: an unstated or unclear form is now a general suretyship, not one with joint and several liability." }
20: { same: [701] }
21: { same: [691] }
22: { changed: [696], zh: "债权转让未通知保证人的对其不发生效力，违反禁止转让的约定且未经其书面同意的，保证人对受让人不担责。", en: "An assignment now binds the surety only on notice, and he is not liable to the assignee if it breaches an agreed ban without his written consent." }
23: { changed: [697], zh: "增加债权人和保证人另有约定的例外，并明确第三人加入债务不影响保证责任。", en: "The creditor and surety may now agree otherwise, and a third person’s joining the debt expressly leaves the suretyship unaffected." }
24: { replaced: [695], zh: "未经书面同意变更主合同不再使保证人全部免责：减轻债务的仍担责，加重的对加重部分不担责，变更履行期限不影响保证期间。", en: "A change made without written consent no longer discharges the surety: he answers for a reduced debt but not for an increase, and a new due date leaves the term of suretyship unaffected." }
25: { changed: [692, 694], same: [693], zh: "六个月也适用于约定不明等情形，保证期间不再中断，债权人按期起诉或者申请仲裁的，自先诉抗辩权消灭之日起算保证债务的诉讼时效。", en: "The six months also apply where the agreement is unclear, and the term is no longer interrupted: after a timely suit or arbitration, limitation runs from when the surety loses the right to refuse." }
26: { changed: [692], same: [693], zh: "六个月的保证期间也适用于约定不明，以及约定的期间早于主债务履行期限或者与其同时届满的情形。", en: "The six months now also apply where the agreed term is unclear, or ends before or with the period for the principal obligation." }
27: { replaced: [690], zh: "不再规定保证人可随时通知终止，最高额保证改为参照适用最高额抵押权的规定。", en: "The surety’s right to end the contract by notice at any time is gone; the rules on maximum mortgages apply by analogy." }
28: { replaced: [392], changed: [409, 435], zh: "不再一律物的担保优先：先依约定，无约定时债务人自己的物保优先、第三人的物保由债权人选择，保证人因弃权免责限于债务人自己提供的抵押、质押。", en: "Real security no longer always comes first: agreement governs, then the debtor’s own collateral goes first while a third person’s leaves the creditor a choice, and waiver releases the surety only as to the debtor’s own mortgage or pledge." }
29: { dropped: true, zh: "公司分支机构擅自对外担保的后果见担保制度解释第11条。", en: "Unauthorised security given by a company’s branch is dealt with in Article 11 of the Security Interpretation." }
30: { replaced: [154, 148, 149, 150], zh: "不再专门规定保证人免责，改依一般规则：恶意串通的无效，受欺诈、胁迫的可以请求撤销。", en: "The surety’s special exemption gives way to the general rules: malicious collusion makes the act void, and fraud or duress makes it revocable." }
31: { changed: [700], zh: "追偿以承担保证责任的范围为限并可另行约定，保证人还享有债权人对债务人的权利，但不得损害债权人利益。", en: "Recourse is limited to what the surety bore and subject to agreement, and he now also takes over the creditor’s rights, without prejudice to the creditor." }
32: { dropped: true, zh: "保证人以将来求偿权申报债权见《企业破产法》第51条。", en: "A surety’s filing of a future right of recourse is in Article 51 of the Enterprise Bankruptcy Law." }
33: { changed: [394], zh: "实现抵押权的情形在不履行到期债务之外，增加当事人约定的情形。", en: "The mortgage may now be enforced on an agreed event as well as on default." }
34: { changed: [395, 342], zh: "可抵押财产由“依法可以抵押”扩为法律、行政法规未禁止抵押的财产，增列海域使用权、原材料、产品和在建的建筑物等，承包的荒地改以土地经营权抵押。", en: "Anything that laws and administrative regulations do not forbid may now be mortgaged, with sea-area rights, materials, products and things under construction listed, and contracted wasteland is mortgaged through the right to management of land." }
35: { dropped: true, zh: "民法典不再限制担保的债权超出抵押物价值，数个抵押权的清偿顺序见第414条。", en: "The Code does not cap the secured claim at the property’s value; Article 414 ranks several mortgages." }
36: { changed: [397], same: [398], zh: "房地一并抵押不再区分土地使用权的取得方式，未一并抵押的视为一并抵押。", en: "Buildings and land are mortgaged together however the land right was obtained, and whichever is left out is deemed included." }
37: { changed: [399], zh: "禁止抵押的列举中删去耕地，集体土地的例外改为法律规定可以抵押的情形，公益设施的主体改为为公益目的成立的非营利法人。", en: "Farmland is no longer listed, collective land may be mortgaged wherever the law allows, and the bar on public-welfare facilities covers non-profit legal persons formed for public welfare." }
38: { same: [400] }
39: { changed: [400], zh: "合同内容由“应当包括”改为“一般包括”，对抵押财产的描述简化为名称、数量等情况。", en: "The listed terms are now usual rather than required, and the property need be described only by name, quantity and the like." }
40: { changed: [401], zh: "不再禁止约定抵押财产归债权人所有，改为有此约定的只能依法就抵押财产优先受偿。", en: "A clause forfeiting the property to the creditor is no longer prohibited, but gives only priority of payment from the property." }
41: { changed: [402], replaced: [403, 215], zh: "登记不再是抵押合同的生效条件：不动产抵押权自登记时设立，动产抵押权自合同生效时设立、登记后可对抗善意第三人。", en: "Registration no longer makes the contract effective: it creates a mortgage of immovables, while one of movables arises with the contract and needs registration only against bona fide third persons." }
42: { replaced: [210], zh: "不再按财产种类指定登记部门，不动产实行统一登记，由所在地登记机构办理。", en: "Registries are no longer assigned by kind of property; immovables are registered under a unified system where they lie." }
43: { changed: [403], zh: "未登记不得对抗的第三人限于善意第三人，规则适用于一切动产抵押，不再由公证部门登记。", en: "An unregistered mortgage now fails only against bona fide third persons, the rule covers all movables, and notary offices are no longer named as registry." }
44: { replaced: [211], zh: "不再列明抵押登记的文件，不动产登记按登记事项提供权属证明等必要材料。", en: "The list of documents gives way, for immovables, to a general duty to supply proof of title and other necessary materials." }
45: { changed: [218], zh: "查询、复制的规定限于不动产登记资料，申请人限于权利人和利害关系人。", en: "The right to consult and copy is stated only for registers of immovables, and only for right holders and interested persons." }
46: { same: [389] }
47: { changed: [412], zh: "因发生当事人约定的实现抵押权的情形而被扣押的，抵押权人也有权收取孳息。", en: "The mortgagee may now also collect the proceeds where the seizure follows an agreed enforcement event." }
48: { changed: [405], zh: "删去书面告知承租人的义务，原租赁不受影响须在抵押权设立前已经出租并转移占有。", en: "Written notice to the lessee is no longer required, and the lease prevails only if possession passed before the mortgage was created." }
49: { replaced: [406], zh: "除另有约定外抵押财产可以转让且抵押权不受影响，未通知不再导致转让无效，抵押权人能证明可能损害抵押权的才可请求提前清偿或者提存。", en: "Unless otherwise agreed the property may be transferred subject to the mortgage, lack of notice no longer voids the transfer, and early payment or escrow may be demanded only on proof of possible harm." }
50: { same: [407] }
51: { changed: [408], zh: "新增抵押人不恢复价值也不提供担保时请求提前清偿的权利，删去抵押人无过错时只在所得赔偿范围内担保的规定。", en: "The mortgagee may now demand early payment if value is neither restored nor secured, and the limit for a mortgagor not at fault is removed." }
52: { same: [393, 559] }
53: { changed: [410], same: [413], zh: "协议不成的由提起诉讼改为可直接请求法院拍卖、变卖，增加约定的实现情形和其他债权人撤销协议的权利。", en: "Failing agreement the mortgagee may ask the court to auction or sell instead of suing, agreed events also allow enforcement, and other creditors may have a harmful agreement revoked." }
54: { changed: [414], zh: "未登记的抵押权由按合同生效先后清偿改为按债权比例清偿，并删去登记顺序相同的规则。", en: "Unregistered mortgages now share pro rata instead of ranking by contract date, and the rule for equal registration rank is removed." }
55: { changed: [417, 418], zh: "新增建筑物由“可以”一同拍卖改为“应当”一并处分，不得改变土地性质和用途的限制扩及一切集体土地使用权的抵押。", en: "New buildings must, rather than may, be disposed of with the land, and the bar on changing ownership or use covers every mortgage of collective land rights." }
56: { dropped: true, zh: "划拨土地拍卖价款先缴出让金的规则见《城市房地产管理法》第51条和担保制度解释第50条。", en: "Paying the grant fee first from the proceeds of allocated land is in Article 51 of the Urban Real Estate Administration Law and Article 50 of the Security Interpretation." }
57: { same: [392] }
58: { changed: [390], zh: "优先受偿的代位物由灭失的赔偿金扩及毁损、灭失或者被征收所得的保险金、赔偿金、补偿金，不再明文规定抵押权因灭失而消灭。", en: "Priority extends to insurance money, damages and compensation for damage, loss or expropriation, and extinction of the mortgage on loss is no longer stated." }
59: { changed: [420], zh: "新增：设立前已存在的债权经当事人同意可以转入担保范围。", en: "Claims that predate the mortgage may now be brought within it by consent." }
60: { replaced: [420], zh: "最高额抵押不再限于借款合同和某项商品的连续交易，可担保一定期间内连续发生的债权。", en: "A maximum mortgage is no longer confined to loans and continuing dealings in a commodity, and may secure any claims arising consecutively in a period." }
61: { replaced: [421], zh: "主债权不再禁止转让，债权确定前部分债权转让的，除另有约定外最高额抵押权不随之转让。", en: "The claims may now be assigned, but unless otherwise agreed the mortgage does not follow a part assigned before they are ascertained." }
62: { same: [424] }
63: { changed: [425], zh: "实现质权的情形在不履行到期债务之外，增加当事人约定的情形。", en: "The pledge may now be enforced on an agreed event as well as on default." }
64: { same: [427], changed: [429], zh: "交付由质押合同的生效条件改为质权的设立条件。", en: "Delivery now creates the pledge, rather than making the contract effective." }
65: { changed: [427], zh: "合同内容由“应当包括”改为“一般包括”，简化对质押财产的描述，并增加交付方式。", en: "The listed terms are now usual rather than required, the description of the property is simplified, and the mode of delivery is added." }
66: { changed: [428], zh: "不再禁止约定质押财产归债权人所有，改为有此约定的只能依法就质押财产优先受偿。", en: "A clause forfeiting the pledged property to the creditor is no longer prohibited, but gives only priority of payment from the property." }
67: { same: [389] }
68: { same: [430] }
69: { same: [432] }
70: { changed: [433], zh: "增加毁损或者价值减少须因不可归责于质权人的事由这一条件。", en: "The risk of damage or loss of value must now arise from a cause not attributable to the pledgee." }
71: { changed: [436], same: [438], zh: "实现质权的情形在债务到期未受清偿之外，增加当事人约定的情形。", en: "The pledge may now be enforced on an agreed event as well as on non-payment when due." }
72: { same: [392] }
73: { changed: [390], zh: "优先受偿的代位物由灭失的赔偿金扩及毁损、灭失或者被征收所得的保险金、赔偿金、补偿金，不再明文规定质权因灭失而消灭。", en: "Priority extends to insurance money, damages and compensation for damage, loss or expropriation, and extinction of the pledge on loss is no longer stated." }
74: { same: [393, 559] }
75: { changed: [440], zh: "增列基金份额以及现有的和将有的应收账款，其他权利须为法律、行政法规规定可以出质的财产权利。", en: "Fund shares and existing and future accounts receivable are added, and other rights must be proprietary rights that laws or administrative regulations allow to be pledged." }
76: { changed: [441], zh: "交付权利凭证由合同的生效条件改为质权的设立条件，没有权利凭证的自出质登记时设立。", en: "Delivering the certificate now creates the pledge rather than making the contract effective, and registration does so where there is no certificate." }
77: { same: [442] }
78: { changed: [443], zh: "各类股权的质权均自办理出质登记时设立，不再以登记或者记载于股东名册作为合同的生效条件。", en: "A pledge of any equity is now created by registration, and the contract’s effect no longer depends on registration or entry in the register of shareholders." }
79: { changed: [444], zh: "登记由质押合同的生效条件改为质权的设立条件。", en: "Registration now creates the pledge, rather than making the contract effective." }
80: { same: [444] }
81: { same: [446] }
82: { changed: [447], zh: "可留置的动产由按照合同约定占有的扩为合法占有的债务人动产。", en: "A lien may now be taken over any of the debtor’s movables lawfully possessed, not only those held under a contract." }
83: { same: [389] }
84: { replaced: [447, 448], same: [449], zh: "留置权不再限于保管、运输、加工承揽等合同，改为要求动产与债权属于同一法律关系，企业之间留置的除外。", en: "Liens are no longer confined to custody, transport, work and other specified contracts; the movable must belong to the same legal relationship as the claim, except between enterprises." }
85: { same: [450] }
86: { same: [451] }
87: { changed: [453], same: [455], zh: "约定的履行期限不再有两个月的下限，未约定的改为六十日以上，鲜活易腐等不易保管的动产除外。", en: "An agreed grace period no longer has a two-month minimum, and the default is at least 60 days, except for perishables and other things hard to keep." }
88: { changed: [457], same: [393], zh: "留置权消灭的事由增加丧失对留置财产的占有。", en: "Loss of possession is added as a ground on which a lien ends." }
89: { changed: [587], same: [586], zh: "定金罚则适用于不履行或者履行不符合约定，且须致使不能实现合同目的。", en: "Earnest money is forfeited or repaid double for non-performance or non-conforming performance only where that defeats the contract’s purpose." }
90: { changed: [586], zh: "不再要求书面形式和约定交付期限，实际交付由生效条件改为成立条件。", en: "Writing and an agreed delivery date are no longer required, and delivery now forms the contract rather than making it effective." }
91: { changed: [586], zh: "明确超过百分之二十的部分不产生定金效力，实际交付数额与约定不同的视为变更约定。", en: "Any excess over 20 per cent now expressly has no effect as earnest money, and delivering a different sum varies the agreed amount." }
92: { dropped: true, zh: "民法典第115条只规定物包括不动产和动产，未对二者下定义。", en: "Article 115 of the Code divides things into immovable and movable property without defining either." }
93: { changed: [685], zh: "民法典只就保证合同规定可以是单独的书面合同或者主合同中的条款。", en: "The Code states the choice of a separate written contract or a clause in the principal contract only for suretyship." }
94: { same: [410, 436, 453] }
95: { same: [11] }
96: { dropped: true }
