import type { HitPattern } from '../law/hits';
import type { Snippet } from '../law/snippet';
import type { QueryProblem } from '../law/terms';
import type { DocumentType, Pinpoint, Span } from '../law/types';

export type SearchFilter = DocumentType | 'all';
export type SearchCounts = Record<SearchFilter, number>;

export interface ArticleLabel {
  id: string;
  number: number | null;
  numberLabel: string;
  labelEn: string | null;
  heading: string | null;
  headingEn: string | null;
  /** 1 where the Chinese heading is the source's own, and not ours. */
  hasOfficialHeading: 0 | 1;
  /** JSON: our own caution about it, a ProvisionNotice. */
  notice: string | null;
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

/** `auto` is no filter: the best few of each type. */
export type SearchView = SearchFilter | 'auto';

/** An exact match holds every term. A best match is near in meaning. */
export type MatchKind = 'exact' | 'best';

export interface Match {
  position: number;
  kind: MatchKind;
  type: DocumentType;
}

/** What to mark in each kind of match. */
export type Patterns = Record<MatchKind, HitPattern>;

export interface SearchResults {
  status: 'done';
  /** `auto` also where the filter that was asked for has nothing. */
  view: SearchView;
  /** Of exact matches. */
  counts: SearchCounts;
  /** In the order to show them. */
  matches: Match[];
  patterns: Patterns;
  /** The first page of `matches`. */
  rows: ResultRow[];
  /** The words that the query was taken to mean, where it has pinyin, a slip or a stray space. */
  readAs: string[];
  /** The legal terms that were sought beside its everyday words, where those match nothing. */
  alsoSought: string[];
  /** The query ends in what may be pinyin, still being typed. */
  endsInPinyin: boolean;
}

export type SearchOutcome = { status: QueryProblem } | SearchResults;

export interface Matching {
  /** Exact matches in reading order, or best matches from the best down. */
  ids: string[];
  pattern: HitPattern;
}

export interface ArticlePreview extends ArticleLabel {
  position: number;
  textZh: string;
  textEn: string | null;
}

export interface FoundArticle {
  kind: 'found';
  article: ArticlePreview;
  /** The paragraphs and items cited. */
  pinpoints: Pinpoint[];
  /** One of them was typed, but the article lacks it. */
  isPartMissing: boolean;
  /** For an article of a repealed law: today's. */
  successors: ArticleLabel[];
}

/** What one reference in a query comes to. */
export type Cited =
  | FoundArticle
  /** Offer these, and open none unasked. There may be one only: the library may lack the others. */
  | { kind: 'ambiguous'; articles: ArticlePreview[] }
  /** `number` is in digits, but for the 之一 of an inserted article. */
  | { kind: 'no-such-article'; documentId: string; number: string; lastNumber: number }
  /** `law` is the name as typed, and `nearest` the first rows of held texts with names like it. */
  | { kind: 'not-held' | 'other-edition'; law: string; nearest: ArticlePreview[] };

export interface References {
  cited: Cited[];
  /** How many more articles the query cites than are listed. */
  omitted: number;
  /** The query is references and nothing else. */
  isWhole: boolean;
}

export interface SearchAnswer {
  references: References;
  byWords: SearchOutcome;
}

export interface SearchEngine {
  /** All that a keystroke asks for. */
  search(query: string, view: SearchView): Promise<SearchAnswer>;
  /** A later page of a search: the rows of these of its `matches`, in the order given. */
  rows(matches: readonly Match[], patterns: Patterns): Promise<ResultRow[]>;
  /** The matches of the same kind as the row `id`, for the Reader to step through. */
  matching(query: string, filter: SearchFilter, id: string): Promise<Matching>;
}
