# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "可撤销的民事法律行为", en: "Revocable civil juristic acts" }
rule:
  - zh: "因重大误解、受欺诈、受胁迫实施民事法律行为，或者因被对方利用危困状态等情形致使行为显失公平的，误解方、受欺诈方、受胁迫方或者受损害方有权请求法院或者仲裁机构撤销。"
    en: "A party who acts under serious misunderstanding, fraud or duress, or who is harmed by an act made obviously unfair by the other's taking advantage of a desperate situation or the like, may request a court or an arbitration institution to revoke the civil juristic act."
    cites: [cc-2020:147, cc-2020:148, cc-2020:150, cc-2020:151]
elements:
  - zh: "撤销事由之一是重大误解：对行为性质、对方当事人或者标的物的品种、质量、价格等认识错误，按通常理解若无该错误就不会作出相应意思表示的，可以认定为重大误解，但根据交易习惯等认定无权请求撤销的，不得撤销。"
    en: "One ground is serious misunderstanding: a mistake about the nature of the act, the other party, or the kind, quality, price or the like of the subject matter may be held a serious misunderstanding if, as ordinarily understood, the intent would not have been expressed without it; but there is no revocation where the course of dealing or the like shows that the person has no right to it."
    cites: [general-2022:19]
  - zh: "另一事由是欺诈：故意告知虚假情况，或者负有告知义务而故意隐瞒真实情况，致使当事人基于错误认识作出意思表示的，可以认定为欺诈；第三人欺诈的，须对方知道或者应当知道该欺诈行为，才可请求撤销。"
    en: "Another ground is fraud: intentionally giving false information, or intentionally concealing the truth despite a duty to disclose, so that a party expresses an intent under a misapprehension, may be held to be fraud; a third person's fraud grounds revocation only if the other party knows or should have known of it."
    cites: [general-2022:21, cc-2020:149]
  - zh: "另一事由是胁迫：须使对方在违背真实意思的情况下实施行为，胁迫者可以是一方当事人，也可以是第三人。"
    en: "Another ground is duress: it must cause a party to act against their true intention, and may come from the other party or from a third person."
    cites: [cc-2020:150]
  - zh: "另一事由是显失公平：须一方利用对方处于危困状态、缺乏判断能力等情形，致使行为在成立时显失公平。"
    en: "Another ground is obvious unfairness: it requires that one party take advantage of the other's desperate situation, lack of judgement or the like, so that the act is obviously unfair when it is formed."
    cites: [cc-2020:151]
effect:
  - zh: "被撤销的行为自始没有法律约束力；除法律另有规定外，因该行为取得的财产应当返还，不能或者没有必要返还的折价补偿；有过错的一方赔偿对方由此所受的损失，各方都有过错的各自承担相应责任。"
    en: "A revoked act has no binding force from the outset; unless otherwise provided by law, property obtained through it must be returned, or its value paid where return is impossible or unnecessary; a party at fault compensates the other's resulting loss, and where all are at fault each bears corresponding liability."
    cites: [cc-2020:155, cc-2020:157]
exceptions:
  - zh: "自知道或者应当知道撤销事由之日起一年内（重大误解为九十日内）未行使的，撤销权消灭；受胁迫的，一年期间自胁迫行为终止之日起算。"
    en: "The right to revoke is extinguished if not exercised within one year (90 days for serious misunderstanding) of the day the party knows or should have known of the ground; for duress, the year runs from the day the duress ends."
    cites: [cc-2020:152(1)(1), cc-2020:152(1)(2)]
  - zh: "当事人知道撤销事由后明确表示或者以行为表明放弃撤销权，或者自民事法律行为发生之日起五年内未行使的，撤销权消灭。"
    en: "The right is also extinguished if the party, knowing of the ground, waives it expressly or by conduct, or does not exercise it within five years of the day of the act."
    cites: [cc-2020:152(1)(3), cc-2020:152(2)]
