import type { Sql } from '../../db/sql';
import { termFinder } from '../../law/hits';
import { mustStartWord } from '../../law/terms';
import { gramsOf, HAN_RUN, LATIN_WORD } from '../index/keys';
import { encodeList, type PostingList } from '../index/postings';

/** A string is served by the first stored one that starts with it: see schema.sql. */
const STORED = `(
  SELECT hits FROM search_term WHERE term >= value AND term < value || char(1114111) ORDER BY term)`;

const STORED_LISTS = `
  SELECT (SELECT hits FROM search_term WHERE term = ?) AS named, (
    SELECT group_concat(coalesce(${STORED}, ''), char(57344)) FROM json_each(?)) AS lists`;

/** The rows that have a whole name, and each term's stored list: empty where it has none. */
export async function readStoredLists(
  pack: Sql,
  nameKey: string,
  terms: string[],
): Promise<{ named: PostingList; lists: PostingList[] }> {
  const [row] = await pack.all<{ named: string | null; lists: string | null }>(STORED_LISTS, [
    nameKey,
    JSON.stringify(terms),
  ]);
  // No list holds a character from above the surrogates.
  return { named: row?.named ?? '', lists: row?.lists?.split('\ue000') ?? [] };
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
    SELECT coalesce(${STORED}, iif(key < ?, '', NULL)) AS list FROM json_each(?))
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
