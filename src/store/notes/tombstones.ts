import { DAY_MS } from '../daily/calendar';
import type { Database } from '../db/sql';

const KEPT_MS = 30 * DAY_MS;
/** A tombstone that seems this old, or that lies in the future, was dated by a wrong clock. */
const BELIEVABLE_MS = 180 * DAY_MS;

/**
 * Erases what was deleted 30 days ago or, with sync on, sent 30 days ago. Its version stays, with
 * no words in it, so that a device that was away for longer cannot bring the record back.
 */
export async function purgeTombstones(userData: Database): Promise<void> {
  const now = Date.now();
  const misdated = 'deleted_at > ? OR deleted_at < ?';
  const limits = [now + DAY_MS, now - BELIEVABLE_MS];
  const expired = `deleted_at < ? AND NOT EXISTS
    (SELECT 1 FROM version, device WHERE key = record.id AND unsent > 0 AND is_syncing)`;
  const due = `SELECT 1 FROM record WHERE deleted_at IS NOT NULL AND (${misdated} OR ${expired}) LIMIT 1`;
  if (!(await userData.all(due, [...limits, now - KEPT_MS])).length) return;

  await userData.transaction(async (sql) => {
    await sql.all(`UPDATE record SET deleted_at = ? WHERE ${misdated}`, [now, ...limits]);
    const purged = await sql.all(`DELETE FROM record WHERE ${expired} RETURNING id`, [
      now - KEPT_MS,
    ]);
    if (purged.length) await sql.all('UPDATE device SET must_sweep = 1');
  });
}
