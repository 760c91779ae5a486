# The knowledge point “Child custody and visitation after divorce”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "离婚后的子女抚养与探望", en: "Child custody and visitation after divorce" }
rule:
  - zh: "父母子女关系不因离婚消除，父母仍有抚养、教育、保护子女的权利和义务。"
    en: "Divorce does not end the parent-child relationship or the parents’ rights and duties to raise, educate and protect the child."
    cites: [cc-2020:1084(1), cc-2020:1084(2)]
elements:
  - zh: "不满两周岁的子女，以由母亲直接抚养为原则。"
    en: "A child under two is in principle in the mother’s physical custody."
    cites: [cc-2020:1084(3)]
  - zh: "已满两周岁而父母协议不成的，按最有利于子女的原则判决；已满八周岁的，应当尊重其真实意愿。"
    en: "From age two, failing agreement, the court decides in the child’s best interests; from eight, the child’s true will must be respected."
    cites: [cc-2020:1084(3)]
  - zh: "双方争养已满两周岁的子女，一方有家庭暴力、赌博吸毒、严重违反忠实义务等情形的，优先考虑另一方。"
    en: "Where both seek custody of a child of two or over, one parent’s domestic violence, gambling, drug abuse or serious infidelity gives the other preference."
    cites: [family-2-2025:14]
effect:
  - zh: "不直接抚养的一方有探望权，另一方应当协助；方式和时间协议不成的，由法院判决。"
    en: "The other parent has a right to visit, which the custodial parent must facilitate; the court fixes manner and time failing agreement."
    cites: [cc-2020:1086(1), cc-2020:1086(2)]
  - zh: "直接抚养方因重病伤残无力抚养、不尽义务或者虐待子女，或者已满八周岁的子女愿随有抚养能力的另一方生活的，可以请求变更抚养关系。"
    en: "Custody may be changed if the custodial parent is too ill or disabled to raise the child, neglects or maltreats the child, or a child of eight or over wishes to live with the other, capable, parent."
    cites: [family-1-2020:56]
  - zh: "拒不协助探望的，可以拘留、罚款，但不能对子女的人身和探望行为强制执行。"
    en: "Refusal to facilitate visits may bring detention or a fine, but there is no enforcement against the child’s person or of the visit itself."
    cites: [family-1-2020:68]
exceptions:
  - zh: "探望不利于子女身心健康的，由法院中止；事由消失后应当恢复。"
    en: "A court suspends visits that harm the child’s physical or mental health, and they resume when the cause ends."
    cites: [cc-2020:1086(3)]
