# Each guiding case: its title and key points in English, and the Code articles that it bears on.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
guiding-1:
  title: "Shanghai Zhongyuan Property Consultants Co Ltd v Tao Dehua (intermediary contract dispute)"
  holding: "A clause in an intermediary contract for a house sale is valid where it forbids the buyer to use the agency’s listing information to contract with the seller while bypassing the agency. But where the seller lists the house with several agencies and the buyer obtains the same information through another proper channel open to the public, the buyer may choose the agency with the lower price and better service, and is not in breach because the first agency’s information was not used."
  code: [965, 961]
guiding-24:
  title: "Rong Baoying v Wang Yang and Yongcheng Property Insurance Co Ltd, Jiangyin Sub-branch (motor vehicle accident dispute)"
  holding: "The physical condition of a traffic accident victim may affect the harm suffered. Where the victim is not at fault, that effect is not a statutory ground for mitigating the tortfeasor’s liability."
  code: [1173, 1208]
guiding-25:
  title: "Huatai Property Insurance Co Ltd, Beijing Branch v Li Zhigui and Tian’an Property Insurance Co Ltd, Zhangjiakou Sub-branch (insurer’s subrogation dispute)"
  holding: "Where an insurer that has paid for damage done by a third person to the insured subject matter sues that person by subrogation, jurisdiction follows the legal relationship between the insured and the third person, not the insurance contract. If the third person infringed the insured’s lawful rights and interests, the court of the place of the tort or of the defendant’s domicile has jurisdiction."
  none: procedure
guiding-29:
  title: "Tianjin China Youth Travel Service v Tianjin Guoqing International Travel Agency (unauthorised use of an enterprise name)"
  holding: "An abbreviation of an enterprise’s name may be protected as that name where the enterprise has used it long and widely, it has some reputation in the market and is known to the relevant public, and it in fact serves as a trade name. Using another’s such abbreviation without permission as a keyword in paid internet search ranking, so that the relevant public is confused, is unfair competition."
  code: [1017, 1014]
guiding-33:
  title: "Cargill International SA v Fujian Jinshi Oil Co Ltd and others (dispute over confirming a contract void)"
  holding: "Where a debtor transfers its main property at an obviously unreasonably low price to an affiliate that knows of the debt and does not in fact pay, they may be found to have colluded maliciously to harm the creditor, and the transfer contract is void. Article 59 of the Contract Law applies where the third person owns the property, so for an ordinary creditor the court orders the property returned to its original owner under Article 58, and not directly to the creditor."
  code: [154, 157]
guiding-35:
  title: "Guangdong Longzheng Investment Development Co Ltd and Guangdong Jingmao Auction Co Ltd (enforcement review of a court-commissioned auction)"
  holding: "A court may treat an auction house and a buyer affiliated with it as having colluded maliciously, and rule the auction void, where the conduct of the auction harms the lawful interests of those with rights relating to the lot. That conduct is shown where no unaffiliated bidder took part or other bidders did not fully compete, and the lot was sold at an appraised price obviously below its actual price."
  code: [154]
guiding-50:
  title: "Li and Guo X-yang v Guo X-he and Tong (succession dispute)"
  holding: "Where spouses agree during their marriage to artificial insemination with another man’s sperm and the husband changes his mind after conception, the child whom the wife insists on bearing is deemed the child of both, born in wedlock, whether or not born during the marriage. A spouse’s will that reserves no share for the foetus is void to that extent, and a share must be reserved for the foetus when the estate is partitioned."
  code: [1155, 1141, 136]
guiding-51:
  title: "Abdul Waheed v China Eastern Airlines Co Ltd (air passenger transport contract dispute)"
  holding: "A passenger may sue the actual carrier, the contracting carrier or both, and the court decides on the facts whether to join the other carrier at the defendant’s request. Where force majeure delays a flight, the airline must promptly tell connecting passengers whether it will endorse their tickets to another flight and, if not, how to arrange onward travel, or else compensate their loss; “no refund, no endorsement” on a discounted ticket restricts only changes for the passenger’s own reasons and does not take away the right to arrive on time."
  none: other-law
guiding-52:
  title: "Hainan Fenghai Grain and Oil Industry Co Ltd v PICC Property and Casualty Co Ltd, Hainan Branch (marine cargo insurance contract dispute)"
  holding: "“All risks” marine cargo insurance covers, beyond the free-from-particular-average and with-average cover, total or partial loss of the goods in transit from external causes. Where the insured acted neither intentionally nor negligently, a cause not listed in the exclusions may be found to be an external cause, and the insurer bears all loss that it causes in transit."
  none: other-law
