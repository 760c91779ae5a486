import type { Services } from '../api';
import { CODE_ID } from '../law/ids';
import { readArticles, type Article } from '../library/articles';
import { FAVOURITES } from '../settings/settings';
import type { Day } from './calendar';
import { readBookCandidates, readFavouriteCandidates } from './candidates';
import { chooseArticles } from './choose';

/** One day's article. */
export interface Reading {
  day: Day;
  article: Article;
}

/** The articles of `count` days from one source, or none if that source is empty. */
export async function readFrom(
  services: Services,
  source: string,
  first: Day,
  count: number,
): Promise<Reading[]> {
  const candidates = await (source === FAVOURITES
    ? readFavouriteCandidates(services)
    : readBookCandidates(services.pack, source));
  const ids = chooseArticles(candidates, first, count);
  const articles = await readArticles(services.pack, ids);
  return ids.flatMap((id, at) => (articles[id] ? { day: first + at, article: articles[id] } : []));
}

/** The articles of the day. The Code stands in for an empty source. */
export async function readDaily(
  services: Services,
  source: string,
  first: Day,
  count: number,
): Promise<Reading[]> {
  const readings = await readFrom(services, source, first, count);
  return readings.length ? readings : readFrom(services, CODE_ID, first, count);
}
