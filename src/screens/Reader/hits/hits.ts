import { findHits, type HitPattern } from '../../../store/law/hits';
import { textIn } from '../../../store/law/quotation';
import type { Language, Passage, ReadingLanguage } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import type { LawDocument } from '../../../store/library/documents';
import type { DocumentText } from '../../../store/library/documentText';
import type { Aim, HitCursor } from '../../../store/reader/readerSlice';
import type { Matching } from '../../../store/search/types';
import type { ReaderParams } from '../../shared/routes';
import { pointAt } from '../place/aim';
import { articleOf, FRONT_KEY } from '../rows/rows';
import { useReader, useVisit } from '../visit';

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

/** The search that the Reader was opened from. */
export interface Search extends Matching {
  query: string;
  matchingIds: ReadonlySet<string>;
  /** The hit to start on. */
  first: HitCursor;
}

const LAST = -1;

/** Starts at the first match from this article on, or else the document's last. Null if it has none. */
export function searchFrom(
  matching: Matching,
  { q: query = '', hit }: ReaderParams,
  { articles }: DocumentText,
  from: Article,
): Search | null {
  const matchingIds = new Set(matching.ids);
  const matches = ({ id }: Article): boolean => matchingIds.has(id);
  const article =
    articles.slice(articles.indexOf(from)).find(matches) ?? articles.filter(matches).at(-1);
  if (!article) return null;
  const first = { articleId: article.id, index: hit === 'last' ? LAST : 0 };
  return { ...matching, query, matchingIds, first };
}

/** A cursor's index among an article's hits, which are fewer after some changes of language. */
export function hitAt(index: number, found: Passage[]): number {
  const last = Math.max(0, found.length - 1);
  return index === LAST ? last : Math.min(index, last);
}

export function hitAfter(
  text: DocumentText,
  { ids, pattern }: Search,
  { articleId, index }: HitCursor,
  by: 1 | -1,
  language: ReadingLanguage,
): HitCursor {
  const article = articleOf(text, articleId);
  const found = article ? articleHits(article, language, pattern) : [];
  const next = hitAt(index, found) + by;
  if (found[next]) return { articleId, index: next };
  const neighbour = ids.at((ids.indexOf(articleId) + by) % ids.length) ?? articleId;
  return { articleId: neighbour, index: by > 0 ? 0 : LAST };
}

/** Where a hit shows: in its text, else in the title if that is what matched, else its heading. */
export function aimAtHit(
  { source, text }: { source: LawDocument; text: DocumentText },
  pattern: HitPattern,
  { articleId, index }: HitCursor,
  language: ReadingLanguage,
): Aim {
  const article = articleOf(text, articleId);
  const found = article ? articleHits(article, language, pattern) : [];
  const hit = found[hitAt(index, found)];
  const point = article && hit && pointAt(article, hit.lang, hit.start);
  const titles = [source.titleZh, source.titleEn ?? '', source.shortTitle].join('\n');
  const isTitle = !hit && article === text.articles[0] && findHits(titles, pattern).length > 0;
  return { rowKey: isTitle ? FRONT_KEY : articleId, point, y: 'in-view' };
}

/** A row's part in the search: its pattern if it matches, and the index of the current hit if its own. */
export function useRowSearch(articleId: string): { pattern?: HitPattern; index?: number } {
  const { search } = useReader().opening;
  return useVisit(({ hit = search?.first }) =>
    hit && search?.matchingIds.has(articleId)
      ? { pattern: search.pattern, index: hit.articleId === articleId ? hit.index : undefined }
      : {},
  );
}
