// A posting list says how often a needle occurs in each article. It is a string of numbers, one a
// character, since a string crosses every SQLite binding cheaply and needs no parsing.
import { DOCUMENT_TYPES } from '../law/types';

/** Hits by article position. */
export type HitCounts = Map<number, number>;

/** The last article position of each type, in the order of DOCUMENT_TYPES. */
export type TypeEnds = readonly number[];

/** The positions from `first` to `last`, both included. */
export interface PositionRange {
  first: number;
  last: number;
}

/** Beyond this a number would be a surrogate, which UTF-8 cannot store. */
export const MAX_STORED_NUMBER = 0xd7fe;

const HEADER_LENGTH = DOCUMENT_TYPES.length;

export function countByType(positions: Iterable<number>, typeEnds: TypeEnds): number[] {
  const counts = typeEnds.map(() => 0);
  for (const position of positions) {
    let type = 0;
    while (position > (typeEnds[type] ?? Infinity)) type++;
    counts[type] = (counts[type] ?? 0) + 1;
  }
  return counts;
}

/**
 * A stored list is ranked already. After the count of each type (plus one, to avoid NUL) comes a
 * group for each number of hits, most first: the hits, the size, and the gaps between positions.
 */
export function encodeRanked(hitCounts: HitCounts, typeEnds: TypeEnds): string {
  const groups = new Map<number, number[]>();
  for (const [position, hits] of hitCounts) {
    const group = groups.get(hits);
    if (group) group.push(position);
    else groups.set(hits, [position]);
  }
  const numbers = countByType(hitCounts.keys(), typeEnds).map((count) => count + 1);
  for (const [hits, positions] of [...groups].sort(([a], [b]) => b - a)) {
    numbers.push(hits, positions.length);
    let previous = 0;
    for (const position of positions.sort((a, b) => a - b)) {
      numbers.push(position - previous);
      previous = position;
    }
  }
  return numbers.map((number) => String.fromCharCode(number)).join('');
}

export function rankedCounts(ranked: string): number[] {
  return DOCUMENT_TYPES.map((_, type) => ranked.charCodeAt(type) - 1);
}

/** Visits a stored list from its best article on, until `visit` returns false. */
export function walkRanked(
  ranked: string,
  visit: (position: number, hits: number) => boolean,
): void {
  for (let at = HEADER_LENGTH; at < ranked.length;) {
    const hits = ranked.charCodeAt(at);
    const end = at + 2 + ranked.charCodeAt(at + 1);
    let position = 0;
    for (at += 2; at < end; at++) {
      position += ranked.charCodeAt(at);
      if (!visit(position, hits)) return;
    }
  }
}

/** Visits a list that a query made: a position and its hits plus one, for each candidate line. */
export function walkVerified(
  verified: string,
  visit: (position: number, hits: number) => void,
): void {
  for (let at = 0; at < verified.length; at += 2) {
    const hits = verified.charCodeAt(at + 1) - 1;
    if (hits > 0) visit(verified.charCodeAt(at), hits);
  }
}
