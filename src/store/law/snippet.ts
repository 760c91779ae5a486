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

/** How much to show before a hit, and after it. */
const LEAD = { zh: 10, en: 28 };
const TAIL = { zh: 70, en: 150 };

/** No snippet shows a hit that starts further than this after the one that it is made around. */
export const SNIPPET_REACH = Math.max(TAIL.zh, TAIL.en);

/** How much of a Chinese text a snippet can need before the first hit, and from there on. */
export function excerptBounds(terms: string[]): { lead: number; length: number } {
  return { lead: LEAD.zh + 1, length: 2 + LEAD.zh + TAIL.zh + 2 * terms.join('').length };
}

function startsInsidePair(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/** The index of the hit whose snippet would show the most that is marked. */
export function densestHit(text: string, lang: Language, hits: Span[]): number {
  const marked = hits.map(({ start, end }, at) => {
    const lineEnd = `${text}\n`.indexOf('\n', end);
    const limit = Math.min(lineEnd, start + TAIL[lang] * 0.6);
    const shown = hits.slice(at, at + 20).filter((hit) => hit.start < limit);
    return [...new Set(shown.map((hit) => text.slice(hit.start, hit.end)))].join('').length;
  });
  return Math.max(0, marked.indexOf(Math.max(...marked)));
}

/** The part of a paragraph around one of a text's hits, or the text's opening if it has none. */
export function makeSnippet(text: string, lang: Language, allHits: Span[], around = 0): Snippet {
  const hit = allHits[around] ?? { start: 0, end: 0 };
  const lineStart = hit.start && text.lastIndexOf('\n', hit.start) + 1;
  const lineBreak = text.indexOf('\n', hit.end);
  const lineEnd = lineBreak < 0 ? text.length : lineBreak;
  let start = Math.max(lineStart, hit.start - LEAD[lang]);
  let end = Math.min(lineEnd, hit.end + TAIL[lang]);
  const cutBefore = start > lineStart;
  if (lang === 'en') {
    const nextWord = cutBefore ? text.indexOf(' ', start - 1) + 1 : 0;
    if (nextWord > 0 && nextWord <= hit.start) start = nextWord;
    if (end < lineEnd) end = Math.max(hit.end, text.lastIndexOf(' ', end));
  }
  if (startsInsidePair(text, start)) start += 1;
  if (startsInsidePair(text, end)) end += 1;

  const hits: Span[] = [];
  for (let at = 0; at < allHits.length; at++) {
    const shown = allHits[at] as Span;
    if (shown.start >= end) break;
    if (shown.start < start) continue;
    if (shown.end > end) end = shown.end;
    hits.push({ start: shown.start - start, end: shown.end - start });
  }
  return { lang, text: text.slice(start, end), hits, cutBefore, cutAfter: end < lineEnd };
}
