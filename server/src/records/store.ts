import { randomUUID } from 'node:crypto';
import type { Account } from '@fleet/core/account/account';
import { chunks, groupBy } from '@fleet/core/collections';
import type { Condition, Filter, Lookup } from '@fleet/core/edits/lookup';
import type { Change } from '@fleet/core/records/books';
import { type EncodedOf, type Kind, kinds, type RecordOf } from '@fleet/core/records/kinds';
import { Refusal } from '@fleet/core/refusal';
import { type RawBuilder, sql } from 'kysely';
import { rowsWithAny } from '../db/plans';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { inTurns } from '../in-turns';
import { fromRow, toRow } from './codecs';

/** How many rows go to PostgreSQL at once. */
export const BATCH_SIZE = 500;

/** A kind's columns. PostgreSQL returns them just as the API writes them. */
export function columnsOf(kind: Kind): RawBuilder<unknown> {
  return sql.join(Object.keys(kinds[kind].record.shape).map((field) => sql.id(field)));
}

function conditionOn(field: string, condition: Condition): RawBuilder<boolean> {
  const column = sql.id(field);
  if (condition === null) return sql`${column} is null`;
  if (typeof condition !== 'object') return sql`${column} = ${condition}`;
  if ('after' in condition) return sql`${column} > ${condition.after}`;
  if ('before' in condition) return sql`${column} < ${condition.before}`;
  return sql`${column} = any(${condition.oneOf})`;
}

function rowsMeeting(kind: Kind, conditions: [field: string, Condition][]): RawBuilder<unknown> {
  const allBut = (omitted?: string): RawBuilder<unknown> =>
    sql.join(
      conditions.filter(([field]) => field !== omitted).map((each) => conditionOn(...each)),
      sql` and `,
    );
  for (const [field, condition] of conditions)
    if (condition && typeof condition === 'object' && 'oneOf' in condition)
      return rowsWithAny(kind, field, condition.oneOf, allBut(field));
  return sql`${sql.table(kind)} where ${allBut()}`;
}

export async function findEncoded<K extends Kind>(
  { tx, accountId }: Scope,
  kind: K,
  filter: Filter<K>,
  ending: RawBuilder<unknown> = sql``,
): Promise<EncodedOf<K>[]> {
  const rows = rowsMeeting(kind, Object.entries({ ...filter, accountId }));
  return (await sql<EncodedOf<K>>`select ${columnsOf(kind)} from ${rows} ${ending}`.execute(tx)).rows;
}

export async function findRecords<K extends Kind>(
  scope: Scope,
  kind: K,
  filter: Filter<K> = {},
): Promise<RecordOf<K>[]> {
  return inTurns(await findEncoded(scope, kind, filter), (row) => fromRow(kind, row));
}

export async function accountOf(scope: Scope, locking?: RawBuilder<unknown>): Promise<Account> {
  const [row] = await findEncoded(scope, 'accounts', {}, locking);
  if (!row) throw new Refusal('not_found', 'This account no longer exists');
  return fromRow('accounts', row);
}

/** Runs one of core's lookups against the database. */
export async function answer<Result>(scope: Scope, lookup: Lookup<Result>): Promise<Result> {
  let step = lookup.next();
  while (!step.done) step = lookup.next(await findRecords(scope, step.value.kind, step.value.filter));
  return step.value;
}

export async function saveChanges(write: Scope & { version: number }, changes: Change[]): Promise<void> {
  const { tx, accountId, version } = write;
  for (const [kind, ofKind] of groupBy(changes, (change) => change.kind)) {
    const lastOfEach = new Map(ofKind.map((change) => [change.id, change]));
    for (const batch of chunks([...lastOfEach.values()], BATCH_SIZE)) {
      const records = batch.flatMap(({ record }) => record ?? []);
      await upsert(write, kind, ['id'], await inTurns(records, (record) => toRow(kind, record)), { version });

      const deletedIds = batch.filter(({ record }) => !record).map(({ id }) => id);
      if (deletedIds.length === 0) continue;
      await tx.deleteFrom<Kind>(kind).where('accountId', '=', accountId).where('id', 'in', deletedIds).execute();
      const markers = deletedIds.map((recordId) => ({ accountId, version, id: randomUUID(), kind, recordId }));
      await tx.insertInto('deletions').values(markers).execute();
    }
  }
}
