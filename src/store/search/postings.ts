import { DOCUMENT_TYPES } from '../law/types';

/**
 * How often a needle occurs in each article, as a string of numbers, one a character: a string
 * crosses every SQLite binding cheaply and needs no parsing. There are two kinds.
 *
 * A ranked list is stored in the pack. After its mark and the count of each type (plus one, to
 * avoid NUL) comes a group for each number of hits, most first: the hits, the group's size, and
 * the gaps between its positions.
 *
 * A counted list is made by a query: a position and the hits plus one, for each candidate line.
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

/** An index into DOCUMENT_TYPES. */
export function typeAt(position: number, typeEnds: TypeEnds): number {
  let type = 0;
  while (position > (typeEnds[type] ?? Infinity)) type++;
  return type;
}

export function countByType(positions: readonly number[], typeEnds: TypeEnds): number[] {
  const counts = typeEnds.map(() => 0);
  for (const position of positions) (counts[typeAt(position, typeEnds)] as number)++;
  return counts;
}

export function encodeRanked(hitsByPosition: Map<number, number>, typeEnds: TypeEnds): PostingList {
  const groups = new Map<number, number[]>();
  for (const [position, hits] of hitsByPosition) {
    const group = groups.get(hits);
    if (group) group.push(position);
    else groups.set(hits, [position]);
  }
  const counts = countByType([...hitsByPosition.keys()], typeEnds);
  const numbers = [RANKED_MARK, ...counts.map((count) => count + 1)];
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
  for (let at = 1; at < list.length; at += 2) if (list.charCodeAt(at) > 1) return true;
  return false;
}

export interface Intersection {
  positions: number[];
  /** By position: the hits of all the terms together. */
  hits: Int32Array;
}

/**
 * The articles that hold every term, given each term's lists. The inner loops call nothing for an
 * article that is out already, since Hermes interprets them for thousands of postings.
 */
export function intersect(terms: PostingList[][], lastPosition: number): Intersection {
  const hits = new Int32Array(lastPosition + 1);
  const termsHeld = new Uint8Array(lastPosition + 1);
  let positions: number[] = [];
  let done = 0;

  function add(position: number, count: number): void {
    (hits[position] as number) += count;
    if (termsHeld[position] !== done) return;
    termsHeld[position] = done + 1;
    positions.push(position);
  }

  for (const lists of [...terms].sort((a, b) => (a[0] ?? '').length - (b[0] ?? '').length)) {
    positions = [];
    for (const list of lists) {
      if (isRanked(list)) {
        for (let group = HEADER_LENGTH, end; group < list.length; group = end) {
          const count = list.charCodeAt(group);
          end = group + 2 + list.charCodeAt(group + 1);
          for (let at = group + 2, position = 0; at < end; at++) {
            position += list.charCodeAt(at);
            if (done === 0 || termsHeld[position]) add(position, count);
          }
        }
      } else {
        for (let at = 0; at < list.length; at += 2) {
          const count = list.charCodeAt(at + 1) - 1;
          if (count > 0) add(list.charCodeAt(at), count);
        }
      }
    }
    if (positions.length === 0) break;
    done++;
  }
  return { positions, hits };
}
