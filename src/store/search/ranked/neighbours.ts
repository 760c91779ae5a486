// A row is a likelier answer if the rows around it, or those that interpret it, match too.
import type { Lexicon } from './lexicon';

/** How much of the way an article is lifted towards a provision that interprets it and scores higher. */
const LIFT = 0.5;
/** How much of a row's score is that of the best row in its chapter or section. */
const DIVISION_SHARE = 0.2;

export function liftInterpreted(scores: Int32Array, { interprets }: Lexicon): void {
  const own = scores.slice();
  for (let at = 0; at < interprets.length; at += 2) {
    const target = interprets[at + 1] as number;
    const lead = (own[interprets[at] as number] as number) - (own[target] as number);
    if (lead > 0)
      scores[target] = Math.max(scores[target] as number, (own[target] as number) + lead * LIFT);
  }
}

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
