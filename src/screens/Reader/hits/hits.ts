import { findHits, type HitPattern } from '../../../store/law/hits';
import { textIn } from '../../../store/law/quotation';
import type { Language, Passage, ReadingLanguage } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import { pointAt } from '../place/aim';

/** The languages to show of an article: those chosen, and `needed` too. Chinese comes first. */
export function shownLanguages(
  article: Pick<Article, 'textEn'>,
  chosen: ReadingLanguage,
  needed?: Language,
): Language[] {
  if (article.textEn === null) return ['zh'];
  return chosen === 'both' || (needed && needed !== chosen) ? ['zh', 'en'] : [chosen];
}

/** An article's hits in reading order: in the languages chosen, or else in the other one. */
export function articleHits(
  article: Article,
  chosen: ReadingLanguage,
  pattern: HitPattern,
): Passage[] {
  const hitsIn = (languages: Language[]): Passage[] =>
    languages.flatMap((lang) =>
      findHits(textIn(lang, article), pattern).map((hit) => ({
        ...hit,
        lang,
        articleId: article.id,
      })),
    );
  const shown = hitsIn(shownLanguages(article, chosen));
  const hits = shown.length ? shown : hitsIn(shownLanguages(article, 'both'));
  return hits
    .map((hit, order) => ({ hit, order, line: pointAt(article, hit.lang, hit.start)?.index ?? 0 }))
    .sort((a, b) => a.line - b.line || a.order - b.order)
    .map(({ hit }) => hit);
}
