# The knowledge point “Adoption”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "收养", en: "Adoption" }
rule:
  - zh: "收养应当向县级以上民政部门登记，收养关系自登记之日起成立。"
    en: "An adoption must be registered with the civil affairs department at or above county level, and is established on registration."
    cites: [cc-2020:1105(1)]
elements:
  - zh: "未成年人丧失父母、查找不到生父母，或者生父母有特殊困难无力抚养的，可以被收养。"
    en: "A minor may be adopted if orphaned, if the natural parents cannot be traced, or if unusual difficulties leave them unable to raise the child."
    cites: [cc-2020:1093]
  - zh: "收养人须年满三十周岁，无子女或者只有一名子女，有抚养教育保护能力，且无不应收养的疾病和不利于被收养人的违法犯罪记录。"
    en: "An adopter must be at least 30, have at most one child, be able to raise, educate and protect the adoptee, and have no disqualifying disease or record of offences adverse to the adoptee."
    cites: [cc-2020:1098]
  - zh: "有配偶者应当共同收养；无配偶者收养异性子女的，年龄应当相差四十周岁以上。"
    en: "Spouses must adopt jointly, and a single person must be at least 40 years older than an adoptee of the opposite sex."
    cites: [cc-2020:1101, cc-2020:1102]
  - zh: "收养和送养应当双方自愿；被收养人八周岁以上的，应当征得其同意。"
    en: "Adoption and placement must both be voluntary, and an adoptee aged eight or over must consent."
    cites: [cc-2020:1104]
effect:
  - zh: "养父母与养子女适用父母子女关系的规定，养子女与生父母及其他近亲属的权利义务消除。"
    en: "The rules on parents and children apply to the adoptive relationship, and the adoptee’s rights and duties towards the natural parents and other close relatives end."
    cites: [cc-2020:1111]
  - zh: "被收养人成年前，收养人不得解除收养，但与送养人协议解除的除外；养子女八周岁以上的须本人同意。"
    en: "An adopter cannot dissolve the adoption during minority except by agreement with the person who placed the child, and with the child’s consent from age eight."
    cites: [cc-2020:1114(1)]
exceptions:
  - zh: "收养三代以内旁系同辈血亲的子女，或者经生父母同意收养继子女的，部分条件可以放宽；收养孤儿、残疾未成年人或者儿童福利机构抚养的查找不到生父母的未成年人，可以不受子女人数的限制。"
    en: "Some conditions are relaxed for adopting the child of a same-generation collateral blood relative within three generations, or a stepchild with the natural parents’ consent; the limits on the number of children need not apply to adopting an orphan, a minor with a disability or a minor in a welfare institution whose natural parents cannot be traced."
    cites: [cc-2020:1099(1), cc-2020:1103, cc-2020:1100(2)]
