import type { Database, Sql } from './sql';

/** Gives `task` sole use of a connection until it settles. */
export type Exclusive = <Result>(task: (sql: Sql) => Promise<Result>) => Promise<Result>;

/** Runs each task once those before it have settled. */
export function oneAtATime(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let queue: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  };
}

/** Lends one connection to one task at a time, in the order asked. */
export function inTurn(sql: Sql): Exclusive {
  const next = oneAtATime();
  return (task) => next(() => task(sql));
}

export function withTransactions(exclusive: Exclusive): Database {
  return {
    all: (statement, params) => exclusive((sql) => sql.all(statement, params)),
    transaction: (work) =>
      exclusive(async (sql) => {
        await sql.all('BEGIN IMMEDIATE');
        try {
          const result = await work(sql);
          await sql.all('COMMIT');
          return result;
        } catch (error) {
          // After a full disk or an I/O error SQLite has rolled back already, and refuses to again.
          await sql.all('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
