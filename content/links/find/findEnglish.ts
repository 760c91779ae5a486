import type { Pinpoint } from '../../../src/store/law/types';
import type { DivisionKind, DivisionStep, Locator, Member, Reference } from './reference';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const CARDINALS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];
const ROMAN: Record<string, number> = { I: 1, V: 5, X: 10 };

const JOIN = '(?:,? and |,? or |, | through | to )';
const RANGE_JOIN = / (?:through|to) $/;
const listOf = (member: string): string => `${member}(?:${JOIN}${member})*`;

const ITEMS = `[Ss]ubparagraphs? (?<items>${listOf('\\(?\\d+\\)?')}) of `;
const PARAGRAPH = `the (?<paragraph>${ORDINALS.join('|')}) paragraph of `;
const ARTICLES = `Articles? (?<articles>${listOf('\\d+')})|the preceding [Aa]rticle`;
const DIVISION = `(?:Book|Part|Chapter|Section) (?:\\d+|[IVX]+|${CARDINALS.join('|')})\\b`;
const GENERAL_PART = 'General Provisions';
const DIVISIONS = `(?:${DIVISION}|${GENERAL_PART}(?= of this Book))(?: of (?:${DIVISION}|this Book|this Chapter))*`;
const REFERENCE = new RegExp(
  `(?:${ITEMS})?(?:${PARAGRAPH})?(?:${ARTICLES})|(?<divisions>${DIVISIONS})`,
  'dg',
);

const OF_ANOTHER_TEXT = /^ of (?!this Code)/;

function divisionNumber(numeral: string): number {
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
  return { kind: first.toLowerCase() as DivisionKind, number: divisionNumber(second) };
}

/** A member for each number of the list in a group; the outer two take in the words around it. */
function listMembers(
  match: RegExpExecArray,
  group: string,
  locatorOf: (number: number) => Locator,
): Member[] {
  const list = match.groups?.[group] ?? '';
  const listStart = match.indices?.groups?.[group]?.[0] ?? 0;
  return [...list.matchAll(/\(?(\d+)\)?/g)].map(({ 0: text, 1: number, index }, place, all) => ({
    start: place === 0 ? match.index : listStart + index,
    end: place === all.length - 1 ? match.index + match[0].length : listStart + index + text.length,
    locator: locatorOf(Number(number)),
    closesRange: RANGE_JOIN.test(list.slice(0, index)),
  }));
}

function membersOf(match: RegExpExecArray): Member[] {
  const { items, paragraph, articles, divisions } = match.groups ?? {};
  const whole = { start: match.index, end: match.index + match[0].length, closesRange: false };
  if (divisions) {
    const path = divisions.split(' of ').reverse().map(divisionStep);
    return [{ ...whole, locator: { type: 'division', path } }];
  }

  const pinpoint: Pinpoint = paragraph ? { paragraph: ORDINALS.indexOf(paragraph) + 1 } : {};
  const number = articles ? parseInt(articles, 10) : 'preceding';
  if (articles && /\D/.test(articles)) {
    return listMembers(match, 'articles', (listed) => ({
      type: 'article',
      number: listed,
      pinpoint: listed === number ? pinpoint : {},
    }));
  }
  if (!items) return [{ ...whole, locator: { type: 'article', number, pinpoint } }];
  return listMembers(match, 'items', (item) => ({
    type: 'article',
    number,
    pinpoint: { ...pinpoint, item },
  }));
}

/**
 * Finds the references in one line of the Code's translation. It says "of this Code" only at the
 * end of a list, and sometimes not at all, so a reference is to the Code unless it says otherwise.
 */
export function findEnglishReferences(line: string): Reference[] {
  return [...line.matchAll(REFERENCE)].map((match) => {
    const end = match.index + match[0].length;
    const type = OF_ANOTHER_TEXT.test(line.slice(end)) ? 'unknown' : 'own';
    return { start: match.index, end, source: { type }, members: membersOf(match) };
  });
}
