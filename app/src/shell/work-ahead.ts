import { chunks } from '@fleet/core/collections';
import { carBooks } from '@fleet/core/performance/car-books';
import { occupancyOf } from '@fleet/core/performance/occupancy';
import type { Books } from '@fleet/core/records/books';
import { entriesByDayPaid } from '@fleet/core/reports/by-day-paid';
import { ALL_TIME } from '@fleet/core/time/days';
import { claimsOfCar } from '@fleet/core/tolls/trip-tolls';
import { mileageHistory } from '@fleet/core/vehicles/mileage-history';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useEffect } from 'react';
import { useAccount, useBooks } from '../data/hooks';
import { spansOfCar } from '../features/calendar/use-calendar-rows';
import { settlementsIn } from '../features/payouts/use-settlements';
import { whenIdle } from './when-idle';

const period = { from: ALL_TIME.from, to: ALL_TIME.from };

const CARS_AT_A_TIME = 10;

// All of this is `memoized`, so after an edit only what it touched takes any time.
function workOut(cars: Vehicle[], books: Books, currency: string): void {
  for (const car of cars) {
    const own = carBooks(books, car);
    occupancyOf(own, period, currency);
    entriesByDayPaid(own, period);
    mileageHistory(car, books);
    claimsOfCar(books, car.id);
    spansOfCar(books, car);
  }
}

/** Draws nothing. While the host reads one screen, it works out what a large fleet's others would wait for. */
export function WorkAhead(): null {
  const books = useBooks();
  const { currency } = useAccount();
  useEffect(() => {
    const batches = chunks([...books.vehicles.values()], CARS_AT_A_TIME);
    return whenIdle([...batches.map((cars) => () => workOut(cars, books, currency)), () => settlementsIn(books)]);
  }, [books, currency]);
  return null;
}
