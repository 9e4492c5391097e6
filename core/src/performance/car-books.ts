import type { Block } from '../blocks/block';
import { memoized } from '../collections';
import type { Expense } from '../expenses/expense';
import type { Totals } from '../finances/totals';
import type { Books } from '../records/books';
import { type CarMoney, moneyOfCar, ofCar } from '../records/indexes';
import { entriesByDayEarned } from '../reports/by-day-earned';
import { totalsOf } from '../reports/sums';
import { type Day, earlierOf, type Period } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { Vehicle } from '../vehicles/vehicle';

/** One car and its own records. */
export interface CarBooks extends CarMoney {
  car: Vehicle;
  blocks: Block[];
}

export function carBooks(books: Books, car: Vehicle): CarBooks {
  return { car, blocks: ofCar(books.blocks, car.id), ...moneyOfCar(books, car.id) };
}

export function totalsWithin(money: CarMoney, period: Period, currency: string): Totals {
  return totalsOf(entriesByDayEarned(money, period, currency));
}

const firstDayAmong = memoized((trips: Trip[], expenses: Expense[]) => {
  const days = [...trips.map(({ pickupLocal }) => pickupLocal), ...expenses.map(({ startDate }) => startDate)];
  return days.length > 0 ? dayOf(days.reduce(earlierOf)) : undefined;
});

/** The purchase date, or else the day of the car's first trip or expense. */
export function ownedSince({ car, trips, expenses }: CarBooks): Day | undefined {
  return car.purchaseDate ?? firstDayAmong(trips, expenses);
}
