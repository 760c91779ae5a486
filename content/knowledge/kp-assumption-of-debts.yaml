# The knowledge point “Delegation of and joining in obligations”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "债务转移与债务加入", en: "Delegation of and joining in obligations" }
rule:
  - zh: "债务人将债务全部或者部分转移给第三人的，应当经债权人同意。"
    en: "A debtor needs the creditor’s consent to delegate all or part of an obligation."
    cites: [cc-2020:551(1)]
  - zh: "第三人加入债务的，在其愿意承担的范围内与债务人承担连带债务。"
    en: "A third person who joins in an obligation is jointly and severally liable with the debtor to the extent undertaken."
    cites: [cc-2020:552]
elements:
  - zh: "经催告，债权人对债务转移未作表示的，视为不同意。"
    en: "A creditor’s silence after a request for consent to delegation is refusal."
    cites: [cc-2020:551(2)]
  - zh: "加入须与债务人约定并通知债权人，或者向债权人表示，且债权人未在合理期限内明确拒绝。"
    en: "Joining requires an agreement with the debtor notified to the creditor, or a declaration to the creditor, and no express refusal within a reasonable time."
    cites: [cc-2020:552]
effect:
  - zh: "新债务人可以主张原债务人的抗辩，但不得以原债务人的债权抵销。"
    en: "A new debtor may raise the original debtor’s defences, but not set off that debtor’s claims."
    cites: [cc-2020:553]
  - zh: "新债务人承担非专属于原债务人的从债务。"
    en: "The new debtor takes on accessory obligations not personal to the original debtor."
    cites: [cc-2020:554]
  - zh: "加入人履行后可以依约追偿；没有约定的，可以依不当得利等规定在已履行的范围内请求，但知道或者应当知道加入会损害债务人利益的除外。"
    en: "One who joins and performs has recourse as agreed or else, up to what it performed, under rules such as unjust enrichment, in the latter case unless it knew or should have known that joining would harm the debtor."
    cites: [contract-2023:51(1)]
exceptions:
  - zh: "难以确定第三人的承诺是保证还是债务加入的，认定为保证。"
    en: "An undertaking that could be either suretyship or joining is treated as suretyship."
    cites: [security-2020:36(3)]
