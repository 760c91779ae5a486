import { z } from 'zod';
import { ContentError } from '../ContentError';
import { readDataFile } from '../readDataFile';

const repair = z.strictObject({ from: z.string().min(1), to: z.string() });
const repairsFile = z.strictObject({
  markdown: z.array(repair),
  articles: z.record(z.string().regex(/^[1-9]\d*$/), z.array(repair).min(1)),
});

export type Repair = z.infer<typeof repair>;
export type Repairs = z.infer<typeof repairsFile>;

const FILE = 'english-repairs.yaml';
const WORD = /[\p{L}\p{N}]+(?:['’-][\p{L}\p{N}]+)*%?/gu;
/** Longer than any word, so that a repair cannot split or fuse one at its edges unnoticed. */
const CONTEXT = 40;

export function readRepairs(): Repairs {
  return readDataFile(FILE, repairsFile);
}

function sortedWords(text: string): string {
  return (text.match(WORD) ?? []).sort().join(' ');
}

export function repairError(place: string, problem: string): ContentError {
  return new ContentError(`${FILE}, ${place}: ${problem}`);
}

function applyRepair(text: string, { from, to }: Repair, place: string): string {
  const fail = (problem: string): ContentError =>
    repairError(place, `the repair of ${JSON.stringify(from)} ${problem}`);

  const start = text.indexOf(from);
  if (start < 0) throw fail('is stale: the text has no such fragment');
  if (from === to) throw fail('is stale: it changes nothing');
  if (text.includes(from, start + 1)) throw fail('matches more than once');

  const before = text.slice(0, start);
  const after = text.slice(start + from.length);
  const wordsWith = (fragment: string): string =>
    sortedWords(before.slice(-CONTEXT) + fragment + after.slice(0, CONTEXT));
  if (wordsWith(from) !== wordsWith(to)) throw fail('does not keep exactly the same words');
  return before + to + after;
}

/** A repair may change order, layout and punctuation, but never add, drop or respell a word. */
export function applyRepairs(text: string, repairs: Repair[], place: string): string {
  return repairs.reduce((repaired, next) => applyRepair(repaired, next, place), text);
}
