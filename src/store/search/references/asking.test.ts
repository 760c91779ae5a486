import { openPack } from '../../../../test/pack';
import { openSearch } from '../engine';

const engine = openPack().then(openSearch);
const referencesIn = async (query) => (await (await engine).search(query, 'auto')).references;

test.each([
  ['第577条是什么意思', ['cc-2020:577']],
  ['请问第577条规定了什么？', ['cc-2020:577']],
  ['什么是第577条', ['cc-2020:577']],
  ['查第577条', ['cc-2020:577']],
  ['1062条解读', ['cc-2020:1062']],
  ['第577条 英文版', ['cc-2020:577']],
  ['民法典577是什么意思', ['cc-2020:577']],
  ['民法典第1062条有哪些司法解释', ['cc-2020:1062']],
  ['第577条和第578条的内容', ['cc-2020:577', 'cc-2020:578']],
  ['第1062条和第1063条有什么区别', ['cc-2020:1062', 'cc-2020:1063']],
  ['difference between articles 1062 and 1063', ['cc-2020:1062', 'cc-2020:1063']],
  ['article 1062 vs 1063', ['cc-2020:1062', 'cc-2020:1063']],
  ['合同法52条对应民法典哪一条', ['contract-law-1999:52']],
  ['担保制度解释第17条怎么理解', ['security-2020:17']],
  ['指导案例175号是什么', ['guiding-175:s0']],
  ['What does Art. 1062 mean?', ['cc-2020:1062']],
  ['what does article 577 of the civil code say', ['cc-2020:577']],
  ['show me the text of article 577', ['cc-2020:577']],
  ['Article 577 of the Civil Code (English)', ['cc-2020:577']],
  ['Article 577 in English', ['cc-2020:577']],
  ['Article 577 (English translation)', ['cc-2020:577']],
  ['第52条 合同法', ['contract-law-1999:52']],
  ['第25条（民间借贷规定）', ['lending-2020:25']],
])('%s asks for %j and nothing else', async (query, ids) => {
  const { cited, isWhole } = await referencesIn(query);
  expect(cited.map(({ article }) => article?.id)).toEqual(ids);
  expect(isWhole).toBe(true);
});

test.each([
  '什么是996',
  'what is 30 days',
  '违约金30的规定',
  '第5条怎么写',
  '合同第5条是什么意思',
  'what does article 5 of my lease mean',
  '第20条 刑法',
])('%s asks for no article of ours', async (query) => {
  expect((await referencesIn(query)).cited).toEqual([]);
});

test('a name that starts like a request keeps its start', async () => {
  const { cited } = await referencesIn('查封规定第5条');
  expect(cited).toMatchObject([{ kind: 'not-held', law: '查封规定' }]);
});
