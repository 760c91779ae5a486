import { NUMERAL_CHARACTERS, numeralReadings, parseNumeral } from './numerals';
import type { Pinpoint } from './types';

/** One way to read a query as a law's name and an article's number. */
export interface TypedReference {
  /** Folded, as it stands in the query; empty where no law is named. */
  name: string;
  /** Two where the numeral is ambiguous. */
  numbers: number[];
  pinpoint: Pinpoint;
  /** Whether 第, 条, "art." or § says that the number is an article's. */
  isMarked: boolean;
}

const NUMERAL = `(\\d+|[${NUMERAL_CHARACTERS}]+)`;
const PROVISION = new RegExp(`^(?:(第|(?:articles?|arts?)\\.?|§+) ?)?${NUMERAL}( ?条)?(.*)$`);

/** Each captures a paragraph, then an item. */
const PINPOINT_FORMS = [
  // 第一款第（四）项, then anything finer than the app can mark
  `(?:,? ?第? ?${NUMERAL} ?款)?(?:,? ?第? ?\\(?${NUMERAL}\\)? ?项)?` +
    `(?: ?第?(?:\\d+|[一二三四五六七八九十]+)[目句]|[前中后]段|[前后]半?句|但书)?`,
  // (1)(4), and the (四) of an item as the text prints it
  `(?: ?\\((\\d+)\\))?(?: ?\\(${NUMERAL}\\))?`,
  `(?: ?第?${NUMERAL}款)(?: ?第?\\(${NUMERAL}\\))`,
  // paragraph 1, item (4)
  `(?:,? ?(?:paragraph|para\\.?) ?\\(?(\\d+)\\)?)?(?:,? ?(?:item|subparagraph) ?\\(?(\\d+)\\)?)?`,
].map((form) => new RegExp(`^${form}$`));

const NAME_AFTER = /^(.*?)(?: of|,)? ((?!paragraph|para\b|item|subparagraph)[a-z][a-z' ]+)$/;
const LEAD_IN = /^(?:根据|依照|依据|按照|参照|参见|见|see )? ?(?:我国)?(?![ \d])/;
const TRAILER = /(?: ?\(translation for reference only\)|([条款项])[之的]?规定)$/;
const GROUPED_DIGITS = /(\bart(?:icle|\.)? ?1),(?=\d{3}\b)/;
const OUTER_PUNCTUATION = /^["'【[—]+ ?|[ .,;:!?。、…"'】\]]+$/g;

/** Removes the punctuation and the courtesies that surround a reference in running text. */
function trimReference(query: string): string {
  const bare = query.replace(OUTER_PUNCTUATION, '');
  const bracketed = /^\((.*[条款项号].*|.*[a-z].*)\)$/.exec(bare)?.[1];
  return (bracketed ?? bare).replace(LEAD_IN, '');
}

function parsePinpoint(text: string): Pinpoint | null {
  for (const form of PINPOINT_FORMS) {
    const match = form.exec(text);
    if (!match) continue;
    const [paragraph, item] = match.slice(1).map((part) => part && parseNumeral(part));
    if (paragraph === null || item === null) return null;
    return {
      ...(typeof paragraph === 'number' && { paragraph }),
      ...(typeof item === 'number' && { item }),
    };
  }
  return null;
}

function readAt(text: string, index: number): TypedReference | null {
  const match = PROVISION.exec(text.slice(index));
  if (!match) return null;
  const [, prefix, numeral = '', unit, tail = ''] = match;
  // 十 and 第三 are words, or the start of one. 一千零六十二 can only be a number.
  if (!unit && !/^\d|[百千]./.test(numeral)) return null;

  const [, beforeName, nameAfter] = (index === 0 && prefix && NAME_AFTER.exec(tail)) || [];
  const pinpoint = parsePinpoint(beforeName ?? tail);
  const numbers = numeralReadings(numeral);
  if (!pinpoint || numbers.length === 0) return null;

  const name = nameAfter ?? text.slice(0, index).replace(/[ ,:]+$/, '');
  return { name, numbers, pinpoint, isMarked: Boolean(prefix ?? unit) };
}

/**
 * Every way to read a folded query as a reference, shortest name first. There can be several,
 * since 解释二十条 may be article 20, or article 10 of 解释二: the names decide.
 */
export function readReferences(query: string): TypedReference[] {
  const text = trimReference(query)
    .replace(GROUPED_DIGITS, '$1')
    .replace(TRAILER, '$1')
    .replace(OUTER_PUNCTUATION, '');
  const readings: TypedReference[] = [];
  for (let index = 0; index < text.length; index++) {
    const splitsWord = index > 0 && /\d\d|[a-z][a-z]/.test(text.slice(index - 1, index + 1));
    const reading = splitsWord ? null : readAt(text, index);
    if (reading) readings.push(reading);
  }
  return readings;
}

/** A whole text's title, as the app cites it: 《…批复》, or 知识点“…” with its caution. */
export function readTitleReference(query: string): string | null {
  return /^《.+》$|^(?:知识点|knowledge point )"[^"]+/.exec(trimReference(query))?.[0] ?? null;
}

export interface TypedCase {
  number: number;
  /** What follows the number: nothing, the case's title, or a section's name. */
  rest: string;
}

const CASE_FORMS = [
  `(?:最高人民法院|最高法院?|最高院)? ?指导性?案例 ?第? ?${NUMERAL} ?(?:号(.*))?`,
  `(?:最高人民法院|最高法院?|最高院)? ?第? ?${NUMERAL} ?号 ?指导性?案例(.*)`,
  `guiding case (?:no\\.? ?|#)?(\\d+)(,.*)?`,
].map((form) => new RegExp(`^《?${form}$`));

/** Reads 指导案例175号 and its like from a folded query. */
export function readCaseReference(query: string): TypedCase | null {
  const text = trimReference(query);
  const match = CASE_FORMS.map((form) => form.exec(text)).find(Boolean);
  const number = parseNumeral(match?.[1] ?? '');
  return number === null ? null : { number, rest: match?.[2] ?? '' };
}
