import { createContext, useContext } from 'react';
import type { ReadingLanguage } from '../../store/law/types';
import type { Article } from '../../store/library/articles';
import type { LawDocument } from '../../store/library/documents';
import type { DocumentText } from '../../store/library/documentText';
import type { LinkGroup } from '../../store/links/links';
import type { Landmarks } from './place/aim';
import type { Opening } from './place/opening';
import type { Selection } from './selection/selection';
import type { ArticleActions } from './useArticleActions';
import type { Hits } from './hits/useHits';

export type RelatedTab = LinkGroup | 'notes';

/** What every row of one Reader shares. */
export interface Reader {
  source: LawDocument;
  text: DocumentText;
  language: ReadingLanguage;
  /** There is room for the two languages side by side. */
  hasColumns: boolean;
  landmarks: Landmarks;
  opening: Opening;
  hits: Hits | null;
  bySentence: Selection['bySentence'];
  actions: ArticleActions;
  openRelated: (article: Article, tab: RelatedTab) => void;
}

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  const reader = useContext(ReaderContext);
  if (!reader) throw new Error('A row was drawn outside its Reader.');
  return reader;
}
