import { adjustmentSpread } from '../adjustments/adjustment';
import { memoized, sumOf } from '../collections';
import { expenseSpread } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Spread } from '../money/spread';
import type { Books } from '../records/books';
import type { CarIndex } from '../records/car-index';
import type { Month, Period } from '../time/days';
import { tripSpread } from '../trips/trip-days';
import { type CarSpreads, type PackedSpreads, pack, tallySpreads } from './tally';

export interface Totals {
  income: Cents;
  expenses: Cents;
  net: Cents;
}

/** A null `vehicleId` holds Unassigned income and Fleet-wide expenses. */
export interface CarMonth extends Totals {
  vehicleId: string | null;
  month: Month;
}

function createPacker<Item>(
  isIncome: boolean,
  spreadOf: (record: Item) => Spread,
): (byCar: CarIndex<Item>) => CarSpreads[] {
  const packed = memoized((ofCar: Item[]) => {
    const spreads: PackedSpreads = [];
    for (const record of ofCar) pack(spreads, spreadOf(record));
    return spreads;
  });
  return (byCar) => Array.from(byCar, ([vehicleId, ofCar]) => ({ vehicleId, isIncome, spreads: packed(ofCar) }));
}

const ofTrips = createPacker(true, tripSpread);
const ofAdjustments = createPacker(true, adjustmentSpread);
const ofExpenses = createPacker(false, expenseSpread);

/** One row for each car and month that has any money in the period. */
export function totalsByCarAndMonth(
  { trips, adjustments, expenses }: Books,
  period: Period,
  currency: string,
): CarMonth[] {
  const carSpreads = [...ofTrips(trips.byCar), ...ofAdjustments(adjustments.byCar), ...ofExpenses(expenses.byCar)];
  return tallySpreads(carSpreads, period, currency);
}

export function sumTotals(rows: readonly Totals[]): Totals {
  const income = sumOf(rows, (row) => row.income);
  const expenses = sumOf(rows, (row) => row.expenses);
  return { income, expenses, net: income - expenses };
}
