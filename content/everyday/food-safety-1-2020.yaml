# Everyday questions and search words for the provisions of food-safety-1-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["吃坏了找超市还是厂家赔", "商家让我找厂家能推掉吗"]
  words: "首负责任制 食物中毒 推诿 超市 厂家"
  en: ["unsafe food seller or producer"]
2:
  ask: ["平台自营食品有问题平台赔吗", "看着像自营的食品能找平台吗"]
  words: "自营 网购食品 生鲜电商 误导标识 十倍赔偿"
  en: ["marketplace own food sales"]
3:
  ask: ["网店无证卖食品平台要连带吗", "平台没审核食品商家怎么办"]
  words: "无证经营 网购食品 平台责任 资质审核 三无食品"
  en: ["platform unlicensed food seller"]
4:
  ask: ["高铁上的盒饭变质谁赔", "免费飞机餐吃坏了能索赔吗"]
  words: "高铁餐 飞机餐 盒饭 航空公司 过期食品"
  en: ["train airline meal unsafe"]
5:
  ask: ["给黑作坊供原料要担责吗", "明知是有毒食品还帮运输要赔吗"]
  words: "黑作坊 地沟油 供货商 仓库 帮助侵权"
  en: ["assisting illegal food production"]
6:
  ask: ["超市卖过期食品算明知吗", "怎么证明商家明知食品不安全"]
  words: "过期食品 十倍赔偿 退一赔十 改日期 进货查验"
  en: ["expired food seller knowledge"]
7:
  ask: ["问题食品要三倍还是十倍赔偿", "食品欺诈能选哪种赔偿"]
  words: "退一赔三 退一赔十 假酒 竞合 食品欺诈"
  en: ["tenfold or triple damages food"]
8:
  ask: ["食品商家承诺的赔偿高于十倍算数吗", "假一赔万能要求兑现吗"]
  words: "假一赔万 假一赔百 商家承诺 十倍赔偿 假酒"
  en: ["food seller compensation promise"]
9:
  ask: ["食品安全但不像宣传的那样能十倍赔吗", "普通米冒充有机米怎么赔"]
  words: "以次充好 有机 等级不符 虚假宣传 十倍赔偿"
  en: ["food below promised quality"]
10:
  ask: ["没吃出问题能要十倍赔偿吗", "买到过期食品没吃能索赔吗"]
  words: "退一赔十 一千元 没吃 异物 过期食品"
  en: ["tenfold damages without injury"]
11:
  ask: ["食品没有生产日期能十倍赔偿吗", "买到三无食品怎么索赔"]
  words: "三无产品 标签 配料表 退一赔十 无厂名"
  en: ["missing food label damages"]
12:
  ask: ["进口食品不符合国标能索赔吗", "过了海关检验就能免责吗"]
  words: "进口食品 代购 海淘 国标 非法添加"
  en: ["imported food Chinese standards"]
13:
  ask: ["问题食品坑了很多人谁能起诉", "消协能提食品公益诉讼吗"]
  words: "消协 检察院 公益诉讼 有毒食品 群体受害"
  en: ["food safety public interest action"]
