import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import { documentIdOf } from '../law/ids';
import type { DocumentType, Passage } from '../law/types';

/** A reference as it stands in a text. `toId` is an article or a division. */
export interface Citation extends Passage {
  toId: string;
  paragraph: number | null;
  item: number | null;
}

/** A link between two articles, as seen from `articleId`. */
export interface Link {
  articleId: string;
  otherId: string;
  otherType: DocumentType;
  direction: 'in' | 'out';
  origin: 'text' | 'editorial';
  earlierLaw: 0 | 1;
  /** Where the reference stands in the citing article's Chinese text, if it stands anywhere. */
  start: number | null;
  end: number | null;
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

/** Every link into or out of a document's articles, in the Library's order of the other end. */
export async function readLinks(pack: Sql, documentId: string): Promise<Link[]> {
  const read = (direction: Link['direction'], near: string, far: string): Promise<Link[]> =>
    selectAsJson<Link>(
      pack,
      {
        articleId: 'own.id',
        otherId: 'other.id',
        otherType: 'document.type',
        direction: `'${direction}'`,
        origin: 'origin',
        earlierLaw: 'earlier_law',
        start: 'span_start',
        end: 'span_end',
      },
      `article own
       JOIN link ON link.${near} = own.id
       JOIN article other ON other.id = link.${far}
       JOIN document ON document.id = other.document_id
       WHERE own.document_id = ? ORDER BY other.position`,
      [documentId],
    );
  return (
    await Promise.all([read('in', 'to_id', 'from_id'), read('out', 'from_id', 'to_id')])
  ).flat();
}

/** A case or knowledge point may name an article in several sections, and is listed once. */
function oncePerDocument(links: Link[]): Link[] {
  const documentIds = links.map((link) => documentIdOf(link.otherId));
  return links.filter((link, index) => documentIds.indexOf(documentIdOf(link.otherId)) === index);
}

/** Sorts one article's links into the lists that the Reader counts and shows. */
export function groupLinks(links: Link[]): Record<LinkGroup, Link[]> {
  const incoming = links.filter((link) => link.direction === 'in');
  const from = (type: DocumentType): Link[] =>
    incoming.filter(
      (link) =>
        link.otherType === type && documentIdOf(link.otherId) !== documentIdOf(link.articleId),
    );
  return {
    interpretations: from('interpretation'),
    cases: oncePerDocument(from('case')),
    knowledge: oncePerDocument(from('knowledge')),
    referencedBy: incoming.filter((link) => link.origin === 'text'),
    cites: links.filter((link) => link.direction === 'out'),
  };
}
