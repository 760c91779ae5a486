import { api, type Services } from '../api';
import { useAppSelector } from '../hooks';
import type { Article } from '../library/articles';
import { FAVOURITES } from '../settings/settings';
import type { Day } from './calendar';
import { selectToday } from './dailySlice';
import { readDaily } from './readings';

const { useDailyArticleQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    dailyArticle: build.query<Article | null, { source: string; day: Day }>({
      query:
        ({ source, day }) =>
        async (services: Services) =>
          (await readDaily(services, source, day, 1))[0]?.article,
      providesTags: (_, __, { source }) => (source === FAVOURITES ? ['Records'] : []),
    }),
  }),
});

/** Undefined while it is being read, and null if it cannot be. */
export function useDailyArticle(isWanted = true): Article | null | undefined {
  const day = useAppSelector(selectToday);
  const source = useAppSelector(({ settings }) => settings.dailySource);
  const { currentData, isError } = useDailyArticleQuery({ source, day }, { skip: !isWanted });
  return isError ? null : currentData;
}
