import { openPack, provision } from '../../../test/pack';
import { breaths, spokenForm, utterancesOf } from './spoken';

it.each([
  ['（一）工资、奖金；', '一，工资、奖金；'],
  ['依照第一千零六十二条第（二）项', '依照第一千零六十二条第二项'],
  ['损失30％的', '损失百分之三十的'],
  ['加计30—50%计算', '加计百分之三十至百分之五十计算'],
  ['法释〔2020〕17号', '法释，二零二零，十七号'],
  ['自2021年1月1日起', '自二零二一年一月一日起'],
  ['面积2/3以上', '面积三分之二以上'],
  ['赔偿84648.68元', '赔偿八万四千六百四十八点六八元'],
  ['1,000,010元', '一百万零一十元'],
  ['编号0105', '编号零一零五'],
  ['《婚姻法》、《继承法》所称的“以上”', '婚姻法、继承法所称的以上'],
  ['（2020年通过）', '二零二零年通过'],
])('reads %s as a person would', (text, spoken) => {
  expect(spokenForm('zh', text)).toBe(spoken);
});

it.each([
  ['(4) a party delays;', '4, a party delays;'],
  ['under Subparagraph (2) of it', 'under Subparagraph 2 of it'],
  [
    'the debtor [or a third person] shall pay 30%.',
    'the debtor or a third person shall pay 30 percent.',
  ],
  ['the heir(s) (if any).', 'the heirs, if any.'],
])('reads "%s" as a person would', (text, spoken) => {
  expect(spokenForm('en', text)).toBe(spoken);
});

it('says the number first, and keeps where each line stands', async () => {
  const { article } = await provision('cc-2020:1062');
  for (const [lang, text, opening] of [
    ['zh', article.textZh, '第一千零六十二条。夫妻'],
    ['en', article.textEn, 'Article 1062. '],
  ]) {
    const said = utterancesOf(article, lang, false);
    expect(said[0].text.startsWith(opening)).toBe(true);
    expect(said.map(({ start, end }) => text.slice(start, end))).toEqual(text.split('\n'));
  }
});

it('says that a law, or one paragraph, is repealed', async () => {
  const { article } = await provision('labour-1-2020:32');
  const [first, second] = utterancesOf(article, 'zh', false);
  expect(first.text).toMatch(/^第三十二条。本款已废止。/);
  expect(second.text).not.toContain('废止');
  expect(utterancesOf({ ...article, notice: null }, 'zh', true)[0].text).toMatch(/条。已废止。/);
  expect(utterancesOf(article, 'en', false)).toEqual([]);
});

it('leaves no bracket to name in the library, drops no word, and cuts only into breaths', async () => {
  const rows = await (await openPack()).all('SELECT text_zh AS zh, text_en AS en FROM article');
  const words =
    /[^\u4e00-\u9fffa-z]|[零一二三四五六七八九十百千万亿点分之至某乘以每平方米号]|percent/gi;
  const faults = rows.flatMap((row) =>
    ['zh', 'en'].flatMap((lang) =>
      (row[lang]?.split('\n') ?? []).filter((line) => {
        const text = spokenForm(lang, line);
        const pieces = breaths({ lang, text });
        return (
          /[()（）〔〕【】[\]《》%％]/.test(text) ||
          text.replace(words, '') !==
            line.normalize('NFKC').replace(/m2|㎡/g, '').replace(words, '') ||
          pieces.join('') !== text ||
          pieces.some(({ length }) => length > (lang === 'zh' ? 50 : 190))
        );
      }),
    ),
  );
  expect(faults).toEqual([]);
});
