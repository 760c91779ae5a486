# Each document's subject, English titles, and the other names that lawyers give it.
# Model-written from the titles: unofficial, and not reviewed by a lawyer.

# In the Library's order. A knowledge point takes the subject whose `articles` hold the first Code
# article that it cites.
subjects:
  general: { zh: 总则, en: General part, articles: [[1, 204], [1259, 1260]] }
  property: { zh: 物权与土地, en: Property and land, articles: [[205, 385], [458, 462]] }
  security: { zh: 担保, en: Security, articles: [[386, 457], [681, 702]] }
  contract: { zh: 合同, en: Contracts, articles: [[463, 680], [703, 988]] }
  housing: { zh: 房地产与建设工程, en: Housing and construction }
  consumer: { zh: 消费者保护, en: Consumers }
  personality: { zh: 人格权与个人信息, en: Personality rights and data, articles: [[989, 1039]] }
  family: { zh: 婚姻家庭与继承, en: Family and succession, articles: [[1040, 1163]] }
  tort: { zh: 侵权责任, en: Torts, articles: [[1164, 1258]] }
  environment: { zh: 生态环境与资源, en: Environment and resources }
  business: { zh: 公司、保险与破产, en: 'Companies, insurance and bankruptcy' }
  labour: { zh: 劳动, en: Labour }
  foreign: { zh: 涉外, en: Foreign-related matters }
  procedure: { zh: 诉讼与执行, en: Procedure and enforcement }

# The cases of each subject, by number. Their English titles are in authority/cases.yaml.
cases:
  security: [53, 54, 57, 95, 120, 168, 249]
  contract: [1, 33, 51, 64, 68, 166, 167, 169, 189]
  housing: [65, 72, 73, 170, 171]
  personality: [29, 89, 99, 113, 143, 192, 265, 266]
  family: [50, 66, 228, 229]
  tort: [24, 83, 98, 140, 141, 142, 220, 222, 227, 264, 278]
  environment: [127, 128, 172, 175, 176, 205, 206, 207, 210, 213, 215, 257, 258, 259, 260, 261]
  business: [25, 52, 67, 74]
  foreign: [107, 108, 109, 111]
  procedure: [35, 149, 152, 153, 154, 156, 250, 256]

