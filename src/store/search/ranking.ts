import { DOCUMENT_TYPES } from '../law/types';
import type { FoundQuery } from './findTerms';
import type { IndexMeta } from './indexMeta';
import {
  bestOfRanked,
  countByType,
  intersect,
  isRanked,
  rankedCounts,
  TERM_SCORE,
  type PositionRange,
  type PostingList,
  type TypeEnds,
} from './postings';
import type { SearchCounts, SearchFilter } from './types';

export interface Ranking {
  filter: SearchFilter;
  counts: SearchCounts;
  matches: number[];
}

/** The articles that match a query, before any filter. */
interface MatchSet {
  countsByType: number[];
  best(range: PositionRange, limit: number): number[];
}

const POSITIONS = 2 ** 16;

/** One frequent needle: its stored list is the answer, and is read only as far as needed. */
function storedMatches(list: PostingList): MatchSet {
  return {
    countsByType: rankedCounts(list),
    best: (range, limit) => bestOfRanked(list, range, limit),
  };
}

function computedMatches({ terms, named }: FoundQuery, types: Uint8Array): MatchSet {
  const lists = terms.map((term) => term.lists);
  const { positions, scores } = intersect(lists, types.length);
  // A bonus that outweighs any hits, and is greater for an earlier type.
  for (const position of named) {
    (scores[position] as number) += TERM_SCORE * (DOCUMENT_TYPES.length - (types[position] ?? 0));
  }
  return {
    countsByType: countByType(positions, types),
    best({ first, last }, limit) {
      // Each sort key is one number, so that the sort needs no comparator.
      const keys = new Float64Array(positions.length);
      let size = 0;
      for (let at = 0; at < positions.length; at++) {
        const position = positions[at] as number;
        if (position < first || position > last) continue;
        keys[size++] = position - (scores[position] as number) * POSITIONS;
      }
      const sorted = keys.subarray(0, size).sort();
      const best: number[] = [];
      for (let at = 0; at < size && at < limit; at++) {
        best.push((sorted[at] as number) & (POSITIONS - 1));
      }
      return best;
    },
  };
}

function rangeOf(filter: SearchFilter, typeEnds: TypeEnds): PositionRange {
  if (filter === 'all') return { first: 0, last: Infinity };
  const type = DOCUMENT_TYPES.indexOf(filter);
  return { first: (typeEnds[type - 1] ?? 0) + 1, last: typeEnds[type] ?? 0 };
}

/** Rows that the query names come first, in the order of their types; then hits, then position. */
export function rank(
  found: FoundQuery,
  { typeEnds, types }: IndexMeta,
  wanted: SearchFilter | 'auto',
  limit: number,
): Ranking {
  const { terms, named } = found;
  const only = terms.length === 1 && terms[0]?.lists.length === 1 && terms[0].lists[0];
  const set =
    only && isRanked(only) && named.length === 0
      ? storedMatches(only)
      : computedMatches(found, types);

  const counts = { all: 0 } as SearchCounts;
  DOCUMENT_TYPES.forEach((type, at) => {
    counts[type] = set.countsByType[at] ?? 0;
    counts.all += counts[type];
  });

  const filter = wanted !== 'auto' ? wanted : counts.code > 0 ? 'code' : 'all';
  return { filter, counts, matches: set.best(rangeOf(filter, typeEnds), limit) };
}
