import { bodyProblem, formatTags, parseTags, tagsProblem } from './content';

test.each([
  '合同，担保',
  '合同, 担保',
  '合同、担保',
  '#合同 #担保',
  '合同 担保',
  '合同　担保',
  '＃合同＃担保',
  '合同；担保；',
  ' 合同,,担保,合同 ',
  '#合同# #担保#',
])('%j is two tags', (typed) => {
  expect(parseTags(typed)).toEqual(['合同', '担保']);
});

test('a tag of several English words stays one, and survives being shown and typed again', () => {
  const tags = parseTags('force majeure, C#, #due diligence #A v. B');
  expect(tags).toEqual(['force majeure', 'C#', 'due diligence', 'A v. B']);
  expect(parseTags(formatTags(tags))).toEqual(tags);
});

test('limits count characters, not UTF-16 units', () => {
  expect(bodyProblem('𠮷'.repeat(10_000))).toBeNull();
  expect(bodyProblem('字'.repeat(10_001))).toBe('tooLong');
  expect(tagsProblem(Array(20).fill('𠮷'.repeat(30)))).toBeNull();
  expect(tagsProblem(Array(21).fill('a'))).toBe('tooManyTags');
  expect(tagsProblem(['a'.repeat(31)])).toBe('tagTooLong');
});

test.each([
  ['Contract, contract', ['Contract']],
  ['合同, 合\u200B同, \uFEFF合同', ['合同']],
  ['#contract#lease', ['contract', 'lease']],
  ['#C#, #合同#lease', ['C#', '合同', 'lease']],
])('%j is read as %j', (typed, tags) => {
  expect(parseTags(typed)).toEqual(tags);
});

test('a 40-character tag is refused, and not cut', () => {
  const tags = parseTags('长'.repeat(40));
  expect([tags[0].length, tagsProblem(tags)]).toEqual([40, 'tagTooLong']);
});
