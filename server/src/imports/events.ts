import { randomUUID } from 'node:crypto';
import { groupBy, isSame } from '@fleet/core/collections';
import { type FoldContext, foldReservation } from '@fleet/core/imports/fold';
import type { TripEvent } from '@fleet/core/imports/trip-event';
import { type Change, put, remove } from '@fleet/core/records/books';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { findRecords } from '../records/store';
import type { Write } from '../records/write';

export interface Outcome {
  result: 'created' | 'updated' | 'unchanged';
  changes: Change[];
}

/** What new events would do to each of their reservations, together with the events already stored. */
export async function outcomesOf(
  scope: Scope,
  platformName: string,
  events: TripEvent[],
  context: FoldContext,
): Promise<Outcome[]> {
  const arriving = groupBy(events, (event) => event.externalRef);
  const references = [...arriving.keys()];
  const storedEvents = groupBy(await eventsOf(scope, platformName, references), (event) => event.externalRef);
  const trips = await findRecords(scope, 'trips', { platformName, externalRef: { oneOf: references } });
  const adjustments = await findRecords(scope, 'adjustments', {
    imported: true,
    tripId: { oneOf: trips.map(({ id }) => id) },
  });
  const storedTrips = new Map(trips.map((trip) => [trip.externalRef, trip]));
  const storedAdjustments = groupBy(adjustments, ({ tripId }) => tripId);

  return [...arriving].map(([externalRef, fresh]) => {
    const stored = storedTrips.get(externalRef);
    const tripId = stored?.id ?? randomUUID();
    const earlier =
      storedEvents.get(externalRef)?.filter((old) => !fresh.some(({ origin }) => origin === old.origin)) ?? [];
    const folded = foldReservation(
      { tripId, platformName, externalRef, stored, events: [...earlier, ...fresh] },
      context,
    );
    if (!folded) return { result: 'unchanged', changes: [] };

    const owned = storedAdjustments.get(tripId) ?? [];
    const changes = [
      ...(isSame(folded.trip, stored) ? [] : [put('trips', { ...folded.trip, updatedAt: context.now })]),
      ...folded.adjustments
        .filter((each) => !owned.some((old) => isSame(old, each)))
        .map((each) => put('adjustments', each)),
      ...owned
        .filter((old) => !folded.adjustments.some(({ id }) => id === old.id))
        .map(({ id }) => remove('adjustments', id)),
    ];
    return { result: !stored ? 'created' : changes.length > 0 ? 'updated' : 'unchanged', changes };
  });
}

export async function storeEvents(write: Write, platformName: string, events: TripEvent[]): Promise<void> {
  const rows = events.map((event) => ({ ...event, platformName, receivedAt: write.now }));
  await upsert(write, 'importEvents', ['externalRef', 'platformName', 'origin'], rows);
}

function eventsOf({ tx, accountId }: Scope, platformName: string, references: string[]): Promise<TripEvent[]> {
  return tx
    .selectFrom('importEvents')
    .select(['kind', 'externalRef', 'origin', 'occurredAt', 'payload'])
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .where('externalRef', '=', sql<string>`any(${references})`)
    .execute();
}
