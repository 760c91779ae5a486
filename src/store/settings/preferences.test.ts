import AsyncStorage from '@react-native-async-storage/async-storage';
import { PACK } from '../../../test/pack';
import { nodeHost } from '../db/host.node';
import { openUserData } from '../db/user/userData';
import { createStore } from '../store';
import { loadPreferences, recoverPreferences } from './preferences';
import { readPreferences, valuesOf, writePreferences } from './storedPreferences';

let userData, store;
const storeTheme = (theme) => userData.transaction((sql) => writePreferences(sql, { theme }));
beforeEach(async () => {
  await AsyncStorage.clear();
  userData = openUserData(nodeHost(PACK));
  store = createStore({ userData });
  await storeTheme('light');
});

test.each([
  ['by 0.1.0', () => 'dark', 'dark'],
  ['after the stored one', () => ['dark', Date.now() + 1], 'dark'],
  ['before the stored one', () => ['dark', Date.now() - 60_000], 'light'],
  ['with a value that means nothing', () => ['sepia', Date.now() + 1], 'light'],
])(
  'a setting left aside %s is settled at the start, and masks nothing later',
  async (_, left, theme) => {
    await AsyncStorage.setItem('pending:theme', JSON.stringify(left()));
    await store.dispatch(recoverPreferences());
    expect(store.getState().settings.theme).toBe(theme);
    await new Promise((resolve) => setTimeout(resolve));
    expect([valuesOf(await readPreferences(userData)), await AsyncStorage.getAllKeys()]).toEqual([
      { theme },
      [],
    ]);

    await storeTheme('system');
    await store.dispatch(loadPreferences());
    expect(store.getState().settings.theme).toBe('system');
  },
);
