import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { api, type Services } from '../api';
import { useAppDispatch, useAppSelector } from '../hooks';
import { readArticles, type Article } from './articles';
import { readDocumentText, type DocumentText } from './documentText';
import { readOutline, type Outline } from './outline';

const KEEP_TEXT_SECONDS = 600;

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    documentText: build.query<DocumentText, string>({
      query:
        (documentId) =>
        // Frozen at the top, so that Immer does not walk every article to freeze it.
        async ({ pack }: Services) =>
          Object.freeze(await readDocumentText(pack, documentId)),
      keepUnusedDataFor: KEEP_TEXT_SECONDS,
    }),
    outline: build.query<Outline, string>({
      query:
        (documentId) =>
        async ({ pack }: Services) =>
          Object.freeze(await readOutline(pack, documentId)),
    }),
    articles: build.query<Record<string, Article>, string[]>({
      query:
        (ids) =>
        ({ pack }: Services) =>
          readArticles(pack, ids),
    }),
  }),
});

export const { useDocumentTextQuery, useOutlineQuery, useArticlesQuery } = libraryApi;

/** The outlines of several documents, by id. One that is still being read is undefined. */
export function useOutlines(ids: string[]): Record<string, Outline | undefined> {
  const dispatch = useAppDispatch();
  const { initiate, select } = libraryApi.endpoints.outline;
  useEffect(() => {
    const subscriptions = ids.map((id) => dispatch(initiate(id)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, ids, initiate]);
  return useAppSelector(
    (state) => Object.fromEntries(ids.map((id) => [id, select(id)(state).data])),
    shallowEqual,
  );
}
