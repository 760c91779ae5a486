# Everyday questions and search words for the provisions of family-1-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["长期家暴算虐待吗", "家暴和虐待有什么区别"]
  words: "长期家暴 经常打骂 打老婆 虐待认定 家暴"
  en: ["repeated domestic abuse maltreatment"]
2:
  ask: ["出轨到什么程度算与他人同居", "偶尔开房算同居吗"]
  words: "婚外同居 包二奶 小三 姘居 婚外情"
  en: ["adultery living with lover"]
3:
  ask: ["没领证分手能起诉解除同居吗", "同居分手财产和孩子法院管吗"]
  words: "非法同居 未婚同居 分手 同居析产 没领证"
  en: ["unmarried couple separation lawsuit"]
4:
  ask: ["只告对方不忠不离婚法院受理吗", "能单凭忠实义务起诉吗"]
  words: "忠诚协议 忠实义务 出轨 不忠 倡导性条款"
  en: ["fidelity duty not actionable"]
5:
  ask: ["没领证彩礼能要回来吗", "给彩礼导致家里困难离婚能退吗"]
  words: "退彩礼 彩礼返还 退婚 聘礼 悔婚"
  en: ["bride price refund"]
6:
  ask: ["补办结婚证婚姻从什么时候算", "先办酒后领证之前算夫妻吗"]
  words: "补证 补领 溯及效力 先同居后领证 婚龄起算"
  en: ["late marriage registration retroactive"]
7:
  ask: ["没领证过了几十年算夫妻吗", "事实婚姻现在还承认吗"]
  words: "事实婚姻 1994年 没领证 摆酒 同居关系"
  en: ["common-law marriage de facto"]
8:
  ask: ["没领证的老伴去世我能继承吗", "事实婚姻有继承权吗"]
  words: "同居继承 搭伙 事实婚姻 没领证 伴侣遗产"
  en: ["unmarried partner inheritance"]
9:
  ask: ["谁能申请宣告婚姻无效", "父母能起诉子女的婚姻无效吗"]
  words: "宣告无效 原告资格 近亲结婚 早婚 重婚"
  en: ["standing nullity of marriage"]
10:
  ask: ["结婚时不够年龄现在够了婚姻还无效吗", "无效原因消失后还能申请吗"]
  words: "效力补正 早婚 虚报年龄 阻却事由 法定婚龄"
  en: ["underage marriage cured"]
11:
  ask: ["申请婚姻无效后能撤诉吗", "婚姻无效案件可以调解吗"]
  words: "宣告无效 不准撤诉 不得调解 无效婚姻 财产子女"
  en: ["nullity suit withdrawal mediation"]
12:
  ask: ["起诉离婚发现婚姻无效怎么判", "法院会主动认定婚姻无效吗"]
  words: "依职权 宣告无效 离婚诉讼 重婚 无效婚姻"
  en: ["nullity found in divorce"]
13:
  ask: ["离婚案和婚姻无效案哪个先审", "有人申请婚姻无效离婚案要等吗"]
  words: "中止审理 审理顺序 宣告无效 两案并存 离婚诉讼"
  en: ["nullity before divorce stay"]
14:
  ask: ["人去世了还能确认他的婚姻无效吗", "配偶死后发现重婚怎么办"]
  words: "死后宣告无效 争遗产 丧偶 重婚 无效婚姻"
  en: ["posthumous nullity"]
15:
  ask: ["亲属申请婚姻无效告谁", "婚姻无效案一方死了谁当被告"]
  words: "诉讼主体 被告 宣告无效 原配起诉 当事人列法"
  en: ["nullity proceedings parties"]
16:
  ask: ["重婚案分财产原配能参加吗", "怎么防止重婚对象分走夫妻财产"]
  words: "原配 有独三 重婚财产 合法配偶 小三"
  en: ["bigamy lawful spouse intervention"]
17:
  ask: ["被冒名登记结婚怎么撤销", "本人没到场领的结婚证无效吗"]
  words: "冒名结婚 被结婚 假身份证 登记瑕疵 骗婚"
  en: ["marriage registration defect identity fraud"]
18:
  ask: ["被威胁结婚能撤销吗", "父母能替被逼婚的女儿申请撤销吗"]
  words: "逼婚 强迫结婚 恐吓 可撤销婚姻 被拐卖"
  en: ["forced marriage annulment"]
