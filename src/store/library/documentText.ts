import type { Sql } from '../db/sql';
import { readCitations, type Citation } from '../links/links';
import { readDocumentArticles, type Article } from './articles';
import { readDivisions, type Divisions } from './outline';

/** The whole of a document's text, so that scrolling reads nothing. */
export interface DocumentText {
  articles: Article[];
  divisions: Divisions;
  /** By article id. */
  citations: Record<string, Citation[]>;
}

export async function readDocumentText(pack: Sql, documentId: string): Promise<DocumentText> {
  const [articles, divisions, allCitations] = await Promise.all([
    readDocumentArticles(pack, documentId),
    readDivisions(pack, documentId),
    readCitations(pack, documentId),
  ]);
  const citations: DocumentText['citations'] = {};
  for (const citation of allCitations) (citations[citation.articleId] ??= []).push(citation);
  return { articles, divisions, citations };
}
