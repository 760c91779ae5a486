import { NUMERAL_CHARACTERS } from '../../src/store/law/numerals';
import { ContentError } from '../ContentError';
import type { DocumentBody } from '../pack/types';
import { sectionRows, type Section } from './sectionRows';

const END_OF_OPENING = /[批答]复如下：$/;
const NUMBERED_POINT = new RegExp(`^[${NUMERAL_CHARACTERS}]+、`);

/** Parses a 批复: its opening, then a row for each numbered point, or one for an unnumbered answer. */
export function parseReply(documentId: string, lines: string[]): DocumentBody {
  const answerStart = lines.findIndex((line) => END_OF_OPENING.test(line)) + 1;
  if (answerStart === 0) throw new ContentError('Found neither articles nor the words 批复如下');

  const points: Section[] = [];
  for (const line of lines.slice(answerStart)) {
    const current = points.at(-1);
    if (current && !NUMBERED_POINT.test(line)) current.lines.push(line);
    else points.push({ name: '', lines: [line] });
  }
  return { toc: [], articles: sectionRows(documentId, lines.slice(0, answerStart), points) };
}
