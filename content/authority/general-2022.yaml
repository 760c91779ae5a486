# A heading for each provision of general-2022, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "总则编、各分编与其他法律的适用关系", en: "How Book One, the other Books and other laws relate", code: [11] }
2: { zh: "习惯的认定、证明与适用限制", en: "Identifying, proving and applying custom", code: [10] }
3: { zh: "滥用民事权利的认定与后果", en: "Abuse of civil-law rights and its consequences", code: [132] }
4: { zh: "父母在胎儿娩出前代为主张权利", en: "Parents’ claims for a foetus before birth", code: [16] }
5: { zh: "行为是否与限制行为能力相适应", en: "Whether an act matches a person’s limited capacity", code: [145, 19, 22] }
6: { zh: "监护能力的认定因素", en: "Factors in judging competence to be a guardian", code: [27, 28] }
7: { zh: "遗嘱指定监护人遇拒绝或争议", en: "Guardian appointed by will: refusal or a surviving parent", code: [29, 27, 28] }
8: { zh: "协议确定监护人的范围与限制", en: "Scope and limits of agreements on guardianship", code: [30, 27, 28] }
9: { zh: "法院指定监护人的参考因素与人数", en: "Factors and numbers when a court appoints guardians", code: [31, 36] }
10: { zh: "不服监护人指定的申请与处理", en: "Challenging the appointment of a guardian", code: [31] }
11: { zh: "意定监护协议的解除与资格撤销", en: "Ending a guardianship that an adult arranged in advance", code: [33, 36] }
12: { zh: "监护终止争议与协议变更监护人", en: "Disputes over ending guardianship, and agreed changes of guardian", code: [39, 31] }
13: { zh: "受托履行监护职责者不成为监护人", en: "Delegating a guardian’s duties creates no new guardian", code: [34, 1189] }
14: { zh: "可申请宣告失踪的利害关系人", en: "Who may apply for a declaration of a missing person", code: [40] }
15: { zh: "失踪人财产代管人的诉讼地位", en: "Custodian of a missing person’s property as a litigant", code: [43] }
16: { zh: "可申请宣告死亡的利害关系人", en: "Who may apply for a declaration of death", code: [46] }
17: { zh: "战争期间下落不明的宣告死亡期间", en: "Period for declaring the death of someone missing in war", code: [46, 41] }
18: { zh: "以行为实施的民事法律行为", en: "Civil juristic acts performed by conduct", code: [135, 140] }
19: { zh: "重大误解的认定", en: "What counts as a serious misunderstanding", code: [147] }
20: { zh: "第三人转达错误的撤销", en: "Revocation for a third person’s error in transmission", code: [147] }
21: { zh: "欺诈的认定", en: "What counts as fraud", code: [148, 149] }
22: { zh: "胁迫的认定", en: "What counts as duress", code: [150] }
23: { zh: "民事法律行为不成立的后果", en: "Consequences where a civil juristic act is not formed", code: [157] }
24: { zh: "所附条件不可能发生的后果", en: "Effect of an impossible condition", code: [158] }
25: { zh: "共同代理人擅自行使代理权", en: "A joint agent who acts without the others", code: [166, 171, 172] }
26: { zh: "转委托代理中的紧急情况", en: "Emergencies that justify re-delegation by an agent", code: [169] }
27: { zh: "无权代理人的责任与举证", en: "Unauthorised agent’s liability and burden of proof", code: [171] }
28: { zh: "表见代理的构成与举证", en: "Elements and proof of apparent authority", code: [172] }
29: { zh: "追认的生效时间", en: "When ratification takes effect", code: [145, 171, 137] }
30: { zh: "正当防卫的认定", en: "What counts as justifiable defence", code: [181] }
31: { zh: "防卫过当的认定与责任", en: "Excessive defence and liability for it", code: [181] }
32: { zh: "紧急避险的认定", en: "What counts as avoiding a peril in an emergency", code: [182] }
33: { zh: "避险不当或过当的认定与责任", en: "Improper or excessive measures to avoid a peril", code: [182] }
34: { zh: "见义勇为受益人的补偿数额", en: "Amount that a beneficiary pays an injured rescuer", code: [183] }
35: { zh: "三年与二十年期间的中止中断延长", en: "Suspending, interrupting or extending the three-year and twenty-year periods", code: [188, 194, 195] }
36: { zh: "欠缺行为能力人受损害的时效起算", en: "When limitation starts for a person lacking full capacity", code: [188] }
37: { zh: "受原法定代理人损害的时效起算", en: "When limitation starts against a former legal representative", code: [190, 188] }
38: { zh: "时效再次中断与向代理人等请求", en: "Repeated interruption, and demands on agents or administrators", code: [195] }
39: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
