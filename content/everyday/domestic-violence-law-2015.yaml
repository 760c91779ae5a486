# Everyday questions and words for the law against domestic violence: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
2:
  ask: ["什么算家暴", "经常辱骂威胁算家暴吗"]
  words: "精神暴力 打老婆 打孩子"
  en: ["What counts as domestic violence?", "domestic abuse emotional abuse"]
13:
  ask: ["被家暴了怎么办", "老公打我可以找谁求助"]
  words: "妇联 报警 居委会"
  en: ["Where can a victim of domestic abuse get help?", "report police complaint"]
14:
  ask: ["老师发现孩子被家暴要报警吗", "医生发现虐童必须报案吗"]
  words: "强制报告 虐待"
15:
  ask: ["家暴报警警察管吗", "家暴报警后能验伤吗"]
  words: "110 派出所 家务事"
16:
  ask: ["家暴告诫书是什么", "轻微家暴警察怎么处理"]
  words: "书面警告 派出所"
20:
  ask: ["家暴需要什么证据", "怎么向法院证明被家暴"]
  words: "验伤报告 报警记录 取证"
  en: ["How is domestic violence proved?", "evidence police record"]
21:
  ask: ["父母虐待孩子能撤销监护权吗", "被撤销监护后还要付抚养费吗"]
  words: "虐童 剥夺监护权"
23:
  ask: ["怎么申请人身安全保护令", "家人能代为申请保护令吗"]
  words: "家暴 人身保护令 禁止令"
  en: ["How do I get a protection order?", "restraining order injunction abuse"]
24:
  ask: ["保护令可以口头申请吗", "申请保护令要写申请书吗"]
  words: "家暴 不会写字"
25:
  ask: ["保护令向哪个法院申请", "在外地被家暴去哪申请保护令"]
  words: "人身保护令 管辖法院"
27:
  ask: ["申请保护令要什么条件", "还没被打能申请保护令吗"]
  words: "家暴 威胁"
28:
  ask: ["保护令多久能下来", "紧急情况保护令最快几天"]
  words: "72小时 24小时 家暴"
29:
  ask: ["保护令有什么用", "能让家暴的人搬出去吗"]
  words: "禁止接近 远离令"
  en: ["What can a protection order forbid?", "no contact stalking exclusion from home"]
30:
  ask: ["保护令有效期多长", "保护令到期能续吗"]
  words: "半年 延期"
31:
  ask: ["保护令申请被驳回怎么办", "对保护令不服怎么办"]
  words: "异议 救济"
33:
  ask: ["家暴会坐牢吗", "打老婆会被拘留吗"]
  words: "判刑 犯法 施暴者"
34:
  ask: ["违反保护令有什么后果", "有了保护令他还打我怎么办"]
  words: "再次家暴 继续骚扰"
37:
  ask: ["同居男友打人算家暴吗", "没结婚能适用反家暴法吗"]
  words: "情侣 女友 恋爱暴力"
  en: ["Are unmarried partners protected from abuse?", "cohabitant boyfriend girlfriend"]
