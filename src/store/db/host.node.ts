import { DatabaseSync } from 'node:sqlite';
import type { Host, Sql, SqlValue } from './sql';
import { inTurn, withTransactions } from './transactions';

export function nodeSql(connection: DatabaseSync): Sql {
  return {
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      return connection.prepare(statement).all(...params) as Row[];
    },
  };
}

/** The host for tests and benchmarks. */
export function nodeHost(packPath: string, userDataPath = ':memory:'): Host {
  return {
    openPack: async () => nodeSql(new DatabaseSync(packPath, { readOnly: true })),
    openUserData: async () => withTransactions(inTurn(nodeSql(new DatabaseSync(userDataPath)))),
  };
}
