# The knowledge point “Child support”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "子女抚养费", en: "Child support" }
rule:
  - zh: "父母不履行抚养义务的，未成年子女或者不能独立生活的成年子女可以要求给付抚养费；离婚后不直接抚养的一方应当负担部分或者全部。"
    en: "A minor child, or an adult child unable to live independently, may claim support from a defaulting parent; after divorce the non-custodial parent bears part or all of it."
    cites: [cc-2020:1067(1), cc-2020:1085(1)]
elements:
  - zh: "抚养费包括生活费、教育费、医疗费等。"
    en: "Support covers living, educational, medical and similar expenses."
    cites: [family-1-2020:42]
  - zh: "不能独立生活的成年子女，指尚在高中及以下就读，或者因丧失劳动能力等非主观原因无法维持正常生活者。"
    en: "An adult child qualifies if still in senior secondary or lower education, or unable to maintain a normal life for reasons beyond their will, such as incapacity for work."
    cites: [family-1-2020:41]
effect:
  - zh: "有固定收入的，一般可以按月总收入的百分之二十至三十给付；负担两个以上子女的，一般不超过百分之五十；有特殊情况的，可以适当提高或者降低。"
    en: "A parent with a fixed income generally pays 20% to 30% of total monthly income, and generally no more than 50% for two or more children; special circumstances may raise or lower these proportions."
    cites: [family-1-2020:49(2), family-1-2020:49(4)]
  - zh: "抚养费一般给付至子女十八周岁；子女十六周岁以上，以劳动收入为主要生活来源并能维持当地一般生活水平的，可以停止给付。"
    en: "Support is generally payable until the child is 18, but may stop from 16 if the child lives mainly on their own earnings at the ordinary local standard."
    cites: [family-1-2020:53]
  - zh: "原定数额不足以维持当地生活水平，或者因患病、上学需要增加的，子女可以要求有负担能力的父或母增加。"
    en: "The child may seek more from a parent able to pay if the sum falls short of local living standards or of needs from illness or schooling."
    cites: [cc-2020:1085(2), family-1-2020:58]
exceptions:
  - zh: "离婚协议约定一方不负担抚养费的，对双方有约束力；但抚养方经济变化致生活水平显著降低或者子女必要费用显著增加的，子女仍可请求。"
    en: "A divorce agreement exempting one parent binds both, but the child may still claim if the custodial parent’s changed finances markedly lower living standards or necessary costs markedly rise."
    cites: [family-2-2025:16(1)]
  - zh: "抚养费请求权不适用诉讼时效。"
    en: "Claims for child support are not subject to limitation."
    cites: [cc-2020:196(1)(3)]
