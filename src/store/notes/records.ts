import { selectAsJson } from '../db/json';
import type { Database, Sql, SqlValue } from '../db/sql';
import { sameContent } from './content';
import { newRecordId, type RecordKind, type UserRecord } from './record';

const TOMBSTONE_MS = 30 * 24 * 60 * 60 * 1000;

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
};

/** A list shows a few lines of each note, so it does not carry all 10,000 characters. */
const OPENING_OF_BODY = 'substr(body, 1, 400)';

function selectLive(
  sql: Sql,
  body: string,
  rest: string,
  params: SqlValue[],
): Promise<UserRecord[]> {
  const columns = { ...COLUMNS, body, tags: 'json(tags)' };
  return selectAsJson<UserRecord>(
    sql,
    columns,
    `record WHERE deleted_at IS NULL AND ${rest}`,
    params,
  );
}

export async function readRecord(sql: Sql, id: string): Promise<UserRecord | undefined> {
  return (await selectLive(sql, 'body', 'id = ?', [id]))[0];
}

export interface StoredRecord {
  record: UserRecord;
  isDeleted: boolean;
}

/** A record as an editor needs it: one that was deleted lately can still be shown and kept. */
export async function readStored(sql: Sql, id: string): Promise<StoredRecord | undefined> {
  const columns = { ...COLUMNS, tags: 'json(tags)', deletedAt: 'deleted_at' };
  type Row = UserRecord & { deletedAt: number | null };
  const [row] = await selectAsJson<Row>(sql, columns, 'record WHERE id = ?', [id]);
  if (!row) return undefined;
  const { deletedAt, ...record } = row;
  return { record, isDeleted: deletedAt !== null };
}

export interface RecordFilter {
  kind: RecordKind;
  tag: string | null;
}

/** One page of records, newest change first, with only the opening of each body. */
export function listRecords(
  sql: Sql,
  { kind, tag }: RecordFilter,
  page: { limit: number; offset: number },
): Promise<UserRecord[]> {
  const newest = 'ORDER BY updated_at DESC';
  if (tag === null) {
    const rest = `kind = ? ${newest} LIMIT ? OFFSET ?`;
    return selectLive(sql, OPENING_OF_BODY, rest, [kind, page.limit, page.offset]);
  }
  const tagged = `SELECT record_id FROM record_tag WHERE kind = ? AND tag = ? ${newest} LIMIT ? OFFSET ?`;
  const params = [kind, tag, page.limit, page.offset];
  return selectLive(sql, OPENING_OF_BODY, `id IN (${tagged}) ${newest}`, params);
}

/** The records on some articles, with only the opening of each body. */
export function listArticleRecords(sql: Sql, articleIds: string[]): Promise<UserRecord[]> {
  const rest = 'article_id IN (SELECT value FROM json_each(?)) ORDER BY updated_at DESC';
  return selectLive(sql, OPENING_OF_BODY, rest, [JSON.stringify(articleIds)]);
}

export interface TagCount {
  tag: string;
  total: number;
}

export function listTags(sql: Sql, kind: RecordKind): Promise<TagCount[]> {
  return selectAsJson<TagCount>(
    sql,
    { tag: 'tag', total: 'count(*)' },
    'record_tag WHERE kind = ? GROUP BY tag ORDER BY count(*) DESC, tag',
    [kind],
  );
}

/** `record_tag` is an index of the live records' tags, so that filtering reads no other record. */
async function indexTags(sql: Sql, id: string): Promise<void> {
  await sql.all('DELETE FROM record_tag WHERE record_id = ?', [id]);
  await sql.all(
    `INSERT INTO record_tag (kind, tag, updated_at, record_id)
     SELECT kind, value, updated_at, record.id FROM record, json_each(tags)
     WHERE record.id = ? AND deleted_at IS NULL`,
    [id],
  );
}

export async function writeRecord(sql: Sql, record: UserRecord): Promise<void> {
  const fields = Object.keys(COLUMNS) as (keyof UserRecord)[];
  await sql.all(
    `REPLACE INTO record (${Object.values(COLUMNS).join(', ')})
     VALUES (${fields.map(() => '?').join(', ')})`,
    fields.map((field) => (field === 'tags' ? JSON.stringify(record.tags) : record[field])),
  );
  await indexTags(sql, record.id);
}

/**
 * Saves an edit made to one of `knownVersions` (values of `updatedAt`). If the stored record is
 * another version, someone else changed it meanwhile: theirs stays, and this becomes a new note.
 * Returns the record as stored.
 */
export async function saveEdit(
  sql: Sql,
  edit: UserRecord,
  knownVersions: number[],
): Promise<UserRecord> {
  const stored = await readRecord(sql, edit.id);
  if (stored && sameContent(stored, edit)) return stored;

  let record = edit;
  if (stored && !knownVersions.includes(stored.updatedAt)) {
    // A favourite has only tags to lose, and must not exist twice.
    record =
      edit.kind === 'note'
        ? { ...edit, id: newRecordId() }
        : { ...edit, tags: [...new Set([...stored.tags, ...edit.tags])] };
  }
  await writeRecord(sql, record);
  return record;
}

/** Saves a favourite once. One that was removed lately comes back with its tags. */
export async function addFavourite(sql: Sql, favourite: UserRecord): Promise<void> {
  const [twin] = await sql.all<{ id: string; tags: string }>(
    `SELECT id, tags FROM record WHERE id = ?
     UNION ALL
     SELECT id, tags FROM record WHERE deleted_at IS NULL AND article_id = ?
       AND kind = 'favourite' AND anchor_start = ? AND quote = ?`,
    [favourite.id, favourite.articleId, favourite.start, favourite.quote],
  );
  await writeRecord(
    sql,
    twin ? { ...favourite, id: twin.id, tags: JSON.parse(twin.tags) as string[] } : favourite,
  );
}

/** Sets or lifts a tombstone. `updated_at` stays, so that Undo puts a row back where it was. */
export async function setDeleted(sql: Sql, id: string, deleted: boolean): Promise<void> {
  await sql.all('UPDATE record SET deleted_at = ? WHERE id = ?', [deleted ? Date.now() : null, id]);
  await indexTags(sql, id);
}

export async function purgeTombstones(userData: Database): Promise<void> {
  const expired = 'FROM record WHERE deleted_at < ?';
  const params = [Date.now() - TOMBSTONE_MS];
  const found = await userData.all(`SELECT 1 ${expired} LIMIT 1`, params);
  if (found.length) await userData.transaction((sql) => sql.all(`DELETE ${expired}`, params));
}
