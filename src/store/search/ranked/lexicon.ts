import type { Sql } from '../../db/sql';
import { hasChinese } from '../../law/fold';
import { readSearchData } from '../index/indexMeta';
import type { RankingData } from './model';

/** The pack's ranking data, ready for use. */
export interface Lexicon extends Omit<RankingData, 'ignored' | 'synonyms'> {
  ignored: RegExp;
  synonyms: Map<string, string[]>;
  soundOf(character: string): string | undefined;
}

/** Finds some Chinese and English words in a folded text. */
export function anyOf(words: string[]): RegExp {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const english = longestFirst.filter((word) => !hasChinese(word)).join('|');
  return new RegExp(`${longestFirst.filter(hasChinese).join('|')}|\\b(?:${english})\\b`, 'g');
}

export async function readLexicon(pack: Sql): Promise<Lexicon> {
  const { ignored, synonyms, ...data } = await readSearchData<RankingData>(pack, 'ranking');
  const syllables = Object.entries(data.sounds);
  return {
    ...data,
    ignored: anyOf(ignored),
    synonyms: new Map(synonyms),
    soundOf: (character) => syllables.find(([, all]) => all.includes(character))?.[0],
  };
}
