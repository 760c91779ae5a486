import type { Sql } from '../../db/sql';
import { SKIP, type PostingList } from '../index/postings';
import type { Lexicon } from './lexicon';
import { SATURATION, STEPS } from './model';

export interface Token {
  key: string;
  /** Its inverse document frequency. */
  rarity: number;
  hits: PostingList;
  hints: PostingList;
}

/** Those of some keys that the index has. */
export async function readTokens(pack: Sql, keys: Iterable<string>): Promise<Token[]> {
  return pack.all<Token>(
    `SELECT term AS key, rarity * 1.0 / ${STEPS.rarity} AS rarity, hits, hints
     FROM json_each(?) CROSS JOIN search_term ON term = value WHERE rarity IS NOT NULL`,
    [JSON.stringify([...keys])],
  );
}

/** Sums are kept whole, since an interpreter allocates for each fraction. */
const PRECISION = 256;

/** Adds a token's worth to each row's score. The loops are kept bare, as in postings.ts. */
export function addToken(
  scores: Int32Array,
  token: Token,
  weight: number,
  { lengths }: Lexicon,
): void {
  const { hits, hints } = token;
  const worth = weight * token.rarity * PRECISION;
  for (let group = 0, end; group < hits.length; group = end) {
    const count = hits.charCodeAt(group) * STEPS.length;
    const most = Math.round(worth * count * (SATURATION + 1));
    end = group + 2 + hits.charCodeAt(group + 1);
    for (let at = group + 2, position = 0; at < end; at++) {
      const gap = hits.charCodeAt(at);
      if (gap === SKIP) position += SKIP - 1;
      else
        (scores[(position += gap)] as number) +=
          (most / (count + lengths.charCodeAt(position))) | 0;
    }
  }
  for (let group = 0, end; group < hints.length; group = end) {
    const gain = Math.round((worth * hints.charCodeAt(group)) / STEPS.hint);
    end = group + 2 + hints.charCodeAt(group + 1);
    for (let at = group + 2, position = 0; at < end; at++) {
      const gap = hints.charCodeAt(at);
      if (gap === SKIP) position += SKIP - 1;
      else (scores[(position += gap)] as number) += gain;
    }
  }
}

/** Weighs each score by its row's prior, and returns the rows that come near the best. */
export function applyPriors(scores: Int32Array, { priors }: Lexicon, share: number): number[] {
  let best = 0;
  for (let at = 1; at < scores.length; at++) {
    const score = scores[at] as number;
    if (score === 0) continue;
    const weighed = (scores[at] = ((score * priors.charCodeAt(at)) / STEPS.prior) | 0);
    if (weighed > best) best = weighed;
  }
  const least = Math.max(1, Math.round(best * share));
  const positions: number[] = [];
  for (let at = 1; at < scores.length; at++)
    if ((scores[at] as number) >= least) positions.push(at);
  return positions;
}
