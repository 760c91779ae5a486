import { DatabaseSync } from 'node:sqlite';

function column(file: string, table: string, name: string): string[] {
  const pack = new DatabaseSync(file, { readOnly: true });
  try {
    if (!pack.prepare('SELECT 1 FROM pragma_table_list(?)').get(table)) return [];
    const rows = pack.prepare(`SELECT ${name} AS value FROM ${table}`).all();
    return rows.map(({ value }) => String(value));
  } finally {
    pack.close();
  }
}

/** The articles of a published pack that the next neither holds nor accounts for. Notes name them. */
export function droppedIds(published: string, next: string): string[] {
  const kept = new Set([...column(next, 'article', 'id'), ...column(next, 'successor', 'old_id')]);
  return column(published, 'article', 'id').filter((id) => !kept.has(id));
}
