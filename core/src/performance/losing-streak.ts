import { groupBy } from '../collections';
import { moneyIn, totalsByCarAndMonth } from '../finances/totals';
import type { Books } from '../records/books';
import { addMonths, type Day, earlierOf, type Month, monthOf, monthPeriod } from '../time/days';

const MONTHS = 3;

/** The cars that lost money in each of the three months up to this one. A month still under way is not judged. */
export function carsOnLosingStreak(books: Books, month: Month, today: Day, currency: string): Set<string | null> {
  const last = earlierOf(month, addMonths(monthOf(today), -1));
  const period = { from: monthPeriod(addMonths(last, 1 - MONTHS)).from, to: monthPeriod(last).to };
  const losses = groupBy(
    totalsByCarAndMonth(moneyIn(books, period), period, currency).filter(({ net }) => net < 0),
    ({ vehicleId }) => vehicleId,
  );
  return new Set(
    [...losses].filter(([vehicleId, { length }]) => vehicleId && length === MONTHS).map(([vehicleId]) => vehicleId),
  );
}
