import { articleId } from '../../src/store/law/ids';
import { ContentError } from '../ContentError';
import { markdownBlocks } from '../markdownBlocks';
import type { ArticleRow, DocumentBody } from '../pack/types';
import type { Source } from '../sources/catalogue';
import { Outline } from './Outline';
import { sectionRows } from './sectionRows';

const CONTENTS = /^<details.*?<\/details>$/ms;
const POINT_START = /^((\d+)[.．])\s*【([^】]+)】\s*(.*)$/;

/**
 * Parses a conference's minutes: the covering notice as s0, a row for each numbered point, and a
 * section row for the words that stand between a heading and its first point.
 */
export function parseMinutes({ id, title }: Source, markdown: string): DocumentBody {
  const blocks = markdownBlocks(markdown.replace(CONTENTS, ''));
  const titleAt = blocks.findIndex(({ lines }) => lines[0] === title);
  if (titleAt < 0) throw new ContentError(`The text does not have its title, ${title}`);

  const notice = blocks.slice(0, titleAt).flatMap(({ lines }) => lines);
  const articles: ArticleRow[] = sectionRows(id, notice);
  const outline = new Outline(id);
  let [points, sections] = [0, 0];

  for (const { isHeading, lines } of blocks.slice(titleAt + 1)) {
    const line = lines.join('');
    if (isHeading) {
      // The introduction holds none of the numbered headings that follow it.
      if (points === 0) outline.close();
      if (!outline.accept(line)) throw new ContentError(`The heading ${line} has no known form`);
      continue;
    }
    const tocNodeId = outline.innermostId;
    const [, numberLabel, numeral, heading, textZh = ''] = POINT_START.exec(line) ?? [];
    const current = articles.at(-1);
    if (numberLabel) {
      const number = ++points;
      if (Number(numeral) !== number) {
        throw new ContentError(`Expected point ${number}, but found ${numberLabel}`);
      }
      const place = { id: articleId(id, number), tocNodeId, number, numberLabel };
      articles.push({ ...place, heading, hasOfficialHeading: true, textZh });
    } else if (current && current.tocNodeId === tocNodeId) {
      current.textZh += `\n${line}`;
    } else {
      articles.push({ id: `${id}:s${++sections}`, tocNodeId, numberLabel: '', textZh: line });
    }
  }
  return { toc: outline.nodes, articles };
}
