import type { TripEvent } from '@fleet/core/imports/trip-event';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import type { Write } from '../records/write';

export async function storeEvents(write: Write, platformName: string, events: TripEvent[]): Promise<void> {
  const rows = events.map((event) => ({ ...event, platformName, receivedAt: write.now }));
  await upsert(write, 'importEvents', ['externalRef', 'platformName', 'origin'], rows);
}

export function eventsOf({ tx, accountId }: Scope, platformName: string, references: string[]): Promise<TripEvent[]> {
  return tx
    .selectFrom('importEvents')
    .select(['kind', 'externalRef', 'via', 'origin', 'occurredAt', 'undated', 'payload'])
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .where('externalRef', '=', sql<string>`any(${references})`)
    .execute();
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
