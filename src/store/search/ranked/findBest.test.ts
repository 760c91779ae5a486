import { openPack } from '../../../../test/pack';
import { findHits } from '../../law/hits';
import { openSearch } from '../engine';

const opening = openPack();
const engine = opening.then(openSearch);
const answer = async (query, view = 'auto') => (await engine).search(query, view);
const search = async (query, view) => (await answer(query, view)).byWords;
const short = ({ id }) => id.replace('cc-2020:', '');

/** The ids on the screen, from the top. */
async function firstTen(query, view) {
  const { references, byWords } = await answer(query, view);
  const cited = references.cited.flatMap(({ article, articles }) => articles ?? article ?? []);
  return [...cited, ...byWords.rows].slice(0, 10).map(short);
}

test.each([
  ['违约金过高', ['585', 'contract-2023:65']],
  ['违约金 30%', ['contract-2023:65']],
  ['合同无效', ['144', '146', '153', '154']],
  ['民间借贷利率上限', ['lending-2020:25']],
  ['LPR', ['lending-2020:25']],
  ['民间借贷25', ['lending-2020:25']],
  ['彩礼返还', ['betrothal-gifts-2024:5']],
  ['父母出资买房', ['family-2-2025:8']],
  ['交通事故赔偿', ['1208|1213']],
  ['借钱不还怎么办', ['675|676']],
  ['出轨', ['1091']],
  ['车祸', ['1208|1213']],
  ['连带担保', ['688']],
  ['guarantor', ['681']],
  ['bride price', ['betrothal-gifts-2024:\\w+']],
  ['governing law contract', ['foreign-related-law-2010:41']],
  ['rescinding leases', ['7\\d\\d']],
])('%s has %j among its first ten', async (query, wanted) => {
  const ids = await firstTen(query);
  for (const id of wanted) expect(ids).toContainEqual(expect.stringMatching(`^(?:${id})$`));
});

test.each([
  ['诉讼实效', '诉讼时效', '188'],
  ['susongshixiao', '诉讼时效', '188'],
  ['su song shi xiao', '诉讼时效', '188'],
  ['诉讼 时效 几年', '诉讼时效', '188'],
  ['民事纠纷的诉讼实效有几年', '诉讼时效', '188'],
  ['不当得力', '不当得利', '985'],
  ['善意耳得', '善意取得', '311'],
  ['juzhuquan', '居住权', '366'],
  ['morgage', 'mortgage', '394'],
  ['gaurantor', 'guarantor', '681'],
  ['tennant rights', 'tenant', '726'],
  ['divorse cooling off', 'divorce', '1077'],
  ['statute of limitaions', 'limitations', '188'],
])('%s is read as %s', async (query, word, id) => {
  expect((await search(query)).readAs).toContain(word);
  expect(await firstTen(query)).toContain(id);
});

test.each([
  '定金',
  '权利',
  'lien',
  'license',
  '买房违约',
  'can a minor make a gift',
  'stolen earrings',
  'a singer was filmed',
  'void contrac',
])('%s is not respelt', async (query) => {
  expect((await search(query)).readAs).toEqual([]);
});

test.each([
  ['contract void', 'void contract'],
  ['good-faith', 'good faith'],
  ['民法典 居住权', '居住权'],
])('%s and %s find the same articles of the Code', async (...pair) => {
  const [some, others] = await Promise.all(pair.map((query) => search(query, 'code')));
  const exact = ({ matches }) =>
    new Set(matches.filter(({ kind }) => kind === 'exact').map(({ position }) => position));
  expect(exact(some).size).toBeGreaterThan(5);
  expect(exact(some)).toEqual(exact(others));
});

test.each([
  'asdfgh qwerty',
  'xyzzy',
  '啊啊啊啊',
  '魑魅魍魉',
  '犇骉麤毳',
  '香蕉菠萝哈密瓜',
  '床前明月光疑是地上霜',
  '今天天气真好',
  '红烧肉怎么做好吃',
  'purple monkey dishwasher',
  '<b>NEAR( "x',
])('%s gives nothing', async (query) => expect((await search(query)).matches).toEqual([]));

test('with no filter each type has a few rows, the Code first, and none twice', async () => {
  const { matches } = await search('违约金');
  const types = [...new Set(matches.map(({ type }) => type))];
  expect(types.slice(0, 2)).toEqual(['code', 'interpretation']);
  expect(types).toContain('case');
  expect(new Set(matches.map(({ position }) => position)).size).toBe(matches.length);
});

test('repealed laws stay out of the results unless they are chosen or named', async () => {
  const hasRepealed = async (query, view) =>
    (await search(query, view)).matches.some(({ type }) => type === 'repealed');
  expect(await hasRepealed('违约金', 'auto')).toBe(false);
  expect(await hasRepealed('违约金', 'all')).toBe(false);
  expect(await hasRepealed('违约金', 'repealed')).toBe(true);
  expect((await firstTen('合同法 违约金'))[0]).toBe('contract-law-1999:114');
});

test('everyday wording ranks, but is never an exact match', async () => {
  const { counts, matches } = await search('小三', 'code');
  expect(counts.code).toBe(0);
  expect(matches.length).toBeGreaterThan(0);
});

test('a pasted paragraph gives the articles that it cites, and then the nearest others', async () => {
  const facts = '原告向被告出借款项，被告出具借条后逾期未还，保证人亦未承担保证责任。'.repeat(16);
  const query = `${facts}依照《中华人民共和国民法典》第六百七十五条、第六百八十八条第二款，《中华人民共和国民事诉讼法》第一百四十七条之规定，判决如下`;
  const { references, byWords } = await answer(query);
  expect(references.cited.map(({ article }) => short(article))).toEqual([
    '675',
    '688',
    'procedure-law-2023:147',
  ]);
  expect(references.isWhole).toBe(false);
  expect(byWords.rows.length).toBeGreaterThan(3);
  expect(byWords.rows.map(short)).not.toContain('675');
});

test.each([
  ['车祸', 'textZh', '交通事故'],
  ['guarantors', 'textEn', 'surety'],
])('%s marks the law’s own words, in the row and for the Reader', async (query, field, word) => {
  const { rows } = await search(query, 'code');
  const marked = (text, hits) => hits.map(({ start, end }) => text.slice(start, end));
  const row = rows.find(({ snippet }) => marked(snippet.text, snippet.hits).includes(word));
  const { ids, pattern } = await (await engine).matching(query, 'code', row.id);
  const [texts] = await (
    await opening
  ).all('SELECT text_zh AS textZh, text_en AS textEn FROM article WHERE id = ?', [row.id]);
  expect(ids).toContain(row.id);
  expect(marked(texts[field], findHits(texts[field], pattern))).toContain(word);
});

test('unfinished pinyin is told from nonsense', async () => {
  expect((await search('juzhuq')).endsInPinyin).toBe(true);
  expect((await search('xzqwrt')).endsInPinyin).toBe(false);
});
