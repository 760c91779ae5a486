import { tellOtherTabs } from '../db/otherTabs';
import type { Database } from '../db/sql';
import { storageProblemOf } from '../db/user/userData';
import { positionChanged } from '../library/librarySlice';
import { readPosition, writePosition } from '../library/readingPosition';
import type { AppThunk } from '../store';
import { clearAside, readAside, setAside, type Preferences } from './pendingPreferences';
import { readSettings, writeSettings } from './settings';
import { settingsChanged } from './settingsSlice';
import { storageFailed, storageWorked } from './storageSlice';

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

/** Changes settings or the reading position at once, and stores them. */
export function changePreferences(changes: Preferences): AppThunk {
  const { position, ...settings } = changes;
  return (dispatch) => {
    dispatch(apply(changes));
    // Only a second net: it is the database's failure that the user must hear of.
    setAside(changes).catch(() => undefined);
    return dispatch(
      inBackground(async (userData) => {
        await userData.transaction(async (sql) => {
          await writeSettings(sql, settings);
          if (position) await writePosition(sql, position);
        });
        dispatch(storageWorked());
        await clearAside(changes);
        if (Object.keys(settings).length) tellOtherTabs();
      }),
    );
  };
}

/** Reads what is stored. A change still set aside is newer, and holds until it is changed again. */
export function loadPreferences(): AppThunk {
  return (dispatch) =>
    dispatch(
      inBackground(async (userData) => {
        const [settings, position] = [await readSettings(userData), await readPosition(userData)];
        const pending = await readAside();
        dispatch(apply({ ...settings, position, ...pending }));
      }),
    );
}
