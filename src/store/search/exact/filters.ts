import { hasChinese } from '../../law/fold';
import { hitFinder } from '../../law/hits';
import type { HitPattern } from '../../law/terms';
import { DOCUMENT_TYPES } from '../../law/types';
import type { Marking } from '../rows/resultRow';
import type { SearchCounts, SearchFilter } from '../types';
import { rowsOf, type HitList } from './lists';

export const MAX_MATCHES = 200;
export const PAGE_SIZE = 20;

/** By the codes of `IndexMeta.types`, whether a filter lets each type through. */
function wantedBy(filter: SearchFilter): Uint8Array {
  // Repealed laws have their own filter, and are no part of All.
  const isWanted = (type: string): boolean =>
    filter === 'all' ? type !== 'repealed' : type === filter;
  return Uint8Array.from(['', ...DOCUMENT_TYPES], (type) => Number(isWanted(type)));
}

const WANTED = new Map(
  (['all', ...DOCUMENT_TYPES] as const).map((filter) => [filter, wantedBy(filter)]),
);

/** How many of some rows each type has, in the order of DOCUMENT_TYPES. */
export function countByType(positions: readonly number[], types: string): number[] {
  const counts = DOCUMENT_TYPES.map(() => 0);
  for (let at = 0, { length } = positions; at < length; at++) {
    (counts[types.charCodeAt(positions[at] as number) - 1] as number)++;
  }
  return counts;
}

function countsOf(byType: number[]): SearchCounts {
  const counts = { all: 0 } as SearchCounts;
  DOCUMENT_TYPES.forEach((type, at) => (counts.all += counts[type] = byType[at] as number));
  counts.all -= counts.repealed;
  return counts;
}

/** The first of some rows that a filter lets through. */
export function under(
  filter: SearchFilter,
  positions: readonly number[],
  types: string,
  limit = Infinity,
): number[] {
  const wanted = WANTED.get(filter) as Uint8Array;
  const kept: number[] = [];
  for (let at = 0, size = 0, { length } = positions; at < length && size < limit; at++) {
    const position = positions[at] as number;
    if (wanted[types.charCodeAt(position)]) kept[size++] = position;
  }
  return kept;
}

/** Ranked rows. */
export interface MatchSet {
  counts: SearchCounts;
  first(filter: SearchFilter, limit?: number): number[];
}

export function matchSet(positions: number[], types: string): MatchSet {
  return {
    counts: countsOf(countByType(positions, types)),
    first: (filter, limit) => under(filter, positions, types, limit),
  };
}

/** A long list is ranked and counted already, so it is read only as far as needed. */
export function storedMatchSet(list: HitList, byType: number[], types: string): MatchSet {
  const counts = countsOf(byType);
  return {
    counts,
    first: (filter, limit) =>
      counts[filter] ? rowsOf(list, limit, WANTED.get(filter), types) : [],
  };
}

export function exactMarking(pattern: HitPattern): Marking {
  return { findHits: hitFinder(pattern), lang: pattern.terms.some(hasChinese) ? 'zh' : 'en' };
}
