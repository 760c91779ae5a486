import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import { readArticles, type Article } from '../library/articles';
import type { LinkGroup } from './links';

export const LINK_PAGE_SIZE = 12;

/** The length of each of an article's lists. An empty one is left out, but for a dropped rule's successors. */
export type LinkCounts = Partial<Record<LinkGroup, number>>;

export interface LinkPage {
  articleId: string;
  group: LinkGroup;
  /** From 0. */
  page: number;
}

/** A row of a list. */
export interface ListedLink {
  otherId: string;
  origin: 'text' | 'editorial';
  earlierLaw: 0 | 1;
  /** 1 for a rule on whether the article reaches facts from before the Code. */
  transitional: 0 | 1;
  /** Where the reference stands in the other article's Chinese text, if it stands there. */
  start: number | null;
  end: number | null;
  /** The other article, or the section that stands for a whole case or knowledge point. */
  shown: Article;
}

/** The counts of a document's articles, by article id. One with nothing linked is left out. */
export async function readLinkCounts(
  pack: Sql,
  documentId: string,
): Promise<Record<string, LinkCounts>> {
  const [row] = await pack.all<{ json: string }>(
    'SELECT json_group_object(article_id, json(counts)) AS json FROM link_count WHERE document_id = ?',
    [documentId],
  );
  return JSON.parse(row?.json ?? '{}') as Record<string, LinkCounts>;
}

export async function readLinkPage(
  pack: Sql,
  { articleId, group, page }: LinkPage,
): Promise<ListedLink[]> {
  const isOutward = group === 'cites';
  const [from, to] = isOutward ? ['article_id', 'other_id'] : ['other_id', 'article_id'];
  const rows = await selectAsJson<Omit<ListedLink, 'shown'> & { shownId: string }>(
    pack,
    {
      otherId: 'other_id',
      shownId: 'shown_id',
      origin: 'origin',
      earlierLaw: 'earlier_law',
      transitional: 'transitional',
      start: isOutward ? 'NULL' : 'span_start',
      end: isOutward ? 'NULL' : 'span_end',
    },
    `link_list JOIN link ON from_id = ${from} AND to_id = ${to}
     WHERE article_id = ? AND list = ? AND place >= ? ORDER BY place LIMIT ${LINK_PAGE_SIZE}`,
    [articleId, group, page * LINK_PAGE_SIZE],
  );
  const articles = await readArticles(
    pack,
    rows.map(({ shownId }) => shownId),
  );
  return rows.flatMap(({ shownId, ...link }) => {
    const shown = articles[shownId];
    return shown ? { ...link, shown } : [];
  });
}
