import type { Sql } from '../db/sql';
import { hasChinese, hasLetters } from '../law/fold';
import { hitFinder } from '../law/hits';
import { EXCERPT_LEAD, excerptLength } from '../law/snippet';
import { patternOf, type FoundTerm } from './findTerms';
import { FIELDS } from './indexMeta';
import { toResultRow } from './resultRow';
import { statementByCount } from './statementByCount';
import { decodeLabel } from './storedLabel';
import type { ResultRow } from './types';

const ENGLISH = String(FIELDS.textEn);
const byLanguage = (en: string | number, zh: string | number): string =>
  `iif(field = ${ENGLISH}, ${en}, ${zh})`;

// Cut out by bytes, which spares SQLite from counting characters up to it.
const LINE = `CAST(substr(CAST(${byLanguage('text_en', 'text_zh')} AS BLOB), start, size) AS TEXT)`;
const LEAD = byLanguage(EXCERPT_LEAD.en, EXCERPT_LEAD.zh);
const NO_HIT = 2 ** 30;

/** A line's field as one digit, and then its excerpt: a whole line can be 1,500 characters. */
const excerptAround = (firstHit: string): string => `
  SELECT field || substr(char(10) || ${LINE}, max(1, ${firstHit} - ${LEAD}), ${byLanguage('?', '?')})
  FROM search_line`;

// A row without a hit in its texts gives its first line, in the language of the query.
const selectRows = statementByCount((needleCount) => {
  const each = (sql: string): string[] => Array(needleCount).fill(sql);
  const offsets = each(`coalesce(nullif(instr(text, ?), 0), ${NO_HIT})`);
  return `
    SELECT label, coalesce(
      (${excerptAround(`min(${offsets.join()}, ${NO_HIT})`)}
       WHERE id BETWEEN iif(?, first_line_with_letters, first_line) AND last_line
         AND (${each('instr(text, ?)').join(' OR ')})),
      (${excerptAround('1')} WHERE id = coalesce(iif(?, first_line_en, NULL), first_line))) AS line
    FROM json_each(?)
    CROSS JOIN search_row ON search_row.position = value
    CROSS JOIN article ON article.position = value`;
});

/** The result rows at some positions, in the order given. */
export async function readRows(
  pack: Sql,
  terms: FoundTerm[],
  positions: readonly number[],
): Promise<ResultRow[]> {
  if (positions.length === 0) return [];
  const pattern = patternOf(terms);
  const needles = terms.flatMap((term) => term.needles);
  const lengths = [excerptLength('en', pattern), excerptLength('zh', pattern)];
  const sources = await pack.all<{ label: string; line: string }>(selectRows(needles.length), [
    ...needles,
    ...lengths,
    Number(pattern.terms.every(hasLetters)),
    ...needles,
    ...lengths,
    Number(!pattern.terms.some(hasChinese)),
    JSON.stringify(positions),
  ]);
  const findHits = hitFinder(pattern);
  return sources.map(({ label, line }) => {
    const lang = line[0] === ENGLISH ? 'en' : 'zh';
    return toResultRow(decodeLabel(label), line.slice(1), lang, findHits);
  });
}
