import { SKIP } from './postings';

/**
 * The hits of a common word, with a character for every row: one more than its hits. A few rows can
 * so be looked up in it, where a PostingList would have to be walked. It compresses no worse.
 */
export interface Tally {
  /** How many rows have hits, up to SKIP. */
  size: number;
  /** The highest code in `codes`. */
  top: number;
  codes: string;
}

/** Starts a stored tally, and each run of empty rows in it, whose length follows. No list has it. */
const MARK = '\ue001';
const EMPTY = '\x01';
const EMPTY_RUN = new RegExp(`${EMPTY}{32,${SKIP}}`, 'g');

export function encodeTally(hitCounts: Map<number, number>): string {
  const codes: number[] = [];
  for (const [position, hits] of hitCounts) codes[position] = Math.min(hits + 1, SKIP);
  const top = codes.reduce((a, b) => Math.max(a, b));
  const body = Array.from(codes, (code = 1) => String.fromCharCode(code))
    .join('')
    .replace(EMPTY_RUN, ({ length }) => MARK + String.fromCharCode(length));
  return MARK + String.fromCharCode(Math.min(hitCounts.size, SKIP), top) + body;
}

/** Undefined for a stored string that is a PostingList. */
export function decodeTally(stored: string): Tally | undefined {
  if (stored[0] !== MARK) return undefined;
  const parts = stored.slice(3).split(MARK);
  for (let at = 1; at < parts.length; at++) {
    const part = parts[at] as string;
    parts[at] = EMPTY.repeat(part.charCodeAt(0)) + part.slice(1);
  }
  return { size: stored.charCodeAt(1), top: stored.charCodeAt(2), codes: parts.join('') };
}

/** As `positionsOf` a list. */
export function positionsInTally(
  { top, codes }: Tally,
  limit = Infinity,
  wanted?: Uint8Array,
  types = '',
): number[] {
  const positions: number[] = [];
  for (let code = top, size = 0; code > 1; code--) {
    const char = String.fromCharCode(code);
    for (let at = codes.indexOf(char); at >= 0; at = codes.indexOf(char, at + 1)) {
      if (wanted && !wanted[types.charCodeAt(at)]) continue;
      if (size === limit) return positions;
      positions[size++] = at;
    }
  }
  return positions;
}

/** Adds `base + hits × scale` to the score of each of some rows that has hits, and returns those. */
export function addTallyToScores(
  scores: Int32Array,
  { codes }: Tally,
  among: readonly number[],
  { base, scale }: { base: number; scale: number },
): number[] {
  const positions: number[] = [];
  for (let at = 0, size = 0, { length } = among; at < length; at++) {
    const position = among[at] as number;
    const hits = codes.charCodeAt(position) - 1;
    if (hits > 0) (scores[(positions[size++] = position)] as number) += base + hits * scale;
  }
  return positions;
}
