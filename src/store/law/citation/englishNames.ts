// No English title is official, so a text is known by the words of its name, in any order.
import { stem } from 'porter2';

const KIND =
  '(?:law|code|act|regulations?|interpretations?|provisions|rules|measures|convention|constitution|' +
  'principles|ordinance|directive|treaty|statute|restatement|minutes|opinions?)\\b';
const ORDINAL = '(?: \\(?(?:[ivx]{1,4}|\\d|second|third|e[cu])\\b\\)?)?';
/** Foreign and international texts that are cited by a word of their own. */
const INSTRUMENT =
  '(?:cisg|unidroit(?: principles)?|picc|pecl|dcfr|ucp|urdg|cmr|gatt|trips|gdpr|tfeu|echr|iccpr|ucc|u\\.?s\\.?c|c\\.?f\\.?r|' +
  'a?bgb|hgb|zgb|zpo|stgb|rome i+|code civil|c\\. ?civ|c[oó]digo civil|codice civile)\\b\\.?(?: \\d{3,4})?';

const NAME = new RegExp(
  `^(?:(?:\\S+ )?${INSTRUMENT}|(?:\\S+ ){0,8}?${KIND}(?:(?: implement\\w+| judicial)? ${KIND})*` +
    `${ORDINAL}(?: (?:of|on|for|concerning|no\\.?) .+| \\(?\\d{4}\\)?)?)`,
);
/** Words of a sentence or of a legal term, which no name has before its kind. */
const NOT_A_NAME = new RegExp(
  `^(?:(?!${KIND}).)*?\\b(?:an?|no|any|th(?:is|at|ese)|where|when|if|shall|may|is|are|by|with|under|in|to|or|` +
    `same|governing|applicable|case|common|mandatory|relevant|legal)\\b|^(?:the )?${KIND}(?<!constitution)$`,
);

/** The name of some law, held or not, that a folded text starts with. */
export function englishNameAtStart(text: string): string | undefined {
  const name = NAME.exec(text)?.[0];
  return name && !NOT_A_NAME.test(name) ? name : undefined;
}

/** Without a capital these are more often a subject than a title: "Article 143 general rules". */
export function isLowerCaseSubject(typed: string): boolean {
  return (
    /^[a-z ]+ (?:rules|provisions|principles|measures|interpretation)$/.test(typed) &&
    !isInstrument(typed)
  );
}

export function isInstrument(name: string): boolean {
  return new RegExp(`^(?:\\S+ )?${INSTRUMENT}$`).test(name);
}

/** From the most specific: an interpretation of a law is an interpretation. */
const FAMILIES = [
  /^(?:interpretations?|provisions)$/,
  /^(?:regulations?|measures|rules)$/,
  /^minutes$/,
  /^law$/,
];
const FILLER =
  /^(?:of|on|for|and|to|in|over|concerning|regarding|several|certain|some|issues|trials?|cases|disputes|relevant|application|interim|work)$/;

const NO_SUBJECT = new RegExp(`\\b(?:${KIND}|\\w{1,3}\\b)`, 'g');

function partsOf(key: string): { family: number; ordinal: string; subject: Set<string> } {
  const words = key
    .replace('application of law ', '')
    .split(' ')
    .filter((word) => !FILLER.test(word));
  const family = FAMILIES.findIndex((kind) => words.some((word) => kind.test(word)));
  const ordinal = words.find((word) => /^[iv]+$/.test(word)) ?? '';
  const subject = words.filter((word) => word !== ordinal && !FAMILIES[family]?.test(word));
  return { family, ordinal, subject: new Set(subject.map(stem)) };
}

/** Whether a name may be another translation of a title, or a shortening of it. Both are keys. */
export function mayTranslate(key: string, titleKey: string): boolean {
  // Stemming every title would be slow.
  const isShared = (word: string): boolean => titleKey.includes(word.slice(0, 3));
  if (!key.replace(NO_SUBJECT, '').match(/\S+/g)?.some(isShared)) return false;
  const [typed, title] = [partsOf(key), partsOf(titleKey)];
  if (typed.family < 0 || typed.family !== title.family) return false;
  if (typed.ordinal && typed.ordinal !== title.ordinal) return false;
  const { size } = typed.subject;
  const shared = [...typed.subject].filter((word) => title.subject.has(word)).length;
  // One word names an interpretation, but the Labour Law is not the Labour Contract Law.
  if (shared === size) return size === title.subject.size || size > (typed.family === 0 ? 0 : 1);
  return shared > 2 && shared === title.subject.size;
}
