import * as v from 'valibot';
import type { Version } from '../../db/user/versions';
import { LIMITS } from '../../notes/content';
import type { SortedRecord } from '../../notes/recordTable';
import { isSynced, isValidPreference, PREFERENCE_PREFIX } from '../../settings/storedPreferences';

/** The format of what goes to a remote or into a backup. A later one is left alone. */
export const ENTRY_FORMAT = 1;

/** A record or preference as it travels, with the version of the change that made it so. */
export interface Entry extends Version {
  /** The record's id, or `setting:` and the preference's name. */
  key: string;
  /** For each device, the time of its latest change that this entry has taken account of. */
  seen: Record<string, number>;
  /** Null once it is deleted: a tombstone travels without words. */
  record?: SortedRecord | null;
  value?: unknown;
}

export function preferenceNameOf(key: string): string | null {
  return key.startsWith(PREFERENCE_PREFIX) ? key.slice(PREFERENCE_PREFIX.length) : null;
}

const whole = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 52));
const text = (most: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxLength(most));
const id = v.pipe(v.string(), v.regex(/^[\w:~.-]{1,100}$/));
const device = v.pipe(v.string(), v.regex(/^[\da-f]{16}$/));

// Roomier than the editor: a character may be two units, and merging unites tags past their limit.
const record = v.object({
  id,
  kind: v.picklist(['note', 'favourite']),
  articleId: id,
  lang: v.picklist(['zh', 'en']),
  start: v.nullable(whole),
  end: v.nullable(whole),
  quote: text(100_000),
  prefix: text(100),
  suffix: text(100),
  reference: text(1_000),
  body: text(2 * LIMITS.body),
  tags: v.pipe(v.array(text(2 * LIMITS.tagLength)), v.maxLength(1_000)),
  createdAt: whole,
  updatedAt: whole,
  copyOf: v.nullable(id),
  sortAt: whole,
});

const entry = v.object({
  key: id,
  time: whole,
  device,
  seen: v.record(device, whole),
  record: v.optional(v.nullable(record)),
  value: v.optional(v.unknown()),
});

/** Checks what came from outside. Gives null for anything that this release cannot read. */
export function readEntry(given: unknown): Entry | null {
  const parsed = v.safeParse(entry, given, { abortEarly: true });
  if (!parsed.success) return null;
  const { record, value, ...head } = parsed.output;
  if ((head.seen[head.device] ?? -1) < head.time) return null;

  const name = preferenceNameOf(head.key);
  if (name !== null)
    return isSynced(name) && isValidPreference(name, value) ? { ...head, value } : null;
  return record === null || record?.id === head.key ? { ...head, record } : null;
}
