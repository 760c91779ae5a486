# The knowledge point “Liability for torts online”.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
title: { zh: "网络侵权责任", en: "Liability for torts online" }
rule:
  - zh: "网络用户、网络服务提供者利用网络侵害他人民事权益的，应当担责，法律另有规定的除外。"
    en: "Network users and service providers are liable for infringing others’ rights through a network, unless the law provides otherwise."
    cites: [cc-2020:1194]
elements:
  - zh: "权利人可以通知服务提供者删除、屏蔽、断开链接，通知应当包括侵权的初步证据和真实身份信息。"
    en: "A right holder may notify the provider to delete, block or disconnect, giving preliminary evidence and their real identity."
    cites: [cc-2020:1195(1)]
  - zh: "服务提供者应当及时转送通知，并根据初步证据和服务类型采取必要措施。"
    en: "The provider must promptly forward the notice and take the measures necessary for the evidence and type of service."
    cites: [cc-2020:1195(2)]
effect:
  - zh: "未及时采取必要措施的，对损害的扩大部分与用户承担连带责任。"
    en: "If it does not do so in time, it is jointly and severally liable with the user for the aggravated damage."
    cites: [cc-2020:1195(2)]
  - zh: "知道或者应当知道用户侵权而未采取必要措施的，与用户承担连带责任。"
    en: "A provider that knows or should know of the infringement and takes no necessary measures is jointly and severally liable with the user."
    cites: [cc-2020:1197]
  - zh: "侵害人身权益的损失和获利均难以确定的，法院可以在五十万元以下确定赔偿额。"
    en: "If loss and gain from infringing personal rights are both hard to determine, the court may award up to 500,000 yuan."
    cites: [online-personality-2020:12(2)]
exceptions:
  - zh: "用户可以提交不侵权声明；声明转送到达后合理期限内未收到权利人已投诉或者起诉通知的，应当及时终止措施。"
    en: "The user may declare non-infringement, and the measures must end if the provider is not told of a complaint or suit within a reasonable time after the declaration reaches the right holder."
    cites: [cc-2020:1196]
  - zh: "错误通知造成用户或者服务提供者损害的，权利人应当担责，法律另有规定的除外。"
    en: "A right holder is liable for damage to user or provider from a wrong notice, unless the law provides otherwise."
    cites: [cc-2020:1195(3)]
