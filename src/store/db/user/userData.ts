import { MIGRATIONS } from './migrations';
import { findDamage } from '../quickCheck';
import type { Database, Host, Sql } from '../sql';
import { untilSuccess } from '../untilSuccess';

export type StorageProblem = 'damaged' | 'newer' | 'refused' | 'unavailable';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The user database is ${problem}.`);
  }
}

export function storageProblemOf(error: unknown): StorageProblem {
  if (error instanceof StorageError) return error.problem;
  // SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB, which all three hosts pass on.
  return /malformed|not a database/.test(String(error)) ? 'damaged' : 'unavailable';
}

async function readFormat(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new StorageError('newer');
  return format;
}

/** Applies the next migration. The format is read again here: another tab may have come first. */
async function migrateOnce(sql: Sql): Promise<number> {
  const format = await readFormat(sql);
  const statements = MIGRATIONS[format];
  if (!statements) return format;
  for (const statement of statements) await sql.all(statement);
  await sql.all(`PRAGMA user_version = ${format + 1}`);
  return format + 1;
}

async function checkIntegrity(database: Database): Promise<void> {
  if ((await findDamage(database)) !== null) throw new StorageError('damaged');
}

/**
 * The user's database, opened and migrated on first use. Nothing is written to a file that is
 * damaged or that a newer release wrote: those calls fail, and the file stays as it is.
 */
export function openUserData(host: Host): Database {
  const connect = untilSuccess(() => host.openUserData());
  // The check reads the whole file, so it waits for the first write and does not delay start-up.
  const verify = untilSuccess(async () => checkIntegrity(await connect()));
  const open = untilSuccess(async () => {
    const database = await connect();
    let format = await readFormat(database);
    while (format < MIGRATIONS.length) {
      await verify();
      format = await database.transaction(migrateOnce);
    }
    return database;
  });

  return {
    all: async (statement, params) => (await open()).all(statement, params),
    async transaction(work) {
      const database = await open();
      await verify();
      return database.transaction(async (sql) => {
        // A newer release in another tab may have migrated the file since it was opened.
        await readFormat(sql);
        return work(sql);
      });
    },
  };
}
