import { IN_LIST, selectAsJson } from '../db/json';
import type { Sql, SqlValue } from '../db/sql';
import type { RecordKind, UserRecord } from './record';
import { selectLive } from './recordTable';

/** A list shows a few lines of each note, so it does not carry all 10,000 characters. */
const OPENING_OF_BODY = 'substr(body, 1, 400)';
const NEWEST_FIRST = 'ORDER BY sort_at DESC';
const MOST_TERMS = 8;

export interface RecordFilter {
  kind: RecordKind;
  tag: string | null;
  /** Words that must each be in the note, its quotation, its reference or its tags. */
  query?: string;
}

/** The words of a query, as they are looked for. A hash before a tag is not part of it. */
export function termsOf(query = ''): string[] {
  const words = query.replace(/[\u200B\uFEFF]/g, '').split(/\s+/);
  return words
    .map((word) => word.replace(/^[#＃]+/, ''))
    .filter(Boolean)
    .slice(0, MOST_TERMS);
}

const holding = (term: string): string => `%${term.replace(/[\\%_]/g, '\\$&')}%`;
const like = (column: string, parameter: string): string =>
  `${column} LIKE ${parameter} ESCAPE '\\'`;

/** Numbered, because each term's pattern is used for several columns. */
function conditionsOf({ kind, tag, query }: RecordFilter): [string, SqlValue[]] {
  const params: SqlValue[] = [kind];
  const parameter = (value: string): string => `?${params.push(value)}`;
  const conditions = termsOf(query).map((term) => {
    // Full-width letters and digits also find their plain forms.
    const patterns = [...new Set([term, term.normalize('NFKC')])].map((form) =>
      parameter(holding(form)),
    );
    const places = patterns.flatMap((pattern) => [
      ...['body', 'quote', 'reference'].map((column) => like(column, pattern)),
      `EXISTS (SELECT 1 FROM json_each(tags) WHERE ${like('value', pattern)})`,
    ]);
    // A Chinese reference spells its number out, and people type digits.
    const number = /^第?(\d+)条?$/.exec(term.normalize('NFKC'))?.[1];
    if (number) places.push(`article_id LIKE ${parameter(`%:${number}`)}`);
    return `(${places.join(' OR ')})`;
  });
  const scope =
    tag === null
      ? 'kind = ?1'
      : `id IN (SELECT record_id FROM record_tag WHERE kind = ?1 AND tag = ${parameter(tag)})`;
  return [[scope, ...conditions].join(' AND '), params];
}

/** One page of records, newest change first, with only the opening of each body. */
export function listRecords(
  sql: Sql,
  filter: RecordFilter,
  page: { limit: number; offset: number },
): Promise<UserRecord[]> {
  const [conditions, params] = conditionsOf(filter);
  const [first] = termsOf(filter.query);
  const rest = `${conditions} ${NEWEST_FIRST} LIMIT ?${params.push(page.limit)} OFFSET ?${params.push(page.offset)}`;
  if (first === undefined) return selectLive(sql, rest, params, OPENING_OF_BODY);
  // A hit deep in a note would not show in its opening.
  const at = `instr(lower(body), lower(?${params.push(first)}))`;
  return selectLive(
    sql,
    rest,
    params,
    `iif(${at} > 50, '…' || substr(body, ${at} - 20, 400), ${OPENING_OF_BODY})`,
  );
}

/** Every record that a filter lets through, whole. */
export function readFiltered(sql: Sql, filter: RecordFilter): Promise<UserRecord[]> {
  return selectLive(sql, ...conditionsOf(filter));
}

/** The records on some articles, with only the opening of each body. */
export function listArticleRecords(sql: Sql, articleIds: string[]): Promise<UserRecord[]> {
  const rest = `article_id ${IN_LIST} ${NEWEST_FIRST}`;
  return selectLive(sql, rest, [JSON.stringify(articleIds)], OPENING_OF_BODY);
}

export interface TagCount {
  tag: string;
  total: number;
}

/** A row of chips holds this many. Typing a part of any other tag brings it there. */
const TAGS_OFFERED = 12;

/** The most used tags or, with a query, those among them that hold its last word. */
export function listTags(sql: Sql, kind: RecordKind, query?: string): Promise<TagCount[]> {
  const term = termsOf(query).at(-1) ?? '';
  return selectAsJson<TagCount>(
    sql,
    { tag: 'min(tag COLLATE BINARY)', total: 'count(*)' },
    `record_tag WHERE kind = ?1 AND ${like('tag', '?2')} GROUP BY tag
     ORDER BY tag = ?3 DESC, count(*) DESC, tag LIMIT ${TAGS_OFFERED}`,
    [kind, holding(term), term],
  );
}

/** The articles that the listed records are on, each once, in the list's order. */
export async function listArticleIds(sql: Sql, filter: RecordFilter): Promise<string[]> {
  const [conditions, params] = conditionsOf(filter);
  const from = `record WHERE deleted_at IS NULL AND ${conditions} ${NEWEST_FIRST}`;
  const rows = await selectAsJson<{ id: string }>(sql, { id: 'article_id' }, from, params);
  return [...new Set(rows.map(({ id }) => id))];
}
