# Everyday questions and words for articles 301 to 400, used only to rank searches.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
301:
  ask: ["共有的房子一个人能卖吗", "卖共有房产需要多少共有人同意", "兄弟没经我同意把共有的老宅卖了怎么办", "共有房屋翻建或改用途要全体同意吗", "夫妻一方能单独抵押共有的房子吗"]
  words: "擅自出售 私自卖房 共有房屋 一方不同意 签字 翻修 抵押 老宅 多数决 共有物"
  en: ["Can one co-owner sell without the others?", "How many must agree to a sale or major repair?", "two-thirds consent jointly owned house"]
302:
  ask: ["共有房屋的维修费物业费谁出", "共有物的费用怎么分摊", "合买的车保险和保养费怎么承担"]
  words: "物业费 维修费 税费 保养费 分摊 共有房屋 开支 按比例"
  en: ["Who pays the upkeep of co-owned property?", "How are expenses shared?", "running costs co-owners"]
303:
  ask: ["共有的房子我可以要求分割吗", "约定了不分割还能分吗", "共同共有什么时候可以分", "其他共有人不同意分家析产怎么办", "分手后合买的房能要求分吗"]
  words: "分家析产 析产 分房 分家 分手 退出共有 共有物分割 分割请求权 兄弟姐妹"
  en: ["When can I demand partition?", "Can I divide despite an agreement not to?", "sever co-ownership split"]
304:
  ask: ["共有的房子没法分开怎么分割", "共有财产协商不成法院怎么分", "可以一方拿房一方拿钱吗", "分到的东西有毛病其他人要补吗"]
  words: "实物分割 变价分割 折价补偿 作价 卖房分钱 析产 竞价 分家 一方得房"
  en: ["How is a co-owned house divided?", "What if my portion turns out defective?", "partition in kind sale buy-out"]
305:
  ask: ["我能卖掉自己在共有房里的份额吗", "转让份额要其他共有人同意吗", "共有人有优先购买权吗"]
  words: "卖份额 优先购买权 先买权 一半产权 转给外人 持份转让 退出 合买"
  en: ["Can I sell my share of a co-owned property?", "Do the others get first refusal?", "pre-emption share transfer"]
306:
  ask: ["卖共有份额要先通知其他共有人吗", "几个共有人都想买怎么办", "共有人的优先购买权要在多久内行使"]
  words: "告知 都要买 先买权 争购 通知义务 行使期限 卖份额 按比例购买"
  en: ["Must I notify co-owners before selling my share?", "What if several want to buy?", "exercise of first refusal notice"]
307:
  ask: ["共有的房子掉东西砸伤人由谁赔", "因共有财产欠的债怎么承担", "一个共有人多还了钱能向其他人追偿吗", "共有房的租金债权归谁"]
  words: "对外连带 内部分担 共有房屋 合买货车 修理费欠款 垫付 共有债务 多付"
  en: ["Who is liable for debts arising from co-owned property?", "Can I recover what I overpaid?", "co-owners joint and several contribution"]
308:
  ask: ["没约定是按份还是共同共有怎么认定", "情侣合买的房算哪种共有", "家人一起买的房没写份额算共同共有吗"]
  words: "推定 情侣买房 同居 朋友合买 共有性质 共有方式 没写明 家庭成员"
  en: ["What type of co-ownership applies if we never agreed?", "Are family members presumed joint owners?", "presumption unmarried couple"]
309:
  ask: ["合伙买房没约定份额怎么算", "共有份额按出资比例确定吗", "说不清各出了多少钱怎么分"]
  words: "出资比例 平分 一人一半 均分 首付 合买 产权比例 谁出钱多"
  en: ["How are shares fixed if not agreed?", "What if contributions cannot be proved?", "equal shares capital contribution"]
310:
  ask: ["什么是准共有", "几个人能共同享有一个抵押权吗", "两家共用一块地的使用权按什么规则"]
  words: "准共有 共同抵押权人 共用宅基地 土地使用权共有 他物权 多人享有 共用 参照共有"
  en: ["Can several people share a mortgage or land-use right?", "Which rules apply to them?", "quasi co-ownership"]
311:
  ask: ["什么是善意取得，需要哪些条件", "别人把我的东西私自卖了还能要回来吗", "不知情买到卖家无权卖的房子要退吗", "老公偷偷卖房已经过户还能追回吗", "借出去的车被朋友卖了找谁赔", "抵押权可以善意取得吗"]
  words: "善意取得 无权处分 善意第三人 私自变卖 不知情 偷卖 买家 市场价 已过户 赃物"
  en: ["Can I recover property sold without my permission?", "When does an innocent buyer get title?", "bona fide purchaser good faith acquisition nemo dat"]
