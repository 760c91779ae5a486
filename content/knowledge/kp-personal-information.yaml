# The knowledge point “Protection of personal information”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "个人信息保护", en: "Protection of personal information" }
rule:
  - zh: "处理个人信息应当合法、正当、必要，不得过度处理。"
    en: "Personal information must be processed lawfully, justifiably and only as necessary, and never excessively."
    cites: [cc-2020:1035(1)]
elements:
  - zh: "个人信息是能够单独或者结合其他信息识别特定自然人的各种记录信息。"
    en: "Personal information is recorded information that identifies a specific natural person, alone or with other information."
    cites: [cc-2020:1034(2)]
  - zh: "处理须经同意，或者具有订立履行合同所必需、履行法定义务所必需等其他法定事由。"
    en: "Processing needs consent or another statutory ground, such as necessity for a contract or a legal duty."
    cites: [personal-information-law-2021:13]
  - zh: "处理生物识别、医疗健康、金融账户等敏感信息，须有特定目的、充分必要性和严格保护措施，并取得单独同意。"
    en: "Biometric, health, financial and other sensitive information requires a specific purpose, sufficient necessity, strict safeguards and separate consent."
    cites: [personal-information-law-2021:28, personal-information-law-2021:29]
effect:
  - zh: "个人可以查阅、复制、请求更正其信息；对违法或者违约的处理，可以请求删除。"
    en: "A person may consult and copy their information, request correction of errors, and have it deleted if processed contrary to law or agreement."
    cites: [cc-2020:1037]
  - zh: "处理者应当确保信息安全；发生或者可能发生泄露的，应当及时补救并按规定告知、报告。"
    en: "A processor must keep information secure and, on an actual or possible leak, promptly remedy it, notify and report as required."
    cites: [cc-2020:1038(2)]
  - zh: "侵害个人信息权益造成损害，处理者不能证明自己没有过错的，应当赔偿。"
    en: "A processor is liable for damage from infringing processing unless it proves that it was not at fault."
    cites: [personal-information-law-2021:69(1)]
exceptions:
  - zh: "合理处理已合法公开的信息不承担责任，但本人明确拒绝或者侵害其重大利益的除外。"
    en: "Reasonable processing of lawfully public information brings no liability, unless the person expressly refuses or their significant interests are harmed."
    cites: [cc-2020:1036(1)(2)]
