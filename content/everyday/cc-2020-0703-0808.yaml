# Everyday questions and words for articles 703 to 808 of the Civil Code: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
703:
  ask: ["什么是租赁合同", "租房属于什么法律关系", "租车租设备算租赁合同吗", "租赁和免费借用有什么区别"]
  words: "租房 房东 租客 房客 出租 租车 租商铺 房租 租约"
  en: ["What is a lease contract?", "Is renting a flat or a car a lease?", "tenancy rental landlord tenant hire"]
704:
  ask: ["租房合同应该写哪些内容", "签租房合同要注意什么条款", "商铺租赁协议怎么写", "租赁合同要写明租金和维修吗"]
  words: "租房合同 租房协议 范本 模板 必备条款 押一付三 租期 注意事项"
  en: ["What should a lease contain?", "Which terms belong in a rental agreement?", "tenancy agreement template clauses"]
705:
  ask: ["租赁合同最长可以签多少年", "签了三十年的租约有效吗", "约定永久租赁算数吗", "二十年到期后还能续租吗"]
  words: "最长租期 20年 长租 永久租赁 五十年 车位租赁 以租代售 续签"
  en: ["What is the longest a lease can run?", "Is a thirty-year lease valid?", "maximum term twenty years renewal"]
706:
  ask: ["租房合同没备案有效吗", "房屋租赁必须去登记备案吗", "房东以没备案为由说合同无效对吗", "不办租赁备案影响合同效力吗"]
  words: "租赁备案 房管局 网签 没备案 租房登记 住建局 备案证明 合同有效"
  en: ["Is an unregistered lease valid?", "Does failing to file a tenancy affect the contract?", "lease registration filing"]
707:
  ask: ["租房没签合同，口头约定有效吗", "租多久必须签书面合同", "没有书面租约，房东能随时让我搬吗", "口头说租一年算不定期租赁吗"]
  words: "口头租房 没签合同 口头协议 半年以上 书面合同 租期说不清 微信约定 不定期"
  en: ["Must a lease be in writing?", "What if we only agreed the tenancy orally?", "verbal lease six months indefinite term"]
708:
  ask: ["交了房租房东不给钥匙怎么办", "租的房子没法正常住，房东违约吗", "出租人有哪些基本义务", "租期内房东断水断电换锁合法吗", "租的商铺不能用于约定的经营怎么办"]
  words: "不交房 不给钥匙 适租义务 换锁 断水断电 没法住 房东义务 房东违约 赶租客"
  en: ["Must my landlord keep the property fit for use?", "What if the landlord does not hand over the keys?", "habitability fitness delivery of possession lockout"]
709:
  ask: ["租的住宅可以用来开店吗", "租客应当怎样使用房屋", "没约定用途的租赁物怎么用", "租的轿车能拿去拉货吗"]
  words: "使用方式 房屋用途 住改商 开店 当仓库 租客义务 合理使用 租车"
  en: ["How may a tenant use the property?", "What use is allowed if the lease is silent?", "permitted use purpose lessee"]
710:
  ask: ["退租时墙面自然变旧要赔吗", "家电正常老化房东能扣押金吗", "正常使用造成的磨损租客要赔偿吗", "房东要收折旧费合理吗"]
  words: "自然损耗 正常磨损 老化 折旧费 扣押金 墙面发黄 提灯定损 租客"
  en: ["Must a tenant pay for normal wear and tear?", "Can the landlord keep my deposit for ageing furniture?", "fair wear and tear deposit deduction"]
711:
  ask: ["租客把住房改成仓库弄坏了，房东能解约吗", "承租人不按约定使用造成损失怎么办", "租客搞群租损坏房屋能赶走吗", "租的机器超负荷用坏了要赔吗"]
  words: "改变用途 群租 破坏房屋 违规使用 收房 房东解约 租客 拆承重墙"
  en: ["Can a landlord end the lease if the tenant misuses the property?", "Must I pay for damage from improper use?", "misuse waste termination"]
712:
  ask: ["租的房子坏了该谁修", "出租屋家电维修是房东的责任吗", "合同约定由租客维修有效吗", "房屋漏水房东有义务修吗"]
  words: "房东维修 漏水 热水器 空调 马桶 水管 家电坏了 修缮 出租屋"
  en: ["Who is responsible for repairs in a rented home?", "Can the lease make the tenant do repairs?", "landlord’s duty to repair maintenance"]
713:
  ask: ["房东不肯修，我自己修了能报销吗", "维修期间没法住可以减房租吗", "租客自己弄坏的东西房东要修吗", "垫付的维修费能找房东要吗", "报修后房东一直拖怎么办"]
  words: "报修 垫付维修费 房东不修 减租 抵房租 漏水 延长租期 人为损坏 出租屋"
  en: ["Can I do repairs myself and charge the landlord?", "Is rent reduced while repairs are going on?", "repair and deduct rent abatement"]
714:
  ask: ["租客把房子家具弄坏了要赔吗", "租的车丢了要赔偿吗", "租客用火不慎烧了房子谁负责", "承租人没保管好租赁物有什么责任"]
  words: "损坏家具 弄丢 失火 租客赔偿 租车被盗 没关水龙头 爱护房屋 钢管丢失"
  en: ["Must a tenant pay for damage caused by carelessness?", "Am I liable if a rented item is lost?", "duty of care safekeeping lessee negligence"]
715:
  ask: ["租客可以装修房子吗", "没经房东同意装修要恢复原状吗", "租的房子能打隔断、装空调吗", "租客私自改造，房东能索赔吗"]
  words: "装修 改造 隔断 打孔 加建 添附 拆墙 房东同意 装修损失"
  en: ["May a tenant renovate?", "Must I undo alterations made without the landlord’s consent?", "improvements fixtures reinstatement"]