guiding-53:
  title: "Fujian Haixia Bank Co Ltd, Fuzhou Wuyi Sub-branch v Changle Yaxin Sewage Treatment Co Ltd and Fuzhou Municipal Engineering Co Ltd (financial loan contract dispute)"
  holding: "The right to the proceeds of a concession may be pledged, and the pledge may be registered as one of accounts receivable. As that right is by nature unsuited to appraisal, auction or sale, a court may order the debtor of the pledged claim to pay the receivables in priority to a pledgee who claims priority."
  code: [440, 445, 425]
guiding-54:
  title: "Agricultural Development Bank of China, Anhui Branch v Zhang Dabiao and Anhui Changjiang Financing Guarantee Group Co Ltd (action objecting to enforcement)"
  holding: "Money is sufficiently identified and its possession transferred where the parties open a special security deposit account for it as agreed and the pledgee obtains possession and control of the account. Fluctuation in the account’s balance does not affect the creation of the pledge."
  code: [429, 425]
guiding-57:
  title: "Bank of Wenzhou Co Ltd, Ningbo Branch v Zhejiang Chuangling Electric Appliance Co Ltd and others (financial loan contract dispute)"
  holding: "Where there are several maximum-amount security contracts and a loan contract lists only some of them, the providers of those not listed are also liable up to the maximum amount of the claims. This is so if the debt arose within the period agreed in their contracts and the creditor has not expressly waived its security."
  code: [690]
guiding-64:
  title: "Liu Chaojie v China Mobile Group Jiangsu Co Ltd, Xuzhou Branch (telecommunications service contract dispute)"
  holding: "A restriction on goods or services does not bind a consumer where the standard contract does not clearly state it and the business cannot prove that, on contracting, it clearly told the consumer and obtained consent. A telecommunications company that did not disclose a service’s validity period on contracting, and later restricts or stops the service because the period has passed, is liable for breach."
  code: [496, 577]
guiding-65:
  title: "Owners’ Assembly of Jiule Building, Hongkou District, Shanghai v Shanghai Huanya Industrial Corporation (dispute over unit owners’ co-ownership)"
  holding: "The special maintenance fund, which serves to repair, renew and renovate common parts and facilities after the warranty period, is co-owned by all unit owners, and paying into it is their statutory duty for the building’s long-term safe use. A court will not uphold a limitation defence raised by an owner who refuses to pay."
  code: [281, 196, 286, 188]
guiding-66:
  title: "Lei v Song (divorce dispute)"
  holding: "The rule in Article 47 of the Marriage Law reaches a spouse who, during or before divorce proceedings, conceals, transfers, sells off or destroys community property, or fabricates debts in an attempt to seize the other’s property. That spouse may be given a smaller share or none when the community property is partitioned on divorce."
  code: [1092]
guiding-67:
  title: "Tang Changlong v Zhou Shihai (equity transfer dispute)"
  holding: "Article 167 of the Contract Law lets a seller by instalments rescind once the unpaid instalments due reach one fifth of the total price. That rule does not apply where the transferor of equity in a limited liability company seeks rescission because the transferee has delayed or refused instalments of the price."
  code: [634, 563]
guiding-68:
  title: "Shanghai Oubao Biotechnology Co Ltd v Liaoning Telaiwei Real Estate Development Co Ltd (inter-company loan dispute)"
  holding: "A court that sees that a civil action may be a sham must obtain evidence of its own motion, question the parties in detail, and strictly examine whether the claims and evidence conflict and whether the parties’ words and conduct defy common sense. Parties found to have brought a sham action by fabricating facts, colluding maliciously or evading the law or State policy for unlawful gain must be sanctioned in accordance with law."
  none: procedure
guiding-72:
  title: "Tang Long, Liu Xinlong, Ma Zhongtai and Wang Honggang v Xinjiang Ordos Yanhai Real Estate Development Co Ltd (commercial housing sale contract dispute)"
  holding: "Where the parties to a loan agree to end it and enter into a sale of commercial housing, converting principal and interest into purchase money paid after settling accounts, the sale is neither prohibited by Article 186 of the Property Law nor security for a private loan, and is effective unless void under Article 52 of the Contract Law. The court must still examine the converted sums against the loan contract and other evidence, so that interest above the protected limit is not turned into purchase money."
  code: [401, 680]