19:
  ask: ["被逼结婚超过五年还能撤销吗", "撤销婚姻的一年能延长吗"]
  words: "除斥期间 逼婚 被拐卖 5年 不变期间"
  en: ["forced marriage time limit"]
20:
  ask: ["无效婚姻是自动无效吗", "婚姻自始无效是什么意思"]
  words: "宣告无效 当然无效 溯及既往 可撤销婚姻 法院确认"
  en: ["void ab initio marriage decree"]
21:
  ask: ["婚姻判无效后结婚证怎么处理", "婚姻撤销后法院会通知民政局吗"]
  words: "结婚证作废 民政局 婚姻记录 收回证件 无效婚姻"
  en: ["marriage certificate annulment registry"]
22:
  ask: ["婚姻无效期间买的房怎么分", "婚姻被撤销财产算共有吗"]
  words: "同居财产 推定共有 无效婚姻 析产 分财产"
  en: ["void marriage property division"]
23:
  ask: ["妻子私自打胎丈夫能索赔吗", "一方不肯生孩子能离婚吗"]
  words: "堕胎 流产 人流 丁克 生育权"
  en: ["abortion husband’s consent divorce"]
24:
  ask: ["婚内写的书离婚后拿的稿费算共同财产吗", "专利收益离婚怎么分"]
  words: "稿费 版税 专利费 著作权 许可费"
  en: ["royalties marital property"]
25:
  ask: ["公积金算夫妻共同财产吗", "用婚前的钱投资赚的算共同的吗"]
  words: "公积金 退休金 投资收益 炒股 安置费"
  en: ["housing fund pension marital property"]
26:
  ask: ["婚前房产婚后涨价算共同财产吗", "婚前存款的利息归谁"]
  words: "婚前财产增值 租金 利息 分红 主动增值"
  en: ["premarital asset appreciation income"]
27:
  ask: ["婚前租的公房婚后买下算谁的", "房改房只写一方名字是共同财产吗"]
  words: "公房 房改房 单位福利房 买断产权 承租房"
  en: ["public housing bought after marriage"]
28:
  ask: ["老公瞒着我把房卖了能追回吗", "配偶私自卖房离婚能索赔吗"]
  words: "偷卖房 私自卖房 善意取得 配偶未签字 共有房"
  en: ["spouse sold house without consent"]
29:
  ask: ["婚前父母出钱买房算谁的", "婚后父母给的首付是赠与双方吗"]
  words: "父母出资买房 首付 婚房 公婆出资 赠与还是借款"
  en: ["parents paid for house down payment gift"]
30:
  ask: ["军人伤残补助离婚要分吗", "军人保险金是个人财产吗"]
  words: "军婚 伤残军人 抚恤 退伍 补助金"
  en: ["military disability benefit separate property"]
31:
  ask: ["婚前房子结婚多年会变成共同财产吗", "结婚八年个人财产就共有了吗"]
  words: "婚前财产 八年 自动转化 婚前房 婚前存款"
  en: ["premarital property stays separate"]
32:
  ask: ["答应房产证加名没办能反悔吗", "婚内协议送房没过户能撤销吗"]
  words: "加名 夫妻赠与 任意撤销权 未过户 婚前协议"
  en: ["gift of house to spouse revoke add name"]
33:
  ask: ["对方婚前欠的债我要还吗", "婚前借钱买婚房算共同债务吗"]
  words: "婚前债务 婚前欠款 个人债务 婚前网贷 夫债妻还"
  en: ["spouse’s premarital debt"]
34:
  ask: ["老公赌博欠的钱我要还吗", "配偶和别人串通造假债怎么办"]
  words: "赌债 假借条 虚假债务 被负债 毒债"
  en: ["gambling debt fake debt spouse"]
35:
  ask: ["离婚协议写债务归他债主还能找我吗", "替前夫还了共同债务能追偿吗"]
  words: "离婚逃债 前夫欠债 对外连带 内部约定 追偿"
  en: ["joint debts after divorce creditor"]
