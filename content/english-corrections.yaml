# Where the published English departs from the Chinese enough to change the rule. Model-written from
# both texts: not reviewed by a lawyer, and not known to be complete. Matters of style are left alone.
#
#   at       a fragment that occurs once in the article. {Braces} hold the published words that give
#            way; empty braces, straight after a word, mark an insertion.
#   say      our words, which the pack sets in square brackets. With `ownLine` they are a paragraph.
#   chinese  the words of the Chinese that they render
#   why      the reason; one that recurs is named once (&name) and then repeated (*name)

34:
  - at: 'and other lawful rights and interests of the ward{}.'
    say: 'among other duties'
    chinese: 其他合法权益等
    why: &open
      zh: 译本漏译“等”，使未穷尽的列举成了封闭列举。
      en: The translation omits 等 (and the like), and so closes a list that the Chinese leaves open.

37:
  - at: 'A parent, child, or spouse{} legally'
    say: 'or the like'
    chinese: 父母、子女、配偶等
    why: *open

56:
  - at: 'or from {the portion of the assets of the} family members'
    say: 'the assets of those'
    chinese: 以该部分成员的财产承担
    why:
      zh: “部分”指部分成员，而非部分财产。
      en: The Chinese speaks of some of the members, not of a portion of their assets.

92:
  - at: 'a social service institution{} established'
    say: 'or the like'
    chinese: 基金会、社会服务机构等
    why: *open

105:
  - at: 'one or more {members}'
    say: 'persons'
    chinese: 一人或者数人
    why:
      zh: 中文不要求代表人是该组织的成员。
      en: The Chinese does not require the representatives to be members.

110:
  - at: 'freedom of marriage{}.'
    say: 'among other rights'
    chinese: 婚姻自主权等权利
    why: *open

112:
  - at: 'familial relationship{}'
    say: 'or the like'
    chinese: 婚姻家庭关系等
    why: *open

128:
  - at: 'or the consumers{},'
    say: 'or the like'
    chinese: 消费者等
    why: *open

130:
  - at: 'civil law {enjoy} their'
    say: 'exercise'
    chinese: 依法行使民事权利
    why:
      zh: 本条规定权利的行使，而非享有。
      en: The article is about exercising rights, not about having them.

136:
  - at: 'change or {revoke} the act'
    say: 'rescind'
    chinese: 变更或者解除
    why:
      zh: 译本他处以 revoke 译“撤销”，与解除是不同的制度。
      en: Elsewhere the translation keeps revoke for 撤销, which differs from rescission.

145:
  - at: 'intelligence, {or} mental status'
    say: 'and'
    chinese: 与其年龄、智力、精神健康状况相适应
    why:
      zh: 三项须一并考量，不是符合其一即可。
      en: 'The three are taken together: suiting one of them is not enough.'

151:
  - at: 'is obviously unfair{},'
    say: 'at the time it is accomplished'
    chinese: 成立时显失公平
    why:
      zh: 译本漏译判断显失公平的时点。
      en: The translation omits the time at which unfairness is judged.

164:
  - at: 'maliciously {collides}'
    say: 'colludes'
    chinese: 恶意串通
    why:
      zh: 译本误作 collides（碰撞）。
      en: The Chinese means collusion; the published word is a misprint.

174:
  - at: 'does not know {or} should not'
    say: 'and'
    chinese: 不知道且不应当知道
    why: &both
      zh: 两个条件须同时具备，译本误作“或者”。
      en: Both conditions must be met, not just one of them.

185:
  - at: 'a hero or a martyr{}'
    say: 'or the like'
    chinese: 英雄烈士等
    why: *open

191:
  - at: 'bring {a sexual molestation claim against the offender}'
    say: 'a claim for damages for sexual abuse'
    chinese: 遭受性侵害的损害赔偿请求权
    why:
      zh: 性侵害不限于猥亵，中文也未限定被请求人。
      en: The Chinese covers any sexual abuse, and does not say against whom the claim lies.

198:
  - at: 'shall be {applied mutatis mutandis}'
    say: 'applied'
    chinese: 适用诉讼时效的规定
    why:
      zh: 中文是直接适用，不是参照适用。
      en: The Chinese applies those provisions directly, not by analogy.

215:
  - at: 'extinguishment of a real right{} becomes'
    say: 'in immovable property'
    chinese: 不动产物权的合同
    why:
      zh: 译本漏译“不动产”。
      en: The Chinese speaks only of real rights in immovable property.

