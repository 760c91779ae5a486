import type { DatabaseSync } from 'node:sqlite';
import { nameKey, seriesKey } from '../../src/store/law/citation/names';
import { CODE_ID } from '../../src/store/law/ids';
import {
  CODE_INTERPRETATIONS,
  type HeldDocument,
  type Named,
  type StoredCatalogue,
} from '../../src/store/search/references/catalogue';
import { placesAbroad } from './places';

const DOCUMENTS = `
  SELECT document.id, type, edition, short_title AS shortTitle, doc_number AS docNumber,
    amended_by AS amendedBy, published_date AS publishedDate, effective_date AS effectiveDate,
    coalesce(last_number, 0) AS lastNumber, min(article.position) AS first,
    max(article.position) AS last, title_zh AS titleZh, title_en AS titleEn, short_title_en AS shortTitleEn,
    (SELECT json_group_array(name) FROM document_name WHERE document_id = document.id) AS others
  FROM document JOIN article ON article.document_id = document.id
  WHERE type <> 'case' GROUP BY document.id ORDER BY document.position`;

const BOOKS = `
  WITH RECURSIVE division (id, book) AS (
    SELECT id, label_zh FROM toc_node WHERE document_id = :code AND kind = 'book'
    UNION ALL
    SELECT toc_node.id, book FROM toc_node JOIN division ON parent_id = division.id)
  SELECT book AS label, min(number) AS first, max(number) AS last
  FROM article JOIN division ON toc_node_id = division.id GROUP BY book`;

const SHORT_BOOKS: Record<string, string[]> = {
  婚姻家庭: ['婚姻编', '婚家编'],
  侵权责任: ['侵权编'],
};

interface DocumentRow extends Omit<HeldDocument, 'rows'> {
  first: number;
  last: number;
  titleZh: string;
  titleEn: string | null;
  shortTitle: string;
  shortTitleEn: string | null;
  others: string;
}

/** Every name by which Search knows a text: titles, numbers, abbreviations and the Code's Books. */
export function nameTable(db: DatabaseSync): StoredCatalogue {
  const names = new Map<string, Named<number>>();
  const add = (key: string, index: number, more?: Omit<Named, 'documents'>): void => {
    const documents = new Set(names.get(key)?.documents).add(index);
    names.set(key, { ...names.get(key), ...more, documents: [...documents] });
  };

  const rows = db.prepare(DOCUMENTS).all() as unknown as DocumentRow[];
  const documents = rows.map(
    ({ first, last, titleZh, titleEn, shortTitle, shortTitleEn, others, ...held }, index) => {
      // Alone, a knowledge point's title is just a legal term: "违约金 30" cites nothing.
      const own: (string | null)[] =
        held.type === 'knowledge'
          ? [`知识点${titleZh}`, `knowledge point ${titleEn}`]
          : [titleZh, shortTitle, titleEn, shortTitleEn, held.docNumber, ...JSON.parse(others)];
      for (const key of own.map((name) => nameKey(name ?? '')).filter(Boolean)) {
        add(key, index);
        const series = seriesKey(key);
        if (series) add(series, index, { isSeries: true });
      }
      if (held.type === 'interpretation' && titleZh.includes('民法典'))
        add(nameKey(CODE_INTERPRETATIONS), index, { isSeries: true });
      return { ...held, rows: [first, last] } satisfies HeldDocument;
    },
  );

  const code = documents.findIndex(({ id }) => id === CODE_ID);
  const title = rows[code]?.shortTitle;
  if (title) add('', code);
  const books = db.prepare(BOOKS).all({ code: CODE_ID }) as {
    label: string;
    first: number;
    last: number;
  }[];
  for (const { label, ...book } of books) {
    const [ordinal = '', subject = ''] = label.split(' ');
    const short = SHORT_BOOKS[subject] ?? [];
    for (const name of [`${subject}编`, ...short, ordinal, label]) {
      for (const form of [name, title + name, title + subject]) add(nameKey(form), code, { book });
    }
  }
  return { documents, names: [...names], places: placesAbroad() };
}
