import type { Sql } from '../../db/sql';
import { excerptBounds } from '../../law/snippet';
import { isLiteral, mustStartWord, type HitPattern } from '../../law/terms';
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
/** Decoding Chinese is half the price of a row, and a Latin word is seldom in it. */
const LATIN_TEXTS = selectRows('iif(text_en IS NULL OR has_odd_letters, text_zh, NULL)', 'text_en');

const MOST_EXCERPT_TERMS = 3;
const PAST_ANY_TEXT = 2 ** 30;

/** A section of a case can have thousands of characters, and those have the most hits. */
function selectExcerpts(termCount: number): string {
  const terms = Array.from({ length: termCount }, (_, at) => `?${at + 4}`);
  const starts = terms.map(
    (term) => `ifnull(nullif(instr(text_zh, ${term}), 0), ${PAST_ANY_TEXT})`,
  );
  const firstHit = `min(${starts.join(', ')}, ${PAST_ANY_TEXT}) % ${PAST_ANY_TEXT}`;
  return selectRows(
    `substr(text_zh, max(1, ${firstHit} - ?2), ?3)`,
    `iif(${terms.map((term) => `instr(text_en, ${term})`).join(' OR ')}, text_en, NULL)`,
  );
}

const EXCERPTS = Array.from({ length: MOST_EXCERPT_TERMS }, (_, at) => selectExcerpts(at + 1));

/** Whether a text may be cut around its first hit before it is marked: hits must not overlap. */
export function allowsExcerpts({ terms, stems }: HitPattern): boolean {
  if (stems || !EXCERPTS[terms.length - 1] || !terms.every(isLiteral)) return false;
  return terms.every((term, at) =>
    terms.slice(at + 1).every((other) => ![...other].some((char) => term.includes(char))),
  );
}

/** The result rows at some positions, in the order given. */
export async function readRows(
  pack: Sql,
  positions: readonly number[],
  pattern: HitPattern,
  marking: Marking,
): Promise<ResultRow[]> {
  if (positions.length === 0) return [];
  const { terms } = pattern;
  const excerpts = allowsExcerpts(pattern) && EXCERPTS[terms.length - 1];
  const isLatin = marking.lang === 'en' && terms.every(mustStartWord);
  const { lead, length } = excerptBounds(terms);
  const [result] = await pack.all<{ fields: string | null }>(
    excerpts || (isLatin ? LATIN_TEXTS : WHOLE_TEXTS),
    excerpts ? [JSON.stringify(positions), lead, length, ...terms] : [JSON.stringify(positions)],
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
