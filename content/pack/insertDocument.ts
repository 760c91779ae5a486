import type { DatabaseSync } from 'node:sqlite';
import type { ParsedDocument } from './types';

type Columns = Record<string, string | number | undefined>;

export function insert(db: DatabaseSync, table: string, row: Columns): void {
  const names = Object.keys(row);
  db.prepare(`INSERT INTO ${table} (${names.join()}) VALUES (${names.map(() => '?').join()})`).run(
    ...Object.values(row).map((value) => value ?? null),
  );
}

/** Appends a document to the Library: positions continue in the order of insertion. */
export function insertDocument(db: DatabaseSync, parsed: ParsedDocument): void {
  const { document, toc, articles } = parsed;
  insert(db, 'document', {
    id: document.id,
    type: document.type,
    title_zh: document.titleZh,
    title_en: document.titleEn,
    short_title: document.shortTitle,
    short_title_en: document.shortTitleEn,
    holding_en: document.holdingEn,
    has_english: Number(articles.some(({ textEn }) => textEn)),
    subject: document.subject,
    last_number: articles.findLast(({ number }) => number)?.number,
    edition: document.edition,
    issuer: document.issuer,
    doc_number: document.docNumber,
    amended_by: document.amendedBy,
    published_date: document.publishedDate,
    effective_date: document.effectiveDate,
    repealed_date: document.repealedDate,
    version: document.version,
    official_url: document.officialUrl,
    source_repo: document.sourceRepo,
    notice_zh: document.noticeZh,
    notice_en: document.noticeEn,
    notice_see: document.noticeSee,
  });
  for (const name of document.otherNames ?? []) {
    insert(db, 'document_name', { document_id: document.id, name });
  }
  for (const node of toc) {
    insert(db, 'toc_node', {
      id: node.id,
      document_id: document.id,
      parent_id: node.parentId,
      kind: node.kind,
      label_zh: node.labelZh,
      label_en: node.labelEn,
    });
  }
  for (const article of articles) {
    insert(db, 'article', {
      id: article.id,
      document_id: document.id,
      toc_node_id: article.tocNodeId,
      number: article.number,
      number_label: article.numberLabel,
      label_en: article.labelEn,
      heading: article.heading,
      heading_en: article.headingEn,
      has_official_heading: Number(article.hasOfficialHeading ?? false),
      notice: JSON.stringify(article.notice),
      aliases: article.aliases?.join('\n'),
      text_zh: article.textZh,
      text_en: article.textEn,
      corrections: JSON.stringify(article.corrections),
    });
  }
}
