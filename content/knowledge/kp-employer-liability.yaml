# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "用人者责任", en: "Employers' liability" }
rule:
  - zh: "工作人员因执行工作任务造成他人损害的，由用人单位承担侵权责任。"
    en: "An employer bears tort liability for damage that its employee causes to another person in connection with the performance of their work."
    cites: [cc-2020:1191(1)]
  - zh: "个人之间形成劳务关系，提供劳务一方因劳务造成他人损害的，由接受劳务一方承担侵权责任。"
    en: "In a labour service relationship between individuals, the party receiving the services bears tort liability for damage that the provider causes to another person in connection with them."
    cites: [cc-2020:1192(1)]
elements:
  - zh: "行为人可以是与用人单位有劳动关系的工作人员、执行其工作任务的其他人员或者个体工商户的从业人员，损害均须因执行工作任务造成。"
    en: "The person causing the damage may be an employee in an employment relationship, another person carrying out the employer's work, or a worker of an individual-run industrial and commercial household; in each case the damage must arise from performing the work."
    cites: [tort-1-2024:15]
effect:
  - zh: "用人单位或者接受劳务一方承担侵权责任后，可以向有故意或者重大过失的工作人员或者提供劳务一方追偿。"
    en: "After bearing liability, the employer or the party receiving the services may claim indemnification from an employee or provider who acted intentionally or with gross negligence."
    cites: [cc-2020:1191(1), cc-2020:1192(1)]
  - zh: "被派遣的工作人员因执行工作任务致人损害的，由用工单位承担侵权责任；被侵权人合并请求两单位担责的，用工单位承担侵权人应承担的全部责任，派遣单位在其过错范围内与之共同承担，但实际赔偿总额不应超出被侵权人应受偿的损失。"
    en: "Where a dispatched employee causes damage in performing the work, the receiving employer bears tort liability; on a claim against both employers, it bears the whole of the tortfeasor's liability and the dispatching employer is liable together with it to the extent of its own fault, but the total paid may not exceed the recoverable loss."
    cites: [cc-2020:1191(2), tort-1-2024:16(1)]
  - zh: "工作人员在执行工作任务中的致害行为构成自然人犯罪的，其承担刑事责任不影响用人单位依法承担民事责任。"
    en: "Where an employee's harmful act in performing the work is a crime committed as a natural person, the employee's criminal liability does not affect the employer's civil liability under the law."
    cites: [tort-1-2024:17]
exceptions:
  - zh: "承揽人在完成工作过程中造成第三人或者自己损害的，定作人不承担侵权责任，但对定作、指示或者选任有过错的，应当承担相应的责任。"
    en: "An ordering party is not liable in tort for damage that a contractor causes to a third person or to itself while completing the work, but bears corresponding liability if at fault in the order, the instructions or the selection of the contractor."
    cites: [cc-2020:1193]
