import { randomUUID } from 'node:crypto';
import type { Account } from '@fleet/core/account/account';
import { chunks, groupBy } from '@fleet/core/collections';
import type { Condition, Filter, Lookup } from '@fleet/core/edits/lookup';
import type { Change } from '@fleet/core/records/books';
import { type EncodedOf, type Kind, kinds, type RecordOf } from '@fleet/core/records/kinds';
import { parseCompiled } from '@fleet/core/records/parse-compiled';
import { Refusal } from '@fleet/core/refusal';
import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import { matchAccount, rowsWithAny } from '../db/plans';
import type { Scope, Tx } from '../db/scope';
import { type Upserting, upsert } from '../db/upsert';
import { inTurns } from '../in-turns';
import { toRow } from './codecs';

/** How many rows go to PostgreSQL at once. */
export const BATCH_SIZE = 1000;

/** The schema of a kind's records, or of some of their fields. */
export type PartSchema<Part> = z.ZodType<Part> & { shape: object };

export const fieldsOf = (kind: Kind): string[] => Object.keys(kinds[kind].record.shape);

/** PostgreSQL returns fields just as the API writes them. It names them too, which saves a copy of every row. */
export async function selectFields<Row>(tx: Tx, fields: string[], from: RawBuilder<unknown>): Promise<Row[]> {
  const columns = fields.map((field) => sql`${sql.id(field)} as ${sql.raw(`"${field}"`)}`);
  const query = sql<Row>`select ${sql.join(columns)} from ${from}`.compile(tx);
  return (await tx.withoutPlugins().executeQuery(query)).rows;
}

const isList = (condition: unknown): condition is Extract<Condition, { oneOf: unknown }> =>
  condition instanceof Object && 'oneOf' in condition;

function conditionOn(field: string, condition: Condition): RawBuilder<boolean> {
  const column = sql.id(field);
  if (condition === null) return sql`${column} is null`;
  if (typeof condition !== 'object') return sql`${column} = ${condition}`;
  if ('after' in condition) return sql`${column} > ${condition.after}`;
  if ('before' in condition) return sql`${column} < ${condition.before}`;
  return sql`${column} = any(${condition.oneOf})`;
}

/** The `from` and `where` clauses that select an account's rows of `kind` that match `filter`. */
function buildRowSource<K extends Kind>(accountId: string, kind: K, filter: Filter<K>): RawBuilder<unknown> {
  const conditions = Object.entries(filter) as [field: string, Condition][];
  function buildWhere(omittedField?: string): RawBuilder<unknown> {
    const predicates = conditions.filter(([field]) => field !== omittedField).map((entry) => conditionOn(...entry));
    return sql.join([matchAccount(accountId), ...predicates], sql` and `);
  }
  for (const [field, condition] of conditions)
    if (isList(condition)) return rowsWithAny(kind, field, condition.oneOf, buildWhere(field));
  return sql`${sql.table(kind)} where ${buildWhere()}`;
}

export function findEncoded<K extends Kind>(
  { tx, accountId }: Scope,
  kind: K,
  filter: Filter<K>,
  ending: RawBuilder<unknown> = sql``,
): Promise<EncodedOf<K>[]> {
  return selectFields(tx, fieldsOf(kind), sql`${buildRowSource(accountId, kind, filter)} ${ending}`);
}

export async function findParts<K extends Kind, Part>(
  { tx, accountId }: Scope,
  kind: K,
  part: PartSchema<Part>,
  filter: Filter<K>,
): Promise<Part[]> {
  if (Object.values(filter).some((each) => isList(each) && each.oneOf.length === 0)) return [];
  const rows = await selectFields(tx, Object.keys(part.shape), buildRowSource(accountId, kind, filter));
  return inTurns(rows, (row) => parseCompiled(part, row));
}

export function findRecords<K extends Kind>(scope: Scope, kind: K, filter: Filter<K> = {}): Promise<RecordOf<K>[]> {
  const whole: PartSchema<unknown> = kinds[kind].record;
  return findParts(scope, kind, whole as PartSchema<RecordOf<K>>, filter);
}

export async function accountOf(scope: Scope, locking?: RawBuilder<unknown>): Promise<Account> {
  const [row] = await findEncoded(scope, 'accounts', {}, locking);
  if (!row) throw new Refusal('not_found', 'This account no longer exists');
  return parseCompiled(kinds.accounts.record, row);
}

/** Runs one of core's lookups against the database. */
export async function answer<Result>(scope: Scope, lookup: Lookup<Result>): Promise<Result> {
  let step = lookup.next();
  while (!step.done) step = lookup.next(await findRecords(scope, step.value.kind, step.value.filter));
  return step.value;
}

export async function saveChanges(
  write: Scope & { version: number },
  changes: Change[],
  { areNew }: Pick<Upserting, 'areNew'> = {},
): Promise<void> {
  const { tx, accountId, version } = write;
  for (const [kind, ofKind] of groupBy(changes, (change) => change.kind)) {
    const lastOfEach = new Map(ofKind.map((change) => [change.id, change]));
    for (const batch of chunks([...lastOfEach.values()], BATCH_SIZE)) {
      const records = batch.map(({ record }) => record).filter((record) => record !== null);
      const rows = await inTurns(records, (record) => toRow(kind, record));
      await upsert(write, kind, ['id'], rows, { shared: { version }, areNew });

      const deletedIds = batch.filter(({ record }) => !record).map(({ id }) => id);
      if (deletedIds.length === 0) continue;
      await tx.deleteFrom<Kind>(kind).where('accountId', '=', accountId).where('id', 'in', deletedIds).execute();
      const markers = deletedIds.map((recordId) => ({ accountId, version, id: randomUUID(), kind, recordId }));
      await tx.insertInto('deletions').values(markers).execute();
    }
  }
}
