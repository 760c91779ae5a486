# A heading for each provision of housing-lease-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "城镇房屋的含义与适用范围", en: "Meaning of urban housing, and the leases covered", none: scope }
2: { zh: "违反规划许可所建房屋的租赁合同", en: "Leases of buildings that lack or breach planning permission", code: [153] }
3: { zh: "临时建筑的租赁合同", en: "Leases of temporary buildings", code: [153, 156] }
4: { zh: "租赁合同无效的占有使用费与赔偿", en: "Payment for occupation, and damages, under a void lease", code: [157] }
5: { zh: "一房数租的履行顺序", en: "Priority among several leases of the same premises", code: [708] }
6: { zh: "擅自变动主体、承重结构或扩建", en: "Lessee’s unauthorised structural alteration or extension", code: [711] }
7: { zh: "合同无效时装饰装修物的处理", en: "Approved fit-out where the lease is void", code: [715, 157, 322] }
8: { zh: "期满或解除时未附合装修物的处理", en: "Removable fit-out when the lease expires or is rescinded", code: [715, 733] }
9: { zh: "合同解除时已附合装修物的残值损失", en: "Residual value of attached fit-out on rescission", code: [715, 566, 322] }
10: { zh: "期满时附合装修费用不予补偿", en: "No compensation for attached fit-out on expiry", code: [715, 322] }
11: { zh: "未经同意装修或扩建的后果", en: "Fit-out or extension without the lessor’s consent", code: [715] }
12: { zh: "经同意扩建的费用负担", en: "Who pays for an extension that the lessor approved", code: [715] }
13: { zh: "次承租人逾期腾房的占有使用费", en: "Sublessee’s payment for failing to vacate", code: [716, 733] }
14: { zh: "买卖不破租赁及其例外", en: "Lease survives a change of ownership, with exceptions", code: [725, 405] }
15: { zh: "折价、变卖抵押房屋时的优先购买权", en: "Lessee’s pre-emption when mortgaged premises are realised", code: [726] }
16: { zh: "已终审案件的再审不适用", en: "No application to retrials of concluded cases", none: commencement }