guiding-73:
  title: "Tongzhou Construction General Group Co Ltd v Anhui Tianyu Chemical Co Ltd (dispute over separate satisfaction in bankruptcy)"
  holding: "A construction contract may be deemed rescinded under Article 18 of the Enterprise Bankruptcy Law. The period for the contractor to exercise its priority right to payment then runs from the date of rescission."
  code: [807]
guiding-74:
  title: "Ping An Property and Casualty Insurance Company of China Ltd, Jiangsu Branch v Jiangsu Zhenjiang Installation Group Co Ltd (insurer’s subrogation dispute)"
  holding: "Damage to the insured subject matter caused by a third person’s breach of contract may count as damage by a third person under the first paragraph of Article 60 of the Insurance Law. A court will uphold the insurer’s resulting claim by subrogation against that person."
  none: other-law
guiding-83:
  title: "Weihai Jiayikao Home Appliances Co Ltd v Yongkang Jinshide Industry and Trade Co Ltd and Zhejiang Tmall Network Co Ltd (invention patent infringement dispute)"
  holding: "A notice to a network service provider is effective if it gives such matters as the infringed person’s identity, proof of the right, the infringer’s network address and preliminary evidence of infringement, and the provider’s own complaint rules may not impair the right holder’s lawful protection of its rights. The necessary measures include but are not limited to deletion, blocking and disconnection, and are determined prudently and reasonably from the nature of the right, the circumstances of the infringement and the technical conditions."
  code: [1195]
guiding-89:
  title: "“Beiyan Yunyi” v Yanshan Police Station, Lixia District Branch of Jinan Public Security Bureau (administrative registration case)"
  holding: "A citizen’s choice or creation of a surname must accord with traditional Chinese culture and ethics. Choosing or creating a surname other than the father’s or mother’s out of mere personal preference is not an “other legitimate reason not offending public order and good morals” under the legislative interpretation on surnames."
  code: [1015, 1012]
guiding-95:
  title: "Industrial and Commercial Bank of China Ltd, Xuancheng Longshou Sub-branch v Xuancheng Baiguan Trading Co Ltd, Jiangsu Kaisheng Real Estate Co Ltd and others (financial loan contract dispute)"
  holding: "Where the parties separately agree to bring a pre-existing claim under a maximum mortgage, the mortgage covers it so long as the amount stays within the maximum, even if no change is registered. This may not adversely affect third persons."
  code: [420, 422]
guiding-98:
  title: "Zhang Qingfu and Zhang Diankai v Zhu Zhenbiao (right to life dispute)"
  holding: "A person under no statutory or agreed duty may act to stop a wrongdoer from fleeing, in order to protect the interests of the State or the public or the personal or property safety of another. A court may find such conduct to be a courageous act in a just cause."
  code: [1165]
guiding-99:
  title: "Ge Changsheng v Hong Zhenkuai (reputation and honour dispute)"
  holding: "Courts must accept actions by close relatives over infringement of the reputation or honour of heroes and martyrs, whose deeds and spirit are the nation’s shared historical memory, and must protect the public interest as well as the individual interests concerned. Anyone who slanders or disparages those deeds and that spirit in the name of research into details or debate bears legal liability."
  code: [185, 994]
guiding-107:
  title: "Sinochem International (Overseas) Pte Ltd v ThyssenKrupp Metallurgical Products GmbH (international sale of goods dispute)"
  holding: "Where the parties’ States are party to the UN Convention on Contracts for the International Sale of Goods, it applies first unless they expressly exclude it, and the law chosen in the contract governs what it does not cover. Delivery of defective goods is not a fundamental breach under the Convention so long as the buyer can use or resell them with reasonable effort."
  none: other-law
guiding-108:
  title: "Zhejiang Longda Stainless Steel Co Ltd v A.P. Møller-Mærsk A/S (carriage of goods by sea dispute)"
  holding: "In carriage by sea the consignor may ask to modify the contract before the goods are delivered to the consignee, but the principle of fairness still governs and the carrier may raise defences. If the change is hard to achieve or would seriously affect its normal operations, the carrier may refuse to change the port or return the goods, but must promptly tell the consignor why."
  code: [829, 6]
guiding-109:
  title: "Anhui Foreign Economic Construction (Group) Co Ltd v Oriental Real Estate Co Ltd (guarantee fraud dispute)"
  holding: "In deciding on fraud under an independent guarantee, review of the underlying transaction must be limited and necessary, going only to whether the beneficiary knew that the other party was not in breach or that it had no right to payment, and the beneficiary’s own breach of the underlying contract does not affect its right to present documents and demand payment. Even where there is such fraud, a court may not suspend payment under an independent counter-guarantee once payment has been made in good faith under the guarantee."
  none: other-law
