import { articleId } from '../../src/store/law/ids';
import { NUMERAL_CHARACTERS, parseNumeral } from '../../src/store/law/numerals';
import { ContentError } from '../ContentError';
import type { ArticleRow, DocumentBody } from '../pack/types';
import { Outline } from './Outline';
import { sectionRows } from './sectionRows';

const ARTICLE_START = new RegExp(`^(第([${NUMERAL_CHARACTERS}]+)条)\\s*(.*)$`);

/** Parses the paragraphs of a text with numbered articles. */
export function parseStatute(documentId: string, lines: string[]): DocumentBody {
  const outline = new Outline(documentId);
  const opening: string[] = [];
  const articles: ArticleRow[] = [];

  for (const line of lines) {
    if (outline.accept(line)) continue;

    const [, numberLabel, numeral, textZh = ''] = ARTICLE_START.exec(line) ?? [];
    const tocNodeId = outline.innermostId;
    const current = articles.at(-1);
    if (numberLabel && numeral) {
      const number = articles.length + 1;
      if (parseNumeral(numeral) !== number) {
        throw new ContentError(`Expected article ${number}, but found ${numberLabel}`);
      }
      articles.push({ id: articleId(documentId, number), tocNodeId, number, numberLabel, textZh });
    } else if (tocNodeId !== current?.tocNodeId) {
      throw new ContentError(`Text stands between a heading and its first article: ${line}`);
    } else if (current) {
      current.textZh += `\n${line}`;
    } else {
      opening.push(line);
    }
  }
  return { toc: outline.nodes, articles: [...sectionRows(documentId, opening), ...articles] };
}
