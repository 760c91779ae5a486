import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import type { Passage } from '../law/types';

/** A reference as it stands in a text. `toId` is an article or a division. */
export interface Citation extends Passage {
  toId: string;
  paragraph: number | null;
  item: number | null;
}

export const LINK_GROUPS = [
  'interpretations',
  'cases',
  'knowledge',
  'referencedBy',
  'cites',
] as const;
export type LinkGroup = (typeof LINK_GROUPS)[number];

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
