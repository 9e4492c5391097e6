import { addDays, type Day, monthsLater } from '../time/days';

export const intervals = ['week', 'month', 'year'] as const;
export type Interval = (typeof intervals)[number];

export const timesAYear: Record<Interval, number> = { week: 52, month: 12, year: 1 };

/** Always counted from `start`, so the 31st falls on a short month's last day and then returns to the 31st. */
export function addIntervals(start: Day, every: Interval, count: number): Day {
  if (every === 'week') return addDays(start, 7 * count);
  return monthsLater(start, every === 'year' ? 12 * count : count);
}

/** The last day of the first `count` intervals. */
export function endOfIntervals(start: Day, every: Interval, count = 1): Day {
  return addDays(addIntervals(start, every, count), -1);
}