312:
  ask: ["丢的东西被人捡去卖了还能要回吗", "买到别人丢失的手机要还吗", "在二手店买的遗失物失主要付钱才能拿回吗", "向买家追回遗失物的期限是多久"]
  words: "失主 捡到转卖 丢失 二手店 两年 赎回 买家 回复请求权 手机"
  en: ["Can I recover my lost item from a buyer?", "Must I repay what they paid?", "lost property resold two years"]
313:
  ask: ["善意买到的东西上原来的抵押还在吗", "善意取得后动产上的旧权利会消灭吗", "明知有质押还买会怎样"]
  words: "权利负担 原始取得 不知情 抵押消灭 旧权利 善意取得效果 买家 明知"
  en: ["Do earlier rights survive a good-faith purchase of goods?", "What if the buyer knew of them?", "free of encumbrances"]
314:
  ask: ["捡到东西不还违法吗", "捡到手机钱包应该怎么处理", "我丢的东西被人捡了不给怎么办", "捡到的钱可以归自己吗", "捡到别人走失的狗要还吗"]
  words: "捡到 失主 拾金不昧 捡钱 手机 钱包 据为己有 拒不归还 交警察 丢失"
  en: ["Must I return something I found?", "What if the finder refuses to give it back?", "finders keepers lost property hand in"]
315:
  ask: ["派出所收到失物后要怎么处理", "找不到失主要发公告吗", "失物招领是谁的义务"]
  words: "失物招领 派出所 失主 认领 警察 招领启事 上交 联系失主"
  en: ["What must police do with lost property?", "Must they publish a notice?", "lost and found notify owner"]
316:
  ask: ["捡到的东西弄坏了要赔吗", "捡了手机又扔掉要负责吗", "失物在派出所弄丢了谁赔"]
  words: "捡到 又丢了 扔掉 摔坏 失物 失主 保管不善 丢弃"
  en: ["Is a finder liable for damaging the item?", "Who must look after lost property?", "finder’s duty of care threw away"]
317:
  ask: ["捡到东西可以向失主要报酬吗", "失主悬赏后不给钱怎么办", "照顾捡到的宠物花的钱能要吗", "捡到东西藏着不还还能要酬金吗"]
  words: "感谢费 酬金 好处费 寻物启事 寻狗启事 失主 保管费 重金酬谢 辛苦费"
  en: ["Can a finder claim a reward or expenses?", "Must the owner pay a promised reward?", "finder’s fee lost pet"]
318:
  ask: ["捡到的东西没人认领归谁", "失物招领多久后归国家", "没人要的失物能归捡的人吗"]
  words: "无主物 充公 上缴国库 1年 失物 没人要 认领期限 找不到失主"
  en: ["Who gets unclaimed lost property?", "How long has the owner to claim?", "unclaimed one year State"]
319:
  ask: ["挖到的金银财宝归谁", "老宅墙里发现的银元是谁的", "河里捞到的东西可以自己留着吗"]
  words: "挖宝 银元 金条 宝藏 乌木 打捞 地下挖出 祖宅 沉船"
  en: ["Who owns buried treasure?", "Can I keep things washed up or hidden in a wall?", "treasure trove flotsam"]
320:
  ask: ["卖东西时配件要一起给吗", "买车备胎和钥匙是否随车转让", "什么是主物和从物"]
  words: "配件 附件 附属物 备胎 遥控器 钥匙 配套 从随主"
  en: ["Do accessories go with the thing sold?", "What is an accessory?", "appurtenance fittings principal thing"]
321:
  ask: ["母牛生的小牛归谁", "果树结的果子归地主还是承包人", "租金和利息这类孳息归谁", "什么是天然孳息和法定孳息"]
  words: "果实 幼崽 利息 租金 收成 产仔 收益归属 鸡蛋"
  en: ["Who owns the offspring or crops?", "Who gets rent and interest?", "fruits natural and legal proceeds"]
322:
  ask: ["用别人的材料做成的东西归谁", "装修装到别人房子上拆不下来怎么算", "两家的货混在一起分不开怎么办", "什么是添附"]
  words: "添附 装修 错用材料 混在一起 雕刻 无法分离 装错房 改造"
  en: ["Who owns something made from another’s materials?", "What if goods are mixed or attached?", "accession commingling fixtures"]
323:
  ask: ["什么是用益物权", "用益物权人有哪些权利", "用益物权和所有权有什么区别"]
  words: "使用权 他物权 用别人的地 收益权 概念 权能 限制物权 他人之物"
  en: ["What is a right to usufruct?", "What may its holder do?", "usufructuary use another’s property"]
324:
  ask: ["个人可以使用国有的自然资源吗", "企业能开发集体的山林水面吗", "国家的资源个人能用来收益吗"]
  words: "资源开发 使用权 山林 水面 国有资源 集体资源 开发利用 承包"
  en: ["Can individuals use State-owned natural resources?", "Can a firm profit from collective resources?", "resource use rights"]
