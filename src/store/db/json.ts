import type { Sql, SqlValue } from './sql';

/** The condition that a column is in a list, which is passed as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** The arguments of a `json_object` that has these fields, each given as an SQL expression. */
export const jsonFields = (fields: Record<string, string>): string =>
  Object.entries(fields)
    .map(([name, column]) => `'${name}', ${column}`)
    .join(', ');

/**
 * Reads many rows as one JSON value, which crosses from SQLite to JavaScript several times faster
 * than a column at a time. `columns` maps each field of a row to its SQL expression.
 */
export async function selectAsJson<Row>(
  sql: Sql,
  columns: Record<keyof Row & string, string>,
  from: string,
  params?: readonly SqlValue[],
): Promise<Row[]> {
  const [result] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json(row)) AS json
     FROM (SELECT json_object(${jsonFields(columns)}) AS row FROM ${from})`,
    params,
  );
  return JSON.parse(result?.json ?? '[]') as Row[];
}
