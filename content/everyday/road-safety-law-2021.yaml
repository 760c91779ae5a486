# Everyday questions and words for the road traffic safety law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
70:
  ask: ["发生交通事故后该怎么做", "小剐蹭可以私了吗"]
  words: "车祸 追尾 挪车 报警"
  en: ["What must I do after a car accident?", "crash scene stop report police"]
72:
  ask: ["出事故后交警能扣车吗", "交警到事故现场怎么处理"]
  words: "暂扣 取证 车祸"
73:
  ask: ["交通事故责任由谁认定", "事故认定书有什么用"]
  words: "定责 全责 主责 交警"
  en: ["Who decides fault in a traffic accident?", "police accident report"]
74:
  ask: ["交通事故赔偿谈不拢怎么办", "必须先经交警调解才能起诉吗"]
  words: "车祸 对方不赔"
75:
  ask: ["车祸抢救费谁先垫付", "没交钱医院能不抢救车祸伤者吗"]
  words: "医药费 救助基金"
76:
  ask: ["交通事故赔偿责任怎么分", "撞了行人司机没责任也要赔吗", "汽车和电动车相撞怎么赔"]
  words: "车祸 交强险 无责赔偿 10% 碰瓷 闯红灯"
  en: ["Who pays after a road accident?", "car hits pedestrian cyclist driver liability"]
77:
  ask: ["小区里撞车交警管吗", "停车场事故怎么处理"]
  words: "路外事故 厂区 车库"
91:
  ask: ["酒驾怎么处罚", "醉驾会吊销驾照吗"]
  words: "喝酒开车 酒后驾驶"
  en: ["What is the penalty for drink-driving?", "drunk driving DUI licence"]
101:
  ask: ["肇事逃逸有什么后果", "撞人后跑了会终身禁驾吗"]
  words: "交通肇事 吊销驾照"
  en: ["What happens after a hit-and-run?", "lifetime driving ban"]