221:
  - at: 'is registered, {no application}'
    say: 'the claim is extinguished, or no application'
    chinese: 债权消灭或者自能够进行不动产登记之日起九十日内未申请登记
    why: &separate
      zh: 债权消灭是单独的失效事由，不附九十日期间。
      en: Extinction of the claim is a ground of its own, with no 90-day period.
  - at: 'on which {the creditor’s claim extinguishes or the immovable property} is'
    say: 'the immovable property'
    chinese: 债权消灭或者自能够进行不动产登记之日起九十日内未申请登记
    why: *separate

222:
  - at: 'due to {a clerical error}'
    say: 'an error'
    chinese: 因登记错误
    why:
      zh: 中文指任何登记错误，不限于笔误。
      en: The Chinese covers any error in registration, not only a clerical one.

229:
  - at: 'made by the people’s government{},'
    say: 'or the like'
    chinese: 人民政府的征收决定等
    why: *open
  - at: 'or expropriation decision{} enters'
    say: 'or the like'
    chinese: 法律文书或者征收决定等生效时
    why: *open

232:
  - at: 'is not effective{}.'
    say: 'in terms of the real right'
    chinese: 不发生物权效力
    why:
      zh: 中文否定的只是物权效力。
      en: The Chinese denies only the effect on the real right.

243:
  - at: 'young crops{}'
    say: 'and the like'
    chinese: 青苗等的补偿费用
    why: *open

249:
  - at: 'Land in rural{} and'
    say: 'areas'
    chinese: 农村和城市郊区的土地
    why:
      zh: 中文指农村的土地，而非农村的郊区。
      en: The Chinese means rural land as a whole, not rural suburbs.

261:
  - at: 'the {subcontracting} of land'
    say: 'contracting out'
    chinese: 将土地发包给
    why:
      zh: 中文是集体发包，不是转包。
      en: The Chinese means the collective’s own grant of a contract, not a subcontract.

268:
  - at: 'select business managers{},'
    say: 'among other rights'
    chinese: 选择经营管理者等权利
    why: *open

282:
  - at: 'or other managers{}'
    say: 'or the like'
    chinese: 其他管理人等
    why: *open

286:
  - at: 'has the {right} to request'
    say: 'right, in accordance with laws, regulations, and the stipulations on management,'
    chinese: 有权依照法律、法规以及管理规约
    why:
      zh: 译本漏译行使该权利的依据。
      en: The translation omits the basis on which the right is exercised.

331:
  - at: 'and grassland{} contracted'
    say: 'and the like'
    chinese: 耕地、林地、草地等
    why: *open

336:
  - at: 'appropriate adjustments{}'
    say: 'to the contracted cultivated land and grassland'
    chinese: 适当调整承包的耕地和草地
    why:
      zh: 中文只允许调整耕地和草地。
      en: The Chinese allows adjustment of cultivated land and grassland only.

347:
  - at: 'transfer or gratuitous grant{}.'
    say: 'or the like'
    chinese: 出让或者划拨等方式
    why: *open

381:
  - at: 'a right to {contractual management} of land'
    say: 'management'
    chinese: 土地经营权
    why:
      zh: 土地经营权与土地承包经营权是两种权利。
      en: The right to management of land is a different right from the right to contractual management.

390:
  - at: 'or is expropriated{} during'
    say: 'or the like'
    chinese: 被征收等
    why: *open
  - at: 'or indemnity{} received'
    say: 'or the like'
    chinese: 保险金、赔偿金或者补偿金等
    why: *open
  - at: 'or is expropriated{} prior'
    say: 'or the like'
    chinese: 被征收等
    why: *open
  - at: 'or indemnity{} may also'
    say: 'or the like'
    chinese: 该保险金、赔偿金或者补偿金等
    why: *open

402:
  - at: 'the first paragraph of{} this Code'
    say: 'Article 395 of'
    chinese: 第三百九十五条第一款第一项至第三项规定的财产或者第五项
    why:
      zh: 第五项同属第三百九十五条第一款。
      en: Subparagraph (5) is also in the first paragraph of Article 395.

409:
  - at: 'right to the mortgage {and} his priority'
    say: 'or'
    chinese: 放弃该抵押权、抵押权顺位或者变更抵押权
    why: &either
      zh: 具备其一即可，译本误作“和”。
      en: Either one is enough; both are not required.

