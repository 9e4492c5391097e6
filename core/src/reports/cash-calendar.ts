import { groupBy } from '../collections';
import { type MoneyRecords, sumTotals, type Totals, totalsByCarAndMonth } from '../finances/totals';
import { type Month, monthsOf } from '../time/days';
import { yearPeriod } from './periods';

export interface MonthTotals extends Totals {
  month: Month;
  isEmpty: boolean;
}

/** All twelve months of a year, the empty ones too. */
export function cashCalendar(
  records: MoneyRecords,
  year: number,
  currency: string,
): { months: MonthTotals[]; total: Totals } {
  const byMonth = groupBy(totalsByCarAndMonth(records, yearPeriod(year), currency), ({ month }) => month);
  const months = monthsOf(`${year}-01`, `${year}-12`).map((month) => ({
    month,
    isEmpty: !byMonth.has(month),
    ...sumTotals(byMonth.get(month) ?? []),
  }));
  return { months, total: sumTotals(months) };
}