# `short` is the English name for lists and headers. `en` is the whole title, where that says more.
documents:
  cc-2020:
    subject: general
    short: Civil Code
    also: [中国民法典, PRC Civil Code, PRC CC, CC, CCC, Chinese Civil Code, Minfadian, Min Fa Dian]
  general-2022:
    subject: general
    short: General Part Interpretation
    en: Interpretation on the General Part of the Civil Code
    also: [总则解释, 总则编司法解释, 民法典总则解释]
  temporal-2020:
    subject: general
    short: Temporal Effect Provisions
    en: Provisions on the Temporal Effect of the Civil Code
    also: [民法典时间效力规定, 时间效力解释, 溯及力规定]
  property-1-2020:
    subject: property
    short: Real Rights Interpretation (I)
    en: Interpretation (I) on the Real Rights Book of the Civil Code
    also: [物权编解释, 物编解释一, Property Interpretation]
  security-2020:
    subject: security
    short: Security Interpretation
    en: Interpretation on the Security System of the Civil Code
    also: [民法典担保解释, 民法典担保制度解释, 担保制度司法解释, 新担保解释, 担保新解释, 担制解释, Interpretation on the Guarantee System of the Civil Code]
  contract-2023:
    subject: contract
    short: Contracts Interpretation
    en: Interpretation on the General Provisions of the Contracts Book of the Civil Code
    also: [合通解释, 合同通则解释, 合同编解释]
  family-1-2020:
    subject: family
    short: Marriage and Family Interpretation (I)
    en: Interpretation (I) on the Marriage and Family Book of the Civil Code
    also: [婚家编解释一, 婚家解释一, 婚姻家庭解释一, 婚姻编解释一, Family Interpretation (I)]
  family-2-2025:
    subject: family
    short: Marriage and Family Interpretation (II)
    en: Interpretation (II) on the Marriage and Family Book of the Civil Code
    also: [婚家编解释二, 婚家解释二, 婚姻家庭解释二, 婚姻编解释二, Family Interpretation (II)]
  succession-1-2020:
    subject: family
    short: Succession Interpretation (I)
    en: Interpretation (I) on the Succession Book of the Civil Code
    also: [继承编解释, 继承解释一]
  tort-1-2024:
    subject: tort
    short: Tort Liability Interpretation (I)
    en: Interpretation (I) on the Tort Liability Book of the Civil Code
    also: [侵权编解释一, 侵权编解释, 侵权责任编解释, 侵权解释一, Tort Interpretation]
  limitation-2020:
    subject: general
    short: Limitation Provisions
    en: Provisions on the Limitation of Actions in Civil Cases
    also: [诉讼时效制度规定, 诉讼时效若干规定]
  iou-reply-2020:
    subject: general
    short: Reply on Limitation for IOUs with No Due Date
    en: Reply on When Limitation Runs for an IOU Given after Default with No Repayment Date
    also: [欠款条批复, 欠条时效批复]
  condominium-2020:
    subject: property
    short: Condominium Interpretation
    en: Interpretation on Disputes over Ownership of a Building’s Units
    also: [区分所有权解释, 建筑物区分所有权纠纷解释, 区分所有解释]
  rural-land-disputes-2020:
    subject: property
    short: Rural Land Contracting Interpretation
    en: Interpretation on Disputes over Rural Land Contracting
    also: [农村土地承包纠纷解释, 土地承包解释, 土地承包纠纷解释]
  land-use-2020:
    subject: housing
    short: State Land Use Contracts Interpretation
    en: Interpretation on Disputes over Contracts for the Right to Use State-Owned Land
    also: [国有土地使用权解释, 国有土地使用权合同纠纷解释, 土地使用权合同解释]
  sales-2020:
    subject: contract
    short: Sales Contracts Interpretation
    en: Interpretation on Disputes over Sales Contracts
    also: [买卖解释, 买卖合同纠纷解释, Sales Interpretation]
  housing-sales-2020:
    subject: housing
    short: Housing Sales Interpretation
    en: Interpretation on Disputes over Contracts for the Sale of Commodity Housing
    also: [商品房解释, 商品房买卖解释, 商品房买卖合同纠纷解释]
  lending-2020:
    subject: contract
    short: Private Lending Provisions
    en: Provisions on Private Lending Cases
    also: [民间借贷司法解释, 民间借贷若干规定, 新民间借贷规定, 民贷规定]
  housing-lease-2020:
    subject: housing
    short: Housing Lease Interpretation
    en: Interpretation on Disputes over Urban Housing Lease Contracts
    also: [城镇房屋租赁合同解释, 城镇房屋租赁解释, 房屋租赁解释, 租赁合同解释]
  finance-lease-2020:
    subject: contract
    short: Finance Lease Interpretation
    en: Interpretation on Disputes over Contracts for Financing Lease
    also: [融资租赁解释, 融资租赁合同纠纷解释]
  construction-1-2020:
    subject: housing
    short: Construction Contracts Interpretation (I)
    en: Interpretation (I) on Disputes over Construction Contracts
    also: [新建工解释一, 建设工程解释一, 施工合同解释一, 建设工程施工合同解释一, 建工合同解释一, Construction Interpretation (I)]
  technology-2020:
    subject: contract
    short: Technology Contracts Interpretation
    en: Interpretation on Disputes over Technology Contracts
    also: [技术合同纠纷解释]
  property-services-2020:
    subject: housing
    short: Property Services Interpretation
    en: Interpretation on Disputes over Property Management Services
    also: [物业解释, 物业纠纷解释, 物业服务纠纷解释, 物业服务合同纠纷解释]
  travel-2020:
    subject: consumer
    short: Travel Disputes Provisions
    en: Provisions on Travel Disputes
    also: [旅游规定, 旅游纠纷若干规定]
  bank-card-2021:
    subject: consumer
    short: Bank Card Provisions
    en: Provisions on Civil Disputes over Bank Cards
    also: [银行卡纠纷规定, 银行卡民事纠纷规定]
  online-consumer-1-2022:
    subject: consumer
    short: Online Consumer Provisions (I)
    en: Provisions (I) on Online Consumer Disputes
    also: [网络消费规定, 网络消费纠纷规定一]
  pay-when-paid-reply-2024:
    subject: contract
    short: Reply on Pay-When-Paid Clauses
    en: Reply on the Validity of Pay-When-Paid Clauses between Large Enterprises and Small and Medium-Sized Enterprises
    also: [背靠背批复]
  prepaid-2025:
    subject: consumer
    short: Prepaid Consumption Interpretation
    en: Interpretation on Civil Disputes over Prepaid Consumption
    also: [预付消费解释, 预付卡解释, 预付式消费纠纷解释]
  online-personality-2020:
    subject: personality
    short: Online Personal Rights Provisions
    en: Provisions on Infringement of Personal Rights and Interests through Information Networks
    also: [信息网络侵害人身权益规定, 网络人身权益规定]
  face-recognition-2021:
    subject: personality
    short: Facial Recognition Provisions
    en: Provisions on Processing Personal Information by Facial Recognition
    also: [人脸识别若干规定]
  betrothal-gifts-2024:
    subject: family
    short: Betrothal Gifts Provisions
    en: Provisions on Disputes over Betrothal Gifts
    also: [彩礼纠纷规定, 涉彩礼纠纷规定, 彩礼新规, Bride Price Provisions]
  protection-order-2022:
    subject: family
    short: Protection Order Provisions
    en: Provisions on Personal Safety Protection Orders
    also: [保护令规定, 人身保护令规定]
  personal-injury-2022:
    subject: tort
    short: Personal Injury Interpretation
    en: Interpretation on Compensation for Personal Injury
    also: [人损解释, 人身损害解释, 人赔解释]
  mental-harm-2020:
    subject: tort
    short: Mental Distress Interpretation
    en: Interpretation on Compensation for Mental Distress in Tort
    also: [精损解释, 精神损害解释]
  road-traffic-2020:
    subject: tort
    short: Road Traffic Accidents Interpretation
    en: Interpretation on Compensation for Road Traffic Accidents
    also: [道交解释, 道交司法解释, 交通事故解释, 道路交通事故损害赔偿解释, 交通事故损害赔偿解释, Road Traffic Interpretation]
  medical-2020:
    subject: tort
    short: Medical Injury Interpretation
    en: Interpretation on Disputes over Liability for Medical Malpractice
    also: [医疗损害责任解释, 医疗损害责任纠纷解释, 医损解释]
  food-safety-1-2020:
    subject: consumer
    short: Food Safety Interpretation (I)
    en: Interpretation (I) on Civil Disputes over Food Safety
    also: [食安解释一, 食品安全民事纠纷解释一]
  foreign-related-2-2023:
    subject: foreign
    short: Choice of Law Interpretation (II)
    en: Interpretation (II) on the Law on Choice of Law for Foreign-Related Civil Relationships
    also: [法律适用法解释二, 涉外民事关系法律适用法解释二]
  environment-tort-2023:
    subject: environment
    short: Environmental Torts Interpretation
    en: Interpretation on Disputes over Liability for Ecological and Environmental Torts
    also: [生态环境侵权责任解释]
  environment-punitive-2022:
    subject: environment
    short: Environmental Punitive Damages Interpretation
    en: Interpretation on Punitive Damages for Ecological and Environmental Torts
    also: [环境惩罚性赔偿解释, 生态环境侵权惩罚性赔偿解释]
  food-drug-2021:
    subject: consumer
    short: Food and Drug Provisions
    en: Provisions on Food and Drug Disputes
    also: [食药规定, 食品药品纠纷规定]
  food-drug-punitive-2024:
    subject: consumer
    short: Food and Drug Punitive Damages Interpretation
    en: Interpretation on Disputes over Punitive Damages for Food and Drugs
    also: [食药惩罚性赔偿解释]
  railway-injury-2021:
    subject: tort
    short: Railway Injury Interpretation
    en: Interpretation on Compensation for Personal Injury in Railway Transport
    also: [铁路运输人身损害赔偿解释, 铁路人身损害赔偿解释]
  forest-2022:
    subject: environment
    short: Forest Resources Interpretation
    en: Interpretation on Civil Disputes over Forest Resources
    also: [森林资源民事纠纷解释]
  mining-2026:
    subject: environment
    short: Mineral Resources Interpretation
    en: Interpretation on Disputes over Mineral Resources
    also: [矿产资源纠纷解释]
  independent-guarantee-2020:
    subject: security
    short: Independent Guarantees Provisions
    en: Provisions on Disputes over Independent Guarantees
    also: [独立保函纠纷规定, 保函规定]
  notarisation-2020:
    subject: tort
    short: Notarisation Provisions
    en: Provisions on Civil Cases Involving Notarisation
    also: [公证活动规定]
  insurance-2-2020:
    subject: business
    short: Insurance Law Interpretation (II)
    en: Interpretation (II) on the Insurance Law
    also: [保险解释二]
  insurance-3-2020:
    subject: business
    short: Insurance Law Interpretation (III)
    en: Interpretation (III) on the Insurance Law
    also: [保险解释三]
  insurance-4-2020:
    subject: business
    short: Insurance Law Interpretation (IV)
    en: Interpretation (IV) on the Insurance Law
    also: [保险解释四]
  bankruptcy-2-2020:
    subject: business
    short: Bankruptcy Law Provisions (II)
    en: Provisions (II) on the Enterprise Bankruptcy Law
    also: [企业破产法解释二, 破产解释二]
  labour-1-2020:
    subject: labour
    short: Labour Disputes Interpretation (I)
    en: Interpretation (I) on Labour Dispute Cases
    also: [新劳动争议解释一, 劳动解释一, 劳争解释一]
  labour-2-2025:
    subject: labour
    short: Labour Disputes Interpretation (II)
    en: Interpretation (II) on Labour Dispute Cases
    also: [新劳动争议解释二, 劳动解释二, 劳争解释二]
  procedure-2022:
    subject: procedure
    short: Civil Procedure Law Interpretation
    en: Interpretation on the Civil Procedure Law
    also: [民诉解释, 民事诉讼法解释, CPL Interpretation]
  evidence-2019:
    subject: procedure
    short: Civil Evidence Provisions
    en: Provisions on Evidence in Civil Proceedings
    also: [证据规定, 新证据规定, 民诉证据规定, 民事诉讼证据规定, Evidence Provisions, Provisions on Evidence in Civil Procedure]
  enforcement-objection-2025:
    subject: procedure
    short: Enforcement Objection Interpretation
    en: Interpretation on Actions Objecting to Enforcement
    also: [执异之诉解释]
  enforcement-settlement-2020:
    subject: procedure
    short: Enforcement Settlement Provisions
    en: Provisions on Settlement in Enforcement
    also: [执行和解若干规定]
  foreign-related-law-2010:
    subject: foreign
    short: Law on Choice of Law
    en: Law on Choice of Law for Foreign-Related Civil Relationships
    also: [法律适用法, 涉外法律适用法, 涉外民事法律适用法, Law on the Application of Laws to Foreign-Related Civil Relations, Law on the Laws Applicable to Foreign-Related Civil Relations, Conflict of Laws Act, Conflicts Law]
  rural-land-law-2018:
    subject: property
    short: Rural Land Contracting Law
    also: [土地承包法, 农地承包法]
  personal-information-law-2021:
    subject: personality
    short: Personal Information Protection Law
    also: [个保法, 个信法, PIPL]
  realty-registration-2024:
    subject: property
    short: Immovable Property Registration Regulations
    en: Interim Regulations on the Registration of Immovable Property
    also: [不动产登记条例, Real Estate Registration Regulations]
  property-management-2018:
    subject: housing
    short: Property Management Regulations
    also: [物业条例, 物管条例]
  housing-rental-2025:
    subject: housing
    short: Housing Rental Regulations
  marriage-registration-2025:
    subject: family
    short: Marriage Registration Regulations
    also: [婚登条例]
  adoption-registration-2023:
    subject: family
    short: Adoption Registration Measures
    en: Measures for Registering the Adoption of Children by Chinese Citizens
  procedure-law-2023:
    subject: procedure
    short: Civil Procedure Law
    also: [民诉法, 民诉, CPL]
  consumer-law-2013:
    subject: consumer
    short: Consumer Protection Law
    en: Law on the Protection of Consumer Rights and Interests
    also: [消法, 消保法, 消费者保护法, Consumer Law]
  consumer-regulation-2024:
    subject: consumer
    short: Consumer Protection Regulations
    en: Regulations Implementing the Law on the Protection of Consumer Rights and Interests
    also: [消法实施条例, 消保法实施条例]
  product-quality-law-2018:
    subject: consumer
    short: Product Quality Law
    also: [质量法]
  food-safety-law-2025:
    subject: consumer
    short: Food Safety Law
    also: [食安法]
  e-commerce-law-2018:
    subject: consumer
    short: E-Commerce Law
    also: [电商法, Electronic Commerce Law]
  e-signature-law-2019:
    subject: contract
    short: Electronic Signature Law
    also: [E-Signature Law]
  tourism-law-2018:
    subject: consumer
    short: Tourism Law
  road-safety-law-2021:
    subject: tort
    short: Road Traffic Safety Law
    also: [道交法, 交通安全法, 道交安全法, 道路安全法]
  compulsory-insurance-2019:
    subject: tort
    short: Compulsory Motor Insurance Regulations
    en: Regulations on Compulsory Liability Insurance for Motor Vehicle Traffic Accidents
    also: [交强险条例]
  medical-disputes-2018:
    subject: tort
    short: Medical Disputes Regulations
    en: Regulations on Preventing and Handling Medical Disputes
    also: [医疗纠纷条例, 医纠条例]
  urban-realty-law-2019:
    subject: housing
    short: Urban Real Estate Administration Law
    also: [房地产管理法, 城市房地产法, 房地产法]
  land-law-2019:
    subject: property
    short: Land Administration Law
    also: [土管法, Land Management Law]
  rural-collective-law-2024:
    subject: property
    short: Rural Collective Economic Organisations Law
    also: [集体经济组织法]
  expropriation-2011:
    subject: property
    short: House Expropriation Regulations
    en: Regulations on the Expropriation of and Compensation for Houses on State-Owned Land
    also: [征补条例, 征收补偿条例, 房屋征收条例, 房屋征收与补偿条例]
  building-law-2019:
    subject: housing
    short: Construction Law
    also: [Building Law]
  bidding-law-2017:
    subject: housing
    short: Tendering and Bidding Law
    also: [招投标法, 招标法, Bidding Law]
  company-law-2023:
    subject: business
    short: Company Law
    also: [新公司法]
  partnership-law-2006:
    subject: business
    short: Partnership Enterprise Law
    also: [Partnership Law, Partnership Business Law]
  bankruptcy-law-2006:
    subject: business
    short: Enterprise Bankruptcy Law
    also: [破产法, Bankruptcy Law]
  insurance-law-2015:
    subject: business
    short: Insurance Law
  trust-law-2001:
    subject: business
    short: Trust Law
  labour-contract-law-2012:
    subject: labour
    short: Labour Contract Law
    also: [劳合法, Labor Contract Law, Employment Contract Law]
  domestic-violence-law-2015:
    subject: family
    short: Anti-Domestic Violence Law
    also: [反家暴法, Domestic Violence Law]
  minors-law-2024:
    subject: family
    short: Law on the Protection of Minors
    also: [未保法, Minors Protection Law]
  elderly-law-2018:
    subject: family
    short: Law on the Protection of the Elderly
    en: Law on the Protection of the Rights and Interests of the Elderly
    also: [老年法, 老年人保障法, 老年人权益法]
  women-law-2022:
    subject: family
    short: Law on the Protection of Women
    en: Law on the Protection of Women’s Rights and Interests
    also: [妇女法, 妇保法, 妇女权益法]
  minutes-2019:
    subject: contract
    short: Ninth Civil and Commercial Minutes
    en: Minutes of the National Courts’ Conference on Civil and Commercial Trials
    also: [九民, 第九次全国法院民商事审判工作会议纪要, Minutes of the Ninth National Conference on Civil and Commercial Trials, 九民会议纪要, 九民会纪要, 民商事审判会议纪要, 民商审判会议纪要, Jiumin Minutes, Ninth Minutes]
  general-principles-2009:
    subject: general
    short: General Principles of Civil Law
    also: [民通, GPCL, General Principles of the Civil Law]
  general-provisions-2017:
    subject: general
    short: General Provisions of Civil Law
    also: [General Provisions of the Civil Law, General Rules of the Civil Law]
  property-law-2007:
    subject: property
    short: Real Right Law
    also: [Property Law, Property Rights Law, Real Rights Law, Real Property Law]
  guarantee-law-1995:
    subject: security
    short: Security Law
    also: [Guarantee Law, Guaranty Law]
  contract-law-1999:
    subject: contract
    short: Contract Law
  marriage-law-2001:
    subject: family
    short: Marriage Law
  adoption-law-1998:
    subject: family
    short: Adoption Law
  succession-law-1985:
    subject: family
    short: Succession Law
    also: [Law of Succession, Inheritance Law]
  tort-law-2009:
    subject: tort
    short: Tort Liability Law
    also: [侵权法, Tort Law]