guiding-111:
  title: "China Construction Bank Corporation, Guangzhou Liwan Sub-branch v Guangdong Lanyue Energy Development Co Ltd and others (letter of credit issuance dispute)"
  holding: "Whether the holder of a bill of lading acquires a real right on its delivery, and of what kind, depends on the contract, which the court must interpret reasonably in the light of letter of credit practice to find the true intent behind an issuing bank’s holding of the bill. An issuing bank with a pledge over the bill and the goods enforces it as it would a pledge of the goods, being paid in priority from their appraisal, sale or auction."
  code: [441, 440, 436, 466]
guiding-113:
  title: "Michael Jeffrey Jordan v Trademark Review and Adjudication Board and Qiaodan Sports Co Ltd (administrative dispute over the “Qiaodan” trade mark)"
  holding: "The right to name may be a prior right under the Trademark Law, and protects the Chinese translation of a foreigner’s name, even if that person has not actively used it, where it has some renown in China, the relevant public uses it to refer to the person, and it stably corresponds to the person. One who registers a mark in bad faith, infringing another’s prior right, cannot establish its validity by the “market order” or “commercial success” built on it."
  code: [1017, 1012, 110, 7]
guiding-120:
  title: "Qinghai Jintai Financing Guarantee Co Ltd, Shanghai Jinqiao Engineering Construction Development Co Ltd and Qinghai Sangong Real Estate Co Ltd (enforcement review)"
  holding: "Where a surety undertakes during the trial to be liable if the judgment debtor has no property or too little for enforcement, the enforcing court applies the rules for general suretyship. If the debtor has property but enforcement against it is seriously inconvenient, the surety’s property may be enforced against within the scope of the suretyship."
  code: [687]
guiding-127:
  title: "Lü Jinkui and 78 others v Shanhaiguan Shipbuilding Industry Co Ltd (marine pollution damage dispute)"
  holding: "Pollutants of the marine environment are not limited to the substances listed in national or local environmental standards. A polluter that discharges into the sea waste water containing iron or other unlisted substances, and so harms fish farmers’ stock, bears environmental tort liability."
  code: [1229, 1230]
guiding-128:
  title: "Li Jin v China Resources Land (Chongqing) Co Ltd (environmental pollution liability dispute)"
  holding: "Since harm from light pollution is latent, hidden and varies between people, a court determines it by considering national, local and industry standards, whether the light disturbs normal life, work and study, and whether it exceeds what the public can tolerate. Public tolerance may be judged from nearby residents’ reactions, actual experience at the site and expert opinion."
  code: [1229, 1230]
guiding-140:
  title: "Li Qiuyue and others v Hongshan Villagers’ Committee, Timian Town, Huadu District, Guangzhou (dispute over the duty of maintaining safety)"
  holding: "The duty of the operator or manager of a public place to maintain safety is confined to reasonable limits that match its ability to manage and control. A claim against it fails where a person with full capacity is harmed in a fall after climbing a fruit tree in a scenic area without permission to pick fruit."
  code: [1198]
guiding-141:
  title: "Zhi and others v Beijing Yongding River Management Office (dispute over the rights to life, health and corporeal integrity)"
  holding: "A stilling basin is a water-works facility closed to the public, and is not a “public place” under the first paragraph of Article 37 of the Tort Liability Law. Where its manager and owner have given reasonable warnings and taken reasonable protective measures, a claim against them fails if a person with full capacity enters without permission and is harmed."
  code: [1198]
guiding-142:
  title: "Liu Minglian, Guo Lili and Guo Shuangshuang v Sun Wei and Henan Lanting Property Management Co Ltd, Xinyang Branch (right to life dispute)"
  holding: "It is lawful to dissuade one party to a collision from leaving the scene, within reasonable limits, in order to protect the lawful interests of the injured party. If the person dissuaded dies suddenly of their own illness, a tort claim by their close relatives fails."
  code: [1165]
guiding-143:
  title: "Beijing Lanshida Optoelectronic Technology Co Ltd and Huang Xiaolan v Zhao Min (right to reputation dispute)"
  holding: "Remarks in a WeChat group infringe the right to reputation only if all the elements of that tort are met, taking account of how information spreads online and of the person responsible, the reach of the remarks and the degree of harm. A group made up of unspecified people is in the nature of a public space, and one who insults, defames, slanders or disparages another there infringes that right and is liable."
  code: [1024, 1165, 1182, 1183]
