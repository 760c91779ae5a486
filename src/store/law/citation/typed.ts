// Search reads a query with the builder's grammar, once its shorthand has been spelt out.
import { hasChinese } from '../fold';
import { NUMERAL_CHARACTERS, parseNumeral } from '../numerals';
import type { Span } from '../types';
import { withoutAsking } from './asking';
import { chineseArticlesAt } from './chinese';
import { AS_OF_YEAR } from './edition';
import { DRAFT, EDITION, YEAR } from './editionNotes';
import { findEnglishReferences } from './english';
import { englishNameAtStart } from './englishNames';
import { nameKey, type KnownNames } from './names';
import type { Places } from './places';
import type { Member } from './reference';
import { NUMERAL, spellOut } from './shorthand';
import { sourceBefore } from './sourceBefore';

export interface TypedReference extends Span {
  /** Folded, and perhaps no law's at all. Empty where the query opens with the number. */
  name: string;
  /** What is said of the edition, such as 原 or (2015年修正). */
  edition: string;
  /** The place abroad that stands beside it, as in Civil Code (Taiwan). */
  place?: string;
  members: Member[];
  /** 解释二十条 may also be article 10 of 解释二. */
  rival?: TypedReference;
}

export type TypedNames = KnownNames & { places: Places };

export interface TypedQuery {
  references: TypedReference[];
  /** Whether 第, 条, "art." or § says that the numbers are articles'. */
  isMarked: boolean;
  /** What the query says besides its references and their courtesies. */
  words: string;
}

const LEAD_IN =
  '根据|依照|依据|按照|参照|参见|(?<!意)见|我国|\\b(?:see|under|pursuant to|according to)\\b';
const OUTER_PUNCTUATION = /^["'【[—]+ ?|[ .,;:!?。、…"'】\]]+$/g;
const COURTESIES = new RegExp(
  `${LEAD_IN}|[之的]?规定|[前中后]段|[前后]半?句|但书|第?${NUMERAL}[目句]|以及|[和及与]|\\band\\b| or |` +
    `\\b(?:(?:people's republic of )?china|prc)\\b|` +
    `\\([^()]*(?:translation|repealed|废止|\\d{4})[^()]*\\)|[ .,;:!?。、…"'【】()[\\]—+]`,
  'g',
);

/** An edition may follow the whole reference. (2023)京01民终 begins a case's number. */
const EDITION_AFTER = new RegExp(
  `^ ?\\((?:(?:as )?(?:amended|revised) (?:in )?)?(?:${EDITION}|[原旧]|old|${DRAFT}|draft|(?:act|law|decree) no[^()]*\\d{4})\\)(?![\\u3400-\\u9fff]+\\d)|${AS_OF_YEAR.source}`,
);
/** Says only that today's text is meant. */
const CURRENT = /^(?:现行(?:有效)?|最?新|(?:the )?(?:current|new) )的?/;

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
  `^(,? (?:of )?(?:the )?)((?:${YEAR}|old|former|current|new|draft) )?([a-z\\u3400-\\u9fff《][a-zà-ÿ\\u3400-\\u9fff《》'.()[\\]\\d/ -]*)`,
);
/** "Civil Code of Germany" and "Civil Code Interpretation" only start like a known name. */
const GOES_ON =
  /^(?:of$|interpretation|regulation|rules|implement|judicial|amendment|\(?(?:[iv]+|\d)\)?$)/;

