import type { Sql } from '../sql';

/** When and where a change was made, by a hybrid logical clock: later than all that it has seen. */
export interface Version {
  time: number;
  device: string;
}

/** The next version of this device. It follows the wall clock, but never goes back. */
export async function tick(sql: Sql): Promise<Version> {
  const [version] = await sql.all<Version>(
    'UPDATE device SET clock = max(clock + 1, ?) RETURNING clock AS time, id AS device',
    [Date.now()],
  );
  if (!version) throw new Error('The user database is malformed: it names no device.');
  return { ...version };
}

/** Gives a local change its version and puts it in the outbox, in the change's own transaction. */
export async function stamp(sql: Sql, key: string): Promise<Version> {
  const { time, device } = await tick(sql);
  await sql.all(
    `INSERT INTO version (key, time, device, seen, unsent) VALUES (?, ?, ?, ?, 1)
     ON CONFLICT (key) DO UPDATE SET time = excluded.time, device = excluded.device,
       seen = json_patch(seen, excluded.seen), unsent = unsent + 1`,
    [key, time, device, JSON.stringify({ [device]: time })],
  );
  return { time, device };
}