716:
  ask: ["租的房子可以转租吗", "租客私自转租，房东能解除合同吗", "二房东转租需要房东同意吗", "转租后新租客弄坏房子谁赔", "店铺转租后原合同还有效吗"]
  words: "二房东 私自转租 分租 转让店铺 次承租人 房东同意 擅自转租 合租"
  en: ["Can I sublet my flat?", "Can the landlord terminate for unauthorised subletting?", "sublease subtenant consent"]
717:
  ask: ["二房东签的租期比他自己的还长有效吗", "转租期限能超过原租期吗", "原租约到期，房东能让次承租人搬走吗", "超期转租的部分对房东有约束力吗"]
  words: "二房东 超期转租 剩余租期 大房东 原合同到期 次承租人 收房 转租期限"
  en: ["Can a sublease outlast the head lease?", "Is the landlord bound by a sublease beyond the remaining term?", "subtenant term overrun"]
718:
  ask: ["房东知道转租一直没反对，还能解约吗", "房东对转租提异议的期限多久", "默认转租算同意吗", "转租一年后房东才说不同意怎么办"]
  words: "默许转租 半年 二房东 房东知情 没反对 推定同意 异议期 默认"
  en: ["Is a landlord who stays silent deemed to accept a sublease?", "How long has a landlord to object to subletting?", "acquiescence implied consent six months"]
719:
  ask: ["二房东跑路欠租，我能直接交给房东吗", "次承租人代付的租金能抵扣吗", "替二房东多交的房租怎么要回", "公寓公司不给房东钱，我想继续住怎么办"]
  words: "二房东跑路 长租公寓 爆雷 代交房租 大房东 代偿 抵租 转租租客"
  en: ["Can a subtenant pay the head tenant’s arrears?", "Can I recover rent I paid on my sublessor’s behalf?", "sublessee cure default set-off"]
720:
  ask: ["租来的店铺赚的钱归谁", "租赁期间的收益房东能分吗", "租地种的果子归谁", "用租的车挣的钱属于承租人吗"]
  words: "经营收入 利润 果实 分成 房东要分钱 租客所得 孳息 营业收入"
  en: ["Who keeps the profits made from leased property?", "Can the landlord claim a share of my earnings?", "proceeds income fruits lessee"]
721:
  ask: ["房租应该什么时候交", "没约定交租时间怎么办", "租金是先付还是后付", "租期一年以上租金按年付吗"]
  words: "交租 房租 付租时间 月付 年付 季付 交租日 租金到期"
  en: ["When is rent due?", "When must rent be paid if the lease does not say?", "rent payment date in arrears annually"]
722:
  ask: ["租客拖欠房租怎么办", "欠租多久房东可以解除合同", "晚交几天房租，房东能赶人吗", "催了还不交租金可以收回房子吗", "租客欠租失联怎么收房"]
  words: "欠租 拖欠房租 不交房租 催租 赶人 收房 清退 租客跑了 腾房"
  en: ["What can a landlord do about unpaid rent?", "Can I be evicted for paying rent late?", "rent arrears eviction notice to pay"]
723:
  ask: ["有人说房子是他的不让我住，还要交租吗", "第三人主张权利导致用不了能减租吗", "真正的房主来赶人怎么办", "别人来要租赁物要通知房东吗"]
  words: "假房东 真房主 被赶 减免租金 拒付房租 权利瑕疵 产权人 抵押权人"
  en: ["Must I pay rent if a third party stops me using the property?", "What if the true owner turns up?", "adverse claim quiet enjoyment rent reduction"]
724:
  ask: ["租的房子被法院查封，可以退租吗", "房屋产权有纠纷没法用能解约吗", "租的商铺消防不合格开不了业怎么办", "哪些情况下租客可以解除合同"]
  words: "查封 贴封条 产权纠纷 消防不合格 违建 退租 提前解约 无法营业"
  en: ["Can I end the lease if the property is sealed by a court?", "What if the premises cannot lawfully be used?", "seizure title dispute tenant termination"]
725:
  ask: ["房东把房子卖了，我还能继续住吗", "什么是买卖不破租赁", "新房东能赶走租客吗", "买的二手房里有租客怎么办", "房东去世或房子被拍卖，租约还有效吗"]
  words: "买卖不破租赁 房东卖房 新房东 换房东 带租约 过户 法拍 赶租客"
  en: ["Does my lease survive if the landlord sells?", "Can a new owner evict me?", "sale does not break lease sitting tenant"]
726:
  ask: ["房东卖房，租客有优先购买权吗", "卖房前要提前通知租客吗", "房东卖给亲戚，我还能优先买吗", "租客多少天不答复算放弃购买", "共有人和承租人谁优先"]
  words: "优先购买权 房东卖房 租客先买 同等价格 15天 卖给亲属 先买权 通知租客"
  en: ["Does a tenant have first right to buy?", "How long do I have to answer the landlord’s notice of sale?", "right of first refusal pre-emption"]
727:
  ask: ["租的房子要拍卖，需要通知租客吗", "拍卖前几天要告诉承租人", "租客没参加拍卖还有优先购买权吗", "房屋拍卖时承租人怎么优先买"]
  words: "拍卖 竞拍 提前5天 拍卖行 租客 法拍 先买权 未到场"
  en: ["Must a tenant be told before the house is auctioned?", "Do I lose my right of first refusal by missing the auction?", "auction five days pre-emption"]
728:
  ask: ["房东没通知我就把房卖了，能索赔吗", "侵害优先购买权，买卖合同无效吗", "租客能要求撤销房东的卖房合同吗", "房东虚报价格让我放弃购买怎么办"]
  words: "偷偷卖房 未通知租客 侵犯优先购买权 差价损失 买卖有效 虚报价格 先买权 房东赔偿"
  en: ["What if the landlord sold without telling me?", "Is the sale void if my right of first refusal was ignored?", "breach of pre-emption damages"]
