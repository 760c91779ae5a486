import type { Sql } from '../../db/sql';
import { termFinder } from '../../law/hits';
import { isLiteral, mustStartWord } from '../../law/terms';
import { gramsOf, HAN_RUN, LATIN_WORD } from '../index/keys';
import { positionsOf, type PostingList } from '../index/postings';
import { decodeTally, positionsInTally, type Tally } from '../index/tallies';

/** A term's hits in each row. It is empty where the term has no list. */
export type HitList = PostingList | Tally;

const decode = (text = ''): HitList => decodeTally(text) ?? text;

/** About how many rows a list has. */
export function sizeOf(list: HitList): number {
  return typeof list === 'string' ? list.length : list.size;
}

/** A list's first rows, of those that are wanted: most hits first, then in reading order. */
export function rowsOf(
  list: HitList,
  limit?: number,
  wanted?: Uint8Array,
  types?: string,
): number[] {
  return typeof list === 'string'
    ? positionsOf(list, limit, wanted, types)
    : positionsInTally(list, limit, wanted, types);
}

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
  list: HitList;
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
      list: decode(parts[2 * at + 1]),
      typeCounts: parts[2 * at + 2] ?? '',
    })),
  };
}

const MAX_PIECES = 12;

/**
 * The units that a row must have to hold a term, and longer parts that may have a list too. A
 * phrase needs no units, since its words are terms themselves.
 */
function piecesOf(term: string): { units: string[]; longer: string[] } {
  const spread = (all: string[]): string[] =>
    all.filter((_, at) => at % Math.ceil(all.length / MAX_PIECES) === 0);
  if (term.includes(' ')) {
    const parts = term.split(' ');
    const pairs = parts.slice(1).map((part, at) => `${parts[at]} ${part}`);
    return { units: [], longer: pairs.length > 1 ? spread(pairs) : [] };
  }
  const runs = term.match(HAN_RUN) ?? [];
  const words = (mustStartWord(term) ? term : term.replace(/^[a-z0-9]+/, '')).match(LATIN_WORD);
  const units = runs.flatMap((run) => (run.length === 1 ? run : gramsOf(run, 2)));
  const longer = runs.flatMap((run) => (run === term && run.length === 3 ? [] : gramsOf(run, 3)));
  return { units: spread([...units, ...(words ?? [])]), longer: spread(longer) };
}

const SHORTEST_LISTS = `
  WITH piece AS MATERIALIZED (
    SELECT coalesce(${stored('hits')}, iif(key < ?, '', NULL)) AS list FROM json_each(?))
  SELECT list FROM piece WHERE list IS NOT NULL ORDER BY octet_length(list) LIMIT 3`;

/** A few short lists, each of which has every row that holds the term. */
export async function readCandidateLists(pack: Sql, term: string): Promise<HitList[]> {
  const { units, longer } = piecesOf(term);
  if (units.length + longer.length === 0) return [];
  const rows = await pack.all<{ list: string }>(SHORTEST_LISTS, [
    units.length,
    JSON.stringify([...units, ...longer]),
  ]);
  return rows.map(({ list }) => decode(list));
}

const TEXT_COLUMNS = ['text_zh', 'text_en', 'heading', 'heading_en', 'aliases', 'titles'];
const CANDIDATES = `json_each(?1) CROSS JOIN article ON article.position = value
  LEFT JOIN search_row ON search_row.position = value`;

// A term with one spelling is counted in place, since decoding a long text costs more.
const bytesOfHits = (column: string): string =>
  `ifnull(octet_length(${column}) - octet_length(replace(${column}, ?2, '')), 0)`;
const LITERAL_HITS = `
  SELECT json_group_array((${TEXT_COLUMNS.map(bytesOfHits).join(' + ')}) / octet_length(?2)) AS hits
  FROM ${CANDIDATES}`;

// LIKE spares us the texts that cannot match.
const ifLikely = (column: string): string =>
  `iif(${column} LIKE ?2 OR has_odd_letters, ${column}, NULL)`;
const LIKELY_TEXTS = `
  SELECT group_concat(concat_ws(char(10), ${TEXT_COLUMNS.map(ifLikely).join(', ')}), char(31)) AS texts
  FROM ${CANDIDATES}`;

const RAREST_FIRST = 'zqjxkwvbygmfpudlhcsr';

/** LIKE stops at each place that has its first letter, so a phrase's starts at a rare one. */
function likePattern(term: string): string {
  const firstWord = term.slice(0, Math.max(0, term.indexOf(' ')));
  const rare = [...RAREST_FIRST].find((letter) => firstWord.includes(letter));
  return `%${term.slice(rare ? term.indexOf(rare) : 0).replace(/[ -/:-`{-~]/g, '_')}%`;
}

/** How often each of some rows has a term, by reading their texts. */
export async function countInTexts(pack: Sql, term: string, rows: number[]): Promise<number[]> {
  if (rows.length === 0) return [];
  if (isLiteral(term)) {
    const [row] = await pack.all<{ hits: string }>(LITERAL_HITS, [JSON.stringify(rows), term]);
    return JSON.parse(row?.hits ?? '[]');
  }
  const [row] = await pack.all<{ texts: string }>(LIKELY_TEXTS, [
    JSON.stringify(rows),
    likePattern(term),
  ]);
  const findHits = termFinder(term);
  return (row?.texts ?? '').split('\x1f').map((text) => (text ? findHits(text).length : 0));
}
