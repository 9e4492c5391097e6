import { sql } from 'kysely';
import type { Scope } from './scope';
import type { Tables } from './tables';

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Inserts rows, replacing those with the same key. They travel as one JSON value, which is several times
 * as fast as a parameter for each cell. All must have the same fields.
 */
export async function upsert(
  { tx, accountId }: Scope,
  table: keyof Tables,
  key: string[],
  rows: object[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]).map((field) => ({ field, column: snakeCase(field) }));
  const json = rows.map((row) => {
    const renamed: Record<string, unknown> = {};
    for (const { field, column } of fields) renamed[column] = Reflect.get(row, field) ?? undefined;
    return renamed;
  });
  const columns = sql.join(fields.map(({ column }) => sql.id(column)));
  await sql`
    insert into ${sql.table(table)} (account_id, ${columns})
    select ${accountId}, ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(json)})
    on conflict (${sql.join(['accountId', ...key].map((field) => sql.id(field)))})
    do update set ${sql.join(fields.map(({ column }) => sql`${sql.id(column)} = excluded.${sql.id(column)}`))}
  `.execute(tx);
}