410:
  - at: 'court to {rescind} the agreement'
    say: 'revoke'
    chinese: 撤销该协议
    why:
      zh: 译本他处以 rescind 译“解除”，与撤销是不同的制度。
      en: Elsewhere the translation keeps rescind for 解除, which differs from revocation.

432:
  - at: 'or request {the pledgee to discharge the obligation before it is due and return the pledged property}'
    say: 'to discharge the obligation before it is due and have the pledged property returned'
    chinese: 或者请求提前清偿债务并返还质押财产
    why:
      zh: 质权人是债权人，清偿债务的不是质权人。
      en: The pledgee is the creditor, and is not the one who discharges the obligation.

442:
  - at: 'apply the {purchase price}'
    say: 'money received'
    chinese: 兑现的价款
    why:
      zh: 中文指兑现所得的款项，与买卖无关。
      en: The Chinese means the money obtained by cashing the instrument; there is no purchase.

453:
  - at: 'perishable {so that it is hard to keep it for long}'
    say: 'or otherwise hard to keep'
    chinese: 鲜活易腐等不易保管的动产
    why: *open

458:
  - at: 'a contractual relationship{},'
    say: 'or the like'
    chinese: 基于合同关系等
    why: *open

461:
  - at: 'or indemnity{} he has'
    say: 'or the like'
    chinese: 保险金、赔偿金或者补偿金等
    why: *open

464:
  - at: 'An agreement {on establishing} a marriage'
    say: 'concerning'
    chinese: 婚姻、收养、监护等有关身份关系的协议
    why:
      zh: 中文不限于设立身份关系的协议。
      en: The Chinese is not limited to agreements that establish the relationship.

481:
  - at: 'shall be made {promptly}'
    say: 'immediately'
    chinese: 即时作出承诺
    why:
      zh: 中文是即时，而非及时。
      en: The Chinese requires acceptance on the spot, not merely in good time.

502:
  - at: 'is to affect {the validity of the contract},'
    say: 'the contract’s taking effect'
    chinese: 影响合同生效
    why:
      zh: 合同未生效不同于合同无效。
      en: A contract that has not yet taken effect is not an invalid one.
  - at: 'approval or other procedures, {such provisions shall be followed}'
    say: 'the preceding paragraph shall apply'
    chinese: 适用前款规定
    why:
      zh: 中文指向前款，而非其他法律、行政法规。
      en: The Chinese refers to the preceding paragraph, not to the other laws.

511:
  - at: 'provided that {he shall give the debtor}'
    say: 'the other party shall be given'
    chinese: 应当给对方必要的准备时间
    why:
      zh: 债务人和债权人都须给对方准备时间。
      en: The debtor as well as the creditor must give the other time to prepare.

513:
  - at: 'Where a {delayed delivery} of'
    say: 'delay in taking delivery'
    chinese: 逾期提取标的物
    why:
      zh: 中文指买方逾期提取，而非卖方逾期交付。
      en: The Chinese means the buyer’s delay in collecting, not the seller’s delay in delivering.

519:
  - at: 'provided that the {other creditors’} interests'
    say: 'creditor’s'
    chinese: 不得损害债权人的利益
    why:
      zh: 中文保护的是该债权人，而非其他债权人。
      en: The Chinese protects the creditor of this obligation, not other creditors.

521:
  - at: 'accepted the performance of {obligation in excess of his own share}'
    say: 'obligation'
    chinese: 实际受领债权的连带债权人
    why:
      zh: 中文不以超过自己份额为条件。
      en: The Chinese does not require that he has received more than his share.
  - at: 'this Chapter {may} be'
    say: 'shall'
    chinese: 连带债权参照适用
    why: &must
      zh: 中文没有“可以”，并非任意适用。
      en: The Chinese does not make this optional.

525:
  - at: 'there is {an order} of performance'
    say: 'no order'
    chinese: 没有先后履行顺序
    why: &negation
      zh: 译本漏译否定词，意思相反。
      en: The translation loses the negation, and so says the opposite.

527:
  - at: 'has lost or {is losing}'
    say: 'may lose'
    chinese: 丧失或者可能丧失
    why:
      zh: 有丧失的可能即可。
      en: A possibility of losing the ability is enough.

528:
  - at: 'provides {an appropriate bond}.'
    say: 'appropriate security'
    chinese: 对方提供适当担保
    why: &security
      zh: 担保泛指各种担保方式，不限于保证金或者保函。
      en: The Chinese means security of any kind, not only a bond.
  - at: 'provide {an appropriate bond} within'
    say: 'appropriate security'
    chinese: 未提供适当担保
    why: *security

