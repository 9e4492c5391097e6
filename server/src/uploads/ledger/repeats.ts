import { isSame } from '@fleet/core/collections';
import { type TripEvent, type TripFacts, TURO } from '@fleet/core/imports/trip-event';
import type { Period } from '@fleet/core/time/days';
import { sql } from 'kysely';
import type { Scope } from '../../db/scope';
import { ofPlatform } from '../../imports/stored-events';
import { inTurns } from '../../in-turns';
import { selectFields } from '../../records/store';

type StoredRow = Pick<TripEvent, 'externalRef' | 'origin' | 'payload'>;

const getRowKey = ({ externalRef, origin }: StoredRow): string => `${externalRef} ${origin}`;

/**
 * Omits the events of each reservation that folding would leave unchanged, which is most of a ledger that overlaps an
 * earlier one. All of its `events` are stored already, and its trip is imported and is on the car with their platform
 * id. A host cannot edit what the rows contribute to such a trip, and the caller still folds the reservations that a
 * new payout affects.
 */
export async function omitRepeats(scope: Scope, events: TripEvent[], period: Period): Promise<TripEvent[]> {
  const storedRows = await findStoredRows(scope, period);
  if (storedRows.length === 0) return events;
  const storedPayloads = new Map<string, TripFacts>();
  await inTurns(storedRows, (row) => storedPayloads.set(getRowKey(row), row.payload));
  const omittedTrips = await findAssignedTrips(scope);
  await inTurns(events, (event) => {
    const platformId = event.payload.row?.car?.platformId;
    const mayChangeCar = platformId !== undefined && platformId !== omittedTrips.get(event.externalRef);
    if (mayChangeCar || !isSame(event.payload, storedPayloads.get(getRowKey(event))))
      omittedTrips.delete(event.externalRef);
  });
  return events.filter(({ externalRef }) => !omittedTrips.has(externalRef));
}

/** Rows received before the account last changed are excluded, as they may have been folded in another time zone. */
function findStoredRows({ tx, accountId }: Scope, { from, to }: Period): Promise<StoredRow[]> {
  return selectFields(
    tx,
    ['externalRef', 'origin', 'payload'],
    sql`import_events
      where ${ofPlatform(accountId, TURO)} and kind = 'ledger_row' and occurred_at between ${from} and ${to}
        and received_at > (select at from writes join accounts using (account_id, version) where account_id = ${accountId})`,
  );
}

/** Maps the `externalRef` of each imported trip that has a car to that car's `platformVehicleRef`. */
async function findAssignedTrips({ tx, accountId }: Scope): Promise<Map<string, string | null>> {
  const { rows } = await sql<{ platformVehicleRef: string | null; externalRefs: string[] }>`
    select
      (select platform_vehicle_ref from vehicles where account_id = ${accountId} and id = trips.vehicle_id),
      json_agg(external_ref) as external_refs
    from trips
    where ${ofPlatform(accountId, TURO)} and source = 'platform' and vehicle_id is not null
    group by vehicle_id`.execute(tx);
  const vehicleRefs = new Map<string, string | null>();
  await inTurns(rows, ({ platformVehicleRef, externalRefs }) => {
    for (const externalRef of externalRefs) vehicleRefs.set(externalRef, platformVehicleRef);
  });
  return vehicleRefs;
}
