import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, delMany, keys, promisifyRequest, set } from 'idb-keyval';
import type { PackFile } from '../../pack/manifest';
import { fetchWhole } from '../../pack/server/fetchWhole';
import type { PackStorage } from '../../pack/storage';
import type { Connection } from '../sql';

/** A stored Blob cannot grow, so a file is the Blobs under its name, in the order of their index. */
type Key = [name: string, index: number];

export interface PackReader {
  open(blob: Blob): Promise<Connection>;
  gunzip(blob: Blob): Promise<Blob>;
}

/** Packs as Blobs in IndexedDB, where each write is a transaction: whole, or not there. */
export function webPacks(bundled: PackFile, reader: PackReader): PackStorage {
  const store = createStore('civil-code-packs', 'files');
  const keysOf = async (name: string): Promise<Key[]> =>
    (await keys<Key>(store)).filter(([owner]) => owner === name);
  const read = async (name: string): Promise<Blob> => {
    const range = IDBKeyRange.bound([name, 0], [name, Infinity]);
    return new Blob(await store('readonly', (files) => promisifyRequest(files.getAll(range))));
  };
  const write = async (key: Key, blob: Blob): Promise<void> => set(key, blob, store);

  return {
    list: async () => [...new Set((await keys<Key>(store)).map(([name]) => name))],
    sizeOf: async (name) => (await read(name)).size,
    append: async (name, bytes) => write([name, (await keysOf(name)).length], new Blob([bytes])),
    async sha256(name) {
      const digest = await crypto.subtle.digest('SHA-256', await (await read(name)).arrayBuffer());
      return bytesToHex(new Uint8Array(digest));
    },
    remove: async (name) => delMany(await keysOf(name), store),
    open: async (name) => reader.open(await read(name)),

    // The service worker holds this file beside the build, so a new build can start offline.
    async openBundled(name, onProgress) {
      const { url, size } = bundled;
      const pieces = await fetchWhole({
        url,
        limit: size,
        isCacheable: true,
        onProgress: (bytes) => onProgress(bytes / size),
      });
      const pack = await reader.gunzip(new Blob(pieces));
      // Where storage is full or refused, the law is read from memory.
      const kept = write([name, 0], pack).then(() => read(name));
      return reader.open(await kept.catch(() => pack));
    },

    async unpack(download, name, check) {
      const pack = await reader.gunzip(await read(download));
      const connection = await reader.open(pack);
      await check(connection).finally(() => connection.close());
      await write([name, 0], pack);
    },

    exclusively: async (task, signal) =>
      navigator.locks.request('civil-code-packs', { signal }, task),
  };
}
