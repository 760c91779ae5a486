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

/** Two words in a row are as good as a unit, if this many rows have both of them, anywhere. */
export const PAIR_ROWS = 48;

export function isWordPair(term: string): boolean {
  return /^[a-z0-9]+ [a-z0-9]+$/.test(term);
}

/** In the index a Latin string starts a word, which the 1 of 1月1日 need not do. */
export function mayBeStored(term: string): boolean {
  return !(/^[a-z0-9]/.test(term) && hasChinese(term));
}

// No cleaned query has a control character, so these keys never pass for a term.

/**
 * The key of a whole heading, alias or title: 32 bits of its FNV-1a hash, which is a third of the
 * bytes. Another query with that hash could only reorder its own matches.
 */
export function wholeNameKey(folded: string): string {
  const name = unhyphenate(folded).replace(/ +/g, ' ').trim();
  let hash = 0x811c9dc5;
  for (let at = 0; at < name.length; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x1000193);
  return `\x01${(hash >>> 0).toString(36)}`;
}

/** Every run of `size` characters in a string. */
export function gramsOf(run: string, size: number): string[] {
  const grams: string[] = [];
  for (let at = 0; at + size <= run.length; at++) grams.push(run.slice(at, at + size));
  return grams;
}
