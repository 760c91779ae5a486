// Search reads a query with the builder's grammar, once its shorthand has been spelt out.
import { hasChinese } from '../fold';
import { NUMERAL_CHARACTERS, parseNumeral } from '../numerals';
import type { Span } from '../types';
import { chineseArticlesAt } from './chinese';
import { findEnglishReferences } from './english';
import { nameKey, type KnownNames } from './names';
import type { Member } from './reference';
import { sourceBefore } from './sourceBefore';

export interface TypedReference extends Span {
  /** Folded, and perhaps no law's at all. Empty where the query opens with the number. */
  name: string;
  /** What is said of the edition, such as 原 or (2015年修正). */
  edition: string;
  members: Member[];
  /** 解释二十条 may also be article 10 of 解释二. */
  rival?: TypedReference;
}

export interface TypedQuery {
  references: TypedReference[];
  /** Whether 第, 条, "art." or § says that the numbers are articles'. */
  isMarked: boolean;
  /** What the query says besides its references and their courtesies. */
  words: string;
}

const NUMERAL = `(?:\\d+|[${NUMERAL_CHARACTERS}]+)`;
const LEAD_IN = '根据|依照|依据|按照|参照|参见|(?<!意)见|我国|\\bsee\\b';
const OUTER_PUNCTUATION = /^["'【[—]+ ?|[ .,;:!?。、…"'】\]]+$/g;
const COURTESIES = new RegExp(
  `${LEAD_IN}|[之的]?规定|[前中后]段|[前后]半?句|但书|第?${NUMERAL}[目句]|以及|[和及与]|\\band\\b|` +
    `\\([^()]*(?:translation|repealed|废止|\\d{4})[^()]*\\)|[ .,;:!?。、…"'【】()[\\]—]`,
  'g',
);

const YEAR = '(?:19|20)\\d\\d';
const EDITION = `${YEAR}年?(?:第.次)?(?:修正|修订|版| (?:revision|amendment|version|edition))?`;
/** An edition may follow the whole reference. (2023)京01民终 begins a case's number. */
const EDITION_AFTER = new RegExp(
  `^ ?\\((?:(?:as )?(?:amended|revised) (?:in )?)?(?:${EDITION}|[原旧])\\)(?![\\u3400-\\u9fff]+\\d)`,
);
/** Says only that today's text is meant. */
const CURRENT = /^(?:现行(?:有效)?|最?新|(?:the )?(?:current|new) )的?/;

const SHORTHAND: [RegExp, string][] = [
  [new RegExp(`(法|典|条例|解释|规定|》) ?(${EDITION}) ?(?=第)`, 'g'), '$1($2)'],
  [
    new RegExp(
      `\\b(law|code|regulations?|provisions|china|prc)(?: of|,? as (?:amended|revised) in)? (${EDITION})\\b`,
      'g',
    ),
    '$1 ($2)',
  ],
  [/((?:\bart(?:icle|\.)?|第) ?1),(?=\d{3}\b)/g, '$1'],
  // 577-80 is 577 to 580.
  [/((?:\bart(?:icle)?s?\.?|§|第) ?)(\d{1,2})(\d\d)-(?=\d\d\b)/g, '$1$2$3-$2'],
  [/(?<=\d) (?:et seq|ff)\b\.?/g, ''],
  // Alone, Section 2 is a division.
  [/(?!^section \d+$)\b(?:sections?|sec\.?|s\.) ?(?=\d)/g, '§'],
  [new RegExp(`第 ?(\\(?${NUMERAL}\\)?) ?(?=[条款项、])`, 'g'), '第$1'],
  [new RegExp(`(${NUMERAL}) (?=[条款项])`, 'g'), '$1'],
  [
    new RegExp(
      `([条款]),? ?第?(?=\\(?${NUMERAL}\\)?(?:[款项]|[、至-]\\(?${NUMERAL}\\)?[款项]))`,
      'g',
    ),
    '$1第',
  ],
  [new RegExp(`([条款]) ?第?(\\([${NUMERAL_CHARACTERS}]+\\))(?![项、至])`, 'g'), '$1第$2项'],
  [new RegExp(`([条款项\\d]) ?([、,;至到和及~-]?) ?(?=第${NUMERAL})`, 'g'), '$1$2'],
];
/** A number with no word to mark it, at the end. 十 and 第三 are words; 一千零六十二 is not. */
const BARE_DIGITS = /(第 ?)?(\d+(?:\(\d+\))*(?:[、,-]\d+)*)$/;
const BARE_NUMERAL = new RegExp(`第?([${NUMERAL_CHARACTERS}]*[百千][${NUMERAL_CHARACTERS}]+)$`);
const NUMBER_START = new RegExp(`第|\\d+|[${NUMERAL_CHARACTERS}]+`, 'g');

/** Removes the punctuation and the courtesies that surround a reference in running text. */
function trimReference(query: string): string {
  const bare = query.replace(OUTER_PUNCTUATION, '');
  const bracketed = /^\((.*[条款项号].*|.*[a-z].*)\)$/.exec(bare)?.[1];
  return (bracketed ?? bare).replace(new RegExp(`^(?:(?:${LEAD_IN}) ?)+(?![ \\d])`), '');
}

/** Each list of articles in a text, in either language. */
function findLists(text: string): Member[][] {
  const lists = findEnglishReferences(text).map(({ members }) => members);
  let end = 0;
  for (const { index } of text.matchAll(NUMBER_START)) {
    const members = index < end ? [] : chineseArticlesAt(text, index);
    end = members.at(-1)?.end ?? end;
    lists.push(members);
  }
  return lists
    .map((members) => members.filter(({ locator }) => locator.type === 'article'))
    .filter((members) => members.length > 0)
    .sort((a, b) => (a[0]?.start ?? 0) - (b[0]?.start ?? 0));
}

const NAME_AFTER = new RegExp(
  `^(,? (?:of )?(?:the )?)((?:${YEAR}|old|former|current|new) )?([a-z][a-z'.()\\d ]*)`,
);

/** In English the name may follow. A name that we know ends where its words do. */
function nameAfter(
  after: string,
  names: KnownNames,
): { name: string; edition: string; length: number } | undefined {
  const [, joint = '', edition = '', words = ''] = NAME_AFTER.exec(after) ?? [];
  const parts = words.split(' ').slice(0, 30);
  for (let count = parts.length; count > 0; count--) {
    const name = parts.slice(0, count).join(' ');
    // "Civil Code of Germany" and "Civil Code Interpretation" only start like a known name.
    const goesOn = /^(?:of|interpretation|regulation|rules)/.test(parts[count] ?? '');
    if (nameKey(name) && names.has(nameKey(name)) && !goesOn)
      return { name, edition, length: (joint + edition + name).length };
  }
  const name = edition + words.replace(/ (?:and |\().*/, '');
  return joint.includes('of') ? { name, edition: '', length: (joint + name).length } : undefined;
}

const DIVISIONS = new RegExp(`(?:第${NUMERAL}(?:分编|[章节]))*[ ,:]*$`);
const LAST_CLAUSE = new RegExp(
  `^.*(?:[,;:。、]|${LEAD_IN}|违反|适用(?!《))|^ ?(?:和|与|以?及|and )`,
);

/** Gives a list of articles the name that stands by it, in the text from `from` on. */
function withName(
  text: string,
  from: number,
  members: Member[],
  names: KnownNames,
): TypedReference {
  const [start, end] = [members[0]?.start ?? 0, members.at(-1)?.end ?? 0];
  const after = hasChinese(text.slice(start, end)) ? undefined : nameAfter(text.slice(end), names);
  if (after)
    return { name: after.name, edition: after.edition, members, start, end: end + after.length };

  const before = text.slice(from, start).replace(DIVISIONS, '');
  const { source, start: sourceStart } = sourceBefore(before, names);
  if (source.type === 'named') {
    const note = before.slice(0, sourceStart).endsWith(source.edition) ? source.edition : '';
    return { ...source, members, start: from + sourceStart - note.length, end };
  }
  const name = before.replace(LAST_CLAUSE, '').trim();
  const place = { members, start: name ? text.lastIndexOf(name, start) : start, end };
  const current = sourceBefore(name.replace(CURRENT, ''), names);
  return current.source.type === 'named' && current.start === 0
    ? { ...current.source, ...place }
    : { name, edition: '', ...place };
}

function findReferences(text: string, names: KnownNames): TypedReference[] {
  const references: TypedReference[] = [];
  for (const members of findLists(text)) {
    const last = references.at(-1);
    const [from, start] = [last?.end ?? 0, members[0]?.start ?? 0];
    if (start < from) continue;
    const reference = withName(text, from, members, names);
    if (!reference.name && start > 0) {
      // A number without a name continues the reference before it, or else cites nothing.
      if (!last || text.slice(from, start).replace(COURTESIES, '')) continue;
      Object.assign(reference, { name: last.name, edition: last.edition });
    }
    const [note = ''] = EDITION_AFTER.exec(text.slice(reference.end)) ?? [];
    reference.edition += note;
    reference.end += note.length;
    const rest =
      /[一二三四五六七八九]/.test(text.charAt(start)) && chineseArticlesAt(text, start + 1);
    const rival = rest && rest.length > 0 && reference.name && withName(text, from, rest, names);
    references.push(rival && names.has(nameKey(rival.name)) ? { ...reference, rival } : reference);
  }
  return references;
}

/** The references in a cleaned and folded query, be it one number or a judgment's paragraph. */
export function readTypedQuery(query: string, names: KnownNames): TypedQuery {
  let text = SHORTHAND.reduce(
    (now, [short, full]) => now.replace(short, full),
    trimReference(query),
  );
  let references = findReferences(text, names);
  let isMarked = true;
  if (references.length === 0) {
    const [, ordinal, numbers = ''] = BARE_DIGITS.exec(text) ?? [];
    isMarked = Boolean(ordinal);
    // Without a name, 1-2 and 1,000 are no lists of articles.
    if (numbers !== text || !/[,-]/.test(numbers)) text = text.replace(BARE_DIGITS, '§$2');
    text = text.replace(BARE_NUMERAL, '第$1条');
    references = findReferences(text, names).filter(({ start }) => start === 0);
  }
  const gaps = [...references, { start: text.length }].map(({ start }, at) =>
    text.slice(references[at - 1]?.end ?? 0, start),
  );
  const words = gaps.filter((gap) => gap.replace(COURTESIES, '')).join(' ');
  return { references, isMarked, words: words.replace(/^[ ,:;.。"【]+/, '') };
}

/** A whole text's title, as the app cites it: 《…批复》, or 知识点“…” with its caution. */
export function readTitleReference(query: string): string | null {
  return (
    /^《.+》(?=(?:\([^()]*\))*$)|^(?:知识点|knowledge point )"[^"]+/.exec(
      trimReference(query),
    )?.[0] ?? null
  );
}

export interface TypedCase {
  number: number;
  /** What follows the number: nothing, the case's title, or a section's name. */
  rest: string;
}

const CASE_FORMS = [
  `(?:最高人民法院|最高法院?|最高院)? ?指导性?案例 ?第? ?(${NUMERAL}) ?(?:号(.*))?`,
  `(?:最高人民法院|最高法院?|最高院)? ?第? ?(${NUMERAL}) ?号 ?指导性?案例(.*)`,
  `guiding case (?:no\\.? ?|#)?(\\d+)([,:].*)?`,
].map((form) => new RegExp(`^《?${form}$`));

/** Reads 指导案例175号 and its like from a folded query. */
export function readCaseReference(query: string): TypedCase | null {
  const text = trimReference(query);
  const match = CASE_FORMS.map((form) => form.exec(text)).find(Boolean);
  const number = parseNumeral(match?.[1] ?? '');
  return number === null ? null : { number, rest: match?.[2] ?? '' };
}
