import type { DatabaseSync } from 'node:sqlite';
import type { DocumentType } from '../../src/store/law/types';

export interface Document {
  id: string;
  type: DocumentType;
  title: string;
  shortTitle: string;
  shortTitleEn: string | null;
  edition: string | null;
  docNumber: string | null;
  amendedBy: string | null;
  publishedDate: string | null;
  effectiveDate: string | null;
  rows: Row[];
  divisions: Division[];
}

/** An article, or a section of a text that has no articles. */
export interface Row {
  id: string;
  documentId: string;
  divisionId: string | null;
  number: number | null;
  label: string;
  textZh: string;
  textEn: string | null;
}

export interface Division {
  id: string;
  parentId: string | null;
  kind: string;
  label: string;
}

/** The texts that links are made between, by document id and in reading order. */
export type Library = Map<string, Document>;

export function readTextTables(db: DatabaseSync): Library {
  const select = <T>(sql: string, ...values: string[]): T[] =>
    db.prepare(sql).all(...values) as T[];
  const documents = select<Omit<Document, 'rows' | 'divisions'>>(
    `SELECT id, type, title_zh AS title, short_title AS shortTitle,
            short_title_en AS shortTitleEn, edition, doc_number AS docNumber,
            amended_by AS amendedBy, published_date AS publishedDate, effective_date AS effectiveDate
     FROM document ORDER BY position`,
  );
  return new Map(
    documents.map((document) => {
      const rows = select<Row>(
        `SELECT id, document_id AS documentId, toc_node_id AS divisionId, number,
                number_label AS label, text_zh AS textZh, text_en AS textEn
         FROM article WHERE document_id = ? ORDER BY position`,
        document.id,
      );
      const divisions = select<Division>(
        `SELECT id, parent_id AS parentId, kind, label_zh AS label
         FROM toc_node WHERE document_id = ? ORDER BY position`,
        document.id,
      );
      return [document.id, { ...document, rows, divisions }];
    }),
  );
}

export function findArticle(
  document: Document | undefined,
  number: number,
): (Row & { number: number }) | undefined {
  const row = document?.rows.find((candidate) => candidate.number === number);
  return row && { ...row, number };
}
