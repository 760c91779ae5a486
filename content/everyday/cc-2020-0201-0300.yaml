# Everyday questions and words for articles 201 to 300, used only to rank searches.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
201:
  ask: ["期限从当天还是第二天开始算", "合同写十日内包括签约当天吗", "按小时算的期限从什么时候起算"]
  words: "次日 第二天 含当天 起算日 首日 天数怎么算 几日内 24小时"
  en: ["Does the first day count in a time period?", "When does a period in hours begin?", "counting days start date"]
202:
  ask: ["一个月的期限到哪天截止", "一月三十一日起算一个月是哪天到期", "按年算的期限最后一天怎么确定"]
  words: "到期日 届满日 月底 二月 闰年 对月对日 满一年 截止日期"
  en: ["On what day does a one-month period end?", "What if the month has no such date?", "expiry date corresponding day month end"]
203:
  ask: ["期限最后一天是节假日可以顺延吗", "还款日赶上周末怎么算", "最后一天到几点截止", "到期当天下班后办理算超期吗"]
  words: "节假日 周末 顺延 春节 国庆 工作日 24点 下班时间 营业时间"
  en: ["What if a deadline falls on a holiday?", "What time does the last day end?", "weekend next working day midnight close of business"]
204:
  ask: ["期限的算法可以自己约定吗", "合同约定按工作日计算有效吗", "约定的期间算法和法律不同按哪个"]
  words: "工作日 自然日 自行约定 计算规则 约定优先 三十天一月 期限算法 例外"
  en: ["Can we agree how time is counted?", "May a contract count in working days?", "business days agreed calculation"]
205:
  ask: ["物权编管哪些事", "物权法调整什么关系", "东西归谁和怎么用由哪部分法律规定"]
  words: "物权法 调整对象 适用范围 财产归属 产权关系 物尽其用 定分止争 财产利用"
  en: ["What does the Book on real rights cover?", "Which rules govern owning and using things?", "property law scope"]
206:
  ask: ["我国的基本经济制度是什么", "民营经济的法律地位是怎样的", "各类市场主体地位平等吗"]
  words: "民营经济 私营企业 国有经济 所有制 分配制度 两个毫不动摇 民企 公平竞争"
  en: ["What is China’s basic economic system?", "Do private businesses have equal status?", "socialist market economy public ownership private sector"]
207:
  ask: ["私人的物权和国家的物权受同等保护吗", "什么是物权平等保护原则", "单位或个人可以侵犯他人物权吗"]
  words: "平等保护 产权保护 私产 公产 一视同仁 不可侵犯 物权原则 同等对待"
  en: ["Are private and State real rights equally protected?", "May anyone infringe my real rights?", "equal protection of property"]
208:
  ask: ["什么是物权公示原则", "房子和普通物品转让的手续有什么不同", "物权变动要登记还是交付"]
  words: "公示原则 公示方法 公信 物权变动 过户 交货 手续 区别"
  en: ["Which property needs registration and which delivery?", "How are real rights made public?", "publicity principle land chattels"]
209:
  ask: ["买了房没过户房子算谁的", "房屋所有权以登记为准吗", "付了全款没办房产证有产权吗", "父母说把房子给我但没过户算我的吗", "借名买房产权归谁", "国有自然资源需要登记吗"]
  words: "过户 房产证 产权 未过户 登记生效 房本 更名 加名 借名买房 二手房"
  en: ["Do I own a house before the transfer is registered?", "Is registration needed to pass title?", "title transfer conveyancing real estate"]
210:
  ask: ["办房产证去哪里办", "外地的房子能在本地登记吗", "什么是不动产统一登记"]
  words: "不动产登记中心 房管局 办证地点 异地办理 属地 自然资源局 全国联网 政务大厅"
  en: ["Where do I register property?", "Is there a unified register?", "land registry local office"]
211:
  ask: ["办不动产登记需要什么材料", "房屋过户要带哪些证明", "申请房产证要提供面积资料吗"]
  words: "办证材料 过户资料 证件 手续 测绘报告 购房合同 四至 清单"
  en: ["What documents do I need to register property?", "Must I prove title and boundaries?", "application papers proof of title survey"]
212:
  ask: ["不动产登记机构有哪些职责", "登记中心可以要求补材料吗", "办证时工作人员会上门查看吗", "登记中心要审核材料真假吗"]
  words: "审查义务 审核 登记中心 房管局 补正 现场勘查 拖着不办 核实"
  en: ["What must the land registry do?", "Can it ask for more documents or inspect?", "registrar duties verification site visit"]
213:
  ask: ["办房产证被要求先做评估合法吗", "房产证需要年检吗", "登记机构不能做哪些事"]
  words: "强制评估 评估费 年审 重复办证 登记中心 刁难 越权 禁止行为"
  en: ["Can the registry demand a valuation?", "Do title certificates need annual inspection?", "appraisal repeat registration prohibited"]