guiding-149:
  title: "Changsha Guangda Building Decoration Co Ltd v Industrial and Commercial Bank of China Ltd, Guangzhou Yuexiu Sub-branch, Lin Chuanwu and others (third-party action for revocation)"
  holding: "A company is not a third party under Article 56 of the Civil Procedure Law where its branch acted in its own name, took part in the proceedings independently and was held liable. A court will not accept the company’s third-party action to revoke that effective judgment."
  code: [74]
guiding-152:
  title: "Anshan Small and Medium Enterprise Credit Guarantee Centre v Wang Wei and Lu Jinying (third-party action for revocation)"
  holding: "A creditor that has applied for enforcement has standing to bring a third-party action to revoke a mediation statement in which the debtor, in other proceedings, gave up its right to recover property and greatly reduced its claim. This is so where that seriously affects the enforcement of the creditor’s claim and the conditions for a creditor’s right of revocation under Article 74 of the Contract Law are met."
  code: [538]
guiding-153:
  title: "Yong’an Yancheng Real Estate Development Co Ltd v Zheng Yaonan, Far East (Xiamen) Real Estate Development Co Ltd and others (third-party action for revocation)"
  holding: "A creditor is taken to know, or to have reason to know, that an effective judgment confirming its debtor’s disposal of property harms its interests when something arises that affects its claim, such as the debtor’s entering bankruptcy or having no property for enforcement. The six months for its third-party action for revocation then begin to run."
  none: procedure
guiding-154:
  title: "Wang Siguang v Zhongtian Construction Group Co Ltd and Baishan Hefeng Real Estate Co Ltd (non-party’s action objecting to enforcement)"
  holding: "Where a house buyer claims an interest that excludes enforcement of a construction price against the house, without denying the priority right that the effective judgment confirmed, the claim is “unrelated to the original judgment or ruling” under Article 227 of the Civil Procedure Law. The court must accept the buyer’s action objecting to enforcement."
  none: procedure
guiding-156:
  title: "Wang Yanyan v Xu Yijun and Beijing Jinbi Real Estate Development Co Ltd (non-party’s action objecting to enforcement)"
  holding: "Articles 28 and 29 of the Provisions on Enforcement Objections and Review respectively let buyers of immovable property and consumer home buyers exclude the enforcement of money claims. A non-party seeking to exclude enforcement against commercial housing registered to the debtor developer may choose either, and the court must examine a claim made under Article 28."
  none: procedure
guiding-166:
  title: "Beijing Longchang Weiye Trading Co Ltd v Beijing Urban Construction Heavy Industry Co Ltd (contract dispute)"
  holding: "Parties settled a debt on terms that provided for lifting a property preservation measure and for default liability, and one party had the measure lifted as agreed. Where the other then fails, contrary to good faith, to perform the settlement, a court will not uphold its request to reduce the liquidated damages."
  code: [585, 7]
guiding-167:
  title: "Beijing Datang Fuel Co Ltd v Shandong Baifu Logistics Co Ltd (sales contract dispute)"
  holding: "A creditor may claim separately against its debtor where the current enforcement of a subrogation judgment has been terminated because the debtor’s counterparty has no property to enforce against. A court will uphold that claim so far as the creditor has not actually been paid."
  code: [537]
guiding-168:
  title: "China CITIC Bank Corporation Ltd, Dongguan Branch v Chen Zhihua and others (financial loan contract dispute)"
  holding: "A mortgagor’s failure to register a mortgage of immovable property as agreed does not affect the validity of the mortgage contract, and the creditor may claim damages for breach up to the value of the property. The mortgagor’s liability is reduced accordingly if the mortgagee was at fault for the failure to register."
  code: [215, 577, 584, 591]
guiding-169:
  title: "Xu Xin v China Merchants Bank Co Ltd, Shanghai Yanxi Sub-branch (bank card dispute)"
  holding: "A cardholder who proves that another person made online transactions in the cardholder’s name may claim the lost funds from the issuing bank. A bank that does not prove a breach of the cardholder’s duty to keep the information safe cannot escape liability merely because the identification and verification details matched."
  code: [577]
guiding-170:
  title: "Rao Guoli v A Materials Supply Station and others (house lease dispute)"
  holding: "Breach of an administrative rule does not generally affect a contract’s validity, but it harms the public interest and offends public order and good morals to let for use as a hotel, in breach of such a rule and endangering the public, a building appraised as having serious structural dangers that call for its prompt demolition. Such a lease is void, and each party bears liability according to its fault."
  code: [153, 157]
