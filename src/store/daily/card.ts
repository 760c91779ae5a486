import type { Language } from '../law/types';

/** An article in words, ready for a notification or a widget. A part that it lacks is empty. */
export interface Card {
  /** Why it is shown: "Article of the day". */
  label: string;
  /** The document's name, which a widget may cut short, and the article's, which it keeps whole. */
  source: string;
  title: string;
  heading: string;
  /** Its opening words. */
  text: string;
  lang: Language;
  /** A caution, or what the mark ✦ means. */
  footnote: string;
  url: string;
}

export type CardKind = 'daily' | 'favourite';
