import { deleteFile, isDamage, withFile } from './phoneFiles';
import { folders } from './phoneFolders';
import type { SqlValue } from '../sql';

/**
 * op-sqlite cannot list a folder, so a small database beside the copies of the pack names them.
 * A copy is entered before its first byte is written, and marked once it has been checked.
 */
const LEDGER = { location: folders.pack, name: 'copies.sqlite' };

export interface PackCopy {
  name: string;
  checked: 0 | 1;
}

function query<Row>(statement: string, params?: SqlValue[]): Promise<Row[]> {
  return withFile(LEDGER, async (sql) => {
    await sql.all('CREATE TABLE IF NOT EXISTS copy (name TEXT PRIMARY KEY, checked INTEGER)');
    return sql.all<Row>(statement, params);
  });
}

export async function listCopies(): Promise<PackCopy[]> {
  try {
    return await query<PackCopy>('SELECT name, checked FROM copy');
  } catch (error) {
    if (!isDamage(error)) throw error;
    deleteFile(LEDGER.location, LEDGER.name);
    return [];
  }
}

export async function recordCopy({ name, checked }: PackCopy): Promise<void> {
  await query('REPLACE INTO copy (name, checked) VALUES (?, ?)', [name, checked]);
}

export async function forgetCopy(name: string): Promise<void> {
  await query('DELETE FROM copy WHERE name = ?', [name]);
}