guiding-171:
  title: "Zhongtian Construction Group Co Ltd v Henan Henghe Real Estate Co Ltd (construction contract dispute)"
  holding: "Where a court enforces against a project on another creditor’s application, a contractor that asserts its priority right to the project price to that court within the time limit is deemed to have exercised the right. The contract-offering party cannot object that the limit had passed by the time the contractor sued."
  code: [807]
guiding-172:
  title: "Qin Jiaxue (criminal case of unlawful tree felling, with a civil public interest action)"
  holding: "In fixing a defendant’s duty to restore a forest, a court may draw on the opinions of experts and specialist bodies and specify the species, age, place, number and survival rate of the trees and the time for completion. A defendant’s voluntary payment of a deposit to secure that duty may be treated as a ground for a lighter sentence."
  code: [179, 1234]
guiding-175:
  title: "Taizhou People’s Procuratorate, Jiangsu v Wang Xiaopeng and 58 others (civil public interest action for ecological damage)"
  holding: "Buyers who know that fry were caught illegally and yet deal regularly with the catchers, forming a complete chain of profit that harms ecological resources, are jointly and severally liable with them for the loss. Those whose prohibited nets also destroy other aquatic life and seriously harm biodiversity must compensate that loss too, and a loss that is hard to determine is assessed, with expert opinion, from the extent of the damage, the resource’s scarcity, the cost of recovery and the method, time and place of the conduct."
  code: [1168, 1235]
guiding-176:
  title: "Yiyang People’s Procuratorate, Hunan v Xia Shun’an and 14 others (civil public interest action for ecological damage)"
  holding: "Under the principles that whoever causes damage is liable and that compensation is full, ecological offences attract civil liability for the environmental damage as well as criminal liability. The extent of the damage from illegal sand mining must be assessed in full and reasonably, by the harm to water quality, the riverbed’s structure, water conservation, aquatic life and the like."
  code: [1235, 1168]
guiding-189:
  title: "Shanghai Panda Entertainment Culture Co Ltd v Li Cen and Kunshan Boaiyou Information Technology Co Ltd (contract dispute)"
  holding: "A live streamer who breaks an exclusivity clause by doing similar work on another platform without consent is liable for breach. Where the streamer asks to reduce the liquidated damages as obviously excessive and the actual loss is hard to determine, the court may fix a reasonable sum by reference to the streamer’s actual earnings from the platform, considering the platform’s earlier investment, its traffic and the streamer’s commercial value."
  code: [585]
guiding-192:
  title: "Li Kaixiang (criminal case of infringing citizens’ personal information, with a civil public interest action)"
  holding: "Facial information processed or generated by facial recognition technology is highly identifying, and is citizens’ personal information under the Criminal Law. One who steals or otherwise unlawfully obtains it by software or other means, without consent or another lawful ground for processing, is to be convicted and punished where the circumstances are serious."
  code: [1034]
guiding-205:
  title: "Third Branch of Shanghai People’s Procuratorate v Langxi Huayuan Solid Waste Disposal Co Ltd, Ningbo Hi-tech Zone Mitai Trading Co Ltd, Huang Deting and Xue Qiang (civil public interest action for pollution)"
  holding: "Those who smuggle solid waste, damaging the environment or creating a major risk to it, bear environmental tort liability at the suit of the authorised organs or organisations, even if they were not held criminally liable for the same conduct. They must bear the reasonable cost of safely disposing of waste that cannot be shipped back, and cannot have it treated as a cost of law enforcement because the waste was seized and confiscated."
  code: [179, 187, 1235]
guiding-206:
  title: "Fourth Branch of Beijing People’s Procuratorate v Zhu Qingliang and Zhu Qingtao (civil public interest action for pollution)"
  holding: "Where the separate acts of several tortfeasors cause the same environmental damage and none would have caused it all, one who carries out the whole restoration plan may set the cost paid on the others’ behalf against the compensation it owes for lost ecological service functions. A tortfeasor’s restoration work must be evaluated, and its liability to restore may be found discharged if those functions have recovered."
  code: [1167, 1229, 1234, 1235]
guiding-207:
  title: "Nanjing People’s Procuratorate, Jiangsu v Wang Yulin (civil public interest action for ecological damage)"
  holding: "Environmental damage from illegal mining must be determined as a whole, covering not only the hillside and its minerals but also the woods and grass, water and soil, living resources and their habitats. To make restoration targeted and effective, a court ordering payment of its cost may direct how the money is used, by reference to the plans for basic restoration and for restoring biodiversity."
  code: [1165, 1235]