36:
  ask: ["丈夫去世欠的债妻子要还吗", "一方死亡共同债务怎么办"]
  words: "人死债消 夫债妻还 丧偶 遗孀 亡夫债务"
  en: ["widow liable for joint debts"]
37:
  ask: ["夫妻AA制能对抗债主吗", "债权人知道财产约定由谁证明"]
  words: "分别财产制 AA制 婚内财产协议 婚前协议 举证"
  en: ["separate property agreement creditor knowledge"]
38:
  ask: ["不离婚能分财产吗", "分居期间可以起诉分割共同财产吗"]
  words: "婚内析产 婚内分割 不离婚 分居 分家产"
  en: ["divide property without divorce"]
39:
  ask: ["对方拒绝做亲子鉴定怎么办", "怀疑孩子不是亲生的怎么起诉"]
  words: "DNA 亲子鉴定 非亲生 私生子 推定"
  en: ["paternity DNA test refusal"]
40:
  ask: ["人工授精的孩子算婚生吗", "同意用捐精生的孩子离婚后要养吗"]
  words: "试管婴儿 捐精 辅助生殖 供精 无血缘"
  en: ["artificial insemination donor sperm IVF parentage"]
41:
  ask: ["上大学父母还必须给抚养费吗", "满十八岁读高中能要抚养费吗"]
  words: "大学学费 成年子女 高中生 残疾子女 啃老"
  en: ["adult child support university"]
42:
  ask: ["抚养费包括学费和看病钱吗", "抚养费都有哪些项目"]
  words: "学费 医药费 补习费 生活费 抚育费"
  en: ["child maintenance school medical fees"]
43:
  ask: ["没离婚能起诉要孩子抚养费吗", "分居期间对方不养孩子怎么办"]
  words: "婚内抚养费 分居 不给生活费 不管孩子 抚育费"
  en: ["child maintenance during marriage"]
44:
  ask: ["两岁以下孩子一定判给妈妈吗", "爸爸怎样争取婴儿的抚养权"]
  words: "哺乳期 2岁 抚养权 婴儿 男方争孩子"
  en: ["infant custody father"]
45:
  ask: ["不满两岁的孩子能协议归爸爸吗", "哺乳期女方同意孩子跟男方可以吗"]
  words: "抚养权协议 婴儿 2岁 归男方 放弃抚养权"
  en: ["agreed custody infant father"]
46:
  ask: ["离婚争孩子哪些条件有优势", "不能再生育能优先得到抚养权吗"]
  words: "争抚养权 孩子判给谁 结扎 长期照顾 有利条件"
  en: ["custody factors preference"]
47:
  ask: ["孩子一直是爷爷奶奶带对争抚养权有用吗", "外婆帮带孩子算优先条件吗"]
  words: "隔代抚养 老人带娃 姥姥 爷爷奶奶 抚养权"
  en: ["grandparents care custody"]
48:
  ask: ["离婚后可以轮流带孩子吗", "能约定一人抚养半年吗"]
  words: "轮流抚养 共同抚养 交替 抚养权 一人一半"
  en: ["shared alternating custody"]
49:
  ask: ["孩子抚养费一个月给多少", "没有固定工作抚养费怎么算"]
  words: "抚养费标准 20% 30% 工资比例 两个孩子"
  en: ["child maintenance amount percentage income"]
50:
  ask: ["抚养费能要求一次付清吗", "抚养费按月给还是按年给"]
  words: "一次性支付 按月支付 买断 支付方式 抚育费"
  en: ["lump sum child maintenance"]
51:
  ask: ["对方没收入能用房子抵抚养费吗", "对方失踪抚养费怎么要"]
  words: "以房抵抚养费 没钱给 失联 无业 折抵"
  en: ["property in lieu of child maintenance"]
52:
  ask: ["可以约定对方不出抚养费吗", "放弃抚养费的协议有效吗"]
  words: "不要抚养费 自行抚养 免付 独自承担 离婚协议"
  en: ["waive child maintenance agreement"]
53:
  ask: ["抚养费给到几岁", "孩子十六岁打工了还要给抚养费吗"]
  words: "18岁 16岁 成年 停付 给到什么时候"
  en: ["child maintenance until eighteen"]
54:
  ask: ["离婚后还要养继子女吗", "继父不愿继续抚养孩子归谁"]
  words: "后爸 后妈 再婚离婚 继子 重组家庭"
  en: ["stepchild support after divorce"]