533:
  - at: 'institution to {rectify} or'
    say: 'modify'
    chinese: 变更或者解除合同
    why: &modify
      zh: 变更是改变合同内容，rectify 则是更正记载错误。
      en: The Chinese means changing the bargain, not rectifying an error in its record.
  - at: 'shall {rectify} or'
    say: 'modify'
    chinese: 根据公平原则变更或者解除合同
    why: *modify

534:
  - at: 'State’s interests {and} public'
    say: 'or'
    chinese: 危害国家利益、社会公共利益
    why: *either

536:
  - at: 'in a bankruptcy proceeding{},'
    say: 'or a like circumstance exists'
    chinese: 未及时申报破产债权等情形
    why: *open

539:
  - at: 'takes anothers’ property{} or'
    say: 'at an obviously unreasonably high price'
    chinese: 以明显不合理的高价受让他人财产或者为他人的债务提供担保
    why: &price
      zh: 高价只修饰受让财产，提供担保不附价格条件。
      en: The high price qualifies only the taking of property; providing security carries no price condition.
  - at: 'anothers’ {obligation at an obviously unreasonable high price}'
    say: 'obligation'
    chinese: 以明显不合理的高价受让他人财产或者为他人的债务提供担保
    why: *price

557:
  - at: 'under which {the parties’ agreement} is'
    say: 'the claim or obligation'
    chinese: 债权债务终止
    why:
      zh: 终止的是债权债务，而非当事人的协议。
      en: What is terminated is the claim or obligation, not the agreement.

561:
  - at: '{In} addition to performing'
    say: 'Where, in'
    chinese: 债务人在履行主债务外还应当支付利息和实现债权的有关费用
    why: &premise
      zh: 中文是适用本条的前提，并未另设支付利息和费用的义务。
      en: In the Chinese this is a condition of the rule, and creates no duty to pay interest or expenses.
  - at: 'enforcement of the {obligation. Where} the payment'
    say: 'obligation, and'
    chinese: 其给付不足以清偿全部债务的
    why: *premise

563:
  - at: 'shall be notified {within a reasonable period of time}'
    say: 'a reasonable period of time in advance'
    chinese: 在合理期限之前通知对方
    why: &advance
      zh: 中文要求提前合理期限通知，而非在合理期限内通知。
      en: The Chinese requires notice in advance, not notice within a period.

574:
  - at: 'escrow agency shall{} reject'
    say: 'at the debtor’s request'
    chinese: 根据债务人的要求
    why: &condition
      zh: 译本漏译这一要件。
      en: The translation omits this requirement.

586:
  - at: 'deposit contract {becomes effective}'
    say: 'is formed'
    chinese: 自实际交付定金时成立
    why:
      zh: 中文是成立，而非生效。
      en: The Chinese speaks of the contract’s formation, not of its taking effect.

614:
  - at: 'provided {an appropriate bond}'
    say: 'appropriate security'
    chinese: 提供适当担保
    why: *security

627:
  - at: 'conditioned upon the delivery of the subject matter{}'
    say: 'or of the document for taking delivery thereof'
    chinese: 以交付标的物或者交付提取标的物单证为条件
    why: &alternative
      zh: 译本漏译这一并列情形。
      en: The translation omits this alternative.

631:
  - at: 'rescission {shall be effective} against the principal'
    say: 'shall not be effective'
    chinese: 不及于主物
    why: *negation

634:
  - at: 'the unpaid amount{} reaches'
    say: 'that has fallen due'
    chinese: 未支付到期价款的数额
    why:
      zh: 只有到期而未付的价款才计入。
      en: Only instalments that have fallen due count towards the fifth.

638:
  - at: 'created a security interest in{} the'
    say: 'or done a like act with'
    chinese: 出卖、出租、设立担保物权等行为
    why: *open

662:
  - at: 'or has {made a warranty therefor}'
    say: 'warranted that it has no defect'
    chinese: 保证无瑕疵
    why:
      zh: 保证的内容是没有瑕疵。
      en: What the donor warrants is that there is no defect.

674:
  - at: 'is {more than one year}'
    say: 'one year or more'
    chinese: 一年以上
    why: &inclusive
      zh: “以上”包括本数，见第一千二百五十九条。
      en: '以上 includes the given figure: see Article 1259.'

