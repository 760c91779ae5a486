import type { Article } from '../../../store/library/articles';
import type { DocumentText } from '../../../store/library/documentText';
import { divisionPath, type Division } from '../../../store/library/outline';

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
    const hasMoved = article.divisionId !== text.articles[index - 1]?.divisionId;
    for (const division of hasMoved ? divisionPath(text.divisions, article.divisionId) : []) {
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

const indexes = new WeakMap<Row[], Map<string | undefined, number>>();

/** -1 if there is no such row. */
export function indexOfRow(rows: Row[], key: string | undefined): number {
  const index = indexes.get(rows) ?? new Map(rows.map((row, at) => [row.key, at]));
  indexes.set(rows, index);
  return index.get(key) ?? -1;
}

/** Builds a text's rows and their index ahead of its first opening. */
export function prepareRows(text: DocumentText): void {
  indexOfRow(rowsOf(text), FRONT_KEY);
}

/** The article of a row, or the one that follows a title. */
export function articleOf(text: DocumentText, key: string): Article | undefined {
  const rows = rowsOf(text);
  return rows[indexOfRow(rows, key)]?.article;
}

/** The row that an id opens at. A document, or its unnumbered opening, opens at the title. */
export function findRow(rows: Row[], documentId: string, id: string): Row | undefined {
  const [front] = rows;
  const isOpening = front?.article.id === id && front.article.number === null;
  return id === documentId || isOpening ? front : rows[indexOfRow(rows, id)];
}
