import type { Span } from './types';

export interface Piece<Mark> extends Span {
  /** The marks that cover the piece, in the order given. */
  marks: Mark[];
}

/** Cuts a span wherever a mark starts or ends. Marks may overlap, and reach outside the span. */
export function cutSpan<Mark extends Span>(span: Span, allMarks: readonly Mark[]): Piece<Mark>[] {
  const marks = allMarks.filter(({ start, end }) => start < span.end && end > span.start);
  const inner = marks
    .flatMap(({ start, end }) => [start, end])
    .filter((edge) => edge > span.start && edge < span.end);
  const starts = [...new Set([span.start, ...inner])].sort((a, b) => a - b);
  return starts.map((start, index) => ({
    start,
    end: starts[index + 1] ?? span.end,
    marks: marks.filter((mark) => mark.start <= start && mark.end > start),
  }));
}
