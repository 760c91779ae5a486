import type { Sql } from '../db/sql';
import { documentIdOf } from '../law/ids';
import { readArticles, type ArticleNames } from '../library/articles';
import { readDocumentText } from '../library/documentText';
import { divisionPath, type Divisions } from '../library/outline';

/** An article in the queue, and the smaller and larger stretch that it belongs to. */
export interface Track extends Pick<ArticleNames, 'id' | 'number' | 'numberLabel' | 'labelEn'> {
  /** A division's id, or the document's where it has none, or `LIST`. */
  chapter: string;
  book: string;
}

/** Favourites, or one tag, count as one chapter. */
export const LIST = ':list';

export const REPEATS = ['off', 'article', 'chapter'] as const;
export type Repeat = (typeof REPEATS)[number];

function trackOf(article: ArticleNames, chapter: string, book: string): Track {
  const { id, number, numberLabel, labelEn } = article;
  return { id, number, numberLabel, labelEn, chapter, book };
}

export function documentQueue(text: { articles: ArticleNames[]; divisions: Divisions }): Track[] {
  return text.articles.map((article) => {
    const path = divisionPath(text.divisions, article.divisionId);
    const whole = documentIdOf(article.id);
    const chapter = path.find(({ kind }) => kind === 'chapter') ?? path[0];
    const book = path.find(({ kind }) => kind === 'book');
    return trackOf(article, chapter?.id ?? whole, book?.id ?? whole);
  });
}

/** Those of the articles that the pack holds, in this order. */
export async function readListQueue(pack: Sql, ids: string[]): Promise<Track[]> {
  const articles = await readArticles(pack, ids);
  return ids.flatMap((id) => (articles[id] ? trackOf(articles[id], LIST, LIST) : []));
}

/** The same document or list, as another pack has it. */
export async function rereadQueue(pack: Sql, queue: readonly Track[]): Promise<Track[]> {
  const ids = queue.map(({ id }) => id);
  if (queue[0]?.chapter === LIST) return readListQueue(pack, ids);
  return documentQueue(await readDocumentText(pack, documentIdOf(ids[0] ?? '')));
}

export const endsChapter = (queue: readonly Track[], index: number): boolean =>
  queue[index + 1]?.chapter !== queue[index]?.chapter;

/** What follows an article that has been read to its end. It may be past the end of the queue. */
export function indexAfter(queue: readonly Track[], index: number, repeat: Repeat): number {
  if (repeat === 'article') return index;
  if (repeat === 'off' || !endsChapter(queue, index)) return index + 1;
  return queue.findIndex(({ chapter }) => chapter === queue[index]?.chapter);
}
