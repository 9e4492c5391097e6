import { sortBy, sumOf } from '../collections';
import type { IncomeBooks } from '../finances/shares';
import type { Cents } from '../money/cents';
import { ofTrip } from '../records/indexes';
import type { Instant } from '../time/zones';
import { type Trip, tripState } from '../trips/trip';
import { tripEarnings } from '../trips/trip-days';

export interface GuestHistory {
  /** Latest first, the cancelled ones too. */
  trips: Trip[];
  broughtIn: Cents;
  /** From trips that have yet to start. */
  booked: Cents;
}

export function historyOfGuest(books: IncomeBooks, guestId: string, now: Instant): GuestHistory {
  const trips = books.trips.values().filter((trip) => trip.guestId === guestId);
  const earnings = (trip: Trip): Cents => tripEarnings(trip, ofTrip(books.adjustments, trip.id));
  const booked = sumOf(trips, (trip) => (tripState(trip, now) === 'booked' ? earnings(trip) : 0));
  return {
    trips: sortBy(trips, ({ pickupAt }) => pickupAt, 'descending'),
    broughtIn: sumOf(trips, earnings) - booked,
    booked,
  };
}
