# The knowledge point “Ownership of a building’s units”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "业主的建筑物区分所有权", en: "Ownership of a building’s units" }
rule:
  - zh: "业主对专有部分享有所有权，对共有部分享有共有和共同管理的权利。"
    en: "A unit owner owns the exclusive unit, and co-owns and jointly manages the common space."
    cites: [cc-2020:271]
elements:
  - zh: "建筑物的基础、承重结构、外墙、屋顶、通道、楼梯、大堂等属于共有部分。"
    en: "Common space includes foundations, load-bearing structures, outer walls, roofs, passages, stairs and lobbies."
    cites: [condominium-2020:3(1)(1)]
  - zh: "共同决定须有专有面积和人数均占三分之二以上的业主参与表决；一般事项经参与者双过半同意，筹集维修资金、改建重建、改变共有部分用途或用于经营须双四分之三以上同意。"
    en: "Joint decisions need a quorum of at least two thirds by both area and number, and a majority of those voting on both counts; raising maintenance funds, rebuilding, and changing the use of common space or using it for business need at least three quarters of those voting on both counts."
    cites: [cc-2020:278]
effect:
  - zh: "规划车位、车库的归属依约定；占用业主共有道路或者场地的车位属于业主共有。"
    en: "Planned parking spaces and garages belong as agreed; spaces on co-owned roads or ground are co-owned."
    cites: [cc-2020:275]
  - zh: "利用共有部分产生的收入，扣除合理成本后属于业主共有。"
    en: "Income from common space, less reasonable costs, is co-owned by the unit owners."
    cites: [cc-2020:282]
  - zh: "业主大会或者业委会的决定约束业主；受侵害的业主可以在知道或者应当知道决定作出之日起一年内请求撤销。"
    en: "Decisions of the assembly or committee bind owners; one whose rights are infringed may seek revocation within a year of when they knew or should have known of the decision."
    cites: [cc-2020:280, condominium-2020:12]
exceptions:
  - zh: "住宅改为经营性用房，须经有利害关系的业主一致同意，包括本栋的其他业主。"
    en: "Turning a dwelling to business use needs the unanimous consent of interested owners, who include all others in the building."
    cites: [cc-2020:279, condominium-2020:11]
  - zh: "业主不得以放弃权利为由不履行对共有部分的义务。"
    en: "An owner cannot escape duties for the common space by waiving rights in it."
    cites: [cc-2020:273(1)]
