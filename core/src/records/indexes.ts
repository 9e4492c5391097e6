import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, memoized } from '../collections';
import type { Expense } from '../expenses/expense';
import { ALL_TIME, addDays, dayNumber, type Period } from '../time/days';
import type { Instant } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { Books } from './books';
import { type CarRecord, getCarIndex, type Items } from './car-index';

// Each index is built once for each version of a kind's records, however many ask, and keeps their order.

const none: never[] = [];

export function ofCar<Item extends CarRecord>(records: Items<Item>, vehicleId: string | null): Item[] {
  return getCarIndex(records).get(vehicleId) ?? none;
}

export interface CarMoney {
  trips: Trip[];
  adjustments: Adjustment[];
  expenses: Expense[];
}

export function moneyOfCar({ trips, adjustments, expenses }: Books, vehicleId: string | null): CarMoney {
  return {
    trips: ofCar(trips, vehicleId),
    adjustments: ofCar(adjustments, vehicleId),
    expenses: ofCar(expenses, vehicleId),
  };
}

const byTrip = memoized((adjustments: Books['adjustments']) => groupBy(adjustments.values(), ({ tripId }) => tripId));

export function ofTrip(adjustments: Books['adjustments'], tripId: string): Adjustment[] {
  return byTrip(adjustments).get(tripId) ?? none;
}

/** Makes a search for the items with a day in a period, given the numbers of each one's first and last day. */
export function indexByDays<Item>(
  firstDayOf: (item: Item) => number,
  lastDayOf: (item: Item) => number,
): (items: Items<Item>, period: Period) => Item[] {
  const indexOf = memoized((items: Items<Item>) => {
    const all = [...items.values()];
    return { all, firstDays: all.map(firstDayOf), lastDays: all.map(lastDayOf) };
  });
  return (items, period) => {
    const { all, firstDays, lastDays } = indexOf(items);
    const [from, to] = [dayNumber(period.from), dayNumber(period.to)];
    const matches: Item[] = [];
    // Hermes has no JIT, so a `filter` callback would cost a function call for every record.
    for (let index = 0; index < all.length; index++) {
      if ((lastDays[index] as number) >= from && (firstDays[index] as number) <= to) matches.push(all[index] as Item);
    }
    return matches;
  };
}

/** The trips with a day in a period, counting from the pickup, or an earlier cancellation, to the return. */
export const tripsTouching = indexByDays<Trip>(
  ({ pickupLocal, cancelledOn }) => Math.min(dayNumber(pickupLocal), cancelledOn ? dayNumber(cancelledOn) : Infinity),
  // When the clocks go back, a return can read earlier than its pickup.
  ({ pickupLocal, returnLocal }) => Math.max(dayNumber(pickupLocal), dayNumber(returnLocal)),
);

/** The trips that are due back after a moment, the cancelled ones too. */
export function tripsEndingAfter(trips: Books['trips'], moment: Instant): Trip[] {
  // No zone is a whole day behind UTC.
  const from = addDays(moment, -1);
  return tripsTouching(trips, { from, to: addDays(ALL_TIME.to, 1) }).filter(({ returnAt }) => returnAt > moment);
}
