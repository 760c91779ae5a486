# A heading for each provision of succession-1-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "继承开始的时间", en: "When succession begins", code: [1121, 48] }
2: { zh: "尚未取得的承包收益作为遗产", en: "A deceased contractor’s unrealised proceeds as estate", code: [1122] }
3: { zh: "遗赠扶养协议与遗嘱并存", en: "A will alongside an agreement on testamentary gift for support", code: [1123, 1158] }
4: { zh: "遗嘱继承人取得遗嘱未处分的遗产", en: "Testate successor’s share of property outside the will", code: [1154, 1130] }
5: { zh: "丧失继承权由法院判决确认", en: "Court’s confirmation of disinheritance", code: [1125] }
6: { zh: "虐待被继承人情节严重的认定", en: "Serious maltreatment of the decedent", code: [1125] }
7: { zh: "故意杀害被继承人包括未遂", en: "Killing the decedent includes an attempt", code: [1125] }
8: { zh: "遗嘱指定有杀害行为的继承人继承", en: "A will in favour of a successor guilty of killing", code: [1125] }
9: { zh: "伪造、篡改遗嘱等情节严重的认定", en: "When forging, altering, hiding or destroying a will is serious", code: [1125] }
10: { zh: "被收养人分得生父母遗产", en: "An adoptee’s share in a natural parent’s estate", code: [1131, 1127] }
11: { zh: "继父母子女的双重继承", en: "Inheriting from both step-relatives and natural relatives", code: [1127] }
12: { zh: "养兄弟姐妹之间的继承", en: "Succession between adoptive siblings", code: [1127, 1111] }
13: { zh: "继兄弟姐妹之间的继承", en: "Succession between step-siblings", code: [1127] }
14: { zh: "代位继承不受辈数限制", en: "No limit of generations in succession by subrogation", code: [1128] }
15: { zh: "涉及养子女、继子女的代位继承", en: "Succession by subrogation through adopted children and stepchildren", code: [1128] }
16: { zh: "代位继承人可以多分的情形", en: "When a successor by subrogation may take more", code: [1128, 1130] }
17: { zh: "丧失继承权者的晚辈不得代位继承", en: "No subrogation for descendants of a disinherited successor", code: [1128, 1125, 1131] }
18: { zh: "丧偶儿媳、女婿继承与其子女代位继承", en: "Widowed children-in-law and their children’s succession by subrogation", code: [1129, 1128] }
19: { zh: "尽了主要赡养、扶养义务的认定", en: "What counts as providing the main support", code: [1129, 1130] }
20: { zh: "酌情分得遗产的份额", en: "Size of the share given to a non-successor", code: [1131] }
21: { zh: "可酌情分得遗产者的诉权", en: "Standing of a non-successor entitled to a share", code: [1131] }
22: { zh: "被继承人不要求扶养时的继承份额", en: "A successor’s share where the decedent declined support", code: [1130] }
23: { zh: "共同生活而不尽扶养义务者的份额", en: "Share of a co-resident successor who gave no support", code: [1130] }
24: { zh: "不能作遗嘱见证人的利害关系人", en: "Interested persons who may not witness a will", code: [1140] }
25: { zh: "遗嘱未保留必要份额的处理", en: "A will that omits a dependent successor’s necessary share", code: [1141] }
26: { zh: "遗嘱处分他人财产的部分无效", en: "A will is void as to other people’s property", code: [1133, 1143, 1122] }
27: { zh: "遗书按自书遗嘱对待", en: "A last letter treated as a holographic will", code: [1134] }
28: { zh: "遗嘱能力以立遗嘱时为准", en: "Capacity is judged when the will is made", code: [1143] }
29: { zh: "不履行遗嘱所附义务的后果", en: "Failure to perform an obligation attached to a will", code: [1144] }
30: { zh: "为无法通知的继承人保留遗产", en: "Reserving a share for a successor who cannot be notified", code: [1150, 1151] }
31: { zh: "胎儿保留份额的扣回与继承", en: "Recovering and passing on a foetus’s reserved share", code: [1155, 16] }
32: { zh: "致不能履行法定义务的放弃继承无效", en: "A disclaimer that defeats a legal duty is void", code: [1124] }
33: { zh: "放弃继承的形式与对象", en: "How and to whom an inheritance is disclaimed", code: [1124] }
34: { zh: "诉讼中口头放弃继承", en: "Oral disclaimer of an inheritance in court", code: [1124] }
35: { zh: "放弃继承的时间", en: "When an inheritance may be disclaimed", code: [1124] }
36: { zh: "对放弃继承反悔", en: "Retracting a disclaimer of inheritance", code: [1124] }
37: { zh: "放弃继承的溯及力", en: "A disclaimer relates back to the opening of succession", code: [1124] }
38: { zh: "受遗赠人在遗产分割前死亡", en: "A donee-by-will who dies before partition", code: [1152, 1124] }
39: { zh: "受国家或集体供给、救济者的遗产", en: "Estates of people supported by the State or a collective", code: [1122] }
40: { zh: "不履行遗赠扶养协议的后果", en: "Breach of an agreement on testamentary gift for support", code: [1158] }
41: { zh: "无人继承遗产的酌情分给", en: "A non-successor’s share in an estate without successors", code: [1160, 1131] }
42: { zh: "房屋、生产资料等遗产的分割", en: "Partitioning houses, means of production and occupational property", code: [1156] }
43: { zh: "隐匿、侵吞或争抢遗产者可酌情少分", en: "Reduced share for concealing, misappropriating or seizing the estate", code: [1151] }
44: { zh: "继承诉讼中追加共同原告", en: "Joining successors and donees in a succession suit", none: procedure }
45: { zh: "施行日期", en: "Commencement", none: commencement }
