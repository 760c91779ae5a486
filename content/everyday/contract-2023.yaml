# Everyday questions and search words for the provisions of contract-2023: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["合同条款有歧义按什么解释", "双方的真实理解和字面意思不同怎么办"]
  words: "合同解释 文义解释 歧义 有效解释 误载不害真意"
  en: ["contract interpretation ambiguity plain meaning"]
2:
  ask: ["什么算交易习惯", "行业惯例由谁来证明"]
  words: "行规 行业惯例 老规矩 商业惯例 习惯做法"
  en: ["trade usage course of dealing"]
3:
  ask: ["合同没写价格成立吗", "合同成立最少要有哪些条款"]
  words: "必要条款 合同要素 缺条款 漏洞填补 合同不成立"
  en: ["essential terms contract formation"]
4:
  ask: ["中标后不签合同算合同成立吗", "网拍成交后反悔怎么办"]
  words: "弃标 悔拍 中标通知书 招投标 竞拍"
  en: ["tender award auction contract formed"]
5:
  ask: ["被第三人骗着签了合同能找他赔吗", "合同外的人威胁我签约要担责吗"]
  words: "第三人欺诈 第三人缔约过失 中介欺骗 托儿 胁迫"
  en: ["third party fraud duress damages"]
6:
  ask: ["意向书有法律约束力吗", "认购书是预约还是正式合同"]
  words: "预约 本约 意向协议 框架协议 MOU"
  en: ["letter of intent agreement to agree"]
7:
  ask: ["签了认购书不签正式合同算违约吗", "谈正式合同时临时加价算违反预约吗"]
  words: "预约违约 坐地起价 恶意磋商 拒签 诚信磋商"
  en: ["breach of preliminary agreement negotiate in good faith"]
8:
  ask: ["违反预约合同要赔多少", "对方不签本约能要哪些损失"]
  words: "预约违约 信赖利益 履行利益 认购书 机会损失"
  en: ["preliminary agreement damages"]
9:
  ask: ["用示范文本签的算格式条款吗", "合同写明不是格式条款有用吗"]
  words: "霸王条款 合同模板 范本 制式合同 重复使用"
  en: ["standard form boilerplate template"]
10:
  ask: ["网上点了同意就算尽到提示义务吗", "免责条款没加粗有效吗"]
  words: "加粗加黑 勾选同意 用户协议 霸王条款 小字"
  en: ["clickwrap conspicuous notice exclusion clause"]
11:
  ask: ["老人不懂理财被哄着签约能撤销吗", "什么叫缺乏判断能力"]
  words: "显失公平 老年人 没经验 乘人之危 看不懂合同"
  en: ["unconscionable bargain inexperience"]
12:
  ask: ["合同要审批对方不去报批怎么办", "没批下来能要求赔偿吗"]
  words: "报批义务 未生效合同 行政审批 股权转让审批 拒不报批"
  en: ["government approval duty to apply"]
13:
  ask: ["已经备案过户的合同还能认定无效吗", "批准了的合同一定有效吗"]
  words: "网签备案 已过户 行政批准 合同效力 可撤销"
  en: ["registration does not cure invalid contract"]
14:
  ask: ["阴阳合同以哪份为准", "同一笔交易签了几份合同怎么认定"]
  words: "阴阳合同 黑白合同 抽屉协议 避税 做低房价"
  en: ["sham contract dual contracts side letter"]
15:
  ask: ["合同名字和内容不一致按哪个算", "名为投资实为借贷怎么认定"]
  words: "名实不符 穿透式审判 名股实债 循环贸易 合同定性"
  en: ["substance over form recharacterisation"]
16:
  ask: ["违反强制性规定的合同一定无效吗", "哪些违法的合同仍然有效"]
  words: "效力性强制规定 管理性规定 违法合同 合同无效 但书"
  en: ["illegality mandatory rules contract validity"]
17:
  ask: ["什么合同算违背公序良俗", "花钱托关系的协议有效吗"]
  words: "请托 包养协议 善良风俗 公共利益 合同无效"
  en: ["public policy immoral contract"]
