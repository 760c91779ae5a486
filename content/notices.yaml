# Our own cautions. The app shows them apart from the official text.

documents:
  construction-1-2020:
    zh: 据报道，关于建设工程施工合同纠纷的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on construction contract disputes is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  road-traffic-2020:
    zh: 据报道，关于道路交通事故损害赔偿的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on compensation for road traffic accidents is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  environment-tort-2023: &environment
    zh: 据报道，生态环境法典自2026年8月15日起施行，本应用未收录。本解释早于该法典，引用前请核对有无修改。
    en: An Ecological and Environmental Code is reported to be in force from 15 August 2026. It is not included here, and this text is older; check for amendments before citing it.
  environment-punitive-2022: *environment
  forest-2022: *environment
  procedure-2022:
    zh: 本解释所引民事诉讼法条文序号为2024年以前的序号，与本应用收录的2023年修正文本不尽相同。
    en: This text cites the Civil Procedure Law by its numbering before 2024, which differs in part from the 2023 edition held here.
  minutes-2019:
    zh: 纪要不是司法解释，不能作为裁判依据援引；发布于民法典之前，部分内容可能已被取代。
    en: These minutes are not a judicial interpretation and may not be cited as a ground of judgment. They are older than the Code, and parts may be superseded.
  general-principles-2009: &repealed
    zh: 已废止（2021年1月1日，民法典第1260条）。此前的法律事实仍可能适用本法，见时间效力规定。
    en: Repealed (已废止) on 1 January 2021 by Article 1260 of the Code. It may still govern earlier facts; see the Temporal Effect Provisions.
    see: temporal-2020
  general-provisions-2017: *repealed
  property-law-2007: *repealed
  guarantee-law-1995: *repealed
  contract-law-1999: *repealed
  marriage-law-2001: *repealed
  adoption-law-1998: *repealed
  succession-law-1985: *repealed
  tort-law-2009: *repealed

