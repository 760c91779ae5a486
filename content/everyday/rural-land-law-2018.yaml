# Everyday questions and words for the rural land contracting law: for ranking searches only, never shown.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
16:
  ask: ["承包地是个人的还是全家的", "家里每个人都有承包地的份吗"]
  words: "责任田 口粮田 户主"
17:
  ask: ["农民对承包地有哪些权利", "承包地被占有补偿吗"]
  words: "责任田 征地"
21:
  ask: ["农村土地承包多少年", "承包地到期后怎么办"]
  words: "二轮延包 30年"
27:
  ask: ["户口迁到城里承包地会被收回吗", "村里能收回我的地吗"]
  words: "农转非 村委会 责任田"
28:
  ask: ["村里能重新分地吗", "承包期内能调整土地吗"]
  words: "增人不增地 调地"
30:
  ask: ["承包地不想种了能退吗", "交回的地还能要回来吗"]
  words: "退地 弃耕"
31:
  ask: ["女儿出嫁后娘家的地还有吗", "离婚后村里能收回女方的地吗"]
  words: "外嫁女 出嫁女 改嫁"
32:
  ask: ["承包地能继承吗", "父母去世承包的林地归谁"]
  words: "责任田 山林"
36:
  ask: ["承包地能租给别人吗", "土地流转要村里同意吗"]
  words: "租地 合作社"
38:
  ask: ["村里能强迫流转土地吗", "租来的农地能改用途吗"]
  words: "强制流转 租地年限"
55:
  ask: ["承包地纠纷找谁解决", "农村土地承包纠纷能直接起诉吗"]
  words: "争地 村委会"
