import { selectAsJson } from '../db/json';
import type { Sql } from '../db/sql';
import { readCitations, readLinks, type Citation, type Link } from '../links/links';
import { readDocumentArticles, type Article } from './articles';

/** A Book, Part, chapter, section or group. */
export interface Division {
  id: string;
  parentId: string | null;
  kind: 'book' | 'part' | 'chapter' | 'section' | 'group';
  labelZh: string;
  labelEn: string | null;
}

/** All that the Library and the Reader show of one document, so that scrolling reads nothing. */
export interface DocumentText {
  articles: Article[];
  divisions: Record<string, Division>;
  /** Both by article id. */
  citations: Record<string, Citation[]>;
  links: Record<string, Link[]>;
}

const DIVISION_COLUMNS: Record<keyof Division, string> = {
  id: 'id',
  parentId: 'parent_id',
  kind: 'kind',
  labelZh: 'label_zh',
  labelEn: 'label_en',
};

function byArticle<Row extends { articleId: string }>(rows: Row[]): Record<string, Row[]> {
  const groups: Record<string, Row[]> = {};
  for (const row of rows) (groups[row.articleId] ??= []).push(row);
  return groups;
}

export async function readDocumentText(pack: Sql, documentId: string): Promise<DocumentText> {
  const [articles, divisions, citations, links] = await Promise.all([
    readDocumentArticles(pack, documentId),
    selectAsJson<Division>(pack, DIVISION_COLUMNS, 'toc_node WHERE document_id = ?', [documentId]),
    readCitations(pack, documentId),
    readLinks(pack, documentId),
  ]);
  return {
    articles,
    divisions: Object.fromEntries(divisions.map((division) => [division.id, division])),
    citations: byArticle(citations),
    links: byArticle(links),
  };
}

/** The divisions that hold an article, outermost first. */
export function divisionPath(text: DocumentText, divisionId: string | null): Division[] {
  const division = divisionId === null ? undefined : text.divisions[divisionId];
  return division ? [...divisionPath(text, division.parentId), division] : [];
}
