# The knowledge point “Legal representatives and acts beyond their authority”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "法定代表人与越权代表", en: "Legal representatives and acts beyond their authority" }
rule:
  - zh: "法定代表人以法人名义从事民事活动，后果由法人承受。"
    en: "A legal person bears the consequences of what its legal representative does in its name."
    cites: [cc-2020:61(2)]
elements:
  - zh: "章程或者权力机构对代表权的限制，不得对抗善意相对人。"
    en: "Limits set by the articles or governing body cannot be asserted against a bona fide counterparty."
    cites: [cc-2020:61(3)]
  - zh: "法律、行政法规要求决议的事项，相对人须尽合理审查义务。"
    en: "Where a law or administrative regulation requires a resolution, the counterparty must make a reasonable check."
    cites: [contract-2023:20(1)]
effect:
  - zh: "越权订立的合同对法人发生效力，但相对人知道或者应当知道越权的除外。"
    en: "A contract made beyond authority binds the legal person unless the counterparty knew or should have known."
    cites: [cc-2020:504]
  - zh: "违反决议程序越权提供公司担保的，仅在相对人善意时对公司发生效力。"
    en: "Security given for a company in breach of the resolution procedure binds it only if the counterparty is in good faith."
    cites: [security-2020:7(1)]
  - zh: "未越权订立的合同，法人不得仅以印章未备案或者系伪造为由否认其效力。"
    en: "A contract made within authority cannot be disowned merely because the seal was unrecorded or forged."
    cites: [contract-2023:22(1)]
  - zh: "法定代表人执行职务致人损害的，由法人担责，法人可以依法律或者章程向有过错的法定代表人追偿。"
    en: "The legal person is liable for harm done in the course of the representative’s duties, with recourse under the law or its articles if the representative was at fault."
    cites: [cc-2020:62]
exceptions:
  - zh: "法定代表人与相对人恶意串通订立合同损害法人的，法人不承担责任，并可以请求二者连带赔偿。"
    en: "If representative and counterparty maliciously collude to its harm, the legal person is not liable and may recover its loss from them jointly and severally."
    cites: [contract-2023:23(1)]
