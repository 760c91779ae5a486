# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "肖像权", en: "Right to likeness" }
rule:
  - zh: "自然人有权依法制作、使用、公开或者许可他人使用自己的肖像。"
    en: "A natural person is entitled, in accordance with law, to make, use and publicise their own image or authorise others to use it."
    cites: [cc-2020:1018(1)]
  - zh: "对自然人声音的保护，参照适用肖像权保护的有关规定。"
    en: "The relevant rules protecting the right to likeness apply mutatis mutandis to a natural person's voice."
    cites: [cc-2020:1023(2)]
elements:
  - zh: "肖像是以影像、雕塑、绘画等方式反映在一定载体上的、特定自然人可以被识别的外部形象。"
    en: "A likeness is the identifiable external image of a specific natural person, reflected on a medium by imaging, sculpture, drawing or other means."
    cites: [cc-2020:1018(2)]
  - zh: "不得以丑化、污损或者利用信息技术手段伪造等方式侵害肖像权；除法律另有规定外，未经同意不得制作、使用、公开他人肖像。"
    en: "No one may infringe the right by means such as vilifying or defacing an image or falsifying it with information technology, nor, unless otherwise provided by law, make, use or publicise another's image without consent."
    cites: [cc-2020:1019(1)]
  - zh: "肖像作品的权利人未经肖像权人同意，也不得以发表、复制、发行、出租、展览等方式使用或者公开该肖像。"
    en: "Even the holder of rights in a work bearing the image may not use or publicise the image by publishing, duplicating, distributing, leasing, exhibiting or the like without the consent of the person portrayed."
    cites: [cc-2020:1019(2)]
effect:
  - zh: "受害人有权依法请求行为人承担民事责任，其停止侵害、排除妨碍、消除危险、消除影响、恢复名誉、赔礼道歉请求权不适用诉讼时效。"
    en: "The injured person may hold the actor civilly liable in accordance with law, and limitation does not apply to claims to stop the infringement, remove the nuisance, eliminate the danger or adverse effects, rehabilitate reputation or obtain an apology."
    cites: [cc-2020:995, cc-2020:990(1)]
  - zh: "造成财产损失的，按被侵权人的损失或者侵权人的获利赔偿；二者难以确定，双方协商不一致而起诉的，由法院根据实际情况确定数额。"
    en: "Property loss is compensated by the infringed person's loss or the tortfeasor's gain; where both are hard to determine and the parties fail to agree and go to court, the court fixes the amount on the actual circumstances."
    cites: [cc-2020:1182]
exceptions:
  - zh: "为个人学习、艺术欣赏、课堂教学或者科学研究在必要范围内合理使用已公开的肖像，或者国家机关为依法履职在必要范围内合理制作、使用、公开肖像的，可以不经同意。"
    en: "No consent is needed for reasonable use of an already public image to the extent necessary for personal study, art appreciation, classroom teaching or scientific research, or for a State organ reasonably to make, use or publicise an image to the extent necessary for its lawful duties."
    cites: [cc-2020:1020(1)(1), cc-2020:1020(1)(3)]
  - zh: "为新闻报道或者展示特定公共环境而不可避免地，或者为维护公共利益或者肖像权人合法权益，合理制作、使用、公开肖像的，可以不经同意。"
    en: "Nor is consent needed reasonably to make, use or publicise an image where that is unavoidable in news reporting or in showing a specific public environment, or is done to protect the public interest or the lawful rights and interests of the person portrayed."
    cites: [cc-2020:1020(1)(2), cc-2020:1020(1)(4), cc-2020:1020(1)(5)]
