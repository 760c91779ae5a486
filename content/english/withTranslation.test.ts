import { parseStatute } from '../chinese/parseStatute';
import { parseTranslation } from './parseTranslation';
import { withTranslation } from './withTranslation';

// The texts here are invented.
const chinese = {
  document: { id: 'doc' },
  ...parseStatute('doc', ['第一章 甲', '第一条 乙：', '（一）丙。', '第二条 丁。', '戊。']),
};
const ENGLISH = `**Title**

## **Chapter I** First

- **Article 1**

A wrapped
line with a false

break :

  - (1) an item.
- **Article 2**

See
- **Article 1** above.

Last.`;

function translate(markdown, { corrections = {}, articles = {} } = {}) {
  const translation = parseTranslation(markdown, { markdown: [], articles });
  return withTranslation(chinese, translation, corrections);
}

test('joins wrapped lines and false breaks, and tells a citation from a marker', () => {
  const { document, toc, articles } = translate(ENGLISH);
  expect([document.titleEn, toc[0].labelEn]).toEqual(['Title', 'Chapter I First']);
  expect(articles.map(({ labelEn, textEn }) => [labelEn, textEn])).toEqual([
    ['Article 1', 'A wrapped line with a false break:\n(1) an item.'],
    ['Article 2', 'See Article 1 above.\nLast.'],
  ]);
});

test.each([
  ['a missing paragraph', 'Last.', '', 'doc:2 are ¶ ¶ in Chinese but ¶ in English'],
  ['an item of another number', '(1)', '(2)', 'doc:1 are ¶ 1 in Chinese but ¶ 2 in English'],
  ['a missing article', 'Article 2', 'Article 3', '2 articles in Chinese but 1 in English'],
  ['a heading of another kind', 'Chapter I', 'Section 1', '第一章 甲 does not stand where'],
  ['an extra heading', 'Last.', 'Last.\n## Chapter II', '1 divisions in Chinese but 2'],
  ['a title that runs on', 'First', 'First\n\nPart', 'between a heading and article 1'],
])('refuses %s', (_, from, to, message) => {
  expect(() => translate(ENGLISH.replace(from, to))).toThrow(message);
});

test('accepts a missing paragraph only while a correction supplies it', () => {
  const corrections = { 2: [{ at: 'above.{}', say: 'Ours.', ownLine: true, chinese: '戊' }] };
  expect(() => translate(ENGLISH.replace('Last.', ''), { corrections })).not.toThrow();
  expect(() => translate(ENGLISH, { corrections })).toThrow('doc:2');
});

test('refuses a correction of an article that does not exist', () => {
  expect(() => translate(ENGLISH, { corrections: { 3: [] } })).toThrow('article 3');
});

test('refuses a repair of an article that does not exist', () => {
  expect(() => translate(ENGLISH, { articles: { 3: [] } })).toThrow('article 3');
});
