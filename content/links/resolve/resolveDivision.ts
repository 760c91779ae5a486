import { parseNumeral } from '../../../src/store/law/numerals';
import type { Division, Document, Row } from '../library';
import type { DivisionStep } from '../../../src/store/law/citation/reference';

const LABEL = /^第(.+?)(?:分编|编|章|节)\s*(.*)$/;

/** A division and those around it, from the inside out. */
function lineage(document: Document, id: string | null): Division[] {
  const division = document.divisions.find((candidate) => candidate.id === id);
  return division ? [division, ...lineage(document, division.parentId)] : [];
}

/** The one division at a path. Chapters restart in each Book, so 第六章 alone is none. */
export function resolveDivision(
  document: Document,
  path: DivisionStep[],
  citing: Row,
): Division | undefined {
  const fits = (division: Division, step: DivisionStep): boolean => {
    if (division.kind !== step.kind) return false;
    if ('enclosing' in step) return lineage(document, citing.divisionId).includes(division);
    const [, numeral = '', title] = LABEL.exec(division.label) ?? [];
    if ('title' in step) return title === step.title;
    return step.number !== null && parseNumeral(numeral) === step.number;
  };
  const found = document.divisions.filter(
    (division) =>
      division.kind === path.at(-1)?.kind &&
      path.every((step) => lineage(document, division.id).some((outer) => fits(outer, step))),
  );
  return found.length === 1 ? found[0] : undefined;
}
