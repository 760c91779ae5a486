// Reads an English word that the library lacks as one of search_english_word, a slip away.
import { IN_LIST } from '../../db/json';
import type { Sql } from '../../db/sql';
import { LATIN_WORD } from '../index/keys';

/** A shorter word is too often a slip away from another real one: singer, signer. */
export const SHORTEST_RESPELT = 7;
const LONGEST_RESPELT = 20;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const VOWELS = 'aeiouy';
const SOUND_ALIKE = [VOWELS, 'csz', 'ck', 'gj'];

/**
 * What a word may be a misspelling of, by ear. Any change of one letter would also take real words
 * for others: earrings for earnings.
 */
function meantBy(typed: string): string[] {
  const words: string[] = [];
  // People seldom miss the first letter.
  for (let at = 1; at <= typed.length; at++) {
    const [before, here, after] = [typed.slice(0, at), typed.charAt(at), typed.slice(at + 1)];
    for (const missed of LETTERS) words.push(before + missed + here + after);
    if (!here) break;
    if (VOWELS.includes(here) || before.endsWith(here)) words.push(before + after);
    for (const alike of SOUND_ALIKE.filter((letters) => letters.includes(here)).join(''))
      words.push(before + alike + after);
    words.push(before + after.charAt(0) + here + after.slice(1));
  }
  return words;
}

async function nearestWord(pack: Sql, typed: string): Promise<string | undefined> {
  const near = await pack.all<{ word: string }>(
    `SELECT word FROM search_english_word WHERE word ${IN_LIST} ORDER BY uses DESC`,
    [JSON.stringify(meantBy(typed))],
  );
  // One that is still being typed is no slip.
  return near.some(({ word }) => word.startsWith(typed)) ? undefined : near[0]?.word;
}

export async function readMisspelt(
  pack: Sql,
  query: string,
  isKnown: (word: string) => boolean,
): Promise<string[]> {
  const suspects = (query.match(LATIN_WORD) ?? []).filter(
    (word) => word.length >= SHORTEST_RESPELT && word.length <= LONGEST_RESPELT && !isKnown(word),
  );
  const meant = await Promise.all(suspects.map((word) => nearestWord(pack, word)));
  return meant.flatMap((word) => word ?? []);
}
