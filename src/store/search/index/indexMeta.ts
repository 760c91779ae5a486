import type { Sql } from '../../db/sql';
import type { TraditionalTable } from '../../law/fold';

/** What the engine must know before it can query the index. */
export interface IndexMeta extends TraditionalTable {
  /** By position, a character whose code is one more than the row's index into DOCUMENT_TYPES. */
  types: string;
}

export async function readIndexMeta(pack: Sql): Promise<IndexMeta> {
  const [meta] = await pack.all<IndexMeta>(
    'SELECT traditional, simplified, types FROM search_meta',
  );
  if (!meta) throw new Error('The pack has no search index.');
  return meta;
}

/** Reads one of the small tables that are wanted whole, and so are stored as JSON. */
export async function readSearchData<Data>(
  pack: Sql,
  name: 'catalogue' | 'ranking',
): Promise<Data> {
  const [row] = await pack.all<{ json: string }>('SELECT json FROM search_data WHERE name = ?', [
    name,
  ]);
  if (!row) throw new Error('The pack has no search index.');
  return JSON.parse(row.json) as Data;
}