325:
  ask: ["使用自然资源要交钱吗", "什么是自然资源有偿使用制度", "开发国家资源可以免费吗"]
  words: "资源费 使用费 水资源费 免费 无偿 缴费 资源税 收费"
  en: ["Must I pay to use natural resources?", "Is free use ever allowed?", "royalties paid use"]
326:
  ask: ["土地所有者能干涉我怎么经营吗", "用益物权人开发资源有什么限制", "村里能强迫我种什么吗"]
  words: "经营自主 干预 过度开发 环保义务 掠夺式 强迫种植 使用权人 破坏地力"
  en: ["Can the owner interfere with a usufructuary?", "Must the holder protect the environment?", "non-interference sustainable use"]
327:
  ask: ["只有使用权，被征收时有补偿吗", "征用影响了我的用益物权怎么补偿", "养殖水域或宅基地被征收使用人能拿补偿吗"]
  words: "使用权人 拆迁补偿 征地 养殖场 矿权 宅基地 使用权补偿 被占"
  en: ["Is a usufructuary compensated on expropriation?", "What if requisition disrupts my use?", "use right holder compensation"]
328:
  ask: ["海域使用权受法律保护吗", "我承包的海面被别人占了怎么办", "用海的权利是物权吗"]
  words: "用海 海域证 海上养殖 承包海面 填海 海洋牧场 码头 海域权"
  en: ["Is a right to use sea areas protected?", "What if someone occupies my sea area?", "marine offshore use"]
329:
  ask: ["采矿权受法律保护吗", "取水权和捕捞权是什么权利", "有养殖证的水面被人侵占怎么办"]
  words: "矿业权 采矿许可证 渔业权 养殖证 捕鱼 取水许可 准物权 开矿"
  en: ["Are mining rights protected?", "Are fishing and water rights protected?", "exploration aquaculture abstraction"]
330:
  ask: ["农村实行什么样的土地经营制度", "哪些土地实行承包经营", "什么是统分结合的双层经营"]
  words: "家庭联产承包 包产到户 分田到户 责任制 农地 农村土地制度 分地 农用地"
  en: ["How is rural land farmed in China?", "Which land is contracted out?", "household responsibility system"]
331:
  ask: ["农民对承包地有哪些权利", "什么是土地承包经营权", "我的承包地被别人种了怎么办", "承包地可以种树搞养殖吗"]
  words: "承包地 责任田 口粮田 种地 承包权 农户 收成 抢种"
  en: ["What rights do I have in my contracted land?", "What may I farm on it?", "farmland contractual management right"]
332:
  ask: ["农村土地承包期是多少年", "承包地三十年到期后怎么办", "林地和草地能承包多久"]
  words: "30年 70年 二轮承包 延包 续包 到期 承包年限 重新分地 山林"
  en: ["How long does a rural land contract last?", "What happens when it expires?", "thirty years farmland term renewal"]
333:
  ask: ["土地承包经营权什么时候取得", "没有确权证有承包权吗", "承包地的证由谁发"]
  words: "土地确权 确权证 承包合同 土地证 发证 承包证 没办证 颁证"
  en: ["When is a land contractual right created?", "Who issues the certificate?", "farmland title forest certificate"]
334:
  ask: ["承包地可以转让给别人吗", "村民之间换地合法吗", "承包地上可以盖房建厂吗", "农村的耕地能卖吗"]
  words: "换地 调换 卖地 耕地建房 建厂 改变用途 责任田 转给他人"
  en: ["Can I swap or transfer contracted land?", "Can I build on it?", "exchange farmland non-agricultural use"]
335:
  ask: ["换地没登记有效吗", "承包地转让需要办登记吗", "转让的承包地没过户又被转给别人怎么办"]
  words: "换地 过户 变更登记 私下换地 登记对抗 一地二转 备案 承包地"
  en: ["Must a swap of farmland be registered?", "What if the transfer is unregistered?", "third party farmland registration"]
336:
  ask: ["承包期内村里能重新分地吗", "家里人口变了村里要调地合法吗", "承包地被洪水冲毁能调整吗"]
  words: "调地 重新分地 增人不增地 减人不减地 抽地 村委会 水毁 小调整"
  en: ["Can the village reallocate my land mid-term?", "What if a disaster destroys it?", "readjustment redistribution farmland"]
337:
  ask: ["村里能收回我的承包地吗", "进城落户后承包地会被收回吗", "女儿出嫁或老人去世村里要收地合法吗", "地荒了几年村委会能收走吗"]
  words: "收地 户口迁出 进城落户 外嫁女 撂荒 强行收回 村委会 责任田 农转非"
  en: ["Can the village take back my contracted land?", "Do I lose it if I move to the city?", "repossess farmland"]
