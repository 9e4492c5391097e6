import { randomUUID } from 'node:crypto';
import type { Adjustment } from '@fleet/core/adjustments/adjustment';
import { chunks, isSame } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import { type CarFinder, carFinder } from '@fleet/core/imports/car-reference';
import { type FoldContext, type Folded, foldReservation } from '@fleet/core/imports/fold';
import type { TripEvent } from '@fleet/core/imports/trip-event';
import { type Change, put, remove } from '@fleet/core/records/books';
import type { Trip } from '@fleet/core/trips/trip';
import { type Job, overlapping } from '../db/overlapping';
import type { Scope } from '../db/scope';
import { groupInTurns, inTurns } from '../in-turns';
import { payoutDaysOf } from '../payouts/payouts';
import { BATCH_SIZE, findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';
import { withGuest } from './guests';
import { loadReservations, type Stored } from './reservations';
import { knownReservations, storeEvents } from './stored-events';

export interface Arrival {
  platformName: string;
  events: TripEvent[];
  /** Reservations with no new event that may fold differently now, after a payout or a new car. */
  affected?: string[];
  carFor?: CarFinder;
  onOutcome?(outcome: Outcome): void;
}

/** What became of one reservation. */
export interface Outcome {
  result: 'created' | 'updated' | 'unchanged';
  trip: Trip | undefined;
  before: Trip | undefined;
  arrived: TripEvent[];
  /** Those of the arrived events that are no repeats. */
  news: TripEvent[];
}

interface Unsaved {
  news: TripEvent[];
  changes: Change[];
}

/** The one path from events to trips, for mail, files and the API. It saves only when given a `write`. */
export async function importEvents(scope: Scope & EditContext, arrival: Arrival, write?: Write): Promise<void> {
  const { platformName, events, affected = [], onOutcome } = arrival;
  const arriving = await groupInTurns(events, ({ externalRef }) => externalRef);
  const context: FoldContext = {
    ...scope,
    carFor: arrival.carFor ?? carFinder(await findRecords(scope, 'vehicles')),
    payoutDays: await payoutDaysOf(scope, platformName),
  };
  // News that names no car, such as a payout, must not undo how the host linked the cars of a file.
  const keepingCar: FoldContext = { ...context, carFor: (car, current) => current ?? context.carFor(car, null) };

  async function fold(externalRef: string, { stored, earlier, owned }: Stored): Promise<Unsaved> {
    const arrived = arriving.get(externalRef) ?? [];
    const byOrigin = new Map(earlier.map((event) => [event.origin, event]));
    const news = arrived.filter((event) => !isSame(event, byOrigin.get(event.origin)));
    for (const event of news) byOrigin.set(event.origin, event);
    const folded = foldReservation(
      { tripId: stored?.id ?? randomUUID(), platformName, externalRef, stored, events: [...byOrigin.values()] },
      arrived.some(({ payload }) => payload.car) ? context : keepingCar,
    );
    const { trip, guest } = folded;
    const meetsGuest = trip && guest && (!stored || news.some(({ payload }) => payload.guest));
    if (write && meetsGuest) folded.trip = await withGuest(write, trip, guest);

    const own = differences(folded, stored, owned, scope.now);
    const result = own.length === 0 ? 'unchanged' : stored ? 'updated' : 'created';
    onOutcome?.({ result, trip: folded.trip, before: stored, arrived, news });
    return { news, changes: own };
  }

  async function* saves(): AsyncGenerator<Job> {
    const others = new Set(affected.filter((externalRef) => !arriving.has(externalRef)));
    const batches = chunks([...arriving.keys(), ...others], BATCH_SIZE);
    // Most of a long file can be new, and looking for each of those would hold up the saving.
    const known = batches.length > 1 ? await knownReservations(scope, platformName) : undefined;
    for (const references of batches) {
      const mayBeStored = references.filter((externalRef) => known?.has(externalRef) ?? true);
      const storedOf = await loadReservations(scope, platformName, mayBeStored);
      const unsaved = await inTurns(references, (externalRef) => fold(externalRef, storedOf(externalRef)));
      if (!write) continue;
      const news = unsaved.flatMap((each) => each.news);
      const changes = unsaved.flatMap((each) => each.changes);
      const areNew = mayBeStored.length === 0;
      yield () => storeEvents(write, platformName, news, { areNew });
      yield () => saveChanges(write, changes, { areNew });
    }
  }

  await overlapping(saves());
}

/** Brings reservations up to date with something other than an event, such as a new car. */
export async function foldAgain(write: Write, platformName: string, affected: string[]): Promise<void> {
  if (affected.length > 0) await importEvents(write, { platformName, events: [], affected }, write);
}

function differences(
  { trip, adjustments }: Folded,
  stored: Trip | undefined,
  owned: Adjustment[],
  now: string,
): Change[] {
  const unclaimed = new Map(owned.map((old) => [old.id, old]));
  const changes = trip && !isSame(trip, stored) ? [put('trips', { ...trip, updatedAt: now })] : [];
  for (const adjustment of adjustments) {
    if (!isSame(adjustment, unclaimed.get(adjustment.id))) changes.push(put('adjustments', adjustment));
    unclaimed.delete(adjustment.id);
  }
  return [...changes, ...[...unclaimed.keys()].map((id) => remove('adjustments', id))];
}
