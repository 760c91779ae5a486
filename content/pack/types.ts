import type { Correction } from '../../src/store/law/corrections';
import type { DocumentType, ProvisionNotice } from '../../src/store/law/types';

// These mirror texts.sql. A field that is left out is stored as null.

export interface DocumentRow {
  id: string;
  type: DocumentType;
  titleZh: string;
  titleEn?: string;
  shortTitle: string;
  shortTitleEn?: string;
  holdingEn?: string;
  otherNames?: string[];
  subject?: string;
  edition?: string;
  issuer?: string;
  docNumber?: string;
  amendedBy?: string;
  publishedDate?: string;
  effectiveDate?: string;
  repealedDate?: string;
  version: number;
  officialUrl?: string;
  sourceRepo?: string;
  noticeZh?: string;
  noticeEn?: string;
  noticeSee?: string;
}

export type TocKind = 'book' | 'part' | 'chapter' | 'section' | 'group';

export interface TocNodeRow {
  id: string;
  parentId?: string;
  kind: TocKind;
  labelZh: string;
  labelEn?: string;
}

export interface ArticleRow {
  id: string;
  tocNodeId?: string;
  /** Left out in a section row. */
  number?: number;
  numberLabel: string;
  labelEn?: string;
  heading?: string;
  headingEn?: string;
  hasOfficialHeading?: boolean;
  notice?: ProvisionNotice;
  aliases?: string[];
  /** One paragraph or item a line, without the label. */
  textZh: string;
  textEn?: string;
  corrections?: Correction[];
}

/** A document's divisions and rows, each in reading order. */
export interface DocumentBody {
  toc: TocNodeRow[];
  articles: ArticleRow[];
}

export interface ParsedDocument extends DocumentBody {
  document: DocumentRow;
}
