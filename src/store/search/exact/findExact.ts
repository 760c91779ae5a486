import type { Sql } from '../../db/sql';
import { exactPattern, type HitPattern } from '../../law/terms';
import type { IndexMeta } from '../index/indexMeta';
import { isUnit, mayBeStored, wholeNameKey } from '../index/keys';
import { addToScores, byScore, positionsOf, type PostingList } from '../index/postings';
import { matchSet, storedMatchSet, type MatchSet } from './filters';
import { countInTexts, readCandidateLists, readStoredLists } from './lists';

export interface ExactMatches extends MatchSet {
  pattern: HitPattern;
}

/** A score counts the lists that hold its row above this, and the row's hits below. */
const HELD = 2 ** 19;
/** One hit of a phrase outweighs the hits of single words. */
const PHRASE_HIT = 2 ** 10;

/** The rows that all the lists so far hold, and their hits. */
class Intersection {
  readonly scores: Int32Array;
  /** Undefined before the first list. */
  positions: number[] | undefined;
  floor = 0;

  constructor(rowCount: number) {
    this.scores = new Int32Array(rowCount);
  }

  keep(list: PostingList, scale: number): void {
    if (this.positions?.length === 0) return;
    this.positions = addToScores(this.scores, list, { least: this.floor, base: HELD, scale });
    this.floor += HELD;
  }

  /** Those of the rows that other lists hold too. It leaves the intersection as it is. */
  narrowed(lists: PostingList[]): number[] {
    const copy = new Intersection(0);
    Object.assign(copy, this, { scores: this.scores.slice() });
    for (const list of lists) {
      // Reading a few rows too many is cheaper than going through another list.
      if (copy.positions && copy.positions.length * 30 < list.length) break;
      copy.keep(list, 0);
    }
    return copy.positions ?? Array.from(this.scores.keys());
  }
}

async function countedList(pack: Sql, term: string, among: Intersection): Promise<PostingList> {
  if (isUnit(term) || among.positions?.length === 0) return '';
  return countInTexts(pack, term, among.narrowed(await readCandidateLists(pack, term)));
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
    positions = positionsOf(stored[0].list);
  } else {
    const matches = new Intersection(meta.types.length);
    // Short lists narrow the rest. Of the terms without one, a long one is likely to be rare.
    const cost = ({ term, list }: (typeof stored)[number]): number =>
      list || isUnit(term) ? list.length : 2 ** 30 - term.length;
    for (const { term, list } of stored.sort((a, b) => cost(a) - cost(b))) {
      matches.keep(list || (await countedList(pack, term, matches)), 1);
    }
    for (const [at, phrase] of phrases.entries()) {
      const list = lists[terms.length + at]?.list || (await countedList(pack, phrase, matches));
      addToScores(matches.scores, list, { least: matches.floor, base: 0, scale: PHRASE_HIT });
    }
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
