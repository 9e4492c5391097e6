import { type Adjustment, adjustmentSpread } from '../adjustments/adjustment';
import { memoized } from '../collections';
import { type Expense, expenseSpread } from '../expenses/expense';
import { type Cents, smallestCoin } from '../money/cents';
import { amountOfFirstDays } from '../money/spread';
import type { CarMoney } from '../records/indexes';
import { dayNumber, type Period } from '../time/days';
import type { Trip } from '../trips/trip';
import { tripSpread } from '../trips/trip-days';
import { type Entry, entriesTouching, holdsMoney, wholeEntry } from './entry';

const ofTrips = memoized((trips: Trip[]) =>
  trips.map((record) => wholeEntry({ kind: 'trips', record }, tripSpread(record))).filter(holdsMoney),
);
const ofAdjustments = memoized((adjustments: Adjustment[]) =>
  adjustments.map((record) => wholeEntry({ kind: 'adjustments', record }, adjustmentSpread(record))).filter(holdsMoney),
);
const ofExpenses = memoized((expenses: Expense[]) =>
  expenses.map((record) => wholeEntry({ kind: 'expenses', record }, expenseSpread(record))).filter(holdsMoney),
);

export function entriesByDayEarned(
  { trips, adjustments, expenses }: CarMoney,
  period: Period,
  currency: string,
): Entry[] {
  const minorUnit = smallestCoin(currency);
  const [startDay, endDay] = [dayNumber(period.from), dayNumber(period.to) + 1];
  return entriesTouching([ofTrips(trips), ofAdjustments(adjustments), ofExpenses(expenses)], period).map((entry) =>
    entry.start >= startDay && entry.start + entry.days <= endDay
      ? entry
      : clipEntry(entry, startDay, endDay, minorUnit),
  );
}

/**
 * Restricts `entry` to the day numbers from `startDay` to `endDay`, exclusive. Each of its `parts` is split by day
 * like its `amount`, so the parts of adjoining periods also add up.
 */
function clipEntry(entry: Entry, startDay: number, endDay: number, minorUnit: Cents): Entry {
  const { start, days, parts } = entry;
  const startOffset = Math.max(startDay - start, 0);
  const endOffset = Math.min(endDay - start, days);

  function clipAmount(amount: Cents): Cents {
    if (amount === 0) return 0;
    const spread = { days, amount };
    return amountOfFirstDays(spread, endOffset, minorUnit) - amountOfFirstDays(spread, startOffset, minorUnit);
  }

  return {
    ...entry,
    days: endOffset - startOffset,
    amount: clipAmount(entry.amount),
    parts: {
      reimbursements: clipAmount(parts.reimbursements),
      otherIncome: clipAmount(parts.otherIncome),
      salesTax: clipAmount(parts.salesTax),
      platformFee: clipAmount(parts.platformFee),
      interest: clipAmount(parts.interest),
      unsplitLoan: clipAmount(parts.unsplitLoan),
    },
  };
}
