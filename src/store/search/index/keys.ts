// The keys of search_term. The builder and the engine must agree on all of this.
import { hasChinese } from '../../law/fold';
import { unhyphenate } from '../../law/terms';

/** A run of the Chinese characters that the index lists singly and in pairs. */
export const HAN_RUN = /[\u3400-\u9fff]+/g;
export const LATIN_WORD = /[a-z0-9]+/g;

const UNIT = /^(?:[\u3400-\u9fff]{1,2}|[a-z0-9]+)$/;

/** A unit is in the index if any text has it. Another string is there only if many texts have it. */
export function isUnit(term: string): boolean {
  return UNIT.test(term);
}

/** In the index a Latin string starts a word, which the 1 of 1月1日 need not do. */
export function mayBeStored(term: string): boolean {
  return !(/^[a-z0-9]/.test(term) && hasChinese(term));
}

// No cleaned query has a control character, so these keys never pass for a term.

/** The key of a whole heading, alias or title. */
export function wholeNameKey(folded: string): string {
  return `\x01${unhyphenate(folded).replace(/ +/g, ' ').trim()}`;
}

/** Every run of `size` characters in a string. */
export function gramsOf(run: string, size: number): string[] {
  const grams: string[] = [];
  for (let at = 0; at + size <= run.length; at++) grams.push(run.slice(at, at + size));
  return grams;
}
