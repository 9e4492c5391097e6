import { groupBy } from '../collections';
import { sumTotals, type Totals, totalsByCarAndMonth } from '../finances/totals';
import type { Books } from '../records/books';
import { type Month, monthsOf } from '../time/days';
import { yearPeriod } from './periods';

export interface MonthTotals extends Totals {
  month: Month;
  isEmpty: boolean;
}

/** All twelve months of a year, the empty ones too. */
export function cashCalendar(books: Books, year: number, currency: string): { months: MonthTotals[]; total: Totals } {
  const byMonth = groupBy(totalsByCarAndMonth(books, yearPeriod(year), currency), ({ month }) => month);
  const months = monthsOf(`${year}-01`, `${year}-12`).map((month) => ({
    month,
    isEmpty: !byMonth.has(month),
    ...sumTotals(byMonth.get(month) ?? []),
  }));
  return { months, total: sumTotals(months) };
}
