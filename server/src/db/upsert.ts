import { type RawBuilder, sql } from 'kysely';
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

type Row = Record<string, unknown>;

const isJsonValue = (value: unknown): value is object => typeof value === 'object' && value !== null;
const serializeValue = (value: unknown): unknown => (isJsonValue(value) ? JSON.stringify(value) : value);

/** A select-list expression that yields `field` for each of `rows`, in the form that PostgreSQL parses fastest. */
function buildColumnExpression(table: keyof Tables, field: string, rows: Row[]): RawBuilder<unknown> {
  const fieldValues = rows.map((row) => row[field]);
  const isJson = fieldValues.some(isJsonValue);
  const values = isJson ? fieldValues.map(serializeValue) : fieldValues;
  const [firstValue] = values;
  if (values.every((value) => value === firstValue)) return sql`${firstValue ?? null}`;
  // Serialized JSON contains no line break, so one value per line needs no escaping. An empty line is null.
  if (isJson) return sql`unnest(string_to_array(${values.join('\n')}, chr(10), '')::json[])`;
  return sql`unnest(${listFor(table, field, values)})`;
}

/**
 * Inserts `rows`, replacing stored rows with the same `key`. All rows must have the same fields and distinct keys.
 * Each column is sent as one parameter, which is several times as fast as a parameter for each value.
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
  const expressions = await inTurns(fields, (field) => buildColumnExpression(table, field, rows as Row[]));
  const columns = [...Object.keys(shared), ...fields].map((field) => sql.id(field));
  const replacing = sql`
    on conflict (${sql.join(['accountId', ...key].map((field) => sql.id(field)))})
    do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}`;
  await sql`
    insert into ${sql.table(table)} (account_id, ${sql.join(columns)})
    select ${sql.join([accountId, ...Object.values(shared), ...expressions])}
    ${areNew ? sql`` : replacing}
  `.execute(tx);
}