55:
  ask: ["离婚后想要回抚养权走什么程序", "加抚养费要重新起诉吗"]
  words: "变更抚养权 另案起诉 涨抚养费 改判 离婚后纠纷"
  en: ["vary custody maintenance new action"]
56:
  ask: ["什么情况可以变更抚养权", "孩子满八岁想跟我能改抚养权吗"]
  words: "变更抚养权 要回孩子 8岁 孩子意愿 虐待孩子"
  en: ["change of custody grounds"]
57:
  ask: ["双方同意就能变更抚养权吗", "私下签的变更抚养协议有效吗"]
  words: "变更抚养权 协商变更 抚养协议 换人抚养 自愿"
  en: ["agreed change of custody"]
58:
  ask: ["抚养费不够用能要求增加吗", "孩子生病上学能多要抚养费吗"]
  words: "涨抚养费 物价上涨 大病 学费 追加"
  en: ["increase child maintenance"]
59:
  ask: ["前妻给孩子改姓我能不给抚养费吗", "孩子被改成继父的姓能改回来吗"]
  words: "改姓 改名 随继父姓 拒付 冠姓权"
  en: ["child surname change maintenance"]
60:
  ask: ["离婚时双方都不要孩子怎么办", "诉讼期间没人管孩子谁先带"]
  words: "都不要孩子 临时抚养 推诿 先行裁定 弃养"
  en: ["neither parent wants custody"]
61:
  ask: ["判给我的孩子对方不交怎么办", "不执行抚养判决会被拘留吗"]
  words: "抚养权执行 不交孩子 罚款 拘留 拒不执行"
  en: ["enforce custody order"]
62:
  ask: ["植物人被配偶虐待家人能代为离婚吗", "精神病人怎么起诉离婚"]
  words: "植物人 精神病 痴呆 代理离婚 变更监护"
  en: ["divorce incapacitated spouse guardian"]
63:
  ask: ["出轨的一方起诉能判离吗", "有过错就不能离婚吗"]
  words: "过错方起诉 出轨方 感情破裂 破裂主义 判离"
  en: ["at-fault spouse may divorce"]
64:
  ask: ["军人有哪些过错配偶可以单方离婚", "军人出轨家暴不同意离怎么办"]
  words: "军婚 军嫂 现役 军人出轨 军婚保护"
  en: ["military marriage divorce serious fault"]
65:
  ask: ["离婚判决没写探视能再起诉吗", "不让看孩子能单独告吗"]
  words: "探视权 看孩子 探视纠纷 另诉 见孩子"
  en: ["child contact access separate suit"]
66:
  ask: ["怎么申请暂停对方探视", "探视被中止后还能恢复吗"]
  words: "中止探视 恢复探视 禁止看孩子 探视权 裁定"
  en: ["suspend resume child contact"]
67:
  ask: ["谁可以申请中止探望", "孩子自己能要求停止探视吗"]
  words: "探视权 孩子不愿见 申请人 停止探视 监护人"
  en: ["who may stop child contact"]
68:
  ask: ["对方不让看孩子能强制执行吗", "阻挠探视会被罚款拘留吗"]
  words: "探视权执行 不让见孩子 阻挠 拒不配合 强制探视"
  en: ["enforce visitation access denied"]
69:
  ask: ["签了离婚协议没离成还有效吗", "离婚后对方不按协议给钱怎么办"]
  words: "诉前离婚协议 未生效 反悔 不履行协议 离婚协议书"
  en: ["divorce settlement agreement binding"]
70:
  ask: ["协议离婚后财产分割能反悔吗", "被骗签了净身出户能撤销吗"]
  words: "净身出户 重新分割 离婚后悔 被逼签字 撤销协议"
  en: ["set aside divorce settlement"]
71:
  ask: ["军人复员费离婚怎么分", "转业费算夫妻共同财产吗"]
  words: "转业费 退伍费 退役金 军婚 70岁"
  en: ["demobilisation pay divorce"]
72:
  ask: ["离婚时股票基金怎么分", "股价总变不好估值怎么分割"]
  words: "股票账户 证券 基金 理财 按数量分"
  en: ["divide stocks funds divorce"]