214:
  ask: ["房子从什么时候起算是我的", "产权转移是登记那天还是拿证那天", "不动产物权变动何时生效"]
  words: "登簿 过户时间 产权转移 领证 取得时间 网签 过户完成 生效时点"
  en: ["When exactly does title to a house pass?", "Is it on entry in the register?", "date of registration transfer time"]
215:
  ask: ["房子没过户买卖合同有效吗", "没办抵押登记抵押合同还有效吗", "卖家以没过户为由说合同无效对吗", "没有房产证签的购房合同生效了吗"]
  words: "区分原则 未过户 购房合同 房屋买卖 没办证 卖家反悔 未登记 合同有效"
  en: ["Is a house sale contract valid without registration?", "Is an unregistered mortgage contract binding?", "contract separate from title transfer"]
216:
  ask: ["房子归谁以什么为依据", "不动产登记簿有什么效力", "登记簿由谁保管"]
  words: "产权归属 登记名字 权利推定 房产档案 产权人 登记底册 名下 公信力"
  en: ["What determines who owns a property?", "Who keeps the register?", "land register evidence of title"]
217:
  ask: ["房产证和登记簿不一致以哪个为准", "房产证有什么法律效力", "房产证丢了房子还是我的吗", "房本上的面积和登记的不一样怎么办"]
  words: "房产证 房本 不动产权证 产权证 红本 土地证 证载错误 假证"
  en: ["Does the certificate or the register prevail?", "What does a title certificate prove?", "title deed ownership certificate discrepancy"]
218:
  ask: ["可以查别人名下的房产吗", "买房前怎么查房子有没有抵押", "谁有权查询不动产登记信息", "能复印房产档案吗"]
  words: "查房产 产调 查档 查册 房产信息 产权调查 配偶名下 查封查询"
  en: ["Who can search the property register?", "Can I copy registration records?", "title search land records"]
219:
  ask: ["查到别人的房产信息可以公开吗", "我的房产登记资料被人发到网上怎么办", "查来的房产资料能挪作他用吗"]
  words: "泄露房产信息 曝光 隐私 保密 倒卖 房产档案 滥用 传播"
  en: ["May someone publish my property records?", "Can search results be misused?", "confidentiality disclosure registry data"]
220:
  ask: ["房产证登记错了怎么更正", "我的房子登记在别人名下，他不同意改怎么办", "什么是异议登记", "异议登记后多少天内要起诉", "别人乱提异议害我房子卖不了能索赔吗"]
  words: "登记错误 名字写错 面积错误 改名 纠正 产权异议 15天 房本 阻止过户"
  en: ["How do I correct an error in the property register?", "How do I register an objection?", "rectification caveat opposition"]
221:
  ask: ["什么是预告登记", "买期房怎样防止开发商一房二卖", "预告登记后卖家还能抵押或卖房吗", "预告登记多久会失效"]
  words: "期房 预售 一房二卖 网签备案 预抵押 90天 商品房 锁定房源"
  en: ["How can I stop a seller selling the flat twice?", "When does a priority notice lapse?", "advance notice registration off-plan caution"]
222:
  ask: ["登记中心登记错误造成损失谁赔", "有人用假材料把我的房子过户了找谁赔偿", "登记机构赔偿后能追偿吗"]
  words: "伪造材料 假证 冒名过户 骗取登记 房管局赔偿 错登 假公证 国家赔偿"
  en: ["Who pays for a registration error?", "What if forged papers were used to register?", "registry liability false documents indemnity"]
223:
  ask: ["不动产登记费怎么收", "办房产证按面积收费合法吗", "登记费和房价有关吗"]
  words: "办证费 工本费 收费标准 手续费 过户费 乱收费 多少钱 按套"
  en: ["How are registration fees charged?", "Can the fee depend on the price?", "land registry fee flat rate"]
224:
  ask: ["东西的所有权什么时候转移", "付了钱还没拿到货，货是谁的", "车交给买家但没过户所有权转移了吗", "动产转让什么时候生效"]
  words: "交货 交车 到手 所有权转移 现实交付 货物 物品 提货"
  en: ["When does ownership of goods pass?", "Do I own it once paid or once delivered?", "passing of title chattels handover"]
225:
  ask: ["买车没过户车算谁的", "二手车没过户被原车主的债主查封怎么办", "车辆登记在别人名下有什么风险", "船和飞机转让必须登记吗"]
  words: "车辆过户 二手车 汽车 登记车主 实际车主 借名买车 行驶证 登记对抗 特殊动产 挂靠"
  en: ["What if I bought a car but did not register it?", "Must transfers of ships and aircraft be registered?", "vehicle title registered keeper third party"]
226:
  ask: ["租着的东西直接买下来，什么时候归我", "什么是简易交付", "借用的物品转卖给我还要再交一次吗"]
  words: "简易交付 先租后买 先借后买 已在手里 观念交付 租转售 借转赠 所有权转移"
  en: ["When do I own something I was already renting and then bought?", "Is fresh delivery needed?", "constructive delivery already in possession"]
