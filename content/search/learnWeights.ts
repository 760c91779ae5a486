// Softmax regression from a text's tokens to the rows that answer it. Where BM25 counts a token
// wherever it stands, this learns which tokens tell one row from the rows that resemble it.

export interface Example {
  tokens: string[];
  /** Positions, the most direct first. */
  answers: number[];
}

/** By token, and then by position. */
export type Weights = Map<string, Map<number, number>>;

const ROUNDS = 3;
/** Of the first step. It falls evenly to nothing. */
const LEARNING_RATE = 15;
/** What an answer counts for, beside the one before it. */
const NEXT_ANSWER = 0.7;
/** A prime above any count of examples: stepping by it visits each, and mixes their subjects. */
const STRIDE = 1_000_003;

interface List {
  /** Indexes into the answers. */
  rows: Int32Array;
  weights: Float64Array;
}

// Under Jest each use of a global is slow, and these run a hundred million times.
const { exp, max } = Math;

/** Turns scores into shares that add up to 1. */
function softmax(scores: Float64Array): void {
  let [best, sum] = [-Infinity, 0];
  for (let row = 0; row < scores.length; row++) best = max(best, scores[row] as number);
  for (let row = 0; row < scores.length; row++)
    sum += scores[row] = exp((scores[row] as number) - best);
  for (let row = 0; row < scores.length; row++) (scores[row] as number) /= sum;
}

/** One step of gradient descent. `errors` is only room to work in. */
function learn(lists: List[], answers: number[], rate: number, errors: Float64Array): void {
  // A long text must not take larger steps than a short one.
  const size = 1 / Math.sqrt(lists.length);
  errors.fill(0);
  for (const { rows, weights } of lists) {
    for (let at = 0; at < rows.length; at++)
      (errors[rows[at] as number] as number) += (weights[at] as number) * size;
  }
  softmax(errors);
  const total = answers.reduce((sum, _, place) => sum + NEXT_ANSWER ** place, 0);
  answers.forEach((row, place) => ((errors[row] as number) -= NEXT_ANSWER ** place / total));
  const step = rate * size;
  for (const { rows, weights } of lists) {
    for (let at = 0; at < rows.length; at++)
      (weights[at] as number) -= (errors[rows[at] as number] as number) * step;
  }
}

/** A token gets a weight only in the answers that `rowsWith` gives for it, so no list grows. */
export function learnWeights(examples: Example[], rowsWith: (token: string) => number[]): Weights {
  const positions = [...new Set(examples.flatMap(({ answers }) => answers))];
  const indexes = new Map(positions.map((position, index) => [position, index]));
  const indexesOf = (some: number[]): number[] => some.flatMap((one) => indexes.get(one) ?? []);
  const lists = new Map<string, List>();
  const listOf = (token: string): List => {
    let list = lists.get(token);
    if (!list) {
      const rows = Int32Array.from(indexesOf(rowsWith(token)));
      lists.set(token, (list = { rows, weights: new Float64Array(rows.length) }));
    }
    return list;
  };
  const lessons = examples.map(({ tokens, answers }) => ({
    lists: [...new Set(tokens)].map(listOf),
    answers: indexesOf(answers),
  }));

  const errors = new Float64Array(positions.length);
  const steps = ROUNDS * lessons.length;
  for (let step = 0; step < steps; step++) {
    const lesson = lessons[(step * STRIDE) % lessons.length];
    if (lesson) learn(lesson.lists, lesson.answers, LEARNING_RATE * (1 - step / steps), errors);
  }

  return new Map(
    [...lists].map(([token, { rows, weights }]) => [
      token,
      new Map([...rows].map((row, at) => [positions[row] as number, weights[at] as number])),
    ]),
  );
}
