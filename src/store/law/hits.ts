import { variantsOf } from './fold';
import { mustStartWord } from './terms';
import type { Span } from './types';

/** What a search looks for, as plain data: its terms, folded and in simplified characters. */
export interface HitPattern {
  terms: string[];
}

const WORD_CHARACTER = /[a-zA-Z0-9ａ-ｚＡ-Ｚ０-９]/;

/** Finds the hits in an original text, from an offset on: sorted spans that do not overlap. */
export type HitFinder = (text: string, from?: number) => Span[];

function literalFinder(term: string): HitFinder {
  const { length } = term;
  return (text, from) => {
    const hits: Span[] = [];
    for (let at = text.indexOf(term, from); at >= 0; at = text.indexOf(term, at + length)) {
      hits.push({ start: at, end: at + length });
    }
    return hits;
  };
}

const variantClasses: Record<string, string> = {};
const variantClass = (plain: string): string =>
  (variantClasses[plain] ??= `[\\x${plain.charCodeAt(0).toString(16)}${variantsOf(plain)}]`);

/** Matches every variant of each character, so the text needs no folding. */
function variantFinder(term: string): HitFinder {
  const regex = new RegExp(term.replace(/[ -~]/g, variantClass), 'g');
  const startsWord = mustStartWord(term);
  return (text, from = 0) => {
    const hits: Span[] = [];
    regex.lastIndex = from;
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

export function hitFinder({ terms }: HitPattern): HitFinder {
  const finders = terms
    .filter(Boolean)
    .map((term) => (/[ -~]/.test(term) ? variantFinder(term) : literalFinder(term)));
  if (finders.length === 0) return () => [];
  return finders.reduce(
    (first, next) => (text, from) => merge(first(text, from), next(text, from)),
  );
}

const findersByPattern = new WeakMap<HitPattern, HitFinder>();

/** Where the terms stand in an original text: sorted spans that do not overlap. */
export function findHits(text: string, pattern: HitPattern): Span[] {
  let find = findersByPattern.get(pattern);
  if (!find) findersByPattern.set(pattern, (find = hitFinder(pattern)));
  return find(text);
}
