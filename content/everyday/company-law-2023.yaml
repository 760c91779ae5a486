# Everyday questions and words for the Company Law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
4:
  ask: ["公司欠债股东要还吗", "股东的有限责任是什么意思"]
  words: "老板 个人财产 分红"
  en: ["Are shareholders liable for company debts?", "limited liability"]
10:
  ask: ["谁能当公司法定代表人", "挂名法人怎么辞掉"]
  words: "变更法人 涤除登记"
  en: ["How does a legal representative resign?", "company director manager"]
11:
  ask: ["法定代表人越权签的合同有效吗", "法定代表人职务行为的后果谁承担"]
  words: "法人签字 老板"
  en: ["Is a company bound by its legal representative?", "authority ultra vires"]
15:
  ask: ["公司对外担保要股东会决议吗", "公司能给股东担保吗"]
  words: "关联担保 越权担保"
  en: ["What approval does a corporate guarantee need?", "board shareholder resolution"]
21:
  ask: ["大股东损害小股东利益怎么办", "股东滥用权利要赔吗"]
  words: "股东压迫 控股"
23:
  ask: ["什么情况下股东要对公司债务负连带责任", "一人公司欠债能找老板个人要吗"]
  words: "人格否认 财产混同 公私不分 空壳公司"
  en: ["When can the corporate veil be pierced?", "alter ego sole shareholder commingling"]
25:
  ask: ["股东会决议什么情况下无效", "董事会决议内容违法怎么办"]
  words: "决议效力 确认无效"
26:
  ask: ["开股东会没通知我决议能撤销吗", "撤销公司决议的期限多久"]
  words: "程序瑕疵 60天"
47:
  ask: ["注册资本多久要实缴", "认缴出资必须五年交齐吗"]
  words: "注册资金 新公司法"
  en: ["When must registered capital be paid in?", "five years subscribed capital contribution"]
49:
  ask: ["股东没按时出资有什么责任", "股东的出资怎么缴"]
  words: "实缴 出资不到位"
50:
  ask: ["别的股东没出资我要担责吗", "创始股东虚假出资谁负责"]
  words: "发起人 出资不实"
52:
  ask: ["股东一直不出资能取消股权吗", "股东失权是什么"]
  words: "催缴 除名"
53:
  ask: ["股东把注册资金转走怎么办", "抽逃出资有什么责任"]
  words: "过桥垫资 抽走资金"
54:
  ask: ["公司没钱还债能让股东提前出资吗", "认缴期没到股东要担责吗"]
  words: "加速到期 追加股东"
  en: ["Can creditors call in unpaid capital early?", "acceleration shareholder contribution"]
57:
  ask: ["小股东能查公司的账吗", "公司不让股东看账怎么办"]
  words: "股东知情权 查账 财务报表"
  en: ["Can a shareholder inspect the books?", "information rights accounts"]
66:
  ask: ["股东会决议要多少表决权通过", "改章程增资要多少股东同意"]
  words: "三分之二 67% 控股"
84:
  ask: ["转让股权要其他股东同意吗", "股东的优先购买权怎么行使"]
  words: "卖股份 转股 退股"
  en: ["How are shares in a limited company transferred?", "equity transfer right of first refusal pre-emption"]
88:
  ask: ["没实缴就转让股权还要担责吗", "买了未出资的股权谁补缴"]
  words: "原股东 前股东 接盘"
89:
  ask: ["公司多年不分红能退股吗", "股东什么时候能要求公司回购"]
  words: "异议股东 退出"
  en: ["Can a minority shareholder demand a buy-out?", "appraisal rights exit"]
90:
  ask: ["股东去世股权能继承吗", "子女能继承父亲的股东身份吗"]
  words: "股份 遗产"
180:
  ask: ["董事高管对公司有什么义务", "实际控制人也有忠实义务吗"]
  words: "董监高 影子董事"
  en: ["What duties do directors owe?", "fiduciary duty loyalty care"]
188:
  ask: ["高管给公司造成损失要赔吗", "董事违反章程有什么责任"]
  words: "董监高 总经理"
189:
  ask: ["高管损害公司利益股东能起诉吗", "什么是股东代表诉讼"]
  words: "派生诉讼 小股东"
  en: ["Can a shareholder sue on the company’s behalf?", "derivative action"]
191:
  ask: ["董事履职损害他人要个人赔吗", "高管对第三人有责任吗"]
  words: "董监高 个人责任"
210:
  ask: ["公司利润怎么分红", "分红按实缴还是认缴比例"]
  words: "股息 盈余分配"
  en: ["How are company profits distributed?", "dividends statutory reserve"]
224:
  ask: ["公司减资要通知债权人吗", "减少注册资本要什么程序"]
  words: "减资公告 注册资金"
231:
  ask: ["股东闹僵能起诉解散公司吗", "持股多少能要求解散公司"]
  words: "公司僵局 司法解散 散伙"
  en: ["Can a court dissolve a deadlocked company?", "winding up deadlock"]
232:
  ask: ["公司解散后谁负责清算", "被吊销后不清算有什么责任"]
  words: "关门 怠于清算"
240:
  ask: ["公司简易注销怎么办", "公司注销后欠的债找谁"]
  words: "虚假承诺 逃债"
