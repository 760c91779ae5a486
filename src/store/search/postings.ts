import { DOCUMENT_TYPES } from '../law/types';

/**
 * How often a needle occurs in each article, as a string of numbers, one a character: a string
 * crosses every SQLite binding cheaply and needs no parsing. It is a run of groups, each with its
 * number of hits (plus one, to avoid NUL), its size, and the gaps between its positions.
 *
 * A ranked list is stored in the pack. After its mark and the count of each type (plus one) comes a
 * group for each number of hits, most first.
 *
 * A counted list is made by a query, with a group of one for each candidate line.
 */
export type PostingList = string;

/** The last article position of each type, in the order of DOCUMENT_TYPES. */
export type TypeEnds = readonly number[];

/** The positions from `first` to `last`, both included. */
export interface PositionRange {
  first: number;
  last: number;
}

/** The last number before the surrogates, which UTF-8 cannot store. No position is as high. */
export const RANKED_MARK = 0xd7ff;

const HEADER_LENGTH = 1 + DOCUMENT_TYPES.length;

/** Each position's index into DOCUMENT_TYPES: a table, since it is wanted for every match. */
export function typesByPosition(typeEnds: TypeEnds): Uint8Array {
  const types = new Uint8Array(Math.max(...typeEnds) + 1);
  typeEnds.forEach((end, type) => types.fill(type + 1, end + 1));
  return types;
}

export function countByType(positions: readonly number[], types: Uint8Array): number[] {
  const counts = DOCUMENT_TYPES.map(() => 0);
  for (let at = 0; at < positions.length; at++) {
    (counts[types[positions[at] as number] as number] as number)++;
  }
  return counts;
}

export function encodeRanked(hitsByPosition: Map<number, number>, types: Uint8Array): PostingList {
  const groups = new Map<number, number[]>();
  for (const [position, hits] of hitsByPosition) {
    const group = groups.get(hits);
    if (group) group.push(position);
    else groups.set(hits, [position]);
  }
  const counts = countByType([...hitsByPosition.keys()], types);
  const numbers = [RANKED_MARK, ...counts.map((count) => count + 1)];
  for (const [hits, positions] of [...groups].sort(([a], [b]) => b - a)) {
    numbers.push(hits + 1, positions.length);
    let previous = 0;
    for (const position of positions.sort((a, b) => a - b)) {
      numbers.push(position - previous);
      previous = position;
    }
  }
  return numbers.map((number) => String.fromCharCode(number)).join('');
}

export function isRanked(list: PostingList): boolean {
  return list.charCodeAt(0) === RANKED_MARK;
}

export function rankedCounts(list: PostingList): number[] {
  return DOCUMENT_TYPES.map((_, type) => list.charCodeAt(1 + type) - 1);
}

/** The first positions of a ranked list that lie in a range. */
export function bestOfRanked(
  list: PostingList,
  { first, last }: PositionRange,
  limit: number,
): number[] {
  const best: number[] = [];
  for (let group = HEADER_LENGTH, end; group < list.length; group = end) {
    end = group + 2 + list.charCodeAt(group + 1);
    for (let at = group + 2, position = 0; at < end; at++) {
      position += list.charCodeAt(at);
      if (position > last) break;
      if (position >= first && best.push(position) === limit) return best;
    }
  }
  return best;
}

export function hasHits(list: PostingList): boolean {
  if (isRanked(list)) return true;
  for (let at = 0; at < list.length; at += 3) if (list.charCodeAt(at) > 1) return true;
  return false;
}

export interface Intersection {
  positions: number[];
  /** By position: the hits of all the terms together, plus an amount that is the same for all. */
  scores: Int32Array;
}

/** What a score gains for each term held. No article has as many hits. */
export const TERM_SCORE = 2 ** 22;

/**
 * The articles that hold every term, given each term's lists. The inner loop is kept bare, since
 * Hermes interprets it for thousands of postings.
 */
export function intersect(terms: PostingList[][], positionCount: number): Intersection {
  const scores = new Int32Array(positionCount);
  let positions: number[] = [];
  let stillIn = 0;

  for (const lists of [...terms].sort((a, b) => (a[0] ?? '').length - (b[0] ?? '').length)) {
    const holdsTerm = stillIn + TERM_SCORE;
    positions = [];
    for (const list of lists) {
      for (let group = isRanked(list) ? HEADER_LENGTH : 0, end; group < list.length; group = end) {
        const hits = list.charCodeAt(group) - 1;
        end = group + 2 + list.charCodeAt(group + 1);
        if (hits === 0) continue;
        for (let at = group + 2, position = 0; at < end; at++) {
          const score = scores[(position += list.charCodeAt(at))] as number;
          if (score < stillIn) continue;
          if (score < holdsTerm) positions.push(position);
          scores[position] = score + hits + (score < holdsTerm ? TERM_SCORE : 0);
        }
      }
    }
    if (positions.length === 0) break;
    stillIn = holdsTerm;
  }
  return { positions, scores };
}
