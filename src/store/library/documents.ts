import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import type { DocumentType } from '../law/types';

export interface LawDocument {
  id: string;
  type: DocumentType;
  titleZh: string;
  titleEn: string | null;
  shortTitle: string;
  issuer: string | null;
  docNumber: string | null;
  amendedBy: string | null;
  publishedDate: string | null;
  effectiveDate: string | null;
  officialUrl: string | null;
  sourceRepo: string | null;
  noticeZh: string | null;
  noticeEn: string | null;
  /** Null in a text that has sections and no articles. */
  lastNumber: number | null;
}

export interface Catalogue {
  documents: LawDocument[];
  contentVersion: string;
  lawAsOf: string;
}

const DOCUMENT_COLUMNS: Record<keyof LawDocument, string> = {
  id: 'id',
  type: 'type',
  titleZh: 'title_zh',
  titleEn: 'title_en',
  shortTitle: 'short_title',
  issuer: 'issuer',
  docNumber: 'doc_number',
  amendedBy: 'amended_by',
  publishedDate: 'published_date',
  effectiveDate: 'effective_date',
  officialUrl: 'official_url',
  sourceRepo: 'source_repo',
  noticeZh: 'notice_zh',
  noticeEn: 'notice_en',
  lastNumber: `(SELECT number FROM article WHERE document_id = document.id AND number IS NOT NULL
                ORDER BY position DESC LIMIT 1)`,
};

export function readDocuments(pack: Sql): Promise<LawDocument[]> {
  return selectAsJson<LawDocument>(pack, DOCUMENT_COLUMNS, 'document ORDER BY position');
}

export async function readCatalogue(pack: Sql): Promise<Catalogue> {
  const [documents, meta] = await Promise.all([
    readDocuments(pack),
    pack.all<{ key: string; value: string }>(
      "SELECT key, value FROM meta WHERE key IN ('content_version', 'law_as_of')",
    ),
  ]);
  const valueOf = (name: string): string => meta.find(({ key }) => key === name)?.value ?? '';
  return { documents, contentVersion: valueOf('content_version'), lawAsOf: valueOf('law_as_of') };
}
