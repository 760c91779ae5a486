import type { Version } from '../../db/user/versions';
import { uniteTags } from '../../notes/content';
import { preferenceNameOf, type Entry } from './entry';

export type Merged =
  /** Both sides hold the same, ours has all that theirs has, or the reverse. */
  | { outcome: 'same' | 'ours' | 'theirs' }
  /** Each had something that the other had not. `copy` keeps a text that did not prevail. */
  | { outcome: 'combined'; entry: Entry; copy?: Entry };

const hasSeen = ({ seen }: Entry, { device, time }: Version): boolean =>
  (seen[device] ?? -1) >= time;

const hasSeenAll = (entry: Entry, other: Entry): boolean =>
  Object.entries(other.seen).every(([device, time]) => hasSeen(entry, { device, time }));

const isLater = (a: Version, b: Version): boolean =>
  a.time === b.time ? a.device > b.device : a.time > b.time;

const isSameVersion = (a: Version, b: Version): boolean =>
  a.time === b.time && a.device === b.device;

function seenByEither(a: Entry, b: Entry): Entry['seen'] {
  const seen = { ...a.seen };
  for (const [device, time] of Object.entries(b.seen))
    seen[device] = Math.max(time, seen[device] ?? 0);
  return seen;
}

/** Named after the version that it keeps, so that every device makes the same copy. */
function conflictCopy({ key, time, device, record }: Entry): Entry | undefined {
  const id = `${key.split('~')[0]}~${time.toString(36)}-${device}`;
  return record
    ? { key: id, time, device, seen: { [device]: time }, record: { ...record, id, copyOf: key } }
    : undefined;
}

/**
 * The one merge, for sync and for import. Where neither side has seen all of the other, the result
 * counts as a change of this device, made at `now`. That is why devices converge: two entries
 * that have seen the same changes are always the same.
 */
export function merge(ours: Entry | undefined, theirs: Entry, now: () => Version): Merged {
  if (!ours) return { outcome: 'theirs' };
  if (preferenceNameOf(ours.key) !== null) {
    if (isSameVersion(ours, theirs)) return { outcome: 'same' };
    return { outcome: isLater(ours, theirs) ? 'ours' : 'theirs' };
  }
  if (hasSeenAll(ours, theirs)) return { outcome: hasSeenAll(theirs, ours) ? 'same' : 'ours' };
  if (hasSeenAll(theirs, ours)) return { outcome: 'theirs' };

  const seen = seenByEither(ours, theirs);
  // Two devices settled one conflict alike. Counting this as a change would never end.
  if (isSameVersion(ours, theirs)) return { outcome: 'combined', entry: { ...ours, seen } };

  const version = now();
  seen[version.device] = version.time;
  const settle = (entry: Entry, copy?: Entry): Merged => ({
    outcome: 'combined',
    entry: { ...entry, seen },
    copy,
  });

  const [later, earlier] = isLater(ours, theirs) ? [ours, theirs] : [theirs, ours];
  if (!later.record || !earlier.record) {
    const [deleted, other] = later.record ? [earlier, later] : [later, earlier];
    // An edit beats a delete that had not seen it.
    return settle(other.record && !hasSeen(deleted, other) ? other : deleted);
  }
  // One side knew the other's words when it replaced them.
  if (hasSeen(ours, theirs) !== hasSeen(theirs, ours))
    return settle(hasSeen(ours, theirs) ? ours : theirs);

  const { body, tags } = earlier.record;
  if (body.trim() && body !== later.record.body) {
    // Each side has already given up the other's text or kept it as a copy, so neither may return.
    const isSpent = hasSeen(ours, theirs) && later.record.body.trim();
    return isSpent
      ? settle({ ...version, key: ours.key, seen, record: null })
      : settle(later, conflictCopy(earlier));
  }

  const united = uniteTags(later.record.tags, tags);
  if (united.length === uniteTags(later.record.tags).length) return settle(later);
  // Another `updatedAt` tells an open editor that the record has changed.
  const record = { ...later.record, tags: united, updatedAt: later.record.updatedAt + 1 };
  return settle({ ...later, ...version, record });
}
