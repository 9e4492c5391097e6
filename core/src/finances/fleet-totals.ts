import { groupBy, sortBy } from '../collections';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import type { Period } from '../time/days';
import type { Vehicle } from '../vehicles/vehicle';
import { sumTotals, type Totals, totalsByCarAndMonth } from './totals';

export interface CarTotals extends Totals {
  car: Vehicle;
}

/** The cars, Unassigned income and Fleet-wide expenses add up to the total. */
export interface FleetTotals {
  /** Best first. An archived car is left out of a period in which it had no money. */
  cars: CarTotals[];
  unassigned: Cents;
  fleetWide: Cents;
  total: Totals;
}

export function fleetTotals(books: Books, period: Period, currency: string): FleetTotals {
  const rows = totalsByCarAndMonth(books, period, currency);
  const byCar = groupBy(rows, ({ vehicleId }) => vehicleId);
  const cars = sortBy(books.vehicles.values(), ({ name }) => name)
    .filter(({ id, status }) => status !== 'inactive' || byCar.has(id))
    .map((car) => ({ car, ...sumTotals(byCar.get(car.id) ?? []) }));
  const { income: unassigned, expenses: fleetWide } = sumTotals(byCar.get(null) ?? []);
  return { cars: sortBy(cars, ({ net }) => net, 'descending'), unassigned, fleetWide, total: sumTotals(rows) };
}
