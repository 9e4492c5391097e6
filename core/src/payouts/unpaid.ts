import { sortBy, sumOf } from '../collections';
import type { Cents } from '../money/cents';
import { addDays, type Day } from '../time/days';
import type { Trip } from '../trips/trip';
import { tripSpread } from '../trips/trip-days';

/** Turo pays out at least weekly. */
export const USUAL_WAIT_DAYS = 7;

/** The trips that ended over a week ago and are still owed money, oldest first. */
export function longUnpaidTrips(trips: Iterable<Trip>, today: Day): Trip[] {
  const weekAgo = addDays(today, -USUAL_WAIT_DAYS);
  const unpaid = [...trips].filter(
    (trip) => trip.payoutState === 'pending' && trip.returnLocal < weekAgo && tripSpread(trip).amount > 0,
  );
  return sortBy(unpaid, ({ returnLocal }) => returnLocal);
}

/** What an unpaid trip earns, less the part payments that a ledger shows. */
export const stillOwed = (trip: Trip): Cents => tripSpread(trip).amount - sumOf(trip.payments, ({ amount }) => amount);
