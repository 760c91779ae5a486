// Reads pinyin, and words typed with a wrong character, as the words of search_word.
import { IN_LIST } from '../../db/json';
import type { Sql } from '../../db/sql';
import { gramsOf, HAN_RUN } from '../index/keys';
import { readMisspelt } from './englishSpelling';
import type { Lexicon } from './lexicon';

interface Word {
  sound: string;
  word: string;
  /** How many rows have it. */
  uses: number;
}

/** Whether the library or its hints have a pair of characters, or an English word. */
export type IsKnown = (unit: string) => boolean;

const LONGEST_WORD = 8;
const LONGEST_PINYIN = 48;
/** A word must be this common to be taken for one that does not even sound like it. */
const WELL_KNOWN = 3;

function readBySound(pack: Sql, sounds: string[]): Promise<Word[]> {
  return pack.all<Word>(
    `SELECT sound, word, uses FROM search_word
     WHERE sound ${IN_LIST} ORDER BY uses DESC`,
    [JSON.stringify(sounds)],
  );
}

function substringsOf(text: string, longest: number): string[] {
  return Array.from({ length: longest - 1 }, (_, at) => gramsOf(text, at + 2)).flat();
}

/** The fewest of some pieces that make up a text, if any do. */
function cutInto(text: string, pieces: ReadonlySet<string>): string[] | undefined {
  const cuts: (string[] | undefined)[] = [[]];
  for (let end = 1; end <= text.length; end++) {
    for (let start = 0; start < end; start++) {
      const [before, piece] = [cuts[start], text.slice(start, end)];
      if (before && pieces.has(piece) && before.length + 1 < (cuts[end]?.length ?? Infinity)) {
        cuts[end] = [...before, piece];
      }
    }
  }
  return cuts[text.length];
}

const PINYIN_RUN = /[a-zü]+(?:[ '][a-zü]+)*/g;
const lettersOf = (run: string): string => run.replace(/[ ']/g, '').replace(/ü/g, 'v');

async function readPinyin(pack: Sql, query: string, isKnown: IsKnown): Promise<string[]> {
  const runs = (query.match(PINYIN_RUN) ?? [])
    .filter((run) => run.length <= LONGEST_PINYIN && !run.split(/[ ']/).every(isKnown))
    .map(lettersOf);
  if (runs.length === 0) return [];
  const words = await readBySound(
    pack,
    runs.flatMap((run) => substringsOf(run, run.length)),
  );
  const sounds = new Set(words.map(({ sound }) => sound));
  return runs
    .flatMap((run) => cutInto(run, sounds) ?? [])
    .flatMap((piece) => words.find(({ sound }) => sound === piece)?.word ?? []);
}

/** Whether a query ends in syllables of pinyin, the last perhaps unfinished. */
export function endsInPinyin(query: string, { sounds }: Lexicon): boolean {
  const letters = lettersOf(/[a-zü' ]*$/.exec(query.slice(-LONGEST_PINYIN))?.[0] ?? '');
  const syllables = new Set(Object.keys(sounds));
  for (let cut = letters.length - 1; cut >= Math.max(0, letters.length - 6); cut--) {
    const opening = letters.slice(cut);
    const isBegun = [...syllables].some((syllable) => syllable.startsWith(opening));
    if (isBegun && cutInto(letters.slice(0, cut), syllables)) return true;
  }
  return false;
}

const differences = (some: string, other: string): number =>
  some.length === other.length
    ? [...some].filter((char, at) => char !== other[at]).length
    : Infinity;

async function withOneOtherCharacter(pack: Sql, typed: string): Promise<string | undefined> {
  const words = await pack.all<Word>(
    `SELECT word FROM search_word WHERE uses >= ? AND (word GLOB ? OR word GLOB ?) ORDER BY uses DESC`,
    [WELL_KNOWN, typed.charAt(0) + '?'.repeat(typed.length - 1), `?${typed.slice(1)}`],
  );
  return words.find(({ word }) => differences(word, typed) === 1)?.word;
}

async function readMistyped(
  pack: Sql,
  query: string,
  lexicon: Lexicon,
  isKnown: IsKnown,
): Promise<string[]> {
  const runs = query.match(HAN_RUN) ?? [];
  // 诉讼 时效 is one word with a stray space.
  const joined = runs
    .slice(1)
    .flatMap((run, at) => (query.includes(`${runs[at]} ${run}`) ? runs[at] + run : []));
  const sounds = new Map(
    [...new Set(runs.join(''))].map((char) => [char, lexicon.soundOf(char) ?? char]),
  );
  const soundOf = (text: string): string => [...text].map((char) => sounds.get(char)).join('');
  const parts = runs.flatMap((run) => substringsOf(run, LONGEST_WORD));
  const words = await readBySound(pack, [...parts, ...joined].map(soundOf));
  const spellings = new Set(words.map(({ word }) => word));

  const readings = joined.filter((word) => spellings.has(word));
  for (const run of runs.filter((one) => !cutInto(one, spellings))) {
    const isOdd = (text: string): boolean => !gramsOf(text, 2).every(isKnown);
    // Most pairs of characters in a sentence sound like some word, so there it takes more to tell.
    const suspects = substringsOf(run, LONGEST_WORD)
      .reverse()
      .filter((part) =>
        part === run
          ? part.length > 2 || isOdd(part)
          : part.length > 3 || (part.length > 2 && isOdd(part)),
      );
    const [homophone] = suspects
      .filter((part) => !spellings.has(part))
      .flatMap((part) => {
        const [sound, most] = [soundOf(part), part === run ? part.length : 1];
        return words.filter((one) => one.sound === sound && differences(one.word, part) <= most);
      });
    const mayHaveSlip =
      runs.length <= 2 && run.length > 2 && run.length <= LONGEST_WORD && isOdd(run);
    const meant = homophone?.word ?? (mayHaveSlip && (await withOneOtherCharacter(pack, run)));
    if (meant) readings.push(meant);
  }
  return readings;
}

/** A paragraph is pasted, not typed, and has words enough to spare a wrong one. */
const LONGEST_TYPED = 60;

/** The words that a folded query may mean, and does not spell. */
export async function respell(
  pack: Sql,
  query: string,
  lexicon: Lexicon,
  isKnown: IsKnown,
): Promise<string[]> {
  if (query.length > LONGEST_TYPED) return [];
  const readings = await Promise.all([
    readPinyin(pack, query, isKnown),
    readMisspelt(pack, query, isKnown),
    readMistyped(pack, query.replace(lexicon.ignored, ','), lexicon, isKnown),
  ]);
  return [...new Set(readings.flat())];
}
