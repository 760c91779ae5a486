# A heading for each provision of construction-1-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "欠缺资质、违法招标或转包等致合同无效", en: "Contracts void for qualification, bidding or subcontracting violations", code: [153, 791, 790] }
2: { zh: "背离中标合同实质性内容的约定", en: "Side agreements that depart from the contract awarded", code: [790] }
3: { zh: "未取得规划审批手续的合同效力", en: "Validity of a contract made without planning approval", code: [153] }
4: { zh: "竣工前取得相应资质的合同效力", en: "Validity where the qualification is obtained before completion", code: [153, 791] }
5: { zh: "劳务分包合同的效力", en: "Validity of labour subcontracts", code: [791] }
6: { zh: "施工合同无效的损失赔偿", en: "Proving and measuring loss under a void construction contract", code: [157, 793] }
7: { zh: "出借资质的连带赔偿责任", en: "Joint and several liability for lending a qualification", code: [791, 801] }
8: { zh: "开工日期的认定", en: "Determining the date on which work began", none: procedure }
9: { zh: "实际竣工日期的认定", en: "Determining the actual completion date", code: [799] }
10: { zh: "工期顺延的认定", en: "Extensions of time for completion", code: [803] }
11: { zh: "质量鉴定期间顺延工期", en: "Extension of time during a quality appraisal", none: other-law }
12: { zh: "承包人拒绝修复时减少工程价款", en: "Reducing the price where the contractor refuses to repair", code: [801, 582] }
13: { zh: "发包人对质量缺陷的过错责任", en: "Contract-offering party’s fault for quality defects", code: [793, 592, 801] }
14: { zh: "未经验收擅自使用工程的后果", en: "Using a project before inspection and acceptance", code: [799, 802] }
15: { zh: "工程质量争议的共同被告", en: "Co-defendants in a dispute over quality", code: [791] }
16: { zh: "发包人就工程质量提出反诉", en: "Counterclaims over quality in the contractor’s suit", code: [801] }
17: { zh: "工程质量保证金的返还", en: "Return of quality retention money", none: other-law }
18: { zh: "未及时履行保修义务的责任", en: "Liability for failing to make warranty repairs promptly", code: [802] }
19: { zh: "工程价款的计价与设计变更", en: "Pricing the works, and changes of design", code: [799, 577] }
20: { zh: "工程量的确认", en: "Establishing the quantity of work done", none: procedure }
21: { zh: "逾期不答复视为认可结算文件", en: "Agreed acceptance of a final account by silence", code: [140, 799] }
22: { zh: "合同与招投标文件不一致时的结算", en: "Settling the price where contract and bidding documents differ", code: [790] }
23: { zh: "非必须招标工程招标后另订合同", en: "A later contract after voluntary bidding", code: [790] }
24: { zh: "数份合同均无效时的折价补偿", en: "Compensation where several contracts are all void", code: [793] }
25: { zh: "垫资及其利息", en: "Contractor’s advance funding and interest on it", none: other-law }
26: { zh: "欠付工程价款的利率", en: "Rate of interest on the unpaid construction price", code: [807] }
27: { zh: "欠付工程价款利息的起算", en: "When interest on the construction price starts", code: [807, 799, 511] }
28: { zh: "固定价结算不予造价鉴定", en: "No cost appraisal under a fixed-price contract", none: procedure }
29: { zh: "诉前达成结算协议不予造价鉴定", en: "No cost appraisal after an agreed settlement", none: procedure }
30: { zh: "诉前造价咨询意见与申请鉴定", en: "Appraisal after a jointly commissioned cost opinion", none: procedure }
31: { zh: "鉴定限于有争议的事实", en: "Appraisal is confined to the disputed facts", none: procedure }
32: { zh: "鉴定的释明与未申请鉴定的后果", en: "Prompting an appraisal, and failure to apply for one", none: procedure }
33: { zh: "委托鉴定事项的确定与材料质证", en: "Settling an appraisal’s terms and examining its materials", none: procedure }
34: { zh: "鉴定意见的质证", en: "Cross-examination of an appraisal opinion", none: procedure }
35: { zh: "工程价款优先受偿权的主体", en: "Who has priority of payment for the construction price", code: [807] }
36: { zh: "工程价款优先受偿权的顺位", en: "Contractor’s priority ranks above mortgages and other claims", code: [807] }
37: { zh: "装饰装修工程的价款优先受偿", en: "Priority of payment for decoration and fit-out works", code: [807] }
38: { zh: "质量合格工程的价款优先受偿", en: "Priority of payment where the project is up to standard", code: [807] }
39: { zh: "未竣工工程的价款优先受偿", en: "Priority of payment for an unfinished project", code: [807] }
40: { zh: "工程价款优先受偿的范围", en: "Sums covered by the contractor’s priority", code: [807] }
41: { zh: "工程价款优先受偿权的行使期限", en: "Time limit for exercising the contractor’s priority", code: [807] }
42: { zh: "放弃或限制优先受偿权的约定", en: "Agreements that waive or limit the contractor’s priority", code: [807] }
43: { zh: "实际施工人向转包人、发包人主张权利", en: "Actual builder’s claims against the contractor and contract-offering party", code: [791, 793, 465] }
44: { zh: "实际施工人的代位权诉讼", en: "Actual builder’s subrogation action", code: [535] }
45: { zh: "施行日期", en: "Commencement", none: commencement }