# A notice on single articles, or on one `paragraph` of each. `repealed` goes into every copy of it.
provisions:
  - on: [labour-1-2020:32]
    paragraph: 1
    repealed: true
    zh: 第一款已废止：劳动争议解释（二）第二十一条，自2025年9月1日起。
    en: Paragraph 1 is repealed (已废止) from 1 September 2025, by Article 21 of the Labour Disputes Interpretation (II).
  - on: [lending-2020:5, lending-2020:6, lending-2020:7, lending-2020:8, lending-2020:12, procedure-2022:93]
    zh: 据报道，关于民事案件涉及刑事犯罪的法释〔2026〕19号自2026年9月22日起施行，本应用未收录。本条应结合该解释适用。
    en: 法释〔2026〕19号, on civil cases that involve crime, is reported to be in force from 22 September 2026. It is not included here; read this article with it.

  # Where another text that is held here provides otherwise.
  - on: [minutes-2019:1, minutes-2019:2]
    zh: 民法总则、民法通则和合同法已由民法典第1260条废止（2021年1月1日）。此前的法律事实如何适用法律，见时间效力规定。
    en: Article 1260 of the Code repealed the General Provisions, the General Principles and the Contract Law on 1 January 2021. For earlier facts, see the Temporal Effect Provisions.
  - on: [minutes-2019:6]
    zh: 公司法（2023年修订）第五十四条现另有规定：公司不能清偿到期债务的，公司或者已到期债权的债权人即有权要求股东提前缴纳出资，不以本条所列两种情形为限。
    en: Article 54 of the Company Law (2023) now provides otherwise. If the company cannot pay its due debts, it or a creditor whose claim is due may require early payment of contributions, not only in the two cases listed here.
  - on: [minutes-2019:14, minutes-2019:15, minutes-2019:16]
    zh: 本条所述为股东的清算责任。公司法（2023年修订）第二百三十二条现规定董事为公司清算义务人。
    en: This point concerns the liability of shareholders for failing to liquidate. Article 232 of the Company Law (2023) now places the duty to liquidate on the directors.
  - on: [minutes-2019:17, minutes-2019:20]
    zh: 担保制度解释第七条现规定：相对人非善意的，担保合同“对公司不发生效力”，而非本条所称的无效；公司的赔偿责任参照该解释第十七条。
    en: Under Article 7 of the Security Interpretation, where the creditor is not in good faith the contract is now ineffective against the company, rather than void. Article 17 of that text applies by analogy to the company’s liability to compensate.
  - on: [minutes-2019:18]
    zh: 担保制度解释第七条第三款现以对决议的“合理审查”认定善意，而本条一般限于形式审查；相对人应当知道决议系伪造、变造的，也不构成善意。
    en: Article 7, paragraph 3, of the Security Interpretation now looks to a reasonable examination of the resolution, where this point generally asks only for a formal one. A creditor who should have known that it was forged or altered is not in good faith either.
  - on: [minutes-2019:19]
    zh: 担保制度解释第八条现另有规定：未保留本条第（3）项（相互担保等）；第（2）项限于全资子公司；第（2）、（4）项的例外不适用于上市公司。
    en: Article 8 of the Security Interpretation now provides otherwise. It omits exception (3), confines (2) to wholly owned subsidiaries, and applies neither (2) nor (4) to listed companies.
  - on: [minutes-2019:30]
    zh: 合同编通则解释第十六条现列举违反强制性规定而合同不因此无效的情形，未沿用本条“效力性”与“管理性”强制性规定的区分。
    en: Article 16 of the Contracts Interpretation now lists when violating a mandatory provision does not void a contract. It does not use this point’s division into provisions on validity and administrative ones.
  - on: [minutes-2019:33]
    zh: 合同编通则解释第二十四条现另有规定：折价补偿以认定合同不成立、无效、被撤销或者确定不发生效力之日的市场价值或者以其他合理方式计算的价值为基准，而本条以约定价款为基础。
    en: Article 24 of the Contracts Interpretation now provides otherwise. Compensation for property that is not returned rests on its market value on the day the contract is found to have no effect, or on another reasonable valuation, where this point starts from the agreed price.
  - on: [minutes-2019:34]
    zh: 合同编通则解释第二十五条现规定了资金占用费的计算标准；资金占用费与标的物使用费依当事人的请求抵销，该条未规定返还原物前无须支付利息。
    en: Article 25 of the Contracts Interpretation now sets the rate of interest on a price to be returned, and offsets it against the charge for using the property at a party’s request. It does not say that no interest is due until the property is returned.
  - on: [minutes-2019:43]
    zh: 合同编通则解释第五十五条现另有规定：双方互负的债务于抵销通知到达对方时在同等数额内消灭，而本条溯及至抵销条件成就之时。
    en: Article 55 of the Contracts Interpretation now provides otherwise. The debts are extinguished, to an equal amount, when the notice of offset arrives, where this point goes back to when offset first became available.
  - on: [minutes-2019:45]
    zh: 合同编通则解释第二十八条现另规定：债权人可以请求对抵债财产拍卖、变卖、折价以实现债权；财产权利未转移至其名下的，不得优先受偿。
    en: Article 28 of the Contracts Interpretation now also lets the creditor have the property auctioned, sold or appraised to satisfy the claim, with no priority unless it was transferred into the creditor’s name.
  - on: [minutes-2019:48]
    zh: 民法典第580条第二款现规定了与本条不同的条件：非金钱债务有该条第一款所列不能请求履行的情形，致使不能实现合同目的的，法院或者仲裁机构可以根据当事人的请求终止合同权利义务关系。
    en: Article 580, paragraph 2, of the Code now sets different conditions. A court or arbitral body may end the contract at a party’s request where a non-monetary obligation falls within an exception in paragraph 1 and the contract’s purpose therefore cannot be achieved.
  - on: [minutes-2019:52]
    zh: 民间借贷规定（2020年修正）第十三条第一项现规定，套取金融机构贷款转贷的，合同无效，不再要求“高利”或者借款人事先知道或者应当知道。
    en: Under Article 13, item 1, of the Private Lending Provisions (2020), a contract to relend a loan obtained from a financial institution is now void without any requirement of high interest or of the borrower’s knowledge.
  - on: [minutes-2019:54]
    zh: 本条将独立性约定无效的担保按连带保证处理。民法典第686条第二款现规定，保证方式没有约定或者约定不明确的，按照一般保证承担责任；另见担保制度解释第二条。
    en: This point treats security whose independence clause is void as a joint and several suretyship. Under Article 686, paragraph 2, of the Code, a suretyship is now a general one if its form is not clearly agreed. See also Article 2 of the Security Interpretation.
  - on: [minutes-2019:56]
    zh: 担保制度解释第十三条现另允许两种情形下的分担：担保人约定承担连带共同担保，或者在同一份合同书上签字、盖章或者按指印。
    en: Article 13 of the Security Interpretation now also allows contribution where the providers agreed to give security jointly and severally, or signed, sealed or fingerprinted the same contract document.
  - on: [minutes-2019:58]
    zh: 担保制度解释第四十七条现另有规定：不动产登记簿的记载与抵押合同约定不一致的，根据登记簿确定被担保的债权范围，未保留本条按合同约定认定的情形。
    en: Article 47 of the Security Interpretation now provides otherwise. Where the register of immovable property and the mortgage contract differ, the register decides the scope of the secured claim. This point’s exception in favour of the contract is not repeated.
  - on: [minutes-2019:60]
    zh: 担保制度解释第四十六条现区分原因：抵押财产因不可归责于抵押人的原因灭失或者被征收等而不能登记的，抵押人仅在已获保险金、赔偿金或者补偿金等的范围内承担责任。
    en: Article 46 of the Security Interpretation now distinguishes by cause. If registration fails because the property is lost or expropriated for reasons not attributable to the mortgagor, the mortgagor is liable only up to any insurance money or compensation received.
  - on: [minutes-2019:64]
    zh: 民法典第416条和担保制度解释第五十七条现设有例外：担保动产价款的抵押权在交付后十日内登记的，优先于在先设立的浮动抵押权。
    en: Article 416 of the Code and Article 57 of the Security Interpretation now make an exception. A mortgage securing the price of movable property, if registered within ten days after delivery, ranks before an earlier floating charge.
  - on: [minutes-2019:89]
    zh: 担保制度解释第六十八条第三款现规定：回购对象自始不存在的，依照民法典第146条第二款，按照实际构成的法律关系处理。
    en: Under Article 68, paragraph 3, of the Security Interpretation, where the asset to be repurchased never existed, the court now decides according to the real legal relationship, under Article 146, paragraph 2, of the Code.
  - on: [minutes-2019:125]
    zh: 执行异议之诉解释第十一条现另有规定：所购商品房须用于满足家庭居住生活需要，未要求名下无其他住房；价款须在查封前付清，或者已按约支付部分且余款在一审法庭辩论终结前交付法院执行，而非支付过半即可。
    en: Article 11 of the Enforcement Objection Interpretation now provides otherwise. The home must meet the family’s housing needs, but need not be its only one. Paying over half is not enough, as any balance unpaid at seizure must be paid into court before argument closes at first instance.
  - on: [minutes-2019:126]
    zh: 商品房消费者排除抵押权执行的条件，现见执行异议之诉解释第十一条。依该解释第十三条，其他买受人交付执行法院的价款足以代为清偿相应主债权的，也可以排除。
    en: Article 11 of the Enforcement Objection Interpretation now sets the conditions on which a consumer homebuyer prevails over a mortgagee. Under its Article 13, another buyer may also prevail by paying into court enough of the price to discharge the corresponding principal claim.
  - on: [procedure-2022:66]
    zh: 担保制度解释第二十六条第一款的规定与本条不同：债权人未就主合同纠纷起诉或者申请仲裁，仅起诉一般保证人的，驳回起诉。引用前请一并核对。
    en: Article 26, paragraph 1, of the Security Interpretation differs from this article. It dismisses an action against a general surety alone if the creditor has not sued or sought arbitration on the principal contract. Read both before citing either.
  - on: [procedure-2022:530]
    zh: 民事诉讼法（2023年修正）第二百八十二条现规定了不同的条件：不再要求案件不适用中国法律、不涉及中国公民、法人或者其他组织的利益，而要求不涉及中国主权、安全或者社会公共利益。
    en: Article 282 of the Civil Procedure Law (2023) now sets different conditions. It does not require that Chinese law be inapplicable or that no Chinese citizen’s or organisation’s interests be involved, but that China’s sovereignty, security and public interest are not.
  - on: [procedure-2022:532]
    zh: 民事诉讼法（2023年修正）第二百八十三条现规定，涉外公告送达自发出公告之日起经过六十日即视为送达，而本条所述期间为三个月。
    en: Under Article 283 of the Civil Procedure Law (2023), service by public notice on a party with no domicile in China is now complete after sixty days, where this article says three months.
