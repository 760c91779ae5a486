import { useCallback, useMemo, useState } from 'react';
import type { ViewInstance, ViewProps } from 'react-native';
import type { Passage } from '../../../store/law/types';

export interface Selection {
  /** One passage for each article that the selection reaches into, in reading order. */
  passages: Passage[];
  clear: () => void;
  /** Set where the app draws the selection itself. */
  bySentence: {
    selected: Passage | undefined;
    select: (sentence: Passage) => void;
    extend: (sentence: Passage) => void;
  } | null;
}

export interface SelectionHost {
  isActive: boolean;
  page: () => ViewInstance | null;
  /** The text that the system's own Copy command should give. */
  quote: (passages: Passage[]) => string;
}

/** A tap outside the selection extends it, and a tap inside ends it at that sentence. */
function extended(selected: Passage | undefined, sentence: Passage): Passage | undefined {
  if (selected?.articleId !== sentence.articleId || selected.lang !== sentence.lang) return;
  if (sentence.start < selected.start) return { ...selected, start: sentence.start };
  const isAllOfIt = sentence.start === selected.start && sentence.end === selected.end;
  return isAllOfIt ? undefined : { ...selected, end: sentence.end };
}

/** Selectable text gives no offsets on phones, so a long press selects a sentence. */
export const useSelection: (host: SelectionHost) => Selection = () => {
  const [selected, setSelected] = useState<Passage>();
  const clear = useCallback(() => setSelected(undefined), []);
  return useMemo(
    () => ({
      passages: selected ? [selected] : [],
      clear,
      bySentence: {
        selected,
        select: setSelected,
        extend: (sentence) => setSelected(extended(selected, sentence)),
      },
    }),
    [clear, selected],
  );
};

/** What a line's view needs so that a selection in it can be traced to the text. */
export const selectableLine: (line: Passage) => ViewProps | null = () => null;
