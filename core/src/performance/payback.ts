import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import { entriesByDayEarned } from '../reports/by-day-earned';
import type { Sum } from '../reports/entry';
import { ALL_TIME, addDays, type Day, daysBetween, laterOf } from '../time/days';
import { type CarBooks, ownedSince } from './car-books';

/** When the rest of the price will have come back, or why no day can be given. */
export type Outlook =
  | { kind: 'expected'; on: Day; recent: Cents; days: number }
  | { kind: 'paid-back' | 'sold' | 'too-new' | 'not-at-this-pace' };

export interface Payback {
  price: Cents;
  /** Profit since the purchase, counting a loan's interest but not its principal. */
  earned: Cents;
  sale: Cents;
  /** Rounded down, so that 100 means all of it. */
  percent: number;
  /** Loan payments with no stated interest, which are left out whole. */
  unsplitPayments: number;
  outlook: Outlook;
}

const PACE_DAYS = 180;
export const LEAST_PACE_DAYS = 60;

/** A loan's principal pays off the price, which would otherwise count twice. */
function towardPrice({ category, amount, parts }: Sum): Cents {
  if (!category) return amount;
  return category === 'loan' ? -parts.interest : -amount;
}

/** How much of its price a car had earned back by a day. Absent if the price is not known. */
export function paybackOf(books: CarBooks, until: Day, currency: string): Payback | undefined {
  const { purchasePrice: price, salePrice, saleDate } = books.car;
  if (!price) return undefined;

  const earnedSince = (from: Day): Cents =>
    from > until ? 0 : sumOf(entriesByDayEarned(books, { from, to: until }, currency), towardPrice);
  const since = ownedSince(books) ?? until;
  const isSold = saleDate ? saleDate <= until : salePrice !== null;
  const earned = earnedSince(since);
  const sale = isSold ? (salePrice ?? 0) : 0;
  const remaining = price - earned - sale;

  function outlook(): Outlook {
    if (remaining <= 0) return { kind: 'paid-back' };
    if (isSold) return { kind: 'sold' };
    const from = laterOf(since, addDays(until, 1 - PACE_DAYS));
    const days = daysBetween(from, until) + 1;
    if (days < LEAST_PACE_DAYS) return { kind: 'too-new' };
    const recent = earnedSince(from);
    const daysLeft = Math.ceil((remaining * days) / recent);
    if (recent <= 0 || daysLeft > daysBetween(until, ALL_TIME.to)) return { kind: 'not-at-this-pace' };
    return { kind: 'expected', on: addDays(until, daysLeft), recent, days };
  }

  const unsplit = books.expenses.filter(
    ({ category, interest, startDate }) =>
      category === 'loan' && interest === null && startDate >= since && startDate <= until,
  );
  return {
    price,
    earned,
    sale,
    percent: Math.trunc((100 * (earned + sale)) / price),
    unsplitPayments: unsplit.length,
    outlook: outlook(),
  };
}
