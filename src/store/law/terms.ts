import { hasChinese } from './fold';

export const MAX_QUERY_LENGTH = 200;

export type QueryProblem = 'empty' | 'too-short' | 'too-long';

/** Why a cleaned and folded query cannot be searched for, or null if it can. */
export function queryProblem(query: string): QueryProblem | null {
  if (!query) return 'empty';
  if (query.length > MAX_QUERY_LENGTH && [...query].length > MAX_QUERY_LENGTH) return 'too-long';
  if (hasChinese(query)) return null;
  return /[a-z0-9]/.test(query) && [...query].length >= 2 ? null : 'too-short';
}

/**
 * Splits a cleaned and folded query at its spaces, but keeps Latin words in a row together: they
 * are one term if the texts hold that phrase.
 */
export function splitTerms(query: string): string[] {
  const terms: string[] = [];
  let inPhrase = false;
  for (const word of query.split(' ')) {
    const isLatin = !hasChinese(word);
    terms.push(inPhrase && isLatin ? `${terms.pop()} ${word}` : word);
    inPhrase = isLatin;
  }
  return [...new Set(terms)];
}

/** A Latin term must start a word. A term with any Chinese in it matches anywhere. */
export function mustStartWord(term: string): boolean {
  return /^[a-z0-9]/.test(term) && !hasChinese(term);
}
