import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import type { DocumentType } from '../law/types';

export interface LawDocument {
  id: string;
  type: DocumentType;
  titleZh: string;
  /** Model-written, as is `shortTitleEn`, unless the document has an official translation. */
  titleEn: string | null;
  shortTitle: string;
  shortTitleEn: string | null;
  /** What a case holds, in two model-written sentences. */
  holdingEn: string | null;
  /** Whether its text has an English version. */
  hasEnglish: boolean;
  subject: string;
  /** Such as 2020年第二次修正. Null in a text that was never amended. */
  edition: string | null;
  issuer: string | null;
  docNumber: string | null;
  amendedBy: string | null;
  publishedDate: string | null;
  effectiveDate: string | null;
  repealedDate: string | null;
  officialUrl: string | null;
  sourceRepo: string | null;
  noticeZh: string | null;
  noticeEn: string | null;
  /** The document that the notice points to. */
  noticeSee: string | null;
  /** Null in a text that has sections and no articles. */
  lastNumber: number | null;
}

/** A group of documents in the Library. */
export interface Subject {
  id: string;
  zh: string;
  en: string;
}

export interface Catalogue {
  subjects: Subject[];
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
  shortTitleEn: 'short_title_en',
  holdingEn: 'holding_en',
  hasEnglish: "json(iif(has_english, 'true', 'false'))",
  subject: 'subject',
  edition: 'edition',
  issuer: 'issuer',
  docNumber: 'doc_number',
  amendedBy: 'amended_by',
  publishedDate: 'published_date',
  effectiveDate: 'effective_date',
  repealedDate: 'repealed_date',
  officialUrl: 'official_url',
  sourceRepo: 'source_repo',
  noticeZh: 'notice_zh',
  noticeEn: 'notice_en',
  noticeSee: 'notice_see',
  lastNumber: 'last_number',
};

export function readDocuments(pack: Sql): Promise<LawDocument[]> {
  return selectAsJson<LawDocument>(pack, DOCUMENT_COLUMNS, 'document ORDER BY position');
}

export function readSubjects(pack: Sql): Promise<Subject[]> {
  return pack.all('SELECT id, label_zh AS zh, label_en AS en FROM subject ORDER BY position');
}
