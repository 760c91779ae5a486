import { readAdoptionNote } from './adoptionNote';

test.each([
  ['（2011年1月21日国务院令第1号公布）', { number: '国务院令第1号' }],
  ['（2001年1月1日通过，根据2020年8月1日《决定》修正）', { edition: '2020年修正' }],
  [
    '（2001年1月1日通过，根据2020年8月1日《决定》第一次修正，根据2020年12月1日《决定》第二次修正）',
    { edition: '2020年第二次修正' },
  ],
  [
    '（2003年1月1日国务院令第1号公布　2024年1月1日第一次修订　2025年1月1日国务院令第2号第二次修订）',
    { number: '国务院令第1号', amendedBy: '国务院令第2号', edition: '2025年修订' },
  ],
  ['为了2020年1月1日修正，制定本法。', {}],
])('%s', (note, expected) => {
  expect(readAdoptionNote(note)).toEqual(expected);
});
