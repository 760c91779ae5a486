import { createAnchor, findCorrectedAnchor } from '../law/anchors';
import {
  correctionsIn,
  publishedText,
  toPublished,
  withWholeCorrections,
} from '../law/corrections';
import { referenceLine, textIn, type QuotedArticle, type QuotedDocument } from '../law/quotation';
import type { Language, Span } from '../law/types';
import type { Content } from './content';

export type RecordKind = 'note' | 'favourite';

/** A note or a favourite. It holds enough of the law to be read after its article is gone. */
export interface UserRecord extends Content {
  id: string;
  kind: RecordKind;
  articleId: string;
  lang: Language;
  /** Both null where the record is on the whole article. */
  start: number | null;
  end: number | null;
  quote: string;
  prefix: string;
  suffix: string;
  reference: string;
  createdAt: number;
  /** By the clock of the device that edited it, which may have been wrong. */
  updatedAt: number;
  /** The note that this was split from, when two texts were written unseen by each other. */
  copyOf: string | null;
}

/** A version 4 UUID. On phones the entry file supplies `getRandomValues`, which Hermes lacks. */
export function newRecordId(): string {
  const random = globalThis.crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place, index: number) => {
    const digit = (random[index] ?? 0) % 16;
    return (place === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}

/** Derived from the article's id, so that a whole article is a favourite once. */
export function articleFavouriteId(articleId: string): string {
  return `favourite:${articleId}`;
}

export function newRecord(
  kind: RecordKind,
  source: QuotedDocument,
  article: QuotedArticle & { id: string },
  lang: Language,
  span?: Span,
): UserRecord {
  const text = textIn(lang, article);
  const now = Date.now();
  return {
    id: kind === 'favourite' && !span ? articleFavouriteId(article.id) : newRecordId(),
    kind,
    articleId: article.id,
    lang,
    ...(span
      ? createAnchor(text, withWholeCorrections(span, correctionsIn(lang, article)))
      : { start: null, end: null, quote: text, prefix: '', suffix: '' }),
    reference: referenceLine(source, article, lang, span),
    body: '',
    tags: [],
    createdAt: now,
    updatedAt: now,
    copyOf: null,
  };
}

export interface Whereabouts {
  state: 'found' | 'text-changed' | 'article-gone';
  span: Span | null;
  /** Only in corrected English: the words as they read now, and the span that an address gives. */
  corrected?: { words: string; address: Span | null };
}

/** Looks for a record's words in today's pack. A record on a whole article has no span. */
export function locateRecord(record: UserRecord, article: QuotedArticle | undefined): Whereabouts {
  if (!article) return { state: 'article-gone', span: null };
  const text = textIn(record.lang, article);
  const corrections = correctionsIn(record.lang, article);
  const { start, end, quote } = record;
  const isWhole = start === null || end === null;
  const span = isWhole ? null : findCorrectedAnchor(text, corrections, { ...record, start, end });
  const isFound = isWhole ? text === quote || publishedText(text, corrections) === quote : span;
  if (!isFound) return { state: 'text-changed', span: null };
  if (!corrections.length) return { state: 'found', span };
  const words = text.slice(span?.start, span?.end);
  const address = span && toPublished(span, corrections);
  return { state: 'found', span, corrected: { words, address } };
}
