import { api, type Services } from '../api';
import type { Sql } from '../db/sql';
import { documentIdOf } from '../law/ids';
import { readArticles, type Article } from '../library/articles';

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

const linksApi = api.injectEndpoints({
  endpoints: (build) => ({
    linkedTexts: build.query<LinkedTexts, string[]>({
      query:
        (ids) =>
        ({ pack }: Services) =>
          readLinkedTexts(pack, ids),
    }),
  }),
});

export const { useLinkedTextsQuery } = linksApi;
