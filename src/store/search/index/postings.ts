/**
 * A number for each of some rows, as a string with one number a character: a string crosses every
 * SQLite binding cheaply and needs no parsing. It is a run of groups, the highest value first. A
 * group has its value, its length, and the gaps between its rows' positions.
 */
export type PostingList = string;

/** The last number before the surrogates, which UTF-8 cannot store. As a gap it names no row. */
export const SKIP = 0xd7ff;

/** `values` are whole numbers from 1. */
export function encodeList(values: Iterable<[position: number, value: number]>): PostingList {
  let list = '';
  let group = { value: 0, gaps: '', last: 0 };
  const close = (): void => {
    if (group.gaps) list += String.fromCharCode(group.value, group.gaps.length) + group.gaps;
  };
  for (const [position, value] of [...values].sort((a, b) => b[1] - a[1] || a[0] - b[0])) {
    const capped = Math.min(value, SKIP);
    if (capped !== group.value || group.gaps.length >= SKIP / 2) {
      close();
      group = { value: capped, gaps: '', last: 0 };
    }
    let gap = position - group.last;
    // A last step of zero would be NUL, so a skip is one short of its code.
    for (; gap >= SKIP; gap -= SKIP - 1) group.gaps += String.fromCharCode(SKIP);
    group.gaps += String.fromCharCode(gap);
    group.last = position;
  }
  close();
  return list;
}

// The loops below are written out and kept bare, since Hermes interprets them for thousands of rows.

/** A list's first rows, of those that are wanted: the highest value first, then in reading order. */
export function positionsOf(
  list: PostingList,
  limit = Infinity,
  wanted?: Uint8Array,
  types = '',
): number[] {
  const positions: number[] = [];
  const skip = SKIP;
  for (let group = 0, end, size = 0; group < list.length; group = end) {
    end = group + 2 + list.charCodeAt(group + 1);
    for (let at = group + 2, position = 0; at < end; at++) {
      const gap = list.charCodeAt(at);
      position += gap;
      if (gap === skip) position--;
      else if (!wanted || wanted[types.charCodeAt(position)]) {
        if (size === limit) return positions;
        positions[size++] = position;
      }
    }
  }
  return positions;
}

/**
 * Adds `base + value × scale` to the score of each row of a list that has at least `least` already,
 * and returns those rows.
 */
export function addToScores(
  scores: Int32Array,
  list: PostingList,
  { least, base, scale }: { least: number; base: number; scale: number },
): number[] {
  const positions: number[] = [];
  const skip = SKIP;
  for (let group = 0, end, size = 0; group < list.length; group = end) {
    const gain = base + list.charCodeAt(group) * scale;
    end = group + 2 + list.charCodeAt(group + 1);
    for (let at = group + 2, position = 0; at < end; at++) {
      const gap = list.charCodeAt(at);
      const score = scores[(position += gap)] as number;
      if (gap === skip) position--;
      else if (score >= least) scores[(positions[size++] = position)] = score + gain;
    }
  }
  return positions;
}

const POSITIONS = 2 ** 24;

/** Orders rows by score, the highest first, and then in reading order. */
export function byScore(positions: readonly number[], scores: Int32Array, floor = 0): number[] {
  // Each key is one number, so that the sort needs no comparator.
  const keys = new Float64Array(positions.length);
  for (let at = 0; at < positions.length; at++) {
    const position = positions[at] as number;
    keys[at] = position - ((scores[position] as number) - floor) * POSITIONS;
  }
  keys.sort();
  const ordered: number[] = [];
  for (let at = 0; at < keys.length; at++) ordered[at] = (keys[at] as number) & (POSITIONS - 1);
  return ordered;
}
