/** More than the app has in use: only searches of many terms make new statements. */
const MAX_STATEMENTS = 64;

/** Prepares each statement once, since compiling one can take longer than running it. */
export function statementCache<Prepared>(
  prepare: (statement: string) => Prepared,
  release?: (prepared: Prepared) => void,
): (statement: string) => Prepared {
  const cache = new Map<string, Prepared>();
  return (statement) => {
    let prepared = cache.get(statement);
    if (prepared) return prepared;
    if (cache.size === MAX_STATEMENTS) {
      if (release) cache.forEach((old) => release(old));
      cache.clear();
    }
    cache.set(statement, (prepared = prepare(statement)));
    return prepared;
  };
}
