import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, joined, memoized } from '../collections';
import type { Expense } from '../expenses/expense';
import { ALL_TIME, addDays, dayNumber, type Period } from '../time/days';
import type { Instant } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { Books } from './books';
import type { AnyRecord } from './car-index';
import type { RecordMap } from './record-map';

// Each index is built once for each version of its records, however many callers read it.

const none: never[] = [];

export function ofCar<Item extends Required<AnyRecord>>(records: RecordMap<Item>, vehicleId: string | null): Item[] {
  return records.byCar.get(vehicleId) ?? none;
}

/** Concatenates the results of `select` for each car's records. If it is `memoized`, an edit recomputes one car. */
export function flatMapByCar<Item extends Required<AnyRecord>, Result>(
  records: RecordMap<Item>,
  select: (recordsOfCar: Item[]) => Result[],
): Result[] {
  return joined(Array.from(records.byCar.values(), (recordsOfCar) => select(recordsOfCar)));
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
): (items: Item[], period: Period) => Item[] {
  const indexOf = memoized((items: Item[]) => ({ firstDays: items.map(firstDayOf), lastDays: items.map(lastDayOf) }));
  return (items, period) => {
    const { firstDays, lastDays } = indexOf(items);
    const [from, to] = [dayNumber(period.from), dayNumber(period.to)];
    const matches: Item[] = [];
    // Hermes has no JIT, so a `filter` callback would cost a function call for every record.
    for (let index = 0; index < items.length; index++) {
      if ((lastDays[index] as number) >= from && (firstDays[index] as number) <= to) matches.push(items[index] as Item);
    }
    return matches;
  };
}

/** One car's trips with a day in a period, counting from the pickup, or an earlier cancellation, to the return. */
export const tripsTouching = indexByDays<Trip>(
  ({ pickupLocal, cancelledOn }) => Math.min(dayNumber(pickupLocal), cancelledOn ? dayNumber(cancelledOn) : Infinity),
  // When the clocks go back, a return can read earlier than its pickup.
  ({ pickupLocal, returnLocal }) => Math.max(dayNumber(pickupLocal), dayNumber(returnLocal)),
);

/** `tripsTouching` for the whole fleet. */
export function findTripsInPeriod(trips: Books['trips'], period: Period): Trip[] {
  return flatMapByCar(trips, (tripsOfCar) => tripsTouching(tripsOfCar, period));
}

/** The trips that are due back after a moment, the cancelled ones too. */
export function tripsEndingAfter(trips: Books['trips'], moment: Instant): Trip[] {
  // No zone is a whole day behind UTC.
  const from = addDays(moment, -1);
  return findTripsInPeriod(trips, { from, to: addDays(ALL_TIME.to, 1) }).filter(({ returnAt }) => returnAt > moment);
}
