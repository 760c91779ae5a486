# Model-written from the provisions it cites: unofficial, and not reviewed by a lawyer.
title: { zh: "抵押权", en: "Mortgage" }
rule:
  - zh: "债务人或者第三人不转移占有而将财产抵押给债权人以担保债务的，债务人不履行到期债务或者发生约定的实现抵押权的情形时，债权人有权就该财产优先受偿。"
    en: "Where a debtor or a third person mortgages property to secure an obligation without giving up possession, the creditor has priority to be paid from it if the debtor fails to perform when due or an agreed event for enforcement occurs."
    cites: [cc-2020:394(1)]
elements:
  - zh: "应当订立书面抵押合同，抵押财产须为抵押人有权处分的财产，且不属于土地所有权等不得抵押的财产。"
    en: "The mortgage contract must be in writing, and the property must be such as the mortgagor is entitled to dispose of and not of a kind that may not be mortgaged, such as land ownership."
    cites: [cc-2020:400(1), cc-2020:395(1), cc-2020:399]
  - zh: "以建筑物和其他土地附着物、建设用地使用权、海域使用权或者正在建造的建筑物抵押的，应当办理登记，抵押权自登记时设立。"
    en: "A mortgage of buildings or other things attached to land, a right to use land for construction, a right to use sea areas, or a building under construction must be registered and is created upon registration."
    cites: [cc-2020:402, cc-2020:395(1)]
  - zh: "以动产抵押的，抵押权自抵押合同生效时设立，未经登记不得对抗善意第三人。"
    en: "A mortgage of movable property is created when the mortgage contract takes effect, but cannot be asserted against a bona fide third person unless registered."
    cites: [cc-2020:403]
effect:
  - zh: "除当事人另有约定外，抵押人可以在抵押期间转让抵押财产；转让的，应当及时通知抵押权人，抵押权不受影响。"
    en: "Unless otherwise agreed, the mortgagor may transfer the property during the mortgage; a mortgagor who does so must promptly notify the mortgagee, and the transfer does not affect the mortgage."
    cites: [cc-2020:406]
  - zh: "同一财产上有数个抵押权的，已登记的按登记时间先后受偿并先于未登记的，未登记的按债权比例受偿。"
    en: "Among several mortgages of the same property, registered ones rank by time of registration and ahead of unregistered ones, which are paid in proportion to their claims."
    cites: [cc-2020:414(1)]
exceptions:
  - zh: "动产抵押担保的主债权是抵押物的价款，且在交付后十日内办理抵押登记的，该抵押权人优先于买受人的其他担保物权人受偿，但留置权人除外。"
    en: "A mortgage of movable property that secures its purchase price and is registered within ten days after delivery ranks ahead of the buyer's other holders of security interests, except a lienholder."
    cites: [cc-2020:416]
  - zh: "动产抵押不得对抗正常经营活动中已经支付合理价款并取得抵押财产的买受人。"
    en: "A mortgage of movable property cannot be asserted against a buyer in the ordinary course of business who has paid a reasonable price and obtained the property."
    cites: [cc-2020:404]
  - zh: "债务履行期限届满前约定债务人不履行到期债务时抵押财产归债权人所有的，抵押权人只能依法就该财产优先受偿。"
    en: "Where it is agreed before the obligation falls due that the property will belong to the creditor on default, the mortgagee has only priority to be paid from it in accordance with law."
    cites: [cc-2020:401]
  - zh: "抵押权人未在主债权诉讼时效期间行使抵押权的，法院不予保护。"
    en: "A court will not protect a mortgage that is not exercised within the limitation period of the principal claim."
    cites: [cc-2020:419]
