import { fromPublished, publishedText, type Correction } from './corrections';
import type { Span } from './types';

/** What lets a saved excerpt find its words again after the text around them has changed. */
export interface Anchor extends Span {
  quote: string;
  prefix: string;
  suffix: string;
}

const CONTEXT_CHARACTERS = 24;
/** A short quote such as 当事人 may recur by chance, so it needs some of its context as well. */
const LEAST_EVIDENCE = 10;

export function createAnchor(text: string, { start, end }: Span): Anchor {
  return {
    start,
    end,
    quote: text.slice(start, end),
    // By code point, since half of a surrogate pair cannot be stored.
    prefix: [...text.slice(0, start)].slice(-CONTEXT_CHARACTERS).join(''),
    suffix: [...text.slice(end)].slice(0, CONTEXT_CHARACTERS).join(''),
  };
}

/** Where the quote stands now, or null if it is gone or cannot be told from a twin. */
export function findAnchor(
  text: string,
  { start, end, quote, prefix, suffix }: Anchor,
): Span | null {
  if (text.slice(start, end) === quote) return { start, end };

  const candidates = [];
  for (let at = text.indexOf(quote); at >= 0; at = text.indexOf(quote, at + 1)) {
    const after = at + quote.length;
    let left = 0;
    while (left < prefix.length && prefix[prefix.length - 1 - left] === text[at - 1 - left]) left++;
    let right = 0;
    while (right < suffix.length && suffix[right] === text[after + right]) right++;
    candidates.push({ start: at, end: after, evidence: left + quote.length + right });
  }

  const [best, rival] = candidates.sort((a, b) => b.evidence - a.evidence);
  if (!best || best.evidence < LEAST_EVIDENCE || best.evidence === rival?.evidence) return null;
  return { start: best.start, end: best.end };
}

/** As `findAnchor`, for an excerpt that may have been made before the text was corrected. */
export function findCorrectedAnchor(
  text: string,
  corrections: Correction[],
  anchor: Anchor,
): Span | null {
  const { start, quote, prefix, suffix } = anchor;
  const published = publishedText(text, corrections);
  // Asked first, since a correction may have moved a twin of the quote to its old offsets.
  const isUnmoved = published.startsWith(prefix + quote + suffix, start - prefix.length);
  const found = isUnmoved ? null : findAnchor(text, anchor);
  if (found) return found;
  const before = findAnchor(published, anchor);
  return before && fromPublished(before, corrections);
}
