import { expenseShares, incomeShares } from '../finances/shares';
import { type Cents, smallestCoin } from '../money/cents';
import { amountWithin } from '../money/spread';
import type { Books } from '../records/books';
import type { Period } from '../time/days';
import { type Entry, entryOf, wholeParts } from './entry';

/** Each part is split by day just as its record is, so the parts of adjoining periods add up too. */
export function entriesByDayEarned(books: Books, period: Period, currency: string): Entry[] {
  const coin = smallestCoin(currency);
  return [...incomeShares(books, period, currency), ...expenseShares(books, period, currency)].map((share) => {
    const whole = wholeParts(share);
    if (share.days === share.spread.days) return entryOf(share, whole);
    const within = (amount: Cents): Cents => amountWithin({ ...share.spread, amount }, period, coin);
    return entryOf(share, {
      reimbursements: within(whole.reimbursements),
      otherIncome: within(whole.otherIncome),
      salesTax: within(whole.salesTax),
      platformFee: within(whole.platformFee),
      interest: within(whole.interest),
    });
  });
}