/** In English the name may follow. A name that we know ends where its words do. */
function nameAfter(
  after: string,
  names: KnownNames,
): { name: string; edition: string; length: number } | undefined {
  const [, joint = '', edition = '', clause = ''] = NAME_AFTER.exec(after) ?? [];
  const words = clause.replace(/(?: and| or)? *$/, '');
  const parts = words.split(' ').slice(0, 40);
  for (let count = parts.length; count > 0; count--) {
    const name = parts.slice(0, count).join(' ');
    if (name.endsWith('-')) continue;
    if (nameKey(name) && names.has(nameKey(name)) && !GOES_ON.test(parts[count] ?? ''))
      return { name, edition, length: (joint + edition + name).length };
  }
  const name =
    englishNameAtStart(edition + words) ??
    (joint.includes('of') ? edition + words.replace(/ (?:and |\().*/, '') : undefined);
  return name === undefined ? undefined : { name, edition: '', length: (joint + name).length };
}

const DIVISIONS = new RegExp(`(?:第${NUMERAL}(?:分编|[章节]))*[ ,:]*$`);
const LAST_CLAUSE = new RegExp(
  `^.*(?:[,;:。、]|${LEAD_IN}|违反|(?<!法律)适用(?!《))|^ ?(?:和|与|以?及|(?:and|or)\\b)`,
);

/** In Chinese a name follows only as in a search box, where it is all the rest: 第52条 合同法. */
function nameAlone(rest: string, names: KnownNames): ReturnType<typeof nameAfter> {
  const name = rest.replace(/^[ ,]*\((.*)\)$|^[ ,]+/, '$1');
  return nameKey(name) && names.has(nameKey(name))
    ? { name, edition: '', length: rest.length }
    : undefined;
}

/** Gives a list of articles the name that stands by it, in the text between `from` and `to`. */
function withName(
  text: string,
  [from, to]: [number, number],
  members: Member[],
  names: KnownNames,
): TypedReference {
  const [start, end] = [members[0]?.start ?? 0, members.at(-1)?.end ?? 0];
  const after = hasChinese(text.slice(start, end))
    ? start === 0 && nameAlone(text.slice(end), names)
    : nameAfter(text.slice(end, to), names);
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

/** Gives a reference the place that stands before or after it. */
function addPlace(reference: TypedReference, text: string, from: number, places: Places): void {
  const before = reference.name ? places.before(text.slice(from, reference.start)) : undefined;
  const after = places.after(text.slice(reference.end));
  reference.place = (before ?? after)?.place ?? reference.place;
  if (before) reference.start = from + before.start;
  reference.end += after?.length ?? 0;
}

function findReferences(text: string, names: TypedNames): TypedReference[] {
  const references: TypedReference[] = [];
  /** The last references, which have one name or wait for one. */
  let run: TypedReference[] = [];
  /** That name stood after its numbers, so the next numbers may have their own. */
  let wasNamedAfter = true;
  const lists = findLists(text);
  for (const [at, members] of lists.entries()) {
    const last = references.at(-1);
    const [from, start] = [last?.end ?? 0, members[0]?.start ?? 0];
    if (start < from) continue;
    const bounds: [number, number] = [from, lists[at + 1]?.[0]?.start ?? text.length];
    const reference = withName(text, bounds, members, names);
    const [isNamed, isNamedAfter] = [
      reference.name !== '',
      reference.end > (members.at(-1)?.end ?? 0),
    ];
    const followsOn = !text.slice(from, start).replace(COURTESIES, '');
    if (!isNamed && start > 0) {
      // A number without a name continues the reference before it, or else cites nothing.
      if (!last || !followsOn) continue;
      Object.assign(reference, { name: last.name, edition: last.edition, place: last.place });
    }
    const [note = ''] = EDITION_AFTER.exec(text.slice(reference.end)) ?? [];
    reference.edition += note;
    reference.end += note.length;
    addPlace(reference, text, from, names.places);
    const { name, edition, place } = reference;
    // In "Art. 5 and Art. 6 of the Contract Law" the name is that of both.
    if (isNamedAfter && wasNamedAfter && followsOn)
      for (const one of run) Object.assign(one, { name, edition, place });
    if (!isNamed) for (const one of run) one.place ??= place;
    if (isNamed) [run, wasNamedAfter] = [[], isNamedAfter];
    if (!isNamedAfter) run.push(reference);

    const rest =
      /[一二三四五六七八九]/.test(text.charAt(start)) && chineseArticlesAt(text, start + 1);
    const rival = rest && rest.length > 0 && name && withName(text, bounds, rest, names);
    if (rival && names.has(nameKey(rival.name))) reference.rival = rival;
    references.push(reference);
  }
  return references;
}

function readTrimmed(trimmed: string, names: TypedNames): TypedQuery {
  let text = spellOut(trimmed);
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

/** The references in a cleaned and folded query, be it one number or a judgment's paragraph. */
export function readTypedQuery(query: string, names: TypedNames): TypedQuery {
  const trimmed = trimReference(query);
  const asked = withoutAsking(trimmed);
  if (asked !== trimmed) {
    const read = readTrimmed(asked, names);
    // In 什么是996 nothing says that the number is an article's.
    if (!read.words && read.references.some(({ name }) => name || read.isMarked)) return read;
  }
  return readTrimmed(trimmed, names);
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
  `(?:spc |supreme people's court )?guiding case (?:no\\.? ?|#)?(\\d+)([,:].*)?`,
].map((form) => new RegExp(`^《?${form}$`));

/** Reads 指导案例175号 and its like from a folded query. */
export function readCaseReference(query: string): TypedCase | null {
  const text = withoutAsking(trimReference(query));
  const match = CASE_FORMS.map((form) => form.exec(text)).find(Boolean);
  const number = parseNumeral(match?.[1] ?? '');
  return number === null ? null : { number, rest: match?.[2] ?? '' };
}
