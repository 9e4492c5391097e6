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

/** The whole fleet's entries that hold any money. */
export function entriesIn(books: Books, period: Period, basis: Basis, currency: string): Entry[] {
  const entries = basis === 'paid' ? entriesByDayPaid(books, period) : entriesByDayEarned(books, period, currency);
  return entries.filter(({ spread, parts }) => spread.amount !== 0 || Object.values(parts).some(Boolean));
}
