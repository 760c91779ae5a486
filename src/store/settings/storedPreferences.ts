import * as v from 'valibot';
import type { Sql } from '../db/sql';
import { stamp } from '../db/user/versions';
import type { Place } from '../library/readingPosition';
import {
  FONT_SIZES,
  INTERFACE_LANGUAGES,
  READING_LANGUAGES,
  REMINDER_STATES,
  SPEEDS,
  THEMES,
  type Settings,
} from './settings';

export type Preferences = Partial<Settings & { position: Place }>;

export interface Preference {
  name: string;
  value: unknown;
  /** When it was changed, by this device's clock. */
  at: number;
}

/** Each preference's valid values, and whether it follows the user to their other devices. */
const RULES: Record<string, { values: v.GenericSchema; syncs: boolean } | undefined> = {
  theme: { values: v.picklist(THEMES), syncs: true },
  readingLanguage: { values: v.picklist(READING_LANGUAGES), syncs: true },
  interfaceLanguage: { values: v.picklist(INTERFACE_LANGUAGES), syncs: true },
  listeningLanguage: { values: v.picklist(READING_LANGUAGES), syncs: false },
  speed: { values: v.picklist(SPEEDS), syncs: false },
  position: {
    values: v.object({ articleId: v.string(), lang: v.picklist(['zh', 'en']), offset: v.number() }),
    syncs: true,
  },
  fontSize: {
    values: v.pipe(v.number(), v.minValue(FONT_SIZES.min), v.maxValue(FONT_SIZES.max)),
    syncs: false,
  },
  showsContents: { values: v.boolean(), syncs: false },
  dailySource: { values: v.pipe(v.string(), v.maxLength(100)), syncs: true },
  reminder: { values: v.picklist(REMINDER_STATES), syncs: false },
  reminderTime: { values: v.pipe(v.string(), v.isoTime()), syncs: true },
} satisfies Record<keyof Preferences, unknown>;

/** What a preference's key starts with, among those of the records. */
export const PREFERENCE_PREFIX = 'setting:';

export const isSynced = (name: string): boolean => RULES[name]?.syncs === true;

export function isValidPreference(name: string, value: unknown): boolean {
  const values = RULES[name]?.values;
  return values !== undefined && v.is(values, value);
}

/** The stored preferences that this release understands. Any others stay in the file. */
export async function readPreferences(sql: Sql): Promise<Preference[]> {
  const rows = await sql.all<Preference & { value: string }>(
    'SELECT key AS name, value, updated_at AS at FROM setting',
  );
  return rows
    .map(({ name, value, at }): Preference => ({ name, value: JSON.parse(value), at }))
    .filter(({ name, value }) => isValidPreference(name, value));
}

/** Stores a value and gives it no version: for one that comes with its own. */
export async function putPreference(sql: Sql, name: string, value: unknown): Promise<void> {
  await sql.all('REPLACE INTO setting (key, value, updated_at) VALUES (?, ?, ?)', [
    name,
    JSON.stringify(value),
    Date.now(),
  ]);
}

export async function writePreferences(sql: Sql, changes: Preferences): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await putPreference(sql, name, value);
    if (isSynced(name)) await stamp(sql, PREFERENCE_PREFIX + name);
  }
}

export function valuesOf(preferences: Preference[]): Preferences {
  return Object.fromEntries(preferences.map(({ name, value }) => [name, value]));
}
