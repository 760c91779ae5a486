import { splitSentences } from './sentences';

test.each([
  ['甲；乙。丙称：“丁。”戊\n（一）己；', ['甲；乙。', '丙称：“丁。”', '戊', '（一）己；']],
  [
    'It is 1.5 m. See art. 5 of it. “Yes.” No\n(1) an item;',
    ['It is 1.5 m.', 'See art. 5 of it.', '“Yes.”', 'No', '(1) an item;'],
  ],
  ['It is. [So is this.] And [no] more.', ['It is.', '[So is this.]', 'And [no] more.']],
])('splits %j', (text, sentences) => {
  expect(splitSentences(text).map(({ start, end }) => text.slice(start, end))).toEqual(sentences);
});
