import { DOCUMENT_TYPES } from '../law/types';
import type { FoundQuery, FoundTerm } from './findTerms';
import {
  countByType,
  MAX_STORED_NUMBER,
  rankedCounts,
  walkRanked,
  walkVerified,
  type HitCounts,
  type PositionRange,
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

const POSITIONS = MAX_STORED_NUMBER + 1;
const MAX_HITS = 2 ** 24;

function listLength({ lists }: FoundTerm): number {
  return lists.reduce((sum, list) => sum + (list.ranked ?? list.verified ?? '').length, 0);
}

/** The summed hits of the articles that hold every term. */
function intersect(terms: FoundTerm[]): HitCounts {
  let soFar: HitCounts | undefined;
  for (const { lists } of [...terms].sort((a, b) => listLength(a) - listLength(b))) {
    const earlier = soFar;
    const next: HitCounts = new Map();
    const add = (position: number, hits: number): true => {
      const before = earlier ? earlier.get(position) : 0;
      if (before !== undefined) next.set(position, (next.get(position) ?? before) + hits);
      return true;
    };
    for (const { ranked, verified } of lists) {
      if (ranked) walkRanked(ranked, add);
      else if (verified) walkVerified(verified, add);
    }
    soFar = next;
    if (next.size === 0) break;
  }
  return soFar ?? new Map();
}

/** One frequent needle: its stored list is the answer, and is read only as far as needed. */
function storedMatches(ranked: string): MatchSet {
  return {
    countsByType: rankedCounts(ranked),
    best({ first, last }, limit) {
      const best: number[] = [];
      walkRanked(
        ranked,
        (position) => position < first || position > last || best.push(position) < limit,
      );
      return best;
    },
  };
}

function computedMatches({ terms, named }: FoundQuery, typeEnds: TypeEnds): MatchSet {
  const hitCounts = intersect(terms);
  const tierOf = (position: number): number =>
    named.includes(position) ? typeEnds.findIndex((end) => position <= end) : typeEnds.length;
  return {
    countsByType: countByType(hitCounts.keys(), typeEnds),
    best({ first, last }, limit) {
      // Each sort key is one number, so that the engine's own sort needs no comparator.
      const keys: number[] = [];
      hitCounts.forEach((hits, position) => {
        if (position < first || position > last) return;
        keys.push(((tierOf(position) + 1) * MAX_HITS - hits) * POSITIONS + position);
      });
      return Array.from(new Float64Array(keys).sort().subarray(0, limit), (key) => key % POSITIONS);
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
    only?.ranked && others.length === 0 && found.named.length === 0
      ? storedMatches(only.ranked)
      : computedMatches(found, typeEnds);

  const counts = { all: 0 } as SearchCounts;
  DOCUMENT_TYPES.forEach((type, at) => {
    counts[type] = set.countsByType[at] ?? 0;
    counts.all += counts[type];
  });

  const endOfCode = rangeOf('code', typeEnds).last;
  const codeSuffices = counts.code > 0 && found.named.every((position) => position <= endOfCode);
  const filter = wanted !== 'auto' ? wanted : codeSuffices ? 'code' : 'all';
  return { filter, counts, matches: set.best(rangeOf(filter, typeEnds), limit) };
}
