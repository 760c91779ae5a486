# Everyday questions and search words for the provisions of rural-land-disputes-2020: used to rank searches, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1:
  ask: ["没分到承包地能去法院告吗", "哪些农村土地纠纷法院受理"]
  words: "没分到地 受案范围 责任田 征地款 不予受理"
  en: ["farmland dispute admissibility"]
2:
  ask: ["土地承包纠纷必须先仲裁吗", "不服土地仲裁多久内起诉"]
  words: "农村土地仲裁 30天 仲裁前置 仲裁协议 不服裁决"
  en: ["rural land arbitration"]
3:
  ask: ["承包地纠纷告村委会还是个人", "承包方是户还是个人"]
  words: "村集体 农户 诉讼主体 村民小组 原告被告"
  en: ["farmland contract parties household"]
4:
  ask: ["承包地官司家里谁出面", "户主去世谁代表农户起诉"]
  words: "户主 承包证 诉讼代表 家庭承包 推选"
  en: ["farm household representative"]
5:
  ask: ["合同写了村里可随时收地有效吗", "约定出嫁就收回土地算数吗"]
  words: "外嫁女 收地 增人增地 调地 进城落户"
  en: ["clause to take back farmland"]
6:
  ask: ["外出打工地被村里包给别人能要回吗", "撂荒的地被收走怎么办"]
  words: "抛荒 收地 要回承包地 另包他人 责任田"
  en: ["abandoned farmland reallocated"]
7:
  ask: ["承包合同不到三十年能要求延长吗", "承包证上的期限太短怎么办"]
  words: "30年 承包年限 二轮承包 延包 耕地"
  en: ["farmland term thirty years"]
8:
  ask: ["在承包地上建房村里能起诉吗", "挖土毁了耕地要赔吗"]
  words: "占耕地建房 取土 非农化 复耕 毁地"
  en: ["building on farmland damage"]
9:
  ask: ["承包地被收回已收的租金归谁", "地租出去后被收回租金交给谁"]
  words: "流转费 地租 转包费 剩余租期 收地"
  en: ["farmland rent after recovery"]
10:
  ask: ["口头说不种了算自愿交回承包地吗", "没写书面申请算退地吗"]
  words: "退地 放弃承包 书面通知 提前半年 弃耕"
  en: ["voluntary surrender of farmland"]
11:
  ask: ["本村人租地有优先权吗", "地租给外村人多久内能主张优先"]
  words: "本村村民 优先承租 外村人 两个月 土地流转"
  en: ["villager priority land lease"]
12:
  ask: ["村里强迫我流转土地怎么办", "村委会不让我把地租出去合法吗"]
  words: "强制流转 逼签 阻挠 土地出租 村干部"
  en: ["forced farmland transfer"]
13:
  ask: ["没经村里同意转让承包地有效吗", "村委会拖着不同意转让怎么办"]
  words: "私下卖地 村委会同意 土地转让 责任田 转让无效"
  en: ["farmland assignment village consent"]
14:
  ask: ["土地出租没到村里备案有效吗", "流转合同必须备案吗"]
  words: "土地流转 未备案 转包 租地合同 入股"
  en: ["farmland lease not filed"]
15:
  ask: ["当年白给别人种的地现在能要租金吗", "倒贴钱流转的土地能改合同吗"]
  words: "零租金 倒贴 代耕 情势变更 取消农业税"
  en: ["rent-free farmland hardship"]
16:
  ask: ["没约定期限的租地能随时收回吗", "收回土地要补偿改良投入吗"]
  words: "不定期租赁 口头租地 代耕 收完庄稼 土壤改良"
  en: ["farmland lease no fixed term"]
17:
  ask: ["村里扣了我的土地租金怎么办", "村委会能拿流转款抵我的欠款吗"]
  words: "克扣 流转费 截留 地租 抵账"
  en: ["village withholds land rent"]
18:
  ask: ["承包荒山本村人优先吗", "已包给外人还能主张优先承包吗"]
  words: "四荒地 荒山 鱼塘 本村村民 民主议定"
  en: ["wasteland contract villager priority"]
19:
  ask: ["村里把一块地包给两家归谁", "抢先种上就算取得土地吗"]
  words: "一地二包 重复发包 登记优先 抢种 四荒地"
  en: ["double contracting of land"]
20:
  ask: ["征地青苗费给承包户还是租地的人", "村里不给地上物补偿怎么办"]
  words: "青苗费 大棚 果树补偿 征地 实际种植人"
  en: ["land requisition crop compensation"]
21:
  ask: ["安置补助费应该给个人吗", "不要统一安置能领安置费吗"]
  words: "安置费 失地农民 征地补偿 货币安置 村里截留"
  en: ["resettlement subsidy farmer"]
22:
  ask: ["外嫁女能分征地补偿款吗", "土地补偿费按什么时候的成员资格分"]
  words: "外嫁女 征地款分配 村民待遇 上门女婿 新生儿"
  en: ["land compensation married-out women membership"]
23:
  ask: ["承包地能继承吗", "父亲承包的山林子女能接着包吗"]
  words: "林地继承 山林 荒山 承包人死亡 继续承包"
  en: ["inherit forest land contract"]
24:
  ask: ["承包地纠纷法院会先调解吗", "哪些土地案件要着重调解"]
  words: "人民调解 委托调解 收地纠纷 和解 土地纠纷"
  en: ["farmland dispute mediation"]