338:
  ask: ["承包地被征收我能拿到补偿吗", "征地补偿是给承包户还是村里", "修路占了我家责任田怎么补偿"]
  words: "征地款 占地 责任田 青苗费 承包户 修路 耕地补偿 失地"
  en: ["Am I compensated if my contracted land is taken?", "Who is paid for expropriated farmland?", "farmer land acquisition"]
339:
  ask: ["承包地可以租给别人种吗", "土地流转要村里同意吗", "可以用承包地入股合作社吗", "村里能强迫我流转土地吗"]
  words: "土地流转 转包 租地 三权分置 合作社 代耕 种粮大户 强制流转"
  en: ["Can I lease out my farmland?", "Can I put it into a cooperative as shares?", "sublet land management right"]
340:
  ask: ["租来的农地我有哪些权利", "什么是土地经营权", "流转期内农户能把地要回去吗"]
  words: "租地种 流转方 种植大户 家庭农场 三权分置 受让方 流转期 收成归谁"
  en: ["What rights has someone who rents farmland?", "Can they farm as they choose?", "tenant farmer land management right"]
341:
  ask: ["土地流转五年以上要登记吗", "长期租的农地经营权何时设立", "流转合同没登记能对抗别人吗"]
  words: "5年 长期流转 经营权证 租地 登记对抗 土地流转合同 备案 一地两租"
  en: ["Should a long farmland lease be registered?", "When does a five-year management right arise?", "long-term transfer registration"]
342:
  ask: ["承包的荒山可以转租或抵押吗", "拍卖取得的四荒地能流转吗", "招标承包的土地没办证能入股吗"]
  words: "四荒地 荒山 荒沟 荒滩 其他方式承包 竞标 抵押贷款 转包"
  en: ["Can wasteland won at auction be leased or mortgaged?", "Is a certificate needed first?", "tendered rural land barren hills"]
343:
  ask: ["国有农场的土地承包适用什么规定", "承包国有农用地有承包经营权吗", "农垦职工包的地受物权保护吗"]
  words: "国有农场 农垦 国营林场 兵团 农场职工 国有耕地 牧场 包地"
  en: ["What rules cover contracting State farmland?", "Do State farm workers have the same rights?", "State-owned agricultural land"]
344:
  ask: ["什么是建设用地使用权", "拿到国有土地使用权可以做什么", "开发商对土地有哪些权利"]
  words: "国有土地使用权 拿地 地皮 盖楼 开发商 建厂 土地权利 地上权"
  en: ["What is the right to use a lot for construction?", "What may its holder build?", "land use right leasehold development"]
345:
  ask: ["地下空间可以单独设立使用权吗", "地上地下的使用权能归不同人吗", "什么是建设用地分层设立"]
  words: "地下空间 空间权 地铁 地下商场 高架 分层出让 空中连廊 立体开发"
  en: ["Can underground space be granted separately?", "Can rights above and below ground differ?", "air rights subsurface"]
346:
  ask: ["设立建设用地使用权有什么要求", "新批的地能损害原有的使用权吗", "供地要符合土地用途和环保规定吗"]
  words: "用途管制 供地 批地 环保 在先权利 节约用地 规划 绿色原则"
  en: ["What conditions apply to granting building land?", "May a new grant harm existing rights?", "zoning environment prior usufruct"]
347:
  ask: ["划拨土地和出让土地有什么区别", "商业用地必须招拍挂吗", "怎样取得建设用地使用权", "什么情况能用划拨地"]
  words: "招拍挂 划拨地 出让地 拿地 土拍 协议出让 供地方式 无偿划拨"
  en: ["How is building land obtained?", "Must commercial land be auctioned?", "land grant allocation tender"]
348:
  ask: ["土地出让合同包括哪些条款", "土地出让必须签书面合同吗", "拍到地后合同要写什么"]
  words: "土地出让合同 国土局 拿地 容积率 出让年限 合同范本 四至 成交"
  en: ["What goes in a land grant contract?", "Must it be in writing?", "land transfer agreement terms"]
349:
  ask: ["交了出让金没办证有土地使用权吗", "建设用地使用权什么时候取得", "国有土地使用证怎么来的"]
  words: "土地证 国有土地使用证 办证 拿地 登记生效 首次登记 不动产权证 未登记"
  en: ["When is a construction land right created?", "Who issues the land certificate?", "land use certificate registration"]
350:
  ask: ["工业用地能改成商业或住宅吗", "改变土地用途要谁批准", "擅自改变土地性质可以吗"]
  words: "工改商 工改住 土地性质 变性 用途变更 规划审批 厂房改公寓 擅自改变"
  en: ["Can I change the use of my land?", "Whose approval is needed?", "rezoning industrial to commercial"]
