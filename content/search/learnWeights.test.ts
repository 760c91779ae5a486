import { learnWeights } from './learnWeights';

const examples = [
  { tokens: ['rent', 'unpaid'], answers: [7] },
  { tokens: ['rent', 'leak'], answers: [8] },
  { tokens: ['late'], answers: [9, 7] },
];

test('a token weighs most where it tells one answer from the others', () => {
  const weights = learnWeights(examples, () => [7, 8, 9]);
  const weight = (token, position) => weights.get(token).get(position);

  expect(weight('unpaid', 7)).toBeGreaterThan(weight('rent', 7));
  expect(weight('unpaid', 8)).toBeLessThan(0);
  expect(weight('late', 7)).toBeGreaterThan(weight('late', 8));
});

test('only the answers that have a token get a weight for it', () => {
  const weights = learnWeights(examples, () => [7, 100]);
  expect([...weights.get('rent').keys()]).toEqual([7]);
});
