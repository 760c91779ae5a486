// A row is a likelier answer if the rows around it match too.
import type { Lexicon } from './lexicon';

/** How much of a row's score is that of the best row in its chapter or section. */
const DIVISION_SHARE = 0.2;

export function shareWithinDivisions(
  scores: Int32Array,
  positions: number[],
  { places }: Lexicon,
): void {
  const best = new Int32Array(scores.length + 1);
  const divisionOf = (position: number): number => position + 1 - places.charCodeAt(position);
  for (const position of positions) {
    const division = divisionOf(position);
    best[division] = Math.max(best[division] as number, scores[position] as number);
  }
  for (const position of positions) {
    const own = scores[position] as number;
    scores[position] = own + ((best[divisionOf(position)] as number) - own) * DIVISION_SHARE;
  }
}
