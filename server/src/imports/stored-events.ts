import { joined } from '@fleet/core/collections';
import type { TripEvent } from '@fleet/core/imports/trip-event';
import { type RawBuilder, sql } from 'kysely';
import { matchAccount, rowsWithAny } from '../db/plans';
import type { Scope } from '../db/scope';
import { type Upserting, upsert } from '../db/upsert';
import { selectFields } from '../records/store';
import type { Write } from '../records/write';

export const ofPlatform = (accountId: string, platformName: string): RawBuilder<boolean> =>
  sql`${matchAccount(accountId)} and platform_name = ${platformName}`;

export async function storeEvents(
  write: Write,
  platformName: string,
  events: TripEvent[],
  { areNew }: Pick<Upserting, 'areNew'>,
): Promise<void> {
  const shared = { platformName, receivedAt: write.now };
  await upsert(write, 'importEvents', ['externalRef', 'platformName', 'origin'], events, { shared, areNew });
}

export async function eventsOf(
  { tx, accountId }: Scope,
  platformName: string,
  references: string[],
): Promise<TripEvent[]> {
  if (references.length === 0) return [];
  const rows = rowsWithAny('importEvents', 'externalRef', references, ofPlatform(accountId, platformName));
  return selectFields(tx, ['kind', 'externalRef', 'via', 'origin', 'occurredAt', 'undated', 'payload'], rows);
}

/** Those with a trip or an event. */
export async function knownReservations({ tx, accountId }: Scope, platformName: string): Promise<Set<string>> {
  const { rows } = await sql<{ externalRefs: string[] | null }>`
    select json_agg(external_ref) as external_refs from trips where ${ofPlatform(accountId, platformName)}
    union all
    select json_agg(distinct external_ref) from import_events where ${ofPlatform(accountId, platformName)}`.execute(tx);
  return new Set(joined(rows.map(({ externalRefs }) => externalRefs ?? [])));
}

/** Those that have no trip yet, so that their ledger rows stand as adjustments. */
export async function reservationsOnlyInLedger({ tx, accountId }: Scope, platformName: string): Promise<string[]> {
  const { rows } = await sql<{ externalRef: string }>`
    select external_ref from import_events
    where ${ofPlatform(accountId, platformName)}
      and exists (select from adjustments where account_id = ${accountId} and trip_id is null and imported)
    group by external_ref having every(kind in ('ledger_row', 'guest_message', 'payout'))`.execute(tx);
  return rows.map(({ externalRef }) => externalRef);
}

/** Those that a new car may fit. */
export async function reservationsWithoutCar(scope: Scope, platformName: string): Promise<string[]> {
  const { rows } = await sql<{ externalRef: string }>`
    select external_ref from trips
    where ${ofPlatform(scope.accountId, platformName)} and vehicle_id is null and external_ref is not null
  `.execute(scope.tx);
  return [...rows.map(({ externalRef }) => externalRef), ...(await reservationsOnlyInLedger(scope, platformName))];
}
