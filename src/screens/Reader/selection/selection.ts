import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { useAppStore } from '../../../store/hooks';
import type { Passage } from '../../../store/law/types';
import { selectVisit, textSelected } from '../../../store/reader/readerSlice';
import { pointAt } from '../place/aim';
import { articleOf } from '../rows/rows';
import { useReader, useVisit, type Reader } from '../visit';

// Selectable text gives no offsets on phones, so a long press selects a sentence and the app draws it.

export interface SentenceSelection {
  select: (sentence: Passage) => void;
  /** Set while some of this article is selected. */
  extend: ((sentence: Passage) => void) | undefined;
}

/** A tap outside the selection extends it, and a tap inside ends it at that sentence. */
function extended(selected: Passage | undefined, sentence: Passage): Passage[] {
  if (selected?.articleId !== sentence.articleId || selected.lang !== sentence.lang) return [];
  if (sentence.start < selected.start) return [{ ...selected, start: sentence.start }];
  const isAllOfIt = sentence.start === selected.start && sentence.end === selected.end;
  return isAllOfIt ? [] : [{ ...selected, end: sentence.end }];
}

/** The part of an article to draw as selected. */
export function useDrawnSelection(articleId: string): Passage | undefined {
  return useVisit(({ selected }) => selected?.find((passage) => passage.articleId === articleId));
}

/** Null where the platform does the selecting. */
export function useSentenceSelection(articleId: string): SentenceSelection | null {
  const { key } = useReader();
  const store = useAppStore();
  const isSelected = useDrawnSelection(articleId) !== undefined;
  return useMemo(() => {
    const set = (passages: Passage[]): void => void store.dispatch(textSelected({ key, passages }));
    const extend = (sentence: Passage): void =>
      set(extended(selectVisit(store.getState(), key).selected?.[0], sentence));
    return { select: (sentence) => set([sentence]), extend: isSelected ? extend : undefined };
  }, [isSelected, key, store]);
}

const NO_ROWS: string[] = [];

/** Follows the platform's own selection into the store. Returns the rows that must stay drawn for it. */
export const useSelection: (isActive: boolean) => string[] = () => NO_ROWS;

/** Drops the platform's own selection. */
export const dropSelection = (): void => undefined;

export interface Bounds {
  top: number;
  bottom: number;
  centre: number;
}

/** Where the selection is in the window, to within a line. Null if it is not drawn. */
export function selectionBounds({ text, keeper }: Reader, [passage]: Passage[]): Bounds | null {
  const article = passage && articleOf(text, passage.articleId);
  if (!article) return null;
  const [first, last] = [passage.start, passage.end - 1].map((offset) => {
    const point = pointAt(article, passage.lang, offset);
    return point && keeper.landmarks.locate(article.id, point);
  });
  return first && last ? { top: first.y, bottom: last.y, centre: last.centre } : null;
}

// What a row's and a line's view need, so that a selection in them can be traced to the text.
export const selectableRow: (articleId: string) => ViewProps | null = () => null;
export const selectableLine: (line: Passage) => ViewProps | null = () => null;
