import { foldText, variantsOf } from './fold';
import { findHits, hitFinder } from './hits';
import { makeSnippet } from './snippet';

const marked = (text, hits) => hits.map(({ start, end }) => text.slice(start, end));

test('a character folds to another exactly if it is one of its variants', () => {
  const everyCharacter = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  const plain = everyCharacter.filter((char) => foldText(char) === char);
  const byVariant = plain.flatMap((char) => [...variantsOf(char)].map((form) => form + char));
  const byFolding = everyCharacter.filter((char) => foldText(char) !== char);
  expect(byVariant.sort()).toEqual(byFolding.map((char) => char + foldText(char)));
});

test.each([
  ['Rent, parent, (rental), ＲＥＮＴ', ['rent'], ['Rent', 'rent', 'ＲＥＮＴ']],
  ["the debtor’s or Debtor's", ["debtor's"], ['debtor’s', "Debtor's"]],
  ['的，应当、的,应当', ['的,应当'], ['的，应当', '的,应当']],
  ['130 or 30', ['30'], ['30']],
  ['11月1日', ['1月1日'], ['1月1日']],
  ['banana an', ['an'], ['an']],
  ['所有权人', ['权人', '所有权'], ['所有权人']],
  ['合同合同', ['合同'], ['合同', '合同']],
  ['a.*[^\\]$ ab', ['a.*[^\\]$'], ['a.*[^\\]$']],
  ['good\nfaith', ['good faith'], []],
  ['Theft or the other, another', ['the', 'other', 'theft', 'o'], ['Theft', 'o', 'the', 'other']],
  ['合同', [], []],
])('marks in %j the terms %j', (text, terms, expected) => {
  expect(marked(text, findHits(text, { terms }))).toEqual(expected);
});

describe('a snippet', () => {
  const snippetOf = (line, lang, pattern) => makeSnippet(line, lang, hitFinder(pattern)(line));

  test('starts shortly before the first hit, and never inside a surrogate pair', () => {
    const line = `${'𠮷'.repeat(50)}，定金，${'𠮷'.repeat(50)}`;
    const snippet = snippetOf(line, 'zh', { terms: ['定金'] });
    expect(snippet).toMatchObject({ cutBefore: true, cutAfter: true });
    expect(snippet.text.isWellFormed()).toBe(true);
    expect(snippet.hits[0].start).toBeLessThan(15);
    expect(marked(snippet.text, snippet.hits)).toEqual(['定金']);
  });

  test('holds whole English words', () => {
    const line = `${'notwithstanding '.repeat(9)}rent${' notwithstanding'.repeat(20)}`;
    const { text } = snippetOf(line, 'en', { terms: ['rent'] });
    expect(new Set(text.split(' '))).toEqual(new Set(['notwithstanding', 'rent']));
  });

  test('is the opening of a line without hits', () => {
    expect(snippetOf('自然人一律平等。', 'zh', { terms: ['定金'] })).toEqual({
      lang: 'zh',
      text: '自然人一律平等。',
      hits: [],
      cutBefore: false,
      cutAfter: false,
    });
  });
});
