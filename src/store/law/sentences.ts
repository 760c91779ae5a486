import type { Span } from './types';

const SENTENCE_END = /[。！？][”’）]*|[.!?][”’)\]]*(?= \[?[A-Z“])|\n|$/g;

/** Narrows a span so that it neither starts nor ends with white space. */
function trimSpan(text: string, { start, end }: Span): Span {
  const inner = text.slice(start, end);
  const from = end - inner.trimStart().length;
  return { start: from, end: from + inner.trim().length };
}

/** The sentences of a Chinese or English text. None crosses a line, so an item is one. */
export function splitSentences(text: string): Span[] {
  let start = 0;
  return [...text.matchAll(SENTENCE_END)].flatMap((match) => {
    const end = match.index + match[0].length;
    const sentence = trimSpan(text, { start, end });
    start = end;
    return sentence.end > sentence.start ? [sentence] : [];
  });
}

export function sentenceAt(text: string, offset: number): Span {
  return splitSentences(text).find(({ end }) => offset < end) ?? { start: 0, end: text.length };
}
