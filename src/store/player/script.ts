import { correctionsIn, toPublished } from '../law/corrections';
import { documentIdOf } from '../law/ids';
import { utterancesOf, type Utterance } from '../law/spoken';
import type { ReadingLanguage } from '../law/types';
import type { Article } from '../library/articles';
import type { LawDocument } from '../library/documents';

/**
 * What is said of an article, in order. Chinese stands in where there is no English. Offsets count
 * in the published text, as those of a reading position do.
 */
export function scriptOf(
  article: Article,
  documents: ReadonlyMap<string, LawDocument>,
  language: ReadingLanguage,
): Utterance[] {
  const isRepealed = documents.get(documentIdOf(article.id))?.type === 'repealed';
  const english =
    language === 'zh'
      ? []
      : utterancesOf(article, 'en', isRepealed).map((one) => ({
          ...one,
          ...toPublished(one, correctionsIn('en', article)),
        }));
  if (language === 'en' && english.length) return english;
  return [...utterancesOf(article, 'zh', isRepealed), ...english].sort(
    (one, other) =>
      one.line - other.line || Number(one.lang === 'en') - Number(other.lang === 'en'),
  );
}
