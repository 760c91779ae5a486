// What to offer for a name that the catalogue lacks.
import { likeness, mayAbbreviate, nameKey } from '../../law/citation/names';
import type { Catalogue, HeldDocument } from './catalogue';

const MOST_OFFERED = 3;
const LEAST_LIKENESS = 0.3;

function bestDocuments(catalogue: Catalogue, score: (key: string) => number): HeldDocument[] {
  const scored = [...catalogue]
    .map(([key, { documents, book }]) => ({ documents, score: key && !book ? score(key) : 0 }))
    .filter((one) => one.score > 0)
    .sort((a, b) => b.score - a.score)
    .flatMap(({ documents }) => documents.filter(({ type }) => type !== 'knowledge'));
  return [...new Set(scored)].slice(0, MOST_OFFERED);
}

/** The texts whose names this one may shorten, the shortest first. */
export function abbreviated(name: string, catalogue: Catalogue): HeldDocument[] {
  const typed = nameKey(name);
  return bestDocuments(catalogue, (key) => (mayAbbreviate(typed, key) ? 1 / key.length : 0));
}

export function nearest(name: string, catalogue: Catalogue): HeldDocument[] {
  const typed = nameKey(name);
  return bestDocuments(catalogue, (key) => likeness(typed, key) - LEAST_LIKENESS);
}
