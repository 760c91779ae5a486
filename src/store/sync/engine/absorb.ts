import type { Sql } from '../../db/sql';
import { tick, type Version } from '../../db/user/versions';
import type { Entry } from './entry';
import { putValues, putVersions, readHeld, type Held } from './ledger';
import { merge, type Merged } from './merge';

export interface Arrival {
  entry: Entry;
  /** Where the remote has it. Absent for an entry of a backup, which the remote may lack. */
  storedAt?: string;
}

/** What became of an arrival. `buried` is a record that was deleted here after it was written. */
export type Effect = 'added' | 'changed' | 'removed' | 'copied' | 'skipped' | 'buried';

export interface Absorbed {
  entry: Entry;
  effect: Effect;
}

function effectOf(before: Entry | undefined, after: Entry, theirs: Entry): Effect {
  if (before?.time === after.time && before.device === after.device) {
    return theirs.record && !after.record ? 'buried' : 'skipped';
  }
  if (after.record === null) return before?.record ? 'removed' : 'skipped';
  return after.record && !before?.record ? 'added' : 'changed';
}

/**
 * How an entry stands after a merge. `keepsHistory` says that the remote may hold earlier
 * versions beside the latest, so meeting one is no sign that ours is missing there.
 */
function heldAfter(
  merged: Merged,
  ours: Held | undefined,
  { entry, storedAt }: Arrival,
  keepsHistory: boolean,
): Held {
  const changed = (to: Entry): Held => ({
    entry: to,
    unsent: (ours?.unsent ?? 0) + 1,
    storedAt: storedAt ?? ours?.storedAt ?? null,
  });
  if (merged.outcome === 'combined') return changed(merged.entry);
  if (merged.outcome === 'theirs' || !ours)
    return storedAt ? { entry, unsent: 0, storedAt } : changed(entry);
  if (!storedAt) return ours;
  if (merged.outcome === 'ours') return keepsHistory ? ours : changed(ours.entry);
  // Of two files that hold the same, all devices rely on one, or each would delete its own.
  const staysPut = keepsHistory && !ours.unsent && (ours.storedAt ?? '') > storedAt;
  return staysPut ? ours : { entry: ours.entry, unsent: 0, storedAt };
}

/** Merges entries into the database, within the caller's transaction. */
export async function absorb(
  sql: Sql,
  arrivals: Arrival[],
  keepsHistory = false,
): Promise<Absorbed[]> {
  if (!arrivals.length) return [];
  const latest = Math.max(...arrivals.flatMap(({ entry }) => Object.values(entry.seen)));
  await sql.all('UPDATE device SET clock = max(clock, ?)', [latest]);
  const clock = await tick(sql);
  const now = (): Version => ({ device: clock.device, time: ++clock.time });

  const found = await readHeld(
    sql,
    arrivals.map(({ entry }) => entry.key),
  );
  const held = new Map(found.map((each) => [each.entry.key, each]));
  const [moved, rewritten] = [new Map<string, Held>(), new Map<string, Entry>()];
  const copies: Arrival[] = [];
  const absorbed: Absorbed[] = [];

  for (const arrival of arrivals) {
    const { key } = arrival.entry;
    const ours = held.get(key);
    const merged = merge(ours?.entry, arrival.entry, now);
    const after = heldAfter(merged, ours, arrival, keepsHistory);
    held.set(key, after);
    if (after !== ours) moved.set(key, after);
    if (after.entry !== ours?.entry) rewritten.set(key, after.entry);
    if (merged.outcome === 'combined' && merged.copy) copies.push({ entry: merged.copy });
    absorbed.push({
      entry: arrival.entry,
      effect: effectOf(ours?.entry, after.entry, arrival.entry),
    });
  }
  await sql.all('UPDATE device SET clock = ?', [clock.time]);
  await putValues(sql, [...rewritten.values()]);
  await putVersions(sql, [...moved.values()]);

  const made = (await absorb(sql, copies)).filter(({ effect }) => effect === 'added');
  return [...absorbed, ...made.map(({ entry }): Absorbed => ({ entry, effect: 'copied' }))];
}
