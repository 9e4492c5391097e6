import { joined } from '../collections';
import type { Books } from '../records/books';
import type { Period } from '../time/days';
import { type Entry, filterBySide } from './entry';
import { type LineKey, lines } from './lines';
import { carsCovered, entriesOfCar, type ReportScope } from './scope';

/** Picks out any total that the app shows. */
export interface TotalQuery extends Partial<ReportScope> {
  period: Period;
  /** One car or, with null, the records that have no car. */
  vehicleId?: string | null;
  only?: 'income' | 'expenses';
  line?: LineKey;
}

/** The records behind a total, each with the amount that it adds to it. */
export function entriesBehind(books: Books, query: TotalQuery, currency: string): Entry[] {
  const { period, basis = 'earned', vehicleIds = [], vehicleId, only, line } = query;
  const cars = carsCovered(books, vehicleIds).filter((id) => vehicleId === undefined || id === vehicleId);
  const entries = filterBySide(joined(cars.map((id) => entriesOfCar(books, id, { period, basis }, currency))), only);
  if (!line) return entries;
  const { amountOf } = lines[line];
  return entries
    .filter(amountOf)
    .map((entry) => (amountOf(entry) === entry.amount ? entry : { ...entry, amount: amountOf(entry) }));
}
