import { tellOtherTabs } from '../db/otherTabs';
import type { Database, Sql } from '../db/sql';
import { storageProblemOf } from '../db/userData';
import { positionChanged } from '../library/librarySlice';
import { readPosition, writePosition, type Place } from '../library/readingPosition';
import type { AppThunk } from '../store';
import { readSettings, writeSettings, type Settings } from './settings';
import { settingsChanged } from './settingsSlice';
import { storageFailed, storageWorked } from './storageSlice';

/** Runs work that nobody waits for. If it fails, the app says so and reading goes on. */
export function inBackground(work: (userData: Database) => Promise<void>): AppThunk {
  return (dispatch, _, { userData }) =>
    work(userData).catch((error: unknown) => {
      dispatch(storageFailed(storageProblemOf(error)));
    });
}

function store(write: (sql: Sql) => Promise<void>): AppThunk {
  return (dispatch) =>
    dispatch(
      inBackground(async (userData) => {
        await userData.transaction(write);
        dispatch(storageWorked());
      }),
    );
}

export function loadPreferences(): AppThunk {
  return (dispatch) =>
    dispatch(
      inBackground(async (userData) => {
        dispatch(settingsChanged(await readSettings(userData)));
        dispatch(positionChanged(await readPosition(userData)));
      }),
    );
}

export function changeSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch) => {
    dispatch(settingsChanged(changes));
    await dispatch(store((sql) => writeSettings(sql, changes)));
    tellOtherTabs();
  };
}

export function savePosition(place: Place): AppThunk {
  return (dispatch) => {
    dispatch(positionChanged(place));
    return dispatch(store((sql) => writePosition(sql, place)));
  };
}
