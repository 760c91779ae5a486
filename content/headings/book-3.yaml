# Headings and aliases for Book Three (articles 463 to 988).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
463: { zh: "合同编的调整范围", en: "Scope of the Book on contracts" }
464: { zh: "合同的定义与身份关系协议", en: "Definition of contract; agreements on personal status", aliases: ["合同的定义", "身份关系协议", "definition of contract"] }
465: { zh: "合同的法律保护与约束力", en: "Legal protection and binding force of contracts", aliases: ["合同相对性", "合同的相对性", "privity of contract", "pacta sunt servanda"] }
466: { zh: "合同条款的解释", en: "Interpretation of contract clauses", aliases: ["合同解释", "contract interpretation"] }
467: { zh: "无名合同与特定涉外合同的法律适用", en: "Law governing innominate and certain Sino-foreign contracts", aliases: ["无名合同", "非典型合同", "innominate contract"] }
468: { zh: "非合同之债的法律适用", en: "Rules governing non-contractual obligations" }
469: { zh: "合同的形式", en: "Form of contracts", aliases: ["书面形式", "written form"] }
470: { zh: "合同的一般条款与示范文本", en: "Usual contract clauses and model contracts" }
471: { zh: "订立合同的方式", en: "Means of concluding a contract", aliases: ["offer and acceptance"] }
472: { zh: "要约的定义与条件", en: "Definition and requirements of an offer", aliases: ["要约", "发盘", "offer"] }
473: { zh: "要约邀请", en: "Invitation to offer", aliases: ["要约引诱", "invitation to treat"] }
474: { zh: "要约的生效时间", en: "When an offer becomes effective" }
475: { zh: "要约的撤回", en: "Withdrawal of an offer" }
476: { zh: "要约的撤销及其例外", en: "Revocation of an offer and its exceptions", aliases: ["不可撤销的要约", "irrevocable offer", "firm offer"] }
477: { zh: "撤销要约的时间要求", en: "Time for revoking an offer" }
478: { zh: "要约失效的情形", en: "When an offer becomes invalid", aliases: ["要约失效", "lapse of offer"] }
479: { zh: "承诺的定义", en: "Definition of acceptance", aliases: ["承诺", "acceptance"] }
480: { zh: "承诺的方式", en: "Means of acceptance" }
481: { zh: "承诺的期限", en: "Time limit for acceptance" }
482: { zh: "承诺期限的起算", en: "When the time limit for acceptance starts" }
483: { zh: "合同成立的时间", en: "Time of contract formation", aliases: ["合同成立"] }
484: { zh: "承诺的生效时间", en: "When an acceptance becomes effective", aliases: ["意思实现", "acceptance by conduct"] }
485: { zh: "承诺的撤回", en: "Withdrawal of an acceptance" }
486: { zh: "逾期承诺", en: "Late acceptance", aliases: ["迟发的承诺", "承诺迟延"] }
487: { zh: "按期发出但迟到的承诺", en: "Acceptance sent in time but arriving late", aliases: ["承诺迟到"] }
488: { zh: "承诺对要约的实质性变更", en: "Acceptance that materially alters the offer", aliases: ["反要约", "镜像规则", "counter-offer", "mirror image rule"] }
489: { zh: "承诺对要约的非实质性变更", en: "Acceptance with non-material alterations" }
490: { zh: "书面合同的成立与履行补正", en: "Formation of written contracts by signing or performance", aliases: ["履行治愈"] }
491: { zh: "确认书与网络订单的合同成立时间", en: "Formation by confirmation letter or online order", aliases: ["电子合同的成立"] }
492: { zh: "合同成立的地点", en: "Place of contract formation" }
493: { zh: "合同书形式合同的成立地点", en: "Place of formation of a signed written agreement", aliases: ["合同签订地"] }
494: { zh: "国家任务合同与强制缔约", en: "State orders and duties to contract", aliases: ["强制缔约", "强制要约", "强制承诺", "compulsory contracting"] }
495: { zh: "预约合同", en: "Preliminary contracts", aliases: ["预约", "认购书", "agreement to contract", "pre-contract"] }
496: { zh: "格式条款及提示说明义务", en: "Standard clauses and duties to highlight and explain", aliases: ["格式条款", "格式合同", "standard terms", "standard form contract"] }
497: { zh: "格式条款无效的情形", en: "When standard clauses are void", aliases: ["霸王条款", "unfair contract terms"] }
498: { zh: "格式条款的解释", en: "Interpretation of standard clauses", aliases: ["不利解释规则", "contra proferentem"] }
499: { zh: "悬赏广告", en: "Public promise of a reward", aliases: ["reward advertisement"] }
500: { zh: "缔约过失责任", en: "Liability for fault in concluding a contract", aliases: ["缔约过失", "先合同义务", "culpa in contrahendo", "pre-contractual liability"] }
501: { zh: "缔约中的保密义务", en: "Confidentiality in concluding a contract" }
502: { zh: "合同的生效与批准手续", en: "When contracts take effect; approval procedures", aliases: ["合同生效", "报批义务", "未生效合同"] }
503: { zh: "以履行或受领追认无权代理合同", en: "Ratifying an unauthorised contract by giving or accepting performance", aliases: ["默示追认", "implied ratification"] }
504: { zh: "越权代表订立的合同", en: "Contracts concluded by a representative ultra vires", aliases: ["表见代表", "越权代表"] }
505: { zh: "超越经营范围订立的合同", en: "Contracts beyond the scope of business" }
506: { zh: "无效的免责条款", en: "Void exculpatory clauses", aliases: ["免责条款", "exemption clause", "exclusion clause"] }
507: { zh: "争议解决条款的独立性", en: "Independence of dispute resolution clauses", aliases: ["separability"] }
508: { zh: "合同效力适用总则编的规定", en: "Book One rules on validity apply to contracts" }
509: { zh: "合同履行的原则", en: "Principles of performance", aliases: ["全面履行", "附随义务", "ancillary duties"] }
510: { zh: "没有约定或约定不明时的补充", en: "Supplementing missing or unclear terms", aliases: ["合同漏洞填补", "补充协议", "gap filling"] }
511: { zh: "约定不明时的法定履行规则", en: "Fallback rules for unclear terms", aliases: ["合同履行地", "default rules"] }
512: { zh: "电子合同的交付时间", en: "Time of delivery under electronic contracts" }
513: { zh: "政府定价或指导价的执行", en: "Applying government-set or government-guided prices" }
514: { zh: "金钱之债的履行货币", en: "Currency of pecuniary obligations", aliases: ["金钱之债"] }
515: { zh: "选择之债的选择权归属与转移", en: "Who holds the right of choice among objects", aliases: ["选择之债", "alternative obligations"] }
516: { zh: "选择之债的选择权行使", en: "Exercising the right of choice among objects" }
517: { zh: "按份债权与按份债务", en: "Claims and obligations by shares", aliases: ["按份之债", "several obligations"] }
518: { zh: "连带债权与连带债务", en: "Joint and several claims and obligations", aliases: ["连带之债", "连带债务", "solidary obligations"] }
519: { zh: "连带债务人的份额与追偿", en: "Shares and contribution among joint and several debtors" }
520: { zh: "部分连带债务人所生事项的效力", en: "Effect of events concerning one joint and several debtor", aliases: ["连带债务的涉他效力"] }
521: { zh: "连带债权的份额与法律适用", en: "Joint and several claims: shares and applicable rules" }
522: { zh: "向第三人履行的合同", en: "Contracts for performance to a third person", aliases: ["利益第三人合同", "利他合同", "third-party beneficiary"] }
523: { zh: "由第三人履行的合同", en: "Contracts for performance by a third person", aliases: ["第三人负担合同"] }
524: { zh: "第三人代为履行", en: "Performance by a third person with a lawful interest", aliases: ["第三人代为清偿", "代为清偿"] }
525: { zh: "同时履行抗辩权", en: "Defence of simultaneous performance", aliases: ["exceptio non adimpleti contractus"] }
526: { zh: "先履行抗辩权", en: "Defence that the other party must perform first", aliases: ["后履行抗辩权", "顺序履行抗辩权"] }
527: { zh: "不安抗辩权", en: "Suspending performance on evidence of the other's inability", aliases: ["不安抗辩", "defence of insecurity"] }
528: { zh: "不安抗辩权的行使与后果", en: "Notice, security and rescission after suspending performance", aliases: ["adequate assurance"] }
529: { zh: "因债权人原因致履行困难", en: "Performance made difficult by the creditor's unnotified changes" }
530: { zh: "提前履行", en: "Early performance" }
531: { zh: "部分履行", en: "Partial performance" }
532: { zh: "名称或人员变动不影响履行", en: "Changes of name or personnel do not excuse performance" }
533: { zh: "情势变更", en: "Change of circumstances", aliases: ["情事变更", "情势变更原则", "hardship", "rebus sic stantibus"] }
534: { zh: "对利用合同危害公益行为的监管", en: "Supervising contracts used against State or public interests" }
535: { zh: "债权人代位权", en: "Creditor's right of subrogation", aliases: ["代位权", "oblique action"] }
536: { zh: "债权到期前的代位权", en: "Subrogation before the creditor's claim is due", aliases: ["代位保存权"] }
537: { zh: "代位权成立的效果", en: "Effect of an established right of subrogation" }
538: { zh: "债权人对无偿处分等行为的撤销权", en: "Creditor's revocation of gratuitous dispositions and malicious extensions", aliases: ["债权人撤销权", "actio Pauliana", "fraudulent conveyance"] }
539: { zh: "债权人对不合理交易等行为的撤销权", en: "Creditor's revocation: unreasonable prices, or securing another's debt", aliases: ["债权人撤销权", "actio Pauliana", "transaction at an undervalue"] }
540: { zh: "债权人撤销权的范围与费用", en: "Scope and expenses of the creditor's revocation" }
541: { zh: "债权人撤销权的行使期间", en: "Time limits for the creditor's revocation" }
542: { zh: "债务人行为被撤销的效果", en: "Effect of revoking the debtor's act" }
543: { zh: "协商变更合同", en: "Modification of a contract by agreement", aliases: ["合同变更", "variation of contract"] }
544: { zh: "变更内容不明推定为未变更", en: "Unclear modification presumed not made" }
545: { zh: "债权转让及其限制", en: "Assignment of claims and its limits", aliases: ["债权转让", "债权让与", "assignment of claims"] }
546: { zh: "债权转让的通知", en: "Notice of assignment" }
547: { zh: "债权转让时从权利的取得", en: "Accessory rights pass with an assigned claim" }
548: { zh: "债务人对受让人的抗辩", en: "Debtor's defences against the assignee" }
549: { zh: "债务人对受让人的抵销", en: "Debtor's set-off against the assignee" }
550: { zh: "债权转让增加的履行费用", en: "Extra expenses of performance caused by assignment" }
551: { zh: "债务转移", en: "Delegation of obligations", aliases: ["免责的债务承担", "债务承担", "assumption of debt"] }
552: { zh: "债务加入", en: "Joining in an obligation", aliases: ["并存的债务承担", "cumulative assumption of debt"] }
553: { zh: "新债务人的抗辩与抵销限制", en: "New debtor's defences and bar on set-off" }
554: { zh: "债务转移时从债务的承担", en: "Accessory obligations pass to the new debtor" }
555: { zh: "合同权利义务的一并转让", en: "Transfer of contractual rights and obligations together", aliases: ["概括转让", "概括转移", "合同承受", "transfer of contract"] }
556: { zh: "权利义务一并转让的法律适用", en: "Rules governing transfer of rights and obligations together" }
557: { zh: "债权债务终止的情形", en: "Grounds for termination of claims and obligations", aliases: ["债的消灭", "discharge of obligations"] }
558: { zh: "债权债务终止后的义务", en: "Duties after claims and obligations terminate", aliases: ["后合同义务", "post-contractual duties"] }
559: { zh: "从权利随债权消灭", en: "Accessory rights end with the claim" }
560: { zh: "数项债务的清偿顺序", en: "Allocating performance among several obligations", aliases: ["清偿抵充", "appropriation of payments"] }
561: { zh: "费用、利息与主债务的清偿顺序", en: "Order of paying expenses, interest and principal", aliases: ["清偿抵充"] }
562: { zh: "协商解除与约定解除", en: "Rescission by agreement or on agreed grounds", aliases: ["约定解除", "合意解除", "协议解除", "合同解除", "termination by agreement"] }
563: { zh: "合同的法定解除", en: "Statutory grounds for rescission", aliases: ["法定解除", "法定解除权", "合同解除", "根本违约", "fundamental breach", "termination for breach"] }
564: { zh: "解除权的行使期限", en: "Time limit for exercising the right to rescind" }
565: { zh: "解除权的行使方式与解除时间", en: "How and when a contract is rescinded", aliases: ["解除通知", "notice of termination"] }
566: { zh: "合同解除的后果", en: "Effects of rescission" }
567: { zh: "结算和清理条款的效力", en: "Survival of settlement and winding-up clauses" }
568: { zh: "法定抵销", en: "Statutory set-off", aliases: ["抵销", "抵销权", "set-off"] }
569: { zh: "约定抵销", en: "Set-off by agreement", aliases: ["合意抵销"] }
570: { zh: "提存的条件", en: "When subject matter may be placed in escrow", aliases: ["提存", "escrow"] }
571: { zh: "提存的成立及效力", en: "When escrow is established and its effect" }
572: { zh: "提存的通知", en: "Notice of placement in escrow" }
573: { zh: "提存物的风险、孳息与费用", en: "Risk, proceeds and expenses during escrow" }
574: { zh: "提存物的领取与取回", en: "Collecting or retrieving subject matter from escrow" }
575: { zh: "债务免除", en: "Exemption of obligations by the creditor", aliases: ["release of debt"] }
576: { zh: "债权债务混同", en: "Merger of claim and obligation", aliases: ["混同", "confusion of debts"] }
577: { zh: "违约责任的一般规定", en: "General rule on default liability", aliases: ["违约责任", "breach of contract", "default liability"] }
578: { zh: "预期违约", en: "Default before performance is due", aliases: ["先期违约", "anticipatory breach", "anticipatory repudiation"] }
579: { zh: "金钱债务的继续履行", en: "Enforcing pecuniary obligations", aliases: ["action for the price"] }
580: { zh: "非金钱债务的继续履行与合同终止", en: "Enforcing non-pecuniary obligations; exceptions and termination", aliases: ["继续履行", "合同僵局", "司法终止", "specific performance", "contract deadlock"] }
581: { zh: "第三人替代履行的费用", en: "Expenses of substitute performance by a third person", aliases: ["替代履行"] }
582: { zh: "履行不符合约定的违约责任", en: "Remedies for non-conforming performance", aliases: ["瑕疵履行", "减价", "defective performance", "price reduction"] }
583: { zh: "履行或补救后的损失赔偿", en: "Compensation for loss remaining after performance or cure" }
584: { zh: "违约损失赔偿的范围", en: "Measure of compensation for default", aliases: ["违约损害赔偿", "可得利益", "可预见性规则", "履行利益", "damages for breach", "expectation damages", "foreseeability", "remoteness of damage"] }
585: { zh: "违约金及其调整", en: "Liquidated damages and their adjustment", aliases: ["违约金", "违约金酌减", "liquidated damages", "penalty clause"] }
586: { zh: "定金合同的成立与定金数额", en: "Earnest money: formation and amount", aliases: ["定金", "earnest money"] }
587: { zh: "定金的返还与定金罚则", en: "Refund, forfeiture and double return of earnest money", aliases: ["定金罚则", "双倍返还定金", "forfeiture of deposit"] }
588: { zh: "违约金、定金与损失赔偿的关系", en: "Choosing liquidated damages or earnest money; excess loss" }
589: { zh: "债权人受领迟延", en: "Creditor's delay in accepting performance", aliases: ["受领迟延", "债权人迟延", "mora creditoris"] }
590: { zh: "因不可抗力不能履行合同", en: "Inability to perform due to force majeure", aliases: ["不可抗力免责"] }
591: { zh: "防止损失扩大的义务", en: "Duty to prevent further loss", aliases: ["减损规则", "减损义务", "mitigation", "duty to mitigate"] }
592: { zh: "双方违约与受损方的过错", en: "Default by both parties; fault of the injured party", aliases: ["双方违约", "违约责任的与有过失", "违约责任的过失相抵"] }
593: { zh: "因第三人原因违约", en: "Default caused by a third person" }
594: { zh: "国际货物买卖与技术进出口合同时效", en: "Limitation period: international sales and technology import or export" }
595: { zh: "买卖合同的定义", en: "Definition of a sales contract", aliases: ["买卖合同", "contract of sale"] }
596: { zh: "买卖合同的内容", en: "Contents of a sales contract" }
597: { zh: "无处分权的出卖与限制转让的标的物", en: "Sale without right of disposal; restricted subject matter", aliases: ["无权处分", "出卖他人之物", "unauthorised disposition"] }
598: { zh: "出卖人交付与转移所有权的义务", en: "Seller's duty to deliver and transfer ownership" }
599: { zh: "出卖人交付有关单证和资料的义务", en: "Seller's duty to deliver related documents and information" }
600: { zh: "标的物的知识产权归属", en: "Intellectual property in the subject matter sold" }
601: { zh: "标的物的交付时间", en: "Time of delivery" }
602: { zh: "交付期限不明的处理", en: "Where the time for delivery is unclear" }
603: { zh: "标的物的交付地点", en: "Place of delivery" }
604: { zh: "风险随交付转移", en: "Risk passes on delivery", aliases: ["风险负担", "风险转移", "交付主义", "passing of risk"] }
605: { zh: "因买受人原因迟延交付的风险", en: "Risk where the buyer causes late delivery" }
606: { zh: "在途标的物的风险", en: "Risk in subject matter sold en route", aliases: ["路货买卖", "goods in transit"] }
607: { zh: "交付承运人后的风险", en: "Risk after delivery to a carrier", aliases: ["货交第一承运人"] }
608: { zh: "买受人未收取标的物的风险", en: "Risk where the buyer fails to take delivery" }
609: { zh: "未交付单证资料不影响风险转移", en: "Risk passes despite undelivered documents" }
610: { zh: "质量不符时的拒收、解除与风险", en: "Rejection, rescission and risk for serious quality defects" }
611: { zh: "风险负担不影响违约责任", en: "Passing of risk does not affect default liability" }
612: { zh: "出卖人的权利瑕疵担保义务", en: "Seller's guarantee against third-person rights", aliases: ["权利瑕疵担保", "warranty of title"] }
613: { zh: "权利瑕疵担保义务的免除", en: "When the guarantee against third-person rights does not apply" }
614: { zh: "买受人中止支付价款的权利", en: "Buyer's suspension of payment over third-person rights" }
615: { zh: "标的物的质量要求", en: "Quality requirements for the subject matter", aliases: ["物的瑕疵担保", "warranty of quality"] }
616: { zh: "质量要求不明的处理", en: "Where quality requirements are unclear" }
617: { zh: "标的物质量不符的违约责任", en: "Seller's default liability for non-conforming quality", aliases: ["瑕疵担保责任"] }
618: { zh: "减免瑕疵责任约定的限制", en: "Limits on excluding liability for undisclosed defects" }
619: { zh: "标的物的包装方式", en: "Packaging of the subject matter" }
620: { zh: "买受人的检验义务", en: "Buyer's duty to inspect" }
621: { zh: "数量或质量不符的通知", en: "Buyer's notice of non-conforming quantity or quality", aliases: ["质量异议期", "notice of defects"] }
622: { zh: "约定的检验期限或质量保证期过短", en: "Agreed inspection or warranty period too short" }
623: { zh: "签收单据的检验推定", en: "Inspection presumed from a signed delivery note" }
624: { zh: "向第三人交付时的检验标准", en: "Inspection standard on delivery to a third person" }
625: { zh: "出卖人的回收义务", en: "Seller's duty to take back after service life" }
626: { zh: "价款的数额与支付方式", en: "Amount and method of payment" }
627: { zh: "价款的支付地点", en: "Place of payment" }
628: { zh: "价款的支付时间", en: "Time of payment" }
629: { zh: "多交标的物的处理", en: "Delivery of an excess quantity" }
630: { zh: "买卖标的物孳息的归属", en: "Proceeds accruing before and after delivery" }
631: { zh: "主物与从物的解除效力", en: "Rescission as to principal and accessory things" }
632: { zh: "数物买卖的解除", en: "Rescission where several things are sold" }
633: { zh: "分批交付买卖的解除", en: "Rescission where delivery is by instalments" }
634: { zh: "分期付款买受人欠付价款的后果", en: "Buyer's failure to pay instalments", aliases: ["分期付款买卖", "instalment sale"] }
635: { zh: "凭样品买卖", en: "Sale by sample", aliases: ["样品买卖", "货样买卖"] }
636: { zh: "样品的隐蔽瑕疵", en: "Hidden defects in a sample" }
637: { zh: "试用买卖的试用期限", en: "Trial period in a sale on trial use", aliases: ["试用买卖", "sale on approval"] }
638: { zh: "试用买受人的选择与视为购买", en: "Purchase, refusal and deemed purchase on trial use" }
639: { zh: "试用买卖的使用费", en: "Fee for use during a trial" }
640: { zh: "试用期内的风险", en: "Risk during the trial period" }
641: { zh: "所有权保留", en: "Retention of ownership", aliases: ["所有权保留买卖", "retention of title", "Romalpa clause"] }
642: { zh: "保留所有权的出卖人的取回权", en: "Seller's right to take back under retained ownership", aliases: ["出卖人取回权", "repossession"] }
643: { zh: "买受人的回赎与标的物的再出卖", en: "Redemption and resale after the seller takes back", aliases: ["回赎权"] }
644: { zh: "招标投标买卖的法律适用", en: "Law governing sales through bidding", aliases: ["sale by tender"] }
645: { zh: "拍卖的法律适用", en: "Law governing auctions" }
646: { zh: "其他有偿合同参照买卖合同", en: "Sales rules extend to other non-gratuitous contracts" }
647: { zh: "易货交易参照买卖合同", en: "Sales rules extend to barter", aliases: ["互易合同", "互易"] }
648: { zh: "供用电合同的定义与强制缔约", en: "Electricity supply contracts: definition and duty to contract", aliases: ["供用电合同"] }
649: { zh: "供用电合同的内容", en: "Contents of an electricity supply contract" }
650: { zh: "供用电合同的履行地点", en: "Place of performance for electricity supply" }
651: { zh: "安全供电义务", en: "Duty to supply electricity safely" }
652: { zh: "中断供电的通知义务", en: "Notice before cutting off electricity" }
653: { zh: "断电后的抢修义务", en: "Duty to repair promptly after an outage" }
654: { zh: "电费的支付与欠费中止供电", en: "Electricity fees and suspension for non-payment" }
655: { zh: "安全、节约和计划用电的义务", en: "Safe, economical and planned use of electricity" }
656: { zh: "供用水、气、热力合同的参照适用", en: "Electricity rules extend to water, gas and heat" }
657: { zh: "赠与合同的定义", en: "Definition of a gift contract", aliases: ["赠与合同", "赠与", "donation"] }
658: { zh: "赠与的任意撤销及其限制", en: "Revoking a gift before transfer, and exceptions", aliases: ["任意撤销权"] }
659: { zh: "赠与财产的登记等手续", en: "Registration and other procedures for gifted property" }
660: { zh: "不得任意撤销的赠与的交付与赔偿", en: "Enforcing notarised, public-interest and moral-obligation gifts", aliases: ["诺而不捐"] }
661: { zh: "附义务的赠与", en: "Gifts subject to an obligation", aliases: ["附负担赠与"] }
662: { zh: "赠与财产的瑕疵责任", en: "Liability for defects in gifted property" }
663: { zh: "赠与人的法定撤销权", en: "Donor's revocation for the donee's conduct", aliases: ["赠与的法定撤销", "revocation for ingratitude"] }
664: { zh: "赠与人的继承人或法定代理人撤销权", en: "Revocation by the donor's heir or legal representative" }
665: { zh: "撤销赠与后的财产返还", en: "Return of property after a gift is revoked" }
666: { zh: "赠与人经济状况恶化时可不再履行", en: "Release of a donor whose finances markedly deteriorate", aliases: ["穷困抗辩权", "穷困抗辩"] }
667: { zh: "借款合同的定义", en: "Definition of a loan contract", aliases: ["借款合同", "loan agreement"] }
668: { zh: "借款合同的形式与内容", en: "Form and contents of a loan contract" }
669: { zh: "借款人提供真实情况的义务", en: "Borrower's duty to provide true information" }
670: { zh: "禁止预先扣除利息", en: "No deduction of interest in advance", aliases: ["砍头息", "预扣利息"] }
671: { zh: "未按约提供或收取借款的责任", en: "Failure to provide or collect a loan as agreed" }
672: { zh: "对借款使用的检查监督", en: "Lender's supervision of the use of a loan" }
673: { zh: "未按约定用途使用借款的后果", en: "Using a loan for a purpose not agreed" }
674: { zh: "支付利息的期限", en: "Time for paying interest" }
675: { zh: "返还借款的期限", en: "Time for repaying a loan" }
676: { zh: "逾期利息", en: "Overdue interest", aliases: ["罚息", "default interest"] }
677: { zh: "提前还款的利息计算", en: "Interest on prepayment of a loan", aliases: ["提前还款", "early repayment"] }
678: { zh: "借款展期", en: "Extension of a loan's term" }
679: { zh: "自然人之间借款合同的成立", en: "Formation of loans between natural persons", aliases: ["自然人借款"] }
680: { zh: "禁止高利放贷与利息的确定", en: "Prohibition of usury; determining interest", aliases: ["高利贷", "民间借贷利率", "usury"] }
681: { zh: "保证合同的定义", en: "Definition of a suretyship contract", aliases: ["保证合同", "保证", "contract of guarantee"] }
682: { zh: "保证合同的从属性与无效的后果", en: "Accessory nature of suretyship; consequences of invalidity" }
683: { zh: "不得为保证人的主体", en: "Who may not act as surety", aliases: ["保证人资格"] }
684: { zh: "保证合同的内容", en: "Contents of a suretyship contract" }
685: { zh: "保证合同的订立形式", en: "Forms of a suretyship contract" }
686: { zh: "保证方式及其推定", en: "Types of suretyship; general suretyship by default", aliases: ["保证方式"] }
687: { zh: "一般保证与先诉抗辩权", en: "General suretyship and prior recourse to the debtor", aliases: ["一般保证", "先诉抗辩权", "检索抗辩权", "benefit of discussion", "beneficium excussionis"] }
688: { zh: "连带责任保证", en: "Suretyship with joint and several liability", aliases: ["连带保证", "joint and several guarantee"] }
689: { zh: "保证人要求反担保的权利", en: "Surety's right to request counter-security", aliases: ["counter-guarantee"] }
690: { zh: "最高额保证", en: "Maximum suretyship for floating claims", aliases: ["maximum amount guarantee"] }
691: { zh: "保证的范围", en: "Scope of suretyship" }
692: { zh: "保证期间", en: "Term of suretyship", aliases: ["guarantee period"] }
693: { zh: "保证期间内未主张权利的后果", en: "Surety released if the creditor misses the term", aliases: ["脱保"] }
694: { zh: "保证债务诉讼时效的起算", en: "Start of the limitation period for suretyship obligations" }
695: { zh: "主合同变更对保证责任的影响", en: "Effect on suretyship of altering the principal contract" }
696: { zh: "债权转让对保证责任的影响", en: "Effect on suretyship of transferring the claim" }
697: { zh: "债务转移与加入对保证责任的影响", en: "Effect on suretyship of debt transfer or joining" }
698: { zh: "债权人怠于执行时保证人的相应免责", en: "General surety released to the value of neglected property" }
699: { zh: "共同保证", en: "Two or more sureties for one obligation", aliases: ["co-sureties"] }
700: { zh: "保证人的追偿权", en: "Surety's right to indemnification from the debtor", aliases: ["保证人代位权", "surety's subrogation"] }
701: { zh: "保证人主张债务人的抗辩", en: "Surety may raise the debtor's defences", aliases: ["保证人抗辩权"] }
702: { zh: "债务人有抵销或撤销权时的保证责任", en: "Surety's refusal where the debtor may offset or revoke" }
703: { zh: "租赁合同的定义", en: "Definition of a lease contract", aliases: ["租赁合同", "tenancy agreement"] }
704: { zh: "租赁合同的内容", en: "Contents of a lease contract" }
705: { zh: "租赁的最长期限", en: "Maximum term of a lease" }
706: { zh: "未登记备案不影响租赁合同效力", en: "Failure to register does not affect a lease's validity" }
707: { zh: "租赁合同的形式", en: "Form of a lease contract" }
708: { zh: "出租人交付并保持约定用途的义务", en: "Lessor's duty to deliver and keep fit for use", aliases: ["适租义务"] }
709: { zh: "租赁物的使用方法", en: "Manner of using the leased object" }
710: { zh: "正常使用的损耗不予赔偿", en: "No liability for wear from proper use", aliases: ["fair wear and tear"] }
711: { zh: "不当使用租赁物的责任", en: "Liability for improper use of the leased object" }
712: { zh: "出租人的维修义务", en: "Lessor's duty to maintain and repair" }
713: { zh: "维修请求与承租人自行维修", en: "Requests for repair and repair by the lessee" }
714: { zh: "承租人的妥善保管义务", en: "Lessee's duty to keep the leased object properly" }
715: { zh: "对租赁物的改善或增设", en: "Improvements and additions to the leased object" }
716: { zh: "转租", en: "Subleasing", aliases: ["subletting"] }
717: { zh: "超过剩余租期的转租", en: "Sublease exceeding the remaining term" }
718: { zh: "视为同意转租", en: "Deemed consent to a sublease" }
719: { zh: "次承租人代付租金", en: "Sublessee's payment of the lessee's arrears", aliases: ["次承租人代偿权"] }
720: { zh: "租赁物收益的归属", en: "Proceeds from the leased object" }
721: { zh: "租金的支付期限", en: "Time for paying rent" }
722: { zh: "承租人欠付租金的后果", en: "Lessee's failure to pay rent", aliases: ["拖欠租金", "rent arrears"] }
723: { zh: "第三人对租赁物主张权利", en: "Third-person claims to the leased object" }
724: { zh: "租赁物无法使用时承租人的解除权", en: "Lessee's rescission where the leased object cannot be used" }
725: { zh: "所有权变动不影响租赁", en: "Lease unaffected by a change of ownership", aliases: ["买卖不破租赁", "sale does not break lease"] }
726: { zh: "房屋承租人的优先购买权", en: "Lessee's priority right to purchase a leased house", aliases: ["承租人优先购买权", "tenant's right of first refusal"] }
727: { zh: "拍卖租赁房屋时的优先购买权", en: "Lessee's priority when a leased house is auctioned" }
728: { zh: "妨害承租人优先购买权的后果", en: "Hindering the lessee's priority right to purchase" }
729: { zh: "不可归责于承租人的毁损、灭失", en: "Damage or loss not attributable to the lessee" }
730: { zh: "租赁期限不明时的不定期租赁", en: "Indefinite lease where the term is unclear", aliases: ["不定期租赁", "lease for an indefinite term"] }
731: { zh: "租赁物危及安全或健康时的解除权", en: "Rescission where the leased object endangers safety or health" }
732: { zh: "房屋承租人死亡后的继续租赁", en: "Continuing a house lease after the lessee's death" }
733: { zh: "租赁物的返还", en: "Return of the leased object" }
734: { zh: "期满继续使用与优先承租权", en: "Continued use after expiry; priority to lease again", aliases: ["优先承租权", "默示续租", "holding over"] }
735: { zh: "融资租赁合同的定义", en: "Definition of a contract for financing lease", aliases: ["融资租赁", "融资租赁合同", "finance lease"] }
736: { zh: "融资租赁合同的内容与形式", en: "Contents and form of a financing lease" }
737: { zh: "虚构租赁物的融资租赁合同无效", en: "Financing lease of a fictitious object is void" }
738: { zh: "未取得行政许可不影响融资租赁效力", en: "Financing lease unaffected by the lessor's lack of licence" }
739: { zh: "融资租赁标的物的交付与受领", en: "Seller's delivery to the lessee in a financing lease" }
740: { zh: "承租人拒绝受领标的物的权利", en: "Lessee's right to refuse the seller's delivery" }
741: { zh: "承租人对出卖人的索赔权", en: "Lessee's right to claim against the seller" }
742: { zh: "索赔对支付租金义务的影响", en: "Effect on rent of claiming against the seller" }
743: { zh: "出租人对索赔失败或怠于索赔的责任", en: "Lessor's liability for failed or neglected claims" }
744: { zh: "出租人变更买卖合同的限制", en: "Limit on the lessor's modifying the sales contract" }
745: { zh: "出租人所有权的登记对抗", en: "Lessor's unregistered ownership and bona fide third persons" }
746: { zh: "融资租赁租金的确定", en: "Determining rent under a financing lease" }
747: { zh: "出租人的租赁物瑕疵免责及例外", en: "Lessor's exemption for a non-conforming object, and exceptions" }
748: { zh: "出租人保证承租人占有和使用", en: "Lessor's guarantee of the lessee's possession and use", aliases: ["平静占有", "quiet possession"] }
749: { zh: "租赁物致第三人损害时出租人免责", en: "Lessor not liable for harm to third persons" }
750: { zh: "融资租赁物的保管、使用与维修", en: "Care, use and repair under a financing lease" }
751: { zh: "融资租赁物毁损、灭失的风险", en: "Risk of damage or loss under a financing lease" }
752: { zh: "融资租赁租金的支付与欠付后果", en: "Payment and non-payment of financing lease rent", aliases: ["租金加速到期"] }
753: { zh: "承租人擅自处分租赁物时的解除权", en: "Rescission for the lessee's unauthorised disposal" }
754: { zh: "双方均可解除融资租赁合同的情形", en: "When either party may rescind a financing lease" }
755: { zh: "因买卖合同失效而解除时的赔偿", en: "Compensation where a failed sale ends the financing lease" }
756: { zh: "因意外毁损等解除融资租赁时的补偿", en: "Compensation where a financing lease is rescinded without fault" }
757: { zh: "融资租赁期满租赁物的归属", en: "Ownership when a financing lease expires" }
758: { zh: "收回租赁物的差额与不能返还的补偿", en: "Surplus on repossession; compensation where return is impossible" }
759: { zh: "约定象征性价款时租赁物的归属", en: "Ownership where a symbolic price is agreed", aliases: ["留购价款"] }
760: { zh: "融资租赁合同无效时租赁物的归属", en: "Ownership where a financing lease is invalid" }
761: { zh: "保理合同的定义", en: "Definition of a factoring contract", aliases: ["保理", "保理合同", "factoring"] }
762: { zh: "保理合同的内容与形式", en: "Contents and form of a factoring contract" }
763: { zh: "虚构应收账款", en: "Fabricated accounts receivable" }
764: { zh: "保理人发出转让通知的要求", en: "Factor's notice of assignment" }
765: { zh: "基础合同变更或终止对保理人的效力", en: "Effect on factor of modifying or ending underlying contract" }
766: { zh: "有追索权保理", en: "Factoring with recourse", aliases: ["回购型保理"] }
767: { zh: "无追索权保理", en: "Factoring without recourse", aliases: ["买断型保理", "non-recourse factoring"] }
768: { zh: "同一应收账款多个保理人的顺位", en: "Priority among factors of the same account receivable", aliases: ["多重保理"] }
769: { zh: "保理适用债权转让的规定", en: "Rules on assignment of claims apply to factoring" }
770: { zh: "承揽合同的定义", en: "Definition of a work contract", aliases: ["承揽合同", "加工承揽", "contract for work"] }
771: { zh: "承揽合同的内容", en: "Contents of a work contract" }
772: { zh: "承揽主要工作的完成", en: "Who must complete the principal part of the work" }
773: { zh: "辅助工作交由第三人完成", en: "Entrusting accessory work to a third person" }
774: { zh: "承揽人提供材料", en: "Materials provided by the contractor", aliases: ["包工包料"] }
775: { zh: "定作人提供材料", en: "Materials provided by the client", aliases: ["来料加工"] }
776: { zh: "定作人的图纸或技术要求不合理", en: "Client's unreasonable drawings or technical requirements" }
777: { zh: "定作人中途变更要求", en: "Client's change of requirements during the work" }
778: { zh: "定作人的协助义务", en: "Client's duty to assist" }
779: { zh: "定作人的监督检验", en: "Client's supervision and inspection of the work" }
780: { zh: "工作成果的交付与验收", en: "Delivery and acceptance of the work product" }
781: { zh: "工作成果质量不符的违约责任", en: "Liability for a work product of non-conforming quality" }
782: { zh: "定作人支付报酬的期限", en: "Time for paying the contractor's remuneration" }
783: { zh: "承揽人的留置权与拒绝交付权", en: "Contractor's lien and right to refuse delivery" }
784: { zh: "承揽人的保管义务", en: "Contractor's duty to keep materials and work product" }
785: { zh: "承揽人的保密义务", en: "Contractor's duty of confidentiality" }
786: { zh: "共同承揽人的连带责任", en: "Joint and several liability of co-contractors" }
787: { zh: "定作人的任意解除权", en: "Client's right to rescind before the work is completed" }
788: { zh: "建设工程合同的定义与种类", en: "Definition and types of contracts for construction projects", aliases: ["建设工程合同"] }
789: { zh: "建设工程合同的形式", en: "Form of a contract for a construction project" }
790: { zh: "建设工程的招标投标", en: "Bidding for construction projects" }
791: { zh: "建设工程的发包、承包与分包", en: "Awarding, contracting and subcontracting construction projects", aliases: ["转包", "违法分包", "支解发包", "肢解发包"] }
792: { zh: "国家重大建设工程合同的订立", en: "Contracts for major construction projects of the State" }
793: { zh: "施工合同无效后的价款与责任", en: "Payment and liability under an invalid construction contract", aliases: ["建设工程施工合同无效"] }
794: { zh: "勘察、设计合同的内容", en: "Contents of a prospecting or designing contract" }
795: { zh: "施工合同的内容", en: "Contents of a construction contract" }
796: { zh: "建设工程监理", en: "Superintendence of construction projects", aliases: ["委托监理合同", "construction supervision"] }
797: { zh: "发包人的检查权", en: "Contract-offering party's right to inspect" }
798: { zh: "隐蔽工程的检查", en: "Inspection of works before concealment" }
799: { zh: "建设工程的竣工验收", en: "Inspection for acceptance of a completed project", aliases: ["竣工验收"] }
800: { zh: "勘察人、设计人的违约责任", en: "Liability for deficient or late prospecting or designing" }
801: { zh: "施工人对工程质量不符的责任", en: "Constructor's liability for non-conforming quality" }
802: { zh: "合理使用期限内工程致损的责任", en: "Contractor's liability for harm during a project's reasonable life" }
803: { zh: "发包人未按约提供材料等的责任", en: "Contract-offering party's failure to provide materials, site or funds" }
804: { zh: "因发包人原因停建、缓建的责任", en: "Stoppage or suspension caused by the contract-offering party" }
805: { zh: "因发包人原因增加的勘察、设计费用", en: "Extra prospecting or designing fees owed by contract-offering party" }
806: { zh: "建设工程合同的解除及其后果", en: "Rescission of a construction project contract and its effects" }
807: { zh: "工程欠款的催告与优先受偿", en: "Unpaid project price and the contractor's priority", aliases: ["建设工程价款优先受偿权", "工程款优先受偿权"] }
808: { zh: "建设工程合同适用承揽合同的规定", en: "Work contract rules apply to construction projects" }
809: { zh: "运输合同的定义", en: "Definition of a transport contract", aliases: ["运输合同", "contract of carriage"] }
810: { zh: "公共运输承运人的强制缔约义务", en: "Public carrier may not refuse reasonable requests", aliases: ["common carrier"] }
811: { zh: "按期安全运输的义务", en: "Carrier's duty of safe and timely transport" }
812: { zh: "按约定或通常路线运输的义务", en: "Carrier's duty to take the agreed or usual route" }
813: { zh: "票款或运输费用的支付", en: "Payment of fare or freight" }
814: { zh: "客运合同的成立", en: "Formation of a passenger transport contract", aliases: ["客运合同"] }
815: { zh: "按客票乘坐、补票与挂失补办", en: "Travelling as ticketed; excess fares and lost tickets", aliases: ["霸座", "逃票", "seat hogging", "fare evasion"] }
816: { zh: "旅客退票或变更", en: "Passenger's refund or change of a ticket", aliases: ["改签"] }
817: { zh: "随身携带行李的限制", en: "Limits on carry-on baggage" }
818: { zh: "禁止携带危险物品或违禁物品", en: "Passengers may not carry dangerous or prohibited articles" }
819: { zh: "安全告知义务与旅客的配合义务", en: "Carrier's safety duties and passengers' cooperation" }
820: { zh: "按客票运输及迟延运输的处理", en: "Carrying passengers as ticketed; delay and disruption", aliases: ["晚点", "航班延误"] }
821: { zh: "承运人变更服务标准", en: "Carrier's change of service standard" }
822: { zh: "承运人的救助义务", en: "Carrier's duty to rescue and help passengers" }
823: { zh: "旅客伤亡的赔偿责任", en: "Liability for a passenger's injury or death" }
824: { zh: "旅客物品与行李的损失赔偿", en: "Liability for passengers' belongings and checked baggage" }
825: { zh: "托运人的如实申报义务", en: "Consignor's duty to declare accurately" }
826: { zh: "托运人提交审批、检验文件的义务", en: "Consignor's submission of approval and inspection documents" }
827: { zh: "托运人的包装义务", en: "Consignor's duty to package the goods" }
828: { zh: "危险物品的托运", en: "Consigning dangerous goods" }
829: { zh: "托运人中止或变更运输的权利", en: "Consignor's right to stop or redirect the goods", aliases: ["中途停运权", "货物控制权", "right of control"] }
830: { zh: "到货通知与提货", en: "Notice of arrival and taking delivery" }
831: { zh: "收货人对货物的检验", en: "Consignee's inspection of the goods" }
832: { zh: "承运人对货损的赔偿责任", en: "Carrier's liability for damaged or lost goods" }
833: { zh: "货损赔偿额的确定", en: "Amount of compensation for damaged or lost goods" }
834: { zh: "同一运输方式联运的责任", en: "Liability in connected transport of the same mode", aliases: ["相继运输", "单式联运", "successive carriers"] }
835: { zh: "货物因不可抗力灭失时的运费", en: "Freight on goods lost through force majeure" }
836: { zh: "承运人的留置权", en: "Carrier's lien" }
837: { zh: "承运人提存货物", en: "Carrier's placing of goods in escrow" }
838: { zh: "多式联运经营人的权利义务", en: "Rights and obligations of a multi-modal transport operator", aliases: ["多式联运", "multimodal transport"] }
839: { zh: "多式联运各区段责任的约定", en: "Operator's liability agreements with section carriers" }
840: { zh: "多式联运单据", en: "Multi-modal transport documents" }
841: { zh: "多式联运托运人的过错责任", en: "Consignor's liability for fault in multi-modal transport" }
842: { zh: "多式联运货损赔偿的法律适用", en: "Law governing cargo loss in multi-modal transport", aliases: ["网状责任制", "network liability"] }
843: { zh: "技术合同的定义", en: "Definition of a technology contract", aliases: ["技术合同"] }
844: { zh: "订立技术合同的原则", en: "Aims that technology contracts must serve" }
845: { zh: "技术合同的内容", en: "Contents of a technology contract" }
846: { zh: "技术合同价款、报酬与使用费的支付", en: "Payment of price, remuneration or royalty for technology", aliases: ["提成支付", "入门费"] }
847: { zh: "职务技术成果", en: "Technological work for hire", aliases: ["employee invention"] }
848: { zh: "非职务技术成果", en: "Technological work products other than works for hire" }
849: { zh: "技术成果完成人的署名与荣誉权利", en: "Creator's right to be named and honoured" }
850: { zh: "技术合同无效的情形", en: "Invalid technology contracts" }
851: { zh: "技术开发合同的定义、种类与形式", en: "Technology development contracts: definition, types and form", aliases: ["技术开发合同"] }
852: { zh: "委托开发中委托人的义务", en: "Client's obligations in commissioned development" }
853: { zh: "委托开发中研究开发人的义务", en: "Researcher-developer's obligations in commissioned development" }
854: { zh: "委托开发的违约责任", en: "Default liability in commissioned development" }
855: { zh: "合作开发当事人的义务", en: "Parties' obligations in cooperative development" }
856: { zh: "合作开发的违约责任", en: "Default liability in cooperative development" }
857: { zh: "技术已被公开时解除开发合同", en: "Rescission where others make the technology public" }
858: { zh: "技术开发失败的风险与通知义务", en: "Risk of failed development and duty to notify" }
859: { zh: "委托开发的发明创造的权利归属", en: "Patent rights in inventions from commissioned development" }
860: { zh: "合作开发的发明创造的权利归属", en: "Patent rights in inventions from cooperative development" }
861: { zh: "技术秘密成果的使用、转让与收益", en: "Use, transfer and proceeds of developed know-how" }
862: { zh: "技术转让合同与技术许可合同的定义", en: "Definition of technology transfer and licensing contracts", aliases: ["技术转让合同", "技术许可合同"] }
863: { zh: "技术转让与许可合同的种类和形式", en: "Types and form of technology transfer and licensing contracts" }
864: { zh: "技术使用范围的约定及其限制", en: "Agreed scope of use may not restrict technological competition" }
865: { zh: "专利实施许可合同的有效期限", en: "Patent licence valid only while the patent lasts" }
866: { zh: "专利许可人的义务", en: "Obligations of a patent licensor" }
867: { zh: "专利被许可人的义务", en: "Obligations of a patent licensee" }
868: { zh: "技术秘密让与人、许可人的义务", en: "Obligations of a know-how transferor or licensor" }
869: { zh: "技术秘密受让人、被许可人的义务", en: "Obligations of a know-how transferee or licensee" }
870: { zh: "技术让与人、许可人的保证义务", en: "Guarantees of a technology transferor or licensor" }
871: { zh: "技术受让人、被许可人的保密义务", en: "Confidentiality duty of a technology transferee or licensee" }
872: { zh: "技术许可人、让与人的违约责任", en: "Default liability of a technology licensor or transferor" }
873: { zh: "技术被许可人、受让人的违约责任", en: "Default liability of a technology licensee or transferee" }
874: { zh: "按约实施技术侵害他人权益的责任", en: "Liability where agreed use of technology infringes others' rights" }
875: { zh: "后续改进技术成果的分享", en: "Sharing subsequent improvements" }
876: { zh: "其他知识产权转让和许可的参照适用", en: "Transfer and licensing of other intellectual property" }
877: { zh: "技术进出口与专利合同的法律适用", en: "Law governing technology import, export and patent contracts" }
878: { zh: "技术咨询合同与技术服务合同的定义", en: "Definition of technology consultation and service contracts", aliases: ["技术咨询合同", "技术服务合同"] }
879: { zh: "技术咨询委托人的义务", en: "Client's obligations in technology consultation" }
880: { zh: "技术咨询受托人的义务", en: "Entrusted person's obligations in technology consultation" }
881: { zh: "技术咨询的违约责任与决策风险", en: "Default and decision risk in technology consultation" }
882: { zh: "技术服务委托人的义务", en: "Client's obligations in technology service" }
883: { zh: "技术服务受托人的义务", en: "Entrusted person's obligations in technology service" }
884: { zh: "技术服务的违约责任", en: "Default liability in technology service" }
885: { zh: "技术咨询、服务中新技术成果的归属", en: "Ownership of new technology from consultation or service" }
886: { zh: "技术咨询、服务的工作费用", en: "Working expenses in technology consultation or service" }
887: { zh: "技术中介与技术培训合同的法律适用", en: "Law governing technology intermediary and training contracts" }
888: { zh: "保管合同的定义与视为保管", en: "Definition of a custody contract; deemed custody", aliases: ["保管合同", "寄存合同", "bailment"] }
889: { zh: "保管费与视为无偿保管", en: "Safekeeping fee; custody deemed gratuitous" }
890: { zh: "保管合同的成立", en: "Formation of a custody contract" }
891: { zh: "保管凭证", en: "Safekeeping certificate" }
892: { zh: "保管人的妥善保管义务", en: "Custodian's duty of proper safekeeping" }
893: { zh: "寄存人的告知义务", en: "Depositor's duty to disclose defects or special needs" }
894: { zh: "不得转交第三人保管", en: "No re-deposit with a third person", aliases: ["转保管", "sub-bailment"] }
895: { zh: "不得使用保管物", en: "No use of the deposited article" }
896: { zh: "第三人对保管物主张权利", en: "Third-person claims to the deposited article" }
897: { zh: "保管不善的赔偿责任", en: "Custodian's liability for improper keeping" }
898: { zh: "寄存贵重物品的声明", en: "Declaring deposited valuables" }
899: { zh: "保管物的领取", en: "Collecting the deposited article" }
900: { zh: "保管物及其孳息的返还", en: "Return of the deposited article and its proceeds" }
901: { zh: "货币等可替代物的返还", en: "Return of deposited money and other fungibles", aliases: ["消费保管", "irregular deposit"] }
902: { zh: "保管费的支付期限", en: "Time for paying the safekeeping fee" }
903: { zh: "保管人的留置权", en: "Custodian's lien" }
904: { zh: "仓储合同的定义", en: "Definition of a warehousing contract", aliases: ["仓储合同"] }
905: { zh: "仓储合同的成立", en: "Formation of a warehousing contract" }
906: { zh: "危险物品与易变质物品的储存", en: "Storing dangerous or perishable goods" }
907: { zh: "仓储物的入库验收", en: "Examining goods on entry to the warehouse" }
908: { zh: "仓单、入库单等凭证的出具", en: "Issue of a warehouse receipt or entry document" }
909: { zh: "仓单的签章与记载事项", en: "Signing and particulars of a warehouse receipt" }
910: { zh: "仓单的性质与转让", en: "Nature and transfer of a warehouse receipt", aliases: ["仓单", "warehouse receipt"] }
911: { zh: "检查仓储物或提取样品", en: "Examining or sampling stored goods" }
912: { zh: "仓储物变质或损坏的通知", en: "Notice of deterioration or damage to stored goods" }
913: { zh: "危及其他仓储物时的处置", en: "Dealing with goods that endanger other stored goods" }
914: { zh: "储存期限不明时的提取", en: "Collection where the warehousing period is unclear" }
915: { zh: "到期、逾期与提前提取仓储物", en: "Timely, late and early collection of stored goods" }
916: { zh: "逾期不提取仓储物时的提存", en: "Placing uncollected stored goods in escrow" }
917: { zh: "仓储物毁损、灭失的责任", en: "Warehouser's liability for damage or loss" }
918: { zh: "仓储合同适用保管合同的规定", en: "Custody rules apply to warehousing" }
919: { zh: "委托合同的定义", en: "Definition of an entrustment contract", aliases: ["委托合同", "mandate"] }
920: { zh: "特别委托与概括委托", en: "Specific and general entrustment" }
921: { zh: "委托费用的预付与偿还", en: "Advance and reimbursement of the agent's expenses" }
922: { zh: "受托人遵循指示的义务", en: "Agent's duty to follow instructions" }
923: { zh: "亲自处理与转委托", en: "Acting in person and sub-entrustment", aliases: ["转委托"] }
924: { zh: "受托人的报告义务", en: "Agent's duty to report" }
925: { zh: "第三人知道代理关系时的合同效力", en: "Contract in agent's name: third person aware of agency", aliases: ["隐名代理", "间接代理"] }
926: { zh: "委托人的介入权与第三人的选择权", en: "Undisclosed principal's intervention and the third person's election", aliases: ["间接代理", "介入权", "undisclosed principal", "undisclosed agency"] }
927: { zh: "受托人转交财产的义务", en: "Agent's duty to hand over property" }
928: { zh: "受托人的报酬", en: "Agent's remuneration" }
929: { zh: "受托人的赔偿责任", en: "Agent's liability for the principal's losses" }
930: { zh: "受托人所受损失的赔偿", en: "Compensation for the agent's losses" }
931: { zh: "另行委托第三人", en: "Entrusting a third person besides the agent", aliases: ["重复委托"] }
932: { zh: "共同受托人的连带责任", en: "Joint and several liability of co-agents" }
933: { zh: "委托合同的任意解除与赔偿", en: "Rescinding an entrustment at any time; compensation", aliases: ["任意解除权", "termination at will"] }
934: { zh: "委托合同因死亡等事由终止", en: "Termination of entrustment on death, incapacity or cessation" }
935: { zh: "受托人继续处理事务的义务", en: "Agent's duty to carry on pending takeover" }
936: { zh: "受托人的继承人等的通知与善后义务", en: "Duties of the agent's heirs and others on termination" }
937: { zh: "物业服务合同的定义", en: "Definition of a contract for property management service", aliases: ["物业服务合同", "物业合同"] }
938: { zh: "物业服务合同的内容与形式", en: "Contents and form of a property management contract" }
939: { zh: "物业服务合同对业主的约束力", en: "Property management contracts bind the owners" }
940: { zh: "前期物业服务合同的提前终止", en: "Early termination of a preliminary property management contract", aliases: ["前期物业服务合同"] }
941: { zh: "物业服务的转委托及其限制", en: "Delegating property management services and its limits" }
942: { zh: "物业服务人的主要义务", en: "Main duties of a property management service provider" }
943: { zh: "物业服务人的公开与报告义务", en: "Service provider's duty to disclose and report" }
944: { zh: "物业费的支付与催交", en: "Payment and collection of property management fees", aliases: ["物业费", "service charge"] }
945: { zh: "业主装修、转让等的告知义务", en: "Owner's duty to notify decoration, transfer and other changes" }
946: { zh: "业主解聘物业服务人", en: "Owners' dismissal of the service provider" }
947: { zh: "物业服务人的续聘", en: "Renewing the service provider's engagement" }
948: { zh: "不定期物业服务合同", en: "Property management contracts for an indefinite term" }
949: { zh: "原物业服务人的退出与交接", en: "Outgoing service provider's duty to vacate and hand over" }
950: { zh: "接管前继续提供物业服务", en: "Continuing property management until takeover" }
951: { zh: "行纪合同的定义", en: "Definition of a brokerage contract", aliases: ["行纪合同", "行纪", "commission agency"] }
952: { zh: "行纪费用的负担", en: "Broker's expenses" }
953: { zh: "行纪人的保管义务", en: "Broker's duty to keep the commissioned article" }
954: { zh: "有瑕疵或易变质委托物的处分", en: "Broker's disposal of defective or perishable articles" }
955: { zh: "行纪人偏离指定价格的买卖", en: "Broker's dealings above or below the set price" }
956: { zh: "行纪人自为买受人或出卖人", en: "Broker acting as buyer or seller", aliases: ["行纪人介入权", "行纪人自约权"] }
957: { zh: "委托物的受领、取回与提存", en: "Acceptance, retrieval and escrow of the commissioned article" }
958: { zh: "行纪人与第三人订立的合同", en: "Broker's contracts with third persons" }
959: { zh: "行纪人的报酬与留置权", en: "Broker's remuneration and lien" }
960: { zh: "行纪合同参照委托合同", en: "Entrustment rules extend to brokerage" }
961: { zh: "中介合同的定义", en: "Definition of an intermediary contract", aliases: ["中介合同", "居间合同", "居间"] }
962: { zh: "中介人的如实报告义务", en: "Middleman's duty to report truthfully" }
963: { zh: "促成合同时的中介报酬与费用", en: "Middleman's remuneration and expenses where a contract results", aliases: ["中介费", "居间报酬", "finder's fee"] }
964: { zh: "未促成合同时的中介报酬与费用", en: "Middleman's remuneration and expenses where no contract results" }
965: { zh: "绕开中介人订约时的报酬", en: "Remuneration where the client bypasses the middleman", aliases: ["跳单", "circumvention of an intermediary"] }
966: { zh: "中介合同参照委托合同", en: "Entrustment rules extend to intermediary contracts" }
967: { zh: "合伙合同的定义", en: "Definition of a partnership contract", aliases: ["合伙合同", "合伙协议", "partnership agreement"] }
968: { zh: "合伙人的出资义务", en: "Partner's duty to contribute capital" }
969: { zh: "合伙财产", en: "Partnership property" }
970: { zh: "合伙事务的决定与执行", en: "Deciding and managing partnership business" }
971: { zh: "执行合伙事务的报酬", en: "No remuneration for managing partnership business unless agreed" }
972: { zh: "合伙的利润分配与亏损分担", en: "Sharing partnership profits and losses" }
973: { zh: "合伙债务的连带责任与追偿", en: "Partners' joint and several liability and contribution" }
974: { zh: "合伙财产份额的对外转让", en: "Transferring a partnership share to an outsider" }
975: { zh: "合伙人的债权人代位的限制", en: "Limit on subrogation by a partner's creditor" }
976: { zh: "不定期合伙", en: "Partnership for an indefinite term", aliases: ["partnership at will"] }
977: { zh: "合伙合同因死亡等事由终止", en: "Termination on a partner's death, incapacity or cessation" }
978: { zh: "合伙剩余财产的分配", en: "Distributing residual partnership property" }
979: { zh: "无因管理的构成与管理人的请求权", en: "Negotiorum gestio: requirements and the custodian's claims", aliases: ["无因管理", "negotiorum gestio", "benevolent intervention"] }
980: { zh: "不适当管理中受益人的义务", en: "Beneficiary's liability for benefits of non-qualifying management", aliases: ["不适当无因管理"] }
981: { zh: "无因管理人的适当管理义务", en: "Duty to manage another's affairs in their interest" }
982: { zh: "无因管理人的通知义务", en: "Duty to notify the beneficiary and await instructions" }
983: { zh: "无因管理人的报告与转交义务", en: "Duty to report and hand over to the beneficiary" }
984: { zh: "受益人追认管理事务", en: "Beneficiary's ratification of the management" }
985: { zh: "不当得利的返还及其例外", en: "Restitution of unjust enrichment and its exceptions", aliases: ["不当得利", "非债清偿", "unjust enrichment"] }
986: { zh: "利益已不存在时善意得利人免予返还", en: "No restitution of benefits an innocent recipient has lost", aliases: ["得利丧失抗辩", "change of position"] }
987: { zh: "恶意得利人的返还与赔偿", en: "Restitution and compensation by a bad-faith recipient" }
988: { zh: "无偿受让利益的第三人的返还义务", en: "Restitution by a third person who received gratuitously" }
