import type { Sql } from '../db/sql';
import type { TraditionalTable } from '../law/fold';
import { typesByPosition, type TypeEnds } from './postings';

/** What the engine must know before it can query the index. */
export interface IndexMeta extends TraditionalTable {
  alphabet: string;
  typeEnds: TypeEnds;
  types: Uint8Array;
}

/** What a line of the index is from. A name is a heading, an alias or a title. */
export const FIELDS = { textZh: 0, textEn: 1, name: 2 } as const;

export async function readIndexMeta(pack: Sql): Promise<IndexMeta> {
  const [row] = await pack.all<Record<Exclude<keyof IndexMeta, 'types'>, string>>(
    'SELECT alphabet, traditional, simplified, type_ends AS typeEnds FROM search_meta',
  );
  if (!row) throw new Error('The pack has no search index.');
  const typeEnds: TypeEnds = JSON.parse(row.typeEnds);
  return { ...row, typeEnds, types: typesByPosition(typeEnds) };
}
