import { cached } from '../collections';
import type { Day, Month } from '../time/days';

export interface DateStyle {
  day(day: Day): string;
  month(month: Month): string;
}

/** Joins two written dates, naming a year that they share only once: `Oct 5 to Nov 2, 2026`. */
export function formatDateRange(from: string, to: string): string {
  return from === to ? from : `${from.replace(/,? \d{4}$/, (year) => (to.endsWith(year) ? '' : year))} to ${to}`;
}

/** For a spreadsheet, which sorts them. */
export const isoDates: DateStyle = { day: String, month: String };

function inEnglish(options: Intl.DateTimeFormatOptions): (date: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return cached((date: string) => {
    format ??= new Intl.DateTimeFormat('en', { ...options, year: 'numeric', timeZone: 'UTC' });
    return format.format(new Date(`${date}-01`.slice(0, 10)));
  });
}

/** `Oct 5, 2026` and `October 2026`, for a reader. */
export const datesInWords: DateStyle = {
  day: inEnglish({ day: 'numeric', month: 'short' }),
  month: inEnglish({ month: 'long' }),
};
