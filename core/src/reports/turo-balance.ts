import { memoized, sumOf } from '../collections';
import type { Cents } from '../money/cents';
import { paysOutLedger } from '../payouts/payout';
import type { Books } from '../records/books';
import { ALL_TIME, addDays, type Day } from '../time/days';
import { entriesBehind } from './entries-behind';
import type { Entry } from './entry';
import { includes } from './periods';
import type { ReportScope } from './scope';

/** Each pays out all that Turo credited before that day. */
const payoutDays = memoized((payouts: Books['payouts']) =>
  payouts
    .values()
    .filter(paysOutLedger)
    .map(({ date }) => date)
    .sort(),
);

/** The day of the payout that took to the bank what Turo credited on a day. */
export function payoutDayAfter(payouts: Books['payouts'], creditedOn: Day): Day | undefined {
  return payoutDays(payouts).find((day) => day > creditedOn);
}

function isInLedger({ kind, record, spread }: Entry): boolean {
  if (kind === 'trips') return record.payments.some(({ date }) => date === spread.firstDay);
  return kind === 'adjustments' && record.imported;
}

export interface Held {
  /** Credited before a period, and paid out within it. */
  atStart: Cents;
  /** Credited within it, and not paid out by its end. */
  atEnd: Cents;
}

export function heldByTuro(books: Books, scope: ReportScope, currency: string): Held {
  const days = payoutDays(books.payouts);
  if (scope.basis !== 'paid' || days.length === 0) return { atStart: 0, atEnd: 0 };
  const credited = (from: Day, to: Day): Cents =>
    sumOf(
      entriesBehind(books, { ...scope, period: { from, to } }, currency).filter(isInLedger),
      ({ amount }) => amount,
    );
  const { from, to } = scope.period;
  const lastBefore = days.filter((day) => day < from).at(-1);
  const lastWithin = days.filter((day) => includes(scope.period, day)).at(-1);
  return {
    atStart: lastWithin ? credited(lastBefore ?? ALL_TIME.from, addDays(from, -1)) : 0,
    atEnd: credited(lastWithin ?? from, to),
  };
}