227:
  ask: ["东西在别人手里怎么卖给买家", "什么是指示交付", "货存在仓库让买家自己去提算交付吗"]
  words: "指示交付 仓库提货 出租中的设备 第三方保管 观念交付 让与返还请求权 自提 寄存"
  en: ["How do I deliver goods held by a third party?", "Can I assign my right to get them back?", "attornment warehouse constructive delivery"]
228:
  ask: ["东西卖了但约定我继续用，所有权转移了吗", "什么是占有改定", "卖掉设备再租回来所有权何时转移"]
  words: "占有改定 售后回租 卖后借用 暂存卖家 观念交付 继续使用 先卖后租 寄放"
  en: ["Can ownership pass while the seller keeps the goods?", "When does title pass in a sale and leaseback?", "seller retains possession constitutum possessorium"]
229:
  ask: ["法院判给我的房子没过户算我的吗", "法拍房什么时候取得所有权", "征收决定生效后房子还是我的吗", "离婚调解书确定的房产何时归我"]
  words: "判决书 调解书 裁定书 裁决书 法拍房 司法拍卖 以物抵债裁定 未过户"
  en: ["Does a judgment transfer ownership without registration?", "When does title pass on expropriation?", "court order vesting judicial auction"]
230:
  ask: ["继承的房子没过户算我的吗", "继承人什么时候取得遗产所有权", "父母去世多年房子一直没更名产权归谁"]
  words: "遗产 继承房产 去世 未过户 老人名下 死亡时 继承过户 当然取得"
  en: ["When does an heir become owner?", "Do I own an inherited house before registering?", "inheritance vests at death"]
231:
  ask: ["自己盖的房子没办证有所有权吗", "房子拆了产权还在吗", "合法建房什么时候取得所有权"]
  words: "自建房 盖房 建成 竣工 未办证 原始取得 违章建筑 拆掉 翻建"
  en: ["Do I own a house I built before registering it?", "Does demolition end ownership?", "self-build construction original acquisition"]
232:
  ask: ["继承的房子没过户能直接卖吗", "法院判给我的房要先登记才能抵押吗", "自建房没办证可以转让吗"]
  words: "先过户再卖 继承房出售 宣示登记 未办证 转卖 判决所得 再处分 首次登记"
  en: ["Must I register an inherited house before selling?", "Can I mortgage property won in court without registering?", "onward sale register first"]
233:
  ask: ["财产被侵犯可以通过哪些途径解决", "物权纠纷一定要打官司吗", "房产纠纷能调解或仲裁吗"]
  words: "维权途径 私了 协商 起诉 打官司 人民调解 产权纠纷 解决办法"
  en: ["How can a property dispute be resolved?", "Must I go to court?", "settlement mediation arbitration litigation"]
234:
  ask: ["房子归谁有争议怎么办", "可以起诉确认房屋所有权吗", "我出钱买的房登记在别人名下能确权吗", "什么是物权确认请求权"]
  words: "确权 确权之诉 产权纠纷 权属争议 借名买房 所有权确认 实际出资人 争房产"
  en: ["How do I get a court to confirm that I am the owner?", "Who can ask when title is disputed?", "declaration of title quiet title"]
235:
  ask: ["别人占着我的房子不搬怎么办", "借走我的车不还怎么要回", "东西被人扣着不给能起诉返还吗", "什么是返还原物请求权", "债主私自把我的车开走了怎么办", "我的车位或地被人强占怎么办"]
  words: "霸占 强占 赖着不走 腾房 腾退 扣车 不归还 要回 私自扣押 物归原主"
  en: ["How do I get back property someone is keeping?", "What if someone occupies my house?", "recover possession eviction squatter replevin"]
236:
  ask: ["邻居在我家门口堆东西挡路怎么办", "隔壁的树快倒到我房上能要求处理吗", "什么是排除妨害", "别人的车堵住我的车库怎么办", "楼上漏水一直不修能起诉吗"]
  words: "排除妨碍 堵门 挡路 堆杂物 安全隐患 危墙 拆除 清理 占车位 漏水"
  en: ["Can I make someone remove an obstruction?", "What if a neighbour’s wall threatens my house?", "nuisance abatement injunction hazard"]
237:
  ask: ["东西被别人弄坏了能要求修好吗", "邻居拆了我家围墙能要求恢复原样吗", "楼上漏水泡坏天花板可以要求修复吗", "财物被损坏能要求换新的吗"]
  words: "修复 弄坏 损坏 复原 换新 砸坏 泡水 维修 墙面开裂"
  en: ["Can I demand repair of damaged property?", "Can I have it restored or replaced?", "reinstatement fix replacement"]
238:
  ask: ["财物被人损坏可以要求赔钱吗", "房子被人占用能要占用费吗", "侵害物权要承担什么责任", "别人砍了我的树怎么索赔"]
  words: "财产损失 赔钱 索赔 毁坏财物 占用费 砸车 毁庄稼 物权损害赔偿"
  en: ["Can I claim money for harm to my property?", "What liability follows infringing a real right?", "property damage compensation trespass"]
