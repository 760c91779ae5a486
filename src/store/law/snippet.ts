import type { HitFinder, HitPattern } from './hits';
import type { Language, Span } from './types';

/** Part of one paragraph or item. Its hits are offsets into its own text. */
export interface Snippet {
  lang: Language;
  text: string;
  hits: Span[];
  /** Whether the paragraph goes on before and after, so that an ellipsis is due. */
  cutBefore: boolean;
  cutAfter: boolean;
}

/** How much to show before the first hit, and after it. */
export const EXCERPT_LEAD = { zh: 10, en: 28 };
const TAIL = { zh: 70, en: 150 };

/** How much of a line a snippet can need: its first hit, the context, and a hit across its end. */
export function excerptLength(lang: Language, { terms }: HitPattern): number {
  return 2 + EXCERPT_LEAD[lang] + TAIL[lang] + 2 * terms.join('').length;
}

function startsInsidePair(text: string, index: number): boolean {
  return index < text.length && (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/**
 * The part of a line around its first hit, or its opening if it has none. The excerpt starts with
 * a newline and then the line, or else one character before the hit's `EXCERPT_LEAD`. It may stop
 * after `excerptLength` characters.
 */
export function makeSnippet(excerpt: string, lang: Language, findHits: HitFinder): Snippet {
  const { length } = excerpt;
  const opensLine = excerpt[0] === '\n';
  const hits = findHits(excerpt, opensLine ? 1 : 1 + EXCERPT_LEAD[lang]);
  const first = hits[0] ?? { start: 1, end: 1 };
  let start = Math.max(1, first.start - EXCERPT_LEAD[lang]);
  let end = Math.min(length, first.end + TAIL[lang]);
  const cutBefore = start > 1 || !opensLine;
  if (lang === 'en') {
    const nextWord = cutBefore ? excerpt.indexOf(' ', start - 1) + 1 : 0;
    if (nextWord > 0 && nextWord <= first.start) start = nextWord;
    if (end < length) end = Math.max(first.end, excerpt.lastIndexOf(' ', end));
  }
  if (startsInsidePair(excerpt, start)) start += 1;
  if (startsInsidePair(excerpt, end)) end += 1;

  for (let at = 0; at < hits.length; at++) {
    const hit = hits[at] as Span;
    if (hit.start >= end) hits.length = at;
    else if (hit.end > end) end = hit.end;
    hit.start -= start;
    hit.end -= start;
  }
  return { lang, text: excerpt.slice(start, end), hits, cutBefore, cutAfter: end < length };
}
