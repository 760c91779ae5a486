import { open, type DB, type SQLiteError } from '@op-engineering/op-sqlite';
import type { Sql, SqlValue } from '../sql';
import { statementCache } from '../statementCache';
import { inTurn } from '../transactions';

const SQLITE_CORRUPT = 11;
const SQLITE_CANTOPEN = 14;
const SQLITE_NOTADB = 26;

type OpenOptions = Parameters<typeof open>[0];

export interface Connection extends Sql {
  close(): void;
}

function compiling(database: DB): Sql {
  return {
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      return (await database.execute(statement, [...params])).rows as Row[];
    },
  };
}

/** For a connection that runs the same statements again and again. */
export function reusingStatements(database: DB): Sql {
  const prepared = statementCache((statement) => database.prepareStatement(statement));
  // A statement runs on another thread, and must be neither bound again nor dropped meanwhile.
  const exclusive = inTurn({
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      const query = prepared(statement);
      query.bindSync([...params]);
      const { rows, metadata = [] } = await query.execute();
      // These rows are native objects, which the store could not keep.
      const names = metadata.map(({ name }) => name);
      return rows.map((row) => Object.fromEntries(names.map((name) => [name, row[name]])) as Row);
    },
  });
  return { all: (statement, params) => exclusive((sql) => sql.all(statement, params)) };
}

export function connect(options: OpenOptions, adapt = compiling): Connection {
  const database = open(options);
  // Android has no folder for SQLite's temporary files, so a large sort would fail there.
  database.executeSync('PRAGMA temp_store = MEMORY');
  return { ...adapt(database), close: () => database.close() };
}

/** Opens a file for the length of `work`. */
export async function withFile<Result>(
  options: OpenOptions,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const connection = connect(options);
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
}

/** Deletes a file, if it exists, and its journal. Opening reads nothing, so damage is no bar. */
export function deleteFile(location: string, name: string): void {
  try {
    open({ location, name, readOnly: true }).delete();
  } catch (error) {
    if ((error as SQLiteError).code !== SQLITE_CANTOPEN) throw error;
  }
}

export function isDamage(error: unknown): boolean {
  const { code } = error as SQLiteError;
  return code === SQLITE_CORRUPT || code === SQLITE_NOTADB;
}
