# A heading for each provision of food-safety-1-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "生产者、经营者的首负责任与追偿", en: "Producer or trader must pay first, then seek recourse", code: [1203] }
2: { zh: "电商平台自营食品的责任", en: "Platform’s liability for its own or seemingly own food sales", none: other-law }
3: { zh: "电商平台未尽审查等义务的连带责任", en: "Platform’s failure to vet or stop food traders", none: other-law }
4: { zh: "承运人提供不安全食品的责任", en: "Carrier’s liability for unsafe food served to passengers", none: other-law }
5: { zh: "明知违法仍提供便利条件的连带责任", en: "Liability for knowingly assisting unlawful food businesses", code: [1169] }
6: { zh: "食品经营者“明知”的认定", en: "When a trader knowingly sells unsafe food", none: other-law }
7: { zh: "两种惩罚性赔偿的选择", en: "Choosing between food safety and consumer fraud punitive damages", none: other-law }
8: { zh: "高于法定标准的赔偿承诺", en: "Promises of compensation above the statutory level", code: [585] }
9: { zh: "食品符合安全标准但未达承诺质量", en: "Safe food that falls short of the promised quality", code: [615, 617] }
10: { zh: "惩罚性赔偿不以人身损害为前提", en: "Punitive damages do not require personal injury", none: other-law }
11: { zh: "预包装食品标签缺项的惩罚性赔偿", en: "Punitive damages for missing label information on prepackaged food", none: other-law }
12: { zh: "进口食品不符合我国标准的责任", en: "Imported food that fails China’s standards", none: other-law }
13: { zh: "食品安全公益诉讼", en: "Public interest suits over food safety", none: procedure }
14: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
