import { hasChinese } from './fold';

export const MAX_QUERY_LENGTH = 2000;

export type QueryProblem = 'empty' | 'too-short' | 'too-long';

/** What a search looks for, as plain data: folded, and in simplified characters. */
export interface HitPattern {
  terms: string[];
  /** Latin terms in a row. A text that has the phrase is marked there, and not at each word. */
  phrases?: string[];
  /** English words to mark in any of their forms. */
  stems?: string[];
}

/** Why a cleaned and folded query cannot be searched for, or null if it can. */
export function queryProblem(query: string): QueryProblem | null {
  if (!query) return 'empty';
  if (query.length > MAX_QUERY_LENGTH && [...query].length > MAX_QUERY_LENGTH) return 'too-long';
  if (hasChinese(query)) return null;
  return /[a-z0-9]/.test(query) && [...query].length >= 2 ? null : 'too-short';
}

/** A hyphen parts words as a space does, in a folded text or query: good-faith is good faith. */
export function unhyphenate(folded: string): string {
  return folded.replace(/-/g, ' ');
}

/** The terms of a cleaned and folded query, and the phrases that its Latin words form. */
export function exactPattern(query: string): Required<Omit<HitPattern, 'stems'>> {
  const words = query.split(/[ -]/).filter(Boolean);
  if (words.length === 1) return { terms: words, phrases: [] };
  const runs = words.map((word) => (hasChinese(word) ? '\n' : word)).join(' ');
  return { terms: [...new Set(words)], phrases: [...new Set(runs.match(/\S+(?: \S+)+/g))] };
}

/** A Latin term must start a word. A term with any Chinese in it matches anywhere. */
export function mustStartWord(term: string): boolean {
  return /^[a-z0-9]/.test(term) && !hasChinese(term);
}

/** Whether a term is Latin letters and digits alone. */
export function isWord(term: string): boolean {
  return /^[a-z0-9]+$/.test(term);
}

/** Whether a term has one spelling only, so that it can be looked for in text that is not folded. */
export function isLiteral(term: string): boolean {
  return !/[ -~]/.test(term);
}
