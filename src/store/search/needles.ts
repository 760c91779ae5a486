// How text is written in the index. The builder and the engine must agree on all of it.
import { hasChinese } from '../law/fold';
import { mustStartWord } from '../law/terms';

/** A word's first digit is written as one of these, as its first letter is written as a capital. */
export const INITIAL_DIGITS = '０１２３４５６７８９';

const FIRST_CODE = 0x80;
export const AFTER_EVERY_CODE = '\ud7ff';
const NOT_KEPT = /[\ud800-\udbff][\udc00-\udfff]|[^a-zA-Z0-9 ]/g;

/**
 * Marks the first character of each word of a folded text. "At the start of a word" then becomes a
 * plain substring test: Rent is in Rental, and not in Parent.
 */
export function markWordStarts(folded: string): string {
  return folded.replace(
    /[a-z0-9]+/g,
    (word) => (INITIAL_DIGITS[Number(word[0])] ?? word.charAt(0).toUpperCase()) + word.slice(1),
  );
}

/**
 * Writes all but Latin letters, digits and spaces by their place in the pack's alphabet. That
 * takes two bytes for a Chinese character instead of three, and leaves nothing that FTS5 reads as
 * syntax. A character that the texts lack gets a code that they lack too.
 */
export function encodeText(text: string, alphabet: string): string {
  return text.replace(NOT_KEPT, (char) =>
    String.fromCharCode(FIRST_CODE + 1 + alphabet.indexOf(char)),
  );
}

/** How a term can stand in marked text: in two ways if it may begin inside a word. */
export function markedForms(term: string): string[] {
  const marked = markWordStarts(term);
  const mayBeInsideWord = /^[a-z0-9]/.test(term) && !mustStartWord(term);
  return mayBeInsideWord ? [marked, term.charAt(0) + marked.slice(1)] : [marked];
}

/** The strings to look for in the index's lines. */
export function needlesOf(term: string, alphabet: string): string[] {
  return markedForms(term).map((form) => encodeText(form, alphabet));
}

/** What is indexed as one: a run of letters, or any other character but a space. */
function unitsOf(folded: string, alphabet: string): string[] {
  return encodeText(folded, alphabet).match(/[a-z]+|[^ ]/g) ?? [];
}

/**
 * A line's FTS5 tokens: the bigram at each unit, and the last unit as a unigram. A prefix query
 * finds any unit alone, so the other unigrams need no entries of their own.
 */
export function tokensOf(folded: string, alphabet: string): string {
  const units = unitsOf(folded, alphabet);
  const tokens = units.map((unit, at) => unit + (units[at + 1] ?? ''));
  if (hasChinese(folded)) {
    // The last letter of each word starts a bigram too, for a term such as p软件.
    units.forEach((unit, at) => tokens.push(unit.slice(-1) + (units[at + 1] ?? '')));
  }
  return [...new Set(tokens)].join(' ');
}

const MAX_TOKENS = 5;

/** An FTS5 query that finds every line that holds a term, and few others. */
export function candidateQuery(term: string, alphabet: string): string {
  // The letters that open a Chinese term may end a longer word, so only the last of them is known.
  const units = unitsOf(
    mustStartWord(term) ? term : term.replace(/^[a-z]+(?=[a-z])/, ''),
    alphabet,
  );
  const prefixMark = /[a-z]$/.test(term) ? '*' : '';
  if (units.length === 1) return `${units[0]}*`;

  // The telling bigram often spans two common words (同内 in 合同内容), so a short term uses them
  // all. For a long one, a few are selective enough.
  const step = Math.ceil((units.length - 1) / MAX_TOKENS);
  const tokens: string[] = [];
  for (let at = 0; at < units.length - 2; at += step) tokens.push(`${units[at]}${units[at + 1]}`);
  return [...tokens, units.slice(-2).join('') + prefixMark].join(' ');
}