729:
  ask: ["租的房子被洪水冲坏，还要交租吗", "不是我的原因房屋失火能退租吗", "房屋部分损毁可以减租金吗", "租赁物意外灭失的风险谁承担"]
  words: "洪水 地震 火灾 倒塌 免租 减租 退租 天灾 不可抗力"
  en: ["Must I pay rent if the property is destroyed through no fault of mine?", "Can I terminate after flood damage?", "frustration casualty rent abatement"]
730:
  ask: ["没约定租期，房东能随时让我搬走吗", "什么是不定期租赁", "不定期租房退租要提前多久说", "没写期限的租约可以随时解除吗"]
  words: "不定期租赁 随时退租 提前通知 没写租期 搬走 提前一个月 任意解除 收房"
  en: ["Can either side end a lease with no fixed term?", "How much notice is needed for an open-ended tenancy?", "periodic tenancy at will notice to quit"]
731:
  ask: ["出租房甲醛超标可以退租吗", "租到危房能随时解除合同吗", "签约时知道房子有安全问题还能退吗", "租的房子漏电影响安全怎么办"]
  words: "甲醛 甲醛房 危房 漏电 燃气泄漏 发霉 串串房 退租 安全隐患"
  en: ["Can I leave a flat that endangers my health?", "May I terminate even though I knew it was unsafe?", "formaldehyde uninhabitable hazardous"]
732:
  ask: ["租房的人去世了，家人还能继续住吗", "承租人死亡租赁合同就终止吗", "合伙开店的承租人死了，我能接着租吗", "同住人可以按原合同续住吗"]
  words: "租客去世 同住人 家属 继续居住 合伙人 公房 承租权 继承租约"
  en: ["Can family stay on after the tenant dies?", "May a business partner take over a dead tenant’s lease?", "succession to tenancy cohabitant"]
733:
  ask: ["租期到了租客不搬走怎么办", "退房时房子要恢复成什么样", "租的设备到期不还怎么办", "合同到期必须腾房吗"]
  words: "到期不搬 腾房 退房 赖着不走 交还钥匙 退租验房 归还 占用费"
  en: ["What if a tenant will not leave when the lease ends?", "In what condition must I return the property?", "surrender vacate move out"]
734:
  ask: ["合同到期没续签还住着，合同有效吗", "租期满了，老租客有优先续租权吗", "到期后房东继续收租算续约吗", "房东到期要租给别人，我能优先租吗"]
  words: "续租 没续签 自动续约 优先承租权 优先续租 到期继续住 默示续租 老租客"
  en: ["What if I stay on after the lease expires?", "Do I have priority to renew my tenancy?", "holding over tacit renewal priority right"]
735:
  ask: ["什么是融资租赁", "以租代购买车是什么合同", "融资租赁和普通租赁有什么区别", "租赁公司买下设备再租给我算什么"]
  words: "以租代购 金融租赁 直租 售后回租 汽车融资租赁 设备租赁 租赁公司 融物"
  en: ["What is a contract for financing lease?", "Is rent-to-own a finance lease?", "equipment leasing hire purchase leaseback"]
736:
  ask: ["融资租赁合同要写哪些内容", "融资租赁必须签书面合同吗", "以租代购协议有哪些条款", "口头的融资租赁可以吗"]
  words: "以租代购 范本 必备条款 书面合同 租金构成 设备规格 期满归属 模板"
  en: ["What should a finance lease contain?", "Must a finance lease be in writing?", "leasing agreement terms form"]
737:
  ask: ["没有真实设备的融资租赁合同有效吗", "虚构租赁物有什么后果", "名为融资租赁实为借贷怎么认定", "用假发票编造设备做回租算数吗"]
  words: "假设备 虚假租赁 名租实贷 走账 空转 假发票 售后回租 通谋虚伪"
  en: ["Is a finance lease of non-existent equipment valid?", "What if the leased asset was made up?", "sham fictitious lease disguised loan"]
738:
  ask: ["融资租赁公司没有经营许可，合同有效吗", "出租医疗设备没许可证影响融资租赁吗", "承租人能以出租人无资质主张无效吗"]
  words: "许可证 资质 医疗器械 特种设备 无证 租赁公司 审批 合同有效"
  en: ["Is a finance lease valid if the lessor lacks a licence?", "Does a missing operating permit void the lease?", "administrative licence permit lessor"]
739:
  ask: ["融资租赁的设备由谁交给承租人", "承租人能直接要求厂家交货吗", "融资租赁中谁负责收货验收", "以租代购的车找谁提"]
  words: "厂家直发 供货商 收货 验收 提车 设备交付 买方权利 三方关系"
  en: ["Who delivers the equipment under a finance lease?", "Can the lessee demand delivery from the supplier?", "supplier direct delivery acceptance"]
740:
  ask: ["融资租赁的设备严重不合格能拒收吗", "厂家迟迟不交设备，承租人可以不要吗", "拒收租赁物要通知租赁公司吗", "承租人什么情况下能拒绝受领"]
  words: "拒收 设备不合格 迟延交货 供货商 租赁公司 货不对板 催交 融资租赁"
  en: ["When may a finance lessee reject the equipment?", "Must I tell the lessor if I refuse delivery?", "rejection non-conforming late supplier"]
741:
  ask: ["融资租赁的设备有问题，承租人能直接找厂家索赔吗", "索赔权可以转给承租人吗", "租赁公司要协助索赔吗", "供货商违约由谁出面追责"]
  words: "厂家索赔 供货商违约 索赔权转让 租赁公司配合 质量问题 三方约定 设备故障 融资租赁"
  en: ["Can a finance lessee claim directly against the supplier?", "Must the lessor help with the claim?", "assignment of warranty claims"]
