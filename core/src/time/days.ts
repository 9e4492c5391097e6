/** A calendar date in the account's zone: `2027-01-30`. */
export type Day = string;
/** `2027-01` */
export type Month = string;

/** Includes both ends. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = { from: '1990-01-01', to: '2100-12-31' };
export const DAY_MS = 86_400_000;
/** The longest trip or expense: ten years. */
export const SPAN_LIMIT_DAYS = 3653;

// Totals visit every record, so these read digits in place and build no Date.
const twoDigits = (text: string, at: number): number => (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
const computeMonthStart = (month: number): number => Date.UTC(1970, month) / DAY_MS;
const monthStarts = Int32Array.from({ length: 150 * 12 }, (_, month) => computeMonthStart(month));

/** Months since January 1970, of a month, a day or a local time. */
export function monthNumber(text: string): number {
  return (twoDigits(text, 0) * 100 + twoDigits(text, 2) - 1970) * 12 + twoDigits(text, 5) - 1;
}

/** The day number on which a numbered month starts. */
export function monthStart(month: number): number {
  return monthStarts[month] ?? computeMonthStart(month);
}

/** Days since 1 January 1970, of a day or a local time. */
export function dayNumber(text: string): number {
  return monthStart(monthNumber(text)) + twoDigits(text, 8) - 1;
}

// Building a Date is slow, and the same few thousand days come up again and again.
const daysByNumber = new Map<number, Day>();

export function dayFromNumber(number: number): Day {
  let day = daysByNumber.get(number);
  if (!day) {
    day = new Date(number * DAY_MS).toISOString().slice(0, 10);
    if (day >= ALL_TIME.from && day <= ALL_TIME.to) daysByNumber.set(number, day);
  }
  return day;
}

export const monthFromNumber = (month: number): Month => monthOf(dayFromNumber(monthStart(month)));
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);
export const addMonths = (month: Month, count: number): Month => monthFromNumber(monthNumber(month) + count);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
/** Of two days, two local times or two instants. */
export const earlierOf = (a: string, b: string): string => (a < b ? a : b);
export const laterOf = (a: string, b: string): string => (a > b ? a : b);
/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (dayNumber(day) + 4) % 7;

export function monthPeriod(month: Month): Period {
  return { from: `${month}-01`, to: dayFromNumber(monthStart(monthNumber(month) + 1) - 1) };
}

export function monthsOf(first: Month, last: Month): Month[] {
  return Array.from({ length: monthNumber(last) - monthNumber(first) + 1 }, (_, count) => addMonths(first, count));
}

/** The same day of a later month, or that month's last. */
export function monthsLater(day: Day, count: number): Day {
  const month = addMonths(monthOf(day), count);
  return earlierOf(month + day.slice(7), monthPeriod(month).to);
}
