import { diffArrays } from 'diff';
import type { Span } from '../../../src/store/law/types';

/** One shared character between two changes is chance, and would only break up their marks. */
const SHORTEST_SHARED = 2;
/** Where less of the shorter text than this is shared, marks would cover all and tell nothing. */
const LEAST_SHARED = 0.3;

const WORDS = new Intl.Segmenter('zh', { granularity: 'word' });
const wordsOf = (text: string): string[] => Array.from(WORDS.segment(text), (one) => one.segment);

/** The words in which two Chinese texts differ, or null if they are worded wholly apart. */
export function changedWords(
  oldText: string,
  newText: string,
): { old: Span[]; today: Span[] } | null {
  const sides = { old: { at: 0, spans: [] as Span[] }, today: { at: 0, spans: [] as Span[] } };
  let shared = 0;
  const parts = diffArrays(wordsOf(oldText), wordsOf(newText));
  parts.forEach(({ value, added, removed }, index) => {
    const { length } = value.join('');
    const isInner = index > 0 && index < parts.length - 1;
    const isChanged = added || removed || (isInner && length < SHORTEST_SHARED);
    if (!isChanged) shared += length;
    for (const side of [...(added ? [] : [sides.old]), ...(removed ? [] : [sides.today])]) {
      const last = side.spans.at(-1);
      if (isChanged && last?.end === side.at) last.end += length;
      else if (isChanged) side.spans.push({ start: side.at, end: side.at + length });
      side.at += length;
    }
  });
  if (shared < LEAST_SHARED * Math.min(oldText.length, newText.length)) return null;
  return { old: sides.old.spans, today: sides.today.spans };
}
