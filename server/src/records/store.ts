import { randomUUID } from 'node:crypto';
import type { Account } from '@fleet/core/account/account';
import { chunks, groupBy } from '@fleet/core/collections';
import type { Condition, Filter, Lookup } from '@fleet/core/edits/lookup';
import type { Change } from '@fleet/core/records/books';
import { type EncodedOf, type Kind, kinds, type RecordOf } from '@fleet/core/records/kinds';
import { Refusal } from '@fleet/core/refusal';
import { type RawBuilder, sql } from 'kysely';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { fromRow, toRow } from './codecs';

/** Small enough that other requests get a turn between batches. */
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

export async function findEncoded<K extends Kind>(
  { tx, accountId }: Scope,
  kind: K,
  filter: Filter<K>,
  ending: RawBuilder<unknown> = sql``,
): Promise<EncodedOf<K>[]> {
  const conditions = Object.entries({ ...filter, accountId }).map(([field, condition]) =>
    conditionOn(field, condition),
  );
  const query = sql<EncodedOf<K>>`
    select ${columnsOf(kind)} from ${sql.table(kind)} where ${sql.join(conditions, sql` and `)} ${ending}`;
  return (await query.execute(tx)).rows;
}

export async function findRecords<K extends Kind>(
  scope: Scope,
  kind: K,
  filter: Filter<K> = {},
): Promise<RecordOf<K>[]> {
  return (await findEncoded(scope, kind, filter)).map((row) => fromRow(kind, row));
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
      const rows = batch.flatMap(({ record }) => (record ? [Object.assign(toRow(kind, record), { version })] : []));
      await upsert(write, kind, ['id'], rows);

      const deletedIds = batch.filter(({ record }) => !record).map(({ id }) => id);
      if (deletedIds.length === 0) continue;
      await tx.deleteFrom<Kind>(kind).where('accountId', '=', accountId).where('id', 'in', deletedIds).execute();
      const markers = deletedIds.map((recordId) => ({ accountId, version, id: randomUUID(), kind, recordId }));
      await tx.insertInto('deletions').values(markers).execute();
    }
  }
}
