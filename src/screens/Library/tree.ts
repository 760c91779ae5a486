import { DOCUMENT_TYPES, type DocumentType } from '../../store/law/types';
import type { Catalogue, LawDocument, Subject } from '../../store/library/documents';
import {
  divisionPath,
  outlineRows,
  type Outline,
  type OutlineRow,
} from '../../store/library/outline';

/** A visible row of the tree. `isOpen` is absent on a row that opens the Reader. */
export type TreeRow =
  | (OutlineRow & { isRepealed: boolean })
  | ({ id: string; depth: number; isOpen?: boolean } & (
      | { kind: 'shelf'; type: DocumentType; total: number }
      | { kind: 'subject'; subject: Subject }
      | { kind: 'document'; source: LawDocument }
    ));

/** A longer shelf than this is grouped by subject. */
const LONGEST_PLAIN_SHELF = 12;

/** The Code stands alone at the top; every other type of document is on a shelf. */
export function treeRows(
  { documents, subjects }: Catalogue,
  outlines: Record<string, Outline | undefined>,
  open: ReadonlySet<string>,
): TreeRow[] {
  const withContents = (source: LawDocument, depth: number): TreeRow[] => {
    const { id } = source;
    const isOpen = source.lastNumber === null ? undefined : open.has(id);
    const outline = isOpen ? outlines[id] : undefined;
    const contents = outline ? outlineRows(outline, open, depth + 1) : [];
    return [
      { kind: 'document', id, depth, isOpen, source },
      ...contents.map((row) => ({ ...row, isRepealed: source.type === 'repealed' })),
    ];
  };
  const bySubject = (type: DocumentType, shelved: LawDocument[]): TreeRow[] =>
    subjects.flatMap((subject) => {
      const rows = shelved
        .filter((source) => source.subject === subject.id)
        .flatMap((source) => withContents(source, 1));
      return rows.length
        ? [{ kind: 'subject', id: `${type}/${subject.id}`, depth: 1, subject }, ...rows]
        : [];
    });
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
    if (!isOpen) return [shelf];
    if (shelved.length > LONGEST_PLAIN_SHELF) return [shelf, ...bySubject(type, shelved)];
    return [shelf, ...shelved.flatMap((source) => withContents(source, 1))];
  });
}

/** The branches to open so that an article shows, and the row that then stands for it. */
export function pathTo(
  articleId: string,
  source: LawDocument,
  outline: Outline,
): { branches: string[]; rowId: string } {
  const article = outline.articles.find(({ id }) => id === articleId);
  const divisions = divisionPath(outline.divisions, article?.divisionId ?? null).map(
    ({ id }) => id,
  );
  return {
    branches: [source.type, source.id, ...divisions],
    rowId: source.lastNumber === null ? source.id : articleId,
  };
}
