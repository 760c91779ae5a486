import type { Language } from '../law/types';

/** A point in an article's text, which holds at any font size and width. */
export interface Place {
  /** A division's or a document's id, where its title is at the top of the page. */
  articleId: string;
  lang: Language;
  /** In English it counts in the published text, without our corrections. */
  offset: number;
}
