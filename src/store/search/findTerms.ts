import type { Sql } from '../db/sql';
import type { HitPattern } from '../law/hits';
import { splitTerms } from '../law/terms';
import { AFTER_EVERY_CODE, candidateQuery, encodeText, needlesOf } from './needles';
import { hasHits, type PostingList } from './postings';
import { statementByCount } from './statementByCount';

export interface FoundTerm {
  term: string;
  needles: string[];
  /** One for each needle. */
  lists: PostingList[];
}

export interface FoundQuery {
  terms: FoundTerm[];
  /** The positions of the rows whose heading, alias or title is the whole query. */
  named: number[];
}

// A frequent needle is served by the first stored one that starts with it: see schema.sql. Any
// other is counted in the lines that have its bigrams, which coalesce() reads only if it must.
const NEEDLE_LIST = `coalesce(
  (SELECT ranked FROM search_frequent JOIN search_list ON id = list_id
   WHERE needle BETWEEN ? AND ? ORDER BY needle),
  (SELECT group_concat(char(
     1 + (octet_length(text) - octet_length(replace(text, ?, ''))) / octet_length(?), 1, position), '')
   FROM search_gram(?) JOIN search_line ON id = search_gram.rowid),
  '')`;

const selectLists = statementByCount((count) => {
  const lists = Array.from({ length: count }, (_, at) => `, ${NEEDLE_LIST} AS "${at}"`);
  return `SELECT (SELECT positions FROM search_name WHERE name = ?) AS named${lists.join('')}`;
});

async function probe(
  pack: Sql,
  alphabet: string,
  terms: string[],
  query: string,
): Promise<FoundQuery> {
  const params = [encodeText(query, alphabet)];
  const found: FoundTerm[] = [];
  let count = 0;
  for (const term of terms) {
    const candidates = candidateQuery(term, alphabet);
    const needles = needlesOf(term, alphabet);
    for (const needle of needles) {
      params.push(needle, needle + AFTER_EVERY_CODE, needle, needle, candidates);
    }
    count += needles.length;
    found.push({ term, needles, lists: [] });
  }

  const rows = await pack.all<Record<string, string | null>>(selectLists(count), params);
  const row = rows[0] ?? {};
  let column = 0;
  for (const term of found) term.lists = term.needles.map(() => row[column++] ?? '');
  return { terms: found, named: row.named ? JSON.parse(row.named) : [] };
}

export function patternOf(terms: FoundTerm[]): HitPattern {
  return { terms: terms.map(({ term }) => term) };
}

/** Settles the terms of a folded query and fetches their lists: one statement, or two. */
export async function findTerms(pack: Sql, alphabet: string, query: string): Promise<FoundQuery> {
  const found = await probe(pack, alphabet, splitTerms(query), query);
  const absent = found.terms.filter(
    ({ term, lists }) => term.includes(' ') && !lists.some(hasHits),
  );
  if (absent.length === 0) return found;

  const kept = found.terms.filter((term) => !absent.includes(term));
  const words = new Set(absent.flatMap(({ term }) => term.split(' ')));
  for (const { term } of kept) words.delete(term);
  const { terms } = await probe(pack, alphabet, [...words], query);
  return { terms: [...kept, ...terms], named: found.named };
}
