import { isInTheWay } from '../blocks/blocked-days';
import { groupBy, sortBy } from '../collections';
import type { Books } from '../records/books';
import { tripsEndingAfter } from '../records/indexes';
import { addDays, type Day, weekdayOf } from '../time/days';
import { type Instant, toLocal } from '../time/zones';
import type { Vehicle } from '../vehicles/vehicle';
import type { Hold } from './spans';

export interface Wanted {
  pickupAt: Instant;
  returnAt: Instant;
  /** The trip being moved, which is not in its own way. */
  tripId?: string;
}

/** What stands in the way of a booking, for each car that is not free. Null has the Unassigned trips. */
export function holdsByCar(
  books: Pick<Books, 'trips' | 'blocks'>,
  { pickupAt, returnAt, tripId }: Wanted,
  zone: string,
): Map<string | null, Hold[]> {
  if (returnAt <= pickupAt) return new Map();
  const stay = { pickupLocal: toLocal(pickupAt, zone), returnLocal: toLocal(returnAt, zone) };
  const trips = tripsEndingAfter(books.trips, pickupAt).filter(
    (trip) => trip.pickupAt < returnAt && !trip.cancelledAt && trip.id !== tripId,
  );
  const blocks = books.blocks.values().filter((block) => isInTheWay(block, stay));
  const holds = [
    ...sortBy(trips, (trip) => trip.pickupAt).map((record): Hold => ({ kind: 'trip', record })),
    ...blocks.map((record): Hold => ({ kind: 'block', record })),
  ];
  return groupBy(holds, ({ record }) => record.vehicleId);
}

export const isSoldBefore = ({ saleDate }: Pick<Vehicle, 'saleDate'>, day: Day): boolean =>
  saleDate !== null && saleDate < day;

/** Archived and sold cars are in neither list. One in maintenance is not free, whatever its calendar says. */
export function freeAndTaken(
  cars: readonly Vehicle[],
  holds: Map<string | null, Hold[]>,
  returnDay: Day,
): { free: Vehicle[]; taken: Vehicle[] } {
  const inUse = cars.filter((car) => car.status !== 'inactive' && !isSoldBefore(car, returnDay));
  const groups = groupBy(inUse, ({ id, status }) => status === 'active' && !holds.has(id));
  return { free: groups.get(true) ?? [], taken: groups.get(false) ?? [] };
}

export const nextFriday = (today: Day): Day => addDays(today, ((11 - weekdayOf(today)) % 7) + 1);
