import { correctionsIn, fromPublished } from '../../../store/law/corrections';
import { linesAt, splitLines } from '../../../store/law/structure';
import type { Passage, ReadingLanguage } from '../../../store/law/types';
import type { LawDocument } from '../../../store/library/documents';
import type { DocumentText } from '../../../store/library/documentText';
import type { Aim } from '../../../store/reader/readerSlice';
import type { Matching } from '../../../store/search/types';
import type { ReaderParams } from '../../shared/routes';
import { aimAtHit, searchFrom, type Search } from '../hits/hits';
import { findRow, rowsOf, type Row } from '../rows/rows';
import { pointAt } from './aim';

/** Where the Reader opens, and what it marks there. */
export interface Opening {
  aim: Aim;
  articleId: string;
  /** The lines of a cited paragraph or item. */
  markedLines: number[];
  /** The words of a note or favourite. */
  passage: Passage | null;
  search: Search | null;
}

interface Loaded {
  source: LawDocument;
  text: DocumentText;
  matching: Matching | undefined;
  language: ReadingLanguage;
}

function placeAt(row: Row, params: ReaderParams): Omit<Opening, 'search'> {
  const { article } = row;
  const { lang = 'zh', start, end } = params;
  const markedLines = params.lines?.split(',').map(Number) ?? linesAt(article.textZh, params);
  const firstMarked = splitLines(article.textZh).find((_, index) => markedLines.includes(index));
  const opening = { articleId: article.id, markedLines, passage: null };

  if (firstMarked) {
    const point = pointAt(article, 'zh', firstMarked.start);
    return { ...opening, aim: { rowKey: article.id, point, y: 'in-view' } };
  }
  if (start === undefined) return { ...opening, aim: { rowKey: row.key, y: 0 } };

  const span = fromPublished({ start, end: end ?? start }, correctionsIn(lang, article));
  const aim = { rowKey: article.id, point: pointAt(article, lang, span.start) };
  if (end === undefined) return { ...opening, aim: { ...aim, y: 0 } };
  const passage = { articleId: article.id, lang, ...span };
  return { ...opening, passage, aim: { ...aim, y: 'in-view' } };
}

/** Null if the document has nothing under that id. */
export function openingAt(loaded: Loaded, params: ReaderParams): Opening | null {
  const { source, text, matching, language } = loaded;
  const row = findRow(rowsOf(text), source.id, params.id);
  if (!row) return null;
  const opening = placeAt(row, params);
  const search = matching ? searchFrom(matching, params, text, row.article) : null;
  const isAtHit = search?.first.articleId === params.id && params.start === undefined;
  const aim = isAtHit ? aimAtHit(loaded, search.pattern, search.first, language) : opening.aim;
  return { ...opening, search, aim };
}
