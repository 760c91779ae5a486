import type { Sql } from '../../db/sql';
import type { Edition } from '../../law/citation/edition';
import { nameKey } from '../../law/citation/names';
import { placesNamed, type Places } from '../../law/citation/places';
import type { DocumentType } from '../../law/types';
import { readSearchData } from '../index/indexMeta';

export interface HeldDocument extends Edition {
  id: string;
  type: DocumentType;
  /** 0 for a text without numbered articles. */
  lastNumber: number;
  /** The positions of its first and last rows. */
  rows: [first: number, last: number];
}

/** What a name stands for. */
export interface Named<Document = HeldDocument> {
  documents: Document[];
  /** The name lacks its ordinal, so it may also mean a text that the library does not hold. */
  isSeries?: boolean;
  /** The name is that of a Book of the Code, which has these articles. */
  book?: { first: number; last: number };
}

/** As the builder stores it, with each name's documents as indexes. */
export interface StoredCatalogue {
  documents: HeldDocument[];
  names: [key: string, named: Named<number>][];
  /** Folded names of the places abroad. */
  places: string[];
}

/** The names that a query may use, each under its `nameKey`. The empty name is the Code's. */
export type Catalogue = Map<string, Named> & { places: Places };

/** The name under which the interpretations of the Code stand together. */
export const CODE_INTERPRETATIONS = '民法典各编解释';

export async function readCatalogue(pack: Sql): Promise<Catalogue> {
  const { documents, names, places } = await readSearchData<StoredCatalogue>(pack, 'catalogue');
  const byKey = new Map(
    names.map(([key, named]) => [
      key,
      { ...named, documents: named.documents.flatMap((index) => documents[index] ?? []) },
    ]),
  );
  return Object.assign(byKey, { places: placesNamed(places) });
}

/** A name such as 最高人民法院 has an empty key too, but it does not mean the Code. */
export function namedBy(name: string, catalogue: Catalogue): Named | undefined {
  const key = nameKey(name);
  return name && !key ? undefined : catalogue.get(key);
}

/** The texts that a query names beside its words, as in 民法典 居住权. */
export interface Scope {
  documents: HeldDocument[];
  /** The query without the name. */
  words: string;
  /** A space parts the name from the words. */
  isApart: boolean;
}

const LONGEST_SCOPE = 40;

export function readScope(query: string, catalogue: Catalogue): Scope | undefined {
  const cuts: [name: string, words: string][] = [];
  for (let at = Math.min(query.length - 1, LONGEST_SCOPE); at >= 3; at--) {
    if (!/^[a-z0-9]{2}/.test(query.slice(at - 1))) cuts.push([query.slice(0, at), query.slice(at)]);
  }
  const lastSpace = query.lastIndexOf(' ');
  if (lastSpace > 0) cuts.push([query.slice(lastSpace + 1), query.slice(0, lastSpace + 1)]);

  for (const [name, words] of cuts) {
    const named = name.endsWith(' ') ? undefined : namedBy(name, catalogue);
    if (named && !named.book) {
      return { documents: named.documents, words: words.trim(), isApart: words !== words.trim() };
    }
  }
  return undefined;
}

export function isInScope(position: number, scope: Scope | undefined): boolean {
  return scope?.documents.some(({ rows }) => position >= rows[0] && position <= rows[1]) ?? false;
}
