/** Runs `attempt` on first use and remembers its result. After a failure, the next use tries again. */
export function untilSuccess<Result>(attempt: () => Promise<Result>): () => Promise<Result> {
  let pending: Promise<Result> | undefined;
  return () =>
    (pending ??= attempt().catch((error: unknown) => {
      pending = undefined;
      throw error;
    }));
}
