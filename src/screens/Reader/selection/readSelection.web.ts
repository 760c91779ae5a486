import { MODEL_MARK } from '../../../component/law/ModelWritten';
import { textIn } from '../../../store/law/quotation';
import type { Language, Passage } from '../../../store/law/types';
import type { DocumentText } from '../../../store/library/documentText';

const LINE = '[data-law-lang]';
const ROW = '[data-row]';

const around = (node: Node | null, selector: string): HTMLElement | null =>
  (node instanceof Element ? node : node?.parentElement)?.closest(selector) ?? null;

export const lineAround = (node: Node | null): HTMLElement | null => around(node, LINE);
export const rowAround = (node: Node | null): HTMLElement | null => around(node, ROW);

/** A place in the page: a node, and an offset in it. */
export type Point = [Node, number];

/** How many of the line's characters come before a point, which may lie outside the line. */
function offsetIn(line: HTMLElement, [node, offset]: Point): number {
  const before = new Range();
  before.selectNodeContents(line);
  const side = before.comparePoint(node, offset);
  if (side < 0) return 0;
  if (side === 0) before.setEnd(node, offset);
  // The mark after a correction is drawn, but is no part of the text.
  return before.toString().replaceAll(MODEL_MARK, '').length;
}

/** What lies between two points in each of a row's lines. */
function piecesOf(row: HTMLElement, from: Point, to: Point): Passage[] {
  return [...row.querySelectorAll<HTMLElement>(LINE)].flatMap((line) => {
    const base = Number(line.dataset.start);
    const [start, end] = [base + offsetIn(line, from), base + offsetIn(line, to)];
    const lang = line.dataset.lawLang as Language;
    return end > start ? [{ articleId: row.dataset.row ?? '', lang, start, end }] : [];
  });
}

const startOf = (row: HTMLElement): Point => [row, 0];
const endOf = (row: HTMLElement): Point => [row, row.childNodes.length];

/**
 * The law text in the browser's selection, in the language where the selection began. Only its
 * two ends are read from the page: the list does not draw all the rows between, nor keep their order.
 */
export function readSelection(page: HTMLElement, { articles }: DocumentText): Passage[] {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return [];
  const range = selection.getRangeAt(0);
  const points: [Point, Point] = [
    [range.startContainer, range.startOffset],
    [range.endContainer, range.endOffset],
  ];
  const indexOf = (row: HTMLElement): number =>
    articles.findIndex(({ id }) => id === row.dataset.row);
  const touched = [...page.querySelectorAll<HTMLElement>(ROW)].filter((row) =>
    range.intersectsNode(row),
  );
  // An end that is in no article, such as in a title, counts as the edge of the nearest one.
  const [first, last] = [touched[0], touched.at(-1)]
    .flatMap((row, side) => {
      const point = points[side];
      return row && point ? [{ row, index: indexOf(row), point }] : [];
    })
    .sort((a, b) => a.index - b.index);
  if (!first || !last) return [];

  const pieces =
    first.row === last.row
      ? piecesOf(first.row, first.point, last.point)
      : [
          ...piecesOf(first.row, first.point, endOf(first.row)),
          ...piecesOf(last.row, startOf(last.row), last.point),
        ];
  const between = articles.slice(first.index + 1, last.index);
  const anchor = lineAround(selection.anchorNode)?.dataset.lawLang;
  const shown = first.row.querySelector<HTMLElement>(LINE)?.dataset.lawLang as Language;
  const lang = (pieces.find((piece) => piece.lang === anchor) ?? pieces[0])?.lang ?? shown;

  const partOf = ({ dataset: { row: articleId } }: HTMLElement): Passage[] => {
    const own = pieces.filter((piece) => piece.articleId === articleId && piece.lang === lang);
    return own.slice(0, 1).map((piece) => ({ ...piece, end: own.at(-1)?.end ?? piece.end }));
  };
  const passages = [
    ...partOf(first.row),
    ...between.map((article) => {
      const own = article.textEn === null ? 'zh' : lang;
      return { articleId: article.id, lang: own, start: 0, end: textIn(own, article).length };
    }),
    ...(last.row === first.row ? [] : partOf(last.row)),
  ];
  const heading = first.row.firstElementChild;
  const isHeading = heading?.querySelector('h2') && range.intersectsNode(heading);
  if (passages.length || !isHeading) return passages;
  return [{ articleId: first.row.dataset.row ?? '', lang, start: 0, end: 0 }];
}
