import { CODE_ID } from '../src/store/law/ids';
import { readAuthority, withAuthority } from './editorial/authority';
import { readHeadings, withHeadings } from './editorial/headings';
import { readNames, withNames } from './editorial/names';
import { readNotices, withNotices } from './editorial/notices';
import type { ParsedDocument } from './pack/types';
import { parseSource } from './parseSource';
import { readCatalogue } from './sources/catalogue';
import { defaultOrigin, type Origin } from './sources/origin';
import { readSourceFiles, type Progress } from './sources/readSourceFiles';

export interface LibraryOptions {
  /** Whether to include our headings and aliases. */
  headings: boolean;
  origin?: Origin;
  onProgress?: Progress;
}

/** Every official document, verified and parsed, in Library order. */
export async function readLibrary(options: LibraryOptions): Promise<ParsedDocument[]> {
  const { headings, origin = defaultOrigin(), onProgress } = options;
  const sources = readCatalogue();
  const files = sources.flatMap(({ zh, en }) => (en ? [zh, en] : zh));
  const textOf = await readSourceFiles(files, origin, onProgress);

  const library = sources.map((source) => {
    const parsed = parseSource(source, textOf);
    return headings && source.id === CODE_ID ? withHeadings(parsed, readHeadings()) : parsed;
  });
  const named = withNames(library, readNames());
  const read = headings ? withAuthority(named, readAuthority(sources)) : named;
  return withNotices(read, readNotices());
}
