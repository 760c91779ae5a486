import type { UpdateProblem } from '../packSlice';
import { TransferError } from '../server/protocol';

export class UpdateError extends Error {
  constructor(readonly problem: UpdateProblem) {
    super(`The update failed: ${problem}.`);
  }
}

/** What is neither the line's fault nor the file's came from writing to the device. */
export function updateProblemOf(error: unknown): UpdateProblem {
  if (error instanceof UpdateError) return error.problem;
  if (error instanceof TransferError) return error.problem === 'unreachable' ? 'later' : 'invalid';
  return 'storage';
}
