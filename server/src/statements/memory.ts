import { chunks } from '@fleet/core/collections';
import type { Layout, Role } from '@fleet/core/statements/layout';
import type { RowChoice } from '@fleet/core/statements/report';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { BATCH_SIZE } from '../records/store';
import type { Write } from '../records/write';
import type { PlannedRow } from './plan';

export type PendingCredit = Pick<Layout, 'kind' | 'spending'> &
  Pick<PlannedRow, 'date' | 'line' | 'standing' | 'vehicleId'> & {
    /** The digest of the columns and date order with which `line` was read. */
    layoutDigest?: string;
    /** True if the credit's file had too few credits for its `spending` to be inverted. */
    hasReliableSign?: boolean;
  };

/** What one import leaves for the next. */
interface Memory {
  /** The layout that the host set, by the file's header. `rolesToGuess` were added to its kind after it was saved. */
  layout: Layout & { rolesToGuess?: Role[] };
  merchant: RowChoice;
  /** By a tag, plate or name that matches no car. */
  car: { vehicleId: string };
  /** The rows that the host has had the chance to tick, with their `DateColumns.current`. Older ones hold `true`. */
  row: { dateColumn: string } | true;
  /** The rows that have been taken off an expense. */
  refund: true;
  /** The credits whose purchase was not in their file. One with the standing `imported` is no longer pending. */
  credit: PendingCredit;
}

export interface StatementMemoryRow {
  topic: keyof Memory;
  key: string;
  value: unknown;
}

export async function recall<Topic extends keyof Memory>(
  { tx, accountId }: Scope,
  topic: Topic,
  keys: string[],
): Promise<Map<string, Memory[Topic]>> {
  const rows = await tx
    .selectFrom('statementMemory')
    .select(['key', 'value'])
    .where('accountId', '=', accountId)
    .where('topic', '=', sql<Topic>`${topic}`)
    .where('key', '=', sql<string>`any(${[...new Set(keys)]})`)
    .execute();
  return new Map(rows.map(({ key, value }) => [key, value as Memory[Topic]]));
}

export async function remember<Topic extends keyof Memory>(
  write: Write,
  topic: Topic,
  entries: Iterable<readonly [string, Memory[Topic]]>,
): Promise<void> {
  const rows = Array.from(entries, ([key, value]) => ({ topic, key, value }));
  for (const batch of chunks(rows, BATCH_SIZE)) await upsert(write, 'statementMemory', ['topic', 'key'], batch);
}
