import type { Article } from '../../../store/library/articles';
import {
  divisionPath,
  type Division,
  type DocumentText,
} from '../../../store/library/documentText';

/** Users' records are read for this many articles at once, so that scrolling seldom asks. */
const BATCH_SIZE = 25;

/** One row of the Reader's list. A title row carries the article that follows it. */
export type Row = { key: string; article: Article } & (
  | { kind: 'front' }
  | { kind: 'division'; division: Division }
  | { kind: 'article'; batch: string[] }
);

export const FRONT_KEY = 'front';

function buildRows(text: DocumentText): Row[] {
  const rows: Row[] = [];
  const started = new Set<string>();
  let batch: string[] = [];
  text.articles.forEach((article, index) => {
    if (index === 0) rows.push({ kind: 'front', key: FRONT_KEY, article });
    for (const division of divisionPath(text, article.divisionId)) {
      if (started.has(division.id)) continue;
      started.add(division.id);
      rows.push({ kind: 'division', key: division.id, article, division });
    }
    if (index % BATCH_SIZE === 0) {
      batch = text.articles.slice(index, index + BATCH_SIZE).map(({ id }) => id);
    }
    rows.push({ kind: 'article', key: article.id, article, batch });
  });
  return rows;
}

const built = new WeakMap<DocumentText, Row[]>();

/** Shared by every Reader that has the document open. */
export function rowsOf(text: DocumentText): Row[] {
  const rows = built.get(text) ?? buildRows(text);
  built.set(text, rows);
  return rows;
}

/** The row that an id opens at. A document, or its unnumbered opening, opens at the title. */
export function findRow(rows: Row[], documentId: string, id: string): Row | undefined {
  const [front] = rows;
  const isOpening = front?.article.id === id && front.article.number === null;
  return id === documentId || isOpening ? front : rows.find((row) => row.key === id);
}
