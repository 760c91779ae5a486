import { z } from 'zod';
import { ContentError } from '../ContentError';
import type { DocumentBody } from '../pack/types';
import type { Source } from '../sources/catalogue';
import { dropTitle } from './dropTitle';
import { sectionRows, type Section } from './sectionRows';

// The file also has a field for each section, but some of those are empty.
const caseFile = z.object({ 全文: z.string() });

/** A section's name has a line to itself, except that the keywords may follow theirs. */
const SECTION_START =
  /^(?:(关键词)[\s:：]*(.*)|(?:裁判|执行|执行实施)(?:要点|结果|理由)|基本案情|相关法条)$/;

/** Parses a guiding case into its adoption line and a row for each section. */
export function parseCase(source: Pick<Source, 'id' | 'title'>, json: string): DocumentBody {
  const lines = caseFile
    .parse(JSON.parse(json))
    .全文.split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

  const opening: string[] = [];
  const sections: Section[] = [];
  for (const line of dropTitle(lines, source.title)) {
    const start = SECTION_START.exec(line);
    if (start) sections.push({ name: start[1] ?? line, lines: start[2] ? [start[2]] : [] });
    else (sections.at(-1)?.lines ?? opening).push(line);
  }
  if (sections.length === 0) throw new ContentError('Found none of the sections of a case');
  return { toc: [], articles: sectionRows(source.id, opening, sections) };
}
