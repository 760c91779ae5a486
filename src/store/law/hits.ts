import { stem } from 'porter2';
import { variantsOf } from './fold';
import { isLiteral, isWord, mustStartWord, type HitPattern } from './terms';
import type { Span } from './types';

export type { HitPattern };

const WORD_CHARACTER = /[a-zA-Z0-9ａ-ｚＡ-Ｚ０-９]/;
const WORD_START = `(?<!${WORD_CHARACTER.source})`;

/**
 * Finds the hits in an original text: sorted spans that do not overlap. It may leave out those that
 * start more than `reach` after the first one ends.
 */
export type HitFinder = (text: string, reach?: number) => Span[];

export const NO_HITS: Span[] = [];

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
  const variants = term.replace(/[ -~]/g, variantClass);
  const regex = new RegExp(mustStartWord(term) ? WORD_START + variants : variants, 'g');
  const { length } = term;
  return (text, reach = text.length) => {
    if (!regex.test(text)) return NO_HITS;
    const hits: Span[] = [];
    let end = regex.lastIndex;
    for (const last = end + reach + length; end > 0 && end <= last; end = regex.lastIndex) {
      hits.push({ start: end - length, end });
      regex.test(text);
    }
    regex.lastIndex = 0;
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
  for (let a = 0, b = 0; ;) {
    const one = some[a];
    const other = others[b];
    const hit = one && (!other || one.start <= other.start) ? (a++, one) : (b++, other);
    if (!hit) return merged;
    if (!last || hit.start >= last.end) merged.push((last = hit));
    else if (hit.end > last.end) last.end = hit.end;
  }
}

function together(finders: HitFinder[]): HitFinder {
  if (finders.length === 1) return finders[0] as HitFinder;
  return (text) => {
    let hits = NO_HITS;
    for (let at = 0; at < finders.length; at++)
      hits = merge(hits, (finders[at] as HitFinder)(text));
    return hits;
  };
}

/**
 * As `together`, for plain words. Their hits form no chains, so each word need be sought only
 * within reach of the first hit so far. The shortest is likely to come soonest.
 */
function wordsFinder(words: string[]): HitFinder {
  const finders = [...words].sort((a, b) => a.length - b.length).map(variantFinder);
  const slack = 2 * Math.max(...words.map(({ length }) => length));
  return (whole, reach = whole.length) => {
    let hits = NO_HITS;
    if (!WORD_CHARACTER.test(whole)) return hits;
    for (let at = 0, text = whole; at < finders.length; at++) {
      const more = (finders[at] as HitFinder)(text, reach + slack);
      if (more === NO_HITS) continue;
      hits = hits === NO_HITS ? more : merge(hits, more);
      text = text.slice(0, (hits[0] as Span).end + reach + slack);
    }
    return hits;
  };
}

function termsFinder(terms: string[]): HitFinder {
  return terms.length > 1 && terms.every(isWord)
    ? wordsFinder(terms)
    : together(terms.map(termFinder));
}

export function hitFinder({ terms, phrases = [], stems = [] }: HitPattern): HitFinder {
  const findTerms = termsFinder(terms);
  const findWords = stems.length ? together([findTerms, stemFinder(stems)]) : findTerms;
  if (phrases.length === 0) return findWords;

  const inPhrases = phrases.join(' ').split(' ');
  const others = terms.filter((term) => !inPhrases.includes(term));
  const findPhrases = termsFinder(phrases);
  const findOthers = termsFinder(others);
  return (text, reach) => {
    const hits = findPhrases(text, others.length > 0 ? undefined : reach);
    if (hits.length === 0) return findWords(text, reach);
    return others.length > 0 ? merge(hits, findOthers(text)) : hits;
  };
}

const findersByPattern = new WeakMap<HitPattern, HitFinder>();

/** Where the terms stand in an original text: sorted spans that do not overlap. */
export function findHits(text: string, pattern: HitPattern): Span[] {
  let find = findersByPattern.get(pattern);
  if (!find) findersByPattern.set(pattern, (find = hitFinder(pattern)));
  return find(text);
}
