import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectSettings, settingsChanged } from './settingsSlice';
import { listen, type AppThunk, type RootState } from '../store';

/** `web/firstFrame.js` reads it too. */
const KEY = 'appearance';

function appearanceOf(state: RootState): string {
  const { theme, interfaceLanguage } = selectSettings(state);
  return JSON.stringify({ theme, interfaceLanguage });
}

/** Keeps a copy of the theme and language where they can be read long before the database opens. */
export function restoreAppearance(): AppThunk {
  return async (dispatch) => {
    try {
      const stored = await AsyncStorage.getItem(KEY);
      if (stored) dispatch(settingsChanged(JSON.parse(stored) as object));
    } catch {
      // The device's own theme and language serve until the database has been read.
    }
    dispatch(
      listen({
        predicate: (_, state, before) =>
          state.settings !== before.settings && appearanceOf(state) !== appearanceOf(before),
        effect: (_, { getState }) =>
          AsyncStorage.setItem(KEY, appearanceOf(getState())).catch(() => undefined),
      }),
    );
  };
}
