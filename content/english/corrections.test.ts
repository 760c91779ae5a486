import { applyCorrections } from './corrections';

// The texts here are invented.
const article = { number: 1, textZh: '甲乙丙', textEn: 'The lessor may sell, and may let.' };
const apply = (...entries) =>
  applyCorrections(
    article,
    entries.map((entry) => ({ say: 'ours', chinese: '甲', why: {}, ...entry })),
  );

test('replaces, inserts and adds a paragraph, in the order of the text', () => {
  const { textEn, corrections } = apply(
    { at: 'let.{}', say: 'More.', ownLine: true },
    { at: 'The {lessor} may', say: 'lessee' },
    { at: 'sell{},', say: 'or the like' },
  );
  expect(textEn).toBe('The [lessee] may sell [or the like], and may let.\n[More.]');
  expect(
    corrections.map(({ start, end, published }) => [textEn.slice(start, end), published]),
  ).toEqual([
    ['[lessee]', 'lessor'],
    ['[or the like]', ''],
    ['[More.]', ''],
  ]);
});

test.each([
  [[{ at: '{lessee}' }], 'is not in the translation'],
  [[{ at: '{may}' }], 'matches more than once'],
  [[{ at: '{lessor}', chinese: '丁' }], 'which is not in the Chinese'],
  [[{ at: '{less}or' }], 'splits a word'],
  [[{ at: '{lessor }may' }], 'must hold whole words'],
  [[{ at: 'lessor {}may' }], 'insert straight after one'],
  [[{ at: '{The lessor}' }, { at: '{lessor may}' }], 'does not give back the published text'],
])('refuses %j', (entries, message) => {
  expect(() => apply(...entries)).toThrow(message);
});
