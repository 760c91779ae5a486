# A heading for each provision of mental-harm-2020, and the Code articles that it interprets or applies.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { zh: "精神损害赔偿请求的受理", en: "Which claims for mental distress courts accept", code: [1183] }
2: { zh: "被监护人被非法带离时的精神损害", en: "Guardian’s distress at the unlawful removal of a ward", code: [1183] }
3: { zh: "死者人格利益受侵害的精神损害赔偿", en: "Close relatives’ distress at wrongs to the deceased", code: [994, 1183] }
4: { zh: "法人、非法人组织不得请求精神损害赔偿", en: "Organisations have no claim for mental distress", code: [1183] }
5: { zh: "确定精神损害赔偿数额的因素", en: "Factors that set the amount for mental distress", code: [1183] }
6: { zh: "与此前司法解释的关系", en: "Precedence over earlier interpretations", none: commencement }
