import type { Books } from '../records/books';
import type { Period } from '../time/days';
import type { Entry } from './entry';
import { type LineKey, lines } from './lines';
import { onSide } from './report';
import { coveredBy, entriesIn, type ReportScope } from './scope';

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
  const entries = onSide(entriesIn(books, period, basis, currency), only)
    .filter(coveredBy(vehicleIds))
    .filter(({ record }) => vehicleId === undefined || record.vehicleId === vehicleId);
  if (!line) return entries;
  const { amountOf } = lines[line];
  return entries.filter(amountOf).map((entry) => ({ ...entry, amount: amountOf(entry) }));
}