351:
  ask: ["土地出让金由谁交", "拿了地可以不交出让金吗", "取得建设用地要付哪些费用"]
  words: "土地出让金 地价款 土地款 欠缴 补缴 开发商 拿地成本 缴纳"
  en: ["Who pays the land grant fee?", "Must the land premium be paid?", "land transfer fee price"]
352:
  ask: ["土地上盖的房子归谁所有", "在别人的建设用地上出资建房产权归谁", "开发商建的配套设施一定归开发商吗"]
  words: "地上建筑 房地一致 合作建房 出资建房 厂房归属 配套设施 产权推定 地上物"
  en: ["Who owns buildings put up on the land?", "Can someone else prove ownership?", "presumption structures land holder"]
353:
  ask: ["国有土地使用权可以转让吗", "土地使用权能抵押或入股吗", "建设用地可以送人或交换吗"]
  words: "卖地 土地转让 土地入股 土地抵押 置换 二级市场 地皮买卖 流转"
  en: ["Can a construction land right be sold?", "Can it be mortgaged or given away?", "assign land use right"]
354:
  ask: ["转让土地使用权要签书面合同吗", "转让后土地还能用多少年", "约定的年限能超过剩余年限吗"]
  words: "剩余年限 土地转让合同 使用年限 口头转让 重新计算 土地年限 卖地协议 二手土地"
  en: ["Must a land-use transfer be in writing?", "Can its term exceed what remains?", "residual term assignment"]
355:
  ask: ["土地使用权转让后要过户吗", "用土地出资需要办变更登记吗", "受赠的建设用地怎么更名"]
  words: "土地过户 土地证更名 转移登记 土地入股 换证 卖地 手续 置换"
  en: ["Must a transfer of building land be registered?", "What about land contributed as capital?", "change of registration land title"]
356:
  ask: ["转让土地时地上的房子一起转吗", "什么是房随地走", "可以只卖地不卖厂房吗"]
  words: "房随地走 房地一体 地上物 厂房 卖地 一起转让 分开卖 地上建筑"
  en: ["Do buildings pass with the land right?", "Can I sell the land but keep the factory?", "buildings follow land"]
357:
  ask: ["卖房时土地使用权一起转让吗", "什么是地随房走", "买了厂房土地还归原主吗"]
  words: "地随房走 房地一体 卖房 土地证 只卖房 买厂房 占地 一起过户"
  en: ["Does the land right pass with a building?", "Can a building be sold without its land?", "land follows building"]
358:
  ask: ["土地没到期被政府收回怎么补偿", "提前收回土地退出让金吗", "因修路收回国有土地上面的房子赔不赔"]
  words: "收储 收地 未到期 退地价 剩余年限 规划调整 拆迁 土地出让金"
  en: ["What if my land is taken back early?", "Is the grant fee refunded?", "early resumption public interest"]
359:
  ask: ["房子七十年产权到期后怎么办", "住宅土地续期要交钱吗", "四十年的商铺公寓到期能自动续吗", "工业用地到期后厂房归谁"]
  words: "70年产权 40年产权 50年 产权到期 土地到期 续费 商住房 公寓 产权年限"
  en: ["What happens when the seventy years on my home expire?", "Does commercial land renew automatically?", "leasehold renewal 70-year"]
360:
  ask: ["土地使用权消灭后谁办注销", "土地被收回后土地证怎么处理", "建设用地到期不续要注销登记吗"]
  words: "注销土地证 收证 作废 土地收回 到期 国土局 证书缴回 终止"
  en: ["Who deregisters an ended land right?", "Is the certificate taken back?", "cancel land certificate"]
361:
  ask: ["集体土地可以用来搞建设吗", "农村集体建设用地适用什么法律", "租村里的地建厂要办什么手续"]
  words: "集体建设用地 入市 土地管理法 村办企业 集体经营性 建厂 乡镇企业 小产权"
  en: ["Can collective land be used for construction?", "Which law governs it?", "rural construction land administration"]
362:
  ask: ["什么是宅基地使用权", "宅基地是个人的还是集体的", "宅基地上可以建什么", "邻居占了我家宅基地怎么办"]
  words: "农村建房 自建房 老宅 房基地 院子 盖房 地基 村民 庄基"
  en: ["What is the right to use a house site?", "Do villagers own their plot?", "homestead rural residential land"]
363:
  ask: ["宅基地可以买卖吗", "城里人能买农村的房子吗", "怎么申请宅基地", "宅基地能继承或转给外村人吗", "农村房屋买卖适用什么规定"]
  words: "一户一宅 农村房屋买卖 城镇户口 外村人 宅基地审批 土地管理法 卖宅基地 老宅继承"
  en: ["Can a rural house site be sold?", "How does one obtain a house site?", "homestead transfer city dweller"]