239:
  ask: ["要求返还财产的同时能要求赔偿吗", "物权的几种保护方式可以一起用吗", "排除妨害和赔偿损失能一并起诉吗"]
  words: "一并主张 同时请求 多项诉求 并用 救济方式 物权请求权 诉讼请求 叠加"
  en: ["Can I combine remedies for my property?", "Can I seek both return and damages?", "cumulative remedies"]
240:
  ask: ["什么是所有权", "所有权包括哪些权能", "自己的房子我有权自己卖或送人吗", "父母处置自己的财产需要子女同意吗"]
  words: "四项权能 产权 处置 支配 产权人 房主 物主 自己的东西"
  en: ["What rights does an owner have?", "Can I do as I like with my own property?", "ownership possess use dispose"]
241:
  ask: ["房主可以在自己的房子上设抵押或居住权吗", "所有权人能设立哪些他物权", "抵押权人能损害房主的利益吗"]
  words: "他物权 定限物权 权利负担 设抵押 设居住权 房主 物主 权能分离"
  en: ["Can an owner grant rights over their property?", "May those holders harm the owner’s interests?", "encumber usufruct security interest"]
242:
  ask: ["个人能取得国家专有财产的所有权吗", "哪些东西只能归国家", "私人可以买下河流矿山的所有权吗"]
  words: "国家专有 专属财产 私有化 禁止买卖 国有专属 私人购买 买断 不得私有"
  en: ["Can a person own property reserved to the State?", "Can such property be bought?", "exclusive State ownership inalienable"]
243:
  ask: ["农村征地有哪些补偿", "房屋被拆迁怎么补偿", "什么情况下政府可以征收土地和房屋", "征地补偿款被村里截留拖欠怎么办", "拆迁后没地方住政府要安置吗", "失地农民有社保吗", "青苗费和地上物补偿包括在征地款里吗"]
  words: "拆迁 征地 拆迁款 征地款 安置房 青苗费 失地农民 动迁 棚改 强拆 补偿标准"
  en: ["What compensation is due when land or a home is expropriated?", "Can the payment be withheld?", "compulsory purchase eminent domain demolition resettlement"]
244:
  ask: ["耕地可以随便转为建设用地吗", "没有审批手续就征地合法吗", "国家对耕地有什么特殊保护"]
  words: "基本农田 耕地红线 违法征地 农转非 占用农田 未批先征 以租代征 毁田"
  en: ["Can farmland be turned into building land?", "Is taking land without due process allowed?", "arable land protection illegal land grab"]
245:
  ask: ["疫情期间政府征用酒店有补偿吗", "救灾时车被征用损坏了谁赔", "征用的东西用完要还吗", "什么情况下可以征用私人财产，和征收有何不同"]
  words: "临时征用 隔离酒店 调用车辆 抗洪 应急 防疫物资 紧急状态 归还"
  en: ["Can the government requisition my property in an emergency?", "Will it be returned or paid for?", "commandeer disaster relief epidemic"]
246:
  ask: ["国有财产归谁所有", "谁代表国家行使所有权", "全民所有是什么意思"]
  words: "国有资产 国家所有权 全民所有制 国资 公有财产 中央政府 行使主体 公家"
  en: ["Who exercises State ownership?", "What does ownership by the whole people mean?", "State Council public property"]
247:
  ask: ["自家地下挖出的矿归谁", "河流和海域属于谁", "矿产资源可以归个人吗"]
  words: "矿产 煤矿 金矿 河流 水资源 河砂 地下水 海洋"
  en: ["Who owns minerals under my land?", "Who owns rivers and the sea?", "mineral deposits waters State owned"]
248:
  ask: ["无人岛归谁所有", "个人可以买一座荒岛吗", "谁行使无居民海岛的所有权"]
  words: "无人岛 荒岛 岛屿 买岛 岛主 礁石 海岛开发 先占"
  en: ["Who owns uninhabited islands?", "Can I buy a desert island?", "islet State owned"]
249:
  ask: ["城市的土地归谁所有", "买了商品房土地是我的吗", "郊区和农村的土地有国有的吗"]
  words: "国有土地 土地所有权 城区 地皮 土地私有 土地性质 城镇土地 公有制"
  en: ["Who owns urban land?", "Do I own the land under my flat?", "State land freehold city"]
250:
  ask: ["山林和草原归谁所有", "自己开垦的荒地归自己吗", "滩涂属于国家还是集体"]
  words: "山林 荒山 开荒 林地 河滩 草场 权属 国有林"
  en: ["Who owns forests and grassland?", "Is wasteland I cleared mine?", "natural resources mountains mudflats"]
251:
  ask: ["野生动物归谁所有", "山上挖的野生植物是自己的吗", "抓到的保护动物能归个人吗"]
  words: "保护动物 打猎 捕获 野味 珍稀植物 采挖 兰花 野生药材"
  en: ["Who owns wild animals?", "Can I keep wild plants I find?", "wildlife protected species"]
