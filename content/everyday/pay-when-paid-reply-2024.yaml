# Everyday questions and search words for the provisions of pay-when-paid-reply-2024: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
s1:
  ask: ["背靠背付款条款有效吗", "总包说业主没付钱就不付我合法吗"]
  words: "背靠背 业主付款为前提 拖欠账款 分包款 央企 中小企业"
  en: ["pay-when-paid back-to-back clause void"]
s2:
  ask: ["背靠背条款无效后何时付款", "大企业拖欠账款利息怎么算"]
  words: "背靠背 LPR 逾期利息 付款期限 拖欠账款"
  en: ["pay-when-paid payment date interest"]
