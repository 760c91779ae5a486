import { createContext, useContext } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { LawDocument } from '../../store/library/documents';
import type { DocumentText } from '../../store/library/documentText';
import { selectVisit, type Visit } from '../../store/reader/readerSlice';
import type { Opening } from './place/opening';
import type { PlaceKeeper } from './place/placeKeeper';

/** What a Reader was opened on. Whatever changes as it is used is in the store: see `useVisit`. */
export interface Reader {
  /** Its route's key, under which the store keeps its visit. */
  key: string;
  source: LawDocument;
  text: DocumentText;
  opening: Opening;
  keeper: PlaceKeeper;
}

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  const reader = useContext(ReaderContext);
  if (!reader) throw new Error('A row was drawn outside its Reader.');
  return reader;
}

/** A part of this Reader's state. The caller is redrawn only when that part changes. */
export function useVisit<Part>(pick: (visit: Visit) => Part): Part {
  const { key } = useReader();
  return useAppSelector((state) => pick(selectVisit(state, key)), shallowEqual);
}
