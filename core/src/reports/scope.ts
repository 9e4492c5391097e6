import type { Books } from '../records/books';
import { moneyOfCar } from '../records/indexes';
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

/** Null stands for the records that have no car. */
export function carsCovered({ vehicles }: Books, chosen: string[] = []): (string | null)[] {
  return chosen.length > 0 ? [...new Set(chosen)] : [...vehicles.keys(), null];
}

export function entriesOfCar(
  books: Books,
  vehicleId: string | null,
  { period, basis }: Omit<ReportScope, 'vehicleIds'>,
  currency: string,
): Entry[] {
  const money = moneyOfCar(books, vehicleId);
  return basis === 'paid' ? entriesByDayPaid(money, period) : entriesByDayEarned(money, period, currency);
}
