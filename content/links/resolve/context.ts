import type { Document, Row } from '../library';
import type { Names } from './names';
import type { Reference } from '../../../src/store/law/citation/reference';

/** Why a reference stays plain text. */
export type Reason =
  | 'a text that the library does not hold'
  | 'another edition'
  | 'no text is named'
  | 'the words of another text'
  | 'no such provision'
  | 'the text that it stands in';

/** Where a reference stands. */
export interface Context {
  document: Document;
  row: Row;
  names: Names;
  line: string;
  /** The references before it in the line, each with what its source came to. */
  earlier: { reference: Reference; cited: Document | Reason }[];
}
