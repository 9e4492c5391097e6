import { ALL_TIME, addMonths, type Day, type Month, monthOf, monthPeriod, type Period } from '@fleet/core/time/days';
import { en, type ParsedComponents } from 'chrono-node';

/** Chrono takes no number that stands alone for a year. */
const YEAR = /\b(?:199|20\d)\d\b/g;

const isRecordable = (month: Month): boolean =>
  /^\d{4}-/.test(month) && month >= monthOf(ALL_TIME.from) && month <= ALL_TIME.to;

/** The whole months or years that a question names, and the words that name them. */
export function findPeriod(question: string, today: Day): { period?: Period; phrases: string[] } {
  // From the 31st, "last month" would overflow back into this one.
  const found = en.casual.parse(question, new Date(`${today.replace(/(29|3.)$/, '28')}T12:00`));
  const written = question.match(YEAR) ?? [];
  const phrases = [...found.map(({ text }) => text), ...written];
  const points = found.flatMap(({ start, end }) => (end ? [start, end] : [start]));
  const years = [...points.filter((point) => point.isCertain('year')).map((point) => point.get('year')), ...written];

  function monthAt(point: ParsedComponents): Month {
    const inYear = (year: unknown): Month => `${year}-${String(point.get('month')).padStart(2, '0')}`;
    if (point.isCertain('year')) return inYear(point.get('year'));
    if (years[0]) return inYear(years[0]);
    // A month with no year is the latest that has begun.
    const thisYear = Number(today.slice(0, 4));
    return inYear(inYear(thisYear) > today ? thisYear - 1 : thisYear);
  }

  const named = found.flatMap(({ start, end }) => {
    const bounds = (end ? [start, end] : [start]).filter((point) => point.isCertain('month')).map(monthAt);
    const [from, to] = bounds;
    // "November to February 2026" starts in 2025.
    return from && to && from > to && !start.isCertain('year') ? [addMonths(from, -12), to] : bounds;
  });
  const months = named.length > 0 ? named : years.flatMap((year) => [`${year}-01`, `${year}-12`]);
  if (!months.every(isRecordable)) return { phrases };
  // Of "the last 3 months", chrono gives only the far end.
  if (phrases.some((phrase) => /(day|week|month|year)s$/.test(phrase))) months.push(monthOf(today));

  const periods = months.toSorted().map(monthPeriod);
  const [first, last] = [periods[0], periods.at(-1)];
  return { period: first && last && { from: first.from, to: last.to }, phrases };
}