680:
  - at: 'Where{} the loan is between'
    say: 'the agreement on interest is unclear and'
    chinese: 借款合同对支付利息约定不明确
    why:
      zh: 本句仍以利息约定不明确为前提，并非自然人之间的借款一律无息。
      en: 'The sentence still depends on the agreement being unclear: natural persons may agree on interest.'

683:
  - at: 'or unincorporated organization{}'
    say: 'established for such purposes'
    chinese: 以公益为目的的非营利法人、非法人组织
    why:
      zh: “以公益为目的”同时修饰非法人组织。
      en: The public-interest purpose qualifies unincorporated organizations too.

685:
  - at: 'a creditor who {accepts} it'
    say: 'receives'
    chinese: 债权人接收且未提出异议
    why:
      zh: 中文是接收，不要求表示接受。
      en: Receipt without objection is enough; no acceptance is needed.

687:
  - at: 'accepted {the debtor’s bankruptcy petition}'
    say: 'a bankruptcy case concerning the debtor'
    chinese: 已经受理债务人破产案件
    why:
      zh: 中文不限于债务人自己申请破产。
      en: The Chinese does not require that the debtor filed the petition.

696:
  - at: 'no longer bear the suretyship liability{}'
    say: 'to the transferee'
    chinese: 对受让人不再承担保证责任
    why:
      zh: 中文只免除对受让人的保证责任。
      en: The Chinese releases the surety only towards the transferee.

707:
  - at: 'a term {exceeding six months}'
    say: 'of six months or more'
    chinese: 六个月以上
    why: *inclusive

713:
  - at: 'the lessee’s {negligence}'
    say: 'fault'
    chinese: 因承租人的过错
    why: &fault
      zh: 过错包括故意和过失，译本只作过失。
      en: Fault covers intent as well as negligence.

721:
  - at: 'is {more than one year}'
    say: 'one year or more'
    chinese: 一年以上
    why: *inclusive

724:
  - at: 'A {lessor} may rescind'
    say: 'lessee'
    chinese: 承租人可以解除合同
    why:
      zh: 有权解除的是承租人，译本误作出租人。
      en: It is the lessee who may rescind; the translation names the wrong party.

739:
  - at: 'with regard to {the object received}'
    say: 'taking delivery of the object'
    chinese: 与受领标的物有关的买受人的权利
    why:
      zh: 中文只给予与受领有关的权利。
      en: The Chinese gives only the buyer’s rights that concern taking delivery.

755:
  - at: 'no longer bears{} liability'
    say: 'the corresponding'
    chinese: 不再承担相应的赔偿责任
    why: &corresponding
      zh: 译本漏译“相应的”，扩大了范围。
      en: The translation omits 相应的 (corresponding), which limits the extent.

766:
  - at: 'returned to the {debtor}'
    say: 'creditor'
    chinese: 返还给应收账款债权人
    why:
      zh: 余额返还给债权人，译本误作债务人。
      en: The balance goes to the creditor; the translation names the wrong party.

778:
  - at: 'within {the extend term}'
    say: 'that reasonable period'
    chinese: 定作人逾期不履行的
    why:
      zh: 逾期指超过催告的合理期限，而非顺延后的履行期限。
      en: The period meant is the one set in the demand, not the contractor’s extended term.

781:
  - at: 'compensation for losses{}'
    say: 'or the like'
    chinese: 赔偿损失等违约责任
    why: *open

793:
  - at: 'Where a {contract for construction project} is invalid but'
    say: 'construction contract'
    chinese: 建设工程施工合同无效
    why: &building
      zh: 本条只规定施工合同，不包括勘察、设计合同。
      en: The article covers only contracts for construction work, not those for prospecting or designing.
  - at: 'Where a {contract for construction project} is invalid and'
    say: 'construction contract'
    chinese: 建设工程施工合同无效
    why: *building

825:
  - at: 'shall {clearly} declare'
    say: 'accurately'
    chinese: 准确表明
    why:
      zh: 中文要求准确，而不只是清楚。
      en: The declaration must be accurate, not merely clear.

826:
  - at: 'approval or inspection{},'
    say: 'or like formalities'
    chinese: 审批、检验等手续
    why: *open

832:
  - at: 'by the {negligence} of'
    say: 'fault'
    chinese: 托运人、收货人的过错
    why: *fault

833:
  - at: 'Where{} the agreement on the amount'
    say: 'there is no agreement or'
    chinese: 没有约定或者约定不明确
    why: *alternative
  - at: 'at the place of {delivery}'
    say: 'destination'
    chinese: 货物到达地的市场价格
    why:
      zh: 中文以货物到达地为准。
      en: The Chinese takes the price at the goods’ destination.

