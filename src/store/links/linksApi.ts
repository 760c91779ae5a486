import { api, type Services } from '../api';
import type { Sql } from '../db/sql';
import { documentIdOf } from '../law/ids';
import { readArticles, type Article } from '../library/articles';
import {
  readLinkCounts,
  readLinkPage,
  type LinkCounts,
  type LinkPage,
  type ListedLink,
} from './lists';

export interface LinkedTexts {
  /** By article id. */
  articles: Record<string, Article>;
  /** By document id: a case's key points (裁判要点), or a knowledge point's rule. */
  gists: Record<string, Article | undefined>;
}

async function readLinkedTexts(pack: Sql, ids: string[]): Promise<LinkedTexts> {
  const gists = await pack.all<{ id: string }>(
    `SELECT article.id FROM document JOIN article ON article.document_id = document.id
     WHERE document.id IN (SELECT value FROM json_each(?))
       AND (type = 'case' AND number_label LIKE '%要点'
         OR type = 'knowledge' AND article.id = document.id || ':s1')`,
    [JSON.stringify(ids.map(documentIdOf))],
  );
  const articles = await readArticles(pack, [...ids, ...gists.map(({ id }) => id)]);
  return {
    articles,
    gists: Object.fromEntries(gists.map(({ id }) => [documentIdOf(id), articles[id]])),
  };
}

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
    linkedTexts: build.query<LinkedTexts, string[]>({
      query:
        (ids) =>
        ({ pack }: Services) =>
          readLinkedTexts(pack, ids),
    }),
  }),
});

export const { useLinkCountsQuery, useLinkPageQuery, useLinkedTextsQuery } = linksApi;