18:
  ask: ["法律写了不得违反了合同就无效吗", "赋权性规定是强制性规定吗"]
  words: "权限性规定 赋权性规定 强制性规范 合同效力 越权"
  en: ["power-conferring rules contract validity"]
19:
  ask: ["卖别人的东西合同有效吗", "房子被无权处分真房主能要回吗"]
  words: "无权处分 出卖他人之物 偷卖 区分原则 善意取得"
  en: ["sale by non-owner nemo dat"]
20:
  ask: ["法人代表越权签的合同公司要认吗", "章程对老板权限的限制能对抗外人吗"]
  words: "越权代表 表见代表 章程限制 合理审查 法定限制"
  en: ["ultra vires legal representative authority"]
21:
  ask: ["员工私自签的合同公司要负责吗", "项目经理的职权范围怎么认定"]
  words: "职务代理 业务员 职务行为 项目经理 表见代理"
  en: ["employee authority to bind company"]
22:
  ask: ["合同盖的是假章有效吗", "只有签字没盖公章合同算数吗", "只盖章没签字有效吗"]
  words: "萝卜章 真人假章 认人不认章 私刻公章 公章"
  en: ["forged company chop seal signature"]
23:
  ask: ["员工和对方串通坑公司合同要履行吗", "恶意串通怎么证明"]
  words: "吃回扣 内外勾结 利益输送 串通 损害公司利益"
  en: ["agent collusion kickback"]
24:
  ask: ["合同无效后财产怎么返还", "合同无效房子涨价的部分怎么分"]
  words: "无效后果 恢复原状 增值 贬值 折价"
  en: ["restitution void contract appreciation"]
25:
  ask: ["合同无效退款要付利息吗", "资金占用费按什么利率算"]
  words: "LPR 资金占用利息 存款利率 使用费 退款利息"
  en: ["interest on refund void contract"]
26:
  ask: ["对方不开发票能起诉吗", "不给发票能解除合同吗"]
  words: "开票 从给付义务 附随义务 税款损失 发票纠纷"
  en: ["failure to issue invoice ancillary duty"]
27:
  ask: ["欠款到期后约定以房抵债有效吗", "抵债的东西不交还能要钱吗"]
  words: "以房抵债 代物清偿 新债清偿 以车抵债 工抵房"
  en: ["payment in kind accord and satisfaction"]
28:
  ask: ["借款时约定还不上用房抵有效吗", "到期前签的抵债协议能要房吗"]
  words: "以房抵债 流押 后让与担保 未过户 清算"
  en: ["pre-maturity debt for property forfeiture"]
29:
  ask: ["合同里的受益第三人能解除合同吗", "第三人拒收怎么办"]
  words: "利他合同 利益第三人 第三人拒收 受益人 涉他合同"
  en: ["third party beneficiary rights"]
30:
  ask: ["哪些人可以替债务人还债", "替家人还了钱能取得债权吗"]
  words: "代为清偿 代偿 替人还债 涤除抵押 法定债权转移"
  en: ["third party payment subrogation"]
31:
  ask: ["对方没开发票我能拒付货款吗", "同时履行抗辩成立法院怎么判"]
  words: "先票后款 对待给付判决 拒付 一手交钱一手交货 履行抗辩"
  en: ["withhold performance concurrent obligations"]
32:
  ask: ["原材料暴涨能要求调价吗", "能约定排除情势变更吗"]
  words: "情势变更 情事变更 价格暴涨 政策变化 商业风险"
  en: ["hardship change of circumstances price surge"]
33:
  ask: ["欠我钱的人不去要他的账怎么办", "只发函催款算怠于行使债权吗"]
  words: "代位权 三角债 次债务人 不起诉 怠于讨债"
  en: ["creditor subrogation debtor inaction"]
34:
  ask: ["哪些债权不能代位行使", "能代位要债务人的工资养老金吗"]
  words: "人身专属 代位权 退休金 低保 工资"
  en: ["personal rights exempt from subrogation"]
