import type { Rule } from '../edits/edit';
import { find, findById, type Lookup } from '../edits/lookup';
import { type Change, put } from '../records/books';
import { Refusal } from '../refusal';
import type { PartlyRead } from './review-item';

export const reviewRule: Rule<'reviewItems'> = {
  *save({ dismissed, tripId }, { previous, stated }) {
    if (!previous) throw new Refusal('read_only', 'Only mail adds to Needs review');
    const tied = stated.tripId ? yield* tiedToReservation(stated.tripId, previous.read) : [];
    return [put('reviewItems', { ...previous, tripId, dismissed: dismissed || Boolean(stated.tripId) }), ...tied];
  },
};

/** Gives the host's trip the mail's reservation number, so that a later import updates it and adds no second. */
function* tiedToReservation(tripId: string, { platformName, externalRef, guestName }: PartlyRead): Lookup<Change[]> {
  const trip = yield* findById('trips', tripId);
  if (!trip || trip.externalRef || !platformName || !externalRef) return [];
  if ((yield* find('trips', { platformName, externalRef })).length > 0) {
    throw new Refusal('already_exists', `Reservation ${externalRef} has arrived meanwhile. Delete the trip you made.`);
  }
  const choices = { hostChoseCar: true, hostMarkedPayout: trip.payoutState === 'paid' };
  return [put('trips', { ...trip, ...choices, platformName, externalRef, guestName: guestName ?? null })];
}
