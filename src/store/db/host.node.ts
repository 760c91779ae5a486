import { DatabaseSync } from 'node:sqlite';
import { PACK_SETTINGS } from './packSettings';
import type { Host, Sql, SqlValue } from './sql';
import { statementCache } from './statementCache';
import { inTurn, withTransactions } from './transactions';

export function nodeSql(connection: DatabaseSync): Sql {
  const prepared = statementCache((statement) => connection.prepare(statement));
  return {
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      return prepared(statement).all(...params) as Row[];
    },
  };
}

/** The host for tests and benchmarks. */
export function nodeHost(packPath: string, userDataPath = ':memory:'): Host {
  return {
    async openPack() {
      const pack = new DatabaseSync(packPath, { readOnly: true });
      pack.exec(PACK_SETTINGS.join(';'));
      return nodeSql(pack);
    },
    openUserData: async () => withTransactions(inTurn(nodeSql(new DatabaseSync(userDataPath)))),
  };
}
