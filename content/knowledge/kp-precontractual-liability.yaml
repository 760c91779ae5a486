# The knowledge point “Preliminary contracts and fault in contracting”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "预约合同与缔约过失", en: "Preliminary contracts and fault in contracting" }
rule:
  - zh: "约定将来一定期限内订立合同的认购书、订购书等构成预约合同，不履行的应当承担违约责任。"
    en: "A subscription, order or similar agreement to contract within a future period is a preliminary contract, breach of which brings liability."
    cites: [cc-2020:495]
  - zh: "恶意磋商、故意隐瞒重要事实、提供虚假情况或者有其他背信行为造成损失的，应当赔偿。"
    en: "A party is liable for loss caused in contracting by bad-faith negotiation, intentional concealment of material facts, false information or other breach of good faith."
    cites: [cc-2020:500]
elements:
  - zh: "预约须能够确定将来合同的主体、标的等内容。"
    en: "The parties and subject matter of the future contract must be ascertainable."
    cites: [contract-2023:6(1)]
  - zh: "拒绝订立本约，或者磋商时违背诚信致未能订立的，属于不履行预约。"
    en: "Refusing the main contract, or preventing it by negotiating in bad faith, breaches the preliminary contract."
    cites: [contract-2023:7(1)]
effect:
  - zh: "违反预约的赔偿依约定；没有约定的，按预约的完备程度和订立本约条件的成就程度等酌定。"
    en: "Damages are as agreed or else assessed by how complete the preliminary contract was and how far the conditions for the main one were met."
    cites: [contract-2023:8(2)]
  - zh: "泄露或者不正当使用缔约中知悉的秘密造成损失的，无论合同是否成立均应赔偿。"
    en: "Loss from disclosing or misusing secrets learnt in contracting must be compensated, whether or not a contract is formed."
    cites: [cc-2020:501]
exceptions:
  - zh: "仅表达交易意向的意向书、备忘录不是预约。"
    en: "A letter of intent or memorandum that merely expresses interest is not a preliminary contract."
    cites: [contract-2023:6(2)]
  - zh: "已就主要内容达成合意，且未明确约定另行订约或者一方已履行并被接受的，本约成立。"
    en: "The main contract is already formed if the principal terms are agreed and either no further contract is clearly stipulated or performance has been given and accepted."
    cites: [contract-2023:6(3)]
