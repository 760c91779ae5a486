# Everyday questions and search words for the provisions of iou-reply-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
s1:
  ask: ["没写还款日期的欠条时效从哪天算", "货款到期后补打欠条时效重新算吗"]
  words: "欠条有效期 货款欠条 欠条和借条 无还款期限 时效中断"
  en: ["IOU no repayment date limitation"]
