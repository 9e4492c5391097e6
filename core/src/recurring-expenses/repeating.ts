import type { Cost } from '../expenses/count-once';
import type { Expense } from '../expenses/expense';
import type { FieldsOf } from '../records/kinds';
import { fieldRefusal } from '../refusal';
import { ALL_TIME, addDays, type Day, earlierOf } from '../time/days';
import { addIntervals, endOfIntervals, type Interval } from './intervals';
import { dueDayOf, type Series } from './recurring-expense';

type Dates = Pick<FieldsOf<'expenses'>, 'startDate' | 'endDate'>;
type Schedule = Pick<Series, 'startDate' | 'every' | 'spread'>;

export const isSpan = ({ startDate, endDate }: Dates): boolean => (endDate ?? startDate) > startDate;

/** The schedule that repeats an expense with these dates. */
export function scheduleOf(dates: Dates, every: Interval): Schedule {
  const spread = isSpan(dates);
  if (spread && dates.endDate !== endOfIntervals(dates.startDate, every)) {
    throw fieldRefusal('endDate', `To repeat, it must cover one day or one whole ${every}`);
  }
  return { startDate: dates.startDate, every, spread };
}

/** How many times a schedule has fallen due by today, and when it next will. */
export function timesDue(
  { startDate, every, until }: Pick<Series, 'startDate' | 'every' | 'until'>,
  today: Day,
): { count: number; nextDate: Day | null } {
  const lastDay = until ?? ALL_TIME.to;
  let count = 0;
  while (addIntervals(startDate, every, count) <= earlierOf(today, lastDay)) count++;
  const next = addIntervals(startDate, every, count);
  return { count, nextDate: next <= lastDay ? next : null };
}

/** The costs that a schedule has come to by today. */
export function costsDue(
  terms: Pick<Series, 'startDate' | 'every' | 'until' | 'vehicleId' | 'category' | 'amount'>,
  today: Day,
): Cost[] {
  const { startDate, every, vehicleId, category, amount } = terms;
  const dates = Array.from({ length: timesDue(terms, today).count }, (_, at) => addIntervals(startDate, every, at));
  return dates.map((date) => ({ vehicleId, category, amount, date }));
}

/** The edit that deletes an occurrence and all later ones. */
export function endingBefore(series: Series, expense: Expense): Partial<FieldsOf<'recurringExpenses'>> {
  return { until: addDays(dueDayOf(series, expense), -1), fromOccurrence: expense.occurrence };
}
