# Everyday questions and search words for the provisions of protection-order-2022: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["不离婚能申请人身保护令吗", "被家暴怎么申请保护令"]
  words: "家暴 人身保护令 禁止令 被老公打 单独申请"
  en: ["restraining order domestic violence"]
2:
  ask: ["老人被家暴别人能代申请保护令吗", "妇联能帮忙申请保护令吗"]
  words: "代申请 妇联 虐待老人 残疾人 家暴"
  en: ["protection order on behalf of victim"]
3:
  ask: ["经常辱骂威胁算家暴吗", "不给饭吃跟踪骚扰算家暴吗"]
  words: "精神暴力 语言暴力 恐吓 挨饿 家暴认定"
  en: ["emotional abuse stalking domestic violence"]
4:
  ask: ["被公婆打能申请保护令吗", "女婿打岳父母算家暴吗"]
  words: "婆媳 姻亲 同住 寄养 家暴"
  en: ["in-laws household domestic violence"]
5:
  ask: ["家暴证据拿不到法院能调吗", "能申请法院调出警记录吗"]
  words: "调取证据 出警记录 监控 取证难 家暴"
  en: ["court obtains abuse evidence"]
6:
  ask: ["申请保护令要什么证据", "保证书和聊天记录能证明家暴吗"]
  words: "家暴证据 告诫书 验伤 保证书 录音 较大可能性"
  en: ["evidence for restraining order"]
7:
  ask: ["施暴者不出面能发保护令吗", "法院发保护令前要问对方吗"]
  words: "不到庭 电话询问 缺席 家暴 线上办理"
  en: ["protection order respondent absent"]
8:
  ask: ["对方说我有错才打人还能发保护令吗", "出轨被打能申请保护令吗"]
  words: "事出有因 受害人过错 家暴借口 出轨被打 保护令"
  en: ["victim blaming protection order"]
9:
  ask: ["有保护令离婚时就能认定家暴吗", "保护令能当家暴证据吗"]
  words: "家暴认定 证明标准 高度盖然性 离婚证据 家暴赔偿"
  en: ["protection order proof in divorce"]
10:
  ask: ["保护令能禁止对方打电话威胁吗", "能禁止他靠近我单位学校吗"]
  words: "禁止接近 远离令 短信威胁 骚扰 蹲守"
  en: ["no-contact stay-away order"]
11:
  ask: ["判不离后又被家暴要等六个月吗", "违反保护令能马上再起诉离婚吗"]
  words: "6个月 二次起诉 判不离 再次家暴 新情况"
  en: ["refile divorce after further abuse"]
12:
  ask: ["违反保护令会坐牢吗", "不遵守保护令构成什么罪"]
  words: "拒执罪 判刑 刑事责任 再次施暴 坐牢"
  en: ["breach of restraining order crime"]
