# What became of each article of the Law of Succession (1985) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { same: [1120] }
2: { same: [1121], zh: "同条新增相互有继承关系的数人在同一事件中死亡时的死亡先后推定。", en: "The same article adds presumptions on the order of death where mutual heirs die in one event." }
3: { changed: [1122], zh: "不再列举遗产的种类，改为概括规定，并排除依法或者依性质不得继承的遗产。", en: "The list of assets gives way to a general definition, excluding what cannot be inherited by law or by its nature." }
4: { dropped: true, zh: "农村土地承包收益的继承和林地的继续承包见《农村土地承包法》第32条。", en: "Inheriting the proceeds of a rural land contract, and continuing a forest contract, are in Article 32 of the Rural Land Contracting Law." }
5: { same: [1123] }
6: { replaced: [19, 20, 21, 22], zh: "继承编不再单设此条，适用总则编关于法定代理人代理或者同意的一般规定。", en: "The Book on Succession has no such article; the general rules on a legal representative’s acting or consenting apply." }
7: { changed: [1125], zh: "新增隐匿遗嘱和以欺诈、胁迫干预遗嘱两种丧失事由，新增悔改并获宽恕的不丧失继承权，并适用于受遗赠人丧失受遗赠权。", en: "Concealing a will and interfering with one by fraud or duress are added as grounds, repentance with forgiveness may now save the right, and donees-by-will forfeit on the same grounds." }
8: { replaced: [188], zh: "不再有二年的专门期限，适用三年的一般诉讼时效，二十年最长期间自权利受到损害之日而非继承开始之日起算。", en: "The special two-year period gives way to the general three years, and the 20-year limit runs from the harm rather than the opening of succession." }
9: { same: [1126] }
10: { same: [1127] }
11: { changed: [1128], zh: "代位继承扩及被继承人的兄弟姐妹的子女。", en: "Inheritance in subrogation extends to the children of the decedent’s siblings." }
12: { same: [1129] }
13: { same: [1130] }
14: { changed: [1131], zh: "依靠被继承人扶养的人分得遗产，不再要求缺乏劳动能力又没有生活来源。", en: "A dependant need no longer be unable to work and without income to receive a share." }
15: { same: [1132] }
16: { changed: [1133], zh: "新增可以依法设立遗嘱信托，并明确组织可以受遗赠。", en: "A testamentary trust may now be created, and organisations are expressly able to take a gift by will." }
17: { same: [1134, 1135, 1139], changed: [1137, 1138], zh: "录音遗嘱扩为录音录像遗嘱，须记录遗嘱人和见证人的姓名或者肖像及日期，危急情况消除后能以录像立遗嘱的口头遗嘱也无效。", en: "Audio wills extend to video and must record the names or likenesses of testator and witnesses and the date, and an oral will also lapses once a video will can be made." }
18: { changed: [1140], zh: "不能作见证人的人员增加其他不具有见证能力的人。", en: "Others who are incapable of witnessing are added to those disqualified." }
19: { same: [1141] }
20: { changed: [1142], zh: "取消公证遗嘱的优先效力，一律以最后的遗嘱为准，并新增实施相反行为视为撤回。", en: "A notarised will no longer prevails over a later one, and acting contrary to a will now counts as revoking that part." }
21: { changed: [1144], zh: "可取消的范围限于附义务部分的遗产，请求人改为利害关系人或者有关组织。", en: "Only the part of the estate burdened with the obligation may be taken away, at the request of an interested person or relevant organisation." }
22: { same: [1143] }
23: { same: [1150] }
24: { same: [1151] }
25: { changed: [1124], zh: "放弃继承须以书面形式作出，受遗赠的表示期限由两个月改为六十日。", en: "A disclaimer of inheritance must now be in writing, and a donee-by-will has 60 days instead of two months." }
26: { same: [1153] }
27: { changed: [1154], zh: "增加受遗赠人丧失受遗赠权以及受遗赠的组织先行终止的情形。", en: "A donee-by-will’s forfeiture, and a donee organisation’s prior termination, are added as cases." }
28: { same: [1155] }
29: { same: [1156] }
30: { same: [1157] }
31: { changed: [1158], zh: "扶养人的范围改为继承人以外的组织或者个人，组织不再限于集体所有制组织。", en: "The supporter may be any organisation or individual other than a successor, so organisations need no longer be collectives." }
32: { changed: [1160], zh: "归国家所有的无人继承遗产须用于公益事业。", en: "An estate that passes to the State must now be used for public welfare." }
33: { same: [1161], changed: [1159], zh: "新增：清偿税款和债务时，应当为缺乏劳动能力又没有生活来源的继承人保留必要的遗产。", en: "When taxes and debts are paid, a necessary portion of the estate must now be kept for a successor who has neither the ability to work nor a source of income." }
34: { same: [1162] }
35: { dropped: true }
36: { dropped: true, zh: "涉外继承的法律适用见《涉外民事关系法律适用法》第31条至第35条。", en: "Foreign-related succession is governed by Articles 31 to 35 of the Law on Choice of Law for Foreign-Related Civil Relationships." }
37: { dropped: true }
