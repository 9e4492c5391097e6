import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  type Month,
  monthNumber,
  monthOf,
  monthPeriod,
  type Period,
} from '../time/days';

export interface Preset {
  name: string;
  period: Period;
}

export const includes = ({ from, to }: Period, day: Day): boolean => day >= from && day <= to;
export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const yearPeriod = (year: number): Period => monthsFrom(`${year}-01`, 12);

function monthsFrom(first: Month, count: number): Period {
  return { from: monthPeriod(first).from, to: monthPeriod(addMonths(first, count - 1)).to };
}

/** Zero unless the period starts and ends with a month. */
function wholeMonthsIn({ from, to }: Period): number {
  return from.endsWith('-01') && to === monthPeriod(monthOf(to)).to ? monthNumber(to) - monthNumber(from) + 1 : 0;
}

/** As many months, or else as many days, ending the day before. */
export function periodBefore(period: Period): Period {
  const months = wholeMonthsIn(period);
  if (months > 0) return monthsFrom(addMonths(monthOf(period.from), -months), months);
  return { from: addDays(period.from, -daysBetween(period.from, period.to) - 1), to: addDays(period.from, -1) };
}

/** `2027` or `Q1 2027`, if the period is a year or a quarter. */
export function calendarName(period: Period): string | undefined {
  const months = wholeMonthsIn(period);
  const firstMonth = monthNumber(period.from) % 12;
  if (months === 12 && firstMonth === 0) return String(yearOf(period.from));
  return months === 3 && firstMonth % 3 === 0 ? `Q${firstMonth / 3 + 1} ${yearOf(period.from)}` : undefined;
}

/** The year whose tax summary a report leads to. Until the end of April, a host is filing for last year. */
export function taxYearFor(period: Period, today: Day): number {
  const year = yearOf(period.from);
  const isFiling = year === yearOf(today) && today < `${year}-05-01`;
  return isFiling && wholeMonthsIn(period) < 12 ? year - 1 : year;
}

export function recentPresets(today: Day): Preset[] {
  return [
    { name: 'This month', period: monthPeriod(monthOf(today)) },
    { name: 'Last month', period: monthPeriod(addMonths(monthOf(today), -1)) },
    { name: 'This year', period: yearPeriod(yearOf(today)) },
    { name: 'Last year', period: yearPeriod(yearOf(today) - 1) },
  ];
}

/** This year's quarters, then last year's. */
export function quarterPresets(today: Day): Preset[] {
  return [yearOf(today), yearOf(today) - 1].flatMap((year) =>
    ['01', '04', '07', '10'].map((month, at) => ({
      name: `Q${at + 1} ${year}`,
      period: monthsFrom(`${year}-${month}`, 3),
    })),
  );
}
