# Headings and aliases for Book Six (articles 1119 to 1163).
# Model-written from each article's text: unofficial, and not reviewed by a lawyer.
1119: { zh: "继承编的调整范围", en: "Scope of the Book on succession" }
1120: { zh: "继承权受国家保护", en: "State protection of the right to inheritance" }
1121: { zh: "继承的开始与死亡先后的推定", en: "Opening of succession; presumed order of deaths", aliases: ["继承开始", "同时死亡推定", "commorientes", "simultaneous death"] }
1122: { zh: "遗产的范围", en: "What an estate comprises", aliases: ["遗产", "estate"] }
1123: { zh: "各种继承方式的适用顺序", en: "Precedence among intestacy, wills and support agreements" }
1124: { zh: "继承与受遗赠的接受和放弃", en: "Accepting or disclaiming an inheritance or testamentary gift", aliases: ["放弃继承", "renunciation of inheritance"] }
1125: { zh: "继承权、受遗赠权的丧失与宽恕", en: "Forfeiture of inheritance or testamentary gift; forgiveness", aliases: ["丧失继承权", "继承宽恕制度", "unworthiness to inherit", "forfeiture rule", "slayer rule"] }
1126: { zh: "继承权男女平等", en: "Equal right of men and women to inherit" }
1127: { zh: "法定继承人的范围与顺序", en: "Intestate successors and their order", aliases: ["法定继承", "法定继承人", "继承顺序", "第一顺序继承人", "intestate succession", "statutory heirs"] }
1128: { zh: "代位继承", en: "Inheritance in subrogation", aliases: ["succession by representation", "per stirpes"] }
1129: { zh: "丧偶儿媳、丧偶女婿的继承权", en: "Succession by widowed daughters-in-law and sons-in-law" }
1130: { zh: "同一顺序继承人的遗产份额", en: "Shares of successors in the same order", aliases: ["应继份"] }
1131: { zh: "继承人以外的人酌情分得遗产", en: "Shares for dependants and supporters who are not successors", aliases: ["遗产酌给请求权", "酌分遗产"] }
1132: { zh: "继承问题的协商与纠纷处理", en: "Settling succession issues by consultation, mediation or suit" }
1133: { zh: "以遗嘱处分个人财产", en: "Disposing of property by will", aliases: ["遗嘱", "遗嘱继承", "遗赠", "遗嘱信托", "遗嘱自由", "bequest", "testamentary freedom", "testamentary trust"] }
1134: { zh: "自书遗嘱", en: "Holographic wills", aliases: ["handwritten will"] }
1135: { zh: "代书遗嘱", en: "Wills written on the testator's behalf", aliases: ["allographic will"] }
1136: { zh: "打印遗嘱", en: "Printed wills" }
1137: { zh: "录音录像遗嘱", en: "Wills by audio or video recording", aliases: ["录音遗嘱", "录像遗嘱"] }
1138: { zh: "口头遗嘱", en: "Nuncupative wills", aliases: ["oral will"] }
1139: { zh: "公证遗嘱", en: "Notarised wills", aliases: ["notarial will"] }
1140: { zh: "不能作为遗嘱见证人的人员", en: "Persons who may not witness a will", aliases: ["遗嘱见证人"] }
1141: { zh: "遗嘱应保留的必要份额", en: "Necessary portion to be reserved in a will", aliases: ["必留份"] }
1142: { zh: "遗嘱的撤回、变更与抵触", en: "Revocation, alteration and conflict of wills" }
1143: { zh: "遗嘱无效的情形", en: "When a will is void", aliases: ["遗嘱无效", "遗嘱能力", "testamentary capacity"] }
1144: { zh: "附义务的遗嘱继承或遗赠", en: "Testate succession or gifts subject to an obligation", aliases: ["附义务遗嘱", "附负担遗赠"] }
1145: { zh: "遗产管理人的确定", en: "Who acts as estate administrator", aliases: ["遗产管理人", "estate administrator", "personal representative"] }
1146: { zh: "法院指定遗产管理人", en: "Court appointment of an estate administrator" }
1147: { zh: "遗产管理人的职责", en: "Duties of an estate administrator" }
1148: { zh: "遗产管理人的民事责任", en: "Liability of an estate administrator" }
1149: { zh: "遗产管理人的报酬", en: "Remuneration of an estate administrator" }
1150: { zh: "继承开始的通知", en: "Notice of the opening of succession" }
1151: { zh: "遗产的保管", en: "Safekeeping of the estate" }
1152: { zh: "转继承", en: "Successor's death before the estate is partitioned", aliases: ["transmission of inheritance"] }
1153: { zh: "遗产与夫妻、家庭共有财产的区分", en: "Separating the estate from community and family property", aliases: ["先析产后继承"] }
1154: { zh: "有遗嘱时按法定继承办理的情形", en: "When intestate succession applies despite a will", aliases: ["partial intestacy"] }
1155: { zh: "胎儿继承份额的保留", en: "Share reserved for a foetus", aliases: ["胎儿预留份", "胎儿继承权", "unborn child"] }
1156: { zh: "遗产分割的原则与方法", en: "Principles and methods of partitioning an estate", aliases: ["遗产分割"] }
1157: { zh: "再婚配偶对所继承财产的处分权", en: "Remarried spouse's right to dispose of inherited property" }
1158: { zh: "遗赠扶养协议", en: "Agreement on testamentary gift for inter vivos support", aliases: ["legacy-support agreement"] }
1159: { zh: "分割遗产时税款和债务的清偿", en: "Paying taxes and debts on partitioning an estate" }
1160: { zh: "无人继承又无人受遗赠的遗产", en: "Estates with no successor or donee-by-will", aliases: ["无人继承遗产", "escheat", "bona vacantia"] }
1161: { zh: "继承人清偿税款和债务的限度", en: "Limit of a successor's liability for taxes and debts", aliases: ["限定继承"] }
1162: { zh: "清偿税款和债务优先于遗赠", en: "Taxes and debts come before testamentary gifts" }
1163: { zh: "多种继承方式并存时的清偿顺序", en: "Order of liability for taxes and debts among beneficiaries" }
