import type { Share } from '../finances/shares';
import type { Cents } from '../money/cents';
import type { Trip } from '../trips/trip';

/** What reports tell apart in an amount. */
export interface Parts {
  reimbursements: Cents;
  otherIncome: Cents;
  /** Lies within `otherIncome`. */
  salesTax: Cents;
  /** Already taken off the amount. */
  platformFee: Cents;
  interest: Cents;
}

/** A record's money in a period, on one basis. Every figure of a report is a sum over entries. */
export type Entry = Share & {
  parts: Parts;
  /** Nobody knows when the trip was paid, so its return date stands in. */
  isDayAssumed: boolean;
};

export const NO_PARTS: Parts = { reimbursements: 0, otherIncome: 0, salesTax: 0, platformFee: 0, interest: 0 };

export function entryOf({ kind, record, spread, days, amount }: Share, parts: Parts, isDayAssumed = false): Entry {
  return { kind, record, spread, days, amount, parts, isDayAssumed } as Entry;
}

// These are column titles of Turo's trip export.
const rentLabels = new Set(['Trip price', 'Boost price', 'Host promotional credit', 'Additional usage']);
const reimbursedLabels = new Set([
  'Tolls & tickets',
  'Gas reimbursement',
  'On-trip EV charging',
  'Post-trip EV charging',
]);

/** The parts of all that a trip earns. What no breakdown names otherwise is rent, unless it was cancelled. */
export function tripParts({ breakdown, platformFee, cancelledAt }: Trip, earnings: Cents): Parts {
  const parts = { ...NO_PARTS, platformFee };
  if (cancelledAt) return { ...parts, otherIncome: earnings };
  for (const { label, amount } of breakdown) {
    if (reimbursedLabels.has(label)) parts.reimbursements += amount;
    else if (!rentLabels.has(label) && !label.endsWith('discount')) parts.otherIncome += amount;
    if (label === 'Sales tax') parts.salesTax += amount;
  }
  return parts;
}

/** The parts of a share's whole record. */
export function wholeParts({ kind, record, spread }: Share): Parts {
  if (kind === 'trips') return tripParts(record, spread.amount);
  if (kind === 'adjustments') return { ...NO_PARTS, otherIncome: record.amount };
  return record.category === 'loan' && record.interest ? { ...NO_PARTS, interest: record.interest } : NO_PARTS;
}

/** `2 of 4 nights`, for a record that a period holds only part of. */
export function partInWords({ kind, days, spread }: Share): string | undefined {
  return days < spread.days ? `${days} of ${spread.days} ${kind === 'trips' ? 'nights' : 'days'}` : undefined;
}
