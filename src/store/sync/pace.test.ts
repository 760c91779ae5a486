import { FRESH_PACE, paceAfter, waitBefore } from './pace';

const NOW = 1_800_000_000_000;
const failed = (problem, times, retryAfterMs = 0) =>
  Array.from({ length: times }).reduce(
    (pace) => paceAfter(pace, { problem, retryAfterMs }, NOW),
    FRESH_PACE,
  );

test('an idle device looks every 30 seconds, and a first write goes at once', () => {
  const pace = paceAfter(FRESH_PACE, { unreadable: 0 }, NOW);
  expect([waitBefore(pace, 'idle', NOW), waitBefore(pace, 'soon', NOW)]).toEqual([30_000, 0]);
});

test('failures back off to ten minutes, but being offline only to 30 seconds', () => {
  const waits = (problem) =>
    [1, 2, 3, 20].map((times) => waitBefore(failed(problem, times), 'idle', NOW) / 1000);
  expect([waits('refused'), waits('unreachable')]).toEqual([
    [5, 10, 20, 600],
    [5, 10, 20, 30],
  ]);
});

test('Sync now skips our own backoff, and not the wait that the server asked for', () => {
  expect(waitBefore(failed('refused', 9), 'now', NOW)).toBe(0);
  expect(waitBefore(failed('throttled', 1, 90_000), 'now', NOW)).toBe(90_000);
});

test('a clock that is set back a year does not stop sync', () => {
  expect(waitBefore(failed('throttled', 1, 90_000), 'idle', NOW - 3e10)).toBe(0);
});
