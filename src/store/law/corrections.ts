import type { Language, Span } from './types';

/** Our words in the English, where the published ones change the rule. Its span takes in its brackets. */
export interface Correction extends Span {
  /** The words that it stands in place of. Empty in an insertion, which follows a space or line break of ours. */
  published: string;
  /** The words of the Chinese that it renders. */
  chinese: string;
  why: Record<Language, string>;
}

export interface Corrected {
  /** In the order of the text. */
  corrections?: Correction[] | null;
}

export function correctionsIn(lang: Language, { corrections }: Corrected): Correction[] {
  return (lang === 'en' && corrections) || [];
}

/** Where each correction stands in the pack's text, and what it took the place of in the published one. */
function counterparts(corrections: Correction[]): Record<'corrected' | 'published', Span>[] {
  let growth = 0;
  return corrections.map(({ start, end, published }) => {
    const from = published ? start : start - 1;
    const at = from - growth;
    growth += end - from - published.length;
    return {
      corrected: { start: from, end },
      published: { start: at, end: at + published.length },
    };
  });
}

/** The translation as it was published. */
export function publishedText(text: string, corrections: Correction[]): string {
  return counterparts(corrections).reduceRight(
    (rest, { corrected: { start, end } }, index) =>
      rest.slice(0, start) + (corrections[index]?.published ?? '') + rest.slice(end),
    text,
  );
}

/** Carries a span from one text to the other. An edge inside a change moves out to take in all of it. */
function carry(span: Span, changes: [from: Span, to: Span][]): Span {
  const move = (edge: keyof Span): number => {
    const offset = span[edge];
    let shift = 0;
    for (const [from, to] of changes) {
      if (edge === 'end' ? offset <= from.start : offset < from.start) break;
      if (offset < from.end) return to[edge];
      shift = to.end - from.end;
    }
    return offset + shift;
  };
  // The edges of an empty span cross at an insertion, which is how one is addressed.
  const edges = [move('start'), move('end')];
  return { start: Math.min(...edges), end: Math.max(...edges) };
}

/** Addresses and the reading place count in the published text, so that no correction can move them. */
export function toPublished(span: Span, corrections: Correction[]): Span {
  return carry(
    span,
    counterparts(corrections).map(({ corrected, published }) => [corrected, published]),
  );
}

export function fromPublished(span: Span, corrections: Correction[]): Span {
  return carry(
    span,
    counterparts(corrections).map(({ corrected, published }) => [published, corrected]),
  );
}

/** Widens a span that starts or ends in a correction, so that our words never lose a bracket. */
export function withWholeCorrections(span: Span, corrections: Correction[]): Span {
  return carry(
    span,
    corrections.map((correction) => [correction, correction]),
  );
}

const BRACKETED = /\[[^\]]*\]?|^[^[\]]*\]/g;

/** Our words in any stretch of a text, even one that was cut inside them. Official text has no square brackets. */
export function findBracketed(lang: Language, text: string): Span[] {
  if (lang !== 'en') return [];
  return [...text.matchAll(BRACKETED)].map(({ index, 0: words }) => ({
    start: index,
    end: index + words.length,
  }));
}
