import { hasChinese } from '../../law/fold';
import { hitFinder } from '../../law/hits';
import type { HitPattern } from '../../law/terms';
import { DOCUMENT_TYPES } from '../../law/types';
import type { Marking } from '../rows/resultRow';
import type { SearchCounts, SearchFilter } from '../types';

export const MAX_MATCHES = 200;
export const PAGE_SIZE = 20;

/** A type's character in `IndexMeta.types`; 0 for a filter that is no one type. */
export function typeCode(filter: string): number {
  return (DOCUMENT_TYPES as readonly string[]).indexOf(filter) + 1;
}

export const REPEALED = typeCode('repealed');

/** Repealed laws have their own count, and are no part of All. */
export function countByType(positions: readonly number[], types: string): SearchCounts {
  const byCode = new Int32Array(DOCUMENT_TYPES.length + 1);
  for (let at = 0; at < positions.length; at++) {
    (byCode[types.charCodeAt(positions[at] as number)] as number)++;
  }
  const counts = { all: positions.length - (byCode[REPEALED] as number) } as SearchCounts;
  DOCUMENT_TYPES.forEach((type, at) => (counts[type] = byCode[at + 1] as number));
  return counts;
}

/** The first of some rows that a filter lets through. */
export function under(
  filter: SearchFilter,
  positions: readonly number[],
  types: string,
  limit = Infinity,
): number[] {
  const wanted = typeCode(filter);
  const kept: number[] = [];
  for (let at = 0, size = 0; at < positions.length && size < limit; at++) {
    const position = positions[at] as number;
    const type = types.charCodeAt(position);
    if (wanted ? type === wanted : type !== REPEALED) kept[size++] = position;
  }
  return kept;
}

export function exactMarking(pattern: HitPattern): Marking {
  return { findHits: hitFinder(pattern), lang: pattern.terms.some(hasChinese) ? 'zh' : 'en' };
}
