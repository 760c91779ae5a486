# A heading for each provision of security-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "适用范围", en: "Disputes covered", none: scope }
2: { zh: "担保独立性约定的效力", en: "Clauses making security independent of the principal contract", code: [388, 682] }
3: { zh: "担保责任超出主债务范围", en: "Security liability that exceeds the debtor’s own", code: [389, 691, 700] }
4: { zh: "登记在受托人名下的担保物权", en: "Security interests registered in a trustee’s or agent’s name", code: [386] }
5: { zh: "机关法人、居委会、村委会提供担保", en: "Security from State organs and residents’ or villagers’ committees", code: [683] }
6: { zh: "学校、医院、养老机构等提供担保", en: "Security from schools, hospitals and care homes", code: [683, 399] }
7: { zh: "法定代表人越权担保", en: "Security given by a legal representative beyond authority", code: [504, 61] }
8: { zh: "无须公司决议的担保", en: "When a company’s security binds it without a resolution", code: [504] }
9: { zh: "上市公司对外担保与公开披露", en: "Listed companies’ security and public disclosure", code: [504] }
10: { zh: "一人公司为其股东提供担保", en: "A one-person company’s security for its shareholder", code: [504, 83] }
11: { zh: "分支机构对外担保", en: "Security given by a branch", code: [74] }
12: { zh: "以公司名义加入债务", en: "Joining in a debt in a company’s name", code: [552, 504] }
13: { zh: "共同担保人之间的追偿", en: "Contribution among several security providers", code: [699, 700, 392] }
14: { zh: "担保人受让债权", en: "A security provider who buys the claim", code: [700, 699] }
15: { zh: "最高债权额的范围", en: "What the maximum amount of secured claims includes", code: [420, 690, 439] }
16: { zh: "借新还旧的担保责任", en: "Security where a new loan repays an old one", code: [695, 393] }
17: { zh: "担保合同无效的赔偿责任", en: "Compensation where a security contract is void", code: [388, 682] }
18: { zh: "担保人向债务人追偿", en: "Security provider’s recourse against the debtor", code: [700, 392] }
19: { zh: "担保合同无效时的反担保", en: "Counter-security where the security contract is void", code: [387, 689] }
20: { zh: "第三人物保适用保证合同的规定", en: "Suretyship rules applied to a third person’s collateral", code: [695, 696, 697, 699, 700, 701, 702] }
21: { zh: "担保纠纷的主管与管辖", en: "Arbitration and jurisdiction in security disputes", none: procedure }
22: { zh: "债务人破产后担保债务停止计息", en: "Interest on secured liability stops on the debtor’s bankruptcy", code: [691, 389] }
23: { zh: "债务人破产时的担保责任与追偿", en: "Security liability and recourse in the debtor’s bankruptcy", code: [700] }
24: { zh: "债权人未申报破产债权又未通知担保人", en: "Creditor who neither files in bankruptcy nor gives notice", code: [700] }
25: { zh: "一般保证与连带责任保证的识别", en: "Telling general suretyship from joint and several suretyship", code: [686, 687, 688] }
26: { zh: "对一般保证人的起诉、判决与保全", en: "Suing a general surety and preserving the surety’s property", code: [687] }
27: { zh: "保证期间内申请执行公证债权文书", en: "Enforcing a notarised debt within the term of suretyship", code: [693] }
28: { zh: "一般保证债务诉讼时效的起算", en: "When limitation starts against a general surety", code: [694, 687] }
29: { zh: "保证期间内仅向部分保证人行使权利", en: "Claiming against only some sureties within the term", code: [693, 699] }
30: { zh: "最高额保证的保证期间", en: "Term of a maximum-amount suretyship", code: [690, 692, 423] }
31: { zh: "撤诉或撤回仲裁与保证期间", en: "Withdrawn proceedings and the term of suretyship", code: [693] }
32: { zh: "保证至本息还清时止视为约定不明", en: "Suretyship stated to last until the debt is repaid", code: [692] }
33: { zh: "保证合同无效时的保证期间", en: "Term of suretyship where the contract is void", code: [693, 682] }
34: { zh: "保证期间的审查与届满后签收通知", en: "Court’s review of the term; notices signed after expiry", code: [693, 692] }
35: { zh: "为已过诉讼时效的债务提供保证", en: "Suretyship for a time-barred debt", code: [701, 192, 700] }
36: { zh: "差额补足等增信措施的性质", en: "Credit enhancements: suretyship, joining the debt or neither", code: [552, 681, 685] }
37: { zh: "以权属不明或被查封等财产抵押", en: "Mortgaging disputed, seized or supervised property", code: [399, 311] }
38: { zh: "担保物权及于担保财产的全部", en: "A security interest covers all the collateral, even when divided", code: [386, 450] }
39: { zh: "主债权债务分割或部分转让时的担保", en: "Security where the claim or debt is divided", code: [407, 391, 547] }
40: { zh: "抵押权对从物的效力", en: "Whether a mortgage reaches accessories", code: [320] }
41: { zh: "抵押权对添附物的效力", en: "Mortgaged property that is processed, attached or mixed", code: [322, 390] }
42: { zh: "抵押权对保险金、赔偿金等的效力", en: "Mortgagee’s priority in insurance money and compensation", code: [390] }
43: { zh: "禁止或限制转让抵押财产的约定", en: "Agreements restricting the transfer of mortgaged property", code: [406] }
44: { zh: "主债权时效届满对担保物权的影响", en: "Security interests after the principal claim is time-barred", code: [419, 437, 454] }
45: { zh: "担保物权的自行变价与实现程序", en: "Private sale of collateral, and procedure for enforcement", code: [410, 436] }
46: { zh: "不动产抵押未办理登记的责任", en: "Liability where a mortgage of immovables is not registered", code: [402, 215] }
47: { zh: "登记簿与抵押合同不一致", en: "Where the register and the mortgage contract differ", code: [216, 402, 389] }
48: { zh: "登记机构过错致不能办理抵押登记", en: "Registration authority’s fault that prevents registering a mortgage", code: [222] }
49: { zh: "违法建筑物与抵押合同的效力", en: "Unlawful buildings and the validity of a mortgage contract", code: [399, 397] }
50: { zh: "划拨建设用地及其上建筑物的抵押", en: "Mortgaging allocated land or the buildings on it", code: [395, 397] }
51: { zh: "房地抵押与在建建筑物抵押的效力范围", en: "Reach of mortgages on land and unfinished buildings", code: [397, 417, 414] }
52: { zh: "抵押预告登记的效力", en: "Effect of a priority notice of mortgage", code: [221, 402] }
53: { zh: "担保财产的概括描述", en: "General descriptions of collateral", code: [400, 427] }
54: { zh: "未登记动产抵押权的效力", en: "Effect of an unregistered mortgage on movable property", code: [403, 405] }
55: { zh: "第三方监管下的动产质押", en: "Pledge of goods held by a supervisor", code: [429] }
56: { zh: "正常经营活动中的买受人", en: "Buyers in the ordinary course of business", code: [404] }
57: { zh: "价款优先权", en: "Priority of security for the purchase price", code: [416, 396] }
58: { zh: "汇票质权的设立", en: "Creating a pledge of a bill of exchange", code: [441] }
59: { zh: "仓单质权的设立与受偿顺序", en: "Creating and ranking pledges of warehouse receipts", code: [441, 910] }
60: { zh: "跟单信用证下的提单担保", en: "Bills of lading as security under documentary credits", code: [441, 440] }
61: { zh: "现有及将有应收账款的质押", en: "Pledges of existing and future accounts receivable", code: [445, 440] }
62: { zh: "留置第三人财产与企业间留置", en: "Liens over third persons’ property and between enterprises", code: [447, 448] }
63: { zh: "以法律未规定的财产权利担保", en: "Security over rights that legislation does not list", code: [388, 116, 440] }
64: { zh: "所有权保留中取回权的实现", en: "Enforcing a seller’s retained ownership", code: [642, 643] }
65: { zh: "融资租赁欠租的救济与租赁物价值", en: "Remedies for unpaid financing-lease rent; valuing the leased object", code: [752, 758] }
66: { zh: "保理的权利顺位与有追索权保理", en: "Priority in receivables, and factoring with recourse", code: [768, 766] }
67: { zh: "所有权未登记不得对抗的善意第三人", en: "Third persons protected against unregistered retained ownership", code: [641, 745] }
68: { zh: "让与担保", en: "Transfer of title as security", code: [388, 401, 428, 146] }
69: { zh: "股权让与担保中债权人的出资责任", en: "Creditor holding shares as security and unpaid capital", code: [388] }
70: { zh: "保证金账户的优先受偿", en: "Priority in money held in a security deposit account", code: [425, 429] }
71: { zh: "施行日期", en: "Commencement", none: commencement }