252:
  ask: ["无线电频率归谁所有", "个人能占用无线电频段吗", "通信频谱是国家的吗"]
  words: "频率 频段 电台 信号 5G 广播 黑广播 对讲机"
  en: ["Who owns the radio spectrum?", "Can a person own a frequency?", "airwaves bandwidth"]
253:
  ask: ["挖到的文物归谁", "出土的古董要上交吗", "哪些文物是国家的"]
  words: "古董 古墓 出土 古币 青铜器 上交 考古 古玩"
  en: ["Who owns cultural relics?", "Can I keep an antiquity I dug up?", "artefacts heritage archaeology"]
254:
  ask: ["铁路公路归谁所有", "军事设施属于谁", "电网和油气管道都是国有的吗"]
  words: "军产 军用设施 高速公路 电网 基站 高铁 输油管 公共设施"
  en: ["Who owns railways and pipelines?", "Who owns defence assets?", "infrastructure military roads utilities"]
255:
  ask: ["政府机关能处置自己的办公楼吗", "国家机关对公车有什么权利", "行政单位可以随意卖掉资产吗"]
  words: "办公楼 公车 行政单位 机关资产 资产处置 公物 政府部门 公房"
  en: ["What rights has a government body over its property?", "Can it sell its buildings?", "State organ assets"]
256:
  ask: ["公立学校能出租或卖掉校舍吗", "事业单位对资产有什么权利", "公立医院的设备可以自行处置吗"]
  words: "公立医院 公办学校 校舍 事业资产 资产处置 出租门面 科研院所 高校"
  en: ["What rights has a public institution over its assets?", "Can a State school profit from its buildings?", "public hospital university property"]
257:
  ask: ["国有企业的出资人是谁", "谁代表国家对国企行使股东权利", "地方政府对国企享有什么权益"]
  words: "国企 央企 国资委 国有股 国有独资 国有控股 股东权利 地方国企"
  en: ["Who acts as investor in State enterprises?", "Who holds the State’s shareholder rights?", "SOE State-owned enterprise"]
258:
  ask: ["侵占国有财产违法吗", "私分公家的东西有什么规定", "破坏国家财产法律怎么禁止"]
  words: "国有资产 公物 公家 损公肥私 抢公物 毁坏公物 占公房 国资保护"
  en: ["Is State property protected?", "Is looting public property prohibited?", "misappropriation public assets"]
259:
  ask: ["造成国有资产流失要负什么责任", "国企改制低价卖资产谁担责", "国资监管人员失职怎么处理", "国企领导擅自对外担保造成损失怎么办"]
  words: "国有资产流失 贱卖 国企改制 渎职 国资委 失职 违规担保 问责"
  en: ["Who is liable for loss of State assets?", "What if they are sold cheaply in a restructuring?", "asset stripping dereliction oversight"]
260:
  ask: ["哪些财产属于集体所有", "村里的水库和学校是集体的吗", "村集体资产包括什么"]
  words: "集体资产 村集体 村办厂房 水渠 鱼塘 村小学 卫生室 集体土地"
  en: ["What does collective property include?", "Are village facilities collectively owned?", "village assets irrigation collective land"]
261:
  ask: ["村里的地承包给外人要村民同意吗", "征地补偿款怎么分由谁决定", "哪些事必须经村民会议讨论", "村集体的财产属于谁", "村干部能自己决定卖村办企业吗"]
  words: "村民会议 村民代表 民主议定 分配方案 征地款分配 外村人承包 村干部 集体成员资格 分红"
  en: ["Which matters must village members decide?", "Who decides how land compensation is shared?", "villagers’ vote collective members outsiders"]
262:
  ask: ["农村集体土地由谁代表行使所有权", "村民小组的地村委会能做主吗", "乡镇集体的山林归谁管"]
  words: "生产队 村小组 村委会 发包主体 组里的地 集体山林 所有权代表 大队"
  en: ["Who exercises ownership of collective land?", "Can a villagers’ group act for its own land?", "village committee township collective"]
263:
  ask: ["城镇集体企业的财产归谁", "城镇集体对财产有哪些权利", "街道集体厂的资产能自己处置吗"]
  words: "集体企业 大集体 街道工厂 集体所有制 职工 厂房 资产归属 二轻企业"
  en: ["Who owns an urban collective’s property?", "What may it do with its assets?", "town collective enterprise"]
264:
  ask: ["村民有权查村里的账吗", "村委会不公开财务怎么办", "可以复印村集体的账目吗"]
  words: "村务公开 财务公开 查账 知情权 村账 三资 收支 公示"
  en: ["Can villagers see the village accounts?", "Must collective finances be published?", "inspect books transparency"]
265:
  ask: ["村委会的决定侵害我的权益能起诉撤销吗", "外嫁女不给分征地款怎么办", "村干部侵占集体财产怎么办", "村里分红把我排除在外合法吗"]
  words: "外嫁女 出嫁女 上门女婿 不给分钱 村民待遇 分红 征地款 村干部 村规民约 成员权益"
  en: ["Can I challenge a village decision that harms me?", "What if I am left out of a village payout?", "married-out women revoke collective decision"]
