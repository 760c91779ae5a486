import { createAnchor, findAnchor } from './anchors';

const TEXT = '甲方应当通知乙方。乙方收到后，应当通知丙方。';
const second = createAnchor(TEXT, { start: 15, end: 19 });

test('finds the words by their offsets while they still stand there', () => {
  expect(second.quote).toBe('应当通知');
  expect(findAnchor(TEXT, second)).toEqual({ start: 15, end: 19 });
});

test('follows the words, and not their twin, when text is inserted before them', () => {
  expect(findAnchor(`新${TEXT}`, second)).toEqual({ start: 16, end: 20 });
});

test.each([
  ['they are gone', '甲方可以通知乙方。'],
  ['only a twin in other surroundings is left', '丁某应当通知戊某。'],
  ['two places fit equally', `前${TEXT}${TEXT}`],
])('says that the text has changed when %s', (_, text) => {
  expect(findAnchor(text, second)).toBeNull();
});

test('never cuts a rare character in half', () => {
  const { prefix, suffix } = createAnchor(`${'𠮷'.repeat(40)}a字b${'𠮷'.repeat(40)}`, {
    start: 81,
    end: 82,
  });
  expect([prefix, suffix]).toEqual([`${'𠮷'.repeat(23)}a`, `b${'𠮷'.repeat(23)}`]);
});
