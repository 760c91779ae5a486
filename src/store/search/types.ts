import type { HitPattern } from '../law/hits';
import type { Snippet } from '../law/snippet';
import type { QueryProblem } from '../law/terms';
import type { DocumentType, Pinpoint, Span } from '../law/types';

export type SearchFilter = DocumentType | 'all';
export type SearchCounts = Record<SearchFilter, number>;

export interface ArticleLabel {
  id: string;
  /** The short title. */
  documentTitle: string;
  documentType: DocumentType;
  number: number | null;
  numberLabel: string;
  labelEn: string | null;
  heading: string | null;
  headingEn: string | null;
}

export interface MarkedText {
  text: string;
  hits: Span[];
}

export interface ResultRow extends ArticleLabel {
  headingHits: Span[];
  headingEnHits: Span[];
  /** The alias that the query covers most of, if it hits any. */
  matchedAlias?: MarkedText;
  /** Likewise for the titles of a case or knowledge point, on its first row. */
  matchedTitle?: MarkedText;
  /** Has no hits where only a heading, alias or title matches. */
  snippet: Snippet;
}

export interface SearchResults {
  status: 'done';
  filter: SearchFilter;
  counts: SearchCounts;
  /** The positions of the best matches under the filter, best first. */
  matches: number[];
  /** The first page of `matches`. */
  rows: ResultRow[];
}

export type SearchOutcome = { status: QueryProblem } | SearchResults;

export interface Matching {
  /** Every matching article, in reading order. */
  ids: string[];
  pattern: HitPattern;
}

export interface ArticlePreview extends ArticleLabel {
  textZh: string;
  textEn: string | null;
}

export type LookUpOutcome =
  /** Not a reference: search the full text. */
  | { kind: 'none' }
  | {
      kind: 'found';
      articles: [ArticlePreview];
      pinpoint?: Pinpoint;
      /** A paragraph or item that was typed, but that the article lacks. */
      missingPinpoint?: Pinpoint;
    }
  /** Offer these, and open none unasked. There may be one only: the library may lack the others. */
  | { kind: 'ambiguous'; articles: ArticlePreview[] }
  | { kind: 'no-such-article'; documentTitle: string; number: number; lastNumber: number }
  /** `law` is the name as the Code's last article gives it, in the language typed. */
  | { kind: 'repealed'; law: string }
  /** `law` is the name as typed. */
  | { kind: 'not-held'; law: string };

export interface SearchEngine {
  /** `auto` means the Code if it has any match, and otherwise All. */
  search(query: string, filter: SearchFilter | 'auto'): Promise<SearchOutcome>;
  /** A later page of a search: the rows at these of its `matches`, in the order given. */
  rows(query: string, positions: readonly number[]): Promise<ResultRow[]>;
  matching(query: string, filter: SearchFilter | 'auto'): Promise<Matching>;
  lookUp(query: string): Promise<LookUpOutcome>;
  /** What to show above the results of a query that `lookUp` did not take for one reference. */
  offers(query: string): Promise<ArticlePreview[]>;
}
