import { foldText } from '../../src/store/law/fold';
import type { DocumentType } from '../../src/store/law/types';
import { SATURATION, STEPS } from '../../src/store/search/ranked/model';
import { STEM_MARK, tokensOf } from '../../src/store/search/ranked/tokens';
import type { HitCounts } from './exactTerms';
import type { Hints, RankedRow } from './rankingFields';
import { namesOf, searchableText } from './searchableRows';

/** What a token counts for in each kind of hint, where it counts 1 in the text. */
const FIELD_WEIGHTS: Record<keyof Hints, number> = {
  names: 1,
  asks: 2,
  words: 2,
  context: 0.7,
  linked: 0.6,
};
/** BM25's b: how far a long text, or a long list of hints, is marked down. */
const LENGTH_EFFECT = { text: 0.9, hints: 0.15 };
/** What a row gains each time that the texts which rely on it double. */
const AUTHORITY_GAIN = 0.015;
/** A chapter's first article defines its subject. */
const OPENING_GAIN = 0.04;
const TYPE_PRIORS: Partial<Record<DocumentType, number>> = { case: 0.9, knowledge: 0.9 };

export interface RankedTerm {
  /** Its inverse document frequency, in steps. */
  rarity: number;
  /** By position, in steps: what it is worth beyond its hits in the row's texts. */
  hints: Map<number, number>;
}

export interface Ranking {
  terms: Map<string, RankedTerm>;
  /** Both in steps. */
  lengthOf(row: RankedRow): number;
  priorOf(row: RankedRow): number;
}

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

/** Scales a length against the usual one. */
function lengthScale(lengths: number[], effect: number): (length: number) => number {
  const usual = mean(lengths.filter(Boolean)) || 1;
  return (length) => 1 - effect + (effect * length) / usual;
}

const chineseLength = (text: string): number => text.replace(/[ -~]/g, '').length;
const textLength = (row: RankedRow): number =>
  chineseLength([row.textZh, ...namesOf(row)].join(''));
const saturated = (count: number): number => (count * (SATURATION + 1)) / (count + SATURATION);

/** `exact` has the lists of exact search, which ranking uses for the Chinese of the texts. */
export function rankingLists(rows: RankedRow[], exact: Map<string, HitCounts>): Ranking {
  const textScale = lengthScale(rows.map(textLength), LENGTH_EFFECT.text);
  const fields = (Object.keys(FIELD_WEIGHTS) as (keyof Hints)[]).map((field) => ({
    field,
    scale: lengthScale(
      rows.map(({ hints }) => chineseLength(hints[field])),
      LENGTH_EFFECT.hints,
    ),
  }));

  const terms = new Map<string, RankedTerm & { rows: number }>();
  for (const row of rows) {
    const scale = textScale(textLength(row));
    const counts = new Map<string, number>();
    const count = (text: string, weight: (key: string) => number): void => {
      for (const key of tokensOf(foldText(text)))
        counts.set(key, (counts.get(key) ?? 0) + weight(key));
    };
    // Exact search has no lists of stems, so those of the texts count as hints.
    count(searchableText(row), (key) => (key.startsWith(STEM_MARK) ? 1 / scale : 0));
    for (const { field, scale: fieldScale } of fields) {
      const weight = FIELD_WEIGHTS[field] / fieldScale(chineseLength(row.hints[field]));
      count(row.hints[field], () => weight);
    }

    for (const [key, added] of counts) {
      const term = terms.get(key) ?? { rarity: 0, rows: 0, hints: new Map() };
      terms.set(key, term);
      term.rows++;
      const own = (exact.get(key)?.get(row.position) ?? 0) / scale;
      const gain = Math.round((saturated(own + added) - saturated(own)) * STEPS.hint);
      if (gain > 0) term.hints.set(row.position, gain);
    }
  }
  for (const term of terms.values()) {
    term.rarity = Math.round(
      Math.log(1 + (rows.length - term.rows + 0.5) / (term.rows + 0.5)) * STEPS.rarity,
    );
  }

  return {
    terms,
    lengthOf: (row) => Math.round(SATURATION * textScale(textLength(row)) * STEPS.length),
    priorOf: ({ documentType, authorities, place }) =>
      Math.round(
        (TYPE_PRIORS[documentType] ?? 1) *
          (1 + AUTHORITY_GAIN * Math.log2(1 + authorities) + (place === 1 ? OPENING_GAIN : 0)) *
          STEPS.prior,
      ),
  };
}
