import type { Sql } from '../../db/sql';
import { exactPattern, type HitPattern } from '../../law/terms';
import type { IndexMeta } from '../index/indexMeta';
import { isUnit, isWordPair, mayBeStored, PAIR_ROWS, wholeNameKey } from '../index/keys';
import { addToScores, byScore, positionsOf } from '../index/postings';
import { addTallyToScores } from '../index/tallies';
import { matchSet, storedMatchSet, type MatchSet } from './filters';
import {
  countInTexts,
  readCandidateLists,
  readStoredLists,
  rowsOf,
  sizeOf,
  type HitList,
} from './lists';

export interface ExactMatches extends MatchSet {
  pattern: HitPattern;
}

/** A score counts the lists that hold its row above this, and the row's hits below. */
const HELD = 2 ** 19;
/** One hit of a phrase outweighs the hits of single words. */
const PHRASE_HIT = 2 ** 10;

/** This many rows are read sooner than they are narrowed. */
const FEW_ROWS = 10;

/** A term without a list is rare, and narrows the rows sooner than a list longer than this. */
const RARE_TERM_COST = 500;

/** The hits of some rows, counted in their texts. */
interface Counted {
  rows: number[];
  hits: number[];
}

/** The rows that all the lists so far hold, and their hits. */
class Intersection {
  constructor(
    readonly scores: Int32Array,
    /** Undefined before the first list. */
    public positions?: number[],
    public floor = 0,
  ) {}

  /** Adds `base + hits × scale` to each of the rows that a list has, and returns those. */
  add(list: HitList | Counted, base: number, scale: number): number[] {
    const { scores, positions, floor } = this;
    if (typeof list === 'string') return addToScores(scores, list, { least: floor, base, scale });
    if ('codes' in list)
      return addTallyToScores(scores, list, positions ?? rowsOf(list), { base, scale });
    return list.rows.filter((position, at) => {
      const hits = list.hits[at] as number;
      if (hits > 0) (scores[position] as number) += base + hits * scale;
      return hits > 0;
    });
  }

  keep(list: HitList | Counted): void {
    if (this.positions?.length === 0) return;
    this.positions = this.add(list, HELD, 1);
    this.floor += HELD;
  }

  /** Those of the rows that other lists hold too. It leaves the intersection as it is. */
  narrowed(lists: HitList[]): number[] {
    if (lists.length === 0) return this.positions ?? Array.from(this.scores.keys()).slice(1);
    const copy = new Intersection(this.scores.slice(), this.positions, this.floor);
    for (const list of lists) {
      // Reading a few rows too many is cheaper than going through another list.
      if (copy.positions && copy.positions.length * 30 < sizeOf(list)) break;
      copy.keep(list);
    }
    return copy.positions ?? [];
  }
}

/** Counts a term that has no stored list, in those of the rows that may hold it. */
async function counted(pack: Sql, term: string, among: Intersection): Promise<Counted> {
  const size = among.positions?.length ?? Infinity;
  if (isUnit(term) || (size >= PAIR_ROWS && isWordPair(term))) return { rows: [], hits: [] };
  const rows = among.narrowed(size <= FEW_ROWS ? [] : await readCandidateLists(pack, term));
  return { rows, hits: await countInTexts(pack, term, rows) };
}

/**
 * The rows that hold every term of a folded query. Those that it names whole come first, in the
 * order of their types; then those with most hits of its phrases, then with most hits of its terms.
 */
export async function findExact(pack: Sql, meta: IndexMeta, query: string): Promise<ExactMatches> {
  const pattern = exactPattern(query);
  const { terms, phrases } = pattern;
  const { named, lists } = await readStoredLists(pack, wholeNameKey(query), [...terms, ...phrases]);
  const stored = terms.map((term, at) => ({
    term,
    list: (mayBeStored(term) && lists[at]?.list) || '',
  }));

  let positions: number[];
  if (stored.length === 1 && stored[0]?.list && phrases.length === 0) {
    const typeCounts = !named && lists[0]?.typeCounts;
    if (typeCounts)
      return { pattern, ...storedMatchSet(stored[0].list, JSON.parse(typeCounts), meta.types) };
    positions = rowsOf(stored[0].list);
  } else {
    const matches = new Intersection(new Int32Array(meta.types.length));
    // Short lists narrow the rest. Of the terms without one, a long one is likely to be rare.
    const cost = ({ term, list }: (typeof stored)[number]): number =>
      list || isUnit(term) ? sizeOf(list) : RARE_TERM_COST - term.length;
    for (const { term, list } of stored.sort((a, b) => cost(a) - cost(b))) {
      matches.keep(list || (await counted(pack, term, matches)));
    }
    let hasPhrase = false;
    for (const [at, phrase] of phrases.entries()) {
      const list = lists[terms.length + at]?.list || (await counted(pack, phrase, matches));
      if (matches.add(list, 0, PHRASE_HIT).length > 0) hasPhrase = true;
    }
    // Marking need not look for what no match has.
    if (!hasPhrase) pattern.phrases = [];
    positions = byScore(matches.positions ?? [], matches.scores, matches.floor);
  }
  if (!named) return { pattern, ...matchSet(positions, meta.types) };

  const isNamed = new Set(positionsOf(named));
  const first = positions
    .filter((position) => isNamed.has(position))
    .sort((a, b) => meta.types.charCodeAt(a) - meta.types.charCodeAt(b));
  const rest = positions.filter((position) => !isNamed.has(position));
  return { pattern, ...matchSet(first.concat(rest), meta.types) };
}
