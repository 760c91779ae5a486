import { IN_LIST, selectAsJson } from '../db/json';
import type { Sql, SqlValue } from '../db/sql';
import type { UserRecord } from './record';

/** Lists sort by `sortAt`, the logical time of the last edit, which a wrong clock cannot disorder. */
export type SortedRecord = UserRecord & { sortAt: number };

const COLUMNS: Record<keyof UserRecord, string> = {
  id: 'id',
  kind: 'kind',
  articleId: 'article_id',
  lang: 'lang',
  start: 'anchor_start',
  end: 'anchor_end',
  quote: 'quote',
  prefix: 'prefix',
  suffix: 'suffix',
  reference: 'reference',
  body: 'body',
  tags: 'tags',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  copyOf: 'copy_of',
};
const STORED = Object.entries({ ...COLUMNS, sortAt: 'sort_at' });

/** The SQL for each field of a record. */
export const RECORD_FIELDS = { ...COLUMNS, tags: 'json(tags)' };

export function selectLive(
  sql: Sql,
  rest: string,
  params: SqlValue[],
  body = 'body',
): Promise<UserRecord[]> {
  const from = `record WHERE deleted_at IS NULL AND ${rest}`;
  return selectAsJson<UserRecord>(sql, { ...RECORD_FIELDS, body }, from, params);
}

/** `record_tag` is an index of the live records' tags, so that filtering reads no other record. */
async function indexTags(sql: Sql, ids: string[]): Promise<void> {
  const params = [JSON.stringify(ids)];
  await sql.all(`DELETE FROM record_tag WHERE record_id ${IN_LIST}`, params);
  await sql.all(
    `INSERT OR IGNORE INTO record_tag (kind, tag, sort_at, record_id)
     SELECT kind, value, sort_at, record.id FROM record, json_each(tags)
     WHERE record.id ${IN_LIST} AND deleted_at IS NULL AND value <> ''`,
    params,
  );
}

/** Stores records as live ones. Their versions are the caller's to set. */
export async function putRecords(sql: Sql, records: SortedRecord[]): Promise<void> {
  if (!records.length) return;
  await sql.all(
    `INSERT INTO record (${STORED.map(([, column]) => column).join(', ')})
     SELECT ${STORED.map(([field]) => `value ->> '${field}'`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET deleted_at = NULL,
       ${STORED.slice(1)
         .map(([, column]) => `${column} = excluded.${column}`)
         .join(', ')}`,
    [JSON.stringify(records)],
  );
  await indexTags(
    sql,
    records.map(({ id }) => id),
  );
}

/** Sets or lifts tombstones, and gives the ids that this changed. */
export async function markDeleted(sql: Sql, ids: string[], deleted: boolean): Promise<string[]> {
  if (!ids.length) return [];
  const changed = await sql.all<{ id: string }>(
    `UPDATE record SET deleted_at = ? WHERE id ${IN_LIST} AND (deleted_at IS NULL) = ? RETURNING id`,
    [deleted ? Date.now() : null, JSON.stringify(ids), Number(deleted)],
  );
  await indexTags(sql, ids);
  return changed.map(({ id }) => id);
}
