import { provision } from '../../../test/pack';
import { quotation, referenceLine, textIn } from './quotation';
import { splitLines } from './structure';

const CODE = '《中华人民共和国民法典》';
const LABOUR = '《最高人民法院关于审理劳动争议案件适用法律问题的解释（一）》';
const english = (provision) =>
  `Civil Code of the People's Republic of China, ${provision} (translation for reference only)`;

// `lines` are the first and last line that the copied words touch.
test.each([
  ['cc-2020:1062', 'zh', undefined, `${CODE}第一千零六十二条`],
  ['cc-2020:563', 'zh', [4, 4], `${CODE}第五百六十三条第一款第四项`],
  ['cc-2020:1063', 'zh', [3, 3], `${CODE}第一千零六十三条第三项`],
  ['cc-2020:563', 'zh', [2, 3], `${CODE}第五百六十三条第一款`],
  ['cc-2020:563', 'zh', [0, 1], `${CODE}第五百六十三条第一款`],
  ['cc-2020:563', 'zh', [6, 6], `${CODE}第五百六十三条第二款`],
  ['cc-2020:563', 'zh', [5, 6], `${CODE}第五百六十三条`],
  ['cc-2020:1063', 'zh', [1, 2], `${CODE}第一千零六十三条`],
  ['cc-2020:10', 'zh', [0, 0], `${CODE}第十条`],
  [
    'security-2020:17',
    'zh',
    undefined,
    '《最高人民法院关于适用〈中华人民共和国民法典〉有关担保制度的解释》第十七条',
  ],
  [
    'lending-2020:25',
    'zh',
    undefined,
    '《最高人民法院关于审理民间借贷案件适用法律若干问题的规定》（2020年第二次修正）第二十五条',
  ],
  ['contract-law-1999:52', 'zh', [5, 5], '《中华人民共和国合同法》（已废止）第五十二条第五项'],
  ['marriage-law-2001:1', 'zh', undefined, '《中华人民共和国婚姻法》（2001年修正，已废止）第一条'],
  ['labour-1-2020:32', 'zh', undefined, `${LABOUR}（本条第一款已废止）第三十二条`],
  ['labour-1-2020:32', 'zh', [0, 0], `${LABOUR}（本条第一款已废止）第三十二条第一款`],
  ['labour-1-2020:32', 'zh', [1, 1], `${LABOUR}第三十二条第二款`],
  ['minutes-2019:48', 'zh', [2, 2], '《全国法院民商事审判工作会议纪要》第四十八条第一款第二项'],
  ['guiding-175:s2', 'zh', [1, 1], '指导性案例175号，裁判要点'],
  ['guiding-175:s0', 'zh', undefined, '指导性案例175号'],
  [
    'limitation-2020:s0',
    'zh',
    [1, 1],
    '《最高人民法院关于审理民事案件适用诉讼时效制度若干问题的规定》（2020年修正）',
  ],
  ['cc-2020:563', 'en', [4, 4], english('art. 563(1)(4)')],
  ['cc-2020:1063', 'en', [3, 3], english('art. 1063, item (3)')],
  ['cc-2020:1105', 'en', [3, 3], english('art. 1105(4)')],
  [
    'cc-2020:s0',
    'en',
    undefined,
    "Civil Code of the People's Republic of China (translation for reference only)",
  ],
])('cites %s in %s, lines %j, as %s', async (id, lang, lines, expected) => {
  const { source, article } = await provision(id);
  const all = splitLines(textIn(lang, article));
  const span = lines && { start: all[lines[0]].start + 1, end: all[lines[1]].end - 1 };
  expect(referenceLine(source, article, lang, span)).toBe(expected);
});

test('the line break before an item does not widen the reference', async () => {
  const { source, article } = await provision('cc-2020:563');
  const { start, end } = splitLines(article.textZh)[4];
  expect(referenceLine(source, article, 'zh', { start: start - 1, end: end + 1 })).toMatch(
    /第四项$/,
  );
});

describe('a copy of corrected English', () => {
  const OURS = /\nWords in square brackets are an unofficial, model-written correction[^\n]*$/;
  const copy = async (number, words?) => {
    const { source, article } = await provision(`cc-2020:${number}`);
    const start = article.textEn.indexOf(words);
    return quotation(source, article, 'en', words && { start, end: start + words.length });
  };

  test.each([525, 1084, 1105])('names the correction in %i as ours, once', async (number) => {
    expect(await copy(number)).toMatch(new RegExp(`\\[.*only\\)${OURS.source}`, 's'));
  });

  test('is the words and their citation alone where they hold none', async () => {
    const { source, article } = await provision('cc-2020:563');
    const item = article.textEn.split('\n')[4];
    expect(await copy(563, item)).toBe(`${item}\n${english('art. 563(1)(4)')}`);
    expect(await copy(525, 'and there is ')).not.toMatch(OURS);
    expect(await copy(525, ' of performance of')).not.toMatch(OURS);
    expect(quotation(source, article, 'zh')).not.toMatch(OURS);
  });

  test.each([
    ['there is [no', 'there is [no order]'],
    ['order] of performance', '[no order] of performance'],
    ['no ord', '[no order]'],
  ])('of “%s” takes in the whole correction', async (words, copied) => {
    const text = await copy(525, words);
    expect(text.split('\n')[0]).toBe(copied);
    expect(text).toMatch(OURS);
  });

  test('cites a supplied paragraph by its number', async () => {
    expect(await copy(1105, 'adoption assessment')).toContain(english('art. 1105(5)'));
  });
});

test('words copied from a knowledge point say that a model wrote them', async () => {
  const { source, article } = await provision('kp-apparent-agency:s1');
  expect(quotation(source, article, 'zh')).toContain('模型撰写');
  expect(quotation(source, article, 'en')).toContain('written by a model');
});
