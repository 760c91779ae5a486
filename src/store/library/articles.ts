import { IN_LIST, selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import type { Correction } from '../law/corrections';
import type { ProvisionNotice } from '../law/types';

/** What an article is called, and where it stands. */
export interface ArticleNames {
  id: string;
  divisionId: string | null;
  number: number | null;
  numberLabel: string;
  labelEn: string | null;
  heading: string | null;
  headingEn: string | null;
  /** Whether the Chinese heading is the source's own, and not model-written. */
  hasOfficialHeading: 0 | 1;
}

/** An article, or a section of a text that has no articles. */
export interface Article extends ArticleNames {
  notice: ProvisionNotice | null;
  aliases: string | null;
  textZh: string;
  textEn: string | null;
  corrections: Correction[] | null;
}

export const NAME_COLUMNS: Record<keyof ArticleNames, string> = {
  id: 'id',
  divisionId: 'toc_node_id',
  number: 'number',
  numberLabel: 'number_label',
  labelEn: 'label_en',
  heading: 'heading',
  headingEn: 'heading_en',
  hasOfficialHeading: 'has_official_heading',
};

const ARTICLE_COLUMNS: Record<keyof Article, string> = {
  ...NAME_COLUMNS,
  notice: 'json(notice)',
  aliases: 'aliases',
  textZh: 'text_zh',
  textEn: 'text_en',
  corrections: 'json(corrections)',
};

export function readDocumentArticles(pack: Sql, documentId: string): Promise<Article[]> {
  const from = 'article WHERE document_id = ? ORDER BY position';
  return selectAsJson<Article>(pack, ARTICLE_COLUMNS, from, [documentId]);
}

/** The articles that the pack holds among `ids`, by id. */
export async function readArticles(pack: Sql, ids: string[]): Promise<Record<string, Article>> {
  const from = `article WHERE id ${IN_LIST}`;
  const articles = await selectAsJson<Article>(pack, ARTICLE_COLUMNS, from, [JSON.stringify(ids)]);
  return Object.fromEntries(articles.map((article) => [article.id, article]));
}
