import * as v from 'valibot';
import type { Database } from '../../db/sql';
import { writeRecord } from '../../notes/records';
import type { SortedRecord } from '../../notes/recordTable';
import { absorb, type Effect } from '../engine/absorb';
import { ENTRY_FORMAT, readEntry, type Entry } from '../engine/entry';
import { ENTRIES_AT_ONCE, entriesAsJson, readHeld } from '../engine/ledger';
import { parseJson } from '../remotes/http';
import { BackupError } from './BackupError';

const KIND = 'civil-code-reference backup';
/** An editor that saves in another encoding spoils this as it spoils the notes. */
const TITLE = '民法典';

const HEAD = v.object({ kind: v.literal(KIND), format: v.number() });
const BODY = v.object({ title: v.string(), entries: v.array(v.unknown()) });

/** Every record and synced preference, one a line, with the versions that a merge needs. */
export async function writeBackup(database: Database): Promise<string> {
  const head = JSON.stringify({ kind: KIND, format: ENTRY_FORMAT, title: TITLE }).slice(0, -1);
  return `${head},"entries":[\n${await entriesAsJson(database)}\n]}\n`;
}

/** Throws a `BackupError` unless the whole file can be read. */
export function readBackup(text: string): Entry[] {
  const file = parseJson(text.replace(/^\uFEFF/, ''));
  if (!v.is(HEAD, file)) {
    const opening = text.slice(0, 200);
    if (opening.includes(KIND))
      throw new BackupError(/\]\s*,?\s*\}[\s`]*$/.test(text.slice(-100)) ? 'damaged' : 'cutShort');
    throw new BackupError(opening.replaceAll('\0', '').includes(KIND) ? 'encoding' : 'notABackup');
  }
  if (file.format > ENTRY_FORMAT) throw new BackupError('newer');
  if (!v.is(BODY, file)) throw new BackupError('damaged');
  if (file.title !== TITLE) throw new BackupError('encoding');
  return file.entries.map((data) => {
    const entry = readEntry(data);
    if (!entry) throw new BackupError('damaged');
    return entry;
  });
}

export interface ImportReport {
  /** Of notes and favourites. Preferences and old tombstones are not counted. */
  totals: Record<Effect, number>;
  /** Those that were deleted here after the backup was made, which the user may want back. */
  buried: SortedRecord[];
}

/** Merges a backup in one transaction, so that a failure changes nothing. */
export function importEntries(database: Database, entries: Entry[]): Promise<ImportReport> {
  return database.transaction(async (sql) => {
    const totals = { added: 0, changed: 0, removed: 0, copied: 0, skipped: 0, buried: 0 };
    const buried: SortedRecord[] = [];
    for (let start = 0; start < entries.length; start += ENTRIES_AT_ONCE) {
      const arrivals = entries.slice(start, start + ENTRIES_AT_ONCE).map((entry) => ({ entry }));
      for (const { entry, effect } of await absorb(sql, arrivals)) {
        if (entry.record || effect === 'removed') totals[effect]++;
        if (entry.record && effect === 'buried') buried.push(entry.record);
      }
    }
    return { totals, buried };
  });
}

/** Brings back those that are still deleted, as a change of the user's own. */
export function restoreBuried(database: Database, records: SortedRecord[]): Promise<void> {
  return database.transaction(async (sql) => {
    const held = await readHeld(
      sql,
      records.map(({ id }) => id),
    );
    const live = new Set(held.flatMap(({ entry }) => entry.record?.id ?? []));
    for (const record of records) if (!live.has(record.id)) await writeRecord(sql, record);
  });
}
