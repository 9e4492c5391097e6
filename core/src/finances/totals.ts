import { type AdjustmentMoney, adjustmentSpread } from '../adjustments/adjustment';
import { sumOf } from '../collections';
import { type ExpenseMoney, expenseSpread } from '../expenses/expense';
import { type Cents, smallestCoin } from '../money/cents';
import { amountOfFirstDays, type Spread } from '../money/spread';
import type { Books } from '../records/books';
import { expensesTouching, tripsTouching } from '../records/indexes';
import { dayNumber, type Month, monthNumber, monthOf, monthStart, monthsOf, type Period } from '../time/days';
import { type TripMoney, tripSpread } from '../trips/trip-days';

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

/** The least that totals need. The phone's books fit, and so do narrow rows from the database. */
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
  const coin = smallestCoin(currency);
  const periodStart = dayNumber(period.from);
  const periodEnd = dayNumber(period.to) + 1;
  const firstMonth = monthNumber(period.from);
  const months = monthsOf(monthOf(period.from), monthOf(period.to));
  const rowsByCar = new Map<string | null, CarMonth[]>();

  function rowOf(vehicleId: string | null, month: number): CarMonth {
    let rows = rowsByCar.get(vehicleId);
    if (!rows) {
      rows = new Array(months.length);
      rowsByCar.set(vehicleId, rows);
    }
    const index = month - firstMonth;
    rows[index] ??= { vehicleId, month: months[index] as Month, income: 0, expenses: 0, net: 0 };
    return rows[index];
  }

  function add(vehicleId: string | null, spread: Spread, isIncome: boolean): void {
    const first = dayNumber(spread.firstDay);
    const end = Math.min(first + spread.days, periodEnd);
    let from = Math.max(first, periodStart);
    if (from >= end || spread.amount === 0) return;
    for (let month = Math.max(monthNumber(spread.firstDay), firstMonth); from < end; month++) {
      const until = Math.min(monthStart(month + 1), end);
      const share = amountOfFirstDays(spread, until - first, coin) - amountOfFirstDays(spread, from - first, coin);
      const row = rowOf(vehicleId, month);
      if (isIncome) row.income += share;
      else row.expenses += share;
      row.net = row.income - row.expenses;
      from = until;
    }
  }

  for (const trip of records.trips.values()) add(trip.vehicleId, tripSpread(trip), true);
  for (const each of records.adjustments.values()) add(each.vehicleId, adjustmentSpread(each), true);
  for (const expense of records.expenses.values()) add(expense.vehicleId, expenseSpread(expense), false);
  return [...rowsByCar.values()].flat();
}

export function sumTotals(rows: readonly Totals[]): Totals {
  const income = sumOf(rows, (row) => row.income);
  const expenses = sumOf(rows, (row) => row.expenses);
  return { income, expenses, net: income - expenses };
}
