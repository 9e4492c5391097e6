import type { Cents } from '../money/cents';
import { between } from '../time/between';
import { addDays, daysBetween, type Period } from '../time/days';
import { dayOf } from '../time/zones';
import type { OdometerReading } from '../vehicles/odometer';
import { type CarBooks, totalsWithin } from './car-books';

export interface RunningCost {
  /** From the first to the last reading, so that the costs and the distance cover the same days. */
  measured: Period;
  distance: number;
  expenses: Cents;
  perUnit: Cents;
}

export const LEAST_MEASURED_DAYS = 14;

/** What a mile or kilometre cost in a period, given the car's readings in time order. */
export function runningCostOf(
  books: CarBooks,
  readings: OdometerReading[],
  period: Period,
  currency: string,
): RunningCost | undefined {
  const within = between(readings, period.from, addDays(period.to, 1));
  const [first, last] = [within[0], within.at(-1)];
  if (!first || !last || daysBetween(first.at, last.at) < LEAST_MEASURED_DAYS || last.mileage <= first.mileage)
    return undefined;

  const measured = { from: dayOf(first.at), to: dayOf(last.at) };
  const distance = last.mileage - first.mileage;
  const { expenses } = totalsWithin(books, measured, currency);
  return { measured, distance, expenses, perUnit: Math.round(expenses / distance) };
}
