# Everyday questions and words for the law protecting women’s rights: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
23:
  ask: ["女性被性骚扰怎么办", "收到下流消息能报警吗"]
  words: "咸猪手 黄段子 猥亵"
  en: ["What can a woman do about sexual harassment?", "complaint police lawsuit"]
25:
  ask: ["公司要怎么防止性骚扰", "职场性骚扰单位不管怎么办"]
  words: "上司 同事"
  en: ["What must employers do to prevent harassment?", "workplace sexual harassment policy"]
29:
  ask: ["分手后被前男友纠缠怎么办", "前夫骚扰能申请保护令吗"]
  words: "跟踪 私密照 前任"
  en: ["Can I get protection from an ex-partner?", "stalking restraining order"]
43:
  ask: ["招聘只要男性合法吗", "面试能问是否结婚生孩子吗"]
  words: "就业歧视 性别歧视 孕检"
  en: ["Can an employer ask about pregnancy when hiring?", "sex discrimination recruitment"]
47:
  ask: ["女员工孕期有什么特殊保护", "经期哺乳期上班受保护吗"]
  words: "三期 孕妇 劳动保护"
48:
  ask: ["怀孕被降薪辞退怎么办", "休产假期间合同到期怎么办"]
  words: "孕妇 产假工资 生育歧视"
  en: ["Can my pay be cut because I am pregnant?", "maternity leave dismissal"]
55:
  ask: ["外嫁女能分征地补偿款吗", "女儿有宅基地的份吗"]
  words: "出嫁女 村里分红"
56:
  ask: ["村规民约不给出嫁女分钱合法吗", "上门女婿能享受村民待遇吗"]
  words: "外嫁女 入赘"
66:
  ask: ["妻子能要求在房产证上加名吗", "全职太太对共同财产有份吗"]
  words: "房本 家庭主妇"
67:
  ask: ["离婚时怎么查对方的财产", "离婚要申报财产吗"]
  words: "私房钱 银行流水 调查令"
68:
  ask: ["全职妈妈离婚能要补偿吗", "女方带孩子多能要家务补偿吗"]
  words: "家庭主妇 家务劳动"
