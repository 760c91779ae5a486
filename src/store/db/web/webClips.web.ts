import { createStore, delMany, get, keys, set, values } from 'idb-keyval';
import type { ClipStore } from '../../player/clips/clipStore';

/** Clips as Blobs in IndexedDB, whose sizes are known without reading them. */
export function webClips(): ClipStore {
  const store = createStore('civil-code-audio', 'clips');
  return {
    list: async () => keys<string>(store),
    async read(name) {
      const clip = await get<Blob>(name, store);
      return clip && new Uint8Array(await clip.arrayBuffer());
    },
    write: async (name, bytes) => set(name, new Blob([bytes]), store),
    remove: async (names) => delMany(names, store),
    totalSize: async () => (await values<Blob>(store)).reduce((sum, { size }) => sum + size, 0),
  };
}
