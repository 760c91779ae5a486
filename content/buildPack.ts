import { DatabaseSync } from 'node:sqlite';
import { PACK_FORMAT } from '../src/store/pack/format';
import { readNames } from './editorial/names';
import { writeLinks } from './links/writeLinks';
import { createTables } from './pack/createTables';
import { insert, insertDocument } from './pack/insertDocument';
import type { ParsedDocument } from './pack/types';
import { readLibrary, type LibraryOptions } from './readLibrary';
import { writeSearchIndex } from './search/writeSearchIndex';
import { writeAtomically } from './writeAtomically';

const META = { format: String(PACK_FORMAT), content_version: '2', law_as_of: '2026-05-16' };

export interface BuildOptions extends LibraryOptions {
  output: string;
}

function writeTexts(db: DatabaseSync, library: ParsedDocument[]): void {
  createTables(db);
  const insertMeta = db.prepare('INSERT INTO meta (key, value) VALUES (?, ?)');
  for (const [key, value] of Object.entries(META)) insertMeta.run(key, value);
  for (const [id, { zh, en }] of Object.entries(readNames().subjects)) {
    insert(db, 'subject', { id, label_zh: zh, label_en: en });
  }
  for (const parsed of library) insertDocument(db, parsed);
}

/** Writes the pack. If anything fails, whatever was at `output` stays as it was. */
export async function buildPack({ output, ...options }: BuildOptions): Promise<void> {
  const library = await readLibrary(options);

  writeAtomically(output, (file) => {
    const db = new DatabaseSync(file);
    try {
      // A failed build is thrown away, so it need not survive a crash.
      db.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
      writeTexts(db, library);
      writeLinks(db, options.onProgress);
      writeSearchIndex(db);
      // Large pages keep even a long section whole, so that a snippet is cut from one page.
      db.exec('PRAGMA page_size = 16384; VACUUM');
    } finally {
      db.close();
    }
  });
}
