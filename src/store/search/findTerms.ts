import type { Sql } from '../db/sql';
import { splitTerms } from '../law/terms';
import { AFTER_EVERY_CODE, candidateQuery, encodeText, needlesOf } from './needles';
import { hasHits, type PostingList } from './postings';

export interface FoundTerm {
  term: string;
  /** One for each of its needles. */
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
  (SELECT group_concat(char(position,
     1 + (octet_length(text) - octet_length(replace(text, ?, ''))) / octet_length(?)), '')
   FROM search_gram(?) JOIN search_line ON id = search_gram.rowid),
  '')`;

async function probe(
  pack: Sql,
  alphabet: string,
  terms: string[],
  query: string,
): Promise<FoundQuery> {
  const params = [encodeText(query, alphabet)];
  let statement = 'SELECT (SELECT positions FROM search_name WHERE name = ?) AS named';
  const columnsByTerm = terms.map((term) => {
    const candidates = candidateQuery(term, alphabet);
    return needlesOf(term, alphabet).map((needle) => {
      const column = `list${params.length}`;
      statement += `, ${NEEDLE_LIST} AS ${column}`;
      params.push(needle, needle + AFTER_EVERY_CODE, needle, needle, candidates);
      return column;
    });
  });
  const [row = {}] = await pack.all<Record<string, string | null>>(statement, params);
  return {
    terms: terms.map((term, at) => ({
      term,
      lists: columnsByTerm[at]?.map((column) => row[column] ?? '') ?? [],
    })),
    named: JSON.parse(row.named ?? '[]'),
  };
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
