import { IN_LIST } from '../../db/json';
import type { Sql } from '../../db/sql';
import { lineUnits, linesAt } from '../../law/structure';
import type { Pinpoint } from '../../law/types';
import { LABEL_COLUMNS } from '../rows/articleLabel';
import type { ArticleLabel, ArticlePreview, FoundArticle } from '../types';
import type { HeldDocument } from './catalogue';

/** The rows whose `column` has one of some values, in reading order. */
export async function readPreviews(
  pack: Sql,
  column: 'id' | 'position' | 'document_id',
  values: (string | number)[],
): Promise<ArticlePreview[]> {
  const rows = await pack.all<ArticlePreview>(
    `SELECT ${LABEL_COLUMNS}, article.position, text_zh AS textZh, text_en AS textEn
     FROM article
     WHERE article.${column} ${IN_LIST} ORDER BY article.position`,
    [JSON.stringify(values)],
  );
  // A binding's rows may have a prototype of their own, or none.
  return rows.map((row) => ({ ...row }));
}

/** The first row of each of some documents. */
export function readOpenings(pack: Sql, documents: HeldDocument[]): Promise<ArticlePreview[]> {
  return readPreviews(
    pack,
    'position',
    documents.map(({ rows }) => rows[0]),
  );
}

async function readSuccessors(pack: Sql, { id }: ArticleLabel): Promise<ArticleLabel[]> {
  const rows = await pack.all<ArticleLabel>(
    `SELECT ${LABEL_COLUMNS} FROM successor JOIN article ON id = new_id
     WHERE old_id = ? ORDER BY successor.rowid`,
    [id],
  );
  return rows.map((row) => ({ ...row }));
}

export interface TypedPart extends Pinpoint {
  mayMeanItem?: boolean;
}

/** A part as the article has it, with its paragraph stated; undefined if it has no such part. */
function existingPart(
  textZh: string,
  { paragraph, item, mayMeanItem }: TypedPart,
): Pinpoint | undefined {
  const units = lineUnits(textZh);
  const isItem = mayMeanItem && units.length > 1 && units.every((unit) => unit.paragraph === 1);
  const wanted = isItem ? { item: paragraph } : { paragraph, item };
  const unit = units[linesAt(textZh, wanted)[0] ?? -1];
  return unit && (wanted.item === undefined ? { paragraph: unit.paragraph } : unit);
}

export async function foundAt(
  pack: Sql,
  article: ArticlePreview,
  typed: TypedPart[] = [],
): Promise<FoundArticle> {
  const parts = typed.map((part) => existingPart(article.textZh, part));
  return {
    kind: 'found',
    article,
    pinpoints: parts.filter((part) => part !== undefined),
    isPartMissing: parts.includes(undefined),
    successors: await readSuccessors(pack, article),
  };
}
