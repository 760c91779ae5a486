import { linesAt, splitLines } from '../../../store/law/structure';
import type { Passage } from '../../../store/law/types';
import { pointAt, type Aim } from './aim';
import type { ReaderParams } from '../../shared/routes';
import type { Row } from '../rows/rows';

/** Where the Reader opens, and what it marks there. */
export interface Opening {
  aim: Aim;
  articleId: string;
  /** The lines of a cited paragraph or item. */
  markedLines: number[];
  /** The words of a note or favourite. */
  passage: Passage | null;
}

export function openingAt(row: Row, params: ReaderParams): Opening {
  const { article } = row;
  const { lang = 'zh', start, end } = params;
  const markedLines = linesAt(article.textZh, params);
  const firstMarked = splitLines(article.textZh).find((_, index) => markedLines.includes(index));
  const opening = { articleId: article.id, markedLines, passage: null };

  if (firstMarked) {
    const point = pointAt(article, 'zh', firstMarked.start);
    return { ...opening, aim: { rowKey: article.id, point, y: 'in-view' } };
  }
  if (start === undefined) return { ...opening, aim: { rowKey: row.key, y: 0 } };

  const aim = { rowKey: article.id, point: pointAt(article, lang, start) };
  if (end === undefined) return { ...opening, aim: { ...aim, y: 0 } };
  const passage = { articleId: article.id, lang, start, end };
  return { ...opening, passage, aim: { ...aim, y: 'in-view' } };
}
