import type { Sql } from '../../db/sql';
import { excerptBounds } from '../../law/snippet';
import { isLiteral, type HitPattern } from '../../law/terms';
import type { ResultRow } from '../types';
import { LABEL_FIELDS } from './articleLabel';
import { toResultRow, type Marking, type RowSource } from './resultRow';

const LABEL = Object.values(LABEL_FIELDS);
const FIELDS = LABEL.length + 4;

// All the rows come as one string, since each value that crosses from SQLite has its price.
const selectRows = (textZh: string, textEn: string): string => `
  SELECT group_concat(format('${Array(FIELDS).fill('%s').join('\x1f')}',
    ${LABEL.join(', ')}, aliases, titles, ${textZh}, ${textEn}), char(31)) AS fields
  FROM json_each(?1) CROSS JOIN article ON article.position = value
  LEFT JOIN search_row ON search_row.position = value`;

const WHOLE_TEXTS = selectRows('text_zh', 'text_en');
/** A section of a case can have thousands of characters, and those have the most hits. */
const EXCERPTS = selectRows(
  'substr(text_zh, max(1, instr(text_zh, ?2) - ?3), ?4)',
  'iif(instr(text_en, ?2), text_en, NULL)',
);

/** The term around which a text may be cut before it is marked, if the pattern is that simple. */
export function onlyLiteral({ terms, stems }: HitPattern): string | undefined {
  const [term = ' '] = terms;
  return terms.length === 1 && !stems && isLiteral(term) ? term : undefined;
}

/** The result rows at some positions, in the order given. */
export async function readRows(
  pack: Sql,
  positions: readonly number[],
  pattern: HitPattern,
  marking: Marking,
): Promise<ResultRow[]> {
  if (positions.length === 0) return [];
  const term = onlyLiteral(pattern);
  const { lead, length } = excerptBounds(term ?? '');
  const [result] = await pack.all<{ fields: string | null }>(
    term ? EXCERPTS : WHOLE_TEXTS,
    term ? [JSON.stringify(positions), term, lead, length] : [JSON.stringify(positions)],
  );
  const fields = result?.fields?.split('\x1f') ?? [];
  const rows: ResultRow[] = [];
  for (let at = 0; at < fields.length; at += FIELDS) {
    const source: RowSource = {
      id: fields[at] as string,
      number: fields[at + 1] ? Number(fields[at + 1]) : null,
      numberLabel: fields[at + 2] as string,
      labelEn: fields[at + 3] || null,
      heading: fields[at + 4] || null,
      headingEn: fields[at + 5] || null,
      hasOfficialHeading: fields[at + 6] === '1' ? 1 : 0,
      notice: fields[at + 7] || null,
      aliases: fields[at + 8] || null,
      titles: fields[at + 9] || null,
      textZh: fields[at + 10] as string,
      textEn: fields[at + 11] || null,
    };
    rows.push(toResultRow(source, marking));
  }
  return rows;
}
