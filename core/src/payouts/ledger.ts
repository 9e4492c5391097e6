import { sortBy, sumOf } from '../collections';
import type { LedgerRow, TripEvent } from '../imports/trip-event';
import type { Cents } from '../money/cents';
import { derivedId } from '../records/derived-id';
import type { Day } from '../time/days';
import type { Trip } from '../trips/trip';

export type LedgerEntry = LedgerRow & Pick<TripEvent, 'externalRef' | 'origin'>;

/** The ledger rows among some events, oldest first. */
export function ledgerEntries(events: TripEvent[]): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  for (const { externalRef, origin, payload } of events)
    if (payload.row) entries.push({ externalRef, origin, ...payload.row });
  return sortBy(entries, ({ date, origin }) => date + origin);
}

/** The id of the adjustment that a row becomes, if it becomes one. */
export const adjustmentIdOf = ({ externalRef, origin }: LedgerEntry): string =>
  derivedId(`ledger ${externalRef}`, origin);

export function findLastEntryWithCar(entries: LedgerEntry[]): LedgerEntry | undefined {
  return entries.filter(({ car }) => car).at(-1);
}

export interface Split {
  /** The cash that goes toward the trip's total. */
  payments: Trip['payments'];
  /** Income or refunds that the total does not hold. */
  extras: LedgerEntry[];
  /** The day on which the rows came to cover the total, if they do. */
  coveredOn: Day | undefined;
}

const amountOf = ({ amount }: { amount: Cents }): Cents => amount;

/** Splits a trip's own rows between its total, as stated on a day, and what lies outside it. */
export function splitAgainst(total: Cents, statedOn: Day, rows: LedgerEntry[]): Split {
  const fallsShort = sumOf(rows, amountOf) < total;
  const isLaterRefund = ({ amount, date }: LedgerEntry): boolean =>
    total > 0 && amount < 0 && (date > statedOn || (date === statedOn && fallsShort));
  const extras = rows.filter(isLaterRefund);
  const counted = rows.filter((row) => !isLaterRefund(row));

  const paid = sumOf(counted, amountOf);
  const towardTotal = within(paid, total);
  let beyond = paid - towardTotal;
  const payments: Split['payments'] = [];
  // Reimbursements come after the rent, so it is the last rows that go beyond the total.
  for (const row of counted.reverse()) {
    const extra = within(beyond, row.amount);
    beyond -= extra;
    if (extra !== 0) extras.push({ ...row, amount: extra });
    if (extra !== row.amount) payments.unshift({ date: row.date, amount: row.amount - extra });
  }
  return {
    payments,
    extras,
    coveredOn: towardTotal === total ? (dayCovering(total, payments) ?? rows[0]?.date) : undefined,
  };
}

/** The part of an amount that lies between zero and a limit of either sign. */
function within(amount: Cents, limit: Cents): Cents {
  return Math.min(Math.max(amount, Math.min(limit, 0)), Math.max(limit, 0));
}

function dayCovering(total: Cents, payments: Split['payments']): Day | undefined {
  let paid = 0;
  for (const { date, amount } of payments) {
    paid += amount;
    if (within(paid, total) === total) return date;
  }
  return undefined;
}
