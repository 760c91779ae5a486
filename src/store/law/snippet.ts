import { findHits, type HitPattern } from './hits';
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
const CONTEXT = { zh: { before: 10, after: 70 }, en: { before: 28, after: 150 } };

function startsInsidePair(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/** The part of a line around its first hit, or its opening if it has none. */
export function makeSnippet(line: string, lang: Language, pattern: HitPattern): Snippet {
  const found = findHits(line, pattern);
  const first = found[0] ?? { start: 0, end: 0 };
  let start = Math.max(0, first.start - CONTEXT[lang].before);
  let end = Math.min(line.length, first.end + CONTEXT[lang].after);
  if (lang === 'en') {
    const nextWord = line.indexOf(' ', start - 1) + 1;
    if (start > 0 && nextWord > 0 && nextWord <= first.start) start = nextWord;
    if (end < line.length) end = Math.max(first.end, line.lastIndexOf(' ', end));
  }
  if (startsInsidePair(line, start)) start -= 1;
  if (startsInsidePair(line, end)) end += 1;

  const hits: Span[] = [];
  for (const hit of found) {
    if (hit.start >= end) break;
    hits.push({ start: hit.start - start, end: hit.end - start });
    if (hit.end > end) end = hit.end;
  }
  const text = line.slice(start, end);
  return { lang, text, hits, cutBefore: start > 0, cutAfter: end < line.length };
}