836:
  - at: 'retain the{} goods'
    say: 'corresponding'
    chinese: 对相应的运输货物享有留置权
    why: *corresponding

862:
  - at: 'in respect of {a specific} patent'
    say: 'an existing specific'
    chinese: 现有特定的专利、专利申请、技术秘密
    why: &existing
      zh: 译本漏译“现有”。
      en: The Chinese is limited to technology that already exists.
  - at: 'exploit {a specific} patent'
    say: 'an existing specific'
    chinese: 现有特定的专利、技术秘密
    why: *existing

870:
  - at: 'in a {technological know-how} licensing'
    say: 'technology'
    chinese: 技术许可合同的许可人
    why: &licence
      zh: 中文指各种技术许可合同，不限于技术秘密。
      en: The Chinese covers every technology licence, not only one of know-how.

871:
  - at: 'in a {technological know-how} licensing'
    say: 'technology'
    chinese: 技术许可合同的被许可人
    why: *licence

873:
  - at: 'pay the liquidated damages{}'
    say: 'as agreed'
    chinese: 按照约定支付违约金
    why: *condition

878:
  - at: 'evaluation report{}'
    say: 'and the like'
    chinese: 分析评价报告等
    why: *open

903:
  - at: 'the other expenses{},'
    say: 'as agreed'
    chinese: 未按照约定支付
    why: *condition

914:
  - at: 'request the depositor{} to'
    say: 'or the holder of the warehouse receipt'
    chinese: 请求存货人或者仓单持有人提取
    why: *alternative

922:
  - at: 'difficult to {obtain the principal’s consent}'
    say: 'contact the principal'
    chinese: 难以和委托人取得联系
    why:
      zh: 条件是难以取得联系，而非难以取得同意。
      en: The condition is that the principal cannot be reached, not that he will not consent.

946:
  - at: 'unless otherwise agreed by the parties{}'
    say: 'as to the period of notice'
    chinese: 合同对通知期限另有约定的除外
    why: &notice
      zh: 可以另行约定的只是通知期限。
      en: The Chinese lets the contract vary only the period of notice.

947:
  - at: 'unless otherwise agreed by the parties{}'
    say: 'as to the period of notice'
    chinese: 合同对通知期限另有约定的除外
    why: *notice

963:
  - at: '{In facilitating} the conclusion'
    say: 'Where the middleman brings about'
    chinese: 中介人促成合同成立的，中介活动的费用
    why:
      zh: 本款以促成合同成立为条件；未促成的，见第九百六十四条。
      en: The paragraph applies only where a contract results; otherwise Article 964 does.

981:
  - at: 'affairs {in the best interest of}'
    say: 'in a way that benefits'
    chinese: 采取有利于受益人的方法
    why:
      zh: 中文是有利于，而非最有利于。
      en: The Chinese asks for a beneficial way, not for the best one.

986:
  - at: 'does not know {or} should not'
    say: 'and'
    chinese: 不知道且不应当知道
    why: *both

990:
  - at: 'the right to {trade name}'
    say: 'entity name'
    chinese: 名称权
    why:
      zh: 名称权不限于字号，见第一千零一十三条。
      en: This is the right of Article 1013, which is not limited to trade names.

1001:
  - at: 'personality rights {shall}, based'
    say: 'may'
    chinese: 可以根据其性质参照适用
    why:
      zh: 中文是可以，而非应当。
      en: The Chinese permits this and does not require it.

1008:
  - at: 'purposes, {methods},'
    say: 'uses'
    chinese: 试验目的、用途
    why:
      zh: 须告知的是用途，而非方法。
      en: What must be disclosed is the uses, not the methods.

1017:
  - at: 'name or entity name{} of a social'
    say: 'or the like'
    chinese: 姓名和名称的简称等
    why: *open

1020:
  - at: 'public interests {and} the lawful'
    say: 'or'
    chinese: 公共利益或者肖像权人合法权益
    why: *either

1022:
  - at: 'at any time, provided that the other party shall be notified {within a reasonable period of time}'
    say: 'a reasonable period of time in advance'
    chinese: 在合理期限之前通知对方
    why: *advance
  - at: 'just cause, provided that the other party shall be notified {within a reasonable period of time}'
    say: 'a reasonable period of time in advance'
    chinese: 在合理期限之前通知对方
    why: *advance

1024:
  - at: 'and credit{} of'
    say: 'and the like'
    chinese: 品德、声望、才能、信用等
    why: *open

