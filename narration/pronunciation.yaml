# Readings for the narration, model-written by going through every word of the Code that holds a
# character with two readings. A longer entry wins over a shorter one, and a later one over an
# earlier one of its length. Anything else is read by pinyin-pro. A syllable without a number has no tone.

# The usual reading in legal text
为: wei2
的: de
应: ying1
当: dang1
处: chu3
分: fen1
还: huan2
行: xing2
重: zhong4
给: gei3
供: gong1
将: jiang1
相: xiang1
间: jian1
只: zhi3
同: tong2
上: shang4
更: geng1
要: yao4
调: tiao2
载: zai3
量: liang4
长: chang2
得: de2
地: di4
识: shi2
似: si4
差: cha1
血: xue4
转: zhuan3
著: zhu4

# 的
标的: biao1 di4
目的: mu4 di4
项目的: xiang4 mu4 de
商标的: shang1 biao1 de
招标的: zhao1 biao1 de
投标的: tou2 biao1 de
中标的: zhong4 biao1 de
指标的: zhi3 biao1 de
账目的: zhang4 mu4 de
中标: zhong4 biao1
其中标的: qi2 zhong1 biao1 di4

# 地
限度地: xian4 du4 de

# 应, 当
相应: xiang1 ying4
适应: shi4 ying4
对应: dui4 ying4
供应: gong1 ying4
应急: ying4 ji2
应用: ying4 yong4
应诉: ying4 su4
对应日: dui4 ying4 ri4
对应当: dui4 ying1 dang1
对应收: dui4 ying1 shou1
适当: shi4 dang4
正当: zheng4 dang4
不当: bu2 dang4
恰当: qia4 dang4
典当: dian3 dang4

# 处, 分
处分: chu3 fen4
处所: chu4 suo3
住处: zhu4 chu4
界处: jie4 chu4
人处从: ren2 chu4 cong2
办事处: ban4 shi4 chu4
公证处: gong1 zheng4 chu4
部分: bu4 fen4
充分: chong1 fen4
过分: guo4 fen4
成分: cheng2 fen4
全部分: quan2 bu4 fen1

# 还
还应: hai2 ying1
还有: hai2 you3
还可: hai2 ke3
还是: hai2 shi4
还需: hai2 xu1
还要: hai2 yao4
还包括: hai2 bao1 kuo4
返还: fan3 huan2
偿还: chang2 huan2
退还: tui4 huan2
归还: gui1 huan2
交还: jiao1 huan2

# 行
行纪: hang2 ji4
行业: hang2 ye4
银行: yin2 hang2
拍卖行: pai1 mai4 hang2
拍卖行为: pai1 mai4 xing2 wei2
支行: zhi1 hang2
分行: fen1 hang2
行情: hang2 qing2
执行业务: zhi2 xing2 ye4 wu4
部分行: bu4 fen4 xing2
处分行: chu3 fen4 xing2

# 重
严重: yan2 zhong4
重新: chong2 xin1
重作: chong2 zuo4
重复: chong2 fu4
重建: chong2 jian4
重婚: chong2 hun1
重整: chong2 zheng3
重组: chong2 zu3
重审: chong2 shen3

# 给
给付: ji3 fu4
给予: ji3 yu3
供给: gong1 ji3
提供给: ti2 gong1 gei3

# 调, 载, 量, 长, 转
调查: diao4 cha2
调取: diao4 qu3
调迁: diao4 qian1
强调: qiang2 diao4
装载: zhuang1 zai4
运载: yun4 zai4
超载: chao1 zai4
载体: zai4 ti3
载客: zai4 ke4
下载: xia4 zai4
计量: ji4 liang4
测量: ce4 liang2
衡量: heng2 liang2
董事长: dong3 shi4 zhang3
理事长: li3 shi4 zhang3
会长: hui4 zhang3
院长: yuan4 zhang3
审判长: shen3 pan4 zhang3
长大: zhang3 da4
长辈: zhang3 bei4
成长: cheng2 zhang3
生长: sheng1 zhang3
增长: zeng1 zhang3
运转: yun4 zhuan3

# Others
更加: geng4 jia1
更有利: geng4 you3 li4
更为: geng4 wei2
更高: geng4 gao1
要求: yao1 qiu2
要约: yao1 yue1
间接: jian4 jie1
相貌: xiang4 mao4
真相: zhen1 xiang4
变相: bian4 xiang4
船只: chuan2 zhi1
出差: chu1 chai1
差旅: chai1 lü3
附着: fu4 zhuo2
定着: ding4 zhuo2
丧偶: sang4 ou3
丧葬: sang1 zang4
铺设: pu1 she4
强迫: qiang3 po4
尽量: jin3 liang4
畜牧: xu4 mu4
倒运: dao3 yun4
倾倒: qing1 dao4
危难: wei1 nan4
泄露: xie4 lou4
披露: pi1 lu4
遗撒: yi2 sa3
折旧: zhe2 jiu4
种植: zhong4 zhi2
耕种: geng1 zhong4
划拨: hua4 bo1
与会: yu4 hui4
参与: can1 yu4
登记簿: deng1 ji4 bu4

# 为 as "for"
为了: wei4 le
因为: yin1 wei4
为维护: wei4 wei2 hu4
为保护: wei4 bao3 hu4
为避免: wei4 bi4 mian3
为履行: wei4 lü3 xing2
为担保: wei4 dan1 bao3
为他人: wei4 ta1 ren2
为被监护: wei4 bei4 jian1 hu4
为设立: wei4 she4 li4
为公益: wei4 gong1 yi4
为适应: wei4 shi4 ying4
为自己: wei4 zi4 ji3
为保障: wei4 bao3 zhang4
为债务人向: wei4 zhai4 wu4 ren2 xiang4
为相邻: wei4 xiang1 lin2
为使用: wei4 shi3 yong4
为安全: wei4 an1 quan2
为对方: wei4 dui4 fang1
为处理: wei4 chu3 li3
为业主: wei4 ye4 zhu3
为委托人从: wei4 wei3 tuo1 ren2 cong2
为公共: wei4 gong1 gong4
为研制: wei4 yan2 zhi4
为个人学习: wei4 ge4 ren2 xue2 xi2
为实施: wei4 shi2 shi1
为依法: wei4 yi1 fa3
为展示: wei4 zhan3 shi4
为家庭日常: wei4 jia1 ting2 ri4 chang2
为争夺: wei4 zheng1 duo2
为缺乏: wei4 que1 fa2
为治疗: wei4 zhi4 liao2
不愿为他人: bu2 yuan4 wei2 ta1 ren2
