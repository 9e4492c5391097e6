import { addMonths, type Day, earlierOf, monthOf, monthPeriod } from '../time/days';

/** The same day of a later month, or that month's last. */
export function monthsLater(day: Day, count: number): Day {
  const month = addMonths(monthOf(day), count);
  return earlierOf(month + day.slice(7), monthPeriod(month).to);
}

/** The due date that was last met. Moving a date on meets it, and moving it back again undoes that. */
export function renewedFrom(before: Day | null | undefined, after: Day | null, lastMet: Day | null): Day | null {
  if (!before || !after) return null;
  if (after > before) return before;
  return lastMet && after > lastMet ? lastMet : null;
}
