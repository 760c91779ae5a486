# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "隐私权", en: "Right to privacy" }
rule:
  - zh: "自然人享有隐私权，任何组织或者个人不得以刺探、侵扰、泄露、公开等方式侵害。"
    en: "A natural person has the right to privacy, which no organisation or individual may infringe by prying, intrusion, disclosure, publication or other means."
    cites: [cc-2020:1032(1)]
elements:
  - zh: "隐私包括自然人的私人生活安宁，以及不愿为他人知晓的私密空间、私密活动、私密信息。"
    en: "Privacy is a natural person's undisturbed private life, and the private space, activities and information that they do not want others to know."
    cites: [cc-2020:1032(2)]
  - zh: "除法律另有规定或者权利人明确同意外，不得实施下列任一行为：以电话、短信等侵扰他人的私人生活安宁；进入、拍摄、窥视他人的私密空间；拍摄、窥视、窃听、公开他人的私密活动；拍摄、窥视他人身体的私密部位；处理他人的私密信息；以其他方式侵害他人的隐私权。"
    en: "Unless the law provides otherwise or the right holder expressly consents, each of these is prohibited: disturbing another's private life by calls, messages or the like; entering, photographing or peeping into their private spaces; photographing, peeping at, eavesdropping on or disclosing their private activities; photographing or peeping at private parts of their body; processing their private information; and infringing their privacy by other means."
    cites: [cc-2020:1033]
  - zh: "个人信息中的私密信息适用隐私权的规定；没有规定的，适用个人信息保护的规定。"
    en: "Personal information that is private is governed by the rules on privacy and, where they are silent, by those on the protection of personal information."
    cites: [cc-2020:1034(3)]
effect:
  - zh: "受害人有权依法请求行为人承担民事责任，其停止侵害、排除妨碍、消除危险、消除影响、恢复名誉、赔礼道歉请求权不适用诉讼时效。"
    en: "The injured person may hold the actor civilly liable in accordance with law, and limitation does not apply to claims to stop the infringement, remove the nuisance, eliminate the danger or adverse effects, rehabilitate reputation or obtain an apology."
    cites: [cc-2020:995, cc-2020:990(1)]
  - zh: "有证据证明行为人正在或者即将违法侵害其人格权，不及时制止将造成难以弥补的损害的，权利人可以依法申请法院责令停止有关行为。"
    en: "A person with evidence that an unlawful infringement of their personality rights is under way or imminent, and will cause irreparable harm unless promptly stopped, may apply in accordance with law for a court order to stop it."
    cites: [cc-2020:997]
  - zh: "侵害造成严重精神损害的，被侵权人有权请求精神损害赔偿。"
    en: "Where the infringement causes serious mental distress, the infringed person may claim compensation for pain and suffering."
    cites: [cc-2020:1183(1)]
exceptions:
  - zh: "法律另有规定或者权利人明确同意的，上述涉及他人隐私的行为不在禁止之列。"
    en: "The listed acts affecting another's privacy are not prohibited where the law provides otherwise or the right holder expressly consents."
    cites: [cc-2020:1033]
