# A heading for each provision of property-1-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "不动产权属及基础关系争议的受理", en: "Civil suits over title and the transactions behind registration", code: [234] }
2: { zh: "登记与真实权利不符时的确权", en: "Confirming true title against the register", code: [234, 216] }
3: { zh: "异议登记失效后的确权诉讼", en: "Suing for title after a registration of demurrer lapses", code: [220, 234] }
4: { zh: "违反预告登记的处分不生物权效力", en: "Disposals made despite a priority notice", code: [221] }
5: { zh: "预告登记中“债权消灭”的认定", en: "When the claim behind a priority notice is extinguished", code: [221] }
6: { zh: "特殊动产转让人的债权人非善意第三人", en: "Transferor’s creditors and unregistered vessels, aircraft or vehicles", code: [225] }
7: { zh: "导致物权变动的法律文书", en: "Legal documents that themselves change real rights", code: [229] }
8: { zh: "尚未登记或交付的物权的保护", en: "Protecting real rights acquired without registration or delivery", code: [229, 230, 231, 235, 236, 237, 238] }
9: { zh: "份额因继承、遗赠变动时的优先购买", en: "Pre-emption where a share passes on death", code: [305] }
10: { zh: "共有人优先购买的“同等条件”", en: "Equivalent conditions for a co-owner’s right of pre-emption", code: [305] }
11: { zh: "共有人优先购买权的行使期间", en: "Period for exercising a co-owner’s right of pre-emption", code: [306] }
12: { zh: "共有人优先购买请求的支持与驳回", en: "When a co-owner’s claim to pre-emption succeeds or fails", code: [305, 306] }
13: { zh: "共有人之间转让份额时的优先购买", en: "Pre-emption on transfers between co-owners", code: [305] }
14: { zh: "受让人善意的认定与举证", en: "Meaning and proof of a transferee’s good faith", code: [311] }
15: { zh: "不动产受让人非善意的情形", en: "When a transferee of immovable property lacks good faith", code: [311] }
16: { zh: "动产受让人的重大过失", en: "Gross negligence of a transferee of movable property", code: [311] }
17: { zh: "判断善意的时点", en: "The time at which good faith is judged", code: [311, 226, 227] }
18: { zh: "善意取得中的“合理的价格”", en: "Reasonable price in acquisition in good faith", code: [311] }
19: { zh: "特殊动产善意取得的交付要件", en: "Delivery for good-faith acquisition of vessels, aircraft and vehicles", code: [311, 225] }
20: { zh: "转让合同无效或被撤销排除善意取得", en: "No good-faith acquisition under a void or revoked contract", code: [311] }
21: { zh: "施行日期", en: "Commencement", none: commencement }
