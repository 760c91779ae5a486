import { api, type Services } from '../api';
import { readSuccessions, type Succession } from './history';
import {
  readLinkCounts,
  readLinkPage,
  type LinkCounts,
  type LinkPage,
  type ListedLink,
} from './lists';

export const linksApi = api.injectEndpoints({
  endpoints: (build) => ({
    linkCounts: build.query<Record<string, LinkCounts>, string>({
      query:
        (documentId) =>
        // Frozen at the top, so that Immer does not walk every article's counts.
        async ({ pack }: Services) =>
          Object.freeze(await readLinkCounts(pack, documentId)),
    }),
    linkPage: build.query<ListedLink[], LinkPage>({
      query:
        (page) =>
        ({ pack }: Services) =>
          readLinkPage(pack, page),
    }),
    successions: build.query<Succession[], string>({
      query:
        (articleId) =>
        ({ pack }: Services) =>
          readSuccessions(pack, articleId),
    }),
  }),
});

export const { useLinkPageQuery, useSuccessionsQuery } = linksApi;
