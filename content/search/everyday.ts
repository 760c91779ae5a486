import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ContentError } from '../ContentError';
import { CONTENT_DIRECTORY } from '../paths';
import { readDataFile } from '../readDataFile';

const FOLDER = 'everyday';

const wording = z.strictObject({
  ask: z.array(z.string().min(1)),
  words: z.string(),
  en: z.array(z.string().min(1)).optional(),
});

/** How people who do not know a provision's words would ask for it. It is never shown. */
export type Everyday = z.infer<typeof wording>;

/** Each row's everyday wording, by id. A long text's files are named cc-2020-0001-0100.yaml. */
export function readEveryday(): Map<string, Everyday> {
  const byId = new Map<string, Everyday>();
  for (const file of readdirSync(path.join(CONTENT_DIRECTORY, FOLDER)).sort()) {
    const documentId = file.replace(/(?:-\d{4}-\d{4})?\.yaml$/, '');
    const entries = readDataFile(path.join(FOLDER, file), z.record(z.string(), wording));
    for (const [row, entry] of Object.entries(entries)) {
      const id = `${documentId}:${row}`;
      if (byId.has(id)) throw new ContentError(`${FOLDER}/${file}: ${id} is described twice.`);
      byId.set(id, entry);
    }
  }
  return byId;
}