1026:
  - at: 'has been {fully investigated}'
    say: 'investigated as necessary'
    chinese: 进行了必要的调查
    why:
      zh: 中文只要求必要的调查，而非充分调查。
      en: The Chinese asks for the necessary investigation, not a full one.

1032:
  - at: 'private matters{}.'
    say: 'or by like means'
    chinese: 刺探、侵扰、泄露、公开等方式
    why: *open

1048:
  - at: 'by blood {up to the third degree of kinship}'
    say: 'within three generations'
    chinese: 三代以内的旁系血亲
    why: &generations
      zh: 三代以内包括堂表兄弟姐妹；按亲等计算，他们通常是四亲等。
      en: The Chinese counts generations, which takes in first cousins, who are usually reckoned as of the fourth degree.

1063:
  - at: 'for{} injury'
    say: 'personal'
    chinese: 人身损害
    why:
      zh: 中文限于人身损害。
      en: The Chinese is limited to personal injury.

1064:
  - at: 'used for {both spouses’ daily life}'
    say: 'the spouses’ life together'
    chinese: 用于夫妻共同生活
    why:
      zh: 共同生活宽于日常生活；本款所指正是超出日常需要的债务。
      en: 'Life together is wider than daily life: this paragraph is about debts beyond daily needs.'

1076:
  - at: 'matters as {child support}'
    say: 'the raising of children'
    chinese: 子女抚养
    why: &raising
      zh: 子女抚养还包括由谁直接抚养，不只是抚养费。
      en: The Chinese covers custody too, not only payments.

1078:
  - at: 'matters as {child support}'
    say: 'the raising of children'
    chinese: 子女抚养
    why: *raising

1084:
  - at: 'their child {over the age of two}'
    say: 'aged two or above'
    chinese: 已满两周岁的子女
    why:
      zh: 已满两周岁包括两周岁。
      en: The Chinese includes a child who is two.
  - at: 'situations of both parents.{}'
    say: 'Where the child has reached the age of eight, his true will shall be respected.'
    chinese: 子女已满八周岁的，应当尊重其真实意愿。
    why:
      zh: 译本漏译本句，据中文补译。
      en: The translation omits this sentence, which is supplied from the Chinese.

1088:
  - at: 'in his work{},'
    say: 'or the like'
    chinese: 协助另一方工作等
    why: *open

1098:
  - at: 'having no {criminal record}'
    say: 'record of unlawful or criminal acts'
    chinese: 违法犯罪记录
    why:
      zh: 中文还包括不构成犯罪的违法记录。
      en: The Chinese also covers unlawful acts that are not crimes.

1099:
  - at: 'generation and {up to the third degree of kinship} may be'
    say: 'within three generations'
    chinese: 收养三代以内旁系同辈血亲的子女
    why: *generations
  - at: 'generation and {up to the third degree of kinship} may also'
    say: 'within three generations'
    chinese: 华侨收养三代以内旁系同辈血亲的子女
    why: *generations

1103:
  - at: 'and {Subparagraph (1)} of Article 1100'
    say: 'the first paragraph'
    chinese: 第一千一百条第一款
    why:
      zh: 中文引用的是第一款；该条没有分项。
      en: The Chinese cites the first paragraph; that article has no subparagraphs.

1105:
  - at: 'a minor whose{} parents'
    say: 'natural'
    chinese: 查找不到生父母
    why:
      zh: 中文指生父母。
      en: The Chinese speaks of the natural parents.
  - at: 'shall be notarized.{}'
    say: 'The civil affairs department of the people’s government at or above the county level shall conduct an adoption assessment in accordance with law.'
    ownLine: true
    chinese: 县级以上人民政府民政部门应当依法进行收养评估。
    why:
      zh: 译本漏译本款，据中文补译。
      en: The translation omits this paragraph, which is supplied from the Chinese.

1127:
  - at: 'stepchildren {who were raised up by the decedent}'
    say: 'who had a relationship of support with the decedent'
    chinese: 有扶养关系的继子女
    why: &support
      zh: 中文只说有扶养关系，未限定由谁扶养谁。
      en: The Chinese speaks of a relationship of support, and does not say who supported whom.
  - at: 'stepparents {who raised the decedent}'
    say: 'who had a relationship of support with the decedent'
    chinese: 有扶养关系的继父母
    why: *support

