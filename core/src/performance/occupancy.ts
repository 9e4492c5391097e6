import type { Cents } from '../money/cents';
import { tripsTouching } from '../records/indexes';
import { dayNumber, daysBetween, type Period } from '../time/days';
import { nightsOf } from '../trips/trip-days';
import { type CarBooks, ownedSince, totalsWithin } from './car-books';

export interface Occupancy {
  booked: number;
  /** The nights on which the car was owned and not blocked. A booked night always is. */
  available: number;
  income: Cents;
  /** Absent with no booked night. */
  perNight: Cents | undefined;
}

const [UNAVAILABLE, FREE, BOOKED] = [0, 1, 2];

function countNights(nights: Uint8Array, state: number): number {
  let nightCount = 0;
  for (let index = 0; index < nights.length; index++) {
    if (nights[index] === state) nightCount++;
  }
  return nightCount;
}

export function occupancyOf(books: CarBooks, period: Period, currency: string): Occupancy {
  const nights = new Uint8Array(daysBetween(period.from, period.to) + 1);
  const firstNight = dayNumber(period.from);
  const indexOf = (day: string): number => dayNumber(day) - firstNight;
  const mark = (state: number, from: number, until: number): unknown =>
    nights.fill(state, Math.max(0, from), Math.max(0, until));

  const { saleDate } = books.car;
  mark(FREE, indexOf(ownedSince(books) ?? period.from), saleDate ? indexOf(saleDate) : nights.length);
  for (const block of books.blocks) mark(UNAVAILABLE, indexOf(block.startDate), indexOf(block.endDate) + 1);
  for (const trip of tripsTouching(books.trips, period)) {
    const pickupIndex = indexOf(trip.pickupLocal);
    if (!trip.cancelledAt) mark(BOOKED, pickupIndex, pickupIndex + nightsOf(trip));
  }

  const booked = countNights(nights, BOOKED);
  const { income } = totalsWithin(books, period, currency);
  return {
    booked,
    available: booked + countNights(nights, FREE),
    income,
    perNight: booked > 0 ? Math.round(income / booked) : undefined,
  };
}
