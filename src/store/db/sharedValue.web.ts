import { get, set } from 'idb-keyval';
import type { SharedValue } from './sharedValue';

/** In IndexedDB: each tab reads its own copy of localStorage, which lags even under a lock. */
export function sharedValue<Value>(key: string): SharedValue<Value> {
  return {
    read: async () => (await get<Value>(key)) ?? null,
    write: async (value) => set(key, value),
  };
}
