import { variantsOf } from './fold';
import { mustStartWord } from './terms';
import type { Span } from './types';

/** What a search looks for, as plain data: its terms, folded and in simplified characters. */
export interface HitPattern {
  terms: string[];
}

const WORD_CHARACTER = /[a-zA-Z0-9ａ-ｚＡ-Ｚ０-９]/;

/** Appends one term's hits in a text, from left to right and without overlaps. */
type TermFinder = (text: string, hits: Span[]) => void;

function literalFinder(term: string): TermFinder {
  return (text, hits) => {
    for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + term.length)) {
      hits.push({ start: at, end: at + term.length });
    }
  };
}

/** Matches every variant of each character, so the text needs no folding. */
function variantFinder(term: string): TermFinder {
  const source = term.replace(
    /[ -~]/g,
    (plain) => `[\\x${plain.charCodeAt(0).toString(16)}${variantsOf(plain)}]`,
  );
  const regex = new RegExp(source, 'g');
  const startsWord = mustStartWord(term);
  return (text, hits) => {
    while (regex.test(text)) {
      const start = regex.lastIndex - term.length;
      if (startsWord && WORD_CHARACTER.test(text.charAt(start - 1))) regex.lastIndex = start + 1;
      else hits.push({ start, end: regex.lastIndex });
    }
  };
}

const findersByPattern = new WeakMap<HitPattern, TermFinder[]>();

function findersOf(pattern: HitPattern): TermFinder[] {
  let finders = findersByPattern.get(pattern);
  if (!finders) {
    finders = pattern.terms
      .filter(Boolean)
      .map((term) => (/[ -~]/.test(term) ? variantFinder(term) : literalFinder(term)));
    findersByPattern.set(pattern, finders);
  }
  return finders;
}

function mergeOverlaps(hits: Span[]): Span[] {
  const merged: Span[] = [];
  for (const hit of hits.sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && hit.start < last.end) last.end = Math.max(last.end, hit.end);
    else merged.push(hit);
  }
  return merged;
}

/** Where the terms stand in an original text: sorted spans that do not overlap. */
export function findHits(text: string, pattern: HitPattern): Span[] {
  const finders = findersOf(pattern);
  const hits: Span[] = [];
  for (const find of finders) find(text, hits);
  return finders.length > 1 ? mergeOverlaps(hits) : hits;
}
