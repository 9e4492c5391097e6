import { type AdjustmentMoney, adjustmentSpread } from '../adjustments/adjustment';
import { memoized, sumOf } from '../collections';
import { type ExpenseMoney, expenseSpread } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Spread } from '../money/spread';
import { getCarIndex } from '../records/car-index';
import type { Month, Period } from '../time/days';
import { type TripMoney, tripSpread } from '../trips/trip-days';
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

/** The least that totals need. */
export interface MoneyRecords {
  trips: { values(): Iterable<TripMoney> };
  adjustments: { values(): Iterable<AdjustmentMoney> };
  expenses: { values(): Iterable<ExpenseMoney> };
}

function packer<Item extends { vehicleId: string | null }>(
  isIncome: boolean,
  spreadOf: (record: Item) => Spread,
): (records: { values(): Iterable<Item> }) => CarSpreads[] {
  const packed = memoized((ofCar: Item[]) => {
    const spreads: PackedSpreads = [];
    for (const record of ofCar) pack(spreads, spreadOf(record));
    return spreads;
  });
  return (records) =>
    Array.from(getCarIndex(records), ([vehicleId, ofCar]) => ({ vehicleId, isIncome, spreads: packed(ofCar) }));
}

const ofTrips = packer<TripMoney>(true, tripSpread);
const ofAdjustments = packer<AdjustmentMoney>(true, adjustmentSpread);
const ofExpenses = packer<ExpenseMoney>(false, expenseSpread);

/** One row for each car and month that has any money in the period. */
export function totalsByCarAndMonth(
  { trips, adjustments, expenses }: MoneyRecords,
  period: Period,
  currency: string,
): CarMonth[] {
  return tallySpreads([...ofTrips(trips), ...ofAdjustments(adjustments), ...ofExpenses(expenses)], period, currency);
}

export function sumTotals(rows: readonly Totals[]): Totals {
  const income = sumOf(rows, (row) => row.income);
  const expenses = sumOf(rows, (row) => row.expenses);
  return { income, expenses, net: income - expenses };
}
