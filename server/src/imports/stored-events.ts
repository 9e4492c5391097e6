import type { TripEvent } from '@fleet/core/imports/trip-event';
import { sql } from 'kysely';
import { rowsWithAny } from '../db/plans';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import type { Write } from '../records/write';

export async function storeEvents(write: Write, platformName: string, events: TripEvent[]): Promise<void> {
  const shared = { platformName, receivedAt: write.now };
  await upsert(write, 'importEvents', ['externalRef', 'platformName', 'origin'], events, shared);
}

export async function eventsOf(
  { tx, accountId }: Scope,
  platformName: string,
  references: string[],
): Promise<TripEvent[]> {
  const ofPlatform = sql`account_id = ${accountId} and platform_name = ${platformName}`;
  const { rows } = await sql<TripEvent>`
    select kind, external_ref, via, origin, occurred_at, undated, payload
    from ${rowsWithAny('importEvents', 'externalRef', references, ofPlatform)}`.execute(tx);
  return rows;
}

/** The reservations that may lack a car: Unassigned trips, and those that only a ledger has named. */
export async function reservationsWithoutCar({ tx, accountId }: Scope, platformName: string): Promise<string[]> {
  const { rows } = await sql<{ externalRef: string }>`
    select external_ref from trips
      where account_id = ${accountId} and platform_name = ${platformName} and vehicle_id is null
    union select external_ref from import_events
      where account_id = ${accountId} and platform_name = ${platformName}
      group by external_ref having every(kind in ('ledger_row', 'guest_message', 'payout'))`.execute(tx);
  return rows.map(({ externalRef }) => externalRef);
}
