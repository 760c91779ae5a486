# The knowledge point “Co-ownership”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "共有", en: "Co-ownership" }
rule:
  - zh: "按份共有人按份额享有所有权，共同共有人共同享有所有权。"
    en: "Co-owners by shares own according to their shares, and joint co-owners own jointly."
    cites: [cc-2020:298, cc-2020:299]
elements:
  - zh: "共有类型未约定或者不明的，除有家庭关系等外，视为按份共有。"
    en: "Absent clear agreement, co-ownership is by shares unless the owners are in a family or similar relationship."
    cites: [cc-2020:308]
  - zh: "份额未约定或者不明的，按出资额确定；不能确定的，视为等额。"
    en: "Shares not clearly agreed follow contributions or, if those cannot be determined, are equal."
    cites: [cc-2020:309]
effect:
  - zh: "除另有约定外，处分、重大修缮或者变更性质用途，须经占份额三分之二以上的按份共有人或者全体共同共有人同意。"
    en: "Unless otherwise agreed, disposal, major repair or change of nature or use needs two thirds of the shares, or all joint co-owners."
    cites: [cc-2020:301]
  - zh: "未明确约定不得分割的，按份共有人可以随时请求分割，共同共有人在共有基础丧失或者有重大理由时可以请求。"
    en: "Absent clear agreement against partition, a co-owner by shares may seek it at any time, and a joint co-owner when the basis of co-ownership ends or for a compelling reason."
    cites: [cc-2020:303]
  - zh: "协议不成的，实物分割；难以分割或者会减损价值的，分割折价、拍卖或者变卖所得。"
    en: "Failing agreement, partition is in kind or, if that is difficult or would reduce value, of the proceeds of appraisal, auction or sale."
    cites: [cc-2020:304(1)]
  - zh: "按份共有人转让份额的，其他共有人在同等条件下有优先购买权。"
    en: "When a share is transferred, the other co-owners have priority to buy on equal terms."
    cites: [cc-2020:305]
exceptions:
  - zh: "除另有约定外，份额因继承、遗赠变动或者在共有人之间转让的，不能主张优先购买。"
    en: "Unless otherwise agreed, there is no such priority on succession, testamentary gift or a transfer between co-owners."
    cites: [property-1-2020:9, property-1-2020:13]
