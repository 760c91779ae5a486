# Everyday questions and search words for the provisions of road-traffic-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["把车借给没驾照的人出事车主赔吗", "借车给喝酒的人有什么责任"]
  words: "借车 车主责任 无证驾驶 酒驾 车祸"
  en: ["lending car owner liability"]
2:
  ask: ["车转了几手没过户出事谁赔", "卖掉的车没过户原车主担责吗"]
  words: "连环购车 二手车 未过户 原车主 车祸"
  en: ["car resold unregistered accident"]
3:
  ask: ["套牌车撞人谁赔", "同意别人套我的牌要担责吗"]
  words: "套牌 假牌 借车牌 被套牌 车祸"
  en: ["cloned licence plate accident"]
4:
  ask: ["报废车转卖几次出事前面的卖家赔吗", "卖拼装车要连带吗"]
  words: "报废车 拼装车 转卖 历任车主 车祸"
  en: ["scrap car chain of sellers"]
5:
  ask: ["学车时撞了人谁赔", "驾校学员出事故自己要担责吗"]
  words: "驾校 学员 教练车 练车 车祸"
  en: ["learner driver driving school"]
6:
  ask: ["试乘时受伤4S店赔吗", "试乘出车祸谁负责"]
  words: "4S店 试乘试驾 看车 车行 车祸"
  en: ["test drive passenger injury"]
7:
  ask: ["路面有坑出车祸能告公路部门吗", "行人上高速被撞高速公司赔吗"]
  words: "坑洼 公路局 高速公路 养护 无警示"
  en: ["pothole highway authority liability"]
8:
  ask: ["道路设计不合理导致车祸谁赔", "护栏不达标能告施工单位吗"]
  words: "护栏 道路缺陷 设计缺陷 修路 不达标"
  en: ["defective road design"]
9:
  ask: ["刹车失灵出车祸能告厂家吗", "汽车缺陷造成事故谁赔"]
  words: "刹车失灵 气囊 爆胎 车企 质量缺陷"
  en: ["vehicle defect manufacturer"]
10:
  ask: ["被几辆车先后撞了谁赔", "连环车祸责任是连带还是按份"]
  words: "连环撞 二次碾压 多车事故 连环追尾 车祸"
  en: ["multi-vehicle pile-up liability"]
11:
  ask: ["交通事故人身伤亡赔偿包括哪些", "车祸赔偿含精神损害吗"]
  words: "交通事故赔偿 赔偿项目 人伤 物损 车祸"
  en: ["road accident heads of damage"]
12:
  ask: ["车被撞能要停运损失吗", "修车期间的打车费能赔吗", "车辆贬值损失赔不赔"]
  words: "修车费 停运费 代步费 拖车费 全损 贬值损失"
  en: ["vehicle repair loss of use"]
13:
  ask: ["交强险和商业险先赔哪个", "精神损失费能在交强险里先赔吗"]
  words: "交通事故赔偿 赔偿顺序 三者险 保险理赔 车祸"
  en: ["motor insurance order of payment"]
14:
  ask: ["车主被别人开自己的车撞了交强险赔吗", "投保人能算第三者吗"]
  words: "车主被撞 第三者 代驾 车下人员 交强险"
  en: ["policyholder hit by own car"]
15:
  ask: ["醉驾撞人交强险赔吗", "无证驾驶保险赔了会追偿吗"]
  words: "醉驾 无证驾驶 毒驾 拒赔 保险追偿"
  en: ["drunk unlicensed driver insurance"]
16:
  ask: ["对方车没交强险怎么赔", "交强险过期出事故车主要赔吗"]
  words: "脱保 没保险 保险过期 裸奔 车主责任"
  en: ["uninsured driver"]
17:
  ask: ["保险公司拒保交强险出事谁赔", "摩托车买不到交强险能追责吗"]
  words: "拒保 摩托车 拖延承保 强制缔约 违法退保"
  en: ["insurer refuses compulsory cover"]
18:
  ask: ["多车事故几份交强险怎么分", "其中一辆没交强险怎么办"]
  words: "多车相撞 主挂车 按比例 限额之和 保险追偿"
  en: ["multiple motor insurers apportionment"]
19:
  ask: ["一次事故伤了几个人交强险怎么分", "交强险不够几个伤者分怎么办"]
  words: "多人受伤 按比例 限额分配 预留份额 多名伤者"
  en: ["several victims insurance limit"]
20:
  ask: ["车过户保险没变更交强险赔吗", "私家车跑网约车交强险赔吗"]
  words: "保险未过户 改装车 网约车 批改 补保费"
  en: ["car sold or modified insurance cover"]
21:
  ask: ["交强险理赔权能卖给别人吗", "黄牛买断人伤赔偿有效吗"]
  words: "人伤黄牛 买断 理赔权转让 索赔权 质押"
  en: ["assignment of injury insurance claim"]
22:
  ask: ["交通事故起诉要告保险公司吗", "商业险公司能一起告吗"]
  words: "告谁 被告 保险公司 车祸起诉 一并审理"
  en: ["sue motor insurer directly"]
23:
  ask: ["撞死无名流浪者赔偿金给谁", "垫付无名死者丧葬费能找保险吗"]
  words: "无名氏 流浪汉 民政局 救助站 垫付"
  en: ["unidentified accident victim"]
24:
  ask: ["对事故认定书不服法院能改吗", "交警定的责任法院一定采纳吗"]
  words: "责任认定书 交警定责 全责 推翻 复核"
  en: ["police accident report challenge"]
25:
  ask: ["小区里撞人按交通事故赔吗", "工地厂区内的车祸怎么处理"]
  words: "小区 停车场 厂区 工地 非道路事故"
  en: ["off-road accident car park"]
