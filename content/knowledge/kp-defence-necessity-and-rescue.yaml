# The knowledge point “Justifiable defence, necessity and rescue”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "正当防卫、紧急避险与见义勇为", en: "Justifiable defence, necessity and rescue" }
rule:
  - zh: "因正当防卫造成损害的，不承担民事责任。"
    en: "There is no civil liability for harm caused by justifiable defence."
    cites: [cc-2020:181(1)]
  - zh: "因紧急避险造成损害的，由引起险情的人担责；危险由自然原因引起的，避险人不担责，可以适当补偿。"
    en: "Harm done in averting a peril is borne by whoever caused the peril; if its cause was natural, the actor is not liable but may make appropriate compensation."
    cites: [cc-2020:182(1), cc-2020:182(2)]
elements:
  - zh: "正当防卫须针对正在实施不法侵害的人，为制止侵害而采取。"
    en: "Defence must be directed at a person committing an ongoing unlawful infringement, in order to stop it."
    cites: [general-2022:30]
  - zh: "紧急避险须为避免正在发生的急迫危险，不得已而采取。"
    en: "Averting a peril means an emergency measure taken of necessity against a present, pressing danger."
    cites: [general-2022:32]
effect:
  - zh: "为保护他人权益而受损害的，由侵权人担责；没有侵权人、侵权人逃逸或者无力承担的，受益人应当依请求适当补偿。"
    en: "One harmed in protecting another claims from the tortfeasor; if there is none, or they flee or cannot pay, the beneficiary must on request make appropriate compensation."
    cites: [cc-2020:183]
  - zh: "自愿实施紧急救助造成受助人损害的，救助人不承担民事责任。"
    en: "A voluntary emergency rescuer is not liable for harm to the person rescued."
    cites: [cc-2020:184]
exceptions:
  - zh: "防卫超过必要限度的，在造成的不应有损害范围内承担部分责任。"
    en: "A defender who exceeds the necessary limit bears partial liability for the undue harm."
    cites: [cc-2020:181(2), general-2022:31(2)]
  - zh: "避险措施不当或者超过必要限度，造成不应有损害的，应当承担适当责任。"
    en: "Improper or excessive measures against a peril bring appropriate liability for undue harm."
    cites: [cc-2020:182(3)]
