import type { Sql } from './sql';

/** Reads the whole file, and returns the first damage that SQLite finds in it, or null. */
export async function findDamage(sql: Sql): Promise<string | null> {
  const [row] = await sql.all<{ quick_check: string }>('PRAGMA quick_check(1)');
  return row?.quick_check === 'ok' ? null : String(row?.quick_check);
}
