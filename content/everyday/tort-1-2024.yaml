# Everyday questions and search words for the provisions of tort-1-2024: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["孩子被拐寻亲花的钱能索赔吗", "找孩子的路费能让人贩子赔吗"]
  words: "拐卖儿童 寻亲费用 人贩子 拐骗 偷抱"
  en: ["child abduction search costs"]
2:
  ask: ["孩子被拐多年能要精神赔偿吗", "亲子分离算严重精神损害吗"]
  words: "拐卖儿童 骨肉分离 精神损失费 偷换孩子 人贩子"
  en: ["child trafficking emotional distress"]
3:
  ask: ["孩子被拐期间死亡能要哪些赔偿", "死亡赔偿和寻亲损失能一起要吗"]
  words: "拐卖致死 死亡赔偿金 寻亲费用 监护权 人贩子"
  en: ["abducted child death damages"]
4:
  ask: ["被小孩打伤起诉孩子还是家长", "未成年人侵权被告怎么列"]
  words: "熊孩子 告家长 诉讼主体 精神病人伤人 被告"
  en: ["sue child or parent"]
5:
  ask: ["孩子闯祸能用他的压岁钱赔吗", "孩子有财产家长就只补差额吗"]
  words: "压岁钱 熊孩子 家长赔偿 替代责任 补充责任"
  en: ["parent liability child’s own assets"]
6:
  ask: ["打人时未成年起诉时成年了谁赔", "孩子满十八岁父母还赔以前的事吗"]
  words: "已成年 原监护人 18岁 校园欺凌 追加父母"
  en: ["tortfeasor turns eighteen"]
7:
  ask: ["孩子伤人父母双方都要赔吗", "小孩弄坏东西能同时告他爸妈吗"]
  words: "熊孩子 家长责任 父母赔偿 划车 监护人责任"
  en: ["both parents liable for child"]
8:
  ask: ["离婚后孩子闯祸不带孩子的一方要赔吗", "离异父母之间赔偿怎么分担"]
  words: "离异 没有抚养权 熊孩子 前夫 分担"
  en: ["divorced parents child’s tort"]
9:
  ask: ["继子伤人继父要赔吗", "后妈没养过孩子要担责吗"]
  words: "后爸 后妈 再婚 继子女侵权 生父母"
  en: ["step-parent liability"]
10:
  ask: ["孩子由老人照看时伤人谁赔", "帮忙看孩子出了事要担责吗"]
  words: "委托监护 保姆 托管 爷爷奶奶 代看孩子"
  en: ["babysitter carer liability child’s tort"]
11:
  ask: ["不知道对方是未成年人教唆他要担责吗", "怂恿小孩干坏事能以不知年龄免责吗"]
  words: "唆使 怂恿 指使 不知年龄 教唆未成年人"
  en: ["inciting minor ignorance of age"]
12:
  ask: ["孩子被人唆使伤人家长要赔吗", "家长赔了能向教唆者追偿吗"]
  words: "唆使 怂恿 指使小孩 监护失职 追偿"
  en: ["instigator and parent liability"]
13:
  ask: ["托管期间孩子被人唆使闯祸谁赔", "教唆人家长和看护人怎么分责"]
  words: "托管 唆使 保姆 三方责任 委托监护"
  en: ["instigator parent and carer"]
14:
  ask: ["学生被校外人员打伤学校赔吗", "找不到行凶者能让学校先赔吗"]
  words: "校园伤害 校外人员 补充责任 校方责任 闯入学校"
  en: ["school liability intruder"]
15:
  ask: ["临时工干活伤人单位赔吗", "个体户的雇员伤人谁负责"]
  words: "雇主责任 临时工 职务侵权 个体户 替代责任"
  en: ["vicarious liability casual worker"]
16:
  ask: ["派遣工伤了人哪家公司赔", "派遣公司没培训要担责吗"]
  words: "派遣工 劳务公司 用工单位 选派过错 追偿"
  en: ["agency worker vicarious liability"]
17:
  ask: ["员工工作中犯罪公司还要赔吗", "刑事退赔后还能告单位吗"]
  words: "员工诈骗 职务犯罪 刑民交叉 退赃 雇主责任"
  en: ["employer liability employee crime"]
18:
  ask: ["请的装修师傅砸伤路人房主赔吗", "找没资质的人干活伤了别人谁负责"]
  words: "选任过失 装修 安装空调 无资质 房主责任"
  en: ["independent contractor hirer liability"]
19:
  ask: ["汽车自燃车本身的损失能找厂家赔吗", "产品责任包括产品自损吗"]
  words: "产品自损 自燃 电池爆炸 厂家赔偿 纯粹经济损失"
  en: ["product liability damage to product itself"]
20:
  ask: ["不知道是报废车卖了出事要赔吗", "买到拼装车出车祸能说不知情吗"]
  words: "报废车 拼装车 二手车 不知情 无过错责任"
  en: ["scrap vehicle sale liability"]
21:
  ask: ["借的车没交强险出事车主赔吗", "车辆脱保车主和司机怎么分责"]
  words: "交强险 脱保 没买保险 车主责任 借车"
  en: ["uninsured vehicle owner and driver"]
22:
  ask: ["下车后被自己的车溜车压伤保险赔吗", "司机能算本车的第三者吗"]
  words: "溜车 没拉手刹 第三者 座位险 交强险"
  en: ["driver run over by own car"]
23:
  ask: ["逗烈性犬被咬狗主人能减责吗", "禁养犬咬人主人一定全赔吗"]
  words: "藏獒 禁养犬 狗咬人 恶犬 绝对责任"
  en: ["banned dangerous dog bite strict liability"]
24:
  ask: ["高空抛物找到人了物业还赔吗", "物业对坠物承担什么责任"]
  words: "高空抛物 高空坠物 物业责任 补充责任 没装监控"
  en: ["falling object property manager"]
25:
  ask: ["高空抛物找不到人谁赔", "全楼补偿后查到人能追偿吗"]
  words: "高空抛物 全楼赔偿 连坐 物业先赔 查不到人"
  en: ["falling object unknown culprit"]
