# Headings and the Code articles applied, for each provision of 最高人民法院关于审理食品药品惩罚性赔偿纠纷案件适用法律若干问题的解释.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "普通消费者的价款十倍赔偿", en: "Tenfold damages for food bought for household use", none: other-law }
2: { zh: "退还价款与返还食品药品", en: "Refund of the price and return of the goods", none: other-law }
3: { zh: "代购人的惩罚性赔偿责任", en: "Punitive damages against purchasing agents", none: other-law }
4: { zh: "小作坊和食品摊贩的责任", en: "Liability of small workshops and food stalls", none: other-law }
5: { zh: "适用惩罚性赔偿的食品安全标准", en: "Food safety standards whose breach attracts punitive damages", none: other-law }
6: { zh: "不属于标签、说明书瑕疵的情形", en: "Labelling faults that cannot be excused as minor", none: other-law }
7: { zh: "标签、说明书瑕疵的认定条件", en: "Test for a minor labelling flaw", none: other-law }
8: { zh: "标签、说明书瑕疵的具体情形", en: "Labelling flaws that attract no punitive damages", none: other-law }
9: { zh: "构成欺诈时请求依据的选择", en: "Choice of statute where the sale is also fraud", none: other-law }
10: { zh: "假药、劣药的惩罚性赔偿", en: "Punitive damages for fake or substandard drugs", none: other-law }
11: { zh: "不适用药品惩罚性赔偿的情形", en: "Exceptions for self-help, folk remedies and small imports", none: other-law }
12: { zh: "知假买假的赔偿范围", en: "Knowing buyers recover only within reasonable household needs", none: other-law }
13: { zh: "连续购买后按次索赔", en: "Repeat purchases claimed separately in one action", none: other-law }
14: { zh: "连续购买并反复起诉", en: "Repeat purchases followed by repeated actions", none: other-law }
15: { zh: "涉嫌敲诈勒索的移送", en: "Referring suspected extortion to the police", none: procedure }
16: { zh: "制造假象恶意索赔的责任", en: "Liability for claims based on staged violations", code: [1024, 1165] }
17: { zh: "违法犯罪线索的移送", en: "Referring evidence of offences", none: procedure }
18: { zh: "司法建议", en: "Judicial recommendations", none: procedure }
19: { zh: "施行日期与适用的案件", en: "Commencement and pending cases", none: commencement }
