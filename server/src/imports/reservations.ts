import type { Adjustment } from '@fleet/core/adjustments/adjustment';
import { groupBy } from '@fleet/core/collections';
import type { TripEvent } from '@fleet/core/imports/trip-event';
import { adjustmentIdOf, ledgerEntries } from '@fleet/core/payouts/ledger';
import type { Trip } from '@fleet/core/trips/trip';
import type { Scope } from '../db/scope';
import { findRecords } from '../records/store';
import { eventsOf } from './stored-events';

export interface Stored {
  stored: Trip | undefined;
  earlier: TripEvent[];
  owned: Adjustment[];
}

/** Fetches the trips, events and imported adjustments of many reservations at once. */
export async function loadReservations(
  scope: Scope,
  platformName: string,
  references: string[],
): Promise<(externalRef: string) => Stored> {
  const events = await eventsOf(scope, platformName, references);
  const trips = await findRecords(scope, 'trips', { platformName, externalRef: { oneOf: references } });
  const tripOf = new Map(trips.map((trip) => [trip.externalRef, trip]));
  // Until its trip arrives, a reservation's ledger rows are adjustments that only their ids tie to it.
  const tripless = events.filter(({ externalRef }) => tripOf.get(externalRef)?.source !== 'platform');
  const loose = ledgerEntries(tripless).map((entry) => ({ id: adjustmentIdOf(entry), externalRef: entry.externalRef }));
  const reservationOf = new Map([...trips, ...loose].map(({ id, externalRef }) => [id, externalRef]));
  const imported = (field: 'id' | 'tripId', owners: { id: string }[]): Promise<Adjustment[]> =>
    findRecords(scope, 'adjustments', { imported: true, [field]: { oneOf: owners.map(({ id }) => id) } });
  const adjustments = [...(await imported('tripId', trips)), ...(await imported('id', loose))];

  const eventsBy = groupBy(events, ({ externalRef }) => externalRef);
  const adjustmentsBy = groupBy(adjustments, ({ id, tripId }) => reservationOf.get(tripId ?? id));
  return (reference) => ({
    stored: tripOf.get(reference),
    earlier: eventsBy.get(reference) ?? [],
    owned: adjustmentsBy.get(reference) ?? [],
  });
}
