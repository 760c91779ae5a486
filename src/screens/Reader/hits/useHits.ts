import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { HitPattern } from '../../../store/law/hits';
import type { Passage, ReadingLanguage } from '../../../store/law/types';
import type { Article } from '../../../store/library/articles';
import type { DocumentText } from '../../../store/library/documentText';
import { useMatchingQuery } from '../../../store/search/searchApi';
import { pointAt } from '../place/aim';
import { articleHits } from './hits';
import type { ReaderParams } from '../../shared/routes';
import type { PlaceKeeper } from '../place/placeKeeper';
import type { ReaderNavigation } from '../place/usePlace';

export interface Hits {
  pattern: HitPattern;
  matchingIds: ReadonlySet<string>;
  article: Article;
  /** A new object at every step, even one that lands on the same hit. */
  cursor: object;
  /** Undefined where only the article's heading, alias or title matches. */
  current: Passage | undefined;
  counter: { hit: number; hits: number; article: number; articles: number };
  /** Opens the Reader at this article, with the same search. */
  address: ReaderParams;
  step: (by: 1 | -1) => void;
}

/** Counts from the end, as `Array.at` does. */
const LAST = -1;

/** The search that the Reader was opened from, and which of its hits is the current one. */
export function useHits(
  text: DocumentText,
  language: ReadingLanguage,
  opened: ReaderParams,
  openElsewhere: (params: ReaderParams) => void,
): { hits: Hits | null; endSearch: () => void } {
  const { q, type = 'all' } = opened;
  const { data } = useMatchingQuery(q ? { query: q, filter: type } : skipToken);
  const [cursor, setCursor] = useState<{ id: string; index: number } | null>({
    id: opened.id,
    index: opened.hit === 'last' ? LAST : 0,
  });
  const matchingIds = useMemo(() => new Set(data?.ids), [data]);

  const hits = useMemo((): Hits | null => {
    const article = text.articles.find(({ id }) => id === cursor?.id);
    if (!data || !cursor || !article || !matchingIds.has(article.id)) return null;
    const { ids, pattern } = data;
    const found = articleHits(article, language, pattern);
    const last = Math.max(0, found.length - 1);
    const index = cursor.index === LAST ? last : Math.min(cursor.index, last);
    const rank = ids.indexOf(article.id);

    const step = (by: 1 | -1): void => {
      if (index + by >= 0 && index + by <= last)
        return setCursor({ id: article.id, index: index + by });
      const id = ids.at((rank + by) % ids.length) ?? article.id;
      if (text.articles.some((other) => other.id === id))
        setCursor({ id, index: by > 0 ? 0 : LAST });
      else openElsewhere({ id, q, type, hit: by > 0 ? undefined : 'last' });
    };
    const counter = { hit: index + 1, hits: last + 1, article: rank + 1, articles: ids.length };
    return {
      pattern,
      matchingIds,
      article,
      cursor,
      current: found[index],
      counter,
      step,
      address: { id: article.id, q, type },
    };
  }, [cursor, data, language, matchingIds, openElsewhere, q, text, type]);

  return { hits, endSearch: () => setCursor(null) };
}

/** Brings the current hit on screen at each step, and keeps its article in the address. */
export function useHitInView(hits: Hits | null, keeper: PlaceKeeper): void {
  const navigation = useNavigation<ReaderNavigation>();
  const show = useEffectEvent(() => {
    if (!hits) return;
    const { article, current } = hits;
    const point = current && pointAt(article, current.lang, current.start);
    keeper.goTo({ rowKey: article.id, point, y: 'in-view' });
    const { routes, index } = navigation.getState();
    if (routes[index]?.params.id !== article.id) navigation.replaceParams(hits.address);
  });
  useEffect(() => show(), [hits?.cursor]);
}
