// Ranking is BM25F, blended for the Code with weights that the builder learns. A token's worth in a
// row has two parts: what the row's own texts give, which is worked out from the lists of exact
// search, and the rest, which is stored.

/** BM25's k1. */
export const SATURATION = 3;

/** Fractions are stored as whole numbers of these steps. */
export const STEPS = { hint: 4, length: 32, prior: 128, rarity: 10 };

/** What ranking needs besides the lists. Strings "by position" hold a number in each character. */
export interface RankingData {
  /** By position: k1, scaled by the length of the row. */
  lengths: string;
  /** By position: how much a row counts, whatever the query. */
  priors: string;
  /** By position: the row's place in its chapter or section, from 1. */
  places: string;
  /** Words of a question that say nothing of its subject. */
  ignored: string[];
  /** Legal terms by the Chinese words, or the English stems, that stand for them. */
  synonyms: [everyday: string, terms: string[]][];
  /** The common Chinese characters by their toneless pinyin. */
  sounds: Record<string, string>;
}