364:
  ask: ["宅基地被洪水冲没了能重新分吗", "山体滑坡毁了宅基地怎么办", "宅基地灭失后使用权还在吗"]
  words: "洪水 滑坡 地震 塌陷 冲毁 灾后重建 另批 重新申请"
  en: ["Do I get a new house site after a disaster?", "What if my plot is washed away?", "homestead destroyed reallocation"]
365:
  ask: ["宅基地转让后要过户吗", "宅基地没了要注销证吗", "买了同村的房宅基地证怎么更名"]
  words: "宅基地证 过户 更名 确权 换证 退出宅基地 农房 销证"
  en: ["Must a house site transfer be registered?", "Must an ended right be deregistered?", "homestead certificate change"]
366:
  ask: ["什么是居住权", "房子过户给子女后怎么保证自己能住到老", "有居住权房主能赶我走吗", "居住权和租房或所有权有什么区别", "离婚后没房的一方能约定继续住吗"]
  words: "以房养老 住到去世 终身居住 再婚老伴 保姆 赶出家门 永久居住 老人住房"
  en: ["What is a right of habitation?", "Can I keep living in a home I gave my children?", "life interest right of residence"]
367:
  ask: ["居住权合同怎么写", "口头答应让我住一辈子算居住权吗", "设立居住权必须签书面协议吗"]
  words: "居住权协议 范本 口头承诺 离婚协议 居住期限 家庭协议 必备条款 立字据"
  en: ["What must a habitation contract contain?", "Is an oral promise enough?", "right of residence agreement writing"]
368:
  ask: ["居住权要登记才有效吗", "设立居住权要付钱吗", "居住权去哪里办，什么时候生效", "只签协议没登记有居住权吗"]
  words: "免费 有偿 登记中心 办理居住权 登记生效 居住权证 收费 未登记"
  en: ["Must a right of habitation be registered?", "Is it free of charge?", "register residence right gratuitous"]
369:
  ask: ["居住权可以继承吗", "有居住权的房子能出租吗", "居住权能卖给别人吗"]
  words: "转租 收租 传给子女 卖居住权 人身专属 转给他人 租出去 限制"
  en: ["Can a right of habitation be inherited or sold?", "Can the home be let?", "non-transferable residence right"]
370:
  ask: ["居住权什么时候终止", "居住权人去世后家属还能住吗", "居住权怎么注销"]
  words: "到期 去世 解除居住权 取消 收回房子 涂销 终止 搬离"
  en: ["When does a right of habitation end?", "How is it removed from the register?", "expiry death of occupier"]
371:
  ask: ["可以立遗嘱让老伴一直住我的房子吗", "遗嘱把房子给儿子、居住权给保姆有效吗", "遗嘱设立的居住权按什么规定办"]
  words: "遗嘱居住权 再婚老伴 保姆 继母 住到去世 身后安排 房归子女 遗言"
  en: ["Can a will give someone the right to live in my home?", "Which rules then apply?", "life tenancy by will surviving partner"]
372:
  ask: ["什么是地役权", "可以和邻居约定付费从他的地上过吗", "地役权和相邻权有什么区别", "什么是供役地和需役地"]
  words: "借道 通行协议 眺望权 不建高楼 引水 有偿使用 邻地 架线"
  en: ["What is an easement?", "What are dominant and servient land?", "servitude right of way by contract"]
373:
  ask: ["地役权合同要写哪些内容", "设立地役权必须书面吗", "借道通行的协议怎么写"]
  words: "通行协议 借地协议 范本 口头约定 使用费 必备条款 引水协议 邻地"
  en: ["What goes in an easement contract?", "Must it be written?", "deed of easement terms"]
374:
  ask: ["地役权不登记有效吗", "地役权什么时候设立", "邻居把地卖了，没登记的地役权对新主人有效吗"]
  words: "登记对抗 未登记 新业主 不知情 通行协议 生效时间 买家 自愿登记"
  en: ["Must an easement be registered?", "Does it bind a new owner?", "unregistered servitude purchaser"]
375:
  ask: ["签了地役权合同对方又不让过怎么办", "供役地一方有什么义务", "收了过路钱还能设障碍吗"]
  words: "容忍义务 阻拦 设障 堵路 反悔 不让用 通行协议 配合"
  en: ["What must the servient owner allow?", "Can they obstruct my easement?", "interference with right of way"]
376:
  ask: ["地役权人可以超出约定用途用地吗", "约定走人却开大货车可以吗", "使用供役地有什么限制"]
  words: "超范围 最小损害 合理使用 约定用途 借道 扩大使用 少打扰 使用方式"
  en: ["How may an easement holder use the land?", "Can they go beyond the agreed purpose?", "excessive user minimal burden"]
