# The knowledge point “Liability for medical malpractice”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "医疗损害责任", en: "Liability for medical malpractice" }
rule:
  - zh: "患者在诊疗中受到损害，医疗机构或者医务人员有过错的，由医疗机构赔偿。"
    en: "A medical institution is liable for harm to a patient in diagnosis or treatment if it or its staff are at fault."
    cites: [cc-2020:1218]
elements:
  - zh: "患者应当提交就诊和受损害的证据；无法证明过错和因果关系的，可以申请鉴定。"
    en: "The patient must show treatment and harm, and may apply for an appraisal if unable to show fault and causation."
    cites: [medical-2020:4(1), medical-2020:4(2)]
  - zh: "违反诊疗规范，隐匿、拒绝提供或者遗失、伪造、篡改、违法销毁病历的，推定有过错。"
    en: "Fault is presumed from a breach of treatment rules, or from concealing, withholding, losing, forging, altering or unlawfully destroying medical records."
    cites: [cc-2020:1222]
effect:
  - zh: "未尽到与当时医疗水平相应的诊疗义务造成损害的，应当赔偿。"
    en: "The institution is liable for harm from care below the medical standard of the time."
    cites: [cc-2020:1221]
  - zh: "手术、特殊检查或治疗未说明风险和替代方案并取得明确同意，造成损害的，应当赔偿；不能或者不宜向患者说明的，应当向其近亲属说明并取得明确同意。"
    en: "It is liable for harm caused by not explaining the risks of and alternatives to surgery or special examination or treatment and obtaining express consent, from the patient or, where telling the patient is impossible or inappropriate, close relatives."
    cites: [cc-2020:1219]
  - zh: "因药品、医疗器械缺陷或者不合格血液受损害的，患者可以向上市许可持有人、生产者、血液提供机构或者医疗机构索赔。"
    en: "For defective drugs or devices or substandard blood, the patient may claim against the marketing licence holder, manufacturer, blood supplier or institution."
    cites: [cc-2020:1223]
exceptions:
  - zh: "紧急抢救而不能取得患者或者近亲属意见的，经负责人批准可以立即施治。"
    en: "In an emergency where neither patient nor close relatives can be consulted, treatment may begin at once with the responsible person’s approval."
    cites: [cc-2020:1220]
  - zh: "患方不配合规范诊疗、紧急情况下已尽合理义务或者限于当时医疗水平的，不赔偿；患方不配合而医方也有过错的，承担相应责任。"
    en: "There is no liability where the patient’s side does not cooperate with proper treatment, reasonable emergency care was given, or medicine of the time could not cope; in the first case the institution still answers for its own fault."
    cites: [cc-2020:1224]
