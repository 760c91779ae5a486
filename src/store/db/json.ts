import type { Sql, SqlValue } from './sql';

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
  const fields = Object.entries(columns).map(([name, column]) => `'${name}', ${column}`);
  const [result] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json(row)) AS json
     FROM (SELECT json_object(${fields.join(', ')}) AS row FROM ${from})`,
    params,
  );
  return JSON.parse(result?.json ?? '[]') as Row[];
}
