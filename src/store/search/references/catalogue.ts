import type { Sql } from '../../db/sql';
import { CODE_ID } from '../../law/ids';
import { nameKey, repealedLaws, seriesKey } from '../../law/lawNames';
import { readDocuments, type LawDocument } from '../../library/documents';

export interface HeldDocument {
  id: string;
  shortTitle: string;
  /** 0 for a text without numbered articles. */
  lastNumber: number;
}

/** What a name stands for. */
export interface NamedDocuments {
  documents: HeldDocument[];
  /** The name lacks its ordinal, so it may also mean a text that the library does not hold. */
  isSeries?: boolean;
  /** The name is that of a Book of the Code, which has these articles. */
  book?: { first: number; last: number };
}

/** The names that a typed reference may use, each under its `nameKey`. */
export interface Catalogue {
  held: Map<string, NamedDocuments>;
  repealed: Map<string, string>;
}

const BOOKS = `
  WITH RECURSIVE division (id, book) AS (
    SELECT id, label_zh FROM toc_node WHERE document_id = ? AND kind = 'book'
    UNION ALL
    SELECT toc_node.id, book FROM toc_node JOIN division ON parent_id = division.id)
  SELECT book AS label, min(number) AS first, max(number) AS last
  FROM article JOIN division ON toc_node_id = division.id WHERE document_id = ? GROUP BY book`;

const LAST_ARTICLE = `
  SELECT text_zh AS zh, text_en AS en FROM article
  WHERE document_id = ? AND number IS NOT NULL ORDER BY position DESC LIMIT 1`;

function namesOf({ type, titleZh, shortTitle, titleEn, docNumber }: LawDocument): string[] {
  // Alone, a knowledge point's title is just a legal term: "违约金 30" cites nothing.
  if (type === 'knowledge') return [`知识点${titleZh}`, `knowledge point ${titleEn}`];
  return [titleZh, shortTitle, titleEn, docNumber].filter((name) => name !== null);
}

export async function readCatalogue(pack: Sql): Promise<Catalogue> {
  const [documents, books, [repealing]] = await Promise.all([
    readDocuments(pack),
    pack.all<{ label: string; first: number; last: number }>(BOOKS, [CODE_ID, CODE_ID]),
    pack.all<{ zh: string; en: string | null }>(LAST_ARTICLE, [CODE_ID]),
  ]);

  const held = new Map<string, NamedDocuments>();
  const add = (key: string, text: HeldDocument, more?: Partial<NamedDocuments>): void => {
    const documents = new Set(held.get(key)?.documents).add(text);
    held.set(key, { ...held.get(key), ...more, documents: [...documents] });
  };
  for (const source of documents) {
    if (source.type === 'case') continue;
    const row = {
      id: source.id,
      shortTitle: source.shortTitle,
      lastNumber: source.lastNumber ?? 0,
    };
    for (const name of namesOf(source)) {
      const key = nameKey(name);
      add(key, row);
      const series = seriesKey(key);
      if (series) add(series, row, { isSeries: true });
    }
    if (row.id !== CODE_ID) continue;
    add('', row);
    for (const { label, ...book } of books) {
      const [ordinal, subject] = label.split(' ');
      for (const name of [`${subject}编`, `${ordinal}`, label]) {
        for (const title of ['', row.shortTitle]) add(nameKey(title + name), row, { book });
      }
    }
  }

  const repealed = repealedLaws(repealing?.zh ?? '', repealing?.en ?? '');
  return { held, repealed: new Map(repealed.map((law) => [nameKey(law), law])) };
}
