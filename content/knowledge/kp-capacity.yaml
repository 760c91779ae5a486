# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "自然人的民事行为能力", en: "Capacity of natural persons for performing civil juristic acts" }
rule:
  - zh: "十八周岁以上的自然人为成年人，具有完全民事行为能力，可以独立实施民事法律行为。"
    en: "A natural person aged 18 or above is an adult, has full capacity and may perform civil juristic acts independently."
    cites: [cc-2020:18(1), cc-2020:17]
elements:
  - zh: "八周岁以上的未成年人（不能辨认自己行为的除外）和不能完全辨认自己行为的成年人，为限制民事行为能力人。"
    en: "A minor aged 8 or above (unless unable to comprehend their own conduct), and an adult unable to fully comprehend their own conduct, have limited capacity."
    cites: [cc-2020:19, cc-2020:22, cc-2020:21(2)]
  - zh: "不满八周岁的未成年人，以及不能辨认自己行为的成年人和八周岁以上未成年人，为无民事行为能力人，由法定代理人代理实施民事法律行为。"
    en: "A minor under 8, and an adult or a minor aged 8 or above who is unable to comprehend their own conduct, have no capacity and perform civil juristic acts through their legal representative."
    cites: [cc-2020:20, cc-2020:21]
effect:
  - zh: "无民事行为能力人实施的民事法律行为无效。"
    en: "A civil juristic act performed by a person with no capacity is void."
    cites: [cc-2020:144]
  - zh: "限制民事行为能力人实施的行为，纯获利益或者与其年龄、智力、精神健康状况相适应的，有效；其他行为经法定代理人同意或者追认后有效。"
    en: "An act of a person with limited capacity is valid if it is purely beneficial to them or appropriate to their age, intelligence and mental status; any other act is valid once their legal representative consents to or ratifies it."
    cites: [cc-2020:145(1)]
  - zh: "相对人可以催告法定代理人自收到通知之日起三十日内追认，未作表示视为拒绝；追认前，善意相对人有权以通知方式撤销。"
    en: "The counterparty may call on the legal representative to ratify within 30 days of receiving the notice, and silence is deemed refusal; before ratification, a bona fide counterparty may revoke the act by notice."
    cites: [cc-2020:145(2)]
exceptions:
  - zh: "十六周岁以上的未成年人，以自己的劳动收入为主要生活来源的，视为完全民事行为能力人。"
    en: "A minor aged 16 or above whose main source of support is the income from their own labour is deemed to have full capacity."
    cites: [cc-2020:18(2)]