266:
  ask: ["个人可以拥有哪些财产", "工资和房子是私人所有的吗", "私有财产的范围包括什么"]
  words: "私有财产 个人财产 工资 存款 家具 私房 私产 个人物品"
  en: ["What can a private individual own?", "Are my earnings and home my own?", "private ownership personal belongings"]
267:
  ask: ["私人财产受法律保护吗", "货车翻了货物被人哄抢怎么办", "别人强行拿走或砸坏我的东西违法吗"]
  words: "私有财产 不可侵犯 抢东西 打砸 霸占 毁坏 强拿 个人财产"
  en: ["Is my private property protected?", "Is it unlawful to loot or wreck my things?", "vandalism misappropriation private assets"]
268:
  ask: ["个人可以出资开公司吗", "把房子设备投入公司后享有什么权利", "出资人按什么比例分红和决策"]
  words: "入股 投资 股东权利 分红 实物出资 表决权 持股比例 办企业"
  en: ["What rights do I get by investing in a company?", "Who may set up an enterprise?", "capital contribution dividends shareholder"]
269:
  ask: ["公司的财产归公司还是股东", "公司能自主处置自己的资产吗", "什么是法人财产权"]
  words: "法人财产权 公司资产 企业财产 独立财产 公司名下 厂房设备 处置 自主经营"
  en: ["Does a company control its own assets?", "What property rights has a legal person?", "corporate property"]
270:
  ask: ["协会的财产受法律保护吗", "基金会的资产别人能占用吗", "寺庙法人的房产受保护吗"]
  words: "社团财产 基金会 寺庙 庙产 协会 会费 慈善财产 公益资产"
  en: ["Is an association’s property protected?", "Are a foundation’s assets protected?", "charity property society temple"]
271:
  ask: ["什么是建筑物区分所有权", "买了商品房业主有哪些权利", "专有部分和共有部分怎么区分", "楼顶外墙楼道归谁所有"]
  words: "小区 商品房 公摊 套内 楼顶 外墙 楼道 公共区域 业主权利 商铺"
  en: ["What does a flat owner own?", "Who owns the common parts of a building?", "condominium strata title apartment unit"]
272:
  ask: ["装修能拆承重墙吗", "楼上把卧室改成卫生间影响我怎么办", "业主对自己的房子可以随意改造吗", "邻居私挖地下室危及楼房怎么办", "物业能不让我封阳台或出租吗"]
  words: "承重墙 装修 改结构 砸墙 封阳台 改卫生间 群租 挖地下室 自家房屋"
  en: ["Can I remove a load-bearing wall in my flat?", "What limits apply to using my own unit?", "renovation alterations structural safety"]
273:
  ask: ["住一楼不坐电梯可以不交电梯费吗", "房子空着不住能不分摊公共费用吗", "卖房后公共部分的权利一起转让吗", "业主对公共区域有什么权利义务"]
  words: "电梯费 一楼 公摊费 空置房 公共区域 楼道 不使用 公共照明"
  en: ["Can I refuse lift charges if I never use it?", "Do rights in common parts pass with the flat?", "elevator fee common areas waiver"]
274:
  ask: ["小区的绿地和道路归谁", "一楼住户能把公共绿地圈成自家花园吗", "物业用房是开发商的还是业主的", "小区会所和公共设施属于谁"]
  words: "小区 绿化带 草坪 私家花园 圈占 物业用房 会所 健身设施 开发商 公共区域"
  en: ["Who owns the roads and gardens in an estate?", "Who owns the management office?", "common areas green space compound facilities"]
275:
  ask: ["小区车位归开发商还是业主", "地下车库的产权属于谁", "在小区路上划的车位物业能卖吗", "开发商可以出售或出租车位吗", "买房送的车位归谁"]
  words: "停车位 地下车位 地面车位 人防车位 车位产权 开发商 划线车位 停车费 小区"
  en: ["Who owns parking spaces in an estate?", "Can the developer sell spaces on shared roads?", "car park garage parking lot"]
276:
  ask: ["开发商能把车位卖给小区外的人吗", "业主没地方停车，车位却对外出租合法吗", "车位只卖不租怎么办"]
  words: "只售不租 外来车辆 非业主 业主优先 停车难 对外出售 停车位 开发商"
  en: ["Can parking be sold to outsiders?", "Do residents have priority for parking?", "owners first garage non-residents"]
277:
  ask: ["小区怎么成立业委会", "成立业主大会需要什么条件", "街道和居委会要协助成立业委会吗", "业委会是怎么产生的"]
  words: "业委会 筹备组 街道办 社区 业主自治 小区 首次业主大会 组建"
  en: ["How do we set up an owners’ committee?", "Must local government help?", "homeowners association HOA owners’ assembly"]
