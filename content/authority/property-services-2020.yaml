# A heading for each provision of property-services-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "业主妨碍物业服务与管理的责任", en: "Owner’s liability for obstructing property management", code: [286] }
2: { zh: "物业违规收费的抗辩与退还", en: "Resisting and recovering unauthorised property management charges", code: [944] }
3: { zh: "合同终止后退还预收物业费", en: "Refund of prepaid fees when the contract ends", code: [949, 944] }
4: { zh: "物业使用人参照业主处理", en: "Lessees and other users treated like owners", code: [939, 286] }
5: { zh: "施行日期与适用案件", en: "Commencement and the cases covered", none: commencement }
