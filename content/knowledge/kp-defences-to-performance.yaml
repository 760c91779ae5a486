# The knowledge point “Defences to performance of reciprocal obligations”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "双务合同的履行抗辩权", en: "Defences to performance of reciprocal obligations" }
rule:
  - zh: "互负债务而无先后顺序的，一方在对方履行前可以拒绝履行。"
    en: "Where mutual obligations have no set order, each party may refuse to perform until the other does."
    cites: [cc-2020:525]
  - zh: "有先后顺序而先履行方未履行的，后履行方可以拒绝履行。"
    en: "Where there is an order, the later party may refuse if the earlier has not performed."
    cites: [cc-2020:526]
elements:
  - zh: "先履行方有确切证据证明对方经营严重恶化、转移财产逃债、丧失商业信誉或者可能丧失履行能力的，可以中止履行。"
    en: "The earlier party may suspend on definite evidence that the other’s business has seriously deteriorated, or that it is moving assets to evade debts, has lost its commercial reputation or may become unable to perform."
    cites: [cc-2020:527(1)]
  - zh: "中止履行应当及时通知；对方提供适当担保的，应当恢复履行。"
    en: "It must give prompt notice, and resume if appropriate security is given."
    cites: [cc-2020:528]
effect:
  - zh: "对方在合理期限内未恢复履行能力且未提供适当担保的，中止方可以解除合同并请求违约责任。"
    en: "If the other neither recovers nor gives such security within a reasonable time, it may rescind and claim for breach."
    cites: [cc-2020:528]
  - zh: "同时履行抗辩成立的，法院判决同时履行；先履行抗辩成立的，驳回诉讼请求，原告履行后可以另诉。"
    en: "A successful defence of simultaneous performance leads to judgment for concurrent performance; one of prior performance leads to dismissal, and the plaintiff may sue again after performing."
    cites: [contract-2023:31(2), contract-2023:31(3)]
exceptions:
  - zh: "没有确切证据而中止履行的，应当承担违约责任。"
    en: "Suspension without definite evidence is a breach."
    cites: [cc-2020:527(2)]
  - zh: "不得以对方未履行非主要债务为由拒绝履行主要债务，除非因此不能实现合同目的或者另有约定。"
    en: "Default on a non-principal obligation does not justify withholding a principal one, unless it defeats the contract’s purpose or is so agreed."
    cites: [contract-2023:31(1)]
