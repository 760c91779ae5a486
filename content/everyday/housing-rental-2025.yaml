# Everyday questions and words for the housing rental regulation: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
7:
  ask: ["阳台车库地下室能出租住人吗", "群租房合法吗", "出租房甲醛超标违法吗"]
  words: "隔断间 串串房 合租"
  en: ["What standards must a rented home meet?", "overcrowding partitioned flat habitability"]
8:
  ask: ["租房合同要备案吗", "房东不备案租客能自己办吗"]
  words: "网签 租赁登记"
  en: ["Must a tenancy be registered?", "lease filing"]
9:
  ask: ["房东能随便进我租的房子吗", "租房能要求看房产证吗"]
  words: "租客 私自开门 带人看房"
  en: ["Can my landlord enter without permission?", "tenant privacy access"]
10:
  ask: ["房东不退押金怎么办", "退租时房东能随便扣押金吗"]
  words: "租房 租客 保证金 提灯定损"
  en: ["Can my landlord keep my deposit?", "security deposit deductions tenant"]
11:
  ask: ["租客能私自改造房子吗", "租房的人要遵守什么规定"]
  words: "拆墙 养宠物 扰民"
12:
  ask: ["房东换锁断水断电赶人合法吗", "房东解约要给搬家时间吗"]
  words: "暴力清退 租客 扔东西"
  en: ["Can my landlord force me out?", "illegal eviction lockout harassment"]
19:
  ask: ["长租公寓收的租金有监管吗", "二房东公司要设监管账户吗"]
  words: "爆雷 托管 卷款"
25:
  ask: ["中介能代收房租押金吗", "租房中介不能做哪些事"]
  words: "黑中介 代签合同"
26:
  ask: ["租房中介乱收费怎么办", "中介费要明码标价吗"]
  words: "看房费 服务费 佣金"
27:
  ask: ["通过中介租房谁去备案", "中介要办租赁备案吗"]
  words: "网签 登记"
