import { pinyin } from 'pinyin-pro';
import { SHORTEST_RESPELT } from '../../src/store/search/ranked/englishSpelling';
import type { RankedRow } from './rankingFields';

const WORD = /^[\u4e00-\u9fff]{2,8}$/;

const soundOf = (text: string): string =>
  pinyin(text, { toneType: 'none', v: true, separator: '' });

/** The characters of GB 2312 by sound: all that an input method offers on its first pages. */
export function soundTable(): Record<string, string> {
  const bytes = Array.from({ length: 72 * 94 }, (_, at) => [
    0xb0 + Math.floor(at / 94),
    0xa1 + (at % 94),
  ]);
  const characters = new TextDecoder('gb2312').decode(Uint8Array.from(bytes.flat()));
  const table: Record<string, string> = {};
  for (const character of characters.match(/[\u4e00-\u9fff]/g) ?? []) {
    const sound = soundOf(character);
    table[sound] = (table[sound] ?? '') + character;
  }
  return table;
}

export interface VocabularyEntry {
  sound: string;
  word: string;
  uses: number;
}

/**
 * The words that pinyin or a slip may be read as: those of names, everyday words and synonyms. A
 * character may sound otherwise in a word than alone (the 还 of 返还), so a word may have two entries.
 */
export function vocabulary(
  rows: RankedRow[],
  synonyms: string[],
  rowsWith: (word: string) => number,
): VocabularyEntry[] {
  const counts = new Map<string, number>();
  const lists = rows.map(({ hints }) => [hints.names, hints.words, hints.context].join(' '));
  for (const list of [...lists, synonyms.join(' ')]) {
    for (const word of new Set([...list.split(/\s/), ...list.split(/[\s、的与及]/)])) {
      if (WORD.test(word)) counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  const isSynonym = new Set(synonyms);
  return [...counts].flatMap(([word, count]) => {
    const uses = count + rowsWith(word) + Number(isSynonym.has(word));
    const sounds = new Set([soundOf(word), [...word].map(soundOf).join('')]);
    // A word that stands once only is too odd to guess at.
    return uses > 1 ? [...sounds].map((sound) => ({ sound, word, uses })) : [];
  });
}

/** A slip may have added a letter. */
const ENGLISH_WORD = new RegExp(`[a-z]{${SHORTEST_RESPELT - 1},}`, 'g');

/** The English words that a slip may be read as, each with the number of rows that use it. */
export function englishVocabulary(rows: RankedRow[]): [word: string, uses: number][] {
  const counts = new Map<string, number>();
  for (const { textEn, hints } of rows) {
    const text = [textEn, hints.names, hints.words, hints.context].join(' ').toLowerCase();
    for (const word of new Set(text.match(ENGLISH_WORD)))
      counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts].filter(([, uses]) => uses > 1);
}
