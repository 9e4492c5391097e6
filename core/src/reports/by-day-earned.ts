import { type Adjustment, adjustmentSpread } from '../adjustments/adjustment';
import { memoized } from '../collections';
import { type Expense, expenseSpread } from '../expenses/expense';
import { type Cents, smallestCoin } from '../money/cents';
import { amountWithin, daysWithin } from '../money/spread';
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
  const coin = smallestCoin(currency);
  const [first, last] = [dayNumber(period.from), dayNumber(period.to)];
  return entriesTouching([ofTrips(trips), ofAdjustments(adjustments), ofExpenses(expenses)], period).map((whole) =>
    whole.start >= first && whole.start + whole.days - 1 <= last ? whole : partWithin(whole, period, coin),
  );
}

/** Each part is split by day just as its record is, so the parts of adjoining periods add up too. */
function partWithin(whole: Entry, period: Period, coin: Cents): Entry {
  const { spread, parts } = whole;
  const within = (amount: Cents): Cents => amount && amountWithin({ ...spread, amount }, period, coin);
  return {
    ...whole,
    days: daysWithin(spread, period),
    amount: within(whole.amount),
    parts: {
      reimbursements: within(parts.reimbursements),
      otherIncome: within(parts.otherIncome),
      salesTax: within(parts.salesTax),
      platformFee: within(parts.platformFee),
      interest: within(parts.interest),
      unsplitLoan: within(parts.unsplitLoan),
    },
  };
}
