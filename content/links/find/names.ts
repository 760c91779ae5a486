import type { Document, Library } from '../library';

/** What a name stands for in one document. */
export interface Named {
  /** Undefined where the document defines the name as that of a text that we do not hold. */
  document?: Document;
  /** What the definition says about the edition. */
  edition: string;
}

/** The names that one document may use, each as it would be written. */
export type Names = Map<string, Named>;

const DEFINITION =
  /《((?:[^《》]|《[^《》]*》)+)》((?:[（(][^（）()]*[）)])?)[（(]([^（）()]*)以下简?称[为：]?[《“]?((?:[^《》“”（）()]|[（(].[）)])+)[》”]?[）)]/g;

/** Inner title marks and brackets vary from one writer to the next. */
function spelling(name: string): string {
  return name.normalize('NFKC').replace(/[《》〈〉<>\s]/g, '');
}

export function lookUpName(names: Names, name: string): Named | undefined {
  return [...names].find(([known]) => spelling(known) === spelling(name))?.[1];
}

/** The full and short titles of the laws that we hold, then the document's own 以下简称. */
export function namesIn(citing: Document, library: Library): Names {
  const names: Names = new Map();
  for (const document of library.values()) {
    if (document.type === 'case' || document.type === 'knowledge') continue;
    for (const name of [document.title, document.shortTitle]) {
      names.set(name, { document, edition: '' });
    }
  }
  const text = citing.rows.map((row) => row.textZh).join('\n');
  for (const [, title = '', note = '', innerNote = '', alias = ''] of text.matchAll(DEFINITION)) {
    names.set(alias, { document: lookUpName(names, title)?.document, edition: note + innerNote });
  }
  return names;
}
