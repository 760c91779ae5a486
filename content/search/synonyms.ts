import { z } from 'zod';
import { foldText, hasChinese } from '../../src/store/law/fold';
import { anyOf } from '../../src/store/search/ranked/lexicon';
import type { RankingData } from '../../src/store/search/ranked/model';
import { stemsOf } from '../../src/store/search/ranked/tokens';
import { readDataFile } from '../readDataFile';

const table = z.strictObject({
  ignored: z.string(),
  terms: z.record(z.string().regex(/^[^a-z/]+ \/ [a-z ]+$/), z.string()),
});

export function readSynonyms(): Pick<RankingData, 'ignored' | 'synonyms'> {
  const { ignored, terms } = readDataFile('search/synonyms.yaml', table);
  const synonyms = new Map<string, string[]>();
  for (const [term, others] of Object.entries(terms)) {
    const [chinese = '', english = ''] = term.split(' / ');
    // The English term leads to the Chinese one too, since most texts have no English.
    for (const word of [english, ...others.split(', ')]) {
      const key = hasChinese(word) ? word : stemsOf(word).join(' ');
      synonyms.set(key, [...(synonyms.get(key) ?? []), ...chinese.split('、'), english]);
    }
  }
  return { ignored: ignored.split(' '), synonyms: [...synonyms] };
}

/** Gives a question as the engine reads it: folded, and without its question words. */
export function subjectReader(): (question: string) => string {
  const ignored = anyOf(readSynonyms().ignored);
  return (question) => foldText(question).replace(ignored, ',');
}
