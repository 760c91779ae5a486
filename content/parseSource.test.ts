import { parseSource } from './parseSource';

// The texts here are invented.
function parse(paragraphs, facts = {}) {
  const source = {
    id: 'doc',
    type: 'regulation',
    title: '示例条例',
    articles: 2,
    zh: {},
    ...facts,
  };
  return parseSource(source, () => ['**示例条例**', ...paragraphs].join('\n\n'));
}

test('separates the opening, headings, labels and paragraphs', () => {
  const { toc, articles } = parse([
    '（某日',
    '通过）',
    '## 第一章　　总  则',
    '- **第一条**　　甲：',
    '  - （一）乙。',
    '## 附　则',
    '第二条丙。',
  ]);
  expect(toc.map(({ id, labelZh }) => [id, labelZh])).toEqual([
    ['doc:c1', '第一章 总则'],
    ['doc:supplementary', '附则'],
  ]);
  expect(articles).toEqual([
    { id: 'doc:s0', numberLabel: '', textZh: '（某日通过）' },
    {
      id: 'doc:1',
      tocNodeId: 'doc:c1',
      number: 1,
      numberLabel: '第一条',
      textZh: '甲：\n（一）乙。',
    },
    {
      id: 'doc:2',
      tocNodeId: 'doc:supplementary',
      number: 2,
      numberLabel: '第二条',
      textZh: '丙。',
    },
  ]);
});

test.each([
  ['a gap in the articles', ['第一条 甲。', '第三条 乙。'], 'doc: Expected article 2'],
  ['a wrong count', ['第一条 甲。'], 'Found 1 articles, but sources.json says 2'],
  ['a gap in the headings', ['一、甲', '第一条 甲。', '三、乙', '第二条 乙。'], 'out of sequence'],
  ['text under a heading', ['第一条 甲。', '一、乙', '丙。', '第二条 丁。'], 'between a heading'],
  ['an empty article', ['第一条', '第二条 乙。'], 'doc:1 has an empty'],
  ['leftover Markdown', ['第一条 甲**。', '第二条 乙。'], 'doc:1 has leftover markup'],
  ['an invisible character', ['第一条 甲\u200b。', '第二条 乙。'], 'doc:1 has leftover markup'],
  ['HTML', ['第一条 甲<br>。', '第二条 乙。'], 'Unexpected Markdown'],
  ['a list that would lose its numbers', ['第一条 甲：', '1. 乙。'], 'Unexpected Markdown'],
])('refuses %s', (_, paragraphs, message) => {
  expect(() => parse(paragraphs)).toThrow(message);
});

test('refuses a text under another title', () => {
  expect(() => parse([], { title: '别的条例' })).toThrow('does not open with its title');
});

test('refuses an HTML entity in a case', () => {
  const source = { id: 'case', type: 'case', title: '1号：某案', articles: 0, zh: {} };
  const json = JSON.stringify({ 全文: '1号\n某案\n基本案情\n甲&ldquo;乙。' });
  expect(() => parseSource(source, () => json)).toThrow('case:s1 has leftover markup');
});
