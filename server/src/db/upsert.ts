import { sql } from 'kysely';
import { inTurns } from '../in-turns';
import type { Scope } from './scope';
import type { Tables } from './tables';

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Inserts rows, replacing those with the same key. They travel as one JSON value, which is several times
 * as fast as a parameter for each cell. All must have the same fields, and each also gets those of `shared`.
 */
export async function upsert(
  { tx, accountId }: Scope,
  table: keyof Tables,
  key: string[],
  rows: object[],
  shared: Record<string, string | number> = {},
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]).map((field) => ({ field, column: snakeCase(field) }));
  // Filling in a copy is several times as fast as adding fields one by one.
  const blank = Object.fromEntries<unknown>(fields.map(({ column }) => [column, undefined]));
  const json = await inTurns(rows, (row) => {
    const renamed = { ...blank };
    for (const { field, column } of fields) renamed[column] = Reflect.get(row, field) ?? undefined;
    return JSON.stringify(renamed);
  });
  const own = fields.map(({ column }) => sql.id(column));
  const columns = [...Object.keys(shared).map((field) => sql.id(field)), ...own];
  await sql`
    insert into ${sql.table(table)} (account_id, ${sql.join(columns)})
    select ${sql.join([accountId, ...Object.values(shared), ...own])}
    from json_populate_recordset(null::${sql.table(table)}, ${`[${json.join()}]`})
    on conflict (${sql.join(['accountId', ...key].map((field) => sql.id(field)))})
    do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
  `.execute(tx);
}
