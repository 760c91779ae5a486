# Everyday questions and search words for the provisions of property-services-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["业主堵门妨碍物业管理怎么办", "物业能起诉违规业主吗"]
  words: "堵车库 私装地锁 乱堆放 阻挠物业 违规装修"
  en: ["owner obstructs property manager"]
2:
  ask: ["物业擅自涨价可以不交吗", "物业乱收的费能退吗"]
  words: "乱收费 物业费涨价 重复收费 公摊费 退费"
  en: ["service charge overcharging refund"]
3:
  ask: ["物业撤走了预交的物业费能退吗", "换物业后多交的钱找谁"]
  words: "预交物业费 换物业 撤场 退费 老物业"
  en: ["prepaid service charge refund"]
4:
  ask: ["租客违反物业规定物业能告他吗", "租户和物业的纠纷怎么处理"]
  words: "租客 租户 借住 小区规定 物业纠纷"
  en: ["tenant property management dispute"]