35:
  ask: ["代位权诉讼去哪个法院", "债务人和次债务人的管辖协议约束我吗"]
  words: "次债务人所在地 协议管辖 专属管辖 三角债 起诉地"
  en: ["subrogation action venue"]
36:
  ask: ["有仲裁条款还能提代位权诉讼吗", "次债务人申请仲裁代位诉讼会中止吗"]
  words: "仲裁条款 主管异议 次债务人 中止审理 三角债"
  en: ["subrogation arbitration clause"]
37:
  ask: ["代位权诉讼要把债务人列进来吗", "几个债主同时代位钱怎么分"]
  words: "次债务人 追加第三人 按比例清偿 多个债权人 合并审理"
  en: ["subrogation joinder multiple creditors"]
38:
  ask: ["告了债务人还能再告次债务人吗", "两个诉讼同时进行哪个先审"]
  words: "次债务人 重复起诉 中止审理 并行诉讼 三角债"
  en: ["parallel subrogation suit stay"]
39:
  ask: ["被代位后债务人还能起诉要剩下的钱吗", "超出代位金额的债权怎么主张"]
  words: "剩余债权 次债务人 超额部分 中止审理 另诉"
  en: ["debtor claim for balance subrogation"]
40:
  ask: ["没有判决确认债权能行使代位权吗", "代位权被驳回还能再告吗"]
  words: "代位权要件 未经判决 再次起诉 次债务人 驳回"
  en: ["subrogation without prior judgment"]
41:
  ask: ["我起诉代位后债务人免了对方的债有效吗", "代位诉讼中能给次债务人延期吗"]
  words: "免除债务 展期 处分限制 次债务人 逃债"
  en: ["release of debt after subrogation suit"]
42:
  ask: ["低于市价多少算明显不合理低价", "欠债人把房便宜卖给亲戚能撤销吗"]
  words: "70% 30% 七折 低价转让 转移财产"
  en: ["transaction at undervalue seventy per cent"]
43:
  ask: ["欠债人超低价出租房子能撤销吗", "不合理的以物抵债债权人能撤销吗"]
  words: "低价长租 换房 诈害行为 逃债 债权人撤销权"
  en: ["fraudulent transfer lease swap undervalue"]
44:
  ask: ["债权人撤销权诉讼告谁", "撤销转移财产去哪个法院起诉"]
  words: "撤销权之诉 受让人 共同被告 转移财产 起诉地"
  en: ["fraudulent conveyance defendants venue"]
45:
  ask: ["行使撤销权的律师费谁出", "债权小于房价能撤销整套房的转让吗"]
  words: "律师费 差旅费 全部撤销 部分撤销 转移财产"
  en: ["avoidance action legal costs extent"]
46:
  ask: ["撤销转移财产后怎么拿到钱", "撤销权诉讼能查封受让人的财产吗"]
  words: "入库规则 返还财产 财产保全 强制执行 转移财产"
  en: ["clawback enforcement fraudulent transfer"]
47:
  ask: ["债权转让后打官司要追加原债权人吗", "债务转移后原债务人要参加诉讼吗"]
  words: "原债权人 诉讼第三人 概括转让 抗辩 债务承担"
  en: ["assignment joinder of assignor"]
48:
  ask: ["不知道债权转让还给了原债主怎么办", "能用起诉代替债权转让通知吗"]
  words: "未通知 诉讼通知 还错人 不良资产 原债权人"
  en: ["notice of assignment payment to assignor"]
49:
  ask: ["通知转让后原债主又说转让无效该还给谁", "确认过欠款还能说债务不存在吗"]
  words: "表见让与 禁反言 确认函 虚假债权 撤销通知"
  en: ["assignment estoppel debtor acknowledgement"]
50:
  ask: ["一笔债权转给两个人该还给谁", "债权重复转让谁优先"]
  words: "一债二卖 多重让与 通知优先 重复转让 通知到达"
  en: ["double assignment first notice priority"]
51:
  ask: ["加入债务还钱后能向原债务人追偿吗", "没约定追偿权代还的钱能要回吗"]
  words: "债务加入 并存的债务承担 代还 追偿 共同还款人"
  en: ["debt accession reimbursement"]
