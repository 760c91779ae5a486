import { api, type Services } from '../api';
import { forgetQueries, readRecentQueries, rememberQuery, type RecentQuery } from './recentQueries';
import type {
  ArticlePreview,
  LookUpOutcome,
  Matching,
  ResultRow,
  SearchFilter,
  SearchOutcome,
} from './types';

export interface SearchRequest {
  query: string;
  filter: SearchFilter | 'auto';
}

/** Carries its query, since the last answer stays on screen while the next is found. */
export interface SearchAnswer {
  query: string;
  byNumber: LookUpOutcome;
  byWords: SearchOutcome;
  offers: ArticlePreview[];
}

const KEEP_ANSWER_SECONDS = 10;

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    search: build.query<SearchAnswer, SearchRequest>({
      query:
        ({ query, filter }) =>
        async ({ search }: Services): Promise<SearchAnswer> => {
          const [byNumber, byWords, offers] = await Promise.all([
            search.lookUp(query),
            search.search(query, filter),
            search.offers(query),
          ]);
          return { query, byNumber, byWords, offers };
        },
      keepUnusedDataFor: KEEP_ANSWER_SECONDS,
    }),
    resultRows: build.query<ResultRow[], { query: string; positions: number[] }>({
      query:
        ({ query, positions }) =>
        ({ search }: Services) =>
          search.rows(query, positions),
      keepUnusedDataFor: KEEP_ANSWER_SECONDS,
    }),
    matching: build.query<Matching, SearchRequest>({
      query:
        ({ query, filter }) =>
        ({ search }: Services) =>
          search.matching(query, filter),
    }),
    recentQueries: build.query<RecentQuery[], undefined>({
      query: () => readRecentQueries,
      providesTags: ['RecentQueries'],
    }),
    rememberQuery: build.mutation<null, string>({
      query: (query) => () => rememberQuery(query),
      invalidatesTags: ['RecentQueries'],
    }),
    forgetQueries: build.mutation<null, undefined>({
      query: () => forgetQueries,
      invalidatesTags: ['RecentQueries'],
    }),
  }),
});

export const {
  useSearchQuery,
  useResultRowsQuery,
  useMatchingQuery,
  useRecentQueriesQuery,
  useForgetQueriesMutation,
} = searchApi;
