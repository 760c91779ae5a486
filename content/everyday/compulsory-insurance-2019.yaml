# Everyday questions and words for the compulsory motor insurance regulation: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["交强险必须买吗", "哪些车要买交强险"]
  words: "车险 摩托车 车主"
  en: ["Is motor insurance compulsory?", "mandatory third-party car insurance"]
3:
  ask: ["交强险是什么", "交强险赔自己车上的人吗"]
  words: "第三者 乘客 司机"
8:
  ask: ["出险后交强险会涨价吗", "没责任的事故影响明年保费吗"]
  words: "费率浮动 折扣"
10:
  ask: ["保险公司能拒保交强险吗", "摩托车买不到交强险怎么办"]
  words: "拒绝投保 货车"
14:
  ask: ["保险公司能解除交强险吗", "投保交强险没如实告知会怎样"]
  words: "解约 隐瞒"
16:
  ask: ["交强险可以退保吗", "车报废了交强险能退吗"]
  words: "被盗 退保费"
18:
  ask: ["车过户后交强险怎么办", "买二手车要变更交强险吗"]
  words: "保单过户 批改"
20:
  ask: ["交强险能买短期的吗", "交强险保多久"]
  words: "临时牌照 一年"
21:
  ask: ["交强险赔哪些损失", "对方故意撞车交强险赔吗"]
  words: "车祸 理赔 碰瓷"
  en: ["What does compulsory motor insurance cover?", "third-party injury car accident"]
22:
  ask: ["醉驾出事故交强险赔吗", "无证驾驶保险公司能追偿吗"]
  words: "没驾照 车被偷 拒赔"
  en: ["Does insurance pay if the driver was drunk?", "unlicensed driver stolen car recourse"]
23:
  ask: ["交强险最多赔多少", "无责方交强险要赔吗"]
  words: "保额 分项限额 无责赔付"
24:
  ask: ["肇事车跑了抢救费谁垫", "怎样才能用道路救助基金"]
  words: "肇事逃逸 没保险 没钱治"
28:
  ask: ["交强险怎么申请理赔", "交强险理赔材料谁告诉我"]
  words: "报险 索赔流程"
29:
  ask: ["交强险理赔多久到账", "交强险拒赔要说明理由吗"]
  words: "赔款 时限"
30:
  ask: ["对交强险赔偿不满意怎么办", "交强险拒赔能起诉吗"]
  words: "理赔纠纷 少赔"
31:
  ask: ["交强险能直接赔给伤者吗", "保险公司能先垫付抢救费吗"]
  words: "医药费 医院 车祸"
38:
  ask: ["没买交强险上路会怎样", "交强险过期会扣车吗"]
  words: "脱保 未续保"
