# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "保证方式与保证期间", en: "Forms and term of suretyship" }
rule:
  - zh: "保证分为一般保证和连带责任保证；对保证方式没有约定或者约定不明确的，按一般保证承担责任。"
    en: "Suretyship is either general or with joint and several liability; where the form is not agreed or is unclear, the surety is liable as under a general suretyship."
    cites: [cc-2020:686]
  - zh: "保证期间是确定保证人承担保证责任的期间，不发生中止、中断和延长。"
    en: "The term of suretyship is the period that determines the surety's liability, and cannot be suspended, interrupted or extended."
    cites: [cc-2020:692(1)]
elements:
  - zh: "约定债务人不能履行债务时由保证人承担责任的，为一般保证；约定保证人和债务人对债务承担连带责任的，为连带责任保证。"
    en: "A suretyship is general where the surety is agreed to be liable if the debtor is unable to perform, and joint and several where surety and debtor are agreed to be jointly and severally liable."
    cites: [cc-2020:687(1), cc-2020:688(1)]
  - zh: "保证期间可以约定；没有约定或者约定不明确的，为主债务履行期限届满之日起六个月，约定的期间早于主债务履行期限或者与其同时届满的视为没有约定。"
    en: "The term may be agreed; if it is not agreed or is unclear, it is six months from expiry of the time for performing the principal obligation, and an agreed term that ends before or together with that time counts as not agreed."
    cites: [cc-2020:692(2)]
effect:
  - zh: "在主合同纠纷经审判或者仲裁，并就债务人财产依法强制执行仍不能履行债务之前，一般保证人有权拒绝承担保证责任，但有法定例外情形的除外。"
    en: "Subject to the statutory exceptions, a general surety may refuse liability until the dispute over the principal contract has been adjudicated or arbitrated and enforcement against the debtor's property has still left the obligation unperformed."
    cites: [cc-2020:687(2)]
  - zh: "连带责任保证的债务人不履行到期债务或者发生约定情形时，债权人可以请求债务人履行，也可以请求保证人在保证范围内承担责任。"
    en: "Under a joint and several suretyship, when the debtor fails to perform when due or an agreed event occurs, the creditor may claim against the debtor or, within the scope of the suretyship, against the surety."
    cites: [cc-2020:688(2)]
  - zh: "除另有约定外，保证人承担责任后有权在其承担责任的范围内向债务人追偿，并享有债权人对债务人的权利，但不得损害债权人的利益。"
    en: "Unless otherwise agreed, a surety who has borne liability may to that extent claim indemnification from the debtor and enjoys the creditor's rights against the debtor, but may not harm the creditor's interests."
    cites: [cc-2020:700]
exceptions:
  - zh: "有下列情形之一的，一般保证人不得以主合同纠纷未经审判或者仲裁、债务人财产未经强制执行为由拒绝承担责任：债务人下落不明且无财产可供执行；法院已受理债务人破产案件；债权人有证据证明债务人财产不足以履行全部债务或者丧失履行能力；保证人书面放弃这一拒绝的权利。"
    en: "A general surety cannot insist on prior adjudication or arbitration and enforcement against the debtor in any of these cases: the debtor's whereabouts are unknown and there is no property to enforce against; a court has accepted the debtor's bankruptcy case; the creditor has evidence that the debtor's property is insufficient for the whole obligation or that the debtor has lost the ability to perform; or the surety has waived this right of refusal in writing."
    cites: [cc-2020:687(2)]
  - zh: "在保证期间内，一般保证的债权人未对债务人起诉或者申请仲裁，或者连带责任保证的债权人未请求保证人承担责任的，保证人不再承担保证责任。"
    en: "The surety is released if, within the term, the creditor under a general suretyship does not sue or apply for arbitration against the debtor, or the creditor under a joint and several suretyship does not claim against the surety."
    cites: [cc-2020:693]
  - zh: "一般保证的债权人在保证期间内依赋予强制执行效力的公证债权文书申请对债务人强制执行的，保证人不得以债权人未起诉或者申请仲裁为由免责。"
    en: "A general surety is not released for want of a suit or arbitration where, within the term, the creditor applies to a court to enforce an enforceable notarised debt instrument against the debtor."
    cites: [security-2020:27]
