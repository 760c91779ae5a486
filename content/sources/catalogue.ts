import { z } from 'zod';
import { DOCUMENT_TYPES } from '../../src/store/law/types';
import { readDataFile } from '../readDataFile';

const sourceFile = z.strictObject({
  repo: z.string().regex(/^[\w.-]+\/[\w.-]+$/),
  commit: z.hash('sha1'),
  path: z.string().min(1),
  sha256: z.hash('sha256'),
});

const source = z.strictObject({
  id: z.string().regex(/^[a-z\d]+(-[a-z\d]+)*$/),
  type: z.enum(DOCUMENT_TYPES).exclude(['knowledge']),
  title: z.string().min(1),
  short_title: z.string().min(1),
  issuer: z.string().min(1),
  doc_number: z.string().optional(),
  amended_by: z.string().optional(),
  published_date: z.iso.date(),
  effective_date: z.iso.date().optional(),
  repealed_date: z.iso.date().optional(),
  articles: z.int().nonnegative().default(0),
  official_url: z.url(),
  zh: sourceFile,
  en: sourceFile.optional(),
});

export type SourceFile = z.infer<typeof sourceFile>;
export type Source = z.infer<typeof source>;

/** The official documents in Library order: by type, then as sources.json lists them. */
export function readCatalogue(): Source[] {
  const sources = readDataFile('sources.json', z.array(source));
  return DOCUMENT_TYPES.flatMap((type) => sources.filter((entry) => entry.type === type));
}
