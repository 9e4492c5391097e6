import { z } from 'zod';
import { type Expense, expenses, replacesImported } from '../expenses/expense';
import { blankOccurrence, type Plan } from '../expenses/occurrences';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import { ALL_TIME, type Day, earlierOf } from '../time/days';
import { addIntervals, endOfIntervals, intervals } from './intervals';

export const recurringExpenses = defineKind({
  noun: 'recurring expense',
  path: '/recurring-expenses',
  fields: {
    ...expenses.create.omit({ endDate: true }).shape,
    every: z.enum(intervals),
    /** Whether each occurrence covers every day until the next one. */
    spread: z.boolean().default(false),
    /** The last day on which one may start. */
    until: field.optionalDay,
    replacesImported,
    /** On creating: an expense already there, which becomes the first occurrence. */
    firstExpenseId: field.optionalId,
    /** An edit that names an occurrence also changes that one and the later ones. Otherwise the past stays. */
    fromOccurrence: z.int().min(1).max(100_000).nullable().default(null),
  },
  managed: {
    /** Once the dates are moved: the first occurrence that follows them, `skipped` intervals after `startDate`. */
    startOccurrence: z.int().default(1),
    skipped: z.int().default(0),
    nextOccurrence: z.int().default(1),
  },
  derived: { nextDate: field.optionalDay },
});

export type RecurringExpense = z.output<typeof recurringExpenses.record>;
export type Series = Omit<RecurringExpense, 'nextDate'>;

export function datesOf(series: Series, occurrence: number): Pick<Expense, 'startDate' | 'endDate'> {
  const before = series.skipped + occurrence - series.startOccurrence;
  const startDate = addIntervals(series.startDate, series.every, before);
  const endDate = series.spread ? endOfIntervals(series.startDate, series.every, before + 1) : startDate;
  return { startDate, endDate: earlierOf(endDate, ALL_TIME.to) };
}

/** The day that an occurrence was due, even if the host has since moved it. */
export function dueDayOf(series: Series, { occurrence, startDate }: Expense): Day {
  return occurrence && occurrence >= series.startOccurrence ? datesOf(series, occurrence).startDate : startDate;
}

export function isPastEnd(series: Series, expense: Expense): boolean {
  return series.until !== null && dueDayOf(series, expense) > series.until;
}

export function planOfSeries(series: Series): Plan {
  const { id, vehicleId, category, amount, interest, note, until } = series;
  return (occurrence) => {
    const dates = datesOf(series, occurrence);
    if (dates.startDate > (until ?? ALL_TIME.to)) return undefined;
    return {
      ...blankOccurrence(id, occurrence),
      ...dates,
      recurringId: id,
      vehicleId,
      category,
      amount,
      interest,
      note,
    };
  };
}
