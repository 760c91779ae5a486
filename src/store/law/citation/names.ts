import { foldText, hasChinese } from '../fold';
import { toChineseNumeral } from '../numerals';
import { englishNameAtStart, isInstrument, mayTranslate } from './englishNames';

/** What lawyers leave out of a title, or add to it, without meaning another law. */
const OPTIONAL_PARTS =
  /最高人民法院|最高法院?|最高院|中华人民共和国|关于(?:适用|审理)?|的|司法(?=解释)|年?第(?=\d+号)|\b(?:of )?(?:the )?(?:people's republic of china|p\.?r\.?c|china's|(?:mainland )?china|chinese|spc(?:'s)?|supreme people's court(?:'s)?)\b|\b(?:the|judicial)\b|[《》〈〉<>()〔〕[\]【】"',.·]/g;
const ROMAN = ['', 'i', 'ii', 'iii', 'iv', 'v'];

/** The form in which names are compared: 《担保制度司法解释》 and 担保制度解释 have the same. */
export function nameKey(name: string): string {
  return foldText(name)
    .replace(/\bfa ?shi\W*(\d{4})\W*no\W*(\d+)/, '法释$1$2号')
    .replace(OPTIONAL_PARTS, '')
    .replace(
      /\b(interpretation|provisions) ([1-5])\b/,
      (_, kind, digit) => `${kind} ${ROMAN[digit]}`,
    )
    .replace(/\blabor\b/, 'labour')
    .replace(/[ -]+/g, ' ')
    .replace(/(?<![a-z]) | (?![a-z])|(?<=\be) /g, '')
    .replace(/(解释|规定)([1-9])$/, (_, kind, digit) => kind + toChineseNumeral(Number(digit)))
    .replace(/^(?:中国|我国)?民法典(?=.*(?:解释|规定).?$)|^中国(?=民法典)/, '')
    .replace(/(?:若干)?(?:解释|规定)(?=[一二三四五六七八九]?$)/, '解释');
}

/** The key of the series that a name with an ordinal belongs to: 建工解释 for 建工解释（一）. */
export function seriesKey(key: string): string | undefined {
  return /^(.+解释)[一二三四五六七八九]$/.exec(key)?.[1];
}

/** A table of names, each under its `nameKey`. */
export type KnownNames = { has(key: string): boolean };

const LONGEST_NAME = 160;
/** A key ignores these, and so would take them for the start of a name. */
const BEFORE_A_NAME = /^(?:[的 ,.:)\]）】》]|关于(?:适用|审理)?|of )/;

/** The longest known name that ends a text, as it is written there. */
export function knownNameAtEnd(text: string, names: KnownNames): string | undefined {
  const clause = /[^，。；：、;]*$/.exec(text.slice(-LONGEST_NAME))?.[0] ?? '';
  for (let start = 0; start < clause.length; start++) {
    const name = clause.slice(start);
    if (start > 0 && /^[a-z]{2}/i.test(clause.slice(start - 1))) continue;
    const key = nameKey(name);
    if (!key || !names.has(key) || /^[(（"“'[【〔]/.test(name)) continue;
    const prefix = BEFORE_A_NAME.exec(name)?.[0];
    if (!prefix || nameKey(name.slice(prefix.length)) !== key) return name;
  }
  return undefined;
}

/** Whether `whole` has all the characters of `part`, in their order. */
function isSubsequence(part: string, whole: string): boolean {
  let at = -1;
  return [...part].every((char) => (at = whole.indexOf(char, at + 1)) >= 0);
}

/** These read as shortenings of titles that we hold, and are laws of their own. */
const OTHER_LAWS = ['劳动法'];

/**
 * Whether a name may be someone's own shortening of a title, as 担保解释 is of 担保制度解释 and
 * 土地承包法 of 农村土地承包法. That is ground to offer an article, never to open it.
 */
export function mayAbbreviate(key: string, titleKey: string): boolean {
  if (hasChinese(key) !== hasChinese(titleKey)) return false;
  if (!hasChinese(key)) return mayTranslate(key, titleKey);
  const [, subject, ordinal] = /^(.{2,}|(?=解释.))解释([一二三四五六七八九]?)$/.exec(key) ?? [];
  if (subject === undefined) {
    const [ending] = /法$|条例$/.exec(key) ?? [];
    if (OTHER_LAWS.includes(key)) return false;
    if (!ending || key.length < 3 || !titleKey.endsWith(ending)) return false;
    return (
      (key.length > 3 && titleKey.endsWith(key)) ||
      (key[0] === titleKey[0] && isSubsequence(key, titleKey))
    );
  }
  if (!new RegExp(`解释${ordinal || '.?'}$`).test(titleKey)) return false;
  // A subject that ends in 法 names a law, and its interpretation must name that law too.
  if (subject.endsWith('法')) return titleKey.startsWith(subject);
  return (
    titleKey.includes(subject) || (subject[0] === titleKey[0] && isSubsequence(subject, titleKey))
  );
}

const KIND_OF_TEXT =
  /法典?|条例|解释.?$|law|code|act|regulations?|interpretation|provisions|of|on| /g;

const subjectOf = (key: string): string => key.replace(KIND_OF_TEXT, '');

/** How alike the subject of a name is to others, from 0 to 1, by the runs of characters that they share. */
export function likenessTo(key: string): (other: string) => number {
  const subject = subjectOf(key);
  const size = hasChinese(key) ? 2 : 4;
  const runs = [...subject.slice(size - 1)].map((_, at) => subject.slice(at, at + size));
  return (otherKey) => {
    const other = subjectOf(otherKey);
    const shared = runs.filter((run) => other.includes(run)).length;
    return shared && (2 * shared) / (runs.length + other.length - size + 1);
  };
}

const EDITION = '(?:[一二三四五六七八九1-9]|试行|\\d{4}年?(?:修正|修订)?)?';
const LAW_ENDING = new RegExp(`(?:.法|法典|.条例|..解释)${EDITION}$`);
// These end ordinary phrases too, so they name a law only before a number marked as an article's.
const INSTRUMENT_ENDING = new RegExp(
  `(?:..(?:规定|通则|总则|规则|细则|纪要|意见|批复|决定|公约|通知)${EDITION}|法释\\d+号)$`,
);
const ORDINARY_WORD =
  /(?:[违合非依无立执守做说想看用方该此]法|(?<!公)司法|(?<!预)算法|(?<!基)本法|^办法|[本该此](?:条例|解释|规定|办法)|^(?:其|相关|有关)?(?:司法)?解释)$/;

/** Whether a folded name that the library does not know reads as some law's. */
export function looksLikeLaw(name: string, isMarked: boolean): boolean {
  if (/[\d十百千一二三四五六七八九]条/.test(name)) return false;
  if (/^[^《 ]*《.+》(?:\(.+\))?$/.test(name)) return true;
  if (!hasChinese(name)) return isMarked ? englishNameAtStart(name) === name : isInstrument(name);
  const bare = name.replace(/[ "()〔〕[\]]/g, '');
  if (ORDINARY_WORD.test(bare)) return false;
  if (/[^ ] [^ (\d]/.test(name)) return false;
  return LAW_ENDING.test(bare) || (isMarked && INSTRUMENT_ENDING.test(bare));
}
