import { nameKey } from '../../../src/store/law/citation/names';
import type { Document, Library } from '../library';

/** What a name stands for in one document. */
export interface Named {
  /** Undefined where the document defines the name as that of a text that we do not hold. */
  document?: Document;
  /** What the definition says about the edition. */
  edition: string;
}

/** The names that one document may use, each under its `nameKey`. */
export type Names = Map<string, Named>;

const DEFINITION =
  /《((?:[^《》]|《[^《》]*》)+)》((?:[（(][^（）()]*[）)])?)[（(]([^（）()]*)以下简?称[为：]?[《“]?((?:[^《》“”（）()]|[（(].[）)])+)[》”]?[）)]/g;

export function lookUpName(names: Names, name: string): Named | undefined {
  return names.get(nameKey(name));
}

/** The full and short titles of the laws that we hold, then the document's own 以下简称. */
export function namesIn(citing: Document, library: Library): Names {
  const names: Names = new Map();
  for (const document of library.values()) {
    if (document.type === 'case' || document.type === 'knowledge') continue;
    for (const name of [document.title, document.shortTitle]) {
      names.set(nameKey(name), { document, edition: '' });
    }
  }
  const text = citing.rows.map((row) => row.textZh).join('\n');
  for (const [, title = '', note = '', innerNote = '', alias = ''] of text.matchAll(DEFINITION)) {
    names.set(nameKey(alias), {
      document: lookUpName(names, title)?.document,
      edition: note + innerNote,
    });
  }
  return names;
}
