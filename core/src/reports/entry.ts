import type { Adjustment } from '../adjustments/adjustment';
import { joined } from '../collections';
import type { Category, Expense } from '../expenses/expense';
import type { Share } from '../finances/shares';
import type { Cents } from '../money/cents';
import type { Spread } from '../money/spread';
import { indexByDays } from '../records/indexes';
import { dayNumber, type Period } from '../time/days';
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
  /** Loan payments that state no interest. */
  unsplitLoan: Cents;
}

export interface Sum {
  /** Null for income. */
  category: Category | null;
  amount: Cents;
  parts: Parts;
}

/** A record's money in a period, on one basis. Every figure of a report is a sum over entries. */
export type Entry = Share &
  Sum & {
    /** The number of the spread's first day. */
    start: number;
    /** Nobody knows when the trip was paid, so its return date stands in. */
    isDayAssumed: boolean;
  };

type Source =
  { kind: 'trips'; record: Trip } | { kind: 'adjustments'; record: Adjustment } | { kind: 'expenses'; record: Expense };

/** Every entry whose parts are all zero shares this object, so sums can skip it by identity. */
export const NO_PARTS: Parts = {
  reimbursements: 0,
  otherIncome: 0,
  salesTax: 0,
  platformFee: 0,
  interest: 0,
  unsplitLoan: 0,
};

export function wholeEntry(
  source: Source,
  spread: Spread,
  computedParts = partsOf(source, spread.amount),
  isDayAssumed = false,
): Entry {
  const { kind, record } = source;
  const category = kind === 'expenses' ? record.category : null;
  const { firstDay, days, amount } = spread;
  const parts = computedParts === NO_PARTS || Object.values(computedParts).some(Boolean) ? computedParts : NO_PARTS;
  return { kind, record, spread, start: dayNumber(firstDay), days, category, amount, parts, isDayAssumed } as Entry;
}

export const holdsMoney = ({ amount, parts }: Entry): boolean => amount !== 0 || parts !== NO_PARTS;

const touching = indexByDays<Entry>(
  ({ start }) => start,
  ({ start, days }) => start + days - 1,
);

/** The entries of these lists that have a day in a period. */
export function entriesTouching(lists: Entry[][], period: Period): Entry[] {
  return joined(lists.map((entries) => touching(entries, period)));
}

export function filterBySide<Item extends Sum>(sums: Item[], only: 'income' | 'expenses' | undefined): Item[] {
  return only ? sums.filter(({ category }) => (category ? 'expenses' : 'income') === only) : sums;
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

function partsOf({ kind, record }: Source, amount: Cents): Parts {
  if (kind === 'trips') return tripParts(record, amount);
  if (kind === 'adjustments') return { ...NO_PARTS, [record.repaysTolls ? 'reimbursements' : 'otherIncome']: amount };
  if (record.category !== 'loan') return NO_PARTS;
  return record.interest === null ? { ...NO_PARTS, unsplitLoan: amount } : { ...NO_PARTS, interest: record.interest };
}

/** `2 of 4 nights`, for a record that a period holds only part of. */
export function partInWords({ kind, days, spread }: Share): string | undefined {
  return days < spread.days ? `${days} of ${spread.days} ${kind === 'trips' ? 'nights' : 'days'}` : undefined;
}
