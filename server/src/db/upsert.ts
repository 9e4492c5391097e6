import { sql } from 'kysely';
import { inTurns } from '../in-turns';
import { listFor } from './plans';
import type { Scope } from './scope';
import type { Tables } from './tables';

export interface Upserting {
  /** Fields that every row gets. */
  shared?: Record<string, string | number>;
  /** None of the rows is stored yet, so PostgreSQL need not look for them. */
  areNew?: boolean;
}

/** A list within a list would be taken for a second dimension. */
const asCell = (value: unknown): unknown => (value && typeof value === 'object' ? JSON.stringify(value) : value);

/**
 * Inserts rows that all have the same fields, replacing those with the same key. They travel as one list for each
 * column, which is several times as fast as a parameter for each cell.
 */
export async function upsert(
  { tx, accountId }: Scope,
  table: keyof Tables,
  key: string[],
  rows: object[],
  { shared = {}, areNew }: Upserting = {},
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const cellsOf = (field: string): unknown[] => rows.map((row) => asCell(Reflect.get(row, field)));
  const lists = await inTurns(fields, (field) => listFor(table, field, cellsOf(field)));
  const columns = [...Object.keys(shared), ...fields].map((field) => sql.id(field));
  const replacing = sql`
    on conflict (${sql.join(['accountId', ...key].map((field) => sql.id(field)))})
    do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}`;
  await sql`
    insert into ${sql.table(table)} (account_id, ${sql.join(columns)})
    select ${sql.join([accountId, ...Object.values(shared)])}, *
    from unnest(${sql.join(lists)})
    ${areNew ? sql`` : replacing}
  `.execute(tx);
}
