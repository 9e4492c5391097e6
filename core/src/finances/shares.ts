import { type Adjustment, adjustmentSpread } from '../adjustments/adjustment';
import { groupBy, joined, sortBy, sumOf } from '../collections';
import type { Expense } from '../expenses/expense';
import { type Cents, smallestCoin } from '../money/cents';
import { amountWithin, daysWithin, type Spread } from '../money/spread';
import type { Books } from '../records/books';
import { findTripsInPeriod } from '../records/indexes';
import { dayNumber, type Period } from '../time/days';
import type { Trip } from '../trips/trip';
import { tripSpread } from '../trips/trip-days';

export type IncomeBooks = Pick<Books, 'trips' | 'adjustments'>;

/** The part of one record that falls in a period: `days` of its `spread.days`. */
interface ShareOf<Kind, Record> {
  kind: Kind;
  record: Record;
  spread: Spread;
  days: number;
  amount: Cents;
}

export type IncomeShare = ShareOf<'trips', Trip> | ShareOf<'adjustments', Adjustment>;
export type ExpenseShare = ShareOf<'expenses', Expense>;
export type Share = IncomeShare | ExpenseShare;

function sharesOf<const Kind, Record>(
  kind: Kind,
  records: Iterable<Record>,
  spreadOf: (record: Record) => Spread,
  period: Period,
  currency: string,
): ShareOf<Kind, Record>[] {
  const coin = smallestCoin(currency);
  const shares: ShareOf<Kind, Record>[] = [];
  for (const record of records) {
    const spread = spreadOf(record);
    const days = daysWithin(spread, period);
    if (days === 0) continue;
    const amount = days === spread.days ? spread.amount : amountWithin(spread, period, coin);
    shares.push({ kind, record, spread, days, amount });
  }
  return shares;
}

/** The records behind a period's income. */
export function incomeShares(books: IncomeBooks, period: Period, currency: string): IncomeShare[] {
  return [
    ...sharesOf('trips', findTripsInPeriod(books.trips, period), tripSpread, period, currency),
    ...sharesOf('adjustments', books.adjustments.values(), adjustmentSpread, period, currency),
  ];
}

/** Stable sort of `shares` by `spread.firstDay`. It compares only the distinct days, which are far fewer. */
export function sortByFirstDay<Item extends Share>(shares: Item[]): Item[] {
  const sharesByDay = groupBy(shares, ({ spread }) => dayNumber(spread.firstDay));
  return joined(sortBy(sharesByDay, ([day]) => day).map(([, sharesOfDay]) => sharesOfDay));
}

export function sumShares(shares: readonly Share[]): Cents {
  return sumOf(shares, ({ amount }) => amount);
}
