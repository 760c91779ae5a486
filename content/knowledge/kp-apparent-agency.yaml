# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "表见代理", en: "Apparent agency" }
rule:
  - zh: "行为人无权代理，但相对人有理由相信其有代理权的，代理行为有效。"
    en: "An act performed as agent by a person who lacks authority is effective if the counterparty has reason to believe that the person has authority."
    cites: [cc-2020:172]
elements:
  - zh: "行为人没有代理权、超越代理权或者代理权终止后，仍然实施代理行为。"
    en: "The person acts as agent without authority, beyond the authority, or after the authority is terminated."
    cites: [cc-2020:172]
  - zh: "存在代理权的外观，且相对人不知道行为人行为时没有代理权并且无过失的，法院可以认定相对人有理由相信行为人有代理权。"
    en: "A court may find that the counterparty had reason to believe in the authority where there was an appearance of authority and the counterparty, without negligence, did not know that the person lacked authority when acting."
    cites: [general-2022:28(1)]
  - zh: "存在代理权的外观，由相对人举证；相对人不符合不知情且无过失的条件，由被代理人举证。"
    en: "The counterparty must prove the appearance of authority; the principal must prove that the counterparty does not meet the condition of being unaware and free of negligence."
    cites: [general-2022:28(2), general-2022:28(1)]
effect:
  - zh: "构成表见代理的，代理行为有效；工作人员超越职权范围以法人、非法人组织的名义订立合同而构成表见代理的，亦同。"
    en: "Where apparent agency is established the act is effective, including where it is a contract that a staff member concludes beyond their functions and powers in the name of a legal person or unincorporated organisation."
    cites: [cc-2020:172, contract-2023:21(1)]
exceptions:
  - zh: "相对人没有理由相信行为人有代理权的，无权代理行为未经被代理人追认，对被代理人不发生效力。"
    en: "Where the counterparty has no reason to believe in the authority, the unauthorised act is not effective against a principal who has not ratified it."
    cites: [cc-2020:171(1), cc-2020:172]
  - zh: "相对人知道或者应当知道行为人无权代理的，相对人和行为人按照各自的过错承担责任。"
    en: "Where the counterparty knows or should have known that the person has no authority, the counterparty and that person bear liability according to their respective fault."
    cites: [cc-2020:171(4)]
