import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { articleId, CODE_ID } from '../../src/store/law/ids';
import { CONTENT_DIRECTORY } from '../paths';
import { oneLine, readDataFile } from '../readDataFile';
import { subjectReader } from './synonyms';

const FOLDER = 'situations';
const LAST_ARTICLE = 1260;

const articles = z
  .array(z.int().min(1).max(LAST_ARTICLE))
  .min(1)
  .refine((numbers) => new Set(numbers).size === numbers.length, 'names an article twice');

/** A question written from the asker's side. It is never shown. */
export interface Situation {
  /** Without its question words. */
  subject: string;
  /** The ids of the Code's articles that decide it, the most direct first. */
  answers: string[];
}

/** A question that several files have counts once, with the articles of them all. */
export function readSituations(folder = FOLDER): Situation[] {
  const byQuestion = new Map<string, number[]>();
  for (const file of readdirSync(path.resolve(CONTENT_DIRECTORY, folder)).sort()) {
    const entries = readDataFile(path.join(folder, file), z.record(oneLine, articles));
    for (const [question, numbers] of Object.entries(entries)) {
      byQuestion.set(question, [...new Set([...(byQuestion.get(question) ?? []), ...numbers])]);
    }
  }
  const subjectOf = subjectReader();
  return [...byQuestion].map(([question, numbers]) => ({
    subject: subjectOf(question),
    answers: numbers.map((number) => articleId(CODE_ID, number)),
  }));
}
