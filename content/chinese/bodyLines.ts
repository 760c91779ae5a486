import { markdownBlocks } from '../markdownBlocks';
import type { Source } from '../sources/catalogue';
import { dropTitle } from './dropTitle';

/** The 目录 is a heading and a list, which run to a rule. */
const CONTENTS = /^## 目\s*录$.*?^---$/ms;
/** A preamble may have been swept into that list. No heading ends as a sentence does. */
const SENTENCE_IN_LIST = /^- .*。$/gm;

function paragraphsWithoutContents(markdown: string): string[] {
  const body = markdown.replace(CONTENTS, (list) => list.match(SENTENCE_IN_LIST)?.join('\n') ?? '');
  return markdownBlocks(body).map(({ lines }) => lines.join(''));
}

/** The adoption note is one bracketed sentence, which some files centre over several paragraphs. */
function joinAdoptionNote(lines: string[]): string[] {
  if (!lines[0]?.startsWith('（')) return lines;
  const end = lines.findIndex((line) => line.endsWith('）')) + 1;
  return end > 0 ? [lines.slice(0, end).join(''), ...lines.slice(end)] : lines;
}

/**
 * The paragraphs of a law or interpretation. Its title, number and 目录 are left out: the pack
 * holds those as the document's own fields and divisions.
 */
export function bodyLines(source: Source, markdown: string): string[] {
  const lines = dropTitle(paragraphsWithoutContents(markdown), source.title);
  return joinAdoptionNote(lines[0] === source.doc_number ? lines.slice(1) : lines);
}
