import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import { stamp } from '../db/user/versions';
import { sameContent, uniteTags } from './content';
import { newRecordId, type UserRecord } from './record';
import { markDeleted, putRecords, RECORD_FIELDS, selectLive } from './recordTable';

export async function readRecord(sql: Sql, id: string): Promise<UserRecord | undefined> {
  return (await selectLive(sql, 'id = ?', [id]))[0];
}

export interface StoredRecord {
  record: UserRecord;
  isDeleted: boolean;
}

/** A record as an editor needs it: one that was deleted lately can still be shown and kept. */
export async function readStored(sql: Sql, id: string): Promise<StoredRecord | undefined> {
  const columns = { ...RECORD_FIELDS, deletedAt: 'deleted_at' };
  type Row = UserRecord & { deletedAt: number | null };
  const [row] = await selectAsJson<Row>(sql, columns, 'record WHERE id = ?', [id]);
  if (!row) return undefined;
  const { deletedAt, ...record } = row;
  return { record, isDeleted: deletedAt !== null };
}

export async function writeRecord(sql: Sql, record: UserRecord): Promise<void> {
  const { time } = await stamp(sql, record.id);
  await putRecords(sql, [{ ...record, sortAt: time }]);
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
        ? { ...edit, id: newRecordId(), copyOf: edit.id }
        : { ...edit, tags: uniteTags(stored.tags, edit.tags) };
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

/** Sets or lifts a tombstone. `sort_at` stays, so that Undo puts a row back where it was. */
export async function setDeleted(sql: Sql, id: string, deleted: boolean): Promise<void> {
  for (const changed of await markDeleted(sql, [id], deleted)) await stamp(sql, changed);
}
