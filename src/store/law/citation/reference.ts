import type { Pinpoint, Span } from '../types';

/** The words that say which text is cited. `word` is what it is called: 法, 解释, 条例. */
export type Source =
  /** A title or a short name, with whatever is said about its edition. */
  | { type: 'named'; name: string; edition: string }
  /** 本法, 本解释, "this Code"; 前条 and 本编 have no word. */
  | { type: 'own'; word?: string }
  /** 该法, 该解释; 该条 has no word. */
  | { type: 'aforesaid'; word?: string }
  /** A name that the finder was not given, such as 刑法, 德国民法典 or 本合同. */
  | { type: 'unknown' }
  | { type: 'unstated' };

export type DivisionKind = 'book' | 'part' | 'chapter' | 'section';

/** One level of a division's address: by number (第三编), by title (合同编) or as 本编. */
export type DivisionStep =
  | { kind: DivisionKind; number: number | null }
  | { kind: DivisionKind; title: string }
  | { kind: DivisionKind; enclosing: true };

export interface ArticleLocator {
  type: 'article';
  /** Null where it cannot be read with certainty. */
  number: number | 'preceding' | 'aforesaid' | null;
  /** The Chinese as written, with the 之一 of an inserted article. */
  numeral?: string;
  pinpoint: Pinpoint;
  /** The paragraph is a bare (3), which in an article of one paragraph means an item. */
  mayMeanItem?: boolean;
}

/** What is cited within the source. */
export type Locator = ArticleLocator | { type: 'division'; path: DivisionStep[] };

/** One tappable member of a list, its locator completed from the members before it. */
export interface Member extends Span {
  locator: Locator;
  /** It follows 至 or "through". */
  closesRange: boolean;
}

/** One or more provisions cited from one source, as found and not yet resolved. */
export interface Reference extends Span {
  source: Source;
  members: Member[];
}
