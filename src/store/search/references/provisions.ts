import type { Member } from '../../law/citation/reference';
import { numeralReadings } from '../../law/numerals';
import type { TypedPart } from './previews';

/** One article that a list names, with the parts of it that it names. */
export interface Provision {
  /** Two where the numeral is ambiguous, and none for an inserted article. */
  numbers: number[];
  /** Its number, to say that there is no such article. */
  label: string;
  parts: TypedPart[];
  /** 184-1 may be a paragraph, or another country's inserted article. */
  isDoubtful?: boolean;
}

/** More articles than any text has. */
const LONGEST_RANGE = 2000;

function between(first = Infinity, last = 0): number[] {
  const length = Math.max(0, Math.min(last - first - 1, LONGEST_RANGE));
  return Array.from({ length }, (_, at) => first + at + 1);
}

function partsBetween(from: TypedPart = {}, to: TypedPart): TypedPart[] {
  if (to.item === undefined)
    return between(from.paragraph, to.paragraph).map((paragraph) => ({ paragraph }));
  return from.paragraph === to.paragraph
    ? between(from.item, to.item).map((item) => ({ ...to, item }))
    : [];
}

/** Fills in a list's ranges, and gathers the parts of each article. */
export function provisionsOf(members: Member[]): Provision[] {
  const provisions: Provision[] = [];
  for (const { locator, closesRange } of members) {
    if (locator.type !== 'article') continue;
    const { number, numeral = '', pinpoint, mayMeanItem } = locator;
    const numbers = typeof number === 'number' ? [number] : numeralReadings(numeral);
    const [stem = '', insertion] = numeral.split('之');
    const label = insertion
      ? `${numeralReadings(stem)[0] ?? stem}之${insertion}`
      : `${numbers[0] ?? ''}`;
    if (!label) continue;
    const parts =
      (pinpoint.paragraph ?? pinpoint.item) === undefined ? [] : [{ ...pinpoint, mayMeanItem }];

    const last = provisions.at(-1);
    if (last?.label === label) {
      if (closesRange) last.parts.push(...partsBetween(last.parts.at(-1), pinpoint));
      last.parts.push(...parts);
      continue;
    }
    if (closesRange && last) {
      // The 80 of 577-80 is not article 80.
      last.isDoubtful = (numbers[0] ?? 0) < (last.numbers[0] ?? 0);
      if (last.isDoubtful) continue;
      for (const inner of between(last.numbers[0], numbers[0])) {
        provisions.push({ numbers: [inner], label: `${inner}`, parts: [] });
      }
    }
    provisions.push({ numbers, label, parts });
  }
  return provisions;
}