52:
  ask: ["都同意解约但赔偿没谈好合同解除了吗", "双方都要求解除法院怎么判"]
  words: "合意解除 协议解除 解约 和平解约 结算"
  en: ["mutual termination agreement"]
53:
  ask: ["收到解除通知没提异议合同就解除了吗", "没有解除权发解约函有效吗"]
  words: "解约函 异议期 单方解除 律师函 实质审查"
  en: ["termination notice no objection wrongful"]
54:
  ask: ["撤诉后再起诉合同从哪天解除", "第一次起诉状送达算解除吗"]
  words: "解除时间 二次起诉 诉讼解除 副本送达 解约日"
  en: ["termination date withdrawn suit"]
55:
  ask: ["抵销从什么时候生效", "抵销后利息算到哪天"]
  words: "抵消 抵账 互欠 溯及力 法定抵销"
  en: ["set-off effective date"]
56:
  ask: ["不够抵全部欠款先抵哪一笔", "抵销先抵利息还是本金"]
  words: "抵消 抵充 先息后本 多笔债务 抵账顺序"
  en: ["set-off appropriation order"]
57:
  ask: ["打伤欠我钱的人医药费能抵欠款吗", "哪些赔偿不能抵销"]
  words: "抵消 禁止抵销 故意侵权 医药费 抵账"
  en: ["no set-off tort personal injury"]
58:
  ask: ["过了诉讼时效的债权能抵销吗", "对方拿陈年旧账抵账怎么办"]
  words: "抵消 自然债务 主动债权 被动债权 时效抗辩"
  en: ["set-off statute-barred debt"]
59:
  ask: ["合同僵局法院判终止从哪天算", "违约方请求终止合同的时间怎么定"]
  words: "合同僵局 违约方解除 司法解除 终止时点 副本送达"
  en: ["deadlock judicial termination date"]
60:
  ask: ["违约造成的利润损失怎么算", "卖家毁约我高价另买能要差价吗"]
  words: "可得利益 预期利润 差价损失 替代交易 履行利益"
  en: ["lost profits cover market price damages"]
61:
  ask: ["租客提前退租能要剩余全部租金吗", "长期合同解除后损失算多久"]
  words: "空置期 提前退租 剩余租期 招租期 可得利益"
  en: ["early termination lease remaining rent mitigation"]
62:
  ask: ["利润损失算不清法院怎么判", "能按违约方赚的钱赔偿吗"]
  words: "违约获利 获利返还 酌定 可得利益 一房二卖"
  en: ["disgorgement gain from breach"]
63:
  ask: ["违约损失的可预见怎么判断", "我赔给下家的钱能找违约方要吗"]
  words: "可预见规则 间接损失 损益相抵 过失相抵 减损规则"
  en: ["remoteness foreseeability consequential loss"]
64:
  ask: ["违约金过高由谁举证", "合同约定违约金不得调整有效吗"]
  words: "调减违约金 放弃调整 酌减 反诉 举证责任"
  en: ["penalty clause reduction burden of proof"]
65:
  ask: ["违约金超过损失多少算过高", "违约金太高能要求降低吗", "故意违约能减违约金吗"]
  words: "违约金过高 30% 违约金上限 司法酌减 天价违约金 调减"
  en: ["excessive penalty thirty per cent liquidated damages"]
66:
  ask: ["一审没要求调低违约金二审还能提吗", "法官会提醒违约金过高吗"]
  words: "法官释明 二审调减 缺席判决 违约金过高 酌减"
  en: ["court prompts penalty reduction appeal"]
67:
  ask: ["订金和定金有什么区别", "押金能要求双倍返还吗", "不要定金就能解约吗"]
  words: "订金 意向金 诚意金 立约定金 解约定金 成约定金"
  en: ["deposit earnest money types double refund"]
68:
  ask: ["双方都违约定金怎么处理", "只履行一部分定金怎么罚", "不可抗力定金退不退"]
  words: "双倍返还 没收定金 根本违约 按比例 退定金"
  en: ["deposit forfeiture mutual breach partial performance"]
