import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ContentError } from '../ContentError';
import type { ParsedDocument } from '../pack/types';
import { CONTENT_DIRECTORY } from '../paths';
import { oneLine, readDataFile } from '../readDataFile';

const heading = z.strictObject({
  zh: oneLine,
  en: oneLine,
  aliases: z.array(oneLine).min(1).optional(),
});
const headingsFile = z.record(z.string().regex(/^[1-9]\d*$/), heading);

export type Headings = Map<number, z.infer<typeof heading>>;

/** Our model-written headings and aliases for the Code, by article number. */
export function readHeadings(directory = path.join(CONTENT_DIRECTORY, 'headings')): Headings {
  const headings: Headings = new Map();
  for (const name of readdirSync(directory).filter((file) => file.endsWith('.yaml'))) {
    const file = path.join(directory, name);
    for (const [key, entry] of Object.entries(readDataFile(file, headingsFile))) {
      if (headings.has(Number(key))) {
        throw new ContentError(`${file}: article ${key} already has a heading in another file`);
      }
      headings.set(Number(key), entry);
    }
  }
  return headings;
}

/** Every article must have a heading, and every heading an article. */
export function withHeadings(code: ParsedDocument, headings: Headings): ParsedDocument {
  const numbers = new Set(code.articles.map((article) => article.number));
  const stray = [...headings.keys()].find((number) => !numbers.has(number));
  if (stray) throw new ContentError(`content/headings: there is no article ${stray}`);

  const articles = code.articles.map((article) => {
    if (article.number === undefined) return article;
    const entry = headings.get(article.number);
    if (!entry) throw new ContentError(`content/headings: article ${article.number} is missing`);
    return { ...article, heading: entry.zh, headingEn: entry.en, aliases: entry.aliases };
  });
  return { ...code, articles };
}
