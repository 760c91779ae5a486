import { changedWords } from './changedWords';

test.each([
  ['期间为二年。', '期间为三年。', ['二'], ['三']],
  ['应当赔偿。', '应当依法赔偿。', [], ['依法']],
  ['公民的权利受到保护。', '公民的权利受到保护。', [], []],
  // The 的 between two changes is marked with them.
  ['保护甲的乙等权利。', '保护丙的丁等权利。', ['甲的乙'], ['丙的丁']],
])('%s and %s', (before, after, removed, added) => {
  const { old, today } = changedWords(before, after);
  expect(old.map(({ start, end }) => before.slice(start, end))).toEqual(removed);
  expect(today.map(({ start, end }) => after.slice(start, end))).toEqual(added);
});

test('texts worded wholly apart have no marks', () => {
  expect(changedWords('甲乙丙丁戊己庚。', '子丑寅卯辰巳午。')).toBeNull();
});