guiding-210:
  title: "Jiujiang People’s Government v Jiangxi Zhengpeng Environmental Protection Technology Co Ltd, Hangzhou Lianxin Building Materials Co Ltd, Li De and others (action for ecological and environmental damages)"
  holding: "An authorised organ that reaches a compensation agreement with some of those liable in pre-action consultation may seek its judicial confirmation, and may sue the others. Although a tortfeasor is suspected of a crime for the same conduct, the civil court must proceed to judgment on restoration and compensation without awaiting the criminal outcome if the evidence of the tort is sufficient."
  code: [1229, 1234, 1235, 1168]
guiding-213:
  title: "Huang X-hui, Chen and six others (criminal case of illegal fishing, with a civil public interest action)"
  holding: "A defendant in an environmental crime case who admits guilt, accepts punishment and voluntarily restores the damaged environment may be punished more lightly. A court that orders restocking to restore aquatic life must follow the laws of nature and the restocking rules, fix the waters, species, size, population structure, time and method on professional advice, and may have the fishery authority help supervise enforcement."
  code: [1234]
guiding-215:
  title: "Kunming Min X Paper Co Ltd and others (criminal case of environmental pollution, with a civil public interest action)"
  holding: "Shareholders are jointly and severally liable under Article 20 of the Company Law where their abuse of the company’s independent status and of their limited liability leaves it unable to meet its duties to restore and compensate for environmental damage. A court will uphold such a claim by the authorised organs or organisations."
  code: [83, 1235]
guiding-220:
  title: "Jiaxing Zhong X Chemical Co Ltd and Shanghai Xin X New Technology Co Ltd v Wang X Group Co Ltd, Ningbo Wang X Technology Co Ltd and others (technological secrets infringement dispute)"
  holding: "Where the right holder proves that the defendant unlawfully obtained technological secrets such as a complete process and the data for a full set of equipment and has made the same product, the court may find that it used all the secrets, unless it rebuts this with evidence. Damages for intentional infringement may be based on the defendant’s sales profit or, if that is hard to determine, on the right holder’s price and profit margin multiplied by the defendant’s sales volume."
  code: [1168]
guiding-222:
  title: "Guangzhou De X Aquatic Equipment Technology Co Ltd v Guangzhou Yu X Aquatic Technology Co Ltd and Nan X Fisheries Research Institute (property damage dispute)"
  holding: "While ownership of a patent is in dispute, the registered patentee has a duty to maintain it in good faith. If through its fault the patent is terminated, invalidated or lost to the harm of the true right holder, it infringes that holder’s property right and must compensate the loss."
  code: [1165, 1173]
guiding-227:
  title: "Hu and Wang v De X Restaurant, Jiang and others (right to life dispute)"
  holding: "A business that unlawfully sells and serves alcohol to a minor, increasing the risk of a personal injury that then occurs, has caused that injury and bears corresponding tort liability. It and any companions in the drinking or in a dangerous activity who failed to warn and look after the minor are liable in shares according to fault and causal contribution, and their liability may be mitigated for the fault of the minor and the guardians."
  code: [1165, 1172, 1173]
guiding-228:
  title: "Zhang v Li and Liu (guardianship dispute)"
  holding: "Where, while spouses live apart, one of them or a close relative takes their minor child away without consent so that the other cannot see the child, this infringes the other’s rights arising from guardianship. The court may apply by analogy the Code’s rules on raising children after divorce to settle the child’s care for the time being, and require the parent with that care to assist the other in performing a guardian’s duties."
  code: [34, 1058, 1084, 1086]
guiding-229:
  title: "Sha v Yuan (visitation dispute)"
  holding: "Where one of a minor’s parents has died and a grandparent sues to visit the child, the court must follow the principles of the minor’s best interests and of family harmony. It will uphold the claim if visits do not affect the minor’s normal life or physical and mental health."
  code: [1086, 10, 1043, 1045]
guiding-249:
  title: "Changchun X-ze Investment Co Ltd v A Seed Farm of Dehui and others (financial loan contract dispute)"
  holding: "A creditor’s continual assertion of its claim may interrupt the ordinary limitation period repeatedly, so that it has not expired. The debtor cannot then rely on the rule in Article 188 of the Code that courts give no protection more than 20 years after the right was harmed."
  code: [188, 195]
guiding-250:
  title: "Lixin X-da Financing Guarantee Co Ltd v Anhui X-an Construction Group Co Ltd and Lixin X-teng Real Estate Co Ltd (third-party action for revocation)"
  holding: "A contractor’s promise to the mortgagee of a project under construction to waive its priority right to the project price is void if it harms the construction workers’ interests. Otherwise it is valid, but only ranks the price behind that mortgage, and the contract-offering party’s other creditors cannot rely on it to deny the contractor’s priority."
  code: [807]
