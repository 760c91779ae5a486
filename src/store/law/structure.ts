import { NUMERAL_CHARACTERS, parseNumeral } from './numerals';
import type { Pinpoint, Span } from './types';

export interface Line extends Span {
  text: string;
}

/** Where a line stands in its article. A line that is not an item has no `item`. */
export interface Unit extends Pinpoint {
  paragraph: number;
}

const ITEM_MARKER = new RegExp(`^[（(]([${NUMERAL_CHARACTERS}]+)[）)]`);
/** The minutes number their items with figures. */
const FIGURE_MARKER = /^（(\d+)）/;
const SUB_ITEM_MARKER = /^\d+[.．、]/;

/** The pack keeps one paragraph or item a line. */
export function splitLines(text: string): Line[] {
  let start = 0;
  return text.split('\n').map((line) => {
    const span = { start, end: start + line.length };
    start = span.end + 1;
    return { text: line, ...span };
  });
}

/**
 * The unit of each line of an article. Items belong to the paragraph before them, and sub-items
 * (目) to their item. English lines stand in the same order, so the units serve both languages.
 */
export function lineUnits(textZh: string): Unit[] {
  let unit: Unit = { paragraph: 0 };
  return textZh.split('\n').map((line) => {
    const item = parseNumeral((ITEM_MARKER.exec(line) ?? FIGURE_MARKER.exec(line))?.[1] ?? '');
    if (item !== null) unit = { paragraph: Math.max(unit.paragraph, 1), item };
    else if (!(unit.item && SUB_ITEM_MARKER.test(line))) unit = { paragraph: unit.paragraph + 1 };
    return unit;
  });
}

/**
 * The indexes of the lines that a pinpoint names: none if the article has no such unit, or if
 * an item is named without its paragraph and several paragraphs have one of that number.
 */
export function linesAt(textZh: string, { paragraph, item }: Pinpoint): number[] {
  if (paragraph === undefined && item === undefined) return [];
  const units = lineUnits(textZh);
  const lines = units.flatMap((unit, line) =>
    (paragraph ?? unit.paragraph) === unit.paragraph && (item ?? unit.item) === unit.item
      ? [line]
      : [],
  );
  return new Set(lines.map((line) => units[line]?.paragraph)).size === 1 ? lines : [];
}
