import { hasChinese } from '../../src/store/law/fold';
import { isUnit, isWordPair, LATIN_WORD, PAIR_ROWS } from '../../src/store/search/index/keys';

/** A string in this many rows gets a list, which bounds the texts that a search must read. */
const MIN_ROWS = 40;
/** Longer strings have pieces enough to find few rows but their own. */
const MAX_LENGTH = 24;

/** Hits by position. */
export type HitCounts = Map<number, number>;

export interface FoldedRow {
  position: number;
  /** Its texts and names, one paragraph or name a line. */
  text: string;
}

const isWordCharacter = (char = ''): boolean => /[a-z0-9]/.test(char);

/** Tells whether the two starts of words in a pair are in PAIR_ROWS of the same rows. */
function oftenTogether(rows: FoldedRow[]): (pair: string) => boolean {
  const rowsByStart = new Map<string, Set<number>>();
  for (const { position, text } of rows) {
    for (const word of new Set(text.match(LATIN_WORD))) {
      for (let length = 1; length <= word.length; length++) {
        const start = word.slice(0, length);
        rowsByStart.set(start, (rowsByStart.get(start) ?? new Set<number>()).add(position));
      }
    }
  }
  return (pair) => {
    const [fewer, more] = pair
      .split(' ')
      .map((start) => rowsByStart.get(start) ?? new Set<number>())
      .sort((a, b) => a.size - b.size);
    let count = 0;
    for (const position of fewer ?? [])
      if (more?.has(position) && ++count >= PAIR_ROWS) return true;
    return false;
  };
}

/**
 * Reports each string that gets a list, with its hits. It walks the top of the texts' suffix trie,
 * splitting a string's occurrences by what follows them.
 */
export function findExactTerms(
  rows: FoldedRow[],
  report: (term: string, hitCounts: HitCounts) => void,
): void {
  const text = rows.map((row) => `${row.text}\n`).join('');
  const positionAt = new Int32Array(text.length);
  let offset = 0;
  for (const row of rows) positionAt.fill(row.position, offset, (offset += row.text.length + 1));

  function isFrequent(starts: number[]): boolean {
    let count = 0;
    let previous: number | undefined;
    for (const start of starts) {
      if (positionAt[start] !== previous && ++count >= MIN_ROWS) return true;
      previous = positionAt[start];
    }
    return false;
  }

  /** The occurrences that a left-to-right search finds: 合合合 holds 合合 once. */
  function withoutOverlaps(starts: number[], length: number): number[] {
    let free = 0;
    return starts.filter((start) => start >= free && (free = start + length));
  }

  function countHits(starts: number[]): HitCounts {
    const hitCounts: HitCounts = new Map();
    for (const start of starts) {
      const position = positionAt[start] ?? 0;
      hitCounts.set(position, (hitCounts.get(position) ?? 0) + 1);
    }
    return hitCounts;
  }

  /** Groups occurrences by their next character, with any space before it: no term ends in one. */
  function extend(starts: Iterable<number>, term: string): Map<string, number[]> {
    const groups = new Map<string, number[]>();
    const isLatin = term !== '' && !hasChinese(term);
    for (const start of starts) {
      const at = start + term.length;
      const step = isLatin && text[at] === ' ' ? text.slice(at, at + 2) : text.charAt(at);
      const group = groups.get(step);
      if (group) group.push(start);
      else groups.set(step, [start]);
    }
    // No term spans lines, only a Latin one has spaces, and SQLite cannot store half a character.
    const staysLatin = (step: string): boolean => isWordCharacter(term[0]) || step.length > 1;
    for (const step of groups.keys()) {
      if (/[\n \ud800-\udfff]$/.test(step) || (staysLatin(step) && hasChinese(step))) {
        groups.delete(step);
      }
    }
    return groups;
  }

  const areTogether = oftenTogether(rows);
  const getsList = (term: string, starts: number[]): boolean =>
    isUnit(term) ||
    (isWordPair(term) && areTogether(term)) ||
    (term.length <= MAX_LENGTH && isFrequent(starts));

  function visit(term: string, starts: number[]): void {
    const hits = withoutOverlaps(starts, term.length);
    const longer = [...extend(starts, term)].filter(([step, group]) =>
      getsList(term + step, group),
    );
    const isServedByLonger = longer.some(
      ([step, group]) =>
        group.length === starts.length &&
        withoutOverlaps(group, term.length + step.length).length === starts.length,
    );
    // Ranking reads the lists of Chinese characters and pairs under their own keys.
    if (!isServedByLonger || (hasChinese(term) && isUnit(term))) report(term, countHits(hits));
    for (const [step, group] of longer) visit(term + step, group);
  }

  for (const [first, all] of extend(positionAt.keys(), '')) {
    const starts = isWordCharacter(first)
      ? all.filter((at) => !isWordCharacter(text[at - 1]))
      : all;
    if (starts.length > 0 && getsList(first, starts)) visit(first, starts);
  }
}
