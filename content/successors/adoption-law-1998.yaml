# What became of each article of the Adoption Law (1998) in the Civil Code.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { dropped: true }
2: { changed: [1044], zh: "“有利于被收养的未成年人的抚养、成长”改为最有利于被收养人的原则，该条不再重申平等自愿和社会公德。", en: "Benefit to the minor’s upbringing becomes the adoptee’s best interests, and the article no longer restates equality, free will or social morality." }
3: { dropped: true }
4: { changed: [1093], zh: "被收养人由不满十四周岁扩为所有未成年人，“弃婴和儿童”改为查找不到生父母的未成年人。", en: "Any minor, not only one under 14, may be adopted, and abandoned infants and children become minors whose natural parents cannot be traced." }
5: { changed: [1094], zh: "可作送养人的“社会福利机构”改为“儿童福利机构”。", en: "A children’s welfare institution replaces a social welfare institution." }
6: { changed: [1098], zh: "只有一名子女的也可以收养，并新增保护被收养人的能力和无不利于其健康成长的违法犯罪记录两项要求。", en: "A person with one child may now adopt, and must be able to protect the adoptee and have no record of offences harmful to the adoptee’s healthy growth." }
7: { same: [1099], zh: "十四周岁的一般限制已经取消，故不再列为可豁免的限制。", en: "The exemption from the age limit of 14 is omitted because that limit is abolished." }
8: { changed: [1100], zh: "无子女的可以收养两名子女，有子女的只能收养一名。", en: "A childless adopter may now adopt two children, and one who has a child may adopt one." }
9: { changed: [1102], zh: "四十周岁的年龄差由无配偶男性收养女性扩及无配偶者收养异性子女。", en: "The 40-year age gap now applies to any person without a spouse adopting a child of the opposite sex, not only a man adopting a girl." }
10: { same: [1097, 1101] }
11: { changed: [1104], zh: "须征得被收养人同意的年龄由十周岁降为八周岁。", en: "The adoptee’s consent is needed from the age of eight instead of ten." }
12: { same: [1095] }
13: { same: [1096] }
14: { same: [1103], zh: "十四周岁的一般限制已经取消，故不再列为可豁免的限制。", en: "The exemption from the age limit of 14 is omitted because that limit is abolished." }
15: { changed: [1105], zh: "新增民政部门应当依法进行收养评估。", en: "The civil affairs department must now carry out an adoption assessment." }
16: { same: [1106] }
17: { same: [1107] }
18: { same: [1108] }
19: { dropped: true }
20: { changed: [1044], zh: "保护对象由儿童改为未成年人，只保留禁止借收养名义买卖的规定。", en: "The ban now protects minors rather than children, and is stated only for trafficking under the guise of adoption." }
21: { changed: [1109], zh: "证明材料的认证增加“国家另有规定的除外”，并删去涉外收养公证的一款。", en: "Authentication of the documents now gives way to other State provisions, and the paragraph on notarising a foreign adoption is removed." }
22: { same: [1110] }
23: { same: [1111] }
24: { same: [1112] }
25: { changed: [1113], zh: "无效事由改为总则编规定的民事法律行为无效情形或者违反婚姻家庭编，自始无效不再表述为经法院确认。", en: "An adoption is void on the general grounds for civil juristic acts or for breach of this Book, and nullity from the outset is no longer tied to a court’s declaration." }
26: { changed: [1114], zh: "协议解除须征得养子女同意的年龄由十周岁降为八周岁。", en: "The child’s consent to an agreed dissolution is needed from the age of eight instead of ten." }
27: { same: [1115] }
28: { same: [1116] }
29: { same: [1117] }
30: { same: [1118] }
31: { dropped: true }
32: { dropped: true }
33: { dropped: true }
34: { dropped: true }
