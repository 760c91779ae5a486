import { api, type Services } from '../api';
import { forgetQueries, readRecentQueries, rememberQuery, type RecentQuery } from './recentQueries';
import type {
  Match,
  Matching,
  Patterns,
  ResultRow,
  SearchAnswer,
  SearchFilter,
  SearchView,
} from './types';

export interface SearchRequest {
  query: string;
  filter: SearchView;
}

const KEEP_ANSWER_SECONDS = 10;

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** It carries its request, since the last answer stays on screen while the next is found. */
    search: build.query<SearchAnswer & SearchRequest, SearchRequest>({
      query:
        (request) =>
        async ({ search }: Services) => ({
          ...request,
          ...(await search.search(request.query, request.filter)),
        }),
      keepUnusedDataFor: KEEP_ANSWER_SECONDS,
    }),
    resultRows: build.query<ResultRow[], { matches: Match[]; patterns: Patterns }>({
      query:
        ({ matches, patterns }) =>
        ({ search }: Services) =>
          search.rows(matches, patterns),
      keepUnusedDataFor: KEEP_ANSWER_SECONDS,
    }),
    matching: build.query<Matching, { query: string; filter: SearchFilter; id: string }>({
      query:
        ({ query, filter, id }) =>
        ({ search }: Services) =>
          search.matching(query, filter, id),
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
