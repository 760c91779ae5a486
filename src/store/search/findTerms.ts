import type { Sql } from '../db/sql';
import { splitTerms } from '../law/terms';
import { candidateQuery, encodeText, needlesOf } from './needles';
import { walkVerified } from './postings';

/** One needle's posting list: stored if the needle is frequent, and otherwise made on the spot. */
export interface PostingList {
  ranked: string | null;
  verified: string | null;
}

export interface FoundTerm {
  term: string;
  lists: PostingList[];
}

export interface FoundQuery {
  terms: FoundTerm[];
  /** The positions of the rows whose heading, alias or title is the whole query. */
  named: number[];
}

// The first stored needle from ours on serves it too, if it starts with ours: see schema.sql.
const FIND_NEEDLES = `
  WITH probe AS MATERIALIZED (
    SELECT value ->> 0 AS needle, value ->> 1 AS candidates,
      (SELECT iif(instr(needle, value ->> 0) = 1, list_id, NULL) FROM search_frequent
       WHERE needle >= value ->> 0 ORDER BY needle LIMIT 1) AS list_id
    FROM json_each(?))
  SELECT (SELECT ranked FROM search_list WHERE id = list_id) AS ranked,
    CASE WHEN list_id IS NULL THEN
      (SELECT group_concat(char(position, 1 +
         (octet_length(text) - octet_length(replace(text, needle, ''))) / octet_length(needle)), '')
       FROM search_gram(candidates) JOIN search_line ON id = search_gram.rowid)
    END AS verified,
    (SELECT positions FROM search_name WHERE name = ?) AS named
  FROM probe`;

function occurs({ lists }: FoundTerm): boolean {
  let found = lists.some((list) => list.ranked !== null);
  for (const list of lists) walkVerified(list.verified ?? '', () => (found = true));
  return found;
}

async function probe(
  pack: Sql,
  alphabet: string,
  terms: string[],
  query: string,
): Promise<FoundQuery> {
  const probes = terms.map((term) => {
    const candidates = candidateQuery(term, alphabet);
    return needlesOf(term, alphabet).map((needle) => [needle, candidates]);
  });
  const rows = await pack.all<PostingList & { named: string | null }>(FIND_NEEDLES, [
    JSON.stringify(probes.flat()),
    encodeText(query, alphabet),
  ]);
  const named: number[] = JSON.parse(rows[0]?.named ?? '[]');
  return {
    terms: terms.map((term, at) => ({ term, lists: rows.splice(0, probes[at]?.length) })),
    named,
  };
}

/** Settles the terms of a folded query and fetches their lists: one statement, or two. */
export async function findTerms(pack: Sql, alphabet: string, query: string): Promise<FoundQuery> {
  const found = await probe(pack, alphabet, splitTerms(query), query);
  const absent = found.terms.filter((term) => term.term.includes(' ') && !occurs(term));
  if (absent.length === 0) return found;

  const kept = found.terms.filter((term) => !absent.includes(term));
  const words = new Set(absent.flatMap(({ term }) => term.split(' ')));
  for (const { term } of kept) words.delete(term);
  const { terms } = await probe(pack, alphabet, [...words], query);
  return { terms: [...kept, ...terms], named: found.named };
}
