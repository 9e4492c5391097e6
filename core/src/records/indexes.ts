import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, memoized } from '../collections';
import type { Expense } from '../expenses/expense';
import { ALL_TIME, addDays, dayNumber, earlierOf, laterOf, type Period } from '../time/days';
import type { Instant } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { Books } from './books';

// Each index is built once for each version of a kind's records, however many ask, and keeps their order.

type OfCar = { vehicleId: string | null };
const none: never[] = [];

const byCar = memoized((records: ReadonlyMap<string, OfCar>) =>
  groupBy(records.values(), ({ vehicleId }) => vehicleId),
);

export function ofCar<Item extends OfCar>(records: ReadonlyMap<string, Item>, vehicleId: string | null): Item[] {
  return (byCar(records).get(vehicleId) ?? none) as Item[];
}

const byTrip = memoized((adjustments: Books['adjustments']) => groupBy(adjustments.values(), ({ tripId }) => tripId));

export function ofTrip(adjustments: Books['adjustments'], tripId: string): Adjustment[] {
  return byTrip(adjustments).get(tripId) ?? none;
}

function indexByDays<Item>(
  firstDayOf: (record: Item) => string,
  lastDayOf: (record: Item) => string,
): (records: ReadonlyMap<string, Item>, period: Period) => Item[] {
  const indexOf = memoized((records: ReadonlyMap<string, Item>) => {
    const all = [...records.values()];
    const [firstDays, lastDays] = [new Int32Array(all.length), new Int32Array(all.length)];
    all.forEach((record, at) => {
      firstDays[at] = dayNumber(firstDayOf(record));
      lastDays[at] = dayNumber(lastDayOf(record));
    });
    return { all, firstDays, lastDays };
  });
  return (records, period) => {
    const { all, firstDays, lastDays } = indexOf(records);
    const [from, to] = [dayNumber(period.from), dayNumber(period.to)];
    return all.filter((_, at) => (firstDays[at] as number) <= to && (lastDays[at] as number) >= from);
  };
}

/** The trips with a day in a period, counting from the pickup, or an earlier cancellation, to the return. */
export const tripsTouching = indexByDays<Trip>(
  ({ pickupLocal, cancelledOn }) => (cancelledOn ? earlierOf(cancelledOn, pickupLocal) : pickupLocal),
  // When the clocks go back, a return can read earlier than its pickup.
  ({ pickupLocal, returnLocal }) => laterOf(pickupLocal, returnLocal),
);

export const expensesTouching = indexByDays<Expense>(
  ({ startDate }) => startDate,
  ({ endDate }) => endDate,
);

/** The trips that are due back after a moment, the cancelled ones too. */
export function tripsEndingAfter(trips: Books['trips'], moment: Instant): Trip[] {
  // No zone is a whole day behind UTC.
  const from = addDays(moment, -1);
  return tripsTouching(trips, { from, to: addDays(ALL_TIME.to, 1) }).filter(({ returnAt }) => returnAt > moment);
}