73:
  ask: ["离婚能分对方公司的股权吗", "分到股权要其他股东同意吗"]
  words: "股权分割 公司股份 优先购买权 配偶入股 老板离婚"
  en: ["company shares divorce"]
74:
  ask: ["离婚时合伙份额怎么分", "配偶能因离婚成为合伙人吗"]
  words: "合伙份额 入伙 退伙 合伙生意 有限合伙"
  en: ["partnership interest divorce"]
75:
  ask: ["离婚时个人独资企业怎么分", "两人都想要厂子怎么办"]
  words: "独资企业 工厂 竞价 经营权 资产评估"
  en: ["sole proprietorship business divorce"]
76:
  ask: ["离婚都想要房子怎么判", "都不要房子怎么分"]
  words: "房产分割 竞价 折价款 评估 卖房分钱"
  en: ["matrimonial home valuation buyout"]
77:
  ask: ["没办房产证的房子离婚怎么分", "只有部分产权的房能判归属吗"]
  words: "无证房 期房 安置房 经适房 使用权"
  en: ["house without title divorce"]
78:
  ask: ["婚前付首付婚后一起还贷房子归谁", "共同还贷和增值怎么补偿"]
  words: "按揭房 婚前买房 共同还贷 房贷 增值补偿"
  en: ["premarital mortgage joint repayments"]
79:
  ask: ["夫妻出钱买的公婆名下房改房能分吗", "买父母房改房的钱离婚能要回吗"]
  words: "房改房 公婆名下 福利房 工龄 出资款"
  en: ["housing reform flat parents’ name"]
80:
  ask: ["离婚能分对方的养老保险吗", "没退休养老金账户怎么分"]
  words: "社保 养老保险 个人账户 退休金 社保分割"
  en: ["pension splitting divorce"]
81:
  ask: ["对方还没分到手的遗产离婚能分吗", "公婆遗产没分割我怎么主张"]
  words: "未分割遗产 继承所得 公婆遗产 另诉 离婚分遗产"
  en: ["undistributed inheritance divorce"]
82:
  ask: ["夫妻之间打的借条有效吗", "婚内借给老公的钱离婚能要吗"]
  words: "婚内借款 夫妻借条 婚内欠条 个人经营 借钱给配偶"
  en: ["loan between spouses"]
83:
  ask: ["离婚时漏分的财产还能分吗", "离婚后发现还有一套房怎么办"]
  words: "遗漏财产 漏分 离婚后财产纠纷 未分割 再分"
  en: ["omitted assets after divorce"]
84:
  ask: ["离婚后发现对方藏钱多久内能起诉", "再次分割财产的时效是几年"]
  words: "隐匿财产 转移财产 3年 私房钱 重新分割"
  en: ["hidden assets divorce time limit"]
85:
  ask: ["离婚怕对方转移财产怎么保全", "离婚申请冻结财产要交多少担保"]
  words: "冻结账户 查封房产 保全担保 转移财产 离婚保全"
  en: ["freezing order divorce security"]
86:
  ask: ["离婚损害赔偿包括精神损失吗", "因家暴离婚能赔哪些"]
  words: "精神损失费 过错赔偿 出轨赔偿 家暴赔偿 抚慰金"
  en: ["divorce damages emotional distress"]
87:
  ask: ["能告小三要离婚赔偿吗", "不离婚能要过错赔偿吗"]
  words: "第三者 小三 婚内赔偿 过错方 判不离"
  en: ["divorce damages against lover"]
88:
  ask: ["离婚赔偿必须在离婚时一起提吗", "二审才提损害赔偿可以吗"]
  words: "过错赔偿 一并提出 离婚后索赔 二审 权利告知"
  en: ["when to claim divorce damages"]
89:
  ask: ["协议离婚后还能要过错赔偿吗", "领了离婚证才发现出轨能索赔吗"]
  words: "离婚后索赔 民政局离婚 放弃赔偿 出轨 过错赔偿"
  en: ["damages after divorce by agreement"]
90:
  ask: ["双方都出轨还能要赔偿吗", "两人都有过错离婚谁赔"]
  words: "互有过错 都出轨 无过错方 过错相抵 离婚赔偿"
  en: ["both spouses at fault damages"]
