import { memoized } from '../collections';
import type { Books } from '../records/books';
import type { Period } from '../time/days';
import { entriesByDayEarned } from './by-day-earned';
import { entriesByDayPaid } from './by-day-paid';
import type { Entry } from './entry';

export const bases = {
  earned: { name: 'By day earned', meaning: 'Trips are split by night, and expenses by day' },
  paid: { name: 'By day paid', meaning: 'Trips count when paid, and expenses on their first day' },
};
export type Basis = keyof typeof bases;

/** What a report covers. */
export interface ReportScope {
  period: Period;
  basis: Basis;
  /** With none chosen, it covers every car and the records that have no car. */
  vehicleIds: string[];
}

export function coveredBy(vehicleIds: string[]): (item: { record: { vehicleId: string | null } }) => boolean {
  const chosen = new Set<string | null>(vehicleIds);
  return ({ record }) => chosen.size === 0 || chosen.has(record.vehicleId);
}

function findEntries(books: Books, period: Period, basis: Basis, currency: string): Entry[] {
  const entries = basis === 'paid' ? entriesByDayPaid(books, period) : entriesByDayEarned(books, period, currency);
  return entries.filter(({ spread, parts }) => spread.amount !== 0 || Object.values(parts).some(Boolean));
}

const KEPT_PERIODS = 4;
const keptEntries = memoized((_books: Books) => new Map<string, Entry[]>());

/** The whole fleet's entries that hold any money. The last few are kept, as one report leads to many views of them. */
export function entriesIn(books: Books, period: Period, basis: Basis, currency: string): Entry[] {
  const kept = keptEntries(books);
  const key = [period.from, period.to, basis, currency].join();
  const entries = kept.get(key) ?? findEntries(books, period, basis, currency);
  kept.set(key, entries);
  for (const oldest of [...kept.keys()].slice(0, -KEPT_PERIODS)) kept.delete(oldest);
  return entries;
}
