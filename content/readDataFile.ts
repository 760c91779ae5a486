import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { ContentError } from './ContentError';
import { CONTENT_DIRECTORY } from './paths';

export const oneLine = z.string().regex(/^\S(.*\S)?$/, 'must be one line, without padding');

/** Reads a YAML or JSON file, named relative to `content/`, and checks its shape. */
export function readDataFile<T>(file: string, schema: z.ZodType<T>): T {
  const yaml = parseDocument(readFileSync(path.resolve(CONTENT_DIRECTORY, file), 'utf8'));
  const [syntaxError] = yaml.errors;
  if (syntaxError) throw new ContentError(`${file}: ${syntaxError.message}`);

  const result = schema.safeParse(yaml.toJS());
  if (!result.success) throw new ContentError(`${file}:\n${z.prettifyError(result.error)}`);
  return result.data;
}
