import { applyRepairs } from './repairs';

const repair = (from, to) => applyRepairs('one three two. A co-owner. A', [{ from, to }], 'here');

test('may change order, layout and punctuation', () => {
  expect(repair('three two. ', 'two, three.\n')).toBe('one two, three.\nA co-owner. A');
});

test.each([
  ['adds a word', 'three', 'and three', 'same words'],
  ['drops a word', 'three ', '', 'same words'],
  ['respells a word', 'three', 'Three', 'same words'],
  ['fuses words at its edge', ' three', 'three', 'same words'],
  ['splits a compound', '-', ' ', 'same words'],
  ['matches nothing', 'four', 'four.', 'stale'],
  ['changes nothing', 'three', 'three', 'stale'],
  ['could apply in two places', '. A', '.\nA', 'more than once'],
])('refuses a repair that %s', (_, from, to, message) => {
  expect(() => repair(from, to)).toThrow(message);
});