742:
  ask: ["设备有问题正在索赔，租金还要交吗", "融资租赁的车坏了能停付月供吗", "设备是租赁公司指定的，能减租吗", "向厂家索赔期间可以拒付租金吗"]
  words: "停付租金 月供 减免租金 指定设备 质量纠纷 照付 租赁公司 融资租赁"
  en: ["Must I keep paying rent while claiming against the supplier?", "Is rent reduced if the lessor chose the equipment?", "hell or high water finance lease"]
743:
  ask: ["租赁公司不配合导致索赔失败怎么办", "出租人明知设备有毛病不说要负责吗", "只有出租人能索赔他却不去，损失谁赔", "融资租赁索赔不成能找出租人吗"]
  words: "不配合 隐瞒瑕疵 错过索赔期 租赁公司责任 不作为 索赔不成 设备毛病 融资租赁"
  en: ["Is the lessor liable if my claim against the supplier fails?", "What if the lessor hid a defect or failed to claim?", "lessor’s failure to assist finance lease"]
744:
  ask: ["租赁公司能私自和厂家改设备型号吗", "融资租赁的买卖合同变更要承租人同意吗", "出租人擅自改交货时间怎么办"]
  words: "改型号 改配置 私自变更 采购合同 供货商 租赁公司 交货期 融资租赁"
  en: ["Can the lessor change the supply contract without me?", "Is the lessee’s consent needed to alter the specification?", "variation purchase contract finance lease"]
745:
  ask: ["融资租赁的设备需要登记吗", "承租人把设备卖了，租赁公司能追回吗", "没登记的租赁物所有权能对抗买家吗", "买到融资租赁的车怎么办"]
  words: "中登网 动产登记 登记对抗 善意取得 租赁公司 设备被卖 公示 融资租赁登记"
  en: ["Must a finance lessor register its ownership?", "Can an unregistered lessor reclaim from a good-faith buyer?", "perfection bona fide third person"]
746:
  ask: ["融资租赁的租金怎么算", "以租代购的租金为什么比车价高", "融资租赁租金包含哪些部分", "租赁公司可以赚多少利润"]
  words: "租金构成 月供 购置成本 利息 手续费 租金过高 以租代购 定价"
  en: ["How is finance lease rent calculated?", "Does the rent cover the purchase cost plus profit?", "lease payments cost margin"]
747:
  ask: ["融资租赁的设备质量不好，租赁公司负责吗", "以租代购的车有毛病能找出租人吗", "出租人干预选设备要担责吗", "租赁物不合用谁承担"]
  words: "质量问题 租赁公司免责 瑕疵担保 指定品牌 不好用 以租代购 推荐设备 融资租赁"
  en: ["Is a finance lessor liable for defective equipment?", "What if I relied on the lessor’s choice?", "fitness for purpose disclaimer"]
748:
  ask: ["租赁公司无故把车拖走怎么办", "出租人远程锁机影响使用能索赔吗", "融资租赁期间出租人能随意收回设备吗", "因出租人欠债设备被别人扣了谁赔"]
  words: "拖车 锁机 锁车 强行收车 平静占有 以租代购 停工损失 融资租赁"
  en: ["Can the leasing company take the vehicle back without cause?", "Can I claim if the lessor interferes with my use?", "quiet possession wrongful repossession"]
749:
  ask: ["融资租赁的车撞了人，租赁公司要赔吗", "租赁设备伤人由谁负责", "以租代购车辆出事故登记车主担责吗", "融资租赁物造成他人损失出租人有责任吗"]
  words: "以租代购 交通事故 设备伤人 挖掘机 名义车主 租赁公司免责 使用人 融资租赁"
  en: ["Is a finance lessor liable for accidents?", "Who pays if leased equipment injures someone?", "third-party injury lessor immunity"]
750:
  ask: ["融资租赁的设备坏了谁修", "以租代购的车保养费谁出", "融资租赁承租人有保管义务吗", "维修费能找租赁公司报销吗"]
  words: "保养 修理费 设备维护 以租代购 承租人自理 爱护 大修 融资租赁"
  en: ["Who repairs equipment under a finance lease?", "Must the lessee maintain the asset?", "maintenance upkeep servicing"]
751:
  ask: ["融资租赁的车报废了还要交租金吗", "设备被烧毁，剩余租金还要付吗", "融资租赁物灭失的风险谁承担", "以租代购的车被偷了月供怎么办"]
  words: "车辆全损 被盗 烧毁 月供照付 风险负担 以租代购 意外 融资租赁"
  en: ["Must I keep paying if the finance-leased asset is destroyed?", "Who bears the risk of loss in a finance lease?", "total loss stolen rent continues"]
752:
  ask: ["融资租赁逾期不交租金会怎样", "以租代购断供，公司能收车吗", "出租人可以要求一次付清全部租金吗", "能同时收回设备又要全部租金吗"]
  words: "断供 逾期 收车 加速到期 月供 以租代购 剩余租金 融资租赁"
  en: ["What if I default on a finance lease?", "Can the lessor demand all the rent or repossess?", "acceleration repossession arrears"]
753:
  ask: ["把融资租赁的车抵押出去会怎样", "承租人私自卖掉设备，出租人能解约吗", "以租代购的车可以转让吗", "用租赁设备入股可以吗"]
  words: "私自变卖 抵押车 二押 转卖 入股 以租代购 无权处分 融资租赁"
  en: ["Can I sell or mortgage a finance-leased asset?", "May the lessor terminate for unauthorised disposal?", "pledge transfer without consent"]
