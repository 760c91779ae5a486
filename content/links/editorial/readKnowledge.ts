import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ContentError } from '../../ContentError';
import { readNames, subjectOfArticle } from '../../editorial/names';
import { CONTENT_DIRECTORY } from '../../paths';
import { readDataFile } from '../../readDataFile';
import type { Library } from '../library';
import { findProvision, provisionSchema, type Provision } from './provision';

export const SECTIONS = ['rule', 'elements', 'effect', 'exceptions'] as const;

export interface Statement {
  zh: string;
  en: string;
  cites: Provision[];
}

export interface KnowledgePoint {
  id: string;
  title: { zh: string; en: string };
  subject?: string;
  sections: { name: (typeof SECTIONS)[number]; statements: Statement[] }[];
}

const FILE_NAME = /^(kp-[a-z0-9-]+)\.yaml$/;

const line = z.string().trim().regex(/^.+$/, 'Write one line of text');
const section = z
  .array(z.strictObject({ zh: line, en: line, cites: z.array(provisionSchema).nonempty() }))
  .nonempty();
const schema = z.strictObject({
  title: z.strictObject({ zh: line, en: line }),
  rule: section,
  elements: section,
  effect: section,
  exceptions: section.optional(),
});

function readPoint(library: Library, file: string): KnowledgePoint {
  const id = FILE_NAME.exec(path.basename(file))?.[1];
  if (!id) throw new ContentError(`${file}: name a knowledge point kp-<slug>.yaml`);

  const data = readDataFile(file, schema);
  const sections = SECTIONS.flatMap((name) => {
    const statements = data[name]?.map(({ cites, ...text }) => ({
      ...text,
      cites: cites.map((written) => findProvision(library, written, file)),
    }));
    return statements ? { name, statements } : [];
  });
  return { id, title: data.title, sections };
}

function firstCodeArticle({ id, sections }: KnowledgePoint): number {
  const first = sections
    .flatMap(({ statements }) => statements.flatMap(({ cites }) => cites))
    .find(({ document }) => document.type === 'code');
  if (!first) throw new ContentError(`${id} cites no article of the Code`);
  return first.article.number;
}

/** Every knowledge point, checked against the pack, in the order of the Code. */
export function readKnowledgePoints(library: Library, directory = 'knowledge'): KnowledgePoint[] {
  const names = readNames();
  return readdirSync(path.resolve(CONTENT_DIRECTORY, directory))
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => readPoint(library, path.join(directory, name)))
    .map((point) => ({ point, place: firstCodeArticle(point) }))
    .sort((a, b) => a.place - b.place)
    .map(({ point, place }) => ({ ...point, subject: subjectOfArticle(names, place) }));
}
