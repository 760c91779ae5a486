import { stem } from 'porter2';
import { variantsOf } from './fold';
import { isLiteral, mustStartWord, type HitPattern } from './terms';
import type { Span } from './types';

export type { HitPattern };

const WORD_CHARACTER = /[a-zA-Z0-9ａ-ｚＡ-Ｚ０-９]/;

/** Finds the hits in an original text: sorted spans that do not overlap. */
export type HitFinder = (text: string) => Span[];

function literalFinder(term: string): HitFinder {
  const { length } = term;
  return (text) => {
    const hits: Span[] = [];
    for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + length)) {
      hits.push({ start: at, end: at + length });
    }
    return hits;
  };
}

const variantClasses: Record<string, string> = { ' ': `[- ${variantsOf(' ')}${variantsOf('-')}]` };
const variantClass = (plain: string): string =>
  (variantClasses[plain] ??= `[\\x${plain.charCodeAt(0).toString(16)}${variantsOf(plain)}]`);

/** Matches every variant of each character, so the text needs no folding. */
function variantFinder(term: string): HitFinder {
  const regex = new RegExp(term.replace(/[ -~]/g, variantClass), 'g');
  const startsWord = mustStartWord(term);
  return (text) => {
    const hits: Span[] = [];
    while (regex.test(text)) {
      const end = regex.lastIndex;
      const start = end - term.length;
      const before = startsWord && start > 0 ? text.charAt(start - 1) : ' ';
      if (before !== ' ' && WORD_CHARACTER.test(before)) regex.lastIndex = start + 1;
      else hits.push({ start, end });
    }
    return hits;
  };
}

export function termFinder(term: string): HitFinder {
  return isLiteral(term) ? literalFinder(term) : variantFinder(term);
}

function stemFinder(stems: string[]): HitFinder {
  // Stemming keeps a word's first two letters, so only words that start alike need it.
  const openings = new Set(stems.map((one) => one.slice(0, 2)));
  const words = new RegExp(`\\b(?:${[...openings].join('|')})[a-z]*`, 'gi');
  return (text) =>
    [...text.matchAll(words)]
      .filter(([word]) => stems.includes(stem(word.toLowerCase())))
      .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
}

/** Merges two sorted lists of spans, joining those that overlap. */
function merge(some: Span[], others: Span[]): Span[] {
  if (some.length === 0) return others;
  if (others.length === 0) return some;
  const merged: Span[] = [];
  let last: Span | undefined;
  for (let a = 0, b = 0; a < some.length || b < others.length;) {
    const takeOther = (others[b]?.start ?? Infinity) < (some[a]?.start ?? Infinity);
    const hit = (takeOther ? others[b++] : some[a++]) as Span;
    if (last && hit.start < last.end) last.end = Math.max(last.end, hit.end);
    else merged.push((last = hit));
  }
  return merged;
}

function together(finders: HitFinder[]): HitFinder {
  if (finders.length === 0) return () => [];
  return finders.reduce((first, next) => (text) => merge(first(text), next(text)));
}

export function hitFinder({ terms, phrases = [], stems = [] }: HitPattern): HitFinder {
  const finders = terms.map(termFinder);
  const findWords = together(stems.length ? [...finders, stemFinder(stems)] : finders);
  if (phrases.length === 0) return findWords;

  const inPhrases = phrases.join(' ').split(' ');
  const findPhrases = together(phrases.map(termFinder));
  const findOthers = together(finders.filter((_, at) => !inPhrases.includes(terms[at] ?? '')));
  return (text) => {
    const hits = findPhrases(text);
    return hits.length > 0 ? merge(hits, findOthers(text)) : findWords(text);
  };
}

const findersByPattern = new WeakMap<HitPattern, HitFinder>();

/** Where the terms stand in an original text: sorted spans that do not overlap. */
export function findHits(text: string, pattern: HitPattern): Span[] {
  let find = findersByPattern.get(pattern);
  if (!find) findersByPattern.set(pattern, (find = hitFinder(pattern)));
  return find(text);
}
