import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import type { Passage } from '../law/types';

/** A reference as it stands in a text. `toId` is an article or a division. */
export interface Citation extends Passage {
  toId: string;
  paragraph: number | null;
  item: number | null;
}

/** The lists that an article may have, the most wanted first. */
export const LINK_GROUPS = [
  'successors',
  'interpretations',
  'cases',
  'laws',
  'minutes',
  'knowledge',
  'predecessors',
  'referencedBy',
  'cites',
] as const;
export type LinkGroup = (typeof LINK_GROUPS)[number];

/** These two pair old law with new, and are read by `readSuccessions`. */
export function isSuccession(group: LinkGroup): boolean {
  return group === 'successors' || group === 'predecessors';
}

export function readCitations(pack: Sql, documentId: string): Promise<Citation[]> {
  return selectAsJson<Citation>(
    pack,
    {
      articleId: 'article_id',
      lang: 'lang',
      start: 'span_start',
      end: 'span_end',
      toId: 'to_id',
      paragraph: 'paragraph',
      item: 'item',
    },
    'article JOIN citation ON article_id = article.id WHERE document_id = ?',
    [documentId],
  );
}
