import { foldText } from '../../src/store/law/fold';
import type { DocumentType } from '../../src/store/law/types';
import { SATURATION, STEPS } from '../../src/store/search/ranked/model';
import { STEM_MARK, tokensOf } from '../../src/store/search/ranked/tokens';
import type { HitCounts } from './exactTerms';
import { learnWeights, type Example } from './learnWeights';
import type { Hints, RankedRow } from './rankingFields';
import { namesOf, searchableText } from './searchableRows';

/** What a token counts for in each kind of hint, where it counts 1 in the text. */
const FIELD_WEIGHTS: Record<keyof Hints, number> = {
  names: 1,
  asks: 2,
  words: 2,
  situations: 1.5,
  context: 0.7,
  linked: 0.6,
};
/** BM25's b: how far a long text, or a long list of hints, is marked down. */
const LENGTH_EFFECT = { text: 0.9, situations: 0.5, hints: 0.15 };
/** Where a weight was learnt, these shares of it and of BM25F make up a token's worth. */
const BLEND = { learnt: 0.6, counted: 0.65 };
/** A hint that adds less to a score is not worth its bytes. */
const LEAST_WORTH = 1;
/** What a row gains each time that the texts which rely on it double. */
const AUTHORITY_GAIN = 0.01;
/** A chapter's first article defines its subject. */
const OPENING_GAIN = 0.04;
/** The Code has by far the most hints, and must not crowd out the other texts. */
const TYPE_PRIORS: Partial<Record<DocumentType, number>> = {
  code: 0.9,
  case: 0.9,
  knowledge: 0.9,
};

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
export function rankingLists(
  rows: RankedRow[],
  exact: Map<string, HitCounts>,
  examples: Example[],
): Ranking {
  const textScale = lengthScale(rows.map(textLength), LENGTH_EFFECT.text);
  const fields = (Object.keys(FIELD_WEIGHTS) as (keyof Hints)[]).map((field) => ({
    field,
    scale: lengthScale(
      rows.map(({ hints }) => chineseLength(hints[field])),
      LENGTH_EFFECT[field === 'situations' ? field : 'hints'],
    ),
  }));

  /** By token and position: the weighted count in the row's hints. */
  const added = new Map<string, Map<number, number>>();
  const scales = new Map(rows.map((row) => [row.position, textScale(textLength(row))]));
  for (const row of rows) {
    const scale = textScale(textLength(row));
    const count = (text: string, weight: (key: string) => number): void => {
      for (const key of tokensOf(foldText(text))) {
        const counts = added.get(key) ?? new Map<number, number>();
        added.set(key, counts.set(row.position, (counts.get(row.position) ?? 0) + weight(key)));
      }
    };
    // Exact search has no lists of stems, so those of the texts count as hints.
    count(searchableText(row), (key) => (key.startsWith(STEM_MARK) ? 1 / scale : 0));
    for (const { field, scale: fieldScale } of fields) {
      const weight = FIELD_WEIGHTS[field] / fieldScale(chineseLength(row.hints[field]));
      count(row.hints[field], () => weight);
    }
  }

  const learnt = learnWeights(examples, (key) => [...(added.get(key)?.keys() ?? [])]);
  const terms = new Map<string, RankedTerm>();
  for (const [key, counts] of added) {
    const rarity = Math.log(1 + (rows.length - counts.size + 0.5) / (counts.size + 0.5));
    const hints = new Map<number, number>();
    for (const [position, count] of counts) {
      const own = (exact.get(key)?.get(position) ?? 0) / (scales.get(position) ?? 1);
      const [counted, weight] = [saturated(own + count), learnt.get(key)?.get(position)];
      const worth =
        weight === undefined ? counted : BLEND.counted * counted + (BLEND.learnt * weight) / rarity;
      const gain = Math.round((worth - saturated(own)) * STEPS.hint);
      if (gain * rarity >= LEAST_WORTH * STEPS.hint) hints.set(position, gain);
    }
    terms.set(key, { rarity: Math.round(rarity * STEPS.rarity), hints });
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
