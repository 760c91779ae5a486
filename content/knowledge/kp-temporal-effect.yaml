# The knowledge point “Temporal effect of the Civil Code”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "民法典的时间效力", en: "Temporal effect of the Civil Code" }
rule:
  - zh: "民法典自2021年1月1日起施行，此后的法律事实适用民法典；此前的原则上适用当时的法律和司法解释。"
    en: "The Code governs legal facts from 1 January 2021; earlier facts are in principle governed by the law and interpretations of their time."
    cites: [cc-2020:1260, temporal-2020:1(1), temporal-2020:1(2)]
elements:
  - zh: "法律事实持续至施行后的，除另有规定外适用民法典。"
    en: "Unless otherwise provided, the Code governs facts that continue past its commencement."
    cites: [temporal-2020:1(3)]
  - zh: "适用民法典更有利于保护合法权益、维护社会经济秩序和弘扬社会主义核心价值观的，可以溯及适用。"
    en: "It reaches earlier facts where it better protects lawful rights, maintains social and economic order and promotes core socialist values."
    cites: [temporal-2020:2]
  - zh: "当时没有规定的，可以适用民法典，但明显减损合法权益、增加法定义务或者背离合理预期的除外。"
    en: "It may fill a gap in the earlier law, unless that clearly impairs lawful rights, adds statutory duties or defeats reasonable expectations."
    cites: [temporal-2020:3]
effect:
  - zh: "施行前成立的合同，依旧法无效而依民法典有效的，适用民法典。"
    en: "It applies to an earlier contract that is void under the old law but valid under the Code."
    cites: [temporal-2020:8]
  - zh: "履行跨越施行日的合同，此前的履行争议适用旧法，此后的适用民法典关于合同履行和保全的规定。"
    en: "Where performance spans commencement, the old law governs disputes over earlier performance, and the Code’s chapters on performance and preservation govern later ones."
    cites: [temporal-2020:20]
  - zh: "侵权行为发生在施行前而损害后果出现在施行后的，适用民法典。"
    en: "It governs an earlier tort whose harm appears after commencement."
    cites: [temporal-2020:24]
exceptions:
  - zh: "施行前已经终审的案件，再审不适用民法典。"
    en: "It does not apply on retrial of a case finally decided before commencement."
    cites: [temporal-2020:5]
