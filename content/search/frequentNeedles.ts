/** A needle in this many lines gets a stored list, which bounds the work left for query time. */
const MIN_LINES = 24;
/** Longer needles have bigrams enough to find few lines but their own. */
const MAX_LENGTH = 24;

/** Hits by article position. */
type HitCounts = Map<number, number>;

export interface EncodedLine {
  position: number;
  text: string;
}

/**
 * Reports each frequent needle with its hits, leaving out one whose every hit goes on in the same
 * way. It walks the top of the texts' suffix trie, splitting a needle's occurrences by what follows.
 */
export function findFrequentNeedles(
  lines: EncodedLine[],
  report: (needle: string, hitCounts: HitCounts) => void,
): void {
  const text = lines.map((line) => `${line.text}\n`).join('');
  const lineAt = new Int32Array(text.length);
  let offset = 0;
  lines.forEach((line, index) => lineAt.fill(index, offset, (offset += line.text.length + 1)));

  function isFrequent(starts: number[]): boolean {
    let count = 0;
    let previous: number | undefined;
    for (const start of starts) {
      if (lineAt[start] !== previous && ++count >= MIN_LINES) return true;
      previous = lineAt[start];
    }
    return false;
  }

  /** The occurrences that a left-to-right search finds: 000 holds 00 once. */
  function withoutOverlaps(starts: number[], length: number): number[] {
    let free = 0;
    return starts.filter((start) => start >= free && (free = start + length));
  }

  function countHits(starts: number[]): HitCounts {
    const hitCounts: HitCounts = new Map();
    for (const start of starts) {
      const position = lines[lineAt[start] ?? 0]?.position ?? 0;
      hitCounts.set(position, (hitCounts.get(position) ?? 0) + 1);
    }
    return hitCounts;
  }

  /** Groups occurrences by their next character, with any space before it: no term ends in one. */
  function extend(starts: Iterable<number>, length: number): Map<string, number[]> {
    const groups = new Map<string, number[]>();
    for (const start of starts) {
      const at = start + length;
      const step = length > 0 && text[at] === ' ' ? text.slice(at, at + 2) : text.charAt(at);
      if (step.endsWith('\n') || step.endsWith(' ')) continue;
      const group = groups.get(step);
      if (group) group.push(start);
      else groups.set(step, [start]);
    }
    return groups;
  }

  function visit(needle: string, starts: number[]): void {
    if (!isFrequent(starts)) return;
    const hits = withoutOverlaps(starts, needle.length);
    const longer = needle.length < MAX_LENGTH ? [...extend(starts, needle.length)] : [];
    const isServedByLonger = longer.some(
      ([step, group]) =>
        group.length === starts.length &&
        withoutOverlaps(group, needle.length + step.length).length === starts.length,
    );
    if (!isServedByLonger) report(needle, countHits(hits));
    for (const [step, group] of longer) visit(needle + step, group);
  }

  // A small letter is inside a word, where only the rare term that mixes scripts can start.
  for (const [first, starts] of extend(lineAt.keys(), 0)) {
    if (!/[a-z]/.test(first)) visit(first, starts);
  }
}
