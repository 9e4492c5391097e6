import { type AdjustmentMoney, adjustmentSpread } from '../adjustments/adjustment';
import { sumOf } from '../collections';
import { type ExpenseMoney, expenseSpread } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Spread } from '../money/spread';
import type { Books } from '../records/books';
import { expensesTouching, tripsTouching } from '../records/indexes';
import { dayNumber, type Month, type Period } from '../time/days';
import { type TripMoney, tripSpread } from '../trips/trip-days';
import { addSpread, emptyTally, type Tally, talliedRows, tallyOfCar } from './tally';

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

/** The least that totals need. */
export interface MoneyRecords {
  trips: { values(): Iterable<TripMoney> };
  adjustments: { values(): Iterable<AdjustmentMoney> };
  expenses: { values(): Iterable<ExpenseMoney> };
}

/** Leaves out the trips and expenses that can add nothing to a period. */
export function moneyIn({ trips, adjustments, expenses }: Books, period: Period): MoneyRecords {
  return { trips: tripsTouching(trips, period), adjustments, expenses: expensesTouching(expenses, period) };
}

/** One row for each car and month that has any money in the period. */
export function totalsByCarAndMonth(records: MoneyRecords, period: Period, currency: string): CarMonth[] {
  const tally = emptyTally(period, currency);
  for (const trip of records.trips.values()) add(tally, trip.vehicleId, true, tripSpread(trip));
  for (const each of records.adjustments.values()) add(tally, each.vehicleId, true, adjustmentSpread(each));
  for (const expense of records.expenses.values()) add(tally, expense.vehicleId, false, expenseSpread(expense));
  return talliedRows(tally);
}

function add(tally: Tally, vehicleId: string | null, isIncome: boolean, { firstDay, days, amount }: Spread): void {
  addSpread(tallyOfCar(tally, vehicleId), isIncome, dayNumber(firstDay), days, amount);
}

export function sumTotals(rows: readonly Totals[]): Totals {
  const income = sumOf(rows, (row) => row.income);
  const expenses = sumOf(rows, (row) => row.expenses);
  return { income, expenses, net: income - expenses };
}
