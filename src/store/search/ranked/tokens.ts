// What ranking counts. The builder and the engine must agree on all of this.
import { stem } from 'porter2';
import { gramsOf, HAN_RUN, LATIN_WORD } from '../index/keys';

/** No cleaned query has a control character, so a stem's key never passes for a term. */
export const STEM_MARK = '\x02';

export function stemsOf(folded: string): string[] {
  return folded.match(LATIN_WORD)?.map((word) => stem(word)) ?? [];
}

/** The keys of a folded text: its Chinese characters, their pairs, and its English stems. */
export function tokensOf(folded: string): string[] {
  const runs = folded.match(HAN_RUN) ?? [];
  return [
    ...runs.flatMap((run) => [...run, ...gramsOf(run, 2)]),
    ...stemsOf(folded)
      .filter((one) => one.length > 1)
      .map((one) => STEM_MARK + one),
  ];
}
