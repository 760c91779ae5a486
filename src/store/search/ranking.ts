import { DOCUMENT_TYPES } from '../law/types';
import type { FoundQuery } from './findTerms';
import {
  bestOfRanked,
  countByType,
  intersect,
  isRanked,
  rankedCounts,
  typeAt,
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
const MAX_HITS = 2 ** 24;

/** One frequent needle: its stored list is the answer, and is read only as far as needed. */
function storedMatches(list: PostingList): MatchSet {
  return {
    countsByType: rankedCounts(list),
    best: (range, limit) => bestOfRanked(list, range, limit),
  };
}

function computedMatches({ terms, named }: FoundQuery, typeEnds: TypeEnds): MatchSet {
  const lists = terms.map((term) => term.lists);
  const { positions, hits } = intersect(lists, Math.max(...typeEnds));
  // A bonus that outweighs any hits, and is greater for an earlier type.
  for (const position of named) {
    (hits[position] as number) += MAX_HITS * (typeEnds.length - typeAt(position, typeEnds));
  }
  return {
    countsByType: countByType(positions, typeEnds),
    best({ first, last }, limit) {
      // Each sort key is one number, so that the sort needs no comparator.
      const keys = new Float64Array(positions.length);
      let size = 0;
      for (const position of positions) {
        if (position < first || position > last) continue;
        keys[size++] = position - (hits[position] as number) * POSITIONS;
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
  typeEnds: TypeEnds,
  wanted: SearchFilter | 'auto',
  limit: number,
): Ranking {
  const [only, ...others] = found.terms.flatMap((term) => term.lists);
  const set =
    only && isRanked(only) && others.length === 0 && found.named.length === 0
      ? storedMatches(only)
      : computedMatches(found, typeEnds);

  const counts = { all: 0 } as SearchCounts;
  DOCUMENT_TYPES.forEach((type, at) => {
    counts[type] = set.countsByType[at] ?? 0;
    counts.all += counts[type];
  });

  const filter = wanted !== 'auto' ? wanted : counts.code > 0 ? 'code' : 'all';
  return { filter, counts, matches: set.best(rangeOf(filter, typeEnds), limit) };
}