guiding-256:
  title: "A Chongqing Industrial Company, A Chongqing Construction Engineering Company and Pan (enforcement case)"
  holding: "In disposing of a large number of planned parking spaces within a development, a court may under Article 276 of the Code first meet the needs of the unit owners, while protecting the creditor’s lawful interests. It may devise a workable plan, such as auctioning the spaces singly, considering their nature, the development’s parking ratio and the parties’ lawful interests."
  code: [276]
guiding-257:
  title: "An Environmental Research Institute of Changping District, Beijing v A River Basin Hydropower Development Company (civil public interest action for ecological damage)"
  holding: "In environmental and resource cases courts must properly balance high-quality development and a high level of protection. A project poses no major risk to the public interest where its environmental impact has been lawfully assessed and the developer has taken targeted measures to prevent or mitigate adverse effects as far as possible."
  code: [1234]
guiding-258:
  title: "Jinan People’s Procuratorate, Shandong v A Jinan Cancer Hospital Company and others (civil public interest action for pollution)"
  holding: "A court will accept a qualifying public interest action that a procuratorate brings on an environmental authority’s referral of conduct posing a major risk to the public interest, and may use injunctions, advance enforcement or other measures to remove the risk promptly. Where that risk arises because two or more persons under a legal duty to remove it have all failed to do so, they are jointly and severally liable under Article 1171 of the Code for the cost of eliminating the danger."
  code: [1171, 179]
guiding-259:
  title: "An Environmental Research Institute of Fengtai District, Beijing v A Jiangsu Steel Group Company (civil public interest action for pollution)"
  holding: "A court may allow the plaintiff to withdraw an environmental public interest action only after confirming that the claims concerning the public interest, such as those for restoration and compensation, have all been satisfied. The full satisfaction of “the plaintiff’s claims” in Article 26 of the Interpretation on Environmental Civil Public Interest Actions refers to those claims."
  code: [1234, 1235]
guiding-260:
  title: "An Environmental Research Institute of Chaoyang District, Beijing v A Shanxi Aluminium Company (civil public interest action for pollution)"
  holding: "A court must examine the substance of a mediation or settlement agreement on restoration in an environmental public interest action, and issues a mediation statement if it sufficiently protects the public interest. It looks above all at whether the agreement specifies the measures, time, cost, acceptance procedure and supervisor, and whether performance can restore the environment and its functions and remove the risk of damage."
  code: [1234]
guiding-261:
  title: "Zhang X-shan and others (criminal case of illegal mining, with a civil public interest action)"
  holding: "Where an environmental crime spans administrative regions and meets the conditions in the Interpretation on the Criminal Procedure Law, a higher court may assign it to a lower court that hears environmental and resource cases. If restoration is better organised where the damage occurred, the court may transfer the restoration money recovered to the authorities there."
  code: [1234, 1235, 1168]
guiding-264:
  title: "A Steel Company v An E-commerce Company (tort liability dispute)"
  holding: "A data processor may lawfully collect enterprise data, process it into a data product by a method that meets the relevant standards, and make reasonable use of it. If this does no harm to an enterprise’s rights and interests, that enterprise’s tort claim fails."
  code: [1165]
guiding-265:
  title: "Luo v A Technology Company (privacy and personal information protection dispute)"
  holding: "Processing is necessary for concluding or performing a contract only if, in the light of the rules on necessary personal information and the contract’s type and content, the agreed basic functions or the additional functions chosen by the user could not be provided without it. Where a website or application collects unnecessary profiling information at log-in or registration and offers no other way in, the user’s consent is not voluntary and a claim for infringement is upheld."
  code: [1035]
guiding-266:
  title: "Huang X-huan v A Credit Management Company (personal information protection dispute)"
  holding: "Where a “use now, pay later” function requires a credit service, the provider’s collection of information on the user’s credit or risk is necessary for concluding or performing the user’s contract. A claim for infringement fails if the provider collects it in the way that least affects the user’s rights and has performed its duty to inform."
  code: [1035]
guiding-278:
  title: "Fujian Heng X Technology Co Ltd v Quanzhou Ri X Flow Instruments Co Ltd (dispute over malicious intellectual property litigation)"
  holding: "One who sues for patent infringement knowing that the claim obviously lacks a basis in right or in fact, and so harms another’s interests, abuses the right of action and litigates maliciously. A court will uphold the other’s tort claim against that person."
  code: [1165, 120, 1184]
