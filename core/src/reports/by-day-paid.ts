import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, memoized, sortBy, sumOf } from '../collections';
import type { Share } from '../finances/shares';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { derivedId } from '../records/derived-id';
import { expensesTouching, tripsTouching } from '../records/indexes';
import type { Day, Period } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import { tripEarnings } from '../trips/trip-days';
import { type Entry, entryOf, NO_PARTS, type Parts, tripParts, wholeParts } from './entry';
import { includes } from './periods';

interface Payment {
  date: Day;
  amount: Cents;
  isDayAssumed?: boolean;
}

const onDay = (firstDay: Day, amount: Cents): Omit<Share, 'kind' | 'record'> => ({
  spread: { firstDay, days: 1, amount },
  days: 1,
  amount,
});

/** By trip. A platform pays these out as it would the trip's rent; any other adjustment is cash on its own date. */
const cancellationPay = memoized(({ trips, adjustments }: Books): Map<string | null, Adjustment[]> => {
  const pay = [...adjustments.values()].filter(
    ({ id, tripId, imported }) =>
      imported && tripId && trips.get(tripId)?.cancelledAt && id === derivedId(tripId, 'cancellation'),
  );
  return groupBy(pay, ({ tripId }) => tripId);
});

const paidDayOf = ({ paidOn, returnLocal }: Trip): Day => paidOn ?? dayOf(returnLocal);

/** In date order, one a day: what the ledger shows and, once the trip is marked paid, the rest. */
function paymentsOf(trip: Trip, earnings: Cents): Payment[] {
  const rest = earnings - sumOf(trip.payments, ({ amount }) => amount);
  const payments: Payment[] = [...trip.payments];
  if (trip.payoutState === 'paid' && (rest > 0 || payments.length === 0))
    payments.push({ date: paidDayOf(trip), amount: rest, isDayAssumed: !trip.paidOn });
  if (payments.length < 2) return payments;
  const days = [...groupBy(payments, ({ date }) => date)].map(([date, ofDay]) => ({
    date,
    amount: sumOf(ofDay, ({ amount }) => amount),
    isDayAssumed: ofDay.some(({ isDayAssumed }) => isDayAssumed),
  }));
  return sortBy(days, ({ date }) => date);
}

/** A ledger does not say what a payment was for. Turo pays the rent first and reimbursements last. */
function partsPaid(whole: Parts, unpaid: Cents): Parts {
  const paidOf = (part: Cents, owed: Cents): Cents => (owed > 0 ? Math.max(0, part - owed) : part);
  return {
    ...whole,
    reimbursements: paidOf(whole.reimbursements, unpaid),
    otherIncome: paidOf(whole.otherIncome, unpaid - Math.max(0, whole.reimbursements)),
    salesTax: paidOf(whole.salesTax, unpaid - Math.max(0, whole.reimbursements)),
  };
}

function tripEntries(record: Trip, earnings: Cents): Entry[] {
  const whole = tripParts(record, earnings);
  let unpaid = earnings;
  let paid = NO_PARTS;
  return paymentsOf(record, earnings).map(({ date, amount, isDayAssumed }) => {
    const before = paid;
    unpaid -= amount;
    paid = partsPaid(whole, unpaid);
    const parts = {
      reimbursements: paid.reimbursements - before.reimbursements,
      otherIncome: paid.otherIncome - before.otherIncome,
      salesTax: paid.salesTax - before.salesTax,
      platformFee: paid.platformFee - before.platformFee,
      interest: 0,
    };
    return entryOf({ kind: 'trips', record, ...onDay(date, amount) }, parts, isDayAssumed);
  });
}

/** Money counts whole, on the day it moved. For an expense that is its first day. */
export function entriesByDayPaid(books: Books, period: Period): Entry[] {
  const pay = cancellationPay(books);
  const entries: Entry[] = [];
  const addWhole = (share: Share): number => entries.push(entryOf(share, wholeParts(share)));

  for (const trip of books.trips.values()) {
    if (!includes(period, paidDayOf(trip)) && !trip.payments.some(({ date }) => includes(period, date))) continue;
    for (const entry of tripEntries(trip, tripEarnings(trip, pay.get(trip.id) ?? [])))
      if (includes(period, entry.spread.firstDay)) entries.push(entry);
  }
  for (const record of books.adjustments.values()) {
    if (includes(period, record.date) && !pay.get(record.tripId)?.includes(record))
      addWhole({ kind: 'adjustments', record, ...onDay(record.date, record.amount) });
  }
  for (const record of expensesTouching(books.expenses, period)) {
    if (includes(period, record.startDate))
      addWhole({ kind: 'expenses', record, ...onDay(record.startDate, record.amount) });
  }
  return entries;
}

/** What is still owed on each trip that ended in a period. */
export function unpaidTrips(books: Books, period: Period): { record: Trip; amount: Cents }[] {
  const pay = cancellationPay(books);
  return tripsTouching(books.trips, period)
    .filter(({ payoutState, returnLocal }) => payoutState === 'pending' && includes(period, dayOf(returnLocal)))
    .map((record) => ({
      record,
      amount: tripEarnings(record, pay.get(record.id) ?? []) - sumOf(record.payments, ({ amount }) => amount),
    }))
    .filter(({ amount }) => amount !== 0);
}
