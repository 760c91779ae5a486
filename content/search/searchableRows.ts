import type { DatabaseSync } from 'node:sqlite';
import type { DocumentType } from '../../src/store/law/types';
import type { ArticleLabel } from '../../src/store/search/types';
import { LABEL_COLUMNS } from '../../src/store/search/rows/articleLabel';

/** An article with all that it can be found by. */
export interface SearchableRow extends ArticleLabel {
  position: number;
  documentType: DocumentType;
  textZh: string;
  textEn: string | null;
  aliases: string | null;
  /** On the first row of a case or knowledge point: its titles, one a line. */
  titles: string | null;
}

const ROWS = `
  SELECT ${LABEL_COLUMNS}, article.position, type AS documentType, text_zh AS textZh, text_en AS textEn, aliases,
    CASE WHEN type IN ('case', 'knowledge')
      AND article.position = (SELECT min(position) FROM article WHERE document_id = document.id)
    THEN concat_ws(char(10), title_zh, title_en, iif(instr(title_zh, short_title), NULL, short_title))
    END AS titles
  FROM article JOIN document ON document.id = document_id ORDER BY article.position`;

export function readSearchableRows(db: DatabaseSync): SearchableRow[] {
  return db.prepare(ROWS).all() as unknown as SearchableRow[];
}

/** A row's headings, aliases and titles. */
export function namesOf(row: SearchableRow): string[] {
  return [row.heading, row.headingEn, row.aliases, row.titles].flatMap(
    (names) => names?.split('\n') ?? [],
  );
}

/** All that an exact search looks in, one paragraph or name a line. */
export function searchableText(row: SearchableRow): string {
  return [row.textZh, row.textEn ?? '', ...namesOf(row)].join('\n');
}
