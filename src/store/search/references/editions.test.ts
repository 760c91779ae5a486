import { PACK_FILE } from '../../../../content/paths';
import { nodeHost } from '../../db/host.node';
import { openSearch } from '../engine';

const engine = nodeHost(PACK_FILE).openPack().then(openSearch);

async function outcomes(query) {
  const { cited } = (await (await engine).search(query, 'auto')).references;
  return cited.map(({ kind, article, law }) => article?.id ?? (kind === 'not-held' ? law : kind));
}

test.each([
  '公司法第16条（2018年修正）',
  '公司法第16条（2018）',
  '公司法第16条（旧）',
  '公司法（旧）第16条',
  '公司法2018第16条',
  '公司法2018年修正第16条',
  'Article 16 of the Company Law (2018 Revision)',
  'Article 16 of the Company Law of 2018',
  'Article 16 of the Company Law, as amended in 2018',
  'Article 16 of the 2005 Company Law',
  'Article 16 of the old Company Law',
  'Art. 16 Company Law 2018',
  'Company Law 2018, Article 16',
  '公司法第16条 2018',
  '公司法第16条 2018版',
  '公司法第16条第2款，2018年修正',
  '公司法第16条 2018版 担保',
  '公司法第16条 旧法',
  '公司法第16条（修订前）',
  '公司法（旧版）第16条',
  '旧版公司法第16条',
  '18版公司法第16条',
  '民法典第577条 草案',
  'Company Law art. 16 2018',
  'Company Law art. 16, 2018 version',
  'Company Law (old version) art. 16',
  'Article 16 Company Law old version',
  'Article 16 of the old version of the Company Law',
  'Article 16 of the previous Company Law',
  'Article 16 of the Company Law before the 2023 revision',
  'pre-2024 Company Law art. 16',
  '公司法第16条 2018年修订版',
  '公司法第16条（2018修正版）',
  '公司法2018修正版第16条',
  '民诉法2017版119条',
  '民事诉讼法第119条 修法前',
  '以前的公司法第16条',
  '公司法原第16条',
  '公司法第16条（现第15条）',
  '公司法第16条 历史版本',
  '公司法第16条 征求意见稿',
  '公司法修订草案第16条',
  'former Article 16 of the Company Law',
  'Article 16 of the repealed Company Law',
  'Article 16 Company Law (pre-2024)',
  'Article 16 Company Law as of 2019',
  '公司法第16条 已失效',
  '公司法（已废止）第16条',
  '公司法第16条 二〇一八年修正',
  '二零一八年公司法第16条',
  'Article 16 Company Law (repealed)',
  // It was amended in August and in December, and its articles moved.
  '2020年8月民间借贷规定第26条',
  '民间借贷规定（2020修正）第26条',
])('%s is of another edition, wherever that is said', async (query) => {
  expect(await outcomes(query)).toEqual(['other-edition']);
});

test.each([
  ['公司法第15条（2023年修订）', 'company-law-2023:15'],
  ['公司法2023第15条', 'company-law-2023:15'],
  ['现行公司法第15条', 'company-law-2023:15'],
  ['根据现行《公司法》第15条', 'company-law-2023:15'],
  ['Art. 15 Company Law 2023', 'company-law-2023:15'],
  ['Article 15 of the current Company Law', 'company-law-2023:15'],
  ['新民诉法第67条', 'procedure-law-2023:67'],
  ['民间借贷规定（2020第二次修正）第25条', 'lending-2020:25'],
  ['2020年12月民间借贷规定第25条', 'lending-2020:25'],
  ['Article 577 of the Civil Code of 2020', 'cc-2020:577'],
  ['民法典第577条（2023）京01民终1号', 'cc-2020:577'],
  ['Article 52 of the former Contract Law', 'contract-law-1999:52'],
  ['合同法第52条（旧）', 'contract-law-1999:52'],
  ['合同法第52条 旧法', 'contract-law-1999:52'],
  ['Contract Law art. 52 old version', 'contract-law-1999:52'],
  ['公司法第15条 2023版', 'company-law-2023:15'],
  ['23版公司法第15条', 'company-law-2023:15'],
  ['公司法第15条（原第16条）', 'company-law-2023:15'],
  ['Article 577 of the Civil Code in 2024', 'cc-2020:577'],
  ['Article 52 of the repealed Contract Law', 'contract-law-1999:52'],
  ['Was there a prior breach under the Civil Code, art. 577', 'cc-2020:577'],
  ['合同法第52条 已废止', 'contract-law-1999:52'],
  ['公司法第15条 二〇二三年修订', 'company-law-2023:15'],
  ['公司法第15条 2025', 'company-law-2023:15'],
  ['民法典第1064条 2019年借的钱', 'cc-2020:1064'],
  ['民法典第577条，2018年，张某违约', 'cc-2020:577'],
  ['Article 17 Civil Code 18 years old', 'cc-2020:17'],
])('%s is of the edition that we hold', async (query, id) => {
  expect(await outcomes(query)).toEqual([id]);
});

test.each([
  ['劳动法第39条', '劳动法'],
  ['民通意见第68条', '民通意见'],
  ['新疆物业管理条例第5条', '新疆物业管理条例'],
  ['Article 5 of the New York Civil Code', 'New York Civil Code'],
])('%s only resembles a text that we hold', async (query, law) => {
  expect(await outcomes(query)).toEqual([law]);
});

test.each([
  ['民法典第1,062条', [1062]],
  ['民法典第1062-64条', [1062, 1063, 1064]],
  ['民法典第五百七十七、八条', [577, 578]],
  ['民法典第五、八条', [5, 8]],
  ['Arts. 577-79', [577, 578, 579]],
  ['Article 577 et seq.', [577]],
])('%s is read with its number whole', async (query, numbers) => {
  expect(await outcomes(query)).toEqual(numbers.map((number) => `cc-2020:${number}`));
});