754:
  ask: ["融资租赁合同在什么情况下双方都能解除", "买卖合同被撤销，融资租赁还继续吗", "设备意外毁坏修不了能解约吗", "厂家交不了货可以解除融资租赁吗"]
  words: "解约条件 采购合同无效 无法修复 厂家违约 供货不能 退租 提前终止 目的落空"
  en: ["When can either party rescind a finance lease?", "Does the lease end if the supply contract fails?", "termination frustration supplier default"]
755:
  ask: ["买卖合同解除导致融资租赁解除，损失谁赔", "供货商是我选的，要赔租赁公司吗", "出租人已从厂家获赔还能再找我吗", "因出租人原因买卖无效，承租人要赔吗"]
  words: "租赁公司损失 自选供货商 重复赔偿 采购合同解除 资金损失 解约赔偿 厂家退款 融资租赁"
  en: ["Must the lessee compensate the lessor when the sale falls through?", "Can the lessor recover twice?", "indemnity rescinded supply contract finance lease"]
756:
  ask: ["设备意外毁损解除融资租赁，要补偿多少", "租赁物因天灾灭失解约后按折旧赔吗", "双方都没过错，融资租赁解除后损失怎么算"]
  words: "折旧 残值 天灾 意外灭失 解约补偿 设备报废 租赁公司 融资租赁"
  en: ["What do I owe if a finance lease ends through accidental loss?", "Is compensation based on depreciation?", "depreciated value casualty"]
757:
  ask: ["融资租赁到期后设备归谁", "以租代购期满车是我的吗", "没约定归属的租赁物归出租人吗", "可以约定期满留购吗"]
  words: "期满归属 留购 过户 以租代购 产权 退还设备 租完归谁 融资租赁"
  en: ["Who owns the asset when a finance lease ends?", "What if the contract is silent on ownership?", "end of term title purchase option"]
758:
  ask: ["租金付了大半车被收回，多出的价值能退吗", "收回的设备价值超过欠款怎么办", "融资租赁到期设备还不了要补偿吗", "以租代购被收车后要清算吗"]
  words: "收车清算 多退少补 差额返还 残值 评估 以租代购 无法归还 融资租赁"
  en: ["Do I get the surplus if the asset is repossessed after I paid most rent?", "What if I cannot return the asset at the end?", "equity excess value accounting"]
759:
  ask: ["约定期满一元留购，设备归谁", "象征性价款是什么意思", "租金付完再交一百元车就归我吗", "名义留购价能说明所有权归承租人吗"]
  words: "一元留购 名义价款 留购价 1元 尾款 付清过户 以租代购 融资租赁"
  en: ["Do I own the asset if the buy-out price is nominal?", "What does a one-yuan purchase option mean?", "token price peppercorn finance lease"]
760:
  ask: ["融资租赁合同无效，设备归谁", "合同无效后租赁物要退回吗", "设备拆走会大幅贬值，可以留给承租人吗", "因承租人原因合同无效怎么补偿"]
  words: "无效后果 退还设备 折价补偿 拆除贬值 产权归属 租赁公司 留用 返还"
  en: ["Who keeps the asset if a finance lease is void?", "Must the equipment be returned after invalidity?", "void lease restitution ownership"]
761:
  ask: ["什么是保理合同", "把应收账款转给别人融资叫什么", "未来的应收账款可以做保理吗", "保理公司提供哪些服务"]
  words: "保理公司 商业保理 应收款融资 供应链金融 卖账款 贸易融资 保理商 账期"
  en: ["What is a factoring contract?", "Can future receivables be factored?", "invoice finance factor accounts receivable"]
762:
  ask: ["保理合同包括哪些条款", "保理必须签书面合同吗", "保理协议怎么写", "保理费和融资款要写进合同吗"]
  words: "保理协议 范本 必备条款 保理费 书面 基础合同 融资额度 模板"
  en: ["What should a factoring contract contain?", "Must factoring be in writing?", "factoring agreement terms fees"]
763:
  ask: ["伪造应收账款骗保理，债务人要还吗", "配合确认了假账款，能说账款不存在吗", "保理公司明知是假贸易怎么办", "虚构应收账款有什么后果"]
  words: "假贸易 虚假账款 骗保理 假合同 确权 串通 虚假发票 保理商"
  en: ["Must a debtor pay on a fabricated receivable?", "What if the factor knew the invoices were fake?", "fictitious invoices fraud factoring"]
764:
  ask: ["保理公司可以直接通知债务人吗", "保理转让通知要附什么材料", "收到保理商的付款通知怎么核实", "保理人通知时要表明身份吗"]
  words: "转让通知书 保理商 明保理 暗保理 证明文件 付款通知 核实 买方"
  en: ["Can the factor notify the debtor itself?", "What must a factor’s notice include?", "notice of assignment proof identity"]
765:
  ask: ["做了保理后买卖双方还能改合同吗", "私下减免货款对保理公司有效吗", "收到转让通知后解除基础合同会怎样", "延长账期损害保理人怎么办"]
  words: "改合同 减免货款 延长账期 解除买卖 保理商 串通 基础交易 不利变更"
  en: ["Can the underlying contract be changed after factoring?", "Is the factor bound by a later discount or cancellation?", "modification after notice receivable"]
766:
  ask: ["什么是有追索权保理", "买方不付款，保理公司能找我要钱吗", "保理人可以要求回购应收账款吗", "保理商多收的钱要退吗"]
  words: "回购型保理 追索 回购 保理商 融资方 退还余额 买方不付 反转让"
  en: ["What is factoring with recourse?", "Must the factor return any surplus it collects?", "recourse repurchase receivable"]
767:
  ask: ["什么是无追索权保理", "买断式保理收不回钱能找卖方吗", "无追索权保理多收的款归谁", "买断后坏账风险谁承担"]
  words: "买断型保理 卖断 坏账 信用风险 保理商 超额收益 不退 不回购"
  en: ["What is non-recourse factoring?", "Does the factor keep the excess it collects?", "without recourse outright purchase bad debt"]
