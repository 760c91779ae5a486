import { tellOtherTabs } from '../db/otherTabs';
import type { Database } from '../db/sql';
import { aside } from '../db/user/aside';
import { storageProblemOf } from '../db/user/userData';
import { positionChanged } from '../library/librarySlice';
import type { AppThunk } from '../store';
import { userDataWritten } from '../sync/syncSlice';
import { settingsChanged } from './settingsSlice';
import { storageFailed, storageWorked } from './storageSlice';
import {
  isValidPreference,
  readPreferences,
  valuesOf,
  writePreferences,
  type Preference,
  type Preferences,
} from './storedPreferences';

/** Each is `[value, when]`. Release 0.1.0 left the bare value, which it always showed. */
const pending = aside<unknown>('pending:');

/** This run's changes that are not stored yet, so that a fresh read does not undo them. */
const unstored = new Map<string, Preference>();

/** Runs work that nobody waits for. If it fails, the app says so and reading goes on. */
export function inBackground(work: (userData: Database) => Promise<void>): AppThunk {
  return (dispatch, _, { userData }) =>
    work(userData).catch((error: unknown) => {
      dispatch(storageFailed(storageProblemOf(error)));
    });
}

function apply({ position, ...settings }: Preferences): AppThunk<void> {
  return (dispatch) => {
    if (Object.keys(settings).length) dispatch(settingsChanged(settings));
    if (position) dispatch(positionChanged(position));
  };
}

/** Sets changes aside for the next start, in case this run ends before they are stored. */
export function setAside(changes: Preferences): Preference[] {
  return Object.entries(changes).map(([name, value]) => {
    const at = Date.now();
    // Only a second net: it is the database's failure that the user must hear of.
    pending.keep(name, [value, at]).catch(() => undefined);
    return { name, value, at };
  });
}

/** Changes settings or the reading position at once, and stores them. */
export function changePreferences(changes: Preferences): AppThunk {
  return (dispatch) => {
    dispatch(apply(changes));
    const changed = setAside(changes);
    for (const change of changed) unstored.set(change.name, change);
    return dispatch(
      inBackground(async (userData) => {
        await userData.transaction((sql) => writePreferences(sql, changes));
        dispatch(storageWorked());
        for (const { name } of changed.filter((change) => unstored.get(change.name) === change)) {
          unstored.delete(name);
          await pending.drop(name);
        }
        if (changed.every(({ name }) => name === 'position')) return;
        tellOtherTabs();
        dispatch(userDataWritten());
      }),
    );
  };
}

/** Reads the stored preferences again, after another tab or device has changed them. */
export function loadPreferences(): AppThunk {
  return (dispatch) =>
    dispatch(
      inBackground(async (userData) => {
        dispatch(apply(valuesOf([...(await readPreferences(userData)), ...unstored.values()])));
      }),
    );
}

/** At the start: reads the preferences, and stores what the last run had only set aside. */
export function recoverPreferences(): AppThunk {
  return (dispatch) =>
    dispatch(
      inBackground(async (userData) => {
        const [stored, left] = await Promise.all([readPreferences(userData), pending.list()]);
        const newer: Preference[] = [];
        for (const [name, kept] of left) {
          const [value, at] = Array.isArray(kept) ? kept : [kept, Infinity];
          const isOutdated = stored.some((other) => other.name === name && other.at > at);
          if (isOutdated || !isValidPreference(name, value)) await pending.drop(name);
          else newer.push({ name, value, at });
        }
        dispatch(apply(valuesOf([...stored, ...newer])));
        if (newer.length) void dispatch(changePreferences(valuesOf(newer)));
      }),
    );
}
