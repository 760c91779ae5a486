import type { Sql } from '../db/sql';
import { hasChinese } from '../law/fold';
import type { HitPattern } from '../law/hits';
import { LABEL_COLUMNS } from './articleLabel';
import { FIELDS } from './indexMeta';
import { needlesOf } from './needles';
import { toResultRow, type RowSource, type SnippetSource } from './resultRow';
import type { ResultRow } from './types';

// Only the line with the first hit leaves SQLite: a case's section can be thousands of characters.
const selectRows = (needleCount: number): string => `
  SELECT ${LABEL_COLUMNS}, aliases,
    (SELECT titles FROM search_title WHERE position = value) AS titles,
    iif(field = ${FIELDS.textEn}, 'en', 'zh') AS lang,
    substr(iif(field = ${FIELDS.textEn}, text_en, text_zh), start, length(text)) AS line
  FROM json_each(?)
  CROSS JOIN article ON article.position = value
  CROSS JOIN document ON document.id = document_id
  CROSS JOIN search_line ON search_line.id = coalesce(
    (SELECT id FROM search_line WHERE position = value AND field <= ${FIELDS.textEn}
       AND (${Array(needleCount).fill('instr(text, ?)').join(' OR ')})),
    (SELECT id FROM search_line WHERE position = value AND field = iif(text_en IS NULL, 0, ?)))`;

/** The result rows at some positions, in the order given. */
export async function readRows(
  pack: Sql,
  alphabet: string,
  pattern: HitPattern,
  positions: readonly number[],
): Promise<ResultRow[]> {
  if (positions.length === 0) return [];
  const needles = pattern.terms.flatMap((term) => needlesOf(term, alphabet));
  const sources = await pack.all<RowSource & SnippetSource>(selectRows(needles.length), [
    JSON.stringify(positions),
    ...needles,
    pattern.terms.some(hasChinese) ? FIELDS.textZh : FIELDS.textEn,
  ]);
  return sources.map((source) => toResultRow(source, source, pattern));
}
