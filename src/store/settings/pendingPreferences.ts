import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedByPrefix } from '../db/user/storedByPrefix';
import type { Place } from '../library/readingPosition';
import type { Settings } from './settings';

/**
 * Changes on their way to the database. Like a note's draft, each is set aside at once, so that
 * quitting or reloading straight after it loses nothing.
 */
export type Preferences = Partial<Settings> & { position?: Place };

const PREFIX = 'pending:';

const entriesOf = (changes: Preferences): [string, string][] =>
  Object.entries(changes).map(([name, value]) => [PREFIX + name, JSON.stringify(value)]);

export function setAside(changes: Preferences): Promise<void> {
  return AsyncStorage.setMany(Object.fromEntries(entriesOf(changes)));
}

/** Forgets changes that are now stored, but not a later one that has taken their place. */
export async function clearAside(changes: Preferences): Promise<void> {
  for (const [key, value] of entriesOf(changes)) {
    if ((await AsyncStorage.getItem(key)) === value) await AsyncStorage.removeItem(key);
  }
}

export async function readAside(): Promise<Preferences> {
  return Object.fromEntries(await storedByPrefix(PREFIX));
}