768:
  ask: ["同一笔应收账款做了多次保理，谁优先", "重复保理按登记还是通知排序", "都没登记也没通知怎么分", "登记在先的保理人先受偿吗"]
  words: "重复保理 一款多卖 重复转让 中登网 优先顺位 登记在先 多家保理商 重复融资"
  en: ["Which factor has priority over the same receivable?", "Does registration beat notice?", "double factoring competing assignments ranking"]
769:
  ask: ["保理没有规定的问题适用什么", "保理可以适用债权转让规则吗", "保理和债权转让是什么关系"]
  words: "债权让与 保理商 法律适用 补充适用 应收款转让 一般规则 准用 保理纠纷"
  en: ["Which rules fill gaps in the factoring chapter?", "Do assignment rules apply to factoring?", "assignment of claims fallback"]
770:
  ask: ["什么是承揽合同", "定做家具、修车属于什么合同", "承揽和雇佣有什么区别", "承揽包括哪些工作"]
  words: "定做 定制 加工合同 代工 修车 装修 印刷 包工 来料加工"
  en: ["What is a work contract?", "Is having something made or repaired a contract for work?", "independent contractor bespoke custom-made processing"]
771:
  ask: ["加工合同要写哪些内容", "定制协议有哪些主要条款", "承揽合同怎么写", "装修定做要约定验收标准吗"]
  words: "加工合同 定制协议 范本 模板 加工费 工期 包工包料 必备条款"
  en: ["What should a work contract contain?", "Which terms go in a custom manufacturing order?", "processing agreement template clauses"]
772:
  ask: ["加工厂把我的订单转给别人做可以吗", "承揽人私自转包，我能解除合同吗", "转给第三人做坏了找谁", "主要工作必须亲自完成吗"]
  words: "转包 外发 转单 代工 私自外包 亲自完成 加工厂 装修转手"
  en: ["May a contractor pass the main work to someone else?", "Can I cancel if my order was outsourced without consent?", "subcontracting personal performance"]
773:
  ask: ["承揽人能把辅助工序外包吗", "次要工作交给别人要经我同意吗", "外协部分出了问题谁负责", "辅助工作和主要工作外包有何不同"]
  words: "外协 次要工序 零活 打下手 部分外包 配套 加工厂 无需同意"
  en: ["May a contractor outsource ancillary tasks?", "Who answers for a helper’s part of the job?", "auxiliary work subcontractor"]
774:
  ask: ["包工包料的用料不符合约定怎么办", "我能检查加工方用的材料吗", "定制家具的板材和说好的不一样", "承揽人自备材料有什么要求"]
  words: "包工包料 偷工减料 以次充好 板材 面料 验料 全包 用料"
  en: ["Must a contractor use the agreed materials?", "Can I inspect the materials he supplies?", "labour and materials substandard"]
775:
  ask: ["修车时被偷换了零件怎么办", "我提供的材料被加工方调包了", "来料不合格，承揽人要通知吗", "维修店把没坏的配件也换了合法吗"]
  words: "来料加工 偷换零件 调包 过度维修 清包 自备材料 修手机 验料"
  en: ["Can a repairer swap my materials or replace sound parts?", "Must the contractor check materials I provide?", "customer-supplied materials unnecessary replacement"]
776:
  ask: ["客户给的图纸有问题，加工方该怎么办", "定作人迟迟不答复造成停工谁赔", "发现技术要求不合理要通知吗", "设计图有错客户不回复能索赔吗"]
  words: "图纸错误 设计缺陷 客户不回复 停工 误工 尺寸不对 加工方 提醒"
  en: ["What if the client’s drawings are unworkable?", "Can a contractor claim when the client is slow to reply?", "faulty specifications duty to warn"]
777:
  ask: ["定制到一半客户要改方案，损失谁出", "定做的东西中途可以改要求吗", "临时改尺寸造成返工要赔吗", "甲方反复改需求能要求补偿吗"]
  words: "改方案 改尺寸 改需求 返工 改款 加钱 废料 甲方"
  en: ["Can I change my order midway?", "Who pays for rework after the client changes requirements?", "variation change order"]
778:
  ask: ["客户不配合导致没法完工怎么办", "业主不让进场，工期能顺延吗", "定作人不协助，承揽人能解除合同吗", "定做衣服客户不来量尺寸怎么办"]
  words: "不配合 不让进场 不提供资料 工期顺延 催告 量尺 甲方拖延 无法施工"
  en: ["What if the client will not cooperate with the work?", "Can a contractor terminate for lack of assistance?", "duty to assist access extension of time"]
779:
  ask: ["我可以去工厂检查加工进度吗", "承揽人能拒绝客户监督吗", "客户天天来干扰干活怎么办", "定作人检查有什么限度"]
  words: "监工 验厂 查进度 跟单 抽查 干扰施工 现场查看 加工过程"
  en: ["May I inspect work in progress?", "Can a client’s supervision disrupt the contractor?", "supervision monitoring"]
780:
  ask: ["定做的东西完工后怎么交付验收", "加工方要提供质量证明吗", "客户拖着不验收怎么办", "承揽人做完了不交成品可以吗"]
  words: "交货 验货 成品 完工 合格证 质检报告 拒不验收 交活"
  en: ["What must a contractor hand over on completion?", "Must the client inspect the finished work?", "delivery acceptance work product certificate"]
781:
  ask: ["定做的家具质量不合格怎么办", "装修做得不好能要求返工吗", "加工的产品有瑕疵可以少付加工费吗", "车没修好能要求重修或赔偿吗"]
  words: "返工 重做 扣加工费 做坏了 尺寸不符 装修质量 定制 没修好 次品"
  en: ["What can I claim for poor workmanship?", "Can I make the contractor redo the job?", "defective work rework price reduction"]
