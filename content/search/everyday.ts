import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { CONTENT_DIRECTORY } from '../paths';
import { readDataFile } from '../readDataFile';

const FOLDER = 'everyday';

const wording = z.strictObject({
  ask: z.array(z.string().min(1)),
  words: z.string(),
  en: z.array(z.string().min(1)).optional(),
});

/** How people who do not know a provision's words would ask for it. It is never shown. */
export interface Everyday {
  asks: string[];
  words: string[];
}

/**
 * Each row's everyday wording, by id. A long text has several files, named as cc-2020-0001-0100.yaml
 * is. One with a word after its range (cc-2020-0001-0100-situations.yaml) adds to the same rows.
 */
export function readEveryday(): Map<string, Everyday> {
  const byId = new Map<string, Everyday>();
  for (const file of readdirSync(path.join(CONTENT_DIRECTORY, FOLDER)).sort()) {
    const documentId = file.replace(/(?:-\d{4}-\d{4}(?:-[a-z]+)?)?\.yaml$/, '');
    const entries = readDataFile(path.join(FOLDER, file), z.record(z.string(), wording));
    for (const [row, { ask, words, en = [] }] of Object.entries(entries)) {
      const id = `${documentId}:${row}`;
      const known = byId.get(id) ?? { asks: [], words: [] };
      // The last English entry is a list of words.
      byId.set(id, {
        asks: [...known.asks, ...ask, ...en.slice(0, -1)],
        words: [...known.words, words, ...en.slice(-1)],
      });
    }
  }
  return byId;
}