278:
  ask: ["换物业需要多少业主同意", "加装电梯要多少业主同意", "哪些事必须由业主共同决定", "动用维修基金要多少人签字", "业主大会表决比例怎么算", "物业没经业主同意把绿地改成停车场合法吗", "怎么罢免业委会成员"]
  words: "加装电梯 换物业 业主投票 双三分之二 双过半 表决比例 维修基金 业委会 物业费涨价 小区改造"
  en: ["How many owners must agree to change the manager or add a lift?", "What must owners decide together?", "quorum vote majority HOA elevator"]
279:
  ask: ["住宅可以改成商用吗", "邻居在家开民宿或培训班要我同意吗", "居民楼里开店办公司合法吗", "楼下住宅改成麻将馆怎么办", "住改商需要哪些业主同意"]
  words: "住改商 民宿 居民楼开店 工作室 棋牌室 美容院 托管班 商用 注册公司 餐馆"
  en: ["Can a flat be used for business?", "Must neighbours agree to a guesthouse next door?", "residential to commercial change of use Airbnb"]
280:
  ask: ["业委会的决定我不同意也要遵守吗", "业主大会决议侵害我的权益怎么撤销", "业委会擅自作决定可以起诉吗"]
  words: "业委会 业主撤销权 决议 投票造假 少数业主 不服 小区 程序违法"
  en: ["Am I bound by the owners’ committee’s decision?", "Can a court revoke it?", "challenge HOA resolution"]
281:
  ask: ["房屋维修基金归谁，怎么使用", "楼顶漏水能用维修基金吗", "电梯坏了急修怎么动用维修资金", "维修基金的使用情况要公开吗", "外墙脱落维修费从哪里出"]
  words: "维修基金 大修基金 专项维修资金 公维金 楼顶漏水 外墙渗水 电梯维修 应急使用 挪用 公示"
  en: ["What can the building maintenance fund pay for?", "Can it be used in an emergency?", "sinking fund reserve roof lift repairs"]
282:
  ask: ["电梯广告的收入归谁", "小区公共收益物业能自己拿吗", "公共车位收的停车费属于业主吗", "快递柜场地费应该给谁"]
  words: "公共收益 电梯广告 广告费 停车费 快递柜 摊位费 场地租金 小区 物业私吞"
  en: ["Who gets income from lift advertising?", "Can the manager keep revenue from common areas?", "common income parking fees billboards"]
283:
  ask: ["小区公共费用怎么分摊", "电梯维修费按户还是按面积摊", "公共收益在业主之间怎么分", "楼顶维修费每家出多少"]
  words: "公摊水电 按面积 按户 均摊 分钱 维修费 小区 分摊比例"
  en: ["How are building costs shared among owners?", "How is common income divided?", "service charge apportionment floor area"]
284:
  ask: ["小区可以不请物业自己管吗", "开发商选的物业能换掉吗", "业主有权更换物业公司吗"]
  words: "业主自管 自治 前期物业 换物业 开发商物业 炒物业 物业公司 小区"
  en: ["Can owners manage the building themselves?", "Can we replace the developer’s manager?", "self-management property management company"]
285:
  ask: ["物业要接受业主监督吗", "问物业问题一直不答复怎么办", "疫情期间物业有权按政府要求封闭管理吗", "物业公司管理小区的依据是什么"]
  words: "物业公司 物业职责 不理不睬 不作为 防疫 封控 业主监督 小区管理"
  en: ["Must the property manager answer owners’ questions?", "Must it carry out government emergency measures?", "building manager supervision lockdown"]
286:
  ask: ["邻居在楼顶违章搭建谁来管", "楼道被人堆满杂物怎么办", "小区有人违规养狗扰民可以找谁", "业委会能起诉不交物业费的业主吗", "业主不配合防疫管理可以吗", "业主乱扔垃圾制造噪音能向哪里投诉"]
  words: "违建 私搭乱建 阳光房 楼道堆物 鞋柜 消防通道 养狗 养鸡 扰民 业委会 城管 业主公约"
  en: ["What can be done about an owner’s illegal structure or blocked corridor?", "Must owners follow estate rules?", "pets rubbish noise house rules complaint"]
287:
  ask: ["业主权益被物业侵害可以起诉吗", "开发商侵害业主权益怎么维权", "其他业主损害我的利益我个人能告吗"]
  words: "业主维权 告物业 告开发商 单个业主 物业侵权 小区纠纷 索赔 起诉邻居"
  en: ["Can an owner sue the developer or manager?", "Can I claim against another owner?", "flat owner’s remedies"]
288:
  ask: ["邻里纠纷按什么原则处理", "什么是相邻权", "楼上漏水影响楼下怎么处理", "邻居装摄像头或改门朝向影响我生活怎么办", "邻居之间有互相容忍的义务吗"]
  words: "相邻权 邻里纠纷 邻居 楼上楼下 隔壁 漏水 容忍义务 空调外机 入户门外开 矛盾"
  en: ["How should disputes between neighbours be handled?", "What are neighbours’ rights?", "adjacent relationships adjoining owners leak"]
