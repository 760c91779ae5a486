import { DOCUMENT_TYPES, type DocumentType } from '../../store/law/types';
import type { Article } from '../../store/library/articles';
import type { LawDocument } from '../../store/library/documents';
import { divisionPath, type Division, type DocumentText } from '../../store/library/documentText';

export interface Range {
  first: number;
  last: number;
}

/** A visible row of the tree. `isOpen` is absent on a row that opens the Reader. */
export type TreeRow = { id: string; depth: number; isOpen?: boolean } & (
  | { kind: 'shelf'; type: DocumentType; total: number }
  | { kind: 'document'; source: LawDocument }
  | { kind: 'division'; division: Division; range: Range | null }
  | { kind: 'article'; article: Article }
);

type Texts = Record<string, DocumentText | undefined>;

function documentRows(text: DocumentText, depth: number, open: ReadonlySet<string>): TreeRow[] {
  const rows: TreeRow[] = [];
  const branches = new Map<string, TreeRow & { kind: 'division' }>();
  for (const article of text.articles) {
    const path = divisionPath(text, article.divisionId);
    const isVisible = path.every((division, level) => {
      const { id } = division;
      let branch = branches.get(id);
      if (!branch) {
        branch = {
          kind: 'division',
          id,
          depth: depth + level,
          isOpen: open.has(id),
          division,
          range: null,
        };
        branches.set(id, branch);
        rows.push(branch);
      }
      const { number } = article;
      if (number !== null) branch.range = { first: branch.range?.first ?? number, last: number };
      return branch.isOpen;
    });
    if (isVisible)
      rows.push({ kind: 'article', id: article.id, depth: depth + path.length, article });
  }
  return rows;
}

/** The Code stands alone at the top; every other type of document is on a shelf. */
export function treeRows(
  documents: LawDocument[],
  texts: Texts,
  open: ReadonlySet<string>,
): TreeRow[] {
  const withContents = (source: LawDocument, depth: number): TreeRow[] => {
    const { id } = source;
    const isOpen = source.lastNumber === null ? undefined : open.has(id);
    const text = isOpen ? texts[id] : undefined;
    return [
      { kind: 'document', id, depth, isOpen, source },
      ...(text ? documentRows(text, depth + 1, open) : []),
    ];
  };
  return DOCUMENT_TYPES.flatMap((type) => {
    const shelved = documents.filter((source) => source.type === type);
    if (type === 'code') return shelved.flatMap((source) => withContents(source, 0));
    const isOpen = open.has(type);
    const shelf: TreeRow = {
      kind: 'shelf',
      id: type,
      depth: 0,
      isOpen,
      type,
      total: shelved.length,
    };
    return isOpen ? [shelf, ...shelved.flatMap((source) => withContents(source, 1))] : [shelf];
  });
}

/** The branches to open so that an article shows, and the row that then stands for it. */
export function pathTo(
  articleId: string,
  source: LawDocument,
  text: DocumentText,
): { branches: string[]; rowId: string } {
  const article = text.articles.find(({ id }) => id === articleId);
  const divisions = divisionPath(text, article?.divisionId ?? null).map(({ id }) => id);
  return {
    branches: [source.type, source.id, ...divisions],
    rowId: source.lastNumber === null ? source.id : articleId,
  };
}
