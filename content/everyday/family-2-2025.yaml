# Everyday questions and search words for the provisions of family-2-2025: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["和前妻离婚后重婚的那段婚姻有效吗", "原配去世重婚能转正吗"]
  words: "重婚 效力补正 转正 后婚 绝对无效"
  en: ["bigamy not cured"]
2:
  ask: ["假离婚能确认无效吗", "为买房假离婚对方不复婚怎么办"]
  words: "假离婚 弄假成真 通谋离婚 规避限购 不复婚"
  en: ["sham fake divorce"]
3:
  ask: ["欠债人离婚把财产全给配偶怎么办", "债权人能撤销离婚协议吗"]
  words: "离婚逃债 净身出户 转移财产 债权人撤销权 假离婚"
  en: ["divorce to evade creditors"]
4:
  ask: ["同居分手财产怎么分", "没结婚一起买的房归谁"]
  words: "同居析产 恋爱买房 情侣 分手 没领证"
  en: ["cohabitation property breakup"]
5:
  ask: ["房产证加了名离婚就能分一半吗", "把房过户给配偶后很快离婚能要回吗"]
  words: "房产加名 闪婚闪离 夫妻赠房 婚前房 过户给配偶"
  en: ["adding spouse to title short marriage"]
6:
  ask: ["老公巨额打赏主播离婚能少分吗", "直播打赏算挥霍共同财产吗"]
  words: "刷礼物 女主播 榜一 抖音 巨额打赏"
  en: ["livestream tipping dissipation of assets"]
7:
  ask: ["老公给小三的钱能要回来吗", "出轨方送情人房子有效吗"]
  words: "小三 原配追回 婚外赠与 情人 第三者 转账"
  en: ["gifts to mistress recover"]
8:
  ask: ["婚后父母全款买的房离婚归谁", "双方父母都出钱买房离婚怎么分"]
  words: "父母出资买房 全款 首付 婚房 公婆买房 出资比例"
  en: ["parents paid for house divorce"]
9:
  ask: ["配偶没经我同意转让股权有效吗", "离婚前把股份转给亲戚怎么办"]
  words: "私自转股 股权转让 配偶同意 转移股权 夫妻股权"
  en: ["spouse transfers shares without consent"]
10:
  ask: ["夫妻公司离婚按登记比例分股权吗", "工商登记的持股比例算财产约定吗"]
  words: "夫妻公司 夫妻店 持股比例 工商登记 股权分割"
  en: ["husband and wife company shares"]
11:
  ask: ["配偶放弃继承需要我同意吗", "对方离婚前放弃遗产有效吗"]
  words: "放弃遗产 配偶同意 公婆遗产 放弃继承权 扶养义务"
  en: ["spouse renounces inheritance"]
12:
  ask: ["孩子被对方抢走藏起来怎么办", "抢孩子能申请禁令吗"]
  words: "抢孩子 藏孩子 紫丝带妈妈 人格权禁令 保护令"
  en: ["parental child abduction injunction"]
13:
  ask: ["分居时孩子被带走不让见怎么办", "没离婚能先确定孩子跟谁吗"]
  words: "婚内监护权 抢孩子 临时抚养 分居 藏孩子"
  en: ["interim custody separation abduction"]
14:
  ask: ["出轨家暴会影响抚养权吗", "抢走孩子的一方能拿到抚养权吗"]
  words: "争抚养权 不利因素 出轨 家暴 抢孩子"
  en: ["custody adultery violence adverse factors"]
15:
  ask: ["父母卖掉孩子名下的房能反悔吗", "抵押未成年子女名下房产有效吗"]
  words: "孩子名下房产 代签 卖房反悔 未成年人房产 监护人处分"
  en: ["sale of house in child’s name"]
16:
  ask: ["离婚时说不要抚养费以后还能要吗", "约定不付抚养费孩子生大病怎么办"]
  words: "放弃抚养费 零抚养费 收入下降 再要抚养费 离婚协议"
  en: ["child maintenance after waiver"]
17:
  ask: ["拖欠的抚养费孩子成年后还能要吗", "前夫欠抚养费谁当原告"]
  words: "拖欠抚养费 追讨 补付 垫付 不给抚养费"
  en: ["child maintenance arrears"]
18:
  ask: ["怎样算继父母形成了抚养关系", "和继父住了几年算受其抚养吗"]
  words: "后爸 后妈 拟制血亲 再婚家庭 扶养关系"
  en: ["step-parent relationship established"]
19:
  ask: ["继父和我妈离婚后我还要赡养他吗", "离婚后继子女关系自动解除吗"]
  words: "后爸 后妈 解除继父母关系 养老 继子继承"
  en: ["step-parent support after divorce"]
20:
  ask: ["离婚协议把房子给孩子能反悔吗", "不按离婚协议过户给孩子谁能起诉"]
  words: "房子归孩子 赠与子女 撤销赠与 不过户 离婚赠房"
  en: ["divorce agreement house to children"]
21:
  ask: ["全职太太离婚能拿多少家务补偿", "家务补偿金怎么算"]
  words: "家务补偿 全职妈妈 家庭主妇 带娃 经济补偿"
  en: ["housework compensation homemaker"]
22:
  ask: ["重病没收入离婚能要对方帮助吗", "离婚经济帮助要什么条件"]
  words: "经济帮助 扶助金 生活困难 患病 没房住"
  en: ["spousal maintenance alimony hardship"]
