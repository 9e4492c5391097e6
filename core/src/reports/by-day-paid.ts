import type { Adjustment } from '../adjustments/adjustment';
import { groupBy, memoized, sortBy, sumOf } from '../collections';
import type { Expense } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Spread } from '../money/spread';
import { derivedId } from '../records/derived-id';
import type { CarMoney } from '../records/indexes';
import type { Day, Period } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import { tripEarnings } from '../trips/trip-days';
import { type Entry, entriesTouching, holdsMoney, NO_PARTS, type Parts, tripParts, wholeEntry } from './entry';
import { includes } from './periods';

interface Payment {
  date: Day;
  amount: Cents;
  isDayAssumed?: boolean;
}

const onDay = (firstDay: Day, amount: Cents): Spread => ({ firstDay, days: 1, amount });

/** A platform pays this out as it would the trip's rent; any other adjustment is cash on its own date. */
function cancellationPay({ id: tripId, cancelledAt }: Trip, adjustments: Adjustment[]): Adjustment[] {
  if (!cancelledAt) return [];
  return adjustments.filter(
    (each) => each.imported && each.tripId === tripId && each.id === derivedId(tripId, 'cancellation'),
  );
}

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
      unsplitLoan: 0,
    };
    return wholeEntry({ kind: 'trips', record }, onDay(date, amount), parts, isDayAssumed);
  });
}

const ofIncome = memoized((trips: Trip[], adjustments: Adjustment[]): Entry[] => {
  const entries: Entry[] = [];
  const paidApart = new Set(adjustments);
  for (const trip of trips) {
    const pay = cancellationPay(trip, adjustments);
    for (const each of pay) paidApart.delete(each);
    entries.push(...tripEntries(trip, tripEarnings(trip, pay)));
  }
  for (const record of paidApart)
    entries.push(wholeEntry({ kind: 'adjustments', record }, onDay(record.date, record.amount)));
  return entries.filter(holdsMoney);
});

const ofExpenses = memoized((expenses: Expense[]) =>
  expenses
    .map((record) => wholeEntry({ kind: 'expenses', record }, onDay(record.startDate, record.amount)))
    .filter(holdsMoney),
);

/** Money counts whole, on the day it moved. For an expense that is its first day. */
export function entriesByDayPaid({ trips, adjustments, expenses }: CarMoney, period: Period): Entry[] {
  return entriesTouching([ofIncome(trips, adjustments), ofExpenses(expenses)], period);
}

const filterPending = memoized((trips: Trip[]) => trips.filter(({ payoutState }) => payoutState === 'pending'));

/** What is still owed on each trip that ended in a period. */
export function unpaidAmounts({ trips, adjustments }: CarMoney, period: Period): Cents[] {
  return filterPending(trips)
    .filter(({ returnLocal }) => includes(period, dayOf(returnLocal)))
    .map((trip) => tripEarnings(trip, cancellationPay(trip, adjustments)) - sumOf(trip.payments, (each) => each.amount))
    .filter((amount) => amount !== 0);
}