377:
  ask: ["地役权最长可以约定多少年", "地役权能是永久的吗", "地役权期限能超过承包期吗"]
  words: "年限 永久 存续期间 剩余年限 承包期 到期 最长 通行期限"
  en: ["How long can an easement last?", "Can it outlast the land-use right?", "duration servitude term"]
378:
  ask: ["承包的地上原来就有地役权我要承受吗", "分到的宅基地能继续用原有的地役权吗", "先有地役权后发包怎么办"]
  words: "承继 原有通道 新承包人 在先地役权 发包 继受 历史负担 接手"
  en: ["Does a new land contractor take existing easements?", "Do they keep the benefit too?", "prior servitude later usufruct"]
379:
  ask: ["村里能不经我同意让别人在我承包地上过管线吗", "土地所有人设地役权要使用权人同意吗", "已分出去的宅基地集体还能设地役权吗"]
  words: "村委会 承包户 擅自设立 架线 埋管 在先权利 征得同意 使用权人"
  en: ["Can the landowner grant an easement over my contracted land?", "Is my consent needed?", "usufructuary’s consent servitude"]
380:
  ask: ["地役权可以单独卖吗", "土地转让后地役权跟着转吗", "通行的权利能单独转给别人吗"]
  words: "从属性 随地转让 单卖 跟着走 通行权转让 分离 新使用人 附随"
  en: ["Can an easement be sold on its own?", "Does it pass with the land?", "runs with the land appurtenant"]
381:
  ask: ["地役权能单独抵押吗", "抵押的土地被拍卖地役权怎么办", "可以拿地役权去贷款吗"]
  words: "从属性 贷款 融资 土地拍卖 随同处分 担保 通行权 附随"
  en: ["Can an easement be mortgaged separately?", "What happens to it on foreclosure?", "servitude security"]
382:
  ask: ["买了需役地的一部分还能用地役权吗", "需役地分割转让后谁享有通行权", "受益的地卖了一半地役权怎么办"]
  words: "不可分性 分割 受益地 买家 分块出售 继续通行 一半 共享"
  en: ["Does a buyer of part of the dominant land get the easement?", "What if the benefited land is split?", "subdivision dominant tenement"]
383:
  ask: ["买了供役地的一部分要继续让人通行吗", "供役地分割转让后地役权还在吗", "有通道负担的地卖了一块买家受约束吗"]
  words: "不可分性 分割 负担 买家 分块出售 继续容忍 通道 新主人"
  en: ["Is a buyer of part of the servient land bound?", "What if the burdened land is split?", "subdivision servient tenement"]
384:
  ask: ["地役权人不付费可以解除合同吗", "对方滥用地役权怎么办", "什么情况下可以终止地役权"]
  words: "欠费 催缴 拖欠使用费 收回 终止 过路费 违规使用 不让再用"
  en: ["Can I end an easement for non-payment?", "What if the holder abuses it?", "terminate servitude two demands"]
385:
  ask: ["地役权终止后要注销登记吗", "登记过的地役权变了要办什么手续", "地役权转让后需要变更登记吗"]
  words: "涂销 过户 更新登记 到期 手续 登记中心 解除后 销记"
  en: ["Must changes to a registered easement be recorded?", "Must it be deregistered when it ends?", "cancel servitude entry"]
386:
  ask: ["什么是担保物权", "有担保的债权可以优先受偿吗", "优先受偿权是什么意思"]
  words: "物保 物的担保 优先权 普通债权 先拿钱 担保物 欠钱不还 概念"
  en: ["What is a security interest?", "Is a secured creditor paid first?", "collateral priority of payment"]
387:
  ask: ["什么是反担保", "替人担保可以要求他给我提供保障吗", "哪些交易可以设立担保物权", "担保公司要我拿房子做反担保合法吗"]
  words: "反担保 担保公司 求偿担保 借款担保 货款担保 保障追偿 替人担保 再抵押"
  en: ["What is counter-security?", "In which deals can security be taken?", "counter-guarantee indemnity collateral"]
388:
  ask: ["借款合同无效担保合同还有效吗", "担保合同无效担保人还要赔吗", "担保合同包括哪些", "主合同和从合同是什么关系"]
  words: "从属性 主合同无效 独立担保 让与担保 非典型担保 担保无效 过错赔偿 贷款合同"
  en: ["Is security valid if the loan is void?", "Who is liable when a security contract is void?", "accessory contract collateral agreement"]
389:
  ask: ["抵押担保的范围包括利息吗", "律师费和拍卖费能从抵押物里优先受偿吗", "担保物权担保哪些费用"]
  words: "本金 罚息 律师费 诉讼费 评估费 拍卖费 抵押范围 逾期利息"
  en: ["What does a security interest cover?", "Are interest and enforcement costs secured?", "secured obligations principal costs"]
