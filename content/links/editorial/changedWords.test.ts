import { changedWords } from './changedWords';

test.each([
  ['期间为二年。', '期间为三年。', ['二年'], ['三年']],
  ['租赁期间届满，依照约定。', '租赁期限届满，依据约定。', ['期间', '依照'], ['期限', '依据']],
  ['应当赔偿。', '应当依法赔偿。', [], ['依法']],
  ['公民的权利受到保护。', '公民的权利受到保护。', [], []],
  // The 的 between two changes is marked with them.
  ['法律保护公民的财产不受侵犯。', '法律保护法人的名誉不受侵犯。', ['公民的财产'], ['法人的名誉']],
])('%s and %s', (before, after, removed, added) => {
  const { old, today } = changedWords(before, after);
  expect(old.map(({ start, end }) => before.slice(start, end))).toEqual(removed);
  expect(today.map(({ start, end }) => after.slice(start, end))).toEqual(added);
});

test('texts worded wholly apart have no marks', () => {
  expect(changedWords('甲乙丙丁戊己庚。', '子丑寅卯辰巳午。')).toBeNull();
});
