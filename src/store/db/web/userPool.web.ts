import type { SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

// Without preserveOnInitFailure, a failed start deletes the pool, and the user's notes with it.
const POOL_OPTIONS = {
  name: 'civil-code',
  initialCapacity: 3,
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const PROBE = '.opfs-sahpool-sync-check-';

/**
 * The pool starts by creating a file, only to rule out browsers older than any that runs the app.
 * With the quota full that fails, and no note could be read. So that one file is pretended.
 */
export async function installUserPool(sqlite: Sqlite3Static): Promise<SAHPoolUtil> {
  const directory = FileSystemDirectoryHandle.prototype;
  const { getFileHandle, removeEntry } = directory;
  const pretended = { createSyncAccessHandle: () => ({ close: () => undefined }) };
  Object.assign(directory, {
    getFileHandle(name: string, options?: FileSystemGetFileOptions) {
      return name.startsWith(PROBE) ? pretended : getFileHandle.call(this, name, options);
    },
    removeEntry(name: string, options?: FileSystemRemoveOptions) {
      return name.startsWith(PROBE) ? undefined : removeEntry.call(this, name, options);
    },
  });
  try {
    return await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
  } finally {
    Object.assign(directory, { getFileHandle, removeEntry });
  }
}
