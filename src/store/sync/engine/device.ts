import type { Sql } from '../../db/sql';
import { resendLost } from './ledger';

/** This database's standing with a remote. Secrets are not here: see `account/secrets.ts`. */
export interface Device {
  id: string;
  /** The account that it last synced with, even if sync is off now. */
  account: string | null;
  isSyncing: 0 | 1;
  /** How far the remote has been read, in the remote's own terms. */
  cursor: string | null;
  /** A tombstone has been purged, so its words should leave the remote too. */
  mustSweep: 0 | 1;
}

export async function readDevice(sql: Sql): Promise<Device> {
  const [device] = await sql.all<Device>(
    'SELECT id, account, is_syncing AS isSyncing, cursor, must_sweep AS mustSweep FROM device',
  );
  if (!device) throw new Error('The user database is malformed: it names no device.');
  return device;
}

/** Turns sync on. Another account than the last has none of our entries, so all are sent. */
export async function startSyncing(sql: Sql, account: string): Promise<void> {
  if ((await readDevice(sql)).account !== account) {
    await resendLost(sql, { all: true });
    await sql.all('UPDATE device SET account = ?, cursor = NULL', [account]);
  }
  await sql.all('UPDATE device SET is_syncing = 1');
}

export async function stopSyncing(sql: Sql): Promise<void> {
  await sql.all('UPDATE device SET is_syncing = 0');
}

/** For a database that was restored onto another device: two devices must never share an id. */
export async function renewDeviceId(sql: Sql): Promise<string> {
  await sql.all('UPDATE device SET id = lower(hex(randomblob(8)))');
  return (await readDevice(sql)).id;
}
