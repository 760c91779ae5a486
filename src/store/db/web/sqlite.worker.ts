import initSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { PACK_SETTINGS } from '../packSettings';
import type { SqlValue } from '../sql';
import { statementCache } from '../statementCache';

// Started at once, beside the pack's download. `openPack` is what reports a failure.
const sqliteReady = initSqlite();
sqliteReady.catch(() => undefined);

type Select = (statement: string, params: readonly SqlValue[]) => unknown[];

const connections: { pack?: Select; user?: Select } = {};
let userDatabase: Database | undefined;
let pool: SAHPoolUtil | undefined;

// Without preserveOnInitFailure, a failed start deletes the pool, and the user's notes with it.
const POOL_OPTIONS = {
  name: 'civil-code',
  initialCapacity: 3,
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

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

const worker = {
  async openPack(bytes: Uint8Array): Promise<void> {
    const { capi, oo1, wasm } = await sqliteReady;
    const pack = new oo1.DB();
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
    const memory = wasm.allocFromTypedArray(bytes);
    pack.checkRc(capi.sqlite3_deserialize(pack, 'main', memory, bytes.length, bytes.length, flags));
    pack.exec(PACK_SETTINGS.join(';'));
    connections.pack = selectFrom(pack);
  },

  /** Takes the pool's files, which only one tab can hold at a time. */
  async takeUserData(): Promise<void> {
    pool ??= await (await sqliteReady).installOpfsSAHPoolVfs(POOL_OPTIONS);
    await pool.unpauseVfs();
    userDatabase = new pool.OpfsSAHPoolDb('/user.sqlite');
    connections.user = selectFrom(userDatabase);
  },

  releaseUserData(): void {
    // Closing finalizes its statements too.
    userDatabase?.close();
    pool?.pauseVfs();
  },

  all(name: keyof typeof connections, statement: string, params: readonly SqlValue[]): unknown[] {
    const connection = connections[name];
    if (!connection) throw new Error(`The ${name} database is not open.`);
    return connection(statement, params);
  },
};

export type SqliteWorker = typeof worker;
expose(worker);
