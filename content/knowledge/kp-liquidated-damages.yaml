# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "违约金及其调整", en: "Liquidated damages and their adjustment" }
rule:
  - zh: "当事人可以约定一方违约时根据违约情况向对方支付一定数额的违约金，也可以约定损失赔偿额的计算方法。"
    en: "The parties may agree that a party in breach will pay a certain sum as liquidated damages according to the circumstances of the breach, or agree how compensation is to be calculated."
    cites: [cc-2020:585(1)]
  - zh: "违约金低于造成的损失的，法院或者仲裁机构可以依当事人请求予以增加；过分高于造成的损失的，可以依当事人请求予以适当减少。"
    en: "On a party's request, a court or an arbitration institution may increase liquidated damages that are lower than the loss caused, or appropriately reduce those that are excessively higher."
    cites: [cc-2020:585(2)]
elements:
  - zh: "调整违约金可以通过反诉或者抗辩提出；违约方主张违约金过高的，承担举证责任，非违约方主张违约金合理的，也应当提供相应证据。"
    en: "Adjustment may be sought by counterclaim or defence; a breaching party alleging that the sum is excessive bears the burden of proof, and an innocent party maintaining that it is reasonable must also give evidence."
    cites: [contract-2023:64(1), contract-2023:64(2)]
  - zh: "违约金超过造成损失的百分之三十的，一般可以认定为过分高于造成的损失。"
    en: "Liquidated damages that exceed the loss caused by more than 30 per cent may generally be held excessively high."
    cites: [contract-2023:65(2)]
effect:
  - zh: "法院衡量是否减少违约金，以包括可得利益且受可预见性限制的违约损失为基础，兼顾合同主体、交易类型、履行情况、过错程度、履约背景等因素，遵循公平原则和诚信原则。"
    en: "In weighing a reduction, a court starts from the loss caused by the breach, including expected benefits and limited by foreseeability, and considers factors such as the parties, type of transaction, performance, degree of fault and background, under the principles of fairness and good faith."
    cites: [contract-2023:65(1), cc-2020:584]
  - zh: "仅以合同约定不得调整违约金为由主张不予调整的，法院不予支持。"
    en: "A court will not refuse adjustment merely because the contract forbids it."
    cites: [contract-2023:64(3)]
  - zh: "就迟延履行约定违约金的，违约方支付违约金后仍应履行债务。"
    en: "A party that pays liquidated damages agreed for delay must still perform the obligation."
    cites: [cc-2020:585(3)]
exceptions:
  - zh: "恶意违约的一方请求减少违约金的，法院一般不予支持。"
    en: "A court will generally not reduce liquidated damages at the request of a party that breached in bad faith."
    cites: [contract-2023:65(3)]
  - zh: "既约定违约金又约定定金的，一方违约时，对方可以选择适用违约金或者定金条款。"
    en: "Where both liquidated damages and earnest money are agreed, the other party may, on a breach, choose to apply one clause or the other."
    cites: [cc-2020:588(1)]
