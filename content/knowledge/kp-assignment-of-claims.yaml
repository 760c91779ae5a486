# The knowledge point “Assignment of claims”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "债权转让", en: "Assignment of claims" }
rule:
  - zh: "债权人可以将债权全部或者部分转让给第三人。"
    en: "A creditor may assign all or part of a claim to a third person."
    cites: [cc-2020:545(1)]
elements:
  - zh: "未通知债务人的，转让对债务人不发生效力。"
    en: "An assignment is not effective against the debtor without notice."
    cites: [cc-2020:546(1)]
  - zh: "未经通知而受让人直接起诉，法院确认转让的，自起诉状副本送达时对债务人生效。"
    en: "If the assignee sues without prior notice and the court confirms the assignment, it binds the debtor from service of the complaint."
    cites: [contract-2023:48(2)]
effect:
  - zh: "受让人取得非专属于债权人的从权利，不因未办理转移登记或者未转移占有而受影响。"
    en: "The assignee acquires accessory rights not personal to the creditor, even without re-registration or transfer of possession."
    cites: [cc-2020:547]
  - zh: "债务人接到转让通知后，其对让与人的抗辩可以向受让人主张。"
    en: "Once notified, the debtor may raise against the assignee its defences against the assignor."
    cites: [cc-2020:548]
  - zh: "债务人接到通知时对让与人享有不晚于转让债权到期的债权，或者两债权基于同一合同的，可以向受让人主张抵销。"
    en: "The debtor may set off a claim against the assignor held at the time of notice and due no later than the assigned claim, or one arising from the same contract."
    cites: [cc-2020:549]
exceptions:
  - zh: "依性质、约定或者法律不得转让的债权，不得转让。"
    en: "A claim cannot be assigned if its nature, an agreement or the law forbids it."
    cites: [cc-2020:545(1)]
  - zh: "禁止转让的约定，就非金钱债权不得对抗善意第三人，就金钱债权不得对抗第三人。"
    en: "An agreed prohibition cannot be asserted against a bona fide third person or, for a money claim, any third person."
    cites: [cc-2020:545(2)]
