/** Writes a statement once for each number of needles, so that finding it prepared is quick too. */
export function statementByCount(write: (count: number) => string): (count: number) => string {
  const statements: string[] = [];
  return (count) => (statements[count] ??= write(count));
}
