# Everyday questions and search words for the provisions of medical-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["整容失败算医疗损害吗", "医美纠纷适用什么规定"]
  words: "医美 整形 整容失败 医疗事故 医疗纠纷"
  en: ["cosmetic surgery malpractice"]
2:
  ask: ["在几家医院看过病该告哪家", "转院后出问题能一起告吗"]
  words: "转院 多家医院 追加被告 医疗纠纷 告谁"
  en: ["sue several hospitals"]
3:
  ask: ["钢板断了告医院还是厂家", "问题药品致害能一起告吗"]
  words: "钢板断裂 假药 药厂 器械厂家 血站"
  en: ["defective medical device defendants"]
4:
  ask: ["医疗纠纷谁举证", "告医院要准备什么证据"]
  words: "医疗事故 举证责任倒置 误诊 过错鉴定 因果关系"
  en: ["medical negligence burden of proof"]
5:
  ask: ["医生没告知手术风险谁举证", "签了同意书医院就尽到义务了吗"]
  words: "知情同意 手术同意书 术前告知 签字 替代方案"
  en: ["informed consent proof"]
6:
  ask: ["医院不交病历会怎样", "病历包括哪些材料"]
  words: "隐匿病历 封存病历 推定过错 拒绝提供 病案"
  en: ["hospital withholds medical records"]
7:
  ask: ["输血感染怎么举证", "医疗器械有没有缺陷谁证明"]
  words: "输血感染 丙肝 植入物 疫苗 药品缺陷"
  en: ["contaminated blood device proof"]
8:
  ask: ["医疗纠纷怎么申请鉴定", "没人申请法院会委托鉴定吗"]
  words: "医疗过错鉴定 司法鉴定 医疗事故鉴定 依职权 申请鉴定"
  en: ["medical expert appraisal request"]
9:
  ask: ["医疗鉴定机构由谁选", "双方选不定鉴定人怎么办"]
  words: "鉴定机构 医学会 摇号 法院指定 鉴定专家"
  en: ["choosing medical expert"]
10:
  ask: ["医疗鉴定要交什么材料", "病历送鉴前要质证吗"]
  words: "检材 病历真实性 送鉴 补充材料 病历质证"
  en: ["medical appraisal materials"]
11:
  ask: ["医疗损害鉴定能鉴定哪些事项", "伤残和护理期能一起鉴定吗"]
  words: "过错鉴定 因果关系 三期 伤残等级 参与度"
  en: ["medical appraisal questions"]
12:
  ask: ["鉴定说医院是次要原因什么意思", "医疗过错原因力分几级"]
  words: "参与度 责任比例 主要责任 次要责任 轻微责任"
  en: ["causal contribution medical"]
13:
  ask: ["能要求鉴定人出庭吗", "鉴定人拒绝出庭鉴定还算数吗"]
  words: "鉴定异议 质询 出庭作证 不予采信 鉴定报告"
  en: ["cross-examine medical expert"]
14:
  ask: ["能请医学专家出庭帮我吗", "专家辅助人的意见算证据吗"]
  words: "专家辅助人 专家证人 法医 医学顾问 质疑鉴定"
  en: ["party’s medical expert witness"]
15:
  ask: ["自己找机构做的医疗鉴定法院认吗", "共同委托的鉴定能反悔吗"]
  words: "单方鉴定 诉前鉴定 医调委 重新鉴定 单方委托"
  en: ["private medical report"]
16:
  ask: ["怎么判断医院有没有过错", "乡镇医院和三甲标准一样吗"]
  words: "误诊 漏诊 诊疗规范 注意义务 医疗水平"
  en: ["medical standard of care"]
17:
  ask: ["医生没告知但没造成伤害能索赔吗", "只侵犯知情权有赔偿吗"]
  words: "知情权 未告知 无损害 知情同意 精神赔偿"
  en: ["no consent but no injury"]
18:
  ask: ["家属不签字医院能抢救吗", "联系不上家属医院拖着不救要赔吗"]
  words: "拒绝签字 紧急手术 延误抢救 家属意见不一 见死不救"
  en: ["emergency treatment without consent"]
19:
  ask: ["两家医院都有错怎么分责", "先后误诊的医院要连带吗"]
  words: "多家医院 转诊 先后误诊 责任划分 连带责任"
  en: ["multiple hospitals apportionment"]
20:
  ask: ["外请专家手术出事谁赔", "会诊医生的过错哪家医院负责"]
  words: "飞刀 外院专家 会诊 走穴 外请医生"
  en: ["visiting surgeon liability"]
21:
  ask: ["药品器械有问题能直接找医院赔吗", "医院赔后能向厂家追偿吗"]
  words: "问题药品 假体 血站 不真正连带 药厂"
  en: ["defective drug hospital recourse"]
22:
  ask: ["器械有缺陷医生也有错谁赔", "医院和厂家之间怎么分担"]
  words: "混合原因 连带赔偿 内部追偿 植入物 操作失误"
  en: ["device defect and negligence combined"]
23:
  ask: ["药厂明知有缺陷还卖能多赔吗", "医疗产品惩罚性赔偿是几倍"]
  words: "两倍 2倍 假药 问题疫苗 加倍赔偿"
  en: ["punitive damages defective drugs"]
24:
  ask: ["告两地医院按哪里的标准赔", "本地医院没责任赔偿标准怎么定"]
  words: "异地就医 赔偿标准 就高 医院所在地 死亡赔偿金"
  en: ["hospitals in different regions damages"]
25:
  ask: ["病人死了家属能告医院吗", "垫付医药费的人能索赔吗"]
  words: "医疗致死 家属索赔 垫付 原告资格 药械"
  en: ["patient death relatives claim"]
