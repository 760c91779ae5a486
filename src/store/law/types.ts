/** In the order that the Library lists them. */
export const DOCUMENT_TYPES = [
  'code',
  'interpretation',
  'regulation',
  'minutes',
  'case',
  'repealed',
  'knowledge',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export type Language = 'zh' | 'en';
/** What the Reader shows: one language, or both aligned by paragraph. */
export type ReadingLanguage = Language | 'both';

/** A stretch of a text, in UTF-16 units; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A stretch of one article in one language. */
export interface Passage extends Span {
  articleId: string;
  lang: Language;
}

/** Our caution about one article, or about one of its paragraphs. */
export interface ProvisionNotice {
  zh: string;
  en: string;
  paragraph?: number;
  /** What it stands on is no longer in force. */
  repealed?: boolean;
}

/** A paragraph (款) of an article, or one of its items (项). Both count from 1. */
export interface Pinpoint {
  paragraph?: number;
  item?: number;
}
