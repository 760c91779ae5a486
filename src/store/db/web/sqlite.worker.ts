import initSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../sql';
import { statementCache } from '../statementCache';
import { installBlobVfs } from './blobVfs.web';
import { installUserPool } from './userPool.web';

/** `user`, or the number that `openPack` was given. */
export type ConnectionId = 'user' | number;

type Select = (statement: string, params: readonly SqlValue[]) => unknown[];

/** In kibibytes. It fills only with pages that are read. */
const PACK_CACHE = 32_768;

// The library would start a worker for each of these, and none is used.
Object.assign(globalThis, {
  sqlite3ApiConfig: { disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } } },
});
const sqliteReady = initSqlite().then((sqlite) => ({ sqlite, openBlob: installBlobVfs(sqlite) }));
// `start` is what reports a failure.
sqliteReady.catch(() => undefined);

const connections = new Map<ConnectionId, { database: Database; select: Select }>();
let pool: SAHPoolUtil | undefined;

function selectFrom(database: Database): Select {
  const prepared = statementCache<PreparedStatement>(
    (statement) => database.prepare(statement),
    (old) => old.finalize(),
  );
  return (statement, params) => {
    const query = prepared(statement);
    const rows: unknown[] = [];
    try {
      if (params.length) query.bind(params);
      while (query.step()) rows.push(query.get({}));
    } finally {
      query.reset(true);
    }
    return rows;
  };
}

function keep(id: ConnectionId, database: Database): void {
  connections.set(id, { database, select: selectFrom(database) });
}

function close(id: ConnectionId): void {
  // Closing finalizes its statements too.
  connections.get(id)?.database.close();
  connections.delete(id);
}

const worker = {
  async start(): Promise<void> {
    await sqliteReady;
  },

  gunzip(blob: Blob): Promise<Blob> {
    return new Response(blob.stream().pipeThrough(new DecompressionStream('gzip'))).blob();
  },

  async openPack(id: number, blob: Blob): Promise<void> {
    const pack = (await sqliteReady).openBlob(blob);
    pack.exec(`PRAGMA cache_size = -${PACK_CACHE}`);
    keep(id, pack);
  },

  closePack: close,

  /** Takes the pool's files, which only one tab can hold at a time. */
  async takeUserData(): Promise<void> {
    pool ??= await installUserPool((await sqliteReady).sqlite);
    await pool.unpauseVfs();
    keep('user', new pool.OpfsSAHPoolDb('/user.sqlite'));
  },

  releaseUserData(): void {
    close('user');
    pool?.pauseVfs();
  },

  async all(id: ConnectionId, statement: string, params: readonly SqlValue[]): Promise<unknown[]> {
    // It keeps its turn behind the opening, which waits for the same.
    await sqliteReady;
    const connection = connections.get(id);
    if (!connection) throw new Error(`Database ${id} is not open.`);
    return connection.select(statement, params);
  },
};

export type SqliteWorker = typeof worker;
expose(worker);
postMessage('listening');
