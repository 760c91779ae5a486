# Everyday questions and words for the land administration law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
14:
  ask: ["土地权属有争议找谁", "宅基地边界纠纷怎么解决"]
  words: "确权 地界"
45:
  ask: ["什么情况下可以征收农村土地", "商业开发能征地吗"]
  words: "占地 征地条件"
47:
  ask: ["征地要经过什么程序", "征地不公告合法吗"]
  words: "占地 征地批文"
48:
  ask: ["征地补偿有哪些", "农村房屋拆迁怎么补偿", "征地一亩按什么标准赔"]
  words: "征地款 青苗费 失地农民 社保"
  en: ["What compensation is paid for rural land takings?", "compulsory purchase farmland resettlement"]
62:
  ask: ["一户能有几处宅基地", "农村建房找谁审批", "卖了农房还能申请宅基地吗"]
  words: "一户一宅 自建房 盖房"
  en: ["Who can get a rural house plot?", "homestead one per household"]
63:
  ask: ["村集体建设用地能出租给企业吗", "集体土地入市要村民同意吗"]
  words: "厂房用地 农地入市"