289:
  ask: ["邻里纠纷法律没规定时怎么办", "相邻关系可以按当地风俗处理吗", "农村盖房留滴水的老规矩算数吗"]
  words: "风俗 乡规民约 老规矩 邻里纠纷 邻居 惯例 滴水 法律依据"
  en: ["Can local custom settle a neighbour dispute?", "What rules govern adjacent relationships?", "customary practice neighbours"]
290:
  ask: ["邻居堵了我家排水沟怎么办", "上游把水截了下游没法浇地怎么办", "邻居家的雨水排到我院里合法吗", "排水必须经过邻居家的地他能拒绝吗"]
  words: "排水沟 下水道 屋檐滴水 雨水 灌溉 截水 水渠 上游 下游 邻居"
  en: ["Can a neighbour block my drainage?", "How is a stream shared?", "water rights run-off irrigation riparian"]
291:
  ask: ["邻居把我家唯一的出路堵了怎么办", "必须从别人地里过他能不让吗", "什么是相邻通行权", "农村老路被邻居砌墙占了怎么办"]
  words: "通行权 堵路 必经之路 出路 过道 借道 袋地 邻居 历史通道 拦路"
  en: ["Can I cross a neighbour’s land to reach mine?", "What if they block my only access?", "right of way landlocked passage"]
292:
  ask: ["修房要在邻居院里搭架子他不让怎么办", "水管电线必须经过邻居家他能拒绝吗", "修漏水要进楼上家里对方不配合怎么办", "邻居阻止我接天然气管道合法吗"]
  words: "脚手架 施工 借地 走线 天然气管道 入户维修 不配合 邻居 网线 阻挠"
  en: ["Can I use a neighbour’s land for repairs?", "Can I run pipes through their property?", "access scaffolding cables utilities"]
293:
  ask: ["邻居盖房挡了我家阳光怎么办", "新建高楼影响采光能索赔吗", "什么是采光权", "加装电梯或雨棚遮光挡风可以要求拆除吗"]
  words: "采光权 挡光 遮阳 阳光权 楼间距 加盖 挡窗户 邻居 雨棚 日照时间"
  en: ["What if a new building blocks my sunlight?", "Do I have a right to light and air?", "overshadowing daylight ventilation"]
294:
  ask: ["邻居噪音扰民怎么办", "楼下饭店油烟熏人可以起诉吗", "对面广告屏太亮影响睡觉怎么办", "隔壁养殖场臭气污水排到我家怎么办", "家旁边的基站变压器辐射超标能管吗"]
  words: "噪音 扰民 油烟 臭味 污水 光污染 倒垃圾 楼上吵 空调外机 粉尘 不可量物"
  en: ["What can I do about a neighbour’s noise or fumes?", "Can they dump waste next to me?", "nuisance smell pollution glare"]
295:
  ask: ["邻居挖地基导致我家墙开裂怎么办", "旁边工地施工造成房屋下沉谁负责", "隔壁安装设备危及我家房子安全能制止吗"]
  words: "挖地基 裂缝 下沉 倾斜 基坑 打桩 邻居建房 施工震动 危房"
  en: ["What if next-door digging cracks my house?", "May building work endanger my property?", "excavation subsidence right of support"]
296:
  ask: ["邻居铺管道弄坏了我家的地怎么办", "借道通行把我的庄稼压坏了有责任吗", "楼上用水排水渗到我家怎么办", "利用邻居的土地要注意什么"]
  words: "漏水 渗水 压坏 挖坏 借道 邻居 最小损害 楼上 管道破裂"
  en: ["Must a neighbour using my land avoid damage?", "What if their pipes or drainage harm my property?", "minimise harm seepage access damage"]
297:
  ask: ["一套房子可以几个人共有吗", "共有分哪几种", "房产证能写两个人的名字吗"]
  words: "共有产权 联名 合买 共有人 多人所有 共有财产 共有形式 两人名字"
  en: ["Can several people own one property?", "What types of co-ownership are there?", "joint ownership co-owners"]
298:
  ask: ["什么是按份共有", "房产证上写了各占百分之几是什么意思", "只占百分之一份额有所有权吗"]
  words: "产权比例 持份 百分比 各占一半 合资买房 共有份额 占比 股份"
  en: ["What is co-ownership by shares?", "What does my percentage give me?", "tenancy in common fractional share"]
299:
  ask: ["什么是共同共有", "共同共有是不是一人一半", "夫妻和家庭共有的房子分份额吗"]
  words: "不分份额 夫妻共有 家庭共有 家产 联名房产 未分割遗产 共同财产 平等享有"
  en: ["What is joint co-ownership?", "Do joint owners have separate shares?", "joint tenancy undivided"]
300:
  ask: ["共有的房子由谁管理", "没约定时每个共有人都能管吗", "合买的车怎么轮流使用管理"]
  words: "共有物 打理 分管协议 轮流使用 共有房屋 日常维护 看管 合买"
  en: ["Who manages co-owned property?", "Can every co-owner take part?", "management of shared property"]