782:
  ask: ["加工费应该什么时候付", "干完活客户不给钱怎么办", "没约定付款时间，交货时就要付吗", "只交了一部分成品能要部分报酬吗"]
  words: "加工费 工钱 修理费 尾款 拖欠 结账 定制款 装修款"
  en: ["When must I pay a contractor?", "Is part payment due for part delivery?", "remuneration payment on delivery unpaid fee"]
783:
  ask: ["不付修理费，修理厂能扣车吗", "客户不给加工费可以扣货吗", "承揽人有留置权吗", "没付材料费能拒绝交成品吗"]
  words: "扣车 扣货 修理厂 加工费 不给钱不交货 留置 修车费 扣模具"
  en: ["Can a garage keep my car until I pay?", "May a contractor withhold finished goods?", "repairer’s lien retention unpaid"]
784:
  ask: ["送去修的东西被弄丢了谁赔", "干洗店把衣服弄丢了怎么办", "加工厂失火烧了我的材料要赔吗", "车在修理厂被损坏谁负责"]
  words: "干洗店 修理厂 丢失 送修 材料被盗 失火 成品损坏 看管"
  en: ["Who pays if a repairer loses my item?", "Is a contractor liable for damage to my materials?", "bailee safekeeping dry cleaner"]
785:
  ask: ["加工厂能留我的图纸和样品吗", "代工方泄露我的设计怎么办", "照相馆可以私留照片副本吗", "承揽人有保密义务吗"]
  words: "泄密 图纸 样品 私留 底片 配方 代工厂 商业秘密"
  en: ["Must a contractor keep my designs secret?", "May he keep copies without permission?", "confidentiality drawings replicas"]
786:
  ask: ["几个人一起接的活出问题找谁", "共同承揽人承担连带责任吗", "两家合做一个订单，能只找一家全赔吗"]
  words: "合伙接活 共同加工 一起承包 连带赔偿 多个师傅 联合 合做 全赔"
  en: ["Are joint contractors each liable in full?", "Can I sue just one of several who took the job?", "co-contractors joint and several"]
787:
  ask: ["定做的东西不想要了可以取消吗", "定作人能随时解除合同吗", "装修到一半想换人要赔钱吗", "取消定制订单要赔多少"]
  words: "取消订单 任意解除权 退单 不做了 定制退款 中途解约 换装修队 反悔"
  en: ["Can I cancel a custom order before it is finished?", "What must I pay if I stop the job?", "termination for convenience client"]
788:
  ask: ["什么是建设工程合同", "建设工程合同有哪几种", "盖楼修路签的是什么合同", "勘察设计合同属于建设工程合同吗"]
  words: "工程合同 施工合同 甲方 乙方 建筑 承包工程 建设单位 施工单位"
  en: ["What is a construction project contract?", "Does it include survey and design?", "building contract employer contractor"]
789:
  ask: ["工程合同必须签书面的吗", "口头承包工程可以吗", "没签施工合同就开工行不行"]
  words: "口头协议 没签合同 书面合同 施工协议 包工程 先干后签 合同形式 工程承包"
  en: ["Must a construction contract be in writing?", "Is an oral building agreement enough?", "written form construction"]
790:
  ask: ["工程招投标要遵守什么原则", "建设工程招标可以内定吗", "工程串标围标违反什么规定"]
  words: "招标 投标 串标 围标 内定 中标 暗箱操作 招投标法"
  en: ["How must construction tenders be run?", "Is a rigged bid for a project lawful?", "bidding open fair impartial"]
791:
  ask: ["工程可以转包吗", "什么是违法分包", "把工程分包给没资质的包工头合法吗", "分包需要发包人同意吗", "分包单位能再分包吗", "分包工程出问题总包要负责吗", "甲方可以把工程肢解发包吗"]
  words: "转包 违法分包 肢解发包 层层转包 包工头 总包 无资质 挂靠 二次分包 劳务分包"
  en: ["Can a builder subcontract the whole project?", "Is subcontracting to an unqualified firm allowed?", "general contractor illegal subcontracting splitting main structure"]
792:
  ask: ["国家重大工程的合同怎么订立", "重点项目签约需要批准的投资计划吗", "重大建设项目要依据可行性研究报告吗"]
  words: "重点工程 重大项目 立项 可研报告 审批 政府投资 基建 国家项目"
  en: ["How are contracts for major State projects made?", "Must they follow the approved investment plan?", "infrastructure feasibility study approval"]
793:
  ask: ["施工合同无效还能要工程款吗", "没资质干完的工程验收合格怎么结算", "工程不合格又修不好还给钱吗", "合同无效时修复费用谁承担", "发包人对工程不合格有过错要担责吗"]
  words: "工程款 无资质 挂靠 实际施工人 包工头 结算 无效合同 返修费 折价补偿"
  en: ["Can a builder be paid under a void contract?", "What if the works fail inspection after repair?", "quantum meruit invalid construction contract"]
794:
  ask: ["工程设计合同要写哪些内容", "勘察合同有哪些条款", "设计费和交图时间要写进合同吗", "和设计院签合同注意什么"]
  words: "设计院 地勘 设计费 交图 概算 范本 设计协议 必备条款"
  en: ["What should a survey or design contract contain?", "Which terms go in an architect’s contract?", "prospecting design fees deadlines"]
795:
  ask: ["施工合同包括哪些条款", "工程承包合同怎么写", "工期造价和保修要写进合同吗", "签建房施工协议要注意什么"]
  words: "施工协议 范本 工期 造价 质保金 进度款 保修期 必备条款"
  en: ["What should a building contract contain?", "Must it state the schedule, cost and warranty?", "construction terms template"]
