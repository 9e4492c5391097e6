import { sortBy } from '../collections';
import { addDays, type Day } from '../time/days';
import type { Trip } from '../trips/trip';
import { tripSpread } from '../trips/trip-days';

const USUAL_WAIT_DAYS = 7;

/** The trips that ended over a week ago and are still owed money, oldest first. */
export function longUnpaidTrips(trips: Iterable<Trip>, today: Day): Trip[] {
  const weekAgo = addDays(today, -USUAL_WAIT_DAYS);
  const unpaid = [...trips].filter(
    (trip) => trip.payoutState === 'pending' && trip.returnLocal < weekAgo && tripSpread(trip).amount > 0,
  );
  return sortBy(unpaid, ({ returnLocal }) => returnLocal);
}
