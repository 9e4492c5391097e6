import { randomUUID } from 'node:crypto';
import type { Adjustment } from '@fleet/core/adjustments/adjustment';
import { chunks, isSame, joined } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import { type CarFinder, carFinder } from '@fleet/core/imports/car-reference';
import { type FoldContext, type Folded, foldReservation } from '@fleet/core/imports/fold';
import { mergeRepeatedExport } from '@fleet/core/imports/merge-facts';
import type { TripEvent } from '@fleet/core/imports/trip-event';
import { type Change, put, remove } from '@fleet/core/records/books';
import type { Trip } from '@fleet/core/trips/trip';
import { type Job, overlapping } from '../db/overlapping';
import { prefetchEach } from '../db/prefetch';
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
  /** One of `news` has the origin of a stored event, and overwrites it. */
  overwritesEvent: boolean;
  changes: Change[];
}

interface Batch {
  references: string[];
  getStored(externalRef: string): Stored;
  /** None of `references` has a stored trip or event. */
  areNew: boolean;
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
  const keepingCar: FoldContext = { ...context, carFor: (car, current) => current ?? context.carFor(car, null) };

  async function fold(externalRef: string, { stored, earlier, owned }: Stored): Promise<Unsaved> {
    const byOrigin = new Map(earlier.map((event) => [event.origin, event]));
    const arrived = (arriving.get(externalRef) ?? []).map((event) =>
      mergeRepeatedExport(event, byOrigin.get(event.origin)),
    );
    const news = arrived.filter((event) => !isSame(event, byOrigin.get(event.origin)));
    const overwritesEvent = news.some(({ origin }) => byOrigin.has(origin));
    for (const event of news) byOrigin.set(event.origin, event);
    const folded = foldReservation(
      { tripId: stored?.id ?? randomUUID(), platformName, externalRef, stored, events: [...byOrigin.values()] },
      mayChangeCar(arrived, earlier) ? context : keepingCar,
    );
    const { trip, guest } = folded;
    const meetsGuest = trip && guest && (!stored || news.some(({ payload }) => payload.guest));
    if (write && meetsGuest) folded.trip = await withGuest(write, trip, guest);

    const own = differences(folded, stored, owned, scope.now);
    const result = own.length === 0 ? 'unchanged' : stored ? 'updated' : 'created';
    onOutcome?.({ result, trip: folded.trip, before: stored, arrived, news });
    return { news, overwritesEvent, changes: own };
  }

  async function* generateSaveJobs(): AsyncGenerator<Job> {
    const otherReferences = new Set(affected.filter((externalRef) => !arriving.has(externalRef)));
    const batches = loadBatches(scope, platformName, [...arriving.keys(), ...otherReferences]);
    for await (const { references, getStored, areNew } of batches) {
      const unsaved = await inTurns(references, (externalRef) => fold(externalRef, getStored(externalRef)));
      if (!write) continue;
      const newEvents = joined(unsaved.map(({ news }) => news));
      const changes = joined(unsaved.map((reservation) => reservation.changes));
      const overwritesEvent = unsaved.some((reservation) => reservation.overwritesEvent);
      yield () => storeEvents(write, platformName, newEvents, { areNew: !overwritesEvent });
      yield () => saveChanges(write, changes, { areNew });
    }
  }

  await overlapping(generateSaveJobs());
}

/** A payout or a ledger row must not undo how the host linked the cars of an export. */
function mayChangeCar(arrived: TripEvent[], earlier: TripEvent[]): boolean {
  const isInExport = earlier.some(({ via }) => via === 'export');
  return arrived.some(({ payload }) => payload.car || (payload.row?.car && !isInExport));
}

/** Batches share no rows, so the next one can be loaded before the current one is saved. */
async function* loadBatches(scope: Scope, platformName: string, allReferences: string[]): AsyncGenerator<Batch> {
  // Most of a large file can be new, and one query for the stored references is cheaper than a lookup for each.
  const storedReferences = allReferences.length > BATCH_SIZE ? await knownReservations(scope, platformName) : undefined;
  // Sorted references are adjacent in the indexes, so a batch touches fewer pages.
  yield* prefetchEach(chunks(allReferences.toSorted(), BATCH_SIZE), async (references) => {
    const referencesToLoad = references.filter((externalRef) => storedReferences?.has(externalRef) ?? true);
    const getStored = await loadReservations(scope, platformName, referencesToLoad);
    return { references, getStored, areNew: referencesToLoad.length === 0 };
  });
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
