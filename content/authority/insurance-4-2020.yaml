# Headings and the Code articles applied, for each provision of 最高人民法院关于适用《中华人民共和国保险法》若干问题的解释（四）.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "已交付未过户标的的受让人权利", en: "Cover for a transferee after delivery but before registration", none: other-law }
2: { zh: "免责条款对标的受让人的效力", en: "Exclusions bind a transferee of the insured property", code: [496] }
3: { zh: "保险标的继承人的地位", en: "Successors to the insured property", none: other-law }
4: { zh: "危险程度显著增加的认定", en: "What counts as a significant increase in risk", none: other-law }
5: { zh: "转让通知后答复前发生事故", en: "Loss between notice of transfer and the insurer’s reply", none: other-law }
6: { zh: "施救减损费用的承担", en: "Costs of preventing or reducing the loss", none: other-law }
7: { zh: "代位求偿权的范围", en: "Subrogation to claims in tort and contract", none: other-law }
8: { zh: "向投保人代位求偿", en: "Subrogation against the policyholder", none: other-law }
9: { zh: "投保前放弃对第三者的赔偿请求权", en: "Claims waived before the policy was taken out", none: other-law }
10: { zh: "第三者重复赔偿与代位通知", en: "Third party paying the insured before or after notice", code: [546] }
11: { zh: "被保险人不协助代位求偿", en: "The insured’s failure to assist subrogation", none: other-law }
12: { zh: "代位求偿权之诉的管辖", en: "Jurisdiction over subrogation actions", none: procedure }
13: { zh: "代位求偿与被保险人诉讼的衔接", en: "Subrogation where the insured has already sued", none: procedure }
14: { zh: "责任保险直接向第三者赔付的条件", en: "When a liability insurer pays the victim directly", none: other-law }
15: { zh: "被保险人怠于请求的认定", en: "When the insured has neglected to claim", none: other-law }
16: { zh: "责任保险对连带责任的赔付", en: "Liability cover for joint and several liability", code: [178] }
17: { zh: "判决进入执行后向保险人索赔", en: "Claiming from the insurer after enforcement has begun", none: other-law }
18: { zh: "商业责任险诉讼时效的起算", en: "When limitation starts under commercial liability insurance", code: [188] }
19: { zh: "和解协议对保险人的效力", en: "Effect on the insurer of a settlement with the victim", none: other-law }
20: { zh: "保险人先向被保险人赔付的后果", en: "Insurer paying the insured before the victim is paid", none: other-law }
21: { zh: "施行日期与适用的案件", en: "Commencement and pending cases", none: commencement }