1135:
  - at: 'two or more witnesses{},'
    say: 'who are present'
    chinese: 在场见证
    why: &present
      zh: 译本漏译见证人须在场。
      en: The translation omits that the witnesses must be present.

1136:
  - at: 'two or more witnesses{}.'
    say: 'who are present'
    chinese: 在场见证
    why: *present

1137:
  - at: 'two or more witnesses{}.'
    say: 'who are present'
    chinese: 在场见证
    why: *present

1138:
  - at: 'two or more witnesses{}.'
    say: 'who are present'
    chinese: 在场见证
    why: *present

1142:
  - at: 'a will, {acts inconsistently with}'
    say: 'performs a civil juristic act contrary to'
    chinese: 实施与遗嘱内容相反的民事法律行为
    why:
      zh: 须是民事法律行为，而非任何行为。
      en: It takes a civil juristic act, not just any conduct.

1163:
  - at: 'Where {intestate succession, testate succession, and testamentary gift concurrently exist}'
    say: 'intestate succession exists together with testate succession or a testamentary gift'
    chinese: 既有法定继承又有遗嘱继承、遗赠的
    why:
      zh: 不要求三者同时存在。
      en: The three need not all exist.

1165:
  - at: 'rights and interests{} shall'
    say: 'and thus causes damage'
    chinese: 侵害他人民事权益造成损害的
    why: *condition

1187:
  - at: 'provide {a corresponding bond}'
    say: 'corresponding security'
    chinese: 提供相应的担保
    why: *security

1192:
  - at: 'in a {labor relationship}'
    say: 'labor services relationship'
    chinese: 劳务关系
    why:
      zh: 劳务关系不同于劳动关系。
      en: The Chinese means a relationship for services, which differs from employment.

1207:
  - at: 'failing to take{} remedial'
    say: 'effective'
    chinese: 采取有效补救措施
    why: *condition

1212:
  - at: 'vehicle shall bear the{} liability for compensation if he has'
    say: 'corresponding'
    chinese: 承担相应的赔偿责任
    why: *corresponding

1216:
  - at: 'cannot be {located}'
    say: 'identified'
    chinese: 机动车不明
    why:
      zh: 中文指不能确定肇事机动车。
      en: The Chinese means that it is not known which vehicle it was.

1219:
  - at: 'shall{} explain to the patient the medical risks'
    say: 'specifically'
    chinese: 具体说明医疗风险
    why: *condition

1220:
  - at: 'Where {consent} of a patient'
    say: 'the opinion'
    chinese: 不能取得患者或者其近亲属意见
    why:
      zh: 条件是不能取得意见，而非不能取得同意。
      en: The condition is that no opinion can be had, which is not the same as no consent.
  - at: 'a {terminally ill} patient'
    say: 'critically ill'
    chinese: 生命垂危的患者
    why: &critical
      zh: 生命垂危指有生命危险，而非身患绝症。
      en: The Chinese means a patient in danger of death, not one who is incurably ill.

1222:
  - at: '(2) the medical records{}'
    say: 'related to the dispute'
    chinese: 与纠纷有关的病历资料
    why: *condition

1223:
  - at: 'or the {manufacturer of the drug},'
    say: 'manufacturer'
    chinese: 药品上市许可持有人、生产者、血液提供机构
    why: &maker
      zh: 生产者还包括消毒产品和医疗器械的生产者。
      en: The Chinese also covers makers of disinfection products and medical instruments.
  - at: 'holder, or {manufacturer of the drug},'
    say: 'manufacturer'
    chinese: 负有责任的药品上市许可持有人、生产者
    why: *maker

1224:
  - at: 'a {terminal} patient'
    say: 'critically ill'
    chinese: 生命垂危的患者
    why: *critical

1252:
  - at: 'Where {the damage is due to the fault of} another'
    say: 'there is'
    chinese: 有其他责任人的
    why: &noFault
      zh: 中文不以过错为条件。
      en: The Chinese does not require fault.
  - at: 'another person due to {the fault of} the owner'
    say: 'a cause attributable to'
    chinese: 因所有人、管理人、使用人或者第三人的原因
    why: *noFault

1253:
  - at: 'Where {the damage is due to the fault of} another'
    say: 'there is'
    chinese: 有其他责任人的
    why: *noFault

1257:
  - at: 'a falling fruit{}'
    say: 'or the like'
    chinese: 果实坠落等
    why: *open

1258:
  - at: 'installation of underground facilities{}'
    say: 'or the like'
    chinese: 挖掘、修缮安装地下设施等
    why: *open
