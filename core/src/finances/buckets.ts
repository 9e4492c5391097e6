import { smallestCoin } from '../money/cents';
import { amountWithin, daysWithin } from '../money/spread';
import { type Day, monthOf, monthPeriod } from '../time/days';
import type { IncomeBooks } from './shares';
import { type IncomeShare, incomeShares } from './shares';

export const buckets = ['earned', 'pending', 'booked'] as const;
export type Bucket = (typeof buckets)[number];

/** This month's income by how sure it is: paid, waiting to be paid, or on days yet to come. */
export function incomeBuckets(books: IncomeBooks, today: Day, currency: string): Record<Bucket, IncomeShare[]> {
  const month = monthPeriod(monthOf(today));
  const soFar = { from: month.from, to: today };
  const sorted: Record<Bucket, IncomeShare[]> = { earned: [], pending: [], booked: [] };

  for (const share of incomeShares(books, month, currency)) {
    const trip = share.kind === 'trips' ? share.record : books.trips.get(share.record.tripId ?? '');
    // An adjustment with no trip records money that has already moved.
    const settled = sorted[trip?.payoutState === 'pending' ? 'pending' : 'earned'];
    const pastDays = trip?.cancelledAt ? share.days : daysWithin(share.spread, soFar);
    if (pastDays === share.days) settled.push(share);
    else if (pastDays === 0) sorted.booked.push(share);
    else {
      const amount = amountWithin(share.spread, soFar, smallestCoin(currency));
      settled.push({ ...share, days: pastDays, amount });
      sorted.booked.push({ ...share, days: share.days - pastDays, amount: share.amount - amount });
    }
  }
  return sorted;
}