796:
  ask: ["工程监理合同要书面签吗", "监理和甲方是什么关系", "监理单位的责任按什么规定", "请监理要签什么合同"]
  words: "监理公司 监理工程师 工程监理 监理协议 甲方 旁站 监理责任 建设单位"
  en: ["Must a project supervision contract be in writing?", "What law governs the supervisor’s duties?", "superintendent engineer entrustment"]
797:
  ask: ["甲方可以随时检查工地吗", "发包人有权查看施工进度和质量吗", "施工方能拒绝甲方检查吗", "甲方检查影响施工怎么办"]
  words: "甲方 巡查 工地 抽检 查进度 质量检查 现场监督 业主"
  en: ["May the employer inspect the site at any time?", "Can inspections hold up the works?", "progress quality check contract-offering party"]
798:
  ask: ["隐蔽工程封闭前要通知甲方验收吗", "甲方不来验隐蔽工程造成停工谁赔", "水电管线没验就封了可以吗", "等待隐蔽验收工期能顺延吗"]
  words: "隐蔽验收 水电管线 地基 钢筋 防水 回填 甲方不来 误工"
  en: ["Must concealed works be inspected before covering?", "What if the employer is late to inspect them?", "hidden works cover up idle time"]
799:
  ask: ["工程没验收可以交付使用吗", "竣工后甲方拖着不验收怎么办", "验收合格后就该付工程款吗", "竣工验收依据什么标准", "没通过验收的房子能交房吗"]
  words: "竣工验收 完工 交房 拖延验收 擅自使用 工程款 甲方 交工"
  en: ["Can a building be used before completion inspection?", "Must the employer pay once the works pass?", "practical completion acceptance handover"]
800:
  ask: ["设计图纸有错造成损失，设计院要赔吗", "勘察报告不准确谁负责", "设计方迟交图纸耽误工期怎么办", "设计不合格可以不付设计费吗"]
  words: "设计院 图纸错误 设计缺陷 地勘失误 迟交图 扣设计费 延误 勘察单位"
  en: ["Is a designer liable for faulty or late drawings?", "Can survey fees be cut for poor work?", "architect surveyor negligence"]
801:
  ask: ["工程质量不合格能要求施工方返工吗", "返修导致延期交工谁负责", "新建房屋漏水开裂，施工队要免费修吗", "施工质量问题的维修费谁出"]
  words: "返工 整改 豆腐渣 偷工减料 漏水 开裂 施工队 免费维修 延期交工"
  en: ["Must a builder fix defective work free of charge?", "Is he liable for delay caused by the rework?", "construction defects remedial works"]
802:
  ask: ["房屋使用几年后因施工问题伤人谁赔", "过了保修期，承包人还对工程事故负责吗", "工程合理使用年限内出事由谁承担", "建筑质量差造成财产损失找施工方吗"]
  words: "使用年限 设计寿命 质量事故 终身责任 施工单位 保修期外 伤人 工程缺陷"
  en: ["Is a builder liable for injuries during the building’s service life?", "Who pays for loss caused by bad construction years later?", "reasonable period of use latent defects"]
803:
  ask: ["甲方不按时提供材料场地，工期能顺延吗", "甲方资金不到位导致窝工能索赔吗", "图纸迟迟不给造成停工谁赔", "甲供材延误怎么办"]
  words: "甲供材 窝工费 工期顺延 进度款不到位 场地未交 停工索赔 甲方违约 图纸延误"
  en: ["Can a builder get more time if the employer is late with the site or funds?", "Who pays for idle labour when materials are not supplied?", "extension of time delay claim"]
804:
  ask: ["工程因甲方原因中途停建，损失谁赔", "项目缓建，机械和人工损失能索赔吗", "工程烂尾施工方可以要哪些费用", "甲方叫停工程要承担什么"]
  words: "烂尾 停工 叫停 项目下马 窝工费 设备闲置 退场费 材料积压"
  en: ["Who pays when the employer suspends the project?", "Can I claim demobilisation costs?", "suspension halted works standby"]
805:
  ask: ["甲方改方案导致重新设计要加钱吗", "资料不准造成勘察返工费用谁出", "设计院能要求增加设计费吗", "发包人不提供工作条件致设计停工怎么办"]
  words: "设计变更 改图 追加设计费 重新勘察 设计院 甲方改方案 工作量 返工费"
  en: ["Must the employer pay extra for redesign?", "Who pays for repeat surveys caused by wrong data?", "additional design fees change of plan"]
806:
  ask: ["施工方转包，甲方能解除合同吗", "甲供材料不合格没法施工，承包人能解约吗", "施工合同解除后已完工部分怎么结算", "中途退场还能拿工程款吗"]
  words: "中途退场 解除施工合同 清场 已完工程 半拉子工程 转包 甲供材 结算"
  en: ["When can a construction contract be terminated?", "Is completed work paid for after termination?", "rescission illegal subcontracting part performance"]
807:
  ask: ["甲方拖欠工程款怎么办", "什么是建设工程价款优先受偿权", "承包人可以申请拍卖工程吗", "工程款和银行抵押哪个优先", "开发商没钱，能用房子抵工程款吗"]
  words: "拖欠工程款 优先受偿权 以房抵债 讨要工程款 开发商 施工方 烂尾楼 法定优先权"
  en: ["What can a builder do if the employer does not pay?", "Does the project price have priority on an auction?", "construction lien mechanic’s lien priority payment"]
808:
  ask: ["建设工程合同没规定的适用什么", "工程合同可以适用承揽的规定吗", "建设工程合同和承揽合同是什么关系"]
  words: "特殊承揽 法律适用 补充适用 施工合同 加工承揽 准用 工程纠纷 区别"
  en: ["Which rules fill gaps for construction contracts?", "Do work contract rules apply to building?", "fallback contract for work"]
