import { open, type DB } from '@op-engineering/op-sqlite';
import type { Connection, Sql, SqlValue } from '../sql';
import { statementCache } from '../statementCache';
import { inTurn } from '../transactions';

type OpenOptions = Parameters<typeof open>[0];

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
