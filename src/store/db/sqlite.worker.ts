import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from './sql';

// Started at once, beside the pack's download. `openPack` is what reports a failure.
const sqliteReady = initSqlite();
sqliteReady.catch(() => undefined);
const connections: { pack?: Database; user?: Database } = {};
let pool: SAHPoolUtil | undefined;

// Without preserveOnInitFailure, a failed start deletes the pool, and the user's notes with it.
const POOL_OPTIONS = {
  name: 'civil-code',
  initialCapacity: 3,
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const worker = {
  async openPack(bytes: Uint8Array): Promise<void> {
    const { capi, oo1, wasm } = await sqliteReady;
    const pack = new oo1.DB();
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
    const memory = wasm.allocFromTypedArray(bytes);
    pack.checkRc(capi.sqlite3_deserialize(pack, 'main', memory, bytes.length, bytes.length, flags));
    connections.pack = pack;
  },

  /** Takes the pool's files, which only one tab can hold at a time. */
  async takeUserData(): Promise<void> {
    pool ??= await (await sqliteReady).installOpfsSAHPoolVfs(POOL_OPTIONS);
    await pool.unpauseVfs();
    connections.user = new pool.OpfsSAHPoolDb('/user.sqlite');
  },

  releaseUserData(): void {
    connections.user?.close();
    pool?.pauseVfs();
  },

  all(name: keyof typeof connections, statement: string, params: readonly SqlValue[]): unknown[] {
    const connection = connections[name];
    if (!connection) throw new Error(`The ${name} database is not open.`);
    return connection.selectObjects(statement, params.length ? params : undefined);
  },
};

export type SqliteWorker = typeof worker;
expose(worker);