390:
  ask: ["抵押的房子被拆迁，补偿款归谁", "抵押车报废了保险赔款银行能先拿吗", "抵押物烧毁后抵押权还在吗"]
  words: "物上代位 代位物 拆迁款 理赔款 火灾 全损 抵押物 报废"
  en: ["Can the lender claim insurance on destroyed collateral?", "What if mortgaged property is expropriated?", "substitute proceeds payout"]
391:
  ask: ["债务转给别人没经我同意，我的抵押还担责吗", "换了借款人担保人还负责吗", "转移债务要担保人书面同意吗"]
  words: "换借款人 转贷 债务转让 脱保 免责 第三人抵押 不知情 债务承担"
  en: ["Is my collateral released if the debt moves without my consent?", "Must I consent in writing?", "change of debtor third-party security discharge"]
392:
  ask: ["既有抵押又有保证人先找谁", "借款人有房抵押，银行能直接找担保人吗", "物保和人保并存怎么实现", "用自己的房替人抵押还债后能追偿吗"]
  words: "混合担保 物保 人保 先执行抵押物 担保顺序 共同担保 抵押加保证 代偿"
  en: ["Must the lender go after the collateral before the guarantor?", "Can a third-party security provider recover?", "mixed security order of recourse surety"]
393:
  ask: ["贷款还清后抵押权就消灭了吗", "担保物权在什么情况下消灭", "债还完了对方不给解押怎么办", "债权人放弃抵押后还有抵押权吗"]
  words: "解押 解除抵押 还清 结清 注销抵押 涂销 房贷还完 担保终止"
  en: ["Does a mortgage end once the loan is repaid?", "When is a security interest extinguished?", "discharge release paid off"]
394:
  ask: ["什么是抵押权", "房子抵押后还能自己住吗", "抵押人和抵押权人分别是谁", "借钱拿房抵押，不还钱债主有什么权利", "可以用自己的房给别人的借款做抵押吗"]
  words: "抵押贷款 房贷 按揭 抵押物 押房 房产抵押 借款抵押 银行 继续使用"
  en: ["What is a mortgage?", "Do I keep possession of mortgaged property?", "mortgagor mortgagee charge home loan"]
395:
  ask: ["哪些财产可以抵押", "在建的房子能抵押吗", "汽车和机器设备可以抵押贷款吗", "几样财产能一起抵押吗"]
  words: "抵押物 在建工程 房产 汽车 厂房 机器 林木 存货 抵押范围"
  en: ["What property can be mortgaged?", "Can an unfinished building or a car be mortgaged?", "eligible collateral equipment vehicles"]
396:
  ask: ["什么是浮动抵押", "可以用将来的产品和库存抵押吗", "个体户和农户能拿存货贷款吗"]
  words: "浮动抵押 库存 存货 未来财产 动产融资 小微企业 农产品 仓库货物"
  en: ["What is a floating charge?", "Can future stock be mortgaged?", "floating mortgage inventory after-acquired"]
397:
  ask: ["只抵押了房子，土地也算抵押吗", "抵押土地时地上建筑一起抵押吗", "房和地能分开抵押吗"]
  words: "房地一体 房随地走 地随房走 分别抵押 厂房 土地抵押 只押房 只押地"
  en: ["Does mortgaging a building include its land?", "Can they be mortgaged separately?", "land and building together"]
398:
  ask: ["乡镇企业的土地能单独抵押吗", "村办企业的厂房可以抵押贷款吗", "抵押村办厂房时集体土地怎么办"]
  words: "乡镇企业 村办企业 集体建设用地 集体土地抵押 贷款 村办工厂 房地一体 融资"
  en: ["Can a village enterprise mortgage its land alone?", "What if it mortgages its factory?", "township enterprise collective land"]
399:
  ask: ["哪些财产不能抵押", "宅基地和农村房子可以抵押吗", "被法院查封的房子能抵押吗", "学校医院的楼可以抵押贷款吗", "产权有纠纷的房子能抵押吗"]
  words: "禁止抵押 农村房屋 农村自建房 查封房 教学楼 产权不清 违章建筑 小产权房 抵押无效"
  en: ["What cannot be mortgaged?", "Can a house site or seized property be mortgaged?", "prohibited collateral school hospital homestead"]
400:
  ask: ["抵押合同怎么写", "口头约定抵押有效吗", "抵押合同必须有哪些条款", "借条上写了用房抵押算抵押合同吗"]
  words: "抵押协议 范本 口头抵押 借条 抵押条款 抵押物清单 必备内容 签订"
  en: ["What must a mortgage contract contain?", "Must it be in writing?", "mortgage deed terms"]
