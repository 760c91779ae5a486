import { stem } from 'porter2';
import type { Sql } from '../../db/sql';
import { hasChinese } from '../../law/fold';
import type { HitPattern } from '../../law/terms';
import { byScore, positionsOf } from '../index/postings';
import type { Lexicon } from './lexicon';
import { shareWithinDivisions } from './neighbours';
import { addToken, applyPriors, readTokens, type Token } from './scoring';
import { respell } from './spelling';
import { legalTermsOf } from './synonyms';
import { STEM_MARK, tokensOf } from './tokens';

export interface BestMatches {
  /** From the best down. */
  positions: number[];
  /** By position. */
  scores: Int32Array;
  pattern: HitPattern;
  /** The words that the query misspelt. */
  respelt: string[];
  legalTerms: string[];
}

/** Of a legal term's tokens, where those of the query itself weigh 1. */
const SYNONYM_WEIGHT = 0.45;
/** Those of a Chinese word of two characters. */
const WORD_TOKENS = 3;
/** Of a pasted paragraph, the most telling tokens are enough. */
const MOST_TOKENS = 150;
/** A row with less of the best row's score is no match. */
const LEAST_SHARE = 0.25;
/** A query with less of its pairs and words in the library is about something else. */
const LEAST_KNOWN = 0.34;
/** So is one of at least this many, few of them known, if even the best row has only one. */
const SENTENCE = 4;

const MOST_MARKED = 24;
const LEAST_MARKED_RARITY = 1.5;
/** A pair with one of these is seldom a word, and would mark noise. */
const GRAMMAR = /[的了是在和与或我你他她其之该这那都也就还要又把被给对]/;

const isCharacter = (key: string): boolean => key.length === 1;

/**
 * Each token's weight, however often it is repeated.
 * Where the query is one everyday word, its legal terms count as much as it does.
 */
function weigh(text: string, legalTerms: string[], isOneWord: boolean): Map<string, number> {
  // A space between Chinese words may be a stray one, so the pair across it counts too.
  const own = new Set(tokensOf(text.replace(/([\u3400-\u9fff]) (?=[\u3400-\u9fff])/g, '$1')));
  const weights = new Map([...own].map((key) => [key, 1]));
  for (const term of legalTerms) {
    const keys = tokensOf(term);
    // A long term has many tokens, and must not drown a short one.
    const share = isOneWord ? own.size : WORD_TOKENS;
    const weight = (isOneWord ? 1 : SYNONYM_WEIGHT) * Math.min(1, Math.sqrt(share / keys.length));
    for (const key of keys) weights.set(key, Math.max(weights.get(key) ?? 0, weight));
  }
  return weights;
}

function patternOf(tokens: Token[]): HitPattern {
  const telling = tokens
    .filter(
      ({ key, rarity }) => !isCharacter(key) && rarity >= LEAST_MARKED_RARITY && !GRAMMAR.test(key),
    )
    .filter(({ key, hits }) => hits || !hasChinese(key))
    .slice(0, MOST_MARKED)
    .map(({ key }) => key);
  return {
    terms: telling.filter(hasChinese),
    stems: telling.filter((key) => key.startsWith(STEM_MARK)).map((key) => key.slice(1)),
  };
}

/** Single characters match something in any text, so only pairs and words tell sense from nonsense. */
function makesSense(own: Set<string>, known: Map<string, Token>, bestRow: number): boolean {
  const words = [...own].filter((key) => !isCharacter(key));
  const found = words.flatMap((key) => known.get(key) ?? []);
  if (found.length <= words.length * LEAST_KNOWN) return false;
  if (words.length < SENTENCE || found.length > SENTENCE) return true;
  const isInBest = ({ hits, hints }: Token): boolean => positionsOf(hits + hints).includes(bestRow);
  return found.filter(isInBest).length > 1;
}

/** The rows nearest in meaning to a folded query. One that has exact matches is spelt rightly. */
export async function findBest(
  pack: Sql,
  lexicon: Lexicon,
  query: string,
  isSpeltRightly: Promise<boolean>,
): Promise<BestMatches> {
  const subject = query.replace(lexicon.ignored, ',');
  const own = new Set(tokensOf(subject));
  const known = new Map<string, Token>();
  const read = async (keys: Iterable<string>): Promise<void> => {
    for (const token of await readTokens(pack, keys)) known.set(token.key, token);
  };
  await Promise.all([read(own), isSpeltRightly]);
  const isKnown = (unit: string): boolean => {
    const key = hasChinese(unit) ? unit : STEM_MARK + stem(unit);
    return known.has(key) || !own.has(key);
  };
  const respelt = (await isSpeltRightly) ? [] : await respell(pack, query, lexicon, isKnown);

  const legalTerms = legalTermsOf([query, ...respelt].join(','), lexicon);
  const weights = weigh([subject, ...respelt].join(','), legalTerms, lexicon.synonyms.has(query));
  const added = [...weights.keys()].filter((key) => !own.has(key));
  if (added.length > 0) await read(added);

  const worth = ({ key, rarity }: Token): number => (weights.get(key) ?? 0) * rarity;
  const tokens = [...known.values()].sort((a, b) => worth(b) - worth(a)).slice(0, MOST_TOKENS);
  const scores = new Int32Array(lexicon.lengths.length);
  for (const token of tokens) addToken(scores, token, weights.get(token.key) ?? 0, lexicon);
  const near = applyPriors(scores, lexicon, LEAST_SHARE);
  shareWithinDivisions(scores, near, lexicon);
  const positions = byScore(near, scores);

  const isAboutLaw =
    respelt.length + legalTerms.length > 0 || makesSense(own, known, positions[0] ?? 0);
  return {
    positions: isAboutLaw ? positions : [],
    scores,
    pattern: patternOf(tokens),
    respelt,
    legalTerms,
  };
}
