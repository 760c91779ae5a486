import type { Pinpoint } from '../types';
import type { DivisionKind, DivisionStep, Locator, Member, Reference } from './reference';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const CARDINALS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];
const ROMAN: Record<string, number> = { I: 1, V: 5, X: 10 };

const JOIN = '(?:,? and |,? or | ?[,、&] ?| through | to | ?[-~] ?)';
const RANGE_JOIN = /(?:through|to|[-~]) ?$/;
const listOf = (member: string): string => `${member}(?:${JOIN}${member})*`;

const ITEM = '\\(?(\\d+)\\)?';
/** A number, then (1)(4) or "paragraph 1, item (4)". */
const ARTICLE =
  `(\\d+)(?: ?\\((\\d+)\\)(?: ?\\((\\d+)\\))?|` +
  `(?:,? ?para(?:graph|\\.)? ?${ITEM})?(?:,? ?(?:item|subparagraph) ?${ITEM})?)`;

const ITEMS = `[Ss]ubparagraphs? (?<items>${listOf(ITEM)}) of `;
const PARAGRAPH = `(?:the (?<ordinal>${ORDINALS.join('|')}) paragraph|[Pp]aragraph (?<paragraph>\\d+)) of `;
const ARTICLE_WORD = '\\b[Aa]rt(?:icle)?s?\\.?|§+';
const ARTICLES = `(?:${ARTICLE_WORD}) ?(?<articles>${listOf(ARTICLE)})|the preceding [Aa]rticle`;
const DIVISION = `(?:Book|Part|Chapter|Section) (?:\\d+|[IVX]+|${CARDINALS.join('|')})\\b`;
const GENERAL_PART = 'General Provisions';
const DIVISIONS = `(?:${DIVISION}|${GENERAL_PART}(?= of this Book))(?: of (?:${DIVISION}|this Book|this Chapter))*`;
const REFERENCE = new RegExp(
  `(?:${ITEMS})?(?:${PARAGRAPH})?(?:${ARTICLES})|(?<divisions>${DIVISIONS})`,
  'g',
);

const OF_ANOTHER_TEXT = /^ of (?!this Code)/;

/** Digits, a capitalised word or a Roman numeral. */
export function englishNumber(numeral: string): number {
  if (/^\d/.test(numeral)) return Number(numeral);
  if (CARDINALS.includes(numeral)) return CARDINALS.indexOf(numeral) + 1;
  const values = [...numeral].map((letter) => ROMAN[letter] ?? 0);
  return values.reduce(
    (sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
    0,
  );
}

function divisionStep(words: string): DivisionStep {
  if (words === GENERAL_PART) return { kind: 'part', title: '通则' };
  const [first = '', second = ''] = words.split(' ');
  if (first === 'this') return { kind: second.toLowerCase() as DivisionKind, enclosing: true };
  return { kind: first.toLowerCase() as DivisionKind, number: englishNumber(second) };
}

/** A member for each entry of a list in the match; the outer two take in the words around it. */
function listMembers(
  match: RegExpExecArray,
  list: { text: string; start: number; entry: string },
  locatorOf: (numbers: (number | undefined)[], place: number) => Locator,
): Member[] {
  const listStart = match.index + list.start;
  return [...list.text.matchAll(new RegExp(list.entry, 'g'))].map((entry, place, all) => ({
    start: place === 0 ? match.index : listStart + entry.index,
    end:
      place === all.length - 1
        ? match.index + match[0].length
        : listStart + entry.index + entry[0].length,
    locator: locatorOf(
      entry.slice(1).map((part) => (part ? Number(part) : undefined)),
      place,
    ),
    closesRange: RANGE_JOIN.test(list.text.slice(0, entry.index)),
  }));
}

function membersOf(match: RegExpExecArray): Member[] {
  const { items, ordinal, paragraph, articles, divisions } = match.groups ?? {};
  const whole = { start: match.index, end: match.index + match[0].length, closesRange: false };
  if (divisions) {
    const path = divisions.split(' of ').reverse().map(divisionStep);
    return [{ ...whole, locator: { type: 'division', path } }];
  }

  const stated = ordinal ? ORDINALS.indexOf(ordinal) + 1 : Number(paragraph);
  const pinpoint: Pinpoint = stated ? { paragraph: stated } : {};
  if (articles && (!items || /\D/.test(articles))) {
    const list = { text: articles, start: match[0].length - articles.length, entry: ARTICLE };
    return listMembers(match, list, ([number = null, first, second, ...named], place) => {
      const [own, item] = [first ?? named[0], second ?? named[1]];
      return {
        type: 'article',
        number,
        pinpoint:
          (own ?? item) === undefined ? (place === 0 ? pinpoint : {}) : { paragraph: own, item },
        mayMeanItem: first !== undefined && second === undefined,
      };
    });
  }
  const number = articles ? Number(articles) : 'preceding';
  if (!items) return [{ ...whole, locator: { type: 'article', number, pinpoint } }];
  const list = { text: items, start: match[0].indexOf(items), entry: ITEM };
  return listMembers(match, list, ([item]) => ({
    type: 'article',
    number,
    pinpoint: { ...pinpoint, item },
  }));
}

/**
 * Finds the references in one line of English. The Code's translation says "of this Code" only at the
 * end of a list, and sometimes not at all, so a reference is to the Code unless it says otherwise.
 */
export function findEnglishReferences(line: string): Reference[] {
  return [...line.matchAll(REFERENCE)].map((match) => {
    const end = match.index + match[0].length;
    const type = OF_ANOTHER_TEXT.test(line.slice(end)) ? 'unknown' : 'own';
    return { start: match.index, end, source: { type }, members: membersOf(match) };
  });
}
