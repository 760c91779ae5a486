# Everyday questions and search words for the provisions of face-recognition-2021: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["人脸信息算个人信息吗", "哪些刷脸纠纷适用人脸识别规定"]
  words: "刷脸 面部信息 敏感个人信息 生物特征 人脸数据"
  en: ["facial data biometric information"]
2:
  ask: ["商场偷偷采集人脸违法吗", "没单独同意就刷脸算侵权吗"]
  words: "无感抓拍 售楼处 摄像头 单独同意 人脸泄露"
  en: ["covert facial recognition consent"]
3:
  ask: ["采集孩子人脸责任更重吗", "人脸侵权责任要考虑什么"]
  words: "未成年人 刷脸 告知同意 必要性 责任认定"
  en: ["facial recognition minors liability factors"]
4:
  ask: ["APP不刷脸就不让用合法吗", "被迫点的同意算数吗"]
  words: "强制刷脸 捆绑授权 一揽子同意 强制索权 APP"
  en: ["forced bundled consent face scan"]
5:
  ask: ["什么情况用人脸识别不用担责", "为公共安全刷脸合法吗"]
  words: "疫情防控 安防 车站刷脸 免责 新闻报道"
  en: ["facial recognition public security exemption"]
6:
  ask: ["人脸侵权案谁举证", "商家要证明自己合法采集吗"]
  words: "举证责任倒置 刷脸 合规证明 同意记录 取证难"
  en: ["facial data burden of proof"]
7:
  ask: ["几家公司共用我的人脸数据谁赔", "技术供应商和商家要连带吗"]
  words: "共同处理 数据共享 技术供应商 连带责任 刷脸"
  en: ["multiple data processors liability"]
8:
  ask: ["人脸被盗用造成损失能索赔吗", "人脸维权的律师费谁出"]
  words: "盗刷脸 律师费 取证费 维权成本 财产损失"
  en: ["facial data loss legal costs"]
9:
  ask: ["能让法院马上叫停人脸采集吗", "人脸信息要被公开怎么紧急制止"]
  words: "禁令 紧急制止 行为保全 刷脸 停止采集"
  en: ["facial recognition injunction"]
10:
  ask: ["小区强制刷脸进门合法吗", "不录人脸能要求门禁卡吗"]
  words: "人脸门禁 门禁卡 强制刷脸 物业 小区"
  en: ["residential face scan entry alternative"]
11:
  ask: ["用户协议要永久使用我的人脸有效吗", "不可撤销的人脸授权算霸王条款吗"]
  words: "永久授权 换脸软件 用户协议 霸王条款 转授权"
  en: ["perpetual irrevocable face licence"]
12:
  ask: ["能要求商家删除我的人脸吗", "合同没写删除还能要求删吗"]
  words: "删除权 人脸数据 年卡刷脸 注销 违约"
  en: ["delete facial data erasure"]
13:
  ask: ["很多人被同一家采集人脸能一起告吗", "人脸侵权案能合并审理吗"]
  words: "集体维权 共同诉讼 群体纠纷 多人起诉 刷脸"
  en: ["consolidated facial data claims"]
14:
  ask: ["滥用人脸识别能提公益诉讼吗", "消协能替大家起诉吗"]
  words: "检察院 消协 公益诉讼 大规模采集 刷脸"
  en: ["public interest action facial recognition"]
15:
  ask: ["去世亲人的人脸被滥用怎么办", "死者人脸信息受保护吗"]
  words: "逝者 AI复活 遗像 家属维权 死者个人信息"
  en: ["deceased person’s facial data"]
