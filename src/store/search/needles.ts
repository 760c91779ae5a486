// How text is written in the index. The builder and the engine must agree on all of it.
import { mustStartWord } from '../law/terms';

/** A word's first digit is written as one of these, as its first letter is written as a capital. */
export const INITIAL_DIGITS = '０１２３４５６７８９';

const FIRST_CODE = 0x80;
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

/** The strings of the index that a term stands for: two if it may begin inside a word or not. */
export function needlesOf(term: string, alphabet: string): string[] {
  const marked = markWordStarts(term);
  const forms =
    /^[a-z0-9]/.test(term) && !mustStartWord(term)
      ? [marked, term.charAt(0) + marked.slice(1)]
      : [marked];
  return forms.map((form) => encodeText(form, alphabet));
}

/** What is indexed as one: a run of letters, or any other character but a space. */
export function unitsOf(folded: string, alphabet: string): string[] {
  return encodeText(folded, alphabet).match(/[a-z]+|[^ ]/g) ?? [];
}

const MAX_TOKENS = 6;

/** An FTS5 query that finds every line that holds a term, and few others. */
export function candidateQuery(term: string, alphabet: string): string {
  // The letters that open a Chinese term may be the end of a longer word.
  const units = unitsOf(mustStartWord(term) ? term : term.replace(/^[a-z]+/, ''), alphabet);
  const prefixMark = /[a-z]$/.test(term) ? '*' : '';
  if (units.length === 1) return `${units[0]}*`;

  // Bigrams that cover the term are nearly as selective as all of them, for half the reading.
  const step = Math.max(2, Math.ceil(units.length / MAX_TOKENS));
  const tokens: string[] = [];
  for (let at = 0; at < units.length - 2; at += step) tokens.push(`${units[at]}${units[at + 1]}`);
  return [...tokens, units.slice(-2).join('') + prefixMark].join(' ');
}
