import { IN_LIST, jsonFields, selectAsJson } from '../../db/json';
import type { Sql, SqlValue } from '../../db/sql';
import { markDeleted, putRecords, RECORD_FIELDS } from '../../notes/recordTable';
import { PREFERENCE_PREFIX, putPreference } from '../../settings/storedPreferences';
import { preferenceNameOf, type Entry } from './entry';

/** An entry, and how it stands to the remote. */
export interface Held {
  entry: Entry;
  /** Its changes since it was last sent. Above zero, it is in the outbox. */
  unsent: number;
  /** Where the remote has it: a file's name, or a record's change tag. */
  storedAt: string | null;
}

const HEAD = jsonFields({ key: 'version.key', time: 'time', device: 'device', seen: 'json(seen)' });
const ENTRY = `json(iif(version.key GLOB '${PREFERENCE_PREFIX}*',
  json_object(${HEAD}, 'value',
    json((SELECT value FROM setting WHERE key = substr(version.key, ${PREFERENCE_PREFIX.length + 1})))),
  json_object(${HEAD}, 'record',
    json((SELECT json_object(${jsonFields({ ...RECORD_FIELDS, sortAt: 'sort_at' })}) FROM record
      WHERE id = version.key AND deleted_at IS NULL)))))`;

function selectHeld(sql: Sql, rest: string, params: SqlValue[]): Promise<Held[]> {
  const columns = { entry: ENTRY, unsent: 'unsent', storedAt: 'stored_at' };
  return selectAsJson<Held>(sql, columns, `version ${rest}`, params);
}

export function readHeld(sql: Sql, keys: string[]): Promise<Held[]> {
  return selectHeld(sql, `WHERE key ${IN_LIST}`, [JSON.stringify(keys)]);
}

/** Few enough that reading or merging them never holds up a keystroke. */
export const ENTRIES_AT_ONCE = 100;

/** The entries in the outbox, in the order of their keys. */
export async function* eachUnsent(sql: Sql): AsyncGenerator<Held> {
  const rest = `INDEXED BY outbox WHERE unsent > 0 AND key > ? ORDER BY key LIMIT ${ENTRIES_AT_ONCE}`;
  for (let after = ''; ;) {
    const page = await selectHeld(sql, rest, [after]);
    yield* page;
    const last = page[ENTRIES_AT_ONCE - 1];
    if (!last) return;
    after = last.entry.key;
  }
}

/** Text that is not parsed costs little, so more can cross at once. */
const LINES_AT_ONCE = 1_000;

/** Every entry as a line of JSON, with commas between. SQLite writes them, off the page's thread. */
export async function entriesAsJson(sql: Sql): Promise<string> {
  const pages: string[] = [];
  for (let after = ''; ;) {
    const [page] = await sql.all<{ lines: string | null; last: string }>(
      `SELECT group_concat(entry, ',' || char(10)) AS lines, max(key) AS last FROM
       (SELECT key, ${ENTRY} AS entry FROM version WHERE key > ? ORDER BY key LIMIT ${LINES_AT_ONCE})`,
      [after],
    );
    if (!page?.lines) return pages.join(',\n');
    pages.push(page.lines);
    after = page.last;
  }
}

/** Stores the values of entries. Their versions are `putVersions`' to store. */
export async function putValues(sql: Sql, entries: Entry[]): Promise<void> {
  await putRecords(
    sql,
    entries.flatMap(({ record }) => record ?? []),
  );
  await markDeleted(
    sql,
    entries.filter(({ record }) => record === null).map(({ key }) => key),
    true,
  );
  for (const { key, value } of entries) {
    const name = preferenceNameOf(key);
    if (name !== null) await putPreference(sql, name, value);
  }
}

export async function putVersions(sql: Sql, held: Held[]): Promise<void> {
  const rows = held.map(({ entry: { key, time, device, seen }, unsent, storedAt }) => [
    key,
    time,
    device,
    seen,
    unsent,
    storedAt,
  ]);
  await sql.all(
    `REPLACE INTO version (key, time, device, seen, unsent, stored_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Notes where entries now are. One that has changed since it was read stays in the outbox. */
export async function markSent(sql: Sql, sent: Held[]): Promise<void> {
  await sql.all(
    `UPDATE version SET stored_at = sent.value ->> 2, unsent = unsent - (sent.value ->> 1)
     FROM json_each(?) AS sent WHERE version.key = sent.value ->> 0`,
    [JSON.stringify(sent.map(({ entry, unsent, storedAt }) => [entry.key, unsent, storedAt]))],
  );
  // A tombstone's 30 days count from now.
  const deleted = sent.filter(({ entry }) => entry.record === null).map(({ entry }) => entry.key);
  await sql.all(`UPDATE record SET deleted_at = ? WHERE deleted_at IS NOT NULL AND id ${IN_LIST}`, [
    Date.now(),
    JSON.stringify(deleted),
  ]);
}

/** What a remote no longer has. Nothing local goes with it: it is sent again. */
export type Loss = { all: true } | { keys: string[] } | { places: string[] };

export async function resendLost(sql: Sql, loss: Loss): Promise<void> {
  const resend = 'UPDATE version SET unsent = unsent + 1, stored_at = NULL';
  if ('all' in loss) await sql.all(resend);
  else if ('keys' in loss)
    await sql.all(`${resend} WHERE key ${IN_LIST}`, [JSON.stringify(loss.keys)]);
  else await sql.all(`${resend} WHERE stored_at ${IN_LIST}`, [JSON.stringify(loss.places)]);
}

/** Sends again what is at these places, which stay in use until that is done. */
export async function resendFrom(sql: Sql, places: string[]): Promise<void> {
  await sql.all(`UPDATE version SET unsent = unsent + 1 WHERE stored_at ${IN_LIST}`, [
    JSON.stringify(places),
  ]);
}

/** How many entries are at each of these places, counted up to `most`. */
export async function countAt(
  sql: Sql,
  places: string[],
  most: number,
): Promise<Map<string, number>> {
  const rows = await sql.all<{ place: string; total: number }>(
    `SELECT value AS place,
       (SELECT count(*) FROM (SELECT 1 FROM version WHERE stored_at = value LIMIT ?)) AS total
     FROM json_each(?)`,
    [most, JSON.stringify(places)],
  );
  return new Map(rows.map(({ place, total }) => [place, total]));
}

/** The notes and favourites whose latest change has not been sent. */
export async function countWaiting(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ total: number }>(
    `SELECT count(*) AS total FROM version INDEXED BY outbox
     WHERE unsent > 0 AND key NOT GLOB '${PREFERENCE_PREFIX}*'`,
  );
  return row?.total ?? 0;
}
