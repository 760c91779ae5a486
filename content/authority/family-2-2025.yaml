# A heading for each provision of family-2-2025, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "重婚不因前婚终止而转为有效", en: "A bigamous marriage stays void when the first ends", code: [1051] }
2: { zh: "登记离婚不因意思表示虚假而无效", en: "A registered divorce is not void for being a sham", code: [1080, 1076, 146] }
3: { zh: "债权人撤销离婚协议财产分割条款", en: "Creditor’s revocation of a divorce property settlement", code: [538, 539, 1076] }
4: { zh: "同居期间所得财产的分割", en: "Dividing property between unmarried cohabitants", code: [308, 309] }
5: { zh: "夫妻间给予房屋在离婚时的处理", en: "A home given by one spouse to the other", code: [1087, 1065, 658, 663] }
6: { zh: "以共同财产直播打赏构成挥霍的情形", en: "When tipping live-streamers squanders community property", code: [1066, 1092] }
7: { zh: "违反忠实义务赠与或处分共同财产", en: "Giving away community property in breach of marital loyalty", code: [153, 1043, 157, 1066, 1092] }
8: { zh: "婚后父母出资购房的分割", en: "Dividing a home that parents funded during the marriage", code: [1087, 1062, 1063] }
9: { zh: "一方转让以共同财产出资的股权", en: "One spouse’s transfer of equity bought with community property", code: [1062, 154] }
10: { zh: "夫妻均为股东时股权的分割", en: "Dividing equity where both spouses are shareholders", code: [1087] }
11: { zh: "夫妻一方放弃继承的效力", en: "Effect of one spouse’s disclaimer of an inheritance", code: [1124, 1062] }
12: { zh: "抢夺、藏匿子女时的保护令与禁令", en: "Orders against snatching or hiding a child", code: [997, 1001] }
13: { zh: "分居期间抢夺、藏匿子女的暂时抚养", en: "Interim custody where a child is snatched during separation", code: [1084, 1058] }
14: { zh: "不利于取得直接抚养的情形", en: "Conduct that counts against a parent seeking custody", code: [1084] }
15: { zh: "父母处分登记在子女名下的房屋", en: "Parents’ disposal of a home registered to their child", code: [35] }
16: { zh: "约定不负担抚养费后再请求支付", en: "Claiming child support despite an agreement to pay none", code: [1085, 1084] }
17: { zh: "欠付抚养费的请求权人", en: "Who may claim arrears of child support", code: [1085, 1067] }
18: { zh: "继子女受抚养教育的认定", en: "Whether a step-parent raised and educated a stepchild", code: [1072] }
19: { zh: "继父母子女关系的解除与生活费", en: "End of a step-relationship, and a step-parent’s living expenses", code: [1072] }
20: { zh: "离婚协议约定将财产给予子女", en: "Divorce agreements that give property to the children", code: [1076, 522, 658, 1087] }
21: { zh: "离婚家务补偿的数额", en: "Amount of compensation for family duties on divorce", code: [1088] }
22: { zh: "离婚时对生活困难一方的帮助", en: "Assistance for a spouse in hardship on divorce", code: [1090] }
23: { zh: "施行日期", en: "Commencement", none: commencement }
