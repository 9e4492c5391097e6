import { memoized, sortBy } from '../collections';
import type { Maintenance } from '../maintenance/maintenance';
import { servicesOf } from '../maintenance/service-history';
import type { Books } from '../records/books';
import { ofCar } from '../records/indexes';
import { type Day, daysBetween } from '../time/days';
import { dayIn } from '../time/zones';
import type { Trip } from '../trips/trip';
import { type OdometerReading, sortOutReadings } from './odometer';
import type { Reading } from './reading';
import type { Vehicle } from './vehicle';

export type MileageBooks = Pick<Books, 'readings' | 'maintenance' | 'trips'>;

export interface DatedReading extends OdometerReading {
  source: 'host' | 'maintenance' | 'pickup' | 'return';
  /** Of the reading, maintenance record or trip. */
  id: string;
}

const drivenInOrder = memoized((trips: Trip[]) =>
  sortBy(
    trips.filter(({ cancelledAt }) => !cancelledAt),
    ({ pickupAt }) => pickupAt,
  ),
);

/** The trips on which a car was or will be driven, in order. */
export function drivenTrips(car: Vehicle, trips: Books['trips']): Trip[] {
  return drivenInOrder(ofCar(trips, car.id));
}

/** Every dated figure of a car's odometer, oldest first, without a platform's typos. */
export function mileageHistory(car: Vehicle, books: MileageBooks): DatedReading[] {
  return historyFrom(car, ofCar(books.readings, car.id), servicesOf(books, car.id), drivenTrips(car, books.trips));
}

/** The history without typed readings above `car.mileage`. Each raised it once, so the host has corrected them since. */
export function getCorrectedHistory(car: Vehicle, books: MileageBooks): DatedReading[] {
  return mileageHistory(car, books).filter(
    ({ source, mileage }) => source === 'pickup' || source === 'return' || mileage <= car.mileage,
  );
}

/** The figure known for the day nearest to this one, the car's own included. */
export function readingNearest(day: Day, car: Vehicle, books: MileageBooks, zone: string): OdometerReading | undefined {
  const own = { at: `${car.mileageOn ?? dayIn(car.createdAt, zone)}T12:00`, mileage: car.mileage };
  const known = [...mileageHistory(car, books), own].filter(({ mileage }) => mileage > 0);
  return sortBy(known, ({ at }) => Math.abs(daysBetween(at, day)))[0];
}

const historyFrom = memoized((car: Vehicle, typed: Reading[], serviced: Maintenance[], trips: Trip[]) => {
  const imported = trips
    .flatMap(({ id, pickupLocal, returnLocal, startOdometer, endOdometer }): DatedReading[] => [
      { id, source: 'pickup', at: pickupLocal, mileage: startOdometer ?? 0 },
      { id, source: 'return', at: returnLocal, mileage: endOdometer ?? 0 },
    ])
    .filter(({ mileage }) => mileage > 0);
  return sortBy(
    [...typed.map(atNoon('host')), ...serviced.map(atNoon('maintenance')), ...sortOutReadings(imported, car).accepted],
    ({ at }) => at,
  );
});

const atNoon =
  (source: DatedReading['source']) =>
  ({ id, date, mileage }: { id: string; date: Day; mileage: number }): DatedReading => ({
    id,
    source,
    at: `${date}T12:00`,
    mileage,
  });
