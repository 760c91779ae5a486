# A heading for each provision of iou-reply-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
s1: { zh: "出具无还款日期欠款条的时效起算", en: "Limitation after an overdue debtor gives an IOU without a due date", code: [195] }
