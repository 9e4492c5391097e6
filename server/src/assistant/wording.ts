import { type Day, type Month, monthOf, type Period } from '@fleet/core/time/days';

// The assistant writes English, whatever the phone's locale.

const lists = new Intl.ListFormat('en-GB');
const months = new Intl.DateTimeFormat('en', { month: 'long', year: 'numeric', timeZone: 'UTC' });
const days = new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeZone: 'UTC' });
const LINE_LIMIT = 8;

export const listed = (parts: string[]): string => lists.format(parts);
export const monthName = (month: Month): string => months.format(Date.parse(month));
export const dayName = (day: Day): string => days.format(Date.parse(day));
export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** Of whole months: `in 2026`, `in March 2026`, `from March 2026 to June 2026`. */
export function during({ from, to }: Period): string {
  const year = from.slice(0, 4);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return `in ${year}`;
  return monthOf(from) === monthOf(to) ? `in ${monthName(from)}` : `from ${monthName(from)} to ${monthName(to)}`;
}

export function bullets(lines: string[]): string {
  const more = lines.length > LINE_LIMIT ? [`and ${lines.length - LINE_LIMIT} more`] : [];
  return [...lines.slice(0, LINE_LIMIT), ...more].map((line) => `\n• ${line}`).join('');
}
