# Everyday questions and search words for the provisions of personal-injury-2022: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["人身损害赔偿谁可以起诉", "受伤后能同时要物质和精神赔偿吗"]
  words: "人伤 伤者 死者家属 索赔主体 被打伤"
  en: ["personal injury claimant"]
2:
  ask: ["被几个人打伤能只告一个吗", "放弃对其中一人索赔有什么后果"]
  words: "群殴 共同侵权 追加被告 私了 连带赔偿"
  en: ["joint tortfeasors release"]
3:
  ask: ["工伤还能告单位人身损害赔偿吗", "上班被第三人撞伤能双赔吗"]
  words: "工伤 双重赔偿 工伤竞合 第三人侵权 上下班车祸"
  en: ["workers’ compensation third party claim"]
4:
  ask: ["免费帮忙时伤了别人谁赔", "帮工闯祸主家要负责吗"]
  words: "义务帮工 帮忙 主家 红白事 无偿代驾"
  en: ["volunteer helper causes harm"]
5:
  ask: ["给邻居帮忙受伤谁赔", "义务帮工摔伤主家有责任吗"]
  words: "义务帮工 帮忙受伤 盖房 主家 搬家"
  en: ["volunteer helper injured"]
6:
  ask: ["医疗费怎么赔", "二次手术费能一起要吗"]
  words: "医药费 后续治疗费 取钢板 二次手术 整容费"
  en: ["medical bills future treatment"]
7:
  ask: ["误工费怎么算", "没有固定工作能要误工费吗"]
  words: "误工期 工资损失 病假条 自由职业 收入证明"
  en: ["loss of earnings"]
8:
  ask: ["护理费一天多少怎么算", "家人陪护能要护理费吗"]
  words: "陪护费 护工费 护理期 护理依赖 家属陪床"
  en: ["care costs nursing"]
9:
  ask: ["看病的打车费能赔吗", "交通费没有发票能要吗"]
  words: "路费 打车费 车票 转院 就医交通"
  en: ["travel expenses treatment"]
10:
  ask: ["住院伙食补助一天多少", "去外地看病住宿费赔吗"]
  words: "伙食费 饭钱 住宿费 异地就医 住院补助"
  en: ["hospital meal allowance"]
11:
  ask: ["营养费怎么算", "没有医嘱能要营养费吗"]
  words: "营养期 加强营养 医嘱 补品 三期鉴定"
  en: ["nutrition costs"]
12:
  ask: ["十级伤残赔多少钱", "农村户口残疾赔偿金按什么标准"]
  words: "伤残赔偿金 伤残等级 十级伤残 城乡统一 20年"
  en: ["disability damages calculation"]
13:
  ask: ["假肢费用怎么赔", "轮椅更换的钱能要吗"]
  words: "假肢 轮椅 义眼 助听器 更换周期"
  en: ["prosthesis wheelchair costs"]
14:
  ask: ["丧葬费赔多少", "丧葬费按什么标准算"]
  words: "安葬费 殡葬费 6个月工资 办丧事 社平工资"
  en: ["funeral costs"]
15:
  ask: ["撞死人死亡赔偿金是多少", "农村和城市死亡赔偿一样吗"]
  words: "同命同价 20年 死亡补偿 城乡统一 人命赔偿"
  en: ["wrongful death damages"]
16:
  ask: ["被扶养人生活费还单独赔吗", "扶养费算在死亡赔偿金里吗"]
  words: "被抚养人生活费 计入 赔偿项目 单列 伤残赔偿"
  en: ["dependency included in damages"]
17:
  ask: ["死者的孩子和父母生活费怎么算", "哪些人算被扶养人"]
  words: "被抚养人生活费 抚养费 赡养费 消费支出 多个被扶养人"
  en: ["loss of dependency calculation"]
18:
  ask: ["在外地出事能按老家更高的标准赔吗", "赔偿按法院所在地还是居住地"]
  words: "就高不就低 异地事故 赔偿标准 常住地 户籍地"
  en: ["higher home region damages rate"]
19:
  ask: ["二十年赔偿期满还活着能再要吗", "护理年限到了还需护理怎么办"]
  words: "再次起诉 20年后 继续赔偿 后续护理费 植物人"
  en: ["further damages after twenty years"]
20:
  ask: ["残疾赔偿金能分期付吗", "哪些赔偿必须一次付清"]
  words: "分期赔偿 定期金 一次性赔偿 赔不起 担保"
  en: ["periodical payments lump sum"]
21:
  ask: ["定期金会随收入水平调整吗", "定期金给到什么时候"]
  words: "分期赔偿 终身给付 按年支付 动态调整 生存年限"
  en: ["periodical payments indexation lifetime"]
22:
  ask: ["赔偿标准的上一年度指哪年", "人均可支配收入用哪里的数据"]
  words: "赔偿基数 统计局 省级标准 辩论终结 最新标准"
  en: ["damages statistics reference year"]
23:
  ask: ["受伤的精神抚慰金按什么定", "人身损害能要精神损失费吗"]
  words: "精神损失费 抚慰金 伤残 精神赔偿 痛苦"
  en: ["pain and suffering"]
