import { groupBy } from '@fleet/core/collections';
import type { Edit } from '@fleet/core/edits/edit';
import { namingFields } from '@fleet/core/imports/car-reference';
import { tripsWaitingFor } from '@fleet/core/imports/choose-car';
import { TURO } from '@fleet/core/imports/trip-event';
import { answer } from '../records/store';
import type { Write } from '../records/write';
import { foldAgain } from './events';
import { reservationsOnlyInLedger } from './stored-events';

/** Gives a car that the host has just added or renamed the trips and ledger rows that name it. */
export async function assignWaitingTrips(write: Write, { id, fields = {} }: Edit): Promise<void> {
  if (!namingFields.some((field) => field in fields)) return;
  const waiting = await answer(write, tripsWaitingFor(id));
  for (const [platformName, trips] of groupBy(waiting, (trip) => trip.platformName ?? TURO)) {
    const references = trips.flatMap(({ externalRef }) => externalRef ?? []);
    await foldAgain(write, platformName, references);
  }
  await foldAgain(write, TURO, await reservationsOnlyInLedger(write, TURO));
}
