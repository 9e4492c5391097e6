import { refuseIfBlocked } from '../blocks/blocked-days';
import type { Rule, Saving } from '../edits/edit';
import type { Lookup } from '../edits/lookup';
import { followersOf } from '../imports/choose-car';
import { put } from '../records/books';
import type { DraftOf } from '../records/kinds';
import { fieldRefusal, Refusal } from '../refusal';
import { SPAN_LIMIT_DAYS } from '../time/days';
import { clashesWith } from './overlap';
import type { Trip } from './trip';
import { localDaysOf, nightsOf } from './trip-days';

const platformFields = ['pickupAt', 'returnAt', 'grossAmount', 'platformFee', 'cancelledAt'] as const;

export const tripRule: Rule<'trips'> = {
  *save(draft, saving) {
    const { previous } = saving;
    const edited = completed(draft, saving);
    const trip = previous?.source === 'platform' ? asImported(edited, previous) : yield* asPrivate(edited, previous);
    if (!previous) return [put('trips', trip)];
    return [put('trips', withHostsChoices(trip, previous)), ...(yield* followersOf(trip, previous))];
  },
  delete(trip) {
    if (trip.source === 'platform') throw new Refusal('read_only', 'Only a private trip can be deleted');
    return [];
  },
};

function completed(draft: DraftOf<'trips'>, { previous, stated, account, now }: Saving<'trips'>): Trip {
  const isBeingCancelled = draft.cancelledAt && !previous?.cancelledAt;
  const trip = {
    ...draft,
    // Cancelling twice must not move the fee to a later day.
    cancelledAt: draft.cancelledAt && (previous?.cancelledAt ?? draft.cancelledAt),
    ...(isBeingCancelled && { platformFee: stated.platformFee ?? 0, feeBeforeCancelling: previous?.platformFee ?? 0 }),
    ...(previous?.cancelledAt &&
      !draft.cancelledAt && { platformFee: stated.platformFee ?? previous.feeBeforeCancelling }),
    paidAt: draft.payoutState === 'paid' ? draft.paidAt : null,
  };
  return { ...trip, ...localDaysOf(trip, account.timezone), updatedAt: now };
}

function asImported(trip: Trip, previous: Trip): Trip {
  const touched = platformFields.find((field) => trip[field] !== previous[field]);
  if (touched) throw fieldRefusal(touched, 'An imported trip’s amounts and times come from its platform', 'read_only');
  return { ...trip, pickupLocal: previous.pickupLocal, returnLocal: previous.returnLocal };
}

/** Notes what the host decided about a platform's reservation, which no import may then overwrite. */
function withHostsChoices(trip: Trip, previous: Trip): Trip {
  if (!trip.externalRef) return trip;
  return {
    ...trip,
    unmatchedCar: trip.vehicleId ? null : trip.unmatchedCar,
    hostChoseCar: trip.hostChoseCar || trip.vehicleId !== previous.vehicleId,
    hostChoseGuest: trip.hostChoseGuest || trip.guestId !== previous.guestId,
    hostMarkedPayout:
      trip.hostMarkedPayout || trip.payoutState !== previous.payoutState || trip.paidAt !== previous.paidAt,
  };
}

function* asPrivate(trip: Trip, previous: Trip | undefined): Lookup<Trip> {
  if (!trip.vehicleId) throw fieldRefusal('vehicleId', 'Choose a car');
  if (trip.returnAt <= trip.pickupAt) throw fieldRefusal('returnAt', 'The return must be after the pickup');
  if (nightsOf(trip) > SPAN_LIMIT_DAYS) throw fieldRefusal('returnAt', 'A trip can last 10 years at most');

  // An import may have landed on top of this trip, which must not stop the host from, say, marking it paid.
  const keepsItsSlot = (['vehicleId', 'pickupAt', 'returnAt', 'cancelledAt'] as const).every(
    (field) => trip[field] === previous?.[field],
  );
  if (!keepsItsSlot && (yield* clashesWith(trip)).length > 0) {
    throw fieldRefusal('vehicleId', 'Car already booked', 'car_already_booked');
  }
  if (!keepsItsSlot) yield* refuseIfBlocked(trip);
  return trip;
}
