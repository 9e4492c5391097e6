import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, memoized } from '../collections';
import type { Expense } from '../expenses/expense';
import { ALL_TIME, addDays, dayNumber, type Period } from '../time/days';
import type { Instant } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { Books } from './books';

// Each index is built once for each version of a kind's records, however many ask, and keeps their order.

type Items<Item> = { values(): Iterable<Item> };
type OfCar = { vehicleId: string | null };
const none: never[] = [];

const groupsByFirstRecord = new WeakMap<OfCar, OfCar[]>();

const groupsOf = memoized((records: Items<OfCar>) => {
  const groups = groupBy(records.values(), ({ vehicleId }) => vehicleId);
  for (const [vehicleId, group] of groups) {
    const first = group[0] as OfCar;
    const known = groupsByFirstRecord.get(first);
    if (known?.length === group.length && known.every((record, at) => record === group[at]))
      groups.set(vehicleId, known);
    else groupsByFirstRecord.set(first, group);
  }
  return groups;
});

/** A car's array is the same until one of its records changes, so an edit spares what is `memoized` for other cars. */
export const byCar = <Item extends OfCar>(records: Items<Item>): ReadonlyMap<string | null, Item[]> =>
  groupsOf(records) as Map<string | null, Item[]>;

export function ofCar<Item extends OfCar>(records: Items<Item>, vehicleId: string | null): Item[] {
  return byCar(records).get(vehicleId) ?? none;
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
