import type { Sql } from '../../db/sql';
import { termFinder } from '../../law/hits';
import { mustStartWord } from '../../law/terms';
import { gramsOf, HAN_RUN, LATIN_WORD } from '../index/keys';
import { encodeList, type PostingList } from '../index/postings';

/** A string is served by the first stored one that starts with it: see schema.sql. */
const stored = (columns: string): string => `(
  SELECT ${columns} FROM search_term WHERE term >= value AND term < value || char(1114111) ORDER BY term)`;

// All comes as one string, parted by a character that no list has.
const PARTING = '\ue000';
const STORED_LISTS = `
  SELECT coalesce((SELECT hits FROM search_term WHERE term = ?), '') || '${PARTING}' || group_concat(
    coalesce(${stored(`concat(hits, '${PARTING}', type_counts)`)}, '${PARTING}'), '${PARTING}') AS lists
  FROM json_each(?)`;

export interface StoredList {
  /** Empty where the term has no list. */
  list: PostingList;
  /** JSON, for a long list only: how many rows of each type it has. */
  typeCounts: string;
}

/** The rows that have a whole name, and each term's stored list. */
export async function readStoredLists(
  pack: Sql,
  nameKey: string,
  terms: string[],
): Promise<{ named: PostingList; lists: StoredList[] }> {
  const [row] = await pack.all<{ lists: string | null }>(STORED_LISTS, [
    nameKey,
    JSON.stringify(terms),
  ]);
  const parts = row?.lists?.split(PARTING) ?? [];
  return {
    named: parts[0] ?? '',
    lists: terms.map((_, at) => ({
      list: parts[2 * at + 1] ?? '',
      typeCounts: parts[2 * at + 2] ?? '',
    })),
  };
}

const MAX_PIECES = 12;

/** The units that a row must have to hold a term, and longer parts that may have a list too. */
function piecesOf(term: string): { units: string[]; longer: string[] } {
  const runs = term.match(HAN_RUN) ?? [];
  const words = (mustStartWord(term) ? term : term.replace(/^[a-z0-9]+/, '')).match(LATIN_WORD);
  const units = runs.flatMap((run) => (run.length === 1 ? run : gramsOf(run, 2)));
  const longer = runs.flatMap((run) => (run.length > 3 ? gramsOf(run, 3) : []));
  if (term.includes(' ')) {
    const parts = term.split(' ');
    longer.push(...parts.slice(1).map((part, at) => `${parts[at]} ${part}`));
  }
  const spread = (all: string[]): string[] =>
    all.filter((_, at) => at % Math.ceil(all.length / MAX_PIECES) === 0);
  return { units: spread([...units, ...(words ?? [])]), longer: spread(longer) };
}

const SHORTEST_LISTS = `
  WITH piece AS MATERIALIZED (
    SELECT coalesce(${stored('hits')}, iif(key < ?, '', NULL)) AS list FROM json_each(?))
  SELECT list FROM piece WHERE list IS NOT NULL ORDER BY octet_length(list) LIMIT 3`;

/** A few short lists, each of which has every row that holds the term. */
export async function readCandidateLists(pack: Sql, term: string): Promise<PostingList[]> {
  const { units, longer } = piecesOf(term);
  const rows = await pack.all<{ list: string }>(SHORTEST_LISTS, [
    units.length,
    JSON.stringify([...units, ...longer]),
  ]);
  return rows.map(({ list }) => list);
}

// LIKE spares us the rows that cannot match. It ignores case, but knows no full-width letters.
const TEXTS = `
  SELECT value AS position,
    concat_ws(char(10), text_zh, text_en, heading, heading_en, aliases, titles) AS text
  FROM json_each(?) CROSS JOIN article ON article.position = value
  LEFT JOIN search_row ON search_row.position = value
  WHERE has_wide_letters OR text LIKE '%' || ? || '%'`;

/** Makes the list of a term that has no stored one, by reading the rows that may hold it. */
export async function countInTexts(
  pack: Sql,
  term: string,
  candidates: number[],
): Promise<PostingList> {
  if (candidates.length === 0) return '';
  const rows = await pack.all<{ position: number; text: string }>(TEXTS, [
    JSON.stringify(candidates),
    term.replace(/[ -/:-`{-~]/g, '_'),
  ]);
  const findHits = termFinder(term);
  const counts = new Map<number, number>();
  for (const { position, text } of rows) {
    const { length } = findHits(text);
    if (length > 0) counts.set(position, length);
  }
  return encodeList(counts);
}
