import type { ArticleRow } from '../pack/types';

export interface Section {
  name: string;
  lines: string[];
}

/** Rows for text outside numbered articles: s0 for the opening, if there is one, then s1, s2… */
export function sectionRows(
  documentId: string,
  opening: string[],
  sections: Section[] = [],
): ArticleRow[] {
  const rows = [{ name: '', lines: opening }, ...sections].map(({ name, lines }, index) => ({
    id: `${documentId}:s${index}`,
    numberLabel: name,
    textZh: lines.join('\n'),
  }));
  return opening.length > 0 ? rows : rows.slice(1);
}
