import * as fc from 'fast-check';
import { addToScores, byScore, encodeList, positionsOf, SKIP } from './postings';
import { addTallyToScores, decodeTally, encodeTally, positionsInTally } from './tallies';

const position = fc.oneof(
  fc.integer({ min: 1, max: 300_000 }),
  fc.integer({ min: -2, max: 2 }).chain((off) => fc.constantFrom(SKIP + off, 2 * SKIP + off)),
);

test('a list holds rows at any position, in a string that SQLite can store', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.tuple(position, fc.integer({ min: 1, max: 4 })), {
        selector: ([at]) => at,
      }),
      (entries) => {
        const list = encodeList(entries);
        const ranked = [...entries].sort((a, b) => b[1] - a[1] || a[0] - b[0]).map(([at]) => at);
        const scores = new Int32Array(300_001);
        const held = addToScores(scores, list, { least: 0, base: 0, scale: 1 });
        expect([list.isWellFormed(), list.includes('\0')]).toEqual([true, false]);
        expect([positionsOf(list), byScore(held, scores)]).toEqual([ranked, ranked]);
      },
    ),
    { seed: 1 },
  ));

test('a list holds more rows than one character can count', () => {
  const positions = Array.from({ length: 70_000 }, (_, at) => at + 1);
  expect(positionsOf(encodeList(positions.map((at) => [at, 1])))).toEqual(positions);
});

test('a tally tells what a list of the same hits does', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.tuple(position, fc.integer({ min: 1, max: 200 })), {
        selector: ([at]) => at,
        minLength: 1,
      }),
      (entries) => {
        const stored = encodeTally(new Map(entries));
        const tally = decodeTally(stored);
        const ranked = positionsOf(encodeList(entries));
        const scores = new Int32Array(300_002);
        const held = addTallyToScores(scores, tally, [...ranked, 300_001], { base: 0, scale: 1 });
        expect([stored.isWellFormed(), stored.includes('\0')]).toEqual([true, false]);
        expect([positionsInTally(tally), byScore(held, scores)]).toEqual([ranked, ranked]);
        expect(decodeTally(encodeList(entries))).toBeUndefined();
      },
    ),
    { seed: 1, numRuns: 30 },
  ));
