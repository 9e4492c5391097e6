import type { Adjustment } from '../adjustments/adjustment';
import type { Block } from '../blocks/block';
import type { Expense } from '../expenses/expense';
import type { Books } from '../records/books';
import { ofCar } from '../records/indexes';
import { type Day, earlierOf } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { Vehicle } from '../vehicles/vehicle';

/** One car and its own records. */
export interface CarBooks {
  car: Vehicle;
  trips: Trip[];
  adjustments: Adjustment[];
  expenses: Expense[];
  blocks: Block[];
}

export function carBooks(books: Books, car: Vehicle): CarBooks {
  const { id } = car;
  return {
    car,
    trips: ofCar(books.trips, id),
    adjustments: ofCar(books.adjustments, id),
    expenses: ofCar(books.expenses, id),
    blocks: ofCar(books.blocks, id),
  };
}

/** The purchase date, or else the day of the car's first trip or expense. */
export function ownedSince({ car, trips, expenses }: CarBooks): Day | undefined {
  if (car.purchaseDate) return car.purchaseDate;
  const days = [...trips.map(({ pickupLocal }) => pickupLocal), ...expenses.map(({ startDate }) => startDate)];
  return days.length > 0 ? dayOf(days.reduce(earlierOf)) : undefined;
}
